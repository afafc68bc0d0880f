import { act, screen, within } from '@testing-library/react-native';
import { at, MONDAY } from '../../test/support/classes';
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

describe('editing a part from the week', () => {
  const rename = async (days) => {
    await openWeek({
      'POST /workouts/:id/change-impact': { results: 0, days, token: 'seen' },
      'PATCH /workouts/:id': ({ body }) => Object.assign(gym.world.workouts[0], body),
    });
    await tap('Edit Grace');
    await type('Title', 'Heavy Grace');
    await tap('Save');
  };
  const library = () => gym.world.workouts.map(({ title }) => title);

  test('changes the workout itself when no other day has it', async () => {
    await rename(1);
    expect(library()).toEqual(['Heavy Grace', 'Cindy']);
  });

  test('leaves other days as they are, and keeps the part the main one', async () => {
    await rename(3);
    expect(screen.getByText(/^2 other days have it too/)).toBeOnTheScreen();
    await tap('Change');
    expect(library()).toEqual(['Grace', 'Cindy', 'Heavy Grace']);
    expect([programmed()[0], titleOf(gym.world.classes[0].workoutId)]).toEqual(['Heavy Grace,Cindy', 'Heavy Grace']);
  });
});
