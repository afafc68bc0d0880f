import { Refusal, signedOut } from '@kettlehour/rules/refusal';
import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { atMostOnce } from './atMostOnce';
import { hearOfChange } from './commits';
import { noAnswer } from './failures';

const TIMEOUT_MS = 15_000;
// Counted from an upload's last progress. It covers the wait for the server to read the file.
const UPLOAD_TIMEOUT_MS = 60_000;

const formOf = (fields, file) => {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  form.append('file', file.upload);
  return form;
};

const storesNothing = ({ method, file, body }) => method === 'GET' || (file && body.preview);

// A wifi login page or a proxy answers too, but not in our JSON or CSV.
const isOurs = ({ status, headers, data }, isCsv) => {
  if (status >= 400) return data?.error?.code;
  return isCsv ? /^text\/csv/.test(headers['content-type']) : status === 204 || typeof data === 'object';
};

/** `account` holds the sign-in: `get()` gives its `userId` and tokens, beside `setTokens(tokens)` and `clear(reason)`. */
export const createClient = (serverUrl, account, adapter) => {
  const http = axios.create({ baseURL: `${serverUrl}/api`, validateStatus: null, adapter });
  let lastStarted = 0;
  let lastAnswered = 0;
  let renewal = null;

  const exchange = async ({ method, path, body, params, key, file, onProgress, isCsv }, token) => {
    const number = (lastStarted += 1);
    const data = file ? formOf(body, file) : body;
    const isUpload = data instanceof FormData;
    // Our own timer: on Android, axios reports its timeout as a lost network.
    const stop = new AbortController();
    const startWaiting = () => setTimeout(() => stop.abort(), isUpload ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS);
    let timeout = startWaiting();
    const keepWaiting = ({ progress }) => {
      clearTimeout(timeout);
      timeout = startWaiting();
      onProgress?.(progress ?? 0);
    };
    const content = {
      data,
      ...(isUpload && { onUploadProgress: keepWaiting }),
      ...(isCsv && { onDownloadProgress: keepWaiting }),
    };
    const headers = { Authorization: token && `Bearer ${token}`, 'Idempotency-Key': key };
    const answer = await http({ method, url: path, params, headers, signal: stop.signal, ...content }).catch(
      () => null,
    );
    clearTimeout(timeout);
    if (method !== 'GET') hearOfChange(answer?.headers['commit-mark']);

    if (!answer || !isOurs(answer, isCsv)) {
      // Once a later call has been answered, this one says nothing about the network.
      if (number > lastAnswered) onlineManager.setOnline(false);
      throw noAnswer(stop.signal.aborted ? 'timeout' : 'offline');
    }
    lastAnswered = Math.max(lastAnswered, number);
    onlineManager.setOnline(true);
    if (answer.status < 400) return { body: answer.data, isReplay: Boolean(answer.headers['idempotent-replayed']) };
    const { code, message, fields, phrase } = answer.data.error;
    throw Object.assign(new Refusal(answer.status, code, message, fields), { phrase });
  };

  const renew = async () => {
    const { refreshToken } = account.get();
    const isStillWanted = () => account.get().refreshToken === refreshToken;
    try {
      const fresh = await exchange({ method: 'POST', path: '/auth/refresh', body: { refreshToken } });
      if (isStillWanted()) await account.setTokens(fresh.body);
    } catch (error) {
      if (error.status === 401 && isStillWanted()) account.clear(error.message);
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

  const write = atMostOnce(asSignedIn);

  const send = (call) => {
    if (call.path.startsWith('/auth/')) return exchange(call);
    return storesNothing(call) || call.key ? asSignedIn(call) : write(call);
  };

  return { request: async (call) => (await send(call)).body, renewTokens };
};
