import { scoringPrs } from '@kettlehour/rules/progress/prs';
import { notFound } from '@kettlehour/rules/refusal';
import { findHomeZone } from '../database/queries/boxes.js';
import { findMovement } from '../database/queries/movements.js';
import { lockLogs } from '../database/queries/personalLogs.js';
import {
  deletePrEntry,
  findPrEntry,
  listPrEntries,
  replaceScoringPrs,
  upsertPrEntry,
} from '../database/queries/prEntries.js';
import { requirePastOrToday, requireLogSpace } from './personalLogs.js';

export const rescoreMovements = async (tx, userId, movementIds) => {
  const [log, timeZone] = await Promise.all([listPrEntries(tx, userId, movementIds), findHomeZone(tx, userId)]);
  await replaceScoringPrs(tx, userId, movementIds, scoringPrs(log, timeZone));
  await tx.raise('prsChanged', { userId });
  tx.changed({ user: userId }, 'progress');
};

export const showPrEntries = async ({ db, user }) => ({ items: await listPrEntries(db, user.id) });

export const savePrEntry = async ({ tx, user, params: { id }, body, now }) => {
  requirePastOrToday(body, now);
  tx.sendAhead(lockLogs(tx, user.id));
  const [movement, earlier] = await Promise.all([
    findMovement(tx, user.id, body.movementId),
    findPrEntry(tx, user.id, id),
    requireLogSpace(tx, 'pr_entries', user.id, id),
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
