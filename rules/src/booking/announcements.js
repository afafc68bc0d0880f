import { EVENTS } from '../events.js';
import { availabilityOf } from './seats.js';

// An announcement is [audience, event, payload]. An audience is { box, class, user }, any of them.

const changed = (audience, boxId, subjects) =>
  subjects.map((subject) => [audience, EVENTS.changed, { subject, boxId }]);

/** Classes were made, edited or deleted. */
export const timetableAnnouncements = (boxId) =>
  changed({ box: boxId }, boxId, ['schedule', 'class', 'roster', 'calendar', 'admin']);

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
    ...(userIds.length > 0 ? changed({ user: userIds }, boxId, ['calendar', 'memberships']) : []),
    ...(editedIds.length + removedIds.length > 0 ? timetableAnnouncements(boxId) : []),
  ];
};
