import { randomUUID } from 'node:crypto';
import { requireMayChange } from '@kettlehour/rules/booking/classChanges';
import { hasEnded } from '@kettlehour/rules/classTimes';
import { countOpen, movedIn, requireOpenDays } from '@kettlehour/rules/closures';
import { requirePartsAsSeen } from '@kettlehour/rules/parts';
import { requireAgreed } from '@kettlehour/rules/previews';
import { notFound, ruleRefusal } from '@kettlehour/rules/refusal';
import { mayDuplicate, requireNoDuplicates } from '@kettlehour/rules/series/duplicates';
import { planDeletion, planEdit } from '@kettlehour/rules/series/edits';
import { startSeries } from '@kettlehour/rules/series/fill';
import { affectedMemberIds, impactOf } from '@kettlehour/rules/series/impact';
import { partsEditOf, resultImpactOf } from '@kettlehour/rules/workoutChanges';
import { listUntold } from '../database/queries/addedPeople.js';
import { findClass, findFollowing, findHistory } from '../database/queries/classes.js';
import { deleteClassReviews } from '../database/queries/reviews.js';
import { findWorkout } from '../database/queries/workouts.js';
import { withToken } from '../secrets.js';
import { applyChange } from '../services/bookingChanges.js';
import { changedIdsOf, planClassChanges, runClassChanges } from '../services/classChanges.js';
import { checkCoach, withParts } from '../services/classChoices.js';
import { readClass } from '../services/classes.js';
import { listPartScores } from '../services/parts.js';
import { requireClassRoom } from '../services/quotas.js';
import {
  addClasses,
  loadClosures,
  loadTimetable,
  saveSeries,
  splitSeries,
  withClosedDays,
} from '../services/series.js';
import { followSeries, listWeeklyInPlan } from '../services/weeklyUpkeep.js';

// A preview and the write that follows it make the same decision: a `plan` for the classes and their series, and its
// `outcome` for the bookings. The preview describes it, and the write stores it.

const atOf = ({ box, now }) => ({ now, timeZone: box.timeZone, newId: randomUUID });

const requireNew = async ({ tx, box, now }, plan) =>
  requireNoDuplicates(plan, await loadTimetable(tx, box.id, now), box.timeZone);

const requireOpen = async (db, call, classes) =>
  requireOpenDays(classes, await loadClosures(db, call.box, classes), atOf(call));

const tellCoach = ({ tx, box, user }, added) => runClassChanges(tx, { boxId: box.id, actorId: user.id, added });

export const createClass = async (call) => {
  const { tx, box } = call;
  const { refuseDuplicates, ...fields } = call.body;
  await checkCoach(tx, box.id, fields.coachId);
  const added = [{ ...(await withParts(tx, box.id, fields)), boxId: box.id }];
  await requireOpen(tx, call, added);
  await requireClassRoom(tx, box, { added });
  if (refuseDuplicates) await requireNew(call, { added });
  const [{ id }] = await addClasses(tx, box.id, added);
  await tellCoach(call, added);
  return readClass(tx, id, call);
};

export const createSeries = async (call) => {
  const { tx, box } = call;
  const { refuseDuplicates, ...fields } = call.body;
  await checkCoach(tx, box.id, fields.coachId);
  const plan = await withClosedDays(tx, box, startSeries({ id: randomUUID(), boxId: box.id, ...fields }, atOf(call)));
  await requireClassRoom(tx, box, plan);
  if (refuseDuplicates) await requireNew(call, plan);
  await saveSeries(tx, plan);
  await tellCoach(call, plan.added);
  return { ...plan.series, classes: countOpen(plan.added) };
};

/** The class and, where the scope reaches further, its series with the classes from that day on. */
const loadReach = async (db, id, { scope }) => {
  const reach = scope === 'this' ? { anchor: await findClass(db, id) } : await findFollowing(db, id);
  if (!reach?.anchor) throw notFound('class');
  return reach.series ? reach : { anchor: reach.anchor };
};

/** Refuses an edit that would strand results, and says what else it does to them. */
const checkResults = async (db, { box, body }, outcome) => {
  const edit = partsEditOf(outcome);
  if (!edit) return {};
  const [scores, main] = await Promise.all([
    listPartScores(db, [edit.session]),
    findWorkout(db, box.id, edit.session.workoutId),
  ]);
  return resultImpactOf(edit, { change: body, scores, main });
};

/** The finished classes that an outcome moves, as they would be. */
const repairedIn = ({ answer, now }) =>
  answer.edited
    .filter(({ before, session }) => before.start !== session.start && hasEnded(before, now))
    .map(({ session }) => session);

const requireHistoryKept = (outcome, { scoredIds, reviewedIds }) => {
  const undoneIds = outcome.changes.filter(({ from }) => from === 'checked_in').map(({ sessionId }) => sessionId);
  const ids = [...outcome.removedIds, ...undoneIds, ...repairedIn(outcome).map(({ id }) => id)];
  if (ids.some((id) => scoredIds.includes(id))) {
    throw ruleRefusal('class_has_results', 'Athletes have logged results in this class, so it stays as it is');
  }
  if (ids.some((id) => reviewedIds.includes(id))) {
    throw ruleRefusal(
      'class_has_reviews',
      'This class has reviews, so it stays as it is. If it was not held, mark its athletes absent first',
    );
  }
};

const decideOn = async (db, call, plan) => {
  const { box, user, now } = call;
  await requireClassRoom({ ...db, now }, box, plan);
  const [outcome, history, weeklies] = await Promise.all([
    planClassChanges({ ...db, now }, { ...plan, boxId: box.id, actorId: user.id }),
    findHistory(db, changedIdsOf(plan)),
    listWeeklyInPlan(db, box.id, plan),
  ]);
  requireHistoryKept(outcome, history);
  return { plan, outcome, weeklies, ...(await checkResults(db, call, outcome)) };
};

const decideEdit = async (call) => {
  const { tx, box, user, params, now } = call;
  const { impactToken, seenIds, ...change } = call.body;
  const reach = await loadReach(tx, params.id, change);
  requireMayChange(change, { role: box.role, userId: user.id, anchor: reach.anchor, now });
  // A past class may keep a coach who has left, but the series cannot take them on.
  await checkCoach(tx, box.id, change.coachId, (reach.series ?? reach.anchor).coachId);
  const arranged = await withParts(tx, box.id, change, reach.anchor);
  requirePartsAsSeen(reach.anchor, seenIds, arranged);
  const plan = planEdit(reach, arranged, atOf(call));
  const decision = await decideOn(tx, call, await withClosedDays(tx, box, plan));
  await requireOpen(tx, call, movedIn(decision.outcome));
  return decision;
};

const decideDeletion = async (db, call) => {
  const { params, query } = call;
  return decideOn(db, call, planDeletion(await loadReach(db, params.id, query), query, atOf(call)));
};

const describe = async (db, { box, body = {}, now }, decision) => {
  const timetable = mayDuplicate(body) ? await loadTimetable(db, box.id, now) : undefined;
  const untold = await listUntold(db, box, affectedMemberIds(decision));
  return withToken(impactOf({ ...decision, timetable, untold }, box.timeZone));
};

const store = async (tx, { plan, outcome }) => {
  if (plan.split) await splitSeries(tx, plan);
  // Those marked absent are booked again, which would let their reviews count before the class is held.
  const reopenedIds = repairedIn(outcome).flatMap((session) => (hasEnded(session, outcome.now) ? [] : session.id));
  if (reopenedIds.length > 0) await deleteClassReviews(tx, reopenedIds);
  await applyChange(tx, outcome);
  if (plan.series) await saveSeries(tx, plan);
  await followSeries(tx, outcome.boxId, plan);
};

export const previewChange = async (call) => describe(call.tx, call, await decideEdit(call));

export const changeClass = async (call) => {
  const { tx, params, body } = call;
  const decision = await decideEdit(call);
  if (body.impactToken) requireAgreed(await describe(tx, call, decision), body.impactToken);
  await store(tx, decision);
  return decision.outcome.removedIds.includes(params.id) ? undefined : readClass(tx, params.id, call);
};

export const previewDeletion = async (call) => describe(call.db, call, await decideDeletion(call.db, call));

export const deleteClass = async (call) => {
  const decision = await decideDeletion(call.tx, call);
  const impact = await describe(call.tx, call, decision);
  requireAgreed(impact, call.query.impactToken);
  await store(call.tx, decision);
  return impact;
};
