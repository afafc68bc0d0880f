import { MAX_STARS } from '../afterClass.js';
import { tallyOf } from '../booking/seats.js';
import { withBandsOf } from '../divisions.js';
import { sumOf } from '../lists.js';
import { rounded } from '../progress/units.js';
import { bandOf, BANDS, bandUnitOf, scoreValue } from '../scores.js';
import { SCORE_TYPES, SCORE_UNITS } from '../scoreTypes.js';
import { addDays, dateIn, daysBetween, includesDay } from '../time.js';

export const PERIOD_WEEKS = [4, 12];
export const RECENT_WEEKS = 4;
export const ATHLETE_WEEKS = 12;
const AWAY_DAYS = 14;

/** A whole percentage, or null of nothing. */
export const percentOf = (part, whole) => (whole > 0 ? Math.round((100 * part) / whole) : null);

/** The mean of the scores that have a value, as a score; null with none. */
export const averageScore = (scores, workout) => {
  const finishers = scores.filter((score) => scoreValue(score, workout) !== null);
  if (finishers.length === 0) return null;
  const mean = (valueOf, decimals) => rounded(sumOf(finishers, valueOf) / finishers.length, decimals);
  const { scoreType } = workout;
  const unit = bandUnitOf(workout);
  if (unit === 'rounds')
    return { scoreType, rounds: mean(({ rounds }) => rounds, 1), reps: mean(({ reps }) => reps, 0) };
  // Times in whole seconds have no tenths to average.
  const isWhole = finishers.every(({ scoreSec }) => Number.isInteger(scoreSec));
  const value = mean((score) => scoreValue(score, workout), isWhole ? 0 : Math.min(SCORE_UNITS[unit].decimals, 1));
  return { scoreType, ...SCORE_TYPES[scoreType].figuresAt(value, workout) };
};

/** A class in figures, from its roster. As on the board, a result counts while its athlete is checked in. */
export const classFigures = (rows, workout) => {
  const tally = tallyOf(rows);
  const expected = tally.booked + tally.checked_in + tally.absent;
  const scored = rows.filter(({ status, result }) => workout && status === 'checked_in' && result);
  const scores = scored.map(({ result }) => result);
  const averageOf = (rx) =>
    averageScore(
      scores.filter((score) => score.rx === rx),
      workout,
    );
  const countIn = (band) =>
    scored.filter(({ result, division }) => bandOf(result, withBandsOf(workout, division)) === band).length;
  return {
    tally,
    expected,
    attendance: percentOf(tally.checked_in, expected),
    resultCount: scores.length,
    cappedCount: scores.filter(({ capped }) => capped).length,
    averages: { rx: averageOf(true), scaled: averageOf(false) },
    bands: workout?.bands || workout?.divisionBands ? BANDS.map((band) => ({ band, count: countIn(band) })) : null,
  };
};

/** Runs of seven days, oldest first, the last of which ends today: no week is a stub. */
export const weeksUpTo = (today, count) =>
  Array.from({ length: count }, (_, index) => {
    const to = addDays(today, 7 * (index + 1 - count));
    return { from: addDays(to, -6), to };
  });

/**
 * A period in figures. `groups` are sums over finished classes ({classes, capacity, taken, expected, checkIns}): once
 * by `week`, an index of `weeks`, and once by `weekday` and `hour`.
 */
export const periodFigures = (weeks, groups) => {
  const figuresOf = (some) => {
    const total = (name) => sumOf(some, (group) => group[name]);
    return {
      classes: total('classes'),
      checkIns: total('checkIns'),
      attendance: percentOf(total('checkIns'), total('expected')),
      fill: percentOf(total('taken'), total('capacity')),
    };
  };
  const slots = groups.filter(({ week }) => week === null);
  return {
    ...figuresOf(slots),
    weeks: weeks.map((dates, index) => ({ ...dates, ...figuresOf(groups.filter(({ week }) => week === index)) })),
    slots: slots.map((slot) => ({ weekday: slot.weekday, hour: slot.hour, ...figuresOf([slot]) })),
  };
};

/** `ratings` are {stars}, each standing for `count` reviews or one. `spread` counts them from one star up. */
export const ratingOf = (ratings) => {
  const countOf = (some) => sumOf(some, ({ count = 1 }) => count);
  const total = countOf(ratings);
  const starTotal = sumOf(ratings, ({ stars, count = 1 }) => stars * count);
  return {
    count: total,
    average: total > 0 ? Math.round((10 * starTotal) / total) / 10 : null,
    spread: Array.from({ length: MAX_STARS }, (_, index) =>
      countOf(ratings.filter(({ stars }) => stars === index + 1)),
    ),
  };
};

/** One athlete over `weeks`, from their `visits` ({date, attended}): each class where they were expected. */
export const athleteFigures = (weeks, visits) => {
  const dates = visits.filter(({ attended }) => attended).map(({ date }) => date);
  return {
    checkIns: dates.length,
    missed: visits.length - dates.length,
    attendance: percentOf(dates.length, visits.length),
    weeks: weeks.map(({ from, to }) => ({
      from,
      to,
      checkIns: dates.filter((date) => includesDay({ from, to }, date)).length,
    })),
  };
};

/** A member who has not come for two weeks, and is not paused. One who never came counts from the day they joined. */
export const isAway = ({ role, lastVisit, joinedAt, pausedUntil }, today, timeZone) =>
  role === 'member' && !pausedUntil && daysBetween(lastVisit ?? dateIn(joinedAt, timeZone), today) >= AWAY_DAYS;
