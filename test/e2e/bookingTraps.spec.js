import { at, balanceOf, book, bookAll, createClass, gymWith, lineUpOf } from '../support/classes.js';
import { createScoredClass, logResult } from '../support/community.js';
import { button, checkScreen, classCard, expect, row, test, text } from './support/index.js';

test('a switch asks between a seat and a place, and a promotion and a deletion name their class', async ({
  server,
  openApp,
}) => {
  const [gym, ann, bo] = await gymWith(server, 'Ann Ames', 'Bo Berg');
  await book(ann, await createClass(gym, { start: at('07:00') }));
  const lifting = await createClass(gym, { start: at('12:15'), type: 'Olympic Lifting', capacity: 1 });
  const [bosSeat] = await bookAll([bo, ann], lifting);
  await createClass(gym);
  const page = await openApp(ann);

  await expect(classCard(page, '18:00')).toContainText('Switching gives up one of your 2 bookings.');
  await button(page, 'Switch here').click();
  await expect(button(page, 'Switch from 12:15')).toBeEnabled();
  await checkScreen(page, 'switch-which');
  await button(page, 'Switch from 07:00').click();
  await expect(classCard(page, '18:00')).toContainText('Booked');

  await bo.post(`/bookings/${bosSeat.id}/cancel`);
  await expect(page.getByRole('alert')).toContainText('You have a spot in Olympic Lifting on Mon 1 Mar at 12:15.');
  await checkScreen(page, 'promotion-toast');

  await classCard(page, '12:15').getByRole('button', { name: '12:15' }).click();
  await expect(button(page, 'Cancel booking')).toBeVisible();
  await gym.admin.delete(`/classes/${lifting.id}`);
  await button(page, 'Find another class').waitFor();
  await checkScreen(page, 'class-cancelled');
});

test('a coach removes a wrong walk-in offline, and is told of a result before marking its athlete absent', async ({
  server,
  openApp,
}) => {
  const [gym, ann, bo] = await gymWith(server, 'Ann Ames', 'Bo Berg');
  const session = await createScoredClass(gym, [ann]);
  await logResult(ann, session, { scoreSec: 307, rx: true });
  const page = await openApp(gym.coach, { mode: 'coach' });
  await button(page, 'Open roster').click();
  await button(page, 'Add a walk-in').click();
  await expect(row(page, 'Bo Berg')).toBeVisible();

  await page.cutNetwork();
  await row(page, 'Bo Berg').click();
  await button(page, 'Add a note on Bo Berg').click();
  await expect(row(page, 'Remove from this class')).toBeEnabled();
  await checkScreen(page, 'walk-in-sheet');
  await row(page, 'Remove from this class').click();
  await expect(text(page, 'Remove Bo Berg?')).toBeVisible();
  await checkScreen(page, 'remove-walk-in');
  await button(page, 'Remove').click();
  await row(page, 'Ann Ames Checked in').click();
  await expect(text(page, 'Ann Ames has a result')).toBeVisible();
  await checkScreen(page, 'absent-with-result');
  await button(page, 'Mark absent').click();

  await page.restoreNetwork();
  await expect.poll(() => lineUpOf(gym, session)).toEqual(['Ann Ames absent']);
  expect(await balanceOf(gym, bo)).toEqual([10, 0]);
});

test('Check in all asks while check-in is not open', async ({ server, openApp }) => {
  const [gym, ...athletes] = await gymWith(server, 'Ann Ames', 'Bo Berg');
  const session = await createClass(gym);
  await bookAll(athletes, session);
  const page = await openApp(gym.coach, { mode: 'coach' });
  await button(page, 'Open roster').click();
  await button(page, 'Check in all').click();
  await expect(text(page, 'Check in 2 athletes already?')).toBeVisible();
  await checkScreen(page, 'check-in-early');
  await button(page, 'Cancel').click();
  expect(await lineUpOf(gym, session)).toEqual(['Ann Ames booked', 'Bo Berg booked']);
});
