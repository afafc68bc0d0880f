import { byName, compareText } from '@kettlehour/rules/lists';
import { searchWords } from '@kettlehour/rules/search';
import { startOfDay } from '@kettlehour/rules/time';
import { photoUrl } from '../people.js';
import { hasWordsSql, suitsTrigrams } from '../search.js';
import { sql } from '../sql.js';
import { isLiveSql } from './memberships.js';

/** User `u`, who belongs as `m`. What most people lack is in `details`, and left out of a long list by `flattened`. */
const personFields = (withEmail) => sql`
  u.id, u.name, ${photoUrl('u')} AS "photoUrl", m.role, iso(m.joined_at) AS "joinedAt",
  ${withEmail ? sql`coalesce(u.email, m.contact_email) AS email,` : sql``}
  CASE WHEN u.email IS NULL OR m.is_veteran OR m.member_since IS NOT NULL OR m.contact_phone IS NOT NULL
    THEN json_strip_nulls(json_build_object(
      'noAccount', nullif(u.email IS NULL, false), 'guest', nullif(m.is_guest, false),
      'veteran', nullif(m.is_veteran, false), 'former', nullif(m.is_former, false), 'memberSince', m.member_since
      ${withEmail ? sql`, 'phone', m.contact_phone, 'invitedAt', iso(m.invited_at)` : sql``})) END AS details`;

const flattened = (person) => person && Object.assign(person, person.details, { details: undefined });

export const staffIdsOf = (boxId) => sql`SELECT user_id FROM box_members WHERE box_id = ${boxId} AND role <> 'member'`;

/** Staff are current, and whoever has asked for a plan, or has joined or held one `since` a date. The rest have lapsed. */
const waysToBeCurrent = (box, since) => {
  const from = startOfDay(since, box.timeZone);
  return {
    asMember: [sql`role <> 'member'`, sql`joined_at BETWEEN ${from} AND 'infinity' AND NOT is_former`],
    asHolder: [
      sql`status = 'pending'`,
      sql`status = 'active' AND end_date BETWEEN ${since} AND 'infinity'`,
      sql`ended_on >= ${since}`,
      sql`status = 'active' AND end_date IS NULL
        AND (classes_left > 0 OR (SELECT max(at) FROM membership_ledger WHERE membership_id = pass.id) >= ${from})`,
    ],
  };
};

const anyOf = (conditions) => sql`(${conditions.reduce((all, each) => sql`${all} OR ${each}`)})`;

/** Each way has an index of its own. Someone may be in the array several times. */
export const currentIds = (box, since) => {
  const { asMember, asHolder } = waysToBeCurrent(box, since);
  const lists = [
    ...asMember.map((way) => sql`SELECT user_id FROM box_members WHERE box_id = ${box.id} AND ${way}`),
    ...asHolder.map((way) => sql`SELECT user_id FROM memberships pass WHERE box_id = ${box.id} AND ${way}`),
  ];
  return sql`ARRAY(${lists.reduce((all, list) => sql`${all} UNION ALL ${list}`)})`;
};

/** For one member `m`. If they are current, their latest membership nearly always says so. */
const hasLapsed = (box, since) => {
  const { asMember, asHolder } = waysToBeCurrent(box, since);
  return sql`${anyOf(asMember)} IS NOT TRUE AND (
    SELECT id FROM memberships pass WHERE user_id = m.user_id AND box_id = m.box_id AND ${anyOf(asHolder)} IS TRUE
    ORDER BY coalesce(end_date, 'infinity') DESC LIMIT 1) IS NULL`;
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

const LATEST_FIRST = sql`ORDER BY m.joined_at DESC, m.user_id DESC`;

/**
 * Lapsed members `m` with their users `u`. The index finds a search's few matches first, and each is then looked up
 * until the page is full. Otherwise the current people are listed once, in an array, which stops the planner from
 * sizing their hash for the box's whole history.
 */
const lapsedMatching = (box, { since, search, withEmail }) => {
  const members = sql`SELECT * FROM box_members WHERE box_id = ${box.id}`;
  const words = searchWords(search ?? '');
  const users = sql`SELECT * FROM users WHERE ${hasWordsSql(sql`name_key`, words)}
    ${search && withEmail ? sql`OR ${hasWordsSql(sql`email_key`, [words.join('')])}` : sql``}`;
  if (!words.some(suitsTrigrams)) {
    return sql`(${members}) m JOIN (${users}) u ON u.id = m.user_id
      WHERE m.user_id NOT IN (SELECT unnest(${currentIds(box, since)}))`;
  }
  return sql`(
      SELECT m.* FROM (${users}) u, LATERAL (${members} AND user_id = u.id OFFSET 0) m ${LATEST_FIRST} OFFSET 0) m,
      LATERAL (SELECT * FROM users WHERE id = m.user_id OFFSET 0) u
    WHERE ${hasLapsed(box, since)}`;
};

/** Only someone who may see addresses can search by one. */
export const listLapsedPeople = async (db, box, { cursor, ...view }, size) => {
  const people = await db.all`
    SELECT ${personFields(view.withEmail)} FROM ${lapsedMatching(box, view)}
      ${cursor ? sql`AND (m.joined_at, m.user_id) < (${cursor[0]}, ${cursor[1]})` : sql``}
    ${LATEST_FIRST} LIMIT ${size + 1}`;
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
