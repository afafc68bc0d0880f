import { checkInOpensAt, startsWithin } from '@kettlehour/rules/classTimes';
import { aboutClasses, SUBJECTS } from '@kettlehour/rules/events';
import { withChanges } from '@kettlehour/rules/inputs/changes';
import { workoutInput } from '@kettlehour/rules/inputs/workouts';
import { removalOf } from '@kettlehour/rules/parts';
import { isSameType } from '@kettlehour/rules/planRules';
import { requireAgreed } from '@kettlehour/rules/previews';
import { planDaySwap, requireDayAsSeen } from '@kettlehour/rules/programming';
import { badInput, notFound } from '@kettlehour/rules/refusal';
import { epochMs } from '@kettlehour/rules/time';
import { editImpactOf, requireEditFits } from '@kettlehour/rules/workoutChanges';
import { listClassesBetween, listFutureClasses } from '../database/queries/classes.js';
import { isInCatalogue } from '../database/queries/movements.js';
import { listClassesScoring } from '../database/queries/records.js';
import { listWorkoutScores } from '../database/queries/results.js';
import { listClassesWithWorkout } from '../database/queries/schedule.js';
import {
  archiveWorkout,
  findWorkout,
  insertWorkout,
  listWorkouts,
  updateWorkout,
} from '../database/queries/workouts.js';
import { pageOf } from '../paging.js';
import { runClassChanges } from '../services/classChanges.js';
import { withParts } from '../services/classChoices.js';
import { announceWorkoutEdit } from '../services/events.js';
import { logWorkoutEdit } from '../services/logbook.js';
import { listPartScores, putOnClasses } from '../services/parts.js';
import { syncRecords } from '../services/records.js';

const PAGE_SIZE = 30;

export const showWorkouts = async ({ db, box, query }) => {
  const page = pageOf(await listWorkouts(db, box.id, query, PAGE_SIZE), PAGE_SIZE, ({ position }) => [position]);
  return { ...page, items: page.items.map(({ workout }) => workout) };
};

export const showWorkout = async ({ db, box, params }) => {
  const workout = await findWorkout(db, box.id, params.id);
  if (!workout) throw notFound('workout');
  return workout;
};

// Someone's own movement is theirs alone, so a class cannot be given it.
const checkMovement = async (tx, { movementId }) => {
  if (movementId && !(await isInCatalogue(tx, movementId))) {
    throw badInput({ movementId: 'Choose a movement from the catalogue' });
  }
};

export const createWorkout = async ({ tx, box, body }) => {
  await checkMovement(tx, body);
  tx.changed({ box: box.id }, SUBJECTS.workouts);
  return insertWorkout(tx, { ...body, boxId: box.id });
};

const decideEdit = async ({ tx, box, params, body }) => {
  const [current, results] = await Promise.all([findWorkout(tx, box.id, params.id), listWorkoutScores(tx, params.id)]);
  const edited = withChanges(workoutInput, current, body, 'workout');
  await checkMovement(tx, edited);
  requireEditFits(results, current, edited);
  return { current, edited, impact: editImpactOf(results) };
};

export const previewWorkoutChange = async (call) => {
  const { tx, box, params } = call;
  const [{ impact }, classes] = await Promise.all([decideEdit(call), listClassesWithWorkout(tx, params.id)]);
  const scores = (await listPartScores(tx, classes)).filter(({ workoutId }) => workoutId === params.id);
  const scoredIds = new Set(scores.map(({ sessionId }) => sessionId));
  const datesOf = (some) => aboutClasses(some, box.timeZone).dates;
  return {
    ...impact,
    days: datesOf(classes).length,
    scoredDates: datesOf(classes.filter(({ id }) => scoredIds.has(id))),
  };
};

export const changeWorkout = async (call) => {
  const { tx, box, params, body } = call;
  const { current, edited, impact } = await decideEdit(call);
  requireAgreed(impact, body.impactToken);
  const workout = await updateWorkout(tx, params.id, edited);
  await logWorkoutEdit(tx, box.id, current, workout);
  await syncRecords(tx, { sessionIds: await listClassesScoring(tx, workout.id) });
  await announceWorkoutEdit(tx, box, workout.id);
  return workout;
};

export const changeWorkoutForDay = async ({ tx, box, params, body }) => {
  const [current, classes] = await Promise.all([
    findWorkout(tx, box.id, params.id),
    listClassesBetween(tx, box.id, startsWithin(body.date, body.date, box.timeZone)),
  ]);
  const copy = await createWorkout({ tx, box, body: withChanges(workoutInput, current, body, 'workout') });
  const edits = planDaySwap(classes, await listPartScores(tx, classes), { from: params.id, to: copy.id });
  await runClassChanges(tx, { boxId: box.id, edits });
  return copy;
};

export const deleteWorkout = async ({ tx, box, params, now }) => {
  // Results can be logged from the moment check-in opens, so those classes keep the workout.
  const planned = (await listFutureClasses(tx, box.id, now)).filter(
    (session) => session.workoutIds.includes(params.id) && checkInOpensAt(session) > epochMs(now),
  );
  await putOnClasses(tx, box.id, planned, (session) => removalOf(session, params.id));
  await archiveWorkout(tx, params.id);
  tx.changed({ box: box.id }, SUBJECTS.workouts);
};

export const setDayWorkout = async ({ tx, box, body }) => {
  const day = await listClassesBetween(tx, box.id, startsWithin(body.date, body.date, box.timeZone));
  const classes = day.filter(({ type }) => isSameType(type, body.type));
  // A day with no such class refuses a wrong choice like any other.
  if (classes.length === 0) await withParts(tx, box.id, body);
  requireDayAsSeen(classes, body, box.timeZone);
  const kept = await putOnClasses(tx, box.id, classes, () => body);
  return { classes: classes.length - kept, kept };
};
