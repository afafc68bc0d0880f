import { BENCHMARKS } from '@kettlehour/rules/benchmarks';
import { daysBetween } from '@kettlehour/rules/time';
import { demoId } from './chance.js';

export const WORKOUTS = [
  ...BENCHMARKS,
  {
    title: 'Tabata Swings',
    format: 'tabata',
    scoreType: 'reps',
    description: 'Kettlebell swings 24 / 16 kg\nCount every rep',
    bands: { elite: 100, advanced: 80 },
    rounds: 8,
    workSec: 20,
    restSec: 10,
  },
];

export const workoutIdOf = (box, { title }) => demoId('workout', box.id, title);

// A step that shares no factor with the list's length visits every workout and mixes the formats.
const ROTATION_STEP = 5;

export const workoutOfTheDay = (box, date) =>
  workoutIdOf(box, WORKOUTS[(daysBetween('1970-01-01', date) * ROTATION_STEP) % WORKOUTS.length]);
