import { inserted } from '../sql.js';

/** False for the same form sent again within a minute, whose code is still on its way. */
export const saveDeletionRequest = async (db, request) =>
  (await db.run`
    INSERT INTO deletion_requests AS r ${inserted(request)}
    ON CONFLICT (id) DO UPDATE SET email = excluded.email, asked_at = excluded.asked_at
    WHERE r.email IS DISTINCT FROM excluded.email OR r.asked_at <= excluded.asked_at - interval '1 minute'`) === 1;

/** Waits for a deletion that is under way, so that a form sent twice gives one outcome. */
export const findDeletionRequest = (db, id) => db.one`
  SELECT id, email, email IS NULL AS is_done FROM deletion_requests WHERE id = ${id} FOR UPDATE`;

export const finishDeletionRequest = (db, id) => db.run`UPDATE deletion_requests SET email = NULL WHERE id = ${id}`;

export const deleteDeletionRequestsBefore = (db, instant) =>
  db.run`DELETE FROM deletion_requests WHERE asked_at <= ${instant}`;
