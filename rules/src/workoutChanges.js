import { differs } from './edits.js';
import { sumOf } from './lists.js';
import { lostBy, movesPodium } from './parts.js';
import { ruleRefusal } from './refusal.js';

// What logged results allow to be changed about their workout. Each result has its `scoreType` and `reps`.

const refuse = (code, field, message) => {
  throw ruleRefusal(code, message, { [field]: message });
};

const isScoredOtherwise = (results, workout) => results.some(({ scoreType }) => scoreType !== workout?.scoreType);

// Extra reps that made up a full round would rank below a score that they add up to more than.
const requireLongerRound = (results, { scoreType, repsPerRound }, field) => {
  const most = results.reduce((highest, { reps }) => Math.max(highest, reps), 0);
  if (scoreType === 'rounds_reps' && repsPerRound && most >= repsPerRound) {
    refuse('round_too_short', field, `A logged result ends in + ${most}, so a round needs more reps than that`);
  }
};

/** For a class with `results` that is given another `workout`, or none. */
const requireSwapFits = (results, workout) => {
  if (isScoredOtherwise(results, workout)) {
    refuse(
      'score_type_fixed',
      'workoutId',
      'This class has results, so it needs a workout that is scored the same way',
    );
  }
  if (workout) requireLongerRound(results, workout, 'workoutId');
};

export const requireEditFits = (results, before, workout) => {
  if (isScoredOtherwise(results, workout)) {
    refuse('score_type_fixed', 'scoreType', 'This workout has results, so how it is scored cannot change');
  }
  if (workout.repsPerRound !== before.repsPerRound) requireLongerRound(results, workout, 'repsPerRound');
};

/** What an admin sees before an edit. Each of the workout's `scores` has the `count` of its results. */
export const editImpactOf = (scores) => {
  const results = sumOf(scores, ({ count }) => count);
  return { results, token: String(results) };
};

/** The class that an edit gives other workouts, as { before, session }. An edit of a series reaches no other's. */
export const partsEditOf = ({ answer }) =>
  answer.edited.find(
    ({ before, session }) => before.workoutId !== session.workoutId || differs(before.workoutIds, session.workoutIds),
  );

/**
 * How many of the class's results pass to its new `main` workout by that edit, and whether its `podium` is settled
 * from others than before. Results pass only where the `change` names that workout alone, which makes it a correction.
 */
export const resultImpactOf = (edit, { change, scores, main }) => {
  const lost = lostBy(edit, scores);
  const moved = lost.filter(({ isDraft }) => !isDraft);
  if (moved.length > 0 && change.workoutIds) {
    refuse('part_has_results', 'workoutIds', 'A workout that has results cannot be taken off its class');
  }
  requireSwapFits(moved, change.workoutId && main);
  // What was typed for the part would turn up under one that stays.
  const isSwap = change.workoutId && !change.workoutIds;
  if (lost.length > 0 && !isSwap && edit.before.workoutIds.length > 1) {
    refuse('part_has_results', 'workoutIds', 'A coach has typed results for that workout, so it cannot be taken off');
  }
  return { results: moved.length, podium: moved.length === 0 && movesPodium(edit, scores) };
};
