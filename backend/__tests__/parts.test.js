import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import {
  at,
  bookAll,
  createClass,
  createSeries,
  createWorkout,
  MONDAY,
  readSchedule,
} from '../../test/support/classes.js';
import { MONDAY_MORNING } from '../../test/support/clock.js';
import { addRivals, logResult, rankingLines, readFeed } from '../../test/support/community.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);
beforeEach(() => server.clock.set(MONDAY_MORNING));

const writeWorkouts = (gym, titles) =>
  Promise.all([...titles].map(async (title) => (await createWorkout(gym, { title })).id));

test("only the main part gives the podium, the points and the calendar's result, also once another is main", async () => {
  const gym = await server.createGym();
  const [ann, bo] = await addRivals(server, gym, 'Ann', 'Bo');
  const [a, b] = await writeWorkouts(gym, 'AB');
  const session = await createClass(gym, { start: at('05:15'), workoutIds: [a, b] });
  await bookAll([ann, bo], session);
  await logResult(ann, session, { workoutId: a, scoreSec: 100 });
  await logResult(bo, session, { workoutId: a, scoreSec: 90 });
  await logResult(ann, session, 300);
  server.clock.set(at('07:00'));
  const standings = async () => ({
    podium: (await readFeed(gym, ann))
      .filter(({ kind }) => kind === 'podium')
      .map(({ athlete, payload }) => `${athlete.name} ${payload.workoutTitle} ${payload.score.scoreSec}`),
    ranking: (await rankingLines(gym)).sort(),
    calendar: (await ann.get('/calendar?month=2027-03')).items[0].result.scoreSec,
  });

  assert.deepEqual(await standings(), { podium: ['Ann B 300'], ranking: ['Ann 5', 'Bo 2'], calendar: 300 });
  await gym.coach.patch(`/classes/${session.id}`, { workoutIds: [a, b], workoutId: a });
  assert.deepEqual(await standings(), { podium: ['Bo A 90', 'Ann A 100'], ranking: ['Ann 5', 'Bo 5'], calendar: 100 });
});

test('a deleted workout leaves upcoming classes with their other parts, and stays in one that is open', async () => {
  const gym = await server.createGym();
  const [a, b, c] = await writeWorkouts(gym, 'ABC');
  const open = await createClass(gym, { start: at('05:15'), workoutIds: [a, b] });
  const later = await createClass(gym, { start: at('17:00'), workoutIds: [a, b, c], workoutId: b });
  await createClass(gym, { workoutIds: [a, b, c], workoutId: a });
  await gym.admin.delete(`/workouts/${b}`);

  const parts = (await readSchedule(gym, gym.admin)).map(({ workoutIds, workoutId }) => [workoutIds, workoutId]);
  assert.deepEqual(parts, [
    [[a, b], b],
    [[a, c], c],
    [[a, c], a],
  ]);
  assert.equal((await gym.coach.patch(`/classes/${open.id}`, { workoutIds: [b, a] })).workoutTitle, 'A');
  await assert.rejects(gym.coach.patch(`/classes/${later.id}`, { workoutIds: [b, a] }), { status: 400 });
});

test("another box's workout is no part of any class", async () => {
  const [gym, other] = await Promise.all([server.createGym(), server.createGym()]);
  const workoutIds = [...(await writeWorkouts(other, 'A')), ...(await writeWorkouts(gym, 'B'))];
  const putOnDay = () => gym.admin.put(`/boxes/${gym.box.id}/day-workout`, { date: MONDAY, type: 'WOD', workoutIds });
  await assert.rejects(putOnDay(), { status: 400 });
  await assert.rejects(createClass(gym, { workoutIds }), { status: 400 });
  const session = await createClass(gym);
  await assert.rejects(putOnDay(), { status: 400 });
  await assert.rejects(gym.admin.patch(`/classes/${session.id}`, { workoutIds }), { status: 400 });
});

test('an edit of the following classes gives its parts to the opened one alone', async () => {
  const gym = await server.createGym();
  const workoutIds = await writeWorkouts(gym, 'AB');
  await createSeries(gym, { until: '2027-03-08' });
  const weeks = () => readSchedule(gym, gym.admin, MONDAY, '2027-03-08');
  await gym.admin.patch(`/classes/${(await weeks())[0].id}`, { scope: 'following', workoutIds });
  assert.deepEqual(
    (await weeks()).map((session) => session.workoutIds),
    [workoutIds, []],
  );
});
