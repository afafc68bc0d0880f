import { changeClasses } from '@kettlehour/rules/booking/classChanges';
import { rezoneClasses } from '@kettlehour/rules/series/slots';
import { listBookedClassIds, listBookedUserIds } from '../database/queries/bookings.js';
import { findOtherAdmin, findTimeZone, listFutureClasses } from '../database/queries/classes.js';
import { replaceSeriesCoach } from '../database/queries/series.js';
import { applyChange, planChange } from './bookingChanges.js';
import { sendNotice } from './notices.js';

export const planClassChanges = async (tx, { boxId, actorId, edits = [], removedIds = [], added }) => {
  const changedIds = [...edits.map(({ id }) => id), ...removedIds];
  const claimsTime = edits.some((edit) => 'start' in edit || 'durationMin' in edit);
  // Only a move weighs the members' other bookings. Short of that, a deletion gives a check-in back to its pass.
  const userIds = await listBookedUserIds(tx, changedIds, claimsTime ? undefined : 'checked_in');
  // A move can shift which membership pays for what, and so reach the members' other classes.
  const reachedIds = claimsTime ? await listBookedClassIds(tx, boxId, userIds, tx.now) : [];
  const [since] = [tx.now, ...edits.flatMap(({ start }) => start ?? [])].sort();
  const scope = { boxId, actorId, userIds, sessionIds: [...changedIds, ...reachedIds], since, claimsTime };
  return planChange(tx, scope, (state) => changeClasses(state, { edits, removedIds, added }));
};

export const runClassChanges = async (tx, changes) => applyChange(tx, await planClassChanges(tx, changes));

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
  await sendNotice(tx, { userIds: [successor.id], boxId, kind: 'classes_reassigned', data });
};

/** After a box's time zone changed: its future classes keep their time on the wall clock. */
export const rezoneFutureClasses = async (tx, { boxId, previousTimeZone }) => {
  const [timeZone, classes] = await Promise.all([findTimeZone(tx, boxId), listFutureClasses(tx, boxId, tx.now)]);
  if (timeZone === previousTimeZone) return;
  await runClassChanges(tx, { boxId, edits: rezoneClasses(classes, previousTimeZone, timeZone) });
};
