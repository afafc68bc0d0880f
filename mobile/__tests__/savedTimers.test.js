import { screen } from '@testing-library/react-native';
import { BIKE_SPRINTS } from '../../test/support/savedTimers';
import { createGym, openApp, pass, tap, type } from './support';

const titlesOf = async ({ member }) => (await member.api.savedTimers.list()).map(({ title }) => title).sort();

const gymWithSprints = async () => {
  const gym = await createGym();
  await gym.member.api.savedTimers.save({ id: gym.world.newId(), ...BIKE_SPRINTS });
  return gym;
};

test('a timer that is saved offline sets up after a restart, and then reaches the server', async () => {
  const gym = await createGym();
  const { cutNetwork } = await openApp(gym, { open: ['TimerSetup'] });
  await cutNetwork();
  await tap('Tabata', { role: 'radio' });
  await type('Rounds', '12');
  await tap('Save this timer');
  await type('Name', 'Long Tabata');
  await tap('Save timer');
  await type('Rounds', '3');
  await tap('Long Tabata');
  expect(screen.getByLabelText('Rounds')).toHaveDisplayValue('12');
  expect(screen.queryByText('Timer saved')).toBeNull();
  expect(await titlesOf(gym)).toEqual([]);
  screen.unmount();

  await openApp(gym, { open: ['TimerSetup'] });
  await pass(1000);
  expect(screen.getByRole('button', { name: 'Long Tabata' })).toBeVisible();
  expect(await titlesOf(gym)).toEqual(['Long Tabata']);
});

test('another phone’s timers are there offline, before the Timer tab was ever opened', async () => {
  const { cutNetwork } = await openApp(await gymWithSprints());
  await pass(5000);
  await cutNetwork();
  await tap('Timer', { role: 'tab' });
  await tap('Bike sprints');
  expect(screen.getByText('All out on the bike')).toBeVisible();
});

test.each([
  ['Save as a new timer', ['Bike sprints', 'Row sprints']],
  ['Rename Bike sprints', ['Row sprints']],
])('with another name, %s', async (choice, titles) => {
  const gym = await gymWithSprints();
  await openApp(gym, { open: ['TimerSetup'] });
  await tap('Bike sprints');
  await tap('Save this timer');
  await type('Name', 'Row sprints');
  await tap(choice);
  expect(await screen.findByText('Timer saved')).toBeVisible();
  expect(await titlesOf(gym)).toEqual(titles);
});
