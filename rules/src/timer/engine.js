import { sumOf } from '../lists.js';
import { MODES, MOST_REPS, MOST_TAPS } from './modes.js';
import { counterOf, isOpenStep, isWork } from './plan.js';
import { countUpTo, oncePerRun, positionAt, timelineOf } from './timeline.js';

// A run is a timer and what the athlete did to it, at wall-clock times in epoch milliseconds. All else is derived
// from those and the time now, so nothing depends on how often, or whether, the app was awake.

export const startRun = (timer, now) => ({
  ...timer,
  startedAt: now,
  pauses: [],
  taps: [],
  roundReps: [],
  finishedAt: null,
});

export const isPaused = ({ pauses }) => pauses.some(({ to }) => to === null);

/** Seconds for each tapped round or open step. */
export const splitsOf = (run) => timelineOf(run).splits.map(({ sec }) => sec);

export const repsOf = ({ roundReps }) => sumOf(roundReps);

// An RFT's open steps are its rounds. Before an AMRAP in Intervals, one is a buy-in.
const tappedRounds = oncePerRun(
  (run) => timelineOf(run).splits.filter(({ step }) => run.mode === 'rft' || !isOpenStep(step)).length,
);

const counterOfRun = oncePerRun(counterOf);

const placeOf = (run, now) => {
  const { phases, end } = timelineOf(run);
  const position = run.finishedAt === null ? Math.min(positionAt(run, now), end) : end;
  const started = countUpTo(phases, 'from', position);
  return { position, end, step: phases[started - 1], next: phases[started] };
};

const clockOf = (run, step, position, elapsedSec) => {
  const rising = (clockSec, cap) => ({ clockSec, share: cap ? clockSec / cap : (clockSec % 60) / 60 });
  if (MODES[run.mode].countsUp && isWork(step)) return rising(elapsedSec, run.config.cap);
  const spentSec = Math.floor((position - step.from) / 1000);
  return isOpenStep(step) ? rising(spentSec) : { clockSec: step.sec - spentSec, share: 1 - spentSec / step.sec };
};

/** What the screen shows: the `step` in hand, the `next` if any, and the `share` of the ring, from 0 to 1. */
export const runState = (run, now) => {
  const { position, end, step, next } = placeOf(run, now);
  const elapsedSec = Math.max(Math.floor(position / 1000) - run.config.leadIn, 0);
  const roundsDone =
    counterOfRun(run) === 'intervals'
      ? step.roundsBefore + (step.endsRound && position >= step.to ? 1 : 0)
      : tappedRounds(run);
  const state = { step, next, roundsDone, elapsedSec };
  if (position === end) return { ...state, phase: 'done', round: roundsDone, clockSec: elapsedSec, share: 1 };

  const round = MODES[run.mode].counter === 'taps' ? roundsDone + 1 : step.round;
  return { ...state, phase: step.kind, round, ...clockOf(run, step, position, elapsedSec) };
};

/** The clock and the cues change only on whole seconds of the step in hand, and at the horn. */
export const msToNextSecond = (run, now) => {
  const { position, end, step } = placeOf(run, now);
  return Math.min(1000 - ((position - step.from) % 1000), end - position) || 1000;
};

/** Whether a tap means something in this step. */
export const takesTaps = (run, step) => isOpenStep(step) || (isWork(step) && counterOfRun(run) === 'taps');

/** Taking back an older tap would move every step since. */
export const canUndoIn = (run, step) =>
  timelineOf(run)
    .splits.slice(-1)
    .some((split) => split.step.index >= step.index - 1);

// Each action takes a run and the time, and gives the run back unchanged where it does not apply.

export const pause = (run, now) =>
  isPaused(run) || runState(run, now).phase === 'done'
    ? run
    : { ...run, pauses: [...run.pauses, { from: now, to: null }] };

export const resume = (run, now) =>
  isPaused(run) ? { ...run, pauses: run.pauses.map(({ from, to }) => ({ from, to: to ?? now })) } : run;

export const tapRound = (run, now) => {
  const { phase, step } = runState(run, now);
  return phase !== 'done' && takesTaps(run, step) && !isPaused(run) && run.taps.length < MOST_TAPS
    ? { ...run, taps: [...run.taps, Math.max(now, ...run.taps.slice(-1))] }
    : run;
};

export const undoRound = (run, now) => {
  const { phase, step } = runState(run, now);
  return phase !== 'done' && canUndoIn(run, step) ? { ...run, taps: run.taps.slice(0, -1) } : run;
};

/** Sets the reps or calories of a step's `planRound`. */
export const setReps = (run, planRound, reps) => {
  const length = Math.max(run.roundReps.length, planRound + 1);
  const roundReps = Array.from({ length }, (_, round) => (round === planRound ? 0 : (run.roundReps[round] ?? 0)));
  roundReps[planRound] = Math.min(Math.max(reps, 0), MOST_REPS - repsOf({ roundReps }));
  return { ...run, roundReps };
};

const isInLastOpenWork = (run, now) => {
  const { step } = runState(run, now);
  return run.mode === 'intervals' && isOpenStep(step) && step === timelineOf(run).phases.filter(isWork).pop();
};

/** In the last work of a plan, Finish is as good as the tap that ends it. */
export const finish = (run, now) => {
  if (run.finishedAt !== null) return run;
  const going = resume(run, now);
  return { ...(isInLastOpenWork(going, now) ? tapRound(going, now) : going), finishedAt: now };
};

/** Takes back a Finish or a last step that was tapped by mistake, as if the clock had never stopped. */
export const reopen = (run) => {
  const [last] = timelineOf(run).phases.slice(-1);
  const isTappedOut = isOpenStep(last) && last.to < Infinity;
  return { ...run, taps: isTappedOut ? run.taps.slice(0, -1) : run.taps, finishedAt: null };
};
