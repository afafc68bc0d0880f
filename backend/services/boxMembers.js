import { membershipSummary } from '@kettlehour/rules/boxPeople';
import { SUBJECTS } from '@kettlehour/rules/events';
import { badInput, notFound, Refusal, ruleRefusal } from '@kettlehour/rules/refusal';
import { dateIn } from '@kettlehour/rules/time';
import { insertMember } from '../database/queries/boxes.js';
import { deleteMember, listAdminIds, makeAdmin } from '../database/queries/boxMembers.js';
import { findPerson, findRole, listCurrentMemberships } from '../database/queries/boxPeople.js';
import { endAllMemberships } from '../database/queries/memberships.js';
import { deleteBoxNotifications } from '../database/queries/notifications.js';
import { isRemoved } from '../database/queries/removedMembers.js';
import { withdrawBookings } from './bookings.js';
import { reassignClasses } from './classChanges.js';
import { announcePerson, announceWithdrawal } from './events.js';
import { sendNotice } from './notices.js';
import { syncPodiumsOf } from './podiums.js';
import { requireRoom } from './quotas.js';

const REMOVED = 'You were removed from this box. Ask its admin to let you back';

export const requirePerson = async (db, boxId, userId) => {
  const person = await findPerson(db, boxId, userId);
  if (!person) throw notFound('member');
  return person;
};

export const readPerson = async (db, box, userId, now) => {
  const today = dateIn(now, box.timeZone);
  const [person, memberships] = await Promise.all([
    requirePerson(db, box.id, userId),
    listCurrentMemberships(db, box.id, today, userId),
  ]);
  return { ...person, ...membershipSummary(memberships, today) };
};

/** Does nothing for someone who belongs already. */
export const admitToBox = async (tx, boxId, userId) => {
  if (await isRemoved(tx, boxId, userId)) throw new Refusal(403, 'removed_from_box', REMOVED, { code: REMOVED });
  if (await findRole(tx, boxId, userId)) return;
  await requireRoom(tx, 'boxes', { userId });
  await requireRoom(tx, 'members', { boxId });
  await insertMember(tx, { boxId, userId, joinedAt: tx.now });
  tx.changed({ user: userId }, SUBJECTS.me);
  tx.changed({ box: boxId }, SUBJECTS.people, SUBJECTS.admin);
};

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
  await sendNotice(tx, {
    userIds: [successorId],
    boxId: box.id,
    kind: 'box_handed_over',
    data: { boxName: box.name },
  });
  tx.changed({ user: successorId }, SUBJECTS.me);
};

/** Gives the number of bookings that it cancelled. */
export const removeFromBox = async (tx, box, userId) => {
  const leaver = { boxId: box.id, userId };
  await checkNotLastAdmin(tx, box, userId);
  const cancelled = await withdrawBookings(tx, leaver);
  await reassignClasses(tx, leaver);
  await syncPodiumsOf(tx, { ...leaver, leaverId: userId });
  await endAllMemberships(tx, leaver, dateIn(tx.now, box.timeZone));
  await deleteBoxNotifications(tx, box.id, userId);
  await deleteMember(tx, box.id, userId);
  await announcePerson(tx, leaver);
  announceWithdrawal(tx, box.id);
  tx.changed({ user: userId }, SUBJECTS.me, SUBJECTS.calendar, SUBJECTS.inbox);
  tx.recheckSockets({ user: userId });
  return cancelled;
};
