import { act, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { at, MONDAY } from '../../test/support/classes';
import { BACK_SQUAT } from '../../test/support/parts';
import { createGym, openApp, pass, tap, type } from './support';

const TUESDAY = '2027-03-02';

let gym, grace, cindy;
beforeEach(async () => {
  gym = await createGym();
  [grace, cindy] = [await gym.addWorkout('Grace'), await gym.addWorkout('Cindy')];
  await gym.addClass('18:00', { workoutIds: [grace.id, cindy.id], workoutId: grace.id });
  for (const date of [TUESDAY, '2027-03-08']) await gym.addClass('18:00', { start: at('18:00', date) });
});

const openWeek = async (answers) => {
  const app = await openApp(gym, { person: gym.admin, mode: 'coach', answers });
  await tap('Workouts');
  await screen.findByText('Grace');
  return app;
};

const day = (name) => within(screen.getByLabelText(name));
const titleOf = (id) => gym.world.workouts.find((workout) => workout.id === id).title;
const programmed = () => gym.world.classes.map(({ workoutIds }) => workoutIds.map(titleOf).join());

const elsewhere = (date, { id }) =>
  act(() => gym.admin.api.classes.setDayWorkout(gym.box.id, { date, type: 'WOD', workoutIds: [id] }));

test('an empty week takes the last one after a preview, which then has nothing more to copy', async () => {
  await openWeek();
  await tap('Next week');
  await tap('Copy last week');
  expect(await screen.findByText('Goes on 1 class')).toBeOnTheScreen();
  expect(programmed()).toEqual(['Grace,Cindy', '', '']);
  await tap('Copy to 1 class');
  expect(programmed()).toEqual(['Grace,Cindy', '', 'Grace,Cindy']);
  expect(await day('Monday 8 March').findByText('Cindy')).toBeOnTheScreen();

  await tap('Today');
  await tap('Copy week');
  expect(await screen.findByText('Already on 1 class')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Copy' })).toBeDisabled();
});

test('a copy that would replace more than was shown waits for a second look', async () => {
  const app = await openWeek();
  await tap('Copy Monday 1 March');
  await screen.findByText('Goes on 1 class');
  await act(async () => app.realtime.disconnect());
  await elsewhere(TUESDAY, await gym.addWorkout('Helen'));

  await tap('Copy to 1 class');
  expect(await screen.findByText('Replaces Helen')).toBeOnTheScreen();
  expect(programmed()[1]).toBe('Helen');
  await tap('Copy to 1 class');
  expect(programmed()[1]).toBe('Grace,Cindy');
});

test("arranging a day does not undo another coach's change unasked", async () => {
  await openWeek();
  await tap(/^WOD/, { within: day('Monday 1 March') });
  await tap('Move Cindy up');
  await elsewhere(MONDAY, await gym.addWorkout('Helen'));
  await pass(100);
  await tap('Done');
  expect(screen.getByText(/^Someone has just changed this day/)).toBeOnTheScreen();
  expect(programmed()[0]).toBe('Helen');
  await tap('Done');
  expect(programmed()[0]).toBe('Cindy,Grace');
});

test('the library tells lifts of one title apart by their sets', async () => {
  for (const percent of [75, 80])
    await gym.addWorkout(null, { ...BACK_SQUAT, sets: Array(5).fill({ reps: 5, percent }) });
  await openWeek();
  await tap('Library', { role: 'tab' });
  for (const sets of [/^5 × 5 at 75%/, /^5 × 5 at 80%/]) expect(await screen.findByText(sets)).toBeOnTheScreen();
});

test('a link that starts with www opens, and a missing space makes none', async () => {
  const { id: workoutId } = await gym.addWorkout('Fran', { description: 'No rest.no kipping: www.example.com/fran.' });
  const { id: sessionId } = await gym.addClass('07:00', { workoutId });
  Linking.openURL.mockReset().mockResolvedValue();
  await openApp(gym, { open: ['ClassDetail', { sessionId }] });
  await tap(/example/, { role: 'link' });
  expect(Linking.openURL.mock.calls).toEqual([['https://www.example.com/fran']]);
  expect(screen.queryByRole('link', { name: /rest/ })).toBeNull();
});

describe('editing a part from the week', () => {
  const changeForDay = jest.fn(({ body }) => body);
  beforeEach(() => changeForDay.mockClear());

  const rename = async (impact) => {
    await openWeek({
      'POST /workouts/:id/change-impact': { results: 0, scoredDates: [], token: 'seen', ...impact },
      'POST /workouts/:id/day-change': changeForDay,
      'PATCH /workouts/:id': ({ body }) => Object.assign(gym.world.workouts[0], body),
    });
    await tap('Edit Grace');
    await type('Title', 'Heavy Grace');
    await tap('Save');
  };
  const library = () => gym.world.workouts.map(({ title }) => title);

  test('changes the workout itself when no other day has it', async () => {
    await rename({ days: 1 });
    expect(library()).toEqual(['Heavy Grace', 'Cindy']);
  });

  test('leaves other days as they are', async () => {
    await rename({ days: 3, results: 4, scoredDates: ['2027-02-22'] });
    expect(screen.getByText(/2 other days keep it as it is/)).toBeOnTheScreen();
    await tap('Change');
    expect(changeForDay.mock.calls.map(([{ body }]) => body)).toEqual([{ title: 'Heavy Grace', date: MONDAY }]);
    expect(library()).toEqual(['Grace', 'Cindy']);
  });

  test('says that other days change too once this one has results', async () => {
    await rename({ days: 3, results: 4, scoredDates: [MONDAY] });
    expect(screen.getByText(/2 other days change too. 4 logged results/)).toBeOnTheScreen();
    await tap('Change');
    expect(changeForDay).not.toHaveBeenCalled();
    expect(library()).toEqual(['Heavy Grace', 'Cindy']);
  });
});
