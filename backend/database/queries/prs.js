import { sql } from '../sql.js';
import { entryOf } from './logbook.js';

const JUDGED = sql`
  SELECT id, movement_id, date, arrival, iso(logged_at) AS logged_at, kind, value, unit, rx, score, reps_per_round,
    outdone
  FROM logbook_entries`;

/** A movement's entries before a date that later ones have to beat, oldest first. */
export const listEarlierLeaders = async (db, { userId, movementId, from }) =>
  (
    await db.all`
      ${JUDGED} WHERE movement_id = ${movementId} AND user_id = ${userId} AND date < ${from} AND NOT outdone
      ORDER BY date, arrival`
  ).map(entryOf);

/** A movement's next entries after the one with this `date` and `arrival`. */
export const listContenders = async (db, { userId, movementId }, { date, arrival }, size) =>
  (
    await db.all`
      ${JUDGED} WHERE movement_id = ${movementId} AND user_id = ${userId} AND (date, arrival) > (${date}, ${arrival})
      ORDER BY date, arrival LIMIT ${size}`
  ).map(entryOf);

export const listOutdoneBefore = async (db, { userId, movementId }, { arrival }, size) =>
  (
    await db.all`
      ${JUDGED} WHERE movement_id = ${movementId} AND user_id = ${userId} AND outdone AND arrival < ${arrival}
      ORDER BY date, arrival LIMIT ${size}`
  ).map(entryOf);

export const flipOutdone = (db, ids) => db.run`UPDATE logbook_entries SET outdone = NOT outdone WHERE id = ANY(${ids})`;

/**
 * Makes `prs` a movement's scoring PRs from a date on, and lists those that are new or changed. One that still scores
 * keeps its row, and so its feed card.
 */
export const replaceScoringPrs = (db, { userId, movementId, from }, prs) => db.all`
  WITH wanted AS (
    SELECT * FROM json_to_recordset(${JSON.stringify(prs)})
      AS pr (id uuid, kind text, date date, value numeric, unit text, margin numeric)
  ), withdrawn AS (
    DELETE FROM scoring_prs
    WHERE user_id = ${userId} AND date >= ${from} AND movement_id = ${movementId}
      AND entry_id NOT IN (SELECT id FROM wanted)
  )
  INSERT INTO scoring_prs AS s (entry_id, kind, date, value, unit, margin, user_id, movement_id, logged_at)
  SELECT *, ${userId}::uuid, ${movementId}::uuid, (SELECT logged_at FROM logbook_entries WHERE id = wanted.id) FROM wanted
  ON CONFLICT (entry_id) DO UPDATE SET movement_id = excluded.movement_id, kind = excluded.kind, date = excluded.date,
    value = excluded.value, unit = excluded.unit, margin = excluded.margin, logged_at = excluded.logged_at
  WHERE s IS DISTINCT FROM excluded RETURNING entry_id`;
