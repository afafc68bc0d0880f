import { keepPlaces, withChanges } from '@kettlehour/rules/coaching/roster';
import { SUBJECTS } from '@kettlehour/rules/events';
import { isMembershipRefusal } from '@kettlehour/rules/memberships';
import { showsWith } from '@kettlehour/rules/parts';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { useFocusEffect } from '@react-navigation/native';
import { replaceEqualDeep, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import i18n from '../i18n';
import { MY_BOOKING_SUBJECTS } from '../services/liveUpdates';
import { refreshQueries } from '../services/refresh';
import { toast } from '../stores/messages';
import { classGroup, queueWrite } from '../stores/outbox';
import { classAtTime } from '../utils/classText';
import { joinWithDots } from '../utils/joinWithDots';
import { formatScore } from '../utils/scoreText';
import { classRead } from './classes';
import { draftRead } from './drafts';
import { useUnsynced } from './outbox';
import { useReadAhead } from './readAhead';
import { ON_EACH_OPENING, useRead, useWrite } from './server';

// Only the roster is read again after each write. The rest can wait until the coach leaves it.
const ROSTER_ALTERS = [...MY_BOOKING_SUBJECTS, SUBJECTS.people, SUBJECTS.analytics, SUBJECTS.admin];

const queueChange = (session, change, { kind, words, mends, call }, formats) =>
  queueWrite({
    kind,
    record: `seat/${session.id}/${change.athlete.id}`,
    group: classGroup(session.id),
    title: i18n.t('coach.roster.queued', {
      name: change.athlete.name,
      change: words,
      title: classAtTime(session, session.timeZone, formats),
    }),
    data: { sessionId: session.id, words, ...change },
    refreshes: [queryKeys.roster(session.id)],
    mends,
    call,
  });

/** Moves a row to `status`. A row with no status is a new walk-in, and has no `id` until that has synced. */
export const queueStatus = (session, { id, athlete, status: from }, { status, addSpot, tentative, owing }, formats) =>
  queueChange(
    session,
    { athlete, status, isWalkIn: !from },
    {
      kind: 'rosterStatus',
      words: i18n.t(`coach.statuses.${status}`),
      call: ({ coaching }) => {
        const guestName = athlete.isNewGuest && athlete.name;
        if (!from) return coaching.addWalkIn(session.id, { userId: athlete.id, guestName, status, addSpot, owing });
        const body = { status, from, addSpot, tentative };
        return id ? coaching.setStatus(id, body) : coaching.setAthleteStatus(session.id, athlete.id, body);
      },
    },
    formats,
  );

/** Posts a row's `score` for a class's `partOf`, or deletes its result when that is null. */
export const queueScore = (part, { athlete, results }, score, formats) => {
  const { id, workoutId, workoutIds, workoutTitle } = part;
  const seen = { workoutId, from: results[workoutId] ?? null };
  return queueChange(
    part,
    { athlete, workoutId, result: score },
    {
      kind: 'rosterResult',
      words: joinWithDots(
        workoutIds.length > 1 && workoutTitle,
        score ? formatScore(score) : i18n.t('coach.scores.deleted'),
      ),
      mends: (data) => showsWith(part, data.workoutId),
      call: (api) =>
        score ? api.coaching.postResult(id, athlete.id, { score, ...seen }) : api.results.remove(id, athlete.id, seen),
    },
    formats,
  );
};

/** A row of `useRoster` with the `result` of one part, whether that `isResultSynced`, and any `refusedScore` change. */
export const rowOfPart = (part, row) => {
  const scoreIn = (writes) => writes.find(({ data }) => data.result && showsWith(part, data.workoutId))?.data;
  const result = row.results[part.workoutId] ?? null;
  return { ...row, result, isResultSynced: !scoreIn(row.waiting), refusedScore: scoreIn(row.refused) };
};

/** An outbox entry that was refused because no membership pays. The coach is asked what to do, so it is no failure. */
export const isUnpaidWalkIn = ({ data, code }) => Boolean(data?.isWalkIn) && isMembershipRefusal(code);

const withWrites = (row, writes) => {
  const inState = (wanted) => writes.filter(({ data, state }) => data.athlete.id === row.userId && state === wanted);
  return { ...row, waiting: inState('waiting'), refused: inState('refused') };
};

/** The `rows` that the `writes` led to, in their places. What has not changed stays the same object. */
const useKeptRows = (rows, writes) => {
  const [kept, setKept] = useState({ from: undefined, rows: [] });
  if (kept.from !== rows) {
    const placed = keepPlaces(kept.rows, rows ?? []).map((row) => withWrites(row, writes));
    setKept({ from: rows, rows: replaceEqualDeep(kept.rows, placed) });
  }
  return kept.rows;
};

const useRefusalToasts = (writes) => {
  const told = useRef(null);
  useEffect(() => {
    const refused = writes.filter((write) => write.state === 'refused' && !isUnpaidWalkIn(write));
    const news = told.current && refused.find(({ id }) => !told.current.includes(id));
    if (news) toast.failure(i18n.t('common.sync.refusedBecause', { reason: news.reason }));
    told.current = refused.map(({ id }) => id);
  }, [writes]);
};

const useRefreshOnLeaving = () => {
  const queryClient = useQueryClient();
  useFocusEffect(useCallback(() => () => void refreshQueries(queryClient, ROSTER_ALTERS), [queryClient]));
};

const rosterRead = (sessionId, options) => [
  queryKeys.roster(sessionId),
  (api) => api.coaching.roster(sessionId),
  { ...ON_EACH_OPENING, ...options },
];

export const useRosterQuery = (sessionId, options) => useRead(...rosterRead(sessionId, options));

/** Gives a function that starts all that a class's roster screen reads. */
export const useRosterAhead = (sessionId) => {
  const readAhead = useReadAhead();
  return () => [rosterRead, classRead, draftRead].forEach((readOf) => readAhead(...readOf(sessionId)));
};

/** Takes a change to a class that needs no question, such as its `capacity`. */
export const useUpdateClass = (sessionId) =>
  useWrite((api, changes) => api.classes.change(sessionId, changes), {
    refreshes: [SUBJECTS.class, SUBJECTS.roster, SUBJECTS.schedule],
  });

/** A class's `rows` with this phone's changes laid over them. Each has its `waiting` and `refused` outbox entries. */
export const useRoster = (sessionId, mainId) => {
  const query = useRosterQuery(sessionId);
  const statuses = useUnsynced('rosterStatus', query);
  const results = useUnsynced('rosterResult', query);
  const writes = useMemo(
    () => [...statuses, ...results].filter(({ data }) => data.sessionId === sessionId),
    [statuses, results, sessionId],
  );
  const current = useMemo(() => {
    // What the phone kept without naming a part is for the main one.
    const changes = writes
      .filter(({ state }) => state !== 'refused')
      .map(({ data }) => ({ workoutId: mainId, ...data }));
    const stored = query.data?.map((row) => ({ results: { [mainId]: row.result }, ...row }));
    return stored && withChanges(stored, changes);
  }, [query.data, writes, mainId]);
  useRefusalToasts(writes);
  useRefreshOnLeaving();
  return { query, rows: useKeptRows(current, writes) };
};
