import { EVENTS } from '../events.js';
import { availabilityOf } from './seats.js';

// An announcement is { rooms, event, payload }, and a room is ['box' | 'class' | 'user', id].

const changed = (room, boxId, subjects) =>
  subjects.map((subject) => ({ rooms: [room], event: EVENTS.changed, payload: { subject, boxId } }));

/** Classes were made, edited or deleted. */
export const timetableAnnouncements = (boxId) =>
  changed(['box', boxId], boxId, ['schedule', 'class', 'roster', 'calendar', 'admin']);

export const announcementsOf = ({ now, actorId, boxId, sessions, editedIds, removedIds, bookings, notices }) => {
  const availability = sessions.map((session) => ({
    rooms: [
      ['box', boxId],
      ['class', session.id],
    ],
    event: EVENTS.availability,
    payload: { boxId, sessionId: session.id, ...availabilityOf(session, now), version: session.version },
  }));

  const promotions = notices
    .filter(({ kind }) => kind === 'waitlist_promoted')
    .map(({ userIds, data: { sessionId, bookingId } }) => ({
      rooms: [['user', userIds[0]]],
      event: EVENTS.promoted,
      payload: { boxId, sessionId, bookingId },
    }));

  // Whoever asked has the answer, and refetches unprompted.
  const bystanders = new Set(bookings.flatMap(({ userId }) => (userId && userId !== actorId ? userId : [])));

  return [
    ...availability,
    ...promotions,
    ...[...bystanders].flatMap((userId) => changed(['user', userId], boxId, ['calendar', 'memberships'])),
    ...(editedIds.length + removedIds.length > 0 ? timetableAnnouncements(boxId) : []),
  ];
};
