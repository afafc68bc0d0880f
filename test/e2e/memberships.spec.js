import { book, createClass } from '../support/classes.js';
import { grantPlan, MONTHLY, PASS } from '../support/memberships.js';
import { button, checkScreen, expect, field, row, tab, test, text } from './support/index.js';
import { pick } from './support/pickers.js';
import { swipe } from './support/swipe.js';

const card = (page, name) => page.getByRole('group', { name, exact: true });
const banner = (page) => card(page, 'Renewal reminder');

const openMemberships = async (page) => {
  await button(page, 'Profile and settings').click();
  await row(page, 'Memberships').click();
};

test('Acceptance 10: Most urgent reminder', async ({ server, openApp }) => {
  const gym = await server.createGym();
  const wallet = () => gym.member.get(`/boxes/${gym.box.id}/memberships`);
  const inFiveDays = await grantPlan(gym, gym.member, MONTHLY, { end: '2027-03-06' });
  await grantPlan(gym, gym.member, PASS, { end: '2027-03-04' });
  const page = await openApp(gym.member, { hasTouch: true });
  await expect(banner(page)).toContainText('10-Class Pass ends in 3 days');
  await checkScreen(page, 'schedule-reminder');

  await swipe(page, button(page, 'Renew'), -240);
  await expect(banner(page)).toBeHidden();
  await expect.poll(async () => (await wallet()).reminderId).toBe(inFiveDays.id);
  await expect(banner(page)).toBeHidden();
  expect((await wallet()).items, 'a swipe that starts on Renew is no tap').toHaveLength(2);

  await page.reload();
  await expect(banner(page)).toContainText('Unlimited Monthly ends in 5 days');
  await expect(banner(await openApp(gym.member))).toContainText('Unlimited Monthly ends in 5 days');
});

test('a member reads what is left, re-enrolls in one tap and withdraws the request', async ({ server, openApp }) => {
  const gym = await server.createGym({ termsText: 'Be on the floor five minutes early.' });
  await grantPlan(gym, gym.member, MONTHLY, { start: '2027-01-01' });
  await grantPlan(gym, gym.member, { ...PASS, terms: 'Not transferable.' }, { end: '2027-03-04', classesLeft: 2 });
  await book(gym.member, await createClass(gym));
  const page = await openApp(gym.member);
  await openMemberships(page);
  await expect(card(page, '10-Class Pass')).toContainText('1 reserved · Ends Thu 4 Mar');
  await checkScreen(page, 'memberships');

  await button(page, 'Usage of 10-Class Pass').click();
  await expect(page.getByText('by Ada Lindqvist')).toBeVisible();
  await checkScreen(page, 'membership-usage');
  await button(page, 'Back').click();
  await button(page, 'Terms and policies').click();
  await expect(text(page, 'Be on the floor five minutes early.')).toBeVisible();
  await checkScreen(page, 'terms');
  await button(page, 'Back').click();

  await button(page, 'Re-enroll in Unlimited Monthly').click();
  await expect(text(page, 'Requested. Pay €139 at the front desk')).toBeVisible();
  await text(page, 'Pending').click();
  await button(page, 'Withdraw request').click();
  await expect(button(page, 'Re-enroll in Unlimited Monthly')).toBeVisible();
});

test('an admin sells a plan, activates, adjusts, ends and grants it, and the member follows live', async ({
  server,
  openApp,
}) => {
  const gym = await server.createGym({ timeZone: 'Europe/Lisbon' });
  const name = 'Early-Bird Strength & Conditioning 12-Pack';
  const desk = await openApp(gym.admin, { mode: 'coach' });
  await tab(desk, 'Admin').click();
  await row(desk, 'Plans').click();
  await button(desk, 'New plan').click();
  await desk.getByRole('radio', { name: '10-Class Pass' }).click();
  await field(desk, 'Name').fill(name);
  await field(desk, 'Classes').fill('12');
  await field(desk, 'Price').fill('1,395');
  await button(desk, 'Create plan').click();
  await expect(desk.getByText('could be thousands or decimals')).toBeVisible();
  await checkScreen(desk, 'plan-form');
  await field(desk, 'Price').fill('139,50');
  await button(desk, 'Create plan').click();
  await expect(text(desk, '€139.50')).toBeVisible();
  await checkScreen(desk, 'admin-plans');
  await button(desk, 'Back').click();

  const phone = await openApp(gym.member);
  await row(phone, 'Choose a plan to start booking').click();
  await row(phone, name).click();
  await checkScreen(phone, 'plan-sheet');
  await button(phone, 'Request this plan').click();

  await row(desk, '1 request').click();
  await expect(text(desk, 'Mia Tanaka')).toBeVisible();
  await checkScreen(desk, 'admin-requests');
  await button(desk, 'Activate').click();
  await expect(text(desk, 'Activated')).toBeVisible();
  await expect(card(phone, name)).toContainText('12classes left');

  await button(desk, 'Back').click();
  await row(desk, 'People').click();
  await row(desk, 'Mia Tanaka').click();
  await row(desk, name).click();
  await field(desk, 'Classes left').fill('5');
  await checkScreen(desk, 'membership-adjust');
  await button(desk, 'Save').click();
  await expect(card(phone, name)).toContainText('5classes left');

  await row(desk, name).click();
  await button(desk, 'End now').click();
  await button(desk, 'End membership').click();
  await expect(text(phone, 'No active membership')).toBeVisible();
  await checkScreen(phone, 'memberships-ended');

  await button(desk, 'Grant').click();
  await desk.getByRole('combobox', { name: 'Plan' }).selectOption({ index: 1 });
  await field(desk, 'Classes left').fill('7');
  await checkScreen(desk, 'membership-grant');
  await button(desk, 'Grant membership').click();
  await expect(card(phone, name)).toContainText('7classes left');
});

test('an extension moves the renewal and keeps its reason, and a past grant claims nothing', async ({
  server,
  openApp,
}) => {
  const gym = await server.createGym();
  const { box, admin, member } = gym;
  const { planId } = await grantPlan(gym, member, MONTHLY);
  await admin.post(`/boxes/${box.id}/members/${member.id}/memberships`, { planId });
  await grantPlan(gym, member, { ...PASS, name: 'Drop-in', classCount: 1 });

  const page = await openApp(admin, { mode: 'coach' });
  await tab(page, 'Admin').click();
  await row(page, 'People and roles').click();
  await row(page, member.name).click();
  await row(page, 'Unlimited Monthly.*Active').click();
  await pick(page, 'Last day', '2027-04-06');
  await field(page, 'Reason (optional)').fill('A week of flu');
  await expect(text(page, 'Their renewal moves along: 7 Apr 2027 to 6 May 2027.')).toBeVisible();
  await checkScreen(page, 'membership-extend');
  await button(page, 'Save').click();
  await expect(row(page, 'Unlimited Monthly.*Up next')).toContainText('Starts Wed 7 Apr');

  await button(page, 'Grant').click();
  await page.getByRole('combobox', { name: 'Plan' }).selectOption(planId);
  await pick(page, 'First day', '2027-01-01');
  await expect(text(page, 'This ended on 30 Jan 2027, so they cannot book with it.')).toBeVisible();
  await checkScreen(page, 'membership-past-grant');
  await button(page, 'Grant membership').click();
  await expect(text(page, 'Unlimited Monthly recorded. It has already expired')).toBeVisible();

  await row(page, 'Unlimited Monthly.*Active').click();
  await button(page, 'Details').click();
  await expect(page.getByText(/Last day: 6 Apr 2027 \(was 30 Mar 2027\)\s+A week of flu/)).toBeVisible();
  await checkScreen(page, 'membership-changes');

  const phone = await openApp(member);
  const reminder = banner(phone);
  await expect(reminder).toContainText('1 class left');
  await expect(reminder).not.toContainText(/Renew|running low/);
  await checkScreen(phone, 'membership-drop-in');
});
