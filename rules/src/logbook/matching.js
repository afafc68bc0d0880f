import { BENCHMARKS } from '../benchmarks.js';
import { KINDS } from '../progress/kinds.js';
import { tidy } from '../typed.js';

const nameKey = (name) => tidy(name).toLowerCase().replace(/[\s,]/g, '');

const IN_ROUNDS = BENCHMARKS.filter(({ scoreType }) => scoreType === 'rounds_reps');

const roundOf = ({ name, own }) => (own ? undefined : IN_ROUNDS.find(({ title }) => title === name)?.repsPerRound);

// A workout called "Push-ups" counts all its reps, and the catalogue's movement those of one go.
const isScoredAs = (movement, scoreType) => {
  if (roundOf(movement)) return scoreType === 'rounds_reps' || scoreType === 'reps';
  return (movement.own || scoreType !== 'reps') && movement.kinds.some((kind) => KINDS[kind].scoreType === scoreType);
};

/** Which of `movements` a workout is: the one that it names, or else the one with its title and score type. */
export const movementOf = ({ movementId, title, scoreType }, movements) => {
  if (movementId) return movements.find(({ id }) => id === movementId);
  const key = nameKey(title ?? '');
  return movements.find((movement) => isScoredAs(movement, scoreType) && nameKey(movement.name) === key);
};

/** What the entry of a result takes from its workout. */
export const fieldsFromWorkout = (workout, movements) => {
  const movement = movementOf(workout, movements);
  const repsPerRound = workout.scoreType === 'rounds_reps' && ((movement && roundOf(movement)) ?? workout.repsPerRound);
  return { title: workout.title ?? null, movementId: movement?.id ?? null, repsPerRound: repsPerRound || null };
};
