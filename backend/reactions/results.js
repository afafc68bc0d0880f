import { keepScoreType } from '../controllers/results.js';
import { followClassWorkouts } from '../database/queries/results.js';

export default {
  workoutChanged: keepScoreType,
  classesChanged: async (tx, { sessionIds }) => {
    await keepScoreType(tx, { sessionIds });
    await followClassWorkouts(tx, sessionIds);
  },
};
