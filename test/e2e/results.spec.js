import { createWorkout } from '../support/classes.js';
import { addRivals, createScoredClass, logResult, runClass } from '../support/community.js';
import { logReading } from '../support/progress.js';
import { saveSession, timerSession } from '../support/timerSessions.js';
import { button, checkScreen, expect, field, row, tab, test, text } from './support/index.js';
import { roundPad, startHeld } from './support/timer.js';

test('a run that is cut short is no finish, and only it gets the class result', async ({ server, openApp }) => {
  const gym = await server.createGym();
  const [ann] = await addRivals(server, gym, 'Ann Berg');
  const { id: sessionId } = await createScoredClass(gym, [ann], { workout: { title: 'Helen' } });
  const falseStart = { mode: 'rft', title: 'Helen', elapsedSec: 8, roundsDone: 0, splits: [], sessionId };
  await saveSession(ann, timerSession({ ...falseStart, config: { rounds: 3 } }));
  const page = await openApp(ann);
  await tab(page, 'Timer').click();
  await button(page, "Today's Helen").click();
  await expect(text(page, 'Linked to WOD, Mon 1 Mar 05:15')).toBeVisible();
  const goTo = await startHeld(page);
  await goTo(170);
  await roundPad(page).click();
  await goTo(500);
  await button(page, 'Finish').click();
  await expect(field(page, 'Reps done at the cap')).toHaveValue('33');
  await checkScreen(page, 'result-cut-short');

  await tab(page, 'Finished').click();
  await field(page, 'Time, minutes').fill('8');
  await field(page, 'Time, seconds').fill('10');
  await tab(page, 'Scaled').click();
  await button(page, 'Save result').click();
  await expect(text(page, 'Elite · Scaled')).toBeVisible();
  await checkScreen(page, 'result-scaled');

  await button(page, 'Back').click();
  await button(page, 'History').click();
  await expect(page.getByRole('group', { name: 'Helen' })).toContainText(['8:10', '0:08']);
  await checkScreen(page, 'result-linked');
  await button(page, 'Unlink from class').click();
  await button(page, 'Unlink').click();
  await expect
    .poll(async () => (await ann.get('/timer-sessions')).items)
    .toMatchObject([
      { sessionId: null, result: { scoreSec: 490 } },
      { sessionId, classResult: null },
    ]);
});

test("a coach corrects a class's workout, and is told how many results go along", async ({ server, openApp }) => {
  const gym = await server.createGym();
  const athletes = await addRivals(server, gym, 'Ann Berg', 'Bo Lund', 'Cy Moss');
  await runClass(gym, athletes, [200, 300], { coachId: gym.coach.id });
  const grace = await createWorkout(gym, { title: 'Grace' });
  const page = await openApp(gym.coach);
  await button(page, 'Switch to coach mode').click();
  await button(page, 'Open roster').click();
  await text(page, 'Cy Moss').first().click();
  await field(page, 'Time for Cy Moss').fill('412');
  await text(page, 'Cy Moss').first().click();
  await expect(page.getByText(/^1 score is kept/)).toBeVisible();
  await checkScreen(page, 'roster-score-kept');

  await button(page, 'Class options').click();
  await row(page, 'Workout').click();
  await page.getByRole('radio', { name: /Grace/ }).click();
  await expect(page.getByText(/^2 results are logged here/)).toBeVisible();
  await checkScreen(page, 'roster-correct-workout');
  await button(page, 'Change').click();
  await expect(text(page, 'The workout is Grace')).toBeVisible();
  expect((await athletes[0].get(`/workouts/${grace.id}/my-best`)).best.scoreSec).toBe(200);
});

test('an admin who edits a workout is told of its results, and of one more', async ({ server, openApp }) => {
  const gym = await server.createGym();
  const [ann, bo] = await addRivals(server, gym, 'Ann Berg', 'Bo Lund');
  const session = await runClass(gym, [ann, bo], [200]);
  const page = await openApp(gym.admin, { mode: 'coach' });
  await tab(page, 'Admin').click();
  await row(page, 'Workouts').click();
  await tab(page, 'Library').click();
  await page.getByRole('button', { name: /^Fran/ }).click();
  await field(page, 'Title').fill('Grace');
  await button(page, 'Save').click();
  await expect(page.getByText(/^1 logged result/)).toBeVisible();
  await checkScreen(page, 'admin-workout-results');

  await logResult(bo, session, 300);
  await button(page, 'Change').click();
  await expect(text(page, 'Fran now has 2 results. Still change it?')).toBeVisible();
  await button(page, 'Change').click();
  await expect(text(page, 'Grace is saved')).toBeVisible();
  expect((await ann.get(`/classes/${session.id}`)).workoutTitle).toBe('Grace');
});

test('a body measure is renamed as a whole', async ({ server, openApp }) => {
  const { member } = await server.createGym();
  await logReading(member, { date: '2027-02-01', value: 82 });
  await logReading(member);
  const page = await openApp(member);
  await tab(page, 'Progress').click();
  await tab(page, 'Body').click();
  await text(page, 'Down 2 cm').click();
  await button(page, 'Rename').click();
  await field(page, 'Name').fill('Hips');
  await checkScreen(page, 'measure-rename');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await member.get('/body-metrics')).items.map(({ label }) => label))
    .toEqual(['Hips', 'Hips']);
  await expect(page.getByRole('heading', { name: 'Hips' })).toBeVisible();
  await expect(button(page, 'Rename')).toBeVisible();
});
