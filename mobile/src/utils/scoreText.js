import { magnitudeOf } from '@kettlehour/rules/progress/units';
import { bandUnitOf } from '@kettlehour/rules/scores';
import { SCORE_UNITS } from '@kettlehour/rules/scoreTypes';
import { LOAD_UNITS } from '@kettlehour/rules/sets';
import moment from 'moment';
import i18n from '../i18n';

export { formatScore } from '@kettlehour/rules/scores';

export const LOAD_UNIT_OPTIONS = LOAD_UNITS.map((value) => ({ value, title: value }));

export const formatRx = ({ rx }) => i18n.t(rx ? 'results.score.rx' : 'results.score.scaled');

export const rxOptions = () => [true, false].map((rx) => ({ value: rx, title: formatRx({ rx }) }));

/** A figure in the unit of a workout's bands. A load in another `weightUnit` is rounded up, so that it is enough. */
const formatScoreValue = (value, workout, weightUnit) => {
  const unit = bandUnitOf(workout);
  if (!weightUnit || weightUnit === unit || !LOAD_UNITS.includes(unit)) return SCORE_UNITS[unit].text(value);
  const tenths = magnitudeOf({ value, unit }) / magnitudeOf({ value: 0.1, unit: weightUnit });
  return SCORE_UNITS[weightUnit].text(Math.ceil(tenths) / 10);
};

/** "Elite 3:00". */
export const formatThreshold = (band, workout, weightUnit) =>
  `${i18n.t(`common.bands.${band}`)} ${formatScoreValue(workout.bands[band], workout, weightUnit)}`;

/** "0.3 s", "1:20", "48 reps" or "2.5 kg". */
export const formatGap = (gap, workout, weightUnit) =>
  bandUnitOf(workout) === 'seconds' && gap < 60
    ? i18n.t('results.score.seconds', { count: gap })
    : formatScoreValue(gap, workout, weightUnit);

/** "1st", "12th" or "23rd". */
export const formatPlace = (place) => moment.localeData().ordinal(place);

export const medalTone = (place) => ['gold', 'silver', 'bronze'][place - 1];

/** "2nd of 14". */
export const formatRank = (place, count) => i18n.t('results.card.rank', { place: formatPlace(place), count });
