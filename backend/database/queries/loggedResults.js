import { sql } from '../sql.js';
import { NOTED_SCORE } from './results.js';

/**
 * The results of some classes or of a workout, with what their entries are made from and where each is `logged` now.
 * Those of people who have left the box are left out, so their entries stay as they are.
 */
export const listResultsToLog = (db, { sessionIds, workoutId, userIds }) => db.all`
  SELECT r.id, r.user_id, r.box_id, r.session_id, ${NOTED_SCORE} AS score, b.time_zone,
    CASE WHEN NOT r.is_carried THEN iso(r.created_at) END AS logged_at,
    (SELECT iso(starts_at) FROM classes WHERE id = r.session_id) AS start,
    (SELECT json_build_object('id', id, 'title', title, 'scoreType', score_type, 'movementId', movement_id,
      'repsPerRound', reps_per_round) FROM workouts WHERE id = r.workout_id) AS workout,
    (SELECT true FROM bookings WHERE session_id = r.session_id AND user_id = r.user_id AND status = 'checked_in') AS attended,
    (SELECT json_build_object('date', date, 'workoutId', workout_id) FROM logbook_entries
      WHERE origin_id = r.id AND user_id = r.user_id) AS logged
  FROM results r, LATERAL (
    SELECT time_zone FROM boxes JOIN box_members m ON m.box_id = id AND m.user_id = r.user_id
    WHERE id = r.box_id AND NOT closed OFFSET 0) b
  WHERE ${sessionIds ? sql`r.session_id = ANY(${sessionIds})` : sql`true`}
    ${workoutId ? sql`AND r.workout_id = ${workoutId}` : sql``} ${userIds ? sql`AND r.user_id = ANY(${userIds})` : sql``}
  ORDER BY r.user_id, r.arrival`;

export const listAthleteIds = async (db, workoutId) =>
  (await db.all`SELECT DISTINCT user_id FROM results WHERE workout_id = ${workoutId}`).map(({ userId }) => userId);

export const listUnlinkedSessions = (db, userId, sessionIds) => db.all`
  SELECT id, user_id, date, title, result FROM timer_sessions
  WHERE last_session_id = ANY(${sessionIds}) AND session_id IS NULL AND user_id = ${userId}`;

/** Whether a timer session that has lost its class is in the logbook as that class's result. */
export const isLoggedWithClass = async (db, { userId, id }) =>
  Boolean(
    await db.one`
      SELECT e.id FROM timer_sessions t JOIN logbook_entries e ON e.user_id = t.user_id
        AND e.date BETWEEN t.date - 7 AND t.date + 7 AND e.session_id = t.last_session_id
        AND e.score @> (t.result - 'note')
      WHERE t.user_id = ${userId} AND t.id = ${id} LIMIT 1`,
  );
