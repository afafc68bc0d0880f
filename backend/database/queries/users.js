import { photoUrl } from '../people.js';
import { inserted, sql } from '../sql.js';

const userFields = sql`u.id, u.name, u.email, ${photoUrl('u')} AS photo_url, u.weight_unit, u.created_at`;

export const findUser = (db, id) => db.one`SELECT ${userFields} FROM users u WHERE u.id = ${id}`;

/** Undefined when the address is taken. */
export const insertUser = (db, user) => db.one`
  INSERT INTO users AS u ${inserted(user)} ON CONFLICT (email) DO NOTHING RETURNING ${userFields}`;

export const findPasswordHash = async (db, id) =>
  (await db.one`SELECT password_hash FROM users WHERE id = ${id}`)?.passwordHash;
