// A score is { scoreSec, rounds, reps, capped, rx }, with null for what its type does not use.
// A workout here is anything with `scoreType`, `bands` and `repsPerRound`.

/** Best first. */
export const BANDS = ['elite', 'advanced', 'in_development'];

export const scoreTypeOf = ({ scoreSec, rounds, capped }) => {
  if (capped === true || scoreSec != null) return 'time';
  return rounds == null ? 'reps' : 'rounds_reps';
};

/** Sorts the better of two scores of one type first. */
export const compareScores = (one, other) =>
  other.rx - one.rx ||
  one.capped - other.capped ||
  one.scoreSec - other.scoreSec ||
  other.rounds - one.rounds ||
  other.reps - one.reps;

/** What a workout's bands and gaps count. Rounds cannot be turned into reps without `repsPerRound`. */
export const bandUnitOf = ({ scoreType, repsPerRound }) => {
  if (scoreType === 'time') return 'seconds';
  return scoreType === 'rounds_reps' && !repsPerRound ? 'rounds' : 'reps';
};

/** The one number that bands compare. A capped score has none. */
export const scoreValue = ({ scoreSec, rounds, reps }, workout) => {
  const unit = bandUnitOf(workout);
  if (unit === 'seconds') return scoreSec;
  if (unit === 'rounds') return rounds;
  // As in the order, extra reps never make up a round, also in a result that is older than the round's length.
  return rounds == null ? reps : rounds * workout.repsPerRound + Math.min(reps, workout.repsPerRound - 1);
};

const shortOf = (band, score, workout) =>
  (scoreValue(score, workout) - workout.bands[band]) * (workout.scoreType === 'time' ? 1 : -1);

/** Null where the workout has no bands. */
export const bandOf = (score, workout) => {
  if (!workout.bands) return null;
  const isReached = (band) => !score.capped && shortOf(band, score, workout) <= 0;
  return ['elite', 'advanced'].find(isReached) ?? 'in_development';
};

export const bandAbove = (band) => BANDS[BANDS.indexOf(band) - 1] ?? null;

/** The distance to the band above. Null for Elite, for a capped score and where there are no bands. */
export const gapOf = (score, workout) => {
  const next = bandAbove(bandOf(score, workout));
  return next && !score.capped ? shortOf(next, score, workout) : null;
};

/** How far a score has come towards the band above, from 0 to 1. */
export const bandProgress = (score, workout) => {
  if (score.capped) return 0;
  const { elite, advanced } = workout.bands;
  const value = scoreValue(score, workout);
  return {
    elite: 1,
    advanced: Math.abs((value - advanced) / (elite - advanced)),
    in_development: Math.min(value, advanced) / Math.max(value, advanced),
  }[bandOf(score, workout)];
};
