import { hasEnded } from './classTimes.js';
import { addDays, datesFrom, daysBetween, mondayOf, monthOf, monthRange } from './time.js';

export const MARKS = ['attended', 'booked', 'waitlisted', 'missed'];

const AHEAD = { checked_in: 'attended', absent: 'missed', booked: 'booked', waitlisted: 'waitlisted' };
const ONCE_OVER = { checked_in: 'attended', absent: 'missed', booked: 'missed' };

/** How a class is marked for its viewer; undefined with no booking, or a waitlist place that has lapsed. */
export const markOf = (session, now) => (hasEnded(session, now) ? ONCE_OVER : AHEAD)[session.myBooking?.status];

/** A month's weeks from Monday, with null for the days of other months. */
export const weeksOf = (month) => {
  const { from, to } = monthRange(month);
  const monday = mondayOf(from);
  return Array.from({ length: Math.floor(daysBetween(monday, to) / 7) + 1 }, (_, week) =>
    datesFrom(addDays(monday, week * 7), 7).map((date) => (monthOf(date) === month ? date : null)),
  );
};
