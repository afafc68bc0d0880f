import { recheckCoverage } from '@kettlehour/rules/booking/coverage';
import { byId } from '@kettlehour/rules/booking/decide';
import { balancesOf } from '@kettlehour/rules/booking/effects';
import { withLookups } from '@kettlehour/rules/booking/lookups';
import { SUBJECTS } from '@kettlehour/rules/events';
import { grantInput, planInput, requestInput } from '@kettlehour/rules/inputs/memberships';
import { activation, grant } from '@kettlehour/rules/memberships';
import { addedTypes, asRequested, asSold, isShownTo, requireFirstTime } from '@kettlehour/rules/planRules';
import { notFound } from '@kettlehour/rules/refusal';
import { mostUrgent, membershipView } from '@kettlehour/rules/renewals';
import { grantSoldAt } from '@kettlehour/rules/reports/month';
import { dateIn } from '@kettlehour/rules/time';
import { admin, member } from '../access.js';
import { runChange, stateOf } from '../bookingSteps.js';

export const REQUEST = {
  status: 'pending',
  start: null,
  end: null,
  anchorDay: null,
  anchorEnd: null,
  classesLeft: null,
  pauses: [],
  endedOn: null,
  renewsId: null,
  wasRequested: false,
  soldAt: null,
  reminderDismissed: false,
};

export const todayOf = ({ now, box }) => dateIn(now, box.timeZone);

export const heldBy = (call, userId) =>
  balancesOf(withLookups(stateOf(call)), userId)
    .map((balance) => ({ ...byId(call.world.memberships, balance.id), ...balance }))
    .reverse();

const viewOf = (call, { id, userId }) => {
  const { soldAt, wasRequested, ...answered } = byId(heldBy(call, userId), id);
  return membershipView(answered, todayOf(call));
};

const plansOf = ({ world, box }) => world.plans.filter(({ boxId }) => boxId === box.id);

const createPlan = ({ world, box, body }) => {
  const plan = { id: world.newId(), boxId: box.id, ...body, archived: false };
  world.plans.push(plan);
  return plan;
};

const editPlan = ({ world, params, body }) => {
  const plan = byId(world.plans, params.id);
  for (const sold of world.memberships.filter(({ planId, classTypes }) => planId === plan.id && classTypes)) {
    sold.classTypes = [...new Set([...sold.classTypes, ...addedTypes(plan, body)])];
  }
  return Object.assign(plan, body);
};

const listPlans = (call) => {
  const plans = plansOf(call).filter((plan) => isShownTo(plan, heldBy(call, call.user.id)));
  return { items: plans.filter(({ listed }) => listed), unlisted: plans.filter(({ listed }) => !listed) };
};

const listHeld = (call, userId) => {
  const held = heldBy(call, userId);
  return { items: held.map((each) => viewOf(call, each)), reminderId: mostUrgent(held, todayOf(call))?.id ?? null };
};

const requirePlan = (call) => {
  const plan = byId(plansOf(call), call.body.planId);
  if (!plan) throw notFound('plan');
  return plan;
};

export const addMembership = ({ world, now }, userId, sold) => {
  const membership = { ...sold, ...REQUEST, id: world.newId(), userId, createdAt: now };
  world.memberships.push(membership);
  return membership;
};

export const afterMembershipChanged = (call, membership) => {
  runChange(call, (state) => recheckCoverage(state, membership));
  call.world.changed({ user: membership.userId }, SUBJECTS.memberships, SUBJECTS.plans);
  return viewOf(call, membership);
};

export const begin = (call, membership, period) =>
  afterMembershipChanged(call, Object.assign(membership, { soldAt: call.now }, period, { status: 'active' }));

const requestMembership = (call) => {
  const sold = asRequested(requirePlan(call), heldBy(call, call.user.id));
  return viewOf(call, addMembership(call, call.user.id, sold));
};

const activate = (call) => {
  const request = byId(call.world.memberships, call.params.id);
  const held = heldBy(call, request.userId);
  requireFirstTime(request, held, byId(call.world.users, request.userId).name);
  return begin(call, request, activation(request, held, todayOf(call)));
};

const grantMembership = (call) => {
  const { userId } = call.params;
  const sold = asSold(requirePlan(call));
  const held = heldBy(call, userId);
  requireFirstTime(sold, held, byId(call.world.users, userId).name);
  const period = grant(sold, call.body, held, todayOf(call));
  const soldAt = grantSoldAt(period, call.now, call.box.timeZone);
  return begin(call, addMembership(call, userId, sold), { ...period, soldAt });
};

export default {
  'GET /boxes/:id/plans': { access: member(), handle: listPlans },
  'POST /boxes/:id/plans': { access: admin(), body: planInput, handle: createPlan },
  'PUT /plans/:id': { access: admin('plans', 'plan'), body: planInput, handle: editPlan },
  'GET /boxes/:id/memberships': { access: member(), handle: (call) => listHeld(call, call.user.id) },
  'POST /boxes/:id/memberships': { access: member(), body: requestInput, handle: requestMembership },
  'GET /boxes/:id/members/:userId/memberships': {
    access: admin(),
    handle: (call) => listHeld(call, call.params.userId),
  },
  'POST /boxes/:id/members/:userId/memberships': { access: admin(), body: grantInput, handle: grantMembership },
  'POST /memberships/:id/activate': { access: admin('memberships', 'membership'), handle: activate },
};
