import { exportOf, exportPath } from '../support/logbookImports.js';
import { button, checkScreen, expect, tab, test, text } from './support/index.js';

const choose = async (page, name, file) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, name).click()]);
  await chooser.setFiles(file);
};

const csv = (name, content) => ({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });

test('two logbooks are previewed and imported, and one is undone', async ({ server, openApp }) => {
  const { member } = await server.createGym();
  const page = await openApp(member);
  const check = (name) => checkScreen(page, `import-${name}`);
  await tab(page, 'Progress').click();
  await expect(text(page, 'Log your first PR')).toBeVisible();
  await check('0-progress');
  await button(page, 'Import a logbook').click();
  await choose(page, 'Choose a file', csv('Training plan.pdf', '%PDF-1.7'));
  await expect(page.getByText(/not a CSV or Excel file/)).toBeVisible();
  await check('1-refused');

  await choose(page, 'Change the file', csv('workouts.csv', `${exportOf('sugarwod')}02/30/2026,GRACE,,200,3:20`));
  await expect(text(page, 'Which unit are its weights in?')).toBeVisible();
  await check('2-question');
  await page.getByRole('radio', { name: 'Kilograms' }).click();
  await expect(text(page, '"02/30/2026" is not a date')).toBeVisible();
  await check('3-preview');
  expect((await member.get('/logbook')).items).toEqual([]);
  await button(page, 'Import 12 entries').click();
  await expect(text(page, 'Back Squat · Max weight')).toBeVisible();
  await check('4-bests');

  await page.setViewportSize({ width: 320, height: 700 });
  await tab(page, 'Log').click();
  await button(page, 'Import a logbook').click();
  await choose(page, 'Choose a file', exportPath('strong'));
  await page.getByRole('radio', { name: 'Kilograms' }).click();
  await expect(page.getByText(/1 rest timer is not kept/)).toBeVisible();
  await check('5-rests');
  await choose(page, 'Change the file', csv('beyond_the_whiteboard_export_2026_04.csv', exportOf('btwb')));
  await expect(text(page, 'From btwb')).toBeVisible();
  await check('5-narrow');
  await button(page, 'Import 8 entries').click();
  await page.getByRole('searchbox', { name: 'Search the log' }).fill('ring');
  await expect(text(page, 'Completed')).toBeVisible();
  await check('6-log');
  await text(page, '5 rounds + 200 m + 6 Ring Dips').click();
  await check('7-entry');
  await button(page, 'Close').click();

  await button(page, 'Import a logbook').click();
  await expect(text(page, '8 entries from btwb')).toBeVisible();
  await check('8-earlier');
  await button(page, 'Undo the import of workouts.csv').click();
  await button(page, 'Undo import').click();
  await expect(text(page, '12 entries from SugarWOD')).toBeHidden();
  expect((await member.get('/logbook')).items).toHaveLength(8);
});
