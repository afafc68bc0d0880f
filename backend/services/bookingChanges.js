import { randomUUID } from 'node:crypto';
import { decide } from '@kettlehour/rules/booking/decide';
import { changesAttendance, eventsOf, relistedIdsOf } from '@kettlehour/rules/booking/events';
import { SETTLE_AFTER_MIN } from '@kettlehour/rules/booking/lateCheckIn';
import { SUBJECTS } from '@kettlehour/rules/events';
import { userIdsOf } from '@kettlehour/rules/lists';
import { bundleNotices } from '@kettlehour/rules/notices/bundles';
import { notFound } from '@kettlehour/rules/refusal';
import { mainSwapsIn } from '@kettlehour/rules/parts';
import { epochMs, MINUTE_MS } from '@kettlehour/rules/time';
import { loadState, lockUsers, saveOutcome } from '../database/queries/bookingState.js';
import { deleteClasses } from '../database/queries/classes.js';
import { clearBooking } from '../database/queries/closedBoxes.js';
import { syncCheckInCards } from '../database/queries/feedCards.js';
import { listResultsByClass } from '../database/queries/leaderboards.js';
import { followClassWorkouts } from '../database/queries/results.js';
import { followClassCoaches } from '../database/queries/reviews.js';
import { listListings } from '../database/queries/schedule.js';
import { followMainSwaps } from '../database/queries/timerSessions.js';
import { withdrawReminders } from './classReminders.js';
import { announceAll, announceFeed, announceResults } from './events.js';
import { logClassEdits, logResults } from './logbook.js';
import { sendNotice } from './notices.js';
import { syncPodiums } from './podiums.js';
import { followOutcome } from './weeklyUpkeep.js';

/**
 * Loads a scope and lets one step of the booking rules decide on it. Nothing is stored yet.
 *
 * @param scope `{ boxId, actorId, userIds, sessionIds }` name the people and classes in question. `rosterIds` are the
 *   classes whose live bookings are all loaded, and `bookingId` is loaded with them even if cancelled. `claimsTime`
 *   locks the people, which guards overlap across boxes.
 */
export const planChange = async (tx, scope, step) => {
  const { actorId = null, userIds, sessionIds, rosterIds = sessionIds, since = tx.now, claimsTime } = scope;
  // Two statements: one that waited for a lock would still see the rows as they were before the wait.
  const [, { staffIds, ...loaded }] = await Promise.all([
    claimsTime && lockUsers(tx, userIds),
    loadState(tx, { ...scope, sessionIds: [...new Set(sessionIds)], rosterIds, since }),
  ]);
  if (!loaded.box) throw notFound('box');
  // What is left of a closed box counts for nothing, but the table would still refuse an overlap with it.
  if (claimsTime) for (const booking of loaded.bookings) if (booking.box.closed) await clearBooking(tx, booking);
  const bookings = loaded.bookings.filter(({ box }) => !box.closed);
  return { ...decide({ ...loaded, bookings, actorId, now: tx.now, newId: randomUUID }, step), staffIds };
};

const afterAttendanceChanged = async (tx, boxId, changes) => {
  const sessionIds = [...new Set(changes.map(({ sessionId }) => sessionId))];
  const userIds = userIdsOf(changes);
  const [scored] = await Promise.all([
    listResultsByClass(tx, sessionIds, userIds),
    syncCheckInCards(tx, sessionIds, tx.now),
    syncPodiums(tx, { boxId, sessionIds }),
  ]);
  // A result is on the board and in the logbook only while its athlete is checked in.
  if (scored.length > 0) {
    await announceResults(tx, boxId, scored);
    await logResults(tx, { sessionIds: scored.map(({ sessionId }) => sessionId), userIds });
  }
  announceFeed(tx, boxId);
};

const afterBookingsChanged = async (tx, boxId, changes) => {
  const attendance = changes.filter(changesAttendance);
  if (attendance.length > 0) await afterAttendanceChanged(tx, boxId, attendance);
  await withdrawReminders(tx, changes);
};

const afterClassesChanged = async (tx, outcome) => {
  const { boxId, editedIds: sessionIds, editedBookings } = outcome;
  const swaps = mainSwapsIn(outcome);
  if (swaps.length > 0) await followMainSwaps(tx, swaps);
  await followClassWorkouts(tx, sessionIds);
  await syncPodiums(tx, { boxId, sessionIds });
  await followClassCoaches(tx, sessionIds);
  // Only a class that someone attended has cards, points, results or reviews.
  const attended = editedBookings.filter(({ status }) => status === 'checked_in');
  if (attended.length === 0) return;
  await logClassEdits(tx, sessionIds);
  tx.changed({ box: boxId }, SUBJECTS.feed, SUBJECTS.month);
  const athletes = { user: userIdsOf(attended) };
  tx.changed(athletes, SUBJECTS.streak, SUBJECTS.leaderboard, SUBJECTS.timerSessions, SUBJECTS.reviews);
};

const settleLater = (tx, boxId, userId) => {
  const runAt = new Date(epochMs(tx.now) + SETTLE_AFTER_MIN * MINUTE_MS);
  return tx.enqueue('settlePasses', { boxId, userId }, { runAt, key: `settle:${boxId}:${userId}` });
};

/** Stores an outcome of `planChange` with all that follows from it, and tells whoever it concerns. */
export const applyChange = async (tx, outcome) => {
  const { boxId, changes, editedIds, removedIds } = outcome;
  tx.sendAhead(saveOutcome(tx, outcome));
  if (changes.length > 0) await afterBookingsChanged(tx, boxId, changes);
  await followOutcome(tx, outcome);
  for (const userId of outcome.overbookedUserIds) await settleLater(tx, boxId, userId);
  for (const notice of bundleNotices(outcome.notices)) await sendNotice(tx, notice);
  // Only now, because the steps above still read the classes.
  if (removedIds.length > 0) await deleteClasses(tx, removedIds);
  if (editedIds.length + removedIds.length > 0) await afterClassesChanged(tx, outcome);
  const relistedIds = relistedIdsOf(outcome);
  announceAll(tx, eventsOf(outcome, relistedIds.length > 0 ? await listListings(tx, relistedIds) : []));
  return outcome.answer;
};

export const runChange = async (tx, scope, step) => applyChange(tx, await planChange(tx, scope, step));

export const scopeOfBooking = ({ id, boxId, sessionId, userId, rivalClassIds = [] }, actorId) => ({
  bookingId: id,
  boxId,
  actorId,
  userIds: userId ? [userId] : [],
  sessionIds: [sessionId, ...rivalClassIds],
});
