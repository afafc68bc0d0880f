import { setTimeout } from 'node:timers/promises';
import express from 'express';
import { systemClock } from '../../backend/clock.js';
import { demoLogins, refreshDemo } from '../../dev/demo.js';
import { createMailbox } from '../../dev/mailbox.js';
import { servePanel } from '../../dev/panel.js';
import { startTestServer } from './server.js';

const JOB_POLL_MS = 100;

/** A test server that runs queued jobs and also serves the built app in `dist`, with the demo gym if asked. */
export const startPreview = async ({ dist, demo = false, clock = systemClock, settings, ...options }) => {
  const mailbox = createMailbox(clock);
  const server = await startTestServer({ clock, mailer: mailbox, settings: { poolSize: 8, ...settings }, ...options });
  if (demo) await refreshDemo(server.write);
  servePanel(server.app, { logins: demo ? demoLogins : [], mailbox });
  server.app.use(express.static(dist));

  // Not the real worker, whose timetable follows the wall clock and would strike in the middle of a flow.
  let isOpen = true;
  const working = (async () => {
    while (isOpen) await server.runDueJobs().then(() => setTimeout(JOB_POLL_MS));
  })();
  const stop = async () => {
    isOpen = false;
    await working.finally(server.stop);
  };
  return { ...server, mail: mailbox.items, stop };
};
