import { hash } from 'node:crypto';
import { changeClasses } from '@kettlehour/rules/booking/classChanges';
import { startsWithin } from '@kettlehour/rules/classTimes';
import { copyInput, programmingQuery } from '@kettlehour/rules/inputs/programming';
import { compareText } from '@kettlehour/rules/lists';
import { requireAgreed } from '@kettlehour/rules/previews';
import { planCopy, programmingOf } from '@kettlehour/rules/programming';
import { addDays } from '@kettlehour/rules/time';
import { staff } from '../access.js';
import { runChange } from '../bookingSteps.js';
import { partScoresOf } from './timetable.js';

export const findDays = ({ world, box }, first, days) => {
  const { from, before } = startsWithin(first, addDays(first, days - 1), box.timeZone);
  const classes = world.classes
    .filter(({ boxId, start, closed }) => boxId === box.id && !closed && start >= from && start < before)
    .sort((one, other) => compareText(one.start, other.start) || compareText(one.type, other.type));
  const workouts = world.workouts.filter(({ id }) => classes.some(({ workoutIds }) => workoutIds.includes(id)));
  return { classes, workouts, deletedIds: [] };
};

const showProgramming = (call) => {
  const { classes, workouts, deletedIds } = findDays(call, call.query.from, 7);
  return { items: programmingOf(classes, call.box.timeZone), workouts, deletedIds };
};

const decideCopy = (call, copy) => {
  const { world, box } = call;
  const [source, target] = [copy.from, copy.to].map((first) => findDays(call, first, copy.days));
  const plan = planCopy({ source, target, scores: partScoresOf(world) }, copy, box.timeZone);
  return { edits: plan.edits, impact: { ...plan.impact, token: hash('sha256', JSON.stringify(plan)) } };
};

const copyProgramming = (call) => {
  const { edits, impact } = decideCopy(call, call.body);
  if (edits.length > 0) requireAgreed(impact, call.body.impactToken);
  runChange(call, (state) => changeClasses(state, { edits }));
  return impact;
};

export default {
  'GET /boxes/:id/programming': { access: staff(), query: programmingQuery, handle: showProgramming },
  'GET /boxes/:id/programming/copy-impact': {
    access: staff(),
    query: copyInput,
    handle: (call) => decideCopy(call, call.query).impact,
  },
  'POST /boxes/:id/programming/copy': { access: staff(), body: copyInput, handle: copyProgramming },
};
