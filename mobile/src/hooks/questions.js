import { useCallback, useEffect, useId } from 'react';
import { confirm, dismissQuestion, useMessages } from '../stores/messages';

/** A `confirm` whose question closes, as a no, when one of the `facts` behind it changes or the asker unmounts. */
export const useConfirm = (...facts) => {
  const askerId = useId();
  const premise = JSON.stringify(facts);
  useEffect(
    () => () => {
      if (useMessages.getState().question?.askerId === askerId) dismissQuestion();
    },
    [askerId, premise],
  );
  return useCallback((question) => confirm({ ...question, askerId }), [askerId]);
};
