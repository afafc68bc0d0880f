import { currentSince } from '@kettlehour/rules/boxPeople';
import { inserted, sql } from '../sql.js';
import { currentIds } from './boxPeople.js';
import { isLiveSql } from './memberships.js';

const isUninvitedSql = (box, today) => sql`
  m.invited_at IS NULL AND u.id IN (SELECT unnest(${currentIds(box, currentSince(today))}))
  AND (NOT m.is_former OR EXISTS (SELECT FROM memberships WHERE user_id = u.id AND ${isLiveSql(today)} OFFSET 0))`;

/** Of `userIds`, or else of the box's current people who have no invitation. Oldest first. */
export const listInvitable = (db, box, { userIds, today }) => db.all`
  SELECT u.id, m.invited_at FROM users u JOIN box_members m ON m.box_id = ${box.id} AND m.user_id = u.id
  WHERE u.owner_box_id = ${box.id} AND m.contact_email IS NOT NULL
    AND ${userIds ? sql`u.id = ANY(${userIds})` : isUninvitedSql(box, today)}
  ORDER BY m.joined_at, u.name, u.id`;

/** The box's and the sender's, in the last 24 hours. */
export const countRecentInvitations = (db, { boxId, senderId }, now) => db.one`
  SELECT coalesce(sum(count), 0) AS count, min(sent_at) AS first_at FROM invitation_counts
  WHERE (box_id = ${boxId} OR sender_id = ${senderId}) AND sent_at > ${now}::timestamptz - interval '24 hours'`;

export const insertInvitationCount = (db, sent) => db.run`INSERT INTO invitation_counts ${inserted(sent)}`;

export const deleteInvitationCountsBefore = (db, instant) =>
  db.run`DELETE FROM invitation_counts WHERE sent_at <= ${instant}`;

/** One that is sent again keeps its id, and is no longer declined. */
export const saveInvitations = (db, boxId, userIds, now) => db.all`
  UPDATE box_members
  SET invitation_id = coalesce(invitation_id, gen_random_uuid()), invited_at = ${now}, declined_at = NULL
  WHERE box_id = ${boxId} AND user_id = ANY(${userIds}) RETURNING invitation_id AS id`;

export const deleteInvitation = (db, boxId, userId) => db.run`
  UPDATE box_members SET invitation_id = NULL, invited_at = NULL, declined_at = NULL
  WHERE box_id = ${boxId} AND user_id = ${userId}`;

export const markDeclined = (db, id, now) =>
  db.run`UPDATE box_members SET declined_at = ${now} WHERE invitation_id = ${id}`;

const INVITATION = sql`
  m.invitation_id AS id, m.box_id, b.name AS box_name, (SELECT name FROM users WHERE id = m.user_id)`;

const OPEN = sql`
  box_members m JOIN boxes b ON b.id = m.box_id AND NOT b.closed
  WHERE m.invitation_id IS NOT NULL AND m.declined_at IS NULL`;

const openTo = (userId) =>
  sql`${OPEN} AND m.contact_email = (SELECT email FROM users WHERE id = ${userId} AND email_proved)`;

export const listMyInvitations = (db, userId) =>
  db.all`SELECT ${INVITATION} FROM ${openTo(userId)} ORDER BY m.invited_at DESC, name, id LIMIT 20`;

export const findMyInvitation = (db, userId, id) => db.one`
  SELECT ${INVITATION}, m.user_id AS person_id, m.contact_email AS email, b.time_zone
  FROM ${openTo(userId)} AND m.invitation_id = ${id}`;

export const findInvitationToMail = (db, id) => db.one`
  SELECT ${INVITATION}, m.contact_email AS email,
    (SELECT id FROM users WHERE email = m.contact_email AND email_proved) AS account_id
  FROM ${OPEN} AND m.invitation_id = ${id}`;
