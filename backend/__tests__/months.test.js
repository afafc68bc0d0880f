import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { addMonths } from '@kettlehour/rules/time';
import { at } from '../../test/support/classes.js';
import { MONDAY_MORNING } from '../../test/support/clock.js';
import {
  addRivals,
  countNotices,
  createScoredClass,
  feedLines,
  rankingLines,
  readMonth,
  runClass,
  setAttendance,
  setOptIns,
} from '../../test/support/community.js';
import { spawnServer } from '../../test/support/process.js';
import { logEntry } from '../../test/support/progress.js';
import { startTestServer } from '../../test/support/server.js';
import { insertClosedMonth } from '../database/queries/months.js';

const APRIL_FIRST = at('00:01', '2027-04-01');

const server = await startTestServer();
after(server.stop);
beforeEach(() => server.clock.set(MONDAY_MORNING));

/** In March, Ann has a check-in and a podium, and Bo a check-in. */
const gymWithPoints = async (fields) => {
  const gym = await server.createGym();
  const [bo, ann] = await addRivals(server, gym, 'Bo', 'Ann');
  const session = await runClass(gym, [ann, bo], [200], fields);
  await setAttendance(gym, session.bookings[1], 'checked_in');
  return { gym, ann, bo, session };
};

const closeAt = (instant) => {
  server.clock.set(instant);
  return server.runJob('closeMonths');
};

const hallLines = async (gym, person = gym.admin) =>
  (await person.get(`/boxes/${gym.box.id}/hall-of-fame`)).items.map(
    ({ month, athlete, points }) => `${month} ${athlete?.name ?? 'former'} ${points}`,
  );

const assertAnnWonOnce = async (gym, month = '2027-03') => {
  assert.deepEqual(await hallLines(gym), [`${month} Ann 5`]);
  assert.deepEqual(await feedLines(gym), ['champion Ann 5', 'podium Ann 1', 'checkin 2']);
  assert.equal(await countNotices(gym.member, 'champion'), 1);
};

test('my month shows how the points add up, also when I do not take part', async () => {
  const { gym, ann } = await gymWithPoints();
  await logEntry(ann, { date: '2027-02-01' });
  await logEntry(ann, { value: 110 });
  const tally = { checkIns: 1, podiums: 1, prs: 1, points: 10 };
  assert.deepEqual((await readMonth(gym, ann)).mine, { ...tally, rank: 1 });
  assert.deepEqual(await rankingLines(gym), ['Ann 10', 'Bo 2']);
  await setOptIns(gym, ann, true, false);
  assert.deepEqual((await readMonth(gym, ann)).mine, { ...tally, rank: null });
  assert.deepEqual(await rankingLines(gym, ann), ['Bo 2']);
});

test('a full tie goes to whoever joined first', async () => {
  const { gym, ann, session } = await gymWithPoints();
  await ann.delete(`/classes/${session.id}/results/${ann.id}`);
  assert.deepEqual(await rankingLines(gym), ['Bo 2', 'Ann 2']);
});

test('closing a month twice gives one champion, whom a later correction does not unseat', async () => {
  const { gym, bo, session } = await gymWithPoints();
  await closeAt(at('23:59', '2027-03-31'));
  assert.deepEqual(await hallLines(gym), []);
  await closeAt(APRIL_FIRST);
  await closeAt(APRIL_FIRST);
  await assertAnnWonOnce(gym);

  await setAttendance(gym, session.bookings[0], 'absent');
  await closeAt(APRIL_FIRST);
  const { month, items, champion } = await readMonth(gym, bo);
  assert.deepEqual([month, items, champion.athlete.name, champion.podiums], ['2027-04', [], 'Ann', 1]);
});

test('closing a month from two processes at once gives one champion', { timeout: 120_000 }, async (context) => {
  // The processes go by the real clock, for which this March is over.
  const day = '2021-03-01';
  server.clock.set(at('05:00', day));
  const { gym } = await gymWithPoints({ start: at('05:15', day) });
  const processes = await Promise.all([spawnServer(server.databaseUrl), spawnServer(server.databaseUrl)]);
  context.after(() => Promise.all(processes.map(({ stop }) => stop())));

  const countWaiting = async (tx) =>
    (await tx.one`SELECT count(*) FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`)
      .count;
  await server.write(
    async (tx) => {
      await countWaiting(tx);
      for (let copy = 0; copy < 12; copy += 1) await server.write((other) => other.enqueue('closeMonths'));
      // One process sends at most two writers to a box's lock.
      while ((await countWaiting(tx)) < 3) await setTimeout(20, undefined, { signal: context.signal });
    },
    [gym.box.id],
  );
  await server.write(countWaiting, [gym.box.id]);
  server.clock.set(new Date().toISOString());
  await assertAnnWonOnce(gym, '2021-03');
});

for (const [delay, date] of Object.entries({ 'three days': '2027-04-04', 'two months': '2027-06-01' })) {
  test(`closing a month ${delay} late gives one champion, and nobody wins with no points`, async () => {
    const { gym } = await gymWithPoints();
    await closeAt(at('09:00', date));
    await assertAnnWonOnce(gym);
  });
}

test("months begin and close in the box's zone", async () => {
  server.clock.set(at('00:00', '2027-01-30'));
  const gym = await server.createGym({ timeZone: 'Australia/Sydney' });
  const [ann] = await addRivals(server, gym, 'Ann');
  const { bookings } = await createScoredClass(gym, [ann], { start: at('19:00', '2027-01-31') });
  await closeAt(at('19:00', '2027-01-31'));
  await ann.post(`/bookings/${bookings[0].id}/check-in`);
  assert.deepEqual([(await readMonth(gym, ann)).month, await rankingLines(gym)], ['2027-02', ['Ann 2']]);
  await closeAt(at('12:59', '2027-02-28'));
  assert.deepEqual(await hallLines(gym), []);
  await closeAt(at('13:01', '2027-02-28'));
  assert.deepEqual(await hallLines(gym), ['2027-02 Ann 2']);
});

test('a champion who opts out shows only to themselves, and one who is deleted stays as a former member', async () => {
  const { gym, ann } = await gymWithPoints();
  await closeAt(APRIL_FIRST);
  await setOptIns(gym, ann, true, false);
  assert.deepEqual([await hallLines(gym), await hallLines(gym, ann)], [[], ['2027-03 Ann 5']]);
  await ann.delete('/me', { password: ann.password });
  assert.deepEqual(await hallLines(gym), ['2027-03 former 5']);
  assert.deepEqual(await feedLines(gym), ['checkin 2']);
});

test('the hall of fame comes two years at a time', async () => {
  const { gym, ann } = await gymWithPoints();
  const months = Array.from({ length: 26 }, (_, index) => addMonths('2027-02', -index));
  for (const month of months)
    await insertClosedMonth(server.db, { boxId: gym.box.id, month, userId: ann.id, points: 2 });
  const first = await ann.get(`/boxes/${gym.box.id}/hall-of-fame`);
  const second = await ann.get(`/boxes/${gym.box.id}/hall-of-fame?cursor=${first.nextCursor}`);
  assert.deepEqual(
    [first, second].map(({ items }) => items.map(({ month }) => month)),
    [months.slice(0, 24), months.slice(24)],
  );
  assert.equal(second.nextCursor, null);
});
