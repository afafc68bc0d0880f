import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { addAthlete, at, balanceOf, bookAll, createClass, gymWith } from '../../test/support/classes.js';
import { MONDAY_MORNING } from '../../test/support/clock.js';
import { draftedTimes, readAthlete, readRoster, saveDraft, typedTime, writeNote } from '../../test/support/coaching.js';
import {
  addRivals,
  createScoredClass,
  feedLines,
  namesOnBoard,
  rankingLines,
  setAttendance,
} from '../../test/support/community.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);
beforeEach(() => server.clock.set(MONDAY_MORNING));

const ledgerOf = async (athlete) =>
  (await athlete.get(`/memberships/${athlete.membership.id}/ledger`)).items.map(({ change }) => change);

test('a row tapped all the way round leaves the pass, the ledger and the attendance as they were', async () => {
  const gym = await server.createGym();
  const [ann] = await addRivals(server, gym, 'Ann');
  const { bookings } = await createScoredClass(gym, [ann]);
  const tapTo = (status, from) => gym.coach.put(`/bookings/${bookings[0].id}/status`, { status, from });
  const figures = async () => ({
    balance: await balanceOf(gym, ann),
    ledger: (await ledgerOf(ann)).reduce((sum, change) => sum + change),
    checkIns: (await readAthlete(gym, ann)).checkIns,
    feed: await feedLines(gym),
    ranking: await rankingLines(gym),
  });
  const before = await figures();

  await tapTo('checked_in', 'booked');
  assert.deepEqual(await figures(), {
    balance: [9, 0],
    ledger: 9,
    checkIns: 1,
    feed: ['checkin 1'],
    ranking: ['Ann 2'],
  });
  await tapTo('absent', 'checked_in');
  await tapTo('booked', 'absent');
  assert.deepEqual(await figures(), before);
});

test('a member and two coaches checking in at the same instant charge once', async () => {
  const [gym, ...athletes] = await gymWith(server, 'Ann', 'Bo', 'Cy', 'Di');
  const { bookings } = await createScoredClass(gym, athletes);
  await Promise.all(
    bookings.flatMap(({ id }, index) => [
      athletes[index].post(`/bookings/${id}/check-in`),
      ...[gym.coach, gym.coach, gym.admin].map((coach) =>
        coach.put(`/bookings/${id}/status`, { status: 'checked_in', from: 'booked' }),
      ),
    ]),
  );
  for (const athlete of athletes) {
    assert.deepEqual(
      [await balanceOf(gym, athlete), await ledgerOf(athlete)],
      [
        [9, 0],
        [-1, 10],
      ],
    );
  }
});

test("a coach's results are on the board like any other, and an opted-out one only on the roster", async () => {
  const [gym, shy] = await gymWith(server, 'Shy');
  const [ann] = await addRivals(server, gym, 'Ann');
  const session = await createScoredClass(gym, [shy, ann]);
  for (const { id } of [shy, ann]) {
    await gym.coach.put(`/classes/${session.id}/results/${id}`, { score: { scoreSec: '5:07', rx: true } });
  }
  assert.deepEqual(await namesOnBoard(ann, session), ['Ann']);
  assert.deepEqual(await namesOnBoard(shy, session), ['Shy', 'Ann']);
  assert.equal((await readRoster(gym, session))[0].result.scoreSec, 307);
  const [{ workoutTitle, band }] = (await readAthlete(gym, shy)).results;
  assert.deepEqual([workoutTitle, band], ['Fran', 'advanced']);
});

test('each coach has their own draft', async () => {
  const gym = await server.createGym();
  const session = await createClass(gym);
  await saveDraft(gym.coach, session, typedTime(gym.member, '5:07'));
  assert.deepEqual(await draftedTimes(gym.admin, session, [gym.member]), [null]);
  assert.deepEqual(await gym.admin.get(`/boxes/${gym.box.id}/drafts`), { items: [] });
});

test("a note is kept once, for that box's staff, and changed only by its author or deleted by an admin", async () => {
  const [gym, other] = [await server.createGym(), await server.createGym()];
  const { member, coach, admin } = gym;
  await server.join(other.box, member);
  const textsIn = async ({ box, admin: reader }) =>
    (await reader.get(`/boxes/${box.id}/athletes/${member.id}/notes`)).items.map(({ text }) => text);

  const { id } = await writeNote(gym, coach, member, 'Sore wirst');
  await writeNote(gym, coach, member, ' Sore wrist ', id);
  const admins = await writeNote(gym, admin, member, 'Pays on Friday');
  assert.deepEqual([await textsIn(gym), await textsIn(other)], [['Pays on Friday', 'Sore wrist'], []]);

  await assert.rejects(writeNote(gym, admin, member, 'Fine', id), { status: 404 });
  await assert.rejects(writeNote(other, other.coach, member, 'Fine', id), { status: 404 });
  await assert.rejects(writeNote(gym, coach, other.member, 'Not ours'), { status: 404 });
  await assert.rejects(writeNote(gym, coach, member, ' '), { status: 400 });
  await assert.rejects(coach.delete(`/notes/${admins.id}`), { status: 403 });
  await admin.delete(`/notes/${id}`);
  assert.deepEqual(await textsIn(gym), ['Pays on Friday']);
  assert.doesNotMatch(JSON.stringify(await member.get('/me/export')), /Pays on Friday/);
});

test("reviews are read by that class's coach and the admins only", async () => {
  const [gym, ann, bo] = await gymWith(server, 'Ann', 'Bo');
  const colleague = await server.addMember(gym.box, { role: 'coach' });
  const session = await createScoredClass(gym, [ann, bo]);
  server.clock.set(at('07:00'));
  await ann.put(`/classes/${session.id}/review`, { stars: 5, text: 'Great cues' });
  await bo.put(`/classes/${session.id}/review`, { stars: 2, text: '' });

  const seenBy = async (reader) => [
    (await reader.get(`/classes/${session.id}/reviews`)).items.length,
    (await reader.get(`/boxes/${gym.box.id}/reviews`)).items.map(({ text }) => text),
    (await reader.get(`/boxes/${gym.box.id}/analytics`)).rating.average,
  ];
  assert.deepEqual(await seenBy(gym.coach), [2, ['Great cues'], 3.5]);
  assert.deepEqual(await seenBy(gym.admin), [2, ['Great cues'], 3.5]);
  assert.deepEqual(await seenBy(colleague), [0, [], null]);
});

test('a review does not count while its author is absent or is the coach, and they can still delete it', async () => {
  const [gym, ann, bo] = await gymWith(server, 'Ann', 'Bo');
  const session = await createScoredClass(gym, [ann, bo]);
  const path = `/classes/${session.id}/review`;
  server.clock.set(at('07:00'));
  await ann.put(path, { stars: 1, text: 'Too early' });
  await bo.put(path, { stars: 5, text: 'Great cues' });
  const counted = async () => [
    (await gym.admin.get(`/classes/${session.id}/reviews`)).items.length,
    (await gym.admin.get(`/boxes/${gym.box.id}/reviews`)).items.length,
    (await gym.admin.get(`/boxes/${gym.box.id}/analytics`)).rating.average,
  ];

  await setAttendance(gym, session.bookings[0], 'absent');
  assert.deepEqual(await counted(), [1, 1, 5]);
  await setAttendance(gym, session.bookings[0], 'checked_in');
  assert.deepEqual(await counted(), [2, 2, 3]);
  await setAttendance(gym, session.bookings[0], 'absent');
  await ann.delete(path);
  assert.deepEqual(await ann.get(path), { review: null });

  await setAttendance(gym, session.bookings[1], 'checked_in');
  await server.setRole(gym.box, bo, 'coach');
  await gym.admin.patch(`/classes/${session.id}`, { coachId: bo.id });
  assert.deepEqual(await counted(), [0, 0, null]);
  await bo.delete(path);
  await assert.rejects(bo.put(path, { stars: 5, text: '' }), { status: 409, code: 'own_class' });
  assert.deepEqual(await bo.get(`/boxes/${gym.box.id}/review-prompt`), { session: null });
});

test("weeks, weekdays and hours are the box's, and match figures worked out on paper", async () => {
  const gym = await server.createGym({ timeZone: 'Australia/Sydney' });
  const athletes = await Promise.all(['Ann', 'Bo', 'Cy'].map((name) => addAthlete(server, gym, { name })));
  const hold = async (start, fields, statuses) => {
    const bookings = await bookAll(athletes, await createClass(gym, { start, ...fields }));
    for (const [index, status] of statuses.entries()) await setAttendance(gym, bookings[index], status);
  };
  // 19:00 UTC is 06:00 the next day in Sydney: two Tuesdays, then a Wednesday evening, then a class still under way.
  await hold(at('19:00', '2027-03-01'), { capacity: 4 }, ['checked_in', 'absent']);
  await hold(at('19:00', '2027-03-08'), { capacity: 2 }, ['checked_in', 'checked_in']);
  await hold(at('07:30', '2027-03-10'), { capacity: 10, coachId: gym.admin.id }, ['checked_in', 'cancelled']);
  await hold(at('08:30', '2027-03-10'), {}, []);
  server.clock.set(at('09:00', '2027-03-10'));
  const read = (query) => gym.coach.get(`/boxes/${gym.box.id}/analytics?${query}`);

  const { classes, checkIns, attendance, fill, weeks, slots } = await read('weeks=4');
  assert.deepEqual({ classes, checkIns, attendance, fill }, { classes: 3, checkIns: 4, attendance: 57, fill: 44 });
  assert.deepEqual(
    weeks.map((week) => week.attendance),
    [null, null, 33, 75],
  );
  assert.deepEqual(
    slots.map((slot) => `${slot.weekday} ${slot.hour} ${slot.fill}`),
    ['2 6 83', '3 18 20'],
  );
  const mine = await read('weeks=12&whose=mine');
  assert.deepEqual([mine.weeks.length, mine.classes, mine.attendance], [12, 2, 60]);

  const bo = await readAthlete(gym, athletes[1]);
  assert.deepEqual([bo.checkIns, bo.missed, bo.attendance, bo.lastVisit], [1, 1, 50, '2027-03-09']);
  const { items } = await gym.coach.get(`/boxes/${gym.box.id}/visitors`);
  assert.deepEqual(items.map(({ lastVisit, recentVisits }) => `${lastVisit} ${recentVisits}`).sort(), [
    '2027-03-09 1',
    '2027-03-10 3',
  ]);
});
