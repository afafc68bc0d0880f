import { createApi } from '../api';
import { createClient } from '../api/client';
import { storedAccount } from '../stores/account';
import { inOwnFormats } from './inOwnFormats';
import { createRealtime } from './realtime';

export const connectServer = (serverUrl) => {
  const { request, renewTokens } = createClient(serverUrl, storedAccount);
  return { serverUrl, api: createApi(inOwnFormats(request)), realtime: createRealtime(serverUrl, renewTokens) };
};
