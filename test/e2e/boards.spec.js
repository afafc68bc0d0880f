import { setDivision, SQUAT, train } from '../support/boards.js';
import { at, createClass, createWorkout } from '../support/classes.js';
import { addRivals, logResult, setOptIns } from '../support/community.js';
import { lifted } from '../support/scores.js';
import { button, checkScreen, expect, row, tab, test, text } from './support/index.js';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villalobos';
const LONG_TYPE = 'Olympic Weightlifting and Gymnastics Club';

const group = (page, name) => page.getByRole('group', { name });
const filter = (page, name) => page.getByRole('combobox', { name, exact: true });
const filterBy = (page, name, label) => filter(page, name).selectOption({ label });

test("a member follows the day's board, joins a division and finds its records", async ({ server, openApp }) => {
  const gym = await server.createGym();
  const [me, max, bo, cy] = await addRivals(server, gym, 'Ann Berg', LONG_NAME, 'Bo Lund', 'Cy Okafor');
  await Promise.all([setDivision(gym, max, 'women'), setDivision(gym, bo, 'men')]);
  const squat = await createWorkout(gym, SQUAT);
  const fran = await createWorkout(gym, { divisionBands: { women: { elite: 240, advanced: 480 } } });
  const classAt = (time, type = 'WOD') => createClass(gym, { type, start: at(time), workoutIds: [squat.id, fran.id] });
  const [early, late] = [await classAt('03:00'), await classAt('04:30', LONG_TYPE), await classAt('18:00')];
  const scores = [
    [max, early, 230, lifted(5, 92.5)],
    [bo, early, 200, lifted(5, 315, 'lb')],
    [me, late, 290, lifted(5, 80)],
  ];
  for (const [person, session, scoreSec, set] of scores) {
    await train(gym, person, session, { scoreSec, note: 'Banded' });
    await logResult(person, session, { workoutId: squat.id, sets: [set] });
  }

  const page = await openApp(me);
  await tab(page, 'Community').click();
  await tab(page, 'Boards').click();
  await expect(row(page, 'Fran')).toContainText('3 classes · 3 results');
  await train(gym, cy, late, 215);
  await expect(row(page, 'Fran')).toContainText('4 results');
  await checkScreen(page, 'day-boards');

  await row(page, 'Fran').click();
  await expect(group(page, '4th, You, 4:50')).toBeVisible();
  await expect(text(page, '1:50 to Elite')).toBeVisible();
  await expect(page.getByText('Banded')).toHaveCount(0);
  await checkScreen(page, 'day-board');
  await filterBy(page, 'Division', 'Women');
  await expect(row(page, `1st, ${LONG_NAME}, 3:50, Rx, Elite`)).toBeVisible();
  await checkScreen(page, 'day-board-division');
  await button(page, 'Rank me under Women').click();
  await expect(group(page, '2nd, You, 4:50')).toBeVisible();
  await expect(text(page, '50 s to Elite')).toBeVisible();
  const divisionBox = await filter(page, 'Division').boundingBox();
  await filterBy(page, 'Class', `04:30 ${LONG_TYPE}`);
  await expect(group(page, '1st, You, 4:50')).toBeVisible();
  expect(await filter(page, 'Division').boundingBox()).toEqual(divisionBox);
  await checkScreen(page, 'day-board-class');
  await button(page, 'Back').click();

  await filterBy(page, 'Class', '03:00 WOD');
  await expect(row(page, 'Back Squat')).toContainText('03:00 WOD · 2 results');
  await row(page, 'Back Squat').click();
  await expect(text(page, 'Back Squat · Mon 03:00')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Records').click();
  await expect(row(page, 'Back Squat, .*Bo Lund')).toBeVisible();
  await filterBy(page, 'Division', 'Women');
  await expect(row(page, `Fran, 3:50, ${LONG_NAME}`)).toBeVisible();
  await checkScreen(page, 'records');
  await setOptIns(gym, max, false);
  await expect(group(page, 'Fran, 4:50, You')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Profile and settings').click();
  await row(page, 'Settings').click();
  await expect(tab(page, 'Women')).toHaveAttribute('aria-selected', 'true');
  await tab(page, 'Neither').click();
  await expect.poll(async () => (await me.get('/me')).boxes[0].division).toBeNull();
  await checkScreen(page, 'settings-division');
});
