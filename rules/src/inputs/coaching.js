import { z } from 'zod';
import { PERIOD_WEEKS } from '../coaching/analytics.js';
import { LOAD_UNITS } from '../sets.js';
import { flag, id, instant, oneOf, optional, paragraph } from './fields.js';
import { sentScoreInput } from './results.js';

export const MAX_FIGURE_LENGTH = 12;
const MAX_NOTE_LENGTH = 2000;
const MAX_DRAFT_ENTRIES = 300;

// A draft holds text as it was typed, however far that got. It is judged as a score when it is posted.
const figure = paragraph(MAX_FIGURE_LENGTH);

const typedScore = z.object(
  {
    scoreSec: figure.default(''),
    rounds: figure.default(''),
    reps: figure.default(''),
    load: figure.optional(),
    unit: oneOf(LOAD_UNITS, 'kg or lb').optional(),
    calories: figure.optional(),
    meters: figure.optional(),
    capped: flag().default(false),
    rx: flag().default(true),
  },
  'Enter a score',
);

const entry = z.object(
  {
    userId: id('an athlete'),
    workoutId: optional(id('a workout')).transform((given) => given ?? undefined),
    values: typedScore.nullable(),
    editedAt: instant(),
  },
  'Enter a score',
);

const entries = z
  .array(entry, 'Send a list of entries')
  .max(MAX_DRAFT_ENTRIES, `Send at most ${MAX_DRAFT_ENTRIES} entries`);

export const draftInput = z.object({ data: z.object({ entries }, 'Send a list of entries') });

export const rosterResultInput = z.object({
  score: sentScoreInput,
  from: optional(sentScoreInput),
  workoutId: optional(id('a workout')),
  ignoreCap: flag().optional(),
});

export const noteTextInput = z.object({ text: paragraph(MAX_NOTE_LENGTH).min(1, 'Write a note') });

export const noteInput = noteTextInput.extend({ athleteId: id('an athlete') });

export const whoseQuery = z.object({ whose: oneOf(['mine', 'all'], 'mine or all').default('all') });

export const analyticsQuery = whoseQuery.extend({
  weeks: oneOf(PERIOD_WEEKS.map(String), `${PERIOD_WEEKS.join(' or ')} weeks`)
    .transform(Number)
    .default(PERIOD_WEEKS[0]),
});
