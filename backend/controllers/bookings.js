import { cancel, checkIn, switchClass } from '@kettlehour/rules/booking/member';
import { setAthleteStatus, setStatus, walkIn } from '@kettlehour/rules/booking/staff';
import { notFound } from '@kettlehour/rules/refusal';
import { findBooking, findLiveBooking } from '../database/queries/bookings.js';
import { findUser } from '../database/queries/users.js';
import { addPeople } from '../services/addedPeople.js';
import { runChange, scopeOfBooking } from '../services/bookingChanges.js';
import { bookMembers } from '../services/bookings.js';
import { runAfterWeekly } from '../services/weeklyBookings.js';

export const bookClass = ({ tx, box, calls }) => {
  const seats = calls.map(({ user, params }) => ({ sessionId: params.id, userId: user.id }));
  return bookMembers(tx, box.id, seats);
};

const onAthlete =
  (step) =>
  async ({ tx, box, user, params, body }) => {
    const seat = { sessionId: params.id, userId: params.userId ?? body.userId };
    const booking = await findLiveBooking(tx, seat.sessionId, seat.userId);
    const scope = scopeOfBooking(booking ?? { ...seat, boxId: box.id }, user.id);
    return runChange(tx, { ...scope, claimsTime: true }, (state) => step(state, { ...body, ...seat }));
  };

/** A guest's id is made on the phone, so that what a coach does next can wait offline behind this call. */
export const addWalkIn = async (call) => {
  const { userId: id, guestName: name } = call.body;
  if (name && !(await findUser(call.tx, id))) await addPeople(call.tx, call.box.id, [{ id, name, guest: true }]);
  return onAthlete(walkIn)(call);
};

export const setRosterStatus = onAthlete(setAthleteStatus);

const onBooking =
  (step, { claimsTime, run = runChange } = {}) =>
  async ({ tx, box, user, params, body }) => {
    const booking = await findBooking(tx, params.id);
    if (!booking) throw notFound('booking');
    const scope = scopeOfBooking(booking, user.id);
    const sessionIds = scope.sessionIds.concat(body?.sessionId ?? []);
    return run(tx, { ...scope, sessionIds, claimsTime }, (state) =>
      step(state, { ...body, bookingId: booking.id, role: box.role }),
    );
  };

export const cancelBooking = onBooking(cancel);

export const checkInBooking = onBooking(checkIn);

export const switchBooking = onBooking(switchClass, { claimsTime: true, run: runAfterWeekly });

export const setBookingStatus = onBooking(setStatus, { claimsTime: true });
