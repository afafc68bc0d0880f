import { SUBJECTS } from '@kettlehour/rules/events';
import { badInput, ruleRefusal } from '@kettlehour/rules/refusal';
import { dateIn } from '@kettlehour/rules/time';
import { deleteMember, listAdminIds, makeAdmin } from '../database/queries/boxMembers.js';
import { endAllMemberships } from '../database/queries/memberships.js';
import { deleteBoxNotifications } from '../database/queries/notifications.js';
import { announcePerson, announceWithdrawal } from './announcements.js';
import { withdrawBookings } from './bookings.js';
import { reassignClasses } from './classChanges.js';
import { sendNotice } from './notices.js';
import { syncPodiumsOf } from './podiums.js';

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
