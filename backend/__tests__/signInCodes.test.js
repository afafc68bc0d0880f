import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE_MS } from '@kettlehour/rules/time';
import { mailedCode, signIn } from '../../test/support/accounts.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);
const { stranger, clock } = server;

const WRONG_CODE = { status: 401, code: 'wrong_code' };
const redeem = (email, code, password) => stranger.post('/auth/redeem-code', { email, code, password });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

const personWithCode = async () => {
  const person = await server.signUp();
  return { ...person, code: await mailedCode(server, person.email) };
};

test('a code signs in once, however it is spaced, and is stored hashed', async () => {
  const { id, email, code, get } = await personWithCode();
  const stored = await server.db.one`SELECT code_hash FROM sign_in_codes WHERE user_id = ${id}`;
  assert.match(stored.codeHash, /^\$argon2id\$/);
  const outcomes = await Promise.allSettled([1, 2].map(() => redeem(email, ` ${code.slice(0, 3)} ${code.slice(3)}`)));
  assert.deepEqual(
    outcomes.flatMap(({ value }) => value?.user.id ?? []),
    [id],
  );
  await assert.rejects(redeem(email, code), WRONG_CODE);
  await get('/me');
});

test('a code lasts 15 minutes', async () => {
  const [early, late] = [await personWithCode(), await personWithCode()];
  clock.advance(15 * MINUTE_MS - 1);
  await redeem(early.email, early.code);
  clock.advance(1);
  await assert.rejects(redeem(late.email, late.code), WRONG_CODE);
});

test('a code allows five tries, also when they come at once', async () => {
  const afterMisses = async (count) => {
    const { email, code } = await personWithCode();
    await Promise.all(Array.from({ length: count }, () => assert.rejects(redeem(email, otherThan(code)), WRONG_CODE)));
    return redeem(email, code);
  };
  await afterMisses(4);
  await assert.rejects(afterMisses(5), WRONG_CODE);
});

test('an unknown address gets the same replies and no mail', async () => {
  const { email } = await server.signUp();
  const request = (address) => stranger.post('/auth/request-code', { email: address });
  assert.deepEqual(await request('nobody@example.com'), await request(email));
  server.mail.length = 0;
  await server.runDueJobs();
  assert.deepEqual(
    server.mail.map(({ to }) => to),
    [email],
  );
  await assert.rejects(redeem('nobody@example.com', '123456'), WRONG_CODE);
});

test('a code with a password resets it and signs out every device', async () => {
  const person = await personWithCode();
  const socket = await server.connect(person);
  await redeem(person.email, person.code, 'a new password');
  assert.equal(await socket.closed, 'io server disconnect');
  await assert.rejects(person.get('/me'), { status: 401 });
  await assert.rejects(signIn(server, person), { status: 401 });
  await signIn(server, { ...person, password: 'a new password' });
});

test('the first code asks for a password, and puts out whoever signed up with that address', async () => {
  const squatter = { name: 'Not Lena', email: 'lena@example.com', password: 'taken first' };
  const { refreshToken } = await stranger.post('/auth/sign-up', squatter);
  const code = await mailedCode(server, squatter.email);
  await assert.rejects(redeem(squatter.email, otherThan(code)), WRONG_CODE);
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await assert.rejects(redeem(squatter.email, code), { status: 409, code: 'password_required' });
  }

  await redeem(squatter.email, code, 'mine after all');
  await assert.rejects(stranger.post('/auth/refresh', { refreshToken }), { status: 401 });
  await assert.rejects(signIn(server, squatter), { status: 401 });
  await redeem(squatter.email, await mailedCode(server, squatter.email));
});
