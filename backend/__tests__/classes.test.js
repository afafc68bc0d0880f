import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import {
  addAthlete,
  at,
  balanceOf,
  book,
  bookAll,
  createClass,
  createSeries,
  createWorkout,
  gymWith,
  lineUpOf,
  MONDAY,
  readSchedule,
} from '../../test/support/classes.js';
import { MONDAY_MORNING } from '../../test/support/clock.js';
import { noticesOf } from '../../test/support/notices.js';
import { startTestServer } from '../../test/support/server.js';
import { keepLocalTimes } from '../controllers/bookingUpkeep.js';

const server = await startTestServer();
after(server.stop);
beforeEach(() => server.clock.set(MONDAY_MORNING));

const TUESDAY = '2027-03-02';

const change = (gym, session, fields) => gym.admin.patch(`/classes/${session.id}`, fields);
const readMarch = (gym) => readSchedule(gym, gym.admin, MONDAY, '2027-03-31');
const startsOf = (classes) => classes.map(({ start }) => start.slice(5, 16));
const toldTo = (...people) => Promise.all(people.map((person) => noticesOf(server, person)));

test('a new coach is told to those booked, and a new name is not', async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  const session = await createClass(gym);
  await book(ann, session);
  await change(gym, session, { type: 'Strength', start: session.start });
  assert.deepEqual(await toldTo(ann), [[]]);
  const changed = await change(gym, session, { coachId: gym.admin.id });
  assert.deepEqual([changed.type, changed.coach.id], ['Strength', gym.admin.id]);
  assert.deepEqual(await toldTo(ann), [['class_coach_changed']]);
});

test('a move is previewed, then cancels what it makes invalid and fills those seats', async () => {
  const [gym, ann, bo, cy] = await gymWith(server, 'Ann', 'Bo', 'Cy');
  const di = await addAthlete(server, gym, { name: 'Di', end: MONDAY });
  const session = await createClass(gym, { capacity: 2 });
  await bookAll([ann, bo, di, cy], session);
  await book(bo, await createClass(gym, { start: at('07:30', TUESDAY) }));
  const move = { start: at('07:00', TUESDAY) };

  const impact = await gym.admin.post(`/classes/${session.id}/change-impact`, move);
  assert.deepEqual(impact, { classes: 1, people: 4, cancellations: 2 });
  assert.equal((await lineUpOf(gym, session)).length, 4);
  await change(gym, session, move);

  assert.deepEqual(await lineUpOf(gym, session), ['Ann booked', 'Cy booked']);
  assert.deepEqual(await toldTo(ann, bo, cy, di), [
    ['class_moved'],
    ['booking_cancelled overlap'],
    ['class_moved', 'waitlist_promoted'],
    ['booking_cancelled membership'],
  ]);
  assert.equal((await book(ann, await createClass(gym))).status, 'booked');
});

test('capacity cannot shrink below the seats taken, and growing it promotes in order', async () => {
  const [gym, ...athletes] = await gymWith(server, 'Ann', 'Bo', 'Cy', 'Di');
  const session = await createClass(gym, { capacity: 2 });
  await bookAll(athletes, session);
  await assert.rejects(change(gym, session, { capacity: 1 }), { status: 409, code: 'capacity_below_seats' });
  await gym.coach.patch(`/classes/${session.id}`, { capacity: 3 });
  assert.deepEqual(await lineUpOf(gym, session), ['Ann booked', 'Bo booked', 'Cy booked', 'Di waitlisted 1']);
});

test('deleting a class tells its people and gives a check-in back, but a finished class is kept', async () => {
  const [gym, ann, bo] = await gymWith(server, 'Ann', 'Bo');
  const finished = await createClass(gym, { start: at('03:00') });
  const session = await createClass(gym, { start: at('05:15'), capacity: 1 });
  const [seat] = await bookAll([ann, bo], session);
  await ann.post(`/bookings/${seat.id}/check-in`);

  const impact = await gym.admin.get(`/classes/${session.id}/delete-impact`);
  assert.deepEqual(impact, { classes: 1, people: 2, cancellations: 2 });
  assert.deepEqual(await gym.admin.delete(`/classes/${session.id}`), impact);

  assert.deepEqual(await toldTo(ann, bo), [['class_cancelled'], ['class_cancelled']]);
  assert.deepEqual(await balanceOf(gym, ann), [10, 0]);
  await assert.rejects(ann.get(`/classes/${session.id}`), { status: 404 });
  await assert.rejects(gym.admin.delete(`/classes/${finished.id}`), { code: 'class_finished' });
});

test("a class takes only its own box's staff and workouts, and coaches cannot move it", async () => {
  const [gym, other] = await Promise.all([server.createGym(), server.createGym()]);
  const session = await createClass(gym);
  for (const fields of [
    { coachId: gym.member.id },
    { coachId: other.coach.id },
    { workoutId: (await createWorkout(other)).id },
  ]) {
    await assert.rejects(createClass(gym, fields), { status: 400 });
    await assert.rejects(change(gym, session, fields), { status: 400 });
  }
  for (const fields of [{ start: at('19:00') }, { capacity: 20, scope: 'following' }]) {
    await assert.rejects(gym.coach.patch(`/classes/${session.id}`, fields), { status: 403 });
  }
});

test('editing this and following leaves earlier classes, carries bookings and shapes later weeks', async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  await createSeries(gym);
  const [, , third, fourth] = await readMarch(gym);
  await book(ann, fourth);

  await change(gym, third, { scope: 'following', start: at('18:30', '2027-03-15'), capacity: 10 });

  assert.deepEqual(startsOf(await readMarch(gym)), [
    '03-01T18:00',
    '03-08T18:00',
    '03-15T18:30',
    '03-22T18:30',
    '03-29T18:30',
  ]);
  assert.deepEqual([await lineUpOf(gym, fourth), ...(await toldTo(ann))], [['Ann booked'], ['class_moved']]);
  server.clock.set(at('05:00', '2027-04-05'));
  await server.runJob('extendSeries');
  const [{ start, capacity }] = await readSchedule(gym, ann, '2027-05-31');
  assert.deepEqual([start, capacity], [at('18:30', '2027-05-31'), 10]);
});

test('one time or one weekday of a series can go its own way, also in weeks that are made later', async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  const { id: seriesId } = await createSeries(gym, { weekdays: [1, 2], times: ['07:00', '18:00'] });
  const [, mondayEvening, tuesdayMorning, tuesdayEvening] = await readMarch(gym);
  await book(ann, tuesdayEvening);

  const evenings = { scope: 'following', only: 'time', start: at('18:30'), coachId: gym.admin.id };
  assert.equal((await gym.admin.post(`/classes/${mondayEvening.id}/change-impact`, evenings)).people, 1);
  assert.ok((await readMarch(gym)).every((session) => session.seriesId === seriesId));
  await change(gym, mondayEvening, evenings);
  await change(gym, tuesdayEvening, { scope: 'following', only: 'weekday_time', capacity: 8 });
  await gym.admin.delete(`/classes/${tuesdayMorning.id}?scope=following&only=weekday_time`);
  assert.deepEqual(await lineUpOf(gym, tuesdayEvening), ['Ann booked']);

  server.clock.set(at('05:00', '2027-03-29'));
  await server.runJob('extendSeries');
  for (const days of [
    [MONDAY, TUESDAY],
    ['2027-05-24', '2027-05-25'],
  ]) {
    const week = await readSchedule(gym, gym.admin, ...days);
    assert.deepEqual(
      week.map(({ start, coachId, capacity }) => [start, coachId, capacity]),
      [
        [at('07:00', days[0]), gym.coach.id, 16],
        [at('18:30', days[0]), gym.admin.id, 16],
        [at('18:30', days[1]), gym.admin.id, 8],
      ],
    );
  }
});

test('a time that later weeks have dropped cannot be split off', async () => {
  const gym = await server.createGym();
  await createSeries(gym, { times: ['07:00', '18:00'] });
  const [, evening, nextWeek] = await readMarch(gym);
  await change(gym, nextWeek, { scope: 'following', times: ['07:00'] });
  await assert.rejects(change(gym, evening, { scope: 'following', only: 'time', capacity: 8 }), { status: 400 });
});

test('new weekdays replace the following classes', async () => {
  const gym = await server.createGym();
  await createSeries(gym, { until: '2027-03-21' });
  const [, second] = await readMarch(gym);
  assert.equal(await change(gym, second, { scope: 'following', weekdays: [2] }), undefined);
  assert.deepEqual(startsOf(await readMarch(gym)), ['03-01T18:00', '03-09T18:00', '03-16T18:00']);
});

test('deleted and moved classes of a series are not made again', async () => {
  const gym = await server.createGym();
  await createSeries(gym);
  const [first, second, , fourth] = await readMarch(gym);
  await gym.admin.delete(`/classes/${first.id}`);
  await change(gym, second, { start: at('07:00', '2027-03-09') });
  server.clock.set(at('05:00', TUESDAY));
  await server.runJob('extendSeries');
  await gym.admin.delete(`/classes/${fourth.id}?scope=following`);

  server.clock.set(at('05:00', '2027-03-29'));
  await server.runJob('extendSeries');

  assert.deepEqual(startsOf(await readMarch(gym)), ['03-09T07:00', '03-15T18:00']);
  assert.deepEqual(await readSchedule(gym, gym.admin, '2027-04-01', '2027-06-01'), []);
});

test("future classes keep their local time when the box's zone changes", async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  await createClass(gym, { start: at('03:00') });
  for (const time of ['17:00', '18:00']) await book(ann, await createClass(gym, { start: at(time) }));

  await server.db.run`UPDATE boxes SET time_zone = 'Europe/Oslo' WHERE id = ${gym.box.id}`;
  await server.write((tx) => keepLocalTimes(tx, { boxId: gym.box.id, previousTimeZone: 'UTC' }), [gym.box.id]);

  const classes = await readSchedule(gym, ann);
  assert.deepEqual(startsOf(classes), ['03-01T03:00', '03-01T16:00', '03-01T17:00']);
  assert.deepEqual(
    classes.map(({ myBooking }) => myBooking?.status),
    [undefined, 'booked', 'booked'],
  );
});

test("a day's workout goes on every class of that type, and deleting it spares classes under way", async () => {
  const gym = await server.createGym();
  const workout = await createWorkout(gym);
  for (const fields of [
    { start: at('05:15') },
    { start: at('12:00'), type: 'Yoga' },
    {},
    { start: at('07:00', TUESDAY) },
  ]) {
    await createClass(gym, fields);
  }
  const titles = async () => (await readMarch(gym)).map(({ workoutTitle }) => workoutTitle);

  const answer = await gym.coach.put(`/boxes/${gym.box.id}/day-workout`, {
    date: MONDAY,
    type: ' wod',
    workoutId: workout.id,
  });
  assert.deepEqual([answer, await titles()], [{ classes: 2 }, ['Fran', null, 'Fran', null]]);

  await gym.admin.delete(`/workouts/${workout.id}`);
  assert.deepEqual(await titles(), ['Fran', null, null, null]);
  assert.deepEqual(await gym.coach.get(`/boxes/${gym.box.id}/workouts`), { items: [], nextCursor: null });
});

test('a workout is edited field by field, and results fix its score type and keep their class', async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  const workout = await createWorkout(gym);
  const edit = (fields) => gym.admin.patch(`/workouts/${workout.id}`, fields);
  assert.deepEqual(await edit({ title: 'Heavy Fran', capSec: null }), {
    ...workout,
    title: 'Heavy Fran',
    capSec: null,
  });
  await assert.rejects(edit({ scoreType: 'reps' }), { status: 400 });

  const session = await createClass(gym, { start: at('05:15'), workoutId: workout.id });
  await book(ann, session);
  await ann.post('/results', { sessionId: session.id, scoreSec: 300, rx: true });

  assert.deepEqual(await lineUpOf(gym, session), ['Ann checked_in']);
  await assert.rejects(edit({ format: 'tabata', scoreType: 'reps', bands: null }), { code: 'score_type_fixed' });
  const cindy = await createWorkout(gym, { title: 'Cindy' });
  await assert.rejects(change(gym, session, { workoutId: cindy.id }), { code: 'score_type_fixed' });
  await assert.rejects(gym.admin.delete(`/classes/${session.id}`), { code: 'class_has_results' });
});
