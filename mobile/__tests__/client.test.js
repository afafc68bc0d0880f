import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { createClient } from '../src/api/client';
import { setAccount, restoreAccount, storedAccount, useAccount } from '../src/stores/account';

const SIGNED_OUT = { status: 401, data: { error: { code: 'signed_out', message: 'Sign in to continue' } } };
const FRESH = { status: 200, data: { token: 'fresh', refreshToken: 'next' } };
const FINE = { status: 200, data: { fine: true } };
const ME = { method: 'GET', path: '/me' };
const BOOK = { method: 'POST', path: '/classes/1/bookings' };

const silence = ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject));

const clientOf = (server) =>
  createClient('http://server.test', storedAccount, async (config) => server(config)).request;

const withExpiredToken = (refresh) =>
  clientOf((config) => {
    if (config.url === '/auth/refresh') return refresh(config);
    return config.headers.Authorization === 'Bearer fresh' ? FINE : SIGNED_OUT;
  });

beforeEach(async () => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  await restoreAccount(AsyncStorage);
  setAccount({ token: 'stale', refreshToken: 'first', user: { id: 'mia' } });
});

const timesOut = async (answer) => {
  const outcome = expect(answer).rejects.toMatchObject({ code: 'timeout' });
  await jest.advanceTimersByTimeAsync(15_000);
  await outcome;
};

test('five 401s at once make one refresh and five retries', async () => {
  const refresh = jest.fn(() => FRESH);
  const request = withExpiredToken(refresh);
  expect(await Promise.all(Array.from({ length: 5 }, () => request(ME)))).toEqual(Array(5).fill(FINE.data));
  expect(refresh).toHaveBeenCalledTimes(1);
});

test('a lost refresh reply signs nobody out', async () => {
  const request = withExpiredToken(jest.fn(() => FRESH).mockImplementationOnce(silence));
  await timesOut(request(ME));
  expect(useAccount.getState()).toMatchObject({ userId: 'mia', refreshToken: 'first' });
  expect(await request(ME)).toEqual(FINE.data);
});

test('a refused refresh returns to sign-in', async () => {
  await expect(withExpiredToken(() => SIGNED_OUT)(ME)).rejects.toMatchObject({ status: 401 });
  expect(useAccount.getState().userId).toBeNull();
});

test('a write that timed out is repeated under its key, and a later one under a new key', async () => {
  const server = jest.fn(() => FINE).mockImplementationOnce(silence);
  const request = clientOf(server);
  await timesOut(request(BOOK));
  expect(onlineManager.isOnline()).toBe(true);
  await request(BOOK);
  await request(BOOK);
  const [first, retry, later] = server.mock.calls.map(([{ headers }]) => headers['Idempotency-Key']);
  expect(retry).toBe(first);
  expect(later).not.toBe(first);
});

test("a wifi login page counts as offline, not as the server's answer", async () => {
  const request = clientOf(() => ({ status: 200, data: '<html>Accept our terms</html>' }));
  await expect(request(ME)).rejects.toMatchObject({ code: 'offline' });
  expect(onlineManager.isOnline()).toBe(false);
});

test.each([FINE, SIGNED_OUT])(
  'a late reply ($status) is neither shown to the next person nor retried as them',
  async (reply) => {
    const server = jest.fn(() => {
      setAccount({ token: 'other', refreshToken: 'other', user: { id: 'bo' } });
      return reply;
    });
    await expect(clientOf(server)(BOOK)).rejects.toMatchObject({ status: 401 });
    expect(server).toHaveBeenCalledTimes(1);
    expect(useAccount.getState().userId).toBe('bo');
  },
);
