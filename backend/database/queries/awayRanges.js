import { slippingWindow } from '@kettlehour/rules/reports/slipping';
import { dateIn } from '@kettlehour/rules/time';
import { sql } from '../sql.js';

const AWAY_RANGE = sql`id, user_id AS "userId", from_date AS from, to_date AS to`;

// No box's date is more than a day behind UTC's.
const isOver = (now) => sql`to_date < ${now}::timestamptz::date - 1`;

export const awayRangesOf = (userId, now) =>
  sql`SELECT ${AWAY_RANGE} FROM away_ranges WHERE user_id = ${userId} AND NOT ${isOver(now)} ORDER BY from_date, to_date`;

/** The same days again are the same range. */
export const saveAwayRange = (db, { userId, from, to }) => db.one`
  INSERT INTO away_ranges (user_id, from_date, to_date) VALUES (${userId}, ${from}, ${to})
  ON CONFLICT (user_id, from_date, to_date) DO UPDATE SET to_date = excluded.to_date RETURNING ${AWAY_RANGE}`;

export const deleteAwayRange = (db, userId, id) =>
  db.run`DELETE FROM away_ranges WHERE id = ${id} AND user_id = ${userId}`;

/** Past days away are kept for as long as they explain why someone came less. */
export const deletePastAwayRanges = (db, now) =>
  db.run`DELETE FROM away_ranges WHERE ${isOver(slippingWindow(dateIn(now, 'UTC')).habitFrom)}`;
