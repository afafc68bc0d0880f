import { photoUrl } from '../people.js';
import { sql } from '../sql.js';

/** Of someone who still belongs. */
export const insertRemoval = (db, boxId, userId, now) => db.run`
  INSERT INTO removed_members (box_id, user_id, import_keys, removed_at)
  SELECT box_id, user_id, import_keys, ${now} FROM box_members WHERE box_id = ${boxId} AND user_id = ${userId}`;

export const deleteRemoval = (db, boxId, userId) => db.run`
  DELETE FROM removed_members WHERE box_id = ${boxId} AND user_id = ${userId}`;

export const isRemoved = async (db, boxId, userId) =>
  (await db.run`SELECT FROM removed_members WHERE box_id = ${boxId} AND user_id = ${userId}`) > 0;

export const listRemovedPeople = (db, boxId, cursor, size) => db.all`
  SELECT u.id, u.name, u.email, ${photoUrl('u')} AS photo_url, iso(r.removed_at) AS removed_at
  FROM removed_members r JOIN users u ON u.id = r.user_id
  WHERE r.box_id = ${boxId} ${cursor ? sql`AND (r.removed_at, r.user_id) < (${cursor[0]}, ${cursor[1]})` : sql``}
  ORDER BY r.removed_at DESC, r.user_id DESC LIMIT ${size + 1}`;
