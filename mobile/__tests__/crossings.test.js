import { SUBJECTS } from '@kettlehour/rules/events';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal, RefreshControl } from 'react-native';
import { openScreen } from '../src/stores/place';
import { createGym, openApp, pass, tap, type } from './support';
import { calendarAnswers } from './support/calendar';

let gym;
beforeEach(async () => {
  gym = await createGym();
});

const shows = (words) => expect(screen.getByText(words)).toBeOnTheScreen();
const addFran = async () => gym.addClass('05:15', { workoutId: (await gym.addWorkout('Fran')).id });
const openAsCoach = (open) => openApp(gym, { person: gym.admin, mode: 'coach', open });

const jumpTo = async (name) => {
  await act(async () => openScreen(name));
  await pass(50);
};

/** A `role` of null takes the person out of the box. */
const setRole = async ({ id }, role) => {
  const { world } = gym;
  world.members = world.members.flatMap((row) => (row.userId !== id ? row : role ? { ...row, role } : []));
  await act(async () => world.changed({ user: id }, SUBJECTS.me));
  await pass(50);
};

test('the second half of a double tap on Book does not cancel the booking', async () => {
  const { id: sessionId } = await gym.addClass('18:00');
  await openApp(gym, { open: ['ClassDetail', { sessionId }] });
  fireEvent.press(await screen.findByRole('button', { name: 'Book' }));
  await pass(150);
  fireEvent.press(screen.getByRole('button', { name: 'Cancel booking' }));
  await pass(400);
  expect(gym.world.bookings).toMatchObject([{ status: 'booked' }]);

  await tap('Cancel booking');
  expect(gym.world.bookings).toMatchObject([{ status: 'cancelled' }]);
});

test('a booked class and its month that were never opened work offline', async () => {
  await gym.member.api.bookings.book((await addFran()).id);
  const app = await openApp(gym, { answers: calendarAnswers(gym) });
  await pass(100);
  await app.cutNetwork();
  await tap('Calendar', { role: 'tab' });
  await tap(/^05:15/);
  await tap('Log your result');
  await type('Time, minutes', '5');
  await type('Time, seconds', '07');
  await tap('Save result');
  await app.restoreNetwork();
  expect(gym.world.results).toMatchObject([{ scoreSec: 307 }]);
});

test('pulling to refresh does not spin on while offline', async () => {
  const app = await openApp(gym);
  const control = () => screen.UNSAFE_getByType(RefreshControl).props;
  const pull = () => act(async () => void control().onRefresh());
  gym.world.routes['GET /boxes/:id/schedule'] = { handle: () => new Promise(() => {}) };
  await pull();
  expect(control().refreshing).toBe(true);
  await app.cutNetwork();
  expect(control().refreshing).toBe(false);
  await pull();
  expect(control().refreshing).toBe(false);
});

test('a class of another box opens from the calendar, and Back returns there', async () => {
  await gym.member.api.bookings.book((await gym.addClass('18:00')).id);
  const other = await gym.member.api.boxes.create({ name: 'Garage Gym', timeZone: 'UTC' });
  await openApp(gym, { answers: calendarAnswers(gym), open: ['Calendar', undefined, { boxId: other.id }] });
  await tap(/^18:00/);
  shows('Class at Forge Fitness');
  await tap('Back');
  shows('Garage Gym');
  expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
});

test('a change of mode asks before it closes a form in another tab', async () => {
  await openAsCoach(['AdminPlanForm']);
  await type('Name', 'Student');
  await tap('Timer', { role: 'tab' });
  await tap('Switch to member mode');
  await tap('Keep editing');
  await tap('Classes', { role: 'tab' });
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Student');

  await tap('Timer', { role: 'tab' });
  await tap('Switch to member mode');
  await tap('Discard');
  expect(screen.getByRole('tab', { name: 'Schedule' })).toBeSelected();
});

test('a sheet makes way for another screen, keeps its edits, and asks without a second modal', async () => {
  await openApp(gym, { open: ['Profile'] });
  await tap(/Name/);
  await type('Name', 'Mia T');
  await jumpTo('Inbox');
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  await tap('Back');

  await tap('Close');
  shows('Discard your changes?');
  await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mia T');
});

test('an admin who loses the role is told, and their admin form and its question go', async () => {
  await openAsCoach(['AdminPlanForm']);
  await type('Name', 'Student');
  await tap('Back');
  await setRole(gym.admin, 'coach');
  shows('You are no longer an admin of Forge Fitness');
  expect(screen.queryByText(/New plan|Discard your changes/)).toBeNull();
});

test('someone removed from their only box is told, and can still reach a running timer', async () => {
  await openApp(gym, { open: ['TimerSetup'] });
  await tap('Start');
  await setRole(gym.member, null);
  shows('You no longer belong to Forge Fitness');
  await tap('Back to For Time');
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

test("a coach's class timer ends on the roster", async () => {
  await addFran();
  await openAsCoach();
  await tap('Start timer');
  await tap('Start');
  await pass(12_000);
  await tap('Finish');
  expect(await screen.findByRole('button', { name: 'Check in all' })).toBeOnTheScreen();
});

test('a run that the app reopened on gives way to its result, and Back does not return to it', async () => {
  await openApp(gym, { open: ['TimerSetup'] });
  await tap('Start');
  await pass(12_000);
  screen.unmount();

  await openApp(gym);
  await tap('Finish');
  expect(screen.getByRole('button', { name: 'Save result' })).toBeOnTheScreen();
  await tap('Back');
  await pass(1000);
  expect(screen.getByRole('radio', { name: /Monday 1 March/ })).toBeOnTheScreen();
  expect(screen.queryByRole('timer', { includeHiddenElements: true })).toBeNull();
});

test("a screen of the other mode opens in that mode's own tab", async () => {
  await openAsCoach();
  await act(async () => openScreen('Community', { tab: 'month' }, { mode: 'member' }));
  await pass(50);
  for (const name of ['Community', 'Month']) expect(await screen.findByRole('tab', { name })).toBeSelected();
});

test('a timer for a class with no workout says so', async () => {
  await gym.addClass('05:15');
  await openAsCoach();
  await tap('Start timer');
  expect(await screen.findByText('No workout posted')).toBeOnTheScreen();
});

test('saving a class result ends the offer to keep going', async () => {
  const { id: sessionId } = await addFran();
  await gym.member.api.bookings.book(sessionId);
  await openApp(gym, { open: ['TimerSetup', { sessionId }] });
  await screen.findByText(/^Linked to WOD/);
  await tap('Start');
  await pass(12_000);
  await tap('Finish');
  shows('Keep going');
  await tap('Save result');
  expect(screen.queryByText('Keep going')).toBeNull();
});

test('the review prompt waits while Schedule has something to say about memberships', async () => {
  const session = await gym.addClass('07:00');
  const answers = { 'GET /boxes/:id/review-prompt': { session } };
  await openApp(gym, { answers, person: await gym.addMember('Noor Haddad', null) });
  expect(await screen.findByText('Choose a plan to start booking')).toBeOnTheScreen();
  expect(screen.queryByText('How was your class?')).toBeNull();
});

test.each([
  [
    ['waitlist_promoted', 'class_reminder', 'class_moved', 'class_type_changed', 'class_coach_changed'],
    'heading',
    'Class',
  ],
  [['class_cancelled', 'booking_cancelled'], 'tab', 'Schedule'],
  [['membership_activated', 'membership_declined', 'renewal'], 'heading', 'Memberships'],
  [['classes_reassigned', 'coaching_assigned', 'coaching_cancelled'], 'tab', 'Classes'],
  [['membership_requested'], 'heading', 'Requests'],
  [['box_handed_over'], 'tab', 'Admin'],
  [['cheer'], 'tab', 'Feed'],
  [['champion'], 'tab', 'Month'],
  [['podium'], 'tab', 'Ranking'],
])('a tap on %p leads out of a running timer to the %s %s', async (kinds, role, name) => {
  const { id: sessionId, start } = await addFran();
  const { push } = await openApp(gym, { person: gym.admin, open: ['TimerSetup'] });
  const [hearTap] = push.onMessage.mock.lastCall;
  await tap('Start');
  for (const kind of kinds) {
    await jumpTo('TimerRun');
    await act(async () => hearTap({ kind, boxId: gym.box.id, data: { sessionId, start } }));
    expect(await screen.findByRole(role, { name, ...(role === 'tab' && { selected: true }) })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Back to For Time' })).toBeOnTheScreen();
  }
});
