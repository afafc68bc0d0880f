import { openBoxIdsOf } from '../closed.js';
import { person } from '../people.js';
import { sql } from '../sql.js';

const CLOSURE = sql`id, box_id, from_date AS from, to_date AS to, reason`;

const closuresOf = (boxes, { from, to }) => sql`
  SELECT ${CLOSURE} FROM closures WHERE ${boxes} AND to_date >= ${from} ${to ? sql`AND from_date <= ${to}` : sql``}
  ORDER BY from_date, to_date DESC, id`;

/** Those with a day between `from` and `to`, which may be left out. */
export const listClosures = (db, boxId, days) => db.all`${closuresOf(sql`box_id = ${boxId}`, days)}`;

export const listMyClosures = (db, userId, days) =>
  db.all`${closuresOf(sql`box_id = ANY(${openBoxIdsOf(userId)})`, days)}`;

export const findClosure = (db, id) => db.one`SELECT ${CLOSURE} FROM closures WHERE id = ${id}`;

export const saveClosure = (db, { id, boxId, from, to, reason }) => db.one`
  INSERT INTO closures (id, box_id, from_date, to_date, reason) VALUES (${id}, ${boxId}, ${from}, ${to}, ${reason})
  ON CONFLICT (id) DO UPDATE SET to_date = excluded.to_date, reason = excluded.reason RETURNING ${CLOSURE}`;

export const deleteClosure = (db, id) => db.run`DELETE FROM closures WHERE id = ${id}`;

export const setClosed = (tx, boxId, sessionIds, closed) => {
  tx.requireLock(boxId);
  return tx.run`UPDATE classes SET closed = ${closed}, version = version + 1 WHERE id = ANY(${sessionIds})`;
};

/**
 * Gives, once, the places that a closure took in these classes from people who still belong to the box. One `isGivenUp`
 * if its member had cancelled that class before.
 */
export const takeLostBookings = (db, sessionIds) => db.all`
  WITH lost AS (
    UPDATE bookings SET cancelled_by_closure = false WHERE session_id = ANY(${sessionIds}) AND cancelled_by_closure
    RETURNING box_id, session_id, user_id)
  SELECT session_id, user_id, (session_id, user_id) IN (
    SELECT session_id, user_id FROM bookings WHERE session_id = ANY(${sessionIds}) AND is_given_up) AS is_given_up
  FROM lost JOIN box_members USING (box_id, user_id)`;

export const listNamesAndPhotos = async (db, userIds) =>
  (await db.one`SELECT to_json(ARRAY(SELECT ${person('u')} FROM users u WHERE u.id = ANY(${userIds}))) AS people`)
    .people;
