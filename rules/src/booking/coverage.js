import { hasEnded, hasStarted } from '../classTimes.js';
import { isCounted, payingMembership } from '../memberships.js';
import { epochMs } from '../time.js';
import { classDate } from './eligibility.js';
import { bookingsOf, membershipsOf } from './lookups.js';
import { release, tellMember } from './moves.js';
import { reservesClass, isOpen } from './seats.js';

const bookingsHere = (state, userId) => bookingsOf(state, userId).filter((booking) => booking.box.id === state.box.id);

/**
 * Gives each of a member's reservations a membership that can pay for it, earliest class first, and returns the
 * bookings that are left without one.
 */
export const reassignReservations = (state, userId) => {
  const reservations = bookingsHere(state, userId)
    .filter((booking) => reservesClass(booking, state.now))
    .sort((a, b) => epochMs(a.start) - epochMs(b.start));
  const memberships = membershipsOf(state, userId).map((membership) => ({ ...membership, reserved: 0 }));
  const reserve = (booking, choices) => {
    const payer = payingMembership(choices, classDate(state, booking));
    booking.membershipId = payer?.id ?? null;
    if (payer) payer.reserved += 1;
  };

  // Bookings that are still covered go first, so that a displaced one never takes their class.
  for (const booking of reservations) {
    const ownOrUncounted = memberships.filter((each) => each.id === booking.membershipId || !isCounted(each));
    reserve(booking, ownOrUncounted);
  }
  for (const booking of reservations) if (!booking.membershipId) reserve(booking, memberships);

  return reservations.filter((booking) => !booking.membershipId);
};

/** After a member's memberships have changed. */
export const recheckCoverage = (state, { userId }) => {
  for (const booking of reassignReservations(state, userId).reverse()) {
    tellMember(state, booking, 'booking_cancelled', { reason: 'membership' });
    release(state, booking);
  }
};

/** A member leaves the box. Classes that they attended or missed keep them on the roster. */
export const withdraw = (state, { userId }) => {
  for (const booking of bookingsHere(state, userId)) {
    const isHistory = isOpen(booking) ? hasEnded(booking, state.now) : hasStarted(booking, state.now);
    if (booking.status !== 'cancelled' && !isHistory) release(state, booking);
  }
};
