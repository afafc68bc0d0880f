import { changeClasses } from '@kettlehour/rules/booking/classChanges';
import { timetableEvents } from '@kettlehour/rules/booking/events';
import { chunksOf } from '@kettlehour/rules/lists';
import { rezoneClasses } from '@kettlehour/rules/series/slots';
import { listBookedClassIds, listBookedUserIds, listFutureBookedIds } from '../database/queries/bookings.js';
import { updateClasses } from '../database/queries/bookingState.js';
import { findFutureIds, findOtherAdmin, findTimeZone, listClasses } from '../database/queries/classes.js';
import { replaceSeriesCoach } from '../database/queries/series.js';
import { applyChange, planChange } from './bookingChanges.js';
import { announceAll } from './events.js';
import { sendNotice } from './notices.js';

const CLASSES_PER_STATEMENT = 200;

export const changedIdsOf = ({ edits = [], removedIds = [] }) => [...edits.map(({ id }) => id), ...removedIds];

export const planClassChanges = async (tx, { boxId, actorId, edits = [], removedIds = [], added }) => {
  const changedIds = changedIdsOf({ edits, removedIds });
  const claimsTime = edits.some((edit) => 'start' in edit || 'durationMin' in edit);
  // A move or a new type can shift which membership pays for what, and so reach the members' other classes.
  const shiftsPayers = claimsTime || edits.some((edit) => 'type' in edit);
  // Short of that, a deletion gives a check-in back to its pass.
  const userIds = await listBookedUserIds(tx, changedIds, shiftsPayers ? undefined : 'checked_in');
  const reachedIds = shiftsPayers ? await listBookedClassIds(tx, boxId, userIds, tx.now) : [];
  const [since] = [tx.now, ...edits.flatMap(({ start }) => start ?? [])].sort();
  const scope = { boxId, actorId, userIds, sessionIds: [...changedIds, ...reachedIds], since, claimsTime };
  return planChange(tx, scope, (state) => changeClasses(state, { edits, removedIds, added }));
};

export const runClassChanges = async (tx, changes) => applyChange(tx, await planClassChanges(tx, changes));

/**
 * For a change to a whole timetable. Booked classes bear on each other, so the rules decide on them together. The rest
 * concern nobody and go a few at a time, with other requests served in between.
 */
const editFutureClasses = async (tx, boxId, ids, editsOf) => {
  const bookedIds = new Set(await listFutureBookedIds(tx, boxId, tx.now));
  const booked = ids.filter((id) => bookedIds.has(id));
  const empty = ids.filter((id) => !bookedIds.has(id));
  for (const chunk of chunksOf(empty, CLASSES_PER_STATEMENT)) {
    const classes = await listClasses(tx, chunk);
    const edits = editsOf(classes);
    const edited = classes.map((session, index) => ({ ...session, ...edits[index], version: session.version + 1 }));
    await updateClasses(tx, boxId, edited);
  }
  if (booked.length > 0) await runClassChanges(tx, { boxId, edits: editsOf(await listClasses(tx, booked)) });
  announceAll(tx, timetableEvents(boxId));
};

/** Gives the future classes and the series of someone who stops coaching to an admin. */
export const reassignClasses = async (tx, { boxId, userId }) => {
  const [successor, { ids, ...data }] = await Promise.all([
    findOtherAdmin(tx, boxId, userId),
    findFutureIds(tx, { boxId, coachId: userId }, tx.now),
  ]);
  if (!successor) return;
  await replaceSeriesCoach(tx, boxId, userId, successor.id);
  if (ids.length === 0) return;
  await editFutureClasses(tx, boxId, ids, (some) => some.map(({ id }) => ({ id, coachId: successor.id })));
  if (data.count > 0) await sendNotice(tx, { userIds: [successor.id], boxId, kind: 'classes_reassigned', data });
};

/** After a box's time zone changed: its future classes keep their time on the wall clock. */
export const rezoneFutureClasses = async (tx, { boxId, previousTimeZone }) => {
  const [timeZone, { ids }] = await Promise.all([findTimeZone(tx, boxId), findFutureIds(tx, { boxId }, tx.now)]);
  if (timeZone === previousTimeZone) return;
  await editFutureClasses(tx, boxId, ids, (some) => rezoneClasses(some, previousTimeZone, timeZone));
};
