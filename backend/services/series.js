import { timetableAnnouncements } from '@kettlehour/rules/booking/announcements';
import { fillSeries } from '@kettlehour/rules/series';
import { insertClasses } from '../database/queries/classes.js';
import { adoptClasses, listUnfinishedSeries, upsertSeries } from '../database/queries/series.js';

export const addClasses = (tx, boxId, classes) => {
  for (const announcement of timetableAnnouncements(boxId)) tx.announce(...announcement);
  return insertClasses(tx, classes);
};

export const saveSeries = async (tx, { series, added = [] }) => {
  await upsertSeries(tx, series);
  if (added.length > 0) await addClasses(tx, series.boxId, added);
  return series;
};

export const splitSeries = async (tx, [kept, ...others]) => {
  await upsertSeries(tx, kept);
  for (const part of others) await Promise.all([upsertSeries(tx, part), adoptClasses(tx, kept.id, part)]);
};

export const extendSeriesOf = async (tx, boxId) => {
  for (const { series, timeZone } of await listUnfinishedSeries(tx, boxId)) {
    const filled = fillSeries(series, { now: tx.now, timeZone });
    if (filled.series.filledThrough !== series.filledThrough) await saveSeries(tx, filled);
  }
};
