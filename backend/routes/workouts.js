import { dayWorkoutInput } from '@kettlehour/rules/inputs/classes';
import { workoutChangeInput, workoutInput } from '@kettlehour/rules/inputs/workouts';
import { changeWorkout, createWorkout, deleteWorkout, setDayWorkout, showWorkouts } from '../controllers/workouts.js';
import { admin, staff } from '../middleware/access.js';

const workoutAdmin = { access: admin('workouts', 'workout'), lock: true };

export default {
  'GET /boxes/:id/workouts': { access: staff(), handle: showWorkouts },
  'POST /boxes/:id/workouts': { access: admin(), body: workoutInput, handle: createWorkout },
  'PATCH /workouts/:id': { ...workoutAdmin, body: workoutChangeInput, handle: changeWorkout },
  'DELETE /workouts/:id': { ...workoutAdmin, handle: deleteWorkout },
  'PUT /boxes/:id/day-workout': { access: staff(), lock: true, body: dayWorkoutInput, handle: setDayWorkout },
};
