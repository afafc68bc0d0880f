import { photoUrl } from '../people.js';
import { sql } from '../sql.js';

export const listPeople = (db, boxId, { withEmail }) => db.all`
  SELECT u.id, u.name, ${photoUrl('u')} AS photo_url, m.role, iso(m.joined_at) AS joined_at
    ${withEmail ? sql`, u.email` : sql``}
  FROM box_members m JOIN users u ON u.id = m.user_id
  WHERE m.box_id = ${boxId} ORDER BY lower(u.name), u.id`;

const membershipsOf = (boxId) => sql`
  SELECT id, user_id, plan_id, name, status, start_date AS start, end_date AS end, classes_left, iso(created_at) AS created_at
  FROM memberships WHERE box_id = ${boxId}`;

/** Requests, and memberships that have not run out. Each part is one range of the index. */
export const listCurrentMemberships = (db, boxId, today) => db.all`
  ${membershipsOf(boxId)} AND status = 'pending'
  UNION ALL ${membershipsOf(boxId)} AND status = 'active' AND end_date >= ${today}
  UNION ALL ${membershipsOf(boxId)} AND status = 'active' AND end_date IS NULL AND classes_left > 0`;

export const findRole = async (db, boxId, userId) =>
  (await db.one`SELECT role FROM box_members WHERE box_id = ${boxId} AND user_id = ${userId}`)?.role;

export const updateRole = (db, boxId, userId, role) => db.one`
  UPDATE box_members SET role = ${role} WHERE box_id = ${boxId} AND user_id = ${userId}
  RETURNING box_id, user_id, role`;

export const listStaffIds = async (db, boxId) =>
  (await db.all`SELECT user_id FROM box_members WHERE box_id = ${boxId} AND role <> 'member'`).map(
    ({ userId }) => userId,
  );
