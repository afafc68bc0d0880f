import { isSameScore, needsSpot } from '@kettlehour/rules/coaching/roster';
import { useState } from 'react';
import { useConfirm } from '../../../src/hooks/questions';
import { queueScore, queueStatus } from '../../../src/hooks/roster';
import { moveQuestion } from './moveQuestion';

const hasChanged = (before, rows) => {
  const { status, result, checkInCancels } = rows.find(({ userId }) => userId === before.userId);
  return (
    status !== before.status ||
    checkInCancels?.sessionId !== before.checkInCancels?.sessionId ||
    (result !== before.result && !isSameScore(result, before.result))
  );
};

// The spot that was added for a walk-in goes with them, before the class says so.
const losesSpot = ({ hasAddedSpot, status, waiting }) => hasAddedSpot && status === 'cancelled' && waiting.length > 0;

/**
 * Gives `move(row, status, { isAgreed?, owing? })`, which resolves to the id of the queued write, or to false if the row stays.
 * With `isAgreed` the caller has asked already.
 */
const useMove = (session, rows, scoring) => {
  const [askedAbout, setAskedAbout] = useState(null);
  const capacity = session.capacity - rows.filter(losesSpot).length;
  const isFull = needsSpot(rows, capacity, { status: 'checked_in' });
  const confirm = useConfirm(isFull, Boolean(askedAbout?.status) && hasChanged(askedAbout, rows));

  const ask = async (row, question) => {
    setAskedAbout(row);
    const agreed = await confirm(question);
    setAskedAbout(null);
    return agreed;
  };

  const dropScores = (row) => {
    if (row.result) queueScore(session, row, null);
    if (scoring.draft.entries.some(({ userId, values }) => userId === row.userId && values))
      scoring.draft.clear([row.userId]);
  };

  return async (row, status, { isAgreed, owing } = {}) => {
    const change = {
      status,
      owing,
      addSpot: needsSpot(rows, capacity, { from: row.status, status }),
      // By the time it arrives, it may cost a booking that the coach was never asked about.
      tentative: status === 'checked_in' && !row.checkInCancels,
    };
    const question = !isAgreed && moveQuestion(session, row, change);
    if (question && !(await ask(row, question))) return false;
    if (scoring.active?.row.userId === row.athlete.id) scoring.finish();
    if (status === 'cancelled') dropScores(row);
    return queueStatus(session, row, change);
  };
};

export default useMove;
