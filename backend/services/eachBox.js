import { pingDatabase } from '../database/queries/health.js';

/**
 * How a recurring job goes through rows that each have a `boxId`. One that fails is logged and holds up no other.
 * The job still fails at the end, so that its retry takes up what is left.
 */
export const forEachBox = async ({ db, log }, rows, work) => {
  let failures = 0;
  for (const row of rows) {
    try {
      await work(row);
    } catch (error) {
      // With the database gone, the rest would only fail too.
      await pingDatabase(db);
      log.error({ err: error, boxId: row.boxId }, 'A job failed for one box');
      failures += 1;
    }
  }
  if (failures > 0) throw new Error(`${failures} of ${rows.length} failed and will be tried again`);
};
