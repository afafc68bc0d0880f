import { hash } from 'node:crypto';
import { withUntold } from '@kettlehour/rules/addedPeople';
import { closeClasses } from '@kettlehour/rules/booking/classChanges';
import { byId, decide } from '@kettlehour/rules/booking/decide';
import {
  affectedBy,
  classesToReopen,
  closureEvents,
  closureImpact,
  closureOn,
  hasSameDays,
  LISTED_PAST_DAYS,
  requireNotOver,
  splitAtToday,
  splitForClosing,
} from '@kettlehour/rules/closures';
import { closureInput } from '@kettlehour/rules/inputs/closures';
import { compareText } from '@kettlehour/rules/lists';
import { requireAgreed } from '@kettlehour/rules/previews';
import { addDays, dateIn } from '@kettlehour/rules/time';
import { weeklyAffectedBy } from '@kettlehour/rules/weekly/news';
import { admin, member, personOf, untoldAmong } from '../access.js';
import { runChange, stateOf } from '../bookingSteps.js';
import { weeklyWhere } from '../weeklyUpkeep.js';

export const closuresOf = ({ world, box }, { from = '', to } = {}) =>
  world.closures
    .filter((closure) => closure.boxId === box.id && closure.to >= from && (!to || closure.from <= to))
    .sort((one, other) => compareText(one.from, other.from) || compareText(other.to, one.to));

const classesIn = ({ world, box }, days) =>
  world.classes.filter(({ boxId, start }) => boxId === box.id && closureOn([days], dateIn(start, box.timeZone)));

const replace = ({ world, box }, id, closure) => {
  world.closures = [...world.closures.filter((each) => each.id !== id), ...(closure ? [closure] : [])];
  for (const event of closureEvents(box.id)) world.announce(...event);
};

const planClosing = (call) => {
  const { world, box, user, body, now } = call;
  requireNotOver(body, { now, timeZone: box.timeZone });
  const open = classesIn(call, body).filter(({ closed }) => !closed);
  const scoredIds = world.results.map(({ sessionId }) => sessionId);
  const { closing, staying } = splitForClosing(open, scoredIds, now);
  const step = (state) => closeClasses(state, { sessionIds: closing.map(({ id }) => id) });
  const booked = affectedBy({ classes: closing, bookings: decide(stateOf(call), step).changes, actorId: user.id });
  const weeklies = weeklyWhere(world, (each) => each.boxId === box.id && !each.stoppedBy && !byId(booked, each.userId));
  const affected = [...booked, ...weeklyAffectedBy(weeklies, body)];
  const people = affected.map(({ id }) => personOf(world, id));
  const untold = untoldAmong(
    call,
    affected.map(({ id }) => id),
  );
  const impact = withUntold(closureImpact({ closing, staying, affected }, people), untold);
  return { closing, step, impact: { ...impact, token: hash('sha256', JSON.stringify(impact)) } };
};

const createClosure = (call) => {
  const { impactToken, ...fields } = call.body;
  const { closing, step, impact } = planClosing(call);
  const same = closuresOf(call).find((closure) => hasSameDays(closure, fields));
  if (!same) requireAgreed(impact, impactToken);
  const closure = { ...fields, id: same?.id ?? call.world.newId(), boxId: call.box.id };
  for (const session of closing) session.closed = true;
  runChange(call, step);
  replace(call, closure.id, closure);
  return closure;
};

const reopen = (call) => {
  const { world, box, params, now } = call;
  const at = { now, timeZone: box.timeZone };
  const closure = byId(world.closures, params.id);
  const others = closuresOf(call).filter((each) => each !== closure);
  for (const session of classesToReopen(classesIn(call, closure), others, at)) session.closed = false;
  replace(call, closure.id, splitAtToday(closure, at).past);
};

export default {
  'GET /boxes/:id/closures': {
    access: member(),
    handle: (call) => ({
      items: closuresOf(call, { from: addDays(dateIn(call.now, call.box.timeZone), -LISTED_PAST_DAYS) }),
    }),
  },
  'POST /boxes/:id/closures': { access: admin(), body: closureInput, handle: createClosure },
  'POST /boxes/:id/closure-impact': { access: admin(), body: closureInput, handle: (call) => planClosing(call).impact },
  'DELETE /closures/:id': { access: admin('closures', 'closure'), handle: reopen },
};
