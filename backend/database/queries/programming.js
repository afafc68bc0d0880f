import { WORKOUT } from './workouts.js';

/** The `classes` of a period in order, their `workouts`, and the `deletedIds` among those. */
export const findProgramming = (db, boxId, { from, before }) => db.one`
  WITH held AS (
    SELECT id, type, iso(starts_at) AS start, duration_min AS "durationMin", workout_id AS "workoutId",
      workout_ids AS "workoutIds"
    FROM classes WHERE box_id = ${boxId} AND starts_at >= ${from} AND starts_at < ${before} AND NOT closed
  )
  SELECT to_json(ARRAY(SELECT held FROM held ORDER BY start COLLATE "C", type COLLATE "C", id)) AS classes,
    coalesce(json_agg(${WORKOUT} ORDER BY w.position), '[]') AS workouts,
    coalesce(json_agg(w.id ORDER BY w.position) FILTER (WHERE w.archived), '[]') AS deleted_ids
  FROM (SELECT DISTINCT unnest("workoutIds") AS id FROM held) part,
    LATERAL (SELECT * FROM workouts WHERE id = part.id OFFSET 0) w`;
