import { at, book, createClass, gymWith } from '../support/classes.js';
import { setAttendance } from '../support/community.js';
import { button, classCard, expect, tab, test } from './support/index.js';

test('a booking made elsewhere shows at once, and a feed out of view waits to be shown', async ({
  server,
  openApp,
}) => {
  const [gym, ann, bo] = await gymWith(server, 'Ann Ames', 'Bo Berg');
  const session = await createClass(gym, { start: at('05:15'), type: 'Sunrise' });
  const seat = await book(bo, session);
  const page = await openApp(ann);
  await expect(classCard(page, '05:15')).not.toContainText('Booked');
  await book(ann, session);
  await expect(classCard(page, '05:15')).toContainText('Booked');

  await tab(page, 'Community').click();
  await expect(button(page, 'Book a class')).toBeVisible();
  await tab(page, 'Schedule').click();
  const feedReads = [];
  page.on('request', (request) => request.url().includes('/feed') && feedReads.push(request));
  await setAttendance(gym, seat, 'checked_in');
  // Events keep their order, so the check-in's have come once this class shows.
  await createClass(gym);
  await expect(classCard(page, '18:00')).toBeVisible();
  expect(feedReads).toHaveLength(0);

  await tab(page, 'Community').click();
  await expect(page.getByText(/Sunrise/).filter({ visible: true })).toBeVisible();
  await expect.poll(() => feedReads.length).toBe(1);
});
