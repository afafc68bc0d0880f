import { SUBJECTS } from '@kettlehour/rules/events';
import { groupBy } from '@kettlehour/rules/lists';
import { mostUrgent, reminderKind } from '@kettlehour/rules/renewals';
import { dateIn } from '@kettlehour/rules/time';
import { listReminderCandidates, markReminderSent } from '../database/queries/memberships.js';
import { forEachBox } from './eachBox.js';
import { readMemberships } from './memberships.js';
import { sendNotice } from './notices.js';

const remind = async (tx, box, userId) => {
  const { items, reminderId } = await readMemberships(tx, box, userId, tx.now);
  if (!reminderId || !(await markReminderSent(tx, reminderId, tx.now))) return;
  const membership = items.find(({ id }) => id === reminderId);
  const { name, end, daysLeft, classesLeft } = membership;
  const data = { membershipId: reminderId, planName: name, end, daysLeft, classesLeft };
  await sendNotice(tx, { userIds: [userId], boxId: box.id, kind: reminderKind(membership), data });
  tx.changed({ user: userId }, SUBJECTS.memberships);
};

/** Tells each member of their most urgent membership, once a period. Only a box with someone to tell is locked. */
export const sendRenewalReminders = async (context) => {
  const { db, now, write } = context;
  const byMember = groupBy(
    await listReminderCandidates(db, dateIn(now, 'UTC')),
    ({ boxId, userId }) => `${boxId} ${userId}`,
  );
  const members = [...byMember.values()].map((memberships) => ({ ...memberships[0], memberships }));
  await forEachBox(context, members, async ({ boxId, userId, timeZone, memberships }) => {
    const urgent = mostUrgent(memberships, dateIn(now, timeZone));
    if (urgent && !urgent.reminderSentAt) await write((tx) => remind(tx, { id: boxId, timeZone }, userId), [boxId]);
  });
};
