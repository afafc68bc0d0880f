import { cancelledByCheckIn } from '@kettlehour/rules/booking/lateCheckIn';
import { withLookups } from '@kettlehour/rules/booking/lookups';
import { isMissed } from '@kettlehour/rules/booking/seats';
import { withWaitPositions } from '@kettlehour/rules/booking/views';
import { replaceRefusal } from '@kettlehour/rules/coaching/roster';
import { notFound } from '@kettlehour/rules/refusal';
import { loadState } from '../database/queries/bookingState.js';
import { listClasses } from '../database/queries/classes.js';
import { findLoggedResult, findRoster } from '../database/queries/roster.js';
import { saveResult } from '../services/results.js';

/** The state of those who missed the class and pay with a pass, if there are any. */
const loadMissed = async ({ db, box, params, now }, { bookings, ...session }) => {
  const userIds = bookings
    .filter(({ status, classesLeft }) => classesLeft > 0 && isMissed({ ...session, status }, now))
    .map(({ userId }) => userId);
  if (userIds.length === 0) return null;
  const scope = { boxId: box.id, userIds, sessionIds: [params.id], rosterIds: [], since: now };
  const state = await loadState(db, scope);
  // Their other classes are read only where a membership goes by the type.
  const goesByType = state.memberships.some(({ classTypes }) => classTypes);
  const sessions = goesByType
    ? await listClasses(
        db,
        state.bookings.map(({ sessionId }) => sessionId),
      )
    : state.sessions;
  return withLookups({ ...state, sessions, box, now });
};

export const showRoster = async (call) => {
  const roster = await findRoster(call.db, call.params.id);
  if (!roster) throw notFound('class');
  const state = await loadMissed(call, roster);
  const rows = roster.bookings.map((row) => ({
    ...row,
    result: row.results[roster.workoutId] ?? null,
    checkInCancels: state && cancelledByCheckIn(state, row.id),
  }));
  return { items: withWaitPositions(roster, rows, call.now), parts: roster.parts };
};

export const postFromRoster = async ({ tx, user, params: { id: sessionId, userId }, body }) => {
  const refusal = replaceRefusal({
    ...body,
    ...(await findLoggedResult(tx, { sessionId, userId, workoutId: body.workoutId })),
  });
  if (refusal) throw refusal;
  return saveResult(tx, { ...body, sessionId, userId, actorId: user.id });
};
