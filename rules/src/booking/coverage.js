import { hasEnded, hasStarted } from '../classTimes.js';
import { covers, isCounted, payingMembership } from '../memberships.js';
import { usesByWeek } from '../planRules.js';
import { epochMs } from '../time.js';
import { chargeOf, claimOf, refusalFor } from './eligibility.js';
import { bookingsOf, membershipById, membershipsOf, sessionOf, supposeMemberships } from './lookups.js';
import { release, tellMember } from './moves.js';
import { countsInWeek, isOpen, reservesClass } from './seats.js';

const bookingsHere = (state, userId) => bookingsOf(state, userId).filter((booking) => booking.box.id === state.box.id);

const reservationsOf = (state, userId) =>
  bookingsHere(state, userId)
    .filter((booking) => reservesClass(booking, state.now) && (booking.membershipId || !booking.debt))
    .sort((a, b) => epochMs(a.start) - epochMs(b.start));

const LOSS_REASONS = {
  membership_weekly_limit: 'weekly_limit',
  membership_class_type: 'class_type',
  membership_paused: 'paused',
};

/**
 * Gives each of a member's reservations a membership that can pay for it, earliest class first. Returns those that are
 * left without one, as { booking, reason }.
 */
export const reassignReservations = (state, userId) => {
  const reservations = reservationsOf(state, userId);
  const uses = bookingsHere(state, userId).filter((booking) => countsInWeek(booking, state.now));
  const memberships = membershipsOf(state, userId).map((membership) => ({ ...membership, reserved: 0 }));
  const chargeFor = (booking) => chargeOf(state, claimOf(state, booking));
  const countWeeks = () => {
    for (const each of memberships) each.weeks = usesByWeek(each, { memberships, uses, timeZone: state.box.timeZone });
  };
  const reserve = (booking, choices) => {
    const payer = payingMembership(choices, chargeFor(booking));
    if (payer) payer.reserved += 1;
    if (payer?.id === booking.membershipId) return;
    booking.membershipId = payer?.id ?? null;
    countWeeks();
  };
  const isCovered = (booking) =>
    memberships.some((each) => each.id === booking.membershipId && covers(each, chargeFor(booking)));
  const kept = reservations.filter(isCovered);
  const displaced = reservations.filter((booking) => !kept.includes(booking));

  // A displaced booking has the first claim on room in a week, but never takes a kept one's class of a pass.
  countWeeks();
  for (const booking of [...displaced, ...kept]) {
    const ownOrUncounted = memberships.filter((each) => each.id === booking.membershipId || !isCounted(each));
    reserve(booking, ownOrUncounted);
  }
  for (const booking of reservations) if (!booking.membershipId) reserve(booking, memberships);

  return reservations
    .filter((booking) => !booking.membershipId)
    .map((booking) => ({
      booking,
      reason: LOSS_REASONS[refusalFor(state, claimOf(state, booking)).code] ?? 'membership',
    }));
};

/** After a member's memberships have changed. */
export const recheckCoverage = (state, { userId }) => {
  for (const { booking, reason } of reassignReservations(state, userId).reverse()) {
    tellMember(state, booking, 'booking_cancelled', { reason });
    release(state, booking);
  }
};

/**
 * What `recheckCoverage` would do if the member had these `memberships`: each booking that is cancelled, or that
 * `movesTo` the membership of that name. Passing between an uncounted membership and its renewal is no news.
 */
export const previewCoverage = (state, { userId, memberships }) => {
  supposeMemberships(state, userId, memberships);
  const payerOf = (booking) => membershipById(state, booking.membershipId);
  const paid = reservationsOf(state, userId).map((booking) => ({ booking, before: payerOf(booking) }));
  reassignReservations(state, userId);
  return paid.flatMap(({ booking, before }) => {
    const after = payerOf(booking);
    if (after && (after === before || (after.planId === before?.planId && !isCounted(after)))) return [];
    const { id: sessionId, type, start } = sessionOf(state, booking);
    return { sessionId, type, start, movesTo: after?.name ?? null };
  });
};

/** A member leaves the box. Classes that they attended or missed keep them on the roster. */
export const withdraw = (state, { userId }) => {
  for (const booking of bookingsHere(state, userId)) {
    const isHistory = isOpen(booking) ? hasEnded(booking, state.now) : hasStarted(booking, state.now);
    if (booking.status !== 'cancelled' && !isHistory) release(state, booking);
  }
};
