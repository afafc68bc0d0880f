import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { DAY_MS } from '@kettlehour/rules/time';
import { addAthlete, bookAll, createClass } from '../../test/support/classes.js';
import { inboxOf } from '../../test/support/inbox.js';
import { spawnServer } from '../../test/support/process.js';
import { startTestServer } from '../../test/support/server.js';
import { startSmtpServer } from '../../test/support/smtp.js';
import { systemClock } from '../clock.js';

// This server arranges and inspects, and runs no jobs. Two production processes share its database and one mail server.
const [server, smtp] = await Promise.all([startTestServer({ clock: systemClock }), startSmtpServer()]);
const processes = await Promise.all([0, 1].map(() => spawnServer(server.databaseUrl, { SMTP_URL: smtp.url })));
after(async () => {
  await Promise.all(processes.map((each) => each.stop()));
  await Promise.all([smtp.stop(), server.stop()]);
});
const gym = await server.createGym();

/** Someone with no socket, whose seat is freed by a cancel that reaches both processes at once. */
const promoteSomeone = async (prefs = {}) => {
  const [holder, waiter] = [await addAthlete(server, gym), await addAthlete(server, gym)];
  await waiter.patch('/me/notification-prefs', prefs);
  const session = await createClass(gym, {
    start: new Date(Date.now() + 2 * DAY_MS),
    capacity: 1,
    coachId: gym.admin.id,
  });
  const [seat] = await bookAll([holder, waiter], session);
  await Promise.all(processes.map((each) => each.as(holder).post(`/bookings/${seat.id}/cancel`)));
  assert.equal((await waiter.get(`/classes/${session.id}`)).myBooking.status, 'booked');
  return waiter;
};

const untilMailJobs = async (isReached) => {
  const read = () => server.db.all`SELECT last_error FROM graphile_worker.jobs WHERE task_identifier LIKE 'mail%'`;
  while (!isReached(await read())) await setTimeout(50);
};

/** All that has been sent. A last letter, sent once no job is left, shows that no more is coming. */
const collectMail = async () => {
  await untilMailJobs((jobs) => jobs.length === 0);
  await server.write((tx) => tx.enqueue('mailSignInCode', { userId: gym.admin.id }));
  const letters = [];
  for (let letter; (letter = await smtp.next()).subject !== 'Your Kettlehour code';)
    letters.push([letter.to.text, letter.subject]);
  return letters;
};

const SUBJECT = "You're off the waitlist · Forge Fitness";

test('with two processes, a promoted member whose app is closed gets one e-mail and one inbox row', async () => {
  const waiter = await promoteSomeone();
  assert.deepEqual(await collectMail(), [[waiter.email, SUBJECT]]);
  assert.equal((await inboxOf(waiter, 'waitlist_promoted')).length, 1);
});

test('with the toggle off they get neither, and are still booked', async () => {
  const waiter = await promoteSomeone({ waitlist: false });
  assert.deepEqual([await collectMail(), await inboxOf(waiter, 'waitlist_promoted')], [[], []]);
});

test('the e-mail is retried until the mail server is back', async () => {
  await smtp.stop();
  const waiter = await promoteSomeone();
  await untilMailJobs((jobs) => jobs.some(({ lastError }) => lastError));
  await smtp.restart();
  assert.deepEqual(await collectMail(), [[waiter.email, SUBJECT]]);
});
