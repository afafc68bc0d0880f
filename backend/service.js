import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { statementsOn } from './database/sql.js';
import { createWriter } from './database/transactions.js';
import { loadFolder, loadTable } from './loadFolder.js';
import { createRealtime } from './realtime/realtime.js';
import { startWorker } from './worker.js';

const folder = (name) => new URL(`${name}/`, import.meta.url);

/** The whole server, built from the parts that an entry point hands in. The database is already migrated. */
export const createService = async ({ pool, mailer, clock, log, settings, extraRoutes }) => {
  const [routes, jobs, reactions] = await Promise.all([
    loadTable(folder('routes')),
    loadTable(folder('jobs')),
    loadFolder(folder('reactions')),
  ]);
  const db = statementsOn(pool);
  const realtime = createRealtime({ pool, db, clock, log });
  const write = createWriter({ pool, clock, realtime, reactions });
  const context = { db, write, mailer, clock, log, settings };
  const app = createApp(context, { ...routes, ...extraRoutes });
  const httpServer = createServer(app);
  realtime.attach(httpServer);
  const runJob = (name, payload = {}) => jobs[name].run({ ...context, payload, now: clock.now() });
  let worker;

  return {
    app,
    httpServer,
    db,
    write,
    runJob,
    startJobs: async () => {
      worker = await startWorker({ pool, log, jobs, runJob });
    },
    listen: async () => {
      await once(httpServer.listen(settings.port, settings.host), 'listening');
      return httpServer.address().port;
    },
    stop: () => Promise.all([realtime.close(), worker?.stop()]),
  };
};
