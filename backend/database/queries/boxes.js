import { assigned, inserted, sql } from '../sql.js';

const boxesOf = (userId) => sql`
  SELECT b.id, b.name, b.time_zone, b.address, b.phone, b.email, b.website, b.lat, b.lng, b.terms_text,
    b.booking_window_days, b.join_code, m.role, m.leaderboard_opt_in, m.monthly_opt_in, m.opt_in_asked, m.division
  FROM box_members m JOIN boxes b ON b.id = m.box_id
  WHERE m.user_id = ${userId} AND NOT b.closed`;

const withCodeForAdmins = ({ joinCode, ...box }) => (box.role === 'admin' ? { ...box, joinCode } : box);

export const listMyBoxes = async (db, userId) =>
  (await db.all`${boxesOf(userId)} ORDER BY m.joined_at, b.name`).map(withCodeForAdmins);

export const findMyBox = async (db, userId, boxId) =>
  (await db.all`${boxesOf(userId)} AND b.id = ${boxId}`).map(withCodeForAdmins)[0];

/** Undefined when the join code is taken. */
export const insertBox = (db, box) => db.one`
  INSERT INTO boxes ${inserted(box)} ON CONFLICT (join_code) DO NOTHING RETURNING id`;

export const updateBox = (db, id, changes) => db.run`UPDATE boxes SET ${assigned({ id, ...changes })} WHERE id = ${id}`;

/** False for someone who already belongs. */
export const insertMember = async (db, member) =>
  (await db.run`INSERT INTO box_members ${inserted(member)} ON CONFLICT DO NOTHING`) === 1;

export const findBoxIdByCode = async (db, code) => (await db.one`SELECT id FROM boxes WHERE join_code = ${code}`)?.id;

/** `opt_in_asked` is about the leaderboard, so a choice about the month alone leaves that question open. */
export const updateOptIns = (db, boxId, userId, optIns) => db.one`
  UPDATE box_members SET ${assigned(optIns)}, opt_in_asked = opt_in_asked OR ${optIns.leaderboardOptIn !== undefined}
  WHERE box_id = ${boxId} AND user_id = ${userId}
  RETURNING box_id, user_id, role, leaderboard_opt_in, monthly_opt_in, opt_in_asked, division`;

/** A person has no time zone, so the box they joined first lends its own. */
export const findHomeZone = async (db, userId) => {
  const box = await db.one`
    SELECT b.time_zone FROM box_members m JOIN boxes b ON b.id = m.box_id
    WHERE m.user_id = ${userId} AND NOT b.closed ORDER BY m.joined_at, b.id LIMIT 1`;
  return box?.timeZone ?? 'UTC';
};

export const findBookingSettings = (db, id) =>
  db.one`SELECT time_zone, booking_window_days FROM boxes WHERE id = ${id}`;
