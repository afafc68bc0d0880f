import { button, checkScreen, expect, field, tab, test, text } from './support/index.js';
import { chooseMode, radio } from './support/timer.js';

test('a timer that is named on one phone sets up on another, until it is deleted', async ({ server, openApp }) => {
  const { member } = await server.createGym();
  const [page, other] = [await openApp(member), await openApp(member)];
  await tab(other, 'Timer').click();
  await chooseMode(page, 'Intervals');
  await field(page, 'Rounds').fill('7');
  await button(page, 'Save this timer').click();
  await field(page, 'Name').fill('Bike sprints');
  await field(page, 'Workout').fill('12 calories\nRest what is left');
  await checkScreen(page, 'save-timer');
  await button(page, 'Save timer').click();
  await expect(text(page, 'Timer saved')).toBeVisible();

  await button(other, 'Bike sprints').click();
  await expect(radio(other, 'Intervals')).toBeChecked();
  await expect(field(other, 'Rounds')).toHaveValue('7');
  await checkScreen(other, 'saved-timer');
  await button(other, 'Save this timer').click();
  await button(other, 'Delete').click();
  await expect(text(other, 'Delete Bike sprints?')).toBeVisible();
  await button(other, 'Delete timer').click();
  await expect(button(page, 'Bike sprints')).toBeHidden();
});
