import { SHOWING_BALANCES, SUBJECTS } from '@kettlehour/rules/events';
import { isLive, requireActivated } from '@kettlehour/rules/memberships';
import { notFound, ruleRefusal } from '@kettlehour/rules/refusal';
import { startsNewPeriod } from '@kettlehour/rules/renewals';
import { dateIn } from '@kettlehour/rules/time';
import { insertLedgerLine, listMemberships, updateMembership } from '../database/queries/memberships.js';
import { findPlan } from '../database/queries/plans.js';
import { recheckBookings } from './bookings.js';
import { requirePerson } from './boxMembers.js';
import { announceToStaff } from './events.js';
import { readMembership } from './memberships.js';
import { sendNotice } from './notices.js';

// The steps that changes to a membership share. A `call` is { tx, box, user, body? }, whose body may have a `note`.

export const requirePlan = async (db, box, planId) => {
  const plan = await findPlan(db, box.id, planId);
  if (!plan) throw notFound('plan');
  return plan;
};

/** A member of the box, with all their `memberships` there. */
export const requireHolder = async ({ tx, box }, userId) => {
  const [person, memberships] = await Promise.all([
    requirePerson(tx, box.id, userId),
    listMemberships(tx, box, userId, tx.now),
  ]);
  return { userId, athleteName: person.name, memberships };
};

export const checkSold = (membership) => {
  requireActivated(membership);
  if (membership.status === 'expired') throw ruleRefusal('already_ended', 'This membership has ended');
  return membership;
};

const datesOf = ({ start, end }) => ({ start, end });

/** Adds a ledger line for a changed balance, changed dates, a `pause` or a note. False when there is none of those. */
const recordChange = async ({ tx, box, user, body }, before, after, { reason, pause }) => {
  const { classesLeft: balance } = after;
  const hasMoved = before.start && (before.start !== after.start || before.end !== after.end);
  if (balance === (before.classesLeft ?? null) && !hasMoved && !pause && !body?.note) return false;
  const dates = hasMoved ? { from: datesOf(before), to: datesOf(after) } : null;
  const line = { reason, change: (balance ?? 0) - (before.classesLeft ?? 0), balance, dates, pause, note: body?.note };
  await insertLedgerLine(tx, box.id, { ...line, membershipId: before.id, at: tx.now, byUserId: user.id });
  return true;
};

export const announceMemberships = (tx, box, userId) => {
  // What someone holds decides which unlisted plans they see.
  tx.changed({ user: userId }, SUBJECTS.memberships, SUBJECTS.plans);
  return announceToStaff(tx, { boxId: box.id, userIds: [userId] }, ...SHOWING_BALANCES);
};

export const notifyOfMembership = (
  { tx, box, user },
  userIds,
  kind,
  { id, name, userId, start, end, classesLeft },
  detail,
) =>
  sendNotice(tx, {
    userIds: userIds.filter((each) => each !== user.id),
    boxId: box.id,
    kind,
    data: { membershipId: id, planName: name, userId, start, end, classesLeft, ...detail },
  });

/** Lets the member's open bookings follow a change of dates or balance, and gives the membership as it then stands. */
export const afterMembershipChanged = async ({ tx, box }, membership) => {
  await recheckBookings(tx, { boxId: box.id, userId: membership.userId });
  await announceMemberships(tx, box, membership.userId);
  return readMembership(tx, box, membership, tx.now);
};

export const afterActivation = async (call, membership, period, reason) => {
  await recordChange(call, membership, period, { reason });
  const saved = await afterMembershipChanged(call, membership);
  const isUsable = isLive(saved, dateIn(call.tx.now, call.box.timeZone));
  if (isUsable) await notifyOfMembership(call, [saved.userId], 'membership_activated', saved);
  return saved;
};

/** Stores new dates, balance and pauses with their ledger `line`. False when there was nothing to record. */
export const savePeriod = async (call, before, { start, end, classesLeft, pauses }, line = { reason: 'adjusted' }) => {
  const period = { start, end, classesLeft, pauses };
  const freshReminder = startsNewPeriod(before, period) && { reminderSentAt: null, reminderDismissedAt: null };
  await updateMembership(call.tx, before, { ...period, ...freshReminder });
  return recordChange(call, before, period, line);
};

/** `renewals` are some of the member's `memberships`, with new dates. */
export const saveRenewals = async (call, memberships, renewals) => {
  for (const moved of renewals) {
    const waiting = memberships.find(({ id }) => id === moved.id);
    await savePeriod(call, waiting, moved);
  }
};
