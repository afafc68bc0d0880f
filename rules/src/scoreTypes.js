import { magnitudeOf, valueIn } from './progress/units.js';
import { amountOf, massOf, topSetOf } from './sets.js';
import { formatTime } from './typed.js';
import { countText } from './words.js';

/** What scores, bands and gaps are measured in: the `decimals` that a figure is told with, and its `text`. */
export const SCORE_UNITS = {
  seconds: { decimals: 1, text: formatTime },
  rounds: { decimals: 0, text: (count) => countText(count, 'round') },
  reps: { decimals: 0, text: (count) => countText(count, 'rep') },
  kg: { decimals: 2, text: (value) => `${value} kg` },
  lb: { decimals: 2, text: (value) => `${value} lb` },
  calories: { decimals: 0, text: (value) => `${value} cal` },
  meters: { decimals: 0, text: (value) => `${String(value).replace(/\B(?=(\d{3})+$)/g, ',')} m` },
};

/** A type that is one figure, of which more is better. */
const mostOf = (field, unit) => ({
  fields: [field],
  compare: (one, other) => other[field] - one[field],
  unitOf: () => unit,
  valueOf: (score) => score[field],
  figuresAt: (value) => ({ [field]: value }),
  text: (score) => SCORE_UNITS[unit].text(score[field]),
});

const loadUnitOf = ({ bandUnit }) => bandUnit ?? 'kg';

/**
 * Every way to score a workout. Their schemas are in inputs/figures.js, which the app need not build to show a score.
 *
 * title                       its name
 * fields                      the figures of a score that it uses
 * isVoid(score)               whether nothing was achieved that could rank
 * compare(one, other)         sorts the better first, whether Rx or not
 * unitOf(workout)             the one of SCORE_UNITS that its bands and gaps are in
 * better                      the words for a better one
 * valueOf(score, workout)     the score as one number in that unit, or null if it has none
 * lowerWins                   whether less of that number is better
 * figuresAt(value, workout)   the figures of a score that has that number
 * text(score, weightUnit?)    its wording
 */
export const SCORE_TYPES = {
  time: {
    title: 'Time',
    fields: ['scoreSec', 'capped', 'reps'],
    compare: (one, other) => one.capped - other.capped || one.scoreSec - other.scoreSec || other.reps - one.reps,
    unitOf: () => 'seconds',
    better: 'faster',
    valueOf: ({ scoreSec }) => scoreSec,
    lowerWins: true,
    figuresAt: (scoreSec) => ({ scoreSec }),
    text: ({ capped, reps, scoreSec }) => (capped ? `Capped + ${reps}` : formatTime(scoreSec)),
  },
  rounds_reps: {
    title: 'Rounds + reps',
    fields: ['rounds', 'reps'],
    compare: (one, other) => other.rounds - one.rounds || other.reps - one.reps,
    // Rounds cannot be turned into reps without the length of one.
    unitOf: ({ repsPerRound }) => (repsPerRound ? 'reps' : 'rounds'),
    better: 'more reps',
    // As in the order, extra reps never make up a round, also in a result that is older than the round's length.
    valueOf: ({ rounds, reps }, { repsPerRound }) =>
      repsPerRound ? rounds * repsPerRound + Math.min(reps, repsPerRound - 1) : rounds,
    figuresAt: (value, { repsPerRound }) =>
      repsPerRound
        ? { rounds: Math.floor(value / repsPerRound), reps: value % repsPerRound }
        : { rounds: value, reps: 0 },
    text: ({ rounds, reps }) => `${rounds} + ${reps}`,
  },
  reps: { title: 'Reps', better: 'more reps', ...mostOf('reps', 'reps') },
  load: {
    title: 'Load',
    fields: ['sets'],
    isVoid: ({ sets }) => sets.every(({ failed }) => failed),
    compare: (one, other) => massOf(topSetOf(other.sets)) - massOf(topSetOf(one.sets)),
    unitOf: loadUnitOf,
    better: 'heavier',
    valueOf: ({ sets }, workout) =>
      massOf(topSetOf(sets)) / magnitudeOf({ value: 1, unit: loadUnitOf(workout) }) || null,
    figuresAt: (load, workout) => ({ sets: [{ reps: null, load, unit: loadUnitOf(workout), failed: false }] }),
    text: ({ sets }, weightUnit) => {
      const top = topSetOf(sets);
      const unit = weightUnit ?? top?.unit;
      return top ? SCORE_UNITS[unit].text(valueIn(amountOf(top), unit)) : 'No lift';
    },
  },
  calories: { title: 'Calories', better: 'more calories', ...mostOf('calories', 'calories') },
  distance: { title: 'Distance', better: 'further', ...mostOf('meters', 'meters') },
  hold: { title: 'Hold', better: 'longer', ...mostOf('scoreSec', 'seconds') },
  none: { title: 'No score', fields: [] },
};

/** The types that a score can have. */
export const SCORED_TYPES = Object.keys(SCORE_TYPES).filter((type) => SCORE_TYPES[type].fields.length > 0);

// Several types have reps, so only another figure tells one from the rest.
const isImpliedBy = (sent) => (type) => type !== 'reps' && sent[SCORE_TYPES[type].fields[0]] != null;

/** A call may leave a score's type out, as the first release did. Its figures then settle it, once, on the way in. */
export const impliedType = (sent) => (sent.capped === true ? 'time' : (SCORED_TYPES.find(isImpliedBy(sent)) ?? 'reps'));
