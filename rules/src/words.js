import moment from 'moment-timezone';

// Pieces of refusals, notices and scores.

/** "1 booking" or "3 bookings" */
export const countText = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

export const classCountText = (count) => countText(count, 'class', 'classes');

/** "Mondays", from 1. */
export const weekdayText = (weekday) => `${moment.weekdays(weekday % 7)}s`;

/** "19 March" */
export const dayAndMonth = (date) => moment.utc(date).format('D MMMM');

export const spanText = ({ from, to }) =>
  from === to ? `on ${dayAndMonth(from)}` : `from ${dayAndMonth(from)} to ${dayAndMonth(to)}`;
