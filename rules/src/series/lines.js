import { compareText, groupBy } from '../lists.js';
import { addDays, DAY_MS, weekdayOf } from '../time.js';
import { slotDate, weeklyKey, weeklyTimeOf } from './slots.js';

// A run is { action, first, last, newDate?, newTime?, alone? }: one weekly time in every week from the local date and
// time `first` to `last`, which is null when there is no end. A class is a run of one, `alone` if it is off its slot.

const ACTIONS = ['delete', 'move', 'change', 'add'];

export const nextWeekday = (date, weekday) => addDays(date, (weekday - weekdayOf(date) + 7) % 7);

const groupsOf = (list, keyOf) => [...groupBy(list, keyOf).values()];

const weeksBetween = (first, last) => Math.floor((Date.parse(`${last}Z`) - Date.parse(`${first}Z`)) / (7 * DAY_MS));

const latestOf = (parts) => parts.reduce((latest, { last }) => (last && last > latest ? last : latest), '');

/** The runs of one weekly time, as one. */
const strandOf = (runs) => ({
  ...weeklyTimeOf(runs[0].first),
  first: runs[0].first,
  last: runs[runs.length - 1].last,
  runs,
});

const gapsIn = ({ weekday, time, runs }, from, until) => {
  const gaps = [];
  let date = nextWeekday(from, weekday);
  const skipThrough = (end) => {
    for (; date <= end; date = addDays(date, 7)) gaps.push(`${date}T${time}`);
  };
  for (const { first, last } of runs) {
    skipThrough(addDays(slotDate(first), -1));
    if (last) date = addDays(slotDate(last), 7);
  }
  if (until) skipThrough(until);
  return gaps;
};

const valuesOf = (strands, part) => [...new Set(strands.map((strand) => strand[part]))].sort();

const lineOf = (strands) => {
  const { action, newDate = null, newTime = null } = strands[0].runs[0];
  const from = slotDate(valuesOf(strands, 'first')[0]);
  const until = slotDate(latestOf(strands)) || null;
  const except = strands.flatMap((strand) => gapsIn(strand, from, until)).sort();
  const [weekdays, times] = [valuesOf(strands, 'weekday'), valuesOf(strands, 'time')];
  return { action, weekdays, times, from, until, except, newDate, newTime };
};

/** Strands share a line if they start within one week, end within one week, and their times have the same days. */
const linesOfKind = (runs) => {
  const strands = groupsOf(runs, ({ alone, first }) => (alone ? first : weeklyKey(weeklyTimeOf(first)))).map(strandOf);
  const weekly = strands.filter(({ first, last }) => first !== last);
  const latest = latestOf(weekly);
  const spanOf = ({ first, last }) =>
    first === last ? slotDate(first) : `${weeksBetween(weekly[0].first, first)} ${last && weeksBetween(last, latest)}`;
  return groupsOf(strands, spanOf).flatMap((inSpan) => {
    const byTime = groupsOf(inSpan, ({ time }) => time);
    return groupsOf(byTime, (atTime) => String(valuesOf(atTime, 'weekday'))).map((alike) => lineOf(alike.flat()));
  });
};

/** The same days and times as `runs`, no more and no fewer, in few enough lines to read. */
export const linesOf = (runs) => {
  const inOrder = [...runs].sort((one, other) => compareText(one.first, other.first));
  return groupsOf(inOrder, ({ action, newDate, newTime }) => `${action} ${newDate} ${newTime}`)
    .flatMap(linesOfKind)
    .sort((a, b) => ACTIONS.indexOf(a.action) - ACTIONS.indexOf(b.action) || compareText(a.from, b.from));
};
