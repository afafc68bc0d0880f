import { epochMs, MINUTE_MS } from '../time.js';
import { noticeText } from './wording.js';

export const REMINDER_LEAD_MIN = 60;

// notifee holds 50 waiting notifications on Android, and iOS holds 64.
const MOST_ON_A_PHONE = 40;

/** Epoch milliseconds. */
export const reminderTime = ({ start }) => epochMs(start) - REMINDER_LEAD_MIN * MINUTE_MS;

/** The server and the phone know a reminder by this. A class that moves gets a new one. */
export const reminderKey = ({ sessionId, start }) => `reminder/${sessionId}/${epochMs(start)}`;

/** What a phone hands its PushGateway for upcoming classes, each of which has its `box`. */
export const localReminders = (sessions, formats) =>
  sessions
    .filter(({ myBooking }) => myBooking.status === 'booked')
    .slice(0, MOST_ON_A_PHONE)
    .map(({ id, type, start, box }) => {
      const notice = { kind: 'class_reminder', boxId: box.id, data: { sessionId: id, type, start } };
      const words = noticeText({ ...notice, timeZone: box.timeZone }, formats);
      return { id: reminderKey(notice.data), at: reminderTime({ start }), ...words, data: notice };
    });
