import { at, book, createClass, gymWith } from '../support/classes.js';
import { mailOf } from '../support/inbox.js';
import { button, checkScreen, classCard, expect, row, tab, test, text } from './support/index.js';

const clockOf = async (person) => (await person.get('/me')).user.clock;

const chooseClock = async (page, title) => {
  await button(page, 'Profile and settings').click();
  await row(page, 'Settings').click();
  await tab(page.getByRole('tablist', { name: 'Clock' }), title).click();
};

// Runs in the page.
const noteClassLabels = () => {
  window.labels = new Set();
  const note = () =>
    document.querySelectorAll('[aria-label$=" WOD"]').forEach((card) => window.labels.add(card.ariaLabel));
  new MutationObserver(note).observe(document, { subtree: true, childList: true, attributes: true });
};

test('two phones of one person each keep their own form, and write to the account once', async ({
  server,
  openApp,
}) => {
  const [gym, ann] = await gymWith(server, 'Ann Ames');
  const session = await createClass(gym);
  await book(ann, session);
  await createClass(gym, { start: at('18:30'), type: 'Yoga' });
  const british = await openApp(ann);
  await expect(classCard(british, '18:00 WOD')).toBeVisible();
  const writes = [];
  british.on('request', (request) => request.method() === 'PATCH' && writes.push(request.url()));
  const american = await openApp(ann, { locale: 'en-US' });
  await expect.poll(() => clockOf(ann)).toBe('12h');

  for (const [page, time] of [
    [american, '6:00 PM'],
    [british, '18:00'],
  ]) {
    await button(classCard(page, 'Yoga'), 'Book').click();
    await expect(text(page, `Overlaps your ${time} class`)).toBeVisible();
  }
  await gym.admin.delete(`/classes/${session.id}`);
  await expect(text(american, 'WOD on Mon, Mar 1 at 6:00 PM will not take place.')).toHaveText(/6:00\u00a0PM/);
  await expect(text(british, 'WOD on Mon 1 Mar at 18:00 will not take place.')).toBeVisible();
  expect((await mailOf(server, ann))[0].text).toContain('Mon, Mar 1 at 6:00 PM');
  expect(writes).toEqual([]);
});

test('a choice made offline holds from the first frame after reopening, and reaches the account later', async ({
  server,
  openApp,
}) => {
  const [gym, ann] = await gymWith(server, 'Ann Ames');
  await createClass(gym, { start: at('11:30') });
  const page = await openApp(ann);
  await classCard(page, '11:30 WOD').getByText('WOD').click();
  await expect(text(page, '11:30 – 12:30')).toBeVisible();
  await button(page, 'Back').click();
  await page.cutNetwork();
  await chooseClock(page, '12-hour');
  await text(page, 'The app and your e-mails say 31 Dec at 6:00 PM.').scrollIntoViewIfNeeded();
  await checkScreen(page, 'settings-formats');

  await page.addInitScript(noteClassLabels);
  await page.reload();
  await expect(classCard(page, '11:30 AM WOD')).toBeVisible();
  expect(await page.evaluate(() => [...window.labels])).toEqual(['11:30 AM WOD']);
  await page.restoreNetwork();
  await expect.poll(() => clockOf(ann)).toBe('12h');

  await page.setViewportSize({ width: 320, height: 568 });
  await classCard(page, '11:30 AM WOD').getByText('WOD').click();
  const { height } = await text(page, '11:30 AM – 12:30 PM').boundingBox();
  expect(height, 'one line').toBeLessThan(60);
  await checkScreen(page, 'class-12h');
});
