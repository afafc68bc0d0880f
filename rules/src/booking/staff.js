import { hasEnded, isCheckInOpen } from '../classTimes.js';
import { MAX_CAPACITY } from '../inputs/classes.js';
import { notFound, ruleRefusal } from '../refusal.js';
import { claimOf, payerFor, requireBookingQuota, requireFreeTime, requirePayer } from './eligibility.js';
import { checkInLate } from './lateCheckIn.js';
import { bookingById, liveBookingsIn, personById, sessionById, sessionOf } from './lookups.js';
import { addBooking, giveUp, moveTo, tellMember, tellPromoted } from './moves.js';
import { claimsTime, seatsInUse, spotsLeft, usesSeat } from './seats.js';
import { bookingView } from './views.js';

// What a coach does on a roster, at any time before or after the class. Each step answers with the booking.

const IN_WORDS = {
  booked: 'booked',
  checked_in: 'checked in',
  absent: 'marked absent',
  waitlisted: 'on the waitlist',
  cancelled: 'no longer booked',
};

const nameOf = (state, booking) => personById(state, booking.userId).name;

const makeRoom = (session, athleteName, addSpot) => {
  if (seatsInUse(session) < session.capacity) return;
  if (!addSpot) throw ruleRefusal('class_full', `The class is full. Add a spot to fit ${athleteName} in`);
  if (session.capacity === MAX_CAPACITY) {
    throw ruleRefusal('capacity_limit', `A class takes at most ${MAX_CAPACITY} athletes`);
  }
  session.capacity += 1;
};

// Someone who was let in as owing keeps their seat with no membership.
const findPayer = (state, booking, claim) => {
  if (!booking.debt) return requirePayer(state, claim);
  const payer = booking.debt === 'open' ? payerFor(state, claim) : undefined;
  if (!payer) booking.membershipId = null;
  return payer;
};

/** Makes a booking booked or checked in, whatever it was. */
const seat = (state, booking, { status, addSpot, tentative }) => {
  const { status: from, userId } = booking;
  const session = sessionOf(state, booking);
  const name = nameOf(state, booking);
  const claim = { session, userId, ignoring: booking, athleteName: userId === state.actorId ? undefined : name };

  const isOver = hasEnded(session, state.now);
  // Whoever had a seat, or was given one from the waitlist, was covered then, whatever their pass has left by now.
  const isLate = isOver && (usesSeat(from) || from === 'absent' || (from === 'waitlisted' && status === 'booked'));

  if (!claimsTime(booking, state.now)) {
    requireFreeTime(state, claim);
    if (!isOver) requireBookingQuota(state, userId);
  }
  // The class comes back before a payer is sought, or the last class of a pass could not be un-checked.
  if (from === 'checked_in') moveTo(state, booking, 'booked');
  const payer = isLate ? undefined : findPayer(state, booking, claim);
  if (!usesSeat(from)) makeRoom(session, name, addSpot);

  if (isLate && status === 'checked_in' && booking.debt !== 'waived') checkInLate(state, booking, { tentative });
  else moveTo(state, booking, status, payer);
  if (from === 'waitlisted') tellPromoted(state, booking);
};

/** A walk-in who is taken off around the time of the class was a slip, and never knew of it. */
export const isToldOfRemoval = ({ isWalkIn }, session, now) =>
  !hasEnded(session, now) && !(isWalkIn && isCheckInOpen(session, now));

const remove = (state, booking) => {
  const session = sessionOf(state, booking);
  if (isToldOfRemoval(booking, session, state.now))
    tellMember(state, booking, 'booking_cancelled', { reason: 'staff' });
  // A spot that was added for them goes with them, and not to the waitlist.
  if (booking.hasAddedSpot && spotsLeft(session) === 0) {
    session.capacity = Math.max(1, session.capacity - 1, seatsInUse(session) - usesSeat(booking.status));
  }
  giveUp(state, booking);
};

/** `from` is the status that the coach last saw. */
export const setStatus = (state, { bookingId, status, from, addSpot, tentative }) => {
  const booking = bookingById(state, bookingId);
  if (booking.status === status) return bookingView(booking);
  if (!booking.userId) throw ruleRefusal('booking_closed', "A former member's attendance cannot be changed");

  const current = `${nameOf(state, booking)} is ${IN_WORDS[booking.status]}`;
  if (from && from !== booking.status) throw ruleRefusal('status_conflict', `This changed in the meantime: ${current}`);
  if (booking.status === 'cancelled') throw ruleRefusal('booking_closed', current);

  if (status === 'cancelled') {
    remove(state, booking);
  } else if (status === 'absent') {
    if (booking.status === 'waitlisted') throw ruleRefusal('no_seat', `${current}, with no spot to be absent from`);
    moveTo(state, booking, 'absent');
  } else {
    seat(state, booking, { status, addSpot, tentative });
  }
  return bookingView(booking);
};

/**
 * An athlete who is on the roster already keeps that booking, so a repeat changes nothing. With `owing`, one whom no
 * membership pays for is let in all the same.
 */
export const walkIn = (state, { sessionId, userId, status, addSpot, owing }) => {
  if (!personById(state, userId)?.role) throw notFound('athlete');
  const session = sessionById(state, sessionId);
  const { capacity } = session;
  const listed = liveBookingsIn(state, session).find((booking) => booking.userId === userId);
  const booking = listed ?? addBooking(state, { session, userId, isWalkIn: true });
  if (booking.status !== status && booking.status !== 'checked_in') {
    if (owing && !payerFor(state, claimOf(state, booking))) booking.debt ??= 'open';
    seat(state, booking, { status, addSpot });
  }
  if (!listed) booking.hasAddedSpot = session.capacity > capacity;
  return bookingView(booking);
};

/** `setStatus` for a walk-in whose booking the coach's phone has not seen yet. Removing nobody answers nothing. */
export const setAthleteStatus = (state, { sessionId, userId, ...change }) => {
  const booking = liveBookingsIn(state, sessionById(state, sessionId)).find((listed) => listed.userId === userId);
  if (booking) return setStatus(state, { ...change, bookingId: booking.id });
  if (change.status !== 'cancelled') throw ruleRefusal('booking_closed', 'That athlete is not on this roster');
  return undefined;
};
