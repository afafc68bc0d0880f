import { SUBJECTS } from '@kettlehour/rules/events';
import { timedPartId } from '@kettlehour/rules/parts';
import { dateIn } from '@kettlehour/rules/time';
import { workoutKeyOf } from '@kettlehour/rules/timer/sessions';
import { findHomeZone } from '../database/queries/boxes.js';
import {
  clearClassScores,
  findTimerSession,
  lockOwnClass,
  upsertTimerSession,
} from '../database/queries/timerSessions.js';
import { logTimerSession } from './logbook.js';

export const announceTimerSessions = (tx, userId) =>
  tx.changed({ user: userId }, SUBJECTS.timerSessions, SUBJECTS.streak);

export const storeTimerSession = async (tx, session) => {
  const date = session.date ?? dateIn(session.at, await findHomeZone(tx, session.userId));
  // A session can arrive days late, when its class is gone or its box was left. A new one is then kept as a solo
  // one, and a stored one keeps the class and score that it has.
  const linked = session.sessionId && (await lockOwnClass(tx, session.userId, session.sessionId));
  const isCutOff = session.sessionId && !linked;
  const link = {
    ...(isCutOff ? { sessionId: undefined, result: session.result ?? undefined } : { sessionId: linked?.id ?? null }),
    workoutId: linked ? timedPartId(linked, session.workoutId) : undefined,
  };
  if (linked && session.result) await clearClassScores(tx, { ...session, ...link });
  announceTimerSessions(tx, session.userId);
  const lastSessionId = session.sessionId ?? undefined;
  tx.sendAhead(upsertTimerSession(tx, { ...session, ...link, lastSessionId, date, workoutKey: workoutKeyOf(session) }));
  const stored = await findTimerSession(tx, session.userId, session.id);
  await logTimerSession(tx, stored);
  return stored;
};
