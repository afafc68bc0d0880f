import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { createDb } from './database/sql.js';
import { createWriter } from './database/transactions.js';
import { jobs } from './jobs/index.js';
import { createLimits } from './limits.js';
import { createRealtime } from './realtime/realtime.js';
import { routes } from './routes/index.js';
import { pages } from './routes/pages.js';
import { startWorker } from './worker.js';

const STOP_GRACE_MS = 8000;
const GOODBYE_MS = 1000;
// Longer than proxies keep an idle connection, so that they never reuse one as it closes.
const KEEP_ALIVE_MS = 125_000;

/** The HTTP server waits for its upgraded connections, but `closeAllConnections` leaves them open. */
const trackWebSockets = (httpServer) => {
  const sockets = new Set();
  httpServer.on('upgrade', (_request, socket) => sockets.add(socket.once('close', () => sockets.delete(socket))));
  return sockets;
};

/** The whole server, built from the parts that an entry point hands in. The database is already migrated. */
export const createService = async ({ pool, mailer, clock, log, settings, extraRoutes }) => {
  const db = createDb(pool);
  const realtime = await createRealtime({ pool, db, clock, log });
  const write = createWriter({ pool, clock, realtime });
  const context = { db, write, limits: createLimits(pool), mailer, clock, log, settings };
  const app = createApp(context, { ...routes, ...extraRoutes }, pages);
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app);
  const webSockets = trackWebSockets(httpServer);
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
      worker = await startWorker({ pool, db, write, log, jobs, runJob });
    },
    listen: async () => {
      await once(httpServer.listen(settings.port, settings.host), 'listening');
      return httpServer.address().port;
    },
    /** Takes no new work, and gives requests that are under way time to finish. */
    stop: async () => {
      const closeIdle = setInterval(() => httpServer.closeIdleConnections(), 50);
      const deadline = setTimeout(() => httpServer.closeAllConnections(), STOP_GRACE_MS);
      // A phone that has lost its signal never answers the goodbye.
      const hangUp = setInterval(() => webSockets.forEach((socket) => socket.destroy()), GOODBYE_MS);
      await Promise.all([realtime.close(), worker?.stop()]);
      clearInterval(closeIdle);
      clearInterval(hangUp);
      clearTimeout(deadline);
    },
  };
};
