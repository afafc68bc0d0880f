import { isScoredBySets } from '../scores.js';
import { LOAD_UNITS } from '../sets.js';

/** The rep counts that a lift has a best for. */
const REP_COUNTS = [1, 2, 3, 5, 10];

const lifted = (reps) => ({ scoreType: 'load', units: LOAD_UNITS, reps });

/** What a movement can have a best in: the `units` that it takes, and the score that has it, in which `field`. */
export const KINDS = {
  ...Object.fromEntries(REP_COUNTS.map((reps) => [`${reps}rm`, lifted(reps)])),
  max_weight: lifted(null),
  max_reps: { scoreType: 'reps', units: ['reps'], field: 'reps' },
  time: { scoreType: 'time', units: ['s'], field: 'scoreSec' },
  hold: { scoreType: 'hold', units: ['s'], field: 'scoreSec' },
  distance: { scoreType: 'distance', units: ['m'], field: 'meters' },
  calories: { scoreType: 'calories', units: ['cal'], field: 'calories' },
};

export const ENTRY_KINDS = Object.keys(KINDS);

export const REP_KINDS = ENTRY_KINDS.filter((kind) => KINDS[kind].reps);

/** A movement that offers the 1RM offers every rep count. */
export const offeredAs = (kind) => (KINDS[kind].reps ? '1rm' : kind);

export const MOVEMENT_KINDS = ENTRY_KINDS.filter((kind) => offeredAs(kind) === kind);

/** The highest rep count that a set reaches: a set of 8 is a five. */
export const repKindOf = (reps) => REP_KINDS.filter((kind) => KINDS[kind].reps <= reps).pop() ?? 'max_weight';

export const unitFor = (kind, weightUnit) => (isScoredBySets(KINDS[kind]) ? weightUnit : KINDS[kind].units[0]);
