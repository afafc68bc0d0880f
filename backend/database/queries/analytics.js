import { localTime } from '../localTime.js';
import { personWith } from '../people.js';
import { sql } from '../sql.js';
import { REVIEW_COUNTS } from './reviews.js';

/** The `groups` of `periodFigures`. Weeks count from the box date `firstDay`, which begins at `from`. */
export const sumFinishedClasses = (db, { box, coachId, firstDay, from, now }) => db.all`
  SELECT week, weekday, hour, count(*) AS classes, sum(capacity) AS capacity, sum(least(expected, capacity)) AS taken,
    sum(expected) AS expected, sum(check_ins) AS check_ins
  FROM (
    SELECT (local::date - ${firstDay}::date) / 7 AS week, date_part('isodow', local)::int AS weekday,
      date_part('hour', local)::int AS hour, c.capacity,
      coalesce(expected, 0) AS expected, coalesce(check_ins, 0) AS check_ins
    FROM classes c LEFT JOIN (
      SELECT session_id, count(*)::int AS expected, count(*) FILTER (WHERE status = 'checked_in')::int AS check_ins
      FROM bookings WHERE box_id = ${box.id} AND starts_at >= ${from} AND starts_at < ${now}
        AND status IN ('booked', 'checked_in', 'absent')
      GROUP BY starts_at, session_id) seats ON seats.session_id = c.id,
      LATERAL (SELECT ${localTime(sql`c.starts_at`, box.timeZone, { from, before: now })} AS local OFFSET 0) clock
    WHERE c.box_id = ${box.id} AND c.starts_at >= ${from} AND c.starts_at < ${now} AND c.ends_at <= ${now}
      AND NOT c.closed ${coachId ? sql`AND c.coach_id = ${coachId}` : sql``}) finished
  GROUP BY GROUPING SETS ((week), (weekday, hour)) ORDER BY hour, weekday`;

const aboutCoach = (coachId) => (coachId ? sql`AND r.coach_id = ${coachId}` : sql``);

export const countStars = (db, { boxId, coachId, from }) => db.all`
  SELECT r.stars, count(*) FROM reviews r
  WHERE r.box_id = ${boxId} AND r.created_at >= ${from} AND ${REVIEW_COUNTS} ${aboutCoach(coachId)} GROUP BY r.stars`;

const REVIEW_FIELDS = sql`
  r.id, r.stars, r.text, r.created_at,
    ${personWith(sql`r.user_id`)} AS athlete,
    ${personWith(sql`r.coach_id`)} AS coach,
    (SELECT json_build_object('id', id, 'type', type, 'start', iso(starts_at)) FROM classes WHERE id = r.session_id)
      AS session`;

export const listClassReviews = (db, { sessionId, coachId }) => db.all`
  SELECT ${REVIEW_FIELDS} FROM reviews r
  WHERE r.session_id = ${sessionId} AND ${REVIEW_COUNTS} ${aboutCoach(coachId)} ORDER BY r.created_at DESC, r.id DESC`;

/** Sorted first, so that only a page's worth have their booking looked up. */
export const listWrittenReviews = (db, { boxId, coachId, cursor, size }) => db.all`
  SELECT ${REVIEW_FIELDS} FROM (
    SELECT * FROM reviews r WHERE r.box_id = ${boxId} AND r.text <> '' ${aboutCoach(coachId)}
      ${cursor ? sql`AND (r.created_at, r.id) < (${cursor[0]}, ${cursor[1]})` : sql``}
    ORDER BY r.created_at DESC, r.id DESC OFFSET 0) r
  WHERE ${REVIEW_COUNTS} ORDER BY r.created_at DESC, r.id DESC LIMIT ${size + 1}`;
