import { inserted, sql } from '../sql.js';
import { versionOf } from './logbook.js';

export const listImports = (db, userId) =>
  db.all`SELECT id, app, file_name, added, created_at FROM logbook_imports WHERE user_id = ${userId} ORDER BY arrival DESC`;

export const insertImport = (db, row) => db.one`INSERT INTO logbook_imports ${inserted(row)} RETURNING id`;

export const listImportKeys = async (db, userId) =>
  (
    await db.one`
      SELECT to_json(ARRAY(
        SELECT import_key FROM logbook_entries WHERE user_id = ${userId} AND import_key IS NOT NULL)) AS keys`
  ).keys;

/** They start as outdone, so that `rescore` has only the few that lead to correct. */
export const insertImportedEntries = (db, { userId, importId }, entries) => db.run`
  INSERT INTO logbook_entries (user_id, import_id, source, outdone, version,
    import_key, date, title, movement_id, reps_per_round, score, score_text, rx, note)
  SELECT ${userId}, ${importId}, 'import', true, ${versionOf(userId)} + ordinality,
    key, date, title, "movementId", "repsPerRound", score, "scoreText", rx, note
  FROM ROWS FROM (json_to_recordset(${JSON.stringify(entries)}) AS (key text, date date, title text, "movementId" uuid,
    "repsPerRound" integer, score jsonb, "scoreText" text, rx boolean, note text)) WITH ORDINALITY`;

const entriesOf = (userId, importId) => sql`logbook_entries WHERE import_id = ${importId} AND user_id = ${userId}`;

/** The first date of each movement in an import. */
export const listImportedMovements = (db, userId, importId) =>
  db.all`SELECT movement_id, min(date) AS date FROM ${entriesOf(userId, importId)} GROUP BY 1`;

export const insertImportRemovals = (db, userId, importId) => db.run`
  INSERT INTO logbook_removals (user_id, version, entry_id, arrival, movement_id)
  SELECT user_id, ${versionOf(userId)} + row_number() OVER (ORDER BY arrival), id, arrival, movement_id
  FROM ${entriesOf(userId, importId)}`;

/** Its entries go with it. */
export const deleteImport = (db, userId, id) =>
  db.run`DELETE FROM logbook_imports WHERE id = ${id} AND user_id = ${userId}`;
