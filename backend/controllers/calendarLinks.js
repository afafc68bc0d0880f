import { SUBJECTS } from '@kettlehour/rules/events';
import { REMINDER_LEAD_MIN } from '@kettlehour/rules/notices/reminders';
import { notFound } from '@kettlehour/rules/refusal';
import { DAY_MS, epochMs } from '@kettlehour/rules/time';
import ical from 'ical-generator';
import {
  deleteLink,
  findLink,
  findSubscriber,
  listSubscribedClasses,
  saveLink,
} from '../database/queries/calendarLinks.js';
import { fileResponse } from '../middleware/replies.js';
import { digest, newToken } from '../secrets.js';

const HISTORY_MS = 90 * DAY_MS;
const REFRESH_SEC = 3600;

export const showLink = async ({ db, user }) => (await findLink(db, user.id)) ?? { id: null };

/** Only a hash is stored, so this answer is the one time that the address can be read. */
export const replaceLink = async ({ tx, user, settings }) => {
  const token = newToken();
  const { id } = await saveLink(tx, user.id, digest(token));
  tx.changed({ user: user.id }, SUBJECTS.calendarLink);
  return { id, url: `${settings.publicUrl}/api/calendars/${token}/classes.ics` };
};

export const removeLink = async ({ tx, user }) => {
  await deleteLink(tx, user.id);
  tx.changed({ user: user.id }, SUBJECTS.calendarLink);
};

const eventOf = (session, { wantsAlarms, now }) => {
  const { type, workoutTitle, coachName, boxName, address } = session;
  const isWaiting = session.status === 'waitlisted';
  const hasAlarm = wantsAlarms && session.status === 'booked';
  return {
    // The class's id, which outlasts a promotion, a move and booking again.
    id: session.id,
    sequence: session.version,
    stamp: now,
    start: session.startsAt,
    end: session.endsAt,
    status: isWaiting ? 'TENTATIVE' : 'CONFIRMED',
    summary: isWaiting ? `Waitlist: ${type}` : type,
    location: [boxName, address].filter(Boolean).join(', '),
    description: [coachName && `Coach: ${coachName}`, workoutTitle && `Workout: ${workoutTitle}`]
      .filter(Boolean)
      .join('\n'),
    alarms: hasAlarm ? [{ type: 'display', trigger: REMINDER_LEAD_MIN * 60 }] : [],
  };
};

export const showSubscription = async ({ db, params, now }) => {
  const subscriber = await findSubscriber(db, digest(params.token));
  if (!subscriber) throw notFound('calendar');
  const { userId, wantsAlarms } = subscriber;
  const sessions = await listSubscribedClasses(db, { userId, from: new Date(epochMs(now) - HISTORY_MS), now });
  const calendar = ical({
    name: 'Kettlehour',
    prodId: { company: 'Kettlehour', product: 'Classes' },
    ttl: REFRESH_SEC,
    events: sessions.map((session) => eventOf(session, { wantsAlarms, now })),
  });
  return fileResponse('text/calendar; charset=utf-8', `${calendar}\r\n`);
};
