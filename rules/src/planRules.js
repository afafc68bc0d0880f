import { notFound, ruleRefusal } from './refusal.js';
import { dateIn, mondayOf } from './time.js';
import { searchKey } from './typed.js';

// The optional rules of a plan. A membership has them as they were when it was sold.

/** Letter case, accents and spaces do not tell types apart. */
export const isSameType = (one, other) => one === other || searchKey(one) === searchKey(other);

/** Each in its first spelling. */
export const distinctTypes = (types) =>
  [...new Set(types)].filter(
    (type, index, spellings) => spellings.findIndex((each) => isSameType(each, type)) === index,
  );

export const coversType = ({ classTypes }, type) => !classTypes || classTypes.some((each) => isSameType(each, type));

/** The types that an edit adds to a plan. Its holders get them too, or a renamed class would be lost to them. */
export const addedTypes = (before, after) =>
  after.classTypes?.filter((type) => !before.classTypes?.includes(type)) ?? [];

export const hasWeeklyLimit = (membership) => membership.classesPerWeek != null;

/**
 * How many classes count against a membership's limit in each week, by its Monday; null with no limit. `uses` are the
 * member's bookings that count, as { membershipId, start }. Their `memberships` of one plan share the count, so that
 * a renewal in mid-week does not start the week afresh.
 */
export const usesByWeek = (membership, { memberships, uses, timeZone }) => {
  if (!hasWeeklyLimit(membership)) return null;
  const sharing = memberships.filter((each) => each.planId === membership.planId && hasWeeklyLimit(each));
  const weeks = {};
  for (const { membershipId, start } of uses) {
    if (!sharing.some(({ id }) => id === membershipId)) continue;
    const monday = mondayOf(dateIn(start, timeZone));
    weeks[monday] = (weeks[monday] ?? 0) + 1;
  }
  return weeks;
};

export const usedInWeek = ({ weeks }, date) => weeks?.[mondayOf(date)] ?? 0;

/** A plan as a membership keeps it. */
export const asSold = ({ id, archived, listed, ...terms }) => {
  if (archived) throw ruleRefusal('plan_archived', `${terms.name} is no longer on sale`);
  return { ...terms, planId: id };
};

/** Someone who holds an unlisted plan may ask for it again, unless it was taken from them. */
export const isShownTo = (plan, memberships) =>
  plan.listed || memberships.some(({ planId, status }) => planId === plan.id && status === 'active');

/** Whether they have had this once-per-person plan. It counts also if it was ended, or they left the box meanwhile. */
export const isSpentTrial = ({ planId, oncePerPerson }, memberships) =>
  Boolean(oncePerPerson) && memberships.some((each) => each.planId === planId && each.status !== 'pending');

/** `sold` is a plan as sold, or a request. Staff pass `athleteName`, and the message names that athlete. */
export const requireFirstTime = (sold, memberships, athleteName) => {
  if (!sold.oncePerPerson) return;
  const has = athleteName ? `${athleteName} has` : 'You have';
  if (isSpentTrial(sold, memberships)) {
    throw ruleRefusal('once_per_person', `${has} already had ${sold.name}, which is once per person`);
  }
  if (memberships.some(({ id, planId }) => planId === sold.planId && id !== sold.id)) {
    const next = athleteName ? '. Activate that request' : '';
    throw ruleRefusal('already_requested', `${has} already requested ${sold.name}${next}`);
  }
};

/** `asSold`, for a member who has these `memberships` and asks for it. */
export const asRequested = (plan, memberships) => {
  if (!isShownTo(plan, memberships)) throw notFound('plan');
  const sold = asSold(plan);
  requireFirstTime(sold, memberships);
  return sold;
};

/** Those of `plans` that someone with these `memberships` can still get. */
export const withoutSpentTrials = (plans, memberships) =>
  plans.filter(({ id: planId, oncePerPerson }) => !isSpentTrial({ planId, oncePerPerson }, memberships));
