import { assigned, inserted, sql } from '../sql.js';

/** Whether a person has a toggle on. */
export const wants = (userId, toggle) =>
  sql`NOT EXISTS (SELECT FROM notification_prefs WHERE user_id = ${userId} AND ${assigned({ [toggle]: false })})`;

const PREFS = sql`class_reminder, waitlist, renewal, community, announcements`;

export const findPrefs = (db, userId) => db.one`SELECT ${PREFS} FROM notification_prefs WHERE user_id = ${userId}`;

export const findSubscriber = (db, { token, toggle }) => db.one`
  SELECT u.id, ${wants(sql`u.id`, toggle)} AS is_on FROM users u WHERE u.unsubscribe_token = ${token}`;

export const savePrefs = (db, prefs) => db.one`
  INSERT INTO notification_prefs ${inserted(prefs)} ON CONFLICT (user_id) DO UPDATE SET ${assigned(prefs)}
  RETURNING ${PREFS}`;

export const saveDevice = (db, loginId, pushToken) => db.run`
  INSERT INTO devices (login_id, push_token) VALUES (${loginId}, ${pushToken})
  ON CONFLICT (login_id) DO UPDATE SET push_token = excluded.push_token`;

export const deleteDevice = (db, loginId) => db.run`DELETE FROM devices WHERE login_id = ${loginId}`;
