import { SUBJECTS } from '@kettlehour/rules/events';
import { notFound } from '@kettlehour/rules/refusal';
import {
  deleteMovement,
  listBoxesShowingMovement,
  listMovements,
  upsertMovement,
} from '../database/queries/movements.js';
import { lockLogs } from '../database/queries/personalLogs.js';
import { rescoreMovements } from '../services/prs.js';
import { requireRoom } from '../services/quotas.js';

export const showMovements = async ({ db, user }) => ({ items: await listMovements(db, user.id) });

// A repeated name is let in: two phones can each add it offline, and refusing one would strand its entries.
export const saveMovement = async ({ tx, user, params: { id }, body }) => {
  await requireRoom(tx, 'movements', { userId: user.id, id });
  const movement = await upsertMovement(tx, { ...body, id, userId: user.id });
  if (!movement) throw notFound('movement');
  tx.changed({ user: user.id }, SUBJECTS.progress);
  // A PR's card shows its movement's name.
  for (const { boxId } of await listBoxesShowingMovement(tx, user.id, id)) tx.changed({ box: boxId }, SUBJECTS.feed);
  return movement;
};

export const removeMovement = async ({ tx, user, params }) => {
  tx.sendAhead(lockLogs(tx, user.id));
  if ((await deleteMovement(tx, user.id, params.id)) === 0) throw notFound('movement');
  await rescoreMovements(tx, user.id, [params.id]);
};
