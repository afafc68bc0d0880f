import { migrate } from '../../backend/database/migrate.js';
import { createPool } from '../../backend/database/pool.js';
import { createLog } from '../../backend/log.js';
import { createService } from '../../backend/service.js';
import { createClient } from './client.js';
import { createTestClock } from './clock.js';
import { createTestDatabase } from './database.js';
import { peopleHelpers } from './people.js';
import { connectSocket } from './socket.js';

// The worker goes by the database's clock, so tests take jobs themselves. One with no `runAt` is due as it is saved.
const takeDueJob = (db, now) => db.one`
  DELETE FROM graphile_worker._private_jobs job
  USING (
    SELECT id, task_identifier FROM graphile_worker.jobs
    WHERE run_at <= ${now} OR run_at = updated_at ORDER BY id LIMIT 1
  ) due
  WHERE job.id = due.id RETURNING due.task_identifier AS name, job.payload`;

/** The real server in this process, on a database and a loopback port of its own. `restore(url)` fills it first. */
export const startTestServer = async ({
  clock = createTestClock(),
  log = createLog('error'),
  restore,
  ...options
} = {}) => {
  const database = await createTestDatabase();
  const defaults = { databaseUrl: database.url, poolSize: 5, host: '127.0.0.1', port: 0, trustedProxies: 'loopback' };
  const settings = { ...defaults, operator: { name: 'Forge Apps', contact: 'hello@example.com' }, ...options.settings };
  const pool = createPool(settings, log);
  const mail = [];
  const mailer = { send: async (message) => void mail.push(message) };
  const release = () => pool.end().then(database.drop);

  const build = async () => {
    await restore?.(database.url);
    await migrate(pool, log);
    return createService({ pool, mailer, clock, log, ...options, settings });
  };
  const service = await build().catch((error) => release().then(() => Promise.reject(error)));
  const url = `http://127.0.0.1:${await service.listen()}`;
  settings.publicUrl ??= url;
  const { app, httpServer, db, write, runJob } = service;

  return {
    ...peopleHelpers({ db, clock, url }),
    url,
    databaseUrl: database.url,
    app,
    httpServer,
    db,
    write,
    clock,
    mail,
    stranger: createClient(url),
    connect: (person) => connectSocket(url, person.token),
    runJob,
    runDueJobs: async () => {
      for (let job; (job = await takeDueJob(db, clock.now()));) await runJob(job.name, job.payload);
    },
    stop: () => service.stop().then(release),
  };
};
