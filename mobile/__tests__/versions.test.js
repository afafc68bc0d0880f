import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { createDeviceCache } from '../src/services/deviceCache';
import { useAccount } from '../src/stores/account';
import { deviceStore, openStores, useUnreadable } from '../src/stores/keptStore';
import { createGym, openApp, tap } from './support';

jest.mock('../src/services/cacheMigrations', () => ({
  CACHE_MIGRATIONS: {
    shoes: [(sizes) => sizes.map((size) => ({ size })), (pairs, [, boxId]) => ({ boxId, pairs })],
    towels: [() => undefined],
  },
}));

describe('a store', () => {
  const KEY = 'store/device/bar';
  const useBar = deviceStore('bar', { plates: [] }, [
    ({ text }) => ({ kilos: text.split(' ').map(Number) }),
    ({ kilos }) => ({ plates: kilos.map((kg) => ({ kg })) }),
  ]);
  const open = (text) => AsyncStorage.setItem(KEY, text).then(() => openStores(AsyncStorage));
  const plates = [{ kg: 20 }, { kg: 5 }];

  test.each([
    [1, { text: '20 5' }],
    [2, { kilos: [20, 5] }],
    [3, { plates }],
  ])('opens from version %i, and is saved under its own version', async (version, state) => {
    await open(JSON.stringify({ state, version }));
    expect(useBar.getState()).toEqual({ plates });
    await useBar.setState({ plates });
    expect(JSON.parse(await AsyncStorage.getItem(KEY))).toEqual({ state: { plates }, version: 3 });
  });

  test.each([
    ['a newer version saved', '{"state":{"plates":"many"},"version":4}'],
    ['no migration starts from', '{"state":{"text":"20"},"version":0}'],
    ['its migration fails on', '{"state":{},"version":1}'],
    ['was cut short', '{"state":{"pla'],
  ])('that %s is reported and never written over', async (_why, text) => {
    await open(text);
    await useBar.setState({ plates });
    expect(Object.keys(useUnreadable.getState())).toEqual([KEY]);
    expect(await AsyncStorage.getItem(KEY)).toBe(text);
  });
});

test("the app asks for an update rather than empty a newer version's outbox, unless told to", async () => {
  const gym = await createGym();
  const key = `store/${gym.member.id}/outbox`;
  const newer = JSON.stringify({ state: { writes: ['a PR'] }, version: 99 });
  await AsyncStorage.setItem(key, newer);
  const { crashReports } = await openApp(gym);
  expect(screen.getByText('Update Kettlehour')).toBeOnTheScreen();
  expect(crashReports.record).toHaveBeenCalled();

  await tap('Carry on without it');
  expect(await AsyncStorage.getItem(key)).toBe(newer);
  await tap('Discard');
  expect(await screen.findByText('March 2027')).toBeOnTheScreen();
  expect(await AsyncStorage.getItem(key)).toBeNull();
});

test('cached reads are migrated by subject, once, and only those that cannot be are dropped', async () => {
  const save = (queryKey, data, version) => {
    const queryHash = String(queryKey);
    const query = { queryKey, queryHash, state: { data, dataUpdatedAt: Date.now() }, version };
    return AsyncStorage.setItem(`cache/mia/${queryHash}`, JSON.stringify(query));
  };
  await save(['shoes', 'old'], [42]);
  await save(['shoes', 'recent'], [{ size: 38 }], 2);
  await save(['shoes', 'newer'], {}, 4);
  await save(['shoes', 'odd'], null);
  await save(['towels'], [1]);
  await save(['chalk'], null);
  await AsyncStorage.setItem('cache/mia/torn', '{"query');

  const restore = async () => {
    const client = new QueryClient();
    const cache = createDeviceCache(client, AsyncStorage, 'mia');
    await cache.restoreFirst();
    const queries = client.getQueryCache().getAll();
    expect(Object.fromEntries(queries.map(({ queryHash, state }) => [queryHash, state.data]))).toEqual({
      'shoes,old': { boxId: 'old', pairs: [{ size: 42 }] },
      'shoes,recent': { boxId: 'recent', pairs: [{ size: 38 }] },
      chalk: null,
    });
    return { cache, queries };
  };
  const { cache, queries } = await restore();
  expect(await AsyncStorage.getAllKeys()).toHaveLength(3);

  await openStores(AsyncStorage);
  useAccount.setState({ userId: 'mia' });
  const stop = cache.keepSaved();
  for (const query of queries) query.setState({ dataUpdatedAt: Date.now() + 1 });
  stop();
  expect(JSON.parse(await AsyncStorage.getItem('cache/mia/shoes,old')).version).toBe(3);
  await restore();
});
