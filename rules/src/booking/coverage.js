import { hasEnded, hasStarted } from '../classTimes.js';
import { isCounted, payingMembership } from '../memberships.js';
import { epochMs } from '../time.js';
import { classDate, membershipsFor, payerFor } from './eligibility.js';
import { release, tellMember } from './moves.js';
import { holdsClass, isOpen } from './seats.js';

const bookingsHere = (draft, userId) =>
  draft.bookings.filter((booking) => booking.userId === userId && booking.box.id === draft.box.id);

/**
 * Gives each of a member's holds a membership that can pay for it, earliest class first, and returns the bookings
 * that are left without one. A seat in a class that has ended only loses its hold: it is history by now.
 */
export const reassignHolds = (draft, userId) => {
  const holds = bookingsHere(draft, userId)
    .filter((booking) => holdsClass(booking, draft.now, draft.box.timeZone))
    .sort((a, b) => epochMs(a.start) - epochMs(b.start));
  const previousPayers = holds.map(({ membershipId }) => membershipId);
  for (const booking of holds) booking.membershipId = null;

  // Bookings that are still covered go first, so that a displaced one never takes their class.
  holds.forEach((booking, index) => {
    const choices = membershipsFor(draft, { userId }).filter(
      (membership) => membership.id === previousPayers[index] || !isCounted(membership),
    );
    booking.membershipId = payingMembership(choices, classDate(draft, booking))?.id ?? null;
  });
  for (const booking of holds) booking.membershipId ??= payerFor(draft, { userId, session: booking })?.id ?? null;

  return holds.filter((booking) => !booking.membershipId && !hasEnded(booking, draft.now));
};

/** After a member's memberships have changed. */
export const recover = (draft, { userId }) => {
  for (const booking of reassignHolds(draft, userId).reverse()) {
    tellMember(draft, booking, 'booking_cancelled', { reason: 'membership' });
    release(draft, booking);
  }
};

/** A member leaves the box. Classes that they attended or missed keep them on the roster. */
export const withdraw = (draft, { userId }) => {
  for (const booking of bookingsHere(draft, userId)) {
    const isHistory = isOpen(booking) ? hasEnded(booking, draft.now) : hasStarted(booking, draft.now);
    if (booking.status !== 'cancelled' && !isHistory) release(draft, booking);
  }
};
