/** Makes one person's writes take turns, so that each works out their PRs from all that came before. */
export const lockLogs = (db, userId) => db.run`SELECT pg_advisory_xact_lock(uuid_hash_extended(${userId}, 0))`;
