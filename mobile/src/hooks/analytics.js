import { queryKeys } from '@kettlehour/rules/queryKeys';
import { keepPreviousData } from '@tanstack/react-query';
import { useMe } from './me';
import { notesRead } from './notes';
import { useReadAhead } from './readAhead';
import { ON_EACH_OPENING, useOnline, usePagedRead, useRead } from './server';

const byUser = (visitors) => Object.fromEntries(visitors.map((visitor) => [visitor.userId, visitor]));

/** `{lastVisit, recentVisits}` by user id, for those who came in the last 12 weeks. */
export const useVisitors = () => {
  const { box } = useMe();
  return useRead(queryKeys.visitors(box.id), (api) => api.coaching.visitors(box.id), { select: byUser });
};

const athleteRead = (boxId, userId) => [
  queryKeys.athlete(boxId, userId),
  (api) => api.coaching.athlete(boxId, userId),
  ON_EACH_OPENING,
];

export const useAthlete = (userId) => useRead(...athleteRead(useMe().box.id, userId));

/** Gives a function that starts what an athlete's screen reads. */
export const useAthleteAhead = () => {
  'use memo';
  const { box } = useMe();
  const readAhead = useReadAhead();
  return ({ id }) => [athleteRead, notesRead].forEach((readOf) => readAhead(...readOf(box.id, id)));
};

export const useAnalytics = (whose, weeks) => {
  const { box } = useMe();
  return useRead(queryKeys.analytics(box.id, whose, weeks), (api) => api.coaching.analytics(box.id, { whose, weeks }), {
    // Offline, the last choice's figures would stay under this choice's name.
    placeholderData: useOnline() ? keepPreviousData : undefined,
  });
};

export const useWrittenReviews = (whose) => {
  const { box } = useMe();
  return usePagedRead(queryKeys.writtenReviews(box.id, whose), (api, cursor) =>
    api.coaching.reviews(box.id, { whose, cursor }),
  );
};

export const useClassReviews = (sessionId) =>
  useRead(queryKeys.classReviews(sessionId), (api) => api.coaching.classReviews(sessionId));
