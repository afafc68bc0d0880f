import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { addAthlete, at, book, createClass, createSeries, MONDAY, readSchedule } from '../../test/support/classes.js';
import { MONDAY_MORNING } from '../../test/support/clock.js';
import { closeDays, reopen } from '../../test/support/closures.js';
import { setAttendance } from '../../test/support/community.js';
import { grantPlan, PASS } from '../../test/support/memberships.js';
import { renew, undoRenewal } from '../../test/support/renewals.js';
import { startTestServer } from '../../test/support/server.js';
import { bookWeekly, classesOf, classOn, day, weeklyOf, weeksOf, YEARLY } from '../../test/support/weekly.js';

// The contract suite has the rules. These are about notices, and about which writes wake the job.

const server = await startTestServer();
after(server.stop);
beforeEach(async () => {
  server.clock.set(MONDAY_MORNING);
  await server.db.run`DELETE FROM weekly_bookings`;
});

/** Ann, who books Mondays and Fridays at 18:00 every week. */
const arrange = async ({ box, series, ...membership } = {}) => {
  const gym = await server.createGym(box);
  await createSeries(gym, { weekdays: [1, 5], ...series });
  const ann = await addAthlete(server, gym, { name: 'Ann', plan: YEARLY, ...membership });
  await bookWeekly(ann, await classOn(gym, MONDAY), [1, 5]);
  return { gym, ann };
};

/** What a person has been told since this was last asked, oldest first. */
const newsFor = async (person) => {
  await server.runDueJobs();
  const { items } = await person.get('/notifications');
  await server.db.run`DELETE FROM notifications WHERE user_id = ${person.id}`;
  return items
    .filter(({ kind }) => !kind.startsWith('membership'))
    .map(({ title, body }) => `${title}: ${body}`)
    .reverse();
};

const passMidnights = async (first, last) => {
  for (let count = first; count <= last; count += 1) {
    server.clock.set(at('00:00', day(count)));
    await server.runJob('bookWeeklyClasses');
  }
};

const daysOf = async (gym, person) => (await weeksOf(gym, person)).map((week) => week.slice(3, 5)).join(' ');

test('ordinary weeks are no news, a reason is told once for all weekdays, and again when it comes back', async () => {
  const { gym, ann } = await arrange({ end: day(19) });
  await passMidnights(1, 6);
  assert.deepEqual(await newsFor(ann), []);
  await passMidnights(7, 14);
  assert.deepEqual(await newsFor(ann), [
    'Weekly class not booked: Your membership does not cover classes after 20 Mar. WOD on Mon 22 Mar at 18:00 is not booked.',
  ]);
  assert.equal(server.mail.filter(({ to }) => to === ann.email).length, 1);

  await grantPlan(gym, ann, YEARLY, { end: day(30) });
  assert.deepEqual(await newsFor(ann), [
    '3 weekly classes booked after all: You have a spot in WOD on Mon 22 Mar at 18:00. This also affects 2 classes after it.',
  ]);
  await passMidnights(15, 45);
  assert.match(String(await newsFor(ann)), /^Weekly class not booked: [^,]* WOD on Fri 2 Apr[^,]*$/);
});

test('a month with no membership stops every weekday with one notice, and a later plan is left alone', async () => {
  const [gone, back] = [await arrange({ end: day(2) }), await arrange({ end: day(2) })];
  await passMidnights(1, 32);
  await grantPlan(back.gym, back.ann, YEARLY);
  await newsFor(gone.ann);
  await passMidnights(33, 40);
  assert.deepEqual(await newsFor(gone.ann), [
    'Weekly booking stopped: We no longer book WOD on Mondays and Fridays at 18:00, since you have had no membership for it for a month.',
  ]);
  await grantPlan(gone.gym, gone.ann);
  await server.runDueJobs();
  assert.deepEqual([await weeklyOf(gone.ann), await daysOf(gone.gym, gone.ann)], [[], '01']);
  assert.equal((await weeklyOf(back.ann)).length, 2);
});

test('a long pause is no lapse, but a plan for other classes is', async () => {
  const [{ gym, ann }, other] = [await arrange(), await arrange({ plan: { ...YEARLY, classTypes: ['Yoga'] } })];
  await gym.admin.post(`/memberships/${ann.membership.id}/pauses`, { from: day(1), to: day(90) });
  await passMidnights(1, 40);
  assert.deepEqual([(await weeklyOf(ann)).length, await weeklyOf(other.ann)], [2, []]);
});

test('a class that is always full is told once', async () => {
  const { gym } = await arrange({ box: { bookingWindowDays: 2 }, series: { capacity: 1 } });
  const bo = await addAthlete(server, gym, { plan: YEARLY });
  await bookWeekly(bo, await classOn(gym, MONDAY), [1, 5]);
  await passMidnights(1, 15);
  assert.deepEqual(await newsFor(bo), ['Weekly class is full: You are on the waitlist for WOD on Mon 1 Mar at 18:00.']);
});

test('a pause says once what it cancels, and its end books those weeks again', async () => {
  const { gym, ann } = await arrange();
  const { pauses } = await gym.admin.post(`/memberships/${ann.membership.id}/pauses`, { from: day(10), to: day(30) });
  await server.runDueJobs();
  await passMidnights(1, 7);
  assert.match(String(await newsFor(ann)), /^2 bookings cancelled[^,]*$/);
  await gym.admin.post(`/memberships/${ann.membership.id}/pauses/${pauses[0].id}/end`);
  assert.match(String(await newsFor(ann)), /^4 weekly classes booked after all[^,]*$/);
  assert.equal(await daysOf(gym, ann), '01 05 08 12 15 19 22');
});

test('a renewal books its weeks, its undo says once what it cancels, and the next renewal books them again', async () => {
  const { gym, ann } = await arrange({ end: day(6) });
  await newsFor(ann);
  const mistake = await renew(gym, ann.membership);
  assert.match(String(await newsFor(ann)), /^3 weekly classes booked after all[^,]*$/);
  await undoRenewal(gym, mistake, { cancelBookings: true });
  assert.deepEqual(
    (await newsFor(ann)).map((news) => news.split(':')[0]),
    ['Renewal undone', '3 bookings cancelled'],
  );
  assert.equal(await daysOf(gym, ann), '01 05');
  await renew(gym, ann.membership);
  await server.runDueJobs();
  assert.equal(await daysOf(gym, ann), '01 05 08 12 15');
});

test('a closure is told once, however far ahead it was made, and reopening books its weeks', async () => {
  const { gym, ann } = await arrange();
  await ann.post(`/bookings/${(await classesOf(gym, ann))[3].myBooking.id}/cancel`);
  const [near, far] = [await closeDays(gym, day(7), day(18)), await closeDays(gym)];
  await server.runDueJobs();
  await passMidnights(1, 6);
  assert.match(String(await newsFor(ann)), /^Closed from Mon 8 Mar to Fri 19 Mar: Easter. Your 2 bookings[^:]*$/);
  await reopen(gym, near);
  assert.match(String(await newsFor(ann)), /^3 weekly classes booked after all[^,]*$/);

  await passMidnights(7, 14);
  assert.deepEqual(await newsFor(ann), ['Closed from Fri 26 Mar to Mon 29 Mar: Easter.']);
  assert.equal((await weeklyOf(ann))[0].refused[0].message, 'The box is closed (Easter)');
  await reopen(gym, far);
  await server.runDueJobs();
  assert.equal(await daysOf(gym, ann), '01 05 08 15 19 22 26 29');
});

test('someone whose pass went to a later week meanwhile still hears that the class is back', async () => {
  const { gym, ann } = await arrange({ plan: { ...PASS, classCount: 2 } });
  const closure = await closeDays(gym, day(4));
  await newsFor(ann);
  await reopen(gym, closure);
  assert.deepEqual(await newsFor(ann), [
    'Weekly class not booked: The box is open after all. Your remaining classes are all reserved. WOD on Fri 5 Mar at 18:00 is not booked.',
  ]);
});

test('a week that was given up and then booked by hand is asked for again on reopening, once', async () => {
  const { gym, ann } = await arrange();
  const [, friday] = await classesOf(gym, ann);
  await ann.post(`/bookings/${friday.myBooking.id}/cancel`);
  await book(ann, friday);
  await reopen(gym, await closeDays(gym, day(4)));
  assert.match((await newsFor(ann)).at(-1), /To get your place back, book again/);
  await reopen(gym, await closeDays(gym, day(4)));
  assert.deepEqual(await newsFor(ann), []);
});

test('a weekly limit holds, and a missed class gives its place in the week to the next one', async () => {
  const { gym, ann } = await arrange({ plan: { ...YEARLY, classesPerWeek: 1 } });
  assert.equal(await daysOf(gym, ann), '01 08 15');
  server.clock.set(at('19:00'));
  await server.runJob('bookWeeklyClasses');
  assert.equal(await daysOf(gym, ann), '01 05 08 15');
});

test('a wider window, a covered class type and a cancel in another box each book at once', async () => {
  const { gym, ann } = await arrange({ box: { bookingWindowDays: 1 }, plan: { ...YEARLY, classTypes: ['Yoga'] } });
  const other = await server.createGym();
  await server.join(other.box, ann);
  await grantPlan(other, ann);
  const clash = await book(ann, await createClass(other, { start: at('18:30', day(4)) }));
  const daysAfter = async (write) => {
    await write;
    await server.runDueJobs();
    return daysOf(gym, ann);
  };
  const path = `/classes/${(await classOn(gym, MONDAY)).id}`;
  assert.equal(await daysAfter(gym.admin.patch(path, { type: 'Yoga' })), '01');
  assert.equal(await daysAfter(gym.admin.patch(path, { type: 'Yoga', scope: 'following' })), '01');
  assert.equal(await daysAfter(gym.admin.patch(`/boxes/${gym.box.id}`, { bookingWindowDays: 7 })), '01 08');
  assert.equal(await daysAfter(ann.post(`/bookings/${clash.id}/cancel`)), '01 05 08');
});

test('a move made before a week was in reach is told when that week is booked', async () => {
  const { gym, ann } = await arrange();
  const move = { scope: 'following', only: 'weekday_time', start: at('19:00', day(21)) };
  await gym.admin.patch(`/classes/${(await classOn(gym, day(21))).id}`, move);
  await passMidnights(1, 21);
  assert.deepEqual(await newsFor(ann), ['Class time changed: WOD on Mon 22 Mar at 18:00 has moved to 19:00.']);
});

test('the end of a weekday, and of a series, is told once and ahead', async () => {
  const { gym, ann } = await arrange({ series: { weekdays: [1, 3, 5], until: day(39) } });
  await bookWeekly(ann, await classOn(gym, day(2)));
  await gym.admin.patch(`/classes/${(await classOn(gym, day(21))).id}`, { scope: 'following', weekdays: [1, 5] });
  const ends = (what) => [`Weekly booking ends: The box is taking ${what} at 18:00 off the schedule.`];
  assert.deepEqual(await newsFor(ann), ends('WOD on Wednesdays'));
  await passMidnights(1, 31);
  assert.deepEqual(await newsFor(ann), ends('WOD'));
  await passMidnights(32, 40);
  assert.deepEqual([await newsFor(ann), await weeklyOf(ann)], [[], []]);
});

test('three absences across weekdays stop them all with one notice, and asking again starts a new count', async () => {
  const { gym, ann } = await arrange();
  const seats = (await classesOf(gym, ann)).map(({ myBooking }) => myBooking);
  await passMidnights(8, 8);
  for (const seat of seats.slice(0, 3)) await setAttendance(gym, seat, 'absent');
  assert.deepEqual(await newsFor(ann), [
    'Weekly booking stopped: You were marked absent three times in a row, so we no longer book WOD on Mondays and Fridays at 18:00. Classes already booked stay.',
  ]);

  await bookWeekly(ann, await classOn(gym, day(11)));
  await setAttendance(gym, seats[3], 'absent');
  assert.deepEqual([await newsFor(ann), (await weeklyOf(ann)).length], [[], 1]);
  await setAttendance(gym, seats[0], 'checked_in');
  assert.deepEqual(await newsFor(ann), [
    'Weekly booking is back on: An absence was corrected, so we book WOD on Mondays at 18:00 again.',
  ]);
});

test('leaving the box ends them for good, and a closed box books nothing', async () => {
  const [left, closed] = [await arrange(), await arrange()];
  await left.ann.post(`/boxes/${left.gym.box.id}/leave`);
  await server.join(left.gym.box, left.ann);
  await grantPlan(left.gym, left.ann);
  await closed.gym.admin.post(`/boxes/${closed.gym.box.id}/close`, closed.gym.box);
  await passMidnights(7, 7);
  await server.runDueJobs();
  assert.deepEqual(
    [await weeksOf(left.gym, left.ann), await weeklyOf(left.ann), await weeklyOf(closed.ann)],
    [[], [], []],
  );
});

test('a member has 50 weekly classes in a box and 50 times away, not counting past ones', async () => {
  const { gym, ann } = await arrange();
  const everyDay = [1, 2, 3, 4, 5, 6, 7];
  await createSeries(gym, { type: 'Yoga', weekdays: everyDay, times: everyDay.map((hour) => `1${hour}:00`) });
  const [last, ...yoga] = (await readSchedule(gym, ann)).filter(({ type }) => type === 'Yoga');
  for (const session of yoga) await bookWeekly(ann, session, everyDay);
  await assert.rejects(bookWeekly(ann, last, everyDay), { code: 'quota_reached' });

  const goAway = (count) => ann.post('/me/away', { from: day(count), to: day(count) });
  for (let count = 20; count < 70; count += 1) await goAway(count);
  await assert.rejects(goAway(70), { code: 'quota_reached' });
  server.clock.set(at('05:00', day(22)));
  await server.runJob('cleanUp');
  assert.ok(await goAway(70));
});
