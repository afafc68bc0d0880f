import { SET_ROWS } from './setRows.js';

// The type of a set does not matter: one that was taken to failure still had its reps.
export const hevy = {
  app: 'Hevy',
  columns: {
    date: ['starttime'],
    workout: ['title'],
    exercise: ['exercisetitle'],
    load: ['weightkg', 'weightlbs', 'weightlb', 'weight'],
    reps: ['reps'],
    distance: ['distancekm', 'distancemiles', 'distancemeters'],
    seconds: ['durationseconds'],
    note: ['exercisenotes'],
    workoutNote: ['description'],
  },
  needs: ['date', 'exercise', 'load', 'reps'],
  ...SET_ROWS,
};
