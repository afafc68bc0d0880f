import { z } from 'zod';
import { rounded } from '../progress/units.js';
import { LOAD_UNITS, MAX_SET_REPS, MAX_SETS } from '../sets.js';
import { formatDuration, isAmbiguousNumber } from '../typed.js';
import { decimal, fineDuration, flag, optional, scoreTime, whole } from './fields.js';

// The figures that scores are made of.

export const MAX_WORKOUT_SEC = 6 * 3600;
const MAX_SCORE_SEC = 24 * 3600;

const total = whole(0, 99999);

const roundCount = whole(0, 999);

const clockTime = scoreTime(MAX_SCORE_SEC);

const bandCount = whole(1, 99999);

const bandTime = fineDuration(MAX_WORKOUT_SEC);

const finishTime = (capSec) =>
  clockTime.refine((seconds) => !capSec || seconds <= capSec, {
    error: () => `That is past the ${formatDuration(capSec)} cap. Choose Capped and enter your reps`,
  });

const extraReps = (repsPerRound) =>
  optional(total)
    .transform((reps) => reps ?? 0)
    .refine((reps) => !repsPerRound || reps < repsPerRound, `${repsPerRound} reps make a full round`);

const atCap = (mayBeCapped) => flag().refine(() => mayBeCapped, 'This workout has no time cap, so enter a finish time');

/** Metres have no decimals, so "4,850" and "4.850" can only be thousands. */
export const meters = (min) =>
  z.preprocess(
    (value) => (typeof value === 'string' && isAmbiguousNumber(value) ? value.replace(/[.,]/, '') : value),
    whole(min, 999999),
  );

/** To two decimals. */
export const amount = (min, max) => decimal(min, max).transform((value) => rounded(value, 2));

/** By unit. */
export const LOADS = { kg: amount(0.25, 600), lb: amount(0.5, 1320) };

const anyLoad = amount(0.25, 1320);

export const listOfSets = (set, shape = 'Enter a set') =>
  z.array(set, shape).min(1, 'Enter a set').max(MAX_SETS, `Use at most ${MAX_SETS} sets`);

const setIn = (unit) =>
  z.object({
    reps: optional(whole(0, MAX_SET_REPS)),
    load: LOADS[unit],
    unit: z.literal(unit),
    failed: optional(flag()),
  });

export const liftedSet = z
  .discriminatedUnion('unit', LOAD_UNITS.map(setIn), 'Choose kg or lb')
  // No reps is how some people write a miss.
  .transform(({ reps, load, unit, failed }) => ({ reps: reps || null, load, unit, failed: failed || reps === 0 }));

const liftedSets = listOfSets(liftedSet);

const anyMeters = meters(0);

/** For each of SCORE_TYPES, the schemas of a score's figures, by `input(workout, typed)`, and of a band's `threshold`. */
export const FIGURES_BY_TYPE = {
  time: {
    input: ({ capSec, ignoreCap }, { capped }) =>
      capped ? { capped: atCap(ignoreCap || capSec > 0), reps: total } : { scoreSec: finishTime(capSec) },
    threshold: bandTime,
  },
  rounds_reps: {
    input: ({ repsPerRound }) => ({ rounds: roundCount, reps: extraReps(repsPerRound) }),
    threshold: bandCount,
  },
  reps: { input: () => ({ reps: total }), threshold: bandCount },
  load: { input: () => ({ sets: liftedSets }), threshold: anyLoad },
  calories: { input: () => ({ calories: total }), threshold: bandCount },
  distance: { input: () => ({ meters: anyMeters }), threshold: meters(1) },
  hold: { input: () => ({ scoreSec: clockTime }), threshold: bandTime },
  none: {},
};
