import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { signIn } from '../../test/support/accounts.js';
import { createClient } from '../../test/support/client.js';
import { startTestServer } from '../../test/support/server.js';
import { networkOf } from '../limits.js';

const server = await startTestServer({ settings: { trustedProxies: 1 } });
after(server.stop);
const { stranger } = server;

const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));
const countOf = (replies, status) => replies.filter((reply) => reply.status === status).length;
const signInFrom = (forwardedFor, email, password) =>
  stranger.send('POST', '/auth/sign-in', { email, password }, { 'X-Forwarded-For': forwardedFor });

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

test('right passwords are not counted', async () => {
  const person = await server.signUp();
  for (let visit = 0; visit < 12; visit += 1) assert.equal((await signIn(server, person)).user.id, person.id);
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
