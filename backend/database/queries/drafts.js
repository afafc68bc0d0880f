import { sql } from '../sql.js';

const MOST_OPEN = 200;

const ENTRIES = sql`coalesce(json_agg(json_build_object(
  'userId', d.athlete_id, 'workoutId', d.workout_id, 'values', d.typed, 'editedAt', iso(d.edited_at))
  ORDER BY d.athlete_id, d.workout_id), '[]')`;

export const listDraftEntries = async (db, { sessionId, coachId }) =>
  (
    await db.one`
      SELECT ${ENTRIES} AS entries FROM draft_entries d WHERE d.session_id = ${sessionId} AND d.coach_id = ${coachId}`
  ).entries;

const upsertEntries = (db, { boxId, sessionId, coachId }, entries) => db.run`
  INSERT INTO draft_entries AS d (box_id, session_id, coach_id, athlete_id, workout_id, typed, edited_at)
  SELECT m.box_id, ${sessionId}, ${coachId}, m.user_id, e."workoutId", e."values", e."editedAt"
  FROM jsonb_to_recordset(${JSON.stringify(entries)})
    AS e ("userId" uuid, "workoutId" uuid, "values" jsonb, "editedAt" timestamptz)
  JOIN box_members m ON m.box_id = ${boxId} AND m.user_id = e."userId"
  ORDER BY m.user_id, e."workoutId"
  ON CONFLICT (session_id, coach_id, athlete_id, workout_id) DO UPDATE
  SET typed = excluded.typed, edited_at = excluded.edited_at WHERE d.edited_at < excluded.edited_at`;

const deleteTypedOver = (db, { sessionId, coachId }) => db.run`
  DELETE FROM draft_entries stray USING classes c, draft_entries main
  WHERE c.id = ${sessionId} AND stray.session_id = c.id AND stray.coach_id = ${coachId}
    AND array_position(c.workout_ids, stray.workout_id) IS NULL
    AND (main.session_id, main.coach_id, main.athlete_id) = (c.id, stray.coach_id, stray.athlete_id)
    AND main.workout_id IS NOT DISTINCT FROM c.workout_id AND main.edited_at > stray.edited_at`;

/** `draftEntriesOf` of the rules, for entries that name their workout. Those for someone outside the box are dropped. */
export const mergeDraftEntries = (tx, draft, entries) =>
  Promise.all([upsertEntries(tx, draft, entries), deleteTypedOver(tx, draft)]);

export const listOpenDrafts = (db, boxId, coachId) => db.all`
  SELECT ${ENTRIES} AS entries, json_build_object('id', c.id, 'boxId', c.box_id, 'type', c.type,
    'start', iso(c.starts_at), 'workoutId', c.workout_id, 'workoutIds', c.workout_ids) AS session
  FROM draft_entries d JOIN classes c ON c.id = d.session_id
  WHERE d.box_id = ${boxId} AND d.coach_id = ${coachId} AND d.typed IS NOT NULL AND NOT c.closed
  GROUP BY c.id ORDER BY c.starts_at DESC LIMIT ${MOST_OPEN}`;

export const listDraftedEntries = (db, sessionIds) => db.all`
  SELECT session_id, workout_id, typed AS "values" FROM draft_entries
  WHERE session_id = ANY(${sessionIds}) AND typed IS NOT NULL`;
