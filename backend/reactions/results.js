import { keepScoreType } from '../controllers/results.js';
import { followClassWorkouts } from '../database/queries/results.js';

export default {
  workoutChanged: keepScoreType,
  classesChanged: async (tx, { boxId, sessionIds }) => {
    await keepScoreType(tx, { sessionIds });
    await followClassWorkouts(tx, sessionIds);
    tx.changed({ box: boxId }, 'leaderboard');
  },
};
