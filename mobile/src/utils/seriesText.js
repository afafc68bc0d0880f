import { shortWeekdayName, weekdayName } from '@kettlehour/rules/formats';
import { groupBy } from '@kettlehour/rules/lists';
import { slotDate, slotTime } from '@kettlehour/rules/series/slots';
import i18n from '../i18n';

const say = (key, values) => i18n.t(`admin.series.${key}`, values);

export const listOf = (words) =>
  words.length === 1 ? words[0] : say('list', { most: words.slice(0, -1).join(', '), last: words[words.length - 1] });

const formatWeekdays = (weekdays) => {
  const [first, last] = [weekdays[0], weekdays[weekdays.length - 1]];
  if (first === last) return say('weekday', { weekday: weekdayName(first) });
  const names = weekdays.map(shortWeekdayName);
  const isRange = names.length > 2 && last - first === names.length - 1;
  return isRange ? say('range', { first: names[0], last: names[names.length - 1] }) : listOf(names);
};

/** "Tuesdays at 18:00", or "Mon–Fri at 07:00 and 18:00". */
export const formatWeekly = ({ weekdays, times }, formats) =>
  say('at', { days: formatWeekdays(weekdays), times: listOf(times.map(formats.time)) });

/** A line of an impact as `when`, its `outcome` and, for more than one day, its `dates`. */
export const describeLine = (line, fields, today, formats) => {
  const { action, times, from, until, except, newDate, newTime } = line;
  const dayOf = (date) => (date.slice(0, 4) === today.slice(0, 4) ? formats.shortDay(date) : formats.date(date));
  const dayAt = (date, dayTimes) => say('at', { days: dayOf(date), times: listOf(dayTimes.map(formats.time)) });
  const outcome = say(`outcomes.${action}`, {
    to: newDate ? dayAt(newDate, [newTime]) : newTime && formats.time(newTime),
    fields: action === 'change' && listOf(fields.map((field) => say(`fields.${field}`))),
  });
  if (from === until) return { when: dayAt(from, times), outcome };

  const span = until ? say('between', { from: dayOf(from), until: dayOf(until) }) : say('from', { from: dayOf(from) });
  const gaps = [...groupBy(except, slotDate)].map(([date, slots]) =>
    slots.length === times.length ? dayOf(date) : dayAt(date, slots.map(slotTime)),
  );
  const dates = gaps.length > 0 ? say('except', { span, gaps: gaps.join('; ') }) : span;
  return { when: formatWeekly(line, formats), outcome, dates };
};
