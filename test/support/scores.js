/** A whole score as the API gives it. It is Rx unless `figures` say otherwise. */
export const scoreOf = (scoreType, figures) => ({
  scoreType,
  rx: true,
  capped: false,
  scoreSec: null,
  rounds: null,
  reps: null,
  sets: null,
  calories: null,
  meters: null,
  ...figures,
});

export const timeScore = (scoreSec, rx = true) => scoreOf('time', { scoreSec, rx });

export const lifted = (reps, load, unit = 'kg') => ({ reps, load, unit, failed: false });

export const missed = (...set) => ({ ...lifted(...set), failed: true });

/** The fields of a workout with no clock or bands, unless `more` has them. */
export const workoutOf = (title, format, scoreType, more) => ({
  title,
  format,
  scoreType,
  description: '',
  capSec: null,
  bands: null,
  ...more,
});

export const SQUAT = workoutOf('Back Squat', 'strength', 'load', { sets: Array(5).fill({ reps: 5 }) });
