import { jsonList, sql } from '../sql.js';
import { BOOKING_FIELDS, LOOK_BACK, TALLY } from './bookings.js';
import { staffIdsOf } from './boxPeople.js';
import { insertLedgerLine } from './memberships.js';

// Reads the state that the booking rules decide on, and stores their outcome.

/** In id order, so that two boxes never wait for each other. */
export const lockUsers = (tx, userIds) =>
  tx.run`SELECT FROM users WHERE id = ANY(${userIds}) ORDER BY id FOR NO KEY UPDATE`;

const boxOf = (id) => sql`(
  SELECT json_build_object('id', id, 'name', name, 'timeZone', time_zone, 'closed', closed) FROM boxes WHERE id = ${id})`;

// Booking and cancelling can be repeated without end, so a class's cancelled bookings stay unread.
const orOnRoster = (sessionIds, bookingId) =>
  sql`OR (b.session_id = ANY(${sessionIds}) AND b.status <> 'cancelled') OR b.id = ${bookingId}`;

// A check-in can be given back to a pass whose dates have been changed since.
const orPaidFor = (sessionIds) =>
  sql`OR id IN (SELECT membership_id FROM bookings WHERE session_id = ANY(${sessionIds}))`;

const WEEK = sql`interval '7 days'`;

// A weekly limit also counts the check-ins of the days before.
const isInReach = sql`b.starts_at > earliest - ${WEEK} AND (b.starts_at > earliest OR (b.status = 'checked_in'
  AND (SELECT classes_per_week FROM memberships WHERE id = b.membership_id) IS NOT NULL))`;

/** Bookings and memberships that were over before the week of `since` and of these classes stay unread. */
export const loadState = (db, { boxId, sessionIds, rosterIds, userIds, bookingId, since }) => db.one`
  WITH sessions AS (
    SELECT c.* FROM unnest(${sessionIds}::uuid[]) wanted (id),
      LATERAL (SELECT * FROM classes WHERE id = wanted.id LIMIT 1) c
    WHERE c.box_id = ${boxId})
  SELECT
    (SELECT json_build_object('id', id, 'timeZone', time_zone, 'bookingWindowDays', booking_window_days)
      FROM boxes WHERE id = ${boxId} AND NOT closed) AS box,
    ${jsonList(sql`
      SELECT c.id, c.type, c.coach_id AS "coachId", iso(c.starts_at) AS start, c.duration_min AS "durationMin",
        c.capacity, c.workout_id AS "workoutId", c.workout_ids AS "workoutIds", c.slot, c.closed, c.version,
        ${TALLY} AS tally
      FROM sessions c`)} AS sessions,
    ${jsonList(sql`
      SELECT ${BOOKING_FIELDS}, iso(b.starts_at) AS start,
        (date_part('epoch', b.ends_at - b.starts_at) / 60)::integer AS "durationMin",
        CASE b.box_id WHEN ${boxId} THEN ${boxOf(boxId)} ELSE ${boxOf(sql`b.box_id`)} END AS box
      FROM bookings b
      WHERE (b.user_id = ANY(${userIds}) AND b.status <> 'cancelled' AND ${isInReach})
        ${rosterIds.length > 0 ? orOnRoster(rosterIds, bookingId) : sql``}
      ORDER BY b.arrival`)} AS bookings,
    ${jsonList(sql`
      SELECT id, user_id AS "userId", plan_id AS "planId", status, start_date AS start, end_date AS end,
        classes_left AS "classesLeft", classes_per_week AS "classesPerWeek", class_types AS "classTypes", pauses
      FROM memberships
      WHERE user_id = ANY(${userIds}) AND box_id = ${boxId} AND (
        coalesce(end_date, 'infinity') >= (earliest - ${WEEK})::date
        ${rosterIds.length > 0 ? orPaidFor(rosterIds) : sql``})`)} AS memberships,
    ${jsonList(sql`
      SELECT u.id, u.name, (SELECT role FROM box_members WHERE box_id = ${boxId} AND user_id = u.id)
      FROM users u WHERE u.id = ANY(${userIds})`)} AS people,
    ARRAY(${staffIdsOf(boxId)}) AS staff_ids
  FROM (SELECT least(${since}::timestamptz, min(starts_at)) - ${LOOK_BACK} AS earliest FROM sessions) reach`;

const insertBookings = (tx, bookings) => {
  const column = (field) => bookings.map((booking) => booking[field]);
  return tx.run`
    INSERT INTO bookings (
      id, session_id, box_id, starts_at, ends_at, user_id, status, membership_id, created_at, is_walk_in, has_added_spot,
      debt)
    SELECT new.id, c.id, c.box_id, c.starts_at, c.ends_at, new.user_id, new.status, new.membership_id, new.created_at,
      new.is_walk_in, new.has_added_spot, new.debt
    FROM unnest(
        ${column('id')}::uuid[], ${column('sessionId')}::uuid[], ${column('userId')}::uuid[], ${column('status')}::text[],
        ${column('membershipId')}::uuid[], ${column('createdAt')}::timestamptz[],
        ${column('isWalkIn')}::boolean[], ${column('hasAddedSpot')}::boolean[], ${column('debt')}::text[]
      ) WITH ORDINALITY new (
        id, session_id, user_id, status, membership_id, created_at, is_walk_in, has_added_spot, debt, place),
      LATERAL (SELECT * FROM classes WHERE id = new.session_id LIMIT 1) c
    ORDER BY new.place`;
};

const updateBookings = (tx, bookings) => {
  const column = (field) => bookings.map((booking) => booking[field]);
  return tx.run`
    UPDATE bookings b SET status = new.status, membership_id = new.membership_id, debt = new.debt,
      is_given_up = new.is_given_up IS TRUE, cancelled_by_closure = new.cancelled_by_closure IS TRUE
    FROM unnest(
      ${column('id')}::uuid[], ${column('status')}::text[], ${column('membershipId')}::uuid[], ${column('debt')}::text[],
      ${column('isGivenUp')}::boolean[], ${column('isCancelledByClosure')}::boolean[]
    ) new (id, status, membership_id, debt, is_given_up, cancelled_by_closure)
    WHERE b.id = new.id`;
};

const raiseVersions = (tx, ids) => tx.run`UPDATE classes SET version = version + 1 WHERE id = ANY(${ids})`;

export const updateClasses = (tx, boxId, classes) => {
  tx.requireLock(boxId);
  return tx.run`
    UPDATE classes c SET type = new.type, coach_id = "coachId", starts_at = start,
      ends_at = start + make_interval(mins => "durationMin"),
      capacity = new.capacity, workout_id = "workoutId", workout_ids = "workoutIds", slot = new.slot,
      version = new.version
    FROM json_to_recordset(${JSON.stringify(classes)}) AS new (
      id uuid, type text, "coachId" uuid, start timestamptz, "durationMin" integer, capacity integer,
      "workoutId" uuid, "workoutIds" uuid[], slot text, version integer)
    WHERE c.id = new.id`;
};

const updateBalance = (tx, { id, classesLeft }) =>
  tx.run`UPDATE memberships SET classes_left = ${classesLeft} WHERE id = ${id}`;

/** One round trip, however much changed. */
export const saveOutcome = (tx, outcome) => {
  tx.requireLock(outcome.boxId);
  const editedIds = new Set(outcome.editedIds);
  const edited = outcome.sessions.filter(({ id }) => editedIds.has(id));
  const touchedIds = outcome.sessions.flatMap(({ id }) => (editedIds.has(id) ? [] : id));
  const added = outcome.bookings.filter(({ from }) => !from);
  const changed = outcome.bookings.filter(({ from }) => from);
  return Promise.all([
    edited.length > 0 && updateClasses(tx, outcome.boxId, edited),
    touchedIds.length > 0 && raiseVersions(tx, touchedIds),
    changed.length > 0 && updateBookings(tx, changed),
    added.length > 0 && insertBookings(tx, added),
    ...outcome.memberships.map((membership) => updateBalance(tx, membership)),
    ...outcome.ledger.map((line) =>
      insertLedgerLine(tx, outcome.boxId, { ...line, at: outcome.now, byUserId: outcome.actorId }),
    ),
  ]);
};
