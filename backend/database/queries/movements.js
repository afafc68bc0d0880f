import { byName } from '@kettlehour/rules/lists';
import { inserted, sql } from '../sql.js';

const FIELDS = sql`id, name, category, kinds, aliases, description, user_id IS NOT NULL AS own`;

const seenBy = (userId) => sql`SELECT ${FIELDS} FROM movements WHERE (user_id IS NULL OR user_id = ${userId})`;

export const listMovements = async (db, userId) => (await db.all`${seenBy(userId)}`).sort(byName);

/** What `movementOf` needs. */
export const listMovementNames = (db, userId) => db.all`
  SELECT id, name, kinds, user_id IS NOT NULL AS own FROM movements
  WHERE user_id IS NULL OR user_id = ${userId} ORDER BY id`;

export const findMovement = (db, userId, id) => db.one`${seenBy(userId)} AND id = ${id}`;

export const isInCatalogue = async (db, id) =>
  Boolean(await db.one`SELECT id FROM movements WHERE id = ${id} AND user_id IS NULL`);

/** Undefined when the id is someone else's or the catalogue's. */
export const upsertMovement = (db, movement) => db.one`
  INSERT INTO movements ${inserted(movement)}
  ON CONFLICT (id) DO UPDATE SET name = excluded.name, category = excluded.category, kinds = excluded.kinds
  WHERE movements.user_id = excluded.user_id RETURNING ${FIELDS}`;

export const deleteMovement = (db, userId, id) =>
  db.run`DELETE FROM movements WHERE id = ${id} AND user_id = ${userId}`;

export const listBoxesShowingMovement = (db, userId, id) => db.all`
  SELECT DISTINCT f.box_id FROM scoring_prs p JOIN feed_items f ON f.pr_entry_id = p.entry_id
  WHERE p.user_id = ${userId} AND p.movement_id = ${id}`;
