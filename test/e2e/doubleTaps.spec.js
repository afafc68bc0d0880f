import { createClass, gymWith, lineUpOf } from '../support/classes.js';
import { createScoredClass, readBoard } from '../support/community.js';
import { button, checkScreen, expect, field, row, tab, test, text } from './support/index.js';
import { chooseMode, clockOf, roundPad } from './support/timer.js';

const GAP_MS = 150;

const middleOf = async (control) => {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

/** Taps one spot twice, GAP_MS apart on the phone's clock however slow the machine is. `between` runs in that gap. */
const tapTwice = async (page, { x, y }, between) => {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await page.mouse.click(x, y);
  await page.clock.runFor(GAP_MS);
  await between?.();
  await page.mouse.click(x, y);
  await page.clock.resume();
};

test('Start and Finish tapped twice neither cancel the run nor post its time', async ({ server, openApp }) => {
  const [gym, ana] = await gymWith(server, 'Ana Cruz');
  const session = await createScoredClass(gym, [ana]);
  const page = await openApp(ana);
  await tab(page, 'Timer').click();
  await row(page, 'Today').click();
  await expect(page.getByText(/21-15-9/)).toBeVisible();
  await field(page, 'Lead-in').fill('1:00');

  const start = await middleOf(button(page, 'Start'));
  await tapTwice(page, { ...start, x: start.x + 82 }, async () => {
    await expect(button(page, 'Cancel')).toBeDisabled();
    await expect(button(page, 'Cancel')).toHaveCSS('opacity', '1');
    await expect(button(page, 'Leave the timer running')).toBeEnabled();
  });
  await expect(button(page, 'Cancel')).toBeEnabled();

  await page.clock.fastForward(200_000);
  await tapTwice(page, await middleOf(button(page, 'Finish')), () =>
    expect(button(page, 'Save result')).toBeDisabled(),
  );
  await expect(button(page, 'Save result')).toBeEnabled();
  expect((await readBoard(ana, session)).mine).toBeFalsy();
});

test('a toast leaves Back in reach', async ({ server, openApp }) => {
  const page = await openApp((await server.createGym()).member);
  await chooseMode(page, 'AMRAP');
  await button(page, 'Start').click();
  await page.clock.fastForward(60_000);
  await button(page, 'Finish').click();
  const [toast, back] = await Promise.all(
    [page.getByRole('alert'), button(page, 'Back')].map((it) => it.boundingBox()),
  );
  expect(toast.y).toBeGreaterThanOrEqual(back.y + back.height);
  await checkScreen(page, 'toast');
});

test('a walk-in tapped twice spares the row under the sheet, and a row counts every tap', async ({
  server,
  openApp,
}) => {
  const names = ['Ana Cruz', 'Ben Ito', 'Eva Sol'];
  const [gym, ...athletes] = await gymWith(server, ...names, ...[...'ABCDEFGH'].map((letter) => `Zoe ${letter}`));
  const session = await createScoredClass(gym, athletes.slice(0, 3));
  const page = await openApp(gym.coach, { mode: 'coach' });
  await button(page, 'Open roster').click();
  await button(page, 'Check in all').click();
  const spot = await middleOf(row(page, 'Ben Ito Checked in'));
  await page.getByRole('button', { name: /walk-in/i }).click();
  await page.getByLabel('Search by name').fill('Zoe');

  await row(page, 'Zoe A').click({ trial: true });
  await tapTwice(page, spot, async () => {
    await expect(row(page, 'Ben Ito')).toBeDisabled();
    await expect(row(page, 'Ana Cruz')).toBeEnabled();
  });
  await expect(page.getByRole('group', { name: 'Checked in: 4' })).toBeVisible();

  await tapTwice(page, await middleOf(row(page, 'Ana Cruz')));
  await expect(row(page, 'Ana Cruz')).toContainText('Booked');
  await expect.poll(async () => (await lineUpOf(gym, session)).join()).toMatch(/Ana Cruz\W+booked/);
});

test('Book and Back tapped twice each act once', async ({ server, openApp }) => {
  const [gym, ana] = await gymWith(server, 'Ana Cruz');
  await createClass(gym);
  const page = await openApp(ana);
  await page.getByRole('button', { name: /^\d\d:\d\d/ }).click();
  await expect(text(page, 'Coach')).toBeVisible();

  await tapTwice(page, await middleOf(button(page, 'Book')), async () => {
    await expect.poll(() => page.clock.runFor(1).then(() => button(page, 'Cancel booking').count())).toBe(1);
    await expect(button(page, 'Cancel booking')).toBeDisabled();
  });
  await expect(button(page, 'Cancel booking')).toBeEnabled();

  await tapTwice(page, await middleOf(button(page, 'Back')), () => expect(row(page, gym.box.name)).toBeDisabled());
  await expect(row(page, gym.box.name)).toBeEnabled();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the round pad counts every tap, and none while paused', async ({ server, openApp }) => {
  const page = await openApp((await server.createGym()).member);
  await chooseMode(page, 'AMRAP');
  await button(page, 'Start').click();
  await expect(clockOf(page)).toBeVisible();
  await page.clock.fastForward(60_000);
  const pad = await middleOf(roundPad(page));
  await tapTwice(page, pad);
  await button(page, 'Pause').click();
  await tapTwice(page, pad, () => expect(roundPad(page)).toBeDisabled());
  await expect(text(page, '2 rounds')).toBeVisible();
});
