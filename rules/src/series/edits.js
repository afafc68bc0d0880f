import { hasEnded, hasStarted } from '../classTimes.js';
import { changedFields } from '../edits.js';
import { phrase } from '../phrases.js';
import { badInput } from '../refusal.js';
import { dateIn, timeIn } from '../time.js';
import { classAt, horizonOf, SHARED_FIELDS, slotsBetween } from './fill.js';
import {
  isAmong,
  isMovedAlone,
  patternOf,
  slotDate,
  slotStart,
  slotTime,
  weeklyTimeOf,
  weeklyTimesOf,
} from './slots.js';
import { narrowSeries } from './split.js';

/**
 * @typedef {object} Reach
 * @property {object} anchor The class that was opened, and whether anyone `attended` it.
 * @property {object} [series] For "this and following": its series, with the `classes` from the anchor's day on.
 *
 * @typedef {object} Plan
 * @property {object[]} [edits] Each is a class's `id` with its new field values.
 * @property {string[]} [removedIds]
 * @property {object[]} [added]
 * @property {object} [series] What the `previous` series becomes, after its `split` if there is one.
 * @property {{seriesId, date, from, to}} [move] The time of day that moves, and the first day on which it does. If only
 *   earlier weeks still have that time, the series itself stays as it is.
 */

const earlier = (date, other) => (other && other < date ? other : date);

// Finished classes are history, but the anchor may be in the past only by a slip.
const following = ({ anchor, classes }, now) =>
  classes.filter(
    (session) =>
      session.slot >= anchor.slot && (!hasEnded(session, now) || (session.id === anchor.id && !anchor.attended)),
  );

// The pattern is that of the latest weeks. Earlier ones may still have other times, so their classes are asked too.
const hasBothTimes = ({ series, classes }, { from, to }) => {
  const slots = new Set(classes.map(({ slot }) => slot));
  return (
    (series.times.includes(from) && series.times.includes(to)) ||
    classes.some(({ slot }) => slotTime(slot) === from && slots.has(`${slotDate(slot)}T${to}`))
  );
};

const moveOf = (reach, start, timeZone) => {
  const { slot, start: current } = reach.anchor;
  if (!start || !isMovedAlone({ slot, start }, timeZone)) return undefined;
  if (![dateIn(current, timeZone), slotDate(slot)].includes(dateIn(start, timeZone))) {
    throw badInput({ start: 'To move the following classes to another day, change the weekdays' });
  }
  const move = { from: slotTime(slot), to: timeIn(start, timeZone) };
  if (move.to === move.from) return undefined;
  if (hasBothTimes(reach, move)) {
    throw badInput({ start: phrase`This series already has a class at ${{ time: move.to }}` });
  }
  return move;
};

export const timeAfter = (move, time) => (time === move?.from ? move.to : time);

const patternAfter = (move, { weekdays, times, except }) => ({
  weekdays,
  times: [...new Set(times.map((time) => timeAfter(move, time)))],
  except: except.map(({ weekday, time }) => ({ weekday, time: timeAfter(move, time) })),
});

// A program may send every field. One that was left alone must not undo, say, a stand-in coach next week.
const sharedChanges = ({ series, anchor }, change) =>
  Object.fromEntries(
    SHARED_FIELDS.filter(
      (field) => field in change && (change[field] !== series[field] || change[field] !== anchor[field]),
    ).map((field) => [field, change[field]]),
  );

const withUntil = (series, until, at) => {
  // Only a series that had run out gets new weeks here. Any other gets them in its turn, which is no part of an edit.
  const hadRunOut = series.until === series.filledThrough;
  const filledThrough = hadRunOut ? horizonOf({ ...series, until }, at) : earlier(series.filledThrough, until);
  return { ...series, until, filledThrough };
};

/** A class that was moved alone takes its series' new slot and stays where it is. */
const classAfter = (move, session, timeZone) => {
  if (slotTime(session.slot) !== move?.from) return session;
  const slot = `${slotDate(session.slot)}T${move.to}`;
  return { ...session, slot, start: isMovedAlone(session, timeZone) ? session.start : slotStart(slot, timeZone) };
};

/** Shares out the classes. One that is dropped but was moved to where a new one is `wanted` becomes that one. */
const sortOut = (classes, isDropped, wanted) => {
  const open = new Map(wanted.map((session) => [session.start, session]));
  const [kept, removedIds, filled] = [[], [], new Set()];
  for (const session of classes) {
    const successor = open.get(session.start);
    if (!isDropped(session.slot)) kept.push(session);
    else if (!successor || filled.has(successor)) removedIds.push(session.id);
    else {
      kept.push({ ...session, slot: successor.slot });
      filled.add(successor);
    }
  }
  return { kept, removedIds, added: wanted.filter((session) => !filled.has(session)) };
};

const editsBetween = (classes, changed) => {
  const stored = new Map(classes.map((session) => [session.id, session]));
  return changed.flatMap((session) => {
    const fields = changedFields(stored.get(session.id), session);
    return Object.keys(fields).length > 0 ? { id: session.id, ...fields } : [];
  });
};

const changeSeriesFrom = (reach, change, at) => {
  const { series: previous, anchor, classes, split } = reach;
  const { now, timeZone } = at;
  const { weekdays = previous.weekdays, times = previous.times, until = previous.until } = change;
  const { start = anchor.start, workoutId = anchor.workoutId, workoutIds = anchor.workoutIds } = change;
  const newEnd = until !== previous.until && until;
  if (newEnd && newEnd < slotDate(anchor.slot)) throw badInput({ until: 'Choose a last date on or after this class' });

  const move = moveOf(reach, change.start, timeZone);
  const [had, asked] = [previous, { ...previous, weekdays, times }].map((pattern) => patternAfter(move, pattern));
  const weeklyTimes = weeklyTimesOf(asked);
  if (weeklyTimes.length === 0) throw badInput({ times: 'This series has no class on these days at these times' });
  const shared = sharedChanges(reach, change);
  const series = { ...withUntil(previous, until, at), ...shared, ...patternOf(weeklyTimes) };

  const changed = following(reach, now).map((session) => ({
    ...classAfter(move, session, timeZone),
    ...shared,
    ...(session.id === anchor.id && { start, workoutId, workoutIds }),
  }));

  const loses = (part, value) => had[part].includes(value) && !asked[part].includes(value);
  const isDropped = (slot) =>
    (newEnd && slotDate(slot) > newEnd) ||
    loses('weekdays', weeklyTimeOf(slot).weekday) ||
    loses('times', slotTime(slot));

  // A slot that the series has had and no class holds is a deleted class, which does not come back.
  const usedSlots = new Set([...classes, ...changed].map(({ slot }) => slot));
  const wasInSeries = isAmong(weeklyTimesOf(had));
  const wasMade = (slot) =>
    usedSlots.has(slot) || (slotDate(slot) <= previous.filledThrough && wasInSeries(weeklyTimeOf(slot)));
  const wanted = slotsBetween(series, slotDate(anchor.slot), series.filledThrough)
    .flatMap((slot) => (wasMade(slot) ? [] : classAt(series, slot, timeZone)))
    .filter((session) => !hasStarted(session, now));

  const { kept, removedIds, added } = sortOut(changed, isDropped, wanted);
  const edits = editsBetween(classes, kept);
  // The series is not split for an edit that leaves it as it is.
  const isNew = Object.keys(changedFields(previous, series)).length > 0;
  const dated = move && { ...move, seriesId: series.id, date: slotDate(anchor.slot) };
  return { edits, removedIds, added, ...(dated && { move: dated }), ...(isNew && { previous, series, split }) };
};

const endSeriesAt = (reach, { now }) => {
  const { series: previous, anchor, split } = reach;
  const until = earlier(slotDate(anchor.slot), previous.until);
  const removedIds = following(reach, now).map(({ id }) => id);
  return { removedIds, previous, series: { ...previous, until, filledThrough: until }, split };
};

const narrowed = (reach, only, newId) => (only ? narrowSeries(reach, only, newId) : reach);

/** The Plan of an edit to a Reach. `at` is { now, timeZone, newId }. */
export const planEdit = (reach, { scope, only, ...change }, at) => {
  if (reach.series) return changeSeriesFrom(narrowed(reach, only, at.newId), change, at);
  const { weekdays, times, until, ...fields } = change;
  return { edits: [{ id: reach.anchor.id, ...fields }] };
};

export const planDeletion = (reach, { only }, at) =>
  reach.series ? endSeriesAt(narrowed(reach, only, at.newId), at) : { removedIds: [reach.anchor.id] };

/** The edit that makes the following classes like this one. A move to another day says nothing about their time. */
export const editToMatch = ({ series, ...session }, timeZone) => {
  const hasOwnTime = isMovedAlone(session, timeZone) && dateIn(session.start, timeZone) === slotDate(session.slot);
  return { ...sharedChanges({ series, anchor: session }, session), ...(hasOwnTime && { start: session.start }) };
};
