import { sessionOfScore } from '@kettlehour/rules/timer/sessions';
import { storeTimerSession } from '../controllers/timerSessions.js';
import { keepClassScores } from '../database/queries/timerSessions.js';

export default {
  soloResultPosted: (tx, { id, userId, score }) =>
    storeTimerSession(tx, { ...sessionOfScore(score, tx.now), id, userId }),
  boxClosing: (tx, { boxId }) => keepClassScores(tx, boxId),
};
