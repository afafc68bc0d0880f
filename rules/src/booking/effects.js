import { dateIn, mondayOf } from '../time.js';
import { byId } from './decide.js';
import { membershipsFor } from './eligibility.js';
import { countsOf } from './seats.js';

const briefly = ({ id, sessionId, status, waitPos }) => ({ id, sessionId, status, waitPos });

/** What bookings change of a member's memberships. Their `weeks` begin with this one. */
export const balancesOf = (state, userId) => {
  const thisMonday = mondayOf(dateIn(state.now, state.box.timeZone));
  const isCurrent = ([monday]) => monday >= thisMonday;
  return membershipsFor(state, { userId }).map(({ id, classesLeft, reserved, weeks }) => ({
    id,
    classesLeft,
    reserved,
    weeks: weeks && Object.fromEntries(Object.entries(weeks).filter(isCurrent).sort()),
  }));
};

/**
 * The answer to a member's own action, with its `effects` on their schedule and balances, so that they need no read.
 * `details` are the outcome's classes as that member now reads them, where that was worth a query.
 */
export const withEffects = ({ now, changes, sessions, state }, booking, details = []) => {
  const { userId } = booking;
  const classes = changes
    .filter((change) => change.userId === userId)
    .map(({ sessionId: id, bookingId, to }) => ({
      id,
      ...countsOf(byId(sessions, id), now),
      myBooking: bookingId === booking.id && to !== 'cancelled' ? briefly(booking) : null,
      faces: byId(details, id)?.faces,
      attendees: byId(details, id)?.attendees,
    }));
  if (classes.length === 0) return booking;
  return { ...booking, effects: { classes, balances: balancesOf(state, userId) } };
};

/** What a repeat gets. By then the effects may be out of date, and name people who have left. */
export const withoutEffects = ({ effects, ...booking }) => booking;
