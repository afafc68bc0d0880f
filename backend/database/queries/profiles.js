import { byName } from '@kettlehour/rules/lists';
import { photoUrl } from '../people.js';
import { keepMembershipsSql } from './reports.js';

export const savePhoto = (db, userId, jpeg) => db.run`
  WITH owner AS (UPDATE users SET photo_id = gen_random_uuid() WHERE id = ${userId} RETURNING id)
  INSERT INTO photos (user_id, jpeg) SELECT id, ${jpeg} FROM owner
  ON CONFLICT (user_id) DO UPDATE SET jpeg = excluded.jpeg`;

export const deletePhoto = (db, userId) => db.run`
  WITH owner AS (UPDATE users SET photo_id = NULL WHERE id = ${userId} RETURNING id)
  DELETE FROM photos USING owner WHERE user_id = owner.id`;

/** Someone's photo, or the copy that a flag keeps. */
export const findPhoto = (db, photoId) => db.one`
  SELECT p.jpeg FROM users u JOIN photos p ON p.user_id = u.id WHERE u.photo_id = ${photoId}
  UNION ALL SELECT jpeg FROM flags WHERE photo_id = ${photoId} LIMIT 1`;

export const updateCoachProfile = (db, boxId, userId, { specialty, bio }) => db.one`
  UPDATE box_members SET specialty = ${specialty}, bio = ${bio} WHERE box_id = ${boxId} AND user_id = ${userId}
  RETURNING specialty, bio`;

export const listInstructors = async (db, boxId) => {
  const staff = await db.all`
    SELECT u.id, u.name, ${photoUrl('u')} AS photo_url, m.role, m.specialty, m.bio
    FROM box_members m JOIN users u ON u.id = m.user_id
    WHERE m.box_id = ${boxId} AND m.role <> 'member'`;
  return staff.sort(byName);
};

/** Holds off every new row that would name the user, such as a box joined or created meanwhile. */
export const lockForDeletion = (db, userId) => db.run`SELECT FROM users WHERE id = ${userId} FOR UPDATE`;

// A reply that is kept for someone else's retry may name the user: an answer beside their id, a refusal without it.
export const deleteUser = (db, userId) => db.run`
  WITH kept AS (${keepMembershipsSql(userId)}), replies AS (
    DELETE FROM idempotency_keys USING users u
    WHERE u.id = ${userId}
      AND strpos(body, CASE status WHEN 409 THEN btrim(to_json(u.name)::text, '"') ELSE u.id::text END) > 0)
  DELETE FROM users WHERE id = ${userId}`;
