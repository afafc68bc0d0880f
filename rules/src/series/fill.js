import { hasStarted } from '../classTimes.js';
import { badInput } from '../refusal.js';
import { addDays, dateIn, datesFrom, daysBetween, weekdayOf } from '../time.js';
import { isAmong, slotStart, weeklyTimesOf } from './slots.js';

// A series is the template for its weeks after `filledThrough`. Up to that day its classes exist, and they alone count.
// `at` is { now, timeZone }.

/** Eight weeks and one more, so that a server that was down for days still has eight. */
export const HORIZON_DAYS = 63;
const MAX_BACKDATE_DAYS = 366;

export const SHARED_FIELDS = ['type', 'coachId', 'durationMin', 'capacity'];

const later = (a, b) => (a > b ? a : b);

export const horizonOf = (series, { now, timeZone }) => {
  const horizon = later(series.filledThrough, addDays(later(series.from, dateIn(now, timeZone)), HORIZON_DAYS));
  return series.until && series.until < horizon ? series.until : horizon;
};

export const slotsBetween = (series, first, last) => {
  const isInSeries = isAmong(weeklyTimesOf(series));
  return datesFrom(first, daysBetween(first, last) + 1).flatMap((date) => {
    const weekday = weekdayOf(date);
    return series.times.filter((time) => isInSeries({ weekday, time })).map((time) => `${date}T${time}`);
  });
};

export const classAt = (series, slot, timeZone) => ({
  ...Object.fromEntries(SHARED_FIELDS.map((field) => [field, series[field]])),
  boxId: series.boxId,
  seriesId: series.id,
  slot,
  start: slotStart(slot, timeZone),
});

/** The classes that a series lacks up to its horizon, and the series once they are made. */
export const fillSeries = (series, at) => {
  const filledThrough = horizonOf(series, at);
  const slots = slotsBetween(series, addDays(series.filledThrough, 1), filledThrough);
  return { series: { ...series, filledThrough }, added: slots.map((slot) => classAt(series, slot, at.timeZone)) };
};

export const startSeries = ({ skipPast, ...fields }, at) => {
  if (daysBetween(fields.from, dateIn(at.now, at.timeZone)) > MAX_BACKDATE_DAYS) {
    throw badInput({ from: 'Choose a first date within the past year, or later' });
  }
  const empty = { ...fields, except: [], until: fields.until ?? null, filledThrough: addDays(fields.from, -1) };
  const filled = fillSeries(empty, at);
  const added = filled.added.filter((session) => !(skipPast && hasStarted(session, at.now)));
  if (added.length === 0) throw badInput({ until: 'No class fits these dates. Choose a later last day' });
  return { series: filled.series, added };
};
