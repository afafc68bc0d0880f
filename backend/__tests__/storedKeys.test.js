import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { email } from '@kettlehour/rules/inputs/fields';
import { workoutKeyOf } from '@kettlehour/rules/timer/sessions';
import { runner } from 'node-pg-migrate';
import { createTestDatabase } from '../../test/support/database.js';
import { timerSession } from '../../test/support/timerSessions.js';
import { migrate } from '../database/migrate.js';
import { createPool } from '../database/pool.js';
import { listLapsedPeople } from '../database/queries/boxPeople.js';
import { findCredentials } from '../database/queries/users.js';
import { listWorkouts } from '../database/queries/workouts.js';
import { createDb } from '../database/sql.js';
import { createLog } from '../log.js';

const log = createLog('error');
const { url: databaseUrl, drop } = await createTestDatabase();
const pool = createPool({ databaseUrl, poolSize: 3 }, log);
const db = createDb(pool);
after(() => pool.end().then(drop));

// Rows with the keys and addresses that the first release wrote.
const dir = fileURLToPath(new URL('../database/migrations', import.meta.url));
await runner({ databaseUrl, dir, direction: 'up', count: 12, migrationsTable: 'migrations', log: () => {} });
const box = await db.one`
  INSERT INTO boxes (name, time_zone, join_code, created_at) VALUES ('Forge', 'UTC', 'ABCD2345', '2025-01-01')
  RETURNING id, time_zone`;
const users = await db.all`
  INSERT INTO users (name, name_key, email, email_key, password_hash, created_at)
  SELECT *, '', '2025-01-01' FROM (VALUES
    ('Ana María Ruiz', 'anamariaruiz', 'ana@xn--mller-kva.example', 'ana@xnmllerkvaexample'),
    ('Οδυσσέας Νικολάου', 'οδυσσεαςνικολαου', 'o.n@example.com', 'on@examplecom'),
    ('Siobhán OʼBrien', 'siobhanoʼbrien', 'o.n@xn--example-.com', 'on@xnexamplecom')) person
  RETURNING id, email`;
await db.run`INSERT INTO box_members (box_id, user_id, joined_at) SELECT ${box.id}, id, created_at FROM users`;
await db.run`
  INSERT INTO workouts (box_id, title, description, search_key, format, score_type)
  VALUES (${box.id}, 'Гиря', '2,000 m row', 'гиря/2,000mrow', 'for_time', 'time')`;
const session = timerSession({ title: 'Гиря 24/16' });
await db.run`
  INSERT INTO timer_sessions (user_id, id, mode, config, at, date, elapsed_sec, title, workout_key)
  SELECT ${users[0].id}, gen_random_uuid(), mode, ${session.config}, ${session.at}, ${session.date}, 720, ${session.title}, key
  FROM (VALUES ('amrap', 'amrap/0/0/0/720/гиря24/16'), ('stopwatch', NULL)) timer (mode, key)`;
await migrate(pool, log);

test('stored people and workouts are found after the upgrade', async () => {
  for (const [search, name] of [
    ['Ruiz, Ana', 'Ana María Ruiz'],
    ['ana@müller', 'Ana María Ruiz'],
    ['ΝΙΚΟΛΑΟΥ ΟΔΥΣ', 'Οδυσσέας Νικολάου'],
    ["O'Brien", 'Siobhán OʼBrien'],
  ]) {
    const found = await listLapsedPeople(db, box, { since: '2027-01-01', withEmail: true, search }, 30);
    assert.deepEqual(
      found.map((person) => person.name),
      [name],
      search,
    );
  }
  const [{ workout }] = await listWorkouts(db, box.id, { search: '2000 m ГИРЯ' }, 30);
  assert.equal(workout.title, 'Гиря');
});

test('every stored address still leads to its own account', async () => {
  for (const user of [...users, { ...users[0], email: 'ana@müller.example' }]) {
    assert.equal((await findCredentials(db, email().parse(user.email))).id, user.id, user.email);
  }
});

test('a stored timer session is still compared with a new one of its name', async () => {
  const keys = await db.all`SELECT workout_key FROM timer_sessions ORDER BY mode`;
  assert.deepEqual(keys, [{ workoutKey: workoutKeyOf(session) }, { workoutKey: null }]);
});
