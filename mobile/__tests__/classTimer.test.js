import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { timedSession } from '../../test/support/timerSessions';
import { openScreen } from '../src/stores/place';
import { createGym, openApp, pass, tap, timeShown, type } from './support';
import { scoreOf } from '../../test/support/scores';

/** Mia is booked into a class, and has its timer set up. */
const openClassTimer = async (...workout) => {
  const gym = await createGym();
  const { id: sessionId } = await gym.addClass('05:15', { workoutId: (await gym.addWorkout(...workout)).id });
  await gym.member.api.bookings.book(sessionId);
  await gym.member.api.boxes.setOptIns(gym.box.id, { leaderboardOptIn: true });
  const app = await openApp(gym, { open: ['TimerSetup', { sessionId }] });
  const deleteClass = async () => {
    await act(() => gym.admin.api.admin.deleteClass(sessionId));
    await pass(1000);
  };
  return { world: gym.world, app, sessionId, deleteClass };
};

const runFor = async (seconds) => {
  await tap('Start');
  jest.setSystemTime(Date.now() + (9 + seconds) * 1000);
  await pass(1000);
};

const link = () => screen.queryByText(/^Linked to WOD/);

test('Cancel in the lead-in keeps the class and the settings, and the end of a run lets the class go', async () => {
  const { world, sessionId } = await openClassTimer('Fran');
  await type('Time cap', '9');
  await tap('Start');
  await tap('Cancel');
  expect(link()).toBeOnTheScreen();

  await runFor(200);
  await tap('Finish');
  expect(world.timerSessions).toMatchObject([{ title: 'Fran', sessionId, config: { cap: 540 } }]);
  await act(async () => openScreen('TimerSetup'));
  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  expect(link()).toBeNull();
});

test('an RFT that is finished after 1 of 3 rounds has no time, and no Capped without a cap', async () => {
  await openClassTimer('Helen', { capSec: null });
  await runFor(95);
  await tap(/^Add a round/);
  await tap('Finish');
  expect(screen.getByText('You tapped 1 of 3 rounds')).toBeOnTheScreen();
  expect(timeShown('Time')).toBe(':');
  expect(screen.queryByRole('tab', { name: 'Capped' })).toBeNull();
});

test('a solo finish past the cap is refused at its field', async () => {
  const { world } = await openClassTimer('Fran');
  await tap('Remove Fran');
  await runFor(200);
  await tap('Finish');
  await type('Time, minutes', '11');
  await tap('Save result');
  expect(screen.getByText(/past the 10:00 cap/)).toBeOnTheScreen();
  expect(world.timerSessions).toMatchObject([{ result: null }]);
});

describe('a class that is deleted leaves the typed score as a solo one', () => {
  const SOLO = [{ title: 'Fran', sessionId: null, result: { scoreSec: 260 } }];

  test.each(['during the run', 'while it is typed'])('%s', async (when) => {
    const { world, deleteClass } = await openClassTimer('Fran');
    await runFor(200);
    await tap('Pause');
    if (when === 'during the run') await deleteClass();
    await tap('Finish');
    await type('Time, minutes', '4');
    if (when === 'while it is typed') await deleteClass();
    expect(await screen.findByText('This is saved as a solo result')).toBeOnTheScreen();
    await tap('Save result');
    expect(world.timerSessions).toMatchObject(SOLO);
  });

  test('while the phone is offline', async () => {
    const { world, app, deleteClass } = await openClassTimer('Fran');
    await app.cutNetwork();
    await deleteClass();
    await runFor(200);
    await tap('Finish');
    await type('Time, minutes', '4');
    await tap('Save result');
    await app.restoreNetwork();
    await pass(5000);
    expect(world.timerSessions).toMatchObject(SOLO);
  });
});

test('Capped scores with no cap that the first release queued are still delivered', async () => {
  const gym = await createGym();
  const workout = await gym.addWorkout('Fran', { capSec: null });
  const { id: sessionId } = await gym.addClass('05:15', { workoutId: workout.id });
  await gym.member.api.bookings.book(sessionId);
  const score = scoreOf('time', { reps: 81, capped: true });
  const session = { ...timedSession('Fran', 300, '2027-03-01'), id: gym.world.newId(), result: score };
  const entries = [
    ['result', { sessionId, score }, 'POST', '/results', { sessionId, ...score }],
    ['timerSession', { action: 'edit', session }, 'PUT', `/timer-sessions/${session.id}`, session],
  ].map(([kind, data, method, path, body]) => {
    return { id: kind, kind, record: kind, data, refreshes: [], request: { method, path, body }, state: 'waiting' };
  });
  await AsyncStorage.setItem(`store/${gym.member.id}/outbox`, JSON.stringify({ state: { entries }, version: 1 }));
  await openApp(gym);
  expect([gym.world.results, gym.world.timerSessions]).toMatchObject([[score], [{ result: score }]]);
});
