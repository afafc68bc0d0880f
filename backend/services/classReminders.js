import { SUBJECTS } from '@kettlehour/rules/events';
import { REMINDER_LEAD_MIN, reminderKey, reminderTime } from '@kettlehour/rules/notices/reminders';
import { epochMs, MINUTE_MS } from '@kettlehour/rules/time';
import { deleteByKey, listClassesStarting, listUnreminded } from '../database/queries/notifications.js';
import { sendNotice } from './notices.js';

/** Looks at the whole coming hour, so a server that was down catches up. Only a box with someone to tell is locked. */
export const sendClassReminders = async ({ db, now, write }) => {
  const until = new Date(epochMs(now) + REMINDER_LEAD_MIN * MINUTE_MS);
  for (const { boxId, ...data } of await listClassesStarting(db, now, until)) {
    const key = reminderKey(data);
    const due = { ...data, key, dueAt: new Date(reminderTime(data)) };
    const remind = async (tx) =>
      sendNotice(tx, { userIds: await listUnreminded(tx, due), boxId, kind: 'class_reminder', data, key });
    if ((await listUnreminded(db, due)).length > 0) await write(remind, [boxId]);
  }
};

/** Takes back the reminders that were already sent for bookings which are now cancelled. */
export const withdrawReminders = async (tx, changes) => {
  for (const change of changes) {
    if (change.to !== 'cancelled' || reminderTime(change) > epochMs(tx.now)) continue;
    if (await deleteByKey(tx, change.userId, reminderKey(change))) tx.changed({ user: change.userId }, SUBJECTS.inbox);
  }
};
