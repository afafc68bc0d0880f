import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addAthlete, at, createClass, createSeries, createWorkout, MONDAY } from '../../test/support/classes.js';
import { closeDays } from '../../test/support/closures.js';
import { saveDraft, typedTime } from '../../test/support/coaching.js';
import { createScoredClass } from '../../test/support/community.js';
import { copyDays, programDay, weekLines } from '../../test/support/programming.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const [TUESDAY, NEXT_MONDAY] = ['2027-03-02', '2027-03-08'];

test('a copy leaves out a deleted workout and a closed day', async () => {
  const gym = await server.createGym();
  const [grace, cindy] = [await createWorkout(gym, { title: 'Grace' }), await createWorkout(gym, { title: 'Cindy' })];
  await createSeries(gym, { weekdays: [1, 2], times: ['03:00'] });
  await programDay(gym, MONDAY, [grace, cindy]);
  await programDay(gym, TUESDAY, [grace]);
  await gym.coach.delete(`/workouts/${cindy.id}`);
  await closeDays(gym, '2027-03-09');

  const { deleted, lines } = await copyDays(gym, { from: MONDAY, to: NEXT_MONDAY, days: 7 });
  assert.deepEqual([deleted, lines.map(({ changed }) => changed)], [['Cindy'], [1, 0]]);
  assert.deepEqual(await weekLines(gym, NEXT_MONDAY), ['03-08 WOD 03:00 Grace*']);
  assert.equal((await gym.coach.post(`/workouts/${grace.id}/change-impact`, {})).days, 3);
});

test("a copy skips a class whose results are still in a coach's draft", async () => {
  const gym = await server.createGym();
  const ann = await addAthlete(server, gym);
  const session = await createScoredClass(gym, [ann]);
  await saveDraft(gym.coach, session, typedTime(ann, '5:00'));
  await createClass(gym, { start: at('05:15', TUESDAY), workoutId: (await createWorkout(gym, { title: 'Grace' })).id });

  const { classes, lines } = await copyDays(gym, { from: TUESDAY, to: MONDAY, days: 1 });
  assert.deepEqual([classes, lines[0].kept], [0, 1]);
});
