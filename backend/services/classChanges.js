import { timetableAnnouncements } from '@kettlehour/rules/booking/announcements';
import { changeClasses } from '@kettlehour/rules/booking/classChanges';
import { chunksOf } from '@kettlehour/rules/lists';
import { rezoneClasses } from '@kettlehour/rules/series/slots';
import { listBookedClassIds, listBookedUserIds, listFutureBookedIds } from '../database/queries/bookings.js';
import { updateClasses } from '../database/queries/bookingState.js';
import { findOtherAdmin, findTimeZone, listFutureClasses } from '../database/queries/classes.js';
import { replaceSeriesCoach } from '../database/queries/series.js';
import { applyChange, planChange } from './bookingChanges.js';
import { sendNotice } from './notices.js';

const CLASSES_PER_STATEMENT = 200;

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

/**
 * For a change to a whole timetable. Booked classes bear on each other, so the rules decide on them together. The rest
 * concern nobody and go a few at a time, with other requests served in between.
 */
const editFutureClasses = async (tx, boxId, classes, editsOf) => {
  const bookedIds = new Set(await listFutureBookedIds(tx, boxId, tx.now));
  const booked = classes.filter(({ id }) => bookedIds.has(id));
  const empty = classes.filter(({ id }) => !bookedIds.has(id));
  for (const chunk of chunksOf(empty, CLASSES_PER_STATEMENT)) {
    const edits = editsOf(chunk);
    const edited = chunk.map((session, index) => ({ ...session, ...edits[index], version: session.version + 1 }));
    await updateClasses(tx, boxId, edited);
  }
  if (booked.length > 0) await runClassChanges(tx, { boxId, edits: editsOf(booked) });
  for (const announcement of timetableAnnouncements(boxId)) tx.announce(...announcement);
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
  await editFutureClasses(tx, boxId, classes, (some) => some.map(({ id }) => ({ id, coachId: successor.id })));
  const data = { count: classes.length, start: classes[0].start };
  await sendNotice(tx, { userIds: [successor.id], boxId, kind: 'classes_reassigned', data });
};

/** After a box's time zone changed: its future classes keep their time on the wall clock. */
export const rezoneFutureClasses = async (tx, { boxId, previousTimeZone }) => {
  const [timeZone, classes] = await Promise.all([findTimeZone(tx, boxId), listFutureClasses(tx, boxId, tx.now)]);
  if (timeZone === previousTimeZone) return;
  await editFutureClasses(tx, boxId, classes, (some) => rezoneClasses(some, previousTimeZone, timeZone));
};
