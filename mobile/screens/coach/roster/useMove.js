import { needsSpot, resultsOf } from '@kettlehour/rules/coaching/roster';
import { differs } from '@kettlehour/rules/edits';
import { partOf } from '@kettlehour/rules/parts';
import { useState } from 'react';
import { useHasNoAccount } from '../../../src/hooks/people';
import { useConfirm } from '../../../src/hooks/questions';
import { queueScore, queueStatus } from '../../../src/hooks/roster';
import { useFormats } from '../../../src/i18n/formats';
import { formatResults } from '../coachText';
import { moveQuestion } from './moveQuestion';

const hasChanged = (session, before, rows) => {
  const factsOf = (row) => [row.status, row.checkInCancels?.sessionId, formatResults(row, session)];
  return differs(factsOf(before), factsOf(rows.find(({ userId }) => userId === before.userId)));
};

// The spot that was added for a walk-in goes with them, before the class says so.
const losesSpot = ({ hasAddedSpot, status, waiting }) => hasAddedSpot && status === 'cancelled' && waiting.length > 0;

/**
 * Gives `move(row, status, { isAgreed?, owing? })`, which resolves to the id of the queued write, or to false if the row stays.
 * With `isAgreed` the caller has asked already.
 */
const useMove = (session, rows, scoring) => {
  const formats = useFormats();
  const [askedAbout, setAskedAbout] = useState(null);
  const hasNoAccount = useHasNoAccount(session.boxId);
  const capacity = session.capacity - rows.filter(losesSpot).length;
  const isFull = needsSpot(rows, capacity, { status: 'checked_in' });
  const confirm = useConfirm(isFull, Boolean(askedAbout?.status) && hasChanged(session, askedAbout, rows));

  const ask = async (row, question) => {
    setAskedAbout(row);
    const agreed = await confirm(question);
    setAskedAbout(null);
    return agreed;
  };

  const dropScores = (row) => {
    for (const { workout } of resultsOf(row, session)) queueScore(partOf(session, workout.id), row, null, formats);
    const typed = scoring.draft.entries.filter(({ userId, values }) => userId === row.userId && values);
    if (typed.length > 0) scoring.draft.clear(typed);
  };

  return async (row, status, { isAgreed, owing } = {}) => {
    const change = {
      status,
      owing,
      addSpot: needsSpot(rows, capacity, { from: row.status, status }),
      // By the time it arrives, it may cost a booking that the coach was never asked about.
      tentative: status === 'checked_in' && !row.checkInCancels,
    };
    const question =
      !isAgreed && moveQuestion(session, { ...row, noAccount: hasNoAccount(row.athlete.id) }, change, formats);
    if (question && !(await ask(row, question))) return false;
    if (scoring.active?.row.userId === row.athlete.id) scoring.finish();
    if (status === 'cancelled') dropScores(row);
    return queueStatus(session, row, change, formats);
  };
};

export default useMove;
