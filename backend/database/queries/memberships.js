import { startsWithin } from '@kettlehour/rules/classTimes';
import { groupBy, userIdsOf } from '@kettlehour/rules/lists';
import { hasWeeklyLimit, usesByWeek } from '@kettlehour/rules/planRules';
import { REMIND_AT_CLASSES, REMIND_AT_DAYS } from '@kettlehour/rules/renewals';
import { addDays, dateIn, mondayOf, startOfDay } from '@kettlehour/rules/time';
import { person } from '../people.js';
import { assigned, inserted, sql } from '../sql.js';
import { reservesClassSql } from './bookings.js';

const MOST_LEDGER_LINES = 3000;

const membershipFields = sql`m.id, m.box_id, m.user_id, m.plan_id, m.name, m.price_minor, m.currency, m.duration_days,
  m.duration_months, m.class_count, m.classes_per_week, m.class_types, m.once_per_person, m.terms, m.pauses,
  m.status, m.start_date AS start, m.end_date AS end, m.anchor_day, m.anchor_end, m.classes_left, m.ended_on,
  m.created_at, m.renews_id, m.reminder_dismissed_at IS NOT NULL AS reminder_dismissed`;

/** The rules' `isUnexpired` and `isLive`, for a row of `memberships`. */
export const isUnexpiredSql = (today) =>
  sql`(status = 'active' AND (end_date BETWEEN ${today} AND 'infinity' OR end_date IS NULL))`;
export const isLiveSql = (today) => sql`(${isUnexpiredSql(today)} AND classes_left IS DISTINCT FROM 0)`;

/** All that one member holds or has held in a box, newest first. Their `weeks` begin with this one. */
export const listMemberships = async (db, { id: boxId, timeZone }, userId, now) => {
  const monday = mondayOf(dateIn(now, timeZone));
  // One that ended earlier pays for nothing this week, which spares a veteran's list most of its look-ups.
  const isRecent = sql`coalesce(m.end_date, 'infinity') >= ${addDays(monday, -7)}`;
  const memberships = await db.all`
    SELECT ${membershipFields},
      (SELECT count(*) FROM bookings b
        WHERE ${isRecent} AND b.membership_id = m.id AND ${reservesClassSql(now)}) AS reserved,
      CASE WHEN m.classes_per_week IS NOT NULL THEN ARRAY(
        SELECT iso(b.starts_at) FROM bookings b
        WHERE ${isRecent} AND b.membership_id = m.id AND b.starts_at >= ${startOfDay(monday, timeZone)}
          AND (b.status = 'checked_in' OR ${reservesClassSql(now)})) END AS starts
    FROM memberships m WHERE m.user_id = ${userId} AND m.box_id = ${boxId}
    ORDER BY m.created_at DESC, m.start_date DESC, m.id`;
  const uses = memberships.flatMap(({ id, starts }) => starts?.map((start) => ({ membershipId: id, start })) ?? []);
  // A plan's memberships share their weeks, so each plan's are counted once.
  const byPlan = groupBy(memberships.filter(hasWeeklyLimit), ({ planId }) => planId);
  const weeks = new Map(
    Array.from(byPlan, ([id, [first]]) => [id, usesByWeek(first, { memberships, uses, timeZone })]),
  );
  return memberships.map(({ starts, ...membership }) =>
    Object.assign(membership, { weeks: hasWeeklyLimit(membership) ? weeks.get(membership.planId) : null }),
  );
};

/** The days from `from` to `to` on which a member's memberships of one plan paid for a check-in. */
export const listCheckInDates = async (db, { timeZone }, { userId, planId }, { from, to }) => {
  const starts = startsWithin(from, to, timeZone);
  const checkIns = await db.all`
    SELECT b.starts_at FROM bookings b JOIN memberships m ON m.id = b.membership_id
    WHERE b.user_id = ${userId} AND b.starts_at >= ${starts.from} AND b.starts_at < ${starts.before}
      AND b.status = 'checked_in' AND m.plan_id = ${planId}`;
  return checkIns.map(({ startsAt }) => dateIn(startsAt, timeZone));
};

export const findMembership = (db, id) => db.one`SELECT ${membershipFields} FROM memberships m WHERE m.id = ${id}`;

export const listPending = (db, boxId) => db.all`
  SELECT ${membershipFields}, ${person('u')} AS member
  FROM memberships m JOIN users u ON u.id = m.user_id
  WHERE m.box_id = ${boxId} AND m.status = 'pending' ORDER BY m.created_at, m.id`;

/** Undefined when the member has a pending request for that plan already. */
export const insertMembership = (tx, { start, end, ...membership }) => {
  tx.requireLock(membership.boxId);
  return tx.one`
    INSERT INTO memberships ${inserted({ ...membership, startDate: start, endDate: end })}
    ON CONFLICT DO NOTHING RETURNING id, user_id`;
};

export const updateMembership = (tx, { id, boxId }, { start, end, pauses, ...changes }) => {
  tx.requireLock(boxId);
  const columns = { ...changes, startDate: start, endDate: end, pauses: JSON.stringify(pauses) };
  return tx.run`UPDATE memberships SET ${assigned(columns)} WHERE id = ${id}`;
};

/** For a plan's requests and unexpired memberships that go by type. Gives their holders' ids. */
export const addClassTypes = async (tx, { id: planId, boxId }, types, today) => {
  tx.requireLock(boxId);
  const holders = await tx.all`
    UPDATE memberships
    SET class_types = class_types || ARRAY(SELECT type FROM unnest(${types}::text[]) type WHERE type <> ALL(class_types))
    WHERE plan_id = ${planId} AND class_types IS NOT NULL AND (status = 'pending' OR ${isUnexpiredSql(today)})
    RETURNING user_id`;
  return userIdsOf(holders);
};

export const deleteMembership = (tx, { id, boxId }) => {
  tx.requireLock(boxId);
  return tx.run`DELETE FROM memberships WHERE id = ${id}`;
};

export const endAllMemberships = (tx, { boxId, userId }, today) => {
  tx.requireLock(boxId);
  return tx.run`
    WITH requests AS (DELETE FROM memberships WHERE box_id = ${boxId} AND user_id = ${userId} AND status = 'pending')
    UPDATE memberships SET status = 'expired', ended_on = ${today}
    WHERE box_id = ${boxId} AND user_id = ${userId} AND ${isUnexpiredSql(today)}`;
};

export const insertLedgerLine = (tx, boxId, line) => {
  tx.requireLock(boxId);
  return tx.run`INSERT INTO membership_ledger ${inserted(line)}`;
};

export const listLedger = (db, membershipId) => db.all`
  SELECT l.id, l.at, l.reason, l.change, l.balance, l.dates, l.pause, l.note, ${person('u')} AS by,
    CASE WHEN c.id IS NOT NULL THEN json_build_object('id', c.id, 'type', c.type, 'start', iso(c.starts_at)) END AS session
  FROM membership_ledger l LEFT JOIN users u ON u.id = l.by_user_id LEFT JOIN classes c ON c.id = l.session_id
  WHERE l.membership_id = ${membershipId} ORDER BY l.position DESC LIMIT ${MOST_LEDGER_LINES}`;

/**
 * The recent memberships of each member who may have one that runs out and has not been announced. No box is more than
 * a day from `utcToday`, so this finds a few too many and the rules decide.
 */
export const listReminderCandidates = (db, utcToday) => {
  const since = addDays(utcToday, -1);
  const unreminded = sql`
    SELECT box_id, user_id FROM memberships
    WHERE status = 'active' AND reminder_sent_at IS NULL AND reminder_dismissed_at IS NULL`;
  return db.all`
    SELECT ${membershipFields}, m.reminder_sent_at, b.time_zone
    FROM (
      ${unreminded} AND end_date BETWEEN ${since} AND ${addDays(utcToday, REMIND_AT_DAYS + 1)}
      UNION
      ${unreminded} AND classes_left BETWEEN 0 AND ${REMIND_AT_CLASSES} AND coalesce(end_date, 'infinity') >= ${since}
    ) due
    JOIN boxes b ON b.id = due.box_id AND NOT b.closed
    CROSS JOIN LATERAL (SELECT * FROM memberships WHERE user_id = due.user_id OFFSET 0) m
    WHERE m.box_id = b.id AND (status = 'pending' OR ${isUnexpiredSql(since)})`;
};

/** False when it had been sent already. */
export const markReminderSent = async (db, id, now) =>
  (await db.run`UPDATE memberships SET reminder_sent_at = ${now} WHERE id = ${id} AND reminder_sent_at IS NULL`) > 0;

/** They say who asked for which plan, which is for admins to know. */
export const deleteRequestNotices = (db, boxId, userId) => db.run`
  DELETE FROM notifications WHERE user_id = ${userId} AND box_id = ${boxId} AND kind = 'membership_requested'`;
