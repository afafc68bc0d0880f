import { inserted, sql } from '../sql.js';

const FIELDS = sql`id, user_id, movement_id, kind, value, unit, date, note, iso(logged_at) AS logged_at`;

export const listPrEntries = (db, userId, movementIds) => db.all`
  SELECT ${FIELDS} FROM pr_entries
  WHERE user_id = ${userId} ${movementIds ? sql`AND movement_id = ANY(${movementIds})` : sql``} ORDER BY arrival`;

export const findPrEntry = (db, userId, id) => db.one`
  SELECT ${FIELDS} FROM pr_entries WHERE id = ${id} AND user_id = ${userId}`;

/** Undefined when the id is someone else's. */
export const upsertPrEntry = (db, entry) => db.one`
  INSERT INTO pr_entries ${inserted(entry)}
  ON CONFLICT (id) DO UPDATE SET movement_id = excluded.movement_id, kind = excluded.kind, value = excluded.value,
    unit = excluded.unit, date = excluded.date, note = excluded.note
  WHERE pr_entries.user_id = excluded.user_id RETURNING ${FIELDS}`;

export const deletePrEntry = (db, userId, id) => db.one`
  DELETE FROM pr_entries WHERE id = ${id} AND user_id = ${userId} RETURNING movement_id`;

/** Makes `prs` the scoring PRs of those movements. One that still scores keeps its row, and so its feed card. */
export const replaceScoringPrs = (db, userId, movementIds, prs) => db.run`
  WITH wanted AS (
    SELECT * FROM unnest(${prs.map(({ id }) => id)}::uuid[], ${prs.map(({ margin }) => margin)}::numeric[]) AS w(id, margin)
  ), withdrawn AS (
    DELETE FROM scoring_prs
    WHERE user_id = ${userId} AND movement_id = ANY(${movementIds}) AND entry_id NOT IN (SELECT id FROM wanted)
  )
  INSERT INTO scoring_prs AS s (entry_id, user_id, movement_id, kind, date, value, unit, margin, logged_at)
  SELECT id, user_id, movement_id, kind, date, value, unit, margin, logged_at FROM wanted JOIN pr_entries USING (id)
  ON CONFLICT (entry_id) DO UPDATE SET movement_id = excluded.movement_id, kind = excluded.kind, date = excluded.date,
    value = excluded.value, unit = excluded.unit, margin = excluded.margin
  WHERE s IS DISTINCT FROM excluded`;
