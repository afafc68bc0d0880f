import { pingDatabase } from '../database/queries/health.js';

export const checkHealth = async ({ db }) => {
  await pingDatabase(db);
  return { ok: true };
};
