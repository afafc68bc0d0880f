import { oldestFirst } from '@kettlehour/rules/logbook/entries';
import { marksOf } from '@kettlehour/rules/logbook/marks';
import { withMarks } from '@kettlehour/rules/progress/movements';
import { addDays } from '@kettlehour/rules/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { createDeviceLogbook } from '../src/services/deviceLogbook';
import { pageKeysOf } from '../src/services/logbookPages';
import { restoreAccount, useAccount } from '../src/stores/account';

const MOVEMENTS = ['squat', 'press'];

beforeEach(async () => {
  await restoreAccount(AsyncStorage);
  useAccount.setState({ userId: 'ann' });
});

const createStorage = () => {
  const values = new Map();
  const getMany = jest.fn(async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])));
  return { values, getMany, setItem: jest.fn(async (key, value) => void values.set(key, value)) };
};

/** A server with `size` squats, a day apart. `save` with no value deletes. */
const createServer = (size) => {
  const entries = new Map();
  const changes = [];
  const save = ({ arrival, movementId = 'squat', day = arrival, value }) => {
    if (entries.has(arrival)) changes.push({ ...entries.get(arrival), removed: true });
    entries.delete(arrival);
    if (!value) return;
    const date = addDays('2020-01-01', day);
    entries.set(arrival, { id: String(arrival), arrival, movementId, date, kind: '1rm', value, unit: 'kg' });
    changes.push(entries.get(arrival));
  };
  for (let arrival = 1; arrival <= size; arrival += 1) save({ arrival, value: 50 + (arrival % 40) });
  const logbookChanges = async (after) => {
    const version = Math.min(after + 150, changes.length);
    return { items: changes.slice(after, version), version, hasMore: version < changes.length };
  };
  return { entries, save, api: { progress: { logbookChanges } } };
};

const bestIn = (marks) => withMarks({ kinds: ['1rm'] }, marks).best;
const syncAfterLaunch = (storage, { api }, index) => createDeviceLogbook(storage, 'ann').sync(api, index);
const readSection = async (storage, section) =>
  (await createDeviceLogbook(storage, 'ann').load(pageKeysOf(section))).flat().sort(oldestFirst);

test('a new entry reads and writes one page of a long log, and no change none', async () => {
  const [storage, server] = [createStorage(), createServer(1050)];
  const index = await syncAfterLaunch(storage, server);
  jest.clearAllMocks();
  await syncAfterLaunch(storage, server, index);
  server.save({ arrival: 1051, value: 120 });
  const { sections } = await syncAfterLaunch(storage, server, index);

  expect(storage.getMany.mock.calls).toEqual([[['logbook/ann/squat/1001']]]);
  expect(storage.setItem).toHaveBeenCalledTimes(1);
  expect(bestIn(sections.squat.marks)).toMatchObject({ value: 120, beaten: { value: 89 } });
});

test('pages and bests equal the server’s after any changes, also when the app dies before it keeps the index', async () => {
  const change = fc.record({
    arrival: fc.integer({ min: 90, max: 110 }),
    movementId: fc.constantFrom(...MOVEMENTS),
    day: fc.integer({ min: 90, max: 110 }),
    value: fc.option(fc.integer({ min: 80, max: 100 })),
  });
  const rounds = fc.array(fc.tuple(fc.array(change), fc.boolean()), { minLength: 1, maxLength: 5 });
  const isCopied = fc.asyncProperty(rounds, async (steps) => {
    const [storage, server] = [createStorage(), createServer(98)];
    let kept;
    for (const [changes, isKept] of steps) {
      changes.forEach(server.save);
      const index = await syncAfterLaunch(storage, server, kept);
      if (isKept) kept = index;
      for (const name of MOVEMENTS) {
        const wanted = [...server.entries.values()].filter(({ movementId }) => movementId === name).sort(oldestFirst);
        expect(JSON.stringify(await readSection(storage, index.sections[name]))).toBe(JSON.stringify(wanted));
        expect(bestIn(index.sections[name]?.marks ?? [])).toEqual(bestIn(wanted.flatMap(marksOf)));
      }
    }
  });
  await fc.assert(isCopied, { seed: 283, numRuns: 300 });
});

test('a server that went back to a backup, or a page that is lost, starts the copy anew', async () => {
  const [storage, restored] = [createStorage(), createServer(3)];
  const index = await syncAfterLaunch(storage, restored, await syncAfterLaunch(storage, createServer(120)));
  expect(await readSection(storage, index.sections.squat)).toHaveLength(3);

  storage.values.clear();
  const logbook = createDeviceLogbook(storage, 'ann');
  await logbook.load(pageKeysOf(index.sections.squat));
  const { sections } = await logbook.sync(restored.api, index);
  expect(await readSection(storage, sections.squat)).toHaveLength(3);
});

test('nothing is stored for someone who has signed out meanwhile', async () => {
  const storage = createStorage();
  const syncing = syncAfterLaunch(storage, createServer(3));
  useAccount.setState({ userId: null });
  await syncing;
  expect(storage.values.size).toBe(0);
});

test('a long history that arrives at once lets other work in, and gives its bests', async () => {
  const [storage, server] = [createStorage(), createServer(1)];
  const index = await syncAfterLaunch(storage, server);
  for (let arrival = 2; arrival <= 2000; arrival += 1)
    server.save({ arrival, day: -arrival, value: 40 + ((arrival * 7) % 101) });
  let now = 0;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (now += 5));
  const pauses = jest.spyOn(globalThis, 'setTimeout');
  const { sections } = await syncAfterLaunch(storage, server, index);

  expect(pauses.mock.calls.length).toBeGreaterThan(10);
  expect(bestIn(sections.squat.marks)).toEqual(bestIn([...server.entries.values()].flatMap(marksOf)));
  for (const spy of [clock, pauses]) spy.mockRestore();
});
