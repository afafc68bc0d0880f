import { classEnd, hasEnded, overlaps } from '../classTimes.js';
import { membershipRefusal, payingMembership } from '../memberships.js';
import { phrase } from '../phrases.js';
import { hasWeeklyLimit, usesByWeek } from '../planRules.js';
import { checkQuota } from '../quotas.js';
import { ruleRefusal } from '../refusal.js';
import { dateIn, epochMs, timeIn, zoneCity } from '../time.js';
import { bookingsOf, membershipById, membershipsOf, sessionOf } from './lookups.js';
import { claimsTime, countsInWeek, reservesClass } from './seats.js';

// A claim is one member's wish for one class: { userId, session, ignoring?, athleteName? }. `ignoring` is a booking
// whose time, reserved class and place in the week do not count against it. With `athleteName`, for staff, a refusal
// names the athlete.

const otherBookings = (state, { userId, ignoring }) =>
  bookingsOf(state, userId).filter((booking) => booking !== ignoring);

export const classDate = (state, session) => dateIn(session.start, state.box.timeZone);

/** The claim that a booking stands for. */
export const claimOf = (state, booking) => ({
  userId: booking.userId,
  session: sessionOf(state, booking),
  ignoring: booking,
});

/** The member's memberships, each with the classes that their other bookings have `reserved`, and their `weeks`. */
export const membershipsFor = (state, claim) => {
  const memberships = membershipsOf(state, claim.userId);
  const uses = otherBookings(state, claim).filter((booking) => countsInWeek(booking, state.now));
  const reservations = uses.filter((booking) => reservesClass(booking, state.now));
  return memberships.map((membership) => ({
    ...membership,
    reserved: reservations.filter(({ membershipId }) => membershipId === membership.id).length,
    weeks: usesByWeek(membership, { memberships, uses, timeZone: state.box.timeZone }),
  }));
};

/** The plan with a weekly limit that pays for a booking, or null. */
export const limitedPlanIdOf = (state, booking) => {
  const payer = membershipById(state, booking.membershipId);
  return payer && hasWeeklyLimit(payer) ? payer.planId : null;
};

/** A booking keeps its place in the week through a check-in or a correction, and hands it on in a switch. */
export const chargeOf = (state, { session, ignoring }) => {
  const hasPlace = ignoring && (ignoring.sessionId === session.id || countsInWeek(ignoring, state.now));
  return {
    date: classDate(state, session),
    type: session.type,
    placedPlanId: hasPlace ? limitedPlanIdOf(state, ignoring) : null,
  };
};

export const payerFor = (state, claim) => payingMembership(membershipsFor(state, claim), chargeOf(state, claim));

/** Why a claim has no payer. */
export const refusalFor = (state, claim) =>
  membershipRefusal(membershipsFor(state, claim), chargeOf(state, claim), claim.athleteName);

export const overlapFor = (state, claim) =>
  otherBookings(state, claim).find((booking) => claimsTime(booking, state.now) && overlaps(booking, claim.session));

/** Those of a member's bookings that overlap another. */
export const clashesOf = (state, userId) => {
  const claims = bookingsOf(state, userId)
    .filter((booking) => claimsTime(booking, state.now))
    .sort((a, b) => epochMs(a.start) - epochMs(b.start));
  let busyUntil = 0;
  return claims.filter((booking, index) => {
    const startsTooSoon = epochMs(booking.start) < busyUntil;
    busyUntil = Math.max(busyUntil, classEnd(booking));
    return startsTooSoon || (index + 1 < claims.length && overlaps(booking, claims[index + 1]));
  });
};

export const requirePayer = (state, claim) => {
  const payer = payerFor(state, claim);
  if (payer) return payer;
  throw refusalFor(state, claim);
};

export const requireBookingQuota = (state, userId) => {
  const upcoming = bookingsOf(state, userId).filter(
    (booking) => booking.box.id === state.box.id && claimsTime(booking, state.now) && !hasEnded(booking, state.now),
  );
  checkQuota('upcomingBookings', upcoming.length + 1);
};

export const requireFreeTime = (state, claim) => {
  const clash = overlapFor(state, claim);
  if (!clash) return;
  // Staff are not told where else an athlete trains.
  if (claim.athleteName) throw ruleRefusal('overlap', `${claim.athleteName} has another class at this time`);
  const elsewhere = clash.box.id === state.box.id ? '' : ` at ${clash.box.name}`;
  const time = timeIn(clash.start, clash.box.timeZone);
  const zone = time === timeIn(clash.start, state.box.timeZone) ? '' : ` (${zoneCity(clash.box.timeZone)} time)`;
  throw ruleRefusal('overlap', phrase`Overlaps your ${{ time }} class${elsewhere}${zone}`);
};
