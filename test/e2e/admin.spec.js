import { bookAll, createSeries, gymWith, lineUpOf, MONDAY, readSchedule } from '../support/classes.js';
import { createPlan } from '../support/memberships.js';
import { button, checkScreen, classCard, expect, field, row, tab, test, text } from './support/index.js';
import { choose, pick } from './support/pickers.js';

const dialog = (page) => page.getByRole('dialog');

const openArea = async (openApp, { admin }, area) => {
  const page = await openApp(admin, { mode: 'coach' });
  await tab(page, 'Admin').click();
  await row(page, area).click();
  return page;
};

test('an admin sees who is affected before moving or deleting booked classes', async ({ server, openApp }) => {
  const [gym, ...athletes] = await gymWith(server, 'Ann', 'Bo', 'Cy');
  await createSeries(gym, { weekdays: [1, 3], times: ['07:00', '18:00'], capacity: 2, until: '2027-03-10' });
  const [, evening] = await readSchedule(gym, gym.admin);
  await bookAll(athletes, evening);
  const page = await openArea(openApp, gym, 'Classes');
  await expect(classCard(page, '18:00 WOD')).toBeVisible();
  await checkScreen(page, 'admin-classes');

  await classCard(page, '18:00 WOD').click();
  await field(page, 'Capacity').fill('1');
  await button(page, 'Save').click();
  await expect(page.getByText('2 spots are taken on 1 Mar at 18:00')).toBeVisible();
  await checkScreen(page, 'admin-edit-class');
  await field(page, 'Capacity').fill('3');
  await tab(page, 'This and following').click();
  await pick(page, 'Move the 18:00 classes to', '18:30');
  await checkScreen(page, 'admin-edit-following');
  await choose(page, 'Every 18:00');
  await button(page, 'Save this and following').click();
  await expect(dialog(page)).toContainText('3 people are affected and will be told. They keep their bookings.');
  await expect(dialog(page)).toContainText('Change 4 classes?');
  await checkScreen(page, 'admin-impact');
  await button(page, 'Change').click();
  await expect(classCard(page, '18:30 WOD')).toBeVisible();
  expect(await lineUpOf(gym, evening)).toEqual(['Ann booked', 'Bo booked', 'Cy booked']);

  await classCard(page, '18:30 WOD').click();
  await expect(field(page, 'Capacity')).toHaveValue('3');
  await row(page, 'Delete this class').click();
  await expect(dialog(page)).toContainText('3 bookings will be cancelled.');
  await button(page, 'Delete').click();
  await expect(classCard(page, '07:00 WOD')).toBeVisible();
  await expect(classCard(page, '18:30 WOD')).toBeHidden();
  const starts = (await readSchedule(gym, gym.admin, MONDAY, '2027-03-03')).map(({ start }) => start.slice(8, 16));
  expect(starts).toEqual(['01T07:00', '03T07:00', '03T18:30']);
});

test("an admin puts a benchmark and a workout of their own on a day's classes", async ({ server, openApp }) => {
  const gym = await server.createGym();
  await createSeries(gym, { weekdays: [1, 2, 3], times: ['07:00', '18:00'] });
  await createSeries(gym, { type: 'Open Gym', times: ['12:00'] });
  const page = await openArea(openApp, gym, 'Workouts');
  const day = (name) => page.getByRole('group', { name });

  await row(day('Monday'), 'WOD').click();
  await choose(page, 'Cindy');
  await expect(field(page, 'Elite')).toHaveValue('600');
  await checkScreen(page, 'admin-workout-form');
  await button(page, 'Create workout').click();
  await expect(row(day('Monday'), 'WOD')).toContainText('On 2 classes');
  await expect(button(day('Monday'), 'Edit Cindy')).toBeVisible();

  await row(day('Tuesday'), 'WOD').click();
  await button(dialog(page), 'New workout').click();
  await field(page, 'Title').fill('Harbour Chipper');
  await field(page, 'Description').fill('50 wall balls\n40 box jumps\n30 burpees');
  await field(page, 'Time cap, minutes').fill('15');
  await field(page, 'Elite, minutes').fill('7');
  await field(page, 'Elite, seconds').fill('30');
  await field(page, 'Advanced, minutes').fill('10');
  await checkScreen(page, 'admin-workout-times');
  await button(page, 'Create workout').click();
  await expect(button(day('Tuesday'), 'Edit Harbour Chipper')).toBeVisible();

  await row(day('Wednesday'), 'WOD').click();
  await checkScreen(page, 'workout-picker');
  await dialog(page).getByLabel('Search workouts').fill('Push ups');
  await expect(dialog(page).getByRole('radio')).toHaveCount(1);
  await choose(page, 'Cindy');
  await expect(button(day('Wednesday'), 'Edit Cindy')).toBeVisible();
  await expect(row(page, 'Open Gym')).toContainText('no workout yet');
  await checkScreen(page, 'admin-workouts');
  await button(page, 'Back').click();
  await expect(row(page, 'Workouts')).toContainText('Planned through Wednesday');

  const [tuesday] = await readSchedule(gym, gym.member, '2027-03-02');
  const { workout } = await gym.member.get(`/classes/${tuesday.id}`);
  expect(workout).toMatchObject({ capSec: 900, bands: { elite: 450, advanced: 600 } });
});

test("an admin fills in the box's details, removes a member and hands the box over", async ({ server, openApp }) => {
  const name = 'Maximiliane Featherstonehaugh-Ødegård Jr';
  const [gym] = await gymWith(server, name);
  const page = await openArea(openApp, gym, 'Box details and terms');
  await field(page, 'Website').fill('ftp://forge.example');
  await field(page, 'Map coordinates').fill('38,7223° N, 9,1393° W');
  await page.getByLabel('A class opens for booking').selectOption({ label: '7 days ahead' });
  await field(page, 'Terms and policies').fill('Chalk\nKeep it in the bucket.');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a web address like example.com')).toBeVisible();
  await field(page, 'Box name').fill('Forge Barbell');
  await checkScreen(page, 'admin-box');
  await field(page, 'Website').fill('forge.example');
  await button(page, 'Save').click();
  await expect(button(page, 'Forge Barbell, change box')).toBeVisible();
  const [box] = (await gym.member.get('/me')).boxes;
  expect(box).toMatchObject({ website: 'https://forge.example', lat: 38.7223, lng: -9.1393, bookingWindowDays: 7 });

  await row(page, 'People and roles').click();
  await expect(row(page, 'Mia Tanaka')).toBeVisible();
  await checkScreen(page, 'admin-people');
  await page.getByRole('searchbox', { name: 'Search people' }).fill('odegard');
  await expect(row(page, 'Mia Tanaka')).toBeHidden();
  await row(page, name).click();
  await expect(row(page, '10-Class Pass')).toBeVisible();
  await checkScreen(page, 'admin-person');
  await row(page, 'Training and notes').click();
  await expect(button(page, 'Remove from the box')).toBeHidden();
  await button(page, 'Back').click();
  await button(page, 'Remove from the box').click();
  await button(page, 'Remove').click();
  await expect(text(page, 'Nobody matches')).toBeVisible();

  const heir = await openApp(gym.member);
  await expect(text(heir, 'No classes scheduled')).toBeVisible();
  await button(page, 'Clear the search').click();
  await row(page, gym.admin.name).click();
  await tab(page, 'Coach').click();
  await page.getByRole('button', { name: /^New admin/ }).click();
  await expect(row(dialog(page), 'Cole Rivera')).toBeVisible();
  await checkScreen(page, 'admin-successor');
  await row(dialog(page), 'Mia Tanaka').click();
  await checkScreen(page, 'admin-hand-over');
  await button(page, 'Hand over and step down').click();
  await expect(button(heir, 'Switch to coach mode')).toBeVisible();
  await expect(dialog(page)).toBeHidden();
  await expect(tab(page, 'Timer')).toBeVisible();
  await expect(tab(page, 'Admin')).toHaveCount(0);
});

test('lapsed members are found on request, to be given a plan, removed or handed the box', async ({
  server,
  openApp,
}) => {
  const admin = await server.signUp('Ada Lindqvist');
  const gym = { admin, box: await server.createBox(admin) };
  const [, , heir] = await Promise.all(
    ['Zoë Sørensen', 'Ben Ito', 'Noor Haddad'].map((name) =>
      server.addMember(gym.box, { name, joinedAt: '2025-01-06T09:00:00Z' }),
    ),
  );
  await createPlan(gym);
  const page = await openArea(openApp, gym, 'People and roles');
  const filter = (name) => page.getByRole('radio', { name });
  await expect(filter('Current · 1')).toBeVisible();
  await page.getByRole('searchbox', { name: 'Search people' }).fill('zoe sor');
  await row(page, 'Zoë Sørensen').click();
  await button(page, 'Grant').click();
  await page.getByRole('combobox', { name: 'Plan' }).selectOption({ index: 1 });
  await dialog(page)
    .getByRole('button', { name: /^Grant/ })
    .click();
  await expect(row(page, 'Unlimited Monthly')).toBeVisible();
  await button(page, 'Back').click();
  await expect(filter('Current · 2')).toBeVisible();

  await button(page, 'Clear the search').click();
  await filter('Lapsed').click();
  await expect(row(page, 'Ben Ito')).toBeVisible();
  await expect(row(page, 'Zoë Sørensen')).toBeHidden();
  await checkScreen(page, 'admin-lapsed');
  await row(page, 'Ben Ito').click();
  await button(page, 'Remove from the box').click();
  await button(page, 'Remove').click();
  await expect(row(page, 'Noor Haddad')).toBeVisible();
  await expect(row(page, 'Ben Ito')).toBeHidden();

  await filter('Current · 2').click();
  await page.cutNetwork();
  await page.getByRole('searchbox', { name: 'Search people' }).fill('lindq');
  await expect(text(page, 'Lapsed members show once you are back online.')).toBeVisible();
  await checkScreen(page, 'admin-people-offline');
  await row(page, admin.name).click();
  await page.restoreNetwork();
  await tab(page, 'Coach').click();
  await page.getByRole('button', { name: /^New admin/ }).click();
  await row(dialog(page), 'Noor Haddad').click();
  await button(page, 'Hand over and step down').click();
  await expect.poll(async () => (await heir.get('/me')).boxes[0].role).toBe('admin');
});
