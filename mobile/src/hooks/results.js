import { isSameScore } from '@kettlehour/rules/coaching/roster';
import { SUBJECTS } from '@kettlehour/rules/events';
import { boardFor } from '@kettlehour/rules/leaderboard';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { scoreFrom } from '@kettlehour/rules/scores';
import { useMemo } from 'react';
import i18n from '../i18n';
import { MY_BOOKING_SUBJECTS } from '../services/liveUpdates';
import { classGroup, queueWrite } from '../stores/outbox';
import { classTitle } from '../utils/classText';
import { useBoxOf, useMe } from './me';
import { useUnsynced } from './outbox';
import { useRead } from './server';

const queue = (session, score, titleKey, call) =>
  queueWrite({
    kind: 'result',
    record: `result/${session.id}`,
    group: classGroup(session.id),
    title: i18n.t(titleKey, { title: classTitle(session) }),
    data: { sessionId: session.id, score },
    refreshes: [SUBJECTS.leaderboard, SUBJECTS.month, SUBJECTS.timerSessions, ...MY_BOOKING_SUBJECTS],
    call,
  });

/** Saves my result for a class through the outbox. */
export const queueResult = (session, score) =>
  queue(session, score, 'results.entry.queued', (api) =>
    api.results.save({ sessionId: session.id, workoutId: session.workoutId, ...score }),
  );

/** Deletes my row of a class's board, unless its score has changed by the time the server hears. */
export const queueResultRemoval = (session, mine) =>
  queue(session, null, 'results.entry.queuedDelete', (api) =>
    api.results.remove(session.id, mine.userId, { from: scoreFrom(mine) }),
  );

/**
 * A class's `board`, with my result that is still in the outbox laid over it, and that `unsynced` entry.
 * A refused one stays off the board. `session` may still be loading.
 */
export const useLeaderboard = (sessionId, session) => {
  const { user } = useMe();
  const isPublic = useBoxOf(session).leaderboardOptIn;
  const query = useRead(queryKeys.leaderboard(sessionId), (api) => api.results.leaderboard(sessionId));
  const unsynced = useUnsynced('result', query)
    .filter(({ data }) => data.sessionId === sessionId)
    .pop();
  const workout = session?.workout;

  const board = useMemo(() => {
    if (!unsynced || unsynced.state === 'refused' || !workout) return query.data;
    const { score } = unsynced.data;
    if (isSameScore(score, query.data?.mine)) return query.data;
    const others = query.data?.items.filter(({ userId }) => userId !== user.id) ?? [];
    const mine = score ? [{ ...score, userId: user.id, athlete: user, isPublic }] : [];
    return boardFor(user.id, [...others, ...mine], workout);
  }, [query.data, unsynced, workout, user, isPublic]);

  return { query, board, unsynced };
};

export const useMyBest = (workoutId) => useRead(queryKeys.myBest(workoutId), (api) => api.results.myBest(workoutId));

export const useBoards = (boxId, date) =>
  useRead(queryKeys.dayBoards(boxId, date), (api) => api.results.boards(boxId, date));
