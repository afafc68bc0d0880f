import { inserted } from '../sql.js';

export const replaceCode = (db, code) => db.run`
  INSERT INTO sign_in_codes ${inserted(code)}
  ON CONFLICT (user_id, purpose) DO UPDATE
  SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, tries = 0`;

export const countCodeAttempt = (db, { email, purpose, now, maxTries }) => db.one`
  UPDATE sign_in_codes c SET tries = tries + 1 FROM users u
  WHERE u.id = c.user_id AND u.email = ${email} AND c.purpose = ${purpose}
    AND c.expires_at > ${now} AND c.tries < ${maxTries}
  RETURNING c.user_id, c.code_hash, u.email_proved`;

export const refundCodeAttempt = (db, { userId, codeHash }) => db.run`
  UPDATE sign_in_codes SET tries = tries - 1 WHERE user_id = ${userId} AND code_hash = ${codeHash}`;

/** False when another request used it first. */
export const consumeCode = async (db, { userId, codeHash }) =>
  (await db.run`DELETE FROM sign_in_codes WHERE user_id = ${userId} AND code_hash = ${codeHash}`) === 1;

export const deleteCodes = (db, userId) => db.run`DELETE FROM sign_in_codes WHERE user_id = ${userId}`;
