import { fireEvent, screen } from '@testing-library/react-native';
import { at } from '../../test/support/classes';
import { MONTHLY, THREE_A_WEEK } from '../../test/support/memberships';
import { createGym, openApp, tap, type } from './support';

let gym;
beforeEach(async () => {
  gym = await createGym();
});

const allPlans = () => ({ items: gym.world.plans.map((plan) => ({ ...plan })) });
const openPlans = (answers) =>
  openApp(gym, {
    person: gym.admin,
    open: ['AdminPlans'],
    answers: { 'GET /boxes/:id/plans/all': allPlans, ...answers },
  });

test('the schedule counts my week as I book, and a refusal names the limit', async () => {
  const person = await gym.addMember('Noor Haddad', { ...THREE_A_WEEK, classesPerWeek: 1 });
  await gym.addClass('18:00');
  await openApp(gym, { person });
  expect(await screen.findByText('0 of 1 this week')).toBeOnTheScreen();
  await tap('Book');
  expect(await screen.findByText('1 of 1 this week')).toBeOnTheScreen();

  await gym.addClass('20:00');
  await tap('Book');
  expect(screen.getByText('You have reached the limit of 1 class a week')).toBeOnTheScreen();
});

test('a trial that is ending leads to the other plans, and is not offered again', async () => {
  const person = await gym.addMember('Noor Haddad', {
    ...MONTHLY,
    name: 'Trial',
    durationDays: 7,
    oncePerPerson: true,
  });
  await openApp(gym, { person });
  expect(screen.getByText('Choose a plan to keep training')).toBeOnTheScreen();
  await tap('Plans');
  expect(await screen.findByRole('button', { name: /^10-Class Pass/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Trial|Re-enroll|Renew)/ })).toBeNull();
});

test('the plan form keeps its rare rules folded away, and asks for a length', async () => {
  await openPlans();
  await tap('New plan');
  expect(screen.queryByText('Once per person')).toBeNull();
  await type('Name', 'Friends');
  await type('Price', '0');
  await tap(/^More rules/);
  await tap('Open Gym', { role: 'checkbox' });
  await tap('Listed for members', { role: 'switch' });
  await tap('Create plan');
  expect(screen.getByText('Enter a length, classes or both')).toBeOnTheScreen();

  await type('Valid for', '3');
  await tap('Create plan');
  expect(await screen.findByText('Not listed')).toBeOnTheScreen();
  expect(gym.world.plans[1]).toMatchObject({ durationMonths: 3, classTypes: ['Open Gym'], listed: false });
});

test('a change from days to months sends just the length', async () => {
  const edit = jest.fn(({ body }) => body);
  await openPlans({ 'PATCH /plans/:id': edit });
  await tap(/^10-Class Pass/);
  await type('Valid for', '3');
  await tap('Counted in');
  fireEvent(screen.UNSAFE_getByProps({ mode: 'dropdown' }), 'valueChange', 'durationMonths', 0);
  await tap('Done');
  await tap('Save');
  expect(edit.mock.calls[0][0].body).toEqual({ durationDays: null, durationMonths: 3 });
});

test('an admin sees what a pause cancels, pauses, and calls it off', async () => {
  const [pass] = gym.world.memberships;
  await gym.member.api.bookings.book((await gym.addClass('18:00', { start: at('18:00', '2027-03-03') })).id);
  const answers = {
    'GET /boxes/:id/members': { items: [{ ...gym.member, role: 'member', joinedAt: pass.createdAt }] },
  };
  await openApp(gym, { person: gym.admin, open: ['AdminPerson', { userId: gym.member.id }], answers });
  await tap(/^10-Class Pass/);
  await tap('Pause');
  await tap(/^Last day away/);
  fireEvent(screen.getByTestId('date-picker'), 'pick', '2027-03-10');
  await tap('Pause membership');
  expect(screen.getByText(/ends on 8 Jun 2027. The member is told, and 1 booking changes/)).toBeOnTheScreen();
  expect(screen.getByText('Wed 3 Mar · 18:00 WOD')).toBeOnTheScreen();
  expect(pass.pauses).toEqual([]);

  await tap('Pause it');
  await tap(/Paused until Wed 10 Mar/);
  await tap('End pause');
  await tap('End it');
  expect(await screen.findByRole('button', { name: 'Last day: 29 May 2027' })).toBeOnTheScreen();
});
