import { DAY_MS } from '@kettlehour/rules/time';
import { useAccount } from '../stores/account';
import { readUnder, removeUnder } from '../utils/storageKeys';
import { upgrade, versionOf } from '../utils/versions';
import { CACHE_MIGRATIONS } from './cacheMigrations';

const KEPT_MS = 45 * DAY_MS;

const cachePrefix = (userId) => `cache/${userId}/`;

/** Apart from the cache, all of which is read at launch. */
export const logbookPrefix = (userId) => `logbook/${userId}/`;

const forgetCache = (storage, userId) =>
  Promise.all([cachePrefix, logbookPrefix].map((prefixOf) => removeUnder(storage, prefixOf(userId))));

const migrationsOf = ({ queryKey: [subject] }) => CACHE_MIGRATIONS[subject] ?? [];

const serialize = (query) => {
  const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true };
  return JSON.stringify({ ...query, state, version: versionOf(migrationsOf(query)) });
};

/** Null for a read that cannot be brought into today's shape. The server still has it. */
const deserialize = (text) => {
  try {
    const { version = 1, ...query } = JSON.parse(text);
    const data = upgrade(query.state.data, version, migrationsOf(query), query.queryKey);
    return data === undefined ? null : { ...query, state: { ...query.state, data } };
  } catch {
    return null;
  }
};

/** A key per query: Android limits the size of one value, and a change rewrites only its own read. */
export const cacheOnDevice = (storage, userId) => {
  const prefix = cachePrefix(userId);
  let savedAt = new Map();
  const stamps = (queries) => new Map(queries.map(({ queryHash, state }) => [queryHash, state.dataUpdatedAt]));

  const persister = {
    restoreClient: async () => {
      const saved = Object.entries(await readUnder(storage, prefix)).map(([key, text]) => [key, deserialize(text)]);
      // The library erases the whole cache if this function throws.
      await Promise.allSettled(saved.map(([key, query]) => query || storage.removeItem(key)));
      const queries = saved.flatMap(([, query]) => query ?? []);
      savedAt = stamps(queries);
      return { timestamp: Date.now(), buster: '', clientState: { queries, mutations: [] } };
    },
    persistClient: async ({ clientState: { queries } }) => {
      if (useAccount.getState().userId !== userId) return;
      const before = savedAt;
      savedAt = stamps(queries);
      const saves = queries
        .filter(({ queryHash }) => before.get(queryHash) !== savedAt.get(queryHash))
        .map((query) => storage.setItem(prefix + query.queryHash, serialize(query)));
      const dropped = [...before.keys()].filter((hash) => !savedAt.has(hash));
      await Promise.all([...saves, ...dropped.map((hash) => storage.removeItem(prefix + hash))]);
    },
    removeClient: () => forgetCache(storage, userId),
  };

  const shouldDehydrateQuery = ({ state, meta }) =>
    state.data !== undefined && (meta?.keep ?? state.dataUpdatedAt > Date.now() - KEPT_MS);

  return { persister, dehydrateOptions: { shouldDehydrateQuery } };
};

/** Erases the person's reads when their sign-in ends, by their own choice or not. Returns the stop. */
export const forgetCacheAtSignOut = (storage, userId) =>
  useAccount.subscribe((account) => account.userId !== userId && forgetCache(storage, userId));
