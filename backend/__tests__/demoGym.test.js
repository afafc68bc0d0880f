import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { isCheckInOpen } from '@kettlehour/rules/classTimes';
import { SCORED_TYPES } from '@kettlehour/rules/scoreTypes';
import { addDays, dateIn, instantAt, timeIn } from '@kettlehour/rules/time';
import { refreshDemo } from '../../dev/demo.js';
import { NORTHSIDE } from '../../dev/seeds/gym/boxes.js';
import { ALEX, JON, MAYA } from '../../dev/seeds/gym/people.js';
import { book, readSchedule } from '../../test/support/classes.js';
import { createClient } from '../../test/support/client.js';
import { lastingToken } from '../../test/support/people.js';
import { readReport, readSlipping } from '../../test/support/reports.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const signedIn = async ({ id }) => createClient(server.url, await lastingToken(server.db, id));

test('a demo gym that is started at night holds no class at night', async () => {
  const { timeZone } = NORTHSIDE;
  for (const night of [instantAt('2027-02-28', '23:50', timeZone), instantAt('2027-03-01', '03:40', timeZone)]) {
    server.clock.set(night);
    await refreshDemo(server.write);
  }
  const classes = await readSchedule({ box: NORTHSIDE }, await signedIn(MAYA), '2027-02-28', '2027-03-01');
  const times = classes.map(({ start }) => timeIn(start, timeZone)).sort();
  assert.deepEqual([times[0], times.at(-1)], ['06:00', '20:30']);
});

for (const [when, today, time] of [
  ['between its classes', '2027-03-01', '09:10'],
  ['ten weeks later, on a Saturday evening', '2027-05-08', '19:50'],
]) {
  test(`the demo gym has something to check into, switch and book ${when}`, async () => {
    const now = instantAt(today, time, NORTHSIDE.timeZone);
    server.clock.set(now);
    await refreshDemo(server.write);
    const [maya, jon] = await Promise.all([MAYA, JON].map(signedIn));
    const classes = await readSchedule({ box: NORTHSIDE }, maya, today, addDays(today, 1));
    const tomorrow = classes.filter(({ start }) => dateIn(start, NORTHSIDE.timeZone) > today);

    assert.equal((await maya.get('/me')).boxes[0].id, NORTHSIDE.id);

    const open = classes.find((session) => isCheckInOpen(session, now) && session.myBooking?.status === 'booked');
    assert.equal((await maya.post(`/bookings/${open.myBooking.id}/check-in`)).status, 'checked_in');

    const seat = tomorrow.find(({ myBooking }) => myBooking?.status === 'booked').myBooking;
    const free = tomorrow.find(({ myBooking, spotsLeft }) => !myBooking && spotsLeft > 1);
    assert.equal((await maya.post(`/bookings/${seat.id}/switch`, { sessionId: free.id })).status, 'booked');
    assert.equal((await book(jon, free)).status, 'booked');
    assert.ok(tomorrow.some(({ waitlistCount }) => waitlistCount > 0));

    const recordsOf = async (division) => (await maya.get(`/boxes/${NORTHSIDE.id}/records?division=${division}`)).items;
    for (const division of ['women', 'men']) assert.notDeepEqual(await recordsOf(division), []);
    const records = await recordsOf('');
    for (const name of ['Fran', 'Back Squat']) assert.ok(records.some(({ movement }) => movement.name === name));

    const gym = { box: NORTHSIDE, admin: await signedIn(ALEX) };
    const { current } = await readReport(gym, '2027-02');
    assert.ok(current.active > 0 && current.plansSold > 0 && current.visits > 0);
    assert.notDeepEqual(await readSlipping(gym), []);

    assert.ok(tomorrow.some(({ workoutIds }) => workoutIds.length > 1));
    const logged = await server.db.all`
      SELECT DISTINCT score_type FROM results WHERE note IS NOT NULL AND created_at > ${addDays(today, -28)}`;
    assert.deepEqual(logged.map(({ scoreType }) => scoreType).sort(), SCORED_TYPES.toSorted());
    const unlogged = await server.db.all`
      SELECT id FROM results r WHERE NOT EXISTS (SELECT FROM logbook_entries WHERE origin_id = r.id)`;
    assert.deepEqual(unlogged, []);

    const { count: prCards } = await server.db.one`
      SELECT count(*) FROM feed_items WHERE box_id = ${NORTHSIDE.id} AND kind = 'pr' AND at > ${addDays(today, -7)}`;
    assert.ok(prCards > 7 && prCards < 70, `${prCards} PR cards in a week`);

    const unbalanced = await server.db.all`
      SELECT id FROM memberships m
      WHERE classes_left IS DISTINCT FROM (
        SELECT sum(change) FROM membership_ledger WHERE membership_id = m.id AND balance IS NOT NULL)`;
    assert.deepEqual(unbalanced, []);
  });
}
