import { BENCHMARKS } from '../benchmarks.js';
import { groupBy } from '../lists.js';
import { KINDS } from '../progress/kinds.js';
import { nameKey } from '../progress/movements.js';
import { stemOf } from '../search.js';
import { tidy } from '../typed.js';

const DISTANCE = /(\d+(?:\.\d+)?)[ -]?(?:(km?)|m|meters?|metres?)\b/;

// Words that leave it the same workout: "2k row time trial", "Max plank hold", "Back squat 5 × 5 at 75%".
const ANY_EXTRAS = /\b(?:benchmark|max|(?:re)?test|for time|time trial)\b/g;
const EXTRAS = { hold: /\bhold\b/, load: / \d(?:[\d x×@%-]|at|rm)*$/ };

/** The same for "2,000 m Row" and "Row 2K", and for a name in quotes or in the plural. */
const titleKey = (title, scoreType) => {
  const words = tidy(title)
    .toLowerCase()
    .replace(/(\d)[,. ](\d{3})(?!\d)/g, '$1$2')
    .replace(ANY_EXTRAS, '')
    .replace(EXTRAS[scoreType] ?? '', '');
  const [distance = '', length, isKm] = DISTANCE.exec(words) ?? [];
  const name = stemOf(nameKey(words.replace(distance, '')).replace(/\p{P}/gu, ''));
  return distance ? `${length * (isKm ? 1000 : 1)} ${name}` : name;
};

const IN_ROUNDS = BENCHMARKS.filter(({ scoreType }) => scoreType === 'rounds_reps');

const roundOf = ({ name, own }) => (own ? undefined : IN_ROUNDS.find(({ title }) => title === name)?.repsPerRound);

// A workout called "Push-ups" counts all its reps, and the catalogue's movement those of one go.
const isScoredAs = (movement, scoreType) => {
  if (roundOf(movement)) return scoreType === 'rounds_reps' || scoreType === 'reps';
  return (movement.own || scoreType !== 'reps') && movement.kinds.some((kind) => KINDS[kind].scoreType === scoreType);
};

/** Gives a function that finds the movement with a title and score type, the catalogue's before a person's own. */
export const movementFinder = (movements) => {
  const byType = {};
  return ({ title, scoreType }) => {
    byType[scoreType] ??= groupBy(
      movements.filter((movement) => isScoredAs(movement, scoreType)),
      ({ name }) => titleKey(name, scoreType),
    );
    const key = titleKey(title ?? '', scoreType);
    const found = (key && byType[scoreType].get(key)) || [];
    return found.find(({ own }) => !own) ?? found[0];
  };
};

/** Which of `movements` a workout is: the one that it names, or else the one with its title and score type. */
export const movementOf = (workout, movements) =>
  workout.movementId ? movements.find(({ id }) => id === workout.movementId) : movementFinder(movements)(workout);

/** What the entry of a result takes from its workout. */
export const fieldsFromWorkout = (workout, movements) => {
  const movement = movementOf(workout, movements);
  const repsPerRound = workout.scoreType === 'rounds_reps' && ((movement && roundOf(movement)) ?? workout.repsPerRound);
  return { title: workout.title ?? null, movementId: movement?.id ?? null, repsPerRound: repsPerRound || null };
};
