import { daysOf, skipClosedDays } from '@kettlehour/rules/closures';
import { SUBJECTS } from '@kettlehour/rules/events';
import { fillSeries } from '@kettlehour/rules/series/fill';
import { insertClasses, listFutureClasses } from '../database/queries/classes.js';
import { listClosures } from '../database/queries/closures.js';
import { adoptClasses, listUnfinishedSeries, upsertSeries } from '../database/queries/series.js';
import { announceNewClasses } from './events.js';
import { retryWeekly } from './weeklyUpkeep.js';

export const addClasses = async (tx, boxId, classes) => {
  const added = await insertClasses(tx, classes);
  const sessionIds = added.map(({ id }) => id);
  retryWeekly(tx, { boxId, sessionIds });
  await announceNewClasses(tx, boxId, sessionIds);
  return added;
};

/** The closures that some classes may fall in. */
export const loadClosures = async (db, box, classes) =>
  classes.length > 0 ? listClosures(db, box.id, daysOf(classes, box.timeZone)) : [];

export const withClosedDays = async (db, box, plan) =>
  skipClosedDays(plan, await loadClosures(db, box, plan.added ?? []), box.timeZone);

export const saveSeries = async (tx, { previous, series, added = [] }) => {
  // Every class's detail holds its series, also where the class itself is unchanged.
  if (previous) tx.changed({ box: series.boxId }, SUBJECTS.class);
  await upsertSeries(tx, series);
  if (added.length > 0) await addClasses(tx, series.boxId, added);
};

/** Gives the classes that a plan is about a series of their own, as yet unchanged. */
export const splitSeries = (tx, { previous, split: { rest, ...named } }) =>
  Promise.all([
    upsertSeries(tx, rest),
    upsertSeries(tx, previous),
    adoptClasses(tx, rest.id, { ...named, id: previous.id }),
  ]);

/** A box's upcoming classes, and the series that will make more. */
export const loadTimetable = async (db, boxId, now) => {
  const [classes, unfinished] = await Promise.all([listFutureClasses(db, boxId, now), listUnfinishedSeries(db, boxId)]);
  return { classes, series: unfinished.map(({ series }) => series) };
};

export const extendSeriesOf = async (tx, boxId) => {
  for (const { series, timeZone } of await listUnfinishedSeries(tx, boxId)) {
    const filled = fillSeries(series, { now: tx.now, timeZone });
    if (filled.series.filledThrough === series.filledThrough) continue;
    await saveSeries(tx, await withClosedDays(tx, { id: boxId, timeZone }, filled));
  }
};
