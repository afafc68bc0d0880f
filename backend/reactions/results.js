import { requireSameScoreType } from '../controllers/results.js';
import { followClassWorkouts } from '../database/queries/results.js';

export default {
  workoutChanged: requireSameScoreType,
  classesChanged: async (tx, { sessionIds }) => {
    await requireSameScoreType(tx, { sessionIds });
    await followClassWorkouts(tx, sessionIds);
  },
};
