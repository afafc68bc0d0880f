import { activation, payingMembership } from '../memberships.js';
import { phrase } from '../phrases.js';
import { coversType } from '../planRules.js';
import { ruleRefusal } from '../refusal.js';
import { dateIn } from '../time.js';
import { chargeOf, claimOf, membershipsFor } from './eligibility.js';
import { bookingById, membershipById, personById } from './lookups.js';
import { moveTo } from './moves.js';
import { isOwed } from './seats.js';
import { bookingView } from './views.js';

// What an admin does about a walk-in who was let in as owing. Each step answers with the booking.

export const requireOwed = (booking) => {
  if (!isOwed(booking)) throw ruleRefusal('not_owing', 'Nothing is owed for this visit any more');
  return booking;
};

/** Why selling `plan` would not pay for a visit, or null. */
export const saleRefusal = (plan, memberships, { date, type }) => {
  if (!coversType(plan, type)) return ruleRefusal('membership_class_type', `${plan.name} does not cover ${type}`);
  const { start } = activation({ ...plan, planId: plan.id }, memberships, date);
  return start > date
    ? ruleRefusal('membership_dates', phrase`Another ${plan.name} would only start on ${{ dayMonth: start }}`)
    : null;
};

/** A membership that could have paid for the visit, or one that has begun since. */
export const debtPayer = (memberships, { date, type }, today) =>
  payingMembership(memberships, { date, type }) ??
  payingMembership(
    memberships.filter(({ start }) => start > date),
    { date: today, type },
  );

export const waiveDebt = (state, { bookingId }) => {
  const booking = bookingById(state, bookingId);
  if (booking.debt !== 'waived') requireOwed(booking).debt = 'waived';
  return bookingView(booking);
};

/** Charges the visit to `soldId`, a membership that was just sold for it, or else to one that the athlete holds. */
export const settleDebt = (state, { bookingId, soldId }) => {
  const booking = requireOwed(bookingById(state, bookingId));
  const claim = claimOf(state, booking);
  const payer = soldId
    ? membershipById(state, soldId)
    : debtPayer(membershipsFor(state, claim), chargeOf(state, claim), dateIn(state.now, state.box.timeZone));
  if (!payer) {
    const { name } = personById(state, booking.userId);
    throw ruleRefusal('membership_none', `${name} has no membership that can pay for this visit. Choose a plan`);
  }
  moveTo(state, booking, 'checked_in', payer);
  return bookingView(booking);
};
