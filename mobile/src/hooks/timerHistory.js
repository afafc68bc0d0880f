import { historyOf, newestFirst } from '@kettlehour/rules/timer/history';
import { useMemo } from 'react';
import { TIMER_WRITE } from '../stores/timerSessions';
import { useUnsynced } from './outbox';
import { usePagedRead } from './server';

const KEPT = { keep: true };
const NOTHING = { items: [], summary: { totals: [], leaders: [] } };

// The summary is kept with the first page, so that the outbox is laid over totals and rows of the same moment.
const readPage = async (api, cursor) => {
  const [page, summary] = await Promise.all([
    api.timerSessions.page(undefined, cursor),
    cursor ? undefined : api.timerSessions.summary(),
  ]);
  return { ...page, summary };
};

const withSummary = ({ pages }) => ({ items: pages.flatMap(({ items }) => items), summary: pages[0].summary });

const dataOf = ({ data }) => data;
const isRefused = ({ state }) => state === 'refused';

/**
 * The history of one `mode` or of all, with the outbox laid over it: see `historyOf`. `query` is its first read,
 * `pages` the read that leads further back, and `entryOf` gives a session's unsynced outbox entry.
 */
export const useTimerHistory = (mode) => {
  const query = usePagedRead(['timerSessions', 'all'], readPage, { select: withSummary, meta: KEPT });
  // A mode is filtered on the phone, so it works offline. Its own read only adds what is older than the rest.
  const needsOlder = Boolean(mode) && query.hasNextPage;
  const ofMode = usePagedRead(['timerSessions', 'mode', mode], (api, cursor) => api.timerSessions.page(mode, cursor), {
    enabled: needsOlder,
    meta: KEPT,
  });
  const writes = useUnsynced(TIMER_WRITE, query);
  const results = useUnsynced('result', query);

  const history = useMemo(() => {
    const { items, summary } = query.data ?? NOTHING;
    const isOlder = (session) => needsOlder && newestFirst(items[items.length - 1], session) < 0;
    const unsent = [...writes, ...results].filter(({ state }) => state !== 'sent');
    return {
      ...historyOf({
        stored: [...items, ...(ofMode.data ?? []).filter(isOlder)],
        summary,
        changes: writes.filter((entry) => !isRefused(entry) || entry.data.action !== 'remove').map(dataOf),
        classScores: results.filter((entry) => !isRefused(entry)).map(dataOf),
        mode,
      }),
      entryOf: ({ id, sessionId }) =>
        unsent.find(({ data }) => data.session?.id === id || data.sessionId === sessionId),
    };
  }, [query.data, ofMode.data, needsOlder, writes, results, mode]);

  return { ...history, query, pages: needsOlder ? ofMode : query };
};
