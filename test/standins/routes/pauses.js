import { previewCoverage } from '@kettlehour/rules/booking/coverage';
import { byId, decide } from '@kettlehour/rules/booking/decide';
import { agreedInput, pauseInput } from '@kettlehour/rules/inputs/memberships';
import { addPause, endPause, membershipsAfter, pauseImpact } from '@kettlehour/rules/pauses';
import { dateIn } from '@kettlehour/rules/time';
import { admin } from '../access.js';
import { stateOf } from '../bookingSteps.js';
import { afterMembershipChanged, heldBy, todayOf } from './memberships.js';

const membershipOf = ({ world, params }) => byId(world.memberships, params.id);

const contextOf = (call) => ({ memberships: heldBy(call, membershipOf(call).userId), today: todayOf(call) });

const decidePause = (call) => {
  const { from, to, note = null } = call.body;
  const membership = membershipOf(call);
  const context = contextOf(call);
  const checkInDates = stateOf(call)
    .bookings.filter(
      (each) =>
        each.status === 'checked_in' && byId(context.memberships, each.membershipId)?.planId === membership.planId,
    )
    .map(({ start }) => dateIn(start, call.box.timeZone));
  return addPause(membership, { id: call.world.newId(), from, to, note }, { ...context, checkInDates });
};

const decideResumption = (call) => endPause(membershipOf(call), call.params.pauseId, contextOf(call));

const previewing = (decideChange) => (call) => {
  const change = decideChange(call);
  const supposed = {
    userId: membershipOf(call).userId,
    memberships: membershipsAfter(contextOf(call).memberships, change),
  };
  return pauseImpact(change, decide(stateOf(call), (state) => previewCoverage(state, supposed)).answer);
};

const storing = (decideChange) => (call) => {
  for (const { id, start, end, pauses } of decideChange(call).changed) {
    Object.assign(byId(call.world.memberships, id), { start, end, pauses });
  }
  return afterMembershipChanged(call, membershipOf(call));
};

const access = admin('memberships', 'membership');

export default {
  'POST /memberships/:id/pauses': { access, body: pauseInput, handle: storing(decidePause) },
  'POST /memberships/:id/pause-impact': { access, body: pauseInput, handle: previewing(decidePause) },
  'POST /memberships/:id/pauses/:pauseId/end': { access, body: agreedInput, handle: storing(decideResumption) },
  'POST /memberships/:id/pauses/:pauseId/end-impact': { access, handle: previewing(decideResumption) },
};
