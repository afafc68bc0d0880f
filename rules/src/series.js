import { hasEnded, hasStarted } from './classTimes.js';
import { badInput } from './refusal.js';
import { addDays, dateIn, datesFrom, daysBetween, instantAt, timeIn, weekdayOf } from './time.js';

// A slot is a class's place in its series, as local date and time: '2027-03-08T06:00'.
// `at` is { now, timeZone }.

/** Eight weeks and one more, so that a server that was down for days still has eight. */
const HORIZON_DAYS = 63;
const MAX_BACKDATE_DAYS = 366;
const SHARED_FIELDS = ['type', 'coachId', 'durationMin', 'capacity'];

export const slotDate = (slot) => slot.slice(0, 10);
const slotTime = (slot) => slot.slice(11);

const later = (a, b) => (a > b ? a : b);

const isInPattern = ({ weekdays, times }, slot) =>
  weekdays.includes(weekdayOf(slotDate(slot))) && times.includes(slotTime(slot));

const horizonOf = (series, { now, timeZone }) => {
  const horizon = later(series.filledThrough, addDays(later(series.from, dateIn(now, timeZone)), HORIZON_DAYS));
  return series.until && series.until < horizon ? series.until : horizon;
};

const classesBetween = (series, first, last, timeZone) =>
  datesFrom(first, daysBetween(first, last) + 1)
    .filter((date) => series.weekdays.includes(weekdayOf(date)))
    .flatMap((date) =>
      series.times.map((time) => ({
        ...Object.fromEntries(SHARED_FIELDS.map((field) => [field, series[field]])),
        boxId: series.boxId,
        seriesId: series.id,
        slot: `${date}T${time}`,
        start: instantAt(date, time, timeZone),
      })),
    );

/** The classes that a series lacks up to its horizon, and the series once they are made. */
export const fillSeries = (series, at) => {
  const filledThrough = horizonOf(series, at);
  const added = classesBetween(series, addDays(series.filledThrough, 1), filledThrough, at.timeZone);
  return { series: { ...series, filledThrough }, added };
};

export const startSeries = ({ skipPast, ...fields }, at) => {
  if (daysBetween(fields.from, dateIn(at.now, at.timeZone)) > MAX_BACKDATE_DAYS) {
    throw badInput({ from: 'Choose a first date within the past year, or later' });
  }
  const empty = { ...fields, until: fields.until ?? null, filledThrough: addDays(fields.from, -1) };
  const { series, added } = fillSeries(empty, at);
  return { series, added: added.filter((session) => !(skipPast && hasStarted(session, at.now))) };
};

/**
 * Splits a series so that an edit reaches `only` the anchor's `time`, or its `weekday_time`. `parts` share out the old
 * pattern: the first keeps its id, and the last is the anchor's.
 */
export const narrowSeries = ({ series, anchor, classes }, only, newId) => {
  if (!isInPattern(series, anchor.slot)) {
    throw badInput({ only: 'Later weeks no longer have this day and time. Choose this class or the whole series' });
  }
  const time = slotTime(anchor.slot);
  const isReached = (weekday) => only === 'time' || weekday === weekdayOf(slotDate(anchor.slot));
  const parts = [
    { weekdays: series.weekdays, times: series.times.filter((other) => other !== time) },
    { weekdays: series.weekdays.filter((weekday) => !isReached(weekday)), times: [time] },
    { weekdays: series.weekdays.filter(isReached), times: [time] },
  ]
    .filter(({ weekdays, times }) => weekdays.length > 0 && times.length > 0)
    .map((pattern, index) => ({ ...series, ...pattern, id: index === 0 ? series.id : newId() }));
  const own = parts[parts.length - 1];
  return { series: own, anchor, classes: classes.filter(({ slot }) => isInPattern(own, slot)), parts };
};

const following = (anchor, classes, now) =>
  classes.filter((session) => session.slot >= anchor.slot && !hasEnded(session, now));

/** Deleting "this and following". `classes` are the series' own, from the anchor's day on. */
export const endSeriesAt = ({ series, anchor, classes }, { now }) => ({
  series: { ...series, until: slotDate(anchor.slot), filledThrough: slotDate(anchor.slot) },
  removedIds: following(anchor, classes, now).map(({ id }) => id),
});

// The pattern is that of the latest weeks. Earlier ones may still have other times, so their classes are asked too.
const hasBothTimes = ({ series, classes }, one, other) => {
  const slots = new Set(classes.map(({ slot }) => slot));
  return (
    (series.times.includes(one) && series.times.includes(other)) ||
    classes.some(({ slot }) => slotTime(slot) === one && slots.has(`${slotDate(slot)}T${other}`))
  );
};

const newTimeOfDay = ({ series, anchor, classes }, start, timeZone) => {
  if (!start || start === anchor.start) return undefined;
  if (dateIn(start, timeZone) !== dateIn(anchor.start, timeZone)) {
    throw badInput({ start: 'To move the following classes to another day, change the weekdays' });
  }
  const time = timeIn(start, timeZone);
  if (time !== slotTime(anchor.slot) && hasBothTimes({ series, classes }, slotTime(anchor.slot), time)) {
    throw badInput({ start: `This series already has a class at ${time}` });
  }
  return time;
};

/** Editing "this and following": the new series, with the `edits`, `removedIds` and `added` classes that match it. */
export const changeSeriesFrom = ({ series, anchor, classes }, change, at) => {
  const { now, timeZone } = at;
  const firstDay = slotDate(anchor.slot);
  const { weekdays = series.weekdays, times = series.times, until = series.until } = change;
  if (until && until !== series.until && until < firstDay) {
    throw badInput({ until: 'Choose a last date on or after this class' });
  }

  const newTime = newTimeOfDay({ series, anchor, classes }, change.start, timeZone);
  const isMoving = (time) => newTime !== undefined && time === slotTime(anchor.slot);
  const afterMove = (list) => [...new Set(list.map((time) => (isMoving(time) ? newTime : time)))].sort();

  // A form sends every field. One that was left alone must not undo, say, a stand-in coach next week.
  const shared = Object.fromEntries(
    SHARED_FIELDS.filter(
      (field) => field in change && (change[field] !== series[field] || change[field] !== anchor[field]),
    ).map((field) => [field, change[field]]),
  );
  const before = { ...series, times: afterMove(series.times) };
  const after = { ...series, ...shared, weekdays, times: afterMove(times), until };
  after.filledThrough = horizonOf(after, at);

  const moved = following(anchor, classes, now).map(({ id, slot, start }) =>
    isMoving(slotTime(slot))
      ? { id, slot: `${slotDate(slot)}T${newTime}`, start: instantAt(dateIn(start, timeZone), newTime, timeZone) }
      : { id, slot },
  );
  const loses = (part, value) => before[part].includes(value) && !after[part].includes(value);
  const isDropped = ({ slot }) =>
    slotDate(slot) > after.filledThrough ||
    loses('weekdays', weekdayOf(slotDate(slot))) ||
    loses('times', slotTime(slot));

  const usedSlots = new Set([...classes, ...moved].map(({ slot }) => slot));
  const wasMade = ({ slot }) =>
    usedSlots.has(slot) || (slotDate(slot) <= series.filledThrough && isInPattern(before, slot));

  const workoutOf = ({ id }) => id === anchor.id && 'workoutId' in change && { workoutId: change.workoutId };

  return {
    series: after,
    edits: moved
      .filter((session) => !isDropped(session))
      .map((session) => ({ ...session, ...shared, ...workoutOf(session) })),
    removedIds: moved.filter(isDropped).map(({ id }) => id),
    added: classesBetween(after, firstDay, after.filledThrough, timeZone).filter(
      (session) => !wasMade(session) && !hasStarted(session, now),
    ),
  };
};

/** The edits that keep classes at the same time on the wall clock in a new time zone. */
export const rezoneClasses = (classes, previousZone, timeZone) =>
  classes.map(({ id, start }) => ({
    id,
    start: instantAt(dateIn(start, previousZone), timeIn(start, previousZone), timeZone),
  }));
