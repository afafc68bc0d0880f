import { hasEnded, overlaps } from '../classTimes.js';
import { MAX_CAPACITY } from '../inputs/classes.js';
import { notFound, ruleRefusal } from '../refusal.js';
import { requireBookingQuota, requireFreeTime, requirePayer } from './eligibility.js';
import { bookingById, bookingsOf, liveBookingsIn, personById, sessionById, sessionOf } from './lookups.js';
import { addBooking, moveTo, release, tellMember, tellPromoted } from './moves.js';
import { claimsTime, reservesClass, seatsInUse } from './seats.js';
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

// A lapsed place is on no roster, so nobody could take it out of the way.
const dropLapsedPlaces = (state, { userId, session }) => {
  for (const place of bookingsOf(state, userId).filter(({ status }) => status === 'waitlisted')) {
    if (hasEnded(place, state.now) && overlaps(place, session)) moveTo(state, place, 'cancelled');
  }
};

/** Makes a booking booked or checked in, whatever it was. */
const seat = (state, booking, status, addSpot) => {
  const { status: from, userId } = booking;
  const session = sessionOf(state, booking);
  const name = nameOf(state, booking);
  const claim = { session, userId, ignoring: booking, athleteName: userId === state.actorId ? undefined : name };

  if (!claimsTime(booking)) {
    dropLapsedPlaces(state, claim);
    requireFreeTime(state, claim);
    if (!hasEnded(session, state.now)) requireBookingQuota(state, userId);
  }
  // The class comes back before a payer is sought, or the last class of a pass could not be un-checked.
  if (from === 'checked_in') moveTo(state, booking, 'booked');
  const needsPayer = status === 'checked_in' || reservesClass({ ...booking, status }, state.now, state.box.timeZone);
  const payer = needsPayer ? requirePayer(state, claim) : undefined;
  if (from !== 'booked' && from !== 'checked_in') makeRoom(session, name, addSpot);

  moveTo(state, booking, status, payer);
  if (from === 'waitlisted') tellPromoted(state, booking);
};

/** `from` is the status that the coach last saw. */
export const setStatus = (state, { bookingId, status, from, addSpot }) => {
  const booking = bookingById(state, bookingId);
  if (booking.status === status) return bookingView(booking);
  if (!booking.userId) throw ruleRefusal('booking_closed', "A former member's attendance cannot be changed");

  const current = `${nameOf(state, booking)} is ${IN_WORDS[booking.status]}`;
  if (from && from !== booking.status) throw ruleRefusal('status_conflict', `This changed in the meantime: ${current}`);
  if (booking.status === 'cancelled') throw ruleRefusal('booking_closed', current);

  if (status === 'cancelled') {
    tellMember(state, booking, 'booking_cancelled', { reason: 'staff' });
    release(state, booking);
  } else if (status === 'absent') {
    if (booking.status === 'waitlisted') throw ruleRefusal('no_seat', `${current}, with no spot to be absent from`);
    moveTo(state, booking, 'absent');
  } else {
    seat(state, booking, status, addSpot);
  }
  return bookingView(booking);
};

/** An athlete who is on the roster already keeps that booking, so a repeat changes nothing. */
export const walkIn = (state, { sessionId, userId, status, addSpot }) => {
  if (!personById(state, userId)?.role) throw notFound('athlete');
  const session = sessionById(state, sessionId);
  const booking =
    liveBookingsIn(state, session).find((existing) => existing.userId === userId) ??
    addBooking(state, { session, userId });
  if (booking.status !== status && booking.status !== 'checked_in') seat(state, booking, status, addSpot);
  return bookingView(booking);
};
