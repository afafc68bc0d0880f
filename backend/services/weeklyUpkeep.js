import { byId } from '@kettlehour/rules/booking/decide';
import { SUBJECTS } from '@kettlehour/rules/events';
import { groupBy, idsOf, userIdsOf } from '@kettlehour/rules/lists';
import { DAY_MS, epochMs } from '@kettlehour/rules/time';
import { ABSENCE_DAYS, changesAbsence, reviewAbsences } from '@kettlehour/rules/weekly/absences';
import { afterSeriesEdit, isWeekOf, seriesEditOf } from '@kettlehour/rules/weekly/periods';
import { retriesAfter } from '@kettlehour/rules/weekly/retries';
import { insertSeriesEdit } from '../database/queries/series.js';
import {
  listSeatsSince,
  listWeeklyFor,
  listWeeklyInSeries,
  listWeeklyOf,
  makeBoxDue,
  makeClassesDue,
  makeMembersDue,
  retryOverlapsElsewhere,
  saveWeekly,
} from '../database/queries/weeklyBookings.js';
import { sendNotice } from './notices.js';

// How other writes reach weekly bookings. None books anything here: a job does, once the whole write is committed.

/** In one box: the weekly bookings of some members, and those for some classes. */
export const retryWeekly = (tx, { boxId, userIds = [], sessionIds = [] }) => {
  if (userIds.length > 0) tx.sendAhead(makeMembersDue(tx, boxId, userIds));
  if (sessionIds.length > 0) tx.sendAhead(makeClassesDue(tx, boxId, sessionIds));
};

export const retryAllWeekly = (tx, boxId) => tx.sendAhead(makeBoxDue(tx, boxId));

const followAbsence = async (tx, boxId, { userId, bookingId }) => {
  const weeklies = await listWeeklyOf(tx, { boxId, userId });
  if (weeklies.length === 0) return;
  const seats = await listSeatsSince(tx, { boxId, userId }, new Date(epochMs(tx.now) - ABSENCE_DAYS * DAY_MS));
  const { changed, notices } = reviewAbsences(weeklies, seats, bookingId);
  if (changed.length === 0) return;
  await saveWeekly(tx, boxId, changed);
  for (const notice of notices) await sendNotice(tx, notice);
  retryWeekly(tx, { boxId, userIds: [userId] });
  tx.changed({ user: userId }, SUBJECTS.weekly);
};

/** After an outcome of the booking rules is stored. */
export const followOutcome = async (tx, outcome) => {
  const { boxId, changes } = outcome;
  for (const change of changes.filter(changesAbsence)) await followAbsence(tx, boxId, change);
  const { userIds, sessionIds } = retriesAfter(outcome);
  retryWeekly(tx, { boxId, userIds, sessionIds });
  if (userIds.length > 0) tx.sendAhead(retryOverlapsElsewhere(tx, boxId, userIds));
};

/** Those of the series that a class edit's plan is about. */
export const listWeeklyInPlan = async (db, boxId, plan) => {
  const { seriesId } = seriesEditOf(plan);
  return seriesId ? listWeeklyInSeries(db, boxId, seriesId) : [];
};

/** After the plan of a class edit is stored. */
export const followSeries = async (tx, boxId, plan) => {
  const edit = seriesEditOf(plan);
  if (edit.split || edit.move) tx.sendAhead(insertSeriesEdit(tx, boxId, edit));
  const weeklies = await listWeeklyInPlan(tx, boxId, plan);
  if (weeklies.length === 0) return;
  const followed = weeklies.map((weekly) => afterSeriesEdit(weekly, edit));
  const userIds = userIdsOf(weeklies);
  await saveWeekly(tx, boxId, followed);
  retryWeekly(tx, { boxId, userIds });
  tx.changed({ user: userIds }, SUBJECTS.weekly);
};

/** After closed `classes` are back. Of the bookings that they had `lost`, gives those that no weekly booking will make. */
export const followReopening = async (tx, boxId, classes, lost) => {
  const sessionIds = idsOf(classes);
  retryWeekly(tx, { boxId, sessionIds });
  const weeklies = groupBy(await listWeeklyFor(tx, boxId, sessionIds), ({ userId }) => userId);
  const comesBack = ({ userId, sessionId, isGivenUp }) =>
    !isGivenUp && weeklies.get(userId)?.some((weekly) => isWeekOf(weekly, byId(classes, sessionId)));
  return lost.filter((booking) => !comesBack(booking));
};
