import { person } from '../people.js';
import { inserted, sql } from '../sql.js';
import { WORKOUT } from './workouts.js';

/** The score of result `r`. */
export const SCORE = sql`json_build_object(
  'scoreSec', r.score_sec, 'rounds', r.rounds, 'reps', r.reps, 'capped', r.capped, 'rx', r.rx)`;

/** A class with its workout, and how one athlete stands in it. */
export const findSeat = (db, sessionId, userId) => db.one`
  SELECT c.id, c.box_id, c.coach_id, c.starts_at AS start, c.duration_min, c.workout_id,
    (SELECT ${WORKOUT} FROM workouts w WHERE w.id = c.workout_id) AS workout,
    (SELECT status FROM bookings WHERE session_id = c.id AND user_id = ${userId} AND status <> 'cancelled'),
    (SELECT ${person('u')} FROM box_members m JOIN users u ON u.id = m.user_id
      WHERE m.box_id = c.box_id AND m.user_id = ${userId}) AS athlete
  FROM classes c WHERE c.id = ${sessionId}`;

const figuresOf = (row) => sql`${row}.score_sec, ${row}.rounds, ${row}.reps, ${row}.capped, ${row}.rx`;

/** Only an unchanged score keeps its place in a tie. A timer session's copy of the old score is corrected with it. */
export const upsertResult = (db, result) => db.one`
  WITH saved AS (
    INSERT INTO results AS r ${inserted(result)}
    ON CONFLICT (session_id, user_id) DO UPDATE SET (score_sec, rounds, reps, capped, rx, entered_by) =
      (${figuresOf(sql`excluded`)}, excluded.entered_by),
      arrival = CASE WHEN (${figuresOf(sql`r`)}) IS DISTINCT FROM (${figuresOf(sql`excluded`)})
        THEN excluded.arrival ELSE r.arrival END
    RETURNING id, session_id, workout_id, user_id, score_sec, rounds, reps, capped, rx, entered_by, created_at
  ), corrected AS (
    UPDATE timer_sessions SET result = (SELECT ${SCORE} FROM saved r)
    WHERE session_id = ${result.sessionId} AND user_id = ${result.userId}
      AND result = (SELECT ${SCORE} FROM results r JOIN saved USING (id))::jsonb
  )
  SELECT * FROM saved`;

export const deleteResult = (db, sessionId, userId) =>
  db.run`DELETE FROM results WHERE session_id = ${sessionId} AND user_id = ${userId}`;

export const listMyScores = (db, workoutId, userId) => db.all`
  SELECT session_id, score_sec, rounds, reps, capped, rx FROM results
  WHERE workout_id = ${workoutId} AND user_id = ${userId} ORDER BY arrival`;

export const listClassScores = (db, sessionIds) =>
  db.all`SELECT session_id, score_type, reps FROM results WHERE session_id = ANY(${sessionIds})`;

export const listWorkoutScores = (db, workoutId) => db.all`
  SELECT score_type, reps, count(*)::integer FROM results WHERE workout_id = ${workoutId} GROUP BY score_type, reps`;

export const followClassWorkouts = (db, sessionIds) => db.run`
  UPDATE results r SET workout_id = c.workout_id FROM classes c
  WHERE c.id = r.session_id AND r.session_id = ANY(${sessionIds}) AND r.workout_id <> c.workout_id`;

/** Those of these classes in which any of these athletes has a result. */
export const listScoredClassIds = async (db, sessionIds, userIds) =>
  (
    await db.all`
      SELECT DISTINCT session_id FROM results WHERE session_id = ANY(${sessionIds}) AND user_id = ANY(${userIds})`
  ).map(({ sessionId }) => sessionId);
