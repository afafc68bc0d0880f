import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { writeNote } from '../../test/support/coaching.js';
import { fillLogs } from '../../test/support/fullLogs.js';
import { createPlan, grantPlan, requestPlan } from '../../test/support/memberships.js';
import { logEntry, logReading } from '../../test/support/progress.js';
import { race } from '../../test/support/race.js';
import { startTestServer } from '../../test/support/server.js';
import { saveSession, timerSession } from '../../test/support/timerSessions.js';

const server = await startTestServer();
after(server.stop);
const { db } = server;

const full = (message) => ({ status: 409, code: 'quota_reached', message });

test('a box has 500 plans, even when the last are added at once', async () => {
  const gym = await server.createGym();
  await db.run`
    INSERT INTO plans (box_id, name, price_minor, currency, duration_days)
    SELECT ${gym.box.id}, 'Monthly', 100, 'EUR', 30 FROM generate_series(1, 498)`;
  const { answers, refusals } = await race([1, 2, 3].map(() => createPlan(gym)));
  assert.deepEqual(refusals, ['quota_reached']);
  await gym.admin.delete(`/plans/${answers[0].id}`);
  assert.ok(await createPlan(gym));
});

test('notes from before their quota can still be edited, and other athletes get new ones', async () => {
  const gym = await server.createGym();
  const { box, admin, coach, member } = gym;
  const { id } = await writeNote(gym, coach, member, 'Sore wrist');
  await db.run`
    INSERT INTO coach_notes (id, box_id, athlete_id, text, at)
    SELECT gen_random_uuid(), ${box.id}, ${member.id}, 'Fine', now() FROM generate_series(1, 600)`;
  await assert.rejects(writeNote(gym, coach, member, 'One more'), full(/500 notes/));
  assert.equal((await writeNote(gym, coach, member, 'Healed', id)).text, 'Healed');
  assert.ok(await writeNote(gym, coach, admin, 'New'));
});

test('a member has 20 waiting requests and 5,000 memberships', async () => {
  const gym = await server.createGym();
  await Promise.all(Array.from({ length: 20 }, () => requestPlan(gym, gym.member)));
  await assert.rejects(requestPlan(gym, gym.member), full(/20 requests/));
  await db.run`
    INSERT INTO memberships (box_id, user_id, plan_id, name, price_minor, currency, status, start_date, created_at)
    SELECT ${gym.box.id}, ${gym.member.id}, ${(await createPlan(gym)).id}, 'Old', 0, 'EUR', 'expired', '2020-01-01', now()
    FROM generate_series(1, 4980)`;
  await assert.rejects(grantPlan(gym, gym.member), full(/5,000 memberships/));
});

test('an account has 100 boxes', async () => {
  const [person, { box }] = await Promise.all([server.signUp(), server.createGym()]);
  const [own] = await Promise.all(Array.from({ length: 100 }, () => server.createBox(person)));
  await assert.rejects(person.post('/boxes', { name: 'Another', timeZone: 'UTC' }), full(/100 boxes/));
  await assert.rejects(person.post('/boxes/join', { code: box.joinCode }), full(/100 boxes/));
  assert.equal((await person.post('/boxes/join', { code: own.joinCode })).id, own.id);
});

test('a box has 20,000 people', async () => {
  const [person, { box }] = await Promise.all([server.signUp(), server.createGym()]);
  await db.run`
    WITH crowd AS (
      INSERT INTO users (email, name, name_key, email_key, password_hash, created_at)
      SELECT n || '@example.com', 'Sam', '', '', '', now() FROM generate_series(1, 19997) n RETURNING id)
    INSERT INTO box_members (box_id, user_id, joined_at) SELECT ${box.id}, id, now() FROM crowd`;
  await assert.rejects(person.post('/boxes/join', { code: box.joinCode }), full(/20,000 people/));
});

test('full logs take edits, and nothing new', async () => {
  const person = await server.signUp();
  await fillLogs(db, person.id);
  const { refusals } = await race([saveSession(person, timerSession()), logEntry(person), logReading(person)]);
  assert.deepEqual(refusals, ['log_full', 'log_full', 'log_full']);
  const [{ id }] = (await person.get('/timer-sessions')).items;
  assert.equal((await person.put(`/timer-sessions/${id}`, timerSession({ title: 'Cindy' }))).title, 'Cindy');
});
