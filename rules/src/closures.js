import { timetableEvents } from './booking/events.js';
import { hasStarted } from './classTimes.js';
import { changedEvents, SUBJECTS } from './events.js';
import { byName, groupBy, sumOf } from './lists.js';
import { phrase } from './phrases.js';
import { badInput, ruleRefusal } from './refusal.js';
import { addDays, dateIn, includesDay } from './time.js';

// A closure is { id, from, to, reason }, with both dates included. Closures may overlap. A class on one of their days is
// `closed`: it is kept, and follows its series, but nobody sees or books it. `at` is { now, timeZone }.

/** A box's list goes this far back, so that a past day still shows why it was closed. */
export const LISTED_PAST_DAYS = 366;

/** Of closures in order of their first day, the last to begin gives a day its reason. */
export const closureOn = (closures, date) => closures.findLast((closure) => includesDay(closure, date));

const closureOver = (closures, session, timeZone) => closureOn(closures, dateIn(session.start, timeZone));

/** The plan of a series, with those that it has `added` on closed days closed from the start. */
export const skipClosedDays = (plan, closures, timeZone) => ({
  ...plan,
  added: plan.added?.map((session) => ({ ...session, closed: Boolean(closureOver(closures, session, timeZone)) })),
});

export const countOpen = (classes) => classes.filter(({ closed }) => !closed).length;

/** Refuses single classes that are made on, or moved to, a closed day. One in the past is only bookkeeping. */
export const requireOpenDays = (sessions, closures, { now, timeZone }) => {
  for (const session of sessions) {
    const closure = !session.closed && !hasStarted(session, now) && closureOver(closures, session, timeZone);
    if (!closure) continue;
    const shortDay = dateIn(session.start, timeZone);
    throw ruleRefusal(
      'day_closed',
      phrase`The box is closed on ${{ shortDay }} (${closure.reason}). Choose another day, or reopen it`,
    );
  }
};

export const movedIn = ({ answer }) =>
  answer.edited.flatMap(({ before, session }) => (before.start === session.start ? [] : session));

export const requireNotOver = ({ to }, { now, timeZone }) => {
  if (to < dateIn(now, timeZone)) throw badInput({ to: 'Those days are over. Choose today or a later day' });
};

export const hasSameDays = (one, other) => one.from === other.from && one.to === other.to;

/** A class stays open once it has started or has results, which can be logged just before the start. */
export const splitForClosing = (classes, scoredIds, now) => {
  const stays = (session) => hasStarted(session, now) || scoredIds.includes(session.id);
  return { closing: classes.filter((session) => !stays(session)), staying: classes.filter(stays) };
};

/**
 * Everyone who is booked in some classes or coaches them, once each: their `id`, how many `bookings` are theirs, and
 * how many of the `classes` they `coached`. The actor's own classes are not counted.
 */
export const affectedBy = ({ classes, bookings, actorId }) => {
  const booked = groupBy(bookings, ({ userId }) => userId);
  const coached = groupBy(classes, ({ coachId }) => coachId);
  coached.delete(actorId);
  return [...new Set([...booked.keys(), ...coached.keys()])]
    .filter(Boolean)
    .map((id) => ({ id, bookings: booked.get(id)?.length ?? 0, coached: coached.get(id)?.length ?? 0 }));
};

/** One notice for each person. Those with the same counts share it. */
export const noticesFor = (affected, { from, to, reason }) =>
  [...groupBy(affected, ({ bookings, coached }) => `${bookings} ${coached}`).values()].map((alike) => ({
    userIds: alike.map(({ id }) => id),
    data: { from, to, reason, bookings: alike[0].bookings, coached: alike[0].coached },
  }));

export const closingNotices = (affected, closure) =>
  noticesFor(affected, closure).map((notice) => ({
    ...notice,
    boxId: closure.boxId,
    kind: 'closure',
    key: `closure:${closure.id}`,
  }));

/** What an admin sees before confirming. `people` has the name and photo of each of the `affected`. */
export const closureImpact = ({ closing, staying, affected }, people) => {
  const peopleById = new Map(people.map((person) => [person.id, person]));
  return {
    classes: closing.length,
    staying: staying.length,
    cancellations: sumOf(affected, ({ bookings }) => bookings),
    people: affected.filter(({ bookings, weekly }) => bookings > 0 || weekly).length,
    coaches: affected.filter(({ coached }) => coached > 0).length,
    affected: affected.map((each) => ({ ...peopleById.get(each.id), ...each })).sort(byName),
  };
};

/** Splits a closure into the days that are `reopened`, and the `past` ones that stay closed. Either may be missing. */
export const splitAtToday = (closure, { now, timeZone }) => {
  const today = dateIn(now, timeZone);
  if (closure.to < today) return { past: closure };
  if (closure.from >= today) return { reopened: closure };
  return { past: { ...closure, to: addDays(today, -1) }, reopened: { ...closure, from: today } };
};

/** The closed classes that come back, given the closures that remain. One whose start has passed never took place. */
export const classesToReopen = (closedClasses, closures, { now, timeZone }) =>
  closedClasses.filter((session) => !hasStarted(session, now) && !closureOver(closures, session, timeZone));

/** The first and last day of some classes. */
export const daysOf = (classes, timeZone) => {
  const dates = classes.map(({ start }) => dateIn(start, timeZone)).sort();
  return { from: dates[0], to: dates.at(-1) };
};

export const closureEvents = (boxId) => [
  ...timetableEvents(boxId),
  ...changedEvents({ box: boxId }, [SUBJECTS.closures, SUBJECTS.calendar]),
];
