import { addAthlete, at, book, createClass } from '../support/classes.js';
import { block, FIVE_STATIONS, rest, STATIONS, TIMED_ROUNDS, TWO_AMRAPS, work } from '../support/plans.js';
import { saveSession, timedSession } from '../support/timerSessions.js';
import { button, checkScreen, expect, field, row, tab, test, text } from './support/index.js';
import { chooseMode, clockOf, radio, roundPad, screenColour, startHeld } from './support/timer.js';

const LONG_NAME = 'Single-arm dumbbell hang clean and jerks';
const SMALLEST = { width: 320, height: 568 };
const ON_ITS_SIDE = { width: 844, height: 390 };

const total = (page) => page.getByRole('group', { name: 'Total', exact: true });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const whiteboard = (page) => page.getByRole('region', { name: 'Workout text' });

test('separately timed rounds are built from three settings, summed, and compared', async ({ server, openApp }) => {
  const { member } = await server.createGym();
  await saveSession(member, {
    ...timedSession('Sprints', 431, '2027-02-10'),
    mode: 'intervals',
    config: { blocks: TIMED_ROUNDS },
    splits: [135, 144, 152],
    splitSteps: [0, 2, 4],
  });
  const page = await openApp(member);
  await chooseMode(page, 'Intervals');
  await expect(field(page, 'Every')).toHaveValue('2:00');
  await expect(total(page)).toContainText('10:00');
  await checkScreen(page, 'intervals-simple');

  await field(page, 'Rest').fill('3.00');
  await field(page, 'Rounds').fill('3');
  await button(page, 'More').click();
  await field(page, 'Block 1, step 1, name').fill(LONG_NAME);
  await button(page, 'Options: Block 1, step 1').click();
  await radio(page, 'Until I tap').click();
  await expect(total(page)).toContainText('6:00 + 3 open');
  await checkScreen(page, 'intervals-editor');

  const goTo = await startHeld(page);
  const endStep = page.getByRole('button', { name: /^End this step/ });
  await goTo(10 + 130);
  await expect(heading(page, LONG_NAME)).toBeVisible();
  await expect(clockOf(page)).toHaveText('2:10');
  await checkScreen(page, 'intervals-open');
  await endStep.click();
  await expect(clockOf(page)).toHaveText('3:00');
  expect(await screenColour(page)).toBe('red');
  await checkScreen(page, 'intervals-rest');
  await page.reload();
  for (const second of [445, 776]) {
    await goTo(10 + second);
    await endStep.click();
  }
  await expect(text(page, '6:56 of work')).toBeVisible();
  await button(page, 'Log result').click();
  await expect(field(page, 'Time, seconds')).toHaveValue('56');
  await page.getByRole('button', { name: /^Name this workout/ }).click();
  await field(page, 'Name').fill('Sprints');
  await button(page, 'Save').click();
  await checkScreen(page, 'intervals-result');
  await button(page, 'Save result').click();

  await expect(text(page, '0:15 faster')).toBeVisible();
  await checkScreen(page, 'intervals-history');
  await button(page, 'Splits').click();
  await expect(text(page, 'Last attempt 2:24')).toBeVisible();
  await checkScreen(page, 'intervals-splits');
  await expect
    .poll(async () => (await member.get('/timer-sessions')).items[0])
    .toMatchObject({
      config: { blocks: [block(3, work(null, LONG_NAME), rest(180))] },
      splits: [130, 135, 151],
      result: { scoreSec: 416 },
    });
});

test('a class’s plans set up the clock, show their text and fill each part’s result', async ({ server, openApp }) => {
  const gym = await server.createGym();
  const athlete = await addAthlete(server, gym);
  const write = (workout) => gym.coach.post(`/boxes/${gym.box.id}/workouts`, { format: 'intervals', ...workout });
  const description = ['3 rounds, a minute each', ...STATIONS, 'Rest 1:00'].join('\n');
  const first = await write({ title: 'Five stations', scoreType: 'reps', blocks: FIVE_STATIONS, description });
  const main = await write({
    title: 'Double up',
    scoreType: 'rounds_reps',
    blocks: TWO_AMRAPS,
    repsPerRound: 12,
    description: '4 power cleans\n8 burpees',
  });
  await book(athlete, await createClass(gym, { start: at('05:15'), workoutIds: [first.id, main.id] }));
  await athlete.patch(`/boxes/${gym.box.id}/me`, { leaderboardOptIn: true });
  const page = await openApp(athlete);
  const upright = page.viewportSize();

  await tab(page, 'Timer').click();
  await button(page, "Today's Double up").click();
  await radio(page, 'Five stations').click();
  await expect(total(page)).toContainText('18:00');
  await checkScreen(page, 'intervals-class');
  let goTo = await startHeld(page);
  await goTo(10 + 18);
  await expect(heading(page, 'Wall balls')).toBeVisible();
  await expect(text(page, 'Next: Sumo deadlift high pulls 1:00')).toBeVisible();
  await checkScreen(page, 'intervals-station');
  await page.getByRole('switch', { name: 'Workout text' }).click();
  await expect(whiteboard(page)).toContainText('Box jumps');
  await checkScreen(page, 'intervals-text');

  await page.setViewportSize(ON_ITS_SIDE);
  await expect.poll(async () => (await whiteboard(page).boundingBox()).x).toBeGreaterThan(400);
  const inView = [clockOf(page), whiteboard(page), button(page, 'Add 5 reps'), button(page, 'Finish')];
  for (const part of inView) await expect(part).toBeInViewport({ ratio: 1 });
  await page.setViewportSize(SMALLEST);
  await expect.poll(async () => (await whiteboard(page).boundingBox()).x).toBeLessThan(100);
  for (const part of inView) await expect(part).toBeInViewport({ ratio: 1 });
  await page.setViewportSize(upright);

  for (const [second, round, reps] of [
    [310, 1, '104'],
    [670, 2, '96'],
    [1080, 3, '91'],
  ]) {
    await goTo(10 + second);
    if (round === 3) await checkScreen(page, 'intervals-done');
    await page.getByRole('button', { name: /^Reps by round/ }).click();
    await field(page, `Round ${round}`).fill(reps);
    if (round === 3) await checkScreen(page, 'intervals-reps');
    await button(page, 'Save').click();
  }
  await button(page, 'Log result').click();
  await expect(field(page, 'Total reps')).toHaveValue('291');
  await button(page, 'Save result').click();

  await expect(text(page, 'Next: Double up')).toBeVisible();
  await checkScreen(page, 'intervals-next');
  await button(page, 'Timer: Double up').click();
  await expect(total(page)).toContainText('12:00');
  goTo = await startHeld(page);
  await goTo(10 + 200);
  await roundPad(page).click();
  await checkScreen(page, 'intervals-amrap');
  await page.setViewportSize({ width: SMALLEST.height, height: SMALLEST.width });
  await expect.poll(async () => (await roundPad(page).boundingBox()).height).toBe(60);
  await page.setViewportSize(upright);
  await goTo(10 + 320);
  await button(page, 'Add 5 reps').click();
  await goTo(10 + 600);
  await roundPad(page).click();
  await goTo(10 + 720);
  await button(page, 'Log result').click();
  await button(page, 'Save result').click();

  await expect
    .poll(async () => (await athlete.get('/timer-sessions')).items)
    .toMatchObject([
      { workoutId: main.id, classResult: { rounds: 2, reps: 5 } },
      { workoutId: first.id, roundReps: [104, 96, 91], classResult: { reps: 291 } },
    ]);
});

test('a coach writes a plan into a workout', async ({ server, openApp }) => {
  const { admin, box } = await server.createGym();
  const page = await openApp(admin, { mode: 'coach' });
  await tab(page, 'Admin').click();
  await row(page, 'Workouts').click();
  await button(page, 'New workout').click();
  await field(page, 'Title').fill('Engine');
  await radio(page, 'Intervals').click();
  await field(page, 'Block 1, step 1, name').fill('Row');
  await button(page, 'Add rest to Block 1').click();
  await field(page, 'Block 1, step 2, time').fill('1,30');
  await expect(total(page)).toContainText('17:30');
  await total(page).scrollIntoViewIfNeeded();
  await checkScreen(page, 'intervals-workout');
  await button(page, 'Create workout').click();
  await expect
    .poll(async () => (await admin.get(`/boxes/${box.id}/workouts`)).items)
    .toMatchObject([{ format: 'intervals', blocks: [block(5, work(120, 'Row'), rest(90))] }]);
});
