import { previewCoverage, recheckCoverage } from '@kettlehour/rules/booking/coverage';
import { requireOwed, saleRefusal, settleDebt, waiveDebt } from '@kettlehour/rules/booking/debts';
import { byId, decide } from '@kettlehour/rules/booking/decide';
import { isOwed } from '@kettlehour/rules/booking/seats';
import { settleInput, undoRenewalInput } from '@kettlehour/rules/inputs/renewals';
import { isUnexpired } from '@kettlehour/rules/memberships';
import {
  renewalsDue,
  requireLossAgreed,
  requireUndoable,
  requireUnrenewed,
  saleOf,
} from '@kettlehour/rules/renewalsDue';
import { dateIn } from '@kettlehour/rules/time';
import { admin, personOf } from '../access.js';
import { runChange, stateOf } from '../bookingSteps.js';
import { addMembership, begin, heldBy, REQUEST, todayOf } from './memberships.js';

const withMember =
  ({ world }) =>
  (row) => ({ ...row, member: personOf(world, row.userId) });

const checkInsOf = (call, { id }) =>
  stateOf(call).bookings.filter(({ membershipId, status }) => membershipId === id && status === 'checked_in');

const listDue = (call) => {
  const { world, box } = call;
  const { memberships, bookings } = stateOf(call);
  const candidates = memberships.map(withMember(call)).map((membership) => ({
    ...membership,
    plan: byId(world.plans, membership.planId),
    others: heldBy(call, membership.userId),
    usedOn: dateIn(checkInsOf(call, membership).at(-1)?.start ?? membership.createdAt, box.timeZone),
  }));
  const visitOf = ({ id, sessionId, start, member }) => ({
    id,
    sessionId,
    start,
    type: byId(world.classes, sessionId).type,
    member,
  });
  return {
    items: renewalsDue(candidates, todayOf(call)),
    owing: bookings.filter(isOwed).map(withMember(call)).map(visitOf),
  };
};

const listPaid = (call) => ({
  items: stateOf(call)
    .memberships.filter(
      (each) => each.renewsId && isUnexpired(each, todayOf(call)) && checkInsOf(call, each).length === 0,
    )
    .map(withMember(call))
    .reverse(),
});

const sellPlan = (call, userId, { planId, date, renewsId = null }) => {
  const { world } = call;
  const athleteName = personOf(world, userId).name;
  const { request, sold, period } = saleOf(byId(world.plans, planId), heldBy(call, userId), { date, athleteName });
  const membership = request ? byId(world.memberships, request.id) : addMembership(call, userId, sold);
  return begin(call, membership, { ...period, renewsId, wasRequested: Boolean(request) });
};

const renew = (call) => {
  const membership = byId(call.world.memberships, call.params.id);
  const { id, userId, planId } = membership;
  requireUnrenewed(membership, heldBy(call, userId));
  return sellPlan(call, userId, { planId, date: todayOf(call), renewsId: id });
};

const undo = (call) => {
  const { world } = call;
  const renewal = byId(world.memberships, call.params.id);
  const { userId } = renewal;
  const held = heldBy(call, userId);
  requireUndoable(renewal, held, { isUsed: checkInsOf(call, renewal).length > 0 });
  const memberships = held.filter(({ id }) => id !== renewal.id);
  const { answer } = decide(stateOf(call), (state) => previewCoverage(state, { userId, memberships }));
  requireLossAgreed(answer, { ...call.body, athleteName: personOf(world, userId).name });

  if (renewal.wasRequested) Object.assign(renewal, REQUEST);
  else world.memberships = world.memberships.filter((each) => each !== renewal);
  runChange(call, (state) => recheckCoverage(state, { userId }));
};

const settle = (call) => {
  const { id: bookingId, sessionId, userId, start } = requireOwed(byId(stateOf(call).bookings, call.params.id));
  const { planId } = call.body;
  const visit = { date: dateIn(start, call.box.timeZone), type: byId(call.world.classes, sessionId).type };
  const refusal = planId && saleRefusal(byId(call.world.plans, planId), heldBy(call, userId), visit);
  if (refusal) throw refusal;
  const sold = planId && sellPlan(call, userId, { planId, date: visit.date });
  return runChange(call, (state) => settleDebt(state, { bookingId, soldId: sold?.id })).answer;
};

const waive = (call) => runChange(call, (state) => waiveDebt(state, { bookingId: call.params.id })).answer;

export default {
  'GET /boxes/:id/renewals': { access: admin(), handle: listDue },
  'GET /boxes/:id/renewals/paid': { access: admin(), handle: listPaid },
  'POST /memberships/:id/renew': { access: admin('memberships', 'membership'), handle: renew },
  'POST /memberships/:id/undo-renewal': {
    access: admin('memberships', 'membership'),
    body: undoRenewalInput,
    handle: undo,
  },
  'POST /bookings/:id/waive': { access: admin('bookings', 'booking'), handle: waive },
  'POST /bookings/:id/settle': { access: admin('bookings', 'booking'), body: settleInput, handle: settle },
};
