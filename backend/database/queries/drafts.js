import { sql } from '../sql.js';

const MOST_OPEN = 200;

const ENTRIES = sql`coalesce(json_agg(json_build_object(
  'userId', d.athlete_id, 'values', d.typed, 'editedAt', iso(d.edited_at)) ORDER BY d.athlete_id), '[]')`;

export const listDraftEntries = async (db, { sessionId, coachId }) =>
  (
    await db.one`
      SELECT ${ENTRIES} AS entries FROM draft_entries d WHERE d.session_id = ${sessionId} AND d.coach_id = ${coachId}`
  ).entries;

/** `mergeEntries` of the rules, as one statement. Entries for someone who is not in the box are dropped. */
export const mergeDraftEntries = (db, { boxId, sessionId, coachId }, entries) => db.run`
  INSERT INTO draft_entries AS d (box_id, session_id, coach_id, athlete_id, typed, edited_at)
  SELECT m.box_id, ${sessionId}, ${coachId}, m.user_id, e."values", e."editedAt"
  FROM jsonb_to_recordset(${JSON.stringify(entries)}) AS e ("userId" uuid, "values" jsonb, "editedAt" timestamptz)
  JOIN box_members m ON m.box_id = ${boxId} AND m.user_id = e."userId"
  ORDER BY m.user_id
  ON CONFLICT (session_id, coach_id, athlete_id) DO UPDATE SET typed = excluded.typed, edited_at = excluded.edited_at
  WHERE d.edited_at < excluded.edited_at`;

export const listOpenDrafts = (db, boxId, coachId) => db.all`
  SELECT json_build_object('id', c.id, 'boxId', c.box_id, 'type', c.type, 'start', iso(c.starts_at)) AS session,
    ${ENTRIES} AS entries
  FROM draft_entries d JOIN classes c ON c.id = d.session_id
  WHERE d.box_id = ${boxId} AND d.coach_id = ${coachId} AND d.typed IS NOT NULL
  GROUP BY c.id ORDER BY c.starts_at DESC LIMIT ${MOST_OPEN}`;

export const listDraftedClasses = (db, sessionIds) => db.all`
  SELECT DISTINCT d.session_id FROM draft_entries d JOIN classes c ON c.id = d.session_id
  WHERE d.session_id = ANY(${sessionIds}) AND d.typed IS NOT NULL AND c.workout_id IS NOT NULL`;
