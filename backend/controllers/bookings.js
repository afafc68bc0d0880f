import { bookInTurn, cancel, checkIn, switchClass } from '@kettlehour/rules/booking/member';
import { setStatus, walkIn } from '@kettlehour/rules/booking/staff';
import { notFound } from '@kettlehour/rules/refusal';
import { findBooking } from '../database/queries/bookings.js';
import { runChange, scopeOfBooking } from './bookingSteps.js';

// A new booking needs the class's tally and not its roster, so its cost does not grow during a rush.
export const bookClass = ({ tx, box, users, params }) => {
  const userIds = users.map(({ id }) => id);
  return runChange(
    tx,
    { boxId: box.id, askerIds: userIds, userIds, sessionIds: [params.id], rosterIds: [], claimsTime: true },
    (state) => bookInTurn(state, { sessionId: params.id }),
  );
};

export const addWalkIn = ({ tx, box, user, params, body }) =>
  runChange(
    tx,
    { boxId: box.id, actorId: user.id, userIds: [body.userId], sessionIds: [params.id], claimsTime: true },
    (state) => walkIn(state, { ...body, sessionId: params.id }),
  );

const onBooking =
  (step, { claimsTime } = {}) =>
  async ({ tx, box, user, params, body }) => {
    const booking = await findBooking(tx, params.id);
    if (!booking) throw notFound('booking');
    const scope = scopeOfBooking(booking, user.id);
    const sessionIds = scope.sessionIds.concat(body?.sessionId ?? []);
    return runChange(tx, { ...scope, sessionIds, claimsTime }, (state) =>
      step(state, { ...body, bookingId: booking.id, role: box.role }),
    );
  };

export const cancelBooking = onBooking(cancel);

export const checkInBooking = onBooking(checkIn);

export const switchBooking = onBooking(switchClass, { claimsTime: true });

export const setBookingStatus = onBooking(setStatus, { claimsTime: true });
