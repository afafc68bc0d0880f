import { idsHiddenFrom, isHiddenFrom, personWith, photoUrl } from '../people.js';
import { sql } from '../sql.js';
import { CLASS_BOOKINGS, TALLY } from './bookings.js';
import { SERIES } from './series.js';
import { PARTS } from './workouts.js';

const LISTING = sql`
  c.id, c.box_id, c.type, c.coach_id, iso(c.starts_at) AS start, c.duration_min, c.capacity, c.series_id, c.workout_id,
  to_json(c.workout_ids) AS workout_ids, c.version, (SELECT title FROM workouts WHERE id = c.workout_id) AS workout_title`;

const classColumns = (viewerId) => sql`
  ${LISTING}, ${TALLY} AS tally,
  to_json(ARRAY(
    SELECT ${personWith(sql`b.user_id`)} FROM bookings b
    WHERE b.session_id = c.id AND b.status IN ('booked', 'checked_in') AND b.user_id IS NOT NULL
      AND NOT ${isHiddenFrom(viewerId, sql`b.user_id`)}
    ORDER BY b.arrival LIMIT 3)) AS faces,
  (SELECT json_build_object(
      'id', mine.id, 'sessionId', c.id, 'status', mine.status,
      'waitPos', CASE WHEN mine.status = 'waitlisted' THEN (
        SELECT count(*) FROM bookings WHERE session_id = c.id AND status = 'waitlisted' AND arrival <= mine.arrival) END)
    FROM bookings mine
    WHERE mine.session_id = c.id AND mine.user_id = ${viewerId} AND mine.status <> 'cancelled') AS my_booking`;

export const listSchedule = (db, { boxId, viewerId, from, before, limit }) => db.all`
  SELECT ${classColumns(viewerId)}, ${personWith(sql`c.coach_id`)} AS coach
  FROM classes c WHERE c.box_id = ${boxId} AND c.starts_at >= ${from} AND c.starts_at < ${before} AND NOT c.closed
  ORDER BY c.starts_at, c.type COLLATE "C", c.id LIMIT ${limit}`;

/** What the schedule says of these classes to everyone in their box. */
export const listListings = (db, ids) => db.all`
  SELECT ${LISTING}, ${personWith(sql`c.coach_id`)} AS coach FROM classes c WHERE c.id = ANY(${ids}) AND NOT c.closed`;

export const findClassDetail = (db, id, viewerId) => db.one`
  SELECT ${classColumns(viewerId)}, c.slot, ${CLASS_BOOKINGS} AS bookings,
    to_json(${idsHiddenFrom(viewerId)}) AS hidden_ids,
    (SELECT json_build_object(
        'id', u.id, 'name', u.name, 'photoUrl', ${photoUrl('u')},
        'specialty', coalesce(m.specialty, ''), 'bio', coalesce(m.bio, ''))
      FROM users u LEFT JOIN box_members m ON m.box_id = c.box_id AND m.user_id = u.id
      WHERE u.id = c.coach_id) AS coach,
    ${PARTS} AS parts,
    (SELECT ${SERIES} FROM class_series s WHERE s.id = c.series_id) AS series
  FROM classes c WHERE c.id = ${id}`;

export const listClassesWithWorkout = (db, workoutId) =>
  db.all`SELECT id, starts_at AS start FROM classes WHERE workout_ids @> ${[workoutId]}`;
