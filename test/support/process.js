import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { createClient } from './client.js';
import { startSmtpServer } from './smtp.js';
import { connectSocket } from './socket.js';

export const SERVER_ENTRY = fileURLToPath(new URL('../../backend/server.js', import.meta.url));

/** The production entry as a process of its own, on the real clock, with a local mail server. */
export const spawnServer = async (databaseUrl, variables) => {
  const smtp = await startSmtpServer();
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '6',
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Kettlehour <hello@example.com>',
    PUBLIC_URL: 'http://127.0.0.1',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    ...variables,
  };
  const child = spawn(process.execPath, [SERVER_ENTRY], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'close').then(([code]) => smtp.stop().then(() => code));
  const logged = [];
  const lines = createInterface(child.stdout).on('line', (line) => logged.push(line));
  const untilLogged = (pattern) =>
    logged.find((line) => pattern.test(line)) ??
    new Promise((resolve, reject) => {
      lines.on('line', (line) => pattern.test(line) && resolve(line));
      exited.then((code) => reject(new Error(`The server exited with code ${code}`)));
    });
  const { port } = JSON.parse(await untilLogged(/is listening/));
  const url = `http://127.0.0.1:${port}`;

  return {
    url,
    smtp,
    logged,
    untilLogged,
    as: (person) => createClient(url, person?.token),
    connect: (person) => connectSocket(url, person.token),
    /** Gives the exit code. */
    stop: (signal = 'SIGTERM') => {
      child.kill(signal);
      return exited;
    },
  };
};
