import { bookingOpensOn, checkInOpensAt, hasEnded, hasStarted, isCheckInOpen } from '../classTimes.js';
import { phrase } from '../phrases.js';
import { checkQuota } from '../quotas.js';
import { forbidden, notFound, Refusal, ruleRefusal } from '../refusal.js';
import { isStaff } from '../roles.js';
import { dateIn, timeIn } from '../time.js';
import { overlapFor, classDate, payerFor, requireBookingQuota, requireFreeTime, requirePayer } from './eligibility.js';
import { bookingById, liveBookingsIn, personById, sessionById, sessionOf } from './lookups.js';
import { addBooking, giveUp, moveTo } from './moves.js';
import { isOpen, spotsLeft } from './seats.js';
import { setStatus } from './staff.js';
import { bookingView } from './views.js';

// What a member does with their own bookings. Each step answers with the booking.

const CLOSED = {
  cancelled: 'That booking was cancelled',
  checked_in: 'You are already checked in. Ask your coach to change that',
  absent: 'You are marked absent. Ask your coach to change that',
};

const ownBooking = (state, id) => {
  const booking = bookingById(state, id);
  if (booking.userId !== state.actorId) throw forbidden('That booking belongs to someone else');
  return booking;
};

const requireOpen = (booking) => {
  if (!isOpen(booking)) throw ruleRefusal('booking_closed', CLOSED[booking.status]);
};

const startOf = (state, { start }) => ({ time: timeIn(start, state.box.timeZone) });

const requireNotStarted = (state, session) => {
  if (!hasStarted(session, state.now)) return;
  throw ruleRefusal('class_started', phrase`The ${startOf(state, session)} class has already started`);
};

/** `from` is the status that the member saw. Giving up a waitlist place must not cost the seat that it has become. */
const requireReleasable = (state, booking, from) => {
  requireOpen(booking);
  if (from === 'waitlisted' && booking.status === 'booked') {
    const time = startOf(state, booking);
    throw ruleRefusal('already_promoted', phrase`A spot just opened, so you are now booked for the ${time} class`);
  }
  if (booking.status === 'booked') requireNotStarted(state, booking);
};

/** Checks all that a booking needs but a free seat, and gives the membership that pays. */
const requireBookable = (state, claim) => {
  const { session, userId } = claim;
  const existing = liveBookingsIn(state, session).find((booking) => booking.userId === userId);
  requireNotStarted(state, session);
  if (existing) {
    const place = existing.status === 'waitlisted' ? 'are already on the waitlist for' : 'have already booked';
    throw ruleRefusal('already_booked', `You ${place} this class`);
  }
  const opensOn = bookingOpensOn(session, state.box);
  if (opensOn && opensOn > dateIn(state.now, state.box.timeZone)) {
    throw ruleRefusal('booking_not_open', phrase`Booking opens on ${{ shortDay: opensOn }}`);
  }
  requireFreeTime(state, claim);
  return requirePayer(state, claim);
};

export const book = (state, { sessionId, userId }) => {
  const session = sessionById(state, sessionId);
  if (!session || session.closed || !personById(state, userId)?.role) throw notFound('class');
  const payer = requireBookable(state, { session, userId });
  const isFull = spotsLeft(session) === 0;
  requireBookingQuota(state, userId);
  if (isFull) checkQuota('waitlist', session.tally.waitlisted + 1);
  const booking = addBooking(state, { session, userId });
  moveTo(state, booking, isFull ? 'waitlisted' : 'booked', payer);
  return bookingView({ ...booking, waitPos: isFull ? session.tally.waitlisted : null });
};

/** Books each of `seats` in turn. `book` refuses before it changes anything, so a refusal is just an answer. */
export const bookEach = (state, seats) =>
  seats.map((seat) => {
    try {
      return book(state, seat);
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  });

export const cancel = (state, { bookingId, from }) => {
  const booking = ownBooking(state, bookingId);
  if (booking.status !== 'cancelled') {
    requireReleasable(state, booking, from);
    giveUp(state, booking);
  }
  return bookingView(booking);
};

export const switchClass = (state, { bookingId, sessionId, from }) => {
  const old = ownBooking(state, bookingId);
  const session = sessionById(state, sessionId);
  requireReleasable(state, old, from);
  if (!session || session.closed) {
    throw ruleRefusal('switch_other_day', 'That class was cancelled, or is in another box');
  }
  if (classDate(state, session) !== classDate(state, old)) {
    throw ruleRefusal('switch_other_day', 'You can switch only to a class on the same day');
  }

  const claim = { session, userId: old.userId };
  const payer = requireBookable(state, { ...claim, ignoring: old });
  if (spotsLeft(session) === 0) {
    const couldWait = !overlapFor(state, claim) && payerFor(state, claim);
    const [wanted, kept] = [session, old].map((each) => startOf(state, each));
    throw ruleRefusal(
      couldWait ? 'class_full' : 'class_full_no_waitlist',
      phrase`The ${wanted} class is full. You keep your ${kept} ${old.status === 'booked' ? 'spot' : 'waitlist place'}`,
    );
  }

  giveUp(state, old);
  const booking = addBooking(state, claim);
  moveTo(state, booking, 'booked', payer);
  return bookingView(booking);
};

/** `role` is the actor's: staff may check anyone else in. */
export const checkIn = (state, { bookingId, role }) => {
  if (isStaff(role) && bookingById(state, bookingId).userId !== state.actorId) {
    return setStatus(state, { bookingId, status: 'checked_in' });
  }
  const booking = ownBooking(state, bookingId);
  if (booking.status === 'checked_in') return bookingView(booking);

  requireOpen(booking);
  if (booking.status === 'waitlisted')
    throw ruleRefusal('no_seat', 'You are on the waitlist. Ask your coach for a spot');
  if (!isCheckInOpen(booking, state.now)) {
    const [time, dayMonth] = [timeIn, dateIn].map((read) => read(checkInOpensAt(booking), state.box.timeZone));
    const isLate = hasEnded(booking, state.now);
    throw ruleRefusal(
      'check_in_closed',
      isLate
        ? 'This class has ended. Ask your coach to check you in'
        : phrase`Check-in opens at ${{ time }} on ${{ dayMonth }}`,
    );
  }
  const claim = { session: sessionOf(state, booking), userId: booking.userId, ignoring: booking };
  moveTo(state, booking, 'checked_in', requirePayer(state, claim));
  return bookingView(booking);
};
