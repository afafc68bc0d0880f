import { requireSubject } from '@kettlehour/rules/events';
import { hearOfChange, includesMark, lastCommit } from '../api/commits';

const GATHER_MS = 20;

/** For each query, the last commit that the phone had heard of when its latest read began. */
const heardBefore = new WeakMap();

const refreshKey = async (queryClient, queryKey, predicate) => {
  // Invalidating does not restart a first load or a read ahead, and their answers may predate the change.
  const underWay = queryClient
    .getQueryCache()
    .findAll({ queryKey, predicate, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined || !query.isActive());
  const reading = queryClient.invalidateQueries({ queryKey, predicate });
  await Promise.allSettled([reading, ...underWay.map(({ promise }) => promise)]);
  await queryClient.invalidateQueries({ predicate: (query) => underWay.includes(query) });
};

const asKey = (subjectOrKey) => {
  const [subject, ...rest] = [subjectOrKey].flat();
  return [requireSubject(subject), ...rest];
};

/** Reads again the queries under these subjects and keys. */
export const refreshQueries = (queryClient, subjectsAndKeys, predicate) =>
  Promise.all(subjectsAndKeys.map(asKey).map((queryKey) => refreshKey(queryClient, queryKey, predicate)));

const isCatchingUp = (query) =>
  query.state.fetchStatus === 'fetching' && lastCommit() && heardBefore.get(query) === lastCommit();

/** The same as a write ends. Its events may have come first, and the reads that they set off are left to finish. */
export const refreshAfterWrite = (queryClient, subjectsAndKeys) =>
  refreshQueries(queryClient, subjectsAndKeys, (query) => !isCatchingUp(query));

/** Changes a cached read. The cache takes that for a fresh one, and its screen would then not catch up on the rest. */
export const patchQuery = (queryClient, queryKey, patch, options) => {
  queryClient.setQueryData(queryKey, patch, options);
  queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
};

export const refreshEverything = (queryClient) => refreshKey(queryClient, []);

/** Stands in for the events while the socket is down. What is only read ahead is left to go stale by its age. */
export const pollQueries = (queryClient) =>
  queryClient.invalidateQueries({ predicate: (query) => query.getObserversCount() > 0 }, { cancelRefetch: false });

/** Marks reads as stale without reading, so that each is read when it next comes into view. */
export const expireEverything = (queryClient) => queryClient.invalidateQueries({ refetchType: 'none' });

/**
 * `add(keys, mark)` refreshes the queries under those keys. The events of one change cost each query one read, and those
 * that come during a read cost one more after it, so a burst never starves a slow link.
 */
export const createRefreshQueue = (queryClient) => {
  const cache = queryClient.getQueryCache();
  const waiting = new Set();
  let timeout;

  const flush = () => {
    timeout = undefined;
    const due = [...waiting].filter(({ state }) => state.fetchStatus === 'idle');
    for (const query of due) waiting.delete(query);
    queryClient.invalidateQueries({ predicate: (query) => due.includes(query) });
  };
  const flushSoon = () => (timeout ??= setTimeout(flush, GATHER_MS));

  const unsubscribe = cache.subscribe(({ query, action }) => {
    // A read that starts after the event already holds its change, unless it only adds a page.
    if (action?.type === 'fetch' && !action.meta?.fetchMore) {
      waiting.delete(query);
      heardBefore.set(query, lastCommit());
    } else if (action && waiting.has(query)) flushSoon();
  });

  return {
    add: (keys, mark) => {
      hearOfChange(mark);
      const queries = keys.flatMap((queryKey) => cache.findAll({ queryKey }));
      for (const query of queries) if (!includesMark(heardBefore.get(query), mark)) waiting.add(query);
      flushSoon();
    },
    stop: () => {
      unsubscribe();
      clearTimeout(timeout);
    },
  };
};
