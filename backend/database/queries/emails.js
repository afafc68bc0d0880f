import { inserted } from '../sql.js';

/** Voids the code of an earlier request. */
export const saveEmailRequest = (db, request) => db.run`
  INSERT INTO email_codes ${inserted(request)}
  ON CONFLICT (user_id) DO UPDATE SET email = excluded.email, code_hash = NULL, expires_at = excluded.expires_at`;

export const findEmailRequest = (db, userId) => db.one`
  SELECT c.email, EXISTS (SELECT FROM users WHERE email = c.email AND id <> c.user_id) AS is_taken
  FROM email_codes c WHERE c.user_id = ${userId}`;

/** False when another address has been asked for meanwhile. */
export const saveEmailCode = async (db, { userId, email, codeHash, expiresAt }) =>
  (await db.run`
    UPDATE email_codes SET code_hash = ${codeHash}, expires_at = ${expiresAt}, tries = 0
    WHERE user_id = ${userId} AND email = ${email}`) === 1;

export const countEmailCodeAttempt = (db, { userId, email, now, maxTries }) => db.one`
  UPDATE email_codes SET tries = tries + 1
  WHERE user_id = ${userId} AND email = ${email} AND expires_at > ${now} AND tries < ${maxTries}
  RETURNING code_hash`;

/** False when another request used it first. */
export const consumeEmailCode = async (db, userId, codeHash) =>
  (await db.run`DELETE FROM email_codes WHERE user_id = ${userId} AND code_hash = ${codeHash}`) === 1;

export const deleteEmailRequest = (db, userId) => db.run`DELETE FROM email_codes WHERE user_id = ${userId}`;

export const deleteExpiredEmailCodes = (db, now) => db.run`DELETE FROM email_codes WHERE expires_at <= ${now}`;

export const lockEmail = (db, userId) => db.one`SELECT email, email_proved FROM users WHERE id = ${userId} FOR UPDATE`;

export const insertFormerEmail = (db, former) => db.one`INSERT INTO former_emails ${inserted(former)} RETURNING id`;

export const findFormerEmail = (db, id) => db.one`SELECT email, email_proved FROM former_emails WHERE id = ${id}`;

export const deleteFormerEmail = (db, id) => db.run`DELETE FROM former_emails WHERE id = ${id}`;

export const deleteFormerEmailsBefore = (db, instant) =>
  db.run`DELETE FROM former_emails WHERE changed_at < ${instant}`;
