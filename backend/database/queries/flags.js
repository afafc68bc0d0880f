import { photoUrl } from '../people.js';
import { inserted, sql } from '../sql.js';

const MOST_NOTES = 10;

// By its bytes, so that the same picture uploaded again is still the one that was reported.
const PHOTO_DIGEST = sql`encode(sha256(p.jpeg), 'hex')`;

/** The flags `f` that an admin deals with. One about an admin is left to the others, if there are any. */
export const flagsFor = ({ boxId, adminId }) => sql`
  flags f WHERE f.box_id = ${boxId} AND (f.person_id <> ${adminId}
    OR NOT EXISTS (SELECT FROM box_members WHERE box_id = ${boxId} AND role = 'admin' AND user_id <> ${adminId}))`;

const IS_CURRENT = sql`coalesce(CASE f.kind
  WHEN 'name' THEN (SELECT name = f.target FROM users WHERE id = f.person_id)
  WHEN 'photo' THEN (SELECT ${PHOTO_DIGEST} = f.target FROM photos p WHERE p.user_id = f.person_id)
  WHEN 'card' THEN (SELECT NOT removed FROM feed_items WHERE id = f.target::uuid)
  END, false)`;

/** No admin learns who sent one. A note could give that away, so the person reported gets none. */
export const listFlags = (db, { cursor, size, ...whose }) => db.all`
  SELECT f.id, f.kind, iso(f.created_at) AS created_at, f.card, ${IS_CURRENT} AS is_current,
    json_build_object('id', f.person_id, 'name', f.name, 'photoUrl', ${photoUrl('f')}) AS person,
    (SELECT greatest(count(*), 1) FROM flag_senders WHERE flag_id = f.id) AS count,
    to_json(ARRAY(
      SELECT note FROM flag_senders WHERE flag_id = f.id AND note IS NOT NULL AND f.person_id <> ${whose.adminId}
      ORDER BY created_at DESC LIMIT ${MOST_NOTES})) AS notes
  FROM ${flagsFor(whose)} ${cursor ? sql`AND (f.created_at, f.id) > (${cursor[0]}, ${cursor[1]})` : sql``}
  ORDER BY f.created_at, f.id LIMIT ${size + 1}`;

export const findFlag = (db, id, whose) =>
  db.one`SELECT f.id, f.kind, f.person_id, f.target FROM ${flagsFor(whose)} AND f.id = ${id}`;

/** How a member of the box appears now. */
export const findAppearance = (db, boxId, userId) => db.one`
  SELECT u.name, ${photoUrl('u')} AS photo_url, p.jpeg, ${PHOTO_DIGEST} AS digest
  FROM box_members m JOIN users u ON u.id = m.user_id LEFT JOIN photos p ON p.user_id = u.id
  WHERE m.box_id = ${boxId} AND m.user_id = ${userId}`;

/** The open flag on the same thing, and whether `userId` `hasSent` it too. */
export const findSameFlag = (db, { boxId, personId, kind, target }, userId) => db.one`
  SELECT f.id, EXISTS (SELECT FROM flag_senders WHERE flag_id = f.id AND user_id = ${userId}) AS has_sent
  FROM flags f WHERE box_id = ${boxId} AND person_id = ${personId} AND kind = ${kind} AND target = ${target}`;

export const insertFlag = (db, flag) => db.one`INSERT INTO flags ${inserted(flag)} RETURNING id`;

export const upsertSender = (db, sender) => db.run`
  INSERT INTO flag_senders AS s ${inserted(sender)}
  ON CONFLICT (flag_id, user_id) DO UPDATE SET note = coalesce(excluded.note, s.note)`;

export const deleteFlag = (db, id) => db.run`DELETE FROM flags WHERE id = ${id}`;
