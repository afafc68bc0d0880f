/**
 * Every booking rule is a step on a draft: a private copy of the state, which the step may change freely.
 * `decide` turns the difference into an outcome for the caller to store. A step that refuses throws, so half of a
 * switch can never be stored.
 *
 * @typedef {object} State
 * @property {string} now
 * @property {() => string} newId
 * @property {?string} actorId Who asked; null for upkeep.
 * @property {string[]} [askerIds] In its place, where several people ask at once.
 * @property {{id, timeZone, bookingWindowDays}} box
 * @property {{id, type, coachId, start, durationMin, capacity, workoutId, slot, version, tally}[]} sessions
 *   The classes in question. `tally` counts all their bookings, so booking needs none of them loaded.
 * @property {{id, sessionId, userId, status, membershipId, createdAt, start, durationMin, box}[]} bookings
 *   In order of arrival: those of the people in question, in every box ({id, name, timeZone}), and the waitlist of
 *   each class where a seat may come free.
 * @property {{id, userId, status, start, end, classesLeft}[]} memberships Those people's, in this box.
 * @property {{id, name, role}[]} people `role` is null for someone who has left the box.
 */

const CLASS_FIELDS = ['type', 'coachId', 'start', 'durationMin', 'capacity', 'workoutId', 'slot'];

const copies = (rows) => rows.map((row) => ({ ...row }));

export const byId = (rows, id) => rows.find((row) => row.id === id);

export const sessionOf = (draft, booking) => byId(draft.sessions, booking.sessionId);

export const liveBookingsIn = (draft, session) =>
  draft.bookings.filter(({ sessionId, status }) => sessionId === session.id && status !== 'cancelled');

export const notify = (draft, userIds, kind, session, detail) => {
  if (userIds.length === 0) return;
  const data = { sessionId: session.id, type: session.type, start: session.start, ...detail };
  draft.notices.push({ userIds, boxId: draft.box.id, kind, data });
};

/** Runs `step(draft)`. The outcome has its `answer` and only what changed; a new booking's `from` is null. */
export const decide = (state, step) => {
  const draft = {
    ...state,
    sessions: state.sessions.map((session) => ({ ...session, tally: { ...session.tally } })),
    bookings: copies(state.bookings),
    memberships: copies(state.memberships),
    removedIds: [],
    ledger: [],
    notices: [],
  };
  const answer = step(draft);

  const bookings = draft.bookings.flatMap((booking, index) => {
    const before = state.bookings[index];
    const isSame = before?.status === booking.status && before.membershipId === booking.membershipId;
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
  const editedIds = draft.sessions
    .filter((session, index) => CLASS_FIELDS.some((field) => session[field] !== state.sessions[index][field]))
    .map(({ id }) => id);
  const touchedIds = new Set([...editedIds, ...changes.map(({ sessionId }) => sessionId)]);

  return {
    answer,
    now: state.now,
    actorId: state.actorId,
    askerIds: state.askerIds ?? [state.actorId],
    boxId: state.box.id,
    bookings,
    changes,
    sessions: draft.sessions
      .filter(({ id }) => touchedIds.has(id) && !draft.removedIds.includes(id))
      .map((session) => ({ ...session, version: session.version + 1 })),
    editedIds,
    removedIds: draft.removedIds,
    memberships: draft.memberships.filter(
      ({ classesLeft }, index) => classesLeft !== state.memberships[index].classesLeft,
    ),
    ledger: draft.ledger,
    notices: draft.notices,
  };
};
