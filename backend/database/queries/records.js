import { isHiddenFrom, personWith } from '../people.js';
import { jsonList, sql } from '../sql.js';
import { IS_PUBLIC, onBoard } from './leaderboards.js';
import { SCORE, SCORE_COLUMNS } from './results.js';

/** The `workouts` with results in these classes, the `catalogue` if there are any, and whether they have bests. */
export const findRecordSubjects = (db, sessionIds) => db.one`
  WITH scored AS (SELECT DISTINCT workout_id FROM results WHERE session_id = ANY(${sessionIds}))
  SELECT ${jsonList(sql`
      SELECT w.* FROM scored, LATERAL (
        SELECT id, title, score_type AS "scoreType", movement_id AS "movementId", reps_per_round AS "repsPerRound"
        FROM workouts WHERE id = scored.workout_id OFFSET 0) w`)} AS workouts,
    ${jsonList(sql`
      SELECT id, name, category, kinds FROM movements WHERE user_id IS NULL AND EXISTS (SELECT FROM scored)`)} AS catalogue,
    (SELECT count(*) > 0 FROM class_bests WHERE session_id = ANY(${sessionIds})) AS has_bests`;

export const listRecordCandidates = (db, sessionIds, workoutIds) => db.all`
  SELECT r.id, r.arrival, r.session_id, r.workout_id, r.user_id, ${SCORE_COLUMNS}, m.division,
    ${IS_PUBLIC} AS is_public
  FROM ${onBoard(sql`r.session_id = ANY(${sessionIds})`)} AND (r.workout_id = ANY(${workoutIds})) IS TRUE
  ORDER BY r.arrival`;

export const deleteClassBests = (db, sessionIds) =>
  db.run`DELETE FROM class_bests WHERE session_id = ANY(${sessionIds})`;

export const insertClassBests = (db, bests) => {
  const rows = bests.map(({ result: { id, sessionId, division, arrival }, ...best }) => ({
    ...best,
    id,
    sessionId,
    division,
    arrival,
  }));
  return db.run`
    INSERT INTO class_bests (result_id, session_id, box_id, movement_id, division, standing, starts_at, arrival)
    SELECT id, "sessionId", c.box_id, "movementId", coalesce(division, ''), standing, c.starts_at, arrival
    FROM json_to_recordset(${JSON.stringify(rows)})
      AS best (id uuid, "sessionId" uuid, "movementId" uuid, division text, standing float8, arrival bigint),
      LATERAL (SELECT box_id, starts_at FROM classes WHERE id = best."sessionId" OFFSET 0) c`;
};

const firstBest = (boxId, after) => sql`
  SELECT * FROM class_bests WHERE box_id = ${boxId} ${after}
  ORDER BY movement_id, division, standing, starts_at, arrival LIMIT 1`;

/**
 * Of a division or of everyone. It steps through the index from each movement and division to the next, so a longer
 * history costs nothing.
 */
export const listRecords = (db, { boxId, viewerId, division }) => db.all`
  WITH RECURSIVE leader AS (
    (${firstBest(boxId, sql``)})
    UNION ALL SELECT next.* FROM leader,
      LATERAL (${firstBest(boxId, sql`AND (movement_id, division) > (leader.movement_id, leader.division)`)}) next
  )
  SELECT (SELECT json_build_object('id', id, 'name', name) FROM movements WHERE id = best.movement_id) AS movement,
    r.*, best.starts_at AS start
  FROM (
    SELECT DISTINCT ON (movement_id) * FROM leader ${division ? sql`WHERE division = ${division}` : sql``}
    ORDER BY movement_id, standing, starts_at, arrival) best,
    LATERAL (
      SELECT ${SCORE} AS score, ${personWith(sql`r.user_id`)} AS athlete
      FROM results r WHERE r.id = best.result_id AND NOT ${isHiddenFrom(viewerId, sql`r.user_id`)} OFFSET 0) r`;

export const listClassesScoring = async (db, workoutId) =>
  (await db.all`SELECT DISTINCT session_id FROM results WHERE workout_id = ${workoutId}`).map(
    ({ sessionId }) => sessionId,
  );
