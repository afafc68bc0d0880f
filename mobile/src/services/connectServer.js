import { createApi } from '../api';
import { createClient } from '../api/client';
import { createRealtime } from './realtime';

export const connectServer = (serverUrl) => {
  const { request, renewTokens } = createClient(serverUrl);
  return { serverUrl, api: createApi(request), realtime: createRealtime(serverUrl, renewTokens) };
};
