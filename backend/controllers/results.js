import { randomUUID } from 'node:crypto';
import { resultRefusal } from '@kettlehour/rules/afterClass';
import { EVENTS } from '@kettlehour/rules/events';
import { anyScoreInput, scoreInput } from '@kettlehour/rules/inputs/results';
import { badInput, forbidden, notFound, parseInput, ruleRefusal } from '@kettlehour/rules/refusal';
import { isStaff } from '@kettlehour/rules/roles';
import { compareScores } from '@kettlehour/rules/scores';
import { deleteResult, findSeat, hasMisfitResults, listMyScores, upsertResult } from '../database/queries/results.js';
import { member, requireAccess } from '../middleware/access.js';
import { checkInForResult } from './bookingUpkeep.js';

const classMember = member('classes', 'class');

const checkMayEnterFor = (userId, user, box) => {
  if (userId !== user.id && !isStaff(box.role)) throw forbidden("Only coaches can change someone else's result");
};

export const announceBoard = (tx, boxId, sessionId) =>
  tx.announce({ box: boxId, class: sessionId }, EVENTS.leaderboard, { boxId, sessionId });

const publishChange = async (tx, change) => {
  await tx.raise('resultChanged', change);
  announceBoard(tx, change.boxId, change.sessionId);
  tx.changed({ user: change.userId }, 'timerSessions');
};

/** Saves or replaces an athlete's result, and checks them in. `score` is as typed. The caller holds the box's lock. */
export const saveResult = async (tx, { sessionId, userId, actorId, score }) => {
  const session = await findSeat(tx, sessionId, userId);
  if (!session) throw notFound('class');
  const { boxId, workout, status, athlete } = session;
  if (!athlete) throw notFound('athlete');
  const refusal = resultRefusal({ session, status, now: tx.now, athleteName: userId !== actorId && athlete.name });
  if (refusal) throw refusal;
  const clean = parseInput(scoreInput(workout), score);

  if (status === 'booked') await checkInForResult(tx, { sessionId, userId, actorId });
  const result = await upsertResult(tx, {
    boxId,
    sessionId,
    userId,
    workoutId: workout.id,
    scoreType: workout.scoreType,
    ...clean,
    enteredBy: actorId,
    createdAt: tx.now,
  });
  await publishChange(tx, { boxId, sessionId, userId });
  return result;
};

const postSoloResult = async ({ tx, user, body, now }) => {
  const solo = { id: randomUUID(), userId: user.id };
  const score = parseInput(anyScoreInput, body);
  await tx.raise('soloResultPosted', { ...solo, score });
  return { ...solo, sessionId: null, workoutId: null, ...score, enteredBy: user.id, createdAt: now };
};

export const lockResultBox = async ({ db, user, body }) =>
  body.sessionId && { boxIds: [(await requireAccess(db, user.id, classMember, body.sessionId)).id] };

export const postResult = async (call) => {
  const { tx, user, body } = call;
  const { sessionId } = body;
  const userId = body.userId ?? user.id;
  if (!sessionId) {
    if (userId !== user.id) throw badInput({ sessionId: 'Choose a class' });
    return postSoloResult(call);
  }
  checkMayEnterFor(userId, user, await requireAccess(tx, user.id, classMember, sessionId));
  return saveResult(tx, { sessionId, userId, actorId: user.id, score: body });
};

export const removeResult = async ({ tx, box, user, params: { id: sessionId, userId } }) => {
  checkMayEnterFor(userId, user, box);
  if (await deleteResult(tx, sessionId, userId)) await publishChange(tx, { boxId: box.id, sessionId, userId });
};

export const showMyBest = async ({ db, user, params }) => {
  const scores = await listMyScores(db, params.id, user.id);
  return { best: scores.sort(compareScores)[0] ?? null };
};

export const requireSameScoreType = async (tx, change) => {
  if (!(await hasMisfitResults(tx, change))) return;
  const [field, message] = change.workoutId
    ? ['scoreType', 'This workout has results, so how it is scored cannot change']
    : ['workoutId', 'This class has results, so it needs a workout that is scored the same way'];
  throw ruleRefusal('score_type_fixed', message, { [field]: message });
};
