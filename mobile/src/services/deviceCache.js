import { DAY_MS } from '@kettlehour/rules/time';
import { useAccount } from '../stores/account';
import { readKeys, removeKeys } from '../utils/storageKeys';

const KEPT_MS = 45 * DAY_MS;

const cachePrefix = (userId) => `cache/${userId}/`;

/** A key per query: Android limits the size of one value, and a change rewrites only its own read. */
export const cacheOnDevice = (storage, userId) => {
  const prefix = cachePrefix(userId);
  let savedAt = new Map();
  const stamps = (queries) => new Map(queries.map(({ queryHash, state }) => [queryHash, state.dataUpdatedAt]));

  const persister = {
    restoreClient: async () => {
      const queries = Object.values(await readKeys(storage, prefix)).map((text) => JSON.parse(text));
      savedAt = stamps(queries);
      return { timestamp: Date.now(), buster: '', clientState: { queries, mutations: [] } };
    },
    persistClient: async ({ clientState: { queries } }) => {
      if (useAccount.getState().userId !== userId) return;
      const before = savedAt;
      savedAt = stamps(queries);
      const saves = queries
        .filter(({ queryHash }) => before.get(queryHash) !== savedAt.get(queryHash))
        .map((query) => {
          const state = {
            ...query.state,
            status: 'success',
            error: null,
            fetchFailureReason: null,
            isInvalidated: true,
          };
          return storage.setItem(prefix + query.queryHash, JSON.stringify({ ...query, state }));
        });
      const dropped = [...before.keys()].filter((hash) => !savedAt.has(hash));
      await Promise.all([...saves, ...dropped.map((hash) => storage.removeItem(prefix + hash))]);
    },
    removeClient: () => forgetCache(storage, userId),
  };

  const shouldDehydrateQuery = ({ state, meta }) =>
    state.data !== undefined && (meta?.keep ?? state.dataUpdatedAt > Date.now() - KEPT_MS);

  return { persister, dehydrateOptions: { shouldDehydrateQuery } };
};

export const forgetCache = (storage, userId) => removeKeys(storage, cachePrefix(userId));
