import { at, book, createClass, createWorkout } from '../support/classes.js';
import { addRivals, feedLines, runClass } from '../support/community.js';
import { findMovement, logEntry } from '../support/progress.js';
import { lifted, missed } from '../support/scores.js';
import { button, checkScreen, expect, field, row, tab, test, text } from './support/index.js';

const LONG_TITLE = 'Saturday partner chipper with sandbags 2';
const search = (page, words) => page.getByRole('searchbox', { name: 'Search the log' }).fill(words);

/** Ann has trained on three days, and is booked into today's front squats and Fran. */
const arrange = async (server) => {
  const gym = await server.createGym();
  const [ann] = await addRivals(server, gym, 'Ann Berg');
  const { id: movementId } = await findMovement(ann, 'Front Squat');
  const sets = Array(4).fill({ reps: 3, percent: 80 });
  const squat = { title: 'Front squat', format: 'strength', scoreType: 'load', bands: null, movementId, sets };
  await logEntry(ann, { movementId, value: 95, date: '2026-11-09' });
  await logEntry(ann, { movementId, value: 102.5, date: '2027-01-11' });
  for (const [day, score, workout] of [
    ['01', 372],
    ['02', { sets: [lifted(5, 70), lifted(5, 77.5), lifted(3, 85), missed(1, 105)], note: 'Elbows up' }, squat],
    ['03', { scoreSec: 512, note: 'With Bo' }, { title: LONG_TITLE }],
    ['04', { scoreSec: 290, rx: false, note: '65 lb, banded' }],
  ]) {
    server.clock.set(at('05:05', `2027-03-${day}`));
    await runClass(gym, [ann], [score], { start: at('05:15', `2027-03-${day}`), workout });
  }
  server.clock.set(at('05:05', '2027-03-08'));
  const workoutIds = [(await createWorkout(gym, squat)).id, (await createWorkout(gym, { title: 'FRAN' })).id];
  await book(ann, await createClass(gym, { start: at('05:15', '2027-03-08'), workoutIds }));
  server.clock.set(at('06:00', '2027-03-08'));
  return { gym, ann };
};

test('a retest that is logged offline is one PR, in every history', async ({ server, openApp }) => {
  const { gym, ann } = await arrange(server);
  const page = await openApp(ann);
  const check = (name) => checkScreen(page, `logbook-${name}`);
  await row(page, '05:15').click();
  await expect(text(page, '80% is 82 kg')).toBeVisible();
  await expect(text(page, '4 Mar 2027 · 65 lb, banded')).toBeVisible();
  await text(page, 'Your best 6:12 · Rx').scrollIntoViewIfNeeded();
  await check('class');

  await page.cutNetwork();
  await page.getByRole('button', { name: /^Log/ }).last().click();
  await field(page, 'Time, minutes').fill('5');
  await field(page, 'Time, seconds').fill('41');
  await button(page, 'Save result').click();
  await expect(text(page, '31 s faster')).toBeVisible();
  await check('celebration');
  await button(page, 'Done').click();

  await page.reload();
  await tab(page, 'Progress').click();
  await expect(row(page, 'Fran')).toContainText('5:41');
  await tab(page, 'Log').click();
  await expect(row(page, 'Fran').first()).toContainText('Waiting to sync');
  await search(page, 'BANDED');
  await expect(row(page, 'Fran')).toHaveText([/4:50/]);
  await row(page, 'Fran').click();
  await expect(page.getByRole('img', { name: /^Graph of 3 entries/ })).toBeVisible();

  await page.restoreNetwork();
  await expect(button(page, '8 Mar 2027, 5:41, Rx, PR')).toBeVisible();
  await expect(button(page, '4 Mar 2027, 4:50, Scaled, 65 lb, banded')).toBeVisible();
  expect((await feedLines(gym)).filter((line) => line.startsWith('pr'))).toEqual(['pr Ann Berg 341']);
  await check('benchmark');

  await button(page, 'Back').click();
  await search(page, '');
  await expect(row(page, 'Fran')).toHaveCount(3);
  await check('log');
  await row(page, LONG_TITLE).click();
  await expect(page.getByRole('dialog')).toContainText('With Bo');
  await button(page, 'Close').click();
  await row(page, 'Front Squat').first().click();
  await check('lift');
  await page.getByRole('radio', { name: '5RM: 77.5' }).click();
  await expect(page.getByRole('img', { name: /^Graph of 1 entry: 77.5 kg/ })).toBeVisible();
  await row(page, '2 Mar 2027').click();
  await expect(page.getByRole('dialog')).toContainText('1 at 105 kg missed');
  await check('result');
  await button(page, 'Open the class').click();
  await expect(text(page, 'Your 3RM is 85 kg')).toBeVisible();
});
