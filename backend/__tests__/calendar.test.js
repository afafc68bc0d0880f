import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import {
  addAthlete,
  at,
  book,
  bookAll,
  createClass,
  createSeries,
  createWorkout,
  readSchedule,
} from '../../test/support/classes.js';
import { MONDAY_MORNING } from '../../test/support/clock.js';
import { grantPlan } from '../../test/support/memberships.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);
beforeEach(() => server.clock.set(MONDAY_MORNING));

const arrange = async (fields) => {
  const gym = await server.createGym(fields);
  return { gym, athlete: await addAthlete(server, gym) };
};
const monthOf = async (person, month = '2027-03') => (await person.get(`/calendar?month=${month}`)).items;
const datesIn = async (person, month) => (await monthOf(person, month)).map(({ date }) => date);
const streakOf = (person, timeZone = 'UTC') => person.get(`/streak?timeZone=${timeZone}`);

const attend = async (gym, athlete, start) => {
  server.clock.set(Date.parse(start) - 1);
  const booking = await book(athlete, await createClass(gym, { start }));
  return athlete.post(`/bookings/${booking.id}/check-in`);
};

test('a month holds my live bookings as the schedule shows them, with my result', async () => {
  const { gym, athlete } = await arrange();
  const others = [await addAthlete(server, gym), await addAthlete(server, gym)];
  const scored = await createClass(gym, { start: at('05:15'), workoutId: (await createWorkout(gym)).id });
  await bookAll([others[0], athlete], scored);
  await others[0].post('/results', { sessionId: scored.id, scoreSec: 200, rx: true });
  await athlete.post('/results', { sessionId: scored.id, scoreSec: 307, rx: true });
  await bookAll([...others, athlete], await createClass(gym, { start: at('12:00'), capacity: 1 }));
  const dropped = await book(athlete, await createClass(gym, { start: at('15:00') }));
  await athlete.post(`/bookings/${dropped.id}/cancel`);
  await book(athlete, await createClass(gym));

  const items = await monthOf(athlete);
  assert.deepEqual(
    items.map(({ myBooking, result }) => [myBooking.status, myBooking.waitPos, result?.scoreSec]),
    [
      ['checked_in', null, 307],
      ['waitlisted', 2, undefined],
      ['booked', null, undefined],
    ],
  );
  assert.deepEqual(
    items.map(({ date, timeZone, result, scoreType, ...shared }) => shared),
    (await readSchedule(gym, athlete)).filter((item) => item.myBooking).map(({ faces, seriesId, ...shared }) => shared),
  );
  assert.deepEqual(await monthOf(gym.member), []);

  server.clock.set(at('18:30'));
  assert.deepEqual(
    (await monthOf(athlete)).map(({ start }) => start),
    [at('05:15'), at('18:00')],
  );
  assert.deepEqual(
    (await athlete.get('/calendar/upcoming')).items.map(({ start }) => start),
    [at('18:00')],
  );
});

test("each class falls on its own box's date, and a box that I left is gone", async () => {
  server.clock.set('2027-01-20T00:00:00Z');
  const { gym: sydney, athlete } = await arrange({ timeZone: 'Australia/Sydney' });
  const losAngeles = await server.createGym({ timeZone: 'America/Los_Angeles' });
  await server.join(losAngeles.box, athlete);
  await grantPlan(losAngeles, athlete);
  await book(athlete, await createClass(sydney, { start: '2027-01-31T19:00:00Z' }));
  await attend(losAngeles, athlete, '2027-02-01T07:00:00Z');

  assert.deepEqual(await datesIn(athlete, '2027-01'), ['2027-01-31']);
  assert.deepEqual(
    (await monthOf(athlete, '2027-02')).map(({ date, boxId }) => [date, boxId]),
    [['2027-02-01', sydney.box.id]],
  );
  await athlete.post(`/boxes/${losAngeles.box.id}/leave`, {});
  assert.deepEqual(await datesIn(athlete, '2027-01'), []);
});

test('a late class stays on its day across a clock change, and on a leap day', async () => {
  server.clock.set('2028-02-27T00:00:00Z');
  const { gym, athlete } = await arrange({ timeZone: 'America/New_York' });
  await createSeries(gym, { weekdays: [2], times: ['23:30'], from: '2028-02-28', until: '2028-03-14' });
  for (const session of await readSchedule(gym, athlete, '2028-02-28', '2028-03-31')) await book(athlete, session);
  await book(athlete, await createClass(gym, { start: '2028-04-01T04:00:00Z' }));

  assert.deepEqual(await datesIn(athlete, '2028-02'), ['2028-02-29']);
  assert.deepEqual(await datesIn(athlete, '2028-03'), ['2028-03-07', '2028-03-14']);
  assert.deepEqual(await datesIn(athlete, '2028-04'), ['2028-04-01']);
});

test('Friday and Saturday read 2 on Monday morning, 3 after a check-in, and 2 when a coach takes it back', async () => {
  const { gym, athlete } = await arrange();
  await attend(gym, athlete, at('18:00', '2027-03-05'));
  await attend(gym, athlete, at('09:00', '2027-03-06'));
  server.clock.set(at('06:00', '2027-03-08'));
  assert.equal((await streakOf(athlete)).current, 2);

  const booking = await attend(gym, athlete, at('07:00', '2027-03-08'));
  const days = ['2027-03-05', '2027-03-06', '2027-03-08'];
  assert.deepEqual(await streakOf(athlete), { today: '2027-03-08', current: 3, longest: 3, days });

  const socket = await server.connect(athlete);
  await gym.coach.put(`/bookings/${booking.id}/status`, { status: 'absent' });
  await socket.next('changed', ({ subject }) => subject === 'streak');
  assert.equal((await streakOf(athlete)).current, 2);
});

test('a Sydney check-in at 19:00 UTC on Sunday 31 January counts for Monday 1 February', async () => {
  server.clock.set('2027-01-30T00:00:00Z');
  const { gym, athlete } = await arrange({ timeZone: 'Australia/Sydney' });
  await attend(gym, athlete, '2027-01-31T19:00:00Z');
  const { current, days } = await streakOf(athlete, 'Australia/Sydney');
  assert.deepEqual([current, days], [1, ['2027-02-01']]);
});

test("a timer session counts for its day, and a result logged late for its class's", async () => {
  const { gym, athlete } = await arrange();
  const session = await createClass(gym, { workoutId: (await createWorkout(gym)).id });
  await book(athlete, session);
  server.clock.set(at('12:00', '2027-03-03'));
  await athlete.put(`/timer-sessions/${randomUUID()}`, {
    mode: 'stopwatch',
    config: { leadIn: 0 },
    elapsedSec: 900,
    roundsDone: 0,
    at: at('08:00', '2027-03-02'),
    date: '2027-03-02',
  });
  assert.equal((await streakOf(athlete)).current, 1);
  await athlete.post('/results', { sessionId: session.id, scoreSec: 307, rx: true });
  assert.deepEqual((await streakOf(athlete)).days, ['2027-03-01', '2027-03-02']);
});
