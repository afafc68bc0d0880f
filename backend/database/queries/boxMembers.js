import { byName } from '@kettlehour/rules/lists';
import { openBoxIdsOf } from '../closed.js';
import { hasAccount } from '../people.js';
import { sql } from '../sql.js';

export const listAdminIds = async (db, boxId) =>
  (await db.all`SELECT user_id FROM box_members WHERE box_id = ${boxId} AND role = 'admin'`).map(
    ({ userId }) => userId,
  );

export const listMemberIds = async (db, boxId) =>
  (await db.all`SELECT user_id FROM box_members WHERE box_id = ${boxId}`).map(({ userId }) => userId);

export const isMemberOf = async (db, boxId, userId) =>
  (await db.one`SELECT ${boxId} = ANY(${openBoxIdsOf(userId)}) AS belongs`).belongs;

/** The boxes that have no other admin, and whether each has anyone who could take it over. */
export const listSoleAdminBoxes = async (db, userId) => {
  const boxes = await db.all`
    SELECT b.id, b.name, EXISTS (
      SELECT FROM box_members m WHERE box_id = b.id AND user_id <> mine.user_id AND ${hasAccount(sql`m.user_id`)}) AS has_others
    FROM box_members mine JOIN boxes b ON b.id = mine.box_id
    WHERE mine.user_id = ${userId} AND mine.role = 'admin' AND NOT b.closed
      AND NOT EXISTS (SELECT FROM box_members WHERE box_id = b.id AND role = 'admin' AND user_id <> mine.user_id)`;
  return boxes.sort(byName);
};

/** Who could take a box over from `adminId`, staff first. */
export const listSuccessors = async (db, boxId, adminId) => {
  const people = await db.all`
    SELECT u.id, u.name, u.email, m.role <> 'member' AS is_staff FROM box_members m JOIN users u ON u.id = m.user_id
    WHERE m.box_id = ${boxId} AND m.user_id <> ${adminId} AND u.email IS NOT NULL`;
  return people.sort((a, b) => b.isStaff - a.isStaff || byName(a, b));
};

/** False for someone who does not belong to the box, or has no account. */
export const makeAdmin = async (db, boxId, userId) =>
  (await db.run`
    UPDATE box_members SET role = 'admin' WHERE box_id = ${boxId} AND user_id = ${userId} AND ${hasAccount(userId)}`) >
  0;

export const deleteMember = (db, boxId, userId) => db.run`
  DELETE FROM box_members WHERE box_id = ${boxId} AND user_id = ${userId}`;
