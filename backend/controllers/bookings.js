import { book, cancel, checkIn, switchClass } from '@kettlehour/rules/booking/member';
import { setStatus, walkIn } from '@kettlehour/rules/booking/staff';
import { forbidden } from '@kettlehour/rules/refusal';
import { isStaff } from '@kettlehour/rules/roles';
import { findBooking } from '../database/queries/bookings.js';
import { runStep, scopeOfBooking } from './bookingSteps.js';

const ownScope = (booking, user) => {
  if (booking.userId !== user.id) throw forbidden('That booking belongs to someone else');
  return scopeOfBooking(booking, user.id);
};

export const bookClass = ({ tx, box, user, params }) =>
  runStep(
    tx,
    { boxId: box.id, actorId: user.id, userIds: [user.id], sessionIds: [params.id], rosterIds: [], claimsTime: true },
    (draft) => book(draft, { sessionId: params.id, userId: user.id }),
  );

export const cancelBooking = async ({ tx, user, params }) =>
  runStep(tx, ownScope(await findBooking(tx, params.id), user), (draft) => cancel(draft, { bookingId: params.id }));

export const switchBooking = async ({ tx, user, params, body }) => {
  const booking = await findBooking(tx, params.id);
  const scope = { ...ownScope(booking, user), sessionIds: [booking.sessionId, body.sessionId], claimsTime: true };
  return runStep(tx, scope, (draft) => switchClass(draft, { bookingId: booking.id, sessionId: body.sessionId }));
};

const changeAsStaff = (tx, user, booking, change) =>
  runStep(tx, { ...scopeOfBooking(booking, user.id), claimsTime: true }, (draft) =>
    setStatus(draft, { bookingId: booking.id, ...change }),
  );

export const checkInBooking = async ({ tx, box, user, params }) => {
  const booking = await findBooking(tx, params.id);
  if (booking.userId !== user.id && isStaff(box.role))
    return changeAsStaff(tx, user, booking, { status: 'checked_in' });
  return runStep(tx, ownScope(booking, user), (draft) => checkIn(draft, { bookingId: booking.id }));
};

export const setBookingStatus = async ({ tx, user, params, body }) =>
  changeAsStaff(tx, user, await findBooking(tx, params.id), body);

export const addWalkIn = ({ tx, box, user, params, body }) =>
  runStep(
    tx,
    { boxId: box.id, actorId: user.id, userIds: [body.userId], sessionIds: [params.id], claimsTime: true },
    (draft) => walkIn(draft, { sessionId: params.id, ...body }),
  );
