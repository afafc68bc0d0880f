import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addAthlete, at, createClass, createSeries, createWorkout, MONDAY } from '../../test/support/classes.js';
import { closeDays } from '../../test/support/closures.js';
import { saveDraft, typedTime } from '../../test/support/coaching.js';
import { createScoredClass, logResult } from '../../test/support/community.js';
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

test("one day's change of a workout reaches every class that has it that day, and no other", async () => {
  const gym = await server.createGym();
  const [grace, cindy] = [await createWorkout(gym, { title: 'Grace' }), await createWorkout(gym, { title: 'Cindy' })];
  await createClass(gym, { start: at('07:00'), workoutIds: [grace.id, cindy.id], workoutId: grace.id });
  await createClass(gym, { start: at('12:00'), workoutId: cindy.id });
  await createClass(gym, { start: at('13:00') });
  await createClass(gym, { start: at('18:00'), workoutIds: [grace.id, cindy.id], type: 'Engine' });
  await createClass(gym, { start: at('07:00', TUESDAY), workoutId: grace.id });
  const change = () => gym.coach.post(`/workouts/${grace.id}/day-change`, { date: MONDAY, title: 'Heavy' });

  const copy = await change();
  assert.deepEqual(copy, { ...grace, id: copy.id, title: 'Heavy' });
  await assert.rejects(change(), { status: 409, code: 'day_changed' });
  assert.equal((await gym.coach.get(`/boxes/${gym.box.id}/workouts`)).items.length, 3);
  assert.deepEqual(await weekLines(gym), [
    '03-01 WOD 07:00 Heavy* Cindy',
    '03-01 WOD 12:00 Cindy*',
    '03-01 Engine 18:00 Heavy Cindy*',
    '03-02 WOD 07:00 Grace*',
  ]);
});

for (const [what, score] of Object.entries({
  result: (gym, ann, session) => logResult(ann, session, 300),
  draft: (gym, ann, session) => saveDraft(gym.coach, session, typedTime(ann, '5:00')),
})) {
  test(`a day with a ${what} in a workout gets no copy of it, which would split its board`, async () => {
    const gym = await server.createGym();
    const ann = await addAthlete(server, gym);
    const session = await createScoredClass(gym, [ann]);
    const { workoutId } = session;
    for (const date of [MONDAY, TUESDAY]) await createClass(gym, { start: at('18:00', date), workoutId });
    await score(gym, ann, session);

    const { days, scoredDates } = await gym.coach.post(`/workouts/${workoutId}/change-impact`, {});
    assert.deepEqual([days, scoredDates], [2, [MONDAY]]);
    const change = (date) => gym.coach.post(`/workouts/${workoutId}/day-change`, { date, title: 'Heavy' });
    await assert.rejects(change(MONDAY), { status: 409, code: 'part_has_results' });
    await change(TUESDAY);
    assert.deepEqual(await weekLines(gym), ['03-01 WOD 05:15,18:00 Fran*', '03-02 WOD 18:00 Heavy*']);
  });
}
