import { compareText } from './lists.js';
import { phrase, spanPhrase } from './phrases.js';
import { coversType, hasWeeklyLimit, usedInWeek } from './planRules.js';
import { badInput, ruleRefusal } from './refusal.js';
import { addDays, addMonths, dayInMonth, daysBetween, includesDay, monthOf } from './time.js';
import { classCountText } from './words.js';

export const END_BEFORE_START = 'The last day cannot be before the first';

/**
 * @typedef {object} Membership
 * @property {string} id
 * @property {string} planId
 * @property {'pending' | 'active' | 'expired'} status
 * @property {?string} start A date in the box's zone; null while pending.
 * @property {?string} end The last valid date; null for no expiry.
 * @property {?number} anchorDay The day of the month that its months count from.
 * @property {?string} anchorEnd The last day that those months gave it. With any other, the anchor does not hold.
 * @property {?number} classesLeft Null where classes are not counted.
 * @property {number} reserved The open bookings that each reserve one of its classes.
 * @property {?Object<string, number>} weeks What counts against its weekly limit, by Monday.
 * @property {{id, from, to, note}[]} pauses
 *
 * @typedef {object} Charge A class to pay for.
 * @property {string} date
 * @property {string} type
 * @property {?string} [placedPlanId] The plan in whose week it has its place already, however full that week is.
 */

const NO_EXPIRY = '9999-12-31';

export const lastDay = (membership) => membership.end ?? NO_EXPIRY;

export const isCounted = (membership) => membership.classesLeft != null;

export const pauseOn = ({ pauses }, date) => pauses?.find((pause) => includesDay(pause, date));

const runsOn = (membership, date) =>
  membership.status === 'active' && membership.start <= date && date <= lastDay(membership);

export const isValidOn = (membership, date) => runsOn(membership, date) && !pauseOn(membership, date);

export const covers = (membership, { date, type }) => isValidOn(membership, date) && coversType(membership, type);

export const isUnexpired = (membership, today) => membership.status === 'active' && today <= lastDay(membership);

/** Usable today or on a later day. */
export const isLive = (membership, today) => isUnexpired(membership, today) && membership.classesLeft !== 0;

/** The classes that no open booking reserves. */
export const freeClasses = (membership) =>
  isCounted(membership) ? membership.classesLeft - membership.reserved : Infinity;

export const hasRoomInWeek = (membership, { date, placedPlanId }) =>
  !hasWeeklyLimit(membership) ||
  membership.planId === placedPlanId ||
  usedInWeek(membership, date) < membership.classesPerWeek;

/** What a class costs the member: nothing, one of the week's classes of some types or of any, or one that they bought. */
const costOf = (membership) => {
  if (isCounted(membership)) return 3;
  if (!hasWeeklyLimit(membership)) return 0;
  return membership.classTypes ? 1 : 2;
};

/** The cheapest first, then the soonest end. Of two passes that end together, the emptier is used up first. */
export const byPayingOrder = (a, b) =>
  costOf(a) - costOf(b) ||
  compareText(lastDay(a), lastDay(b)) ||
  a.classesLeft - b.classesLeft ||
  compareText(a.id, b.id);

/** The membership that pays for one more Charge, if any can. */
export const payingMembership = (memberships, charge) =>
  memberships
    .filter(
      (membership) => covers(membership, charge) && freeClasses(membership) > 0 && hasRoomInWeek(membership, charge),
    )
    .sort(byPayingOrder)[0];

/** The app answers these by leading to the plans. */
export const isMembershipRefusal = (code) => /^membership_/.test(code);

/** Why none pays for a Charge. Staff pass `athleteName`, and the message names that athlete. */
export const membershipRefusal = (memberships, { date, type }, athleteName) => {
  const [has, whose] = athleteName ? [`${athleteName} has`, `${athleteName}'s`] : ['You have', 'Your'];
  const unspent = memberships.filter(({ status, classesLeft }) => status === 'active' && classesLeft !== 0);
  const running = unspent.filter((membership) => runsOn(membership, date));
  const fitting = running.filter((membership) => coversType(membership, type));
  const covering = fitting.filter((membership) => isValidOn(membership, date));

  const limit = covering.find((membership) => freeClasses(membership) > 0)?.classesPerWeek;
  if (limit) {
    return ruleRefusal('membership_weekly_limit', `${has} reached the limit of ${classCountText(limit)} a week`);
  }
  if (covering.length > 0) return ruleRefusal('membership_reserved', `${whose} remaining classes are all reserved`);
  if (fitting.length > 0) {
    return ruleRefusal(
      'membership_paused',
      phrase`${whose} membership is paused ${spanPhrase(pauseOn(fitting[0], date))}`,
    );
  }
  if (running.length > 0) {
    const types = [...new Set(running.flatMap(({ classTypes }) => classTypes))].join(', ');
    return ruleRefusal('membership_class_type', `${whose} membership does not cover ${type}, only ${types}`);
  }

  const [nextStart] = unspent.flatMap(({ start }) => (start > date ? [start] : [])).sort();
  if (nextStart)
    return ruleRefusal('membership_dates', phrase`${whose} membership starts on ${{ dayMonth: nextStart }}`);
  if (memberships.some((membership) => runsOn(membership, date))) {
    return ruleRefusal('membership_used_up', `${has} no classes left`);
  }

  const lastEnd = unspent.map(lastDay).sort().pop();
  return lastEnd
    ? ruleRefusal('membership_dates', phrase`${whose} membership does not cover classes after ${{ dayMonth: lastEnd }}`)
    : ruleRefusal('membership_none', `${has} no active membership`);
};

export const requireActivated = (membership) => {
  if (membership.status === 'pending') throw ruleRefusal('still_pending', 'Activate or decline this request first');
};

/** Months that follow others with no gap keep their day: 31 January, 28 February, 31 March. */
const monthsFrom = (firstDay, count, earlier) => {
  const previous = earlier.find(({ end, anchorEnd }) => end === anchorEnd && end === addDays(firstDay, -1));
  const anchorDay = previous?.anchorDay ?? Number(firstDay.slice(8));
  const end = addDays(dayInMonth(addMonths(monthOf(firstDay), count), anchorDay), -1);
  return { end, anchorDay, anchorEnd: end };
};

/**
 * The dates and balance of a membership activated today. While the member still has a live one of the same plan
 * it is an early renewal, and loses none of its days.
 */
export const activation = ({ planId, durationDays, durationMonths, classCount }, memberships, today) => {
  const classesLeft = classCount ?? null;
  if (!durationDays && !durationMonths) return { start: today, end: null, classesLeft };

  const ofPlan = memberships.filter((membership) => membership.planId === planId && membership.end != null);
  const currentEnd = ofPlan
    .filter((membership) => isLive(membership, today))
    .map(lastDay)
    .sort()
    .pop();
  const firstDay = currentEnd ? addDays(currentEnd, 1) : today;
  return {
    start: classesLeft == null ? firstDay : today,
    ...(durationMonths ? monthsFrom(firstDay, durationMonths, ofPlan) : { end: addDays(firstDay, durationDays - 1) }),
    classesLeft,
  };
};

/** The dates and balance after an admin's changes. A counted membership stays counted, and an uncounted one dated. */
export const adjustment = (membership, changes) => {
  const { start = membership.start, end = membership.end, classesLeft = membership.classesLeft } = changes;
  if (!isCounted(membership)) {
    if (classesLeft != null) throw badInput({ classesLeft: 'This plan does not count classes' });
    if (end == null) throw badInput({ end: 'Choose a last day' });
  }
  if (end != null && end < start) throw badInput({ end: END_BEFORE_START });
  return { start, end, classesLeft };
};

/** Whether a change takes days or classes away. */
export const isCut = (before, after) =>
  after.start > before.start || lastDay(after) < lastDay(before) || after.classesLeft < before.classesLeft;

/**
 * The renewals that wait behind a membership, with the dates that they get when its last day becomes `end`. Each
 * keeps its length and moves out of the way; one that followed with no gap also moves back, but not before today.
 */
export const movedRenewals = (membership, end, memberships, today) => {
  const [next] = memberships
    .filter((other) => other.planId === membership.planId && other.status === 'active' && other.end != null)
    .filter(({ start }) => start > today && start > lastDay(membership))
    .sort((a, b) => compareText(a.start, b.start));
  if (!next || end == null) return [];

  const shift = daysBetween(next.start, end < today ? today : addDays(end, 1));
  const hadGap = daysBetween(membership.end, next.start) > 1;
  if (shift === 0 || (shift < 0 && hadGap)) return [];
  const moved = { ...next, start: addDays(next.start, shift), end: addDays(next.end, shift) };
  return [moved, ...movedRenewals(next, moved.end, memberships, today)];
};

/** What a grant gives where the admin fills in nothing. With a date of its own it is no renewal. */
export const usualGrant = (plan, { start, end }, memberships, today) =>
  activation(plan, start || end ? [] : memberships, start ?? today);

/** As an activation, with any dates and balance that the admin carries over. */
export const grant = (plan, carried, memberships, today) => {
  const usual = usualGrant(plan, carried, memberships, today);
  const changes = { end: carried.end ?? usual.end, classesLeft: carried.classesLeft ?? usual.classesLeft };
  return { ...usual, ...adjustment(usual, changes) };
};
