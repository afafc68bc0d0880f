import { SCORE_FIELDS, scoreFrom } from '@kettlehour/rules/scores';
import { person } from '../people.js';
import { assigned, columnsIn, fixed, inserted, objectIn, sql } from '../sql.js';
import { WORKOUT } from './workouts.js';

/** The score of result `r`, as columns and as JSON. */
export const SCORE_COLUMNS = fixed(columnsIn(sql`r`, SCORE_FIELDS));
export const SCORE = fixed(objectIn(sql`r`, SCORE_FIELDS));

/** With its note, which only the athlete and the staff may see. */
export const NOTED_SCORE = fixed(objectIn(sql`r`, [...SCORE_FIELDS, 'note']));

/** Whether result `r` is for this workout. `IS TRUE` keeps the planner from starting at that workout's whole history. */
export const isResultFor = (workoutId) => sql`(r.workout_id = ${workoutId}) IS TRUE`;

export const IS_MAIN_RESULT = sql`r.session_id = c.id AND ${isResultFor(sql`c.workout_id`)}`;

/** The part of class `c` that a call names, or else its main one. */
export const partOrMain = (workoutId) => sql`coalesce(${workoutId}, c.workout_id)`;

/** A class with the workout in question, and how one athlete stands in it. */
export const findSeat = (db, { sessionId, userId, workoutId }) => db.one`
  SELECT c.id, c.box_id, c.coach_id, c.starts_at AS start, c.duration_min, c.workout_id, c.workout_ids,
    (SELECT ${WORKOUT} FROM workouts w WHERE w.id = ${partOrMain(workoutId)}) AS workout,
    (SELECT status FROM bookings WHERE session_id = c.id AND user_id = ${userId} AND status <> 'cancelled'),
    (SELECT ${person('u')} FROM box_members m JOIN users u ON u.id = m.user_id
      WHERE m.box_id = c.box_id AND m.user_id = ${userId}) AS athlete
  FROM classes c WHERE c.id = ${sessionId}`;

/**
 * Only an unchanged score keeps its place in a tie, and a result with no `note` keeps the one that it had. A timer
 * session's copy of the old score is corrected with it.
 */
export const upsertResult = (db, result) => {
  const { sets, note, enteredBy } = result;
  const entry = { ...scoreFrom(result), sets: sets ? JSON.stringify(sets) : null, note, enteredBy };
  return db.one`
    WITH saved AS (
      INSERT INTO results AS r ${inserted({ ...result, ...entry })}
      ON CONFLICT (session_id, user_id, workout_id) DO UPDATE SET ${assigned(entry)},
        arrival = CASE WHEN (${SCORE_COLUMNS}) IS DISTINCT FROM (${columnsIn(sql`excluded`, SCORE_FIELDS)})
          THEN excluded.arrival ELSE r.arrival END
      RETURNING id, session_id, workout_id, user_id, ${SCORE_COLUMNS}, note, entered_by, created_at
    ), corrected AS (
      UPDATE timer_sessions SET result = (SELECT ${NOTED_SCORE} FROM saved r)
      WHERE session_id = ${result.sessionId} AND user_id = ${result.userId} AND workout_id = ${result.workoutId}
        AND result - 'note' = (SELECT ${SCORE} FROM results r JOIN saved USING (id))::jsonb
    )
    SELECT * FROM saved`;
};

export const deleteResult = (db, { sessionId, userId, workoutId }) => db.one`
  DELETE FROM results WHERE session_id = ${sessionId} AND user_id = ${userId} AND workout_id = ${workoutId} RETURNING id`;

export const listMyScores = (db, workoutId, userId) => db.all`
  SELECT session_id, ${SCORE_COLUMNS}, note FROM results r
  WHERE workout_id = ${workoutId} AND user_id = ${userId} ORDER BY arrival`;

export const listClassScores = (db, sessionIds) =>
  db.all`SELECT session_id, workout_id, score_type, reps FROM results WHERE session_id = ANY(${sessionIds})`;

export const listWorkoutScores = (db, workoutId) => db.all`
  SELECT score_type, reps, count(*)::integer FROM results WHERE workout_id = ${workoutId} GROUP BY score_type, reps`;

/** The results of a main workout that was swapped pass to the one in its place. */
export const followClassWorkouts = (db, sessionIds) => db.run`
  UPDATE results r SET workout_id = c.workout_id FROM classes c
  WHERE c.id = r.session_id AND r.session_id = ANY(${sessionIds}) AND r.workout_id <> ALL(c.workout_ids)`;
