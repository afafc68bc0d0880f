import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@kettlehour/rules/time';
import { signIn } from '../../test/support/accounts.js';
import { createClient } from '../../test/support/client.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);
const { stranger, clock, db } = server;

const refresh = ({ refreshToken }) => stranger.post('/auth/refresh', { refreshToken });
const me = ({ token }) => createClient(server.url, token).get('/me');
const newDevice = async () => signIn(server, await server.signUp());
const SIGNED_OUT = { status: 401, code: 'signed_out' };

test('sign-up tidies the name and address, and signs in', async () => {
  const login = await stranger.post('/auth/sign-up', {
    name: '  Zoë   Ng ',
    email: ' Zoe@Example.COM ',
    password: 'kettle bells',
  });
  const { id, ...user } = login.user;
  assert.deepEqual(user, {
    name: 'Zoë Ng',
    email: 'zoe@example.com',
    emailProved: false,
    photoUrl: null,
    weightUnit: 'kg',
    clock: '24h',
    dateOrder: 'day_first',
    createdAt: clock.now(),
  });
  assert.deepEqual(await me(login), { user: login.user, boxes: [] });
  assert.equal((await signIn(server, { email: 'ZOE@example.com ', password: 'kettle bells' })).user.id, id);
});

test('of simultaneous sign-ups with one address, one succeeds', async () => {
  const body = { name: 'Twin', email: 'twin@example.com', password: 'kettle bells' };
  const replies = await Promise.all([1, 2, 3].map(() => stranger.send('POST', '/auth/sign-up', body)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409]);
  assert.match(replies.find(({ status }) => status === 409).body.error.fields.email, /has an account/);
});

test('sign-up names each wrong field', async () => {
  await assert.rejects(stranger.post('/auth/sign-up', { name: ' ', email: 'zoe@', password: 'short' }), {
    status: 400,
    fields: {
      name: 'Enter your name',
      email: 'Enter an e-mail address like name@example.com',
      password: 'Use at least 8 characters',
    },
  });
});

test('a password matches however its accents were composed', async () => {
  const account = { name: 'René', email: 'rene@example.com', password: 'crème brûlée' };
  const { user } = await stranger.post('/auth/sign-up', account);
  assert.equal((await signIn(server, { ...account, password: account.password.normalize('NFD') })).user.id, user.id);
});

test('a wrong password and an unknown address get the same refusal', async () => {
  const { email } = await server.signUp();
  const wrong = await stranger.send('POST', '/auth/sign-in', { email, password: 'not this one' });
  const unknown = await stranger.send('POST', '/auth/sign-in', {
    email: 'nobody@example.com',
    password: 'not this one',
  });
  assert.equal(wrong.status, 401);
  assert.deepEqual([unknown.status, unknown.body], [wrong.status, wrong.body]);
});

test('passwords and tokens are stored hashed', async () => {
  const { token, refreshToken, user } = await newDevice();
  const stored = await db.one`
    SELECT u.password_hash FROM users u JOIN logins l ON l.user_id = u.id JOIN login_tokens t ON t.login_id = l.id
    WHERE u.id = ${user.id} AND t.token_hash = sha256(${token}) AND t.refresh_hash = sha256(${refreshToken})`;
  assert.match(stored.passwordHash, /^\$argon2id\$/);
});

test('a token lasts an hour, and a refresh replaces it', async () => {
  const device = await newDevice();
  clock.advance(59 * MINUTE_MS);
  await me(device);
  clock.advance(MINUTE_MS);
  await assert.rejects(me(device), SIGNED_OUT);
  assert.equal((await me(await refresh(device))).user.id, device.user.id);
});

test('neither token does the work of the other', async () => {
  const { token, refreshToken } = await newDevice();
  await assert.rejects(me({ token: refreshToken }), SIGNED_OUT);
  await assert.rejects(refresh({ refreshToken: token }), SIGNED_OUT);
});

test('a refresh whose reply was lost can be repeated until its successor is used', async () => {
  const device = await newDevice();
  const lost = await refresh(device);
  clock.advance(15_000);
  const received = await refresh(device);
  await me(received);
  const next = await refresh(received);
  await assert.rejects(refresh(device), SIGNED_OUT);
  await assert.rejects(refresh(lost), SIGNED_OUT);
  assert.equal((await me(next)).user.id, device.user.id);
});

test('five refreshes at once all give working tokens', async () => {
  const device = await newDevice();
  const answers = await Promise.all([1, 2, 3, 4, 5].map(() => refresh(device).then(me)));
  assert.deepEqual(new Set(answers.map(({ user }) => user.id)), new Set([device.user.id]));
});

test('a login ends after 180 days without use', async () => {
  const [used, idle] = [await newDevice(), await newDevice()];
  clock.advance(179 * DAY_MS);
  const renewed = await refresh(used);
  clock.advance(DAY_MS);
  await assert.rejects(refresh(idle), SIGNED_OUT);
  await me(await refresh(renewed));
});

test('sign-out ends that device and its socket, and no other', async () => {
  const person = await server.signUp();
  const phone = await signIn(server, person);
  const socket = await server.connect(phone);
  await stranger.post('/auth/sign-out', { refreshToken: phone.refreshToken });
  assert.equal(await socket.closed, 'io server disconnect');
  await assert.rejects(me(phone), SIGNED_OUT);
  await assert.rejects(refresh(phone), SIGNED_OUT);
  await me(person);
  await stranger.post('/auth/sign-out', { refreshToken: phone.refreshToken });
});

test('a new password needs the current one and signs out the other devices', async () => {
  const person = await server.signUp();
  const tablet = await signIn(server, person);
  const change = (currentPassword) =>
    person.post('/me/change-password', { currentPassword, password: 'a new password' });
  await assert.rejects(change('a guess'), { status: 403, fields: { currentPassword: 'That password is not right' } });
  await me(tablet);

  await change(person.password);
  await me(person);
  await assert.rejects(refresh(tablet), SIGNED_OUT);
  await assert.rejects(signIn(server, person), { status: 401 });
  await signIn(server, { ...person, password: 'a new password' });
});

test('a device that was signed out from elsewhere learns why', async () => {
  const person = await server.signUp();
  const tablet = await signIn(server, person);
  const password = 'a new password';
  await person.post('/me/change-password', { currentPassword: person.password, password });
  const phone = await signIn(server, { ...person, password });
  await person.delete('/me', { password });
  await assert.rejects(refresh(tablet), { ...SIGNED_OUT, message: /password was changed/ });
  await assert.rejects(refresh(phone), { ...SIGNED_OUT, message: /has been deleted/ });

  clock.advance(181 * DAY_MS);
  await server.runJob('cleanUp');
  await assert.rejects(refresh(tablet), { ...SIGNED_OUT, message: /has expired/ });
});

test('a repeated password change does not call the old password wrong', async () => {
  const person = await server.signUp();
  const change = { currentPassword: person.password, password: 'a new password' };
  await person.post('/me/change-password', change);
  assert.equal((await person.send('POST', '/me/change-password', change)).status, 204);
  await signIn(server, { ...person, password: change.password });
});
