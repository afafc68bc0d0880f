import { inserted } from '../sql.js';

export const insertLogin = (db, login) => db.one`INSERT INTO logins ${inserted(login)} RETURNING id`;

export const insertTokens = (db, tokens) => db.run`INSERT INTO login_tokens ${inserted(tokens)}`;

/** Also locks the login, so its refreshes run one at a time. */
export const extendLogin = (db, { refreshHash, now, expiresAt }) => db.one`
  UPDATE logins SET expires_at = ${expiresAt}
  WHERE id = (SELECT login_id FROM login_tokens WHERE refresh_hash = ${refreshHash}) AND expires_at > ${now}
  RETURNING id`;

/** Using a pair shows that it arrived, which retires the pairs before it and beside it. */
export const retireEarlierTokens = (db, refreshHash) => db.one`
  WITH used AS (SELECT login_id, generation FROM login_tokens WHERE refresh_hash = ${refreshHash}),
  retired AS (
    DELETE FROM login_tokens t USING used
    WHERE t.login_id = used.login_id AND t.generation <= used.generation AND t.refresh_hash <> ${refreshHash})
  SELECT generation FROM used`;

export const deleteLogin = (db, refreshHash) => db.one`
  DELETE FROM logins WHERE id = (SELECT login_id FROM login_tokens WHERE refresh_hash = ${refreshHash})
  RETURNING user_id`;

/** Ends a person's logins, and leaves the `reason` for each device to find. */
export const revokeLogins = (db, { userId, reason, keptLoginId = null }) => db.run`
  WITH ended AS (
    DELETE FROM logins WHERE user_id = ${userId} AND id IS DISTINCT FROM ${keptLoginId} RETURNING id, expires_at)
  INSERT INTO revoked_tokens (refresh_hash, reason, expires_at)
  SELECT t.refresh_hash, ${reason}, ended.expires_at FROM ended JOIN login_tokens t ON t.login_id = ended.id`;

export const findRevokeReason = async (db, refreshHash) =>
  (await db.one`SELECT reason FROM revoked_tokens WHERE refresh_hash = ${refreshHash}`)?.reason;
