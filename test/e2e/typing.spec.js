import { gymWith } from '../support/classes.js';
import { readRoster } from '../support/coaching.js';
import { createScoredClass } from '../support/community.js';
import { button, checkScreen, expect, field, row, tab, test, text } from './support/index.js';

/** A box selects its text on a timeout after the focus, which no finger is fast enough to beat. */
const pressKeys = async (box, keys) => {
  await expect(box).toBeFocused();
  await box.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
  await box.page().keyboard.type(keys);
};

test("the roster's box shows a time key by key, and holds back a lone 9", async ({ server, openApp }) => {
  const names = ['Álvaro Paz', 'Bia Lima 🇧🇷', 'Sam Roy (Coach)', 'Zoe Hart'];
  const [gym, ...athletes] = await gymWith(server, ...names);
  const session = await createScoredClass(gym, athletes);
  const page = await openApp(gym.coach, { mode: 'coach' });
  await button(page, 'Open roster').click();
  await button(page, 'Check in all').click();
  const boxes = names.map((name) => field(page, `Time for ${name}`));

  await boxes[0].click();
  for (const [index, keys] of ['507', '5.07', '5,07'].entries()) {
    await pressKeys(boxes[index], keys);
    await expect(boxes[index]).toHaveValue('5:07');
    await page.keyboard.press('Enter');
  }
  await expect(boxes[3]).toHaveAttribute('inputmode', 'decimal');
  await pressKeys(boxes[3], '9');
  await page.keyboard.press('Enter');
  await expect(text(page, 'Type 900 for 9:00, or 009 for 0:09')).toBeVisible();
  await checkScreen(page, 'roster-lone-nine');

  await boxes[3].fill('900');
  await button(page, 'Done').click();
  await button(page, 'Post 4 results').click();
  const posted = async () => (await readRoster(gym, session)).map(({ result }) => result?.scoreSec).sort();
  await expect.poll(posted).toEqual([307, 307, 307, 540]);
});

test('seconds carry over into the minutes box of a PR', async ({ server, openApp }) => {
  const { member } = await server.createGym();
  const page = await openApp(member);
  await page.setViewportSize({ width: 320, height: 640 });
  await tab(page, 'Progress').click();
  await button(page, 'Log a PR').click();
  await page.getByLabel('Search movements').filter({ visible: true }).last().fill('fran');
  await row(page, 'Fran').click();
  await field(page, 'Time, seconds').click();
  await pressKeys(field(page, 'Time, seconds'), '350');
  await field(page, 'Note (optional)').click();
  await expect(field(page, 'Time, minutes')).toHaveValue('5');
  await expect(field(page, 'Time, seconds')).toHaveValue('50');
  await checkScreen(page, 'progress-time-entry');
  await button(page, 'Save entry').click();
  await expect(button(page, '1 Mar 2027, 5:50')).toBeVisible();
});

test('Enter chooses a day and a tab', async ({ server, openApp }) => {
  const page = await openApp((await server.createGym()).member);
  const friday = page.getByRole('radio', { name: /^Friday/ });
  await friday.press('Enter');
  await expect(friday).toBeChecked();
  await tab(page, 'Timer').press('Enter');
  await expect(button(page, 'Start')).toBeVisible();
});
