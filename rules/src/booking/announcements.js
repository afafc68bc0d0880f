import { changedEvents, EVENTS, SUBJECTS } from '../events.js';
import { availabilityOf } from './seats.js';

/** Classes were made, edited or deleted. */
export const timetableAnnouncements = (boxId) =>
  changedEvents({ box: boxId }, [
    SUBJECTS.schedule,
    SUBJECTS.class,
    SUBJECTS.roster,
    SUBJECTS.calendar,
    SUBJECTS.admin,
  ]);

export const announcementsOf = ({ now, boxId, sessions, editedIds, removedIds, bookings, notices }) => {
  const availability = sessions.map((session) => [
    { box: boxId, class: session.id },
    EVENTS.availability,
    { boxId, sessionId: session.id, ...availabilityOf(session, now), version: session.version },
  ]);

  const promotions = notices
    .filter(({ kind }) => kind === 'waitlist_promoted')
    .map(({ userIds, data: { sessionId, bookingId } }) => [
      { user: userIds },
      EVENTS.promoted,
      { boxId, sessionId, bookingId },
    ]);

  const concerned = new Set([...bookings.map(({ userId }) => userId), ...notices.flatMap(({ userIds }) => userIds)]);
  // Whoever asked is told too, since their other phones show the same calendar and reminders.
  const userIds = [...concerned].filter(Boolean);

  return [
    ...availability,
    ...promotions,
    ...(userIds.length > 0
      ? changedEvents({ user: userIds }, [SUBJECTS.calendar, SUBJECTS.memberships], { boxId })
      : []),
    ...(editedIds.length + removedIds.length > 0 ? timetableAnnouncements(boxId) : []),
  ];
};
