import { formatShortMonth, formatYear } from '@kettlehour/rules/formats';
import { rounded } from '@kettlehour/rules/progress/units';
import { addDays, addMonths, daysBetween, monthOf } from '@kettlehour/rules/time';
import { formatDuration } from '@kettlehour/rules/typed';

const MOST_GAPS = 4;
const WHOLE_STEPS = [1, 10, 100, 1000, 10_000].flatMap((size) => [size, 2 * size, 5 * size]);
const CLOCK_STEPS = [1, 60, 3600].flatMap((size) => [1, 2, 5, 10, 15, 30].map((count) => count * size));

const SCALES = {
  decimal: { steps: [0.1, 0.2, 0.5, ...WHOLE_STEPS], format: String },
  whole: { steps: WHOLE_STEPS, format: String },
  // The whole range, on which a wobble of a few points looks like one.
  percent: { steps: [25], format: (value) => `${value}%`, ends: [0, 100] },
  seconds: { steps: CLOCK_STEPS, format: formatDuration },
};

const countTo = (count) => Array.from({ length: count }, (_, index) => index);

/** Round figures, lowest first, that enclose `values`. Equal values get room above and below. */
export const valueTicks = (values, scale) => {
  const { steps, format, ends = values } = SCALES[scale];
  const least = Math.min(...ends);
  const most = Math.max(...ends);
  const room = least === most ? Math.max(steps[0], most / 25) : 0;
  const boundsIn = (step) => [
    Math.floor(rounded(Math.max(0, least - room) / step, 6)),
    Math.ceil(rounded((most + room) / step, 6)),
  ];
  const step = steps.find((size) => boundsIn(size)[1] - boundsIn(size)[0] <= MOST_GAPS);
  const [low, high] = boundsIn(step);
  return countTo(high - low + 1)
    .map((index) => rounded((low + index) * step, 1))
    .map((value) => ({ value, label: format(value) }));
};

const monthNumber = (date) => date.slice(0, 4) * 12 + (date.slice(5, 7) - 1);

/** At most `most` days, months or years between two dates. January is named by its year. */
export const dateTicks = (from, to, most, formats) => {
  const days = daysBetween(from, to);
  const dayStep = [1, 2, 4, 7, 14, 21].find((step) => days / step < most);
  if (dayStep && days < 62) {
    return countTo(Math.floor(days / dayStep) + 1)
      .map((index) => addDays(from, index * dayStep))
      .map((date) => ({ date, label: formats.dayMonth(date) }));
  }
  const months = monthNumber(to) - monthNumber(from) + 1;
  const monthStep = [1, 2, 3, 4, 6, 12, 24, 60, 120, 240].find((step) => months / step <= most) ?? 1200;
  return countTo(months)
    .filter((index) => (monthNumber(from) + index) % monthStep === 0)
    .map((index) => `${addMonths(monthOf(from), index)}-01`)
    .filter((date) => date >= from)
    .map((date) => ({ date, label: date.endsWith('01-01') ? formatYear(date) : formatShortMonth(date) }));
};
