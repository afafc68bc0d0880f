import { Refusal, signedOut } from '@kettlehour/rules/refusal';
import { MINUTE_MS } from '@kettlehour/rules/time';
import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { v4 as newId } from 'uuid';
import { isRetryable, noAnswer } from './failures';

const TIMEOUT_MS = 15_000;
const RETRY_WINDOW_MS = 5 * MINUTE_MS;

// A wifi login page or a proxy answers too, but not in our JSON.
const isOurs = ({ status, data }) => status === 204 || (status < 400 ? typeof data === 'object' : data?.error?.code);

/** `account` holds the sign-in: `get()` gives its `userId` and tokens, beside `setTokens(tokens)` and `clear()`. */
export const createClient = (serverUrl, account, adapter) => {
  const http = axios.create({ baseURL: `${serverUrl}/api`, validateStatus: null, adapter });
  const unanswered = new Map();
  let renewal = null;

  const exchange = async ({ method, path, body, params, key }, token) => {
    // Our own timer: on Android, axios reports its timeout as a lost network.
    const stop = new AbortController();
    const timeout = setTimeout(() => stop.abort(), TIMEOUT_MS);
    const headers = { Authorization: token && `Bearer ${token}`, 'Idempotency-Key': key };
    const answer = await http({ method, url: path, data: body, params, headers, signal: stop.signal }).catch(
      () => null,
    );
    clearTimeout(timeout);

    if (!answer && stop.signal.aborted) throw noAnswer('timeout');
    const reached = Boolean(answer && isOurs(answer));
    onlineManager.setOnline(reached);
    if (!reached) throw noAnswer('offline');
    if (answer.status < 400) return answer.data;
    const { code, message, fields } = answer.data.error;
    throw new Refusal(answer.status, code, message, fields);
  };

  const renew = async () => {
    const { refreshToken } = account.get();
    const isStillWanted = () => account.get().refreshToken === refreshToken;
    try {
      const fresh = await exchange({ method: 'POST', path: '/auth/refresh', body: { refreshToken } });
      if (isStillWanted()) await account.setTokens(fresh);
    } catch (error) {
      if (error.status === 401 && isStillWanted()) account.clear();
      throw error;
    } finally {
      renewal = null;
    }
  };

  const renewTokens = () => (renewal ??= renew());

  const asSignedIn = async (call) => {
    const { userId, token } = account.get();
    const requireSamePerson = () => {
      if (account.get().userId !== userId) throw signedOut();
    };
    try {
      return await exchange(call, token).finally(requireSamePerson);
    } catch (error) {
      requireSamePerson();
      if (error.status !== 401 || !userId) throw error;
      if (account.get().token === token) await renewTokens();
      requireSamePerson();
      return exchange(call, account.get().token).finally(requireSamePerson);
    }
  };

  // A write with no answer may have landed, so its repeat carries the same key. Once another write is
  // answered, the same words are a new wish: book, cancel, book.
  const atMostOnce = async (call) => {
    const words = JSON.stringify(call);
    const earlier = unanswered.get(words);
    const key = earlier?.at > Date.now() - RETRY_WINDOW_MS ? earlier.key : newId();
    unanswered.delete(words);
    try {
      const body = await asSignedIn({ ...call, key });
      unanswered.clear();
      return body;
    } catch (error) {
      if (isRetryable(error)) unanswered.set(words, { key, at: Date.now() });
      throw error;
    }
  };

  const request = (call) => {
    if (call.path.startsWith('/auth/')) return exchange(call);
    return call.method === 'GET' || call.key ? asSignedIn(call) : atMostOnce(call);
  };

  return { request, renewTokens };
};
