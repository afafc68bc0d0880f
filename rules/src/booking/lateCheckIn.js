import { hasRoomInWeek, isCounted, isValidOn } from '../memberships.js';
import { isStaff } from '../roles.js';
import { mondayOf } from '../time.js';
import { byId } from './decide.js';
import { classDate, limitedPlanIdOf, membershipsFor, payerFor } from './eligibility.js';
import { bookingById, bookingsOf, membershipById, membershipsOf, personById, sessionOf } from './lookups.js';
import { moveTo, release, tellMember } from './moves.js';
import { isMissed, reservesClass } from './seats.js';

// A class that has ended reserves nothing, so the class of the pass that it had may be booked again, or even spent.

export const SETTLE_AFTER_MIN = 5;

// Where its class is not loaded, the booking stands in for it. It has the time, and lacks only the type.
const freePayer = (state, booking) =>
  payerFor(state, { session: sessionOf(state, booking) ?? booking, userId: booking.userId });

const latePayer = (state, booking) => {
  const own = membershipById(state, booking.membershipId);
  const free = freePayer(state, booking);
  if (free && !isCounted(free)) return free;
  if (!own || !isValidOn(own, classDate(state, booking))) return free;
  return own.classesLeft === 0 ? undefined : own;
};

/** The newest of the bookings that `pass` pays for, past the first `count`. */
const reservationsBeyond = (state, pass, count) =>
  bookingsOf(state, pass.userId)
    .filter((booking) => booking.membershipId === pass.id && reservesClass(booking, state.now))
    .slice(count);

/** Moves a booking to another membership, or cancels it. */
const displace = (state, booking, reason) => {
  const payer = freePayer(state, booking);
  if (payer) {
    booking.membershipId = payer.id;
  } else {
    tellMember(state, booking, 'booking_cancelled', { reason });
    release(state, booking);
  }
};

const displaceNewest = (state, pass) => {
  for (const booking of reservationsBeyond(state, pass, pass.classesLeft)) displace(state, booking, 'late_check_in');
};

/** In a full week another membership pays, or else the newest booking makes room, or else the visit is owed. */
const payerWithinLimit = (state, booking, payer) => {
  const { userId } = booking;
  const date = classDate(state, booking);
  if (!payer || hasRoomInWeek(byId(membershipsFor(state, { userId }), payer.id), { date })) return payer;
  const other = freePayer(state, booking);
  if (other) return other;
  const newest = bookingsOf(state, userId)
    .filter((each) => reservesClass(each, state.now) && limitedPlanIdOf(state, each) === payer.planId)
    .filter((each) => mondayOf(classDate(state, each)) === mondayOf(date))
    .pop();
  if (!newest) {
    booking.debt = 'open';
    return undefined;
  }
  displace(state, newest, 'weekly_limit');
  return payer;
};

const isCorrection = (state, { userId }) => userId !== state.actorId || isStaff(personById(state, userId).role);

/**
 * Checks in someone who had a seat in a class that has ended. With nothing left to charge, no membership pays.
 * A `tentative` check-in may be a tap on its way to Absent, so it leaves newer bookings to `settlePasses`.
 */
export const checkInLate = (state, booking, { tentative }) => {
  const usual = latePayer(state, booking);
  const payer = isCorrection(state, booking) ? usual : payerWithinLimit(state, booking, usual);
  booking.membershipId = payer?.id ?? null;
  moveTo(state, booking, 'checked_in');
  if (!payer || !isCounted(payer)) return;
  if (!tentative) displaceNewest(state, payer);
  else if (reservationsBeyond(state, payer, payer.classesLeft).length > 0) state.overbookedUserIds.push(payer.userId);
};

/** Due `SETTLE_AFTER_MIN` after a tentative check-in. If that was undone meanwhile, there is nothing to do. */
export const settlePasses = (state, { userId }) => {
  for (const pass of membershipsOf(state, userId).filter(isCounted)) displaceNewest(state, pass);
};

/** The newer booking, as { sessionId, start, status }, that checking a missed one in would cancel; or null. */
export const cancelledByCheckIn = (state, bookingId) => {
  const booking = bookingById(state, bookingId);
  const payer = booking && isMissed(booking, state.now) && latePayer(state, booking);
  if (!payer || !isCounted(payer)) return null;
  const lost = reservationsBeyond(state, payer, payer.classesLeft - 1).find((newer) => !freePayer(state, newer));
  return lost ? { sessionId: lost.sessionId, start: lost.start, status: lost.status } : null;
};
