import { byId } from '@kettlehour/rules/booking/decide';
import { membershipsFor } from '@kettlehour/rules/booking/eligibility';
import { withLookups } from '@kettlehour/rules/booking/lookups';
import { SUBJECTS } from '@kettlehour/rules/events';
import { planInput, requestInput } from '@kettlehour/rules/inputs/memberships';
import { activation } from '@kettlehour/rules/memberships';
import { notFound } from '@kettlehour/rules/refusal';
import { mostUrgent, membershipView } from '@kettlehour/rules/renewals';
import { dateIn } from '@kettlehour/rules/time';
import { admin, member } from '../access.js';
import { stateOf } from '../bookingSteps.js';

const REQUEST = {
  status: 'pending',
  start: null,
  end: null,
  classesLeft: null,
  endedOn: null,
  reminderDismissed: false,
};

const todayOf = ({ now, box }) => dateIn(now, box.timeZone);

const heldBy = (call, userId) => membershipsFor(withLookups(stateOf(call)), { userId }).reverse();

const viewOf = (call, { id, userId }) => membershipView(byId(heldBy(call, userId), id), todayOf(call));

const plansOf = ({ world, box }) => world.plans.filter(({ boxId }) => boxId === box.id);

const createPlan = ({ world, box, body }) => {
  const plan = { id: world.newId(), boxId: box.id, ...body, archived: false };
  world.plans.push(plan);
  return plan;
};

const listMine = (call) => {
  const held = heldBy(call, call.user.id);
  return { items: held.map((each) => viewOf(call, each)), reminderId: mostUrgent(held, todayOf(call))?.id ?? null };
};

const requestMembership = (call) => {
  const { world, user, body, now } = call;
  const plan = byId(plansOf(call), body.planId);
  if (!plan) throw notFound('plan');
  const { archived, ...sold } = plan;
  const membership = { ...sold, ...REQUEST, id: world.newId(), planId: plan.id, userId: user.id, createdAt: now };
  world.memberships.push(membership);
  return viewOf(call, membership);
};

const activate = (call) => {
  const membership = byId(call.world.memberships, call.params.id);
  Object.assign(membership, activation(membership, heldBy(call, membership.userId), todayOf(call)), {
    status: 'active',
  });
  call.world.changed({ user: membership.userId }, SUBJECTS.memberships);
  return viewOf(call, membership);
};

export default {
  'GET /boxes/:id/plans': { access: member(), handle: (call) => ({ items: plansOf(call) }) },
  'POST /boxes/:id/plans': { access: admin(), body: planInput, handle: createPlan },
  'GET /boxes/:id/memberships': { access: member(), handle: listMine },
  'POST /boxes/:id/memberships': { access: member(), body: requestInput, handle: requestMembership },
  'POST /memberships/:id/activate': { access: admin('memberships', 'membership'), handle: activate },
};
