import { TEAMUP } from '../support/memberImports.js';
import { createPlan, MONTHLY, PASS } from '../support/memberships.js';
import { button, checkScreen, expect, field, row, tab, test, text } from './support/index.js';
import { choose } from './support/pickers.js';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villalobos';

const openImport = async ({ server, openApp }, plans, options) => {
  const admin = await server.signUp('Ada Stone');
  const box = await server.createBox(admin);
  for (const plan of plans) await createPlan({ box, admin }, plan);
  const page = await openApp(admin, { mode: 'coach', ...options });
  await tab(page, 'Admin').click();
  await expect(row(page, 'Or import your members')).toBeVisible();
  await checkScreen(page, 'import-checklist');
  await row(page, 'Or import your members').click();
  return page;
};

const chooseFile = async (page, buffer) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose a file').click()]);
  await chooser.setFiles({ name: 'members.csv', mimeType: 'text/csv', buffer });
};

test('an owner brings members from another program, with a plan and a balance that it lacks', async ({
  server,
  openApp,
}) => {
  const page = await openImport({ server, openApp }, [MONTHLY]);
  await expect(text(page, 'Bring everyone over at once')).toBeVisible();
  await checkScreen(page, 'import-intro');
  const more = `${LONG_NAME},max@example.com,10 class pass,active,2027-02-20,,\nOle Vik,ole.example.com,,,,,`;
  await chooseFile(page, Buffer.from(TEAMUP + more));
  await expect(button(page, 'Import 2 people')).toBeEnabled();
  await checkScreen(page, 'import-preview');

  await row(page, '10 class pass').click();
  await expect(button(page, 'Create this plan')).toBeEnabled();
  await checkScreen(page, 'import-plan');
  await button(page, 'Create this plan').click();
  await field(page, 'Price').fill('150');
  await field(page, 'Classes').fill('10');
  await checkScreen(page, 'import-new-plan');
  await button(page, 'Use this plan').click();

  await row(page, '2 passes have no balance').click();
  await field(page, 'Ravi Nair · 10 class pass').fill('4');
  await checkScreen(page, 'import-balances');
  await button(page, 'Done').click();
  await page.getByText(/4 left/).scrollIntoViewIfNeeded();
  await checkScreen(page, 'import-people');

  await button(page, 'Import 4 people').click();
  await expect(text(page, '4 people imported')).toBeVisible();
  await expect(row(page, 'Ravi Nair')).toContainText('4 left');
  await checkScreen(page, 'import-done');
});

test('a Windows spreadsheet with headings of its own is assigned on a small phone', async ({ server, openApp }) => {
  const page = await openImport({ server, openApp }, [MONTHLY, PASS], { viewport: { width: 320, height: 844 } });
  await chooseFile(page, Buffer.from(`Wer;Was;Ab\r\nJürgen Weiß;Flat;02/01/2027\r\n${LONG_NAME};Flat;\r\n`, 'latin1'));
  await row(page, 'Which column has the names').click();
  for (const [name, label] of Object.entries({ Name: 'Wer', Plan: 'Was', 'First day': 'Ab' })) {
    await page.getByRole('combobox', { name, exact: true }).selectOption({ label });
  }
  await checkScreen(page, 'import-small-columns');
  await button(page, 'Done').click();
  await choose(page, '3 April');
  await row(page, 'Flat').click();
  await row(page, MONTHLY.name).click();

  await row(page, '2 memberships have no last day').click();
  await row(page, 'The same for everyone').click();
  const picker = page.getByRole('dialog', { name: 'The same for everyone' });
  await picker.locator('input').fill('2027-03-31');
  await button(picker, 'Done').click();
  await checkScreen(page, 'import-small-ends');
  await button(page, 'Done').click();
  await expect(page.getByText(/until 31 Mar 2027/)).toHaveCount(2);
  await checkScreen(page, 'import-small-preview');
  await button(page, 'Import 2 people').click();
  await expect(row(page, 'Jürgen Weiß')).toContainText(MONTHLY.name);
});
