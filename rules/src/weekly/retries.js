import { isRetimed } from '../booking/classNotices.js';
import { userIdsOf } from '../lists.js';

const freesSomething = ({ from, to }) => to === 'cancelled' || to === 'absent' || from === 'checked_in';

/**
 * Whose weekly bookings, and those for which classes, may turn out differently after an outcome of `decide`: a class of
 * a pass or an hour has come free, or a class now has another time or type.
 */
export const retriesAfter = ({ changes, sessions, formerSessions, editedBookings }) => {
  const former = new Map(formerSessions.map((session) => [session.id, session]));
  const isAltered = (session) => {
    const before = former.get(session.id);
    return before && (isRetimed({ before, session }) || before.type !== session.type);
  };
  const alteredIds = new Set(sessions.filter(isAltered).map(({ id }) => id));
  const concerned = [
    ...changes.filter(freesSomething),
    ...editedBookings.filter(({ sessionId }) => alteredIds.has(sessionId)),
  ];
  return { userIds: userIdsOf(concerned), sessionIds: [...alteredIds] };
};
