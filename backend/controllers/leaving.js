import { SUBJECTS } from '@kettlehour/rules/events';
import { confirmsBoxName, typeToClose } from '@kettlehour/rules/inputs/profile';
import { badInput, ruleRefusal } from '@kettlehour/rules/refusal';
import { listMyBoxes } from '../database/queries/boxes.js';
import { listSoleAdminBoxes } from '../database/queries/boxMembers.js';
import { revokeLogins } from '../database/queries/logins.js';
import { deleteUser, lockForDeletion } from '../database/queries/profiles.js';
import { handOver, removeFromBox } from '../services/boxMembers.js';
import { closeBoxAs } from '../services/closedBoxes.js';
import { confirmPassword } from '../services/passwords.js';

const close = async (tx, box, userId, typedName) => {
  if (!confirmsBoxName(typedName, box)) throw badInput({ name: typeToClose(box) });
  await closeBoxAs(tx, box, userId);
};

const depart = async (tx, box, userId, { successorId, name } = {}) => {
  if (box.role === 'admin') {
    if (name) return close(tx, box, userId, name);
    if (successorId) await handOver(tx, box, userId, successorId);
  }
  await removeFromBox(tx, box, userId);
};

export const listHandOvers = async ({ db, user }) => ({ items: await listSoleAdminBoxes(db, user.id) });

export const leaveBox = ({ tx, box, user, body }) => depart(tx, box, user.id, body);

export const closeBox = ({ tx, box, user, body }) => close(tx, box, user.id, body.name);

export const checkDeletion = async (call) => {
  await confirmPassword(call, call.body.password);
  return { boxIds: (await listMyBoxes(call.db, call.user.id)).map(({ id }) => id) };
};

export const deleteAccount = async ({ tx, user, body, boxIds }) => {
  await lockForDeletion(tx, user.id);
  for (const box of await listMyBoxes(tx, user.id)) {
    if (!boxIds.includes(box.id)) throw ruleRefusal('conflict', `You have just joined ${box.name}. Try again`);
    await depart(
      tx,
      box,
      user.id,
      body.boxes.find(({ boxId }) => boxId === box.id),
    );
    // Other people's notices that name this person go with the account.
    tx.changed({ box: box.id }, SUBJECTS.inbox);
  }
  await revokeLogins(tx, { userId: user.id, reason: 'account_deleted' });
  await deleteUser(tx, user.id);
  tx.recheckSockets({ user: user.id });
};
