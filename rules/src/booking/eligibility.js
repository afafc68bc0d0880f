import { classEnd, hasEnded, overlaps } from '../classTimes.js';
import { membershipRefusal, payingMembership } from '../memberships.js';
import { checkQuota } from '../quotas.js';
import { ruleRefusal } from '../refusal.js';
import { dateIn, epochMs, timeIn, zoneCity } from '../time.js';
import { bookingsOf, membershipsOf } from './lookups.js';
import { claimsTime, reservesClass } from './seats.js';

// A claim is one member's wish for one class: { userId, session, ignoring?, athleteName? }. `ignoring` is a booking
// whose time and reserved class do not count against it. With `athleteName`, for staff, a refusal names the athlete.

const otherBookings = (state, { userId, ignoring }) =>
  bookingsOf(state, userId).filter((booking) => booking !== ignoring);

export const classDate = (state, session) => dateIn(session.start, state.box.timeZone);

/** The member's memberships, each with the count of classes that their other bookings reserve. */
export const membershipsFor = (state, claim) => {
  const reservations = otherBookings(state, claim).filter((booking) => reservesClass(booking, state.now));
  return membershipsOf(state, claim.userId).map((membership) => ({
    ...membership,
    reserved: reservations.filter(({ membershipId }) => membershipId === membership.id).length,
  }));
};

export const payerFor = (state, claim) =>
  payingMembership(membershipsFor(state, claim), classDate(state, claim.session));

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
  throw membershipRefusal(membershipsFor(state, claim), classDate(state, claim.session), claim.athleteName);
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
  throw ruleRefusal('overlap', `Overlaps your ${time} class${elsewhere}${zone}`);
};
