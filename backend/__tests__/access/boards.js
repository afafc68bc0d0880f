import { MONDAY } from '../../../test/support/classes.js';
import { createScoredClass } from '../../../test/support/community.js';

const onDay = async (gym) => {
  const { id: sessionId, workoutId } = await createScoredClass(gym, []);
  return { query: { date: MONDAY, division: 'women', sessionId, workoutId } };
};

export default {
  'GET /boxes/:id/day-boards': { allow: 'member', request: onDay },
  'GET /boxes/:id/day-board': { allow: 'member', request: onDay },
  'GET /boxes/:id/records': { allow: 'member', request: () => ({ query: { division: 'men' } }) },
};
