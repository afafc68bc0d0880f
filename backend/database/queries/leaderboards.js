import { person } from '../people.js';
import { sql } from '../sql.js';
import { partOrMain, SCORE_COLUMNS } from './results.js';
import { WORKOUT } from './workouts.js';

// A result is on the board while its athlete is checked in and belongs to the box.
const boardEntries = (which, workoutId) => sql`
  SELECT r.session_id, r.user_id, ${SCORE_COLUMNS}, m.leaderboard_opt_in AS is_public,
    (SELECT ${person('u')} FROM users u WHERE u.id = r.user_id) AS athlete
  FROM results r,
    LATERAL (SELECT leaderboard_opt_in FROM box_members WHERE box_id = r.box_id AND user_id = r.user_id LIMIT 1) m
  WHERE ${which} AND r.workout_id = (SELECT ${partOrMain(workoutId)} FROM classes c WHERE c.id = r.session_id)
    AND 'checked_in' =
    (SELECT status FROM bookings WHERE session_id = r.session_id AND user_id = r.user_id AND status <> 'cancelled')
  ORDER BY r.arrival`;

/** Hidden results too: the rules decide who sees what. */
export const listBoardEntries = (db, sessionId, workoutId) =>
  db.all`${boardEntries(sql`r.session_id = ${sessionId}`, workoutId)}`;

/** Of each class's main workout. */
export const listBoardEntriesByClass = async (db, sessionIds) => {
  const byClass = new Map(sessionIds.map((id) => [id, []]));
  const rows = await db.all`${boardEntries(sql`r.session_id = ANY(${sessionIds})`)}`;
  for (const row of rows) byClass.get(row.sessionId).push(row);
  return byClass;
};

export const findClassWorkout = (db, sessionId, workoutId) => db.one`
  SELECT ${WORKOUT} AS workout FROM classes c JOIN workouts w ON w.id = ${partOrMain(workoutId)}
  WHERE c.id = ${sessionId} AND w.id = ANY(c.workout_ids)`;

export const listScoredClasses = (db, boxId, { from, before }) => db.all`
  SELECT c.id, c.type, c.starts_at AS start, c.duration_min,
    (SELECT ${WORKOUT} FROM workouts w WHERE w.id = c.workout_id) AS workout
  FROM classes c
  WHERE c.box_id = ${boxId} AND c.starts_at >= ${from} AND c.starts_at < ${before} AND c.workout_id IS NOT NULL
    AND NOT c.closed
  ORDER BY c.starts_at, c.type, c.id`;

export const listClassesScoredBy = async (db, boxId, userId) =>
  (await db.all`SELECT DISTINCT session_id FROM results WHERE user_id = ${userId} AND box_id = ${boxId}`).map(
    ({ sessionId }) => sessionId,
  );
