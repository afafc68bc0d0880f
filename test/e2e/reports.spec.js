import { readFile } from 'node:fs/promises';
import { addAthlete, at } from '../support/classes.js';
import { closeDays } from '../support/closures.js';
import { runClass } from '../support/community.js';
import { MONTHLY, pause } from '../support/memberships.js';
import { readSlipping, trainTwelveWeeks, YEARLY } from '../support/reports.js';
import { button, checkScreen, expect, field, row, tab, test, text } from './support/index.js';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Montgomery';

const openReports = async (openApp, { admin }, options) => {
  const page = await openApp(admin, { mode: 'coach', ...options });
  await tab(page, 'Admin').click();
  await row(page, 'Reports').click();
  return page;
};

test('admins see the month and who is slipping, and share the mark of whom they contacted', async ({
  server,
  openApp,
}) => {
  server.clock.set(at('05:00', '2026-12-21'));
  const gym = await server.createGym();
  await gym.coach.patch('/me', { name: LONG_NAME });
  const names = ['Ben Ito', LONG_NAME, 'Zoë Cruz'];
  const people = await Promise.all(names.map((name) => addAthlete(server, gym, { name, plan: YEARLY })));
  await closeDays(gym, '2027-02-06', '2027-02-07');
  await trainTwelveWeeks(gym, server.clock, '2026-12-21', (week, isSecond) =>
    week < 9 ? people : people.slice(0, isSecond ? 1 : 2),
  );
  await pause(gym, people[0].membership, '2027-03-14', '2027-03-20');
  await addAthlete(server, gym, { plan: { ...MONTHLY, priceMinor: 12450000, currency: 'NOK' } });

  const small = await openReports(openApp, gym, { viewport: { width: 320, height: 1300 } });
  await expect(small.getByLabel('Joined: 1 in 1–15 Mar, 0 in 1–15 Feb')).toBeVisible();
  const page = await openReports(openApp, gym);
  await checkScreen(page, 'reports');
  await button(page, 'Contacted: Zoë Cruz').dblclick();
  await expect(text(small, 'Contacted today by Ada')).toBeVisible();
  await checkScreen(small, 'reports-320');
  await button(page, `Contacted: ${LONG_NAME}`).scrollIntoViewIfNeeded();
  await checkScreen(page, 'reports-slipping');
  await button(small, 'Undo: Zoë Cruz').click();
  await expect(button(page, 'Contacted: Zoë Cruz')).toBeVisible();

  await button(page, 'Previous month').click();
  await expect(page.getByLabel('Days closed: 2 in Feb, 0 in Jan')).toBeVisible();
  await checkScreen(page, 'reports-earlier');

  await button(page, 'Export').click();
  await page.getByRole('combobox', { name: 'Year' }).selectOption('2026');
  await checkScreen(page, 'reports-export-year');
  const [download] = await Promise.all([page.waitForEvent('download'), text(page, 'Attendance').click()]);
  expect(download.suggestedFilename()).toBe('forgefitness-attendance-2026.csv');
  expect((await readFile(await download.path(), 'utf8')).match(/^\d{4}/gm)).toEqual(Array(12).fill('2026'));

  await tab(page, 'Analytics').click();
  await tab(page, 'Whole box').click();
  await expect(text(page, 'Show-up rate')).toBeVisible();
  await checkScreen(page, 'reports-show-up');

  // Last, because the browser's own question about the call covers the page.
  await button(small, 'Call: Zoë Cruz').click();
  await field(small, 'Phone').fill('+44 (0)20 7946 0000');
  await checkScreen(small, 'reports-phone');
  await button(small, 'Save and call').click();
  await expect.poll(async () => (await readSlipping(gym))[0].phone).toBe('+44 (0)20 7946 0000');
});

test('each export arrives as a file that a spreadsheet reads with its accents', async ({ server, openApp }) => {
  const gym = await server.createGym();
  await runClass(gym, [await addAthlete(server, gym, { name: 'Zoë Cruz' })], [307]);
  const page = await openReports(openApp, gym);
  await expect(text(page, 'Nobody is slipping')).toBeVisible();
  await button(page, 'Export').click();
  await checkScreen(page, 'reports-export');

  for (const name of ['Memberships', 'Attendance', 'Results', 'Members']) {
    const [download] = await Promise.all([page.waitForEvent('download'), text(page, name).click()]);
    expect(download.suggestedFilename()).toBe(`forgefitness-${name.toLowerCase()}-2027-03-01.csv`);
    expect(await readFile(await download.path(), 'utf8')).toMatch(/^\ufeff\w.*Zoë Cruz/s);
  }
});
