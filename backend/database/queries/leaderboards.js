import { isHiddenFrom, personWith } from '../people.js';
import { sql } from '../sql.js';
import { isResultFor, partOrMain, SCORE_COLUMNS } from './results.js';
import { WORKOUT } from './workouts.js';

/** The results `r` that are on a board, with their athletes `m`: those who are checked in and belong to the box. */
export const onBoard = (which) => sql`
  results r, LATERAL (
    SELECT leaderboard_opt_in, division FROM box_members WHERE box_id = r.box_id AND user_id = r.user_id LIMIT 1) m
  WHERE ${which} AND 'checked_in' =
    (SELECT status FROM bookings WHERE session_id = r.session_id AND user_id = r.user_id AND status <> 'cancelled')`;

export const IS_PUBLIC = sql`m.leaderboard_opt_in AND NOT r.is_carried`;

const entryFor = (viewerId) => sql`r.session_id, r.workout_id, r.user_id, ${SCORE_COLUMNS}, ${IS_PUBLIC} AS is_public,
  m.division, CASE WHEN NOT ${isHiddenFrom(viewerId, sql`r.user_id`)} THEN ${personWith(sql`r.user_id`)} END AS athlete`;

const boardEntries = (which, { workoutId, viewerId }) => sql`
  SELECT ${entryFor(viewerId)} FROM ${onBoard(which)}
    AND r.workout_id = (SELECT ${partOrMain(workoutId)} FROM classes c WHERE c.id = r.session_id)
  ORDER BY r.arrival`;

/** Hidden results too: the rules decide who sees what. */
export const listBoardEntries = (db, sessionId, { workoutId, viewerId }) =>
  db.all`${boardEntries(sql`r.session_id = ${sessionId}`, { workoutId, viewerId })}`;

/** Of each class's main workout. */
export const listBoardEntriesByClass = async (db, sessionIds, viewerId) => {
  const byClass = new Map(sessionIds.map((id) => [id, []]));
  const rows = await db.all`${boardEntries(sql`r.session_id = ANY(${sessionIds})`, { viewerId })}`;
  for (const row of rows) byClass.get(row.sessionId).push(row);
  return byClass;
};

/** Of every part, or of one. */
export const listBoardEntriesBetween = (db, boxId, { from, before }, { workoutId, viewerId }) => {
  const classIds = sql`SELECT id FROM classes WHERE box_id = ${boxId} AND starts_at >= ${from} AND starts_at < ${before}`;
  return db.all`
    SELECT ${entryFor(viewerId)} FROM ${onBoard(sql`r.session_id = ANY(ARRAY(${classIds}))`)}
      ${workoutId ? sql`AND ${isResultFor(workoutId)}` : sql``}
    ORDER BY r.arrival`;
};

/** With the `note` on that viewer's own result. */
export const findClassWorkout = (db, { sessionId, workoutId, userId }) => db.one`
  SELECT ${WORKOUT} AS workout, w.id = c.workout_id AS is_main,
    (SELECT note FROM results WHERE session_id = c.id AND user_id = ${userId} AND workout_id = w.id)
  FROM classes c JOIN workouts w ON w.id = ${partOrMain(workoutId)}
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

/** The classes in which these athletes have results, each with those `userIds` and whether any result `isPublic`. */
export const listResultsByClass = (db, sessionIds, userIds) => db.all`
  SELECT r.session_id, array_agg(DISTINCT r.user_id) AS user_ids, bool_or(${IS_PUBLIC}) AS is_public
  FROM results r LEFT JOIN box_members m USING (box_id, user_id)
  WHERE r.session_id = ANY(${sessionIds}) AND r.user_id = ANY(${userIds}) GROUP BY r.session_id`;
