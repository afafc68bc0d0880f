import { BENCHMARKS } from '@kettlehour/rules/benchmarks';
import { daysBetween } from '@kettlehour/rules/time';
import { HARBOUR, NORTHSIDE } from './boxes.js';
import { workoutIdOf, WORKOUTS } from './workouts.js';

const A_MONDAY = '1970-01-05';

// A step that shares no factor with the list's length visits every benchmark and mixes the formats.
const ROTATION_STEP = 5;

/** By box and class type, the days that repeat. Harbour keeps to one workout a class. */
const CYCLES = {
  [NORTHSIDE.id]: {
    WOD: [
      ['Squat Warm-up', 'Back Squat', 'Foundry Lane'],
      ['Shoulder Warm-up', 'Strict Press', 'Helen'],
      ['Barbell Warm-up', 'Deadlift', 'Bike Test', 'Cool-down'],
      ['Shoulder Warm-up', 'Bench Press', 'Annie'],
      ['Squat Warm-up', 'Front Squat', 'Fran'],
      ['Murph'],
      ['Long Row', 'Cool-down'],
      ['Squat Warm-up', 'Back Squat', 'Grace'],
      ['Shoulder Warm-up', 'Strict Press', 'Karen'],
      ['Barbell Warm-up', 'Deadlift', '500 m Row', 'Cool-down'],
      ['Shoulder Warm-up', 'Bench Press', 'Tabata Swings'],
      ['Squat Warm-up', 'Front Squat', 'DT'],
      ['Cindy'],
      ['Barbell Warm-up', 'Five Stations'],
    ],
    'Olympic Lifting': [
      ['Barbell Warm-up', 'Snatch'],
      ['Barbell Warm-up', 'Clean and Jerk'],
    ],
    Gymnastics: [
      ['Shoulder Warm-up', 'Plank', 'Mary'],
      ['Shoulder Warm-up', 'Chelsea'],
    ],
  },
  [HARBOUR.id]: { WOD: BENCHMARKS.map((_, day) => [BENCHMARKS[(day * ROTATION_STEP) % BENCHMARKS.length].title]) },
};

export const programmedTypes = (box) => Object.keys(CYCLES[box.id]);

export const partsOfDay = (box, type, date) => {
  const cycle = CYCLES[box.id][type];
  return cycle[daysBetween(A_MONDAY, date) % cycle.length]
    .map((title) => WORKOUTS.find((workout) => workout.title === title))
    .map((workout) => ({ ...workout, id: workoutIdOf(box, workout) }));
};
