import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@kettlehour/rules/time';
import { addressCode, mailedCode, signIn, unprove, unsubscribeToken } from '../../test/support/accounts.js';
import { startTestServer } from '../../test/support/server.js';
import { sendNotice } from '../services/notices.js';

const server = await startTestServer();
after(server.stop);
const { stranger, clock } = server;

const WRONG_CODE = { status: 403, code: 'wrong_code' };
const newAddress = () => `${randomUUID()}@example.com`;
const confirm = (person, email, code) => person.post('/me/email/confirm', { email, code });
const askToMove = (person, email, password = person.password) =>
  person.post('/me/email/request-change', { email, password });
const move = async (person, email) => confirm(person, email, await addressCode(server, person, email));
const mailTo = async (email) => {
  await server.runDueJobs();
  return server.mail.filter(({ to }) => to === email);
};

test('a code confirms my address, and my password and devices stay', async () => {
  const person = await server.signUp();
  await unprove(server, person);
  const tablet = await signIn(server, person);
  assert.equal(tablet.user.emailProved, false);
  const socket = await server.connect(tablet);

  const code = await addressCode(server, person);
  assert.equal((await confirm(person, person.email, code)).emailProved, true);
  assert.equal((await socket.next('changed')).subject, 'me');
  assert.equal((await tablet.get('/me')).user.emailProved, true);
  await signIn(server, person);
  await assert.rejects(confirm(person, person.email, code), WRONG_CODE);
  assert.equal((await mailTo(person.email)).length, 1);
});

test('an address changes only with the password and the code, and the old one is told once', async () => {
  const [person, email] = [await server.signUp(), newAddress()];
  await assert.rejects(askToMove(person, email, 'a guess'), { status: 403, code: 'wrong_password' });
  assert.deepEqual(await mailTo(email), []);

  const code = await addressCode(server, person, email);
  await assert.rejects(signIn(server, { ...person, email }), { status: 401 });
  const send = () => person.post('/me/email/confirm', { email: email.toUpperCase(), code }, { 'Idempotency-Key': 'a' });
  assert.deepEqual([(await send()).email, (await send()).email], [email, email]);
  await signIn(server, { ...person, email });
  await assert.rejects(signIn(server, person), { status: 401 });

  const [notice, ...more] = await mailTo(person.email);
  assert.deepEqual([notice.subject, more], ['Your Kettlehour address has changed', []]);
  assert.equal(notice.text.includes(email), false);
  assert.equal(await server.db.run`SELECT FROM former_emails`, 0);
});

test('an old address that has had its ten mails is told the next day', async () => {
  const { box, member } = await server.createGym();
  await unprove(server, member);
  const data = { type: 'WOD', start: clock.now() };
  const notice = { userIds: [member.id], boxId: box.id, kind: 'class_cancelled', data };
  await server.write((tx) => Promise.all(Array.from({ length: 10 }, () => sendNotice(tx, notice))));
  await move(member, newAddress());
  assert.equal((await mailTo(member.email)).length, 10);

  clock.advance(DAY_MS);
  assert.equal((await mailTo(member.email))[10].subject, 'Your Kettlehour address has changed');
});

test('a taken address answers like a free one, gets no code, and keeps its account', async () => {
  const [person, owner] = [await server.signUp(), await server.signUp()];
  await unprove(server, owner);
  assert.deepEqual(await askToMove(person, owner.email), { email: owner.email });
  const [note] = await mailTo(owner.email);
  assert.doesNotMatch(note.text, new RegExp(`\\d{6}|${person.email}`));

  for (const code of [await mailedCode(server, owner.email), await addressCode(server, owner)])
    await assert.rejects(confirm(person, owner.email, code), WRONG_CODE);
  assert.equal((await signIn(server, owner)).user.id, owner.id);
});

test('an address that is taken while its code is on the way stays with whoever took it', async () => {
  const [person, email] = [await server.signUp(), newAddress()];
  const code = await addressCode(server, person, email);
  await server.signUp('Quicker', email);
  await assert.rejects(confirm(person, email, code), { status: 409, code: 'email_taken' });
  assert.equal((await person.get('/me')).user.email, person.email);
});

test('a code proves only the address that it was sent to, and signs nobody in', async () => {
  const [person, mine, theirs] = [await server.signUp(), newAddress(), newAddress()];
  const code = await addressCode(server, person, mine);
  for (const email of [theirs, person.email]) await assert.rejects(confirm(person, email, code), WRONG_CODE);
  await assert.rejects(stranger.post('/auth/redeem-code', { email: person.email, code }), { status: 401 });
  await askToMove(person, theirs);
  for (const email of [theirs, mine]) await assert.rejects(confirm(person, email, code), WRONG_CODE);
});

test('a code lasts 15 minutes and five tries, and ends with the password that asked for it', async () => {
  const spoilers = [
    () => clock.advance(15 * MINUTE_MS),
    (person, email, code) => {
      const miss = () => assert.rejects(confirm(person, email, code === '000000' ? '000001' : '000000'), WRONG_CODE);
      return Promise.all(Array.from({ length: 5 }, miss));
    },
    ({ post, password }) => post('/me/change-password', { currentPassword: password, password: 'a new password' }),
  ];
  for (const spoil of spoilers) {
    const [person, email] = [await server.signUp(), newAddress()];
    const code = await addressCode(server, person, email);
    await spoil(person, email, code);
    await assert.rejects(confirm(person, email, code), WRONG_CODE);
  }
});

test('the sign-in code and the links that the old address holds stop working', async () => {
  const [person, email] = [await server.signUp(), newAddress()];
  const [code, token] = [await mailedCode(server, person.email), await unsubscribeToken(server, person)];
  await move(person, email);
  await assert.rejects(stranger.post('/auth/redeem-code', { email, code }), { status: 401 });
  assert.match(await stranger.post(`/unsubscribe/${token}/waitlist`), /no longer works/);
  assert.equal((await person.get('/me/notification-prefs')).waitlist, true);
});

test('an account asks for five codes in 15 minutes, and an address gets five from anyone', async () => {
  const [person, target] = [await server.signUp(), newAddress()];
  for (let count = 0; count < 5; count += 1) {
    await askToMove(person, newAddress());
    await (count % 2
      ? stranger.post('/auth/request-code', { email: target })
      : askToMove(await server.signUp(), target));
  }
  await assert.rejects(askToMove(person, newAddress()), { status: 429 });
  await assert.rejects(askToMove(await server.signUp(), target), { status: 429 });
});

test('no code is sent once its request is 15 minutes old', async () => {
  const person = await server.signUp();
  await Promise.all([person.post('/me/email/request-code'), stranger.post('/auth/request-code', person)]);
  clock.advance(15 * MINUTE_MS);
  assert.deepEqual(await mailTo(person.email), []);
});
