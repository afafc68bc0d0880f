import { badInput } from '@kettlehour/rules/refusal';
import { isStaff } from '@kettlehour/rules/roles';
import { findBoxAccess } from '../database/queries/access.js';
import { findWorkout } from '../database/queries/workouts.js';

/** Refuses a coach or a workout that is not this box's. One that the `current` class has already may stay. */
export const checkChoices = async (db, boxId, { coachId, workoutId }, current = {}) => {
  if (coachId && coachId !== current.coachId) {
    const access = await findBoxAccess(db, coachId, { table: 'boxes', id: boxId });
    if (!isStaff(access?.role)) throw badInput({ coachId: 'Choose a coach or an admin of this box' });
  }
  if (workoutId && workoutId !== current.workoutId && !(await findWorkout(db, boxId, workoutId))) {
    throw badInput({ workoutId: "Choose one of this box's workouts" });
  }
};
