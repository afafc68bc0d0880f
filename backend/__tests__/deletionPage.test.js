import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MINUTE_MS } from '@kettlehour/rules/time';
import { addressCode, codeIn, mailedCode, signIn } from '../../test/support/accounts.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);
const { db, clock, stranger } = server;

const DELETED = [200, 'Your account is deleted'];
const WRONG_CODE = [403, 'Enter your code'];
const ONE_MORE_STEP = [409, 'One more step'];

/** Follows redirects, as a browser does. */
const open = async (path, form) => {
  const response = await fetch(new URL(path, server.url), form && { method: 'POST', body: new URLSearchParams(form) });
  const html = await response.text();
  return {
    url: response.url,
    headers: response.headers,
    html,
    shows: [response.status, /<h1>(.*)<\/h1>/.exec(html)[1]],
  };
};

const mailTo = (email) => server.mail.filter(({ to }) => to === email);
const exists = async ({ id }) => (await db.run`SELECT FROM users WHERE id = ${id}`) === 1;
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

const ask = async (email, fields) => {
  const page = await open('/delete-account', { email, requestId: randomUUID(), ...fields });
  await server.runDueJobs();
  return page;
};

const begin = async ({ email }) => {
  const { url } = await ask(email);
  const code = codeIn(mailTo(email).at(-1));
  return { url, code, confirm: (fields) => open(url, { code, ...fields }) };
};

test('a mailed code deletes the account, however the address and the code are typed', async () => {
  const { box, admin } = await server.createGym();
  const person = await server.signUp('Ida Berg', 'ida@example.com');
  await server.join(box, person);
  const { refreshToken } = await signIn(server, person);

  const { url } = await ask(' IDA@Example.com ');
  const [mail] = mailTo(person.email);
  assert.equal(mail.subject, 'Your code to delete your Kettlehour account');
  assert.ok(await exists(person));
  assert.doesNotMatch(url, /ida/i);

  assert.deepEqual((await open(url, { code: codeIn(mail).replace(/^.../, ' $& - ') })).shows, DELETED);
  assert.equal(await exists(person), false);
  assert.doesNotMatch(JSON.stringify(await admin.get(`/boxes/${box.id}/members`)), /Ida Berg/);
  await assert.rejects(stranger.post('/auth/refresh', { refreshToken }), { message: /has been deleted/ });
  assert.equal(await db.run`SELECT FROM deletion_requests WHERE email = ${person.email}`, 0);
});

test('an address with no account gets the same pages, and no mail', async () => {
  const pagesFor = async (email) => {
    const asked = await ask(email);
    const guessed = await open(asked.url, { code: otherThan(mailTo(email).map(codeIn)[0]) });
    return [asked, guessed].map(({ shows, html }) => [shows, html.replaceAll(/[\da-f-]{36}/g, '')]);
  };
  const unknown = `${randomUUID()}@example.com`;
  const pages = await pagesFor(unknown);
  assert.deepEqual(pages[1][0], WRONG_CODE);
  assert.deepEqual(await pagesFor((await server.createGym()).admin.email), pages);
  assert.deepEqual(mailTo(unknown), []);
});

test("someone else's request for the address does not show that it was deleted", async () => {
  const person = await server.signUp();
  const watching = await ask(person.email);
  assert.deepEqual((await (await begin(person)).confirm()).shows, DELETED);
  assert.deepEqual((await open(watching.url)).shows, watching.shows);
});

test('forms sent twice and reloads send one code, and all end on the same page', async () => {
  const { member } = await server.createGym();
  const form = { requestId: randomUUID() };
  const { url } = await ask(member.email, form);
  assert.equal((await ask(member.email, form)).url, url);
  assert.deepEqual((await open(url)).shows, [200, 'Enter your code']);
  assert.equal(mailTo(member.email).length, 1);

  const confirm = () => open(url, { code: codeIn(mailTo(member.email)[0]) });
  const pages = [...(await Promise.all([confirm(), confirm(), confirm()])), await open(url)];
  const returned = await server.signUp('Mia Tanaka', member.email);
  for (const { shows } of [...pages, await confirm()]) assert.deepEqual(shows, DELETED);
  assert.ok(await exists(returned));
});

test('going back to the form sends a code to a corrected address, or again after a minute', async () => {
  const { email } = await server.signUp();
  const form = { requestId: randomUUID() };
  await ask(`x${email}`, form);
  await ask(email, form);
  clock.advance(MINUTE_MS);
  const { url } = await ask(email, form);
  assert.equal(mailTo(email).length, 2);
  assert.deepEqual((await open(url, { code: codeIn(mailTo(email)[1]) })).shows, DELETED);
});

test('a code serves only its own purpose and account, and replaces no other', async () => {
  const [person, other] = [await server.signUp(), await server.signUp()];
  const { email } = person;
  const [signInCode, emailCode] = [await mailedCode(server, email), await addressCode(server, person)];
  const { code, confirm } = await begin(person);

  for (const wrong of [signInCode, emailCode, (await begin(other)).code]) {
    assert.deepEqual((await confirm({ code: wrong })).shows, WRONG_CODE);
  }
  await assert.rejects(stranger.post('/auth/redeem-code', { email, code }), { code: 'wrong_code' });
  await assert.rejects(person.post('/me/email/confirm', { email, code }), { code: 'wrong_code' });

  await stranger.post('/auth/redeem-code', { email, code: signInCode });
  assert.deepEqual((await confirm()).shows, DELETED);
});

test('a code ends after 15 minutes, five wrong tries, a newer code or a change of address', async () => {
  const endings = [
    () => clock.advance(15 * MINUTE_MS),
    async (_person, { code, confirm }) => {
      for (let tries = 0; tries < 5; tries += 1) await confirm({ code: otherThan(code) });
    },
    (person) => ask(person.email),
    async (person) => {
      const email = `new-${person.email}`;
      await person.post('/me/email/confirm', { email, code: await addressCode(server, person, email) });
    },
  ];
  for (const end of endings) {
    const person = await server.signUp();
    const request = await begin(person);
    await end(person, request);
    assert.deepEqual((await request.confirm()).shows, WRONG_CODE);
    assert.ok(await exists(person));
  }
});

test('it shares the limit on mailed codes, and the last code still works', async () => {
  const person = await server.signUp();
  for (let count = 0; count < 4; count += 1) await mailedCode(server, person.email);
  const { url, confirm } = await begin(person);

  assert.deepEqual((await ask(person.email)).shows, [429, 'Delete your account']);
  const again = await ask(person.email, { formerId: url.split('/').at(-1) });
  assert.deepEqual(again.shows, [429, 'Enter your code']);
  assert.match(again.html, /Too many tries\. Try again in 15 minutes/);
  assert.ok(again.headers.has('Retry-After'));
  assert.equal(mailTo(person.email).length, 5);
  assert.deepEqual((await confirm()).shows, DELETED);
});

test("it shares the day's limit on wrong codes", async () => {
  const person = await server.signUp();
  const { code, confirm } = await begin(person);
  for (let tries = 0; tries < 30; tries += 1) await confirm({ code: otherThan(code) });
  assert.deepEqual((await (await begin(person)).confirm()).shows, [429, 'Enter your code']);
  await assert.rejects(stranger.post('/auth/redeem-code', { email: person.email, code }), { status: 429 });
});

test('the last admin hands over or closes each box, and nothing happens until all are settled', async () => {
  const { box, admin, coach, member } = await server.createGym();
  const garage = await server.createBox(admin, { name: 'Gårage <i>' });
  const { confirm } = await begin(admin);

  const asked = await confirm();
  assert.deepEqual(asked.shows, ONE_MORE_STEP);
  assert.match(asked.html, /only admin of Forge Fitness.*Cole Rivera.*Mia Tanaka.*only admin of Gårage &lt;i&gt;/s);
  assert.doesNotMatch(asked.html, /role="alert"|<i>/);

  const settle = (successor, name) =>
    confirm({
      [`way-${box.id}`]: 'handOver',
      [`successor-${box.id}`]: successor.id,
      [`name-${box.id}`]: box.name,
      [`way-${garage.id}`]: 'close',
      [`name-${garage.id}`]: name,
    });
  for (let tries = 0; tries < 5; tries += 1)
    assert.match((await settle(coach, 'Shed')).html, /value="Shed".*to close it/s);
  await member.post(`/boxes/${box.id}/leave`, {});
  assert.match((await settle(member, garage.name)).html, /Choose who takes over/);
  assert.equal((await admin.get('/me')).boxes.length, 2);

  assert.deepEqual((await settle(coach, ' garage <i>')).shows, DELETED);
  assert.equal((await coach.get('/me')).boxes[0].role, 'admin');
  assert.equal(await db.run`SELECT FROM boxes WHERE id = ${garage.id}`, 0);
});

test('a box that has gained an admin since the question is left open', async () => {
  const { box, admin, coach } = await server.createGym();
  const { confirm } = await begin(admin);
  assert.deepEqual((await confirm()).shows, ONE_MORE_STEP);
  await server.setRole(box, coach, 'admin');
  assert.deepEqual((await confirm({ [`way-${box.id}`]: 'close', [`name-${box.id}`]: box.name })).shows, DELETED);
  assert.equal((await coach.get('/me')).boxes[0].id, box.id);
});

test('bad input gets a page that says why, and keeps what was typed as text', async () => {
  const typo = await ask('"><b>ida');
  assert.deepEqual(typo.shows, [400, 'Delete your account']);
  assert.match(typo.html, /value="&quot;&gt;&lt;b&gt;ida".*Enter an e-mail address like/s);

  const { url, confirm } = await begin(await server.signUp());
  assert.match((await confirm({ code: '12345' })).html, /Enter the six digits/);
  for (const form of [{}, 'email=a&email=b&code=1&code=2&formerId=3', { email: 'a\0', code: '\0' }]) {
    assert.deepEqual((await open('/delete-account', form)).shows, [400, 'Delete your account']);
    assert.deepEqual((await open(url, form)).shows, [400, 'Enter your code']);
  }
  assert.deepEqual((await ask('a'.repeat(300_000))).shows, [413, 'Delete your account']);
  assert.deepEqual((await open('/delete-account/half')).shows, [404, 'That did not work']);
  assert.deepEqual((await open('/delete-account/%E0%A4%A')).shows, [400, 'That did not work']);
});

test('a request is forgotten after an hour, and its page then starts again', async () => {
  const { url, confirm } = await begin(await server.signUp());
  clock.advance(60 * MINUTE_MS);
  await server.runJob('cleanUp');
  assert.equal(await db.run`SELECT FROM deletion_requests`, 0);
  for (const { shows, html } of [await open(url), await confirm()]) {
    assert.deepEqual(shows, [404, 'Delete your account']);
    assert.match(html, /That page has expired/);
  }
});
