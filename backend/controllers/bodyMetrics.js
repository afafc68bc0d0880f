import { SUBJECTS } from '@kettlehour/rules/events';
import { renamedReadings } from '@kettlehour/rules/progress/body';
import { notFound } from '@kettlehour/rules/refusal';
import {
  deleteBodyMetric,
  listBodyMetrics,
  relabelBodyMetrics,
  upsertBodyMetric,
} from '../database/queries/bodyMetrics.js';
import { requirePastOrToday } from '../services/personalLogs.js';
import { requireRoom } from '../services/quotas.js';

export const showBodyMetrics = async ({ db, user }) => ({ items: await listBodyMetrics(db, user.id) });

export const saveBodyMetric = async ({ tx, user, params: { id }, body, now }) => {
  requirePastOrToday(body, now);
  await requireRoom(tx, 'bodyMetrics', { userId: user.id, id });
  const metric = await upsertBodyMetric(tx, { ...body, id, userId: user.id });
  if (!metric) throw notFound('reading');
  tx.changed({ user: user.id }, SUBJECTS.progress);
  return metric;
};

export const renameMeasure = async ({ tx, user, body }) => {
  const ids = renamedReadings(await listBodyMetrics(tx, user.id), body).map(({ id }) => id);
  tx.changed({ user: user.id }, SUBJECTS.progress);
  return { renamed: await relabelBodyMetrics(tx, ids, body.label) };
};

export const removeBodyMetric = async ({ tx, user, params }) => {
  if ((await deleteBodyMetric(tx, user.id, params.id)) === 0) throw notFound('reading');
  tx.changed({ user: user.id }, SUBJECTS.progress);
};
