import { idsOf } from '../lists.js';
import { phrase } from '../phrases.js';
import { isSameType } from '../planRules.js';
import { checkQuota } from '../quotas.js';
import { forbidden, ruleRefusal } from '../refusal.js';
import { slotDate, slotTime, weeklyTimeOf } from '../series/slots.js';
import { daysBetween } from '../time.js';
import { weekdayText } from '../words.js';
import { isSamePlace, isWeekOf, lastPeriod, periodsFrom } from './periods.js';

export const requireRecurring = (session) => {
  if (!session.seriesId) throw ruleRefusal('not_recurring', 'This class does not repeat');
};

export const requireOwnWeekly = (mine, id) => {
  const weekly = mine.find((each) => each.id === id);
  if (!weekly) throw forbidden('That weekly booking belongs to someone else');
  return weekly;
};

/** Boxes often give each coach's days a series of their own, so another series will do if its own lacks that day. */
const classOn = (weekday, session, upcoming) => {
  const isOwn = ({ seriesId }) => seriesId === session.seriesId;
  const distanceTo = ({ slot }) => Math.abs(daysBetween(slotDate(session.slot), slotDate(slot)));
  const [nearest] = upcoming
    .filter(({ slot }) => slotTime(slot) === slotTime(session.slot) && weeklyTimeOf(slot).weekday === weekday)
    .filter((other) => isOwn(other) || isSameType(other.type, session.type))
    .sort((a, b) => isOwn(b) - isOwn(a) || distanceTo(a) - distanceTo(b));
  if (nearest) return nearest;
  const when = phrase`${weekdayText(weekday)} at ${{ time: slotTime(session.slot) }}`;
  throw ruleRefusal('not_recurring', phrase`${session.type} is not on the schedule on ${when}`);
};

/**
 * The weekly bookings that a member asks for from one class, its own weekday first. One that they have keeps its id,
 * and with it its turn. One that absences stopped is `replaced`, and goes to the back.
 *
 * @param loaded The box's `upcoming` classes that belong to a series, its series `edits` in order, and `mine`,
 *   the member's weekly bookings in this box.
 */
export const startWeekly = ({ boxId, userId, session, weekdays }, { upcoming, edits, mine }, { now, newId }) => {
  const own = weeklyTimeOf(session.slot).weekday;
  const replaced = [];
  const startOn = (weekday) => {
    const first = classOn(weekday, session, upcoming);
    const wish = { weekday, periods: periodsFrom(first, edits) };
    const endsAlike = (weekly) => weekly.weekday === weekday && isSamePlace(lastPeriod(weekly), lastPeriod(wish));
    const held = mine.find((weekly) => isWeekOf(weekly, first)) ?? mine.find(endsAlike);
    if (held && !held.stoppedBy) return isWeekOf(held, first) ? held : { ...held, ...wish };
    if (held) replaced.push(held);
    const blank = { reachedThrough: null, endsOn: null, lapsesOn: null, refusals: [], told: [], stoppedBy: null };
    return { id: newId(), boxId, userId, createdAt: now, ...wish, ...blank };
  };

  const started = [...(weekdays ?? [own])].sort((a, b) => (b === own) - (a === own)).map(startOn);
  const running = [...mine.filter(({ stoppedBy }) => !stoppedBy), ...started];
  checkQuota('weeklyBookings', new Set(idsOf(running)).size);
  return { started, replaced };
};
