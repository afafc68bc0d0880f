import { notFound } from '@kettlehour/rules/refusal';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { createApi } from '../src/api';
import { createClient } from '../src/api/client';
import { noAnswer } from '../src/api/failures';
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

test('the first timeout shows Offline, unless a later call was answered', async () => {
  const request = clientOf((config) => (config.url === '/me' ? silence(config) : FINE));
  const slow = request(ME);
  await request(BOOK);
  await timesOut(slow);
  expect(onlineManager.isOnline()).toBe(true);
  await timesOut(request(ME));
  expect(onlineManager.isOnline()).toBe(false);
});

describe('a write whose reply was lost', () => {
  const GRANT = { method: 'POST', path: '/boxes/1/members/ann/memberships', body: { planId: 'pass' } };
  const OVERLAP = { status: 409, data: { error: { code: 'overlap', message: 'You have a class then' } } };

  /** A client whose `call` has landed unanswered. The server stores replies, and each new write makes a record. */
  const afterLosing = async (call, firstReply) => {
    const replies = new Map();
    const request = clientOf((config) => {
      const key = config.headers['Idempotency-Key'];
      if (replies.has(key)) return { ...replies.get(key), headers: { 'idempotent-replayed': 'true' } };
      const made = { status: 200, data: { id: `record-${replies.size + 1}` } };
      replies.set(key, (replies.size === 0 && firstReply) || made);
      return replies.size === 1 ? silence(config) : made;
    });
    await timesOut(request(call));
    return request;
  };

  test('keeps its key through other writes and a long wait, until it is answered', async () => {
    const request = await afterLosing(GRANT);
    await request({ ...GRANT, path: '/boxes/1/members/bo/memberships' });
    await jest.advanceTimersByTimeAsync(20 * 60_000);
    expect(await request(GRANT)).toEqual({ id: 'record-1' });
    expect(await request(GRANT)).toEqual({ id: 'record-3' });
  });

  test.each(['cancel', 'switch'])('is made anew once it was undone: book, %s, book', async (step) => {
    const request = await afterLosing(BOOK);
    await request({ method: 'POST', path: `/bookings/record-1/${step}` });
    expect(await request(BOOK)).toEqual({ id: 'record-3' });
  });

  test.each([
    ['is made anew once someone else has undone it', async () => null, { id: 'record-2' }],
    ['is made anew once its record is gone', () => Promise.reject(notFound('class')), { id: 'record-2' }],
    [
      'answers with its record as it is now',
      async ({ id }) => ({ id, waitPos: null }),
      { id: 'record-1', waitPos: null },
    ],
  ])('%s', async (_name, reread, answer) => {
    const request = await afterLosing({ ...BOOK, reread });
    expect(await request({ ...BOOK, reread })).toEqual(answer);
  });

  test('keeps its key while its record cannot be read again', async () => {
    const reread = jest.fn(async (record) => record).mockRejectedValueOnce(noAnswer('offline'));
    const request = await afterLosing({ ...GRANT, reread });
    await expect(request({ ...GRANT, reread })).rejects.toMatchObject({ code: 'offline' });
    expect(await request({ ...GRANT, reread })).toEqual({ id: 'record-1' });
  });

  test('is judged anew if that reply was a refusal', async () => {
    const request = await afterLosing(BOOK, OVERLAP);
    expect(await request(BOOK)).toEqual({ id: 'record-2' });
  });

  test('is not taken for the same write on the next day', async () => {
    const request = await afterLosing(GRANT);
    await jest.advanceTimersByTimeAsync(24 * 3_600_000);
    expect(await request(GRANT)).toEqual({ id: 'record-2' });
  });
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

describe('an upload', () => {
  const upload = (id, body = {}) => ({
    method: 'POST',
    path: '/imports',
    body,
    file: { id, upload: 'a,b' },
    onProgress: jest.fn(),
  });

  test('goes on for as long as it makes progress, and a minute more', async () => {
    const [server, failed, call] = [jest.fn(silence), jest.fn(), upload(1)];
    clientOf(server)(call).catch(failed);
    for (const progress of [0.3, 0.6, 1]) {
      await jest.advanceTimersByTimeAsync(50_000);
      server.mock.lastCall[0].onUploadProgress({ progress });
    }
    expect([failed.mock.calls, call.onProgress.mock.lastCall]).toEqual([[], [1]]);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(failed.mock.lastCall).toMatchObject([{ code: 'timeout' }]);
  });

  test('of a photo gets as long', async () => {
    const slowly = async ({ onUploadProgress }) => {
      await jest.advanceTimersByTimeAsync(50_000);
      onUploadProgress({ progress: 1 });
      await jest.advanceTimersByTimeAsync(50_000);
      return { status: 200, data: { photoUrl: '/photos/1' } };
    };
    expect(await createApi(clientOf(slowly)).account.setPhoto('jpeg')).toEqual({ photoUrl: '/photos/1' });
  });

  test('keeps its key for the same file only, and has none as a preview', async () => {
    const server = jest.fn(() => Promise.reject(new Error('Network Error')));
    const request = clientOf(server);
    for (const call of [upload(1), upload(1), upload(2), upload(2, { preview: true })])
      await request(call).catch(() => {});
    const [first, repeat, other, preview] = server.mock.calls.map(([{ headers }]) => headers['Idempotency-Key']);
    expect([repeat === first, other === first, preview]).toEqual([true, false, undefined]);
  });
});

test('a CSV file may take as long as it keeps coming, and a wifi login page does not pass for one', async () => {
  const call = { method: 'GET', path: '/boxes/1/exports/results.csv', isCsv: true };
  const slowly = async ({ onDownloadProgress }) => {
    for (let part = 0; part < 3; part += 1) {
      await jest.advanceTimersByTimeAsync(10_000);
      onDownloadProgress({});
    }
    return { status: 200, headers: { 'content-type': 'text/csv; charset=utf-8' }, data: 'Name\r\n' };
  };
  expect(await clientOf(slowly)(call)).toBe('Name\r\n');

  const portal = () => ({ status: 200, headers: { 'content-type': 'text/html' }, data: '<p>Sign in' });
  await expect(clientOf(portal)(call)).rejects.toMatchObject({ code: 'offline' });
});
