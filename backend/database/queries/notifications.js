import { REMINDER_LEAD_MIN } from '@kettlehour/rules/notices/reminders';
import { epochMs, MINUTE_MS } from '@kettlehour/rules/time';
import { isClosed } from '../closed.js';
import { isHiddenFrom } from '../people.js';
import { sql } from '../sql.js';
import { wants } from './notificationPrefs.js';

const MOST_COUNTED = 100;

const IS_SHOWN = sql`NOT ${isClosed(sql`n.box_id`)}`;

// A block hides cheers. What staff say about the box and its classes still arrives.
const inboxOf = (userId) => sql`notifications n
  WHERE n.user_id = ${userId} AND ${IS_SHOWN} AND NOT (n.kind = 'cheer' AND ${isHiddenFrom(userId, sql`n.person_id`)})`;

// What the wording needs of notification `n`.
const NOTICE = sql`
  n.id, n.arrival, n.user_id, n.box_id, n.kind, n.data, iso(n.created_at) AS created_at, n.read_at IS NOT NULL AS read,
  (SELECT name FROM boxes WHERE id = n.box_id) AS box_name,
  (SELECT time_zone FROM boxes WHERE id = n.box_id) AS time_zone,
  (SELECT name FROM users WHERE id = n.person_id) AS person_name,
  (SELECT json_build_object('clock', clock, 'dateOrder', date_order) FROM users WHERE id = n.user_id) AS reader`;

/** Gives the new rows: none for someone with no account, whose `toggle` is off, or who was told of that `key` before. */
export const insertNotifications = (db, { userIds, boxId, personId, kind, data, key, toggle, now }) => db.all`
  WITH n AS (
    INSERT INTO notifications (user_id, box_id, person_id, kind, data, key, created_at)
    SELECT u.id, ${boxId}, ${personId}, ${kind}, ${JSON.stringify(data)}, ${key}, ${now}
    FROM users u WHERE u.id = ANY(${userIds}) AND u.email IS NOT NULL AND NOT ${isClosed(sql`${boxId}::uuid`)}
      ${toggle ? sql`AND ${wants(sql`u.id`, toggle)}` : sql``}
    ORDER BY u.id ON CONFLICT DO NOTHING RETURNING *)
  SELECT ${NOTICE},
    EXISTS (SELECT FROM logins l JOIN devices d ON d.login_id = l.id WHERE l.user_id = n.user_id) AS has_device
  FROM n`;

export const findNotification = (db, id) =>
  db.one`SELECT ${NOTICE} FROM notifications n WHERE n.id = ${id} AND ${IS_SHOWN}`;

export const listNotifications = (db, userId, cursor, size) => db.all`
  SELECT ${NOTICE} FROM ${inboxOf(userId)}
    ${cursor ? sql`AND (n.created_at, n.arrival) < (${cursor[0]}, ${cursor[1]})` : sql``}
  ORDER BY n.created_at DESC, n.arrival DESC LIMIT ${size + 1}`;

export const countUnread = (db, userId) => db.one`
  SELECT count(*) FROM (SELECT FROM ${inboxOf(userId)} AND read_at IS NULL LIMIT ${MOST_COUNTED}) n`;

export const markRead = (db, userId, id, now) => db.run`
  UPDATE notifications SET read_at = coalesce(read_at, ${now}) WHERE id = ${id} AND user_id = ${userId}`;

export const markInboxRead = (db, userId, now) => db.run`
  UPDATE notifications SET read_at = ${now} WHERE user_id = ${userId} AND read_at IS NULL`;

export const deleteByKey = (db, userId, key) =>
  db.run`DELETE FROM notifications WHERE key = ${key} AND user_id = ${userId}`;

export const deleteAllByKey = (db, key) => db.all`DELETE FROM notifications WHERE key = ${key} RETURNING user_id`;

export const deleteBoxNotifications = (db, boxId, userId) =>
  db.run`DELETE FROM notifications WHERE user_id = ${userId} AND box_id = ${boxId}`;

export const deleteNotificationsBefore = (db, instant) =>
  db.run`DELETE FROM notifications WHERE created_at < ${instant}`;

// The rules' `reminderKey` and `reminderTime`, for booking `b`.
const REMINDER_KEY = sql`'reminder/' || b.session_id || '/' || (extract(epoch FROM b.starts_at) * 1000)::bigint`;
const REMINDER_TIME = sql`b.starts_at - ${REMINDER_LEAD_MIN} * interval '1 minute'`;

/**
 * The classes of the coming hour, or only `sessionId`, each with the `userIds` who have a seat and still need the
 * reminder. Whoever booked or was promoted within that hour knows already.
 */
export const listUnreminded = (db, now, sessionId) => db.all`
  SELECT c.id AS session_id, c.box_id, c.type, c.starts_at AS start, due.user_ids
  FROM classes c, LATERAL (
    SELECT array_agg(b.user_id) AS user_ids FROM bookings b
    WHERE b.session_id = c.id AND b.status = 'booked' AND b.created_at <= ${REMINDER_TIME}
      AND b.user_id IS NOT NULL AND ${wants(sql`b.user_id`, 'classReminder')}
      AND NOT EXISTS (
        SELECT FROM notifications n
        WHERE n.user_id = b.user_id AND n.created_at >= ${REMINDER_TIME}
          AND (n.key = ${REMINDER_KEY} OR n.data ->> 'bookingId' = b.id::text) OFFSET 0)
  ) due
  WHERE c.starts_at > ${now} AND c.starts_at <= ${new Date(epochMs(now) + REMINDER_LEAD_MIN * MINUTE_MS)}
    ${sessionId ? sql`AND c.id = ${sessionId}` : sql``} AND NOT ${isClosed(sql`c.box_id`)} AND due.user_ids IS NOT NULL`;

export const hasMoved = async (db, { sessionId, start }) =>
  (await db.run`SELECT FROM classes WHERE id = ${sessionId} AND starts_at <> ${start}`) > 0;
