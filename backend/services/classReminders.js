import { SUBJECTS } from '@kettlehour/rules/events';
import { reminderKey, reminderTime } from '@kettlehour/rules/notices/reminders';
import { epochMs } from '@kettlehour/rules/time';
import { deleteByKey, listUnreminded } from '../database/queries/notifications.js';
import { forEachBox } from './eachBox.js';
import { sendNotice } from './notices.js';

const remind = async (tx, sessionId) => {
  for (const { boxId, userIds, ...data } of await listUnreminded(tx, tx.now, sessionId))
    await sendNotice(tx, { userIds, boxId, kind: 'class_reminder', data, key: reminderKey(data) });
};

/** Looks at the whole coming hour, so a server that was down catches up. Only a box with someone to tell is locked. */
export const sendClassReminders = async (context) => {
  const due = await listUnreminded(context.db, context.now);
  await forEachBox(context, due, ({ boxId, sessionId }) => context.write((tx) => remind(tx, sessionId), [boxId]));
};

/** Takes back the reminders that were already sent for bookings which are now cancelled. */
export const withdrawReminders = async (tx, changes) => {
  for (const change of changes) {
    if (change.to !== 'cancelled' || reminderTime(change) > epochMs(tx.now)) continue;
    if (await deleteByKey(tx, change.userId, reminderKey(change))) tx.changed({ user: change.userId }, SUBJECTS.inbox);
  }
};
