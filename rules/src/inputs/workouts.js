import { z } from 'zod';
import { byDivision } from '../divisions.js';
import { readPlannedSets } from '../plannedSets.js';
import { isScoredBySets } from '../scores.js';
import { SCORE_TYPES } from '../scoreTypes.js';
import { LOAD_UNITS, MAX_SET_REPS } from '../sets.js';
import { blocksInput } from './blocks.js';
import { decimal, duration, id, isBlank, line, oneOf, optional, paragraph, whole } from './fields.js';
import { FIGURES_BY_TYPE, listOfSets, MAX_WORKOUT_SEC } from './figures.js';

/** How each format is mostly scored, the commonest way first. */
export const USUAL_SCORES = {
  for_time: ['time'],
  rft: ['time'],
  amrap: ['rounds_reps', 'reps'],
  emom: ['rounds_reps', 'reps'],
  tabata: ['reps'],
  intervals: ['reps', 'rounds_reps', 'time'],
  strength: ['load', 'reps'],
  untimed: ['none'],
};

const ON_ANY_CLOCK = ['load', 'calories', 'distance', 'hold', 'none'];

/** Every score type that a format allows. */
export const scoreTypesOf = (format) => [
  ...new Set([...USUAL_SCORES[format], ...(format === 'untimed' ? Object.keys(SCORE_TYPES) : ON_ANY_CLOCK)]),
];

export const WORKOUT_FORMATS = Object.keys(USUAL_SCORES);

/** The timer settings that each format has. */
export const CLOCK_FIELDS = {
  for_time: ['capSec'],
  rft: ['rounds', 'capSec'],
  amrap: ['capSec'],
  emom: ['rounds'],
  tabata: ['workSec', 'restSec', 'rounds'],
  intervals: [],
  strength: [],
  untimed: [],
};

export const hasRepsPerRound = ({ format, scoreType }) =>
  scoreType === 'rounds_reps' || (['rft', 'amrap', 'emom'].includes(format) && !ON_ANY_CLOCK.includes(scoreType));

/** Whether it has a movement and sets to write. */
export const isLift = ({ format, scoreType }) => format === 'strength' || isScoredBySets({ scoreType });

const isUnset = (value) => value == null || isBlank(value);

/** A form's two empty thresholds mean no bands. */
const orNoBands = (schema) =>
  optional(
    z.preprocess(
      (bands) => (typeof bands === 'object' && isUnset(bands?.elite) && isUnset(bands?.advanced) ? null : bands),
      schema.nullable(),
    ),
  );

const plannedSet = z.object({ reps: whole(1, MAX_SET_REPS), percent: optional(decimal(1, 200)) }, 'Enter a set');

const MAX_SETS_TEXT = 600;
const SETS_SHAPE = 'Write sets like 5x5, 4x3 at 80% or 5-3-1 at 75-85-95%. Weights and ranges go in the description';

// Text is one field, so what is wrong with any of its sets is told there.
const readSets = (text) => {
  const sets = text.length <= MAX_SETS_TEXT && readPlannedSets(text);
  return sets && sets.every((set) => plannedSet.safeParse(set).success) ? sets : text;
};

const plannedSets = z.preprocess(
  (sets) => (typeof sets === 'string' ? readSets(sets) : sets),
  listOfSets(plannedSet, SETS_SHAPE),
);

const shared = {
  title: line('a title', 80),
  format: oneOf(WORKOUT_FORMATS, 'a format'),
  description: optional(paragraph(2000)),
  capSec: optional(duration(5, MAX_WORKOUT_SEC)),
  rounds: optional(whole(1, 99)),
  workSec: optional(duration(5, 3600)),
  restSec: z.preprocess((seconds) => (seconds === 0 ? null : seconds), optional(duration(5, 3600))).optional(),
  blocks: optional(blocksInput),
  repsPerRound: optional(whole(1, 9999)),
  movementId: optional(id('a movement')),
  sets: optional(plannedSets),
  bandUnit: optional(oneOf(LOAD_UNITS, 'kg or lb')),
};

const bandsFor = (scoreType) => {
  const { better, lowerWins } = SCORE_TYPES[scoreType];
  const { threshold } = FIGURES_BY_TYPE[scoreType];
  if (!threshold) return orNoBands(z.null('A workout with no score has no bands'));
  const isOrdered = ({ elite, advanced }) => (lowerWins ? elite < advanced : elite > advanced);
  return orNoBands(
    z
      .object({ elite: threshold, advanced: threshold }, 'Enter both bands')
      .refine(isOrdered, { path: ['elite'], error: `Elite must be ${better} than Advanced` }),
  );
};

const divisionBandsFor = (scoreType) =>
  optional(
    z
      .strictObject(
        byDivision(() => bandsFor(scoreType)),
        'Send the bands of women, men or both',
      )
      .transform((sent) =>
        Object.values(sent).some(Boolean) ? byDivision((division) => sent[division] ?? null) : null,
      ),
  );

const workoutOfType = (scoreType) =>
  z.object({
    ...shared,
    scoreType: z.literal(scoreType),
    bands: bandsFor(scoreType),
    divisionBands: divisionBandsFor(scoreType),
  });

export const workoutInput = z
  .discriminatedUnion('scoreType', Object.keys(SCORE_TYPES).map(workoutOfType), 'Choose a score type')
  .refine(({ format, scoreType }) => scoreTypesOf(format).includes(scoreType), {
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
    ...(!isLift(workout) && { movementId: null, sets: null }),
    ...(!isScoredBySets(workout) && { bandUnit: null }),
  };
};

const hasRoundForBands = ({ scoreType, bands, divisionBands, repsPerRound }) =>
  scoreType !== 'rounds_reps' || !(bands || divisionBands) || repsPerRound != null;

/** What the chosen format hides is dropped. */
export const workoutFormInput = z.preprocess(fromForm, workoutInput).refine(hasRoundForBands, {
  path: ['repsPerRound'],
  error: 'Enter the reps in a round, so that scores can be compared with the bands',
});
