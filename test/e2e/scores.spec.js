import { at, createWorkout } from '../support/classes.js';
import { readRoster } from '../support/coaching.js';
import { addRivals, createScoredClass, readBoard, runClass } from '../support/community.js';
import { findMovement } from '../support/progress.js';
import { lifted, missed, SQUAT, workoutOf } from '../support/scores.js';
import { button, checkScreen, classCard, expect, field, row, tab, test, text } from './support/index.js';
import { choose } from './support/pickers.js';

const LONG_NAME = 'Maximiliane Featherstonehaugh-Cholmondel';

const openClass = (page) => classCard(page, /05:15/).getByRole('button').first().click();

/** Gives a function that tells how many taps there have been since. */
const countTaps = async (page) => {
  const taps = [];
  await page.exposeFunction('countTap', () => taps.push(1));
  await page.evaluate(() => globalThis.addEventListener('pointerdown', () => globalThis.countTap(), true));
  return () => taps.length;
};

test('a 5 × 5 takes two taps and its weight, and at the retest three taps and no typing', async ({
  server,
  openApp,
}) => {
  const gym = await server.createGym();
  const [ann] = await addRivals(server, gym, 'Ann Berg');
  const first = await createScoredClass(gym, [ann], { workout: SQUAT });
  const retest = await createScoredClass(gym, [ann], { workout: SQUAT, start: at('05:15', '2027-03-02') });
  const page = await openApp(ann);
  await openClass(page);
  const taps = await countTaps(page);
  await button(page, 'Log your result').click();
  await expect(field(page, 'Set 1, weight')).toBeFocused();
  await page.keyboard.insertText('100');
  await button(page, 'Save result').click();
  await expect.poll(async () => (await readBoard(ann, first)).mine?.sets).toEqual(Array(5).fill(lifted(5, 100)));
  expect(taps()).toBe(2);

  server.clock.set(at('05:20', '2027-03-02'));
  const nextDay = await openApp(ann);
  await openClass(nextDay);
  const retestTaps = await countTaps(nextDay);
  await button(nextDay, 'Log your result').click();
  await choose(nextDay, '105 kg');
  await checkScreen(nextDay, 'lift-retest');
  await button(nextDay, 'Save result').click();
  await expect.poll(async () => (await readBoard(ann, retest)).mine?.sets).toEqual(Array(5).fill(lifted(5, 105)));
  expect(retestTaps()).toBe(3);
});

test('a climbing lift with a miss and a note ranks among pounds, and is shared without the note', async ({
  server,
  openApp,
}) => {
  const gym = await server.createGym();
  const athletes = await addRivals(server, gym, LONG_NAME, 'Cy Moss', 'Ann Berg');
  const workout = workoutOf('Strict Press', 'strength', 'load', {
    sets: '5-5-3-3-1',
    bands: { elite: 70, advanced: 50 },
  });
  await runClass(gym, athletes, [{ sets: [lifted(1, 225, 'lb')] }, { sets: [missed(1, 80)] }], { workout });
  const page = await openApp(athletes[2]);
  await openClass(page);
  await button(page, 'Log your result').click();
  await field(page, 'Set 1, weight').fill('40');
  await field(page, 'Set 3, weight').fill('52,5');
  await field(page, 'Set 5, weight').fill('60');
  await page.getByRole('checkbox', { name: 'Set 5, missed' }).click();
  await checkScreen(page, 'lift-sets');
  await tab(page, 'Top set').click();
  await button(page, 'Add a note').click();
  await field(page, 'Note').fill('Belt on the last two');
  await checkScreen(page, 'lift-top');
  await tab(page, 'Each set').click();
  await button(page, 'Save result').click();
  await expect(text(page, '17.5 kg to Elite')).toBeVisible();
  await expect(text(page, '102.1 kg')).toBeVisible();
  await checkScreen(page, 'lift-board');

  await tab(page, 'Podium').click();
  await expect(page.getByRole('group', { name: '3rd, Open' })).toBeVisible();
  await checkScreen(page, 'lift-podium');
  await button(page, 'Share podium').first().click();
  await tab(page, 'Result').click();
  const preview = page.getByRole('img', { name: /^Preview/ });
  await expect(preview).toHaveAccessibleName(/Ann Berg, Load 52.5 kg/);
  await expect(preview).not.toContainText('Belt');
  await checkScreen(page, 'lift-share');
});

test('a coach types loads in pounds down the column, and reads an athlete’s sets and note', async ({
  server,
  openApp,
}) => {
  const gym = await server.createGym();
  const athletes = await addRivals(server, gym, 'Ann Berg', 'Bo Lund', LONG_NAME);
  const own = { sets: Array(5).fill(lifted(5, 102.5)), note: 'Left knee sore' };
  const session = await runClass(gym, athletes, [own], { workout: SQUAT, coachId: gym.coach.id });
  const page = await openApp(gym.coach, { mode: 'coach' });
  await button(page, 'Open roster').click();
  await button(page, 'Check in all').click();
  await field(page, 'Weight for Bo Lund').fill('225');
  await button(page, 'In kg. Change the unit').click();
  await button(page, 'Next').click();
  await page.keyboard.insertText('135');
  await choose(page, 'Scaled');
  await checkScreen(page, 'lift-roster');
  await button(page, 'Done').click();
  await button(page, 'Post 2 results').click();
  const setsOf = async () => (await readRoster(gym, session)).map(({ result }) => result?.sets);
  await expect.poll(setsOf).toEqual([own.sets, [lifted(5, 225, 'lb')], [lifted(5, 135, 'lb')]]);

  await page.getByRole('button', { name: /note.*Ann Berg/i }).click();
  await expect(text(page.getByRole('dialog'), '“Left knee sore”')).toBeVisible();
  await checkScreen(page, 'lift-athlete');
  await button(page, 'Close').click();
  await tab(page, 'Analytics').first().click();
  await expect(text(page, '102.3 kg')).toBeVisible();
  await checkScreen(page, 'lift-analytics');
});

test('a 500 m row is typed with tenths, by an athlete and by the coach', async ({ server, openApp }) => {
  const gym = await server.createGym();
  const [ann, bo] = await addRivals(server, gym, 'Ann Berg', 'Bo Lund');
  const workout = workoutOf('500 m Row', 'for_time', 'time');
  await createScoredClass(gym, [ann, bo], { workout, coachId: gym.coach.id });
  const page = await openApp(ann);
  await openClass(page);
  await button(page, 'Log your result').click();
  await field(page, 'Time, minutes').fill('1');
  await field(page, 'Time, seconds').fill('38,4');
  await checkScreen(page, 'tenths-entry');
  await button(page, 'Save result').click();

  const desk = await openApp(gym.coach, { mode: 'coach' });
  await button(desk, 'Open roster').click();
  await text(desk, 'Bo Lund').first().click();
  await field(desk, 'Time for Bo Lund').click();
  await expect(text(desk, 'Type 507 for 5:07')).toBeVisible();
  await desk.keyboard.type('138.1');
  await button(desk, 'Done').click();
  await button(desk, 'Post 1 result').click();
  await expect(text(page, '1:38.1')).toBeVisible();
  await expect(text(page, 'You · 2nd of 2')).toBeVisible();
});

test('a lift opens in the workout form as it was written, and can become an EMOM', async ({ server, openApp }) => {
  const gym = await server.createGym();
  const { id: movementId } = await findMovement(gym.admin);
  const { id } = await createWorkout(gym, { ...SQUAT, movementId, sets: '5x5@75' });
  const page = await openApp(gym.admin, { mode: 'coach' });
  await tab(page, 'Admin').click();
  await row(page, 'Workouts').click();
  await tab(page, 'Library').click();
  await row(page, 'Back Squat').click();
  await expect(field(page, 'Sets')).toHaveValue('5 × 5 at 75%');
  await field(page, 'Elite').scrollIntoViewIfNeeded();
  await checkScreen(page, 'lift-form');
  await choose(page, 'EMOM');
  await field(page, 'Minutes').fill('5');
  await checkScreen(page, 'emom-form');
  await page.getByRole('combobox', { name: 'More ways to score' }).selectOption('Load');
  await button(page, 'Save').click();
  await expect
    .poll(() => gym.admin.get(`/workouts/${id}`))
    .toMatchObject({ format: 'emom', scoreType: 'load', movementId, sets: Array(5).fill({ reps: 5, percent: 75 }) });
});
