import { magnitudeOf } from './progress/units.js';

// A workout plans sets of { reps, percent? }. A score has sets of { reps, load, unit, failed }, where `reps` may be
// null for unknown.

export const LOAD_UNITS = ['kg', 'lb'];
export const MAX_SETS = 30;
export const MAX_SET_REPS = 999;

export const amountOf = ({ load, unit }) => ({ value: load, unit });

/** In kilograms, and 0 for no set. */
export const massOf = (set) => (set ? magnitudeOf(amountOf(set)) : 0);

/** The heaviest good set, and of those the one with most reps. Undefined if all were missed. */
export const topSetOf = (sets) =>
  sets.reduce(
    (top, set) => (!set.failed && (massOf(set) - massOf(top) || set.reps - top.reps) > 0 ? set : top),
    undefined,
  );
