import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { MINUTE_MS } from '@kettlehour/rules/time';
import { createServer as createVite } from 'vite';
import { systemClock as clock } from '../backend/clock.js';
import { migrate } from '../backend/database/migrate.js';
import { createPool } from '../backend/database/pool.js';
import { createLog } from '../backend/log.js';
import { createService } from '../backend/service.js';
import { demoLogins, refreshDemo } from './demo.js';
import { openDevDatabase } from './demoDatabase.js';
import { createMailbox } from './mailbox.js';
import { servePanel } from './panel.js';
import { databaseUrl } from './postgres.js';

const settings = {
  databaseUrl,
  poolSize: 6,
  host: '127.0.0.1',
  port: Number(process.env.PORT || 3000),
  trustedProxies: 0,
  operator: { name: 'Kettlehour demo', contact: 'hello@example.com' },
};
const log = createLog('warn');

const servePreview = async ({ app, httpServer }) => {
  const vite = await createVite({
    configFile: fileURLToPath(new URL('browser/vite.config.js', import.meta.url)),
    server: { middlewareMode: true, ws: { server: httpServer } },
    clearScreen: false,
  });
  app.use(vite.middlewares);
  return vite;
};

const keepDemoAlive = async ({ write }) => {
  const reportFailure = (error) => log.error({ err: error }, 'The demo was not brought up to today');
  await refreshDemo(write);
  setInterval(() => refreshDemo(write).catch(reportFailure), 60 * MINUTE_MS);
};

const giveUp = (error) => {
  console.error(error.code === 'EADDRINUSE' ? `Port ${settings.port} is taken. Set PORT to another` : error.message);
  process.exit(1);
};

const { values: flags } = parseArgs({ options: { reseed: { type: 'boolean' } } });
const database = await openDevDatabase(flags).catch(giveUp);
const pool = createPool(settings, log);
await migrate(pool, log);

const mailbox = createMailbox(clock);
const service = await createService({ pool, mailer: mailbox, clock, log, settings });
servePanel(service.app, { logins: database.isDemo ? demoLogins : [], mailbox });
const [vite] = await Promise.all([servePreview(service), database.isDemo && keepDemoAlive(service)]);
settings.publicUrl = `http://${settings.host}:${await service.listen().catch(giveUp)}`;
await service.startJobs();

console.log(`\nKettlehour is running at ${settings.publicUrl}\n`);
if (database.isDemo)
  for (const { role, email, password } of demoLogins) console.log(`  ${role}: ${email} / ${password}`);
else console.log(`${database.name} holds data of its own, so no demo was added.`);

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
await Promise.all([vite.close(), service.stop()]);
process.exit();
