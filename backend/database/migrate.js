import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { workerLogger } from '../log.js';

export const migrate = async (pool, log) => {
  const client = await pool.connect();
  try {
    // Processes that start together take turns, and the later ones find nothing left to do.
    await client.query("SELECT pg_advisory_lock(hashtextextended('kettlehour migrations', 0))");
    await runMigrations({ pgPool: pool, logger: workerLogger(log) });
    await runner({
      dbClient: client,
      dir: fileURLToPath(new URL('migrations', import.meta.url)),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: (message) => log.debug(message),
    });
  } finally {
    client.release(true);
  }
};
