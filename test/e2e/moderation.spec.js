import { at } from '../support/classes.js';
import { addRivals, runClass } from '../support/community.js';
import { inboxOf } from '../support/inbox.js';
import { flag } from '../support/moderation.js';
import { anyPhotoForm } from '../support/photos.js';
import { button, checkScreen, expect, field, row, tab, test, text } from './support/index.js';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villalobos';

const group = (page, name) => page.getByRole('group', { name });

/** Max has beaten Ann in a class that is over. */
const afterClass = async (server) => {
  const gym = await server.createGym();
  const [max, ann] = await addRivals(server, gym, LONG_NAME, 'Ann Cruz');
  await max.put('/me/photo', await anyPhotoForm());
  const session = await runClass(gym, [max, ann], [161, 300]);
  server.clock.set(at('06:20'));
  return { gym, max, ann, session };
};

test('a block hides each from the other at once, and Settings undoes it', async ({ server, openApp }) => {
  const { max, ann } = await afterClass(server);
  const [page, maxsPhone] = await Promise.all([openApp(ann), openApp(max)]);
  await Promise.all([page, maxsPhone].map((phone) => tab(phone, 'Community').click()));
  await expect(group(maxsPhone, 'Ann Cruz, 2nd')).toBeVisible();
  await row(page, '1st in Fran').click();
  await row(page, `1st, ${LONG_NAME}`).click();
  await expect(row(page, 'Block')).toBeVisible();
  await checkScreen(page, 'person-menu');
  await row(page, 'Block').click();
  await expect(text(page, `Block ${LONG_NAME}?`)).toBeVisible();
  await checkScreen(page, 'block-question');
  await button(page, 'Block').click();
  await expect(text(page, 'You · 1st of 1')).toBeVisible();
  await expect(maxsPhone.getByText('Ann Cruz')).toHaveCount(0);
  await tab(page, 'Podium').click();
  await expect(group(page, '2nd, Ann Cruz')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Profile and settings').click();
  await row(page, 'Settings').click();
  await row(page, 'Blocked people').scrollIntoViewIfNeeded();
  await checkScreen(page, 'settings-blocked');
  await row(page, 'Blocked people').click();
  await expect(text(page, 'Since 1 Mar 2027')).toBeVisible();
  await checkScreen(page, 'blocked-people');
  await button(page, `Unblock ${LONG_NAME}`).click();
  await button(page, 'Unblock').click();
  await expect(text(page, "You haven't blocked anyone")).toBeVisible();
  await expect(group(maxsPhone, 'Ann Cruz, 2nd')).toBeVisible();
});

test('reports reach the admin, who removes a card and a photo and dismisses a name', async ({ server, openApp }) => {
  const { gym, max, ann } = await afterClass(server);
  const [page, desk] = await Promise.all([openApp(ann), openApp(gym.admin, { mode: 'coach' })]);
  await tab(desk, 'Admin').click();
  await tab(page, 'Community').click();
  await row(page, LONG_NAME).click();
  await row(page, 'Report').click();
  await button(page, 'Send report').click();
  await expect(text(page, 'Choose what to report')).toBeVisible();
  await page.getByRole('radio', { name: 'This card' }).click();
  await field(page, 'Note (optional)').fill('She left before the pull-ups.');
  await checkScreen(page, 'report');
  await expect(desk.getByText(/flagged/)).toHaveCount(0);
  await button(page, 'Send report').click();
  await expect(text(page, 'Reported to the admins')).toBeVisible();
  await button(page, 'Close').click();

  for (const kind of ['photo', 'name']) {
    server.clock.advance(1000);
    await flag(gym, gym.member, max, { kind });
  }
  await checkScreen(desk, 'admin-flagged');
  await row(desk, '3 flagged').click();
  await expect(group(desk, `${LONG_NAME}, Card`)).toContainText(/2:41.*She left before the pull-ups/);
  await expect(desk.getByText('Ann Cruz').filter({ visible: true })).toHaveCount(0);
  await checkScreen(desk, 'flags');
  for (const action of ['Remove card', 'Remove photo']) {
    await button(desk, action).click();
    await button(desk, 'Remove').click();
    await expect(button(desk, action)).toHaveCount(0);
  }
  await button(desk, 'Dismiss').click();
  await button(desk.getByRole('dialog'), 'Dismiss').click();
  await expect(text(desk, 'Nothing is flagged')).toBeVisible();
  await expect(group(page, `${LONG_NAME}, 1st`)).toHaveCount(0);
  expect((await inboxOf(max)).join()).toMatch(/Your photo was removed.*Your card was removed/);
});

test('an admin removes a review where they read it, and a coach cannot', async ({ server, openApp }) => {
  const { gym, max, session } = await afterClass(server);
  await max.put(`/classes/${session.id}/review`, { stars: 1, text: 'The coach is a clown.' });
  const phones = await Promise.all([gym.admin, gym.coach].map((person) => openApp(person, { mode: 'coach' })));
  const [desk, coachsPhone] = phones;
  await tab(coachsPhone, 'Analytics').click();
  await tab(desk, 'Analytics').click();
  await tab(desk, 'Whole box').click();
  for (const phone of phones) await text(phone, 'The coach is a clown.').scrollIntoViewIfNeeded();
  await expect(row(coachsPhone, 'Remove the review')).toHaveCount(0);
  await checkScreen(desk, 'review-remove');
  await row(desk, 'Remove the review').click();
  await expect(desk.getByText(`${LONG_NAME} is told`)).toBeVisible();
  await button(desk, 'Remove').click();
  for (const phone of phones) await expect(text(phone, 'The coach is a clown.')).toHaveCount(0);
});
