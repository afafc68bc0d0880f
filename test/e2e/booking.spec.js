import { addAthlete, at, book, bookAll, createClass, createWorkout, lineUpOf } from '../support/classes.js';
import { button, checkScreen, classCard, expect, tab, test, text } from './support/index.js';

const gymWith = async (server, ...names) => {
  const gym = await server.createGym();
  return [gym, ...(await Promise.all(names.map((name) => addAthlete(server, gym, { name }))))];
};

const openClass = (page, time) => classCard(page, time).getByRole('button', { name: time }).click();

test('Acceptance 1: Capacity limit', async ({ server, openApp, byLocale }) => {
  const six = byLocale('18:00', '6:00 PM');
  const [gym, ann, bo] = await gymWith(server, 'Ann Ames', 'Bo Berg');
  await createClass(gym, { capacity: 1 });
  const [annsPhone, bosPhone] = await Promise.all([openApp(ann), openApp(bo)]);
  await expect(classCard(bosPhone, six)).toContainText('1 spot left');

  await button(annsPhone, 'Book').click();
  await expect(classCard(annsPhone, six)).toContainText('Booked');
  await expect(classCard(bosPhone, six)).toContainText('Full');
  await button(bosPhone, 'Book').click();
  await expect(classCard(bosPhone, six)).toContainText('Waitlist #1');
  await expect(classCard(annsPhone, six)).toContainText('Full · 1 waiting');

  await openClass(annsPhone, six);
  await expect(text(annsPhone, 'Bo Berg')).toBeVisible();
  await button(annsPhone, 'Cancel booking').click();
  await checkScreen(annsPhone, 'give-up-seat');
  await button(annsPhone.getByRole('dialog'), 'Cancel booking').click();
  await expect(classCard(bosPhone, six)).toContainText('Booked');
});

test('Acceptance 3: Class switch', async ({ server, openApp, byLocale }) => {
  const [seven, six] = byLocale(['07:00', '18:00'], ['7:00 AM', '6:00 PM']);
  const [gym, ann, ...others] = await gymWith(
    server,
    'Ann Ames',
    'Bo Berg',
    'Maximiliana Featherstonehaugh-Cholmondel',
  );
  const { id: workoutId } = await createWorkout(gym);
  const morning = await createClass(gym, { start: at('07:00'), workoutId });
  const evening = await createClass(gym, { workoutId });
  await bookAll(others, evening);
  await bookAll(others, await createClass(gym, { start: at('12:15'), type: 'Olympic Lifting', capacity: 1 }));
  await book(ann, morning);
  const page = await openApp(ann);
  await expect(classCard(page, seven)).toContainText('Booked');
  await tab(page, 'Calendar').click();
  await tab(page, 'Schedule').click();
  await expect(classCard(page, six)).toContainText(`Switching gives up your ${seven} spot.`);
  await checkScreen(page, 'schedule');

  await button(classCard(page, six), 'Switch here').click();
  await expect(page.getByRole('alert')).toContainText(`Switched from ${seven} to ${six}`);
  await expect(classCard(page, six)).toContainText('Booked');
  await expect(classCard(page, seven)).toContainText('16 spots left');
  expect(await lineUpOf(gym, morning)).toEqual([]);
  expect(await lineUpOf(gym, evening)).toContain('Ann Ames booked');

  await openClass(page, six);
  await expect(text(page, 'WOD · 3 of 16 spots taken')).toBeVisible();
  await checkScreen(page, 'class');
});

test('a switch that loses the last seat keeps the old one and offers the waitlist', async ({ server, openApp }) => {
  const [gym, ann, bo] = await gymWith(server, 'Ann Ames', 'Bo Berg');
  await book(ann, await createClass(gym, { start: at('07:00') }));
  const evening = await createClass(gym, { capacity: 1 });
  const page = await openApp(ann);
  await page.route('**/switch', (route) => book(bo, evening).then(() => route.continue()));

  await button(page, 'Switch here').click();
  await button(page, 'Join waitlist').click();
  await expect(classCard(page, '18:00')).toContainText('Waitlist #1');
  await expect(classCard(page, '07:00')).toContainText('Booked');
});

test('a call whose answer is lost times out at 15 s, and Retry books once', async ({ server, openApp }) => {
  const [gym, ann] = await gymWith(server, 'Ann Ames');
  const session = await createClass(gym);
  const page = await openApp(ann);
  await page.route('**/classes/*/bookings', (route) => route.fetch().then(() => new Promise(() => {})), { times: 1 });
  await expect(button(page, 'Book')).toBeEnabled();
  // A read that showed the booking would leave nothing to retry.
  await page.route(/\/api\/.*(schedule|calendar)/, () => {});

  await button(page, 'Book').click();
  await expect.poll(() => lineUpOf(gym, session)).toEqual(['Ann Ames booked']);
  await page.clock.fastForward(15_000);
  await button(page, 'Retry').click();
  await expect(page.getByRole('alert')).toHaveText(/You're in at 18:00/);
  expect(await lineUpOf(gym, session)).toEqual(['Ann Ames booked']);
});

test('offline, the saved schedule shows after a restart, and catches up by itself', async ({ server, openApp }) => {
  const [gym, ann, bo] = await gymWith(server, 'Ann Ames', 'Bo Berg');
  const session = await createClass(gym);
  const page = await openApp(ann);
  await expect(button(page, 'Book')).toBeEnabled();

  await page.cutNetwork();
  await expect(text(page, 'Offline')).toBeVisible();
  await page.reload();
  await book(bo, session);
  await expect(page.getByRole('status')).toContainText('Booking is paused.');
  await expect(classCard(page, '18:00')).toContainText('16 spots left');
  await expect(button(page, 'Book')).toBeDisabled();
  await checkScreen(page, 'schedule-offline');

  await page.restoreNetwork();
  await expect(classCard(page, '18:00')).toContainText('15 spots left');
  await button(page, 'Book').click();
  await expect(classCard(page, '18:00')).toContainText('Booked');
});

test('a finished class shows who attended', async ({ server, openApp }) => {
  const [gym, ann, bo] = await gymWith(server, 'Ann Ames', 'Bo Berg');
  const [, bosBooking] = await bookAll([ann, bo], await createClass(gym, { start: at('05:15') }));
  await bo.post(`/bookings/${bosBooking.id}/check-in`);
  server.clock.set(at('09:00', '2027-03-08'));
  const page = await openApp(gym.member);

  await button(page, 'Previous week').click();
  await expect(classCard(page, '05:15')).toContainText('Past');
  await openClass(page, '05:15');
  await button(page, 'All 1').click();
  await expect(text(page, 'Bo Berg')).toBeVisible();
  await expect(text(page, 'Ann Ames')).toBeHidden();
});

test('a booking whose reply is lost shows no failure, and can be cancelled and made again', async ({
  server,
  openApp,
}) => {
  const [gym, ann] = await gymWith(server, 'Ann');
  const session = await createClass(gym);
  const page = await openApp(ann);
  const card = classCard(page, '18:00');
  await page.route('**/bookings', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await button(card, 'Book').click();
  await expect(text(card, 'Booked')).toBeVisible();
  expect(await page.getByText(/^No connection/).count()).toBe(0);
  await openClass(page, '18:00');
  await button(page, 'Cancel booking').click();
  await button(page, 'Back').click();
  await button(card, 'Book').click();
  await expect(text(card, 'Booked')).toBeVisible();
  expect(await lineUpOf(gym, session)).toEqual(['Ann booked']);
});

test('a booking whose reply is lost is made again after a cancel on another device', async ({ server, openApp }) => {
  const [gym, ann] = await gymWith(server, 'Ann');
  const session = await createClass(gym);
  const page = await openApp(ann);
  await page.route('**/bookings', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await button(page, 'Book').click();
  await expect(text(classCard(page, '18:00'), 'Booked')).toBeVisible();
  const { myBooking } = await ann.get(`/classes/${session.id}`);
  await ann.post(`/bookings/${myBooking.id}/cancel`);
  await button(page, 'Book').click();
  await expect(page.getByRole('alert')).toHaveText(/You're in at 18:00/);
  expect(await lineUpOf(gym, session)).toEqual(['Ann booked']);
});
