import { findMovement, logEntry, logReading } from '../support/progress.js';
import { button, checkScreen, expect, field, tab, test, text } from './support/index.js';

const entries = (page) => page.getByRole('button', { name: /^\d+ \w{3} \d{4}, / });
const graph = (page) => page.getByRole('img', { name: /^Graph of/ });
const search = (page, words) => page.getByRole('searchbox', { name: 'Search movements' }).fill(words);
const openRow = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) }).click();

const saveEntry = async (page, label, value) => {
  await field(page, label).fill(value);
  await button(page, 'Save entry').click();
};

test('a first PR, then one offline that survives a reload and reaches a second phone once', async ({
  server,
  openApp,
}) => {
  server.clock.set('2027-03-01T09:00:00.000Z');
  const { member } = await server.createGym();
  const page = await openApp(member, { timezoneId: 'Pacific/Auckland' });
  await tab(page, 'Progress').click();
  await expect(text(page, 'Log your first PR')).toBeVisible();
  await checkScreen(page, 'progress-empty');

  await button(page, 'Log a PR').click();
  await search(page, 'c&j');
  await checkScreen(page, 'progress-choose');
  await openRow(page, 'Clean and Jerk');
  await saveEntry(page, 'Weight', '6,2,5');
  await expect(text(page, 'Enter a number')).toBeVisible();
  await checkScreen(page, 'progress-entry');
  await saveEntry(page, 'Weight', '62,5');
  await expect(button(page, '1 Mar 2027, 62.5 kg')).toBeVisible();

  await page.cutNetwork();
  await button(page, 'Add entry').click();
  await saveEntry(page, 'Weight', '65');
  await expect(text(page.getByRole('dialog'), 'Up 2.5 kg')).toBeVisible();
  await checkScreen(page, 'progress-celebration');

  await page.reload();
  await tab(page, 'Progress').click();
  await checkScreen(page, 'progress-list');
  await openRow(page, 'Clean and Jerk');
  await expect(button(page, '1 Mar 2027, 65 kg, PR, Waiting to sync')).toBeVisible();
  await checkScreen(page, 'progress-movement');
  expect((await member.get('/pr-entries')).items).toHaveLength(1);

  await page.restoreNetwork();
  await expect(button(page, '1 Mar 2027, 65 kg, PR')).toBeVisible();
  const second = await openApp(member, { timezoneId: 'America/Los_Angeles' });
  await tab(second, 'Progress').click();
  await openRow(second, 'Clean and Jerk');
  await expect(button(second, '1 Mar 2027, 65 kg, PR')).toBeVisible();
  await expect(entries(second)).toHaveCount(2);

  await entries(second).first().click();
  await button(second, 'Delete entry').click();
  await button(second, 'Delete').click();
  await expect(entries(page)).toHaveCount(1);
});

test('a phone that never opened Progress adds a movement and body measures offline', async ({ server, openApp }) => {
  const { member } = await server.createGym();
  await logReading(member, { kind: 'weight', unit: 'kg', value: 70.4, date: '2027-01-11' });
  for (const date of ['2026-09-01', '2026-10-15', '2027-02-01']) {
    await logReading(member, { kind: 'body_fat', unit: '%', value: 18, date });
  }
  const page = await openApp(member);
  const keptLogs = () => page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('"progress"')));
  await expect.poll(keptLogs).toHaveLength(3);
  await page.cutNetwork();
  await page.reload();
  await tab(page, 'Progress').click();

  const name = 'Single-arm Dumbbell Overhead Squat, left';
  await search(page, name);
  await button(page, 'Add your own movement').click();
  await checkScreen(page, 'progress-own-movement');
  await button(page, 'Save movement').click();
  await checkScreen(page, 'progress-no-entries');
  await button(page, 'Add the first').click();
  await saveEntry(page, 'Weight', '22.5');
  await expect(graph(page)).toHaveAccessibleName('Graph of 1 entry: 22.5 kg · 1 Mar 2027');
  await button(page, 'Back').click();

  await tab(page, 'Body').click();
  await button(page, 'Add entry: Body weight').click();
  await saveEntry(page, 'Weight', '69,1');
  await button(page, 'Add a measure').click();
  await field(page, 'Name').fill('Waist');
  await checkScreen(page, 'progress-new-measure');
  await saveEntry(page, 'Value', '81');
  await expect(text(page, 'Down 1.3 kg')).toBeVisible();
  await checkScreen(page, 'progress-body');

  await page.restoreNetwork();
  await expect(text(page, 'Waiting to sync')).toHaveCount(0);
  const { id: movementId } = await findMovement(member, name);
  expect((await member.get('/pr-entries')).items).toMatchObject([{ movementId, value: 22.5 }]);
  expect((await member.get('/body-metrics')).items.map(({ value }) => value)).toEqual([70.4, 18, 18, 18, 69.1, 81]);
  await openRow(page, 'Body fat');
  await expect(entries(page)).toHaveCount(3);
  await checkScreen(page, 'progress-measure');
});

test('the list sorts, and a graph of 1,000 entries takes a range and a touch', async ({ server, openApp }) => {
  const { member } = await server.createGym();
  const { movementId } = await logEntry(member, { value: 130, date: '2027-01-10' });
  await server.db.run`
    INSERT INTO logbook_entries (version, user_id, movement_id, kind, value, unit, date, logged_at)
    SELECT n + 1, ${member.id}, ${movementId}, '1rm', 120 - n / 25 + n * n % 7, 'kg',
      date '2027-01-10' - n, ${server.clock.now()}
    FROM generate_series(1, 999) n`;
  await logEntry(member, { movementId: (await findMovement(member, 'Deadlift')).id, value: 315, unit: 'lb' });
  const page = await openApp(member);
  await tab(page, 'Progress').click();
  const rows = page.getByRole('button', { name: /1RM · / });
  await expect(rows).toHaveText([/Back Squat/, /Deadlift.*315 lb/]);
  await page.getByRole('combobox', { name: 'Sort by' }).selectOption('best');
  const heightOf = async (name) => (await rows.filter({ hasText: name }).boundingBox()).y;
  await expect.poll(async () => (await heightOf('Deadlift')) < (await heightOf('Back Squat'))).toBe(true);

  await openRow(page, 'Back Squat');
  await expect(graph(page)).toHaveAccessibleName(/^Graph of 1000 entries/);
  await graph(page).click({ position: { x: (await graph(page).boundingBox()).width - 4, y: 10 } });
  await expect(text(page, '130 kg · 10 Jan 2027')).toBeVisible();
  await checkScreen(page, 'progress-thousand');
  await page.getByRole('radio', { name: '3M' }).click();
  await expect(graph(page)).toHaveAccessibleName(/^Graph of 42 entries/);
  await page.getByRole('radio', { name: '1M' }).click();
  await expect(text(page, 'No entries in this range')).toBeVisible();
});

test('pounds show as typed beside kilograms, and one tap makes them the usual unit', async ({ server, openApp }) => {
  const { member } = await server.createGym();
  await logEntry(member, { value: 80, date: '2027-01-10' });
  await logEntry(member, { value: 185, unit: 'lb', date: '2027-02-10' });
  const page = await openApp(member);
  await tab(page, 'Progress').click();
  await openRow(page, 'Back Squat');
  await expect(button(page, '10 Feb 2027, 185 lb, PR')).toBeVisible();
  await expect(button(page, '10 Jan 2027, 80 kg, 176.4 lb')).toBeVisible();
  await checkScreen(page, 'progress-pounds');

  await button(page, 'Switch to lb').click();
  await expect(page.getByRole('group', { name: '80%: 148' })).toBeVisible();
  expect((await member.get('/me')).user.weightUnit).toBe('lb');
});
