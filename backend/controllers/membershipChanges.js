import { SHOWING_BALANCES, SUBJECTS } from '@kettlehour/rules/events';
import {
  activation,
  adjustment,
  anchorAfter,
  grant,
  isCut,
  isLive,
  movedRenewals,
} from '@kettlehour/rules/memberships';
import { notFound, ruleRefusal } from '@kettlehour/rules/refusal';
import { membershipView, startsNewPeriod } from '@kettlehour/rules/renewals';
import { dateIn } from '@kettlehour/rules/time';
import { findMyBox } from '../database/queries/boxes.js';
import { listAdminIds } from '../database/queries/boxMembers.js';
import {
  deleteMembership,
  insertLedgerLine,
  insertMembership,
  listMemberships,
  listPending,
  updateMembership,
} from '../database/queries/memberships.js';
import { findPlan } from '../database/queries/plans.js';
import { announceToStaff } from '../services/announcements.js';
import { recheckBookings } from '../services/bookings.js';
import { readMembership, requireMembership, requireOwnMembership } from '../services/memberships.js';
import { sendNotice } from '../services/notices.js';
import { requireRoom } from '../services/quotas.js';

const asSold = async (tx, box, planId) => {
  const plan = await findPlan(tx, box.id, planId);
  if (!plan) throw notFound('plan');
  const { id, archived, ...terms } = plan;
  if (archived) throw ruleRefusal('plan_archived', `${plan.name} is no longer on sale`);
  return { ...terms, planId: id, createdAt: tx.now };
};

const checkPending = (membership) => {
  if (membership.status !== 'pending') throw ruleRefusal('not_pending', 'This request has already been activated');
  return membership;
};

const checkSold = (membership) => {
  if (membership.status === 'pending') throw ruleRefusal('still_pending', 'Activate or decline this request first');
  if (membership.status === 'expired') throw ruleRefusal('already_ended', 'This membership has ended');
  return membership;
};

const datesOf = ({ start, end }) => ({ start, end });

/** Adds a ledger line for a changed balance, changed dates or a typed reason. False when there is none of those. */
const recordChange = async ({ tx, box, user, body }, before, after, reason) => {
  const { classesLeft: balance } = after;
  const hasMoved = before.start && (before.start !== after.start || before.end !== after.end);
  if (balance === (before.classesLeft ?? null) && !hasMoved && !body?.note) return false;
  const dates = hasMoved ? { from: datesOf(before), to: datesOf(after) } : null;
  const line = { reason, change: (balance ?? 0) - (before.classesLeft ?? 0), balance, dates, note: body?.note };
  await insertLedgerLine(tx, box.id, { ...line, membershipId: before.id, at: tx.now, byUserId: user.id });
  return true;
};

const announce = async (tx, box, userId) => {
  const adminIds = await listAdminIds(tx, box.id);
  tx.changed({ user: userId }, SUBJECTS.memberships);
  await announceToStaff(tx, { boxId: box.id, userIds: [userId] }, ...SHOWING_BALANCES);
  return adminIds;
};

const notify = ({ tx, box, user }, userIds, kind, { id, name, userId, start, end, classesLeft }, detail) =>
  sendNotice(tx, {
    userIds: userIds.filter((each) => each !== user.id),
    boxId: box.id,
    kind,
    data: { membershipId: id, planName: name, userId, start, end, classesLeft, ...detail },
  });

/** Lets the member's open bookings follow a change of dates or balance, and gives the membership as it then stands. */
const afterMembershipChanged = async ({ tx, box }, membership) => {
  await recheckBookings(tx, { boxId: box.id, userId: membership.userId });
  await announce(tx, box, membership.userId);
  return readMembership(tx, box, membership, tx.now);
};

const afterActivation = async (call, membership, period, reason) => {
  await recordChange(call, membership, period, reason);
  const saved = await afterMembershipChanged(call, membership);
  const isUsable = isLive(saved, dateIn(call.now, call.box.timeZone));
  if (isUsable) await notify(call, [saved.userId], 'membership_activated', saved);
  return saved;
};

export const listRequests = async ({ db, box }) => ({ items: await listPending(db, box.id) });

export const requestMembership = async (call) => {
  const { tx, box, user, body } = call;
  const sold = await asSold(tx, box, body.planId);
  await requireRoom(tx, 'requests', { boxId: box.id, userId: user.id });
  await requireRoom(tx, 'memberships', { boxId: box.id, userId: user.id });
  const saved = await insertMembership(tx, { ...sold, userId: user.id, status: 'pending' });
  if (!saved) throw ruleRefusal('already_requested', `You have already requested ${sold.name}`);
  const request = await readMembership(tx, box, saved, tx.now);
  await notify(call, await announce(tx, box, user.id), 'membership_requested', request);
  return request;
};

const dropRequest = async ({ tx, box }, request) => {
  await deleteMembership(tx, checkPending(request));
  await announce(tx, box, request.userId);
};

export const withdrawRequest = async (call) =>
  dropRequest(call, await requireOwnMembership(call.tx, call.user, call.params.id));

export const declineRequest = async (call) => {
  const request = await requireMembership(call.tx, call.params.id);
  await dropRequest(call, request);
  await notify(call, [request.userId], 'membership_declined', request);
};

export const activateMembership = async (call) => {
  const { tx, box, params, now } = call;
  const request = checkPending(await requireMembership(tx, params.id));
  const period = activation(request, await listMemberships(tx, box, request.userId, now), dateIn(now, box.timeZone));
  await updateMembership(tx, request, { ...period, status: 'active' });
  return afterActivation(call, request, period, 'activated');
};

export const grantMembership = async (call) => {
  const { tx, box, params, body, now } = call;
  if (!(await findMyBox(tx, params.userId, box.id))) throw notFound('member');
  const sold = await asSold(tx, box, body.planId);
  const period = grant(sold, body, await listMemberships(tx, box, params.userId, now), dateIn(now, box.timeZone));
  await requireRoom(tx, 'memberships', { boxId: box.id, userId: params.userId });
  const saved = await insertMembership(tx, { ...sold, ...period, userId: params.userId, status: 'active' });
  return afterActivation(call, saved, period, 'granted');
};

const savePeriod = async (call, before, { start, end, classesLeft }) => {
  const period = { start, end, classesLeft };
  const freshReminder = startsNewPeriod(before, period) && { reminderSentAt: null, reminderDismissedAt: null };
  await updateMembership(call.tx, before, { ...period, anchorDay: anchorAfter(before, end), ...freshReminder });
  return recordChange(call, before, period, 'adjusted');
};

export const adjustMembership = async (call) => {
  const { tx, box, params, body, now } = call;
  const today = dateIn(now, box.timeZone);
  const before = checkSold(await requireMembership(tx, params.id));
  const period = adjustment(before, body);
  if (!(await savePeriod(call, before, period))) return readMembership(tx, box, before, now);

  const memberships = await listMemberships(tx, box, before.userId, now);
  const renewals = movedRenewals(before, period.end, memberships, today);
  for (const moved of renewals) {
    const waiting = memberships.find(({ id }) => id === moved.id);
    await savePeriod(call, waiting, moved);
  }

  const after = await afterMembershipChanged(call, before);
  if (isLive(before, today) || isLive(after, today)) {
    const kind = isLive(before, today) && isCut(before, after) ? 'membership_cut' : 'membership_adjusted';
    await notify(call, [after.userId], kind, after, { note: body.note, renewalStart: renewals[0]?.start });
  }
  return after;
};

export const endMembership = async (call) => {
  const today = dateIn(call.now, call.box.timeZone);
  const membership = checkSold(membershipView(await requireMembership(call.tx, call.params.id), today));
  await updateMembership(call.tx, membership, { status: 'expired', endedOn: today });
  if (isLive(membership, today)) await notify(call, [membership.userId], 'membership_ended', membership);
  return afterMembershipChanged(call, membership);
};
