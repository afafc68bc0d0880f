import { addAthlete, at, book, createClass, createWorkout } from '../support/classes.js';
import { button, checkScreen, expect, field, tab, test, text } from './support/index.js';
import { chooseMode, clockOf, radio, roundPad, screenColour, startHeld } from './support/timer.js';

const savedBy = async (person) => (await person.get('/timer-sessions')).items;
const group = (page, name) => page.getByRole('group', { name, exact: true });

test('Acceptance 4: Tabata run', async ({ server, openApp }) => {
  const { member } = await server.createGym();
  const page = await openApp(member);
  await chooseMode(page, 'Tabata');
  await expect(group(page, 'Total')).toContainText('4:00+ 0:10 lead-in');
  await checkScreen(page, 'timer-setup');
  const goTo = await startHeld(page);

  const seen = [];
  const lookAt = async (second, word, clock) => {
    await goTo(second);
    await expect(page.getByRole('heading', { name: word })).toBeVisible();
    await expect(clockOf(page)).toHaveText(clock);
    seen.push(await screenColour(page));
  };
  await lookAt(0, 'Get ready', '0:10');
  for (let round = 0; round < 8; round += 1) {
    await lookAt(10 + round * 30, 'Work', '0:20');
    await expect(text(page, `Round ${round + 1} / 8`)).toBeVisible();
    await lookAt(33 + round * 30, 'Rest', '0:07');
    await button(page, 'Add 5 reps').click();
    if (round === 2) await checkScreen(page, 'timer-rest');
  }
  await lookAt(250, 'Done', '4:00');

  expect(seen).toEqual(['grey', ...Array(8).fill(['green', 'red']).flat(), 'blue']);
  await expect(text(page, '4:10 with the lead-in')).toBeVisible();
  await checkScreen(page, 'timer-done');
  await expect.poll(() => savedBy(member)).toMatchObject([{ mode: 'tabata', elapsedSec: 240, roundsDone: 8 }]);
  await button(page, 'Log result').click();
  await expect(field(page, 'Total reps')).toHaveValue('40');
});

test('Acceptance 5: AMRAP prefill', async ({ server, openApp, byLocale }) => {
  const gym = await server.createGym();
  const athlete = await addAthlete(server, gym);
  const workout = await createWorkout(gym, { title: 'Cindy' });
  await book(athlete, await createClass(gym, { start: at('05:15'), workoutId: workout.id }));
  await athlete.patch(`/boxes/${gym.box.id}/me`, { leaderboardOptIn: true });
  const page = await openApp(athlete);

  await page
    .getByRole('button', { name: /WOD · Cindy/ })
    .first()
    .click();
  await button(page, 'Start timer').click();
  await expect(text(page, `Linked to WOD, ${byLocale('Mon 1 Mar 05:15', 'Mon, Mar 1 5:15 AM')}`)).toBeVisible();
  await expect(field(page, 'Length')).toHaveValue('20:00');
  await checkScreen(page, 'timer-linked');
  const goTo = await startHeld(page);
  for (const second of [82, 170, 263, 330, 400, 401]) {
    await goTo(10 + second);
    await roundPad(page).click();
  }
  await button(page, 'Undo the last round').click();

  await test.step('closed at 7:00 and opened at 9:00', async () => {
    await goTo(10 + 7 * 60);
    await page.goto('about:blank');
    await goTo(10 + 9 * 60);
    await page.goto(server.url);
    await expect(clockOf(page)).toHaveText('11:00');
    await expect(text(page, '5 rounds')).toBeVisible();
    await checkScreen(page, 'timer-work');
  });

  await button(page, 'Leave the timer running').click();
  await expect(button(page, 'Back to Cindy')).toContainText('11:00');
  await checkScreen(page, 'timer-bar');
  await button(page, 'Back to Cindy').click();
  await button(page, 'Finish').click();

  await expect(field(page, 'Rounds')).toHaveValue('5');
  await field(page, 'Extra reps').fill('12');
  await button(page, 'Save result').click();
  await expect(text(page, '5 + 12').first()).toBeVisible();
  await expect
    .poll(() => savedBy(athlete))
    .toMatchObject([{ title: 'Cindy', splits: [82, 88, 93, 67, 70], classResult: { rounds: 5, reps: 12 } }]);
});

test('Acceptance 11: Offline timer', async ({ server, openApp }) => {
  const { member } = await server.createGym();
  const page = await openApp(member, { timezoneId: 'America/Los_Angeles' });
  await chooseMode(page, 'RFT');
  await button(page, 'History').click();
  await expect(text(page, 'No sessions yet')).toBeVisible();
  await button(page, 'Set up a timer').click();
  await page.cutNetwork();

  await field(page, 'Rounds').fill('100');
  await button(page, 'Start').click();
  await expect(text(page, 'Enter 1 to 99')).toBeVisible();
  await expect(field(page, 'Rounds')).toHaveValue('100');
  await checkScreen(page, 'timer-refused');
  await field(page, 'Rounds').fill('3');
  const goTo = await startHeld(page);
  for (const second of [95, 200, 307]) {
    await goTo(10 + second);
    await roundPad(page).click();
  }
  await button(page, 'Log result').click();
  await expect(field(page, 'Time, minutes')).toHaveValue('5');
  await expect(field(page, 'Time, seconds')).toHaveValue('07');
  await checkScreen(page, 'timer-result');
  await button(page, 'Save result').click();

  await page.reload();
  await tab(page, 'Timer').click();
  await button(page, 'History').click();
  await radio(page, 'RFT').click();
  await expect(group(page, 'RFT × 3')).toContainText('Waiting to sync');
  await expect(group(page, 'Session: 1')).toBeVisible();
  await checkScreen(page, 'timer-history');
  expect(await savedBy(member)).toEqual([]);

  await page.restoreNetwork();
  await expect(text(page, 'Waiting to sync')).toBeHidden();
  expect(await savedBy(member)).toMatchObject([
    { date: '2027-02-28', splits: [95, 105, 107], result: { scoreSec: 307 } },
  ]);

  const tablet = await openApp(member);
  await tab(tablet, 'Timer').click();
  await button(tablet, 'History').click();
  await button(group(tablet, 'RFT × 3'), 'Delete session').click();
  await button(tablet, 'Delete').click();
  await expect(text(page, 'No RFT sessions')).toBeVisible();
});

test('on its side, the clock fills the screen and every control stays in view', async ({ server, openApp }) => {
  const { member } = await server.createGym();
  const page = await openApp(member);
  await chooseMode(page, 'AMRAP');
  const goTo = await startHeld(page);
  await goTo(28);
  await page.setViewportSize({ width: 844, height: 390 });

  await expect.poll(async () => (await clockOf(page).boundingBox()).width).toBeGreaterThan(420);
  for (const control of [clockOf(page), roundPad(page), button(page, 'Pause'), button(page, 'Finish')]) {
    await expect(control).toBeInViewport({ ratio: 1 });
  }
});
