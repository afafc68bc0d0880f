import { searchable } from '@kettlehour/rules/search';

const withKeys = (person) => ({
  ...person,
  nameKey: searchable(person.name),
  emailKey: searchable(person.email ?? ''),
});

export const insertPeople = (db, boxId, people, now) => db.run`
  WITH added AS (
    SELECT * FROM json_to_recordset(${JSON.stringify(people.map(withKeys))}) AS person (
      id uuid, name text, "nameKey" text, email text, "emailKey" text, phone text, "memberSince" date,
      veteran boolean, guest boolean)
  ), stored AS (
    INSERT INTO users (id, name, name_key, email_key, owner_box_id, created_at)
    SELECT id, name, "nameKey", "emailKey", ${boxId}, ${now} FROM added)
  INSERT INTO box_members (box_id, user_id, joined_at, contact_email, contact_phone, member_since, is_veteran, is_guest)
  SELECT ${boxId}, id, ${now}, email, phone, "memberSince", veteran IS TRUE, guest IS TRUE FROM added`;
