import { addDays, dateIn, epochMs, MINUTE_MS, startOfDay } from './time.js';

// A session here is anything with `start` and `durationMin`.

const CHECK_IN_LEAD_MIN = 30;

/** Epoch milliseconds. */
export const classEnd = (session) => epochMs(session.start) + session.durationMin * MINUTE_MS;

export const hasStarted = (session, now) => epochMs(now) >= epochMs(session.start);

export const hasEnded = (session, now) => epochMs(now) >= classEnd(session);

/** Epoch milliseconds. */
export const checkInOpensAt = (session) => epochMs(session.start) - CHECK_IN_LEAD_MIN * MINUTE_MS;

export const isCheckInOpen = (session, now) => epochMs(now) >= checkInOpensAt(session) && !hasEnded(session, now);

/** The box date on which booking opens, or null where the box sets no window. */
export const bookingOpensOn = (session, box) =>
  box.bookingWindowDays == null ? null : addDays(dateIn(session.start, box.timeZone), -box.bookingWindowDays);

/** Back to back is no overlap. */
export const overlaps = (one, other) => epochMs(one.start) < classEnd(other) && epochMs(other.start) < classEnd(one);

/** The instants between which the classes of the box dates `first` to `last` start. */
export const startsWithin = (first, last, timeZone) => ({
  from: startOfDay(first, timeZone),
  before: startOfDay(addDays(last, 1), timeZone),
});
