import { badInput, Refusal } from '@kettlehour/rules/refusal';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { noAnswer } from '../src/api/failures';
import { syncOutbox } from '../src/services/sync';
import { setAccount, clearAccount, restoreAccount } from '../src/stores/account';
import { queueWrite, useOutbox } from '../src/stores/outbox';

const SERVER_ERROR = new Refusal(500, 'server_error', 'Something went wrong');

const signIn = (id) => setAccount({ token: id, refreshToken: id, user: { id } });
const queue = (record, path) => queueWrite({ kind: 'note', record, call: (api) => api.send({ method: 'PUT', path }) });
const states = () => useOutbox.getState().entries.map(({ request, state }) => `${request.path} ${state}`);

let send;
let stop;
const startSync = () => {
  stop?.();
  stop = syncOutbox({ send }, () => {});
};
const sentPaths = () => send.mock.calls.map(([{ path }]) => path);

beforeEach(async () => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
  await restoreAccount(AsyncStorage);
  signIn('mia');
  send = jest.fn(async () => ({}));
  startSync();
});

test('three 500s are retried under one key', async () => {
  for (let count = 0; count < 3; count += 1) send.mockRejectedValueOnce(SERVER_ERROR);
  queue('a', 'a1');
  await jest.advanceTimersByTimeAsync(7000);
  expect(states()).toEqual(['a1 sent']);
  expect(send).toHaveBeenCalledTimes(4);
  expect(new Set(send.mock.calls.map(([{ key }]) => key)).size).toBe(1);
});

test('a refused entry is kept with its reason, the next one syncs, and a mended one replaces it', async () => {
  send.mockRejectedValueOnce(badInput({ value: 'Enter a number' }));
  queue('a', 'a1');
  queue('b', 'b1');
  await jest.advanceTimersByTimeAsync(0);
  expect(states()).toEqual(['a1 refused', 'b1 sent']);
  expect(useOutbox.getState().entries[0].reason).toBe('Enter a number');
  queue('a', 'a2');
  await jest.advanceTimersByTimeAsync(0);
  expect(states()).toEqual(['b1 sent', 'a2 sent']);
});

test('an entry that keeps failing holds up only its own record', async () => {
  send.mockImplementation(async ({ path }) => path === 'a1' && Promise.reject(SERVER_ERROR));
  queue('a', 'a1');
  queue('a', 'a2');
  queue('b', 'b1');
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(states()).toEqual(['a1 waiting', 'a2 waiting', 'b1 sent']);
  send.mockClear().mockResolvedValue({});
  await jest.advanceTimersByTimeAsync(60_000);
  expect(sentPaths()).toEqual(['a1', 'a2']);
});

test('an entry that keeps failing holds up its whole group', async () => {
  send.mockRejectedValueOnce(SERVER_ERROR);
  for (const path of ['a1', 'b1']) {
    queueWrite({ kind: 'note', record: path, group: 'class', call: (api) => api.send({ method: 'PUT', path }) });
  }
  queue('c', 'c1');
  await jest.advanceTimersByTimeAsync(1000);
  expect(sentPaths()).toEqual(['a1', 'c1', 'a1', 'b1']);
});

test('nothing overtakes an entry that got no answer', async () => {
  send.mockRejectedValueOnce(noAnswer('timeout'));
  queue('a', 'a1');
  queue('b', 'b1');
  await jest.advanceTimersByTimeAsync(1000);
  expect(sentPaths()).toEqual(['a1', 'a1', 'b1']);
});

test('resends back off while reads get through and replies to writes are lost', async () => {
  send.mockImplementation(async () => {
    onlineManager.setOnline(false);
    setTimeout(() => onlineManager.setOnline(true), 300);
    throw noAnswer('offline');
  });
  queue('a', 'a1');
  await jest.advanceTimersByTimeAsync(8000);
  expect(send).toHaveBeenCalledTimes(4);
});

test('a write waits for the record that it comes after, and so do later writes to its own', async () => {
  send.mockRejectedValueOnce(SERVER_ERROR);
  queue('a', 'a1');
  queueWrite({ kind: 'note', record: 'b', after: 'a', call: (api) => api.send({ method: 'PUT', path: 'b1' }) });
  queue('b', 'b2');
  queue('c', 'c1');
  await jest.advanceTimersByTimeAsync(1000);
  expect(sentPaths()).toEqual(['a1', 'c1', 'a1', 'b1', 'b2']);
});

test('the outbox outlives a restart and a forced sign-out, and never syncs as someone else', async () => {
  onlineManager.setOnline(false);
  queue('a', 'a1');
  queue('b', 'b1');
  clearAccount();
  await restoreAccount(AsyncStorage);
  signIn('bo');
  startSync();
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(sentPaths()).toEqual([]);

  signIn('mia');
  startSync();
  await jest.advanceTimersByTimeAsync(0);
  expect(sentPaths()).toEqual(['a1', 'b1']);
});

test("a kind of write that is not listed as the staff's or anyone's cannot be queued", () => {
  expect(() => queueWrite({ kind: 'injuryFlag', record: 'a', call: (api) => api.health() })).toThrow('injuryFlag');
  expect(useOutbox.getState().entries).toEqual([]);
});
