import { hasEnded } from '../classTimes.js';
import { availabilityOf, isOwed } from './seats.js';

// The shapes that the API answers with.

const isShown = ({ status }, session, now) =>
  status !== 'cancelled' && !(status === 'waitlisted' && hasEnded(session, now));

export const bookingView = ({ id, sessionId, userId, status, waitPos = null, membershipId, createdAt, debt }) => ({
  id,
  sessionId,
  userId,
  status,
  waitPos,
  membershipId,
  createdAt,
  ...(debt && { owing: isOwed({ debt, status, membershipId }) }),
});

/** A class's bookings, given in order of arrival, less the cancelled and lapsed ones, each with its `waitPos`. */
export const withWaitPositions = (session, bookings, now) => {
  let waiting = 0;
  return bookings
    .filter((booking) => isShown(booking, session, now))
    .map((booking) => ({ ...booking, waitPos: booking.status === 'waitlisted' ? (waiting += 1) : null }));
};

export const classView = (session, now) => {
  const { tally, slot, myBooking, ...fields } = session;
  return {
    ...fields,
    ...availabilityOf(session, now),
    attendedCount: tally.checked_in,
    myBooking: myBooking && isShown(myBooking, session, now) ? myBooking : null,
  };
};

/** Each of `bookings` has its `athlete`. Members see who is in, but for `hiddenIds`, and nothing of who pays. */
export const classDetailView = ({ bookings, hiddenIds = [], ...session }, now) => ({
  ...classView(session, now),
  slot: session.slot,
  workout: session.parts.find(({ id }) => id === session.workoutId) ?? null,
  attendees: withWaitPositions(session, bookings, now)
    .filter(({ userId }) => !hiddenIds.includes(userId))
    .map(({ id, athlete, status, waitPos }) => ({ bookingId: id, person: athlete, status, waitPos })),
});
