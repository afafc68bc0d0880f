import { hasEnded, hasStarted } from '../classTimes.js';
import { isCounted } from '../memberships.js';
import { byId, liveBookingsIn, notify, sessionOf } from './draft.js';
import { spotsLeft } from './seats.js';

// The small moves that every rule is made of. They keep tallies, balances and the ledger in step, and refuse nothing.

const changeBalance = (draft, booking, change, reason) => {
  const membership = byId(draft.memberships, booking.membershipId);
  if (!membership || !isCounted(membership)) return;
  membership.classesLeft += change;
  const { id: membershipId, classesLeft: balance } = membership;
  draft.ledger.push({ membershipId, sessionId: booking.sessionId, reason, change, balance });
};

/** Entering checked_in takes a class from `payer`, and leaving it gives the class back. */
export const moveTo = (draft, booking, status, payer) => {
  // The class of a lapsed waitlist place need not be loaded.
  const tally = sessionOf(draft, booking)?.tally ?? {};
  if (booking.status in tally) tally[booking.status] -= 1;
  if (status in tally) tally[status] += 1;

  if (booking.status === 'checked_in') changeBalance(draft, booking, 1, 'check_in_undone');
  booking.status = status;
  if (payer) booking.membershipId = payer.id;
  if (status === 'checked_in') changeBalance(draft, booking, -1, 'check_in');
};

/** A booking with no status yet, last in order of arrival. */
export const addBooking = (draft, { userId, session }) => {
  const booking = {
    id: draft.newId(),
    sessionId: session.id,
    userId,
    status: null,
    membershipId: null,
    createdAt: draft.now,
    start: session.start,
    durationMin: session.durationMin,
    box: draft.box,
  };
  draft.bookings.push(booking);
  return booking;
};

/** Tells a booking's member, unless the class is over and the change is only bookkeeping. */
export const tellMember = (draft, booking, kind, detail) => {
  if (!hasEnded(booking, draft.now)) notify(draft, [booking.userId], kind, sessionOf(draft, booking), detail);
};

export const tellPromoted = (draft, booking) =>
  tellMember(draft, booking, 'waitlist_promoted', { bookingId: booking.id });

/** A waitlist place already has its time and its class held, so the first in line needs no checks. */
export const promote = (draft, session) => {
  if (hasStarted(session, draft.now)) return;
  const waitlist = liveBookingsIn(draft, session).filter(({ status }) => status === 'waitlisted');
  for (const booking of waitlist.slice(0, spotsLeft(session))) {
    moveTo(draft, booking, 'booked');
    tellPromoted(draft, booking);
  }
};

export const release = (draft, booking) => {
  moveTo(draft, booking, 'cancelled');
  promote(draft, sessionOf(draft, booking));
};
