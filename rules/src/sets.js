import { runsOf } from './lists.js';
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

const setText = ({ reps, load, unit, failed }) =>
  `${reps ? `${reps} at ` : ''}${load} ${unit}${failed ? ' missed' : ''}`;

/** "5 × 5 at 100 kg", or "3 at 50 kg, 1 at 60 kg missed". */
export const formatSets = (sets) =>
  runsOf(sets, setText)
    .map((run) => (run.length > 1 ? `${run.length} × ` : '') + setText(run[0]))
    .join(', ');

/**
 * `sets` with another top weight. The lighter sets and the misses stay. A heavier `set` of fewer reps is added instead,
 * since the old set's reps would make a record that nobody lifted.
 */
export const withTopSet = (sets, set) => {
  const top = topSetOf(sets);
  if (!top || (massOf(set) > massOf(top) && set.reps < top.reps)) return [...sets, set].slice(-MAX_SETS);
  return sets
    .map((old) => (!old.failed && massOf(old) === massOf(top) ? { ...old, load: set.load, unit: set.unit } : old))
    .filter((kept) => kept.failed || massOf(kept) <= massOf(set));
};
