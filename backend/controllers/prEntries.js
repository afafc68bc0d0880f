import { QUOTAS } from '@kettlehour/rules/quotas';
import { notFound, ruleRefusal } from '@kettlehour/rules/refusal';
import { isMemberOf } from '../database/queries/boxMembers.js';
import { findEntry, findVersion, listTypedEntries } from '../database/queries/logbook.js';
import { findMovement } from '../database/queries/movements.js';
import { lockLogs } from '../database/queries/personalLogs.js';
import { dropEntries, storeEntry } from '../services/logbook.js';
import { requirePastOrToday } from '../services/personalLogs.js';
import { rescore } from '../services/prs.js';
import { requireRoom } from '../services/quotas.js';

export const showPrEntries = async ({ db, user }) => ({ items: await listTypedEntries(db, user.id) });

export const savePrEntry = async ({ tx, user, params: { id }, body, now }) => {
  requirePastOrToday(body, now);
  tx.sendAhead(lockLogs(tx, user.id));
  const [movement, earlier, version] = await Promise.all([
    findMovement(tx, user.id, body.movementId),
    findEntry(tx, id),
    findVersion(tx, user.id),
  ]);
  if (!movement) throw notFound('movement');
  if (earlier && (earlier.userId !== user.id || earlier.source !== 'typed')) throw notFound('entry');
  // A log has no more entries than it has had changes, so nearly none needs counting.
  if (version >= QUOTAS.logbookEntries.most) await requireRoom(tx, 'logbookEntries', { userId: user.id, id });
  const entry = await storeEntry(
    tx,
    { ...body, id, userId: user.id, loggedAt: earlier?.loggedAt ?? now, note: body.note ?? null },
    earlier,
  );
  if (!entry) throw notFound('entry');
  await rescore(tx, user.id, [entry, earlier ?? entry]);
  return entry;
};

export const removePrEntry = async ({ tx, user, params }) => {
  tx.sendAhead(lockLogs(tx, user.id));
  const entry = await findEntry(tx, params.id);
  if (entry?.userId !== user.id) throw notFound('entry');
  if (entry.source === 'solo' || (entry.boxId && (await isMemberOf(tx, entry.boxId, user.id)))) {
    throw ruleRefusal('entry_has_result', 'This entry comes from a result. Delete the result instead');
  }
  await dropEntries(tx, user.id, [entry]);
  await rescore(tx, user.id, [entry]);
};
