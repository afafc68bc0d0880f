import { classEnd } from '@kettlehour/rules/classTimes';
import { SUBJECTS } from '@kettlehour/rules/events';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { dateIn, MINUTE_MS } from '@kettlehour/rules/time';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDismissedPrompts } from '../stores/reviewPrompts';
import { useSchedule } from './classes';
import { useNow } from './clock';
import { useRead, useWrite } from './server';

// The phone's clock may be ahead of the server's, so a read just after a class's end proves nothing.
const CLOCK_SLACK_MS = 3 * MINUTE_MS;

export const useMyReview = (sessionId) =>
  useRead(queryKeys.myReview(sessionId), (api) => api.community.myReview(sessionId));

const useReviewWrite = (sessionId, write) => {
  const queryClient = useQueryClient();
  return useWrite(write, {
    refreshes: [SUBJECTS.reviews],
    onDone: (review) => queryClient.setQueryData(queryKeys.myReview(sessionId), { review: review || null }),
  });
};

/** Takes a review's fields if it `isNew`, or else the changed ones. */
export const useSaveReview = (sessionId, isNew) =>
  useReviewWrite(sessionId, ({ community }, fields) =>
    isNew ? community.saveReview(sessionId, fields) : community.changeReview(sessionId, fields),
  );

export const useRemoveReview = (sessionId) => useReviewWrite(sessionId, (api) => api.community.removeReview(sessionId));

/** No event tells that a class has ended, so the clock makes the prompt stale. */
const useExpirePromptAfterClass = (box) => {
  const queryClient = useQueryClient();
  const now = useNow();
  const { week } = useSchedule(box, dateIn(now, box.timeZone));
  const ends = (week.data ?? []).filter(({ myBooking }) => myBooking?.status === 'checked_in').map(classEnd);
  const lastEnd = Math.max(...ends.filter((end) => end <= now));
  useEffect(() => {
    const predicate = ({ state }) => state.dataUpdatedAt < Math.min(now, lastEnd + CLOCK_SLACK_MS);
    queryClient.invalidateQueries({ queryKey: queryKeys.reviewPrompt(box.id), predicate }, { cancelRefetch: false });
  }, [queryClient, box.id, lastEnd, now]);
};

/** The class to ask about, if there is one, and the way to `dismiss` the question. */
export const useReviewPrompt = (box) => {
  const boxId = box.id;
  useExpirePromptAfterClass(box);
  const { data } = useRead(queryKeys.reviewPrompt(boxId), (api) => api.community.reviewPrompt(boxId));
  const dismissedId = useDismissedPrompts((byBox) => byBox[boxId]);
  const session = data?.session?.id === dismissedId ? null : data?.session;
  return { session, dismiss: () => useDismissedPrompts.setState({ [boxId]: session.id }) };
};
