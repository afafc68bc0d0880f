import { badInput } from '../refusal.js';
import { isAmong, patternOf, weeklyTimeOf, weeklyTimesOf } from './slots.js';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

/** What `only` names, seen from the class at `slot`: its `time` on every day, or its `weekday_time`. */
const namedBy = (only, slot) => {
  const { weekday, time } = weeklyTimeOf(slot);
  return { weekdays: only === 'time' ? EVERY_DAY : [weekday], times: [time] };
};

/** The weekly times of a series that an edit from the class at `slot` reaches. */
export const reachedTimes = (series, slot, only) =>
  only ? weeklyTimesOf(series).filter(isAmong(weeklyTimesOf(namedBy(only, slot)))) : weeklyTimesOf(series);

/** Not once an edit from a later week has moved or dropped this class's weekly time. */
export const canNarrow = (series, slot) => reachedTimes(series, slot, 'weekday_time').length > 0;

/**
 * Narrows a series to what `only` names. If it has more than that, `split` holds the `rest`, which stays one series
 * under the old id, and the `weekdays` and `times` whose classes leave it.
 */
export const narrowSeries = ({ series, anchor, classes }, only, newId) => {
  if (!canNarrow(series, anchor.slot)) {
    throw badInput({ only: 'Later weeks no longer have this day and time. Choose this class or the whole series' });
  }
  const named = namedBy(only, anchor.slot);
  const isNamed = isAmong(weeklyTimesOf(named));
  const narrowed = { series, anchor, classes: classes.filter(({ slot }) => isNamed(weeklyTimeOf(slot))) };
  const others = weeklyTimesOf(series).filter((weeklyTime) => !isNamed(weeklyTime));
  if (others.length === 0) return narrowed;
  return {
    ...narrowed,
    series: { ...series, ...patternOf(reachedTimes(series, anchor.slot, only)), id: newId() },
    split: { rest: { ...series, ...patternOf(others) }, ...named },
  };
};
