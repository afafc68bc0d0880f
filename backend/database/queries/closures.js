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

export const markCancelledByClosure = (db, bookingIds) =>
  db.run`UPDATE bookings SET cancelled_by_closure = true WHERE id = ANY(${bookingIds})`;

/** The places that a closure took in these classes from people who still belong to the box. */
export const listLostBookings = (db, sessionIds) => db.all`
  SELECT DISTINCT b.session_id, b.user_id FROM bookings b JOIN box_members m USING (box_id, user_id)
  WHERE b.session_id = ANY(${sessionIds}) AND b.cancelled_by_closure`;

export const listAffected = async (db, userIds) =>
  (await db.one`SELECT to_json(ARRAY(SELECT ${person('u')} FROM users u WHERE u.id = ANY(${userIds}))) AS people`)
    .people;
