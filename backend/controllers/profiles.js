import { SUBJECTS } from '@kettlehour/rules/events';
import { withChanges } from '@kettlehour/rules/inputs/changes';
import { coachProfileInput } from '@kettlehour/rules/inputs/profile';
import { findMyBox } from '../database/queries/boxes.js';
import { listInstructors, updateCoachProfile } from '../database/queries/profiles.js';
import { updateUser } from '../database/queries/users.js';
import { publishProfile } from '../services/profiles.js';

export const editProfile = async ({ tx, user, body }) => {
  if (Object.keys(body).length > 0) await updateUser(tx, user.id, body);
  return publishProfile(tx, user.id, { isPublic: 'name' in body });
};

export const editCoachProfile = ({ tx, box, user, body }) => {
  tx.changed({ box: box.id }, SUBJECTS.boxInfo, SUBJECTS.class);
  return updateCoachProfile(tx, box.id, user.id, body);
};

export const changeCoachProfile = async (call) => {
  const current = (await listInstructors(call.tx, call.box.id)).find(({ id }) => id === call.user.id);
  return editCoachProfile({ ...call, body: withChanges(coachProfileInput, current, call.body, 'coach') });
};

export const showBoxInfo = async ({ db, box, user }) => {
  const [details, instructors] = await Promise.all([findMyBox(db, user.id, box.id), listInstructors(db, box.id)]);
  return { ...details, instructors };
};
