import { act, fireEvent, screen } from '@testing-library/react-native';
import { BIKE_SPRINTS } from '../../test/support/savedTimers';
import { timedSession } from '../../test/support/timerSessions';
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

test('of two timers that two phones gave one name, the chosen one is changed or deleted', async () => {
  const gym = await gymWithSprints();
  await gym.member.api.savedTimers.save({ id: gym.world.newId(), ...BIKE_SPRINTS });
  const [first, second] = await gym.member.api.savedTimers.list();
  await openApp(gym, { open: ['TimerSetup'] });
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Bike sprints' })[1]));
  await type('Rounds', '9');
  await tap('Save this timer');
  await tap('Save changes');
  expect(await gym.member.api.savedTimers.list()).toMatchObject([first, { id: second.id, config: { rounds: 9 } }]);

  await tap('Save this timer');
  await tap('Delete');
  await tap('Delete timer');
  expect(await gym.member.api.savedTimers.list()).toEqual([first]);
});

test.each([
  ['Bike sprints', BIKE_SPRINTS, /All out on the bike/],
  ['Fran', {}, /Thrusters/],
])('%s has its text when it is run again', async (title, timer, words) => {
  const gym = await gymWithSprints();
  await gym.member.api.timerSessions.save({
    id: gym.world.newId(),
    ...timedSession(title, 341, '2027-02-28'),
    ...timer,
  });
  await openApp(gym, { open: ['TimerHistory'] });
  await tap('Run again');
  await tap('Workout text', { role: 'switch' });
  expect(screen.getByText(words)).toBeVisible();
});
