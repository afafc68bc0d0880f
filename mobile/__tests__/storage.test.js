import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import App from '../App';
import { createDeviceLogbook } from '../src/services/deviceLogbook';
import { clearAccount } from '../src/stores/account';
import { createGym, openApp, pass, tap } from './support';

const FAILURE = /storage could not be read/;

const everything = async () => AsyncStorage.getMany(await AsyncStorage.getAllKeys());

/** AsyncStorage, but for the calls that `fails(call, keys)`. */
const storageThat = (fails) => {
  const calls = ['getAllKeys', 'getMany', 'removeMany'].map((call) => [
    call,
    (keys) => (fails(call, keys) ? Promise.reject(new Error(`${call} failed`)) : AsyncStorage[call](keys)),
  ]);
  return { ...AsyncStorage, ...Object.fromEntries(calls) };
};

/** Uses the app, and closes it with no signal. */
const openAndClose = async () => {
  const app = await openApp(await createGym());
  await screen.findByText('March 2027');
  await app.cutNetwork();
  screen.unmount();
  return app;
};

describe('with more keys than an older Android takes in one call', () => {
  const storage = storageThat((_call, keys) => keys?.length > 999);
  const numbers = Array.from({ length: 1200 }, (_, number) => number);

  test('the app opens, and signing out clears them all', async () => {
    const gym = await createGym();
    for (const number of numbers) {
      const queryKey = ['class', number];
      const query = { queryKey, queryHash: JSON.stringify(queryKey), state: { data: {}, dataUpdatedAt: Date.now() } };
      await AsyncStorage.setItem(`cache/${gym.member.id}/${query.queryHash}`, JSON.stringify(query));
    }
    const cached = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cache/'));
    await openApp(gym, { storage });
    expect(await screen.findByText('March 2027')).toBeOnTheScreen();
    expect((await cached()).length).toBeGreaterThan(numbers.length);

    act(clearAccount);
    await pass(1);
    expect(await cached()).toEqual([]);
  });

  test("the logbook's pages are read, in few calls", async () => {
    for (const number of numbers) await AsyncStorage.setItem(`logbook/ann/${number}`, `[${number}]`);
    const getMany = jest.fn(storage.getMany);
    expect((await createDeviceLogbook({ getMany }, 'ann').load(numbers)).flat()).toEqual(numbers);
    expect(getMany).toHaveBeenCalledTimes(3);
  });
});

test.each([
  ['the keys', (call) => call === 'getAllKeys'],
  ['the stores', (_call, keys) => keys?.[0].startsWith('store/')],
  ['the cache', (_call, keys) => keys?.[0].startsWith('cache/')],
])('a failed read of %s is told and changes nothing, and Retry opens the app offline', async (_what, fails) => {
  const app = await openAndClose();
  const saved = await everything();
  let isBroken = true;
  render(<App services={{ ...app, storage: storageThat((...call) => isBroken && fails(...call)) }} />);
  await tap('Retry');
  expect(await screen.findByText(FAILURE)).toBeOnTheScreen();
  expect(app.crashReports.record).toHaveBeenCalled();
  expect(await everything()).toEqual(saved);

  isBroken = false;
  await tap('Retry');
  expect(await screen.findByText('March 2027')).toBeOnTheScreen();
  expect(screen.queryByText(FAILURE)).toBeNull();
});

test('a value that can never be read may be discarded, and the rest stays', async () => {
  const app = await openAndClose();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.setItem('store/device/huge', '{}');
  let isRemoved = false;
  const storage = storageThat((call, asked) => {
    isRemoved ||= call === 'removeMany';
    return !isRemoved && asked?.includes('store/device/huge');
  });
  render(<App services={{ ...app, storage }} />);
  await tap('Carry on without it');
  expect(isRemoved).toBe(false);
  await tap('Discard');
  expect(await screen.findByText('March 2027')).toBeOnTheScreen();
  expect(await AsyncStorage.getAllKeys()).toEqual(keys);
});
