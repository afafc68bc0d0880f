import { listSoleAdminBoxes } from '../database/queries/boxMembers.js';
import { closeByName, deleteAccount, depart, listBoxesToLock } from '../services/leaving.js';
import { confirmPassword } from '../services/passwords.js';

export const listHandOvers = async ({ db, user }) => ({ items: await listSoleAdminBoxes(db, user.id) });

export const leaveBox = ({ tx, box, user, body }) => depart(tx, box, user.id, body);

export const closeBox = ({ tx, box, user, body }) => closeByName(tx, box, user.id, body.name);

export const checkDeletion = async (call) => {
  await confirmPassword(call, call.body.password);
  return { boxIds: await listBoxesToLock(call.db, call.user.id) };
};

export const deleteMyAccount = ({ tx, user, body, boxIds }) =>
  deleteAccount(tx, user.id, { boxIds, fates: body.boxes });
