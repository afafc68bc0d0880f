import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import {
  addAthlete,
  at,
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
import { MONTHLY, requestPlan } from '../../test/support/memberships.js';
import { noticesOf } from '../../test/support/notices.js';
import { race } from '../../test/support/race.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);
beforeEach(() => server.clock.set(MONDAY_MORNING));

const pathOf = ({ box }, person) => `/boxes/${box.id}/members/${person.id}`;
const peopleOf = async ({ box }, reader) => (await reader.get(`/boxes/${box.id}/members`)).items;
const boxOf = async (person) => (await person.get('/me')).boxes[0];
const changeBox = ({ box, admin }, changes) => admin.patch(`/boxes/${box.id}`, changes);

test("a new box's overview is empty, and then counts what is its own", async () => {
  const gym = await server.createGym();
  const overview = () => gym.admin.get(`/boxes/${gym.box.id}/overview`);
  const staff = { coaches: 1, admins: 1 };
  const [other, stranger] = await gymWith(server, 'Sam');
  await book(stranger, await createClass(other));
  assert.deepEqual(await overview(), {
    ...staff,
    members: 3,
    plans: 0,
    requests: 0,
    expiring: 0,
    owing: 0,
    flags: 0,
    hasClasses: false,
    weeklyClasses: 0,
    seats: 0,
    seatsTaken: 0,
    plannedThrough: null,
  });

  const athletes = [await addAthlete(server, gym), await addAthlete(server, gym, { plan: MONTHLY, end: '2027-03-08' })];
  await requestPlan(gym, gym.member);
  await createSeries(gym, { weekdays: [1, 2, 3, 4, 5], times: ['07:00', '18:00'], capacity: 4 });
  const { id: workoutId } = await createWorkout(gym);
  await gym.admin.put(`/boxes/${gym.box.id}/day-workout`, { date: '2027-03-04', type: 'WOD', workoutId });
  for (const session of await readSchedule(gym, gym.admin)) await bookAll(athletes, session);
  server.clock.set(at('07:30'));
  assert.deepEqual(await overview(), {
    ...staff,
    members: 5,
    plans: 3,
    requests: 1,
    expiring: 1,
    owing: 0,
    flags: 0,
    hasClasses: true,
    weeklyClasses: 10,
    seats: 4,
    seatsTaken: 2,
    plannedThrough: '2027-03-04',
  });
});

test('people come by name with their plan, and only admins get their e-mail addresses', async () => {
  const gym = await server.createGym();
  const ann = await addAthlete(server, gym, { name: 'aa Berg', classesLeft: 2 });
  const [first, ...others] = await peopleOf(gym, gym.admin);
  assert.deepEqual(
    [first.id, first.email, first.role, first.planName, first.classesLeft, first.expiring],
    [ann.id, ann.email, 'member', '10-Class Pass', 2, true],
  );
  assert.deepEqual(
    others.map(({ planName }) => planName),
    [null, null, null],
  );
  assert.doesNotMatch(JSON.stringify(await peopleOf(gym, gym.coach)), /@/);
});

test('a new role holds at once and reaches its owner live', async () => {
  const gym = await server.createGym();
  const socket = await server.connect(gym.member);
  await assert.rejects(peopleOf(gym, gym.member), { status: 403 });
  await gym.admin.patch(pathOf(gym, gym.member), { role: 'coach' });
  await socket.next('changed', ({ subject }) => subject === 'me');
  assert.equal((await peopleOf(gym, gym.member)).length, 3);
});

test("a coach's future classes pass to an admin when they lose the role, but not when they gain one", async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  await createSeries(gym, { times: ['03:00', '18:00'] });
  await book(ann, (await readSchedule(gym, ann))[1]);
  const coachIds = async () => (await readSchedule(gym, ann)).map(({ coachId }) => coachId);

  for (const role of ['admin', 'coach']) await gym.admin.patch(pathOf(gym, gym.coach), { role });
  assert.deepEqual(await coachIds(), [gym.coach.id, gym.coach.id]);
  await gym.admin.patch(pathOf(gym, gym.coach), { role: 'member' });
  assert.deepEqual(await coachIds(), [gym.coach.id, gym.admin.id]);
  assert.deepEqual(await noticesOf(server, gym.admin), ['classes_reassigned']);
  assert.deepEqual(await noticesOf(server, ann), ['class_coach_changed']);
});

test('the last admin steps down only by naming another of the box', async () => {
  const gym = await server.createGym();
  const stepDown = (successor) =>
    gym.admin.patch(pathOf(gym, gym.admin), { role: 'coach', successorId: successor?.id });
  await assert.rejects(stepDown(), { status: 409, code: 'last_admin' });
  await assert.rejects(gym.admin.delete(pathOf(gym, gym.admin)), { status: 409, code: 'last_admin' });
  await assert.rejects(stepDown(gym.admin), { status: 400 });
  await assert.rejects(stepDown(await server.signUp('Outsider')), { status: 400 });
  await stepDown(gym.member);
  assert.deepEqual([(await boxOf(gym.admin)).role, (await boxOf(gym.member)).role], ['coach', 'admin']);
  assert.equal((await boxOf(gym.admin)).joinCode, undefined);
});

test('two admins who demote each other at the same moment leave one', async () => {
  const gym = await server.createGym();
  await server.setRole(gym.box, gym.coach, 'admin');
  const { refusals } = await race([
    gym.admin.patch(pathOf(gym, gym.coach), { role: 'coach' }),
    gym.coach.patch(pathOf(gym, gym.admin), { role: 'coach' }),
  ]);
  assert.deepEqual(refusals, ['forbidden']);
  assert.deepEqual((await peopleOf(gym, gym.admin)).map(({ role }) => role).sort(), ['admin', 'coach', 'member']);
});

test('removing a member ends their membership, gives their seat to the waitlist and keeps their other box', async () => {
  const [gym, ann, bo] = await gymWith(server, 'Ann', 'Bo');
  const other = await server.createGym();
  await server.join(other.box, ann);
  const session = await createClass(gym, { capacity: 1 });
  await bookAll([ann, bo], session);

  await gym.admin.delete(pathOf(gym, ann));
  assert.deepEqual(await lineUpOf(gym, session), ['Bo booked']);
  assert.deepEqual(await noticesOf(server, bo), ['waitlist_promoted']);
  assert.deepEqual(
    (await ann.get('/me')).boxes.map(({ id }) => id),
    [other.box.id],
  );
  await assert.rejects(readSchedule(gym, ann), { status: 404 });
  await assert.rejects(gym.admin.delete(pathOf(gym, ann)), { status: 404 });
  await assert.rejects(gym.admin.patch(pathOf(gym, ann), { role: 'coach' }), { status: 404 });

  await gym.admin.delete(`/boxes/${gym.box.id}/removed-members/${ann.id}`);
  await server.join(gym.box, ann);
  await assert.rejects(book(ann, session), { code: 'membership_none' });
});

test('a new join code shuts the old one out and keeps who has joined', async () => {
  const { box, admin, member } = await server.createGym();
  const { joinCode } = await admin.post(`/boxes/${box.id}/join-code`);
  const newcomer = await server.signUp('Nia');
  await assert.rejects(newcomer.post('/boxes/join', { code: box.joinCode }), { code: 'unknown_code' });
  assert.equal((await newcomer.post('/boxes/join', { code: joinCode })).id, box.id);
  assert.equal((await boxOf(member)).id, box.id);
});

test('details change field by field and reach members live, and bad ones change nothing', async () => {
  const gym = await server.createGym({ phone: '+47 22 00 00 00', address: 'Kaigata 4' });
  const before = await boxOf(gym.member);
  const socket = await server.connect(gym.member);
  await changeBox(gym, { website: 'Fjord.example', phone: '', lat: '59,91', lng: 10.75, joinCode: 'AAAAAAAA' });
  await socket.next('changed', ({ subject }) => subject === 'me');

  for (const bad of [
    { website: 'javascript:alert(1)' },
    { website: 'ftp://fjord.example' },
    { lng: null },
    { name: ' ' },
  ]) {
    await assert.rejects(changeBox(gym, { termsText: 'Lost', ...bad }), { status: 400 });
  }
  assert.equal((await changeBox(gym, {})).joinCode, gym.box.joinCode);
  assert.deepEqual(await boxOf(gym.member), {
    ...before,
    website: 'https://Fjord.example',
    phone: null,
    lat: 59.91,
    lng: 10.75,
  });
});

test('a booking window holds back later classes and leaves bookings already made', async () => {
  const [gym, ann, bo] = await gymWith(server, 'Ann', 'Bo');
  const session = await createClass(gym, { start: at('18:00', '2027-03-05') });
  await book(ann, session);
  await changeBox(gym, { bookingWindowDays: 3 });
  await assert.rejects(book(bo, session), { code: 'booking_not_open' });
  await changeBox(gym, { bookingWindowDays: null });
  await book(bo, session);
  assert.deepEqual(await lineUpOf(gym, session), ['Ann booked', 'Bo booked']);
});

test('a new time zone keeps classes at their local time, with their bookings', async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  await book(ann, await createClass(gym));
  await changeBox(gym, { timeZone: 'America/New_York' });
  const [{ start, myBooking }] = await readSchedule(gym, ann, MONDAY);
  assert.deepEqual([start, myBooking.status], [at('23:00'), 'booked']);
  assert.deepEqual(await noticesOf(server, ann), ['class_moved']);
});

test('the workout library pages from the newest, and is searched by title or movement as people type', async () => {
  const gym = await server.createGym();
  const read = (query) => gym.coach.get(`/boxes/${gym.box.id}/workouts?${new URLSearchParams(query)}`);
  const titlesOf = ({ items }) => items.map(({ title }) => title);
  const oldest = await createWorkout(gym, { title: 'Søren', description: '100% effort' });
  for (let day = 1; day <= 30; day += 1) await createWorkout(gym, { title: `Day ${day}` });

  const first = await read({});
  assert.deepEqual([first.items.length, first.items[0].title], [30, 'Day 30']);
  assert.deepEqual(await read({ cursor: first.nextCursor }), { items: [oldest], nextCursor: null });
  for (const search of [' SOREN', '%']) assert.deepEqual(titlesOf(await read({ search })), ['Søren']);
  await gym.admin.patch(`/workouts/${oldest.id}`, { description: '30 muscle-ups' });
  assert.deepEqual(titlesOf(await read({ search: 'Muscle ups' })), ['Søren']);
});

test('a search with more matches than a page gives each of them once, newest first', async () => {
  const gym = await server.createGym();
  const titles = Array.from({ length: 60 }, (_, index) => `Ladder ${index}`);
  for (const title of ['Cindy', ...titles, 'Grace']) await createWorkout(gym, { title });
  const found = [];
  let cursor;
  do {
    const page = await gym.coach.get(`/boxes/${gym.box.id}/workouts?search=ladder${cursor ? `&cursor=${cursor}` : ''}`);
    found.push(...page.items.map(({ title }) => title));
    cursor = page.nextCursor;
  } while (cursor);
  assert.deepEqual(found, titles.reverse());
});
