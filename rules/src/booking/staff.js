import { hasEnded, overlaps } from '../classTimes.js';
import { MAX_CAPACITY } from '../inputs/classes.js';
import { notFound, ruleRefusal } from '../refusal.js';
import { byId, liveBookingsIn, sessionOf } from './draft.js';
import { requireFreeTime, requirePayer } from './eligibility.js';
import { addBooking, moveTo, release, tellMember, tellPromoted } from './moves.js';
import { claimsTime, holdsClass, seatsInUse } from './seats.js';
import { bookingView } from './views.js';

// What a coach does on a roster, at any time before or after the class. Each step answers with the booking.

const IN_WORDS = {
  booked: 'booked',
  checked_in: 'checked in',
  absent: 'marked absent',
  waitlisted: 'on the waitlist',
  cancelled: 'no longer booked',
};

const nameOf = (draft, booking) => byId(draft.people, booking.userId).name;

const makeRoom = (session, athleteName, addSpot) => {
  if (seatsInUse(session) < session.capacity) return;
  if (!addSpot) throw ruleRefusal('class_full', `The class is full. Add a spot to fit ${athleteName} in`);
  if (session.capacity === MAX_CAPACITY) {
    throw ruleRefusal('capacity_limit', `A class takes at most ${MAX_CAPACITY} athletes`);
  }
  session.capacity += 1;
};

// A lapsed place is on no roster, so nobody could take it out of the way.
const dropLapsedPlaces = (draft, { userId, session }) => {
  for (const place of draft.bookings.filter((each) => each.userId === userId && each.status === 'waitlisted')) {
    if (hasEnded(place, draft.now) && overlaps(place, session)) moveTo(draft, place, 'cancelled');
  }
};

/** Makes a booking booked or checked in, whatever it was. */
const seat = (draft, booking, status, addSpot) => {
  const { status: from, userId } = booking;
  const session = sessionOf(draft, booking);
  const name = nameOf(draft, booking);
  const claim = { session, userId, ignoring: booking, athleteName: userId === draft.actorId ? undefined : name };

  if (!claimsTime(booking)) {
    dropLapsedPlaces(draft, claim);
    requireFreeTime(draft, claim);
  }
  // The class comes back before a payer is sought, or the last class of a pass could not be un-checked.
  if (from === 'checked_in') moveTo(draft, booking, 'booked');
  const needsPayer = status === 'checked_in' || holdsClass({ ...booking, status }, draft.now, draft.box.timeZone);
  const payer = needsPayer ? requirePayer(draft, claim) : undefined;
  if (from !== 'booked' && from !== 'checked_in') makeRoom(session, name, addSpot);

  moveTo(draft, booking, status, payer);
  if (from === 'waitlisted') tellPromoted(draft, booking);
};

/** `from` is the status that the coach last saw. */
export const setStatus = (draft, { bookingId, status, from, addSpot }) => {
  const booking = byId(draft.bookings, bookingId);
  if (booking.status === status) return bookingView(booking);
  if (!booking.userId) throw ruleRefusal('booking_closed', "A former member's attendance cannot be changed");

  const standing = `${nameOf(draft, booking)} is ${IN_WORDS[booking.status]}`;
  if (from && from !== booking.status)
    throw ruleRefusal('status_conflict', `This changed in the meantime: ${standing}`);
  if (booking.status === 'cancelled') throw ruleRefusal('booking_closed', standing);

  if (status === 'cancelled') {
    tellMember(draft, booking, 'booking_cancelled', { reason: 'staff' });
    release(draft, booking);
  } else if (status === 'absent') {
    if (booking.status === 'waitlisted') throw ruleRefusal('no_seat', `${standing}, with no spot to be absent from`);
    moveTo(draft, booking, 'absent');
  } else {
    seat(draft, booking, status, addSpot);
  }
  return bookingView(booking);
};

/** An athlete who is on the roster already keeps that booking, so a repeat changes nothing. */
export const walkIn = (draft, { sessionId, userId, status, addSpot }) => {
  if (!byId(draft.people, userId)?.role) throw notFound('athlete');
  const session = byId(draft.sessions, sessionId);
  const booking =
    liveBookingsIn(draft, session).find((held) => held.userId === userId) ?? addBooking(draft, { session, userId });
  if (booking.status !== status && booking.status !== 'checked_in') seat(draft, booking, status, addSpot);
  return bookingView(booking);
};
