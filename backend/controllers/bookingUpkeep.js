import { recheckCoverage, withdraw } from '@kettlehour/rules/booking/coverage';
import { setStatus } from '@kettlehour/rules/booking/staff';
import { rezoneClasses } from '@kettlehour/rules/series';
import { findBookedSeat, listBookedClassIds } from '../database/queries/bookings.js';
import { findOtherAdmin, findTimeZone, listFutureClasses } from '../database/queries/classes.js';
import { replaceSeriesCoach } from '../database/queries/series.js';
import { runClassChanges, runChange, scopeOfBooking } from './bookingSteps.js';

// What other subjects ask of bookings. Each runs in the caller's transaction, which must hold the box's lock.

const forMember =
  (step) =>
  async (tx, { boxId, userId }) => {
    const sessionIds = await listBookedClassIds(tx, boxId, [userId], tx.now);
    if (sessionIds.length === 0) return;
    await runChange(tx, { boxId, userIds: [userId], sessionIds }, (state) => step(state, { userId }));
  };

/** After a member's memberships changed: moves or cancels the open bookings that are no longer covered. */
export const recheckBookings = forMember(recheckCoverage);

export const withdrawBookings = forMember(withdraw);

/** Checks a booked athlete in, however late. Any other status is left as it is. */
export const checkInForResult = async (tx, { sessionId, userId, actorId }) => {
  const booking = await findBookedSeat(tx, sessionId, userId);
  if (!booking) return;
  await runChange(tx, scopeOfBooking(booking, actorId), (state) =>
    setStatus(state, { bookingId: booking.id, status: 'checked_in' }),
  );
};

/** Gives the future classes and the series of someone who stops coaching to an admin. */
export const reassignClasses = async (tx, { boxId, userId }) => {
  const [successor, future] = await Promise.all([
    findOtherAdmin(tx, boxId, userId),
    listFutureClasses(tx, boxId, tx.now),
  ]);
  if (!successor) return;
  await replaceSeriesCoach(tx, boxId, userId, successor.id);
  const classes = future.filter(({ coachId }) => coachId === userId);
  if (classes.length === 0) return;
  await runClassChanges(tx, { boxId, edits: classes.map(({ id }) => ({ id, coachId: successor.id })) });
  const data = { count: classes.length, start: classes[0].start };
  await tx.raise('notice', { userIds: [successor.id], boxId, kind: 'classes_reassigned', data });
};

/** After a box's time zone changed: its future classes keep their time on the wall clock. */
export const rezoneFutureClasses = async (tx, { boxId, previousTimeZone }) => {
  const [timeZone, classes] = await Promise.all([findTimeZone(tx, boxId), listFutureClasses(tx, boxId, tx.now)]);
  if (timeZone === previousTimeZone) return;
  await runClassChanges(tx, { boxId, edits: rezoneClasses(classes, previousTimeZone, timeZone) });
};
