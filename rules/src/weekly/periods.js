import { compareText } from '../lists.js';
import { isAmong, slotDate, slotTime, weeklyTimesOf } from '../series/slots.js';
import { weekdayOf } from '../time.js';

/**
 * @typedef {object} Weekly One member's wish for one weekday of a series.
 * @property {string} id
 * @property {string} boxId
 * @property {string} userId
 * @property {number} weekday
 * @property {{from, seriesId, time}[]} periods Where its class is, from each date on. A series moves or splits from a
 *   chosen week, and the weeks before that keep their place.
 * @property {object} series That of the last period.
 * @property {string} createdAt
 * @property {string} dueAt When it may next have something to book, unless a write brings that forward.
 * @property {?string} reachedThrough The last day that has been in its reach.
 * @property {?string} endsOn The day of its last class, once its series is about to run out.
 * @property {{sessionId, start, code, message}[]} refusals The classes in reach that could not be booked.
 * @property {string[]} told What the member has heard, and is not told again while it lasts.
 * @property {?string[]} stoppedBy The bookings whose absences stopped it.
 */

const ALWAYS = '1970-01-01';

export const periodsOf = ({ seriesId, slot }) => [{ from: ALWAYS, seriesId, time: slotTime(slot) }];

export const periodOn = ({ periods }, date) => periods.findLast(({ from }) => from <= date);

export const lastPeriod = ({ periods }) => periods[periods.length - 1];

export const isSamePlace = (one, other) => one.seriesId === other.seriesId && one.time === other.time;

/** A class that was moved alone keeps its slot, and so is still that week's class. */
export const isWeekOf = (weekly, { seriesId, slot }) =>
  Boolean(seriesId) &&
  isSamePlace(periodOn(weekly, slotDate(slot)), { seriesId, time: slotTime(slot) }) &&
  weekdayOf(slotDate(slot)) === weekly.weekday;

const withPeriods = (weekly, periods) => ({
  ...weekly,
  periods: periods.filter((period, index) => index === 0 || !isSamePlace(period, periods[index - 1])),
});

/** A series has moved one time of day `from` `to`, starting on a `date`. */
export const afterMove = (weekly, { seriesId, date, from, to }) => {
  const cut = [...weekly.periods.filter((period) => period.from !== date), { ...periodOn(weekly, date), from: date }];
  const isMoved = (period) => period.from >= date && isSamePlace(period, { seriesId, time: from });
  return withPeriods(
    weekly,
    cut
      .sort((a, b) => compareText(a.from, b.from))
      .map((period) => (isMoved(period) ? { ...period, time: to } : period)),
  );
};

const afterSplit = (weekly, { rest, ...named }, seriesId) => {
  const isNamed = isAmong(weeklyTimesOf(named));
  const isLeaving = (period) => period.seriesId === rest.id && isNamed({ weekday: weekly.weekday, time: period.time });
  return withPeriods(
    weekly,
    weekly.periods.map((period) => (isLeaving(period) ? { ...period, seriesId } : period)),
  );
};

/** A weekly booking once the Plan of a series edit is stored. */
export const afterSeriesEdit = (weekly, { series, split, move }) => {
  const adopted = split ? afterSplit(weekly, split, series.id) : weekly;
  return move ? afterMove(adopted, move) : adopted;
};
