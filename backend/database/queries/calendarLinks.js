import { sql } from '../sql.js';
import { isOnCalendar } from './calendar.js';
import { wants } from './notificationPrefs.js';

export const findLink = (db, userId) => db.one`SELECT id FROM calendar_links WHERE user_id = ${userId}`;

export const saveLink = (db, userId, tokenHash) => db.one`
  INSERT INTO calendar_links (user_id, token_hash) VALUES (${userId}, ${tokenHash})
  ON CONFLICT (user_id) DO UPDATE SET id = excluded.id, token_hash = excluded.token_hash RETURNING id`;

export const deleteLink = (db, userId) => db.run`DELETE FROM calendar_links WHERE user_id = ${userId}`;

export const findSubscriber = (db, tokenHash) => db.one`
  SELECT l.user_id, ${wants(sql`l.user_id`, 'classReminder')} AS wants_alarms
  FROM calendar_links l WHERE l.token_hash = ${tokenHash}`;

export const listSubscribedClasses = (db, { userId, from, now }) => db.all`
  SELECT c.id, c.type, c.starts_at, c.ends_at, c.version, mine.status, box.name AS box_name, box.address,
    (SELECT name FROM users WHERE id = c.coach_id) AS coach_name,
    (SELECT title FROM workouts WHERE id = c.workout_id) AS workout_title
  FROM bookings mine JOIN classes c ON c.id = mine.session_id JOIN boxes box ON box.id = mine.box_id
  WHERE ${isOnCalendar(userId, now)} AND mine.starts_at >= ${from}
  ORDER BY mine.starts_at`;
