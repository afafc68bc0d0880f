import { SUBJECTS } from '@kettlehour/rules/events';
import { chunksOf } from '@kettlehour/rules/lists';
import { DAY_MS } from '@kettlehour/rules/time';
import { dehydrateQuery, hydrate } from '@tanstack/react-query';
import { createContext } from 'react';
import { useAccount } from '../stores/account';
import { listKeys, readKeys, removeUnder } from '../utils/storageKeys';
import { upgrade, versionOf } from '../utils/versions';
import { whenIdle } from '../utils/whenIdle';
import { CACHE_MIGRATIONS } from './cacheMigrations';

const KEPT_MS = 45 * DAY_MS;
const READS_PER_IDLE = 40;

// These make up most of a well-used phone's cache. They wait until the app is idle, or a screen asks for one.
const RESTORED_LATER = [
  SUBJECTS.analytics,
  SUBJECTS.feed,
  SUBJECTS.leaderboard,
  SUBJECTS.month,
  SUBJECTS.people,
  SUBJECTS.roster,
];

/** Holds the signed-in person's `createDeviceCache`. */
export const DeviceCacheContext = createContext(null);

const cachePrefix = (userId) => `cache/${userId}/`;

/** Apart from the cache, all of which is read into memory. */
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

const isKept = ({ state, meta }) =>
  state.data !== undefined && (meta?.keep ?? state.dataUpdatedAt > Date.now() - KEPT_MS);

/** A key per query: Android limits the size of one value, and a change rewrites only its own read. */
export const createDeviceCache = (queryClient, storage, userId) => {
  const prefix = cachePrefix(userId);
  const savedAt = new Map();
  let laterKeys = [];
  let restoringRest;

  const save = ({ query: { queryHash } }) => {
    if (useAccount.getState().userId !== userId) return;
    const key = prefix + queryHash;
    // Not the event's own query, which may have been removed.
    const query = queryClient.getQueryCache().get(queryHash);
    const stamp = query && isKept(query) ? query.state.dataUpdatedAt : undefined;
    if (savedAt.get(key) === stamp) return;
    savedAt.set(key, stamp);
    const saving =
      stamp === undefined ? storage.removeItem(key) : storage.setItem(key, serialize(dehydrateQuery(query)));
    // A full phone still works online.
    saving.catch(() => {});
  };

  const restore = async (keys) => {
    for (const [key, text] of Object.entries(await readKeys(storage, keys))) {
      if (savedAt.has(key)) continue;
      const query = deserialize(text);
      if (query) {
        savedAt.set(key, query.state.dataUpdatedAt);
        hydrate(queryClient, { queries: [query] });
      }
      if (!query || !isKept(query)) storage.removeItem(key).catch(() => {});
    }
  };

  const restoreFirst = async () => {
    const keys = await listKeys(storage, prefix);
    const isLater = (key) => RESTORED_LATER.some((subject) => key.startsWith(`${prefix}["${subject}"`));
    laterKeys = keys.filter(isLater);
    await restore(keys.filter((key) => !isLater(key)));
  };

  const restoreWhileIdle = async () => {
    for (const keys of chunksOf(laterKeys, READS_PER_IDLE)) await whenIdle().then(() => restore(keys));
  };

  const restoreIfAsked = ({ type, query }) => {
    const key = prefix + query.queryHash;
    if (type === 'added' && !savedAt.has(key) && laterKeys.includes(key)) restore([key]);
  };

  /** Saves each change, and erases everything when the sign-in ends, by choice or not. Returns the stop. */
  const keepSaved = () => {
    const stops = [
      queryClient.getQueryCache().subscribe(save),
      queryClient.getQueryCache().subscribe(restoreIfAsked),
      useAccount.subscribe((account) => account.userId !== userId && forgetCache(storage, userId)),
    ];
    return () => stops.forEach((stop) => stop());
  };

  return { restoreFirst, restoreRest: () => (restoringRest ??= restoreWhileIdle()), keepSaved };
};
