import { SUBJECTS } from '@kettlehour/rules/events';
import { TOGGLES } from '@kettlehour/rules/notices/kinds';
import { deleteDevice, findPrefs, saveDevice, savePrefs } from '../database/queries/notificationPrefs.js';

const ALL_ON = Object.fromEntries(TOGGLES.map((toggle) => [toggle, true]));

export const showPrefs = async ({ db, user }) => (await findPrefs(db, user.id)) ?? ALL_ON;

export const changePrefs = ({ tx, user, body }) => {
  tx.changed({ user: user.id }, SUBJECTS.notificationPrefs);
  return savePrefs(tx, { userId: user.id, ...body });
};

export const registerDevice = async ({ tx, user, body }) => void (await saveDevice(tx, user.loginId, body.pushToken));

export const forgetDevice = async ({ tx, user }) => void (await deleteDevice(tx, user.loginId));
