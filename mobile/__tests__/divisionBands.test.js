import { act, screen } from '@testing-library/react-native';
import { openScreen } from '../src/stores/place';
import { createGym, openApp, tap, timeShown, type } from './support';

const WOMEN = { elite: 240, advanced: 480 };

let gym;
beforeEach(async () => {
  gym = await createGym();
});

const openForm = (params) => openApp(gym, { person: gym.admin, mode: 'coach', open: ['WorkoutForm', params] });

test("a division's bands are folded away until asked for, and checked like the others", async () => {
  await openForm({});
  await tap('Fran', { role: 'radio' });
  expect(screen.queryByLabelText('Women · Elite, minutes')).toBeNull();
  await tap('By division');
  await type('Women · Elite, minutes', '9');
  await type('Women · Advanced, minutes', '8');
  await tap('Create workout');
  expect(screen.getByText('Elite must be faster than Advanced')).toBeOnTheScreen();
  await type('Women · Elite, minutes', '4');
  await tap('Create workout');
  expect(gym.world.workouts).toMatchObject([{ divisionBands: { women: WOMEN, men: null } }]);
});

test('saved ones show at once, and go when the workout is scored in another unit', async () => {
  await openForm({ workout: await gym.addWorkout('Fran', { divisionBands: { women: WOMEN } }) });
  expect(timeShown('Women · Advanced')).toBe('8:00');
  await tap('Tabata', { role: 'radio' });
  expect(screen.getByLabelText('Women · Advanced')).toHaveDisplayValue('');
});

test("a division chosen in Settings gives my result that division's band, also offline", async () => {
  const { id: workoutId } = await gym.addWorkout('Fran', { divisionBands: { women: WOMEN } });
  const { id: sessionId } = await gym.addClass('05:15', { workoutId });
  await gym.member.api.bookings.book(sessionId);
  const app = await openApp(gym, { open: ['Settings'] });
  await tap('Women', { role: 'tab' });
  await act(async () => openScreen('ResultEntry', { sessionId }));
  await type('Time, minutes', '7');
  await type('Time, seconds', '30');
  await app.cutNetwork();
  await tap('Save result');
  expect(await screen.findByText('3:30 to Elite')).toBeOnTheScreen();
  expect(screen.getByText('Advanced 8:00')).toBeOnTheScreen();
});
