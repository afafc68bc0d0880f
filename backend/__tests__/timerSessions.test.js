import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addAthlete, at, book, createClass, createWorkout } from '../../test/support/classes.js';
import { block, FIVE_STATIONS, work } from '../../test/support/plans.js';
import { startTestServer } from '../../test/support/server.js';
import { saveSession, timedSession, timerSession } from '../../test/support/timerSessions.js';

const server = await startTestServer();
after(server.stop);

const historyOf = async (person) => (await person.get('/timer-sessions')).items;

test('pages hold every session once, also when they share a start, and totals cover them all', async () => {
  const ann = await server.signUp('Ann');
  for (let count = 0; count < 53; count += 1) await saveSession(ann, timerSession());

  const first = await ann.get('/timer-sessions');
  const second = await ann.get(`/timer-sessions?cursor=${first.nextCursor}`);
  assert.deepEqual([first.items.length, second.items.length, second.nextCursor], [50, 3, null]);
  assert.equal(new Set([...first.items, ...second.items].map(({ id }) => id)).size, 53);
  assert.deepEqual((await ann.get('/timer-sessions/summary')).totals, [
    { mode: 'amrap', sessions: 53, seconds: 53 * 720 },
  ]);
});

test('a linked session shows its class result, which competes with solo attempts', async () => {
  const gym = await server.createGym();
  const athlete = await addAthlete(server, gym);
  const { id: sessionId } = await createClass(gym, { start: at('05:15'), workoutId: (await createWorkout(gym)).id });
  await book(athlete, { id: sessionId });
  const solo = await saveSession(athlete, timedSession('Fran', 320, '2027-02-01'));
  const linked = await saveSession(athlete, { ...timedSession('Fran', 300, '2027-03-01'), sessionId, result: null });
  await gym.coach.post('/results', { sessionId, userId: athlete.id, scoreSec: 301, rx: true });

  assert.equal((await historyOf(athlete))[0].classResult.scoreSec, 301);
  assert.deepEqual(
    (await athlete.get('/timer-sessions/summary')).leaders.map(({ id }) => id),
    [linked.id, solo.id],
  );
});

test('each part’s result shows on the session that timed that part, also after the main one is swapped', async () => {
  const gym = await server.createGym();
  const athlete = await addAthlete(server, gym);
  const [first, main, swapped] = [await createWorkout(gym), await createWorkout(gym), await createWorkout(gym)];
  const { id: sessionId } = await createClass(gym, { start: at('05:15'), workoutIds: [first.id, main.id] });
  await book(athlete, { id: sessionId });
  const timed = { ...timedSession('Fran', 300, '2027-03-01'), sessionId };
  for (const [index, workoutId] of [first.id, undefined].entries()) {
    await saveSession(athlete, { ...timed, workoutId, at: at(`04:3${index}`) });
    await athlete.post('/results', { sessionId, workoutId, ...timed.result });
  }
  const scores = async () =>
    (await historyOf(athlete)).map((run) => [run.workoutId, run.result?.scoreSec, run.classResult?.scoreSec]);

  await athlete.post('/results', { sessionId, workoutId: first.id, scoreSec: 290, rx: true });
  assert.deepEqual(await scores(), [
    [main.id, 300, 300],
    [first.id, 290, 290],
  ]);

  await athlete.delete(`/classes/${sessionId}/results/${athlete.id}`, { workoutId: first.id });
  await gym.admin.patch(`/classes/${sessionId}`, { workoutId: swapped.id });
  assert.deepEqual(await scores(), [
    [swapped.id, 300, 300],
    [first.id, undefined, undefined],
  ]);
});

test('a workout carries its plan to its class, keeps it through other edits, and refuses one past a limit', async () => {
  const gym = await server.createGym();
  const written = { title: 'Stations', format: 'intervals', scoreType: 'calories', blocks: FIVE_STATIONS };
  const { id } = await gym.coach.post(`/boxes/${gym.box.id}/workouts`, written);
  const session = await createClass(gym, { workoutId: id });
  await gym.coach.patch(`/workouts/${id}`, { title: 'Five stations' });

  assert.deepEqual((await gym.member.get(`/classes/${session.id}`)).workout.blocks, FIVE_STATIONS);
  await assert.rejects(gym.coach.patch(`/workouts/${id}`, { blocks: [block(7, work(3600))] }), {
    status: 400,
    fields: { blocks: 'Keep the plan within 6 hours' },
  });
  assert.equal((await gym.coach.patch(`/workouts/${id}`, { blocks: null })).blocks, null);
});

test('a session outlives its class, and never links to a class of another box', async () => {
  const gym = await server.createGym();
  const { id: sessionId } = await createClass(gym);
  const outsider = await server.signUp('Olu');
  assert.equal((await saveSession(outsider, timerSession({ sessionId }))).sessionId, null);

  assert.equal((await saveSession(gym.member, timerSession({ sessionId }))).sessionId, sessionId);
  await gym.admin.delete(`/classes/${sessionId}`);
  await saveSession(gym.member, timerSession({ sessionId }));
  assert.deepEqual(
    (await historyOf(gym.member)).map((session) => session.sessionId),
    [null, null],
  );
});

test('a session sent with no date takes the day at the athlete’s box, and refreshes the streak', async () => {
  const { member } = await server.createGym({ timeZone: 'Australia/Sydney' });
  const socket = await server.connect(member);
  const bare = { mode: 'stopwatch', config: {}, elapsedSec: 90, at: '2027-01-31T19:00:00Z' };

  assert.equal((await saveSession(member, bare)).date, '2027-02-01');
  assert.ok(await socket.next('changed', ({ subject }) => subject === 'streak'));
});

test('a result with no class goes to the timer history', async () => {
  const ann = await server.signUp('Ann');
  const { id } = await ann.post('/results', { scoreSec: 307, rx: true });
  const [session] = await historyOf(ann);
  assert.deepEqual([session.id, session.mode, session.result.scoreSec], [id, 'for_time', 307]);
});
