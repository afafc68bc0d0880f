import { compareNames } from './lists.js';
import { marksOf } from './logbook/marks.js';
import { fieldsFromWorkout } from './logbook/matching.js';
import { sortValueOf } from './progress/prs.js';
import { isScoredBySets } from './scores.js';

// A lift's record is its heaviest good set, of any reps. A benchmark's is in its usual measure.
const recordKindOf = ({ category, kinds }) => ({ barbell: 'max_weight', conditioning: kinds[0] })[category];

/** By id, those of `workouts` that are a benchmark or a barbell lift of the `catalogue`. */
export const recordWorkouts = (workouts, catalogue) =>
  new Map(
    workouts.flatMap((workout) => {
      const fields = fieldsFromWorkout(workout, catalogue);
      const kind = fields.movementId && recordKindOf(catalogue.find(({ id }) => id === fields.movementId));
      return kind ? [[workout.id, { fields, kind }]] : [];
    }),
  );

/**
 * The results that could be a box's record: in each class, the best public Rx one of each movement and division.
 * `results` are as a board takes them, and `workouts` come from `recordWorkouts`. A lower `standing` is better.
 */
export const classBestsOf = (results, workouts) => {
  const bests = new Map();
  for (const result of results) {
    if (!result.isPublic || !result.rx || !workouts.has(result.workoutId)) continue;
    const { fields, kind } = workouts.get(result.workoutId);
    const mark = marksOf({ ...result, ...fields }).find((figure) => figure.kind === kind);
    if (!mark) continue;
    const best = { result, movementId: fields.movementId, standing: -sortValueOf(mark) };
    const key = [result.sessionId, best.movementId, result.division].join();
    if (!bests.has(key) || best.standing < bests.get(key).standing) bests.set(key, best);
  }
  return [...bests.values()];
};

export const isLiftRecord = ({ score }) => isScoredBySets(score);

/** Benchmarks, then lifts, each by name. */
export const sortRecords = (records) =>
  [...records].sort(
    (one, other) => isLiftRecord(one) - isLiftRecord(other) || compareNames(one.movement.name, other.movement.name),
  );
