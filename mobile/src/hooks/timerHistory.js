import { queryKeys } from '@kettlehour/rules/queryKeys';
import { lastAttemptBefore } from '@kettlehour/rules/timer/attempts';
import { historyOf, isSamePart, newestFirst } from '@kettlehour/rules/timer/history';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { TIMER_WRITE } from '../stores/timerSessions';
import { useUnsynced } from './outbox';
import { usePagedReadAhead, useReadAhead } from './readAhead';
import { usePagedRead, useRead } from './server';
import { useSteady } from './steady';

const KEPT = { keep: true };
const NO_SUMMARY = { totals: [], leaders: [] };

// The summary is kept with the first page, so that the outbox is laid over totals and rows of the same moment.
const readLatest = async (api) => {
  const [page, summary] = await Promise.all([api.timerSessions.page(), api.timerSessions.summary()]);
  return { ...page, summary };
};

const latestRead = () => [queryKeys.latestTimerSessions(), readLatest, { meta: KEPT }];

const olderRead = (mode, options) => [
  queryKeys.olderTimerSessions(mode),
  (api, cursor) => api.timerSessions.page(mode, cursor),
  { meta: KEPT, ...options },
];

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
 * It `isPartial` when there are any such. `entryOf` gives a session's unsynced outbox entry.
 */
export const useTimerHistory = ({ mode, goesBack = false } = {}) => {
  const query = useRead(...latestRead());
  const isPartial = Boolean(query.data?.nextCursor);
  const hasOlder = goesBack && isPartial;
  const older = usePagedRead(...olderRead(mode, { enabled: hasOlder }));
  const unsynced = useUnsyncedFor(query);
  const unsyncedOlder = useUnsyncedFor(older);

  const joined = useMemo(() => {
    const { items = [] } = query.data ?? {};
    if (!hasOlder) return items;
    // The older pages can lag behind, so they first catch up with what the latest read already holds.
    const caughtUp = historyOf({
      stored: older.data ?? [],
      summary: NO_SUMMARY,
      ...changesIn(unsyncedOlder.filter((entry) => !unsynced.includes(entry))),
    });
    return [...items, ...caughtUp.sessions.filter((session) => newestFirst(items[items.length - 1], session) < 0)];
  }, [query.data, older.data, hasOlder, unsynced, unsyncedOlder]);
  const stored = useSteady(joined);
  const summary = query.data?.summary ?? NO_SUMMARY;

  const history = useMemo(() => {
    const unsent = unsynced.filter(({ state }) => state !== 'sent');
    return {
      ...historyOf({ stored, summary, mode, ...changesIn(unsynced) }),
      entryOf: (session) => unsent.find(({ data }) => data.session?.id === session.id || isSamePart(data, session)),
    };
  }, [stored, summary, unsynced, mode]);

  return { ...history, isPartial, query, pages: hasOlder ? older : query };
};

const attemptsRead = (workoutKey) => [
  queryKeys.timerAttempts(workoutKey),
  (api) => api.timerSessions.attempts(workoutKey),
];

const mayLackAttempt = (session, { sessions, isPartial }) =>
  Boolean(session?.workoutKey && isPartial && !lastAttemptBefore(session, sessions));

/** The attempt before a session of that `history`. The server is asked only if it may be among those not loaded. */
export const useLastAttempt = (session, history) => {
  const { sessions } = history;
  const enabled = mayLackAttempt(session, history);
  const { data } = useRead(...attemptsRead(session.workoutKey), { enabled });
  const isNotLoaded = (other) => newestFirst(sessions[sessions.length - 1], other) < 0;
  return lastAttemptBefore(session, enabled && data ? data.items.filter(isNotLoaded) : sessions);
};

/**
 * For the screen that leads to the history, which opens on its newest session and the attempt before that.
 * Gives a function that starts the history's own reads.
 */
export const useHistoryAhead = () => {
  const readAhead = useReadAhead();
  const readPagesAhead = usePagedReadAhead();
  const history = useTimerHistory();
  const [newest] = history.sessions;
  const workoutKey = mayLackAttempt(newest, history) && newest.workoutKey;
  useFocusEffect(
    useCallback(() => {
      if (workoutKey) readAhead(...attemptsRead(workoutKey));
    }, [readAhead, workoutKey]),
  );
  return useCallback(() => {
    readAhead(...latestRead());
    if (history.isPartial) readPagesAhead(...olderRead());
  }, [readAhead, readPagesAhead, history.isPartial]);
};
