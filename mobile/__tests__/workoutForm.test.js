import { fireEvent, screen } from '@testing-library/react-native';
import { createGym, openApp, tap, type } from './support';

const openForm = async () => {
  const gym = await createGym();
  await openApp(gym, { person: gym.admin, mode: 'coach', open: ['WorkoutForm', {}] });
  return gym;
};

const scoreBy = async (title) => {
  await tap('More ways to score');
  const wheel = (await screen.findAllByLabelText('More ways to score')).find(({ props }) => props.items);
  const newIndex = wheel.props.items.findIndex(({ label }) => label === title);
  fireEvent(wheel, 'change', { nativeEvent: { newIndex } });
  await tap('Done');
};

test('a lift is titled by its movement, and takes sets as they are written and bands in pounds', async () => {
  const gym = await openForm();
  await tap('Strength', { role: 'radio' });
  await tap(/^Movement/);
  await tap('Back Squat');
  await type('Sets', '5x5 at 70-80%');
  await tap('Create workout');
  expect(screen.getByText(/^Write sets like/)).toBeOnTheScreen();

  await type('Sets', '5x5 @75');
  expect(screen.getByText('5 sets: 5 × 5 at 75%')).toBeOnTheScreen();
  await type('Elite', '315');
  await type('Advanced', '227,5');
  await tap('lb', { role: 'radio' });
  await tap('Create workout');
  expect(gym.world.workouts).toMatchObject([
    {
      title: 'Back Squat',
      scoreType: 'load',
      movementId: expect.any(String),
      sets: Array(5).fill({ reps: 5, percent: 75 }),
      bands: { elite: 315, advanced: 227.5 },
      bandUnit: 'lb',
    },
  ]);
});

test('an AMRAP is scored in reps with one tap, and keeps its bands', async () => {
  const gym = await openForm();
  await tap('Cindy', { role: 'radio' });
  await tap('Reps', { role: 'radio' });
  await tap('Create workout');
  expect(gym.world.workouts).toMatchObject([{ format: 'amrap', scoreType: 'reps', bands: { elite: 600 } }]);
});

test('an AMRAP for calories drops the bands and the round that counted reps', async () => {
  const gym = await openForm();
  await tap('Cindy', { role: 'radio' });
  await scoreBy('Calories');
  await tap('Create workout');
  expect(gym.world.workouts).toMatchObject([
    { format: 'amrap', capSec: 1200, scoreType: 'calories', bands: null, repsPerRound: null, sets: null },
  ]);
});
