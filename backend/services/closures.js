import { closeClasses } from '@kettlehour/rules/booking/classChanges';
import { startsWithin } from '@kettlehour/rules/classTimes';
import {
  affectedBy,
  classesToReopen,
  closingNotices,
  closureEvents,
  daysOf,
  noticesFor,
  splitAtToday,
  splitForClosing,
} from '@kettlehour/rules/closures';
import { idsOf } from '@kettlehour/rules/lists';
import { listBookedUserIds, listFutureBookedIds } from '../database/queries/bookings.js';
import { findHistory, listClassesBetween } from '../database/queries/classes.js';
import { deleteClosure, listClosures, saveClosure, setClosed, takeLostBookings } from '../database/queries/closures.js';
import { applyChange, planChange } from './bookingChanges.js';
import { announceAll } from './events.js';
import { sendNotice } from './notices.js';
import { followReopening } from './weeklyUpkeep.js';

/** What closing these days would do. Nothing is stored yet. */
export const planClosing = async (tx, { box, actorId, from, to }) => {
  const [classes, futureIds] = await Promise.all([
    listClassesBetween(tx, box.id, startsWithin(from, to, box.timeZone)),
    listFutureBookedIds(tx, box.id, tx.now),
  ]);
  const { scoredIds } = await findHistory(tx, futureIds);
  const { closing, staying } = splitForClosing(classes, scoredIds, tx.now);
  // An empty class gives the booking rules nothing to decide.
  const bookedIds = new Set(futureIds);
  const sessionIds = idsOf(closing).filter((id) => bookedIds.has(id));
  const userIds = await listBookedUserIds(tx, sessionIds, 'checked_in');
  const scope = { boxId: box.id, actorId, userIds, sessionIds };
  const outcome = await planChange(tx, scope, (state) => closeClasses(state, { sessionIds }));
  return { closing, staying, outcome, affected: affectedBy({ classes: closing, bookings: outcome.changes, actorId }) };
};

export const closeDays = async (tx, fields, { closing, outcome, affected }) => {
  const { boxId } = fields;
  const [closure] = await Promise.all([saveClosure(tx, fields), setClosed(tx, boxId, idsOf(closing), true)]);
  await applyChange(tx, outcome);
  for (const notice of closingNotices(affected, closure)) await sendNotice(tx, notice);
  announceAll(tx, closureEvents(boxId));
  return closure;
};

export const reopenDays = async (tx, { box, actorId, closure }) => {
  const at = { now: tx.now, timeZone: box.timeZone };
  const { past, reopened } = splitAtToday(closure, at);
  if (!reopened) return;
  await (past ? saveClosure(tx, past) : deleteClosure(tx, closure.id));
  const [closed, remaining] = await Promise.all([
    listClassesBetween(tx, box.id, { ...startsWithin(reopened.from, reopened.to, box.timeZone), closed: true }),
    listClosures(tx, box.id, reopened),
  ]);
  const classes = classesToReopen(closed, remaining, at);
  const sessionIds = idsOf(classes);
  const [lost] = await Promise.all([takeLostBookings(tx, sessionIds), setClosed(tx, box.id, sessionIds, false)]);
  const bookings = await followReopening(tx, box.id, classes, lost);
  const days = { ...reopened, ...daysOf(classes, box.timeZone) };
  for (const notice of noticesFor(affectedBy({ classes, bookings, actorId }), days)) {
    await sendNotice(tx, { ...notice, boxId: box.id, kind: 'reopened' });
  }
  announceAll(tx, closureEvents(box.id));
};
