import { at, book, createClass } from '../support/classes.js';
import { createPlan, grantAgain, grantPlan, MONTHLY, PASS, THREE_A_WEEK } from '../support/memberships.js';
import { button, checkScreen, expect, field, row, tab, test, text } from './support/index.js';
import { choose, pick } from './support/pickers.js';

const openMemberships = async (page) => {
  await button(page, 'Profile and settings').click();
  await row(page, 'Memberships').click();
};

test('a box sells three classes a week, and the member sees the count and the rules', async ({ server, openApp }) => {
  const gym = await server.createGym();
  const { box, admin, member } = gym;
  const name = 'Early-Bird Strength & Conditioning Trial';
  await createPlan(gym, { ...MONTHLY, name: 'Staff', priceMinor: 0, listed: false });
  await createClass(gym);
  const later = [];
  for (const date of ['2027-03-02', '2027-03-03'])
    later.push(await createClass(gym, { start: at('18:00', date), type: 'Olympic Lifting' }));

  const desk = await openApp(admin, { mode: 'coach' });
  await tab(desk, 'Admin').click();
  await row(desk, 'Plans').click();
  await button(desk, 'New plan').click();
  await choose(desk, '3× a Week');
  await field(desk, 'Name').fill(name);
  await field(desk, 'Price').fill('99');
  await checkScreen(desk, 'rules-form');
  await row(desk, 'More rules').click();
  for (const type of ['WOD', 'Olympic Lifting', 'Gymnastics']) await desk.getByRole('checkbox', { name: type }).click();
  await desk.getByRole('switch', { name: 'Once per person' }).click();
  await desk.getByRole('switch', { name: 'Listed for members' }).scrollIntoViewIfNeeded();
  await checkScreen(desk, 'rules-form-open');
  await button(desk, 'Create plan').click();
  await expect(row(desk, name)).toContainText('3 classes a week · WOD, Olympic Lifting, Gymnastics only · 1 month');
  await checkScreen(desk, 'rules-plans');

  const phone = await openApp(member);
  await row(phone, 'Choose a plan to start booking').click();
  await row(phone, name).click();
  await expect(text(phone, 'Staff')).toHaveCount(0);
  await checkScreen(phone, 'rules-plan-sheet');
  await button(phone, 'Request this plan').click();
  await expect(text(phone, 'Pending')).toBeVisible();
  const [request] = (await admin.get(`/boxes/${box.id}/membership-requests`)).items;
  await admin.post(`/memberships/${request.id}/activate`);
  for (const session of later) await book(member, session);
  await expect(phone.getByRole('group', { name })).toContainText('2 of 3this week');
  await checkScreen(phone, 'rules-card');

  await button(phone, 'Back').click();
  await expect(text(phone, '2 of 3 this week')).toBeVisible();
  await button(phone, 'Book').click();
  await expect(text(phone, '3 of 3 this week')).toBeVisible();
  await createClass(gym, { start: at('20:00') });
  await button(phone, 'Book').click();
  await expect(text(phone, 'You have reached the limit of 3 classes a week')).toBeVisible();
  await checkScreen(phone, 'rules-schedule');
  await button(phone, 'Switch here').click();
  await expect(phone.getByText(/^Switched/)).toBeVisible();
});

test('an admin pauses a membership knowing what it does to the bookings, and ends the pause', async ({
  server,
  openApp,
}) => {
  const gym = await server.createGym();
  const { admin, member } = gym;
  await grantAgain(gym, await grantPlan(gym, member, THREE_A_WEEK));
  await grantPlan(gym, member, PASS, { classesLeft: 1 });
  for (const date of ['2027-03-03', '2027-03-05'])
    await book(member, await createClass(gym, { start: at('18:00', date) }));

  const desk = await openApp(admin, { mode: 'coach' });
  await tab(desk, 'Admin').click();
  await row(desk, 'People and roles').click();
  await row(desk, member.name).click();
  await row(desk, '3× a Week.*Active').click();
  await button(desk, 'Pause').click();
  await pick(desk, 'Last day away', '2027-03-10');
  await field(desk, 'Reason (optional)').fill('Shoulder injury');
  await checkScreen(desk, 'pause-form');
  await button(desk, 'Pause membership').click();
  await expect(
    desk.getByText('The membership then ends on 10 Apr 2027. Their renewal moves along: 11 Apr 2027'),
  ).toBeVisible();
  await expect(text(desk, 'Moves to 10-Class Pass')).toBeVisible();

  await book(member, await createClass(gym, { start: at('07:00', '2027-03-08') }));
  await button(desk, 'Pause it').click();
  await expect(desk.getByText('3 bookings change')).toBeVisible();
  await checkScreen(desk, 'pause-confirm');
  await button(desk, 'Pause it').click();
  await row(desk, '3× a Week.*Paused until Wed 10 Mar').click();
  await checkScreen(desk, 'pause-running');

  const phone = await openApp(member);
  await expect(text(phone, 'Paused until Wed 10 Mar')).toBeVisible();
  await openMemberships(phone);
  await checkScreen(phone, 'pause-memberships');
  await row(phone, '3× a Week.*Paused').click();
  await expect(phone.getByText('Away: 1 Mar 2027 to 10 Mar 2027')).toBeVisible();
  await checkScreen(phone, 'pause-usage');

  await button(desk, 'End pause').click();
  await button(desk, 'End it').click();
  await expect(phone.getByText('Last day: 31 Mar 2027 (was 10 Apr 2027)')).toBeVisible();
});
