import { withStanding } from '@kettlehour/rules/addedPeople';
import { badInput } from '@kettlehour/rules/refusal';
import { dateIn } from '@kettlehour/rules/time';
import { updateDetails } from '../database/queries/addedPeople.js';
import { findRole } from '../database/queries/boxPeople.js';
import { deleteInvitation } from '../database/queries/invitations.js';
import { addPeople, requireAddedPerson } from '../services/addedPeople.js';
import { readPerson, requirePerson } from '../services/boxMembers.js';
import { announcePerson } from '../services/events.js';
import { mergePeople, previewMerge } from '../services/merges.js';
import { sendNotice } from '../services/notices.js';

export const addPerson = async ({ tx, box, body, now }) => {
  const today = dateIn(now, box.timeZone);
  const [userId] = await addPeople(tx, box.id, [withStanding(body, { addedOn: today, today })]);
  return readPerson(tx, box, userId, now);
};

export const changeDetails = async ({ tx, box, params: { userId }, body, now }) => {
  const { joinedAt, email } = await requirePerson(tx, box.id, userId);
  // An account's name and address are its owner's to change.
  if (body.name || body.email !== undefined) await requireAddedPerson(tx, box.id, userId);
  const days = { addedOn: dateIn(joinedAt, box.timeZone), today: dateIn(now, box.timeZone) };
  await updateDetails(tx, box.id, userId, withStanding(body, days));
  if (body.email !== undefined && body.email !== email) await deleteInvitation(tx, box.id, userId);
  await announcePerson(tx, { boxId: box.id, userId });
  return readPerson(tx, box, userId, now);
};

const requirePair = async (db, box, fromId, intoId) => {
  await requireAddedPerson(db, box.id, fromId);
  if (intoId === fromId || !(await findRole(db, box.id, intoId))) {
    throw badInput({ intoId: `Choose another member of ${box.name}` });
  }
  return { fromId, intoId };
};

export const showMergeImpact = async ({ db, box, params, query, now }) =>
  previewMerge({ db, now }, box, await requirePair(db, box, params.userId, query.intoId));

export const mergePerson = async ({ tx, box, user, params, body: { intoId, impactToken }, now }) => {
  const pair = await requirePair(tx, box, params.userId, intoId);
  await mergePeople(tx, box, { ...pair, actorId: user.id, impactToken });
  await sendNotice(tx, {
    userIds: intoId === user.id ? [] : [intoId],
    boxId: box.id,
    kind: 'records_merged',
    data: {},
  });
  return readPerson(tx, box, intoId, now);
};
