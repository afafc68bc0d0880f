import { SQUAT, train } from '../support/boards.js';
import { addAthlete, at, createClass, createSeries, createWorkout, MONDAY } from '../support/classes.js';
import { programDay, weekLines } from '../support/programming.js';
import { button, checkScreen, expect, field, tab, test, text } from './support/index.js';
import { choose } from './support/pickers.js';

const [TUESDAY, NEXT_MONDAY] = ['2027-03-02', '2027-03-08'];

test('a coach copies a week, makes its squat heavier for that day alone, and copies a day back', async ({
  server,
  openApp,
}) => {
  const gym = await server.createGym();
  await createSeries(gym, { weekdays: [1, 2, 3], times: ['07:00', '18:00'] });
  const squat = await createWorkout(gym, { ...SQUAT, sets: Array(5).fill({ reps: 5, percent: 75 }) });
  const [fran, cindy, helen] = await Promise.all(
    ['Fran', 'Cindy', 'Helen'].map((title) => createWorkout(gym, { title })),
  );
  await programDay(gym, MONDAY, [squat, fran]);
  await programDay(gym, TUESDAY, [cindy]);
  await programDay(gym, NEXT_MONDAY, [helen]);
  await createClass(gym, {
    type: 'Olympic Weightlifting and Gymnastics Club',
    start: at('12:00', TUESDAY),
    workoutId: helen.id,
  });
  await train(
    gym,
    await addAthlete(server, gym),
    await createClass(gym, { start: at('03:00'), workoutId: helen.id }),
    600,
  );
  const before = await weekLines(gym);

  const page = await openApp(gym.coach, { mode: 'coach' });
  await expect(button(page, 'Workouts')).toBeVisible();
  await checkScreen(page, 'programming-way-in');
  await button(page, 'Workouts').click();
  await expect(text(page, 'At 03:00: Helen')).toBeVisible();
  await checkScreen(page, 'programming-week');

  await button(page, 'Copy week').click();
  await expect(text(page, 'Replaces Helen')).toBeVisible();
  await expect(text(page, 'Skipped: no such class that day')).toBeVisible();
  await checkScreen(page, 'programming-copy-week');
  await button(page, 'Copy to 4 classes').dblclick();
  await expect(text(page, 'Copied to 4 classes')).toBeVisible();
  const copied = ['03-08 WOD 07:00,18:00 Back Squat Fran*', '03-09 WOD 07:00,18:00 Cindy*'];
  expect(await weekLines(gym, NEXT_MONDAY)).toEqual(copied);

  await button(page, 'Edit Back Squat').click();
  await field(page, 'Sets').fill('5 x 5 at 80%');
  await button(page, 'By division').click();
  await field(page, 'Women · Elite').fill('90');
  await field(page, 'Women · Advanced').fill('67,5');
  await checkScreen(page, 'programming-division-bands');
  await button(page, 'Save').click();
  await expect(text(page, 'Change Back Squat for this day only?')).toBeVisible();
  await button(page, 'Change').click();
  await expect(button(page, 'Edit Back Squat')).toContainText('80%');
  expect(await weekLines(gym, NEXT_MONDAY)).toEqual(copied);
  expect(await gym.coach.get(`/workouts/${squat.id}`)).toEqual(squat);
  await button(page, 'Today').click();
  await expect(button(page, 'Edit Back Squat')).toContainText('75%');

  await button(page, 'Copy Tuesday 2 March').click();
  await choose(page, 'Monday 1 March');
  await expect(text(page, 'Skips 1 class that has results')).toBeVisible();
  await checkScreen(page, 'programming-copy-day');
  await button(page, 'Back').click();
  expect(await weekLines(gym)).toEqual(before);
  await tab(page, 'Library').click();
  await expect(text(page, 'Back Squat')).toHaveCount(2);
  await checkScreen(page, 'programming-library');
});
