import { screen } from '@testing-library/react-native';
import { WAIST } from '../../test/support/progress';
import { createGym, openApp, tap, type } from './support';

const gymWith = async (...readings) => {
  const gym = await createGym();
  for (const fields of readings)
    await gym.member.api.progress.readings.save(gym.world.newId(), { ...WAIST, ...fields });
  return gym;
};

test('a rename works offline, and asks before it merges two measures', async () => {
  const gym = await gymWith({}, { label: 'Wiast', value: 79 }, { label: 'Wiast', value: 78 });
  const app = await openApp(gym, { open: ['Measure', { measureKey: 'wiast length' }] });
  await app.cutNetwork();
  await tap('Rename');
  await type('Name', 'Waist');
  await tap('Save');
  expect(screen.getByText(/^These 2 entries join/)).toBeOnTheScreen();
  await tap('Merge');
  expect(screen.getAllByRole('button', { name: /^1 Mar 2027, \d+ cm/ })).toHaveLength(3);

  await app.restoreNetwork();
  expect(gym.world.bodyMetrics.map(({ label }) => label)).toEqual(['Waist', 'Waist', 'Waist']);
});

test('a measure named "Body weight" is the body weight, stored or new', async () => {
  const gym = await gymWith({ label: 'Body weight', unit: 'kg' });
  await openApp(gym, { open: ['Progress'] });
  await tap('Body', { role: 'tab' });
  await tap('Add a measure');
  await type('Name', 'body Weight');
  await type('Value', '81');
  await tap('Save entry');
  expect(screen.getByText('Body weight is measured in kg or lb')).toBeOnTheScreen();

  await tap('kg', { role: 'tab' });
  await tap('Save entry');
  expect(gym.world.bodyMetrics[1]).toMatchObject({ kind: 'weight', label: null });
  expect(screen.getAllByRole('button', { name: /^Add entry: body weight/i })).toHaveLength(1);
  expect(screen.getByText('Up 1 kg')).toBeOnTheScreen();
});
