import { hash } from 'node:crypto';
import { changeClasses, requireMayChange } from '@kettlehour/rules/booking/classChanges';
import { byId, decide } from '@kettlehour/rules/booking/decide';
import { timetableEvents } from '@kettlehour/rules/booking/events';
import { countOpen, movedIn, requireOpenDays, skipClosedDays } from '@kettlehour/rules/closures';
import { draftedScores } from '@kettlehour/rules/coaching/drafts';
import { aboutClasses, SUBJECTS } from '@kettlehour/rules/events';
import {
  classChangeInput,
  classInput,
  classScopeInput,
  dayWorkoutInput,
  seriesInput,
} from '@kettlehour/rules/inputs/classes';
import {
  arrangeParts,
  mainSwapsIn,
  namesParts,
  NO_PARTS,
  planParts,
  requirePartsAsSeen,
} from '@kettlehour/rules/parts';
import { requireAgreed } from '@kettlehour/rules/previews';
import { badInput } from '@kettlehour/rules/refusal';
import { isStaff } from '@kettlehour/rules/roles';
import { requireDayAsSeen } from '@kettlehour/rules/programming';
import { requireNoDuplicates } from '@kettlehour/rules/series/duplicates';
import { planDeletion, planEdit } from '@kettlehour/rules/series/edits';
import { fillSeries, startSeries } from '@kettlehour/rules/series/fill';
import { affectedMemberIds, impactOf } from '@kettlehour/rules/series/impact';
import { isAmong, slotDate, weeklyTimeOf, weeklyTimesOf } from '@kettlehour/rules/series/slots';
import { dateIn } from '@kettlehour/rules/time';
import { searchKey } from '@kettlehour/rules/typed';
import { partsEditOf, resultImpactOf } from '@kettlehour/rules/workoutChanges';
import { admin, memberOf, staff, untoldAmong } from '../access.js';
import { bookingsOf, runChange, stateOf } from '../bookingSteps.js';
import { followSeries, weeklyWhere } from '../weeklyUpkeep.js';
import { detailOf } from './classes.js';
import { closuresOf } from './closures.js';

const atOf = ({ world, box, now }) => ({ now, timeZone: box.timeZone, newId: world.newId });

const aroundClosures = (call, plan) => skipClosedDays(plan, closuresOf(call), call.box.timeZone);

const timetableOf = ({ world, box, now }) => ({
  classes: world.classes.filter(({ boxId, start }) => boxId === box.id && start > now),
  series: world.series.filter(({ boxId }) => boxId === box.id),
});

const addClasses = ({ world, box }, sessions) => {
  const blank = { boxId: box.id, ...NO_PARTS, seriesId: null, slot: null, version: 0 };
  const added = sessions.map((session) => ({ ...blank, ...session, id: world.newId() }));
  world.classes.push(...added);
  const about = aboutClasses(added, box.timeZone);
  for (const event of timetableEvents(box.id, about)) world.announce(...event);
  return added;
};

const saveSeries = (call, { previous, series, added = [] }) => {
  call.world.series = [...call.world.series.filter(({ id }) => id !== series.id), series];
  addClasses(call, added);
  if (previous) call.world.changed({ box: series.boxId }, SUBJECTS.class);
};

/** The server's hourly job. */
export const extendSeries = (world) => {
  for (const series of world.series) {
    const call = { world, box: byId(world.boxes, series.boxId), now: world.now() };
    saveSeries(call, aroundClosures(call, fillSeries(series, atOf(call))));
  }
};

const withParts = ({ world }, change, session = NO_PARTS) =>
  namesParts(change) ? { ...change, ...arrangeParts(session, change, world.workouts) } : change;

const createClass = (call) => {
  const { refuseDuplicates, ...fields } = call.body;
  requireOpenDays([fields], closuresOf(call), atOf(call));
  if (refuseDuplicates) requireNoDuplicates({ added: [fields] }, timetableOf(call), call.box.timeZone);
  return detailOf(call, addClasses(call, [withParts(call, fields)])[0].id);
};

const createSeries = (call) => {
  const { refuseDuplicates, ...fields } = call.body;
  const plan = aroundClosures(call, startSeries({ id: call.world.newId(), boxId: call.box.id, ...fields }, atOf(call)));
  if (refuseDuplicates) requireNoDuplicates(plan, timetableOf(call), call.box.timeZone);
  saveSeries(call, plan);
  return { ...plan.series, classes: countOpen(plan.added) };
};

const reachOf = ({ world, params }, { scope }) => {
  const session = byId(world.classes, params.id);
  const anchor = { ...session, attended: bookingsOf(world, session).some(({ status }) => status === 'checked_in') };
  if (scope === 'this' || !anchor.seriesId) return { anchor };
  const classes = world.classes.filter(
    ({ seriesId, slot }) => seriesId === anchor.seriesId && slot >= slotDate(anchor.slot),
  );
  return { anchor, series: byId(world.series, anchor.seriesId), classes };
};

const editOf = (call) => {
  const { impactToken, seenIds, ...change } = call.body;
  const reach = reachOf(call, change);
  requireMayChange(change, { role: call.box.role, userId: call.user.id, anchor: reach.anchor, now: call.now });
  if (change.coachId && !isStaff(memberOf(call.world, call.box.id, change.coachId)?.role)) {
    throw badInput({ coachId: 'Choose a coach or an admin of this box' });
  }
  const arranged = withParts(call, change, reach.anchor);
  requirePartsAsSeen(reach.anchor, seenIds, arranged);
  return aroundClosures(call, planEdit(reach, arranged, atOf(call)));
};

const deletionOf = (call) => planDeletion(reachOf(call, call.query), call.query, atOf(call));

export const partScoresOf = (world) => [
  ...world.results,
  ...draftedScores(world.drafts.flatMap(({ sessionId, entries }) => entries.map((entry) => ({ ...entry, sessionId })))),
];

const scoresIn = (world, { id }) => partScoresOf(world).filter(({ sessionId }) => sessionId === id);

const checkResults = ({ world, body }, outcome) => {
  const edit = partsEditOf(outcome);
  if (!edit) return {};
  const main = byId(world.workouts, edit.session.workoutId);
  return resultImpactOf(edit, { change: body, scores: scoresIn(world, edit.session), main });
};

const followClassWorkouts = (world, formerSessions) => {
  for (const { sessionId, from, to } of mainSwapsIn({ formerSessions, sessions: world.classes })) {
    for (const timed of world.timerSessions)
      if (timed.sessionId === sessionId && timed.workoutId === from) timed.workoutId = to;
  }
  for (const result of world.results) {
    const session = byId(world.classes, result.sessionId);
    if (session && !session.workoutIds.includes(result.workoutId)) result.workoutId = session.workoutId;
  }
};

const describe = (call, plan) => {
  const outcome = decide(stateOf(call), (state) => changeClasses(state, plan));
  requireOpenDays(movedIn(outcome), closuresOf(call), atOf(call));
  const onResults = checkResults(call, outcome);
  const weeklies = weeklyWhere(call.world, ({ boxId }) => boxId === call.box.id);
  const change = { plan, outcome, weeklies, ...onResults };
  const untold = untoldAmong(call, affectedMemberIds(change));
  const impact = impactOf({ ...change, untold, timetable: timetableOf(call) }, call.box.timeZone);
  return { ...impact, token: hash('sha256', JSON.stringify(impact)) };
};

const applyPlan = (call, plan, { impactToken }) => {
  const impact = describe(call, plan);
  requireAgreed(impact, impactToken);
  if (plan.split) {
    const isLeaving = isAmong(weeklyTimesOf(plan.split));
    for (const session of call.world.classes.filter(({ seriesId }) => seriesId === plan.split.rest.id)) {
      if (isLeaving(weeklyTimeOf(session.slot))) session.seriesId = plan.series.id;
    }
    saveSeries(call, { series: plan.split.rest });
  }
  const formerSessions = call.world.classes.map((session) => ({ ...session }));
  runChange(call, (state) => changeClasses(state, plan));
  followClassWorkouts(call.world, formerSessions);
  if (plan.series) saveSeries(call, plan);
  followSeries(call.world, plan);
  return impact;
};

const changeClass = (call) => {
  applyPlan(call, editOf(call), call.body);
  return byId(call.world.classes, call.params.id) && detailOf(call, call.params.id);
};

/** Gives the number of classes that stay as they are for their results. */
const putOnClasses = (call, classes, changeOf) => {
  const { world } = call;
  const { edits, kept } = planParts(classes, changeOf, { workouts: world.workouts, scores: partScoresOf(world) });
  runChange(call, (state) => changeClasses(state, { edits }));
  return kept;
};

const setDayWorkout = (call) => {
  const { world, box, body } = call;
  const day = world.classes.filter(({ boxId, start }) => boxId === box.id && dateIn(start, box.timeZone) === body.date);
  const classes = day.filter((session) => searchKey(session.type) === searchKey(body.type));
  requireDayAsSeen(classes, body, box.timeZone);
  const kept = putOnClasses(call, classes, () => body);
  return { classes: classes.length - kept, kept };
};

const classAdmin = admin('classes', 'class');

export default {
  'POST /boxes/:id/classes': { access: admin(), body: classInput, handle: createClass },
  'POST /boxes/:id/class-series': { access: admin(), body: seriesInput, handle: createSeries },
  'PUT /boxes/:id/day-workout': { access: staff(), body: dayWorkoutInput, handle: setDayWorkout },
  'PATCH /classes/:id': { access: staff('classes', 'class'), body: classChangeInput, handle: changeClass },
  'POST /classes/:id/change-impact': {
    access: staff('classes', 'class'),
    body: classChangeInput,
    handle: (call) => describe(call, editOf(call)),
  },
  'DELETE /classes/:id': {
    access: classAdmin,
    query: classScopeInput,
    handle: (call) => applyPlan(call, deletionOf(call), call.query),
  },
  'GET /classes/:id/delete-impact': {
    access: classAdmin,
    query: classScopeInput,
    handle: (call) => describe(call, deletionOf(call)),
  },
};
