import { groupBy } from '../lists.js';

// One change can reach thousands of classes, so no rule scans the state's lists for a row.

const keyedById = (rows) => new Map(rows.map((row) => [row.id, row]));

export const withLookups = (state) => ({
  ...state,
  lookups: {
    sessions: keyedById(state.sessions),
    bookings: keyedById(state.bookings),
    memberships: keyedById(state.memberships),
    people: keyedById(state.people),
    bookingsByClass: groupBy(state.bookings, ({ sessionId }) => sessionId),
    bookingsByMember: groupBy(state.bookings, ({ userId }) => userId),
    membershipsByMember: groupBy(state.memberships, ({ userId }) => userId),
  },
});

export const sessionById = ({ lookups }, id) => lookups.sessions.get(id);

export const bookingById = ({ lookups }, id) => lookups.bookings.get(id);

export const membershipById = ({ lookups }, id) => lookups.memberships.get(id);

export const personById = ({ lookups }, id) => lookups.people.get(id);

export const sessionOf = (state, booking) => sessionById(state, booking.sessionId);

const bookingsIn = ({ lookups }, sessionId) => lookups.bookingsByClass.get(sessionId) ?? [];

export const liveBookingsIn = (state, session) =>
  bookingsIn(state, session.id).filter(({ status }) => status !== 'cancelled');

/** In every box. */
export const bookingsOf = ({ lookups }, userId) => lookups.bookingsByMember.get(userId) ?? [];

export const membershipsOf = ({ lookups }, userId) => lookups.membershipsByMember.get(userId) ?? [];

export const appendBooking = (state, booking) => {
  const { id, sessionId, userId } = booking;
  state.bookings.push(booking);
  state.lookups.bookings.set(id, booking);
  state.lookups.bookingsByClass.set(sessionId, [...bookingsIn(state, sessionId), booking]);
  state.lookups.bookingsByMember.set(userId, [...bookingsOf(state, userId), booking]);
};

/** For a preview: the rules then find these for the member, and nothing of them is stored. */
export const supposeMemberships = ({ lookups }, userId, memberships) => {
  lookups.membershipsByMember.set(userId, memberships);
  for (const membership of memberships) lookups.memberships.set(membership.id, membership);
};
