import { SUBJECTS } from '@kettlehour/rules/events';
import { movementOf } from '@kettlehour/rules/logbook/matching';
import { notFound } from '@kettlehour/rules/refusal';
import { listEntrySources, listUnmatchedResults } from '../database/queries/logbook.js';
import {
  deleteMovement,
  findMovement,
  listBoxesShowingMovement,
  listMovements,
  upsertMovement,
} from '../database/queries/movements.js';
import { lockLogs } from '../database/queries/personalLogs.js';
import { dropEntries, refileEntries } from '../services/logbook.js';
import { rescore } from '../services/prs.js';
import { requireRoom } from '../services/quotas.js';

export const showMovements = async ({ db, user }) => ({ items: await listMovements(db, user.id) });

const under = (movementId, entries) => entries.map(({ date }) => ({ movementId, date }));

/** Results that were logged under its name before it existed join its history. */
const gatherResults = async (tx, userId, movement) => {
  const unmatched = await listUnmatchedResults(tx, userId);
  const entries = unmatched.flatMap((titled) => (movementOf(titled, [movement]) ? titled.entries : []));
  await refileEntries(tx, userId, entries, movement.id);
  await rescore(tx, userId, under(movement.id, entries));
};

// A repeated name is let in: two phones can each add it offline, and refusing one would strand its entries.
export const saveMovement = async ({ tx, user, params: { id }, body }) => {
  tx.sendAhead(lockLogs(tx, user.id));
  await requireRoom(tx, 'movements', { userId: user.id, id });
  const movement = await upsertMovement(tx, { ...body, id, userId: user.id });
  if (!movement) throw notFound('movement');
  await gatherResults(tx, user.id, movement);
  // A PR's card shows its movement's name.
  for (const { boxId } of await listBoxesShowingMovement(tx, user.id, id)) tx.changed({ box: boxId }, SUBJECTS.feed);
  return movement;
};

/** Its typed entries go with it. Results stay in the logbook, under their titles. */
export const removeMovement = async ({ tx, user, params: { id } }) => {
  tx.sendAhead(lockLogs(tx, user.id));
  if (!(await findMovement(tx, user.id, id))?.own) throw notFound('movement');
  const entries = await listEntrySources(tx, user.id, id);
  const isTyped = ({ source }) => source === 'typed';
  const results = entries.filter((entry) => !isTyped(entry));
  await dropEntries(tx, user.id, entries.filter(isTyped));
  await refileEntries(tx, user.id, results, null);
  await rescore(tx, user.id, under(id, entries));
  await deleteMovement(tx, user.id, id);
};
