import { searchable } from '@kettlehour/rules/search';
import { photoUrl } from '../people.js';
import { assigned, inserted, sql } from '../sql.js';

const userFields = sql`
  u.id, u.name, u.email, u.email_proved, ${photoUrl('u')} AS photo_url,
  u.weight_unit, u.clock, u.date_order, u.created_at`;

const withKeys = (user) => ({
  ...user,
  nameKey: user.name && searchable(user.name),
  emailKey: user.email && searchable(user.email),
});

export const findUser = (db, id) => db.one`SELECT ${userFields} FROM users u WHERE u.id = ${id}`;

/** Undefined when the address is taken. */
export const insertUser = (db, user) => db.one`
  INSERT INTO users AS u ${inserted(withKeys(user))} ON CONFLICT (email) DO NOTHING RETURNING ${userFields}`;

export const findPasswordHash = async (db, id) =>
  (await db.one`SELECT password_hash FROM users WHERE id = ${id}`)?.passwordHash;

export const findCredentials = (db, email) => db.one`SELECT id, password_hash FROM users WHERE email = ${email}`;

export const lockUserWithPassword = (db, id, passwordHash) => db.one`
  SELECT ${userFields} FROM users u WHERE u.id = ${id} AND u.password_hash = ${passwordHash} FOR NO KEY UPDATE`;

export const updateUser = (db, id, changes) => db.one`
  UPDATE users u SET ${assigned(withKeys({ id, ...changes }))} WHERE u.id = ${id} RETURNING ${userFields}`;
