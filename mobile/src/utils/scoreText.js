import { bandUnitOf } from '@kettlehour/rules/scores';
import { SCORE_UNITS } from '@kettlehour/rules/scoreTypes';
import { LOAD_UNITS } from '@kettlehour/rules/sets';
import moment from 'moment';
import i18n from '../i18n';

export { formatScore } from '@kettlehour/rules/scores';

export const LOAD_UNIT_OPTIONS = LOAD_UNITS.map((value) => ({ value, title: value }));

export const formatRx = ({ rx }) => i18n.t(rx ? 'results.score.rx' : 'results.score.scaled');

/** A threshold of a workout's bands, or any other figure in their unit. */
const formatScoreValue = (value, workout) => SCORE_UNITS[bandUnitOf(workout)].text(value);

/** "Elite 3:00". */
export const formatThreshold = (band, workout) =>
  `${i18n.t(`common.bands.${band}`)} ${formatScoreValue(workout.bands[band], workout)}`;

/** "50 s", "1:20" or "48 reps". */
export const formatGap = (gap, workout) =>
  bandUnitOf(workout) === 'seconds' && gap < 60
    ? i18n.t('results.score.seconds', { count: gap })
    : formatScoreValue(gap, workout);

/** "1st", "12th" or "23rd". */
export const formatPlace = (place) => moment.localeData().ordinal(place);

/** "2nd of 14". */
export const formatRank = (place, count) => i18n.t('results.card.rank', { place: formatPlace(place), count });
