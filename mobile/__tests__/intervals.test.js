import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { block, rest, work } from '../../test/support/plans';
import { timedSession, timerSession } from '../../test/support/timerSessions';
import { openScreen } from '../src/stores/place';
import { createGym, openApp, pass, tap, type } from './support';

const openTimer = async (mode = 'Intervals') => {
  const gym = await createGym();
  const app = await openApp(gym, { open: ['TimerSetup'] });
  await tap(mode, { role: 'radio' });
  return { gym, ...app };
};

const total = () => screen.getByLabelText('Total');
const leave = (label) => act(async () => fireEvent(screen.getByLabelText(label), 'blur'));

const skip = async (seconds) => {
  jest.setSystemTime(Date.now() + (seconds - 1) * 1000);
  await pass(1000);
};

const scoreBy = async (scoreType) => {
  const picker = screen.UNSAFE_getAllByProps({ mode: 'dropdown' }).pop();
  const index = picker.props.children.findIndex(({ props }) => props.value === scoreType);
  await act(async () => fireEvent(picker, 'valueChange', scoreType, index));
  await pass(10);
};

test('three Tabatas are built by duplicating and moving blocks, and are there after a restart', async () => {
  const { gym } = await openTimer();
  await type('Every', '20');
  await type('Rest', '10');
  await type('Rounds', '8');
  await tap('More');
  await tap('Add break');
  for (const name of ['Break 1', 'Block 1', 'Block 1']) {
    await tap(`Options: ${name}`);
    await tap(`Duplicate: ${name}`);
  }
  await tap('Options: Break 1');
  await tap('Move up: Break 1');
  await tap('Move up: Break 1');
  await tap('Options: Block 3');
  await tap('Move down: Block 3');
  screen.unmount();

  await openApp(gym, { open: ['TimerSetup'] });
  expect(total()).toHaveTextContent(/14:00/);
  await tap('Start');
  await skip(270);
  expect(screen.getByText('Break 1 / 2')).toBeOnTheScreen();
  await skip(50);
  expect(screen.getByText('Block 2 / 3')).toBeOnTheScreen();
  await skip(580);
  const [tabata, between] = [block(8, work(20), rest(10)), block(1, rest(60))];
  expect(gym.world.timerSessions[0].config.blocks).toEqual([tabata, between, tabata, between, tabata]);
});

test('a mistake in a plan is named and starts nothing, and only a plan that says more asks before it goes', async () => {
  const { cues } = await openTimer();
  await tap('More');
  await tap('Add rest to Block 1');
  await type('Block 1, step 2, time', '3');
  expect(screen.queryByRole('alert')).toBeNull();
  await leave('Block 1, step 2, time');
  expect(screen.getByText('Enter 0:05 to 1:00:00')).toBeVisible();

  await type('Block 1, step 2, time', '59,30');
  await type('Block 1, rounds', '6');
  await tap('Start');
  expect(screen.getByText('Keep the plan within 6 hours')).toBeVisible();
  expect(cues.open).not.toHaveBeenCalled();

  await tap('Options: Block 1, step 2');
  await tap('Remove: Block 1, step 2');
  await type('Block 1, step 1, name', 'Row');
  await tap('Less');
  await tap('Cancel');
  await type('Block 1, step 1, name', '');
  await tap('Less');
  expect(screen.getByLabelText('Rounds')).toHaveDisplayValue('6');
});

test('with no rest, calories are counted as the rounds go, the last after the horn, and add up', async () => {
  const { gym } = await openTimer();
  await type('Rounds', '2');
  await tap('More');
  await tap('Scored by');
  await scoreBy('calories');
  await tap('Done');
  await tap('Start');
  await skip(100);
  await tap('Add 5 cal');
  await tap('Add 1 cal');
  await skip(150);
  await tap(/^Calories by round/);
  await type('Round 2', '14');
  await tap('Save');
  await tap('Log result');
  await tap('Save result');
  expect(gym.world.timerSessions).toMatchObject([
    { roundReps: [6, 14], result: { scoreType: 'calories', calories: 20 } },
  ]);
});

test('halfway and ten seconds sound once they are switched on', async () => {
  const { cues } = await openTimer();
  await type('Every', '30');
  await type('Lead-in', '0');
  await tap('Halfway', { role: 'switch' });
  await tap('Ten seconds left', { role: 'switch' });
  await tap('Start');
  await pass(30_000);
  expect(cues.play.mock.calls.map(([cue]) => cue).join(' ')).toBe('work halfway ten count count count work');
});

test.each([
  ['hold', null, { scoreSec: 120 }],
  ['distance', ['Metres', '480'], { meters: 480 }],
  ['load', [/, weight$/, '82,5'], { sets: [{ load: 82.5 }] }],
])('a solo run can be scored as a %s', async (scoreType, typed, figures) => {
  const { gym } = await openTimer('Stopwatch');
  await tap('Start');
  await skip(120);
  await tap('Finish');
  await tap('Scored by');
  await scoreBy(scoreType);
  if (typed) await type(...typed);
  await tap('Save result');
  expect(gym.world.timerSessions).toMatchObject([{ result: { scoreType, ...figures } }]);
});

test('an unscored warm-up leads to the next part, whose hold counts up into its result', async () => {
  const gym = await createGym();
  const write = (workout) => gym.addWorkout(null, workout);
  const warmUp = await write({
    title: 'Warm-up',
    format: 'intervals',
    scoreType: 'none',
    blocks: [block(2, work(30))],
  });
  const plank = await write({ title: 'Plank', format: 'untimed', scoreType: 'hold' });
  const workoutIds = [warmUp.id, plank.id, (await gym.addWorkout('Fran')).id];
  const { id: sessionId } = await gym.addClass('05:15', { workoutIds });
  await gym.member.api.bookings.book(sessionId);
  await gym.member.api.boxes.setOptIns(gym.box.id, { leaderboardOptIn: true });
  await openApp(gym, { open: ['TimerSetup', { sessionId, workoutId: warmUp.id }] });
  await tap('Start');
  await skip(70);
  expect(screen.queryByText('Log result')).toBeNull();

  await tap('Next: Plank');
  await pass(1000);
  await tap('Start');
  await skip(95);
  await tap('Finish');
  await tap('Save result');
  expect(gym.world.results).toMatchObject([{ workoutId: plank.id, scoreType: 'hold', scoreSec: 95 }]);
  expect(gym.world.timerSessions.map(({ workoutId }) => workoutId)).toEqual([warmUp.id, plank.id]);
  expect(await screen.findByText('Next: Fran')).toBeOnTheScreen();
});

test('a class’s plan is folded, can be changed for one run, and leaves my own plan as it was', async () => {
  const { gym } = await openTimer();
  await tap('More');
  await type('Block 1, step 1, name', 'My own');
  await leave('Block 1, step 1, name');
  const written = {
    title: 'Engine',
    format: 'intervals',
    scoreType: 'reps',
    blocks: [block(3, work(60, 'Ski'), rest(30))],
  };
  const { id: sessionId } = await gym.addClass('05:15', { workoutId: (await gym.addWorkout(null, written)).id });
  await act(async () => openScreen('TimerSetup', { sessionId }));
  expect(await screen.findByText('3 rounds · Ski 1:00 · Rest 0:30')).toBeVisible();

  await tap('Edit the plan');
  await tap('More: Block 1, rounds');
  expect(total()).toHaveTextContent(/6:00/);
  await tap('AMRAP', { role: 'radio' });
  await tap('Intervals', { role: 'radio' });
  expect(screen.getByLabelText('Block 1, step 1, name')).toHaveDisplayValue('My own');
});

test('a coach who timed a part for the class scores that part', async () => {
  const gym = await createGym();
  const workoutIds = [(await gym.addWorkout('Grace')).id, (await gym.addWorkout('Cindy')).id];
  const { id: sessionId } = await gym.addClass('05:15', { workoutIds });
  await gym.member.api.bookings.book(sessionId);
  await openApp(gym, {
    person: gym.admin,
    mode: 'coach',
    open: ['TimerSetup', { sessionId, workoutId: workoutIds[0] }],
  });
  await tap('Start');
  await skip(200);
  await tap('Finish');
  expect(await screen.findByRole('radio', { name: 'Grace' })).toBeChecked();
  expect(screen.getByText('Mia Tanaka')).toBeOnTheScreen();
});

test('a Tabata that the first release left running keeps its reps', async () => {
  const gym = await createGym();
  const config = { leadIn: 10, work: 20, rest: 10, rounds: 8, cap: null };
  const doneSoFar = { startedAt: Date.now() - 75_000, pauses: [], taps: [], reps: 31, finishedAt: null };
  const state = { run: { id: gym.world.newId(), mode: 'tabata', config, ...doneSoFar }, cuesPassed: 20 };
  await AsyncStorage.setItem(`store/${gym.member.id}/timerRun`, JSON.stringify({ state, version: 1 }));
  await openApp(gym);
  expect(screen.getByText('Round 3 / 8')).toBeVisible();
  await tap('Add 5 reps');
  await tap('Finish');
  expect(screen.getByLabelText('Total reps')).toHaveDisplayValue('36');
});

test('a stray split is removed offline, and its time goes to the next', async () => {
  const gym = await createGym();
  await gym.member.api.timerSessions.save({ id: gym.world.newId(), ...timerSession({ splits: [200, 2, 228] }) });
  const app = await openApp(gym, { open: ['TimerHistory'] });
  await app.cutNetwork();
  await tap('Splits');
  await tap('Remove Round 2');
  await tap('Remove split');
  await tap('Close');
  expect(screen.getByLabelText('Round 2: 3:50')).toBeVisible();
  await app.restoreNetwork();
  await pass(5000);
  expect(gym.world.timerSessions).toMatchObject([{ splits: [200, 230], roundsDone: 2 }]);
});

test('the last attempt is found beyond the sessions that are loaded', async () => {
  const gym = await createGym();
  const save = (...attempt) =>
    gym.member.api.timerSessions.save({ id: gym.world.newId(), ...timedSession('Fran', ...attempt) });
  const attempts = [await save(341, '2027-02-28'), await save(372, '2025-05-01')];
  const page = ({ query: { workoutKey, cursor } }) =>
    cursor ? new Promise(() => {}) : { items: workoutKey ? attempts : attempts.slice(0, 1), nextCursor: 'more' };
  await openApp(gym, { open: ['TimerHistory'], answers: { 'GET /timer-sessions': page } });
  expect(await screen.findByText('Last attempt 6:12')).toBeVisible();
  expect(screen.getByText('0:31 faster')).toBeVisible();
});

test('a coach writes a plan into a workout, and a stray tap on another format does not lose it', async () => {
  const gym = await createGym();
  await openApp(gym, { person: gym.admin, open: ['WorkoutForm', {}], mode: 'coach' });
  await type('Title', 'Bike sprints');
  await tap('Intervals', { role: 'radio' });
  await type('Block 1, step 1, name', 'Bike');
  await tap('Add rest to Block 1');
  await tap('EMOM', { role: 'radio' });
  expect(screen.queryByLabelText('Total')).toBeNull();
  await tap('Intervals', { role: 'radio' });
  expect(total()).toHaveTextContent(/15:00/);
  await tap('Create workout');
  expect(gym.world.workouts).toMatchObject([{ format: 'intervals', blocks: [block(5, work(120, 'Bike'), rest(60))] }]);
});
