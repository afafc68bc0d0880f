import { requireOwed, saleRefusal, settleDebt, waiveDebt } from '@kettlehour/rules/booking/debts';
import {
  renewalsDue,
  requireLossAgreed,
  requireUndoable,
  requireUnrenewed,
  saleOf,
} from '@kettlehour/rules/renewalsDue';
import { dateIn } from '@kettlehour/rules/time';
import { findBooking } from '../database/queries/bookings.js';
import { listClasses } from '../database/queries/classes.js';
import { deleteMembership, insertMembership, updateMembership } from '../database/queries/memberships.js';
import {
  findRenewal,
  listOwedVisits,
  listRenewalCandidates,
  listUnusedRenewals,
  revertToRequest,
} from '../database/queries/renewals.js';
import { runChange, scopeOfBooking } from '../services/bookingChanges.js';
import { previewBookings } from '../services/bookings.js';
import {
  afterActivation,
  afterMembershipChanged,
  notifyOfMembership,
  requireHolder,
  requirePlan,
} from '../services/membershipChanges.js';
import { requireMembership } from '../services/memberships.js';
import { requireRoom } from '../services/quotas.js';

export const listRenewalsDue = async ({ db, box, now }) => {
  const today = dateIn(now, box.timeZone);
  const [candidates, owing] = await Promise.all([listRenewalCandidates(db, box, today), listOwedVisits(db, box.id)]);
  return { items: renewalsDue(candidates, today), owing };
};

export const listPaidRenewals = async ({ db, box, now }) => ({
  items: await listUnusedRenewals(db, box.id, dateIn(now, box.timeZone)),
});

const sellPlan = async (call, { userId, athleteName, memberships }, { plan, date, renewsId }) => {
  const { tx, box } = call;
  const { request, sold, period } = saleOf(plan, memberships, { date, athleteName });
  const activated = { ...period, status: 'active', renewsId, soldAt: tx.now };
  if (request) {
    await updateMembership(tx, request, { ...activated, wasRequested: true });
    return afterActivation(call, request, period, 'activated');
  }
  await requireRoom(tx, 'memberships', { boxId: box.id, userId });
  const saved = await insertMembership(tx, { ...sold, ...activated, userId, createdAt: tx.now });
  return afterActivation(call, saved, period, 'activated');
};

export const renewMembership = async (call) => {
  const { tx, box, params } = call;
  const membership = await requireMembership(tx, params.id);
  const holder = await requireHolder(call, membership.userId);
  requireUnrenewed(membership, holder.memberships);
  const plan = await requirePlan(tx, box, membership.planId);
  return sellPlan(call, holder, { plan, date: dateIn(tx.now, box.timeZone), renewsId: membership.id });
};

export const undoRenewal = async (call) => {
  const { tx, box, params, body } = call;
  const [renewal, use] = await Promise.all([requireMembership(tx, params.id), findRenewal(tx, params.id)]);
  const { userId, athleteName, memberships } = await requireHolder(call, renewal.userId);
  requireUndoable(renewal, memberships, use);
  const left = memberships.filter(({ id }) => id !== renewal.id);
  requireLossAgreed(await previewBookings(tx, { boxId: box.id, userId, memberships: left }), { ...body, athleteName });

  if (!(use.wasRequested && (await revertToRequest(tx, renewal)))) await deleteMembership(tx, renewal);
  await notifyOfMembership(call, [userId], 'renewal_undone', renewal);
  await afterMembershipChanged(call, renewal);
};

export const waiveVisit = async ({ tx, user, params }) =>
  runChange(tx, scopeOfBooking(await findBooking(tx, params.id), user.id), (state) =>
    waiveDebt(state, { bookingId: params.id }),
  );

const sellForVisit = async (call, { userId, sessionId }) => {
  const { tx, box, body } = call;
  const [{ type, start }] = await listClasses(tx, [sessionId]);
  const date = dateIn(start, box.timeZone);
  const plan = await requirePlan(tx, box, body.planId);
  const holder = await requireHolder(call, userId);
  const refusal = saleRefusal(plan, holder.memberships, { date, type });
  if (refusal) throw refusal;
  return sellPlan(call, holder, { plan, date });
};

export const settleVisit = async (call) => {
  const { tx, user, params, body } = call;
  const booking = requireOwed(await findBooking(tx, params.id));
  const sold = body.planId && (await sellForVisit(call, booking));
  return runChange(tx, scopeOfBooking(booking, user.id), (state) =>
    settleDebt(state, { bookingId: booking.id, soldId: sold?.id }),
  );
};
