import { LONGEST_RUN_SEC, MODES, MOST_REPS, MOST_TAPS } from './modes.js';
import { phasesOf, plannedSec } from './plan.js';

// A run is a timer and what the athlete did to it, at wall-clock times in epoch milliseconds. All else is derived
// from those and the time now, so nothing depends on how often, or whether, the app was awake.

export const startRun = (timer, now) => ({
  ...timer,
  startedAt: now,
  pauses: [],
  taps: [],
  reps: 0,
  finishedAt: null,
});

export const isPaused = ({ pauses }) => pauses.some(({ to }) => to === null);

/** Milliseconds on the run's own clock, which counts the lead-in and stands still in a pause. */
export const positionAt = ({ startedAt, pauses }, now) => {
  const paused = pauses.reduce((sum, { from, to }) => sum + Math.max(Math.min(to ?? now, now) - from, 0), 0);
  return Math.max(now - startedAt - paused, 0);
};

const isLastRoundTapped = ({ mode, config, taps }) => mode === 'rft' && taps.length >= config.rounds;

/** The position of the horn. */
export const endOf = (run) => {
  const planned = (run.config.leadIn + (plannedSec(run) ?? LONGEST_RUN_SEC)) * 1000;
  const stoppedAt = isLastRoundTapped(run) ? run.taps[run.taps.length - 1] : run.finishedAt;
  return stoppedAt === null ? planned : Math.min(positionAt(run, stoppedAt), planned);
};

const scoredSec = (run, position) => Math.max(Math.floor(position / 1000) - run.config.leadIn, 0);

/** Seconds for each tapped round. They add up to the clock at the last tap. */
export const splitsOf = (run) =>
  run.taps
    .map((tap) => scoredSec(run, positionAt(run, tap)))
    .map((at, index, all) => Math.max(at - (all[index - 1] ?? 0), 0));

/** What the screen shows. `share` is how much of the ring is filled, from 0 to 1. */
export const runState = (run, now) => {
  const { counter, countsUp } = MODES[run.mode];
  const end = endOf(run);
  const position = run.finishedAt === null ? Math.min(positionAt(run, now), end) : end;
  const elapsedSec = scoredSec(run, position);
  const roundsDone =
    counter === 'intervals'
      ? Math.floor((elapsedSec + run.config.rest) / (run.config.work + run.config.rest))
      : run.taps.length;
  if (position === end) {
    return { phase: 'done', round: roundsDone, roundsDone, elapsedSec, clockSec: elapsedSec, share: 1 };
  }

  const second = Math.floor(position / 1000);
  const { kind, round, from, seconds } = phasesOf(run).find((phase) => second < phase.from + phase.seconds);
  const isRising = countsUp && kind === 'work';
  const clockSec = isRising ? elapsedSec : from + seconds - second;
  return {
    phase: kind,
    round: counter === 'taps' ? roundsDone + 1 : round,
    roundsDone,
    elapsedSec,
    clockSec,
    share: isRising && plannedSec(run) === null ? (clockSec % 60) / 60 : clockSec / seconds,
  };
};

/** The state and the cues change only on whole seconds of the run's clock. */
export const msToNextSecond = (run, now) => 1000 - (positionAt(run, now) % 1000);

// Each action takes a run and the time, and gives the run back unchanged where it does not apply.

export const pause = (run, now) =>
  isPaused(run) || runState(run, now).phase === 'done'
    ? run
    : { ...run, pauses: [...run.pauses, { from: now, to: null }] };

export const resume = (run, now) =>
  isPaused(run) ? { ...run, pauses: run.pauses.map(({ from, to }) => ({ from, to: to ?? now })) } : run;

export const tapRound = (run, now) =>
  MODES[run.mode].counter === 'taps' &&
  runState(run, now).phase === 'work' &&
  !isPaused(run) &&
  run.taps.length < MOST_TAPS
    ? { ...run, taps: [...run.taps, Math.max(now, ...run.taps.slice(-1))] }
    : run;

export const undoRound = (run, now) =>
  runState(run, now).phase === 'done' ? run : { ...run, taps: run.taps.slice(0, -1) };

export const addReps = (run, count) => ({ ...run, reps: Math.min(Math.max(run.reps + count, 0), MOST_REPS) });

export const finish = (run, now) => (run.finishedAt === null ? { ...resume(run, now), finishedAt: now } : run);

/** Takes back a Finish or a last round that was tapped by mistake, as if the clock had never stopped. */
export const reopen = (run) => ({
  ...run,
  taps: isLastRoundTapped(run) ? run.taps.slice(0, -1) : run.taps,
  finishedAt: null,
});
