export const pingDatabase = (db) => db.run`SELECT 1`;
