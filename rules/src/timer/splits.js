import { blocksOf, counterOf, isOpenStep, isWork, stepsOf } from './plan.js';

// The first release's sessions, which a phone may still hold, have no `splitSteps` or `roundReps`.

/** A session's splits as { index, sec, step }. Only those of Intervals have a step. */
const splitsIn = (session) => {
  const { splits, splitSteps = [] } = session;
  const steps = splitSteps.length > 0 ? stepsOf(session) : [];
  return splits.map((sec, index) => ({ index, sec, step: steps[splitSteps[index]] }));
};

export const isWorkSplit = ({ step }) => !step || isWork(step);

export const workSplitSecOf = (session) => splitsIn(session).flatMap((split) => (isWorkSplit(split) ? split.sec : []));

/** Each block of a session's plan, with the `splits` and the `roundReps` that fell in it. */
export const blocksIn = (session) => {
  const { roundReps = [] } = session;
  const splits = splitsIn(session);
  const rounds = stepsOf(session).filter(({ endsRound }) => endsRound);
  return blocksOf(session).map((planned, block) => ({
    ...planned,
    splits: splits.filter(({ step }) => (step?.block ?? 0) === block),
    roundReps: roundReps.filter((_, round) => rounds[round]?.block === block),
  }));
};

/** Whether the split after this one was timed from its tap, within one step. */
export const runsIntoNext = (session, index) => {
  const [split, next] = splitsIn(session).slice(index);
  return Boolean(next) && next.step === split.step;
};

/** The session as if that tap had not been made. */
export const withoutSplit = (session, index) => {
  const { splits, splitSteps = [], roundsDone } = session;
  const { sec, step } = splitsIn(session)[index];
  const mergedInto = runsIntoNext(session, index) ? index + 1 : null;
  const wasRound = !step || (counterOf(session) === 'taps' && !isOpenStep(step));
  const isKept = (_, place) => place !== index;
  return {
    ...session,
    splits: splits.map((own, place) => (place === mergedInto ? own + sec : own)).filter(isKept),
    splitSteps: splitSteps.filter(isKept),
    roundsDone: wasRound ? Math.max(roundsDone - 1, 0) : roundsDone,
  };
};
