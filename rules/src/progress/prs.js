import { groupBy } from '../lists.js';
import { dateIn, daysBetween } from '../time.js';
import { inDateOrder } from './logs.js';
import { changeIn, magnitudeOf } from './units.js';

/** The units that each kind of entry takes. */
export const KIND_UNITS = { '1rm': ['kg', 'lb'], max_weight: ['kg', 'lb'], max_reps: ['reps'], time: ['s'] };

export const PR_KINDS = Object.keys(KIND_UNITS);

export const unitFor = (kind, weightUnit) => (KIND_UNITS[kind].includes(weightUnit) ? weightUnit : KIND_UNITS[kind][0]);

const SCORING_DAYS = 7;

/** 1 where more is better, and -1 where less is. */
export const directionOf = (kind) => (kind === 'time' ? -1 : 1);

/** Higher for the better of two entries of one kind. */
export const sortValueOf = (entry) => directionOf(entry.kind) * magnitudeOf(entry);

const marginOver = (earlier, entry) => directionOf(entry.kind) * changeIn(earlier, entry, entry.unit);

/**
 * The log of one movement and kind, oldest first. A PR has `beaten`, the best entry before it.
 * Typing back a converted best (220.5 lb for 100 kg) is a tie, although it is a few grams more.
 */
export const markPrs = (log) => {
  let top;
  return inDateOrder(log).map((entry) => {
    const earlier = top;
    if (!top || sortValueOf(entry) > sortValueOf(top)) top = entry;
    return earlier && top === entry && marginOver(earlier, entry) > 0 ? { ...entry, beaten: earlier } : entry;
  });
};

/** The latest PR of a marked log, or its baseline. */
export const bestOf = (marked) => marked.reduce((best, entry) => (entry.beaten ? entry : best), marked[0]);

/**
 * The PRs in one person's log that earn points and a feed card: the best of each movement, kind and day among those
 * logged within a week of their date. `margin` is that whole day's gain, in the entry's unit.
 */
export const scoringPrs = (log, timeZone) => {
  const isTimely = ({ date, loggedAt }) => Math.abs(daysBetween(date, dateIn(loggedAt, timeZone))) <= SCORING_DAYS;
  return [...groupBy(log, ({ movementId, kind }) => `${movementId} ${kind}`).values()].flatMap((entries) => {
    const prs = markPrs(entries).filter((entry) => entry.beaten && isTimely(entry));
    return [...groupBy(prs, ({ date }) => date).values()].map((day) => {
      const best = day[day.length - 1];
      return { ...best, margin: Math.max(...day.map(({ beaten }) => marginOver(beaten, best))) };
    });
  });
};

const SMALLEST_STEP = { kg: 0.5, lb: 1 };

/** A share of a one-rep max, to the nearest half kilogram or whole pound. */
export const percentOf = ({ value, unit }, percent) =>
  Math.round((value * percent) / 100 / SMALLEST_STEP[unit]) * SMALLEST_STEP[unit];
