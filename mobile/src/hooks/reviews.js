import { SUBJECTS } from '@kettlehour/rules/events';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { useQueryClient } from '@tanstack/react-query';
import { useDismissedPrompts } from '../stores/reviewPrompts';
import { useRead, useWrite } from './server';

export const useMyReview = (sessionId) =>
  useRead(queryKeys.myReview(sessionId), (api) => api.community.myReview(sessionId));

/** Takes a review's fields, or null to delete it. */
export const useSetReview = (sessionId) => {
  const queryClient = useQueryClient();
  return useWrite(
    (api, review) => (review ? api.community.saveReview(sessionId, review) : api.community.removeReview(sessionId)),
    {
      refreshes: [SUBJECTS.reviews],
      onDone: (_answer, review) => queryClient.setQueryData(queryKeys.myReview(sessionId), { review }),
    },
  );
};

/** The class to ask about, if there is one, and the way to `dismiss` the question. */
export const useReviewPrompt = (boxId) => {
  const { data } = useRead(queryKeys.reviewPrompt(boxId), (api) => api.community.reviewPrompt(boxId));
  const dismissedId = useDismissedPrompts((byBox) => byBox[boxId]);
  const session = data?.session?.id === dismissedId ? null : data?.session;
  return { session, dismiss: () => useDismissedPrompts.setState({ [boxId]: session.id }) };
};
