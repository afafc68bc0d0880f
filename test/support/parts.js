import { at, bookAll, createClass, createWorkout } from './classes.js';

export const WARM_UP = {
  title: 'Warm-up',
  format: 'untimed',
  scoreType: 'none',
  description: '2 rounds: 200 m row, 10 goblet squats\nAnkle drill (https://example.com/drills?id=4).',
};

export const BACK_SQUAT = {
  title: 'Back Squat',
  format: 'strength',
  scoreType: 'load',
  description: 'Rest 2 minutes between sets.',
  sets: Array(5).fill({ reps: 5, percent: 75 }),
};

/** A class of a warm-up, squats and Fran that `athletes` have booked. As the test clock starts, it is open for results. */
export const createTrainingDay = async (gym, athletes, metcon) => {
  const write = (workout) => gym.admin.post(`/boxes/${gym.box.id}/workouts`, workout);
  const parts = [await write(WARM_UP), await write(BACK_SQUAT), await createWorkout(gym, metcon)];
  const session = await createClass(gym, { start: at('05:15'), workoutIds: parts.map(({ id }) => id) });
  await bookAll(athletes, session);
  return session;
};
