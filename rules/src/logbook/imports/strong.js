import { SET_ROWS } from './setRows.js';

const SET = ['date', 'workout', null, 'exercise', 'order', 'load', 'reps'];
const REST = ['distance', 'seconds', 'note', 'workoutNote'];

export const strong = {
  app: 'Strong',
  columns: {
    date: ['date'],
    workout: ['workoutname'],
    exercise: ['exercisename'],
    order: ['setorder'],
    load: ['weight', 'weightkg', 'weightlb', 'weightlbs', 'kg', 'lb', 'lbs'],
    unit: ['weightunit'],
    reps: ['reps'],
    distance: ['distance', 'distancemeters', 'distancekm', 'distancemiles', 'km', 'miles'],
    distanceUnit: ['distanceunit'],
    seconds: ['seconds'],
    note: ['notes'],
    workoutNote: ['workoutnotes'],
  },
  needs: ['date', 'exercise', 'load', 'reps'],
  // Its headings follow the phone's language, and keep their order.
  orders: [
    [...SET, ...REST, null],
    [null, ...SET, null, ...REST],
  ],
  isRow: ({ date, order, load, reps }) => /\d:\d\d/.test(date) && /^\d[\d.,]*$/.test(order + load + reps),
  ...SET_ROWS,
};
