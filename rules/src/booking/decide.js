import { differs } from '../edits.js';
import { withLookups } from './lookups.js';
import { isMissed } from './seats.js';

/**
 * Every booking rule is a step on a private copy of the loaded state, which the step may change freely.
 * `decide` turns the difference into an outcome for the caller to store. A step that refuses throws, so half of a
 * switch can never be stored.
 *
 * @typedef {object} State
 * @property {string} now
 * @property {() => string} newId
 * @property {?string} actorId Who asked; null for upkeep.
 * @property {{id, timeZone, bookingWindowDays}} box
 * @property {{id, type, coachId, start, durationMin, capacity, workoutId, workoutIds, slot, version, tally}[]} sessions
 *   The classes in question. `tally` counts all their bookings, so booking needs none of them loaded.
 * @property {{id, sessionId, userId, status, membershipId, createdAt, isWalkIn, hasAddedSpot, debt, start, durationMin,
 *   box}[]} bookings
 *   In order of arrival: those of the people in question, in every box ({id, name, timeZone}), and the waitlist of
 *   each class where a seat may come free.
 * @property {{id, userId, planId, status, start, end, classesLeft, classesPerWeek, classTypes, pauses}[]} memberships
 *   Those people's, in this box.
 * @property {{id, name, role}[]} people `role` is null for someone who has left the box.
 */

const CALENDAR_FIELDS = ['type', 'coachId', 'start', 'durationMin', 'workoutId', 'workoutIds'];
const CLASS_FIELDS = [...CALENDAR_FIELDS, 'capacity', 'slot'];

const copies = (rows) => rows.map((row) => ({ ...row }));

export const byId = (rows, id) => rows.find((row) => row.id === id);

export const notify = (state, userIds, kind, session, detail) => {
  if (userIds.length === 0) return;
  const data = { sessionId: session.id, type: session.type, start: session.start, ...detail };
  state.notices.push({ userIds, boxId: state.box.id, kind, data });
};

/**
 * Runs `step(state)`. The outcome has its `answer`, the `state` after it, and what changed; a new booking's `from` is null.
 * `formerSessions` are the edited and removed classes as they were. `editedBookings` are those, both before and after,
 * whose class now reads differently on a calendar. `missedBookings` share a membership with a changed one, so checking
 * them in may now cost something else.
 */
export const decide = (loaded, step) => {
  const state = withLookups({
    ...loaded,
    sessions: loaded.sessions.map((session) => ({ ...session, tally: { ...session.tally } })),
    bookings: copies(loaded.bookings),
    memberships: copies(loaded.memberships),
    removedIds: [],
    overbookedUserIds: [],
    ledger: [],
    notices: [],
  });
  const answer = step(state);

  const bookings = state.bookings.flatMap((booking, index) => {
    const before = loaded.bookings[index];
    const isSame =
      before?.status === booking.status && before.membershipId === booking.membershipId && before.debt === booking.debt;
    return isSame ? [] : [{ ...booking, from: before?.status ?? null }];
  });
  const changes = bookings
    .filter(({ from, status }) => from !== status)
    .map(({ id, sessionId, userId, start, from, status }) => ({
      bookingId: id,
      sessionId,
      userId,
      start,
      from,
      to: status,
    }));
  const idsChangedIn = (fields) =>
    state.sessions
      .filter((session, index) => fields.some((field) => differs(session[field], loaded.sessions[index][field])))
      .map(({ id }) => id);
  const editedIds = idsChangedIn(CLASS_FIELDS);
  const calendarIds = new Set(idsChangedIn(CALENDAR_FIELDS));
  const formerIds = new Set([...editedIds, ...state.removedIds]);
  const touchedIds = new Set([...editedIds, ...changes.map(({ sessionId }) => sessionId)]);
  for (const id of state.removedIds) touchedIds.delete(id);
  const payerIds = new Set(bookings.flatMap(({ membershipId }) => membershipId ?? []));

  return {
    answer,
    state,
    now: loaded.now,
    actorId: loaded.actorId,
    boxId: loaded.box.id,
    timeZone: loaded.box.timeZone,
    bookings,
    changes,
    sessions: state.sessions
      .filter(({ id }) => touchedIds.has(id))
      .map((session) => ({ ...session, version: session.version + 1 })),
    editedIds,
    removedIds: state.removedIds,
    formerSessions: loaded.sessions.filter(({ id }) => formerIds.has(id)),
    editedBookings: [...loaded.bookings, ...state.bookings].filter(
      ({ sessionId, status }) => calendarIds.has(sessionId) && status !== 'cancelled',
    ),
    memberships: state.memberships.filter(
      ({ classesLeft }, index) => classesLeft !== loaded.memberships[index].classesLeft,
    ),
    missedBookings: state.bookings.filter(
      (booking) => payerIds.has(booking.membershipId) && isMissed(booking, loaded.now),
    ),
    overbookedUserIds: state.overbookedUserIds,
    ledger: state.ledger,
    notices: state.notices,
  };
};
