import { addAthlete, createSeries, createWorkout, MONDAY } from '../support/classes.js';
import { grantPlan } from '../support/memberships.js';
import { classOn, day, weeksOf, YEARLY } from '../support/weekly.js';
import { button, checkScreen, classCard, expect, tab, test, text } from './support/index.js';
import { pick } from './support/pickers.js';

const weeklySwitch = (page) => page.getByRole('switch', { name: 'Book every week' });
const weekday = (page, name) => page.getByRole('checkbox', { name });

test('a member books three days every week, goes away, comes back and stops', async ({ server, openApp }) => {
  const gym = await server.createGym();
  const athlete = await addAthlete(server, gym, { plan: YEARLY });
  await createSeries(gym, { weekdays: [1, 3, 5] });
  await createSeries(gym, { weekdays: [2, 4], coachId: gym.admin.id });
  await gym.admin.patch(`/classes/${(await classOn(gym, MONDAY)).id}`, { workoutId: (await createWorkout(gym)).id });

  const page = await openApp(athlete);
  await classCard(page, '18:00 WOD').getByText('18:00').click();
  await expect(weeklySwitch(page)).toBeEnabled();
  await checkScreen(page, 'weekly-off');
  await weeklySwitch(page).click();
  await expect(text(page, '3 classes booked')).toBeVisible();
  await expect(button(page, 'Cancel booking')).toBeVisible();
  for (const name of ['Tue', 'Fri']) await weekday(page, name).click();
  for (const name of ['Tue', 'Fri']) await expect(weekday(page, name)).toBeChecked();
  await checkScreen(page, 'weekly-on');

  await tab(page, 'Calendar').click();
  await button(page, "I'm away").click();
  await pick(page, 'First day', day(4));
  await pick(page, 'Last day', day(8));
  await expect(text(page, 'This cancels 3 classes')).toBeVisible();
  await checkScreen(page, 'weekly-away');
  await button(page, 'Skip these days').click();
  const undo = button(page, 'Undo away, Fri 5 Mar – Tue 9 Mar');
  await undo.scrollIntoViewIfNeeded();
  expect(await weeksOf(gym, athlete)).toHaveLength(4);
  await checkScreen(page, 'weekly-calendar');
  await undo.click();
  await expect(undo).toBeHidden();

  await button(page, 'Stop WOD, Mon, Tue and Fri at 18:00').click();
  await weekday(page.getByRole('dialog'), 'Mon').click();
  await checkScreen(page, 'weekly-stop');
  await button(page, 'Stop and cancel these 4').click();
  await expect(button(page, 'Stop WOD, Mondays at 18:00')).toBeVisible();
  expect(await weeksOf(gym, athlete)).toEqual(['03-01 18:00', '03-08 18:00', '03-15 18:00']);
});

test('on a small phone, weeks that wait for a renewal say so, and are booked live', async ({ server, openApp }) => {
  const gym = await server.createGym();
  const athlete = await addAthlete(server, gym, { plan: YEARLY, end: day(5) });
  const type = 'Olympic Weightlifting for Total Beginners';
  await createSeries(gym, { type, weekdays: [1, 2, 3, 4, 5, 6, 7] });

  const page = await openApp(athlete, { viewport: { width: 320, height: 640 } });
  await classCard(page, `18:00 ${type}`).getByText('18:00').click();
  await weeklySwitch(page).click();
  const refusal = page.getByText(/^Not booked: 8.Mar and 15.Mar. Your membership/).filter({ visible: true });
  await expect(refusal).toBeVisible();
  await checkScreen(page, 'weekly-small-class');
  await tab(page, 'Calendar').click();
  await text(page, 'Weekly').scrollIntoViewIfNeeded();
  await checkScreen(page, 'weekly-small-day');
  await refusal.scrollIntoViewIfNeeded();
  await checkScreen(page, 'weekly-small-calendar');

  await grantPlan(gym, athlete);
  await server.runJob('bookWeeklyClasses');
  await expect(refusal).toBeHidden();
  await expect(page.getByRole('radio', { name: 'Monday 15 March, 1 booked' })).toBeVisible();
});
