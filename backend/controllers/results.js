import { randomUUID } from 'node:crypto';
import { partRefusal } from '@kettlehour/rules/afterClass';
import { removalRefusal } from '@kettlehour/rules/coaching/roster';
import { anyScoreInput } from '@kettlehour/rules/inputs/results';
import { badInput, forbidden, parseInput } from '@kettlehour/rules/refusal';
import { isStaff } from '@kettlehour/rules/roles';
import { compareScores } from '@kettlehour/rules/scores';
import { sessionOfScore } from '@kettlehour/rules/timer/sessions';
import { findClass } from '../database/queries/classes.js';
import { listMyScores } from '../database/queries/results.js';
import { findLoggedResult } from '../database/queries/roster.js';
import { member, requireAccess } from '../middleware/access.js';
import { saveResult, withdrawResult } from '../services/results.js';
import { storeTimerSession } from '../services/timerSessions.js';

const classMember = member('classes', 'class');

const checkMayEnterFor = (userId, user, box) => {
  if (userId !== user.id && !isStaff(box.role)) throw forbidden("Only coaches can change someone else's result");
};

const postSoloResult = async ({ tx, user, body, now }) => {
  const solo = { id: randomUUID(), userId: user.id };
  const score = parseInput(anyScoreInput, body);
  await storeTimerSession(tx, { ...sessionOfScore(score, now), ...solo });
  return { ...solo, sessionId: null, workoutId: null, note: null, ...score, enteredBy: user.id, createdAt: now };
};

export const lockResultBox = async ({ db, user, body }) =>
  body.sessionId && { boxIds: [(await requireAccess(db, user.id, classMember, body.sessionId)).id] };

export const checkResultReplay = ({ db, user }, { sessionId }) =>
  sessionId && requireAccess(db, user.id, classMember, sessionId);

export const postResult = async (call) => {
  const { tx, user, body } = call;
  const { sessionId, workoutId, ignoreCap } = body;
  const userId = body.userId ?? user.id;
  if (!sessionId) {
    if (userId !== user.id) throw badInput({ sessionId: 'Choose a class' });
    return postSoloResult(call);
  }
  checkMayEnterFor(userId, user, await requireAccess(tx, user.id, classMember, sessionId));
  return saveResult(tx, { sessionId, userId, actorId: user.id, workoutId, ignoreCap, score: body });
};

export const removeResult = async ({ tx, box, user, params: { id: sessionId, userId }, query, body }) => {
  checkMayEnterFor(userId, user, box);
  // Many clients send no body with a DELETE.
  const partId = body.workoutId ?? query.workoutId;
  const [session, found] = await Promise.all([
    findClass(tx, sessionId),
    findLoggedResult(tx, { sessionId, userId, workoutId: partId }),
  ]);
  const workoutId = partId ?? session.workoutId;
  const refusal =
    partRefusal(session, workoutId) ??
    removalRefusal({ logged: found?.logged, from: body.from, athleteName: userId !== user.id && found?.athleteName });
  if (refusal) throw refusal;
  await withdrawResult(tx, { boxId: box.id, sessionId, userId, workoutId });
};

export const showMyBest = async ({ db, user, params }) => {
  const scores = await listMyScores(db, params.id, user.id);
  return { best: scores.sort(compareScores)[0] ?? null };
};
