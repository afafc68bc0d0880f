import { queryKeys } from '@kettlehour/rules/queryKeys';
import { lastAttemptBefore } from '@kettlehour/rules/timer/attempts';
import { historyOf, isSamePart, newestFirst } from '@kettlehour/rules/timer/history';
import { useMemo } from 'react';
import { TIMER_WRITE } from '../stores/timerSessions';
import { useUnsynced } from './outbox';
import { usePagedRead, useRead } from './server';

const KEPT = { keep: true };
const NO_SUMMARY = { totals: [], leaders: [] };

// The summary is kept with the first page, so that the outbox is laid over totals and rows of the same moment.
const readLatest = async (api) => {
  const [page, summary] = await Promise.all([api.timerSessions.page(), api.timerSessions.summary()]);
  return { ...page, summary };
};

const useUnsyncedFor = (query) => {
  const writes = useUnsynced(TIMER_WRITE, query);
  const results = useUnsynced('result', query);
  return useMemo(() => [...writes, ...results], [writes, results]);
};

// A refused session stays in view, to be mended or discarded. A refused delete or class result never happened.
const changesIn = (entries) => {
  const shown = entries.filter(({ state, data }) => state !== 'refused' || ['add', 'edit'].includes(data.action));
  const dataOf = (wanted) => shown.filter(({ kind }) => kind === wanted).map(({ data }) => data);
  return { changes: dataOf(TIMER_WRITE), classScores: dataOf('result') };
};

/**
 * The history of one `mode` or of all, with the outbox laid over it: see `historyOf`. `query` reads the latest
 * sessions, which are filtered on the phone, and `pages` the ones before them, if `goesBack`.
 * `entryOf` gives a session's unsynced outbox entry.
 */
export const useTimerHistory = ({ mode, goesBack = false } = {}) => {
  const query = useRead(queryKeys.latestTimerSessions(), readLatest, { meta: KEPT });
  const hasOlder = goesBack && Boolean(query.data?.nextCursor);
  const older = usePagedRead(
    queryKeys.olderTimerSessions(mode),
    (api, cursor) => api.timerSessions.page(mode, cursor),
    {
      enabled: hasOlder,
      meta: KEPT,
    },
  );
  const unsynced = useUnsyncedFor(query);
  const unsyncedOlder = useUnsyncedFor(older);

  const history = useMemo(() => {
    const { items = [], summary = NO_SUMMARY } = query.data ?? {};
    // The older pages can lag behind, so they first catch up with what the latest read already holds.
    const caughtUp = historyOf({
      stored: older.data ?? [],
      summary: NO_SUMMARY,
      ...changesIn(unsyncedOlder.filter((entry) => !unsynced.includes(entry))),
    });
    const rest = caughtUp.sessions.filter((session) => hasOlder && newestFirst(items[items.length - 1], session) < 0);
    const unsent = unsynced.filter(({ state }) => state !== 'sent');
    return {
      ...historyOf({ stored: [...items, ...rest], summary, mode, ...changesIn(unsynced) }),
      entryOf: (session) => unsent.find(({ data }) => data.session?.id === session.id || isSamePart(data, session)),
    };
  }, [query.data, older.data, hasOlder, unsynced, unsyncedOlder, mode]);

  return { ...history, query, pages: hasOlder ? older : query };
};

/** The attempt before a session of that `history`. The server is asked only if it may be among those not loaded. */
export const useLastAttempt = (session, { sessions, query }) => {
  const { workoutKey } = session;
  const loaded = lastAttemptBefore(session, sessions);
  const enabled = Boolean(workoutKey && !loaded && query.data?.nextCursor);
  const { data } = useRead(queryKeys.timerAttempts(workoutKey), (api) => api.timerSessions.attempts(workoutKey), {
    enabled,
  });
  const isNotLoaded = (other) => newestFirst(sessions[sessions.length - 1], other) < 0;
  return enabled && data ? lastAttemptBefore(session, data.items.filter(isNotLoaded)) : loaded;
};
