import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { withoutEffects } from '@kettlehour/rules/booking/effects';
import {
  addAthlete,
  at,
  balanceOf,
  book,
  bookAll,
  createClass,
  gymWith,
  lineUpOf,
  readSchedule,
} from '../../test/support/classes.js';
import { MONDAY_MORNING } from '../../test/support/clock.js';
import { grantPlan, MONTHLY } from '../../test/support/memberships.js';
import { noticesOf } from '../../test/support/notices.js';
import { startTestServer } from '../../test/support/server.js';
import { deleteMember } from '../database/queries/boxMembers.js';
import { markClosed } from '../database/queries/closedBoxes.js';

const server = await startTestServer();
after(server.stop);
beforeEach(() => server.clock.set(MONDAY_MORNING));

const ledgerOf = async (person) => (await person.get(`/memberships/${person.membership.id}/ledger`)).items;

const sumOf = (lines) => lines.reduce((sum, { change }) => sum + change, 0);

test('booking and cancelling leaves the same balance for the member and for staff', async () => {
  const gym = await server.createGym();
  const ann = await addAthlete(server, gym, { classesLeft: 3 });
  const { id } = await book(ann, await createClass(gym));
  assert.deepEqual(await balanceOf(gym, ann), [3, 1]);

  await ann.post(`/bookings/${id}/cancel`);

  const [seenByStaff] = (await gym.admin.get(`/boxes/${gym.box.id}/members/${ann.id}/memberships`)).items;
  assert.deepEqual(await balanceOf(gym, ann), [3, 0]);
  assert.deepEqual([seenByStaff.classesLeft, seenByStaff.reserved], [3, 0]);
});

test('a retried booking gets the first answer, less its effects, and books once', async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  const session = await createClass(gym);
  const send = () => ann.post(`/classes/${session.id}/bookings`, undefined, { 'Idempotency-Key': 'one-tap' });
  const [first, second] = (await Promise.all([send(), send()])).map(withoutEffects);
  assert.deepEqual([second, await send()], [first, first]);
  assert.deepEqual(await lineUpOf(gym, session), ['Ann booked']);
});

test('of several who book at once, those refused hold nobody up', async () => {
  const [gym, ann, bo, cy] = await gymWith(server, 'Ann', 'Bo', 'Cy');
  await book(bo, await createClass(gym, { start: at('18:30') }));
  const session = await createClass(gym);
  const answers = await Promise.all(
    [gym.member, ann, bo, cy].map((person) => book(person, session).catch((error) => error)),
  );
  assert.deepEqual(
    answers.map(({ code, userId }) => code ?? userId),
    ['membership_none', ann.id, 'overlap', cy.id],
  );
  assert.deepEqual((await lineUpOf(gym, session)).sort(), ['Ann booked', 'Cy booked']);
});

/** Books while `work` holds the box's lock, so that the booking is admitted before it and decided after it. */
const bookBehind = async ({ box }, person, session, work) => {
  const isWaitedFor = (tx) =>
    tx.one`SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`;
  const [reply] = await server.write(
    async (tx) => {
      await work(tx);
      const waiting = person.send('POST', `/classes/${session.id}/bookings`);
      while (!(await isWaitedFor(tx)));
      return [waiting];
    },
    [box.id],
  );
  return reply;
};

test('someone removed while their booking waits for the lock gets no seat', async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  const session = await createClass(gym);
  const { status } = await bookBehind(gym, ann, session, (tx) => deleteMember(tx, gym.box.id, ann.id));
  assert.deepEqual([status, await lineUpOf(gym, session)], [404, []]);
});

test('a booking that waits while its box is closed finds no class', async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  const { status } = await bookBehind(gym, ann, await createClass(gym), (tx) => markClosed(tx, gym.box.id));
  assert.equal(status, 404);
});

test('a lapsed waitlist place does not stop a walk-in to the class next door', async () => {
  const [gym, ann, bo] = await gymWith(server, 'Ann', 'Bo');
  await bookAll([ann, bo], await createClass(gym, { capacity: 1 }));
  const openGym = await createClass(gym, { type: 'Open Gym' });
  const walkIn = () => gym.coach.post(`/classes/${openGym.id}/walk-ins`, { userId: bo.id });
  await assert.rejects(walkIn(), { code: 'overlap' });
  server.clock.set(at('19:00'));
  assert.equal((await walkIn()).status, 'checked_in');
});

test('a waitlist place lapses with the class, and so does the reservation of an unused seat', async () => {
  const [gym, ann, bo] = await gymWith(server, 'Ann', 'Bo');
  await bookAll([ann, bo], await createClass(gym, { capacity: 1 }));
  assert.deepEqual(await balanceOf(gym, bo), [10, 1]);

  server.clock.set(at('19:00'));
  const [{ myBooking, waitlistCount }] = await readSchedule(gym, bo);
  assert.deepEqual([myBooking, waitlistCount], [null, 0]);
  for (const person of [ann, bo]) assert.deepEqual(await balanceOf(gym, person), [10, 0]);
});

test("a schedule's days are the box's, and it spans at most 62", async () => {
  const gym = await server.createGym({ timeZone: 'Australia/Sydney' });
  for (const time of ['12:59', '13:00']) await createClass(gym, { start: at(time) });
  const tuesday = await readSchedule(gym, gym.member, '2027-03-02');
  assert.deepEqual(
    tuesday.map(({ start }) => start),
    [at('13:00')],
  );
  assert.equal((await readSchedule(gym, gym.member, '2027-03-01', '2027-05-01')).length, 2);
  await assert.rejects(readSchedule(gym, gym.member, '2027-03-01', '2027-05-02'), { status: 400 });
});

test("a switch cannot reach another box's class", async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  const session = await createClass(gym);
  const elsewhere = await createClass(await server.createGym());
  const { id } = await book(ann, session);
  await assert.rejects(ann.post(`/bookings/${id}/switch`, { sessionId: elsewhere.id }), { code: 'switch_other_day' });
  await assert.rejects(ann.post(`/bookings/${id}/switch`, { sessionId: session.id }), { code: 'already_booked' });
  assert.deepEqual(await lineUpOf(gym, session), ['Ann booked']);
});

test('a row tapped all the way round leaves the pass, the ledger and the attendance as they were', async () => {
  const gym = await server.createGym();
  const ann = await addAthlete(server, gym, { classesLeft: 1 });
  const { id } = await book(ann, await createClass(gym));
  const figures = async () => [
    ...(await balanceOf(gym, ann)),
    sumOf(await ledgerOf(ann)),
    (await readSchedule(gym, ann))[0].attendedCount,
  ];

  const seen = [await figures()];
  for (const [from, status] of [
    ['booked', 'checked_in'],
    ['checked_in', 'absent'],
    ['absent', 'booked'],
  ]) {
    await gym.coach.put(`/bookings/${id}/status`, { status, from });
    seen.push(await figures());
  }
  assert.deepEqual(seen, [
    [1, 1, 1, 0],
    [0, 0, 0, 1],
    [1, 0, 1, 0],
    [1, 1, 1, 0],
  ]);
});

test('a member and a coach checking in at the same instant charge once', async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  const { id } = await book(ann, await createClass(gym, { start: at('05:15') }));
  await Promise.all([
    ann.post(`/bookings/${id}/check-in`),
    gym.coach.put(`/bookings/${id}/status`, { status: 'checked_in', from: 'booked' }),
    gym.admin.post(`/bookings/${id}/check-in`),
  ]);
  assert.deepEqual(await balanceOf(gym, ann), [9, 0]);
  assert.equal((await ledgerOf(ann)).filter(({ reason }) => reason === 'check_in').length, 1);
});

test('a queued change does not overwrite one that the coach has not seen', async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  const session = await createClass(gym, { start: at('05:15') });
  const { id } = await book(ann, session);
  await ann.post(`/bookings/${id}/check-in`);
  await assert.rejects(gym.coach.put(`/bookings/${id}/status`, { status: 'absent', from: 'booked' }), {
    code: 'status_conflict',
    message: 'This changed in the meantime: Ann is checked in',
  });
  assert.deepEqual(await lineUpOf(gym, session), ['Ann checked_in']);
});

test('a walk-in entered days later pays once, and needs a class left, free time and a place in the box', async () => {
  const gym = await server.createGym();
  const ann = await addAthlete(server, gym, { name: 'Ann', classesLeft: 1 });
  const [first, overlapping, later] = await Promise.all(
    ['07:00', '07:30', '18:00'].map((time) => createClass(gym, { start: at(time) })),
  );
  const walkIn = (session, { id }) => gym.coach.post(`/classes/${session.id}/walk-ins`, { userId: id });
  server.clock.set(at('09:00', '2027-03-08'));

  assert.deepEqual(await walkIn(first, ann), await walkIn(first, ann));

  assert.deepEqual(await balanceOf(gym, ann), [0, 0]);
  await assert.rejects(walkIn(overlapping, ann), { code: 'overlap', message: 'Ann has another class at this time' });
  await assert.rejects(walkIn(later, ann), { code: 'membership_used_up', message: 'Ann has no classes left' });
  await assert.rejects(walkIn(later, await server.signUp()), { status: 404 });
});

test('ending a membership cancels its bookings, says why and promotes', async () => {
  const [gym, ann, bo] = await gymWith(server, 'Ann', 'Bo');
  const session = await createClass(gym, { capacity: 1 });
  await bookAll([ann, bo], session);
  await gym.admin.post(`/memberships/${ann.membership.id}/end`);
  assert.deepEqual(await lineUpOf(gym, session), ['Bo booked']);
  assert.deepEqual(await noticesOf(server, ann), ['booking_cancelled membership']);
  assert.deepEqual(await noticesOf(server, bo), ['waitlist_promoted']);
});

test("a new unlimited membership takes over a pass's bookings", async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  await book(ann, await createClass(gym));
  await grantPlan(gym, ann, MONTHLY);
  const { items } = await ann.get(`/boxes/${gym.box.id}/memberships`);
  assert.equal(items.find(({ id }) => id === ann.membership.id).reserved, 0);
});

test("a leaver's seat goes to the waitlist, and their future classes to an admin", async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  await grantPlan(gym, gym.coach, MONTHLY);
  await createClass(gym, { start: at('03:00') });
  const session = await createClass(gym, { capacity: 1 });
  await bookAll([gym.coach, ann], session);

  await gym.coach.post(`/boxes/${gym.box.id}/leave`);

  assert.deepEqual(await lineUpOf(gym, session), ['Ann booked']);
  assert.deepEqual(
    (await readSchedule(gym, ann)).map(({ coachId }) => coachId),
    [gym.coach.id, gym.admin.id],
  );
  assert.deepEqual(await noticesOf(server, gym.admin), ['classes_reassigned']);
  assert.deepEqual(await noticesOf(server, ann), ['class_coach_changed', 'waitlist_promoted']);
});
