import { BENCHMARKS } from '../benchmarks.js';
import { sumOf } from '../lists.js';
import { isScored } from '../scores.js';
import { searchKey } from '../typed.js';
import { repsOf, runState, splitsOf } from './engine.js';
import { MODES, NO_SETTINGS, scoreTypeOfTimer } from './modes.js';
import { blocksOf, isOpenStep, isWork, stepsOf } from './plan.js';
import { workSplitSecOf } from './splits.js';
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
  roundReps: [],
  splits: [],
  splitSteps: [],
  title: null,
  sessionId: null,
  workoutId: null,
  result,
});

export const isCapped = ({ mode, config, elapsedSec }) =>
  MODES[mode].scoreType === 'time' && Boolean(config.cap) && elapsedSec >= config.cap;

/** The seconds of a plan's separately timed rounds. */
const timedRoundsOf = (session) => (session.mode === 'intervals' ? workSplitSecOf(session) : []);

/** The seconds of fixed work, such as a 1:00 plank after a run, in the finished rounds that a tap times. */
const fixedWorkOf = (session) => {
  const works = stepsOf(session).filter((step) => isWork(step) && step.planRound < session.roundsDone);
  const tappedRounds = new Set(works.filter(isOpenStep).map(({ planRound }) => planRound));
  return works.filter((step) => !isOpenStep(step) && tappedRounds.has(step.planRound)).map(({ sec }) => sec);
};

export const timedSecOf = (session) => sumOf([...timedRoundsOf(session), ...fixedWorkOf(session)]);

/** How many of the `rounds` that end on a tap were `tapped`. */
export const roundsTappedOf = (session) => {
  const { mode, config, roundsDone } = session;
  if (mode === 'rft') return { tapped: roundsDone, rounds: config.rounds };
  const works = mode === 'intervals' && scoreTypeOfTimer(session) === 'time' ? stepsOf(session).filter(isWork) : [];
  return { tapped: timedRoundsOf(session).length, rounds: works.filter(isOpenStep).length || works.length };
};

/** Stopped with rounds to go. Someone who tapped none was not counting. */
export const isCutShort = (session) => {
  const { tapped, rounds } = roundsTappedOf(session);
  return tapped > 0 && tapped < rounds;
};

export const scoreTypeOfSession = (session) => session.result?.scoreType ?? scoreTypeOfTimer(session);

/** How a session with no class is scored. One that is named after a benchmark knows its reps. */
export const soloWorkoutOf = (session) => {
  const { mode, config, title } = session;
  const scoreType = scoreTypeOfSession(session);
  return {
    scoreType: isScored({ scoreType }) ? scoreType : MODES[mode].scoreType,
    capSec: config.cap,
    repsPerRound: BENCHMARKS.find((known) => known.format === mode && known.title === title)?.repsPerRound,
  };
};

const repsIn = ({ repsDone, roundsDone }, { repsPerRound }) => repsDone || roundsDone * (repsPerRound ?? 0) || null;

const PREFILLS = {
  time: (session, workout) => {
    if (isCapped(session) || isCutShort(session)) {
      return workout.capSec ? { capped: true, reps: repsIn(session, workout) } : {};
    }
    return { scoreSec: timedSecOf(session) || session.elapsedSec };
  },
  hold: (session) => {
    const holds = timedRoundsOf(session);
    if (holds.length > 0) return { scoreSec: Math.max(...holds) };
    // Nobody held on through a clock's rounds and rests.
    return stepsOf(session).length === 1 ? { scoreSec: session.elapsedSec } : {};
  },
  rounds_reps: (session, { repsPerRound }) => {
    const { roundsDone, repsDone } = session;
    if (!repsDone || scoreTypeOfTimer(session) !== 'rounds_reps') return { rounds: roundsDone };
    // What is left over from several AMRAPs can make up a round.
    const carried = repsPerRound ? Math.floor(repsDone / repsPerRound) : 0;
    return { rounds: roundsDone + carried, reps: repsPerRound ? repsDone % repsPerRound : repsDone };
  },
  reps: (session, workout) => ({ reps: repsIn(session, workout) }),
  calories: ({ repsDone }) => ({ calories: repsDone || null }),
};

/** The session's own score if it is of the workout's type, or else as much of one as the timer knows. */
export const prefillOf = (session, workout) =>
  session.result?.scoreType === workout.scoreType
    ? session.result
    : (PREFILLS[workout.scoreType]?.(session, workout) ?? {});

// A plain clock's time may be a hold's as well as a sprint's, so neither longer nor shorter is better.
export const canHaveBest = (session) =>
  !['stopwatch', 'countdown'].includes(session.mode) || scoreTypeOfSession(session) !== 'time';

const blockKey = ({ rounds, steps }) => `${rounds}x${steps.map(({ kind, sec }) => `${kind[0]}${sec ?? ''}`).join('')}`;

export const workKey = ({ mode, config }) =>
  mode === 'intervals'
    ? blocksOf({ mode, config }).map(blockKey)
    : [config.work, config.rest, config.rounds, mode === 'amrap' ? config.cap : 0];

/** Equal for attempts at one workout: the same name, mode and amount of work. Null where none can be compared. */
export const workoutKeyOf = (session) =>
  session.title && canHaveBest(session)
    ? [session.mode, ...workKey(session), searchKey(session.title)].join('/')
    : null;
