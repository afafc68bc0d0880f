import { nextWeekday } from '../series/lines.js';
import { dateIn, epochMs, includesDay } from '../time.js';
import { isWeekOf, periodOn } from './periods.js';

/**
 * Its classes, whoever booked them. `open` holds the member's seats and waitlist places in classes that have not
 * started, each with its class's `seriesId` and `slot`.
 */
export const bookedBy = (weekly, open) =>
  open
    .filter((booking) => isWeekOf(weekly, booking))
    .map(({ id: bookingId, sessionId, start, status }) => ({ bookingId, sessionId, start, status }));

/** The shape that the API answers with. `weekly` has its box's `timeZone`. */
export const weeklyView = (weekly, open, now) => {
  const { id, boxId, weekday, periods, endsOn, timeZone } = weekly;
  const dated = (week) => ({ ...week, date: dateIn(week.start, timeZone) });
  return {
    id,
    boxId,
    type: weekly.series.type,
    weekday,
    time: periodOn(weekly, nextWeekday(dateIn(now, timeZone), weekday)).time,
    periods,
    endsOn,
    booked: bookedBy(weekly, open).map(dated),
    refused: weekly.refusals.filter(({ start }) => epochMs(start) > epochMs(now)).map(dated),
  };
};

/** What a range of days away cancels, given the views of a member's weekly bookings. */
export const bookedWithin = (views, range) =>
  views.flatMap(({ booked }) => booked).filter(({ date }) => includesDay(range, date));
