import { REMIND_AT_CLASSES, REMIND_AT_DAYS } from '@kettlehour/rules/renewals';
import { dueSince } from '@kettlehour/rules/renewalsDue';
import { addDays, dateIn, startOfDay } from '@kettlehour/rules/time';
import { person } from '../people.js';
import { jsonList, sql } from '../sql.js';
import { isUnexpiredSql } from './memberships.js';

const MOST_LISTED = 500;

/** Joins the `member` of row `own`, and so leaves out those who have left the box. */
const WITH_MEMBER = sql`, LATERAL (
  SELECT ${person('u')} AS member FROM box_members m JOIN users u ON u.id = m.user_id
  WHERE m.box_id = own.box_id AND m.user_id = own.user_id OFFSET 0) holder`;

const IS_USED = sql`EXISTS (SELECT FROM bookings WHERE membership_id = own.id AND status = 'checked_in' OFFSET 0)`;

/** This finds a few too many, and the rules' `renewalsDue` decides. */
export const listRenewalCandidates = async (db, { id: boxId, timeZone }, today) => {
  const [since, soon] = [dueSince(today), addDays(today, REMIND_AT_DAYS)];
  const active = sql`FROM memberships own WHERE box_id = ${boxId} AND status = 'active'`;
  const isLow = sql`classes_left <= ${REMIND_AT_CLASSES} AND class_count > ${REMIND_AT_CLASSES}`;
  const lastEnd = sql`coalesce(max(end_date) FILTER (WHERE classes_left IS DISTINCT FROM 0), ${since})`;
  const usedAt = sql`(SELECT at FROM membership_ledger WHERE membership_id = own.id ORDER BY position DESC LIMIT 1)`;
  const candidates = await db.all`
    SELECT id, plan_id, status, end_date AS end, classes_left, class_count, pauses, created_at, member,
      CASE WHEN end_date IS NULL THEN ${usedAt} END AS used_at,
      (SELECT json_build_object('name', name, 'priceMinor', price_minor, 'currency', currency, 'archived', archived,
        'oncePerPerson', once_per_person) FROM plans WHERE id = own.plan_id) AS plan,
      ${jsonList(sql`
        SELECT plan_id AS "planId", status, start_date AS start, end_date AS end, classes_left AS "classesLeft",
          class_count AS "classCount", iso(created_at) AS "createdAt", renews_id AS "renewsId", name,
          price_minor AS "priceMinor", currency
        FROM memberships WHERE user_id = own.user_id AND box_id = own.box_id AND id <> own.id
          AND coalesce(end_date, 'infinity') >= ${since}`)} AS others
    FROM memberships own ${WITH_MEMBER}
    WHERE id = ANY(ARRAY(
      SELECT id FROM (
        SELECT user_id, plan_id, ${lastEnd} AS last_end ${active} AND end_date BETWEEN ${since} AND 'infinity'
        GROUP BY user_id, plan_id HAVING ${lastEnd} <= ${soon} OR bool_or(${isLow})
      ) held, LATERAL (
        SELECT * FROM memberships
        WHERE user_id = held.user_id AND box_id = ${boxId} AND coalesce(end_date, 'infinity') >= last_end OFFSET 0) own
      WHERE own.plan_id = held.plan_id AND status = 'active' AND end_date IS NOT NULL
        AND (end_date <= ${soon} OR ${isLow})
      UNION ALL
      SELECT id ${active} AND end_date IS NULL AND ${isLow} AND ${usedAt} >= ${startOfDay(since, timeZone)}))`;
  return candidates.map((each) => Object.assign(each, { usedOn: each.usedAt && dateIn(each.usedAt, timeZone) }));
};

/** Newest first. */
export const listUnusedRenewals = (db, boxId, today) => db.all`
  SELECT id, name, price_minor, currency, start_date AS start, end_date AS end, member
  FROM memberships own ${WITH_MEMBER}
  WHERE box_id = ${boxId} AND ${isUnexpiredSql(today)} AND renews_id IS NOT NULL AND NOT ${IS_USED}
  ORDER BY created_at DESC, start_date DESC, id LIMIT ${MOST_LISTED}`;

export const findRenewal = (db, id) =>
  db.one`SELECT was_requested, ${IS_USED} AS is_used FROM memberships own WHERE id = ${id}`;

/** Makes a renewal the request that it was. False if its member has asked for that plan again meanwhile. */
export const revertToRequest = async (tx, { id, boxId }) => {
  tx.requireLock(boxId);
  return Boolean(
    await tx.one`
      WITH request AS (
        UPDATE memberships own SET status = 'pending', start_date = NULL, end_date = NULL, anchor_day = NULL,
          anchor_end = NULL, classes_left = NULL, pauses = '[]', ended_on = NULL, reminder_sent_at = NULL,
          reminder_dismissed_at = NULL, renews_id = NULL, was_requested = false, sold_at = NULL
        WHERE id = ${id} AND NOT EXISTS (
          SELECT FROM memberships WHERE user_id = own.user_id AND plan_id = own.plan_id AND status = 'pending')
        RETURNING id),
      lines AS (DELETE FROM membership_ledger WHERE membership_id = (SELECT id FROM request)),
      seats AS (UPDATE bookings SET membership_id = NULL WHERE membership_id = (SELECT id FROM request))
      SELECT id FROM request`,
  );
};

/** The rules' `isOwed`, as bookings `own` with their `member`. */
export const owedBookings = (boxId) => sql`
  bookings own ${WITH_MEMBER}
  WHERE own.box_id = ${boxId} AND debt = 'open' AND status = 'checked_in' AND membership_id IS NULL`;

/** Oldest first. */
export const listOwedVisits = (db, boxId) => db.all`
  SELECT id, session_id, starts_at AS start, (SELECT type FROM classes WHERE id = own.session_id), member
  FROM ${owedBookings(boxId)} ORDER BY starts_at, arrival LIMIT ${MOST_LISTED}`;
