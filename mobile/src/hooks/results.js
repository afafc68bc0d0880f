import { isSameScore } from '@kettlehour/rules/coaching/roster';
import { SUBJECTS } from '@kettlehour/rules/events';
import { boardFor, withMyNote } from '@kettlehour/rules/leaderboard';
import { showsWith } from '@kettlehour/rules/parts';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { scoreFrom } from '@kettlehour/rules/scores';
import { useMemo } from 'react';
import i18n from '../i18n';
import { MY_BOOKING_SUBJECTS } from '../services/liveUpdates';
import { classGroup, queueWrite } from '../stores/outbox';
import { classTitle } from '../utils/classText';
import { forLogbook } from '../utils/unsyncedEntries';
import { useBoxOf, useMe } from './me';
import { useUnsynced } from './outbox';
import { useRead } from './server';

// A `session` here is a class's `partOf`.

const queue = (session, score, titleKey, call) =>
  queueWrite({
    kind: 'result',
    record: `result/${session.id}`,
    group: classGroup(session.id),
    title: i18n.t(titleKey, { title: classTitle(session) }),
    mends: ({ workoutId }) => showsWith(session, workoutId),
    data: { sessionId: session.id, workoutId: session.workoutId, score, ...forLogbook(session) },
    refreshes: [
      SUBJECTS.leaderboard,
      SUBJECTS.month,
      SUBJECTS.timerSessions,
      queryKeys.progressLog('entries'),
      ...MY_BOOKING_SUBJECTS,
    ],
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
    api.results.remove(session.id, mine.userId, { from: scoreFrom(mine), workoutId: session.workoutId }),
  );

// The main board needs no id, so it loads beside its class.
const partIdOf = (session) => (session?.workoutId === session?.mainId ? undefined : session.workoutId);

/** With no `session`, it is that of the main workout. */
export const leaderboardRead = (sessionId, session) => {
  const partId = partIdOf(session);
  return [
    partId ? queryKeys.partBoard(sessionId, partId) : queryKeys.leaderboard(sessionId),
    (api) => api.results.leaderboard(sessionId, partId),
  ];
};

/**
 * A class's `board`, with my result that is still in the outbox laid over it, and that `unsynced` entry.
 * A refused one stays off the board. `session` may still be loading.
 */
export const useLeaderboard = (sessionId, session) => {
  const { user } = useMe();
  const { leaderboardOptIn: isPublic, division } = useBoxOf(session);
  const workout = session?.workout;
  const partId = partIdOf(session);
  const query = useRead(...leaderboardRead(sessionId, session));
  const unsynced = useUnsynced('result', query)
    .filter(({ data }) => data.sessionId === sessionId && session && showsWith(session, data.workoutId))
    .pop();

  const board = useMemo(() => {
    if (!workout) return query.data;
    // The class, its board and the outbox can each be from before a change of workout.
    const fits = ({ workoutId: id = workout.id, scoreType = workout.scoreType }) =>
      id === workout.id && scoreType === workout.scoreType;
    const stored = query.data?.items.every(fits) ? query.data : undefined;
    if (!unsynced || unsynced.state === 'refused') return stored;
    const { score } = unsynced.data;
    if (!fits({ ...unsynced.data, ...score })) return stored;
    const { note = stored?.mine?.note } = score ?? {};
    if (isSameScore(score, stored?.mine)) return withMyNote(stored, note);
    const others = stored?.items.filter(({ userId }) => userId !== user.id) ?? [];
    const mine = score ? [{ ...score, userId: user.id, athlete: user, isPublic, division }] : [];
    return withMyNote(boardFor(user.id, [...others, ...mine], workout, { hasPodium: !partId }), note);
  }, [query.data, unsynced, workout, partId, user, isPublic, division]);

  return { query, board, unsynced };
};
