import { SUBJECTS } from '@kettlehour/rules/events';
import { findBoxIdByCode, updateBox } from '../database/queries/boxes.js';
import { listAdminIds } from '../database/queries/boxMembers.js';
import { newJoinCode } from '../secrets.js';

export const issueJoinCode = async (tx, boxId) => {
  let joinCode = newJoinCode();
  while (await findBoxIdByCode(tx, joinCode)) joinCode = newJoinCode();
  await updateBox(tx, boxId, { joinCode });
  tx.changed({ user: await listAdminIds(tx, boxId) }, SUBJECTS.me);
};
