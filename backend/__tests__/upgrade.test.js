import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { anyScoreInput } from '@kettlehour/rules/inputs/results';
import { addDays } from '@kettlehour/rules/time';
import { queryOnce } from '../../dev/postgres.js';
import { addPerson, merge } from '../../test/support/addedPeople.js';
import { at, readSchedule } from '../../test/support/classes.js';
import { createClient } from '../../test/support/client.js';
import { closeDays, reopen } from '../../test/support/closures.js';
import { PASSWORD } from '../../test/support/people.js';
import { findMovement } from '../../test/support/progress.js';
import {
  readFixture,
  RELEASED_ANSWERS,
  RELEASED_PHONE,
  releasedClock,
  restoreReleased,
} from '../../test/support/released.js';
import { startTestServer } from '../../test/support/server.js';
import { syncRecords } from '../services/records.js';

const countRows = async (url) => {
  const tables = await queryOnce(url, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const names = [...tables.map(({ tablename }) => tablename), 'graphile_worker.jobs'];
  const counts = names.map((name) => `(SELECT count(*)::int FROM ${name}) AS "${name}"`);
  return (await queryOnce(url, `SELECT ${counts.join()}`))[0];
};

let releasedCounts;
const restore = async (url) => {
  await restoreReleased(url);
  releasedCounts = await countRows(url);
};
const server = await startTestServer({ clock: releasedClock(), restore });
after(server.stop);

const signIn = async (email, { url, stranger } = server) =>
  createClient(url, (await stranger.post('/auth/sign-in', { email, password: PASSWORD })).token);

/** `answer` without the fields that have been added since `released`. */
const withoutAdditions = (answer, released) => {
  if (!(answer instanceof Object && released instanceof Object)) return answer;
  if (Array.isArray(answer)) return answer.map((item, index) => withoutAdditions(item, released[index]));
  return Object.fromEntries(Object.keys(released).map((key) => [key, withoutAdditions(answer[key], released[key])]));
};

test('the released migrations are unchanged', () => {
  const lines = readFixture('migrations.sha256').trim().split('\n');
  assert.equal(lines.length, 12);
  for (const [checksum, name] of lines.map((line) => line.split('  '))) {
    const text = readFileSync(new URL(`../database/migrations/${name}`, import.meta.url));
    assert.equal(createHash('sha256').update(text).digest('hex'), checksum, `${name} is released: add a new migration`);
  }
});

test('every table had rows, and the migrations lose none', async () => {
  const counts = await countRows(server.databaseUrl);
  counts.pr_entries = (await server.db.one`SELECT count(*) FROM logbook_entries WHERE source = 'typed'`).count;
  for (const [table, count] of Object.entries(releasedCounts)) {
    assert.ok(count > 0 && counts[table] >= count, `${table} had ${count} rows and has ${counts[table]}`);
  }
});

test('people sign in with their passwords, and read what they read before', async () => {
  const people = {};
  for (const { email, path, answer } of RELEASED_ANSWERS.reads) {
    people[email] ??= await signIn(email);
    assert.deepEqual({ [path]: withoutAdditions(await people[email].get(path), answer) }, { [path]: answer });
  }
});

test('stored results are in the logbook under their benchmarks, with no new PR or card', async () => {
  const cole = await signIn('cole@example.com');
  const names = new Map((await cole.get('/movements')).items.map(({ id, name }) => [id, name]));
  const results = (await cole.get('/logbook')).items.filter(({ source }) => source !== 'typed');
  assert.deepEqual(
    results.map(({ source, title, movementId, scoreType }) => [source, title, names.get(movementId), scoreType]),
    [
      ['class', 'Fran', 'Fran', 'time'],
      ['solo', 'Grace', 'Grace', 'time'],
    ],
  );
  const counts = await countRows(server.databaseUrl);
  for (const table of ['scoring_prs', 'feed_items']) assert.equal(counts[table], releasedCounts[table]);
});

test('a stored result joins the benchmark that its athlete had added as their own', async (t) => {
  const withAngie = async (url) => {
    await restoreReleased(url);
    await queryOnce(
      url,
      `WITH renamed AS (UPDATE timer_sessions SET title = 'angie' WHERE title = 'Grace' RETURNING user_id)
       INSERT INTO movements (id, user_id, name, category, kinds)
       SELECT gen_random_uuid(), user_id, 'Angie', 'conditioning', '{time}' FROM renamed GROUP BY user_id`,
    );
  };
  const other = await startTestServer({ clock: releasedClock(), restore: withAngie });
  t.after(other.stop);
  const cole = await signIn('cole@example.com', other);
  const { items } = await cole.get(`/logbook?movementId=${(await findMovement(cole, 'Angie')).id}`);
  assert.deepEqual(
    items.map(({ source }) => source),
    ['solo'],
  );
});

test("stored results give the box's records, as the rules would have kept them", async () => {
  const readBests = () => server.db.all`SELECT * FROM class_bests ORDER BY arrival`;
  const migrated = await readBests();
  const [{ boxId }] = migrated;
  const { items } = await (await signIn('ben@example.com')).get(`/boxes/${boxId}/records`);
  assert.deepEqual(
    items.map(({ movement, score }) => [movement.name, score.scoreSec]),
    [['Fran', 199]],
  );

  const sessionIds = (await server.db.all`SELECT id FROM classes`).map(({ id }) => id);
  await server.write((tx) => syncRecords(tx, { sessionIds }), [boxId]);
  assert.deepEqual(await readBests(), migrated);
});

test("a class's workout is its one part, and its drafts are for that", async () => {
  const { classes, drafts, others } = await server.db.one`
    SELECT (SELECT count(*) FROM classes WHERE workout_ids = ARRAY[workout_id]) AS classes, count(*) AS drafts,
      count(*) FILTER (WHERE d.workout_id IS DISTINCT FROM c.workout_id) AS others
    FROM draft_entries d JOIN classes c ON c.id = d.session_id`;
  assert.deepEqual([classes > 0, drafts > 0, others], [true, true, 0]);
});

test('a write that is repeated across the upgrade gets its stored reply', async () => {
  for (const { email, path, body, key, status, answer } of RELEASED_ANSWERS.replies) {
    const reply = await (await signIn(email)).send('POST', path, body, { 'Idempotency-Key': key });
    assert.deepEqual([reply.status, reply.body], [status, answer]);
  }
});

test('a refresh token, a sign-in code and a calendar link still work', async () => {
  // The code was mailed at 18:20.
  server.clock.set(at('18:25'));
  const { refreshToken } = RELEASED_PHONE['store/device/account'].state;
  assert.ok((await server.stranger.post('/auth/refresh', { refreshToken })).token);
  assert.equal((await server.stranger.post('/auth/redeem-code', RELEASED_ANSWERS.signInCode)).user.name, 'Eva Sol');
  assert.match(await server.stranger.get(RELEASED_ANSWERS.calendarPath), /DTSTART:20270301T180000Z/);
});

test('the jobs that were waiting are done', async () => {
  server.clock.set(at('19:15'));
  await server.runDueJobs();
  assert.deepEqual(server.mail.map(({ to }) => to).sort(), ['cole@example.com', 'eva@example.com', 'jon@example.com']);
  const [{ kind, data }] = (await (await signIn('ben@example.com')).get('/notifications')).items;
  assert.deepEqual([kind, data.start], ['podium', at('18:00')]);
});

test('a membership has none of the plan rules, and can be paused', async () => {
  const admin = await signIn(RELEASED_ANSWERS.reads.find((read) => read.path.includes('/schedule')).email);
  const { id, end } = await server.db.one`
    SELECT id, end_date AS end FROM memberships WHERE status = 'active' ORDER BY end_date DESC NULLS LAST`;
  const paused = await admin.post(`/memberships/${id}/pauses`, { from: end, to: end });
  assert.deepEqual(
    [paused.end, paused.classesPerWeek, paused.classTypes, paused.oncePerPerson],
    [addDays(end, 1), null, null, false],
  );
});

test('a stored series can be booked every week, and stored cancellations stand', async () => {
  const { email, answer } = RELEASED_ANSWERS.reads.find((read) => read.path.includes('/schedule'));
  const { id } = answer.items.find(({ seriesId }) => seriesId);
  const [{ booked, refused }] = (await (await signIn(email)).post(`/classes/${id}/weekly-booking`)).items;
  assert.ok([...booked, ...refused].some(({ sessionId }) => sessionId === id));
  assert.deepEqual(await server.db.all`SELECT DISTINCT status FROM bookings WHERE is_given_up`, [
    { status: 'cancelled' },
  ]);
});

test('a series can be moved and made longer', async () => {
  const { email, path, answer } = RELEASED_ANSWERS.reads.find((read) => read.path.includes('/schedule'));
  const admin = await signIn(email);
  const { id } = answer.items.find(({ seriesId }) => seriesId);
  await admin.patch(`/classes/${id}`, { scope: 'following', start: at('08:00', '2027-03-02'), until: '2027-03-16' });
  const { items } = await admin.get(path.replace(/\?.*/, '?from=2027-03-02&to=2027-03-31'));
  assert.deepEqual(
    items.map(({ start }) => start),
    ['2027-03-02', '2027-03-09', '2027-03-16'].map((date) => at('08:00', date)),
  );
});

test('a day of that series can be closed and reopened', async () => {
  const { email, answer } = RELEASED_ANSWERS.reads.find((read) => read.path.includes('/schedule'));
  const gym = { admin: await signIn(email), box: { id: answer.items[0].boxId } };
  const closure = await closeDays(gym, '2027-03-02');
  assert.deepEqual(await readSchedule(gym, gym.admin, closure.from), []);
  await reopen(gym, closure);
  assert.equal((await readSchedule(gym, gym.admin, closure.from)).length, 1);
});

test('a score that was kept with a timer session has its type', async () => {
  const stored = await server.db.all`SELECT result FROM timer_sessions WHERE result IS NOT NULL`;
  assert.ok(stored.length > 0);
  for (const { result } of stored) assert.deepEqual(result, anyScoreInput.parse({ ...result, scoreType: undefined }));
});

test('everyone has an account, and someone who is added can be merged into one', async () => {
  const { email, answer } = RELEASED_ANSWERS.reads.find((read) => read.path.includes('/schedule'));
  const gym = { admin: await signIn(email), box: { id: answer.items[0].boxId } };
  const { items } = await gym.admin.get(`/boxes/${gym.box.id}/members`);
  assert.ok(items.every(({ noAccount, guest }) => !noAccount && !guest));
  const added = await addPerson(gym, 'Nora', { phone: '555 0100' });
  assert.equal((await merge(gym, added, items[0])).phone, '555 0100');
});

test('every membership but a request has a day of sale, between asking for it and its first day', async () => {
  const stored = await server.db.all`
    SELECT status, sold_at::date BETWEEN least(created_at::date, start_date) AND start_date AS is_fair FROM memberships`;
  assert.ok(stored.length > 0);
  for (const { status, isFair } of stored) assert.equal(isFair, status === 'pending' ? null : true);
});
