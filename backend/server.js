import { systemClock } from './clock.js';
import { migrate } from './database/migrate.js';
import { createPool } from './database/pool.js';
import { createLog } from './log.js';
import { createSmtpMailer } from './mail/smtp.js';
import { createService } from './service.js';
import { readSettings } from './settings.js';

const STOP_DEADLINE_MS = 25_000;

const start = async () => {
  const settings = readSettings(process.env);
  const log = createLog(settings.logLevel);
  const pool = createPool(settings, log);
  await migrate(pool, log);
  const service = await createService({ pool, mailer: createSmtpMailer(settings), clock: systemClock, log, settings });
  await service.startJobs();
  return { service, pool, log, port: await service.listen() };
};

const { service, pool, log, port } = await start().catch((error) => {
  console.error(`Kettlehour cannot start: ${error.message || error.code}`);
  process.exit(1);
});
// The listeners stay, because under npm one Ctrl-C arrives twice.
const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
log.info({ port }, 'Kettlehour is listening');

await stopSignal;
// An unreachable database must not keep the process from ending.
setTimeout(() => process.exit(1), STOP_DEADLINE_MS).unref();
await service.stop();
await pool.end();
log.info('Kettlehour has stopped');
// Idle connections to the mail server would keep the process alive.
process.exit();
