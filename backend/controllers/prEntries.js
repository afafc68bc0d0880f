import { notFound } from '@kettlehour/rules/refusal';
import { findMovement } from '../database/queries/movements.js';
import { lockLogs } from '../database/queries/personalLogs.js';
import { deletePrEntry, findPrEntry, listPrEntries, upsertPrEntry } from '../database/queries/prEntries.js';
import { requirePastOrToday } from '../services/personalLogs.js';
import { rescoreMovements } from '../services/prs.js';
import { requireRoom } from '../services/quotas.js';

export const showPrEntries = async ({ db, user }) => ({ items: await listPrEntries(db, user.id) });

export const savePrEntry = async ({ tx, user, params: { id }, body, now }) => {
  requirePastOrToday(body, now);
  tx.sendAhead(lockLogs(tx, user.id));
  const [movement, earlier] = await Promise.all([
    findMovement(tx, user.id, body.movementId),
    findPrEntry(tx, user.id, id),
    requireRoom(tx, 'prEntries', { userId: user.id, id }),
  ]);
  if (!movement) throw notFound('movement');
  const entry = await upsertPrEntry(tx, { ...body, id, userId: user.id, loggedAt: now });
  if (!entry) throw notFound('entry');
  await rescoreMovements(tx, user.id, [entry.movementId, (earlier ?? entry).movementId]);
  return entry;
};

export const removePrEntry = async ({ tx, user, params }) => {
  tx.sendAhead(lockLogs(tx, user.id));
  const entry = await deletePrEntry(tx, user.id, params.id);
  if (!entry) throw notFound('entry');
  await rescoreMovements(tx, user.id, [entry.movementId]);
};
