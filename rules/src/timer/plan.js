import { sumOf } from '../lists.js';
import { LONGEST_RUN_SEC, MODES, scoreTypeOfTimer } from './modes.js';

// A plan is blocks in order, each { rounds, steps }. A step is { kind, sec, name }, where `kind` is work or rest and
// a null `sec` makes it open: it lasts until the athlete taps.

export const PLAN_LIMITS = { blocks: 20, stepsInBlock: 20, steps: 500, seconds: LONGEST_RUN_SEC, name: 40 };

export const isOpenStep = ({ sec }) => sec === null;
export const isWork = ({ kind }) => kind === 'work';

/** The plan of a timer in any mode. */
export const blocksOf = ({ mode, config: { blocks, work, rest, rounds, cap } }) => {
  if (blocks) return blocks;
  if (mode === 'rft') return [{ rounds, steps: [{ kind: 'work', sec: null }] }];
  const steps = [
    { kind: 'work', sec: work || cap || LONGEST_RUN_SEC },
    { kind: 'rest', sec: rest },
  ];
  return [{ rounds: rounds || 1, steps: steps.filter(({ sec }) => sec > 0) }];
};

/** The work, rest and rounds that say the same as these blocks, if any do. */
export const settingsOfPlan = ([{ rounds, steps }, ...others]) => {
  const shape = steps.map(({ kind, sec, name }) => (sec && !name ? kind : 'other')).join();
  const isPlain = others.length === 0 && (shape === 'work' || shape === 'work,rest');
  return isPlain ? { work: steps[0].sec, rest: steps[1]?.sec ?? 0, rounds } : null;
};

/** A block of rest alone is a `break`. Blocks and breaks are each numbered among their own `unit`. */
export const placeOfBlock = (blocks, index) => {
  const units = blocks.map(({ steps }) => (steps.some(isWork) ? 'block' : 'break'));
  const unit = units[index];
  const countTo = (end) => units.slice(0, end).filter((each) => each === unit).length;
  return { unit, number: countTo(index + 1), count: countTo(units.length) };
};

const sumOver = (blocks, valueOf) => sumOf(blocks, ({ rounds, steps }) => rounds * sumOf(steps, valueOf));

export const stepCount = (blocks) => sumOver(blocks, () => 1);
export const openStepCount = (blocks) => sumOver(blocks, (step) => (isOpenStep(step) ? 1 : 0));
export const timedSec = (blocks) => sumOver(blocks, ({ sec }) => sec ?? 0);

/** Seconds from the end of the lead-in to the horn, or null where only the athlete ends it. */
export const plannedSec = (timer) => {
  const blocks = blocksOf(timer);
  return MODES[timer.mode].countsUp || openStepCount(blocks) > 0 ? timer.config.cap : timedSec(blocks);
};

/** Who counts the rounds: the athlete's `taps`, the plan's `intervals`, or nobody. */
export const counterOf = (timer) => {
  const scoreType = scoreTypeOfTimer(timer);
  // Minutes on a machine have no rounds.
  const isOneCountdown = !MODES[timer.mode].countsUp && plannedSec(timer) && stepCount(blocksOf(timer)) === 1;
  if (isOneCountdown && ['calories', 'distance'].includes(scoreType)) return undefined;
  if (timer.mode !== 'intervals') return MODES[timer.mode].counter;
  const isTimedByTaps = scoreType === 'time' && plannedSec(timer) !== null;
  return scoreType === 'rounds_reps' || isTimedByTaps ? 'taps' : 'intervals';
};

/** Whether the athlete enters a count for each round: reps, calories, or the reps left over in an AMRAP. */
export const countsReps = (timer) => {
  const scoreType = scoreTypeOfTimer(timer);
  if (scoreType === 'rounds_reps') return timer.mode === 'intervals';
  return ['reps', 'calories'].includes(scoreType) && counterOf(timer) === 'intervals';
};

/**
 * Every step as it is run, with its `index`, its `block`'s index, and its `round` of that block's `rounds`.
 * `planRound` counts from 0 through all blocks, and a rest belongs to the round whose work it follows.
 * `roundsBefore` is how many rounds have had all their work when the step starts.
 */
export const stepsOf = (timer) => {
  const all = [];
  // Each AMRAP has its own reps left over, also where two share a block.
  const isEachWorkARound = timer.mode === 'intervals' && scoreTypeOfTimer(timer) === 'rounds_reps';
  let planRound = 0;
  let roundsBefore = 0;
  blocksOf(timer).forEach(({ rounds, steps }, block) => {
    const lastWork = steps.map(isWork).lastIndexOf(true);
    for (let round = 1; round <= rounds; round += 1) {
      for (const [place, step] of steps.entries()) {
        const endsRound = isEachWorkARound ? isWork(step) : place === lastWork;
        if (isWork(step)) planRound = roundsBefore;
        all.push({ index: all.length, block, round, rounds, planRound, roundsBefore, endsRound, ...step });
        if (endsRound) roundsBefore += 1;
      }
    }
  });
  // Rounds that end on a tap have rests only between them.
  const [beforeLast, last] = all.slice(-2);
  return last && !isWork(last) && isWork(beforeLast) && isOpenStep(beforeLast) ? all.slice(0, -1) : all;
};

/** The steps, after the lead-in if there is one. */
export const phasesOf = (timer) => {
  const steps = stepsOf(timer);
  const leadIn = { ...steps[0], kind: 'lead_in', sec: timer.config.leadIn, name: null, index: -1, endsRound: false };
  return leadIn.sec > 0 ? [leadIn, ...steps] : steps;
};
