import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { BENCHMARKS } from '@kettlehour/rules/benchmarks';
import { movementOf } from '@kettlehour/rules/logbook/matching';
import { isSameName, matchesMovement } from '@kettlehour/rules/progress/movements';
import { scoringPrs } from '@kettlehour/rules/progress/prs';
import { addDays } from '@kettlehour/rules/time';
import fc from 'fast-check';
import { addMovement, findMovement, LIFT, logEntry, logReading, SLED_PUSH } from '../../test/support/progress.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const scored = async (person) =>
  (await server.db.all`SELECT value, margin FROM scoring_prs WHERE user_id = ${person.id} ORDER BY date`).map(
    ({ value, margin }) => `${value} +${margin}`,
  );

const prCards = async (viewer, box) =>
  (await viewer.get(`/boxes/${box.id}/feed`)).items.filter(({ kind }) => kind === 'pr');

test('the catalogue holds the benchmarks and knows the usual short names', async () => {
  const { items } = await (await server.signUp('Ann')).get('/movements');
  const found = (query) => items.filter((movement) => matchesMovement(movement, query)).map(({ name }) => name);

  assert.equal(items.length, 86);
  for (const name of [...items.map((movement) => movement.name), ...BENCHMARKS.map(({ title }) => title)]) {
    assert.equal(items.filter((movement) => isSameName(movement.name, name)).length, 1, name);
  }
  for (const benchmark of BENCHMARKS) assert.equal(movementOf(benchmark, items)?.name, benchmark.title);
  assert.deepEqual(['C&J', 'HSPU', 't2b', 'OHS', '2k row', '5k run'].map(found), [
    ['Clean and Jerk'],
    ['Handstand Push-ups', 'Strict Handstand Push-ups'],
    ['Toes-to-bar'],
    ['Overhead Squat'],
    ['2,000 m Row'],
    ['5 km Run'],
  ]);
});

test('nobody can change the catalogue', async () => {
  const ann = await server.signUp('Ann');
  const squat = await findMovement(ann);
  await assert.rejects(ann.put(`/movements/${squat.id}`, SLED_PUSH), { status: 404 });
  await assert.rejects(ann.delete(`/movements/${squat.id}`), { status: 404 });
  assert.deepEqual(await findMovement(ann), squat);
});

test('zero, negative and absurd values, future dates and unsuitable kinds are refused at their field', async () => {
  const ann = await server.signUp('Ann');
  const refused = (write, fields) => assert.rejects(write, { status: 400, fields });
  for (const value of [0, -5, 9000]) {
    await refused(logEntry(ann, { value }), { value: 'Enter 0.25 to 600' });
    await refused(logReading(ann, { kind: 'weight', unit: 'kg', value }), { value: 'Enter 20 to 400' });
  }
  for (const log of [logEntry, logReading]) {
    await refused(log(ann, { value: '6,2,5' }), { value: 'Enter a number' });
    await refused(log(ann, { date: '2027-03-02' }), { date: 'Choose today or an earlier day' });
  }
  assert.deepEqual((await ann.get('/pr-entries')).items, []);
});

test('a date stays as it was sent, also where it is already tomorrow', async () => {
  const start = server.clock.now();
  server.clock.set('2027-02-28T12:00:00.000Z');
  try {
    for (const timeZone of ['America/Los_Angeles', 'Pacific/Auckland']) {
      const { member } = await server.createGym({ timeZone });
      await logEntry(member, { date: '2027-03-01' });
      assert.equal((await member.get('/pr-entries')).items[0].date, '2027-03-01');
    }
  } finally {
    server.clock.set(start);
  }
});

test('a PR whose reply was lost and that is sent again makes one entry and one feed card', async () => {
  const { box, admin } = await server.createGym();
  const ann = await server.addMember(box, { name: 'Ann', leaderboardOptIn: true });
  const { movementId } = await logEntry(ann, { date: '2027-02-01' });
  const [path, body] = [`/pr-entries/${randomUUID()}`, { ...LIFT, movementId, value: 105 }];
  const key = { 'Idempotency-Key': randomUUID() };
  await ann.put(path, body, key);
  const cards = await prCards(admin, box);
  await Promise.all([ann.put(path, body, key), ann.put(path, body), ann.put(path, body)]);

  assert.equal((await ann.get('/pr-entries')).items.length, 2);
  assert.equal(cards.length, 1);
  assert.deepEqual(await prCards(admin, box), cards);
});

test('editing, back-dating and deleting put the scoring PRs right', async () => {
  const ann = await server.signUp('Ann');
  const baseline = await logEntry(ann, { date: '2027-02-23' });
  const middle = await logEntry(ann, { date: '2027-02-25', value: 105 });
  await logEntry(ann, { value: 110 });
  assert.deepEqual(await scored(ann), ['105 +5', '110 +5']);

  await logEntry(ann, { ...middle, value: 115 });
  assert.deepEqual(await scored(ann), ['115 +15']);
  const old = await logEntry(ann, { date: '2025-06-01', value: 120 });
  assert.deepEqual(await scored(ann), []);
  for (const { id } of [old, middle]) await ann.delete(`/pr-entries/${id}`);
  assert.deepEqual(await scored(ann), ['110 +10']);
  await logEntry(ann, { ...baseline, movementId: (await findMovement(ann, 'Deadlift')).id });
  assert.deepEqual(await scored(ann), []);
});

test('the week for logging a PR is counted at the member’s box', async () => {
  // Monday 05:00 UTC is still Sunday in Los Angeles.
  for (const [timeZone, expected] of Object.entries({ 'America/Los_Angeles': ['105 +5'], 'Europe/Oslo': [] })) {
    const { member } = await server.createGym({ timeZone });
    await logEntry(member, { date: '2027-01-04' });
    await logEntry(member, { date: '2027-02-21', value: 105 });
    assert.deepEqual(await scored(member), expected);
  }
});

test('writes from several devices at once leave the scoring PRs that the log calls for', async () => {
  const ann = await server.signUp('Ann');
  const ids = Array.from({ length: 12 }, () => randomUUID());
  const change = fc.record({
    id: fc.constantFrom(...ids),
    movementId: fc.constantFrom((await findMovement(ann)).id, (await findMovement(ann, 'Deadlift')).id),
    value: fc.option(fc.integer({ min: 90, max: 130 })),
    date: fc.integer({ min: -9, max: 0 }).map((days) => addDays(LIFT.date, days)),
  });
  let seen = 0;
  for (const batch of fc.sample(fc.array(change, { minLength: 5, maxLength: 5 }), { seed: 7, numRuns: 12 })) {
    await Promise.all(
      batch.map((one) => (one.value ? logEntry(ann, one) : ann.send('DELETE', `/pr-entries/${one.id}`))),
    );
    const kept = await server.db.all`SELECT entry_id AS id, margin, date FROM scoring_prs WHERE user_id = ${ann.id}`;
    const summary = (prs) => prs.map(({ id, margin, date }) => `${id} ${margin} ${date}`).sort();
    assert.deepEqual(summary(kept), summary(scoringPrs((await ann.get('/pr-entries')).items, 'UTC')));
    seen += kept.length;
  }
  assert.ok(seen > 0);
});

test('an entry is taken also of a kind that its movement does not offer', async () => {
  const ann = await server.signUp('Ann');
  const { id: movementId } = await addMovement(ann, { kinds: ['time'] });
  assert.equal((await logEntry(ann, { movementId, kind: 'max_weight' })).kind, 'max_weight');
});

test('a full log refuses one more and still takes edits', async () => {
  const ann = await server.signUp('Ann');
  const { id } = await addMovement(ann);
  await server.db.run`
    INSERT INTO movements (id, user_id, name, category, kinds)
    SELECT gen_random_uuid(), ${ann.id}, 'Drill ' || n, 'gymnastics', '{max_reps}' FROM generate_series(2, 300) n`;
  await assert.rejects(addMovement(ann), { status: 409, code: 'log_full' });
  assert.equal((await ann.put(`/movements/${id}`, { ...SLED_PUSH, name: 'Sled Pull' })).name, 'Sled Pull');
});

test('deleting an account removes its movements, entries and body measures', async () => {
  const ann = await server.signUp('Ann');
  await Promise.all([addMovement(ann), logEntry(ann), logReading(ann)]);
  await logEntry(ann, { value: 105 });
  await ann.delete('/me', { password: ann.password });
  const left = await server.db.all`
    SELECT FROM (SELECT user_id FROM movements UNION SELECT user_id FROM logbook_entries
      UNION SELECT user_id FROM scoring_prs UNION SELECT user_id FROM body_metrics) owners WHERE user_id = ${ann.id}`;
  assert.equal(left.length, 0);
});
