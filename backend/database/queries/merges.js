import { jsonList, sql } from '../sql.js';
import { LOOK_BACK } from './bookings.js';
import { isLiveSql } from './memberships.js';

/** The box's classes in which a booking of one of two people meets one of the other's, in any box. */
export const listClashingClassIds = async (db, { boxId, fromId, intoId }) =>
  (
    await db.all`
      SELECT DISTINCT unnest(ARRAY[b.session_id, CASE other.box_id WHEN ${boxId} THEN other.session_id ELSE b.session_id END]) AS id
      FROM bookings b, LATERAL (
        SELECT box_id, session_id FROM bookings
        WHERE user_id = ${intoId} AND starts_at > b.starts_at - ${LOOK_BACK} AND starts_at < b.ends_at
          AND ends_at > b.starts_at AND status <> 'cancelled' OFFSET 0) other
      WHERE b.user_id = ${fromId} AND b.status <> 'cancelled'`
  ).map(({ id }) => id);

const isDoubled = (intoId) => sql`EXISTS (
  SELECT FROM results WHERE session_id = r.session_id AND user_id = ${intoId} AND workout_id = r.workout_id OFFSET 0)`;

/** What `fromId` brings. `memberships` are the live ones. */
export const findHoldings = (db, { fromId, intoId }, { now, today }) => db.one`
  SELECT ${jsonList(sql`
      SELECT id, name, end_date AS end, classes_left AS "classesLeft" FROM memberships
      WHERE user_id = ${fromId} AND ${isLiveSql(today)} ORDER BY start_date, id`)} AS memberships, seats.*, scores.*
  FROM (
    SELECT count(*) FILTER (WHERE status = 'checked_in') AS visits,
      count(*) FILTER (WHERE status = 'booked' AND ends_at > ${now}) AS bookings,
      count(*) FILTER (WHERE status = 'checked_in' AND debt = 'open' AND membership_id IS NULL) AS owing
    FROM bookings WHERE user_id = ${fromId}
  ) seats, (
    SELECT count(*) AS results, count(*) FILTER (WHERE ${isDoubled(intoId)}) AS doubled_results
    FROM results r WHERE user_id = ${fromId}
  ) scores`;

/**
 * What passes from a person without an account to another. What is left goes with the person. A test fails for a
 * column that refers to a person and is neither here nor left out for a reason.
 */
export const CARRIED = {
  // Its other columns are the rules' `mergedDetails`.
  'box_members.user_id': ({ boxId, fromId, intoId }) => sql`
    UPDATE box_members m SET import_keys = m.import_keys || added.import_keys,
      added_at = CASE WHEN added.is_guest THEN m.added_at ELSE coalesce(added.added_at, added.joined_at) END,
      contacted_at = greatest(m.contacted_at, added.contacted_at),
      contacted_by = CASE greatest(m.contacted_at, added.contacted_at)
        WHEN m.contacted_at THEN m.contacted_by ELSE added.contacted_by END
    FROM box_members added
    WHERE m.box_id = ${boxId} AND m.user_id = ${intoId} AND added.box_id = ${boxId} AND added.user_id = ${fromId}`,
  'memberships.user_id': ({ fromId, intoId }) =>
    sql`UPDATE memberships SET user_id = ${intoId} WHERE user_id = ${fromId}`,
  'bookings.user_id': ({ fromId, intoId, carriedIds }) => sql`
    UPDATE bookings SET user_id = ${intoId}, is_carried = status = 'checked_in', is_given_up = false
    WHERE user_id = ${fromId} OR id = ANY(${carriedIds})`,
  'results.user_id': ({ fromId, intoId }) => sql`
    UPDATE results r SET user_id = ${intoId}, is_carried = true WHERE user_id = ${fromId} AND NOT ${isDoubled(intoId)}`,
  'coach_notes.athlete_id': ({ fromId, intoId }) =>
    sql`UPDATE coach_notes SET athlete_id = ${intoId} WHERE athlete_id = ${fromId}`,
  'draft_entries.athlete_id': ({ boxId, fromId, intoId }) => sql`
    UPDATE draft_entries d SET athlete_id = ${intoId} WHERE box_id = ${boxId} AND athlete_id = ${fromId} AND NOT EXISTS (
      SELECT FROM draft_entries WHERE session_id = d.session_id AND coach_id = d.coach_id AND athlete_id = ${intoId}
        AND workout_id IS NOT DISTINCT FROM d.workout_id)`,
  'blocked_people.blocked_id': ({ fromId, intoId }) => sql`
    UPDATE blocked_people b SET blocked_id = ${intoId} WHERE blocked_id = ${fromId} AND user_id <> ${intoId}
      AND NOT EXISTS (SELECT FROM blocked_people WHERE user_id = b.user_id AND blocked_id = ${intoId})`,
  'flags.person_id': ({ boxId, fromId, intoId }) => sql`
    UPDATE flags f SET person_id = ${intoId} WHERE box_id = ${boxId} AND person_id = ${fromId} AND NOT EXISTS (
      SELECT FROM flags WHERE box_id = f.box_id AND person_id = ${intoId} AND kind = f.kind AND target = f.target)`,
};

export const carryRows = (tx, merge) => {
  tx.requireLock(merge.boxId);
  return Promise.all(Object.values(CARRIED).map((statement) => tx.run`${statement(merge)}`));
};
