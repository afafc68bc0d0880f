import { notFound } from '@kettlehour/rules/refusal';
import { dateIn } from '@kettlehour/rules/time';
import { leadersOf } from '@kettlehour/rules/timer/history';
import { workoutKeyOf } from '@kettlehour/rules/timer/sessions';
import { findHomeZone } from '../database/queries/boxes.js';
import {
  deleteTimerSession,
  holdOwnClass,
  listNamedAttempts,
  listTimerSessions,
  listTimerTotals,
  upsertTimerSession,
} from '../database/queries/timerSessions.js';
import { pageOf } from '../paging.js';

const PAGE_SIZE = 50;

const announce = (tx, userId) => tx.changed({ user: userId }, 'timerSessions', 'streak');

export const keepTimerSession = async (tx, session) => {
  const date = session.date ?? dateIn(session.at, await findHomeZone(tx, session.userId));
  // A session can arrive days late, when its class is gone or its box was left. It is then kept as a solo one.
  const linked = session.sessionId && (await holdOwnClass(tx, session.userId, session.sessionId));
  announce(tx, session.userId);
  return upsertTimerSession(tx, { ...session, date, sessionId: linked?.id ?? null, workoutKey: workoutKeyOf(session) });
};

export const saveTimerSession = ({ tx, user, params, body }) =>
  keepTimerSession(tx, { ...body, id: params.id, userId: user.id });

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
