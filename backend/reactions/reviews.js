import { followClassCoaches } from '../database/queries/reviews.js';

export default {
  classesChanged: (tx, { sessionIds }) => followClassCoaches(tx, sessionIds),
};
