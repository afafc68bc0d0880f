import { BENCHMARKS } from '../benchmarks.js';
import { searchKey } from '../typed.js';
import { repsOf, runState, splitsOf } from './engine.js';
import { MODES, NO_SETTINGS } from './modes.js';
import { blocksOf } from './plan.js';
import { timelineOf } from './timeline.js';

/** The history's record of a finished run. `date` is the day on the phone. */
export const sessionOf = (run, date) => {
  const { elapsedSec, roundsDone } = runState(run, run.finishedAt);
  return {
    id: run.id,
    mode: run.mode,
    config: run.config,
    at: new Date(run.startedAt).toISOString(),
    date,
    elapsedSec,
    roundsDone,
    repsDone: repsOf(run),
    roundReps: run.roundReps,
    splits: splitsOf(run),
    splitSteps: run.mode === 'intervals' ? timelineOf(run).splits.map(({ step }) => step.index) : [],
    title: run.title ?? null,
    sessionId: run.sessionId ?? null,
    workoutId: run.workoutId ?? null,
    result: null,
  };
};

const MODE_OF_SCORE = { time: 'for_time', load: 'stopwatch', hold: 'stopwatch' };

/** The record of a solo result that was logged with no timer. */
export const sessionOfScore = (result, at) => ({
  mode: MODE_OF_SCORE[result.scoreType] ?? 'amrap',
  config: NO_SETTINGS,
  at,
  elapsedSec: Math.round(result.scoreSec ?? 0),
  roundsDone: result.rounds ?? 0,
  repsDone: 0,
  splits: [],
  title: null,
  sessionId: null,
  result,
});

export const isCapped = ({ mode, config, elapsedSec }) =>
  MODES[mode].scoreType === 'time' && Boolean(config.cap) && elapsedSec >= config.cap;

/** Stopped with rounds to go. Someone who tapped none was not counting. */
export const isCutShort = ({ mode, config, roundsDone }) =>
  mode === 'rft' && roundsDone > 0 && roundsDone < config.rounds;

/** How a session with no class is scored. One that is named after a benchmark knows its reps. */
export const soloWorkoutOf = ({ mode, config, title, result }) => ({
  scoreType: result?.scoreType ?? MODES[mode].scoreType,
  capSec: config.cap,
  repsPerRound: BENCHMARKS.find((known) => known.format === mode && known.title === title)?.repsPerRound,
});

/** The session's own score if it is of the workout's type, or else as much of one as the timer knows. */
export const prefillOf = (session, { scoreType, capSec, repsPerRound }) => {
  const { result, elapsedSec, roundsDone, repsDone } = session;
  if (result?.scoreType === scoreType) return result;
  const reps = repsDone || roundsDone * (repsPerRound ?? 0) || null;
  if (scoreType === 'rounds_reps') return { rounds: roundsDone };
  if (scoreType === 'reps') return { reps };
  if (!isCapped(session) && !isCutShort(session)) return { scoreSec: elapsedSec };
  return capSec ? { capped: true, reps } : {};
};

// A plain clock may time a hold as well as a sprint, so neither longer nor shorter is better.
export const canHaveBest = (mode) => mode !== 'stopwatch' && mode !== 'countdown';

const blockKey = ({ rounds, steps }) => `${rounds}x${steps.map(({ kind, sec }) => `${kind[0]}${sec ?? ''}`).join('')}`;

const workKey = ({ mode, config }) =>
  mode === 'intervals'
    ? blocksOf({ mode, config }).map(blockKey)
    : [config.work, config.rest, config.rounds, mode === 'amrap' ? config.cap : 0];

/** Equal for attempts at one workout: the same name, mode and amount of work. Null where none can be compared. */
export const workoutKeyOf = (session) =>
  session.title && canHaveBest(session.mode)
    ? [session.mode, ...workKey(session), searchKey(session.title)].join('/')
    : null;
