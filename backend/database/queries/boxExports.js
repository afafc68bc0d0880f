import { jsonList, sql } from '../sql.js';
import { isUnexpiredSql } from './memberships.js';

// As parameters, the planner would take these for a tenth of the table, and start workers for every page.
const CLASSES_A_PAGE = sql`20`;
const MEMBERSHIPS_A_PAGE = sql`100`;

/** Joins who row `own` is about. A box sees the addresses only of those who still belong to it. */
const WITH_PERSON = sql`LEFT JOIN LATERAL (
  SELECT name, (
    SELECT coalesce(u.email, contact_email) FROM box_members WHERE box_id = own.box_id AND user_id = u.id) AS email
  FROM users u WHERE id = own.user_id OFFSET 0) person ON true`;

export const listMemberIdsByName = async (db, boxId) =>
  (
    await db.one`
      SELECT to_json(ARRAY(
        SELECT user_id FROM box_members WHERE box_id = ${boxId}
        ORDER BY (SELECT name_key FROM users WHERE id = user_id), user_id)) AS ids`
  ).ids;

/** Each of `userIds` in their order, once for each membership that has not run out. */
export const listMembersPage = (db, boxId, userIds, today) => db.all`
  SELECT u.id, u.name, coalesce(u.email, m.contact_email) AS email, m.contact_phone AS phone, m.role, m.joined_at,
    m.member_since, m.is_guest AS guest, m.is_veteran AS veteran, held.*
  FROM unnest(${userIds}::uuid[]) WITH ORDINALITY wanted (id, place)
  CROSS JOIN LATERAL (SELECT * FROM box_members WHERE box_id = ${boxId} AND user_id = wanted.id OFFSET 0) m
  CROSS JOIN LATERAL (SELECT * FROM users WHERE id = wanted.id OFFSET 0) u
  LEFT JOIN LATERAL (
    SELECT name AS plan, start_date AS start, end_date AS end, classes_left, pauses, price_minor, currency,
      duration_days, duration_months, class_count, classes_per_week, class_types, once_per_person
    FROM (
      SELECT * FROM memberships
      WHERE user_id = wanted.id AND box_id = ${boxId} AND coalesce(end_date, 'infinity') >= ${today} OFFSET 0) own
    WHERE ${isUnexpiredSql(today)} AND (end_date IS NOT NULL OR classes_left > 0)
  ) held ON true
  ORDER BY wanted.place, held.start, held.end`;

/** By first day, and so without requests. */
export const listMembershipsPage = (db, { boxId }, last) => {
  const shared = sql`id, box_id, name AS plan, price_minor, currency, sold_at, class_count, classes_left,
    start_date AS start, end_date AS end, ended_on`;
  const page = sql`
    WHERE box_id = ${boxId} AND ${last ? sql`(start_date, id) > (${last.start}, ${last.id})` : sql`start_date IS NOT NULL`}
    ORDER BY start_date, id LIMIT ${MEMBERSHIPS_A_PAGE}`;
  return db.all`
    SELECT own.*, person.* FROM (
      (SELECT ${shared}, user_id, status, pauses FROM memberships ${page})
      UNION ALL (SELECT ${shared}, NULL, 'expired', '[]' FROM kept_memberships ${page})
      ORDER BY start, id LIMIT ${MEMBERSHIPS_A_PAGE}
    ) own ${WITH_PERSON} ORDER BY start, id`;
};

/**
 * Classes from the instant `starts`, and before `ends`. A page takes all that start with its last one: cut by id, which
 * the index lacks, each page would sort the rest of the box's history.
 */
const listClassPage = (db, { boxId, starts = '-infinity', ends = 'infinity' }, last, rows) => db.all`
  SELECT id, starts_at AS start, type, (SELECT name FROM users WHERE id = c.coach_id) AS coach,
    ${jsonList(rows)} AS rows
  FROM (
    SELECT * FROM classes WHERE box_id = ${boxId} AND NOT closed
      AND ${last ? sql`starts_at > ${last.start}` : sql`starts_at >= ${starts}`} AND starts_at < ${ends}
    ORDER BY starts_at FETCH FIRST ${CLASSES_A_PAGE} ROWS WITH TIES) c
  ORDER BY starts_at, id`;

export const listAttendancePage = (db, { now, ...scope }, last) =>
  listClassPage(
    db,
    scope,
    last,
    sql`
      SELECT user_id AS "userId", person.*, status, debt, membership_id AS "membershipId",
        (SELECT name FROM memberships WHERE id = own.membership_id) AS plan
      FROM bookings own ${WITH_PERSON}
      WHERE session_id = c.id AND (status IN ('checked_in', 'absent') OR (status = 'booked' AND c.ends_at <= ${now}))
      ORDER BY arrival`,
  );

/** An absence hides a result, here as everywhere. */
export const listResultsPage = (db, scope, last) =>
  listClassPage(
    db,
    scope,
    last,
    sql`
      SELECT user_id AS "userId", person.*, array_position(c.workout_ids, own.workout_id) AS part,
        (SELECT title FROM workouts WHERE id = own.workout_id), score_type AS "scoreType", rx, capped,
        score_sec AS "scoreSec", rounds, reps, sets, calories, meters, note
      FROM results own ${WITH_PERSON}
      WHERE session_id = c.id AND 'checked_in' = (
        SELECT status FROM bookings WHERE session_id = c.id AND user_id = own.user_id AND status <> 'cancelled')
      ORDER BY part, arrival`,
  );
