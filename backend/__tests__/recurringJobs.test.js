import assert from 'node:assert/strict';
import { test } from 'node:test';
import { monthsToClose } from '@kettlehour/rules/monthlyRanking';
import { fillSeries } from '@kettlehour/rules/series/fill';
import { addDays, epochMs, MINUTE_MS, timeZoneNames } from '@kettlehour/rules/time';
import fc from 'fast-check';
import { addAthlete, at, book, createClass, createSeries, MONDAY } from '../../test/support/classes.js';
import { startTestServer } from '../../test/support/server.js';
import { statementsOf } from '../../test/support/statements.js';
import { findMonthStatus, listBoxesWithMonthToClose } from '../database/queries/months.js';
import { listBoxesToExtend, listUnfinishedSeries } from '../database/queries/series.js';
import { jobs } from '../jobs/index.js';
import { createLog } from '../log.js';

const FIRST_OF_APRIL = '2027-04-01';

/** The boxes that each job has done its work for. */
const DONE = {
  closeMonths: (db) => db.all`SELECT box_id FROM closed_months`,
  extendSeries: (db) => db.all`SELECT box_id FROM class_series WHERE filled_through > '2027-06-01'`,
  classReminders: (db) => db.all`SELECT box_id FROM notifications WHERE kind = 'class_reminder'`,
  renewalReminders: (db) => db.all`SELECT box_id FROM notifications WHERE kind = 'renewal'`,
};

/** Boxes that each have work due for every job. */
const arrange = async (context, count) => {
  const logged = [];
  const server = await startTestServer({ log: createLog('error', { write: (line) => logged.push(JSON.parse(line)) }) });
  context.after(server.stop);
  const addBox = async () => {
    const gym = await server.createGym();
    await createSeries(gym);
    await book(
      await addAthlete(server, gym, { end: '2027-04-03' }),
      await createClass(gym, { start: at('06:00', FIRST_OF_APRIL) }),
    );
    return gym.box.id;
  };
  const boxIds = await Promise.all(Array.from({ length: count }, addBox));
  server.clock.set(at('05:30', FIRST_OF_APRIL));
  return { server, logged, boxIds: boxIds.sort() };
};

test('a box whose row makes a job throw waits alone, is logged, and catches up once mended', async (context) => {
  const { server, logged, boxIds } = await arrange(context, 6);
  const broken = [boxIds[0], boxIds[3]];
  const setZone = (zone) => server.db.run`UPDATE boxes SET time_zone = ${zone} WHERE id = ANY(${broken})`;
  const idsIn = (rows) => rows.map(({ boxId }) => boxId).sort();

  for (const [name, listDone] of Object.entries(DONE)) {
    await setZone('Mars/Olympus');
    await assert.rejects(server.runJob(name), /2 of 6 failed/);
    assert.deepEqual(
      idsIn(await listDone(server.db)),
      boxIds.filter((id) => !broken.includes(id)),
      name,
    );
    assert.deepEqual(idsIn(logged.splice(0)), broken, name);
    await setZone('UTC');
    await server.runJob(name);
    assert.deepEqual(idsIn(await listDone(server.db)), boxIds, name);
  }
});

test('with nothing due, no recurring job locks a box or runs a statement for each', async (context) => {
  const { server, boxIds } = await arrange(context, 20);
  for (const name of Object.keys(jobs).filter((job) => jobs[job].cron)) {
    await server.runJob(name);
    const statements = await statementsOf(() => server.runJob(name));
    assert.ok(statements.length > 0 && statements.length < boxIds.length, name);
    assert.doesNotMatch(statements.join(), /advisory/, name);
  }
});

test('SQL and the rules agree on which boxes have a series to extend or a month to close', async (context) => {
  const {
    server,
    boxIds: [boxId],
  } = await arrange(context, 1);
  const { db } = server;
  const around = (spread) => fc.noBias(fc.integer({ min: -spread, max: spread }));
  const nearMidnight = (date) => around(60).map((count) => new Date(epochMs(date) + count * 15 * MINUTE_MS));
  const anyCase = fc.record({
    timeZone: fc.constantFrom(...timeZoneNames()),
    now: nearMidnight(MONDAY),
    createdAt: fc.oneof(nearMidnight(MONDAY), nearMidnight('2027-01-01')),
    lastClosed: fc.constantFrom('2027-01', '2027-02', null),
    from: around(2).map((days) => addDays(MONDAY, days)),
    filledThrough: around(2).map((days) => addDays(MONDAY, 63 + days)),
    until: fc.constantFrom(null, addDays(MONDAY, 63)),
  });
  const agree = async ({ timeZone, now, createdAt, lastClosed, from, filledThrough, until }) => {
    await db.run`UPDATE boxes SET time_zone = ${timeZone}, created_at = ${createdAt}`;
    await db.run`UPDATE class_series SET from_date = ${from}, filled_through = ${filledThrough}, until_date = ${until}`;
    await db.run`DELETE FROM closed_months`;
    if (lastClosed && createdAt < new Date('2027-02-01'))
      await db.run`INSERT INTO closed_months (box_id, month) VALUES (${boxId}, ${lastClosed})`;

    const isShort = ({ series }) => fillSeries(series, { now, timeZone }).series.filledThrough !== filledThrough;
    assert.equal((await listBoxesToExtend(db, now)).length > 0, (await listUnfinishedSeries(db, boxId)).some(isShort));
    const months = monthsToClose(await findMonthStatus(db, boxId), now);
    assert.equal((await listBoxesWithMonthToClose(db, now)).length > 0, months.length > 0);
  };
  await fc.assert(fc.asyncProperty(anyCase, agree), { seed: 20270301, numRuns: 300 });
});
