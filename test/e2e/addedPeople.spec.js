import { codeIn, unprove } from '../support/accounts.js';
import { addGuest, addPerson, invitationsOf, inviteAccount, merge } from '../support/addedPeople.js';
import { at, createClass, gymWith, lineUpOf } from '../support/classes.js';
import { createScoredClass, logResult } from '../support/community.js';
import { grantPlan, PASS } from '../support/memberships.js';
import { letInOwing } from '../support/renewals.js';
import { button, checkScreen, classCard, expect, field, row, tab, test, text } from './support/index.js';
import { pick } from './support/pickers.js';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Montgomery';
const SMALL = { viewport: { width: 320, height: 640 } };

const openPeople = async (openApp, { admin }, options) => {
  const page = await openApp(admin, { mode: 'coach', ...options });
  await tab(page, 'Admin').click();
  await row(page, 'People and roles').click();
  return page;
};

test('a coach adds a guest offline, who then owes', async ({ server, openApp }) => {
  const gym = await server.createGym();
  const session = await createClass(gym, { start: at('05:15') });
  const page = await openApp(gym.coach, { mode: 'coach' });
  await button(page, 'Open roster').click();
  await button(page, 'Add a walk-in').first().click();
  await expect(row(page, 'Mia Tanaka')).toBeVisible();
  await page.cutNetwork();
  await page.getByLabel('Search by name').fill('Gus Field');
  await checkScreen(page, 'guest-walk-in');
  await row(page, 'Add Gus Field as a guest').dblclick();
  await expect(text(page, 'Gus Field')).toBeVisible();
  await page.restoreNetwork();
  await expect(text(page, 'Owing')).toBeVisible({ timeout: 20_000 });
  expect(await lineUpOf(gym, session)).toEqual(['Gus Field checked_in']);
});

test('an admin adds and invites a member, who signs up and joins with no code', async ({ server, openApp }) => {
  const gym = await server.createGym();
  const email = 'nora.berg@example.com';
  const page = await openPeople(openApp, gym);
  await button(page, 'Add a member').click();
  await button(page, 'Import many from a file').click();
  await expect(text(page, 'Import members')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Add a member').click();
  await field(page, 'Name').fill('Nora Berg');
  await field(page, 'E-mail (optional)').fill(email);
  await field(page, 'Phone (optional)').fill('+47 555 01 100');
  await checkScreen(page, 'add-member');
  await button(page, 'Add member').click();
  await expect(row(page, 'Invite by e-mail')).toBeVisible();
  const { items } = await gym.admin.get(`/boxes/${gym.box.id}/members`);
  await grantPlan(
    gym,
    items.find(({ noAccount }) => noAccount),
    PASS,
    { classesLeft: 6 },
  );
  await row(page, 'Invite by e-mail').click();
  await button(page, 'Send').click();
  await expect(text(page, 'Invited 1 Mar 2027')).toBeVisible();
  await checkScreen(page, 'added-person');

  const hers = await openApp();
  await button(hers, 'Create an account').click();
  await field(hers, 'Name').fill('Nora Berg');
  await field(hers, 'E-mail').fill(email);
  await field(hers, 'Password').fill('long enough now');
  await button(hers, 'Create account').click();
  await expect(row(hers, 'Invited by e-mail')).toBeVisible();
  await checkScreen(hers, 'invitation-find');
  await row(hers, 'Invited by e-mail').click();
  const codeMail = () => server.mail.find(({ to, subject }) => to === email && subject.includes('code'));
  await expect.poll(codeMail).toBeDefined();
  await field(hers, 'Six-digit code').fill(codeIn(codeMail()));
  await row(hers, 'Forge Fitness invites you').click();
  await expect(text(hers, '10-Class Pass')).toBeVisible();
  await checkScreen(hers, 'invitation');
  await button(hers, 'Yes, join').dblclick();
  await expect(tab(hers, 'Schedule')).toBeVisible();
  await expect(text(page, 'No longer listed here')).toBeVisible();
  await checkScreen(page, 'added-person-gone');
});

test('an admin invites everyone, and a member declines from the schedule', async ({ server, openApp }) => {
  const gym = await server.createGym();
  await addPerson(gym, LONG_NAME, { email: gym.member.email });
  await addPerson(gym, 'Ben Ito', { email: 'ben@example.com' });
  await inviteAccount(gym, gym.coach);
  await addGuest(gym, await createClass(gym));
  const [page, hers] = [await openPeople(openApp, gym, SMALL), await openApp(gym.member, SMALL)];
  await expect(row(page, 'Invite 2 people')).toBeVisible();
  await checkScreen(page, 'invite-all-320');
  await row(page, 'Invite 2 people').click();
  await button(page, 'Send').click();
  await expect(text(page, '2 invitations sent')).toBeVisible();

  await expect(row(hers, 'Forge Fitness invites you')).toBeVisible();
  await checkScreen(hers, 'invitation-banner-320');
  await row(hers, 'Forge Fitness invites you').click();
  await expect(text(hers, 'Your account is in the name of Mia Tanaka')).toBeVisible();
  await checkScreen(hers, 'invitation-family-320');
  await button(hers, 'Decline').click();
  await expect(text(hers, 'Forge Fitness invites you')).toBeHidden();
  expect(await invitationsOf(gym.member)).toEqual([]);
});

test('an admin merges someone into a member, and renames and removes a guest', async ({ server, openApp }) => {
  const [gym, max] = await gymWith(server, LONG_NAME);
  const session = await createScoredClass(gym, [max]);
  await logResult(max, session, 300);
  const added = await addPerson(gym, 'Maximiliana F');
  await grantPlan(gym, added, PASS);
  await gym.coach.post(`/classes/${session.id}/walk-ins`, { userId: added.id });
  await gym.coach.put(`/classes/${session.id}/results/${added.id}`, { score: { scoreSec: 310, rx: true } });
  await addGuest(gym, await createClass(gym));

  const page = await openPeople(openApp, gym);
  await text(page, 'Maximiliana F').click();
  await row(page, 'Merge into a member').click();
  await expect(text(page, 'Who is Maximiliana F?')).toBeVisible();
  await checkScreen(page, 'merge-pick');
  await text(page, LONG_NAME).click();
  await expect(text(page, 'Booked twice. One booking stays. One class goes back on the pass.')).toBeVisible();
  await checkScreen(page, 'merge-preview');
  await button(page, 'Merge').click();
  await expect(text(page, `Merged into ${LONG_NAME}`)).toBeVisible();
  expect(await lineUpOf(gym, session)).toEqual([`${LONG_NAME} checked_in`]);

  await text(page, 'Mia Tanaka').click();
  await button(page, 'Edit details').click();
  await field(page, 'Phone (optional)').fill('555 0199');
  await button(page, 'Save').click();
  await expect(text(page, '555 0199')).toBeVisible();
  await button(page, 'Back').click();

  await text(page, 'Gus Field').click();
  await button(page, 'Edit details').click();
  await field(page, 'Name').fill('Gus Fielding');
  await button(page, 'Save').click();
  await expect(text(page, 'Gus Fielding')).toBeVisible();
  await checkScreen(page, 'guest-person');
  await button(page, 'Remove from the box').click();
  await button(page, 'Remove').click();
  await expect(text(page, 'Gus Fielding was removed')).toBeVisible();
});

test('an admin confirms their own address before inviting', async ({ server, openApp }) => {
  const gym = await server.createGym();
  await addPerson(gym, 'Ben Ito', { email: 'ben@example.com' });
  await unprove(server, gym.admin);
  const page = await openPeople(openApp, gym, SMALL);
  await row(page, 'Invite 1 person').click();
  await expect(page.getByRole('dialog')).toContainText('Confirm your own address first');
  await checkScreen(page, 'invite-unproved-320');
  await button(page, 'Send code').click();
  const codeMail = () => server.mail.find(({ to, subject }) => to === gym.admin.email && subject.includes('code'));
  await expect.poll(codeMail).toBeDefined();
  await field(page, 'Six-digit code').fill(codeIn(codeMail()));
  await expect(field(page, 'Six-digit code')).toBeHidden();
  await row(page, 'Invite 1 person').click();
  await button(page, 'Send').click();
  await expect(text(page, 'Invitation sent')).toBeVisible();
});

test('an admin sees whom to call before moving a class or messaging it', async ({ server, openApp }) => {
  const gym = await server.createGym();
  const session = await createClass(gym);
  await addGuest(gym, session);
  for (const person of [gym.member, await addPerson(gym, LONG_NAME, { phone: '+47 555 01 100' })]) {
    await letInOwing(gym, person, session);
  }
  const page = await openApp(gym.admin, { mode: 'coach', ...SMALL });
  await tab(page, 'Admin').click();
  await row(page, 'Classes').click();
  await classCard(page, '18:00 WOD').click();
  await pick(page, 'Start time', '19:00');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('1 person is affected and will be told.');
  await expect(button(page, `Call ${LONG_NAME}`)).toBeVisible();
  await checkScreen(page, 'untold-move-320');

  const coach = await openApp(gym.coach, { mode: 'coach' });
  await row(coach, 'Open roster').click();
  await button(coach, 'Class options').click();
  await row(coach, 'Message the class').click();
  await expect(text(coach, '2 people have no account, and are not told.')).toBeVisible();
  await checkScreen(coach, 'untold-message');
});

test('a member is told why a carried result is not on the board', async ({ server, openApp }) => {
  const [gym, ann] = await gymWith(server, 'Ann');
  await ann.patch(`/boxes/${gym.box.id}/me`, { leaderboardOptIn: true });
  const session = await createScoredClass(gym, []);
  const guest = await addGuest(gym, session);
  await gym.coach.put(`/classes/${session.id}/results/${guest.id}`, { score: { scoreSec: 310, rx: true } });
  await merge(gym, guest, ann);
  const page = await openApp(ann);
  await page.getByRole('button', { name: /05:15/ }).first().click();
  await button(page, 'Leaderboard').click();
  await expect(page.getByText('so it is not on the public board')).toBeVisible();
  await checkScreen(page, 'carried-result');
});
