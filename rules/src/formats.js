import { addDays, monthOf, timeIn, weekdayOf } from './time.js';

// How people read dates and times. A date is YYYY-MM-DD, a month YYYY-MM and a time HH:mm.
// Every row of a list comes through here, so these cut strings and parse nothing.

export const CLOCKS = ['24h', '12h'];
export const DATE_ORDERS = ['day_first', 'month_first'];

const WEEKDAYS = 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' ');
const MONTHS = 'January February March April May June July August September October November December'.split(' ');

/** "Monday", from 1. */
export const weekdayName = (weekday) => WEEKDAYS[weekday - 1];
export const shortWeekdayName = (weekday) => weekdayName(weekday).slice(0, 3);

export const formatWeekday = (date) => weekdayName(weekdayOf(date));
export const formatShortWeekday = (date) => shortWeekdayName(weekdayOf(date));

export const formatDayNumber = (date) => String(Number(date.slice(8, 10)));
export const formatMonthName = (date) => MONTHS[date.slice(5, 7) - 1];
export const formatShortMonth = (date) => formatMonthName(date).slice(0, 3);
export const formatYear = (date) => date.slice(0, 4);

/** "April 2027" */
export const formatMonth = (month) => `${formatMonthName(month)} ${formatYear(month)}`;

const twelfthOf = (hour) => hour % 12 || 12;
const periodOf = (hour) => (hour < 12 ? 'AM' : 'PM');

/** For drawing: no line breaks inside "8:30 PM". What is sent or stored keeps its plain space. */
export const keepTimesWhole = (text) => text.replace(/(\d) ([AP]M)\b/g, '$1\u00a0$2');

const clockFormats = (is24Hour) => {
  const time = (value) => {
    const hour = Number(value.slice(0, 2));
    return is24Hour ? value : `${twelfthOf(hour)}${value.slice(2)} ${periodOf(hour)}`;
  };
  return {
    /** "18:00" or "6:00 PM" */
    time,
    timeIn: (instant, timeZone) => time(timeIn(instant, timeZone)),
    /** "18:00" or "6 PM", from 18. */
    hour: (hour) => (is24Hour ? `${String(hour).padStart(2, '0')}:00` : `${twelfthOf(hour)} ${periodOf(hour)}`),
  };
};

const dateFormats = (isDayFirst) => {
  const inOrder = (days, month) => (isDayFirst ? `${days} ${month}` : `${month} ${days}`);
  const join = (...parts) => parts.join(isDayFirst ? ' ' : ', ');
  const dayMonth = (date) => inOrder(formatDayNumber(date), formatShortMonth(date));
  const range = (from, to, dash = ' – ') => {
    if (from === to) return dayMonth(to);
    if (monthOf(from) !== monthOf(to)) return dayMonth(from) + dash + dayMonth(to);
    return inOrder(formatDayNumber(from) + dash + formatDayNumber(to), formatShortMonth(to));
  };
  return {
    /** "7 Apr" or "Apr 7" */
    dayMonth,
    /** "7 Apr 2027" or "Apr 7, 2027" */
    date: (date) => join(dayMonth(date), formatYear(date)),
    /** "Wednesday 7 April" or "Wednesday, April 7" */
    day: (date) => join(formatWeekday(date), inOrder(formatDayNumber(date), formatMonthName(date))),
    /** "Wed 7 Apr" or "Wed, Apr 7" */
    shortDay: (date) => join(formatShortWeekday(date), dayMonth(date)),
    /** "Wed 7 Apr 2027" or "Wed, Apr 7, 2027" */
    dayAndYear: (date) => join(formatShortWeekday(date), dayMonth(date), formatYear(date)),
    /** "5 – 11 Apr" or "Apr 5 – 11" */
    range,
    week: (monday) => range(monday, addDays(monday, 6)),
  };
};

const ALL_FORMATS = CLOCKS.flatMap((clock) =>
  DATE_ORDERS.map((dateOrder) => ({
    clock,
    dateOrder,
    ...clockFormats(clock === '24h'),
    ...dateFormats(dateOrder === 'day_first'),
  })),
);

/** One reader's formats. The same preference always gives the same object. */
export const formatsFor = ({ clock = '24h', dateOrder = 'day_first' }) =>
  ALL_FORMATS.find((formats) => formats.clock === clock && formats.dateOrder === dateOrder);

export const DEFAULT_FORMATS = formatsFor({});
