import { inserted } from '../sql.js';

export const listSavedTimers = (db, userId) =>
  db.all`SELECT id, title, description, mode, config FROM saved_timers WHERE user_id = ${userId} ORDER BY id`;

export const upsertSavedTimer = (db, timer) => db.run`
  INSERT INTO saved_timers ${inserted(timer)}
  ON CONFLICT (user_id, id) DO UPDATE
  SET title = excluded.title, description = excluded.description, mode = excluded.mode, config = excluded.config`;

export const deleteSavedTimer = (db, userId, id) =>
  db.run`DELETE FROM saved_timers WHERE user_id = ${userId} AND id = ${id}`;
