import { previewCoverage, recheckCoverage, withdraw } from '@kettlehour/rules/booking/coverage';
import { withEffects } from '@kettlehour/rules/booking/effects';
import { settlePasses } from '@kettlehour/rules/booking/lateCheckIn';
import { bookEach } from '@kettlehour/rules/booking/member';
import { setStatus } from '@kettlehour/rules/booking/staff';
import { userIdsOf } from '@kettlehour/rules/lists';
import { Refusal } from '@kettlehour/rules/refusal';
import { findLiveBooking, listBookedClassIds } from '../database/queries/bookings.js';
import { applyChange, planChange, runChange, scopeOfBooking } from './bookingChanges.js';
import { planAfterWeekly } from './weeklyBookings.js';
import { retryWeekly } from './weeklyUpkeep.js';

/** Books each of `seats`, `{ sessionId, userId }`, in turn, and gives a booking or a `Refusal` for each. */
export const bookMembers = async (tx, boxId, seats) => {
  const sessionIds = seats.map(({ sessionId }) => sessionId);
  const scope = { boxId, userIds: userIdsOf(seats), sessionIds, claimsTime: true };
  // A new booking needs the class's tally and not its roster, so its cost does not grow during a rush.
  const outcome = await planAfterWeekly(tx, { ...scope, rosterIds: [] }, (state) => bookEach(state, seats));
  const answers = await applyChange(tx, outcome);
  return answers.map((answer) => (answer instanceof Refusal ? answer : withEffects(outcome, answer)));
};

/** Runs `step` on a member's bookings, and gives how many of them it cancelled. */
const forMember =
  (step) =>
  async (tx, { boxId, userId }) => {
    const sessionIds = await listBookedClassIds(tx, boxId, [userId], tx.now);
    if (sessionIds.length === 0) return 0;
    const outcome = await planChange(tx, { boxId, userIds: [userId], sessionIds }, (state) => step(state, { userId }));
    await applyChange(tx, outcome);
    return outcome.changes.filter((change) => change.userId === userId && change.to === 'cancelled').length;
  };

/**
 * After a member's memberships changed: moves or cancels the open bookings that are no longer covered, and has the
 * weekly classes that may now be covered tried again.
 */
export const recheckBookings = (tx, { boxId, userId }) => {
  retryWeekly(tx, { boxId, userIds: [userId] });
  return forMember(recheckCoverage)(tx, { boxId, userId });
};

/** What `recheckBookings` would do if the member had these `memberships`. */
export const previewBookings = async (tx, { boxId, userId, memberships }) => {
  const scope = { boxId, userIds: [userId], sessionIds: await listBookedClassIds(tx, boxId, [userId], tx.now) };
  return (await planChange(tx, { ...scope, rosterIds: [] }, (state) => previewCoverage(state, { userId, memberships })))
    .answer;
};

export const withdrawBookings = forMember(withdraw);

export const settleBookings = forMember(settlePasses);

/** Checks a booked athlete in, however late. Any other status is left as it is. */
export const checkInForResult = async (tx, { sessionId, userId, actorId }) => {
  const booking = await findLiveBooking(tx, sessionId, userId);
  if (booking?.status !== 'booked') return;
  await runChange(tx, scopeOfBooking(booking, actorId), (state) =>
    setStatus(state, { bookingId: booking.id, status: 'checked_in' }),
  );
};
