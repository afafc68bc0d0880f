import { bandUnitOf } from '@kettlehour/rules/scores';
import { formatDuration } from '@kettlehour/rules/typed';
import i18n from '../i18n';

/** "5:07", "Capped + 81", "18 + 12" or "120 reps". */
export const formatScore = ({ scoreSec, rounds, reps, capped }) => {
  if (capped) return i18n.t('results.score.capped', { reps });
  if (scoreSec != null) return formatDuration(scoreSec);
  return rounds == null ? i18n.t('results.score.reps', { count: reps }) : `${rounds} + ${reps}`;
};

export const formatRx = ({ rx }) => i18n.t(rx ? 'results.score.rx' : 'results.score.scaled');

/** A threshold of a workout's bands, or any other figure in their unit. */
export const formatScoreValue = (value, workout) =>
  workout.scoreType === 'time'
    ? formatDuration(value)
    : i18n.t(`results.score.${bandUnitOf(workout)}`, { count: value });

/** "50 s", "1:20" or "48 reps". */
export const formatGap = (gap, workout) =>
  workout.scoreType === 'time' && gap < 60
    ? i18n.t('results.score.seconds', { count: gap })
    : formatScoreValue(gap, workout);

/** "1st", "12th" or "23rd". */
export const formatPlace = (place) => {
  const ending = Math.floor(place / 10) % 10 === 1 ? undefined : ['th', 'st', 'nd', 'rd'][place % 10];
  return i18n.t(`results.ordinal.${ending ?? 'th'}`, { place });
};
