import { byName } from '@kettlehour/rules/lists';
import { searchable } from '@kettlehour/rules/search';
import { assigned, sql } from '../sql.js';

const withKeys = (person) => ({
  nameKey: searchable(person.name),
  emailKey: searchable(person.email ?? ''),
  ...person,
});

export const insertPeople = (db, boxId, people, now) => db.run`
  WITH added AS (
    SELECT * FROM json_to_recordset(${JSON.stringify(people.map(withKeys))}) AS person (
      id uuid, name text, "nameKey" text, email text, "emailKey" text, phone text, "memberSince" date,
      veteran boolean, guest boolean, former boolean, "importKeys" text[])
  ), stored AS (
    INSERT INTO users (id, name, name_key, email_key, owner_box_id, created_at)
    SELECT id, name, "nameKey", "emailKey", ${boxId}, ${now} FROM added)
  INSERT INTO box_members (
    box_id, user_id, joined_at, contact_email, contact_phone, member_since, is_veteran, is_guest, is_former,
    import_keys)
  SELECT ${boxId}, id, ${now}, email, phone, "memberSince", veteran IS TRUE, guest IS TRUE, former IS TRUE, "importKeys"
  FROM added`;

/** What the box knows of one of its people. */
export const findDetails = (db, boxId, userId) => db.one`
  SELECT u.id, u.name, u.email IS NOT NULL AS has_account, m.joined_at, m.contact_name, m.contact_email,
    m.contact_phone AS phone, m.member_since, m.is_veteran AS veteran, m.is_guest AS guest
  FROM box_members m JOIN users u ON u.id = m.user_id WHERE m.box_id = ${boxId} AND m.user_id = ${userId}`;

/** An account's own name is not the box's to change. */
export const updateDetails = (db, boxId, userId, { name, email, phone, veteran, guest, ...others }) => {
  const emailKey = email === undefined ? undefined : searchable(email ?? '');
  const known = { ...others, contactEmail: email, contactPhone: phone, isVeteran: veteran, isGuest: guest };
  return db.run`
    WITH renamed AS (
      UPDATE users SET ${assigned({ ownerBoxId: boxId, name, nameKey: name && searchable(name), emailKey })}
      WHERE id = ${userId} AND owner_box_id = ${boxId})
    UPDATE box_members SET ${assigned({ boxId, ...known })} WHERE box_id = ${boxId} AND user_id = ${userId}`;
};

export const deleteAddedPerson = (db, boxId, userId) =>
  db.run`DELETE FROM users WHERE id = ${userId} AND owner_box_id = ${boxId}`;

/** Those of `userIds` whom no notice reaches, by name. An admin gets their phone numbers. */
export const listUntold = async (db, box, userIds) => {
  const people = await db.all`
    SELECT u.id, u.name ${box.role === 'admin' ? sql`, m.contact_phone AS phone` : sql``}
    FROM users u JOIN box_members m ON m.box_id = u.owner_box_id AND m.user_id = u.id
    WHERE u.id = ANY(${userIds}) AND u.owner_box_id = ${box.id}`;
  return people.sort(byName);
};
