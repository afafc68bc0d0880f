import { formatDuration } from '@kettlehour/rules/typed';
import i18n from '../i18n';

/** "5:07", "Capped + 81", "18 + 12" or "120 reps". */
export const formatScore = ({ scoreSec, rounds, reps, capped }) => {
  if (capped) return i18n.t('results.score.capped', { reps });
  if (scoreSec != null) return formatDuration(scoreSec);
  return rounds == null ? i18n.t('results.score.reps', { count: reps }) : `${rounds} + ${reps}`;
};

export const formatRx = ({ rx }) => i18n.t(rx ? 'results.score.rx' : 'results.score.scaled');

/** A band's threshold, or any other single figure of a score type. */
export const formatScoreValue = (value, scoreType) =>
  formatScore(scoreType === 'time' ? { scoreSec: value } : { reps: value });

/** "50 s", "1:20" or "48 reps". */
export const formatGap = (gap, scoreType) =>
  scoreType === 'time' && gap < 60 ? i18n.t('results.score.seconds', { count: gap }) : formatScoreValue(gap, scoreType);

/** "1st", "12th" or "23rd". */
export const formatPlace = (place) => {
  const ending = Math.floor(place / 10) % 10 === 1 ? undefined : ['th', 'st', 'nd', 'rd'][place % 10];
  return i18n.t(`results.ordinal.${ending ?? 'th'}`, { place });
};
