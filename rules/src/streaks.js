import { addDays, datesFrom, DAY_MS, mondayOf, weekdayOf } from './time.js';

// `days` are the dates on which someone trained. Monday to Saturday are required; Sunday neither adds nor breaks.

const A_MONDAY = Date.parse('1969-12-29');

/** Numbers the required days in a row, so that Monday follows Saturday. A Sunday has the next Monday's number. */
const placeOf = (date) => {
  const days = (Date.parse(date) - A_MONDAY) / DAY_MS;
  return { place: days - Math.floor(days / 7), isSunday: days % 7 === 6 };
};

/** Today does not break the `current` streak until it is over. */
export const streaksOn = (days, today) => {
  let last = -Infinity;
  let run = 0;
  let longest = 0;
  for (const day of [...days].sort()) {
    const { place, isSunday } = placeOf(day);
    if (isSunday || place === last || day > today) continue;
    run = place === last + 1 ? run + 1 : 1;
    last = place;
    longest = Math.max(longest, run);
  }
  return { current: last >= placeOf(today).place - 1 ? run : 0, longest };
};

/** The streaks, with just the `days` from which a phone can work out the current one and the week on a later date. */
export const streakSummary = (days, today) => {
  const streaks = streaksOn(days, today);
  const since = addDays(mondayOf(today), -7 * Math.ceil(streaks.current / 6));
  return { today, ...streaks, days: days.filter((day) => day >= since).sort() };
};

const stateOf = (date, days, today) => {
  if (days.includes(date)) return 'trained';
  if (weekdayOf(date) === 7) return 'rest';
  return date < today ? 'skipped' : 'open';
};

/** Monday to Sunday, each `trained`, `skipped`, `open` (not over yet) or `rest`. */
export const trainingWeek = (days, today) =>
  datesFrom(mondayOf(today), 7).map((date) => ({ date, state: stateOf(date, days, today) }));
