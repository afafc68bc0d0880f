import assert from 'node:assert/strict';
import { after, afterEach, beforeEach, test } from 'node:test';
import { addAthlete, at, book, createClass, createSeries, lineUpOf, MONDAY } from '../../test/support/classes.js';
import { MONDAY_MORNING } from '../../test/support/clock.js';
import { runClass, setOptIns } from '../../test/support/community.js';
import { mailOf } from '../../test/support/inbox.js';
import { grantPlan } from '../../test/support/memberships.js';
import { startTestServer } from '../../test/support/server.js';
import { saveSession, timedSession } from '../../test/support/timerSessions.js';

const server = await startTestServer();
after(server.stop);

const EVERY_DAY = { weekdays: [1, 2, 3, 4, 5, 6, 7], times: ['12:00', '13:00', '14:00', '15:00', '16:00'] };

let gym, box, ann, attended, booked;
const close = () => gym.admin.post(`/boxes/${box.id}/close`, { name: box.name });
const countClasses = () => server.db.run`SELECT FROM classes WHERE box_id = ${box.id}`;
const kindsToldTo = async (person) => (await person.get('/notifications')).items.map(({ kind }) => kind);

// A box too large for one step, where Ann has trained and timed a class, has another booked, and is low on classes.
beforeEach(async () => {
  server.clock.set(MONDAY_MORNING);
  gym = await server.createGym();
  ({ box } = gym);
  ann = await addAthlete(server, gym, { name: 'Ann', classesLeft: 2 });
  await Promise.all([createSeries(gym, EVERY_DAY), setOptIns(gym, ann, true)]);
  attended = await runClass(gym, [ann], [300]);
  await saveSession(ann, { ...timedSession('Fran', 300, '2027-02-28'), sessionId: attended.id, result: null });
  booked = await book(ann, await createClass(gym, { start: at('09:00') }));
  server.clock.set(at('07:00'));
});
afterEach(server.runDueJobs);

const holdsBeforeAndAfterClearing = async (check) => {
  await close();
  assert.ok((await countClasses()) > 0);
  await check();
  await server.runDueJobs();
  assert.equal(await server.db.run`SELECT FROM boxes WHERE id = ${box.id}`, 0);
  await check();
};

test('no read, write, calendar feed or join code finds a closed box', async () => {
  const { url } = await ann.put('/me/calendar-link');
  await holdsBeforeAndAfterClearing(async () => {
    for (const path of [
      `/boxes/${box.id}/info`,
      `/classes/${attended.id}`,
      `/memberships/${ann.membership.id}/ledger`,
    ]) {
      await assert.rejects(ann.get(path), { status: 404 });
    }
    await assert.rejects(ann.post(`/bookings/${booked.id}/cancel`), { status: 404 });
    await assert.rejects(ann.post('/boxes/join', { code: box.joinCode }), { code: 'unknown_code' });
    assert.doesNotMatch(await (await fetch(url)).text(), /VEVENT/);

    const traces = new RegExp([box.id, attended.id, ann.membership.id].join('|'));
    const ownReads = [
      '/me',
      '/me/hand-overs',
      '/calendar?month=2027-03',
      '/calendar/upcoming',
      '/notifications',
      '/timer-sessions',
      '/timer-sessions/summary',
      '/me/export',
    ];
    for (const person of [ann, gym.coach, gym.admin]) {
      for (const path of ownReads) assert.doesNotMatch(JSON.stringify(await person.get(path)), traces, path);
    }
    assert.equal((await ann.get('/notifications/unread')).count, 1);
  });
});

test('streaks and timer scores are kept throughout', () =>
  holdsBeforeAndAfterClearing(async () => {
    assert.deepEqual((await ann.get('/streak?timeZone=UTC')).days, ['2027-02-28', MONDAY]);
    const [{ sessionId, result, classResult }] = (await ann.get('/timer-sessions')).items;
    assert.deepEqual([sessionId, result.scoreSec, classResult], [null, 300, null]);
  }));

test('an export holds what is kept throughout', () =>
  holdsBeforeAndAfterClearing(async () => {
    const { daysTrainedInClosedBoxes: days, timerSessions } = await ann.get('/me/export');
    assert.deepEqual([days.map(({ date }) => date), timerSessions[0].result.scoreSec], [[MONDAY], 300]);
  }));

test('its classes, past or to come, overlap nothing elsewhere', async () => {
  const other = await server.createGym();
  await server.join(other.box, ann);
  await grantPlan(other, ann);
  const [earlier, later] = await Promise.all(
    [attended.start, at('09:00')].map((start) => createClass(other, { start })),
  );
  await assert.rejects(book(ann, later), { code: 'overlap' });

  await close();
  assert.equal((await book(ann, later)).status, 'booked');
  await other.coach.post(`/classes/${earlier.id}/walk-ins`, { userId: ann.id, status: 'booked' });
  assert.deepEqual(await lineUpOf(other, earlier), ['Ann booked']);
  assert.ok((await ann.get('/streak?timeZone=UTC')).days.includes(MONDAY));
});

test('no recurring job works for it', async () => {
  await close();
  const countRows = () => server.db.one`
    SELECT (SELECT count(*) FROM notifications WHERE box_id = ${box.id}) AS notices,
      (SELECT count(*) FROM classes WHERE box_id = ${box.id}) AS classes,
      (SELECT count(*) FROM closed_months WHERE box_id = ${box.id}) AS months`;
  const before = await countRows();
  for (const now of [at('08:30'), at('08:30', '2027-04-01')]) {
    server.clock.set(now);
    for (const job of ['classReminders', 'renewalReminders', 'closeMonths', 'extendSeries']) await server.runJob(job);
  }
  assert.deepEqual(await countRows(), before);
});

test('each step clears a bounded part, and one too many does nothing', async () => {
  await close();
  const left = await countClasses();
  await server.runJob('clearClosedBox', { boxId: box.id });
  assert.equal(await countClasses(), left - 100);
  await server.runDueJobs();
  await server.runJob('clearClosedBox', { boxId: box.id });
  assert.equal(await countClasses(), 0);
});

test('each of a crowd is told once, and an account can be deleted meanwhile', async () => {
  const crowd = await Promise.all(Array.from({ length: 120 }, () => server.addMember(box)));
  await close();
  await gym.admin.delete('/me', { password: gym.admin.password });
  for (const person of crowd) {
    assert.equal((await mailOf(server, person)).length, 1);
    assert.deepEqual(await kindsToldTo(person), ['box_closed']);
  }
});
