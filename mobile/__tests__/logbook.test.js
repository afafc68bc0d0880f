import { addDays } from '@kettlehour/rules/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { LIFT } from '../../test/support/progress';
import { timedSession } from '../../test/support/timerSessions';
import { clearAccount } from '../src/stores/account';
import { openScreen } from '../src/stores/place';
import { createGym, openApp, pass, tap, type } from './support';

const see = async (words) => expect((await screen.findAllByText(words))[0]).toBeOnTheScreen();
const open = (...route) => act(async () => openScreen(...route));

/** Mia has done Fran alone in 6:12. */
const createGymWithFran = async () => {
  const gym = await createGym();
  await gym.member.api.timerSessions.save({ id: gym.world.newId(), ...timedSession('fran', 372, '2027-02-01') });
  return gym;
};

const saveTime = async (minutes, seconds, button = 'Save result') => {
  await type('Time, minutes', minutes);
  await type('Time, seconds', seconds);
  await tap(button);
};

test('a class PR is celebrated once, before the opt-in question, and a scaled result not at all', async () => {
  const gym = await createGymWithFran();
  const { id: sessionId } = await gym.addClass('05:15', { workoutId: (await gym.addWorkout('Fran')).id });
  await gym.member.api.bookings.book(sessionId);
  await openApp(gym, { open: ['ResultEntry', { sessionId }] });
  await saveTime('5', '41');
  await see('Beats 6:12 from 1 Feb 2027');
  expect(screen.getAllByRole('button', { name: 'Close' })).toHaveLength(1);
  await tap('Done');
  await pass(400);
  await tap('Show my results');

  await open('ResultEntry', { sessionId });
  await tap('Scaled', { role: 'tab' });
  await saveTime('4', '50');
  expect(screen.queryByText(/^New PR/)).toBeNull();
  await open('ClassDetail', { sessionId });
  await see('Your best 6:12 · Rx');
});

test('a lift shows my weights, and says only once which best they are of', async () => {
  const gym = await createGym();
  const [{ id: movementId }] = await gym.member.api.progress.movements.list();
  await gym.member.api.progress.entries.save(gym.world.newId(), { ...LIFT, movementId });
  const sets = [
    { reps: 3, percent: 85 },
    { reps: 1, percent: 95 },
  ];
  const lift = await gym.addWorkout('Fran', {
    title: 'Back squat 3-1',
    format: 'strength',
    scoreType: 'load',
    capSec: null,
    bands: null,
    divisionBands: null,
    sets,
  });
  const { id: sessionId } = await gym.addClass('05:15', { workoutId: lift.id });
  await openApp(gym, { open: ['ClassDetail', { sessionId }] });
  await see('85% is 85 kg · 95% is 95 kg');
  expect(screen.getAllByText(/1RM/)).toHaveLength(1);
});

test('a solo PR is celebrated offline', async () => {
  const gym = await createGymWithFran();
  const { cutNetwork } = await openApp(gym);
  await cutNetwork();
  const session = { id: gym.world.newId(), ...timedSession('Fran', 341, '2027-03-01'), result: null };
  await open('TimerResult', { session });
  await tap('Save result');
  await see('31 s faster');
});

test('a typed benchmark can be scaled, and is then no PR', async () => {
  const gym = await createGymWithFran();
  const { id: movementId } = (await gym.member.api.progress.movements.list()).find(({ name }) => name === 'Fran');
  await openApp(gym, { open: ['Movement', { movementId, adding: true }] });
  await tap('Scaled', { role: 'tab' });
  await saveTime('4', '50', 'Save entry');
  expect(await screen.findByRole('button', { name: '1 Mar 2027, 4:50, Scaled' })).toBeOnTheScreen();
  expect(screen.queryByText(/^New PR/)).toBeNull();
});

test('an own movement can be a hold, where longer is the PR', async () => {
  await openApp(await createGym(), { open: ['Progress'] });
  await type('Search movements', 'Plank');
  await tap('Add your own movement');
  for (const kind of ['Hold', '1RM']) await tap(kind, { role: 'checkbox' });
  await tap('Save movement');
  for (const minutes of ['2', '3']) {
    await tap('Add entry');
    await saveTime(minutes, '0', 'Save entry');
  }
  await see('1:00 longer');
});

test('a search of the Log reaches its oldest page offline, and signing out erases the pages', async () => {
  const gym = await createGym();
  const [{ id: movementId }] = await gym.member.api.progress.movements.list();
  gym.world.prEntries = Array.from({ length: 1400 }, (_, day) => ({
    id: gym.world.newId(),
    userId: gym.member.id,
    movementId,
    kind: '1rm',
    value: 100,
    unit: 'kg',
    date: addDays('2020-01-01', day),
    note: day === 0 ? 'First day at the gym' : null,
  }));
  const { cutNetwork } = await openApp(gym, { open: ['Progress'] });
  await cutNetwork();
  await tap('Log', { role: 'tab' });
  await type('Search the log', 'squat first');
  await see('First day at the gym');
  await type('Search the log', 'deadlift first');
  await see('No entry matches');

  const pageKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('logbook/'));
  expect(await pageKeys()).toHaveLength(14);
  await act(async () => clearAccount());
  await pass(10);
  expect(await pageKeys()).toEqual([]);
});
