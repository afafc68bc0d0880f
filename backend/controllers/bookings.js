import { withEffects } from '@kettlehour/rules/booking/effects';
import { cancel, checkIn, switchClass } from '@kettlehour/rules/booking/member';
import { setAthleteStatus, setStatus, walkIn } from '@kettlehour/rules/booking/staff';
import { notFound } from '@kettlehour/rules/refusal';
import { findBooking, findLiveBooking } from '../database/queries/bookings.js';
import { findUser } from '../database/queries/users.js';
import { addPeople } from '../services/addedPeople.js';
import { applyChange, planChange, runChange, scopeOfBooking } from '../services/bookingChanges.js';
import { bookMembers } from '../services/bookings.js';
import { readClass } from '../services/classes.js';
import { planAfterWeekly } from '../services/weeklyBookings.js';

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
  (step, { claimsTime, isStaffWork, plan = planChange } = {}) =>
  async (call) => {
    const { tx, box, user, params, body } = call;
    const booking = await findBooking(tx, params.id);
    if (!booking) throw notFound('booking');
    const scope = scopeOfBooking(booking, user.id);
    const sessionIds = scope.sessionIds.concat(body?.sessionId ?? []);
    const outcome = await plan(tx, { ...scope, sessionIds, claimsTime }, (state) =>
      step(state, { ...body, bookingId: booking.id, role: box.role }),
    );
    const answer = await applyChange(tx, outcome);
    if (isStaffWork || answer.userId !== user.id) return answer;
    return withEffects(outcome, answer, await Promise.all(outcome.sessions.map(({ id }) => readClass(tx, id, call))));
  };

export const cancelBooking = onBooking(cancel);

export const checkInBooking = onBooking(checkIn);

export const switchBooking = onBooking(switchClass, { claimsTime: true, plan: planAfterWeekly });

export const setBookingStatus = onBooking(setStatus, { claimsTime: true, isStaffWork: true });
