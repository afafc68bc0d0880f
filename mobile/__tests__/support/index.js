import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { MONDAY_MORNING } from '../../../test/support/clock';
import App from '../../App';
import { PAUSE_MS } from '../../components/taps/createTapGuard';
import { createApi } from '../../src/api';
import { noAnswer } from '../../src/api/failures';
import { inOwnFormats } from '../../src/services/inOwnFormats';
import { setAccount, restoreAccount, useAccount } from '../../src/stores/account';
import { openScreen, usePlace } from '../../src/stores/place';
import { createRecorders } from './recorders';

export { createGym, PASSWORD } from './gym';

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(MONDAY_MORNING) });
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

// Each step of a chain (store, read, render, next read) needs an act of its own.
const settle = async () => {
  for (let step = 0; step < 4; step += 1) await pass(1);
};

/** Presses a control, after the pause of one that has just appeared. Fails if it stays disabled. */
export const tap = async (name, { role = 'button', within = screen } = {}) => {
  let control = await within.findByRole(role, { name });
  if (control.props.accessibilityState?.disabled) {
    await pass(PAUSE_MS);
    control = await within.findByRole(role, { name, disabled: false });
  }
  fireEvent.press(control);
  await settle();
};

/** What the minutes and seconds boxes of a time hold, as "5:07". */
export const timeShown = (label) =>
  ['minutes', 'seconds'].map((part) => screen.getByLabelText(`${label}, ${part}`).props.value).join(':');

export const type = async (label, text) => {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
};

/**
 * Renders the whole app for `person` (null for nobody). `answers` maps a call such as 'GET /boxes/:id/shoes' to its
 * answer, or to a handler of `{params, query, body}` that may throw. `open` is the [name, params] of a first screen.
 */
export const openApp = async (
  { world, member },
  { person = member, mode = 'member', answers = {}, open, ...handedIn } = {},
) => {
  for (const [call, answer] of Object.entries(answers)) {
    world.routes[call] = { open: true, handle: typeof answer === 'function' ? answer : () => answer };
  }
  const token = () => useAccount.getState().token;
  let isCut = false;
  const request = jest.fn(async (call) => {
    onlineManager.setOnline(!isCut);
    if (isCut) throw noAnswer('offline');
    return world.requestWith(token)(call);
  });
  const realtime = world.realtimeWith(token);
  const services = {
    serverUrl: '',
    api: createApi(inOwnFormats(request)),
    realtime,
    storage: AsyncStorage,
    ...createRecorders(),
    ...handedIn,
  };

  await restoreAccount(AsyncStorage);
  if (person) setAccount({ ...person, user: person });
  usePlace.setState({ mode });
  if (open) openScreen(...open);
  render(<App services={services} />);
  await settle();

  const setCut = async (cut) => {
    isCut = cut;
    await act(async () => (cut ? realtime.disconnect() : realtime.connect()));
    await settle();
  };
  return { ...services, request, cutNetwork: () => setCut(true), restoreNetwork: () => setCut(false) };
};
