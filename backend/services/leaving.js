import { SUBJECTS } from '@kettlehour/rules/events';
import { confirmsBoxName, typeToClose } from '@kettlehour/rules/inputs/profile';
import { badInput, ruleRefusal } from '@kettlehour/rules/refusal';
import { listMyBoxes } from '../database/queries/boxes.js';
import { revokeLogins } from '../database/queries/logins.js';
import { deleteUser, lockForDeletion } from '../database/queries/profiles.js';
import { handOver, removeFromBox } from './boxMembers.js';
import { closeBoxAs } from './closedBoxes.js';

export const closeByName = async (tx, box, userId, typedName) => {
  if (!confirmsBoxName(typedName, box)) throw badInput({ name: typeToClose(box) });
  await closeBoxAs(tx, box, userId);
};

export const depart = async (tx, box, userId, { successorId, name } = {}) => {
  if (box.role === 'admin') {
    if (name) return closeByName(tx, box, userId, name);
    if (successorId) await handOver(tx, box, userId, successorId);
  }
  await removeFromBox(tx, box, userId);
};

/** The boxes whose locks `deleteAccount` needs. */
export const listBoxesToLock = async (db, userId) => (await listMyBoxes(db, userId)).map(({ id }) => id);

/** `fates` says what becomes of each box that has no other admin. */
export const deleteAccount = async (tx, userId, { boxIds, fates }) => {
  await lockForDeletion(tx, userId);
  for (const box of await listMyBoxes(tx, userId)) {
    if (!boxIds.includes(box.id)) throw ruleRefusal('conflict', `You have just joined ${box.name}. Try again`);
    const fate = fates.find(({ boxId }) => boxId === box.id);
    await depart(tx, box, userId, fate);
    // Other people's notices that name this person go with the account.
    tx.changed({ box: box.id }, SUBJECTS.inbox);
  }
  await revokeLogins(tx, { userId, reason: 'account_deleted' });
  await deleteUser(tx, userId);
  tx.recheckSockets({ user: userId });
};
