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
  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const entry = JSON.parse(line);
      logged.push(entry);
      if (entry.port) resolve(entry.port);
    });
    exited.then((code) => reject(new Error(`The server exited with code ${code}`)));
  });
  const url = `http://127.0.0.1:${port}`;

  return {
    url,
    smtp,
    logged,
    as: (person) => createClient(url, person?.token),
    connect: (person) => connectSocket(url, person.token),
    /** Gives the exit code. */
    stop: (signal = 'SIGTERM') => {
      child.kill(signal);
      return exited;
    },
  };
};
