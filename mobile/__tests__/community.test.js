import { Refusal } from '@kettlehour/rules/refusal';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { timerSession } from '../../test/support/timerSessions';
import { formatPlace } from '../src/utils/scoreText';
import { createGym, openApp, pass, tap, timeShown, type } from './support';

const bookedIn = async (benchmark) => {
  const gym = await createGym();
  const { id: sessionId } = await gym.addClass('05:15', { workoutId: (await gym.addWorkout(benchmark)).id });
  await gym.member.api.send({ method: 'POST', path: `/classes/${sessionId}/bookings` });
  await gym.member.api.boxes.setOptIns(gym.box.id, { leaderboardOptIn: true });
  const logTime = (scoreSec) => gym.member.api.results.save({ sessionId, scoreSec, rx: true });
  return { gym, sessionId, logTime };
};

const timedRun = ({ world }, fields) => timerSession({ id: world.newId(), ...fields });

const afterClass = () => jest.setSystemTime(new Date('2027-03-01T06:30:00Z'));

test('places take their English endings', () => {
  expect([1, 2, 3, 4, 10, 11, 12, 13, 21, 102, 111].map(formatPlace).join(' ')).toBe(
    '1st 2nd 3rd 4th 10th 11th 12th 13th 21st 102nd 111th',
  );
});

test('a result saved offline is on my board at once, and reaches the server later', async () => {
  const { gym, sessionId } = await bookedIn('Cindy');
  const app = await openApp(gym, { open: ['ResultEntry', { sessionId, timed: timedRun(gym, { roundsDone: 18 }) }] });
  await app.cutNetwork();
  await type('Extra reps', '12');
  await tap('Save result');
  expect(await screen.findByText('48 reps to Elite')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  expect(gym.world.results).toEqual([]);

  await app.restoreNetwork();
  await pass(2000);
  expect(gym.world.results).toMatchObject([{ rounds: 18, reps: 12, rx: true }]);
  expect(screen.queryByText('Waiting to sync')).toBeNull();
});

test('a refused result stays off the board, and keeps its reason and its score to mend', async () => {
  const { gym, sessionId } = await bookedIn('Fran');
  const refuse = () => Promise.reject(new Refusal(409, 'no_classes_left', 'Your pass has no classes left'));
  await openApp(gym, { open: ['ResultEntry', { sessionId }], answers: { 'POST /results': refuse } });
  await tap('Capped', { role: 'tab' });
  await type('Reps done at the cap', '81');
  await tap('Save result');
  expect(await screen.findByText('No results yet — be first')).toBeOnTheScreen();
  await tap(/Your pass has no classes left/);
  expect(await screen.findByLabelText('Reps done at the cap')).toHaveDisplayValue('81');
});

test("the timer's score says which result it would replace", async () => {
  const { gym, sessionId, logTime } = await bookedIn('Fran');
  await logTime(312);
  await openApp(gym, { open: ['ResultEntry', { sessionId, timed: timedRun(gym, { elapsedSec: 290 }) }] });
  expect(await screen.findByText('This replaces your 5:12')).toBeOnTheScreen();
  expect(timeShown('Time')).toBe('4:50');
  expect(screen.queryByText('Saving checks you in')).toBeNull();
});

test('a time is typed on the number pad, and 350 seconds become 5:50', async () => {
  const { gym, sessionId } = await bookedIn('Fran');
  await openApp(gym, { open: ['ResultEntry', { sessionId }] });
  await type('Time, seconds', '350');
  expect(screen.getByLabelText('Time, seconds')).toHaveProp('inputMode', 'decimal');
  await act(async () => fireEvent(screen.getByLabelText('Time, seconds'), 'blur'));
  expect(timeShown('Time')).toBe('5:50');
  await tap('Save result');
  expect(gym.world.results).toMatchObject([{ scoreSec: 350 }]);
});

test('a result can be deleted in the middle of an edit', async () => {
  const { gym, sessionId, logTime } = await bookedIn('Fran');
  await logTime(312);
  await openApp(gym, { open: ['Leaderboard', { sessionId }] });
  await tap('Edit your result');
  await type('Time, seconds', '07');
  await tap('Delete result');
  await tap('Delete');
  expect(await screen.findByText('No results yet — be first')).toBeOnTheScreen();
  expect(gym.world.results).toEqual([]);
});

test('with no seat, Result entry says why it takes no score', async () => {
  const { gym, sessionId } = await bookedIn('Fran');
  await openApp(gym, { person: await gym.addMember('Bo Lund'), open: ['ResultEntry', { sessionId }] });
  expect(await screen.findByText('You are not booked in this class')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save result' })).toBeNull();
});

test('the opt-in question follows the first result, and its answer is saved', async () => {
  const { gym, sessionId } = await bookedIn('Fran');
  const bo = await gym.addMember('Bo Lund');
  await bo.api.send({ method: 'POST', path: `/classes/${sessionId}/bookings` });
  await openApp(gym, { person: bo, open: ['ResultEntry', { sessionId, timed: timedRun(gym, { elapsedSec: 180 }) }] });
  await tap('Save result');
  await tap('Athlete of the Month', { role: 'switch' });
  await tap('Show my results');
  expect((await bo.api.auth.me()).boxes).toMatchObject([{ leaderboardOptIn: true, monthlyOptIn: true }]);
  expect(screen.getByText('Top band')).toBeOnTheScreen();
  expect(screen.queryByText('Only you can see this')).toBeNull();
});

test('the podium opens its share card in one tap', async () => {
  const { gym, sessionId, logTime } = await bookedIn('Fran');
  await logTime(312);
  await openApp(gym, { open: ['Leaderboard', { sessionId }] });
  await tap('Podium', { role: 'tab' });
  await tap('Share podium');
  expect(await screen.findByText('Knurl')).toBeOnTheScreen();
});

test('a cheer shows before the server answers, and is taken back when it fails', async () => {
  const { gym, logTime } = await bookedIn('Fran');
  await logTime(312);
  afterClass();
  let fail;
  const answers = { 'PUT /feed-items/:id/cheer': () => new Promise((_resolve, reject) => (fail = reject)) };
  await openApp(gym, { person: gym.admin, open: ['Community'], answers });
  await tap('Cheer Mia Tanaka, 0 cheers', { role: 'checkbox' });
  expect(screen.getByRole('checkbox', { name: 'Cheer Mia Tanaka, 1 cheer' })).toBeChecked();
  await act(async () => fail(new Refusal(500, 'server', 'Try again later')));
  expect(await screen.findByRole('checkbox', { name: 'Cheer Mia Tanaka, 0 cheers' })).not.toBeChecked();
  expect(screen.getByText('Try again later')).toBeOnTheScreen();
});

test('someone outside the monthly ranking sees their own numbers and can join', async () => {
  const { gym, logTime } = await bookedIn('Fran');
  await logTime(312);
  await openApp(gym, { open: ['Community', { tab: 'month' }] });
  expect(await screen.findByLabelText('Points: 5')).toBeOnTheScreen();
  expect(screen.getByText('Only you can see this')).toBeOnTheScreen();
  await tap('Opt in');
  expect(await screen.findByLabelText('1st, You, 5 points')).toBeOnTheScreen();
});

test('the review prompt can be dismissed, and the class can still be rated from its page', async () => {
  const { gym, logTime } = await bookedIn('Fran');
  await logTime(312);
  afterClass();
  await openApp(gym);
  await tap('Not now');
  expect(screen.queryByText('How was your class?')).toBeNull();
  await tap(/05:15/);
  await tap('3 stars', { role: 'radio' });
  await tap('Send review');
  expect(gym.world.reviews).toMatchObject([{ stars: 3, text: '' }]);
  expect(await screen.findByRole('button', { name: 'Edit your review' })).toBeOnTheScreen();
});
