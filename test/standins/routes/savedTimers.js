import { SUBJECTS } from '@kettlehour/rules/events';
import { savedTimerInput } from '@kettlehour/rules/inputs/savedTimers';
import { checkQuota } from '@kettlehour/rules/quotas';
import { notFound } from '@kettlehour/rules/refusal';

const ownTimers = ({ world, user }) =>
  world.savedTimers.filter(({ userId }) => userId === user.id).map(({ timer }) => timer);

const isStored = (call) => ownTimers(call).some(({ id }) => id === call.params.id);

const drop = ({ world, user, params }) => {
  world.savedTimers = world.savedTimers.filter(({ userId, timer }) => userId !== user.id || timer.id !== params.id);
};

const save = (call) => {
  const { world, user, params, body } = call;
  if (!isStored(call)) checkQuota('savedTimers', ownTimers(call).length + 1);
  const timer = { id: params.id, ...body };
  drop(call);
  world.savedTimers.push({ userId: user.id, timer });
  world.changed({ user: user.id }, SUBJECTS.savedTimers);
  return timer;
};

const remove = (call) => {
  if (!isStored(call)) throw notFound('timer');
  drop(call);
  call.world.changed({ user: call.user.id }, SUBJECTS.savedTimers);
};

export default {
  'GET /saved-timers': { handle: (call) => ({ items: ownTimers(call) }) },
  'PUT /saved-timers/:id': { body: savedTimerInput, keyed: true, handle: save },
  'DELETE /saved-timers/:id': { keyed: true, handle: remove },
};
