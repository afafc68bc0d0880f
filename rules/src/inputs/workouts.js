import { z } from 'zod';
import { duration, line, oneOf, optional, paragraph, whole } from './fields.js';

/** The score types that each format allows, its usual one first. */
export const SCORE_TYPES = {
  for_time: ['time'],
  rft: ['time'],
  amrap: ['rounds_reps', 'reps'],
  emom: ['rounds_reps', 'reps'],
  tabata: ['reps'],
};

export const WORKOUT_FORMATS = Object.keys(SCORE_TYPES);

/** The timer settings that each format has. */
export const CLOCK_FIELDS = {
  for_time: ['capSec'],
  rft: ['rounds', 'capSec'],
  amrap: ['capSec'],
  emom: ['rounds'],
  tabata: ['workSec', 'restSec', 'rounds'],
};

export const hasRepsPerRound = ({ format }) => ['rft', 'amrap', 'emom'].includes(format);

const MAX_WORKOUT_SEC = 6 * 3600;

const isUnset = (value) => value == null || (typeof value === 'string' && value.trim() === '');

/** A form's two empty thresholds mean no bands. */
const bandsOf = (threshold, isOrdered, error) =>
  optional(
    z.preprocess(
      (bands) => (typeof bands === 'object' && isUnset(bands?.elite) && isUnset(bands?.advanced) ? null : bands),
      z
        .object({ elite: threshold, advanced: threshold }, 'Enter both bands')
        .refine(isOrdered, { path: ['elite'], error })
        .nullable(),
    ),
  );

const shared = {
  title: line('a title', 80),
  format: oneOf(WORKOUT_FORMATS, 'a format'),
  description: optional(paragraph(2000)),
  capSec: optional(duration(5, MAX_WORKOUT_SEC)),
  rounds: optional(whole(1, 99)),
  workSec: optional(duration(5, 3600)),
  restSec: optional(duration(5, 3600)),
  repsPerRound: optional(whole(1, 9999)),
};

const timed = z.object({
  ...shared,
  scoreType: z.literal('time'),
  bands: bandsOf(
    duration(1, MAX_WORKOUT_SEC),
    ({ elite, advanced }) => elite < advanced,
    'Elite must be faster than Advanced',
  ),
});

const counted = z.object({
  ...shared,
  scoreType: z.enum(['rounds_reps', 'reps']),
  bands: bandsOf(whole(1, 99999), ({ elite, advanced }) => elite > advanced, 'Elite must be more reps than Advanced'),
});

export const workoutInput = z
  .discriminatedUnion('scoreType', [timed, counted], 'Choose a score type')
  .refine(({ format, scoreType }) => SCORE_TYPES[format].includes(scoreType), {
    path: ['scoreType'],
    error: 'Choose a score type that fits the format',
  });

const fromForm = ({ capSec, rounds, workSec, restSec, ...workout }) => {
  const clock = Object.entries({ capSec, rounds, workSec, restSec });
  const { format } = workout;
  return {
    ...workout,
    ...Object.fromEntries(clock.map(([name, text]) => [name, CLOCK_FIELDS[format].includes(name) ? text : null])),
    ...(!hasRepsPerRound(workout) && { repsPerRound: null }),
  };
};

/** What the chosen format hides is dropped. */
export const workoutFormInput = z
  .preprocess(fromForm, workoutInput)
  .refine(({ scoreType, bands, repsPerRound }) => scoreType !== 'rounds_reps' || !bands || repsPerRound != null, {
    path: ['repsPerRound'],
    error: 'Enter the reps in a round, so that scores can be compared with the bands',
  });
