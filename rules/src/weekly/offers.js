import { groupBy } from '../lists.js';
import { isSameType } from '../planRules.js';
import { slotTime, weeklyTimeOf, weeklyTimesOf } from '../series/slots.js';
import { dateIn, timeIn, weekdayOf } from '../time.js';
import { searchKey } from '../typed.js';
import { isWeekOf } from './periods.js';

// What the app shows and offers, read from the `items` of a member's weekly bookings. The server has the last word.

/** The weekdays of one class type and time belong together. */
export const weeklyGroups = (items) => [
  ...groupBy(items, ({ boxId, type, time }) => `${boxId} ${time} ${searchKey(type)}`).values(),
];

/**
 * For a recurring class's detail and the schedule of its `week`: the member's `own` weekly booking of it, the `group`
 * of theirs at that type and time, and the `otherDays` on which there is such a class.
 */
export const weeklyOffers = (session, week, items) => {
  const { boxId, timeZone } = session;
  const time = slotTime(session.slot);
  const isAlike = (other) => other.boxId === boxId && isSameType(other.type, session.type);
  const own = items.find((weekly) => isWeekOf(weekly, session));
  const group = items.filter(
    (weekly) => weekly === own || (isAlike(weekly) && weekly.periods.some((period) => period.time === time)),
  );
  const weekdays = [
    ...[...group, ...weeklyTimesOf(session.series).filter((each) => each.time === time)].map(({ weekday }) => weekday),
    ...week
      .filter((other) => other.seriesId && other.seriesId !== session.seriesId && isAlike(other))
      .flatMap(({ start }) => (timeIn(start, timeZone) === time ? weekdayOf(dateIn(start, timeZone)) : [])),
  ];
  const otherDays = [...new Set(weekdays)].filter((weekday) => weekday !== weeklyTimeOf(session.slot).weekday).sort();
  return { own, group, otherDays };
};
