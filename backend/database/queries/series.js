import { HORIZON_DAYS } from '@kettlehour/rules/series/fill';
import { assigned, inserted, sql } from '../sql.js';
import { boxesWithDates } from './boxDates.js';

/** Series `s`. */
export const SERIES = sql`json_build_object(
  'id', s.id, 'boxId', s.box_id, 'type', s.type, 'coachId', s.coach_id, 'weekdays', s.weekdays, 'times', s.times,
  'from', s.from_date, 'until', s.until_date, 'durationMin', s.duration_min, 'capacity', s.capacity,
  'except', s.exceptions, 'filledThrough', s.filled_through)`;

const UNFINISHED = sql`(s.until_date IS NULL OR s.until_date > s.filled_through)`;

/** The boxes with a series that ends short of its horizon, as `fillSeries` sees it. */
export const listBoxesToExtend = async (db, now) => db.all`
  SELECT DISTINCT s.box_id FROM class_series s JOIN ${await boxesWithDates(db, now)} b ON b.id = s.box_id
  WHERE ${UNFINISHED}
    AND (b.today IS NULL OR s.filled_through < greatest(s.from_date, b.today) + ${HORIZON_DAYS}::integer)`;

export const listUnfinishedSeries = (db, boxId) => db.all`
  SELECT ${SERIES} AS series, b.time_zone FROM class_series s JOIN boxes b ON b.id = s.box_id
  WHERE s.box_id = ${boxId} AND ${UNFINISHED}`;

export const upsertSeries = (db, { from, until, except, ...fields }) => {
  const row = { ...fields, fromDate: from, untilDate: until, exceptions: JSON.stringify(except) };
  return db.run`INSERT INTO class_series ${inserted(row)} ON CONFLICT (id) DO UPDATE SET ${assigned(row)}`;
};

/** Moves the classes of a series that are in the pattern of `part` over to it. */
export const adoptClasses = (db, seriesId, part) => db.run`
  UPDATE classes SET series_id = ${part.id}
  WHERE series_id = ${seriesId} AND right(slot, 5) = ANY (${part.times})
    AND extract(isodow FROM left(slot, 10)::date)::integer = ANY (${part.weekdays})`;

export const replaceSeriesCoach = (db, boxId, coachId, successorId) =>
  db.run`UPDATE class_series SET coach_id = ${successorId} WHERE box_id = ${boxId} AND coach_id = ${coachId}`;

export const insertSeriesEdit = (db, boxId, edit) => db.run`INSERT INTO series_edits ${inserted({ boxId, edit })}`;

export const listSeriesEdits = async (db, boxId) =>
  (await db.all`SELECT edit FROM series_edits WHERE box_id = ${boxId} ORDER BY position`).map(({ edit }) => edit);
