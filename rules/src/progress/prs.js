import { marksOf } from '../logbook/marks.js';
import { groupBy } from '../lists.js';
import { SCORE_TYPES } from '../scoreTypes.js';
import { dateIn, daysBetween } from '../time.js';
import { KINDS } from './kinds.js';
import { inDateOrder } from './logs.js';
import { changeIn, magnitudeOf } from './units.js';

const SCORING_DAYS = 7;

/** 1 where more is better, and -1 where less is. */
export const directionOf = (kind) => (SCORE_TYPES[KINDS[kind].scoreType].lowerWins ? -1 : 1);

/** Higher for the better of two marks of one kind. */
export const sortValueOf = (mark) => directionOf(mark.kind) * magnitudeOf(mark);

const marginOver = (earlier, mark) => directionOf(mark.kind) * changeIn(earlier, mark, mark.unit);

/**
 * One movement's marks, oldest first. One that is above all Rx marks of its kind before it has `leads`, and `beaten`
 * is the best of those. Typing back a converted best (220.5 lb for 100 kg) leads by a few grams, and beats nothing.
 */
export const markPrs = (marks) => {
  const tops = {};
  return inDateOrder(marks).map((mark) => {
    const top = tops[mark.kind];
    if (mark.scaled || (top && sortValueOf(mark) <= sortValueOf(top))) return mark;
    tops[mark.kind] = mark;
    return { ...mark, leads: true, ...(top && marginOver(top, mark) > 0 && { beaten: top }) };
  });
};

export const highestOf = (marks) =>
  marks.reduce((top, mark) => (sortValueOf(mark) > sortValueOf(top) ? mark : top), marks[0]);

/** The latest PR among marked marks of one kind, or their baseline. With no Rx attempt, the best scaled one. */
export const bestOf = (marked) =>
  marked.filter(({ beaten }) => beaten).pop() ?? marked.find(({ leads }) => leads) ?? highestOf(marked);

// A typed 1RM is no max weight, so a counted set is judged by its rep count wherever there is one to beat.
const prMarksOf = (marked) => {
  const firstCounted = marked.find(({ kind, leads }) => kind === '1rm' && leads);
  return marked.filter(
    ({ id, kind, reps, beaten }) => beaten && (kind !== 'max_weight' || !reps || id === firstCounted.id),
  );
};

/** A lift can beat several bests. Its PR is the heaviest of them, at the most reps. */
const chiefOf = (prs) =>
  prs.reduce((chief, pr) =>
    (sortValueOf(pr) - sortValueOf(chief) || KINDS[pr.kind].reps - KINDS[chief.kind].reps) > 0 ? pr : chief,
  );

/** The PR of each entry that has one, oldest first, from one movement's marked marks. */
export const prsOf = (marked) => [...groupBy(prMarksOf(marked), ({ id }) => id).values()].map(chiefOf);

/**
 * The PRs among one person's entries that earn points and a feed card: one for each movement, score type and day,
 * among those logged within a week of their date. `margin` is that whole day's gain, in the PR's unit.
 */
export const scoringPrs = (entries, timeZone) => {
  const loggedAt = new Map(entries.map((entry) => [entry.id, entry.loggedAt]));
  const isTimely = ({ id, date }) =>
    loggedAt.get(id) && Math.abs(daysBetween(date, dateIn(loggedAt.get(id), timeZone))) <= SCORING_DAYS;
  const arrivals = new Map(entries.map(({ id, arrival }) => [id, arrival]));
  // A first attempt stays one when older entries that earn nothing are brought in after it.
  const wasFirst = (pr, marked) =>
    marked
      .slice(0, marked.indexOf(pr))
      .every(
        ({ id, kind, scaled }) =>
          kind !== pr.kind || scaled || (!loggedAt.get(id) && arrivals.get(id) > arrivals.get(pr.id)),
      );
  return [...groupBy(entries.flatMap(marksOf), ({ movementId }) => movementId).values()].flatMap((marks) => {
    const marked = markPrs(marks);
    const prs = prMarksOf(marked).filter((pr) => isTimely(pr) && !wasFirst(pr, marked));
    return [...groupBy(prs, ({ date, kind }) => `${date} ${KINDS[kind].scoreType}`).values()].map((day) => {
      const best = chiefOf(day);
      const gains = day.filter(({ kind }) => kind === best.kind).map(({ beaten }) => marginOver(beaten, best));
      return { ...best, margin: Math.max(...gains) };
    });
  });
};

/**
 * The few of one movement's marks that give the same bests and latest PR as all of them do, also once later marks
 * are added.
 */
export const leadingMarks = (marks) => {
  const marked = markPrs(marks);
  const latest = prsOf(marked).pop();
  const needed = [...groupBy(marked, ({ kind }) => kind).values()].flatMap((ofKind) => {
    const [best, leaders] = [bestOf(ofKind), ofKind.filter(({ leads }) => leads)];
    return [best, best.beaten, best.kind === '1rm' && leaders[0], leaders.pop()];
  });
  const keyOf = ({ id, kind }) => `${id} ${kind}`;
  const keys = new Set([...needed, latest, latest?.beaten].filter(Boolean).map(keyOf));
  return inDateOrder(marks.filter((mark) => keys.has(keyOf(mark))));
};

const SMALLEST_STEP = { kg: 0.5, lb: 1 };

/** A share of a one-rep max, to the nearest half kilogram or whole pound. */
export const loadAtPercent = ({ value, unit }, percent) =>
  Math.round((value * percent) / 100 / SMALLEST_STEP[unit]) * SMALLEST_STEP[unit];
