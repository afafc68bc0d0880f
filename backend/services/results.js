import { resultRefusal } from '@kettlehour/rules/afterClass';
import { SUBJECTS } from '@kettlehour/rules/events';
import { scoreInput } from '@kettlehour/rules/inputs/results';
import { notFound, parseInput } from '@kettlehour/rules/refusal';
import { listResultsByClass } from '../database/queries/leaderboards.js';
import { deleteResult, findSeat, upsertResult } from '../database/queries/results.js';
import { clearClassScores } from '../database/queries/timerSessions.js';
import { checkInForResult } from './bookings.js';
import { announceResults } from './events.js';
import { logResults, unlog } from './logbook.js';
import { isRevealed, syncPodiums } from './podiums.js';

const afterResultChanged = async (tx, { boxId, sessionId, userId }, scored) => {
  const [podium] = await Promise.all([
    syncPodiums(tx, { boxId, sessionIds: [sessionId] }),
    announceResults(tx, boxId, scored),
  ]);
  // A podium card shows the score, which can change while the places stay.
  const card = podium.find((each) => each.userId === userId);
  if (card && isRevealed(card.at, tx.now)) tx.changed({ box: boxId }, SUBJECTS.feed);
  tx.changed({ user: userId }, SUBJECTS.calendar, SUBJECTS.timerSessions, SUBJECTS.leaderboard);
};

/** Saves or replaces an athlete's result, and checks them in. `score` is as typed. The caller holds the box's lock. */
export const saveResult = async (tx, { sessionId, userId, actorId, workoutId, ignoreCap, score }) => {
  const session = await findSeat(tx, { sessionId, userId, workoutId });
  if (!session) throw notFound('class');
  const { boxId, workout, status, athlete } = session;
  if (!athlete) throw notFound('athlete');
  const athleteName = userId !== actorId && athlete.name;
  const refusal = resultRefusal({ session, status, now: tx.now, athleteName, workoutId });
  if (refusal) throw refusal;
  const clean = parseInput(scoreInput({ ...workout, ignoreCap }), score);

  if (status === 'booked') await checkInForResult(tx, { sessionId, userId, actorId });
  const result = await upsertResult(tx, {
    boxId,
    sessionId,
    userId,
    workoutId: workout.id,
    ...clean,
    enteredBy: actorId,
    createdAt: tx.now,
  });
  const [scored] = await Promise.all([
    listResultsByClass(tx, [sessionId], [userId]),
    logResults(tx, { sessionIds: [sessionId], workoutId: workout.id, userIds: [userId] }),
  ]);
  await afterResultChanged(tx, { boxId, sessionId, userId }, scored);
  return result;
};

export const withdrawResult = async (tx, result) => {
  const scored = await listResultsByClass(tx, [result.sessionId], [result.userId]);
  const deleted = await deleteResult(tx, result);
  if (!deleted) return;
  await unlog(tx, result.userId, deleted.id);
  tx.sendAhead(clearClassScores(tx, result));
  await afterResultChanged(tx, result, scored);
};
