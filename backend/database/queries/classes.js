import { jsonList, sql } from '../sql.js';
import { REVIEW_COUNTS } from './reviews.js';
import { SERIES } from './series.js';

const CLASSES = sql`
  SELECT id, type, coach_id AS "coachId", iso(starts_at) AS start, duration_min AS "durationMin", capacity,
    workout_id AS "workoutId", workout_ids AS "workoutIds", series_id AS "seriesId", slot, version, closed
  FROM classes`;

const classWith = (id) => sql`
  SELECT c.*, EXISTS (SELECT FROM bookings WHERE session_id = c.id AND status = 'checked_in') AS attended
  FROM (${CLASSES} WHERE id = ${id}) c`;

export const findClass = (db, id) => db.one`${classWith(id)}`;

/** A class as the `anchor`, any `series` that it is in, and the `classes` of that from its day on. */
export const findFollowing = (db, id) => db.one`
  SELECT to_json(anchor) AS anchor, (SELECT ${SERIES} FROM class_series s WHERE s.id = anchor."seriesId") AS series,
    ${jsonList(sql`${CLASSES} WHERE series_id = anchor."seriesId" AND slot >= left(anchor.slot, 10) ORDER BY slot`)} AS classes
  FROM (${classWith(id)}) anchor`;

export const listClassesBetween = (db, boxId, { from, before, closed = false }) =>
  db.all`${CLASSES} WHERE box_id = ${boxId} AND starts_at >= ${from} AND starts_at < ${before} AND closed = ${closed}`;

export const listFutureClasses = (db, boxId, now) =>
  db.all`${CLASSES} WHERE box_id = ${boxId} AND starts_at > ${now} ORDER BY starts_at`;

/** The `ids` of a box's future classes, or of one coach's, with the `count` and first `start` of the open ones. */
export const findFutureIds = (db, { boxId, coachId }, now) => db.one`
  SELECT coalesce(json_agg(id), '[]') AS ids, count(*) FILTER (WHERE NOT closed),
    min(starts_at) FILTER (WHERE NOT closed) AS start
  FROM classes
  WHERE box_id = ${boxId} AND starts_at > ${now} ${coachId ? sql`AND coach_id = ${coachId}` : sql``}`;

export const listClasses = (db, ids) =>
  db.all`SELECT c.* FROM unnest(${ids}::uuid[]) wanted (id), LATERAL (${CLASSES} WHERE id = wanted.id OFFSET 0) c`;

export const insertClasses = (db, classes) => db.all`
  INSERT INTO classes (
    box_id, type, coach_id, starts_at, ends_at, capacity, workout_id, workout_ids, series_id, slot, closed)
  SELECT "boxId", type, "coachId", start, start + make_interval(mins => "durationMin"), capacity, "workoutId",
    coalesce("workoutIds", '{}'), "seriesId", slot, closed IS TRUE
  FROM json_to_recordset(${JSON.stringify(classes)}) AS new (
    "boxId" uuid, type text, "coachId" uuid, start timestamptz, "durationMin" integer, capacity integer,
    "workoutId" uuid, "workoutIds" uuid[], "seriesId" uuid, slot text, closed boolean)
  RETURNING id`;

/** Which of these classes have results, and which have reviews. */
export const findHistory = (db, ids) => db.one`
  SELECT ARRAY(SELECT session_id FROM results WHERE session_id = ANY(${ids})) AS scored_ids,
    ARRAY(SELECT session_id FROM reviews r WHERE r.session_id = ANY(${ids}) AND ${REVIEW_COUNTS}) AS reviewed_ids`;

export const deleteClasses = (db, ids) => db.run`DELETE FROM classes WHERE id = ANY(${ids})`;

/** The longest-serving admin other than `userId`. */
export const findOtherAdmin = (db, boxId, userId) => db.one`
  SELECT user_id AS id FROM box_members WHERE box_id = ${boxId} AND role = 'admin' AND user_id <> ${userId}
  ORDER BY joined_at, user_id LIMIT 1`;

export const findTimeZone = async (db, boxId) =>
  (await db.one`SELECT time_zone FROM boxes WHERE id = ${boxId}`).timeZone;
