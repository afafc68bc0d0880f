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
