import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { changedEvents, EVENTS, SUBJECTS } from '@kettlehour/rules/events';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { accept, inviteAccount } from '../../test/support/addedPeople.js';
import { at, book, createClass, createWorkout, gymWith, MONDAY } from '../../test/support/classes.js';
import { MONDAY_MORNING } from '../../test/support/clock.js';
import {
  addRivals,
  createScoredClass,
  logResult,
  runClass,
  setAttendance,
  setOptIns,
} from '../../test/support/community.js';
import { overhear } from '../../test/support/events.js';
import { startTestServer } from '../../test/support/server.js';
import { batchEvents } from '../realtime/batches.js';

const server = await startTestServer();
after(server.stop);

const readsOfToday = ({ box }, person) => ({
  week: queryKeys.scheduleWeek(box.id, MONDAY),
  upcoming: queryKeys.upcoming(),
  streak: queryKeys.streak(box.timeZone),
  memberships: queryKeys.memberships(box.id, person.id),
  boards: queryKeys.dayBoards(box.id, MONDAY),
  feed: queryKeys.feed(box.id),
  month: queryKeys.monthRanking(box.id),
});

const staleOf = (gym, person, { stales }) =>
  Object.entries(readsOfToday(gym, person)).flatMap(([name, key]) => (stales(key) ? name : []));

test("a check-in reaches the feed and the month, the athlete's own reads, and names the athlete only to staff", async () => {
  const [gym, ann, bo] = await gymWith(server, 'Ann', 'Bo');
  const seat = await book(ann, await createClass(gym, { start: at('05:15') }));
  const [own, other, staff] = await overhear(server, gym, [ann, bo, gym.admin], () =>
    setAttendance(gym, seat, 'checked_in'),
  );

  assert.deepEqual(staleOf(gym, ann, own), ['week', 'upcoming', 'streak', 'memberships', 'feed', 'month']);
  assert.deepEqual(staleOf(gym, bo, other), ['feed', 'month']);
  assert.ok(!JSON.stringify(other.events).includes(ann.id));
  assert.ok(staff.stales(queryKeys.memberships(gym.box.id, ann.id)));
  assert.ok(!staff.stales(queryKeys.memberships(gym.box.id, bo.id)));
});

test('a capacity edit 40 days away reaches only its own week', async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  const { id } = await createClass(gym, { start: at('18:00', '2027-04-10') });
  const [heard] = await overhear(server, gym, [ann], () => gym.admin.patch(`/classes/${id}`, { capacity: 20 }));
  assert.deepEqual(staleOf(gym, ann, heard), []);
  assert.ok(heard.stales(queryKeys.scheduleWeek(gym.box.id, '2027-04-05')));
});

test('a new class reaches the week and the boards of its own date', async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  const [today] = await overhear(server, gym, [ann], () => createClass(gym));
  const [later] = await overhear(server, gym, [ann], () => createClass(gym, { start: at('18:00', '2027-04-10') }));
  assert.deepEqual(staleOf(gym, ann, today), ['week', 'boards']);
  assert.deepEqual(staleOf(gym, ann, later), []);
});

test("a class's new time reaches the boards, and its new coach does not", async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  const { id } = await createClass(gym);
  const staleAfter = async (edit) =>
    staleOf(gym, ann, (await overhear(server, gym, [ann], () => gym.admin.patch(`/classes/${id}`, edit)))[0]);
  assert.deepEqual(await staleAfter({ start: at('19:00') }), ['week', 'boards']);
  assert.deepEqual(await staleAfter({ coachId: gym.admin.id }), ['week']);
});

test("a move names both dates, by the box's clock", async () => {
  const gym = await server.createGym({ timeZone: 'Pacific/Auckland' });
  const { id } = await createClass(gym, { start: at('18:00', '2027-03-07') });
  const move = () => gym.admin.patch(`/classes/${id}`, { start: at('18:00', '2027-03-16') });
  const [{ events }] = await overhear(server, gym, [gym.member], move);
  assert.deepEqual(events.find(({ payload }) => payload.subject === 'class').payload, {
    subject: 'class',
    boxId: gym.box.id,
    sessionIds: [id],
    dates: ['2027-03-08', '2027-03-17'],
  });
});

test("a workout's new title reaches the calendar of those who are booked", async () => {
  const [gym, ann, bo] = await gymWith(server, 'Ann', 'Bo');
  const { id: workoutId } = await createWorkout(gym);
  await book(ann, await createClass(gym, { workoutId }));
  const heard = await overhear(server, gym, [ann, bo], () =>
    gym.admin.patch(`/workouts/${workoutId}`, { title: 'Frankie' }),
  );
  assert.deepEqual(
    heard.map(({ stales }) => stales(queryKeys.upcoming())),
    [true, false],
  );
});

test('a podium score reaches the feed only once its class is over, and then even if its place stays', async (t) => {
  t.after(() => server.clock.set(MONDAY_MORNING));
  const gym = await server.createGym();
  const [ann, bo] = await addRivals(server, gym, 'Ann', 'Bo');
  const session = await runClass(gym, [ann, bo], [300, 400]);
  const staleAfter = async (athlete, score) =>
    staleOf(gym, gym.member, (await overhear(server, gym, [gym.member], () => logResult(athlete, session, score)))[0]);
  assert.deepEqual(await staleAfter(ann, 290), ['boards']);
  assert.deepEqual(await staleAfter(bo, 280), ['boards', 'month']);

  server.clock.set(at('06:15'));
  assert.deepEqual(await staleAfter(bo, 270), ['boards', 'feed']);
  assert.deepEqual(await staleAfter(ann, 260), ['boards', 'feed', 'month']);
});

test("a private score reaches its athlete's boards and the staff's roster, and no other member", async () => {
  const [gym, ann, bo] = await gymWith(server, 'Ann', 'Bo');
  const session = await runClass(gym, [ann], [300]);
  const [own, staff, other] = await overhear(server, gym, [ann, gym.coach, bo], () => logResult(ann, session, 290));
  assert.ok(own.stales(queryKeys.leaderboard(session.id)));
  assert.ok(staff.stales(queryKeys.roster(session.id)));
  assert.deepEqual(other.events, []);
});

test("a change of attendance moves the box's boards only if the athlete's score is on them", async () => {
  const [gym, hidden] = await gymWith(server, 'Ann');
  const [shown] = await addRivals(server, gym, 'Bo');
  const session = await runClass(gym, [hidden, shown], [300, 400]);
  const whoReadsTheBoard = async (athlete) => {
    const { myBooking } = await athlete.get(`/classes/${session.id}`);
    const listeners = [athlete, gym.coach, gym.member];
    const heard = await overhear(server, gym, listeners, () => setAttendance(gym, myBooking, 'absent'));
    return heard.map(({ stales }) => stales(queryKeys.leaderboard(session.id)));
  };
  assert.deepEqual(await whoReadsTheBoard(hidden), [true, true, false]);
  assert.deepEqual(await whoReadsTheBoard(shown), [true, true, true]);
});

test('a result from before someone had an account stays private when they opt in', async () => {
  const gym = await server.createGym();
  const [session, nora] = await Promise.all([createScoredClass(gym, []), server.signUp('Nora')]);
  const invitation = await inviteAccount(gym, nora, 'Nora Berg');
  const userId = invitation.person.id;
  await gym.coach.post(`/classes/${session.id}/walk-ins`, { userId, owing: true, status: 'checked_in' });
  await gym.coach.put(`/classes/${session.id}/results/${userId}`, { score: { scoreSec: 300, rx: true } });
  await accept(nora, invitation, {});
  await setOptIns(gym, nora, true);

  const remove = () => nora.delete(`/classes/${session.id}/results/${nora.id}`);
  const [own, other] = await overhear(server, gym, [nora, gym.member], remove);
  assert.ok(own.stales(queryKeys.leaderboard(session.id)));
  assert.deepEqual(other.events, []);
});

test("an adjusted pass reaches the staff's rosters, and no other member", async () => {
  const [gym, ann, bo] = await gymWith(server, 'Ann', 'Bo');
  const { sessionId, membershipId } = await book(ann, await createClass(gym));
  const adjust = () => gym.admin.patch(`/memberships/${membershipId}`, { classesLeft: 4 });
  const [staff, other] = await overhear(server, gym, [gym.coach, bo], adjust);
  assert.ok(staff.stales(queryKeys.roster(sessionId)));
  assert.deepEqual(other.events, []);
});

test('opting out makes phones drop their saved boards, and declining to opt in does not', async () => {
  const gym = await server.createGym();
  const [ann] = await addRivals(server, gym, 'Ann');
  const withdraws = async (...choice) => {
    const [{ events }] = await overhear(server, gym, [gym.coach], () => setOptIns(gym, ...choice));
    return events.some(({ event }) => event === EVENTS.withdrawn);
  };
  assert.equal(await withdraws(ann, true, false), true);
  assert.equal(await withdraws(ann, false, true), true);
  assert.equal(await withdraws(gym.member, false), false);
});

test('a misspelt subject, or a person named to a room, throws', async () => {
  await assert.rejects(
    server.write((tx) => tx.changed({ user: 'a' }, SUBJECTS.shedule)),
    /not one of SUBJECTS/,
  );
  assert.throws(() => changedEvents({ box: 'a' }, [SUBJECTS.notes], { userIds: ['b'] }), /names no person/);
});

test('a burst of events is one message, whatever classes and people they name', (t) => {
  t.mock.timers.enable({ apis: ['setTimeout', 'setImmediate'] });
  const batches = [];
  const add = batchEvents((batch) => batches.push(batch));
  add(['user:a'], 'changed', { dates: [1] });
  t.mock.timers.tick(1);
  for (const [user, date] of Object.entries({ b: 1, c: 2, d: 1 })) {
    add([`user:${user}`], 'changed', { dates: [date] });
    t.mock.timers.tick(5);
  }
  t.mock.timers.tick(100);
  assert.deepEqual(
    batches.map((batch) => batch.map(([rooms]) => rooms)),
    [[['user:a']], [['user:b', 'user:d'], ['user:c']]],
  );
});
