import { runOn } from './libraries';
import { CELLULAR, dropSocket, http, moveTo, NO_NETWORK, OTHER_WIFI, serve, WIFI } from './network';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, within } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry, AppState, Linking } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import Share from 'react-native-share';
import App from '../../App';
import { openScreen } from '../../src/stores/place';
import { createGym, pass, PASSWORD, tap, type } from '../support';

jest.mock('@env', () => ({ SERVER_URL: 'https://box.example' }), { virtual: true });

const register = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [appName, getRoot] = register.mock.lastCall;
const Root = getRoot();

const appWatchers = new Set();
AppState.addEventListener.mockImplementation((_event, watcher) => {
  appWatchers.add(watcher);
  return { remove: () => appWatchers.delete(watcher) };
});

// Far less than any poll or probe waits.
const aMoment = async () => {
  for (let step = 0; step < 6; step += 1) await pass(50);
};

const turnApp = async (state) => {
  AppState.currentState = state;
  await act(async () => appWatchers.forEach((watcher) => watcher(state)));
  await aMoment();
};

const launch = () => {
  render(<Root />);
  return aMoment();
};

/** Unmounting runs clean-ups that a killed app never gets to, so what they store is taken back. */
const kill = async () => {
  const stored = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
  screen.unmount();
  await aMoment();
  await AsyncStorage.clear();
  await AsyncStorage.setMany(stored);
};

const signIn = async ({ email }, ...firstScreen) => {
  await launch();
  await type('E-mail', email);
  await type('Password', PASSWORD);
  await tap('Sign in');
  await aMoment();
  if (firstScreen.length > 0) await act(async () => openScreen(...firstScreen));
  await aMoment();
};

const answer = (call, handle) => (gym.world.routes[call] = { handle });

let gym;

beforeEach(async () => {
  AppState.currentState = 'active';
  gym = await createGym();
  serve(gym);
});

test('it opens on sign-in, calls the server from its settings and has no push gateway', async () => {
  await moveTo(NO_NETWORK);
  await signIn(gym.member);

  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
  expect(appName).toBe('Kettlehour');
  expect(axios.getUri(http.mock.lastCall[0])).toMatch(/^https:\/\/box\.example\/api\//);
  expect(screen.UNSAFE_getByType(App).props.services.push).toBeUndefined();
});

describe('a profile photo', () => {
  const upload = jest.fn(async () => (await gym.world.clientFor(gym.member.token).get('/me')).user);

  beforeEach(async () => {
    answer('PUT /me/photo', upload);
    await signIn(gym.member, 'Profile');
    await tap('Change photo');
  });

  test('denied access says so, leads to the settings and sends nothing', async () => {
    launchCamera.mockResolvedValue({ errorCode: 'permission' });
    await tap('Take a photo');
    expect(screen.getByText('Kettlehour has no access to your photos or camera')).toBeOnTheScreen();

    await tap('Allow');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    expect(upload).not.toHaveBeenCalled();
  });

  test('its sheet outlasts an iPhone’s closing gallery', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///a.jpg', fileName: 'a.jpg', type: 'image/jpg' }] });
    await tap('Choose from gallery');
    await pass(500);
    expect(screen.getByText('Choose from gallery')).toBeOnTheScreen();

    await aMoment();
    expect(screen.queryByText('Choose from gallery')).toBeNull();
    expect(upload).toHaveBeenCalledTimes(1);
  });
});

test.each(['ios', 'android'])('a cancelled share on %s says nothing, unlike a failed one', async (platform) => {
  // A query by role passes over a toast, which is a group of accessible parts.
  const toasts = () => screen.UNSAFE_queryAllByProps({ role: 'alert' }).length;
  answer('GET /me/export', () => ({ profile: { name: 'Mia Tanaka' } }));
  await signIn(gym.member, 'Settings');
  runOn(platform);
  Share.open.mockImplementationOnce(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true };
  });
  await tap(/Export my data/);
  expect(toasts()).toBe(0);

  Share.open.mockRejectedValueOnce(new Error('No space'));
  await tap(/Export my data/);
  expect(toasts()).toBeGreaterThan(0);
  expect(Share.open.mock.calls.map(([{ filenames }]) => filenames[0])).toEqual(
    Array(2).fill('kettlehour-2027-03-01.json'),
  );
});

describe('the schedule stays live', () => {
  const addClass = async (time, name) => {
    await act(() => gym.addClass(time, { type: name }));
    await aMoment();
  };

  beforeEach(() => signIn(gym.member));

  test.each([
    ['mobile data', CELLULAR],
    ['another wifi', OTHER_WIFI],
  ])('from wifi to %s', async (_, network) => {
    await moveTo(network);
    await aMoment();
    await addClass('18:00', 'Barbell Club');

    expect(screen.getByText('Barbell Club')).toBeOnTheScreen();
    expect(screen.queryByText('Offline')).toBeNull();
  });

  test('over a gap between two networks', async () => {
    await moveTo(NO_NETWORK);
    await addClass('18:00', 'Barbell Club');
    expect(screen.getByText('Offline')).toBeOnTheScreen();

    await moveTo(CELLULAR);
    await aMoment();
    await addClass('19:00', 'Gymnastics');
    expect(screen.queryByText('Offline')).toBeNull();
    expect(screen.getAllByText(/^(Barbell Club|Gymnastics)$/)).toHaveLength(2);
  });

  test('on return from the background, where the socket was closed', async () => {
    await turnApp('background');
    await act(async () => void dropSocket());
    await addClass('18:00', 'Barbell Club');
    http.mockClear();
    await pass(60_000);
    expect(http).not.toHaveBeenCalled();

    await turnApp('active');
    expect(screen.getByText('Barbell Club')).toBeOnTheScreen();
    await addClass('19:00', 'Gymnastics');
    expect(screen.getByText('Gymnastics')).toBeOnTheScreen();
  });

  test('by polling, after Android has rebuilt a hidden app’s screen in the same process', async () => {
    await turnApp('background');
    screen.unmount();
    await turnApp('active');
    await launch();
    await act(async () => void dropSocket());
    await addClass('18:00', 'Barbell Club');
    await pass(10_000);
    await aMoment();

    expect(screen.getByText('Barbell Club')).toBeOnTheScreen();
  });
});

test('a kill keeps a coach’s last keystroke and waiting check-in, and each is sent once', async () => {
  const session = await gym.addClass('05:15', { workoutId: (await gym.addWorkout('Fran')).id });
  await gym.member.api.bookings.book(session.id);
  await signIn(gym.admin, 'Roster', { sessionId: session.id }, { mode: 'coach' });
  await moveTo(NO_NETWORK);
  await tap('Check in all');
  await type('Time for Mia Tanaka', '5:07');
  await kill();

  await launch();
  await tap('Resume logging');
  expect(screen.getByLabelText('Time for Mia Tanaka')).toHaveDisplayValue('5:07');
  expect(within(screen.getByLabelText('Mia Tanaka')).getByText(/Checked in/)).toBeOnTheScreen();
  expect(gym.world.bookings).toMatchObject([{ status: 'booked' }]);
  await kill();

  http.mockClear();
  await moveTo(WIFI);
  await launch();
  await pass(20_000);
  const { data } = await gym.admin.api.coaching.draft(session.id);
  expect(data.entries).toMatchObject([{ values: { scoreSec: '5:07' } }]);
  expect(gym.world.bookings).toMatchObject([{ status: 'checked_in' }]);
  const writes = http.mock.calls.filter(([{ method }]) => method !== 'get');
  expect(writes.map(([{ url }]) => url.split('/').at(-1))).toEqual(['status', 'draft']);
});
