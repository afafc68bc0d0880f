export const deleteExpiredLogins = (db, now) => db.run`
  WITH revoked AS (DELETE FROM revoked_tokens WHERE expires_at <= ${now})
  DELETE FROM logins WHERE expires_at <= ${now}`;

export const deleteExpiredCodes = (db, now) => db.run`DELETE FROM sign_in_codes WHERE expires_at <= ${now}`;

export const deleteRepliesBefore = (db, instant) => db.run`DELETE FROM idempotency_keys WHERE created_at < ${instant}`;

export const deleteExpiredCounters = (db, nowMs) => db.run`DELETE FROM rate_limits WHERE expire < ${nowMs}`;

export const deleteAbandonedJobs = (db) => db.run`
  SELECT FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts))`;
