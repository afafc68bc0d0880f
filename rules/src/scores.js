import { SCORE_TYPES, SCORE_UNITS, SCORED_TYPES } from './scoreTypes.js';

// A workout here is anything with `scoreType`, `bands`, `bandUnit` and `repsPerRound`.

/** The bands that a workout sets a threshold for, best first. */
export const THRESHOLD_BANDS = ['elite', 'advanced'];

export const BANDS = [...THRESHOLD_BANDS, 'in_development'];

/** The score alone, from anything that holds one. It has null for what its type does not use. */
export const scoreFrom = (row) => ({
  scoreType: row.scoreType,
  rx: row.rx,
  capped: row.capped ?? false,
  scoreSec: row.scoreSec ?? null,
  rounds: row.rounds ?? null,
  reps: row.reps ?? null,
  sets: row.sets ?? null,
  calories: row.calories ?? null,
  meters: row.meters ?? null,
});

export const SCORE_FIELDS = Object.keys(scoreFrom({}));

/** The same with its note, which only the athlete and the staff may see. */
export const notedScoreFrom = (row) => ({ ...scoreFrom(row), note: row.note ?? null });

export const isScored = (workout) => SCORED_TYPES.includes(workout?.scoreType);

export const isScoredBySets = ({ scoreType }) => SCORE_TYPES[scoreType]?.fields.includes('sets') ?? false;

/** A lift with no good set. It ranks last, Rx or not, and reaches no podium. */
export const isVoid = (score) => SCORE_TYPES[score.scoreType].isVoid?.(score) ?? false;

/** Sorts the better of two scores of one type first. */
export const compareScores = (one, other) =>
  isVoid(one) - isVoid(other) || other.rx - one.rx || SCORE_TYPES[one.scoreType].compare(one, other);

/** "5:07", "Capped + 81", "18 + 12", "120 reps" or "100 kg". With no `weightUnit`, a load is as it was typed. */
export const formatScore = (score, weightUnit) => SCORE_TYPES[score.scoreType].text(score, weightUnit);

/** What a workout's bands and gaps count. */
export const bandUnitOf = (workout) => SCORE_TYPES[workout.scoreType].unitOf(workout);

/** The one number that bands compare. A capped score and a lift with no good set have none. */
export const scoreValue = (score, workout) => SCORE_TYPES[workout.scoreType].valueOf(score, workout);

const FLOAT_NOISE = 1e-6;

/** In whole steps of the unit, so that closing a gap reaches the band also from a converted load. */
const shortOf = (band, value, workout) => {
  const steps = 10 ** SCORE_UNITS[bandUnitOf(workout)].decimals;
  const exact = (value - workout.bands[band]) * (SCORE_TYPES[workout.scoreType].lowerWins ? 1 : -1);
  return Math.ceil(exact * steps - FLOAT_NOISE) / steps;
};

/** Null where the workout has no bands. */
export const bandOf = (score, workout) => {
  if (!workout.bands) return null;
  const value = scoreValue(score, workout);
  const isReached = (band) => value !== null && shortOf(band, value, workout) <= 0;
  return THRESHOLD_BANDS.find(isReached) ?? 'in_development';
};

export const bandAbove = (band) => BANDS[BANDS.indexOf(band) - 1] ?? null;

/** The distance to the band above. Null for Elite, for a score with no value and where there are no bands. */
export const gapOf = (score, workout) => {
  const next = bandAbove(bandOf(score, workout));
  const value = scoreValue(score, workout);
  return next && value !== null ? shortOf(next, value, workout) : null;
};

/** How far a score has come towards the band above, from 0 to 1. */
export const bandProgress = (score, workout) => {
  const value = scoreValue(score, workout);
  if (value === null) return 0;
  const { elite, advanced } = workout.bands;
  return {
    elite: 1,
    advanced: Math.abs((value - advanced) / (elite - advanced)),
    in_development: Math.min(value, advanced) / Math.max(value, advanced),
  }[bandOf(score, workout)];
};
