import { DAY_MS, epochMs } from '@kettlehour/rules/time';
import { deleteNotificationsBefore } from '../database/queries/notifications.js';
import { deliverAnnouncement } from '../services/announcements.js';
import { sendClassReminders } from '../services/classReminders.js';
import { mailNotification } from '../services/notices.js';

const KEPT_MS = 180 * DAY_MS;

export default {
  mailNotification: { run: mailNotification },
  deliverAnnouncement: {
    run: ({ payload, write }) => write((tx) => deliverAnnouncement(tx, payload), [payload.boxId]),
  },
  classReminders: { cron: '* * * * *', run: sendClassReminders },
  pruneInboxes: {
    cron: '41 3 * * *',
    run: ({ db, now }) => deleteNotificationsBefore(db, new Date(epochMs(now) - KEPT_MS)),
  },
};
