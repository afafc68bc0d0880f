import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { Server } from 'socket.io';
import { startTestServer } from '../../test/support/server.js';
import { until } from '../../test/support/until.js';
import { createPool } from '../database/pool.js';
import { createSharedAdapter } from '../realtime/adapter.js';

const server = await startTestServer();
after(server.stop);

const announce = (audience, word) => server.write((tx) => tx.announce(audience, 'word', word));

const gymWithClass = async () => {
  const gym = await server.createGym();
  const fields = { type: 'WOD', coachId: gym.coach.id, start: '2027-03-02T18:00:00Z', durationMin: 60, capacity: 12 };
  return { ...gym, session: await gym.admin.post(`/boxes/${gym.box.id}/classes`, fields) };
};

const inRooms = async ({ box, session }, person) => {
  const socket = await server.connect(person);
  const answers = await Promise.all([socket.ask('box:join', box.id), socket.ask('class:join', session.id)]);
  return { ...socket, answers };
};

/** The first word that a socket hears when its box, its class and then its person are each told one. */
const firstWord = async ({ box, session }, person, socket) => {
  await announce({ box: box.id }, 'box');
  await announce({ class: session.id }, 'class');
  await announce({ user: person.id }, 'person');
  return socket.next('word');
};

test('a wrong token is refused with its reason', async () => {
  await assert.rejects(server.connect({ token: 'wrong' }), {
    data: { code: 'signed_out', message: 'Sign in to continue' },
  });
});

test('a member hears their box, their class and what is meant for them', async () => {
  const gym = await gymWithClass();
  const socket = await inRooms(gym, gym.member);
  assert.deepEqual(socket.answers, [{ ok: true }, { ok: true }]);
  const words = [await firstWord(gym, gym.member, socket), await socket.next('word'), await socket.next('word')];
  assert.deepEqual(words.sort(), ['box', 'class', 'person']);
});

test("a write's answer and its events carry one mark, and a replay carries none", async () => {
  const gym = await gymWithClass();
  const socket = await inRooms(gym, gym.member);
  const path = `/boxes/${gym.box.id}/closures`;
  const close = (date) =>
    gym.admin.send('POST', path, { from: date, to: date, reason: 'Repairs' }, { 'Idempotency-Key': date });
  const marks = [];
  for (const date of ['2027-03-08', '2027-03-09', '2027-03-09'])
    marks.push((await close(date)).headers.get('Commit-Mark'));

  const [process, count] = marks[0].split(':');
  assert.deepEqual(marks, [marks[0], `${process}:${Number(count) + 1}`, null]);
  await until(() => socket.heard.some(({ payload, mark }) => payload.subject === 'closures' && mark === marks[1]));
});

test("another box's admin is not let in", async () => {
  const [gym, { admin }] = await Promise.all([gymWithClass(), server.createGym()]);
  const socket = await inRooms(gym, admin);
  assert.deepEqual(
    socket.answers.map(({ error }) => error.code),
    ['not_found', 'not_found'],
  );
  assert.equal(await firstWord(gym, admin, socket), 'person');
});

test('a leave sent right behind a join holds', async () => {
  const gym = await gymWithClass();
  const socket = await server.connect(gym.member);
  await Promise.all([socket.ask('box:join', gym.box.id), socket.ask('box:leave', gym.box.id)]);
  assert.equal(await firstWord(gym, gym.member, socket), 'person');
});

test('someone who leaves the box is put out of its rooms', async () => {
  const gym = await gymWithClass();
  const socket = await inRooms(gym, gym.member);
  await gym.member.post(`/boxes/${gym.box.id}/leave`);
  assert.equal(await firstWord(gym, gym.member, socket), 'person');
});

test('an empty audience is nobody', async () => {
  const person = await server.signUp();
  const socket = await server.connect(person);
  await announce({ user: [], box: undefined }, 'nobody');
  await announce({ user: person.id }, 'person');
  assert.equal(await socket.next('word'), 'person');
});

test('a burst of availability is thinned to its newest', async () => {
  const person = await server.signUp();
  const socket = await server.connect(person);
  await server.write((tx) => {
    for (const version of [1, 2, 5, 3, 4])
      tx.announce({ user: person.id }, 'availability', { sessionId: 'a', version });
  });
  await announce({ user: person.id }, 'over');
  await socket.next('word');
  assert.equal((await socket.next('availability')).version, 5);
  assert.equal(socket.heard.length, 2);
});

test("another process's events arrive at every size round the limit of NOTIFY", async (t) => {
  const person = await server.signUp();
  const socket = await server.connect(person);
  const pool = createPool({ databaseUrl: server.databaseUrl, poolSize: 2 }, console);
  const other = new Server({ adapter: createSharedAdapter(pool, console, () => {}) });
  t.after(() => Promise.all([other.sockets.adapter.close(), pool.end()]));
  const words = Array.from({ length: 200 }, (_, index) => 'x'.repeat(8000 - index));
  for (const word of words) other.serverSideEmit('events', JSON.stringify([[[`user:${person.id}`], 'word', word]]));

  for (const word of words) assert.equal(await socket.next('word', (heard) => heard === word), word);
});

test('a large event does not stay in the database', async () => {
  await server.db.run`INSERT INTO socket_io_attachments (created_at, payload) VALUES (now() - interval '5 s', 'Mia')`;
  await until(async () => (await server.db.run`SELECT FROM socket_io_attachments`) === 0);
});
