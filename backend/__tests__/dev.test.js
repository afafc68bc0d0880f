import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { addDays, dateIn, DAY_MS } from '@kettlehour/rules/time';
import { demoLogins, refreshDemo } from '../../dev/demo.js';
import { signIn } from '../../test/support/accounts.js';
import { startTestServer } from '../../test/support/server.js';
import { startSmtpServer } from '../../test/support/smtp.js';

const DEV_ENTRY = fileURLToPath(new URL('../../dev/start.js', import.meta.url));

const startDev = (databaseUrl, ...flags) =>
  spawn(process.execPath, [DEV_ENTRY, ...flags], { env: { ...process.env, DATABASE_URL: databaseUrl, PORT: '0' } });

test('an unreachable PostgreSQL is reported in one line, with what to set', async () => {
  const closed = await startSmtpServer();
  await closed.stop();
  const dev = startDev(`${closed.url.replace('smtp://', 'postgres://nobody@')}/none`);
  assert.match(await text(dev.stderr), /^PostgreSQL at 127\.0\.0\.1:\d+ cannot be reached .* set DATABASE_URL .*\n$/);
});

test('a database with data of its own is neither seeded nor rebuilt', async (context) => {
  const server = await startTestServer();
  context.after(server.stop);
  await server.signUp();
  assert.match(await text(startDev(server.databaseUrl, '--reseed').stderr), /is not a demo database/);

  const dev = startDev(server.databaseUrl);
  createInterface(dev.stdout).on('line', (line) => line.includes('no demo was added') && dev.kill('SIGKILL'));
  assert.deepEqual(await once(dev, 'exit'), [null, 'SIGKILL']);
  assert.equal(await server.db.run`SELECT FROM users`, 1);
});

test('the demo is alive ten weeks later, and keeps what someone made in it', async (context) => {
  const server = await startTestServer();
  context.after(server.stop);
  await refreshDemo(server.write);
  const own = await server.createGym();

  server.clock.advance(70 * DAY_MS);
  await refreshDemo(server.write);

  const tomorrow = addDays(dateIn(server.clock.now(), 'UTC'), 1);
  const scheduleOf = (person, box) => person.get(`/boxes/${box.id}/schedule?from=${tomorrow}&to=${tomorrow}`);
  assert.deepEqual((await scheduleOf(own.admin, own.box)).items, []);
  const [member] = await Promise.all(demoLogins.map((login) => signIn(server, login)));
  const { items } = await scheduleOf(member, (await member.get('/me')).boxes[0]);
  const open = items.filter(({ spotsLeft, myBooking }) => spotsLeft > 0 && !myBooking);
  assert.equal((await Promise.any(open.map(({ id }) => member.post(`/classes/${id}/bookings`)))).status, 'booked');
});
