import { groupBy } from '@kettlehour/rules/lists';
import { daysBetween } from '@kettlehour/rules/time';
import { dateTicks, valueTicks } from './axes';

const INSET = 8;
const DATE_LABEL_ROOM = 52;
const DOT_ROOM = 14;
const COLUMN_WIDTH = 8;

/** Days from `start`. The entries of one day are spread across it, so that none hides another. */
const timesOf = (points, start) =>
  [...groupBy(points, ({ date }) => date)].flatMap(([date, day]) =>
    day.map((_, index) => daysBetween(start, date) + (index + 1) / (day.length + 1) - 0.5),
  );

/** Where there are more points than can be told apart, keeps both ends and each column's highest and lowest. */
const thinned = (spots, width) => {
  if (spots.length <= (2 * width) / COLUMN_WIDTH) return spots;
  const kept = new Set([spots[0], spots[spots.length - 1]]);
  for (const column of groupBy(spots, ({ x }) => Math.floor(x / COLUMN_WIDTH)).values()) {
    kept.add(column.reduce((top, spot) => (spot.y < top.y ? spot : top)));
    kept.add(column.reduce((bottom, spot) => (spot.y > bottom.y ? spot : bottom)));
  }
  return spots.filter((spot) => kept.has(spot));
};

/** Places `points` ({date, value}, oldest first, at least one) and both axes, in pixels from the top left. */
export const layOutTrend = ({ points, from, to, scale, width, height }, formats) => {
  const start = from ?? points[0].date;
  const end = to ?? points[points.length - 1].date;
  const times = timesOf(points, start);
  const earliest = Math.min(0, times[0]);
  const span = Math.max(daysBetween(start, end), times[times.length - 1]) - earliest;
  const xOf = (time) => (span === 0 ? width / 2 : INSET + ((time - earliest) / span) * (width - 2 * INSET));

  const values = points.map(({ value }) => value);
  const levels = valueTicks(values, scale);
  const [low, high] = [levels[0].value, levels[levels.length - 1].value];
  const yOf = (value) => ((high - value) / (high - low)) * height;

  const spots = points.map((point, index) => ({ point, x: xOf(times[index]), y: yOf(point.value) }));
  const dates = dateTicks(start, end, Math.max(2, Math.floor(width / DATE_LABEL_ROOM)), formats);
  return {
    spots: thinned(spots, width),
    showDots: points.length <= width / DOT_ROOM,
    levels: levels.map((level) => ({ ...level, y: yOf(level.value) })),
    dates: dates.map((tick) => ({ ...tick, x: xOf(daysBetween(start, tick.date)) })),
  };
};

/** The spot under a finger. Height only decides between spots that stand almost above each other. */
export const nearestSpot = (spots, x, y) => {
  const distance = (spot) => Math.abs(spot.x - x) + Math.abs(spot.y - y) / 10;
  return spots.reduce((nearest, spot) => (distance(spot) < distance(nearest) ? spot : nearest));
};
