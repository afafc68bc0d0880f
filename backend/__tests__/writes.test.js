import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { after, test } from 'node:test';
import { ruleRefusal } from '@kettlehour/rules/refusal';
import { DAY_MS } from '@kettlehour/rules/time';
import { z } from 'zod';
import { mailedCode, signIn } from '../../test/support/accounts.js';
import { startTestServer } from '../../test/support/server.js';
import { lockForDeletion } from '../database/queries/profiles.js';
import { createLog } from '../log.js';
import { member as anyMember } from '../middleware/access.js';

const signals = new EventEmitter();

const addMark = async ({ tx, box, user, body }) => {
  const mark = await tx.one`INSERT INTO marks (box_id) VALUES (${box.id}) RETURNING id`;
  await tx.enqueue('mailSignInCode', { userId: user.id });
  tx.announce({ user: user.id }, 'marked', mark);
  if (body.ending === 'refusal') throw ruleRefusal('no', 'Not today');
  if (body.ending === 'failure') tx.sendAhead(tx.run`SELECT FROM no_such_table`);
  return mark;
};

const markRoute = {
  access: anyMember(),
  body: z.object({ ending: z.string().optional() }),
  prepare: () => void signals.emit('admitted'),
  handle: addMark,
};
const server = await startTestServer({ log: createLog('silent'), extraRoutes: { 'POST /boxes/:id/marks': markRoute } });
after(server.stop);
const { db, write, clock } = server;
await db.run`CREATE TABLE marks (id serial, box_id uuid)`;

const mark = (person, box, key, ending) =>
  person.post(`/boxes/${box.id}/marks`, { ending }, key && { 'Idempotency-Key': key });
const marksIn = (box) => db.run`SELECT FROM marks WHERE box_id = ${box.id}`;

/** Holds a box's lock until the function that it gives is called. */
const holdLock = async (box, work = (tx) => tx.run`SELECT`) => {
  const held = write(
    async (tx) => {
      await work(tx);
      signals.emit('held');
      await once(signals, 'release');
    },
    [box.id],
  );
  await once(signals, 'held');
  return () => {
    signals.emit('release');
    return held;
  };
};

test('a refused or failed write leaves no row, job or event', async () => {
  const { box, member } = await server.createGym();
  const socket = await server.connect(member);
  await assert.rejects(mark(member, box, null, 'refusal'), { status: 409, message: 'Not today' });
  await assert.rejects(mark(member, box, null, 'failure'), { status: 500, message: /^Something went wrong/ });
  const kept = await mark(member, box);
  assert.deepEqual(await socket.next('marked'), kept);
  await server.runDueJobs();
  assert.deepEqual([await marksIn(box), server.mail.length], [1, 1]);
});

test('the loser of a deadlock runs again, and is stored and announced once', async () => {
  const { box, member, coach } = await server.createGym();
  const socket = await server.connect(member);
  const bothHoldOne = Promise.all([member, coach].map(({ id }) => once(signals, id)));
  const cross = (first, second) =>
    write(async (tx) => {
      await tx.run`INSERT INTO marks (box_id) VALUES (${box.id})`;
      tx.announce({ user: member.id }, 'crossed', {});
      await lockForDeletion(tx, first.id);
      signals.emit(first.id);
      await bothHoldOne;
      await lockForDeletion(tx, second.id);
    });
  await Promise.all([cross(member, coach), cross(coach, member)]);
  await Promise.all([socket.next('crossed'), socket.next('crossed')]);
  await socket.ask('box:join', box.id);
  assert.deepEqual([await marksIn(box), socket.heard.length], [2, 2]);
});

test('copies with one key, at once or later, get the first answer and write once', async () => {
  const { box, member } = await server.createGym();
  const [first, ...rest] = await Promise.all(Array.from({ length: 8 }, () => mark(member, box, 'key')));
  for (const answer of [...rest, await mark(member, box, 'key')]) assert.deepEqual(answer, first);
  assert.equal(await marksIn(box), 1);
});

test('copies of a write that takes no lock also write once', async () => {
  const owner = await server.signUp();
  const create = () => owner.post('/boxes', { name: 'Once', timeZone: 'UTC' }, { 'Idempotency-Key': 'key' });
  const answers = await Promise.all([create(), create(), create()]);
  for (const answer of answers) assert.deepEqual((await owner.get('/me')).boxes, [answer]);
});

test('only a stored reply is marked as replayed', async () => {
  const { box, member } = await server.createGym();
  const send = () => member.send('POST', `/boxes/${box.id}/marks`, {}, { 'Idempotency-Key': 'key' });
  assert.equal((await send()).headers.get('Idempotent-Replayed'), null);
  assert.equal((await send()).headers.get('Idempotent-Replayed'), 'true');
});

test('a key belongs to one person and one path', async () => {
  const [{ box, member, coach }, other] = await Promise.all([server.createGym(), server.createGym()]);
  await server.join(other.box, member);
  await Promise.all([mark(member, box, 'key'), mark(coach, box, 'key'), mark(member, other.box, 'key')]);
  assert.deepEqual([await marksIn(box), await marksIn(other.box)], [2, 1]);
});

test("a key remembers a rule's refusal, but not a failure", async () => {
  const { box, member } = await server.createGym();
  await assert.rejects(mark(member, box, 'refused', 'refusal'), { status: 409 });
  await assert.rejects(mark(member, box, 'refused'), { status: 409, code: 'no' });
  await assert.rejects(mark(member, box, 'failed', 'failure'), { status: 500 });
  await mark(member, box, 'failed');
  assert.equal(await marksIn(box), 1);
});

test('writers of one box take turns', async () => {
  const { box } = await server.createGym({ bookingWindowDays: 0 });
  const addOne = async (tx) => {
    const { days } = await tx.one`SELECT booking_window_days AS days FROM boxes WHERE id = ${box.id}`;
    await tx.run`UPDATE boxes SET booking_window_days = ${days + 1} WHERE id = ${box.id}`;
    return days;
  };
  const seen = await Promise.all(Array.from({ length: 30 }, () => write(addOne, [box.id])));
  assert.equal(new Set(seen).size, 30);
});

test("a queue at one box leaves the pool free for another's writes", async () => {
  const [busy, calm] = await Promise.all([server.createGym(), server.createGym()]);
  const release = await holdLock(busy.box);
  const queued = Array.from({ length: 30 }, () => write((tx) => tx.run`SELECT`, [busy.box.id]));
  await mark(calm.member, calm.box);
  assert.equal(await marksIn(calm.box), 1);
  await Promise.all([release(), ...queued]);
});

test('someone removed while waiting for the lock writes nothing', async () => {
  const { box, member } = await server.createGym();
  const release = await holdLock(box, (tx) => tx.run`DELETE FROM box_members WHERE user_id = ${member.id}`);
  const refused = assert.rejects(mark(member, box), { status: 404 });
  await once(signals, 'admitted');
  await Promise.all([release(), refused]);
  assert.equal(await marksIn(box), 0);
});

test('a transaction takes no statement after its end', async () => {
  const tx = await write((open) => open);
  await assert.rejects(tx.run`SELECT`, /has ended/);
});

test('a statement first sent behind a failing one still works afterwards', async () => {
  const follower = (tx) => tx.one`SELECT 'follower' AS name`;
  const failing = write((tx) => Promise.all([tx.run`SELECT 1 / 0`, follower(tx), follower(tx)]));
  await assert.rejects(failing, /division by zero/);
  assert.deepEqual(await write(follower), { name: 'follower' });
});

test('rows come in camelCase, with dates as strings and counts as numbers', async () => {
  const row = await db.one`
    SELECT '2027-03-01'::date AS first_day, ARRAY['2027-03-01'::date] AS days, at, iso(at) AS in_json, count(*), 62.5 AS load
    FROM (SELECT '2027-03-01 06:00+01'::timestamptz AS at) one GROUP BY at`;
  const at = '2027-03-01T05:00:00.000Z';
  assert.deepEqual(row, { firstDay: '2027-03-01', days: ['2027-03-01'], at, inJson: at, count: 1, load: 62.5 });
});

test('the clean-up clears codes, keys, logins and counters once they have expired', async () => {
  const { box, member } = await server.createGym();
  await Promise.all([signIn(server, member), mailedCode(server, member.email), mark(member, box, 'key')]);
  await db.run`INSERT INTO rate_limits VALUES ('counter', 1, ${Date.parse(clock.now()) + DAY_MS})`;
  const leftAfter = async (days) => {
    clock.advance(days * DAY_MS);
    await server.runJob('cleanUp');
    return db.one`SELECT
      (SELECT count(*) FROM sign_in_codes WHERE user_id = ${member.id}) AS codes,
      (SELECT count(*) FROM idempotency_keys WHERE user_id = ${member.id}) AS keys,
      (SELECT count(*) FROM rate_limits WHERE key = 'counter') AS counters,
      (SELECT count(*) FROM logins WHERE user_id = ${member.id}) AS logins`;
  };
  assert.deepEqual(await leftAfter(0), { codes: 1, keys: 1, counters: 1, logins: 2 });
  assert.deepEqual(await leftAfter(3), { codes: 0, keys: 0, counters: 0, logins: 2 });
  assert.deepEqual(await leftAfter(180), { codes: 0, keys: 0, counters: 0, logins: 1 });
});
