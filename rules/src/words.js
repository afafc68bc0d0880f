import { weekdayName } from './formats.js';

// Pieces of refusals, notices and scores.

/** "1 booking" or "3 bookings" */
export const countText = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

export const classCountText = (count) => countText(count, 'class', 'classes');

/** "Mondays", from 1. */
export const weekdayText = (weekday) => `${weekdayName(weekday)}s`;
