import { groupBy } from '@kettlehour/rules/lists';
import { slotDate, slotTime } from '@kettlehour/rules/series/slots';
import moment from 'moment';
import i18n from '../i18n';
import { formatDate, formatShortDay } from './dateText';

const say = (key, values) => i18n.t(`admin.series.${key}`, values);

export const listOf = (words) =>
  words.length === 1 ? words[0] : say('list', { most: words.slice(0, -1).join(', '), last: words[words.length - 1] });

const formatWeekdays = (weekdays) => {
  const [first, last] = [weekdays[0], weekdays[weekdays.length - 1]];
  if (first === last) return say('weekday', { weekday: moment.weekdays(first % 7) });
  const names = weekdays.map((weekday) => moment.weekdaysShort(weekday % 7));
  const isRange = names.length > 2 && last - first === names.length - 1;
  return isRange ? say('range', { first: names[0], last: names[names.length - 1] }) : listOf(names);
};

/** "Tuesdays at 18:00", or "Mon–Fri at 07:00 and 18:00". */
export const formatWeekly = ({ weekdays, times }) =>
  say('at', { days: formatWeekdays(weekdays), times: listOf(times) });

/** A line of an impact as `when`, its `outcome` and, for more than one day, its `dates`. */
export const describeLine = (line, fields, today) => {
  const { action, times, from, until, except, newDate, newTime } = line;
  const dayOf = (date) => (date.slice(0, 4) === today.slice(0, 4) ? formatShortDay(date) : formatDate(date));
  const dayAt = (date, dayTimes) => say('at', { days: dayOf(date), times: listOf(dayTimes) });
  const outcome = say(`outcomes.${action}`, {
    to: newDate ? dayAt(newDate, [newTime]) : newTime,
    fields: action === 'change' && listOf(fields.map((field) => say(`fields.${field}`))),
  });
  if (from === until) return { when: dayAt(from, times), outcome };

  const span = until ? say('between', { from: dayOf(from), until: dayOf(until) }) : say('from', { from: dayOf(from) });
  const gaps = [...groupBy(except, slotDate)].map(([date, slots]) =>
    slots.length === times.length ? dayOf(date) : dayAt(date, slots.map(slotTime)),
  );
  const dates = gaps.length > 0 ? say('except', { span, gaps: gaps.join('; ') }) : span;
  return { when: formatWeekly(line), outcome, dates };
};
