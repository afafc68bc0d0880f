import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays, dateIn, timeIn } from '@kettlehour/rules/time';
import {
  at,
  book,
  createClass,
  createSeries,
  gymWith,
  largestSeries,
  lineUpOf,
  MONDAY,
  readSchedule,
} from '../../test/support/classes.js';
import { inboxOf } from '../../test/support/inbox.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const TUESDAY = addDays(MONDAY, 1);
const [{ coach, ...gym }, ann] = await gymWith(server, 'Ann');
const { box, admin } = gym;
for (let room = 0; room < 20; room += 1)
  await createSeries(gym, { ...largestSeries(room), from: TUESDAY, coachId: coach.id });

const full = (message) => ({ status: 409, code: 'quota_reached', message });
const listClasses = () => server.db.all`SELECT slot, starts_at, coach_id FROM classes WHERE box_id = ${box.id}`;

test('20 of the largest series all keep their wall-clock times in a new zone, and their bookings', async () => {
  const sessions = (await readSchedule(gym, ann, TUESDAY)).filter(({ type }) => type === 'Room 0').slice(9, 11);
  for (const session of sessions) await book(ann, session);
  const timeZone = 'Africa/Lagos';
  await admin.patch(`/boxes/${box.id}`, { timeZone });

  const classes = await listClasses();
  const isAtSlot = ({ slot, startsAt }) => slot === `${dateIn(startsAt, timeZone)}T${timeIn(startsAt, timeZone)}`;
  assert.equal(classes.filter(isAtSlot).length, 20 * 24 * 64);
  for (const session of sessions) assert.deepEqual(await lineUpOf(gym, session), ['Ann booked']);
  assert.equal((await inboxOf(ann, 'class_moved')).length, 1);
});

test('they all pass to an admin when their coach leaves', async () => {
  await coach.post(`/boxes/${box.id}/leave`);
  assert.deepEqual(new Set((await listClasses()).map(({ coachId }) => coachId)), new Set([admin.id]));
});

test('a week of them can be read, and two months are refused', async () => {
  assert.equal((await readSchedule(gym, ann, TUESDAY, addDays(TUESDAY, 6))).length, 7 * 480);
  await assert.rejects(readSchedule(gym, ann, TUESDAY, addDays(TUESDAY, 60)), { status: 400, message: /fewer days/ });
});

test('the timetable stops at its quotas for a week, a day and all that is upcoming', async () => {
  await assert.rejects(createSeries(gym, largestSeries(20)), full(/3,500 classes a week/));

  const { times } = largestSeries(20);
  const { id } = await createSeries(gym, { weekdays: [2], times: times.slice(0, 20) });
  await assert.rejects(createClass(gym, { start: at('12:45', TUESDAY) }), full(/500 classes on one day/));
  const first = (await readSchedule(gym, ann, TUESDAY)).find(({ seriesId }) => seriesId === id);
  await assert.rejects(admin.patch(`/classes/${first.id}`, { scope: 'following', times }), full(/on one day/));

  await server.db.run`
    INSERT INTO classes (box_id, type, starts_at, ends_at, capacity)
    SELECT ${box.id}, 'WOD', date '2030-01-01' + n, date '2030-01-02' + n, 16 FROM generate_series(1, 9100) n`;
  await assert.rejects(createClass(gym), full(/40,000 upcoming classes/));
});
