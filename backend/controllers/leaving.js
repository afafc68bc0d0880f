import { confirmsBoxName, typeToClose } from '@kettlehour/rules/inputs/profile';
import { badInput, ruleRefusal } from '@kettlehour/rules/refusal';
import {
  deleteBox,
  deleteMember,
  listAdminIds,
  listMemberIds,
  listSoleAdminBoxes,
  makeAdmin,
} from '../database/queries/belonging.js';
import { listMyBoxes } from '../database/queries/boxes.js';
import { deleteUser, lockForDeletion } from '../database/queries/profiles.js';
import { confirmPassword } from './passwords.js';
import { announcePerson } from './profiles.js';

/** Refuses when `userId` is the box's only admin. The caller holds the box's lock. */
export const checkNotLastAdmin = async (tx, box, userId) => {
  const adminIds = await listAdminIds(tx, box.id);
  if (adminIds.length === 1 && adminIds[0] === userId) {
    throw ruleRefusal('last_admin', `You are the only admin of ${box.name}. Hand it over or close it first`);
  }
};

export const handOver = async (tx, box, fromId, successorId) => {
  if (successorId === fromId || !(await makeAdmin(tx, box.id, successorId))) {
    throw badInput({ successorId: `Choose another member of ${box.name}` });
  }
  await tx.raise('notice', {
    userIds: [successorId],
    boxId: box.id,
    kind: 'box_handed_over',
    data: { boxName: box.name },
  });
  tx.changed({ user: successorId }, 'me');
};

/** Takes someone out of a box, whose lock the caller holds. Reactions free their seats and end their memberships. */
export const removeFromBox = async (tx, box, userId) => {
  await checkNotLastAdmin(tx, box, userId);
  await tx.raise('memberLeft', { boxId: box.id, userId });
  await deleteMember(tx, box.id, userId);
  announcePerson(tx, [box]);
  tx.changed({ user: await listAdminIds(tx, box.id) }, 'admin', 'memberships');
};

const close = async (tx, box, userId, typedName) => {
  if (!confirmsBoxName(typedName, box)) throw badInput({ name: typeToClose(box) });
  const memberIds = await listMemberIds(tx, box.id);
  const userIds = memberIds.filter((id) => id !== userId);
  await tx.raise('notice', { userIds, boxId: null, kind: 'box_closed', data: { boxName: box.name } });
  await tx.raise('boxClosing', { boxId: box.id });
  await deleteBox(tx, box.id);
  tx.changed({ user: memberIds }, 'me', 'calendar', 'inbox', 'timerSessions');
  tx.recheckSockets({ user: memberIds });
};

const depart = async (tx, box, userId, { successorId, name } = {}) => {
  if (box.role === 'admin') {
    if (name) return close(tx, box, userId, name);
    if (successorId) await handOver(tx, box, userId, successorId);
  }
  return removeFromBox(tx, box, userId);
};

export const listHandOvers = async ({ db, user }) => ({ items: await listSoleAdminBoxes(db, user.id) });

export const leaveBox = async ({ tx, box, user, body }) => {
  // Only someone who is still an admin now that the lock is won may name a successor.
  const role = (await listAdminIds(tx, box.id)).includes(user.id) ? 'admin' : 'member';
  await depart(tx, { ...box, role }, user.id, body);
};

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
  }
  await deleteUser(tx, user.id);
  tx.recheckSockets({ user: user.id });
};
