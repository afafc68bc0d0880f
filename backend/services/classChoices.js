import { arrangeParts, namesParts, NO_PARTS } from '@kettlehour/rules/parts';
import { badInput } from '@kettlehour/rules/refusal';
import { isStaff } from '@kettlehour/rules/roles';
import { findBoxAccess } from '../database/queries/access.js';
import { listWorkoutKinds } from '../database/queries/workouts.js';

/** Refuses a coach who is not this box's. The one that the class has already may stay. */
export const checkCoach = async (db, boxId, coachId, currentId) => {
  if (!coachId || coachId === currentId) return;
  const access = await findBoxAccess(db, coachId, { table: 'boxes', id: boxId });
  if (!isStaff(access?.role)) throw badInput({ coachId: 'Choose a coach or an admin of this box' });
};

const idsIn = (records) => [
  ...new Set(records.flatMap(({ workoutIds = [], workoutId }) => [...workoutIds, workoutId]).filter(Boolean)),
];

/** The workouts of these `classes` and `changes`. Refuses one that is not the box's, or is deleted and new to them. */
export const loadChoices = async (db, boxId, { classes, changes }) => {
  const workouts = await listWorkoutKinds(db, boxId, idsIn([...classes, ...changes]));
  const allowed = new Set([...idsIn(classes), ...workouts.flatMap(({ id, archived }) => (archived ? [] : id))]);
  const refused = changes.find((change) => idsIn([change]).some((id) => !allowed.has(id)));
  if (refused)
    throw badInput({ [refused.workoutIds ? 'workoutIds' : 'workoutId']: "Choose one of this box's workouts" });
  return workouts;
};

/** `change` with both `workoutIds` and `workoutId`, if it has either. */
export const withParts = async (db, boxId, change, session = NO_PARTS) => {
  if (!namesParts(change)) return change;
  const workouts = await loadChoices(db, boxId, { classes: [session], changes: [change] });
  return { ...change, ...arrangeParts(session, change, workouts) };
};
