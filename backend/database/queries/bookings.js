import { personWith } from '../people.js';
import { jsonList, sql } from '../sql.js';

// No class is longer: a booking that began before this can neither overlap nor reserve anything.
export const LOOK_BACK = sql`interval '26 hours'`;

/** The rules' `reservesClass`, for booking `b`. */
export const reservesClassSql = (now) => sql`(
  b.starts_at > ${now}::timestamptz - ${LOOK_BACK} AND CASE b.status
    WHEN 'waitlisted' THEN b.starts_at > ${now}
    WHEN 'booked' THEN b.ends_at > ${now}
  END)`;

/** The `tally` of class `c`. */
export const TALLY = sql`(
  SELECT json_build_object(
    'booked', count(*) FILTER (WHERE status = 'booked'),
    'checked_in', count(*) FILTER (WHERE status = 'checked_in'),
    'absent', count(*) FILTER (WHERE status = 'absent'),
    'waitlisted', count(*) FILTER (WHERE status = 'waitlisted'))
  FROM bookings WHERE session_id = c.id)`;

/** The columns of booking `b`, for a `jsonList`. */
export const BOOKING_FIELDS = sql`
  b.id, b.session_id AS "sessionId", b.user_id AS "userId", b.status, b.membership_id AS "membershipId",
  iso(b.created_at) AS "createdAt", b.is_walk_in AS "isWalkIn", b.has_added_spot AS "hasAddedSpot", b.debt`;

/** The bookings of class `c` in order of arrival, each with its `athlete`. */
export const CLASS_BOOKINGS = jsonList(sql`
  SELECT ${BOOKING_FIELDS}, ${personWith(sql`b.user_id`)} AS athlete
  FROM bookings b WHERE b.session_id = c.id AND b.status <> 'cancelled' ORDER BY b.arrival`);

// `rivalClassIds` are the classes from which a late check-in could take back its class of the pass or the week.
const findOne = (tx, condition) => tx.one`
  SELECT id, box_id, session_id, user_id, status, membership_id, debt, ARRAY(
    SELECT b.session_id FROM bookings b
    WHERE own.ends_at <= ${tx.now} AND b.user_id = own.user_id AND ${reservesClassSql(tx.now)} AND (
      SELECT classes_per_week IS NOT NULL OR (classes_left > 0 AND id = b.membership_id)
      FROM memberships WHERE id = own.membership_id AND box_id = b.box_id)) AS rival_class_ids
  FROM bookings own WHERE ${condition}`;

export const findBooking = (tx, id) => findOne(tx, sql`id = ${id}`);

export const findLiveBooking = (tx, sessionId, userId) =>
  findOne(tx, sql`session_id = ${sessionId} AND user_id = ${userId} AND status <> 'cancelled'`);

export const listBookedUserIds = async (db, sessionIds, status) =>
  (
    await db.all`
      SELECT DISTINCT user_id FROM bookings
      WHERE session_id = ANY(${sessionIds}) AND status <> 'cancelled' AND user_id IS NOT NULL
        ${status ? sql`AND status = ${status}` : sql``}`
  ).map(({ userId }) => userId);

/** The box's classes in which these members may still have an open booking. */
export const listBookedClassIds = async (db, boxId, userIds, now) =>
  (
    await db.all`
      SELECT DISTINCT session_id FROM bookings
      WHERE user_id = ANY(${userIds}) AND starts_at > ${now}::timestamptz - ${LOOK_BACK}
        AND box_id = ${boxId} AND status <> 'cancelled'`
  ).map(({ sessionId }) => sessionId);

export const listFutureBookedIds = async (db, boxId, now) =>
  (
    await db.all`
      SELECT id FROM classes c, LATERAL (SELECT FROM bookings WHERE session_id = c.id AND status <> 'cancelled' LIMIT 1) b
      WHERE c.box_id = ${boxId} AND c.starts_at > ${now}`
  ).map(({ id }) => id);
