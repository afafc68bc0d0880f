import { SUBJECTS } from '@kettlehour/rules/events';
import { MAX_CAPACITY } from '@kettlehour/rules/inputs/classes';
import { dateIn } from '@kettlehour/rules/time';
import { isWeekOf } from '@kettlehour/rules/weekly/periods';
import { isInReach } from '@kettlehour/rules/weekly/reach';
import { weeklyView } from '@kettlehour/rules/weekly/views';
import { bookWeeks, releaseWeeks } from '@kettlehour/rules/weekly/weeks';
import { findBookingSettings } from '../database/queries/boxes.js';
import { listClosures } from '../database/queries/closures.js';
import {
  deleteWeekly,
  findMyWeekly,
  hasDue,
  listDue,
  listDueFor,
  listRecurringClasses,
  loadWeekFacts,
  saveWeekly,
} from '../database/queries/weeklyBookings.js';
import { planChange, runChange } from './bookingChanges.js';
import { sendNotice } from './notices.js';

const WEEKLIES_PER_STEP = 15;

const valuesOf = (rows, field) => [...new Set(rows.map((row) => row[field]))];

const listClassesOf = async (tx, boxId, weeklies) => {
  const periods = weeklies.flatMap((weekly) => weekly.periods);
  const classes = await listRecurringClasses(tx, boxId, {
    times: valuesOf(periods, 'time'),
    seriesIds: valuesOf(periods, 'seriesId'),
    weekdays: valuesOf(weeklies, 'weekday'),
  });
  return classes.filter((session) => weeklies.some((weekly) => isWeekOf(weekly, session)));
};

const bookAll = async (tx, { boxId, actorId }, weeklies) => {
  if (weeklies.length === 0) return;
  const [box, classes] = await Promise.all([findBookingSettings(tx, boxId), listClassesOf(tx, boxId, weeklies)]);
  const inReach = classes.filter((session) => isInReach(session, { box, now: tx.now }));
  const scope = { boxId, actorId, userIds: valuesOf(weeklies, 'userId'), sessionIds: valuesOf(inReach, 'id') };
  const [facts, closures] = await Promise.all([
    loadWeekFacts(tx, scope),
    listClosures(tx, boxId, { from: dateIn(tx.now, box.timeZone) }),
  ]);
  const { kept, ended, changedUserIds, notices } = await runChange(
    tx,
    { ...scope, rosterIds: [], claimsTime: true },
    (state) => bookWeeks(state, weeklies, { ...facts, classes, closures }),
  );
  await Promise.all([saveWeekly(tx, boxId, kept), ended.length > 0 && deleteWeekly(tx, ended)]);
  for (const notice of notices) await sendNotice(tx, notice);
  if (changedUserIds.length > 0) tx.changed({ user: changedUserIds }, SUBJECTS.weekly);
};

/** One bounded step through a box's weekly bookings that are due, oldest first. Says whether more may be. */
export const bookSomeDue = async (tx, boxId) => {
  const due = await listDue(tx, boxId, WEEKLIES_PER_STEP);
  await bookAll(tx, { boxId }, due);
  return due.length === WEEKLIES_PER_STEP;
};

/** Books a member's `weeklies` without waiting for the job, behind whoever asked for those classes before them. */
export const bookNow = async (tx, { boxId, actorId }, weeklies) => {
  const due = weeklies.map((weekly) => ({ ...weekly, dueAt: tx.now }));
  const [classes] = await Promise.all([listClassesOf(tx, boxId, weeklies), saveWeekly(tx, boxId, due)]);
  await bookAll(tx, { boxId, actorId }, await listDueFor(tx, boxId, valuesOf(classes, 'id')));
};

/**
 * `planChange` for a step that takes a seat. At midnight a tap can come before the job does, so each class's weekly
 * members are booked first, as many as any class has seats for. Nearly always none is due, and asking shares the round
 * trip of the state.
 */
export const planAfterWeekly = async (tx, scope, step) => {
  const { boxId, sessionIds } = scope;
  const [isAnyDue, outcome] = await Promise.all([hasDue(tx, boxId), planChange(tx, scope, step)]);
  let isOvertaken = false;
  for (const sessionId of new Set(isAnyDue ? sessionIds : [])) {
    const ahead = await listDueFor(tx, boxId, [sessionId], MAX_CAPACITY);
    await bookAll(tx, { boxId }, ahead);
    isOvertaken ||= ahead.length > 0;
  }
  return isOvertaken ? planChange(tx, scope, step) : outcome;
};

export const readMyWeekly = async (db, userId, now) => {
  const { weeklies, open, away } = await findMyWeekly(db, userId, now);
  return { items: weeklies.map((weekly) => weeklyView(weekly, open, now)), away };
};

/** Cancels some of the `booked` classes of a member's weekly bookings in one box. */
export const cancelWeeks = async (tx, { boxId, userId }, booked) => {
  if (booked.length === 0) return;
  const scope = { boxId, actorId: userId, userIds: [userId], sessionIds: valuesOf(booked, 'sessionId') };
  await runChange(tx, scope, (state) => releaseWeeks(state, { bookingIds: valuesOf(booked, 'bookingId') }));
};
