import { activation, adjustment, grant, isCut, isLive, movedRenewals } from '@kettlehour/rules/memberships';
import { requirePausesInside } from '@kettlehour/rules/pauses';
import { asRequested, asSold, requireFirstTime } from '@kettlehour/rules/planRules';
import { ruleRefusal } from '@kettlehour/rules/refusal';
import { membershipView } from '@kettlehour/rules/renewals';
import { grantSoldAt } from '@kettlehour/rules/reports/month';
import { dateIn } from '@kettlehour/rules/time';
import { listAdminIds } from '../database/queries/boxMembers.js';
import {
  deleteMembership,
  insertMembership,
  listMemberships,
  listPending,
  updateMembership,
} from '../database/queries/memberships.js';
import { voidUnusedSales } from '../database/queries/reports.js';
import {
  afterActivation,
  afterMembershipChanged,
  announceMemberships,
  checkSold,
  notifyOfMembership,
  requireHolder,
  requirePlan,
  savePeriod,
  saveRenewals,
} from '../services/membershipChanges.js';
import { readMembership, requireMembership, requireOwnMembership } from '../services/memberships.js';
import { requireRoom } from '../services/quotas.js';

const checkPending = (membership) => {
  if (membership.status !== 'pending') throw ruleRefusal('not_pending', 'This request has already been activated');
  return membership;
};

export const listRequests = async ({ db, box }) => ({ items: await listPending(db, box.id) });

export const requestMembership = async (call) => {
  const { tx, box, user, body } = call;
  const sold = asRequested(await requirePlan(tx, box, body.planId), await listMemberships(tx, box, user.id, tx.now));
  await requireRoom(tx, 'requests', { boxId: box.id, userId: user.id });
  await requireRoom(tx, 'memberships', { boxId: box.id, userId: user.id });
  const saved = await insertMembership(tx, { ...sold, userId: user.id, status: 'pending', createdAt: tx.now });
  if (!saved) throw ruleRefusal('already_requested', `You have already requested ${sold.name}`);
  const request = await readMembership(tx, box, saved, tx.now);
  await announceMemberships(tx, box, user.id);
  await notifyOfMembership(call, await listAdminIds(tx, box.id), 'membership_requested', request);
  return request;
};

const dropRequest = async ({ tx, box }, request) => {
  await deleteMembership(tx, checkPending(request));
  await announceMemberships(tx, box, request.userId);
};

export const withdrawRequest = async (call) =>
  dropRequest(call, await requireOwnMembership(call.tx, call.user, call.params.id));

export const declineRequest = async (call) => {
  const request = await requireMembership(call.tx, call.params.id);
  await dropRequest(call, request);
  await notifyOfMembership(call, [request.userId], 'membership_declined', request);
};

export const activateMembership = async (call) => {
  const { tx, box, params, now } = call;
  const request = checkPending(await requireMembership(tx, params.id));
  const { athleteName, memberships } = await requireHolder(call, request.userId);
  requireFirstTime(request, memberships, athleteName);
  const period = activation(request, memberships, dateIn(now, box.timeZone));
  await updateMembership(tx, request, { ...period, status: 'active', soldAt: now });
  return afterActivation(call, request, period, 'activated');
};

export const grantMembership = async (call) => {
  const { tx, box, params, body, now } = call;
  const { athleteName, memberships } = await requireHolder(call, params.userId);
  const sold = { ...asSold(await requirePlan(tx, box, body.planId)), createdAt: now };
  requireFirstTime(sold, memberships, athleteName);
  const period = grant(sold, body, memberships, dateIn(now, box.timeZone));
  await requireRoom(tx, 'memberships', { boxId: box.id, userId: params.userId });
  const soldAt = grantSoldAt(period, now, box.timeZone);
  const saved = await insertMembership(tx, { ...sold, ...period, userId: params.userId, status: 'active', soldAt });
  return afterActivation(call, saved, period, 'granted');
};

export const adjustMembership = async (call) => {
  const { tx, box, params, body, now } = call;
  const today = dateIn(now, box.timeZone);
  const before = checkSold(await requireMembership(tx, params.id));
  const period = adjustment(before, body);
  if (!(await savePeriod(call, before, period))) return readMembership(tx, box, before, now);

  const memberships = await listMemberships(tx, box, before.userId, now);
  const renewals = movedRenewals(before, period.end, memberships, today);
  requirePausesInside([{ ...before, ...period }, ...renewals], today);
  await saveRenewals(call, memberships, renewals);

  const after = await afterMembershipChanged(call, before);
  if (isLive(before, today) || isLive(after, today)) {
    const kind = isLive(before, today) && isCut(before, after) ? 'membership_cut' : 'membership_adjusted';
    await notifyOfMembership(call, [after.userId], kind, after, { note: body.note, renewalStart: renewals[0]?.start });
  }
  return after;
};

export const endMembership = async (call) => {
  const today = dateIn(call.now, call.box.timeZone);
  const membership = checkSold(membershipView(await requireMembership(call.tx, call.params.id), today));
  await updateMembership(call.tx, membership, { status: 'expired', endedOn: today });
  await voidUnusedSales(call.tx, call.box, membership.userId);
  if (isLive(membership, today)) await notifyOfMembership(call, [membership.userId], 'membership_ended', membership);
  return afterMembershipChanged(call, membership);
};
