import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { forbidden } from '@kettlehour/rules/refusal';
import pg from 'pg';
import { mailedCode } from '../../test/support/accounts.js';
import { createClient } from '../../test/support/client.js';
import { photoForm } from '../../test/support/photos.js';
import { spawnServer } from '../../test/support/process.js';
import { race } from '../../test/support/race.js';
import { startTestServer } from '../../test/support/server.js';
import { createLimits, networkOf } from '../limits.js';

const server = await startTestServer();
after(server.stop);
const { stranger } = server;

const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));
const countOf = (replies, status) => replies.filter((reply) => reply.status === status).length;
const signInFrom = (forwardedFor, email, password, client = stranger) =>
  client.send('POST', '/auth/sign-in', { email, password }, { 'X-Forwarded-For': forwardedFor });

test('ten wrong passwords stop that network, whatever it claims to be, and not the owner elsewhere', async () => {
  const { email, password } = await server.signUp();
  const replies = await times(40, (index) => signInFrom(`192.0.2.${index}, 203.0.113.7`, email, 'a guess'));
  assert.deepEqual([countOf(replies, 401), countOf(replies, 429)], [10, 30]);

  const stopped = await signInFrom('203.0.113.7', email, password);
  assert.match(stopped.body.error.message, /^Too many tries\. Try again in \d+ minutes$/);
  assert.ok(Number(stopped.headers.get('Retry-After')) > 0);
  assert.equal((await signInFrom('203.0.113.8', email, password)).status, 200);
});

test('guesses at one account from many networks are stopped too', async () => {
  const { email } = await server.signUp();
  assert.equal(countOf(await times(33, (index) => signInFrom(`198.51.100.${index}`, email, 'a guess')), 429), 3);
});

test('50 right passwords at once are not counted, even after nine wrong ones', async () => {
  const { email, password } = await server.signUp();
  await times(9, () => signInFrom('203.0.113.7', email, 'a guess'));
  assert.equal(countOf(await times(50, () => signInFrom('203.0.113.7', email, password)), 200), 50);
  assert.equal((await signInFrom('203.0.113.7', email, 'a guess')).status, 401);
  assert.equal((await signInFrom('203.0.113.7', email, password)).status, 429);
});

test('a right guess that is under way while another process reaches the limit is refused', async (t) => {
  const pool = new pg.Pool({ connectionString: server.databaseUrl });
  t.after(() => pool.end());
  const [here, there] = ['here', 'there'].map((network) => createLimits(pool).forNetwork(network));
  const keys = { joinCodesPerAccount: 'someone' };
  const tenWrong = () => race(Array.from({ length: 10 }, () => there.guess(keys, () => Promise.reject(forbidden()))));
  await assert.rejects(here.guess(keys, tenWrong), { status: 429 });
});

test("a network's flood waits behind itself, and is refused past 500", async (t) => {
  const pool = new pg.Pool({ connectionString: server.databaseUrl });
  t.after(() => pool.end());
  const [flooded, other] = ['flooded', 'other'].map(createLimits(pool).forNetwork);
  let checked = 0;
  const check = async () => (checked += 1);
  const flood = race([...Array.from({ length: 500 }, () => flooded.guess({}, check)), flooded.inTurn(check)]);
  assert.ok((await other.guess({}, check)) < 10);
  assert.deepEqual((await flood).refusals, ['busy']);
  assert.equal(await flooded.inTurn(check), 502);
});

test('a password reset ends the lockout on every network, and for confirming the password', async () => {
  const person = await server.signUp();
  const { email } = person;
  await times(30, (index) => signInFrom(`198.51.100.${index % 3}`, email, 'a guess'));
  await times(30, () => person.send('DELETE', '/me', { password: 'a guess' }));
  assert.equal((await signInFrom('198.51.100.9', email, person.password)).status, 429);
  await assert.rejects(person.delete('/me', { password: person.password }), { status: 429 });

  const password = 'a brand new one';
  const { token } = await stranger.post('/auth/redeem-code', {
    email,
    code: await mailedCode(server, email),
    password,
  });
  assert.equal((await signInFrom('198.51.100.1', email, password)).status, 200);
  assert.equal((await createClient(server.url, token).send('DELETE', '/me', { password })).status, 204);
});

test('with no setting, the production server takes the address from a proxy on loopback, and 0 turns that off', async (t) => {
  for (const [TRUSTED_PROXIES, statusElsewhere] of [
    ['', 200],
    ['0', 429],
  ]) {
    const spawned = await spawnServer(server.databaseUrl, { TRUSTED_PROXIES });
    t.after(() => spawned.stop());
    const { email, password } = await server.signUp();
    await times(10, () => signInFrom('203.0.113.7', email, 'a guess', spawned.as()));
    assert.equal((await signInFrom('203.0.113.8', email, password, spawned.as())).status, statusElsewhere);
  }
});

test('an account gets 3,000 changes in five minutes, and then still reads while others still write', async () => {
  const [flooder, other] = await Promise.all([server.signUp(), server.signUp()]);
  for (let wave = 0; wave < 100; wave += 1) {
    assert.equal(countOf(await times(30, () => flooder.send('PATCH', '/me', { name: '' })), 400), 30);
  }
  const { status, headers, body } = await flooder.send('PATCH', '/me', { name: 'Flo' });
  assert.deepEqual([status, Number(headers.get('Retry-After')) <= 300], [429, true]);
  assert.match(body.error.message, /^Too many changes\. Try again in \d minutes$/);
  assert.equal((await flooder.get('/me')).user.name, flooder.name);
  assert.equal((await other.patch('/me', { name: 'Otto' })).name, 'Otto');
});

test('an account gets 30 photos and 30 exports in a quarter of an hour', async () => {
  const person = await server.signUp();
  assert.equal(countOf(await times(32, () => person.send('PUT', '/me/photo', photoForm(''))), 429), 2);
  assert.equal(countOf(await times(32, () => person.send('GET', '/me/export')), 200), 30);
});

test('an address gets five codes in a quarter of an hour, known or not', async () => {
  for (const email of [(await server.signUp()).email, 'nobody@example.com']) {
    assert.equal(countOf(await times(7, () => stranger.send('POST', '/auth/request-code', { email })), 429), 2);
  }
});

test('new codes do not buy guesses without end', async () => {
  const body = { email: (await server.signUp()).email, code: '123456' };
  assert.equal(countOf(await times(32, () => stranger.send('POST', '/auth/redeem-code', body)), 429), 2);
});

test('ten wrong join codes stop an account', async () => {
  const [{ box }, guesser] = await Promise.all([server.createGym(), server.signUp()]);
  assert.equal(countOf(await times(12, () => guesser.send('POST', '/boxes/join', { code: 'OOOOOOOO' })), 404), 10);
  await assert.rejects(guesser.post('/boxes/join', { code: box.joinCode }), { status: 429 });
});

test('300 people on one wifi sign up and join, each with a slip of the thumb', async () => {
  const { box } = await server.createGym();
  const arrive = async (email) => {
    const { token } = await stranger.post('/auth/sign-up', { name: 'New Member', email, password: 'opening day' });
    const person = createClient(server.url, token);
    await assert.rejects(person.post('/boxes/join', { code: 'OOOOOOOO' }), { status: 404 });
    assert.equal((await person.post('/boxes/join', { code: box.joinCode })).id, box.id);
  };
  for (let wave = 0; wave < 15; wave += 1) await times(20, (index) => arrive(`member.${wave}.${index}@example.com`));
});

test('a network is an IPv4 address or an IPv6 /64', () => {
  assert.equal(networkOf('::ffff:203.0.113.7'), '203.0.113.7');
  assert.equal(networkOf('2001:db8:1:2::1'), networkOf('2001:DB8:1:2:ffff::9'));
  assert.notEqual(networkOf('2001:db8:1:2::1'), networkOf('2001:db8:1:3::1'));
  assert.equal(networkOf('not an address'), networkOf(undefined));
});
