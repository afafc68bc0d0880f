import { flagsFor } from './flags.js';
import { owedBookings } from './renewals.js';

/** It grows with a box's age, so it runs beside the overview's other figures. */
export const countBoxMembers = (db, boxId) => db.one`
  SELECT (SELECT count(*) FROM box_members WHERE box_id = ${boxId})
    - (SELECT count(*) FROM box_members WHERE box_id = ${boxId} AND is_guest) AS members`;

/** `week` holds the instants round the seven box dates from today. Seats are those of the 168 hours up to `now`. */
export const findOverview = (db, { boxId, adminId }, now, week) => db.one`
  SELECT people.*, seats.*,
    (SELECT count(*) FROM plans WHERE box_id = ${boxId} AND NOT archived) AS plans,
    (SELECT count(*) FROM ${owedBookings(boxId)}) AS owing,
    (SELECT count(*) FROM ${flagsFor({ boxId, adminId })}) AS flags,
    (SELECT count(*) FROM classes
      WHERE box_id = ${boxId} AND starts_at >= ${week.from} AND starts_at < ${week.before} AND NOT closed) AS weekly_classes,
    EXISTS (SELECT FROM classes WHERE box_id = ${boxId}) AS has_classes,
    (SELECT max(starts_at) FROM classes
      WHERE box_id = ${boxId} AND starts_at >= ${week.from} AND workout_id IS NOT NULL AND NOT closed) AS last_planned
  FROM (
    SELECT count(*) FILTER (WHERE role = 'coach') AS coaches, count(*) FILTER (WHERE role = 'admin') AS admins
    FROM box_members WHERE box_id = ${boxId} AND role <> 'member'
  ) people, (
    SELECT coalesce(sum(c.capacity), 0) AS seats, coalesce(sum(least(c.capacity, (
      SELECT count(*) FROM bookings WHERE session_id = c.id AND status IN ('booked', 'checked_in', 'absent')
    ))), 0) AS seats_taken
    FROM classes c
    WHERE c.box_id = ${boxId} AND c.starts_at > ${now}::timestamptz - interval '168 hours' AND c.starts_at <= ${now}
      AND NOT c.closed
  ) seats`;
