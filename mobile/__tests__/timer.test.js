import { act, fireEvent, screen } from '@testing-library/react-native';
import { clearAccount } from '../src/stores/account';
import { createGym, openApp, pass, tap, timeShown, type } from './support';

const openTimer = async (mode) => {
  const gym = await createGym();
  const app = await openApp(gym, { open: ['TimerSetup'] });
  await tap(mode, { role: 'radio' });
  return { gym, ...app };
};

const clock = () => screen.getByRole('timer');
const played = ({ play }) => play.mock.calls.map(([cue]) => cue).join(' ');

/** The wall clock moves on while no timeout fires, as in a sleeping app. */
const sleep = (ms) => jest.setSystemTime(Date.now() + ms);

test('settings out of range get a message at the field, keep what was typed and start nothing', async () => {
  const { cues } = await openTimer('Tabata');
  await type('Work', '5:75');
  await type('Lead-in', '61');
  await tap('Start');

  expect(screen.getByText('Enter minutes and seconds, like 5.07')).toBeVisible();
  expect(screen.getByText('Enter 0:00 to 1:00')).toBeVisible();
  expect(screen.getByLabelText('Work')).toHaveDisplayValue('5:75');
  expect(cues.open).not.toHaveBeenCalled();
});

test('each mode remembers its settings, stepped or typed, over a restart', async () => {
  const { gym } = await openTimer('Tabata');
  await tap('More: Work');
  await tap('AMRAP', { role: 'radio' });
  await type('Length', '20');
  await act(async () => fireEvent(screen.getByLabelText('Length'), 'blur'));
  screen.unmount();

  await openApp(gym, { open: ['TimerSetup'] });
  expect(screen.getByLabelText('Length')).toHaveDisplayValue('20:00');
  await tap('Tabata', { role: 'radio' });
  expect(screen.getByLabelText('Work')).toHaveDisplayValue('0:25');
});

test('cues go on after the run is left, and its end saves the session and lets the phone sleep', async () => {
  const { gym, cues, background } = await openTimer('Tabata');
  await type('Rounds', '1');
  await tap('Start');
  await tap('Leave the timer running');
  await pass(42_000);

  expect(played(cues)).toBe('count count count work count count count rest count count count horn');
  expect(screen.getByRole('button', { name: /^Back to Tabata/ })).toHaveTextContent(/0:30Done/);
  expect(gym.world.timerSessions).toMatchObject([{ elapsedSec: 30, roundsDone: 1 }]);
  expect(cues.open.mock.calls).toEqual([[{ speaker: false }]]);
  for (const call of [background.start, background.stop, cues.close]) expect(call).toHaveBeenCalledTimes(1);
});

test('a sleeping app wakes on the right second, with no old cues', async () => {
  const { cues } = await openTimer('Tabata');
  await tap('Start');
  await pass(15_000);
  cues.play.mockClear();
  sleep(89_000);
  await pass(1000);

  expect(screen.getByText('Round 4 / 8')).toBeVisible();
  expect(clock()).toHaveTextContent('0:15');
  expect(cues.play).not.toHaveBeenCalled();
});

test('a run that ended while the app was closed is saved once, in silence', async () => {
  const { gym } = await openTimer('EMOM');
  await tap('Start');
  screen.unmount();
  sleep(3_600_000);

  const { cues } = await openApp(gym);
  expect(gym.world.timerSessions).toMatchObject([{ elapsedSec: 600, roundsDone: 10 }]);
  expect(cues.play).not.toHaveBeenCalled();
});

test('mute and the speaker switch reach the cues, and signing out stops them', async () => {
  const { cues } = await openTimer('Countdown');
  await tap("Use the phone's speaker", { role: 'switch' });
  await tap('Start');
  await tap('Mute', { role: 'switch' });
  await pass(7000);
  act(clearAccount);
  await pass(5000);

  expect(cues.open).toHaveBeenCalledWith({ speaker: true });
  expect(cues.play.mock.calls).toEqual([['count', { muted: true }]]);
  expect(cues.close).toHaveBeenCalledTimes(1);
});

test('a pause holds the clock, and a discarded run leaves no session', async () => {
  const { gym } = await openTimer('Stopwatch');
  await tap('Start');
  await pass(4000);
  await tap('Pause');
  await pass(60_000);
  expect(clock()).toHaveTextContent('0:04');

  await tap('Discard');
  await tap('Discard session');
  await pass(1000);
  expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
  expect(gym.world.timerSessions).toEqual([]);
});

test('a Finish that was pressed by mistake is taken back', async () => {
  const { gym } = await openTimer('For Time');
  await tap('Start');
  await pass(15_000);
  await tap('Finish');
  expect(timeShown('Time')).toBe('0:05');

  await pass(2000);
  await tap('Keep going');
  expect(clock()).toHaveTextContent('0:07');
  await pass(3000);
  await tap('Finish');
  expect(timeShown('Time')).toBe('0:10');
  expect(gym.world.timerSessions).toMatchObject([{ elapsedSec: 10 }]);
});

test('a capped run in a class that I am not booked in prefills its reps as a solo result', async () => {
  const gym = await createGym();
  const { id: sessionId } = await gym.addClass('05:15', { workoutId: (await gym.addWorkout('DT')).id });
  await openApp(gym, { open: ['TimerSetup', { sessionId }] });
  await tap('Start');
  await pass(12_000);
  await tap(/^Add a round/);
  await tap(/^Add a round/);
  sleep(900_000);
  await pass(1000);
  expect(screen.getByRole('heading', { name: 'Time cap' })).toBeVisible();

  await tap('Log result');
  expect(screen.getByLabelText('Reps done at the cap')).toHaveDisplayValue('54');
  expect(screen.getByText('You are not booked in this class')).toBeVisible();
  await tap('Save result');
  expect(gym.world.timerSessions).toMatchObject([{ title: 'DT', sessionId: null, result: { capped: true, reps: 54 } }]);
});
