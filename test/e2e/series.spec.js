import { at, book, createSeries, gymWith, lineUpOf, readSchedule } from '../support/classes.js';
import { button, checkScreen, classCard, expect, field, row, tab, test, text } from './support/index.js';
import { choose, pick } from './support/pickers.js';

const WEEK = { weekdays: [1, 2, 3, 4, 5], times: ['07:00', '18:00'] };

const dialog = (page) => page.getByRole('dialog');

const openClasses = async (openApp, { admin }) => {
  const page = await openApp(admin, { mode: 'coach' });
  await tab(page, 'Admin').click();
  await row(page, 'Classes').click();
  return page;
};

test('deleting from a class that was moved alone names the weekly classes that go', async ({ server, openApp }) => {
  const [gym, ann] = await gymWith(server, 'Ann');
  await createSeries(gym, WEEK);
  const eveningOf = async (date) => (await readSchedule(gym, gym.admin, date))[1];
  await gym.admin.patch(`/classes/${(await eveningOf('2027-03-02')).id}`, { start: at('19:00', '2027-03-04') });
  await gym.admin.delete(`/classes/${(await eveningOf('2027-03-23')).id}`);
  const page = await openClasses(openApp, gym);

  await choose(page, 'Thursday 4 March');
  await classCard(page, '19:00 WOD').click();
  await tab(page, 'This and following').click();
  await choose(page, 'Tuesdays at 18:00');
  await checkScreen(page, 'series-moved-alone');
  await row(page, 'Delete this and following').click();
  await expect(dialog(page)).toContainText('No member is affected.');

  await book(ann, await eveningOf('2027-03-09'));
  await button(page, 'Delete').click();
  await expect(dialog(page)).toContainText('1 booking will be cancelled.');
  for (const words of ['Thu 4 Mar at 19:00', 'Tuesdays at 18:00', 'Every week from Tue 9 Mar, except Tue 23 Mar']) {
    await expect(dialog(page)).toContainText(words);
  }
  await checkScreen(page, 'series-delete');
  await button(page, 'Delete').click();
  await expect(text(page, '8 classes deleted')).toBeVisible();
  expect(await eveningOf('2027-03-09')).toBeUndefined();

  await classCard(page, '07:00 WOD').click();
  await tab(page, 'This and following').click();
  await expect(page.getByText('Not in this series: Tuesdays at 18:00.')).toBeVisible();
  await pick(page, 'Move the 07:00 classes to', '06:30');
  for (const day of ['Friday', 'Saturday']) await page.getByRole('checkbox', { name: day }).click();
  await checkScreen(page, 'series-pattern');
  await field(page, 'Capacity').fill('12');
  await button(page, 'Save this and following').click();
  await expect(dialog(page)).toContainText('Saturdays at 06:30 and 18:00');
  await checkScreen(page, 'series-many-changes');
});

test("today's class is moved into the past only after a warning, and can be moved back", async ({
  server,
  openApp,
}) => {
  const [gym, ann] = await gymWith(server, 'Ann');
  await createSeries(gym);
  const [evening] = await readSchedule(gym, gym.admin);
  await book(ann, evening);
  const page = await openClasses(openApp, gym);

  await classCard(page, '18:00 WOD').click();
  await pick(page, 'Start time', '03:30');
  await button(page, 'Save').click();
  await expect(dialog(page)).toContainText('That time has passed');
  await checkScreen(page, 'series-into-past');
  await button(page, 'Change').click();

  await classCard(page, '03:30 WOD').click();
  await pick(page, 'Start time', '18:30');
  await checkScreen(page, 'series-repair');
  await button(page, 'Save').click();
  await button(page, 'Change').click();
  await expect(classCard(page, '18:30 WOD')).toBeVisible();
  expect(await lineUpOf(gym, evening)).toEqual(['Ann booked']);
});
