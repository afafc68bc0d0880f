import { isClosed } from '../closed.js';
import { PRIORITY } from '../jobPriorities.js';
import { jsonList, sql } from '../sql.js';
import { awayRangesOf } from './awayRanges.js';
import { SERIES } from './series.js';

// The conditions and columns here are about weekly booking `w`.

const LAST_SERIES_ID = sql`(w.periods -> -1 ->> 'seriesId')::uuid`;

const list = (db, condition, limit = sql``) => db.all`
  SELECT w.id, w.box_id, w.user_id, w.weekday, w.periods, w.created_at, w.due_at, w.reached_through, w.ends_on,
    w.lapses_on, w.refusals, w.told, w.stopped_by,
    (SELECT ${SERIES} FROM class_series s WHERE s.id = ${LAST_SERIES_ID}) AS series
  FROM (SELECT * FROM weekly_bookings w WHERE ${condition} ORDER BY arrival ${limit}) w ORDER BY arrival`;

const isDue = (now) => sql`w.due_at <= ${now} AND w.stopped_by IS NULL AND NOT ${isClosed(sql`w.box_id`)}`;

/** The rules' `isWeekOf` for any of these classes, but blind to the dates of periods, so it may hold for a few more. */
const isForAny = (sessionIds, condition = sql``) => sql`EXISTS (
  SELECT FROM (
    SELECT extract(isodow FROM left(slot, 10)::date)::integer AS weekday, min(starts_at) AS first_start,
      jsonb_build_array(jsonb_build_object('seriesId', series_id, 'time', right(slot, 5))) AS period
    FROM classes WHERE id = ANY(${sessionIds}) GROUP BY 1, series_id, right(slot, 5)) place
  WHERE place.weekday = w.weekday AND w.periods @> place.period ${condition})`;

export const listWeeklyOf = (db, { boxId, userId }) => list(db, sql`w.user_id = ${userId} AND w.box_id = ${boxId}`);

export const listWeeklyInSeries = (db, boxId, seriesId) =>
  list(db, sql`w.box_id = ${boxId} AND w.periods @> ${JSON.stringify([{ seriesId }])}`);

export const listWeeklyOfOthers = (db, boxId, userIds) =>
  list(db, sql`w.box_id = ${boxId} AND w.stopped_by IS NULL AND w.user_id NOT IN (SELECT unnest(${userIds}::uuid[]))`);

export const listWeeklyFor = (db, boxId, sessionIds) =>
  list(db, sql`w.box_id = ${boxId} AND w.stopped_by IS NULL AND ${isForAny(sessionIds)}`);

export const listDue = (tx, boxId, most) => list(tx, sql`w.box_id = ${boxId} AND ${isDue(tx.now)}`, sql`LIMIT ${most}`);

export const listDueFor = (tx, boxId, sessionIds, most = null) =>
  list(tx, sql`w.box_id = ${boxId} AND ${isDue(tx.now)} AND ${isForAny(sessionIds)}`, sql`LIMIT ${most}`);

export const hasDue = async (tx, boxId) =>
  Boolean(await tx.one`SELECT FROM weekly_bookings w WHERE w.box_id = ${boxId} AND ${isDue(tx.now)} LIMIT 1`);

export const listBoxesWithDue = (db, now) => db.all`SELECT DISTINCT box_id FROM weekly_bookings w WHERE ${isDue(now)}`;

/** New ones take their turns in the order given. */
export const saveWeekly = (tx, boxId, weeklies) => {
  tx.requireLock(boxId);
  return tx.run`
    INSERT INTO weekly_bookings (
      box_id, id, user_id, weekday, periods, created_at, due_at, reached_through, ends_on, lapses_on, refusals, told,
      stopped_by)
    SELECT ${boxId}, * FROM json_to_recordset(${JSON.stringify(weeklies.map(({ series, ...row }) => row))}) AS new (
      id uuid, "userId" uuid, weekday integer, periods jsonb, "createdAt" timestamptz, "dueAt" timestamptz,
      "reachedThrough" date, "endsOn" date, "lapsesOn" date, refusals jsonb, told jsonb, "stoppedBy" jsonb)
    ON CONFLICT (id) DO UPDATE SET periods = excluded.periods, due_at = excluded.due_at,
      reached_through = excluded.reached_through, ends_on = excluded.ends_on, lapses_on = excluded.lapses_on,
      refusals = excluded.refusals, told = excluded.told, stopped_by = excluded.stopped_by`;
};

export const deleteWeekly = (db, weeklies) =>
  db.run`DELETE FROM weekly_bookings WHERE id = ANY(${weeklies.map(({ id }) => id)})`;

// It queues the job itself, so that a write which concerns no weekly booking waits for no answer.
const makeDue = (tx, boxId, condition = sql`true`) => tx.run`
  WITH due AS (
    UPDATE weekly_bookings w SET due_at = 'epoch'
    WHERE w.box_id = ${boxId} AND w.stopped_by IS NULL AND ${condition} RETURNING box_id)
  SELECT graphile_worker.add_job('bookWeeklyClassesOf', json_build_object('boxId', box_id),
    job_key => 'weekly:' || box_id, priority => ${PRIORITY.urgent})
  FROM due GROUP BY box_id`;

export const makeMembersDue = (tx, boxId, userIds) => makeDue(tx, boxId, sql`w.user_id = ANY(${userIds})`);

/** A series adds a class nine weeks ahead every day, and its weekly bookings are due long before that comes in reach. */
export const makeClassesDue = (tx, boxId, sessionIds) => {
  const isTooLate = sql`AND w.due_at > place.first_start - interval '16 days'`;
  return makeDue(tx, boxId, isForAny(sessionIds, isTooLate));
};

export const makeBoxDue = (tx, boxId) => makeDue(tx, boxId);

/** A class here can stand in the way of a weekly class in another box, whose rows change only under its own lock. */
export const retryOverlapsElsewhere = (tx, boxId, userIds) => tx.run`
  SELECT graphile_worker.add_job('retryWeeklyClasses', json_build_object('boxId', box_id, 'userIds', json_agg(user_id)))
  FROM weekly_bookings WHERE user_id = ANY(${userIds}) AND box_id <> ${boxId} AND refusals @> '[{"code": "overlap"}]'
  GROUP BY box_id`;

/** The upcoming classes of a box's series at these times of day, by start. `seriesIds` and `weekdays` narrow them. */
export const listRecurringClasses = (tx, boxId, { times, seriesIds, weekdays }) => tx.all`
  SELECT id, type, iso(starts_at) AS start, series_id, slot, closed FROM classes
  WHERE box_id = ${boxId} AND starts_at > ${tx.now} AND right(slot, 5) = ANY(${times})
    ${seriesIds ? sql`AND array_position(${seriesIds}::uuid[], series_id) IS NOT NULL` : sql``}
    ${weekdays ? sql`AND extract(isodow FROM left(slot, 10)::date)::integer = ANY(${weekdays})` : sql``}
  ORDER BY starts_at`;

/** What `bookWeeks` needs besides the booking state and the classes. */
export const loadWeekFacts = (tx, { boxId, userIds, sessionIds }) => tx.one`
  SELECT
    ${jsonList(sql`
      SELECT user_id AS "userId", session_id AS "sessionId", status, is_given_up AS "isGivenUp" FROM bookings
      WHERE user_id = ANY(${userIds}) AND starts_at > ${tx.now}
        AND array_position(${sessionIds}::uuid[], session_id) IS NOT NULL
      GROUP BY 1, 2, 3, 4`)} AS history,
    ${jsonList(awayRangesOf(sql`ANY(${userIds})`, tx.now))} AS away,
    ${jsonList(sql`
      SELECT user_id AS "userId", told FROM weekly_bookings
      WHERE user_id = ANY(${userIds}) AND box_id = ${boxId} AND told <> '[]' AND stopped_by IS NULL`)} AS told`;

const bookingsWithSlots = (userId, condition) => sql`
  SELECT b.id, b.session_id AS "sessionId", iso(b.starts_at) AS start, b.status, c.series_id AS "seriesId", c.slot
  FROM bookings b, LATERAL (SELECT series_id, slot FROM classes WHERE id = b.session_id OFFSET 0) c
  WHERE b.user_id = ${userId} AND ${condition} ORDER BY b.starts_at`;

export const listSeatsSince = (db, { boxId, userId }, since) => {
  const isSeat = sql`b.status IN ('booked', 'checked_in', 'absent')`;
  return db.all`${bookingsWithSlots(userId, sql`b.starts_at > ${since} AND b.box_id = ${boxId} AND ${isSeat}`)}`;
};

/** A person's running `weeklies` in all their boxes, with what `weeklyView` needs, and their days `away`. */
export const findMyWeekly = (db, userId, now) => {
  const isOpen = sql`b.starts_at > ${now} AND b.status IN ('booked', 'waitlisted')`;
  return db.one`
    WITH mine AS (
      SELECT * FROM weekly_bookings WHERE user_id = ${userId} AND stopped_by IS NULL AND NOT ${isClosed(sql`box_id`)})
    SELECT
      ${jsonList(sql`
        SELECT w.id, w.box_id AS "boxId", w.weekday, w.periods, w.ends_on AS "endsOn", w.refusals,
          (SELECT json_build_object('type', type) FROM class_series WHERE id = ${LAST_SERIES_ID}) AS series,
          (SELECT time_zone FROM boxes WHERE id = w.box_id) AS "timeZone"
        FROM mine w ORDER BY w.weekday, w.arrival`)} AS weeklies,
      ${jsonList(bookingsWithSlots(userId, sql`${isOpen} AND EXISTS (SELECT FROM mine)`))} AS open,
      ${jsonList(awayRangesOf(userId, now))} AS away`;
};
