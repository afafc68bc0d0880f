import { hasEnded, hasStarted } from '../classTimes.js';

/** How many bookings of a class have each status. */
export const tallyOf = (bookings) => {
  const tally = { booked: 0, checked_in: 0, absent: 0, waitlisted: 0 };
  for (const { status } of bookings) if (status in tally) tally[status] += 1;
  return tally;
};

export const usesSeat = (status) => status === 'booked' || status === 'checked_in';

/** Athletes who are here or expected. This never exceeds the capacity. */
export const seatsInUse = ({ tally }) => tally.booked + tally.checked_in;

/** An absent athlete's seat stays taken until a coach gives it away. */
export const seatsTaken = (session) => seatsInUse(session) + session.tally.absent;

export const spotsLeft = (session) => Math.max(0, session.capacity - seatsTaken(session));

export const availabilityOf = (session, now) => ({
  spotsLeft: spotsLeft(session),
  waitlistCount: hasEnded(session, now) ? 0 : session.tally.waitlisted,
});

/** All of a class that a booking changes for everyone. */
export const countsOf = (session, now) => ({
  capacity: session.capacity,
  ...availabilityOf(session, now),
  attendedCount: session.tally.checked_in,
  version: session.version,
});

export const isOpen = ({ status }) => status === 'booked' || status === 'waitlisted';

/** A seat in a class that ended with no check-in. */
export const isMissed = (booking, now) =>
  (booking.status === 'booked' || booking.status === 'absent') && hasEnded(booking, now);

/** A walk-in who is let in with no plan has an `open` debt, until it is `waived`. Only attending makes it cost. */
export const isOwed = ({ debt, status, membershipId }) => debt === 'open' && status === 'checked_in' && !membershipId;

/** Nobody moves up once a class has started, so from then on a waitlist place blocks nothing. */
const isInLine = (booking, now) => booking.status === 'waitlisted' && !hasStarted(booking, now);

/** Whether a booking keeps its member from other classes at that time. */
export const claimsTime = (booking, now) => usesSeat(booking.status) || isInLine(booking, now);

/** A seat reserves one class of a pass until the class ends; a waitlist place, until it starts. */
export const reservesClass = (booking, now) =>
  isInLine(booking, now) || (booking.status === 'booked' && !hasEnded(booking, now));

/** Whether a booking counts against a weekly limit. An absence costs nothing here either. */
export const countsInWeek = (booking, now) => booking.status === 'checked_in' || reservesClass(booking, now);
