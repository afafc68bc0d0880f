import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { openScreen } from '../src/stores/place';
import { createGym, openApp, pass, tap } from './support';

jest.unmock('../navigation/useTabsAhead');

const readsOf = ({ request }, path) => request.mock.calls.filter(([call]) => call.path.endsWith(path)).length;

const untilTabsAreReady = async () => {
  for (let step = 0; step < 20; step += 1) await pass(100);
};

// A control that has just appeared is paused at first.
const touch = async (name) => {
  await pass(1000);
  fireEvent(screen.getByRole('button', { name }), 'pressIn');
  await pass(60);
};

let gym;
beforeEach(async () => {
  gym = await createGym();
});

test('a tab is drawn and read before it is opened', async () => {
  const phone = await openApp(gym);
  await untilTabsAreReady();
  expect(readsOf(phone, '/feed')).toBe(1);
  expect(screen.queryByRole('tab', { name: 'Boards' })).toBeNull();
  expect(screen.getByText('Boards', { includeHiddenElements: true })).toBeTruthy();
});

test('a tab that was made ready long ago reads again when it is opened', async () => {
  const phone = await openApp(gym);
  await untilTabsAreReady();
  await pass(6 * 60_000);
  expect(readsOf(phone, '/feed')).toBe(1);
  await tap('Community', { role: 'tab' });
  expect(readsOf(phone, '/feed')).toBe(2);
});

test('a view that was opened from outside outlasts the drawing of tabs, and overrules a later choice', async () => {
  const toBoards = () => ['Community', { tab: 'boards' }];
  await openApp(gym, { open: toBoards() });
  await untilTabsAreReady();
  expect(screen.getByRole('tab', { name: 'Boards' })).toBeSelected();

  await tap('Feed', { role: 'tab' });
  expect(screen.getByRole('tab', { name: 'Feed' })).toBeSelected();
  act(() => openScreen(...toBoards()));
  await pass(100);
  expect(screen.getByRole('tab', { name: 'Boards' })).toBeSelected();
});

test('a class is read as the finger comes down, and not again as it opens', async () => {
  const { id } = await gym.addClass('07:00');
  const phone = await openApp(gym);
  fireEvent(await screen.findByRole('button', { name: /07:00/ }), 'pressIn');
  await pass(60);
  expect(readsOf(phone, `/classes/${id}`)).toBe(1);
  await tap(/07:00/);
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  expect(readsOf(phone, `/classes/${id}`)).toBe(1);
});

test('a flick that scrolls the list does not read the class under the finger', async () => {
  const { id } = await gym.addClass('07:00');
  const phone = await openApp(gym);
  const card = await screen.findByRole('button', { name: /07:00/ });
  const restFor = async (ms) => {
    const event = { persist: () => {}, nativeEvent: {}, currentTarget: { measure: () => {} } };
    fireEvent(card, 'responderGrant', event);
    await pass(ms);
    fireEvent(card, 'responderTerminate', event);
    await pass(200);
  };
  await restFor(30);
  expect(readsOf(phone, `/classes/${id}`)).toBe(0);
  await restFor(60);
  expect(readsOf(phone, `/classes/${id}`)).toBe(1);
});

test('the boards and the month are read once Community is in view, and not again as they open', async () => {
  const phone = await openApp(gym, { answers: { 'GET /boxes/:id/hall-of-fame': { items: [] } } });
  const reads = () => ['/day-boards', '/month', '/records', '/hall-of-fame'].map((path) => readsOf(phone, path));
  await untilTabsAreReady();
  expect(reads()).toEqual([0, 0, 0, 0]);
  await tap('Community', { role: 'tab' });
  await pass(100);
  expect(reads()).toEqual([1, 1, 0, 0]);

  await tap('Boards', { role: 'tab' });
  await touch('Records');
  await tap('Month', { role: 'tab' });
  await touch('Hall of fame');
  expect(reads()).toEqual([1, 1, 1, 1]);
  await tap('Hall of fame');
  expect(screen.getByRole('heading', { name: 'Hall of fame' })).toBeOnTheScreen();
  expect(reads()).toEqual([1, 1, 1, 1]);
});

test("the schedule's banner is read while coach mode is idle", async () => {
  const phone = await openApp(gym, { person: gym.admin, mode: 'coach' });
  await untilTabsAreReady();
  expect(['/memberships', '/announcements', '/streak'].map((path) => readsOf(phone, path))).toEqual([1, 1, 1]);
  expect(screen.getByRole('tab', { name: 'Classes' })).toBeSelected();
});

test("a card that moves on to another day's class leaves its booking behind", async () => {
  const monday = await gym.addClass('07:00');
  const tuesday = await gym.addClass('07:00', { start: '2027-03-02T07:00:00.000Z' });
  const route = gym.world.routes['POST /classes/:id/bookings'];
  const held = [];
  const handle = (call) => new Promise((resolve) => held.push([call.params.id, () => resolve(route.handle(call))]));
  gym.world.routes['POST /classes/:id/bookings'] = { ...route, handle };
  await openApp(gym);

  await tap('Book');
  await tap('Tuesday 2 March', { role: 'radio' });
  expect(screen.getByRole('button', { name: 'Book' })).not.toBeBusy();
  await tap('Book');
  expect(held.map(([id]) => id)).toEqual([monday.id, tuesday.id]);

  const [[, answerMonday]] = held;
  answerMonday();
  await pass(100);
  expect(screen.getByRole('button', { name: 'Book' })).toBeBusy();
  await tap('Monday 1 March', { role: 'radio' });
  expect(within(screen.getByLabelText('07:00 WOD')).getByText('Booked')).toBeOnTheScreen();
});
