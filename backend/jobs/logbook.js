import { logResults } from '../services/logbook.js';

export default {
  logWorkoutResults: {
    run: ({ payload: { boxId, workoutId, userIds }, write }) =>
      write((tx) => logResults(tx, { workoutId, userIds }), [boxId]),
  },
};
