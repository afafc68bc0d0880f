import { ruleRefusal } from '@kettlehour/rules/refusal';
import { screen } from '@testing-library/react-native';
import { createGym, openApp, tap, type } from './support';

const IMPACT = { memberships: [], visits: 3, bookings: 0, owing: 0, results: 1, doubledResults: 0, dropped: [] };

const openInvitation = async (offer, answers) => {
  const gym = await createGym();
  const invitation = { id: gym.world.newId(), boxId: gym.box.id, boxName: gym.box.name, name: 'Tom Tanaka' };
  const me = await gym.member.api.auth.me();
  await openApp(gym, {
    answers: {
      'GET /me': { ...me, invitations: [invitation] },
      'GET /invitations/:id': () => ({ ...invitation, ...IMPACT, timeZone: 'UTC', ...offer }),
      ...answers,
    },
  });
  await tap(/Forge Fitness invites you/);
};

test('a guest is added offline, even with no list of people on the phone, and arrives once', async () => {
  const gym = await createGym();
  const session = await gym.addClass('05:15');
  const app = await openApp(gym, { person: gym.admin, mode: 'coach', open: ['Roster', { sessionId: session.id }] });
  await screen.findAllByRole('button', { name: 'Add a walk-in' });
  await gym.member.api.send({ method: 'POST', path: `/classes/${session.id}/bookings` });
  await screen.findByText('Mia Tanaka');
  await app.cutNetwork();
  await tap('Add a walk-in');
  await type('Search by name', 'x'.repeat(81));
  expect(screen.getByText('Use at most 80 characters')).toBeOnTheScreen();
  await type('Search by name', ' Gus  Field');
  await tap(/Add Gus Field as a guest/);
  expect(screen.getByText('Gus Field')).toBeOnTheScreen();
  await app.restoreNetwork();
  expect(gym.world.bookings.slice(1)).toMatchObject([{ status: 'checked_in', debt: 'open' }]);
});

test('an invitation in another name warns, and shows what changed before it was accepted', async () => {
  const offer = { token: 'first' };
  const accept = jest.fn(() => {
    Object.assign(offer, { token: 'second', owing: 1 });
    throw ruleRefusal('impact_changed', 'Check and confirm again');
  });
  await openInvitation(offer, { 'POST /invitations/:id/accept': accept });
  await screen.findByText('Your account is in the name of Mia Tanaka');
  await tap('Yes, join');
  await screen.findByText('1 visit is not paid for yet');
  await tap('Yes, join');
  expect(accept.mock.calls.map(([{ body }]) => body.impactToken)).toEqual(['first', 'second']);
});

test("a family's second invitation can only be declined", async () => {
  await openInvitation({ joinedAs: 'Mia Tanaka' });
  await screen.findByText('You have joined as Mia Tanaka');
  expect(screen.queryByRole('button', { name: 'Yes, join' })).toBeNull();
});

test('ending the membership of someone without an account does not say that they are told', async () => {
  const gym = await createGym();
  const path = `/boxes/${gym.box.id}/members`;
  const nora = await gym.admin.api.send({ method: 'POST', path, body: { name: 'Nora Berg' } });
  gym.world.memberships[0].userId = nora.id;
  await openApp(gym, { person: gym.admin, open: ['AdminPerson', { userId: nora.id }] });
  await tap(/^10-Class Pass/);
  await tap('End now');
  expect(screen.getByText(/They have no account, so tell them yourself/)).toBeOnTheScreen();
  expect(screen.queryByText(/is told/)).toBeNull();
});
