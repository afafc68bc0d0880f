import { byName, compareText, sumOf } from '../lists.js';
import { badInput } from '../refusal.js';
import {
  addDays,
  addMonths,
  dateIn,
  datesFrom,
  daysBetween,
  epochMs,
  instantAt,
  MINUTE_MS,
  monthOf,
  monthRange,
  startOfDay,
  timeIn,
} from '../time.js';
import { anyIncludes } from './members.js';

const wholeMonth = (month, timeZone) => {
  const { from, to } = monthRange(month);
  return { from, to, starts: startOfDay(from, timeZone), ends: startOfDay(addDays(to, 1), timeZone) };
};

const minuteAfter = (instant) => new Date((Math.floor(epochMs(instant) / MINUTE_MS) + 1) * MINUTE_MS).toISOString();

/**
 * A month and the one before, each as the days `from` and `to` and the instants at which it `starts` and `ends`.
 * Beside a month that is not over, the one before stops at the same day and time.
 */
export const periodsOf = (month, now, timeZone) => {
  const today = dateIn(now, timeZone);
  if (month > monthOf(today)) throw badInput({ month: 'Choose a month that has begun' });
  const [current, previous] = [month, addMonths(month, -1)].map((each) => wholeMonth(each, timeZone));
  if (month < monthOf(today)) return [current, previous];

  const soFar = { ...current, to: today, ends: minuteAfter(now) };
  const to = monthOf(previous.from) + today.slice(7);
  if (to > previous.to) return [soFar, previous];
  return [soFar, { ...previous, to, ends: minuteAfter(instantAt(to, timeIn(now, timeZone), timeZone)) }];
};

const byClasses = (one, other) =>
  other.classes - one.classes || !one.coach - !other.coach || byName(one.coach, other.coach);

export const periodView = ({ from, to }, { members, sales, coaches, visits, closures }) => ({
  from,
  to,
  ...members,
  plansSold: sumOf(sales, ({ count }) => count),
  sales: [...sales].sort((one, other) => other.count - one.count || compareText(one.currency, other.currency)),
  visits,
  classes: sumOf(coaches, ({ classes }) => classes),
  coaches: [...coaches].sort(byClasses),
  closedDays: datesFrom(from, daysBetween(from, to) + 1).filter((date) => anyIncludes(closures, date)).length,
});

/** A grant that started earlier is carried over, and was sold then. */
export const grantSoldAt = ({ start }, now, timeZone) =>
  start < dateIn(now, timeZone) ? startOfDay(start, timeZone) : now;
