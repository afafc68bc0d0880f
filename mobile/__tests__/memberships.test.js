import { fireEvent, screen, within } from '@testing-library/react-native';
import { MONTHLY, PASS } from '../../test/support/memberships';
import { noAnswer } from '../src/api/failures';
import { createGym, openApp, tap, type } from './support';

const DISMISS = 'POST /memberships/:id/dismiss-reminder';

let gym, pass;
beforeEach(async () => {
  gym = await createGym();
  [pass] = gym.world.memberships;
});

const alsoHold = (fields) =>
  gym.world.memberships.push({
    ...pass,
    ...MONTHLY,
    id: gym.world.newId(),
    planId: gym.world.newId(),
    classCount: null,
    classesLeft: null,
    ...fields,
  });

test('the next reminder waits for the next visit, and a dismissal made offline is sent later', async () => {
  pass.end = '2027-03-04';
  alsoHold({ end: '2027-03-06' });
  const dismiss = jest.fn(() => void (pass.reminderDismissed = true));
  const app = await openApp(gym, { answers: { [DISMISS]: dismiss } });
  expect(screen.getByText('10-Class Pass ends in 3 days')).toBeOnTheScreen();

  await app.cutNetwork();
  await tap('Dismiss reminder');
  expect(screen.queryByLabelText('Renewal reminder')).toBeNull();
  await tap('Profile and settings');
  await tap(/^Memberships/);
  expect(screen.getByText('Unlimited Monthly ends in 5 days')).toBeOnTheScreen();

  await app.restoreNetwork();
  expect(dismiss.mock.calls.map(([{ params }]) => params.id)).toEqual([pass.id]);
});

test.each([
  [{ end: '2027-03-01' }, '10-Class Pass ends today'],
  [{ end: '2027-03-02' }, '10-Class Pass ends tomorrow'],
  [{ end: null, classesLeft: 2 }, '10-Class Pass is running low'],
  [{ classesLeft: 0 }, '10-Class Pass is used up'],
])('the reminder for %j is renewed in one tap', async (fields, words) => {
  Object.assign(pass, fields);
  await openApp(gym);
  expect(screen.getByText(words)).toBeOnTheScreen();
  await tap('Renew');
  expect(screen.getByText('Requested. Pay €150 at the front desk')).toBeOnTheScreen();
  expect(screen.queryByText(words)).toBeNull();
});

test('several memberships each show what is left and what is reserved', async () => {
  pass.end = null;
  await gym.member.api.bookings.book((await gym.addClass('18:00')).id);
  alsoHold({ end: '2027-03-21' });
  alsoHold({ start: '2027-03-22', end: '2027-04-20' });
  await openApp(gym, { open: ['Memberships'] });
  expect(screen.getByLabelText(PASS.name)).toHaveTextContent(/10classes left1 reserved · No expiry/);
  expect(screen.getByLabelText(MONTHLY.name)).toHaveTextContent(/20days leftEnds Sun 21 Mar/);
  expect(screen.getByText('Starts Mon 22 Mar')).toBeOnTheScreen();
});

test("a new member's Schedule leads to the plans, and their request follows its activation", async () => {
  await openApp(gym, { person: await gym.addMember('Noor Haddad', null) });
  await tap(/^Choose a plan/);
  await tap(/^10-Class Pass/);
  await tap('Request this plan');
  expect(screen.getByText('Pending')).toBeOnTheScreen();

  await gym.admin.api.memberships.activate(gym.world.memberships[1].id);
  expect(within(await screen.findByLabelText(PASS.name)).getByText('Active')).toBeOnTheScreen();
});

test('a failed load is not taken for having no membership', async () => {
  const fail = () => Promise.reject(noAnswer('timeout'));
  await openApp(gym, { open: ['Memberships'], answers: { 'GET /boxes/:id/memberships': fail } });
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('No active membership')).toBeNull();
});

test('the plan form checks the price against its currency, and asks before dropping what was typed', async () => {
  const answers = { 'GET /boxes/:id/plans/all': () => ({ items: [...gym.world.plans] }) };
  await openApp(gym, { person: gym.admin, open: ['AdminPlans'], answers });
  await tap('New plan');
  await tap('Unlimited Monthly', { role: 'radio' });
  await type('Price', '139,505');
  await tap('Create plan');
  expect(screen.getByText(/could be thousands or decimals/)).toBeOnTheScreen();

  await tap('Back');
  await tap('Keep editing');
  await type('Price', '139,50');
  await tap('Create plan');
  expect(await screen.findByText('€139.50')).toBeOnTheScreen();
  expect(gym.world.plans[1]).toMatchObject({
    priceMinor: 13950,
    durationMonths: 1,
    durationDays: null,
    classCount: null,
  });
});

const openRequests = async () => {
  await gym.member.api.memberships.request(gym.box.id, pass.planId);
  const pending = () => gym.world.memberships.filter(({ status }) => status === 'pending');
  const answers = {
    'GET /boxes/:id/membership-requests': () => ({ items: pending().map((each) => ({ ...each, member: gym.member })) }),
    'POST /memberships/:id/decline': () => void gym.world.memberships.pop(),
  };
  await openApp(gym, { person: gym.admin, open: ['AdminRequests'], answers });
  return pending;
};

test('an activated request keeps its place, so a second tap cannot land on the next one', async () => {
  const pending = await openRequests();
  await tap('Activate');
  expect(pending()).toEqual([]);
  expect(screen.getByLabelText('Mia Tanaka · 10-Class Pass')).toHaveTextContent(/Activated$/);
});

test('declining a request asks first', async () => {
  const pending = await openRequests();
  await tap('Decline');
  expect(pending()).toHaveLength(1);
  await tap('Decline request');
  expect(screen.getByText('No requests waiting')).toBeOnTheScreen();
});

test('an adjustment sends only what the admin changed', async () => {
  const adjust = jest.fn(({ body }) => ({ ...pass, ...body }));
  const answers = {
    'GET /boxes/:id/members': { items: [{ ...gym.member, role: 'member', joinedAt: pass.createdAt }] },
    'GET /boxes/:id/members/:userId/memberships': { items: [pass] },
    'PATCH /memberships/:id': adjust,
  };
  await openApp(gym, { person: gym.admin, open: ['AdminPerson', { userId: gym.member.id }], answers });
  await tap(/^10-Class Pass/);
  await tap('Last day: 29 May 2027');
  fireEvent(screen.getByTestId('date-picker'), 'pick', '2027-06-30');
  await tap('Save');
  expect(adjust.mock.calls[0][0].body).toEqual({ end: '2027-06-30' });
});

test('the reminder for an unused drop-in only counts its class', async () => {
  Object.assign(pass, { name: 'Drop-in', classCount: 1, classesLeft: 1, end: '2027-03-02' });
  await openApp(gym);
  const reminder = screen.getByLabelText('Renewal reminder');
  expect(reminder).toHaveTextContent(/Drop-in1 class left/);
  expect(reminder).not.toHaveTextContent(/Renew|ends/);
});
