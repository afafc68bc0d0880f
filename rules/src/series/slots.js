import { dateTimeIn, instantAt, weekdayOf } from '../time.js';

// A slot is a class's place in its series, as local date and time: '2027-03-08T06:00'. A class moved alone keeps it.
// A weekly time is { weekday, time }. A series has each of its `times` on each of its `weekdays`, less those in `except`.

export const slotDate = (slot) => slot.slice(0, 10);

export const slotTime = (slot) => slot.slice(11);

export const slotAt = dateTimeIn;

export const slotStart = (slot, timeZone) => instantAt(slotDate(slot), slotTime(slot), timeZone);

// The second test is for a time that a clock change skips, and the first spares nearly every class its cost.
export const isMovedAlone = ({ slot, start }, timeZone) =>
  slotAt(start, timeZone) !== slot && slotStart(slot, timeZone) !== start;

export const weeklyTimeOf = (slot) => ({ weekday: weekdayOf(slotDate(slot)), time: slotTime(slot) });

export const weeklyKey = ({ weekday, time }) => `${weekday} ${time}`;

/** A test for being one of `weeklyTimes`. */
export const isAmong = (weeklyTimes) => {
  const keys = new Set(weeklyTimes.map(weeklyKey));
  return (weeklyTime) => keys.has(weeklyKey(weeklyTime));
};

export const weeklyTimesOf = ({ weekdays, times, except = [] }) => {
  const isExcepted = isAmong(except);
  return weekdays.flatMap((weekday) => times.map((time) => ({ weekday, time }))).filter((each) => !isExcepted(each));
};

/** The smallest `weekdays`, `times` and `except` that give exactly these. */
export const patternOf = (weeklyTimes) => {
  const valuesOf = (part) => [...new Set(weeklyTimes.map((each) => each[part]))].sort();
  const [weekdays, times] = [valuesOf('weekday'), valuesOf('time')];
  return { weekdays, times, except: weeklyTimesOf({ weekdays, times, except: weeklyTimes }) };
};

/** The edits that keep classes at the same time on the wall clock in a new time zone. */
export const rezoneClasses = (classes, previousZone, timeZone) =>
  classes.map(({ id, start }) => ({ id, start: slotStart(slotAt(start, previousZone), timeZone) }));
