import { SCORE_FIELDS, scoreFrom } from '@kettlehour/rules/scores';
import { assigned, inserted, sql } from '../sql.js';

// Whoever writes entries holds `lockLogs`, so one person's versions commit in order.

const FIELDS = sql`id, source, date, arrival, movement_id, origin_id, session_id, workout_id, title,
  kind, value, unit, rx, score, score_text, reps_per_round, note,
  (SELECT c.box_id FROM classes c WHERE c.id = session_id) AS box_id`;

const TYPED_FIELDS = sql`id, user_id, movement_id, kind, value, unit, rx, date, note, iso(logged_at) AS logged_at`;

export const entryOf = ({ score, ...row }) => Object.assign(row, score);

const rowOf = ({ boxId, ...entry }) => ({
  ...Object.fromEntries(Object.entries(entry).filter(([field]) => !SCORE_FIELDS.includes(field))),
  rx: entry.rx,
  score: entry.scoreType && JSON.stringify(scoreFrom(entry)),
});

export const versionOf = (userId) => sql`greatest(0,
  (SELECT max(version) FROM logbook_entries WHERE user_id = ${userId}),
  (SELECT max(version) FROM logbook_removals WHERE user_id = ${userId}))`;

export const findVersion = async (db, userId) => (await db.one`SELECT ${versionOf(userId)} AS version`).version;

export const listEntries = async (db, userId, { movementId, cursor }, size) =>
  (
    await db.all`
      SELECT ${FIELDS}, CASE WHEN title IS NULL THEN (SELECT name FROM movements WHERE id = movement_id) END AS name
      FROM logbook_entries
      WHERE user_id = ${userId} ${movementId ? sql`AND movement_id = ${movementId}` : sql``}
        ${cursor ? sql`AND (date, arrival) < (${cursor[0]}, ${cursor[1]})` : sql``}
      ORDER BY date DESC, arrival DESC LIMIT ${size + 1}`
  ).map(entryOf);

export const listChangedEntries = async (db, userId, { after, until }, size) =>
  (
    await db.all`
      SELECT ${FIELDS}, version FROM logbook_entries
      WHERE user_id = ${userId} AND version > ${after} AND version <= ${until} ORDER BY version LIMIT ${size}`
  ).map(entryOf);

export const listRemovals = (db, userId, { after, until }, size) => db.all`
  SELECT entry_id AS id, true AS removed, arrival, movement_id, workout_id, version FROM logbook_removals
  WHERE user_id = ${userId} AND version > ${after} AND version <= ${until} ORDER BY version LIMIT ${size}`;

export const listTypedEntries = (db, userId) =>
  db.all`SELECT ${TYPED_FIELDS} FROM logbook_entries WHERE user_id = ${userId} AND source = 'typed' ORDER BY arrival`;

const findWhere = async (db, condition) => {
  const row =
    await db.one`SELECT ${FIELDS}, user_id, iso(logged_at) AS logged_at FROM logbook_entries WHERE ${condition}`;
  return row && entryOf(row);
};

/** Whoever it belongs to. */
export const findEntry = (db, id) => findWhere(db, sql`id = ${id}`);

/** Of a result or a timer session. */
export const findEntryOf = (db, userId, originId) =>
  findWhere(db, sql`origin_id = ${originId} AND user_id = ${userId}`);

/** Gives a typed entry as it is stored, and undefined when the id is someone else's. */
export const upsertEntry = (db, entry) => {
  const row = { ...rowOf(entry), outdone: false, version: sql`${versionOf(entry.userId)} + 1` };
  return db.one`
    INSERT INTO logbook_entries AS e ${inserted(row)}
    ON CONFLICT (id) DO UPDATE SET ${assigned(row)} WHERE e.user_id = excluded.user_id RETURNING ${TYPED_FIELDS}`;
};

const numbered = (ids) => sql`unnest(${ids}::uuid[]) WITH ORDINALITY AS chosen (id, number)`;

/** Records that these entries leave the movement or workout that they have now. */
export const insertRemovals = (db, userId, ids) => db.run`
  INSERT INTO logbook_removals (user_id, version, entry_id, arrival, movement_id, workout_id)
  SELECT e.user_id, ${versionOf(userId)} + number, e.id, e.arrival, e.movement_id, e.workout_id
  FROM ${numbered(ids)}, LATERAL (SELECT * FROM logbook_entries WHERE id = chosen.id OFFSET 0) e`;

export const deleteEntries = (db, ids) => db.run`DELETE FROM logbook_entries WHERE id = ANY(${ids})`;

/** What is moved in bulk earns nothing. */
export const moveEntries = (db, userId, ids, movementId) => db.run`
  UPDATE logbook_entries e
  SET movement_id = ${movementId}, logged_at = NULL, outdone = false, version = ${versionOf(userId)} + number
  FROM ${numbered(ids)} WHERE e.id = chosen.id`;

export const listEntrySources = (db, userId, movementId) =>
  db.all`SELECT id, source, date FROM logbook_entries WHERE movement_id = ${movementId} AND user_id = ${userId}`;

/** The results with no movement, as the `entries` of each title and score type. */
export const listUnmatchedResults = (db, userId) => db.all`
  SELECT title, score ->> 'scoreType' AS score_type, json_agg(json_build_object('id', id, 'date', date)) AS entries
  FROM logbook_entries WHERE user_id = ${userId} AND movement_id IS NULL GROUP BY 1, 2`;
