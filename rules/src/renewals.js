import { isCounted, isLive, isValidOn, lastDay, pauseOn } from './memberships.js';
import { openPauses } from './pauses.js';
import { hasWeeklyLimit, usedInWeek } from './planRules.js';
import { daysBetween, epochMs } from './time.js';

export const REMIND_AT_DAYS = 7;
export const REMIND_AT_CLASSES = 2;

/** 0 on its last day; null with no expiry. */
export const daysLeft = ({ end }, today) => (end == null ? null : daysBetween(today, end));

/** With a pause still to come, that is said once the member is back. */
export const isEndingSoon = (membership, today) =>
  (daysLeft(membership, today) ?? Infinity) <= REMIND_AT_DAYS && openPauses(membership, today).length === 0;

export const isPassLow = (membership) => isCounted(membership) && membership.classesLeft <= REMIND_AT_CLASSES;

export const isNearItsEnd = (membership, today) => isEndingSoon(membership, today) || isPassLow(membership);

const isRunningOut = (membership, today) => isValidOn(membership, today) && isNearItsEnd(membership, today);

/** Sold with so few classes that it reminds from its first day. Until one is used, there is nothing to renew. */
export const isUnusedDropIn = (membership) =>
  isCounted(membership) && membership.classCount <= Math.min(REMIND_AT_CLASSES, membership.classesLeft);

// One that is running out itself takes over only from a spent pass, which has nothing left to lose.
const takesOver = (other, membership, today) => {
  const outlasts = other.status === 'active' && lastDay(other) >= lastDay(membership);
  if (membership.classesLeft !== 0) return outlasts && !isRunningOut(other, today);
  return isLive(other, today) || (outlasts && epochMs(other.createdAt) > epochMs(membership.createdAt));
};

/** The same plan has been requested again, or bought again to follow it. */
const isRenewed = (membership, memberships, today) =>
  memberships.some(
    (other) =>
      other.id !== membership.id &&
      other.planId === membership.planId &&
      (other.status === 'pending' || takesOver(other, membership, today)),
  );

export const needsRenewal = (membership, memberships, today) =>
  isRunningOut(membership, today) && !isRenewed(membership, memberships, today);

const byUrgency = (a, b) =>
  daysBetween(lastDay(b), lastDay(a)) ||
  (a.classesLeft ?? Infinity) - (b.classesLeft ?? Infinity) ||
  (a.id < b.id ? -1 : 1);

/** Of one member's memberships in one box, the one to remind about: fewest days, then fewest classes. */
export const mostUrgent = (memberships, today) =>
  memberships
    .filter((membership) => !membership.reminderDismissed && needsRenewal(membership, memberships, today))
    .sort(byUrgency)[0];

export const reminderKind = (membership) => {
  if (isUnusedDropIn(membership)) return 'unused_drop_in';
  return membership.oncePerPerson ? 'trial_ending' : 'renewal';
};

/** Extended or topped up: a new period, which may remind again. */
export const startsNewPeriod = (before, after) =>
  lastDay(after) > lastDay(before) || after.classesLeft > before.classesLeft;

/** @returns {'pending' | 'ended' | 'expired' | 'used_up' | 'upcoming' | 'paused' | 'expiring' | 'active'} */
export const phaseOf = (membership, today) => {
  if (membership.status === 'pending') return 'pending';
  if (membership.endedOn) return 'ended';
  if (membership.status === 'expired' || lastDay(membership) < today) return 'expired';
  if (membership.classesLeft === 0) return 'used_up';
  if (membership.start > today) return 'upcoming';
  if (pauseOn(membership, today)) return 'paused';
  return isRunningOut(membership, today) && !isUnusedDropIn(membership) ? 'expiring' : 'active';
};

/** A membership as a reader sees it today. */
export const membershipView = (membership, today) => {
  const phase = phaseOf(membership, today);
  const isOver = phase === 'ended' || phase === 'expired';
  return {
    ...membership,
    status: isOver ? 'expired' : membership.status,
    phase,
    daysLeft: isOver ? null : daysLeft(membership, today),
    thisWeek: hasWeeklyLimit(membership) ? usedInWeek(membership, today) : null,
  };
};
