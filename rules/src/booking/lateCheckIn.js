import { isCounted, isValidOn } from '../memberships.js';
import { classDate, payerFor } from './eligibility.js';
import { bookingsOf, membershipById } from './lookups.js';
import { moveTo, release, tellMember } from './moves.js';
import { reservesClass } from './seats.js';

// A class that has ended reserves nothing, so the class of the pass that it held may be booked again, or even spent.

const latePayer = (state, booking) => {
  const own = membershipById(state, booking.membershipId);
  const free = payerFor(state, { session: booking, userId: booking.userId });
  if (free && !isCounted(free)) return free;
  if (!own || !isValidOn(own, classDate(state, booking))) return free;
  return own.classesLeft > 0 ? own : undefined;
};

/** The newest of the bookings that `pass` can no longer pay for move to another membership, or are cancelled. */
const displaceNewest = (state, pass) => {
  const reservations = bookingsOf(state, pass.userId).filter(
    (booking) => booking.membershipId === pass.id && reservesClass(booking, state.now),
  );
  for (const booking of reservations.slice(pass.classesLeft)) {
    const payer = payerFor(state, { session: booking, userId: pass.userId });
    if (payer) {
      booking.membershipId = payer.id;
    } else {
      tellMember(state, booking, 'booking_cancelled', { reason: 'late_check_in' });
      release(state, booking);
    }
  }
};

/** Checks in someone who had a seat in a class that has ended. With nothing left to charge, no membership pays. */
export const checkInLate = (state, booking) => {
  const payer = latePayer(state, booking);
  booking.membershipId = payer?.id ?? null;
  moveTo(state, booking, 'checked_in');
  if (payer && isCounted(payer)) displaceNewest(state, payer);
};
