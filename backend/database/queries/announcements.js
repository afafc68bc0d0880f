import { LISTED_DAYS, MAX_SHOWN_DAYS } from '@kettlehour/rules/announcements';
import { addDays } from '@kettlehour/rules/time';
import { hasAccount, personWith } from '../people.js';
import { inserted, sql } from '../sql.js';
import { currentIds } from './boxPeople.js';
import { wants } from './notificationPrefs.js';

const MOST_LISTED = 50;

const ANNOUNCEMENT = sql`
  a.id, a.box_id, a.session_id, a.user_id, a.text, a.until_date AS until, a.email, iso(a.created_at) AS created_at,
  ${personWith(sql`a.user_id`)} AS author`;

const standing = (condition) => sql`
  SELECT ${ANNOUNCEMENT} FROM announcements a WHERE ${condition} AND a.text IS NOT NULL
  ORDER BY a.arrival DESC LIMIT ${MOST_LISTED}`;

export const listClassAnnouncements = (db, sessionId) => db.all`${standing(sql`a.session_id = ${sessionId}`)}`;

/** Those on the schedule, and those of the last week. */
export const listBoxAnnouncements = (db, boxId, today) =>
  db.all`${standing(sql`
    a.box_id = ${boxId} AND a.session_id IS NULL AND a.created_at > ${addDays(today, -MAX_SHOWN_DAYS - 2)}
      AND (a.until_date >= ${today} OR a.created_at > ${addDays(today, -LISTED_DAYS)})`)}`;

export const listRecentAnnouncements = (db, boxId, now) => db.all`
  SELECT ${ANNOUNCEMENT} FROM announcements a
  WHERE a.box_id = ${boxId} AND a.created_at > ${now}::timestamptz - interval '24 hours'`;

export const findAnnouncement = (db, id) => db.one`SELECT ${ANNOUNCEMENT} FROM announcements a WHERE a.id = ${id}`;

export const insertAnnouncement = (db, { until, ...fields }) =>
  db.one`INSERT INTO announcements AS a ${inserted({ ...fields, untilDate: until })} RETURNING ${ANNOUNCEMENT}`;

export const eraseAnnouncement = (db, id) => db.run`UPDATE announcements SET text = NULL WHERE id = ${id}`;

const amongMembers = (boxId, userIds) =>
  sql`FROM box_members m WHERE m.box_id = ${boxId} AND m.user_id = ANY(${userIds})`;

/** A class's people, or the box's current ones, less the sender. One who `listens` has announcements turned on. */
export const listAudience = (db, { box, since, sessionId, senderId }) => {
  const booked = sql`ARRAY(SELECT user_id FROM bookings WHERE session_id = ${sessionId} AND status <> 'cancelled')`;
  return db.all`
    SELECT m.user_id AS id, ${wants(sql`m.user_id`, 'announcements')} AS listens, ${hasAccount(sql`m.user_id`)} AS has_account
    ${amongMembers(box.id, sessionId ? booked : currentIds(box, since))} AND m.user_id <> ${senderId}`;
};

export const listStillMembers = (db, boxId, userIds) => db.all`SELECT m.user_id AS id ${amongMembers(boxId, userIds)}`;
