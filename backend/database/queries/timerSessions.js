import { FALSE_START_SEC } from '@kettlehour/rules/timer/history';
import { CLOSED_BOXES, isClosed } from '../closed.js';
import { assigned, inserted, sql } from '../sql.js';
import { isResultFor, NOTED_SCORE } from './results.js';

// `sessionThatTimed` of the rules, as part of a statement.
const CLASS_RESULT = sql`CASE WHEN t.session_id IS NOT NULL THEN (
  SELECT ${NOTED_SCORE} FROM results r WHERE r.session_id = t.session_id AND r.user_id = t.user_id
  AND ${isResultFor(sql`t.workout_id`)} AND t.id = (
    SELECT run.id FROM timer_sessions run
    WHERE run.session_id = r.session_id AND run.user_id = r.user_id AND run.workout_id = r.workout_id
      AND (run.result IS NOT NULL OR run.elapsed_sec >= coalesce(r.score_sec / 2.0, ${FALSE_START_SEC}))
    ORDER BY run.result IS NULL, coalesce(abs(run.elapsed_sec - r.score_sec), -run.elapsed_sec), run.at DESC, run.id DESC
    LIMIT 1)) END`;

const SOLO_RESULT = sql`coalesce((${CLASS_RESULT})::jsonb, t.result)`;

// Nearly always no box is closed, and then no class is looked up.
export const IN_CLOSED_BOX = sql`
  EXISTS (${CLOSED_BOXES}) AND ${isClosed(sql`(SELECT box_id FROM classes WHERE id = t.session_id)`)}`;

// A session of a closed box already reads as the solo one that it is about to become.
const ATTEMPT = sql`t.id, t.mode, iso(t.at) AS at, t.workout_key,
  CASE WHEN ${IN_CLOSED_BOX} THEN NULL ELSE t.session_id END AS session_id,
  CASE WHEN ${IN_CLOSED_BOX} THEN ${SOLO_RESULT} ELSE t.result END AS result,
  CASE WHEN ${IN_CLOSED_BOX} THEN NULL ELSE ${CLASS_RESULT} END AS class_result`;

const SESSION = sql`${ATTEMPT}, t.user_id, t.config, t.date, t.elapsed_sec, t.rounds_done, t.reps_done, t.round_reps,
  t.splits, t.split_steps, t.title,
  CASE WHEN t.session_id IS NOT NULL AND NOT (${IN_CLOSED_BOX}) THEN t.workout_id END AS workout_id`;

/** The class, if it is in one of the person's boxes. It cannot be deleted until the commit. */
export const lockOwnClass = (db, userId, sessionId) => db.one`
  SELECT c.id, c.workout_id, c.workout_ids FROM classes c JOIN box_members m ON m.box_id = c.box_id AND m.user_id = ${userId}
  WHERE c.id = ${sessionId} AND NOT ${isClosed(sql`c.box_id`)} FOR KEY SHARE OF c`;

export const findTimerSession = (db, userId, id) =>
  db.one`SELECT ${SESSION} FROM timer_sessions t WHERE t.user_id = ${userId} AND t.id = ${id}`;

/** Takes the score that was saved for a class's part off the person's sessions in it. */
export const clearClassScores = (db, { userId, sessionId, workoutId }) => db.run`
  UPDATE timer_sessions SET result = NULL
  WHERE session_id = ${sessionId} AND user_id = ${userId} AND workout_id = ${workoutId} AND result IS NOT NULL`;

export const upsertTimerSession = (db, { userId, id, ...fields }) => db.run`
  INSERT INTO timer_sessions AS t ${inserted({ userId, id, ...fields })}
  ON CONFLICT (user_id, id) DO UPDATE SET ${assigned(fields)}`;

/** Sessions stay with the results of a main workout that was swapped. */
export const followMainSwaps = (db, swaps) => db.run`
  UPDATE timer_sessions t SET workout_id = swap.to
  FROM json_to_recordset(${JSON.stringify(swaps)}) swap ("sessionId" uuid, "from" uuid, "to" uuid)
  WHERE t.session_id = ANY(${swaps.map(({ sessionId }) => sessionId)})
    AND t.session_id = swap."sessionId" AND t.workout_id = swap.from`;

/** Unlinks the sessions `t` that `which` picks from their classes, whose scores become their own. */
export const makeSolo = (db, which) =>
  db.run`UPDATE timer_sessions t SET result = ${SOLO_RESULT}, session_id = NULL, workout_id = NULL WHERE ${which}`;

export const deleteTimerSession = (db, userId, id) =>
  db.run`DELETE FROM timer_sessions WHERE user_id = ${userId} AND id = ${id}`;

export const listTimerSessions = (db, userId, { mode, workoutKey, cursor }, size) => db.all`
  SELECT ${SESSION} FROM timer_sessions t
  WHERE t.user_id = ${userId} ${mode ? sql`AND t.mode = ${mode}` : sql``}
    ${workoutKey ? sql`AND md5(t.workout_key) = md5(${workoutKey})` : sql``}
    ${cursor ? sql`AND (t.at, t.id) < (${cursor[0]}, ${cursor[1]})` : sql``}
  ORDER BY t.at DESC, t.id DESC LIMIT ${size + 1}`;

export const listTimerTotals = (db, userId) => db.all`
  SELECT mode, count(*) AS sessions, sum(elapsed_sec) AS seconds FROM timer_sessions
  WHERE user_id = ${userId} GROUP BY mode ORDER BY mode`;

export const listNamedAttempts = (db, userId) =>
  db.all`SELECT ${ATTEMPT} FROM timer_sessions t WHERE t.user_id = ${userId} AND t.workout_key IS NOT NULL`;
