import { randomUUID } from 'node:crypto';
import { REMIND_AT_CLASSES } from '@kettlehour/rules/renewals';
import { LONGEST_GAP_DAYS, LONGEST_VISIT_DAYS } from '@kettlehour/rules/reports/members';
import { addDays, dateIn, startOfDay } from '@kettlehour/rules/time';
import { personWith } from '../people.js';
import { jsonList, sql } from '../sql.js';

/** Joins the `veteran` who holds membership `m`, if they got it within a month of being added. */
const withVeteran = (boxId) => sql`
  LEFT JOIN box_members veteran ON veteran.box_id = ${boxId} AND veteran.user_id = m.user_id
    AND (is_veteran OR member_since IS NOT NULL) AND m.created_at < coalesce(added_at, joined_at) + interval '30 days'`;

const MEMBER_FROM = sql`
  CASE WHEN import_key IS NOT NULL OR veteran.user_id IS NOT NULL THEN coalesce(member_since, 'epoch') END`;

// A pass that was imported empty ran out before the box's records began.
const USED_AT = sql`CASE WHEN classes_left = 0 OR end_date IS NULL THEN (
  SELECT CASE WHEN reason = 'imported' AND balance = 0 THEN 'epoch' ELSE at END
  FROM membership_ledger WHERE membership_id = m.id ORDER BY position DESC LIMIT 1) END`;

const TERMS = sql`duration_days, class_count, classes_left, once_per_person, ended_on`;
const SPAN = sql`${TERMS}, start_date AS start, end_date AS end`;

/** Those of the person whose id is `wanted`. */
const heldMemberships = (boxId, since) => sql`LATERAL (
  SELECT m.user_id AS holder_id, ${SPAN}, ${MEMBER_FROM} AS member_from, ${USED_AT} AS used_at,
    nullif(pauses, '[]') AS pauses
  FROM memberships m ${withVeteran(boxId)}
  WHERE m.user_id = wanted AND m.box_id = ${boxId} AND coalesce(end_date, 'infinity') >= ${since}
    AND status <> 'pending' OFFSET 0)`;

/** The rules are sure to count every day of such a membership. */
const IS_PLAIN = sql`(
  once_per_person OR duration_days <= ${LONGEST_VISIT_DAYS} OR class_count <= ${REMIND_AT_CLASSES} OR classes_left = 0
  OR ended_on IS NOT NULL) IS NOT TRUE`;

const withUsedOn = (memberships, timeZone) =>
  memberships.map((each) => Object.assign(each, { usedOn: each.usedAt && dateIn(each.usedAt, timeZone) }));

/**
 * What the rules' `countMembers` takes. Most people have no pause, and a plain membership on the eve and the last day
 * of both periods. They are only counted, as `steady`, and the rules decide on the `memberships` of the rest.
 */
export const findMembersAround = async (db, { id: boxId, timeZone }, [current, previous]) => {
  const [since, until] = [addDays(previous.from, -LONGEST_GAP_DAYS - 1), addDays(current.to, LONGEST_GAP_DAYS)];
  const holdsOn = (date) => sql`bool_or(${date} BETWEEN start_date AND end_date AND ${IS_PLAIN})`;
  const holdsThrough = ({ from, to }) => sql`${holdsOn(addDays(from, -1))} AND ${holdsOn(to)}`;
  const { steady, otherIds } = await db.one`
    SELECT count(*) FILTER (WHERE is_steady) AS steady,
      array_agg(user_id) FILTER (WHERE is_steady IS NOT TRUE) AS other_ids
    FROM (
      SELECT user_id, bool_and(pauses = '[]') AND ${holdsThrough(previous)} AND ${holdsThrough(current)} AS is_steady
      FROM memberships WHERE box_id = ${boxId} AND status IN ('active', 'expired')
        AND (end_date BETWEEN ${since} AND 'infinity' OR end_date IS NULL)
      GROUP BY user_id) holders`;
  const memberships = await db.all`
    SELECT * FROM (
      SELECT own.* FROM unnest(${otherIds}::uuid[]) wanted, ${heldMemberships(boxId, since)} own
      UNION ALL
      SELECT holder_id, ${SPAN}, member_from, used_at, NULL FROM kept_memberships
      WHERE box_id = ${boxId} AND coalesce(ended_on, end_date) >= ${since}
    ) held WHERE least(start, member_from) <= ${until}`;
  return { steady, memberships: withUsedOn(memberships, timeZone) };
};

/** All that the rules need to tell which of these people are members today. */
export const listMembershipsOf = async (db, { id: boxId, timeZone }, userIds, today) => {
  const memberships = await db.all`
    SELECT held.* FROM unnest(${userIds}::uuid[]) wanted,
      ${heldMemberships(boxId, addDays(today, -LONGEST_GAP_DAYS))} held`;
  return withUsedOn(memberships, timeZone);
};

/** For someone who has left every box and is being deleted. */
export const keepMembershipsSql = (userId) => sql`
  INSERT INTO kept_memberships (box_id, holder_id, name, price_minor, currency, sold_at, ${TERMS}, start_date, end_date,
    member_from, used_at)
  SELECT m.box_id, md5(${randomUUID()}::text || m.box_id)::uuid, name, price_minor, currency, sold_at, ${SPAN},
    ${MEMBER_FROM}, ${USED_AT}
  FROM memberships m ${withVeteran(sql`m.box_id`)} WHERE m.user_id = ${userId} AND status <> 'pending'`;

/** A membership that was sold and ended today, and has paid for no check-in, was a mistake. */
export const voidUnusedSales = (tx, { id: boxId, timeZone }, userId) => {
  const today = dateIn(tx.now, timeZone);
  return tx.run`
    UPDATE memberships m SET sold_at = NULL
    WHERE box_id = ${boxId} AND user_id = ${userId} AND ended_on = ${today}
      AND greatest(sold_at, created_at) >= ${startOfDay(today, timeZone)}
      AND NOT EXISTS (SELECT FROM bookings WHERE membership_id = m.id AND status = 'checked_in')`;
};

export const sumPeriod = (db, boxId, { starts, ends }) => {
  const isSold = sql`box_id = ${boxId} AND sold_at >= ${starts} AND sold_at < ${ends}`;
  const hasStarted = sql`box_id = ${boxId} AND starts_at >= ${starts} AND starts_at < ${ends}`;
  return db.one`
    SELECT
      ${jsonList(sql`
        SELECT currency, count(*), sum(price_minor) AS "totalMinor" FROM (
          SELECT currency, price_minor FROM memberships WHERE ${isSold}
          UNION ALL SELECT currency, price_minor FROM kept_memberships WHERE ${isSold}
        ) sold GROUP BY currency`)} AS sales,
      ${jsonList(sql`
        SELECT ${personWith(sql`coach_id`)} AS coach, count(*) AS classes
        FROM classes WHERE ${hasStarted} AND NOT closed GROUP BY coach_id`)} AS coaches,
      (SELECT count(*) FROM bookings WHERE ${hasStarted} AND status = 'checked_in') AS visits`;
};

export const findOpening = async (db, boxId) =>
  (await db.one`SELECT created_at FROM boxes WHERE id = ${boxId}`).createdAt;
