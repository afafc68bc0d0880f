import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { at, createWorkout } from '../../test/support/classes.js';
import { MONDAY_MORNING } from '../../test/support/clock.js';
import { addRivals, logResult, readFeed, readMonth, runClass, setAttendance } from '../../test/support/community.js';
import { fillLogs } from '../../test/support/fullLogs.js';
import { addMovement, findMovement, logEntry } from '../../test/support/progress.js';
import { lifted } from '../../test/support/scores.js';
import { startTestServer } from '../../test/support/server.js';
import { saveSession, timedSession } from '../../test/support/timerSessions.js';

const server = await startTestServer();
after(server.stop);

let gym, ann;
beforeEach(async () => {
  server.clock.set(MONDAY_MORNING);
  gym = await server.createGym();
  [ann] = await addRivals(server, gym, 'Ann');
});

/** Ann's class on a day of March, with a newly written Fran or other `workout`. */
const train = (day, score, workout) => {
  const date = `2027-03-${String(day).padStart(2, '0')}`;
  server.clock.set(at('05:05', date));
  return runClass(gym, [ann], [score], { start: at('05:15', date), workout });
};

const readLog = async (query = '') => (await ann.get(`/logbook${query}`)).items;
const historyOf = async (name) =>
  (await readLog(`?movementId=${(await findMovement(ann, name)).id}`)).map(({ scoreSec }) => scoreSec);
const readCards = async () => (await readFeed(gym, gym.admin)).filter(({ kind }) => kind === 'pr');
const cardLines = async () =>
  (await readCards()).map(({ payload: pr }) => `${pr.movement.name} ${pr.kind} ${pr.value} +${pr.margin}`);
const countPrs = async () => (await readMonth(gym, ann)).mine.prs;

const PLAIN = { bands: null, capSec: null };
const hold = (title) => ({ ...PLAIN, title, format: 'untimed', scoreType: 'hold' });

test('Fran under a newly written workout is one PR with a card and points, and a scaled one is none', async () => {
  await train(1, 372);
  assert.deepEqual(await cardLines(), []);
  await train(2, 341);
  await train(3, { scoreSec: 290, rx: false, note: '65 lb, banded' });

  assert.deepEqual(await historyOf('Fran'), [290, 341, 372]);
  assert.deepEqual([await cardLines(), await countPrs()], [['Fran time 341 +31'], 1]);
  const { points, checkIns, podiums } = (await readMonth(gym, ann)).mine;
  assert.equal(points - 2 * checkIns - 3 * podiums, 5);
});

const SOURCES = {
  'class results': (day, { title, scoreType }, score) =>
    train(day, score, scoreType === 'hold' ? hold(title) : { ...PLAIN, title }),
  'solo results': (day, { title, scoreType }, score) =>
    saveSession(ann, { ...timedSession(title, 400, `2027-03-0${day}`), result: { scoreType, ...score } }),
  'typed entries': async (day, { name, scoreType: kind }, { scoreSec: value, rx }) =>
    logEntry(ann, {
      movementId: (await findMovement(ann, name)).id,
      kind,
      unit: 's',
      value,
      rx,
      date: `2027-03-0${day}`,
    }),
};

for (const [source, log] of Object.entries(SOURCES)) {
  test(`a plank, a row and a benchmark earn one PR each as ${source}`, async () => {
    const attempts = [
      [{ name: 'Plank', title: 'Max plank hold', scoreType: 'hold' }, [120], [180], [30]],
      [{ name: '500 m Row', title: 'Row 500m', scoreType: 'time' }, [98.4], [98.1]],
      [{ name: 'Fran', title: '“Fran”', scoreType: 'time' }, [372], [341], [290, false]],
    ].flatMap(([workout, ...scores]) => scores.map(([scoreSec, rx = true]) => [workout, { scoreSec, rx }]));
    for (const [index, attempt] of attempts.entries()) {
      server.clock.set(at('12:00', `2027-03-0${index + 1}`));
      await log(index + 1, ...attempt);
    }
    assert.deepEqual(await cardLines(), ['Fran time 341 +31', '500 m Row time 98.1 +0.3', 'Plank hold 180 +60']);
    assert.deepEqual([await countPrs(), (await readLog())[0].rx], [3, false]);
  });
}

test('5 × 5 at 105 kg after a five at 100 kg is one PR, also when it is typed again', async () => {
  const squat = {
    ...PLAIN,
    title: 'A',
    format: 'strength',
    scoreType: 'load',
    movementId: (await findMovement(ann)).id,
  };
  await train(1, { sets: [lifted(5, 100)] }, squat);
  await train(2, { sets: Array(5).fill(lifted(5, 105)) }, squat);
  for (const kind of ['1rm', '5rm', 'max_weight']) await logEntry(ann, { kind, value: 105, date: '2027-03-02' });
  assert.deepEqual([await cardLines(), await countPrs()], [['Back Squat 5rm 105 +5'], 1]);
});

test('a correction, an absence and a deletion each take back the PR, whose card returns with it', async () => {
  await train(1, 372);
  const session = await train(2, 341);
  const [{ id: cardId }] = await readCards();
  const standing = async () => [await historyOf('Fran'), (await readCards()).map(({ id }) => id), await countPrs()];

  await logResult(ann, session, 401);
  assert.deepEqual(await standing(), [[401, 372], [], 0]);
  await logResult(gym.coach, session, { userId: ann.id, scoreSec: 341 });
  assert.deepEqual(await standing(), [[341, 372], [cardId], 1]);
  await setAttendance(gym, session.bookings[0], 'absent');
  assert.deepEqual(await standing(), [[372], [], 0]);
  await setAttendance(gym, session.bookings[0], 'checked_in');
  assert.deepEqual(await standing(), [[341, 372], [cardId], 1]);
  await ann.delete(`/classes/${session.id}/results/${ann.id}`);
  assert.deepEqual(await standing(), [[372], [], 0]);
});

test('deleting the best brings back the one that it had outdone', async () => {
  const best = await train(1, 300);
  await train(2, 350);
  await ann.delete(`/classes/${best.id}/results/${ann.id}`);
  await train(3, 340);
  assert.deepEqual(await cardLines(), ['Fran time 340 +10']);
});

test('a solo result is an entry until it is deleted or becomes a class’s', async () => {
  await train(1, 372);
  const run = timedSession('fran', 341, '2027-03-02');
  server.clock.set(at('05:00', '2027-03-02'));
  await ann.delete(`/timer-sessions/${(await saveSession(ann, run)).id}`);
  assert.deepEqual(await cardLines(), []);
  const { id } = await saveSession(ann, run);
  assert.deepEqual(await cardLines(), ['Fran time 341 +31']);

  await ann.put(`/timer-sessions/${id}`, { ...run, sessionId: (await train(2, 341)).id });
  assert.deepEqual([await historyOf('Fran'), await cardLines()], [[341, 372], ['Fran time 341 +31']]);
});

test('a session that is unlinked from its class has an entry of its own only once their scores differ', async () => {
  const run = timedSession('Fran', 372, '2027-03-01');
  const session = await train(1, 372);
  const { id } = await saveSession(ann, { ...run, sessionId: session.id });
  await ann.put(`/timer-sessions/${id}`, run);
  assert.deepEqual(await historyOf('Fran'), [372]);
  await logResult(ann, session, 400);
  assert.deepEqual(await historyOf('Fran'), [372, 400]);
  await ann.delete(`/classes/${session.id}/results/${ann.id}`);
  assert.deepEqual(await historyOf('Fran'), [372]);
});

test('entries outlive a closed box, where a timed result is still one entry', async () => {
  const run = timedSession('Fran', 372, '2027-03-01');
  const { id } = await saveSession(ann, { ...run, sessionId: (await train(1, { scoreSec: 372, note: 'Hot' })).id });
  await gym.admin.post(`/boxes/${gym.box.id}/close`, { name: gym.box.name });
  await server.runDueJobs();
  await ann.put(`/timer-sessions/${id}`, run);

  assert.deepEqual(await historyOf('Fran'), [372]);
  const { logbook } = await ann.get('/me/export');
  assert.deepEqual(
    logbook.map(({ movement, score, note }) => [movement, score.scoreSec, note]),
    [['Fran', 372, 'Hot']],
  );
});

test('a result’s entry is changed through its result, and can be deleted by itself after leaving', async () => {
  const session = await train(1, 372);
  const [{ id }] = await readLog();
  await assert.rejects(ann.delete(`/pr-entries/${id}`), { status: 409, code: 'entry_has_result' });
  await assert.rejects(logEntry(ann, { id }), { status: 404 });

  server.clock.set(at('08:00'));
  await ann.post(`/boxes/${gym.box.id}/leave`);
  await gym.admin.patch(`/workouts/${session.workoutId}`, { title: 'Grace' });
  assert.deepEqual(await historyOf('Fran'), [372]);
  await ann.delete(`/pr-entries/${id}`);
  assert.deepEqual(await readLog(), []);
});

test('entries follow their workout’s name and their class’s workout, and naming an old one wins nothing', async () => {
  await train(1, 372);
  const session = await train(2, 341, { title: 'Farn' });
  const rename = (title) => gym.admin.patch(`/workouts/${session.workoutId}`, { title });
  await rename('Fran');
  assert.deepEqual(await cardLines(), ['Fran time 341 +31']);
  await rename('Frantic');
  assert.deepEqual([(await readLog())[0].title, await historyOf('Fran'), await cardLines()], ['Frantic', [372], []]);

  server.clock.set(at('05:00', '2027-03-20'));
  await rename('Fran');
  assert.deepEqual([await historyOf('Fran'), await cardLines()], [[341, 372], []]);
  await gym.admin.patch(`/classes/${session.id}`, { workoutId: (await createWorkout(gym, { title: 'Grace' })).id });
  assert.deepEqual(await historyOf('Grace'), [341]);
});

test('a job brings the entries of further athletes after their workout', async () => {
  const { workoutId } = await train(1, 372);
  await server.db.run`UPDATE workouts SET title = 'Grace' WHERE id = ${workoutId}`;
  await server.runJob('logWorkoutResults', { boxId: gym.box.id, workoutId, userIds: [ann.id] });
  assert.deepEqual(await historyOf('Grace'), [372]);
});

test('an own hold gathers the results under its name, and leaves them in the log when it goes', async () => {
  await train(1, 120, hold('ring-support hold'));
  const { id: movementId } = await addMovement(ann, { name: 'Ring Support', kinds: ['hold'] });
  await train(2, 180, hold('Ring support'));
  await logEntry(ann, { movementId, kind: 'hold', unit: 's', value: '0:30', date: '2027-03-02' });
  assert.deepEqual(
    [await historyOf('Ring Support'), await cardLines()],
    [[30, 180, 120], ['Ring Support hold 180 +60']],
  );

  await ann.delete(`/movements/${movementId}`);
  assert.deepEqual(
    (await readLog()).map((entry) => [entry.scoreSec, entry.movementId]),
    [
      [180, null],
      [120, null],
    ],
  );
  assert.deepEqual(await cardLines(), []);
});

test('a full log comes in pages, refuses one more typed entry, and still takes edits and results', async () => {
  await fillLogs(server.db, ann.id);
  const first = await ann.get('/logbook');
  const entries = [...first.items, ...(await readLog(`?cursor=${first.nextCursor}`))];
  assert.equal(new Set(entries.map(({ id }) => id)).size, 100);
  assert.deepEqual(
    entries,
    entries.toSorted((one, other) => other.date.localeCompare(one.date)),
  );

  await assert.rejects(logEntry(ann), { status: 409, code: 'log_full' });
  await logEntry(ann, { id: entries[0].id, value: 101 });
  await train(1, 372);
  const page = await ann.get('/logbook/changes?after=49001');
  const rest = await ann.get(`/logbook/changes?after=${page.version}`);
  assert.deepEqual([page.items.length, page.items.at(-1).value, page.hasMore], [1000, 101, true]);
  assert.deepEqual([rest.items.map(({ title }) => title), rest.hasMore], [['Fran'], false]);
});
