import { localTime } from '../localTime.js';
import { identifier, sql } from '../sql.js';
import { IN_CLOSED_BOX, makeSolo } from './timerSessions.js';

export const markClosed = (db, id) => db.run`UPDATE boxes SET closed = true, join_code = NULL WHERE id = ${id}`;

export const findClosedBox = (db, id) => db.one`SELECT id, time_zone FROM boxes WHERE id = ${id} AND closed`;

const keepTrainingDays = (db, box, bookings) => db.run`
  INSERT INTO kept_training_days (user_id, date)
  SELECT user_id, ${localTime(sql`starts_at`, box.timeZone)}::date
  FROM bookings WHERE ${bookings} AND status = 'checked_in' AND user_id IS NOT NULL
  ON CONFLICT DO NOTHING`;

/** Gives one person now what they would keep of closed boxes once those are cleared. */
export const keepHistoryOf = async (db, userId) => {
  for (const box of await db.all`SELECT id, time_zone FROM boxes WHERE closed`) {
    await keepTrainingDays(db, box, sql`user_id = ${userId} AND box_id = ${box.id}`);
    await makeSolo(db, sql`t.user_id = ${userId} AND ${IN_CLOSED_BOX}`);
  }
};

export const clearBooking = (tx, { id, box }) =>
  Promise.all([keepTrainingDays(tx, box, sql`id = ${id}`), tx.run`DELETE FROM bookings WHERE id = ${id}`]);

/** Deletes the latest classes with all that hangs on them, and gives their number. Streaks and timer scores stay. */
export const clearClasses = async (tx, box, most) => {
  const classes = await tx.all`SELECT id FROM classes WHERE box_id = ${box.id} ORDER BY starts_at DESC LIMIT ${most}`;
  const ids = classes.map(({ id }) => id);
  await keepTrainingDays(tx, box, sql`session_id = ANY(${ids})`);
  await makeSolo(tx, sql`t.session_id = ANY(${ids})`);
  return tx.run`DELETE FROM classes WHERE id = ANY(${ids})`;
};

export const clearRows = (tx, table, box, most) => tx.run`
  DELETE FROM ${identifier(table)}
  WHERE ctid = ANY(ARRAY(SELECT ctid FROM ${identifier(table)} WHERE box_id = ${box.id} LIMIT ${most}))`;

export const clearAddedPeople = (tx, box, most) => tx.run`
  DELETE FROM users WHERE id = ANY(ARRAY(SELECT id FROM users WHERE owner_box_id = ${box.id} LIMIT ${most}))`;

export const deleteBox = (db, id) => db.run`DELETE FROM boxes WHERE id = ${id}`;
