import { overlaps } from '../classTimes.js';
import { membershipRefusal, payingMembership } from '../memberships.js';
import { ruleRefusal } from '../refusal.js';
import { dateIn, timeIn } from '../time.js';
import { claimsTime, holdsClass } from './seats.js';

// A claim is one member's wish for one class: { userId, session, ignoring?, athleteName? }. `ignoring` is a booking
// whose time and hold do not count against it. Staff give `athleteName`, and a refusal then names the athlete.

const otherBookings = (draft, { userId, ignoring }) =>
  draft.bookings.filter((booking) => booking.userId === userId && booking !== ignoring);

export const classDate = (draft, session) => dateIn(session.start, draft.box.timeZone);

/** The member's memberships, each with the count of classes that their other bookings hold. */
export const membershipsFor = (draft, claim) => {
  const holds = otherBookings(draft, claim).filter((booking) => holdsClass(booking, draft.now, draft.box.timeZone));
  return draft.memberships
    .filter(({ userId }) => userId === claim.userId)
    .map((membership) => ({
      ...membership,
      reserved: holds.filter(({ membershipId }) => membershipId === membership.id).length,
    }));
};

export const payerFor = (draft, claim) =>
  payingMembership(membershipsFor(draft, claim), classDate(draft, claim.session));

export const clashFor = (draft, claim) =>
  otherBookings(draft, claim).find((booking) => claimsTime(booking) && overlaps(booking, claim.session));

export const requirePayer = (draft, claim) => {
  const payer = payerFor(draft, claim);
  if (payer) return payer;
  throw membershipRefusal(membershipsFor(draft, claim), classDate(draft, claim.session), claim.athleteName);
};

export const requireFreeTime = (draft, claim) => {
  const clash = clashFor(draft, claim);
  if (!clash) return;
  // Staff are not told where else an athlete trains.
  if (claim.athleteName) throw ruleRefusal('overlap', `${claim.athleteName} has another class at this time`);
  const elsewhere = clash.box.id === draft.box.id ? '' : ` at ${clash.box.name}`;
  throw ruleRefusal('overlap', `Overlaps your ${timeIn(clash.start, clash.box.timeZone)} class${elsewhere}`);
};
