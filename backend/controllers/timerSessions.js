import { notFound } from '@kettlehour/rules/refusal';
import { dateIn } from '@kettlehour/rules/time';
import { leadersOf } from '@kettlehour/rules/timer/history';
import { workoutKeyOf } from '@kettlehour/rules/timer/sessions';
import { findHomeZone } from '../database/queries/boxes.js';
import {
  deleteTimerSession,
  lockOwnClass,
  listNamedAttempts,
  listTimerSessions,
  listTimerTotals,
  upsertTimerSession,
} from '../database/queries/timerSessions.js';
import { pageOf } from '../paging.js';

const PAGE_SIZE = 50;

const announce = (tx, userId) => tx.changed({ user: userId }, 'timerSessions', 'streak');

export const storeTimerSession = async (tx, session) => {
  const date = session.date ?? dateIn(session.at, await findHomeZone(tx, session.userId));
  // A session can arrive days late, when its class is gone or its box was left. A new one is then kept as a solo
  // one, and a stored one keeps the class and score that it has.
  const isCutOff = session.sessionId && !(await lockOwnClass(tx, session.userId, session.sessionId));
  const link = isCutOff
    ? { sessionId: undefined, result: session.result ?? undefined }
    : { sessionId: session.sessionId ?? null };
  announce(tx, session.userId);
  return upsertTimerSession(tx, { ...session, ...link, date, workoutKey: workoutKeyOf(session) });
};

export const saveTimerSession = ({ tx, user, params, body }) =>
  storeTimerSession(tx, { ...body, id: params.id, userId: user.id });

export const removeTimerSession = async ({ tx, user, params }) => {
  if ((await deleteTimerSession(tx, user.id, params.id)) === 0) throw notFound('timer session');
  announce(tx, user.id);
};

export const showTimerSessions = async ({ db, user, query }) =>
  pageOf(await listTimerSessions(db, user.id, query, PAGE_SIZE), PAGE_SIZE, ({ at, id }) => [at, id]);

export const showTimerSummary = async ({ db, user }) => {
  const [totals, attempts] = await Promise.all([listTimerTotals(db, user.id), listNamedAttempts(db, user.id)]);
  return { totals, leaders: leadersOf(attempts).flat() };
};
