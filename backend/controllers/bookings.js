import { cancel, checkIn, switchClass } from '@kettlehour/rules/booking/member';
import { setStatus, walkIn } from '@kettlehour/rules/booking/staff';
import { notFound } from '@kettlehour/rules/refusal';
import { findBooking } from '../database/queries/bookings.js';
import { runChange, scopeOfBooking } from '../services/bookingChanges.js';
import { bookMembers } from '../services/bookings.js';

export const bookClass = ({ tx, box, users, params }) =>
  bookMembers(tx, { boxId: box.id, sessionId: params.id, userIds: users.map(({ id }) => id) });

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
