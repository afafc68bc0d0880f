import { screen } from '@testing-library/react-native';
import { at, MONDAY } from '../../test/support/classes';
import { createGym, openApp, pass, tap, type } from './support';
import { calendarAnswers } from './support/calendar';

let gym;
beforeEach(async () => {
  gym = await createGym();
});

const announce = (text, until = MONDAY) => gym.admin.api.announcements.send({ boxId: gym.box.id }, { text, until });

const openSchedule = (answers) =>
  openApp(gym, {
    answers: {
      ...calendarAnswers(gym),
      'GET /boxes/:id/review-prompt': { session: { id: 'past', type: 'WOD', start: at('03:00'), coach: gym.admin } },
      'GET /classes/:id/review': { review: null },
      ...answers,
    },
  });

const openOptions = async (session, people = []) => {
  const answers = { 'GET /boxes/:id/members': { items: people } };
  await openApp(gym, { person: gym.admin, mode: 'coach', open: ['Roster', { sessionId: session.id }], answers });
  await tap('Class options');
};

const banners = () => screen.queryAllByRole('button', { name: /^(Renew|Rate|Dismiss announcement)$/ });
const expectOnly = (name) => expect(banners()).toEqual([screen.getByRole('button', { name })]);

const visitAgain = async () => {
  await tap('Calendar', { role: 'tab' });
  await tap('Schedule', { role: 'tab' });
};

test('one banner shows each visit: a renewal, then an announcement, then the review prompt', async () => {
  gym.world.memberships[0].classesLeft = 1;
  await announce('New rowers');
  await announce('Inbox only', null);
  await openSchedule();
  for (const [shown, dismissal] of [
    ['Renew', 'Dismiss reminder'],
    ['Dismiss announcement', 'Dismiss announcement'],
  ]) {
    expectOnly(shown);
    await tap(dismissal);
    await pass(1000);
    expect(banners()).toHaveLength(0);
    await visitAgain();
  }
  expectOnly('Rate');
});

test('an invitation comes after a renewal, and before an announcement', async () => {
  gym.world.memberships[0].classesLeft = 1;
  await announce('New rowers');
  const invitations = [{ id: gym.world.newId(), boxId: gym.box.id, boxName: gym.box.name, name: 'Tom Tanaka' }];
  await openSchedule({ 'GET /me': { ...(await gym.member.api.auth.me()), invitations } });
  expect(screen.queryByText(/invites you/)).toBeNull();
  await tap('Dismiss reminder');
  await visitAgain();
  expect(screen.getByText(/invites you/)).toBeOnTheScreen();
  expect(banners()).toHaveLength(0);
});

test('a member with no plan sees an announcement, and the way to the plans after it', async () => {
  gym.world.memberships = [];
  await announce('New rowers');
  await openSchedule();
  expect(screen.queryByText(/^Choose a plan/)).toBeNull();
  await tap('Dismiss announcement');
  await visitAgain();
  expect(screen.getByText(/^Choose a plan/)).toBeOnTheScreen();
});

test('an announcement that arrives leaves a review that is being written open', async () => {
  await openSchedule();
  await tap('Rate');
  await announce('New rowers');
  await pass(1000);
  await tap('Close');
  expect(screen.getByText('New rowers')).toBeOnTheScreen();
});

test("a class's message says how many it reaches, and can be taken down", async () => {
  const session = await gym.addClass('18:00');
  await openOptions(session);
  await tap(/^Message the class/);
  expect(screen.getByRole('button', { name: 'Nobody to send to' })).toBeDisabled();
  await type('Message', 'Bring a rope');
  await gym.member.api.bookings.book(session.id);
  await tap('Send to 1 person');
  expect(gym.world.announcements).toMatchObject([{ sessionId: session.id, text: 'Bring a rope', email: false }]);

  await tap(/^Message the class/);
  await tap('Take down');
  await tap('Take it down');
  expect(screen.queryByText('Bring a rope')).toBeNull();
});

test('a class is handed to a colleague, after a word on who is told', async () => {
  const { api, ...cole } = await gym.addMember('Cole Ray');
  gym.world.members.at(-1).role = 'coach';
  const session = await gym.addClass('18:00');
  await gym.member.api.bookings.book(session.id);
  await openOptions(session, [{ ...cole, role: 'coach' }]);
  await tap(/^Hand over/);
  await tap(/Cole Ray/);
  expect(screen.getByText('Cole and the 1 person in the class will be told.')).toBeOnTheScreen();
  await tap('Hand it over');
  expect(gym.world.classes[0].coachId).toBe(cole.id);
  expect(screen.queryByText('Hand over')).toBeNull();
});
