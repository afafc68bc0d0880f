import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@kettlehour/rules/time';
import { unprove } from '../../test/support/accounts.js';
import { spawnServer } from '../../test/support/process.js';
import { startTestServer } from '../../test/support/server.js';
import { startSmtpServer } from '../../test/support/smtp.js';
import { until } from '../../test/support/until.js';
import { systemClock } from '../clock.js';
import { sendNotice } from '../services/notices.js';

/** `server` queues mail. `sendAll` has a production process send it, and gives what arrived. */
const arrange = async (context) => {
  const [server, smtp] = await Promise.all([startTestServer({ clock: systemClock }), startSmtpServer()]);
  context.after(() => Promise.all([server.stop(), smtp.stop()]));
  const gym = await server.createGym();
  const start = new Date(Date.now() + 50 * MINUTE_MS).toISOString();
  const data = { type: 'WOD', start, previousStart: start, durationMin: 45 };

  const tell = (person, kind, count = 1) =>
    server.write((tx) => {
      const notice = { userIds: [person.id], boxId: gym.box.id, kind, data };
      return Promise.all(Array.from({ length: count }, () => sendNotice(tx, notice)));
    });

  const sendAll = async () => {
    const sender = await spawnServer(server.databaseUrl, { SMTP_URL: smtp.url, PUBLIC_URL: server.url });
    await until(
      async () => !(await server.db.run`SELECT FROM graphile_worker.jobs WHERE task_identifier LIKE 'mail%'`),
    );
    await sender.stop();
    return smtp.messages.splice(0);
  };
  return { ...gym, server, smtp, tell, sendAll };
};

const about = (pattern) => (message) => pattern.test(message.subject);

test('codes, then promotions and cancellations, pass a backlog of reminders, on a few connections', async (context) => {
  const { server, member, tell, sendAll } = await arrange(context);
  await tell(member, 'class_reminder', 200);
  await tell(member, 'class_cancelled');
  await tell(member, 'waitlist_promoted');
  await server.stranger.post('/auth/request-code', member);
  const [first] = await server.db.all`SELECT task_identifier FROM graphile_worker.jobs ORDER BY priority, run_at`;
  assert.equal(first.taskIdentifier, 'mailSignInCode');

  const arrived = await sendAll();
  // Three leave side by side, so a few reminders may overtake.
  assert.equal(arrived.slice(0, 100).filter(about(/code|cancelled|waitlist/)).length, 3);
  assert.equal(arrived.length, 203);
  assert.ok(new Set(arrived.map(({ connectionId }) => connectionId)).size < 10);
});

test('a 550 ends its job at once', { timeout: 60_000 }, async (context) => {
  const { smtp, member, coach, tell, sendAll } = await arrange(context);
  smtp.refusals.set(member.email, '550 No such user');
  for (const person of [member, coach]) await tell(person, 'class_cancelled');
  assert.deepEqual(
    (await sendAll()).map(({ to }) => to.text),
    [coach.email],
  );
});

test('an address that is not proved gets ten mails a day, ten promotions, and its codes', async (context) => {
  const { server, member, coach, tell, sendAll } = await arrange(context);
  await unprove(server, member);
  await tell(member, 'class_moved', 300);
  await tell(member, 'waitlist_promoted', 12);
  await tell(coach, 'class_cancelled', 12);
  await member.post('/me/email/request-code');
  const arrived = await sendAll();
  assert.deepEqual(
    [/time changed/, /waitlist/, /code/, /cancelled/].map((pattern) => arrived.filter(about(pattern)).length),
    [10, 10, 1, 12],
  );
  assert.equal(arrived.filter(({ text }) => text.includes('pause for a day')).length, 2);

  await server.db.run`DELETE FROM users WHERE id = ${member.id}`;
  const again = await server.signUp('Not Mia', member.email);
  await unprove(server, again);
  const sendInProcess = async () => {
    await tell(again, 'class_moved');
    await server.runDueJobs();
    return server.mail.length;
  };
  assert.equal(await sendInProcess(), 0);
  await server.db.run`UPDATE unproved_mail SET sent_at = ${new Date(Date.now() - DAY_MS)}`;
  assert.equal(await sendInProcess(), 1);
});

test("retries do not use up an unproved address's day", async (context) => {
  const { server, member, tell } = await arrange(context);
  await unprove(server, member);
  await tell(member, 'class_moved');
  const notice = await server.db.one`SELECT id FROM notifications`;
  for (let tries = 0; tries < 12; tries += 1) await server.runJob('mailNotification', notice);
  assert.equal(server.mail.length, 12);
});

test('mail with a toggle can be stopped in one click, and opening its link changes nothing', async (context) => {
  const { server, member, tell, sendAll } = await arrange(context);
  for (const kind of ['class_reminder', 'class_cancelled']) await tell(member, kind);
  const arrived = await sendAll();
  const listHeaders = (message) => message.headerLines.filter(({ key }) => /^list/.test(key)).map(({ line }) => line);
  assert.deepEqual(listHeaders(arrived.find(about(/cancelled/))), []);
  const reminder = arrived.find(about(/starts at/));
  const [, url] = /Unsubscribe: (\S+)/.exec(reminder.text);
  assert.deepEqual(listHeaders(reminder), [
    `List-Unsubscribe: <${url}>`,
    'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
  ]);
  assert.ok(reminder.html.includes(`href="${url}"`));

  const before = await member.get('/me/notification-prefs');
  assert.match(await (await fetch(url)).text(), /Turn off class reminders\?/);
  for (const lost of ['r', 'classReminder', '/classReminder', 'abc/classReminder']) {
    assert.match(await (await fetch(url.slice(0, -lost.length))).text(), /<h1>This link is not complete/);
  }
  assert.deepEqual(await member.get('/me/notification-prefs'), before);

  await tell(member, 'class_reminder');
  for (const body of [new URLSearchParams(), new FormData()]) {
    body.set('List-Unsubscribe', 'One-Click');
    assert.equal((await fetch(url, { method: 'POST', body, redirect: 'error' })).status, 200);
    assert.deepEqual(await member.get('/me/notification-prefs'), { ...before, classReminder: false });
  }
  await server.runDueJobs();
  assert.deepEqual(server.mail, []);
});
