import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { codeIn } from '../../test/support/accounts.js';
import { createTestDatabase } from '../../test/support/database.js';
import { SERVER_ENTRY, spawnServer } from '../../test/support/process.js';

// Both start at once on an empty database, so both try to migrate it.
const database = await createTestDatabase();
const [first, second] = await Promise.all([0, 1].map(() => spawnServer(database.url, { TRUSTED_PROXIES: '0' })));
after(() => Promise.all([first.stop(), second.stop()]).then(database.drop));

const PASSWORD = 'kettle bells';
const accountOf = (name) => ({ name, email: `${name}@example.com`, password: PASSWORD });
const signUp = (name) => first.as().post('/auth/sign-up', accountOf(name));
const startWith = (env) => promisify(execFile)(process.execPath, [SERVER_ENTRY], { env });

test('missing settings stop the start with one line that names them', async () => {
  await assert.rejects(startWith({ DATABASE_URL: database.url, SMTP_URL: first.smtp.url, MAIL_FROM: ' ' }), {
    code: 1,
    stderr: /^Kettlehour cannot start: set MAIL_FROM to .*; set PUBLIC_URL to .*\n$/,
  });
});

test('a database that cannot be opened stops the start with one line', async () => {
  const settings = { SMTP_URL: first.smtp.url, MAIL_FROM: 'hello@example.com', PUBLIC_URL: 'http://localhost:3000' };
  await assert.rejects(startWith({ ...settings, DATABASE_URL: database.url.replace('_test_', '_none_') }), {
    code: 1,
    stderr: /^Kettlehour cannot start: .+\n$/,
  });
});

test('two processes that started together both answer, with security headers', async () => {
  for (const server of [first, second]) {
    const { body, headers } = await server.as().send('GET', '/health');
    assert.deepEqual(body, { ok: true });
    assert.deepEqual([headers.get('X-Content-Type-Options'), headers.get('Cache-Control')], ['nosniff', 'no-store']);
  }
});

test('unknown and malformed addresses are refused, and nothing of the preview is served', async () => {
  await assert.rejects(first.as().get('/nothing'), { status: 404, code: 'not_found' });
  await assert.rejects(first.as().patch('/boxes/%E0%A4%A/me'), { status: 400, code: 'bad_input' });
  for (const path of ['/dev/logins', '/dev/mailbox']) assert.equal((await fetch(first.url + path)).status, 404);
});

test('limits hold across processes, and an untrusted forwarding header gains nothing', async () => {
  await signUp('guessed');
  const guess = { ...accountOf('guessed'), password: 'a guess' };
  const statuses = [];
  for (let attempt = 0; attempt < 12; attempt += 1) {
    const caller = [first, second][attempt % 2].as();
    statuses.push(
      (await caller.send('POST', '/auth/sign-in', guess, { 'X-Forwarded-For': `192.0.2.${attempt}` })).status,
    );
  }
  assert.deepEqual(statuses, [...Array(10).fill(401), 429, 429]);
});

test('events and sign-outs reach sockets on the other process', async () => {
  const login = await signUp('roamer');
  const socket = await second.connect(login);
  await first.as(login).post('/boxes', { name: 'Two Doors', timeZone: 'UTC' });
  assert.equal((await socket.next('changed')).subject, 'me');
  await first.as().post('/auth/sign-out', login);
  assert.equal(await socket.closed, 'io server disconnect');
});

test('a stop signal closes sockets, lets a request finish and exits cleanly', async () => {
  const socket = await second.connect(await signUp('listener'));
  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
  const underWay = request(`${second.url}/api/auth/sign-up`, { method: 'POST', headers });
  await once(underWay, 'continue');
  const exit = second.stop();
  await socket.closed;
  const [response] = await once(underWay.end(JSON.stringify(accountOf('latecomer'))), 'response');
  assert.equal(response.resume().statusCode, 200);
  assert.equal(await exit, 0);
});

test('mail sent while the mail server is down arrives later, and the log holds no secret', async () => {
  await Promise.all([second.stop(), first.smtp.stop()]);
  const { user } = await signUp('patient');
  await first.as().post('/auth/request-code', user);
  await first.untilLogged(/Failed task/);
  await signUp('meanwhile');

  await first.smtp.restart();
  const code = codeIn(await first.smtp.next());
  const login = await first.as().post('/auth/redeem-code', { email: user.email, code, password: PASSWORD });
  assert.equal((await first.as(login).get('/me')).user.id, user.id);

  await first.untilLogged(/"route":"\/api\/me"/);
  for (const secret of [PASSWORD, `"${code}"`, login.token, login.refreshToken, user.email]) {
    assert.equal(
      first.logged.find((line) => line.includes(secret)),
      undefined,
    );
  }
});
