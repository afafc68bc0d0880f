import { addDays, dateIn, instantAt } from '@kettlehour/rules/time';
import { upsertBodyMetric } from '../../backend/database/queries/bodyMetrics.js';
import { upsertEntry } from '../../backend/database/queries/logbook.js';
import { listMovements } from '../../backend/database/queries/movements.js';
import { lockLogs } from '../../backend/database/queries/personalLogs.js';
import { rescore } from '../../backend/services/prs.js';
import { BOXES, NORTHSIDE } from './gym/boxes.js';
import { chance } from './gym/chance.js';
import { buildOf, liftsOf, LOGIN_BUILDS, readingsOf } from './gym/logbooks.js';

const homeZoneOf = (person) => BOXES.find(({ people }) => people.includes(person)).timeZone;

export const topUp = async ({ tx, now, since }) => {
  const { first } = await tx.one`SELECT min(at) AS first FROM demo_runs`;
  const origin = dateIn(first ?? now, NORTHSIDE.timeZone);
  const userIds = new Set((await tx.all`SELECT id FROM users`).map(({ id }) => id));
  const movementIds = new Map((await listMovements(tx, null)).map(({ name, id }) => [name, id]));
  const everyone = [...new Set(BOXES.flatMap(({ people }) => people))];

  for (const person of everyone.filter(({ id, joinedDaysAgo }) => userIds.has(id) && joinedDaysAgo > 0)) {
    const timeZone = homeZoneOf(person);
    const isLogin = person.id in LOGIN_BUILDS;
    const athlete = { id: person.id, build: buildOf(person.id) };
    const from = since
      ? dateIn(since, timeZone)
      : addDays(origin, isLogin ? -365 : -Math.min(person.joinedDaysAgo, 200));
    const period = { origin, from, to: dateIn(now, timeZone) };
    const dueOf = (rows) =>
      rows
        .map((row) => {
          const time = `${chance('hour', row.id) < 0.5 ? '07' : '18'}:${20 + Math.floor(chance('minute', row.id) * 40)}`;
          return { ...row, userId: person.id, loggedAt: instantAt(row.date, time, timeZone) };
        })
        .filter(({ loggedAt }) => loggedAt <= now && loggedAt > (since ?? ''));

    const lifts = dueOf(liftsOf(athlete, period, isLogin)).map(({ name, ...lift }) => ({
      ...lift,
      movementId: movementIds.get(name),
    }));
    const readings = isLogin ? dueOf(readingsOf(athlete, period)) : [];
    await Promise.all([
      lockLogs(tx, person.id),
      ...lifts.map((lift) => upsertEntry(tx, lift)),
      ...readings.map(({ loggedAt, ...reading }) => upsertBodyMetric(tx, reading)),
    ]);
    if (lifts.length > 0) await rescore(tx, person.id, lifts);
  }
};
