import { randomUUID } from 'node:crypto';
import { announcementsOf } from '@kettlehour/rules/booking/announcements';
import { changeClasses } from '@kettlehour/rules/booking/classChanges';
import { decide } from '@kettlehour/rules/booking/decide';
import { bundleNotices } from '@kettlehour/rules/notices/bundles';
import { notFound } from '@kettlehour/rules/refusal';
import { listBookedClassIds, listBookedUserIds } from '../database/queries/bookings.js';
import { loadState, lockUsers, saveOutcome } from '../database/queries/bookingState.js';
import { deleteClasses } from '../database/queries/classes.js';

/**
 * Loads a scope and lets one step of the booking rules decide on it. Nothing is stored yet.
 *
 * @param scope `{ boxId, actorId, userIds, sessionIds }` name the people and classes in question. `rosterIds` are the
 *   classes whose bookings are loaded whole. `claimsTime` locks the people, which guards overlap across boxes.
 */
export const planChange = async (tx, scope, step) => {
  const { actorId = null, askerIds, userIds, sessionIds, rosterIds = sessionIds, since = tx.now, claimsTime } = scope;
  // Two statements: one that waited for a lock would still see the rows as they were before the wait.
  const [, loaded] = await Promise.all([
    claimsTime && lockUsers(tx, userIds),
    loadState(tx, { ...scope, sessionIds: [...new Set(sessionIds)], rosterIds, since }),
  ]);
  if (!loaded.box) throw notFound('box');
  return decide({ ...loaded, actorId, askerIds, now: tx.now, newId: randomUUID }, step);
};

/** Stores an outcome and tells whoever it concerns. The transaction must hold the box's lock. */
export const applyChange = async (tx, outcome) => {
  const { boxId, changes, editedIds, removedIds } = outcome;
  tx.sendAhead(saveOutcome(tx, outcome));
  if (changes.length > 0) await tx.raise('bookingsChanged', { boxId, changes });
  for (const notice of bundleNotices(outcome.notices)) await tx.raise('notice', notice);
  // Only now, so that the reactions above could still read the classes.
  if (removedIds.length > 0) await deleteClasses(tx, removedIds);
  if (editedIds.length + removedIds.length > 0) {
    await tx.raise('classesChanged', { boxId, sessionIds: editedIds, removedIds });
  }
  for (const announcement of announcementsOf(outcome)) tx.announce(...announcement);
  return outcome.answer;
};

export const runChange = async (tx, scope, step) => applyChange(tx, await planChange(tx, scope, step));

export const scopeOfBooking = ({ boxId, sessionId, userId }, actorId) => ({
  boxId,
  actorId,
  userIds: userId ? [userId] : [],
  sessionIds: [sessionId],
});

export const planClassChanges = async (tx, { boxId, actorId, edits = [], removedIds = [] }) => {
  const changedIds = [...edits.map(({ id }) => id), ...removedIds];
  const claimsTime = edits.some((edit) => 'start' in edit || 'durationMin' in edit);
  // Only a move weighs the members' other bookings. Short of that, a deletion gives a check-in back to its pass.
  const userIds = await listBookedUserIds(tx, changedIds, claimsTime ? undefined : 'checked_in');
  // A move can shift which membership pays for what, and so reach the members' other classes.
  const reachedIds = claimsTime ? await listBookedClassIds(tx, boxId, userIds, tx.now) : [];
  const [since] = [tx.now, ...edits.flatMap(({ start }) => start ?? [])].sort();
  const scope = { boxId, actorId, userIds, sessionIds: [...changedIds, ...reachedIds], since, claimsTime };
  return planChange(tx, scope, (state) => changeClasses(state, { edits, removedIds }));
};

export const runClassChanges = async (tx, changes) => applyChange(tx, await planClassChanges(tx, changes));
