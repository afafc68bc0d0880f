import { byName, compareText } from '@kettlehour/rules/lists';
import { searchWords } from '@kettlehour/rules/search';
import { startOfDay } from '@kettlehour/rules/time';
import { photoUrl } from '../people.js';
import { hasWordsSql, suitsTrigrams } from '../search.js';
import { sql } from '../sql.js';
import { isLiveSql } from './memberships.js';

/** User `u`, who belongs as `m`. What most people lack is in `details`, and left out of a long list by `flattened`. */
const personFields = (withEmail) => sql`
  u.id, u.name, ${photoUrl('u')} AS photo_url, m.role, iso(m.joined_at) AS joined_at,
  ${withEmail ? sql`coalesce(u.email, m.contact_email) AS email,` : sql``}
  CASE WHEN u.email IS NULL OR m.is_veteran OR m.member_since IS NOT NULL OR m.contact_phone IS NOT NULL
    THEN json_strip_nulls(json_build_object(
      'noAccount', nullif(u.email IS NULL, false), 'guest', nullif(m.is_guest, false),
      'veteran', nullif(m.is_veteran, false), 'former', nullif(m.is_former, false), 'memberSince', m.member_since
      ${withEmail ? sql`, 'phone', m.contact_phone, 'invitedAt', iso(m.invited_at)` : sql``})) END AS details`;

const flattened = (person) => person && Object.assign(person, person.details, { details: undefined });

export const staffIdsOf = (boxId) => sql`SELECT user_id FROM box_members WHERE box_id = ${boxId} AND role <> 'member'`;

/** Staff, and whoever has asked for a plan, or has joined or held one `since` a date. The rest have lapsed. */
export const currentIds = (box, since) => {
  const from = startOfDay(since, box.timeZone);
  const holders = sql`SELECT user_id FROM memberships pass WHERE box_id = ${box.id}`;
  return sql`ARRAY(
    ${staffIdsOf(box.id)}
    UNION SELECT user_id FROM box_members WHERE box_id = ${box.id} AND joined_at BETWEEN ${from} AND 'infinity'
      AND NOT is_former
    UNION ${holders} AND status = 'pending'
    UNION ${holders} AND status = 'active' AND end_date BETWEEN ${since} AND 'infinity'
    UNION ${holders} AND ended_on >= ${since}
    UNION ${holders} AND status = 'active' AND end_date IS NULL
      AND (classes_left > 0 OR (SELECT max(at) FROM membership_ledger WHERE membership_id = pass.id) >= ${from}))`;
};

export const listCurrentIds = async (db, box, since) =>
  (await db.one`SELECT to_json(${currentIds(box, since)}) AS ids`).ids;

/** By name. A plain sort brings the rows nearly into order, which spares the collator most of its comparisons. */
export const listCurrentPeople = async (db, box, { since, withEmail }) => {
  const people = await db.all`
    SELECT ${personFields(withEmail)}
    FROM box_members m, LATERAL (SELECT * FROM users WHERE id = m.user_id OFFSET 0) u
    WHERE m.box_id = ${box.id} AND m.user_id = ANY (${currentIds(box, since)})`;
  return people
    .map(flattened)
    .sort((one, other) => compareText(one.name, other.name))
    .sort(byName);
};

/** Members `m` with their users `u`. The index finds a search's few matches first, and each is then looked up. */
const membersMatching = (boxId, search, withEmail) => {
  const members = sql`SELECT * FROM box_members WHERE box_id = ${boxId}`;
  const words = searchWords(search ?? '');
  const users = sql`SELECT * FROM users WHERE ${hasWordsSql(sql`name_key`, words)}
    ${search && withEmail ? sql`OR ${hasWordsSql(sql`email_key`, [words.join('')])}` : sql``}`;
  return words.some(suitsTrigrams)
    ? sql`(${users}) u, LATERAL (${members} AND user_id = u.id OFFSET 0) m`
    : sql`(${members}) m JOIN (${users}) u ON u.id = m.user_id`;
};

/**
 * The latest to join come first. Only someone who may see addresses can search by one.
 * The array stops the planner from sizing its hash of the current people for the box's whole history.
 */
export const listLapsedPeople = async (db, box, { since, withEmail, search, cursor }, size) => {
  const people = await db.all`
    SELECT ${personFields(withEmail)} FROM ${membersMatching(box.id, search, withEmail)}
    WHERE m.user_id NOT IN (SELECT unnest(${currentIds(box, since)}))
      ${cursor ? sql`AND (m.joined_at, m.user_id) < (${cursor[0]}, ${cursor[1]})` : sql``}
    ORDER BY m.joined_at DESC, m.user_id DESC LIMIT ${size + 1}`;
  return people.map(flattened);
};

export const findPerson = async (db, boxId, userId) => {
  const person = await db.one`
    SELECT ${personFields(true)} FROM box_members m JOIN users u ON u.id = m.user_id
    WHERE m.box_id = ${boxId} AND m.user_id = ${userId}`;
  return flattened(person);
};

/** Requests and live memberships, of everyone or of `userId`. */
export const listCurrentMemberships = (db, boxId, today, userId) => {
  const memberships = sql`
    SELECT id, user_id, name, status, start_date AS start, end_date AS end, classes_left, class_count,
      nullif(pauses, '[]') AS pauses
    FROM memberships WHERE box_id = ${boxId} ${userId ? sql`AND user_id = ${userId}` : sql``}`;
  return db.all`${memberships} AND status = 'pending' UNION ALL ${memberships} AND ${isLiveSql(today)}`;
};

export const findRole = async (db, boxId, userId) =>
  (await db.one`SELECT role FROM box_members WHERE box_id = ${boxId} AND user_id = ${userId}`)?.role;

export const updateRole = (db, boxId, userId, role) => db.one`
  UPDATE box_members SET role = ${role} WHERE box_id = ${boxId} AND user_id = ${userId}
  RETURNING box_id, user_id, role`;

export const listStaffIds = async (db, boxId) => (await db.all`${staffIdsOf(boxId)}`).map(({ userId }) => userId);
