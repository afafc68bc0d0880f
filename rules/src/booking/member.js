import moment from 'moment-timezone';
import { bookingOpensOn, checkInOpensAt, hasEnded, hasStarted, isCheckInOpen } from '../classTimes.js';
import { forbidden, notFound, Refusal, ruleRefusal } from '../refusal.js';
import { isStaff } from '../roles.js';
import { dateIn, timeIn } from '../time.js';
import { byId, liveBookingsIn, sessionOf } from './draft.js';
import { clashFor, classDate, payerFor, requireFreeTime, requirePayer } from './eligibility.js';
import { addBooking, moveTo, release } from './moves.js';
import { isOpen, spotsLeft } from './seats.js';
import { setStatus } from './staff.js';
import { bookingView } from './views.js';

// What a member does with their own bookings. Each step answers with the booking.

const CLOSED = {
  cancelled: 'That booking was cancelled',
  checked_in: 'You are already checked in. Ask your coach to change that',
  absent: 'You are marked absent. Ask your coach to change that',
};

const ownBooking = (draft, id) => {
  const booking = byId(draft.bookings, id);
  if (booking.userId !== draft.actorId) throw forbidden('That booking belongs to someone else');
  return booking;
};

const requireOpen = (booking) => {
  if (!isOpen(booking)) throw ruleRefusal('booking_closed', CLOSED[booking.status]);
};

const requireNotStarted = (draft, session) => {
  if (!hasStarted(session, draft.now)) return;
  throw ruleRefusal('class_started', `The ${timeIn(session.start, draft.box.timeZone)} class has already started`);
};

const requireReleasable = (draft, booking) => {
  requireOpen(booking);
  requireNotStarted(draft, booking);
};

/** Checks all that a booking needs but a free seat, and gives the membership that pays. */
const admit = (draft, claim) => {
  const { session, userId } = claim;
  const held = liveBookingsIn(draft, session).find((booking) => booking.userId === userId);
  requireNotStarted(draft, session);
  if (held) {
    const place = held.status === 'waitlisted' ? 'are already on the waitlist for' : 'have already booked';
    throw ruleRefusal('already_booked', `You ${place} this class`);
  }
  const opensOn = bookingOpensOn(session, draft.box);
  if (opensOn && opensOn > dateIn(draft.now, draft.box.timeZone)) {
    throw ruleRefusal('booking_not_open', `Booking opens on ${moment.utc(opensOn).format('dddd D MMMM')}`);
  }
  requireFreeTime(draft, claim);
  return requirePayer(draft, claim);
};

export const book = (draft, { sessionId }) => {
  const userId = draft.actorId;
  const session = byId(draft.sessions, sessionId);
  if (!session || !byId(draft.people, userId)?.role) throw notFound('class');
  const payer = admit(draft, { session, userId });
  const booking = addBooking(draft, { session, userId });
  const isFull = spotsLeft(session) === 0;
  moveTo(draft, booking, isFull ? 'waitlisted' : 'booked', payer);
  return bookingView({ ...booking, waitPos: isFull ? session.tally.waitlisted : null });
};

/** Books one class for each of `askerIds`. `book` refuses before it changes anything, so a refusal is just an answer. */
export const bookInTurn = (draft, { sessionId }) =>
  draft.askerIds.map((actorId) => {
    try {
      return book({ ...draft, actorId }, { sessionId });
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  });

export const cancel = (draft, { bookingId }) => {
  const booking = ownBooking(draft, bookingId);
  if (booking.status !== 'cancelled') {
    requireReleasable(draft, booking);
    release(draft, booking);
  }
  return bookingView(booking);
};

export const switchClass = (draft, { bookingId, sessionId }) => {
  const old = ownBooking(draft, bookingId);
  const session = byId(draft.sessions, sessionId);
  requireReleasable(draft, old);
  if (!session || classDate(draft, session) !== classDate(draft, old)) {
    throw ruleRefusal('switch_other_day', 'You can switch only to a class of this box on the same day');
  }

  const claim = { session, userId: old.userId };
  const payer = admit(draft, { ...claim, ignoring: old });
  if (spotsLeft(session) === 0) {
    const couldWait = !clashFor(draft, claim) && payerFor(draft, claim);
    const [wanted, kept] = [session, old].map(({ start }) => timeIn(start, draft.box.timeZone));
    throw ruleRefusal(
      couldWait ? 'class_full' : 'class_full_no_waitlist',
      `The ${wanted} class is full. You keep your ${kept} ${old.status === 'booked' ? 'spot' : 'waitlist place'}`,
    );
  }

  release(draft, old);
  const booking = addBooking(draft, claim);
  moveTo(draft, booking, 'booked', payer);
  return bookingView(booking);
};

/** `role` is the actor's: staff may check anyone else in. */
export const checkIn = (draft, { bookingId, role }) => {
  if (isStaff(role) && byId(draft.bookings, bookingId).userId !== draft.actorId) {
    return setStatus(draft, { bookingId, status: 'checked_in' });
  }
  const booking = ownBooking(draft, bookingId);
  if (booking.status === 'checked_in') return bookingView(booking);

  requireOpen(booking);
  if (booking.status === 'waitlisted')
    throw ruleRefusal('no_seat', 'You are on the waitlist. Ask your coach for a spot');
  if (!isCheckInOpen(booking, draft.now)) {
    const opens = moment.tz(checkInOpensAt(booking), draft.box.timeZone).format('HH:mm [on] D MMMM');
    const isLate = hasEnded(booking, draft.now);
    throw ruleRefusal(
      'check_in_closed',
      isLate ? 'This class has ended. Ask your coach to check you in' : `Check-in opens at ${opens}`,
    );
  }
  const claim = { session: sessionOf(draft, booking), userId: booking.userId, ignoring: booking };
  moveTo(draft, booking, 'checked_in', requirePayer(draft, claim));
  return bookingView(booking);
};
