import { overlaps } from '../classTimes.js';
import { isCounted } from '../memberships.js';
import { epochMs } from '../time.js';
import { bookingsOf, membershipById, sessionOf } from './lookups.js';
import { moveTo, promote } from './moves.js';
import { claimsTime } from './seats.js';

const WEAKEST_FIRST = ['waitlisted', 'absent', 'booked', 'checked_in'];

const strengthOf = ({ status }) => WEAKEST_FIRST.indexOf(status);

const usesPass = (state, { membershipId }) => {
  const payer = membershipById(state, membershipId);
  return Boolean(payer) && isCounted(payer);
};

// A debt costs more than a class of a pass, and that more than a visit on an unlimited plan.
const costOf = (state, booking) =>
  booking.debt === 'open' && !booking.membershipId ? 2 : Number(usesPass(state, booking));

const swapSeats = (one, other) => {
  for (const field of ['status', 'membershipId', 'debt']) [one[field], other[field]] = [other[field], one[field]];
};

/**
 * Leaves two people's bookings such that one person can hold them all. The answer has each that is `dropped`, with its
 * `reason`, and the `carriedIds` of those of `intoId` that were checked in by it.
 */
export const mergeBookings = (state, { fromId, intoId }) => {
  const liveOf = (userId) => bookingsOf(state, userId).filter(({ status }) => status !== 'cancelled');
  const dropped = [];
  const carriedIds = [];
  const arriving = new Set(liveOf(fromId));
  const drop = (booking, status, reason) => {
    const { id: sessionId, type, start } = sessionOf(state, booking);
    dropped.push({
      sessionId,
      type,
      start,
      reason,
      refunded: booking.status === 'checked_in' && usesPass(state, booking),
    });
    moveTo(state, booking, status);
  };

  // In a class that both are in, the member's own row stays, with the better of the two seats.
  const own = new Map(liveOf(intoId).map((booking) => [booking.sessionId, booking]));
  for (const twin of liveOf(fromId).filter(({ sessionId }) => own.has(sessionId))) {
    const kept = own.get(twin.sessionId);
    if (twin.status === 'checked_in' && kept.status !== 'checked_in') carriedIds.push(kept.id);
    if (strengthOf(twin) > strengthOf(kept)) arriving.add(kept);
    if ((strengthOf(twin) - strengthOf(kept) || costOf(state, kept) - costOf(state, twin)) > 0) swapSeats(kept, twin);
    drop(twin, 'cancelled', 'doubled');
  }

  // Of two classes at one time the stronger seat stays, or else the member's own. Another box's is not ours to change.
  const rankOf = (booking) => (booking.box.id === state.box.id ? strengthOf(booking) : WEAKEST_FIRST.length);
  const claims = [...liveOf(intoId), ...liveOf(fromId)].filter((booking) => claimsTime(booking, state.now));
  claims.sort((one, other) => rankOf(other) - rankOf(one) || arriving.has(one) - arriving.has(other));
  const [held, brought] = [[], []];
  for (const booking of claims) {
    const [side, rivals] = arriving.has(booking) ? [brought, held] : [held, brought];
    if (!rivals.some((rival) => overlaps(rival, booking))) side.push(booking);
    // An absence keeps its results, and a coach can undo it.
    else drop(booking, booking.status === 'checked_in' ? 'absent' : 'cancelled', 'overlap');
  }

  for (const booking of dropped) promote(state, sessionOf(state, booking));
  return { dropped: dropped.sort((one, other) => epochMs(one.start) - epochMs(other.start)), carriedIds };
};
