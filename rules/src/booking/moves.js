import { hasEnded, hasStarted } from '../classTimes.js';
import { isCounted } from '../memberships.js';
import { notify } from './decide.js';
import { appendBooking, liveBookingsIn, membershipById, sessionOf } from './lookups.js';
import { spotsLeft } from './seats.js';

// The small moves that every rule is made of. They keep tallies, balances and the ledger in step, and refuse nothing.

const changeBalance = (state, booking, change, reason) => {
  const membership = membershipById(state, booking.membershipId);
  if (!membership || !isCounted(membership)) return;
  membership.classesLeft += change;
  const { id: membershipId, classesLeft: balance } = membership;
  state.ledger.push({ membershipId, sessionId: booking.sessionId, reason, change, balance });
};

/** Entering checked_in takes a class from `payer`, and leaving it gives the class back. */
export const moveTo = (state, booking, status, payer) => {
  const { tally } = sessionOf(state, booking);
  if (booking.status in tally) tally[booking.status] -= 1;
  if (status in tally) tally[status] += 1;

  if (booking.status === 'checked_in') changeBalance(state, booking, 1, 'check_in_undone');
  booking.status = status;
  if (payer) booking.membershipId = payer.id;
  if (status === 'checked_in') changeBalance(state, booking, -1, 'check_in');
};

/** A booking with no status yet, last in order of arrival. */
export const addBooking = (state, { userId, session, isWalkIn = false }) => {
  const booking = {
    id: state.newId(),
    sessionId: session.id,
    userId,
    status: null,
    membershipId: null,
    createdAt: state.now,
    isWalkIn,
    hasAddedSpot: false,
    debt: null,
    start: session.start,
    durationMin: session.durationMin,
    box: state.box,
  };
  appendBooking(state, booking);
  return booking;
};

/** Tells a booking's member, unless the class is over and the change is only bookkeeping. */
export const tellMember = (state, booking, kind, detail) => {
  if (!hasEnded(booking, state.now)) notify(state, [booking.userId], kind, sessionOf(state, booking), detail);
};

export const tellPromoted = (state, booking) =>
  tellMember(state, booking, 'waitlist_promoted', { bookingId: booking.id });

/** A waitlist place already has its time and its class reserved, so the first in line needs no checks. */
export const promote = (state, session) => {
  if (hasStarted(session, state.now)) return;
  const waitlist = liveBookingsIn(state, session).filter(({ status }) => status === 'waitlisted');
  for (const booking of waitlist.slice(0, spotsLeft(session))) {
    moveTo(state, booking, 'booked');
    tellPromoted(state, booking);
  }
};

export const release = (state, booking) => {
  moveTo(state, booking, 'cancelled');
  promote(state, sessionOf(state, booking));
};

/** A release that the member or staff chose. No weekly booking takes that class again. */
export const giveUp = (state, booking) => {
  booking.isGivenUp = true;
  release(state, booking);
};
