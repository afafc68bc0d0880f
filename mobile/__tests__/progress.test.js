import { badInput, Refusal } from '@kettlehour/rules/refusal';
import { fireEvent, screen } from '@testing-library/react-native';
import { describePr } from '../src/utils/progressText';
import { createGym, openApp, pass, tap, type } from './support';

/** Opens Progress for a member whose Back Squat 1RMs are these [value, date, unit?]. */
const openProgress = async (lifts = [], weightUnit = 'kg') => {
  const gym = await createGym();
  const { world, member } = gym;
  world.users.find(({ id }) => id === member.id).weightUnit = weightUnit;
  const [{ id: movementId }] = await member.api.progress.movements.list();
  for (const [value, date, unit = 'kg'] of lifts) {
    await member.api.progress.entries.save(world.newId(), { movementId, kind: '1rm', value, unit, date });
  }
  return { world, ...(await openApp(gym, { open: ['Progress'] })) };
};

const ENTRY_LABEL = /^\d+ \w{3} \d{4}, /;
const entries = () =>
  screen
    .queryAllByLabelText(ENTRY_LABEL)
    .map(({ props }) => props.accessibilityLabel)
    .sort();
const seeText = async (words) => expect((await screen.findAllByText(words))[0]).toBeOnTheScreen();

const pickDate = async (date) => {
  await tap(/^Date: /);
  fireEvent(screen.getByTestId('date-picker'), 'pick', date);
};

const save = async (label, value) => {
  await type(label, value);
  await tap('Save entry');
};

/** Makes a call fail with each of `errors` before it works again. */
const failFirst = (world, signature, errors) => {
  const route = world.routes[signature];
  const handle = (call) => (errors.length > 0 ? Promise.reject(errors.shift()) : route.handle(call));
  world.routes[signature] = { ...route, handle };
};

test('a first entry starts from the empty state, and bad values get a message at the field', async () => {
  const { world } = await openProgress();
  await seeText('Log your first PR');
  await tap('Log a PR');
  await tap(/Back Squat/);
  for (const [typed, message] of [
    ['0', 'Enter 0.25 to 600'],
    ['6,2,5', 'Enter a number'],
    ['-5', 'Enter 0.25 to 600'],
    ['1,250', /could be thousands or decimals/],
    ['9000', 'Enter 0.25 to 600'],
  ]) {
    await save('Weight', typed);
    await seeText(message);
  }
  await pickDate('2027-03-02');
  await save('Weight', '62,5');
  await seeText('Choose today or an earlier day');
  expect(world.prEntries).toEqual([]);

  await pickDate('2027-03-01');
  await tap('Save entry');
  expect(entries()).toEqual(['1 Mar 2027, 62.5 kg']);
  expect(world.prEntries).toMatchObject([{ kind: '1rm', value: 62.5, unit: 'kg', date: '2027-03-01' }]);
});

test('pounds are compared with kilograms converted, and a PR is celebrated with its margin', async () => {
  await openProgress([[100, '2027-02-01']], 'lb');
  await tap(/Back Squat/);
  await tap('Add entry');
  await save('Weight', '220');
  expect(screen.queryByText('New PR · 1RM')).toBeNull();
  await tap('Add entry');
  await save('Weight', '225');
  await seeText('New PR · 1RM');
  await seeText('Up 4.5 lb');
  await seeText('Beats 220.5 lb from 1 Feb 2027');
  await tap('Done');
  expect(entries()).toEqual(['1 Feb 2027, 100 kg, 220.5 lb', '1 Mar 2027, 220 lb', '1 Mar 2027, 225 lb, PR']);
});

test('pounds logged while the setting is kilograms show as typed, with an offer to switch', async () => {
  const { world } = await openProgress([[185, '2027-02-01', 'lb']]);
  await seeText('185 lb');
  expect(screen.queryByText(/83\.9/)).toBeNull();
  await tap(/Back Squat/);
  expect(entries()).toEqual(['1 Feb 2027, 185 lb']);
  expect(screen.queryByText(/83\.9/)).toBeNull();
  await seeText('Of your 1RM, in lb');
  expect(screen.getByLabelText('80% 67 kg: 148')).toBeOnTheScreen();

  await tap('Switch to lb');
  expect(await screen.findByLabelText('80%: 148')).toBeOnTheScreen();
  expect(screen.queryByText('Switch to lb')).toBeNull();
  expect(world.users.filter(({ weightUnit }) => weightUnit === 'lb')).toHaveLength(1);
});

test('editing, back-dating and deleting put the PR marks right, offline too', async () => {
  const { world, cutNetwork, restoreNetwork } = await openProgress([
    [100, '2027-02-02'],
    [105, '2027-02-03'],
    [110, '2027-02-04'],
  ]);
  await cutNetwork();
  await tap(/Back Squat/);
  await tap(/^3 Feb/);
  await save('Weight', '115');
  expect(entries()).toEqual(['2 Feb 2027, 100 kg', '3 Feb 2027, 115 kg, PR, Waiting to sync', '4 Feb 2027, 110 kg']);
  expect(screen.getByLabelText('80%: 92')).toBeOnTheScreen();

  await tap(/^3 Feb/);
  await pickDate('2027-02-01');
  await tap('Save entry');
  expect(entries()).toEqual(['1 Feb 2027, 115 kg, Waiting to sync', '2 Feb 2027, 100 kg', '4 Feb 2027, 110 kg']);

  await tap(/^1 Feb/);
  await tap('Delete entry');
  await tap('Delete');
  expect(entries()).toEqual(['2 Feb 2027, 100 kg', '4 Feb 2027, 110 kg, PR']);
  await restoreNetwork();
  await pass(10_000);
  expect(world.prEntries.map(({ value }) => value)).toEqual([100, 110]);
});

test('the form offers the kinds that suit the movement', async () => {
  const { world } = await openProgress();
  await tap(/Back Squat/);
  await tap('Max reps', { role: 'tab' });
  await tap('Add entry');
  await save('Reps', '1');
  expect(entries()).toEqual(['1 Mar 2027, 1 rep']);

  await tap('Back');
  await type('Search movements', 'FRÁN');
  await tap(/Fran/);
  await tap('Add entry');
  expect(screen.queryByRole('tab', { name: '1RM' })).toBeNull();
  await save('Time, minutes', '5.5');
  await seeText('Enter minutes and seconds, like 5:07');
  await type('Time, minutes', '5');
  await save('Time, seconds', '7');
  expect(world.prEntries[1]).toMatchObject({ kind: 'time', value: 307, unit: 's' });
});

test('an entry waits for its new movement, however often that fails', async () => {
  const { world } = await openProgress();
  failFirst(world, 'PUT /movements/:id', Array(3).fill(new Refusal(500, 'server_error', 'Something went wrong')));
  await type('Search movements', 'Yoke');
  await seeText('No movement matches');
  await tap('Add your own movement');
  await type('Name', 'toes to bar');
  await tap('Save movement');
  await seeText('Toes-to-bar is already in the list');
  await type('Name', 'Yoke Carry');
  await tap('Save movement');
  await tap('Add entry');
  await save('Weight', '180');
  expect(entries()).toEqual(['1 Mar 2027, 180 kg, Waiting to sync']);

  await pass(8000);
  expect(entries()).toEqual(['1 Mar 2027, 180 kg']);
  expect(world.prEntries).toMatchObject([{ movementId: world.movements[0].id }]);

  await tap('Edit movement');
  await tap('Delete movement');
  await seeText('Its entry is deleted with it.');
  await tap('Delete');
  expect([world.movements, world.prEntries]).toEqual([[], []]);
  await seeText('No movement matches');
});

test('a refused entry is kept and marked, holds up no other, and can be mended', async () => {
  const { world } = await openProgress([[120, '2027-02-01']]);
  failFirst(world, 'PUT /pr-entries/:id', [badInput({ date: 'Choose today or an earlier day' })]);
  await tap(/Back Squat/);
  for (const value of ['90', '95']) {
    await tap('Add entry');
    await save('Weight', value);
  }
  expect(entries()).toEqual(['1 Feb 2027, 120 kg', '1 Mar 2027, 90 kg, Not saved', '1 Mar 2027, 95 kg']);

  await tap(/90 kg, Not saved/);
  await pickDate('2027-02-28');
  await tap('Save entry');
  expect(screen.queryByText('1 change was not saved')).toBeNull();
  expect(world.prEntries.map(({ value }) => value)).toEqual([120, 95, 90]);
});

test('body measures show their latest value and change', async () => {
  await openProgress();
  await tap('Body', { role: 'tab' });
  await tap('Add entry: Body weight');
  await pickDate('2027-02-01');
  await save('Weight', '70,4');
  await tap('Add entry: Body weight');
  await save('Weight', '69.1');
  await seeText('Down 1.3 kg');

  await tap('Add a measure');
  await save('Value', '81');
  await seeText('Enter a name');
  await save('Name', 'Waist');
  await tap('Add entry: Waist');
  await tap('in', { role: 'tab' });
  await save('Value', '31');
  await seeText('Down 0.9 in');

  await tap('Down 0.9 in');
  await tap('Rename');
  await type('Name', 'Chest');
  await tap('Save');
  expect(screen.getByRole('heading', { name: 'Chest' })).toBeOnTheScreen();
  expect(entries()).toHaveLength(2);
});

test('a failed load says so and offers a retry', async () => {
  const gym = await createGym();
  const route = gym.world.routes['GET /logbook/changes'];
  const fail = () => Promise.reject(new Refusal(500, 'server_error', 'Something went wrong'));
  await openApp(gym, { open: ['Progress'], answers: { 'GET /logbook/changes': fail } });
  await pass(1000);
  await seeText('This did not load');
  gym.world.routes['GET /logbook/changes'] = route;
  await tap('Retry');
  await seeText('Log your first PR');
});

test('a PR is worded in the viewer’s unit', () => {
  const words = (kind, value, unit, margin) => Object.values(describePr({ kind, value, unit, margin }, 'lb'));
  expect(words('1rm', 100, 'kg', 5)).toEqual(['1RM', '220.5 lb', 'Up 11 lb']);
  expect(words('max_reps', 34, 'reps', 1)).toEqual(['Max reps', '34 reps', 'Up 1 rep']);
  expect(words('time', 444, 's', 11)).toEqual(['Time', '7:24', '11 s faster']);
  expect(words('time', 3723, 's', 125)).toEqual(['Time', '1:02:03', '2:05 faster']);
});
