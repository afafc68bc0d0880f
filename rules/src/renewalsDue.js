import { compareNames, compareText } from './lists.js';
import { activation, isCounted, isLive, lastDay, pauseOn, requireActivated } from './memberships.js';
import { asSold, requireFirstTime } from './planRules.js';
import { ruleRefusal } from './refusal.js';
import { isNearItsEnd, REMIND_AT_CLASSES, REMIND_AT_DAYS } from './renewals.js';
import { addDays, epochMs } from './time.js';
import { countText } from './words.js';

// The front desk's side of renewals. `memberships` are always those of one member in one box.

/** Someone who has neither paid nor come since this date has left, and is no longer listed. */
export const dueSince = (today) => addDays(today, -30);

export const isDropIn = ({ classCount }) => classCount != null && classCount <= REMIND_AT_CLASSES;

const isSoldAfter = (one, other) => epochMs(one.createdAt) > epochMs(other.createdAt);

const follows = (next, membership) =>
  next.planId === membership.planId &&
  next.status === 'active' &&
  (next.renewsId === membership.id ||
    (lastDay(next) > lastDay(membership) && next.classesLeft !== 0) ||
    (lastDay(next) >= lastDay(membership) && isSoldAfter(next, membership)));

/** Another plan that takes its place. One that only ran beside it does not. */
const replaces = (other, membership, today) => {
  if (other.planId === membership.planId || other.status !== 'active' || isDropIn(other)) return false;
  return isCounted(membership)
    ? isLive(other, today) && isSoldAfter(other, membership)
    : lastDay(other) > membership.end && other.start >= addDays(membership.end, -REMIND_AT_DAYS);
};

/** A pass with no expiry has `usedOn`, the day of its last use or of its sale. */
export const isDue = (membership, memberships, today) =>
  membership.status === 'active' &&
  !isDropIn(membership) &&
  !pauseOn(membership, today) &&
  isNearItsEnd(membership, today) &&
  (membership.end ?? membership.usedOn) >= dueSince(today) &&
  !memberships.some((other) => follows(other, membership) || replaces(other, membership, today));

export const requestFor = (planId, memberships) =>
  memberships.find((membership) => membership.planId === planId && membership.status === 'pending');

export const byEndDate = (a, b) =>
  compareText(lastDay(a), lastDay(b)) || compareNames(a.member.name, b.member.name) || compareText(a.id, b.id);

/** Of `candidates`, each with its `member`, its `plan` as it is now and their `others`: the list's rows, by end date. */
export const renewalsDue = (candidates, today) =>
  candidates
    .filter((membership) => isDue(membership, membership.others, today))
    .sort(byEndDate)
    .map(({ id, member, planId, end, classesLeft, plan, others }) => {
      const request = requestFor(planId, others);
      const { name, priceMinor, currency, archived, oncePerPerson } = request ?? plan;
      const isRenewable = !archived && !oncePerPerson;
      return { id, member, name, end, classesLeft, priceMinor, currency, isRequested: Boolean(request), isRenewable };
    });

/** The desk sells a plan from `date`: as the member's `request` has it if they made one, and else as it is today. */
export const saleOf = (plan, memberships, { date, athleteName }) => {
  const request = requestFor(plan.id, memberships);
  const sold = request ?? asSold(plan);
  requireFirstTime(sold, memberships, athleteName);
  return { request, sold, period: activation(sold, memberships, date) };
};

/** Two admins who both tap Paid must not sell two periods. The one after the next is a renewal of the next. */
export const requireUnrenewed = (membership, memberships) => {
  requireActivated(membership);
  if (memberships.some((next) => follows(next, membership))) {
    throw ruleRefusal('already_renewed', `This ${membership.name} has already been renewed`);
  }
};

export const requireUndoable = (renewal, memberships, { isUsed }) => {
  if (!renewal.renewsId) throw ruleRefusal('not_a_renewal', 'This is no renewal, or it has been undone already');
  if (isUsed) throw ruleRefusal('renewal_used', 'This renewal has paid for a class. End or change it instead');
  if (memberships.some((next) => follows(next, renewal))) {
    throw ruleRefusal('already_renewed', 'A later renewal follows this one. Undo or end that one first');
  }
};

/** `bookings` is the preview of their coverage without the renewal. */
export const requireLossAgreed = (bookings, { athleteName, cancelBookings }) => {
  const lost = bookings.filter(({ movesTo }) => !movesTo).length;
  if (lost === 0 || cancelBookings) return;
  throw ruleRefusal(
    'has_bookings',
    `${athleteName} loses ${countText(lost, 'booking')} without this renewal, and is told`,
  );
};
