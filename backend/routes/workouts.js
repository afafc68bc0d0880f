import { changesInput } from '@kettlehour/rules/inputs/changes';
import { dayWorkoutInput } from '@kettlehour/rules/inputs/classes';
import { optional, paragraph, whole } from '@kettlehour/rules/inputs/fields';
import { dayChangeInput } from '@kettlehour/rules/inputs/programming';
import { workoutInput } from '@kettlehour/rules/inputs/workouts';
import {
  changeWorkout,
  changeWorkoutForDay,
  createWorkout,
  deleteWorkout,
  previewWorkoutChange,
  setDayWorkout,
  showWorkout,
  showWorkouts,
} from '../controllers/workouts.js';
import { staff } from '../middleware/access.js';
import { pageQuery } from '../paging.js';

const libraryQuery = pageQuery(whole(0, Number.MAX_SAFE_INTEGER)).extend({ search: optional(paragraph(200)) });
const workoutStaff = staff('workouts', 'workout');

export default {
  'GET /boxes/:id/workouts': { access: staff(), query: libraryQuery, handle: showWorkouts },
  'POST /boxes/:id/workouts': { access: staff(), body: workoutInput, handle: createWorkout },
  'GET /workouts/:id': { access: workoutStaff, handle: showWorkout },
  'PATCH /workouts/:id': { access: workoutStaff, body: changesInput, handle: changeWorkout },
  'POST /workouts/:id/change-impact': { access: workoutStaff, body: changesInput, handle: previewWorkoutChange },
  'POST /workouts/:id/day-change': { access: workoutStaff, body: dayChangeInput, handle: changeWorkoutForDay },
  'DELETE /workouts/:id': { access: workoutStaff, handle: deleteWorkout },
  'PUT /boxes/:id/day-workout': { access: staff(), body: dayWorkoutInput, handle: setDayWorkout },
};
