import { createClass } from '../support/classes.js';
import { readRoster, writeNote } from '../support/coaching.js';
import { addRivals } from '../support/community.js';
import { createTrainingDay } from '../support/parts.js';
import { button, checkScreen, classCard, expect, field, row, tab, test, text } from './support/index.js';

const LONG_NAME = 'Maximiliane Featherstonehaugh-Cholmondel';
const LONG_TITLE = 'The Saturday Partner Chipper, Heavy Days';

const group = (page, name) => page.getByRole('group', { name, exact: true });
const radio = (page, name) => page.getByRole('radio', { name });

test('a member reads the day, opens its link, and logs the lift and the metcon', async ({ server, openApp }) => {
  const gym = await server.createGym();
  const [ann] = await addRivals(server, gym, 'Ann Berg');
  const session = await createTrainingDay(gym, [ann]);
  const address = `${server.url}/health`;
  await gym.admin.patch(`/workouts/${session.workoutIds[0]}`, { description: `2 rounds, as in ${address}.` });
  const page = await openApp(ann);
  await classCard(page, /05:15/).getByRole('button').first().click();
  await expect(group(page, 'Fran')).toContainText('Part 3 · Main');
  await expect(group(page, 'Back Squat')).toContainText('5 × 5 at 75%');
  await checkScreen(page, 'parts-class');

  const [opened] = await Promise.all([page.context().waitForEvent('page'), page.getByRole('link').click()]);
  await expect(opened).toHaveURL(address);
  await opened.close();

  await button(page, 'Log: Back Squat').click();
  await field(page, 'Set 1, weight').fill('80');
  await button(page, 'Save result').click();
  await expect(radio(page, 'Back Squat')).toBeChecked();
  await checkScreen(page, 'parts-board');
  await radio(page, 'Fran').click();
  await button(page, 'Log your result').click();
  await field(page, 'Time, minutes').fill('5');
  await field(page, 'Time, seconds').fill('07');
  await button(page, 'Save result').click();
  await expect(tab(page, 'Podium')).toBeVisible();
  await button(page, 'Back').click();
  await expect(group(page, 'Back Squat')).toContainText(/Your result.*80\s*kg/);
  await expect(group(page, 'Fran')).toContainText(/Your result.*5:07/);
});

test('a coach briefs, and scores two parts through a reload and a dead network', async ({ server, openApp }) => {
  const gym = await server.createGym();
  const athletes = await addRivals(server, gym, 'Ann Berg', LONG_NAME);
  const session = await createTrainingDay(gym, athletes, { title: LONG_TITLE });
  const [, squatId, metconId] = session.workoutIds;
  await writeNote(gym, gym.admin, athletes[0], 'An older note');
  await writeNote(gym, gym.admin, athletes[0], 'Left shoulder is sore overhead. Dumbbells in place of the bar.');
  const page = await openApp(gym.coach, { mode: 'coach' });
  await button(page, 'Open roster').click();
  await expect(group(page, 'Ann Berg')).toContainText('Left shoulder is sore');
  await tab(page, 'Briefing').click();
  await expect(text(page, 'Rest 2 minutes between sets.')).toBeVisible();
  await checkScreen(page, 'parts-briefing');

  await tab(page, 'Roster').click();
  await button(page, 'Check in all').click();
  await field(page, 'Time for Ann Berg').fill('507');
  await radio(page, 'Back Squat').click();
  await field(page, 'Weight for Ann Berg').click();
  for (const weight of ['80', '102,5']) {
    await page.keyboard.insertText(weight);
    await page.keyboard.press('Enter');
  }
  await page.reload();
  await button(page, 'Resume logging').click();
  await expect(field(page, 'Weight for Ann Berg')).toHaveValue('80');
  await checkScreen(page, 'parts-roster');

  await page.cutNetwork();
  for (const step of ['Post 2 results', 'Show them', 'Post 1 result']) await button(page, step).click();
  await page.restoreNetwork();
  const posted = async () =>
    (await readRoster(gym, session)).map(({ results }) => [
      results[squatId]?.sets[0].load,
      results[metconId]?.scoreSec,
    ]);
  await expect.poll(posted).toEqual([
    [80, 307],
    [102.5, undefined],
  ]);
  await button(page, 'Notes on Ann Berg').click();
  await expect(button(page, 'Delete result · Back Squat')).toBeVisible();
  await checkScreen(page, 'parts-athlete');
});

test("a coach rearranges the parts of the whole day's classes", async ({ server, openApp }) => {
  const gym = await server.createGym();
  await createTrainingDay(gym, [], { title: LONG_TITLE });
  const evening = await createClass(gym);
  const page = await openApp(gym.coach, { mode: 'coach' });
  await button(page, 'Open roster').click();
  await button(page, 'Class options').click();
  await row(page, 'Workout').click();
  await page.getByRole('switch', { name: 'Every WOD class that day' }).click();
  await button(page, `Move ${LONG_TITLE} up`).click();
  await radio(page, `${LONG_TITLE} is the main workout`).click();
  await checkScreen(page, 'parts-editor');
  await button(page, 'Replace Back Squat').click();
  await checkScreen(page, 'parts-picker');
  await button(page, 'Back to the parts').click();
  await button(page, 'Done').click();

  const titles = async () => {
    const { parts, workoutTitle } = await gym.coach.get(`/classes/${evening.id}`);
    return [parts.map(({ title }) => title), workoutTitle];
  };
  await expect.poll(titles).toEqual([['Warm-up', LONG_TITLE, 'Back Squat'], LONG_TITLE]);
});
