import { DAY_MS } from '@kettlehour/rules/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import App from '../App';
import { createDeviceCache } from '../src/services/deviceCache';
import { createDeviceLogbook } from '../src/services/deviceLogbook';
import { clearAccount } from '../src/stores/account';
import { createGym, openApp, pass, tap } from './support';

const FAILURE = /storage could not be read/;

const everything = async () => AsyncStorage.getMany(await AsyncStorage.getAllKeys());

const cacheRead = async (person, queryKey, dataUpdatedAt = Date.now()) => {
  const queryHash = JSON.stringify(queryKey);
  const key = `cache/${person.id}/${queryHash}`;
  await AsyncStorage.setItem(key, JSON.stringify({ queryKey, queryHash, state: { data: {}, dataUpdatedAt } }));
  return key;
};

/** AsyncStorage, but for the calls that `fails(call, keys)`. */
const storageThat = (fails) => {
  const calls = ['getAllKeys', 'getMany', 'removeMany'].map((call) => [
    call,
    (keys) => (fails(call, keys) ? Promise.reject(new Error(`${call} failed`)) : AsyncStorage[call](keys)),
  ]);
  return { ...AsyncStorage, ...Object.fromEntries(calls) };
};

/** Uses the app, and closes it with no signal. */
const openAndClose = async (gym) => {
  const app = await openApp(gym);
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
    for (const number of numbers) await cacheRead(gym.member, ['class', number]);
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
  const app = await openAndClose(await createGym());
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

test('a value that an iPhone fails to read once, and then calls missing, is not taken for empty', async () => {
  const app = await openAndClose(await createGym());
  const saved = await everything();
  const lost = 'store/device/account';
  const getMany = jest.fn(async (keys) => ({
    ...(await AsyncStorage.getMany(keys)),
    ...(keys.includes(lost) && { [lost]: null }),
  }));
  getMany.mockRejectedValueOnce(new Error('Failed to read storage file.'));
  render(<App services={{ ...app, storage: { ...AsyncStorage, getMany } }} />);
  await tap('Retry');
  expect(await screen.findByText(FAILURE)).toBeOnTheScreen();
  expect(await everything()).toEqual(saved);

  getMany.mockImplementation((keys) => AsyncStorage.getMany(keys));
  await tap('Retry');
  expect(await screen.findByText('March 2027')).toBeOnTheScreen();
});

test('discarding spares what can be read by then', async () => {
  const app = await openAndClose(await createGym());
  const keys = await AsyncStorage.getAllKeys();
  let isBroken = true;
  render(<App services={{ ...app, storage: storageThat((call) => isBroken && call === 'getMany') }} />);
  await tap('Carry on without it');
  isBroken = false;
  await tap('Discard');
  expect(await screen.findByText('March 2027')).toBeOnTheScreen();
  expect(await AsyncStorage.getAllKeys()).toEqual(keys);
});

test('a value that can never be read may be discarded, and the rest stays', async () => {
  const app = await openAndClose(await createGym());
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

test('boards are restored after the schedule, and a read past its 45 days leaves the phone', async () => {
  const ann = { id: 'ann' };
  const kept = [await cacheRead(ann, ['schedule', 'box']), await cacheRead(ann, ['leaderboard', 'class'])];
  await cacheRead(ann, ['leaderboard', 'old'], Date.now() - 46 * DAY_MS);
  const client = new QueryClient();
  const cache = createDeviceCache(client, AsyncStorage, ann.id);
  await cache.restoreFirst();
  expect(client.getQueriesData({})).toEqual([[['schedule', 'box'], {}]]);

  await Promise.all([cache.restoreRest(), pass(1)]);
  expect(client.getQueryData(['leaderboard', 'class'])).toEqual({});
  expect(await AsyncStorage.getAllKeys()).toEqual(kept);
});

test('a board that a screen asks for is restored at once, and never over a newer read', async () => {
  const ann = { id: 'ann' };
  const [asked, fresh] = ['asked', 'fresh'].map((id) => ['leaderboard', id]);
  for (const queryKey of [asked, fresh]) await cacheRead(ann, queryKey, Date.now() - 1);
  const client = new QueryClient();
  const cache = createDeviceCache(client, AsyncStorage, ann.id);
  await cache.restoreFirst();
  const stop = cache.keepSaved();
  client.prefetchQuery({ queryKey: asked, queryFn: () => new Promise(() => {}) });
  client.setQueryData(fresh, 'newer');
  await pass(1);
  stop();
  expect([asked, fresh].map((queryKey) => client.getQueryData(queryKey))).toEqual([{}, 'newer']);
});

test('a role that was lost while the app was closed also takes the reads that are restored late', async () => {
  const gym = await createGym();
  const app = await openAndClose(gym);
  const meKey = `cache/${gym.member.id}/["me"]`;
  await AsyncStorage.setItem(meKey, (await AsyncStorage.getItem(meKey)).replace('"role":"member"', '"role":"coach"'));
  const roster = await cacheRead(gym.member, ['roster', 'class']);
  await app.restoreNetwork();
  onlineManager.setOnline(true);

  render(<App services={app} />);
  await screen.findByText('March 2027');
  await pass(1000);
  expect(await AsyncStorage.getItem(meKey)).toContain('"role":"member"');
  expect(await AsyncStorage.getItem(roster)).toBeNull();
});
