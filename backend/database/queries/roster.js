import { personWith } from '../people.js';
import { jsonList, sql } from '../sql.js';
import { BOOKING_FIELDS } from './bookings.js';
import { NOTE } from './notes.js';
import { isResultFor, NOTED_SCORE, partOrMain } from './results.js';
import { PARTS } from './workouts.js';

export const findRoster = (db, sessionId) => db.one`
  SELECT c.starts_at AS start, c.duration_min, c.workout_id, ${PARTS} AS parts, ${jsonList(sql`
    SELECT ${BOOKING_FIELDS},
      ${personWith(sql`b.user_id`)} AS athlete,
      (SELECT division FROM box_members WHERE box_id = b.box_id AND user_id = b.user_id),
      (SELECT classes_left FROM memberships WHERE id = b.membership_id) AS "classesLeft",
      b.user_id IS NOT NULL AND (
        SELECT past.id FROM bookings past
        WHERE past.user_id = b.user_id AND past.starts_at < b.starts_at AND past.box_id = b.box_id
          AND past.status = 'checked_in'
        ORDER BY past.starts_at DESC LIMIT 1) IS NULL
        AND (SELECT is_veteran FROM box_members WHERE box_id = b.box_id AND user_id = b.user_id) IS NOT TRUE
        AS "firstClass",
      (SELECT coalesce(json_object_agg(r.workout_id, ${NOTED_SCORE}), '{}') FROM results r
        WHERE r.session_id = c.id AND r.user_id = b.user_id) AS results,
      (SELECT ${NOTE} FROM coach_notes n WHERE n.athlete_id = b.user_id AND n.box_id = b.box_id
        ORDER BY n.arrival DESC LIMIT 1) AS "latestNote"
    FROM bookings b WHERE b.session_id = c.id AND b.status <> 'cancelled' ORDER BY b.arrival`)} AS bookings
  FROM classes c WHERE c.id = ${sessionId}`;

export const findLoggedResult = (db, { sessionId, userId, workoutId }) => db.one`
  SELECT ${NOTED_SCORE} AS logged, u.name AS athlete_name
  FROM results r JOIN classes c ON c.id = r.session_id JOIN users u ON u.id = r.user_id
  WHERE r.session_id = ${sessionId} AND r.user_id = ${userId} AND ${isResultFor(partOrMain(workoutId))}`;
