import { requireResultFits } from '@kettlehour/rules/inputs/timer';
import { notFound } from '@kettlehour/rules/refusal';
import { leadersOf } from '@kettlehour/rules/timer/history';
import {
  deleteTimerSession,
  findTimerSession,
  listNamedAttempts,
  listTimerSessions,
  listTimerTotals,
} from '../database/queries/timerSessions.js';
import { pageOf } from '../paging.js';
import { unlog } from '../services/logbook.js';
import { requireRoom } from '../services/quotas.js';
import { announceTimerSessions, storeTimerSession } from '../services/timerSessions.js';

const PAGE_SIZE = 50;

export const saveTimerSession = async ({ tx, user, params: { id }, body: { ignoreCap, ...session } }) => {
  const [stored] = await Promise.all([
    findTimerSession(tx, user.id, id),
    requireRoom(tx, 'timerSessions', { userId: user.id, id }),
  ]);
  if (!ignoreCap) requireResultFits(session, stored);
  return storeTimerSession(tx, { ...session, id, userId: user.id });
};

export const removeTimerSession = async ({ tx, user, params }) => {
  if ((await deleteTimerSession(tx, user.id, params.id)) === 0) throw notFound('timer session');
  await unlog(tx, user.id, params.id);
  announceTimerSessions(tx, user.id);
};

export const showTimerSessions = async ({ db, user, query }) =>
  pageOf(await listTimerSessions(db, user.id, query, PAGE_SIZE), PAGE_SIZE, ({ at, id }) => [at, id]);

export const showTimerSummary = async ({ db, user }) => {
  const [totals, attempts] = await Promise.all([listTimerTotals(db, user.id), listNamedAttempts(db, user.id)]);
  return { totals, leaders: leadersOf(attempts).flat() };
};
