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
 * @property {?string} lapsesOn The day that it stops unless its member renews.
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
const afterMove = (weekly, { seriesId, date, from, to }) => {
  const cut = [...weekly.periods.filter((period) => period.from !== date), { ...periodOn(weekly, date), from: date }];
  const isMoved = (period) => period.from >= date && isSamePlace(period, { seriesId, time: from });
  return withPeriods(
    weekly,
    cut
      .sort((a, b) => compareText(a.from, b.from))
      .map((period) => (isMoved(period) ? { ...period, time: to } : period)),
  );
};

/** The classes of some `weekdays` and `times` have left one series for a new one. */
const afterSplit = (weekly, { fromId, toId, ...named }) => {
  const isNamed = isAmong(weeklyTimesOf(named));
  const isLeaving = (period) => period.seriesId === fromId && isNamed({ weekday: weekly.weekday, time: period.time });
  return withPeriods(
    weekly,
    weekly.periods.map((period) => (isLeaving(period) ? { ...period, seriesId: toId } : period)),
  );
};

/** What weekly bookings follow of a Plan: the `seriesId` that it is about, if any, then a `split`, then a `move`. */
export const seriesEditOf = ({ series, split, move }) => ({
  seriesId: (split?.rest ?? series)?.id ?? move?.seriesId,
  split: split && { fromId: split.rest.id, toId: series.id, weekdays: split.weekdays, times: split.times },
  move,
});

export const afterSeriesEdit = (weekly, { split, move }) => {
  const adopted = split ? afterSplit(weekly, split) : weekly;
  return move ? afterMove(adopted, move) : adopted;
};

/** The time that a class was made for, and those of its box's series `edits` that came after that. */
const originOf = ({ seriesId, slot }, edits) => {
  let time = slotTime(slot);
  for (let index = edits.length - 1; index >= 0; index -= 1) {
    const { move } = edits[index];
    if (move?.seriesId !== seriesId || move.date > slotDate(slot)) continue;
    // Only a time that was added afterwards can be where a move left.
    if (time === move.from) return { time, since: edits.slice(index + 1) };
    if (time === move.to) time = move.from;
  }
  return { time, since: edits };
};

/** The periods of a weekly booking that is made from a class whose later weeks may have been moved already. */
export const periodsFrom = (session, edits) => {
  const date = slotDate(session.slot);
  const { time, since } = originOf(session, edits);
  const original = { weekday: weekdayOf(date), periods: periodsOf({ ...session, slot: `${date}T${time}` }) };
  const later = since.reduce(afterSeriesEdit, original).periods.filter(({ from }) => from > date);
  return [...periodsOf(session), ...later];
};
