import { z } from 'zod';
import { scoreTypeOf } from '../scores.js';
import { formatDuration } from '../typed.js';
import { flag, id, optional, scoreTime, whole } from './fields.js';

const MAX_SCORE_SEC = 24 * 3600;
const NO_SCORE = { scoreSec: null, rounds: null, reps: null, capped: false };

const totalReps = whole(0, 99999);

const finishTime = (capSec) =>
  scoreTime(MAX_SCORE_SEC).refine((seconds) => !capSec || seconds <= capSec, {
    error: () => `That is past the ${formatDuration(capSec)} cap. Choose Capped and enter your reps`,
  });

const extraReps = (repsPerRound) =>
  optional(totalReps)
    .transform((reps) => reps ?? 0)
    .refine((reps) => !repsPerRound || reps < repsPerRound, `${repsPerRound} reps make a full round`);

const atCap = (mayBeCapped) => flag().refine(() => mayBeCapped, 'This workout has no time cap, so enter a finish time');

const fieldsOf = ({ scoreType, capSec, repsPerRound, ignoreCap }, capped) => {
  if (scoreType === 'rounds_reps') return { rounds: whole(0, 999), reps: extraReps(repsPerRound) };
  if (scoreType === 'reps') return { reps: totalReps };
  return capped ? { capped: atCap(ignoreCap || capSec > 0), reps: totalReps } : { scoreSec: finishTime(capSec) };
};

// Only the fields of the score's type are read, so what a form's hidden fields hold is neither checked nor kept.
const scoreFor = (workoutOf) =>
  z.looseObject({}, 'Enter a score').transform((typed, context) => {
    const fields = { ...fieldsOf(workoutOf(typed), typed.capped), rx: z.boolean('Choose Rx or scaled') };
    const { data, error } = z.object(fields).safeParse(typed, { jitless: true });
    for (const { path, message } of error?.issues ?? []) context.addIssue({ code: 'custom', path, message });
    // A form's fields hold text. A number was meant, and without it "18 + 12" would be kept as 12 reps.
    if (fields.reps && !fields.rounds && typeof typed.rounds === 'number' && typed.rounds > 0) {
      context.addIssue({ code: 'custom', path: ['reps'], message: 'Enter the total reps, with the rounds counted in' });
    }
    return { ...NO_SCORE, ...data };
  });

/** A score for a workout: anything with `scoreType`, and perhaps `capSec`, `repsPerRound` and `ignoreCap`. */
export const scoreInput = (workout) => scoreFor(() => workout);

/** A score with no workout, whose own fields say what type it is. */
export const anyScoreInput = scoreFor((typed) => ({ scoreType: scoreTypeOf(typed), ignoreCap: true }));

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
export const resultRemovalInput = z.object({ from: optional(anyScoreInput) });
