import { byName } from '@kettlehour/rules/lists';
import { openBoxIdsOf } from '../closed.js';

export const listBlockedPeople = async (db, userId) =>
  (
    await db.all`SELECT blocked_id AS id, name, created_at AS blocked_at FROM blocked_people WHERE user_id = ${userId}`
  ).sort(byName);

/** Someone whom `userId` can have met: they belong to one of the same boxes, or are on one of its past classes. */
export const findMetPerson = (db, userId, personId) => db.one`
  SELECT u.name, EXISTS (SELECT FROM blocked_people WHERE user_id = ${userId} AND blocked_id = u.id) AS is_blocked
  FROM users u, (SELECT ${openBoxIdsOf(userId)} AS box_ids) mine
  WHERE u.id = ${personId} AND EXISTS (
    SELECT FROM (
      SELECT box_id FROM box_members WHERE user_id = u.id
      UNION ALL SELECT box_id FROM bookings WHERE user_id = u.id
      UNION ALL SELECT box_id FROM classes WHERE coach_id = u.id OFFSET 0) theirs
    WHERE box_id = ANY(mine.box_ids))`;

export const insertBlock = (db, { userId, blockedId, name, now }) => db.run`
  INSERT INTO blocked_people (user_id, blocked_id, name, created_at) VALUES (${userId}, ${blockedId}, ${name}, ${now})
  ON CONFLICT DO NOTHING`;

export const deleteBlock = (db, userId, blockedId) =>
  db.run`DELETE FROM blocked_people WHERE user_id = ${userId} AND blocked_id = ${blockedId}`;
