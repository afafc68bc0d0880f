import { at, balanceOf, book, createClass, lineUpOf, MONDAY } from '../support/classes.js';
import { createPlan, grantPlan, MONTHLY, PASS, pause } from '../support/memberships.js';
import { button, checkScreen, expect, row, tab, test, text } from './support/index.js';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Montgomery';

const openRenewals = async (openApp, { admin }, options) => {
  const page = await openApp(admin, { mode: 'coach', ...options });
  await tab(page, 'Admin').click();
  await row(page, 'Renewals due').click();
  return page;
};

test('an admin renews in one tap, undoes it, and marks several as paid', async ({ server, openApp }) => {
  const gym = await server.createGym();
  const holding = async (name, plan, carried) => {
    const person = await server.addMember(gym.box, { name });
    return { ...person, membership: await grantPlan(gym, person, plan, { start: '2027-01-20', ...carried }) };
  };
  const ana = await holding('Ana Cruz', MONTHLY, { end: '2027-02-26' });
  await holding(LONG_NAME, MONTHLY, { end: '2027-03-02' });
  await holding('Eva Sol', { ...MONTHLY, name: 'Trial Week', oncePerPerson: true }, { end: '2027-03-03' });
  const ben = await holding('Ben Ito', PASS, { classesLeft: 1 });
  await ben.post(`/boxes/${gym.box.id}/memberships`, { planId: ben.membership.planId });
  const small = await openRenewals(openApp, gym, { viewport: { width: 320, height: 640 } });
  await expect(text(small, 'Ended Fri 26 Feb')).toBeVisible();
  await checkScreen(small, 'renewals-320');

  const page = await openRenewals(openApp, gym);
  await button(page, 'Paid: Ana Cruz, Unlimited Monthly').dblclick();
  await expect(text(page, 'Renewed to 30 Mar 2027')).toBeVisible();
  await expect(text(small, 'Ana Cruz')).toBeHidden();
  await checkScreen(page, 'renewals');

  await tab(small, 'Renewed').click();
  await button(small, 'Undo: Ana Cruz, Unlimited Monthly').click();
  await button(page, 'Paid: Ana Cruz, Unlimited Monthly').click();
  await expect(text(page, 'Renewed to 30 Mar 2027')).toBeVisible();

  const session = await createClass(gym);
  await book(ana, session);
  await tab(page, 'Renewed').click();
  await expect(text(page, '1 Mar 2027 to 30 Mar 2027')).toBeVisible();
  await checkScreen(page, 'renewals-renewed');
  await button(page, 'Undo: Ana Cruz, Unlimited Monthly').click();
  await expect(text(page, 'Ana Cruz loses 1 booking without this renewal, and is told.')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(text(page, 'Nothing to undo')).toBeVisible();
  expect(await lineUpOf(gym, session)).toEqual([]);

  await tab(page, 'Due').click();
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await checkScreen(page, 'renewals-several');
  await button(page, 'Mark 3 as paid').click();
  await expect(text(page, 'That is €428 paid. Each member is told.')).toBeVisible();
  await button(page, 'Paid').click();
  await expect(text(page, '3 memberships renewed')).toBeVisible();
  expect((await gym.admin.get(`/boxes/${gym.box.id}/renewals`)).items).toMatchObject([{ name: 'Trial Week' }]);
});

test('a coach lets walk-ins in as owing, and an admin settles one and waives the other', async ({
  server,
  openApp,
}) => {
  const gym = await server.createGym();
  await createPlan(gym, PASS);
  const abe = await server.addMember(gym.box, { name: 'Abe Ward' });
  const li = await server.addMember(gym.box, { name: 'Li Wen' });
  await grantPlan(gym, li, { ...MONTHLY, name: 'Open Gym', classTypes: ['Open Gym'] });
  await pause(gym, await grantPlan(gym, gym.member), MONDAY, MONDAY);
  const session = await createClass(gym, { start: at('05:15') });

  const roster = await openApp(gym.coach, { mode: 'coach' });
  await button(roster, 'Open roster').click();
  await button(roster, 'Add a walk-in').first().click();
  await row(roster, 'Mia Tanaka').click();
  await expect(text(roster, "Mia Tanaka's plan is paused")).toBeVisible();
  await button(roster, 'Cancel').click();
  await row(roster, 'Abe Ward').click();
  await expect(text(roster, 'Abe Ward has no plan')).toBeVisible();
  await checkScreen(roster, 'owing-question');
  await button(roster, 'Let in as owing').click();
  await expect(text(roster, 'Owing')).toBeVisible();
  await button(roster, 'Add a walk-in').click();
  await row(roster, 'Li Wen').click();
  await expect(text(roster, "Li Wen's membership does not cover WOD, only Open Gym")).toBeVisible();
  await checkScreen(roster, 'owing-refused');
  await button(roster, 'Let in as owing').click();
  await expect.poll(() => lineUpOf(gym, session)).toEqual(['Abe Ward checked_in', 'Li Wen checked_in']);

  const page = await openRenewals(openApp, gym);
  await expect(text(page, '2 visits are owed')).toBeVisible();
  await checkScreen(page, 'owing');
  await row(page, 'Settle: Abe Ward').click();
  await expect(row(page, '10-Class Pass')).toBeVisible();
  await checkScreen(page, 'owing-settle');
  await row(page, '10-Class Pass').click();
  await button(page, 'Paid').click();
  await expect(text(page, '1 visit is owed')).toBeVisible();
  expect(await balanceOf(gym, abe)).toEqual([9, 0]);

  await row(page, 'Settle: Li Wen').click();
  await button(page, 'Waive this visit').click();
  await button(page, 'Waive').click();
  await expect(text(page, 'Visit waived for Li Wen')).toBeVisible();
  await expect(text(roster, 'Owing')).toHaveCount(0);
});
