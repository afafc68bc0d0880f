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
import { rezoneFutureClasses } from '../services/classChanges.js';

const server = await startTestServer();
after(server.stop);
beforeEach(() => server.clock.set(MONDAY_MORNING));

const TUESDAY = '2027-03-02';

const change = (gym, session, fields) => gym.admin.patch(`/classes/${session.id}`, fields);
const readMarch = (gym) => readSchedule(gym, gym.admin, MONDAY, '2027-03-31');
const startsOf = (classes) => classes.map(({ start }) => start.slice(5, 16));
const inboxOf = async (person) => (await person.get('/notifications')).items.map(({ body }) => body);
const toldTo = (...people) => Promise.all(people.map((person) => noticesOf(server, person)));

test('a new type or coach is told to those booked, and a new spelling is not', async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  const session = await createClass(gym);
  await book(ann, session);
  await change(gym, session, { type: 'Wod', start: session.start });
  assert.deepEqual(await toldTo(ann), [[]]);
  const changed = await change(gym, session, { type: 'Strength', coachId: gym.admin.id });
  assert.deepEqual([changed.type, changed.coach.id], ['Strength', gym.admin.id]);
  assert.deepEqual(await toldTo(ann), [['class_coach_changed', 'class_type_changed']]);
  assert.ok((await inboxOf(ann)).includes('Wod on Mon 1 Mar at 18:00 is now Strength.'));
});

test('a coach hears what others do to their classes, and not what they do themselves', async () => {
  const gym = await server.createGym();
  const session = await createClass(gym, { coachId: gym.admin.id });
  const edit = async (person, fields) => {
    server.clock.advance(1000);
    await person.patch(`/classes/${session.id}`, fields);
  };
  await edit(gym.admin, { coachId: gym.coach.id });
  await edit(gym.admin, { capacity: 20, workoutId: (await createWorkout(gym)).id });
  await edit(gym.admin, { start: at('19:00'), type: 'Yoga' });
  await edit(gym.admin, { coachId: gym.admin.id });
  server.clock.advance(1000);
  const other = await createClass(gym, { start: at('07:00') });
  server.clock.advance(1000);
  assert.equal((await gym.admin.delete(`/classes/${other.id}`)).coaches, 1);

  assert.deepEqual(await inboxOf(gym.coach), [
    'WOD on Mon 1 Mar at 07:00 will not take place.',
    'You now coach WOD on Mon 1 Mar at 07:00.',
    'You no longer coach Yoga on Mon 1 Mar at 19:00.',
    'WOD on Mon 1 Mar at 18:00 has moved to 19:00 and is now Yoga.',
    'You now coach WOD on Mon 1 Mar at 18:00.',
  ]);
  assert.deepEqual(await inboxOf(gym.admin), []);
});

test('a new series is one notice to its coach, and classes that are over are none', async () => {
  const gym = await server.createGym();
  await createClass(gym, { start: at('03:00') });
  await createSeries(gym, { from: '2027-02-15', until: '2027-03-15' });
  assert.deepEqual(await inboxOf(gym.coach), [
    'You now coach WOD on Mon 1 Mar at 18:00. This also affects 2 classes after it.',
  ]);
});

test('a move is previewed, then cancels what it makes invalid and fills those seats', async () => {
  const [gym, ann, bo, cy] = await gymWith(server, 'Ann', 'Bo', 'Cy');
  const di = await addAthlete(server, gym, { name: 'Di', end: MONDAY });
  const session = await createClass(gym, { capacity: 2 });
  await bookAll([ann, bo, di, cy], session);
  await book(bo, await createClass(gym, { start: at('07:30', TUESDAY) }));
  const move = { start: at('07:00', TUESDAY) };

  const impact = await gym.admin.post(`/classes/${session.id}/change-impact`, move);
  assert.deepEqual([impact.classes, impact.people, impact.cancellations], [1, 4, 2]);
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

test('deleting a class tells its people and gives a check-in back, but one that was held is kept', async () => {
  const [gym, ann, bo] = await gymWith(server, 'Ann', 'Bo');
  const finished = await createClass(gym, { start: at('03:00') });
  const session = await createClass(gym, { start: at('05:15'), capacity: 1 });
  const [seat] = await bookAll([ann, bo], session);
  await ann.post(`/bookings/${seat.id}/check-in`);

  const impact = await gym.admin.get(`/classes/${session.id}/delete-impact`);
  assert.deepEqual([impact.classes, impact.people, impact.cancellations], [1, 2, 2]);
  assert.deepEqual(await gym.admin.delete(`/classes/${session.id}`), impact);

  assert.deepEqual(await toldTo(ann, bo), [['class_cancelled'], ['class_cancelled']]);
  assert.deepEqual(await balanceOf(gym, ann), [10, 0]);
  await assert.rejects(ann.get(`/classes/${session.id}`), { status: 404 });
  await gym.coach.post(`/classes/${finished.id}/walk-ins`, { userId: ann.id });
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

test("future classes keep their local time when the box's zone changes", async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  await createClass(gym, { start: at('03:00') });
  for (const time of ['17:00', '18:00']) await book(ann, await createClass(gym, { start: at(time) }));

  await server.db.run`UPDATE boxes SET time_zone = 'Europe/Oslo' WHERE id = ${gym.box.id}`;
  await server.write((tx) => rezoneFutureClasses(tx, { boxId: gym.box.id, previousTimeZone: 'UTC' }), [gym.box.id]);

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
  assert.deepEqual([answer, await titles()], [{ classes: 2, kept: 0 }, ['Fran', null, 'Fran', null]]);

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
  await assert.rejects(change(gym, session, { start: at('18:00', TUESDAY) }), { code: 'class_has_results' });
});

test('a review keeps a class that nobody was checked in to, unless its author is marked absent', async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  const session = await createClass(gym, { start: at('06:00') });
  const seat = await book(ann, session);
  const path = `/classes/${session.id}`;
  server.clock.set(at('12:00'));
  await ann.put(`${path}/review`, { stars: 2 });
  await assert.rejects(gym.admin.delete(path), { code: 'class_has_reviews' });
  await assert.rejects(change(gym, session, { start: at('18:00') }), { code: 'class_has_reviews' });

  await gym.admin.put(`/bookings/${seat.id}/status`, { status: 'absent' });
  await change(gym, session, { start: at('18:00') });
  assert.deepEqual(await lineUpOf(gym, session), ['Ann booked']);
  assert.deepEqual(await ann.get(`${path}/review`), { review: null });
});

test('a class that is moved into the past by a slip tells its people, and can be moved back', async () => {
  const [gym, ann, bo] = await gymWith(server, 'Ann', 'Bo');
  const session = await createClass(gym, { capacity: 1 });
  const [seat] = await bookAll([ann, bo], session);
  server.clock.set(at('12:00'));
  const impact = await gym.admin.post(`/classes/${session.id}/change-impact`, { start: at('07:00') });
  assert.deepEqual(impact.intoPast, ['2027-03-01T07:00']);
  await change(gym, session, { start: at('07:00') });
  assert.deepEqual(await toldTo(ann, bo), [['class_moved'], ['class_moved']]);

  await change(gym, session, { start: at('19:00') });
  assert.deepEqual(await lineUpOf(gym, session), ['Ann booked', 'Bo waitlisted 1']);
  assert.deepEqual(await balanceOf(gym, bo), [10, 1]);

  server.clock.set(at('20:00'));
  await gym.coach.post(`/bookings/${seat.id}/check-in`);
  await assert.rejects(change(gym, session, { start: at('21:00') }), { code: 'class_finished' });
});

test('a past class that nobody attended can be moved or deleted, and only one of today is news', async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  const classes = [];
  for (const time of ['07:00', '08:00', '09:00']) classes.push(await createClass(gym, { start: at(time) }));
  const [seat] = await Promise.all(classes.map((session) => book(ann, session)));
  server.clock.set(at('12:00'));
  await gym.coach.put(`/bookings/${seat.id}/status`, { status: 'absent' });

  await change(gym, classes[0], { start: at('18:00') });
  assert.deepEqual(await lineUpOf(gym, classes[0]), ['Ann booked']);
  await gym.admin.delete(`/classes/${classes[1].id}`);
  server.clock.set(at('12:00', TUESDAY));
  await gym.admin.delete(`/classes/${classes[2].id}`);
  assert.deepEqual(await toldTo(ann), [['class_cancelled', 'class_moved']]);
});

test('a move to another day clears absences, and whoever lost their seat meanwhile waits for one', async () => {
  const [gym, ann, bo, cy] = await gymWith(server, 'Ann', 'Bo', 'Cy');
  const session = await createClass(gym, { start: at('05:15'), capacity: 2 });
  for (const { id } of await bookAll([ann, bo], session))
    await gym.coach.put(`/bookings/${id}/status`, { status: 'absent' });
  await gym.coach.post(`/classes/${session.id}/walk-ins`, { userId: cy.id });

  await change(gym, session, { start: at('18:00', TUESDAY) });
  assert.deepEqual(await lineUpOf(gym, session), ['Ann booked', 'Bo waitlisted 1', 'Cy booked']);
  for (const athlete of [ann, bo, cy]) assert.deepEqual(await balanceOf(gym, athlete), [10, 1]);
});

test('a move reaches the calendar of a member who has another box open', async (t) => {
  const [gym, ann] = await gymWith(server, 'Ann');
  const session = await createClass(gym);
  const socket = await server.connect(ann);
  t.after(socket.close);
  const calendarChange = () => socket.next('changed', ({ subject }) => subject === 'calendar');
  await book(ann, session);
  await calendarChange();
  await change(gym, session, { start: at('19:00') });
  await assert.doesNotReject(calendarChange());
});
