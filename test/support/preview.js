import express from 'express';
import { systemClock } from '../../backend/clock.js';
import { demoLogins, refreshDemo } from '../../dev/demo.js';
import { createMailbox } from '../../dev/mailbox.js';
import { servePanel } from '../../dev/panel.js';
import { startTestServer } from './server.js';

/** A test server that runs its jobs and also serves the built app in `dist`, with the demo gym if asked. */
export const startPreview = async ({ dist, demo = false, clock = systemClock, settings, ...options }) => {
  const mailbox = createMailbox(clock);
  const server = await startTestServer({ clock, mailer: mailbox, settings: { poolSize: 8, ...settings }, ...options });
  if (demo) await refreshDemo(server.write);
  servePanel(server.app, { logins: demo ? demoLogins : [], mailbox });
  server.app.use(express.static(dist));
  await server.startJobs();
  return { ...server, mail: mailbox.items };
};
