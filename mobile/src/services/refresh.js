import { requireSubject } from '@kettlehour/rules/events';

const GATHER_MS = 20;

const refreshKey = async (queryClient, queryKey) => {
  // Invalidating does not restart a first load or a read ahead, and their answers may predate the change.
  const underWay = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined || !query.isActive());
  await Promise.allSettled([queryClient.invalidateQueries({ queryKey }), ...underWay.map(({ promise }) => promise)]);
  await queryClient.invalidateQueries({ predicate: (query) => underWay.includes(query) });
};

const asKey = (subjectOrKey) => {
  const [subject, ...rest] = [subjectOrKey].flat();
  return [requireSubject(subject), ...rest];
};

/** Reads again the queries under these subjects and keys. */
export const refreshQueries = (queryClient, subjectsAndKeys) =>
  Promise.all(subjectsAndKeys.map(asKey).map((queryKey) => refreshKey(queryClient, queryKey)));

export const refreshEverything = (queryClient) => refreshKey(queryClient, []);

/** Stands in for the events while the socket is down. What is only read ahead is left to go stale by its age. */
export const pollQueries = (queryClient) =>
  queryClient.invalidateQueries({ predicate: (query) => query.getObserversCount() > 0 }, { cancelRefetch: false });

/** Marks reads as stale without reading, so that each is read when it next comes into view. */
export const expireEverything = (queryClient) => queryClient.invalidateQueries({ refetchType: 'none' });

/**
 * `add(keys)` refreshes the queries under those keys. The events of one change cost each query one read, and those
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
    if (action?.type === 'fetch' && !action.meta?.fetchMore) waiting.delete(query);
    else if (action && waiting.has(query)) flushSoon();
  });

  return {
    add: (keys) => {
      for (const query of keys.flatMap((queryKey) => cache.findAll({ queryKey }))) waiting.add(query);
      flushSoon();
    },
    stop: () => {
      unsubscribe();
      clearTimeout(timeout);
    },
  };
};
