import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGym, openApp, pass, tap, type } from './support';

let gym, early, late;
beforeEach(async () => {
  gym = await createGym();
  const { id: workoutId } = await gym.addWorkout('Fran');
  early = await gym.addClass('01:00', { workoutId });
  late = await gym.addClass('03:00', { workoutId });
  await gym.addClass('18:00', { workoutId: (await gym.addWorkout('Cindy')).id });
  await gym.member.api.boxes.setOptIns(gym.box.id, { leaderboardOptIn: true });
});

const train = async ({ id: userId, api }, { id: sessionId }, scoreSec) => {
  const body = { userId, status: 'checked_in' };
  await gym.admin.api.send({ method: 'POST', path: `/classes/${sessionId}/walk-ins`, body });
  await api.results.save({ sessionId, scoreSec, rx: true });
};

const addRival = async (name, choices, ...result) => {
  const rival = await gym.addMember(name);
  await rival.api.boxes.setOptIns(gym.box.id, { leaderboardOptIn: true, ...choices });
  await train(rival, ...result);
  return rival;
};

const openBoards = () => openApp(gym, { open: ['Community', { tab: 'boards' }] });

const dropdown = (name) => screen.queryByRole('button', { name });

const filterBy = async (label, title) => {
  await tap(label);
  await pass(100);
  const wheel = screen.UNSAFE_getByProps({ mode: 'dropdown' });
  const index = wheel.props.children.findIndex(({ props }) => props.label === title);
  fireEvent(wheel, 'valueChange', title, index);
  await pass(100);
  await tap('Done');
};

const ranking = () =>
  screen
    .getAllByLabelText(/^\d\w\w, /)
    .map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).split(', ', 3).join(' '));

test('Boards has one card for the whole day, whose board can be filtered', async () => {
  await addRival('Ann Berg', { division: 'women' }, early, 200);
  await addRival('Bo Lund', { division: 'men' }, late, 190);
  await train(gym.member, early, 400);
  await train(gym.member, late, 300);
  await openBoards();
  expect(await screen.findByText('2 classes · 3 results')).toBeOnTheScreen();
  expect(screen.queryByText(/Cindy/)).toBeNull();

  await tap(/^Fran/);
  expect(ranking()).toEqual(['1st Bo Lund 3:10', '2nd Ann Berg 3:20', '3rd You 5:00']);
  await filterBy('Class', '01:00 WOD');
  expect(ranking()).toEqual(['1st Ann Berg 3:20', '2nd You 6:40']);
  await filterBy('Class', 'All day');
  await filterBy('Division', 'Women');
  expect(ranking()).toEqual(['1st Ann Berg 3:20']);

  await tap('Rank me under Women');
  await pass(100);
  expect(ranking()).toEqual(['1st Ann Berg 3:20', '2nd You 5:00']);
  expect(screen.queryByText('Rank me under Women')).toBeNull();
});

test('a hidden result brings no card and no filter, and one that is withdrawn leaves at once', async () => {
  const ann = await addRival('Ann Berg', { division: 'women' }, early, 200);
  await addRival('Bo Lund', { division: 'men', leaderboardOptIn: false }, late, 190);
  await openBoards();
  expect(await screen.findByText('2 classes · 1 result')).toBeOnTheScreen();
  expect(dropdown('Class')).toBeNull();

  await act(() => ann.api.boxes.setOptIns(gym.box.id, { leaderboardOptIn: false }));
  expect(await screen.findByText('No results yet — be first')).toBeOnTheScreen();
});

test("a box's first division is chosen from Boards", async () => {
  await train(gym.member, early, 400);
  await openBoards();
  await screen.findByText('Fran');
  await filterBy('Division', 'Men');
  expect(await screen.findByText('No results here')).toBeOnTheScreen();
  await tap('Rank me under Men');
  expect(await screen.findByRole('button', { name: /^Fran/ })).toHaveTextContent(/You6:40/);
});

test('the records open in the chosen division, and follow a new one live', async () => {
  await addRival('Ann Berg', { division: 'women' }, early, 200);
  await addRival('Bo Lund', { division: 'men' }, late, 190);
  await openBoards();
  await screen.findByText('Fran');
  await filterBy('Division', 'Women');
  await tap('Records');
  expect(await screen.findByLabelText('Fran, 3:20, Ann Berg, 1 Mar 2027')).toBeOnTheScreen();
  await filterBy('Division', 'Everyone');
  expect(screen.getByLabelText(/^Fran, 3:10, Bo Lund/)).toBeOnTheScreen();
  await act(() => train(gym.member, late, 185));
  expect(await screen.findByLabelText(/^Fran, 3:05, You/)).toBeOnTheScreen();
});

test('a result that waits on the phone is named on Boards until it is on the card', async () => {
  await train(gym.member, late, 400);
  const app = await openApp(gym, { open: ['ResultEntry', { sessionId: late.id }] });
  await type('Time, minutes', '5');
  await app.cutNetwork();
  await tap('Save result');
  await tap('Community', { role: 'tab' });
  await tap('Boards', { role: 'tab' });
  expect(screen.getByRole('button', { name: /Waiting to sync/ })).toBeOnTheScreen();

  await app.restoreNetwork();
  await pass(2000);
  expect(await screen.findByRole('button', { name: /^Fran/ })).toHaveTextContent(/5:40/);
  expect(screen.queryByRole('button', { name: /Waiting to sync/ })).toBeNull();
});
