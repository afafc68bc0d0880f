import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import {
  at,
  book,
  bookAll,
  createClass,
  createSeries,
  gymWith,
  MONDAY,
  readSchedule,
} from '../../test/support/classes.js';
import { MONDAY_MORNING } from '../../test/support/clock.js';
import { closeDays, previewClosing, reopen } from '../../test/support/closures.js';
import { createScoredClass, logResult } from '../../test/support/community.js';
import { inboxOf, mailOf } from '../../test/support/inbox.js';
import { noticesOf } from '../../test/support/notices.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);
beforeEach(() => server.clock.set(MONDAY_MORNING));

const [TUESDAY, WEDNESDAY] = ['2027-03-02', '2027-03-03'];

/** Ann has a seat on Tuesday and on Wednesday, and Bo waits for Tuesday's. */
const bookedGym = async () => {
  const [gym, ann, bo] = await gymWith(server, 'Ann', 'Bo');
  await createSeries(gym, { weekdays: [1, 2, 3], capacity: 1, until: WEDNESDAY });
  const [monday, tuesday, wednesday] = await readSchedule(gym, ann, MONDAY, WEDNESDAY);
  await bookAll([ann, bo], tuesday);
  await book(ann, wednesday);
  return { gym, ann, bo, monday };
};

test('each member and coach is told once, however often it is sent, and nobody is promoted', async () => {
  const { gym, ann, bo } = await bookedGym();
  await closeDays(gym, TUESDAY, WEDNESDAY, { reason: 'New <b>floor</b>' });
  await closeDays(gym, TUESDAY, WEDNESDAY, { reason: 'New <b>floor</b>' });
  await closeDays(gym, WEDNESDAY);

  const opening = 'Closed from Tue 2 Mar to Wed 3 Mar: New <b>floor</b>.';
  assert.deepEqual(await inboxOf(ann, 'closure'), [`${opening} Your 2 bookings are cancelled, at no cost.`]);
  assert.deepEqual(await inboxOf(gym.coach, 'closure'), [`${opening} The 2 classes you coach are off.`]);
  assert.deepEqual(await noticesOf(server, bo), ['closure New <b>floor</b>']);
  assert.deepEqual(await noticesOf(server, gym.member), []);
  const [mail, ...more] = await mailOf(server, ann);
  assert.deepEqual(more, []);
  assert.match(mail.html, /New &lt;b&gt;floor/);
});

test('reopening tells those whose classes are back, if they still belong to the box', async () => {
  const { gym, ann, bo } = await bookedGym();
  const closure = await closeDays(gym, TUESDAY, WEDNESDAY);
  await closeDays(gym, WEDNESDAY);
  await gym.admin.delete(`/boxes/${gym.box.id}/members/${bo.id}`);
  await reopen(gym, closure);

  const opening = 'Classes are back on Tue 2 Mar: The box is open after all.';
  assert.deepEqual(await inboxOf(ann, 'reopened'), [`${opening} To get your place back, book again.`]);
  assert.deepEqual(await inboxOf(gym.coach, 'reopened'), [`${opening} You coach 1 class again.`]);
  assert.deepEqual(await inboxOf(bo, 'reopened'), []);
});

test('a coach hears only of the open classes of a series that is edited', async () => {
  const { gym, monday } = await bookedGym();
  await closeDays(gym, TUESDAY, WEDNESDAY);
  const change = { scope: 'following', start: at('19:00') };
  assert.equal((await gym.admin.post(`/classes/${monday.id}/change-impact`, change)).classes, 1);
  await gym.admin.patch(`/classes/${monday.id}`, change);
  assert.deepEqual(await inboxOf(gym.coach, 'coaching_changed'), [
    'Your class has changed: WOD on Mon 1 Mar at 18:00 has moved to 19:00.',
  ]);
});

test('closed classes pass on when their coach leaves, and keep their local time in a new zone', async () => {
  const { gym } = await bookedGym();
  const closure = await closeDays(gym, TUESDAY, WEDNESDAY);
  await gym.admin.patch(`/boxes/${gym.box.id}/members/${gym.coach.id}`, { role: 'member' });
  assert.match((await inboxOf(gym.admin, 'classes_reassigned'))[0], /^1 class passed/);
  await gym.admin.patch(`/boxes/${gym.box.id}`, { timeZone: 'Europe/Oslo' });
  assert.deepEqual(await readSchedule(gym, gym.admin, TUESDAY), []);

  await reopen(gym, closure);
  const [{ coachId, start }] = await readSchedule(gym, gym.admin, TUESDAY);
  assert.deepEqual([coachId, start], [gym.admin.id, at('17:00', TUESDAY)]);
});

test('a class with a result stays, even before its start', async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  const session = await createScoredClass(gym, [ann], { start: at('05:15') });
  await logResult(ann, session, 300);
  const { classes, staying } = await previewClosing(gym, MONDAY);
  assert.deepEqual([classes, staying], [0, 1]);
  await closeDays(gym, MONDAY);
  assert.equal((await readSchedule(gym, ann))[0].myBooking.status, 'checked_in');
});

test('a closed class leaves the reminders, calendars, review prompt and figures', async () => {
  const [gym, ann, bo] = await gymWith(server, 'Ann', 'Bo');
  const boxPath = `/boxes/${gym.box.id}`;
  const [seat] = await bookAll([ann, bo], await createClass(gym, { start: at('06:01'), durationMin: 1 }));
  const feedPath = new URL((await bo.put('/me/calendar-link')).url).pathname.replace('/api', '');
  await gym.coach.put(`/bookings/${seat.id}/status`, { status: 'checked_in' });
  server.clock.set(at('05:02'));
  await server.runJob('classReminders');
  assert.deepEqual(await noticesOf(server, bo), ['class_reminder']);
  assert.match(await server.stranger.get(feedPath), /VEVENT/);

  const closure = await closeDays(gym, MONDAY);
  assert.deepEqual(await noticesOf(server, bo), ['closure Easter']);
  assert.doesNotMatch(await server.stranger.get(feedPath), /VEVENT/);
  assert.deepEqual(await bo.get('/calendar?month=2027-03'), { items: [], closures: [closure] });
  assert.deepEqual((await bo.get('/calendar?month=2027-04')).closures, []);

  await server.db.run`UPDATE login_tokens SET token_expires_at = ${at('07:00')}`;
  server.clock.set(at('06:10'));
  assert.deepEqual(await ann.get(`${boxPath}/review-prompt`), await gym.member.get(`${boxPath}/review-prompt`));
  const { seats, weeklyClasses } = await gym.admin.get(`${boxPath}/overview`);
  assert.deepEqual([seats, weeklyClasses], [0, 0]);
  const idle = await server.createGym();
  const analyticsOf = ({ admin, box }) => admin.get(`/boxes/${box.id}/analytics?whose=all&weeks=4`);
  assert.deepEqual(await analyticsOf(gym), await analyticsOf(idle));
});
