import { z } from 'zod';
import { scoreFrom } from '../scores.js';
import { impliedType, SCORE_TYPES, SCORED_TYPES } from '../scoreTypes.js';
import { typedSets } from '../setEntry.js';
import { flag, id, oneOf, optional, paragraph } from './fields.js';
import { FIGURES_BY_TYPE } from './figures.js';

const MAX_RESULT_NOTE_LENGTH = 500;

// With no `note` at all, a result keeps the one that it has.
const common = { rx: z.boolean('Choose Rx or scaled'), note: optional(paragraph(MAX_RESULT_NOTE_LENGTH)) };

// Only the fields of the score's type are read, so what a form's hidden fields hold is neither checked nor kept.
const readScore = (typed, workout, context) => {
  const { scoreType } = workout;
  if (typed.scoreType && typed.scoreType !== scoreType) {
    const message = `This workout is scored by ${SCORE_TYPES[scoreType].title.toLowerCase()}. Enter the score again`;
    context.addIssue({ code: 'custom', path: ['scoreType'], message });
  }
  const fields = { ...FIGURES_BY_TYPE[scoreType].input(workout, typed), ...common };
  const { data, error } = z.object(fields).safeParse(typed, { jitless: true });
  for (const { path, message } of error?.issues ?? []) context.addIssue({ code: 'custom', path, message });
  // Rounds as text are a form's hidden field. As a number they were meant, and "18 + 12" must not be kept as 12 reps.
  if (fields.reps && !fields.rounds && typeof typed.rounds === 'number' && typed.rounds > 0) {
    context.addIssue({ code: 'custom', path: ['reps'], message: 'Enter the total reps, with the rounds counted in' });
  }
  return { ...scoreFrom({ scoreType }), ...data };
};

const typedScore = z.looseObject({ scoreType: optional(oneOf(SCORED_TYPES, 'a score type')) }, 'Enter a score');

/** A score and its note for a workout: anything with `scoreType`, and perhaps `capSec`, `repsPerRound` and `ignoreCap`. */
export const scoreInput = (workout) => typedScore.transform((typed, context) => readScore(typed, workout, context));

/** The same from the Result entry page, whose `sets` are a lift as it is being typed. */
export const scoreFormInput = (workout) =>
  z.preprocess((values) => ({ ...values, sets: typedSets(values.sets) }), scoreInput(workout));

const readAnyScore = (typed, context) =>
  readScore(typed, { scoreType: typed.scoreType ?? impliedType(typed), ignoreCap: true }, context);

/** A score with no workout. */
export const anyScoreInput = typedScore.transform(readAnyScore);

/** A score whose workout is not known yet. That will settle its type, if the call left it out. */
export const sentScoreInput = typedScore.transform((typed, context) => ({
  ...readAnyScore(typed, context),
  scoreType: typed.scoreType,
}));

/** The score's fields pass through, to be checked once the class's workout is known. */
export const resultInput = z.looseObject(
  {
    sessionId: optional(id('a class')),
    userId: optional(id('an athlete')),
    workoutId: optional(id('a workout')),
    ignoreCap: flag().optional(),
  },
  'Enter a score',
);

/** `from` is the score that the caller last saw. */
export const resultRemovalInput = z.object({ from: optional(sentScoreInput), workoutId: optional(id('a workout')) });
