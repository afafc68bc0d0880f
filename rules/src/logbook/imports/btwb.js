import { isSameName } from '../../progress/movements.js';
import { readDuration } from '../../typed.js';
import { countIn, decimalIn, isRx, loadIn } from './cells.js';

const TIME = /^(?=\d)(?:(\d+) (?:hours?|hrs?) ?)?(?:(\d+) mins? ?)?(?:([\d.,]+) secs?)?$/;
const LOAD = /\d+(?:[.,]\d+)? ?(?:kgs?|lbs?)\b/g;
const DESCRIBED_SET = /^(\d+) ([^|\n]+) \| ([\d.,]+ ?(?:kgs?|lbs?))$/gim;
const MOST_TITLED_REPS = 50;

const timeOf = (head, result) => {
  const [spelt, hours = 0, minutes = 0, seconds = '0'] = TIME.exec(head) ?? [];
  const shown = spelt ? hours * 3600 + minutes * 60 + decimalIn(seconds) : head.includes(':') && readDuration(head);
  const exact = countIn(result) / 1000;
  return shown && { scoreType: 'time', scoreSec: Math.abs(exact - shown) < 1 ? exact : shown };
};

/** "15 pull-ups", or "pull-up" for one. A distance or a time is no count of reps. */
const repsIn = (part) => {
  if (/^[\d.,]+ (m|km|ft|yd|mi|secs?|mins?)\b/.test(part)) return NaN;
  return /^\d/.test(part) ? Number(part.split(' ')[0]) : 1;
};

/** The fraction in "7.25 rounds" is not a share of the reps, so such a result stays as words. */
const roundsOf = (head) => {
  const [first, ...parts] = head.split(' + ');
  const [, rounds] = /^(\d+) rounds?$/.exec(first) ?? [];
  return rounds && { scoreType: 'rounds_reps', rounds, reps: parts.reduce((sum, part) => sum + repsIn(part), 0) };
};

const COUNTS = [
  [/^([\d.,]+) reps?$/, 'reps', 'reps'],
  [/^([\d.,]+) cal(?:orie)?s?$/, 'calories', 'calories'],
  [/^([\d.,]+) m$/, 'distance', 'meters'],
];

const countOf = (head) => {
  const [pattern, scoreType, field] = COUNTS.find(([counted]) => counted.test(head)) ?? [];
  return pattern && { scoreType, [field]: countIn(pattern.exec(head)[1]) };
};

/** Each set's reps by "5-3-1", "4x6" or "3 Rep Max", where that accounts for exactly `count` sets. */
const titledReps = (title, count) => {
  const [, scheme = ''] = /[ :](\d+(?:[-x]\d+)+|\d+(?= ?(?:reps?|rm)\b|$))/i.exec(title) ?? [];
  const reps = scheme.split('-').flatMap((part) => {
    const [each, times = 1] = part.split(/x/i).map(Number).reverse();
    return Array(Math.min(times, count + 1)).fill(each);
  });
  return reps.length === count && reps.every((each) => each > 0 && each <= MOST_TITLED_REPS) ? reps : [];
};

/** The figure before the bar is the volume of all sets, and no lift. */
const liftOf = ({ title, description }, listed) => {
  const loads = listed.match(LOAD) ?? [];
  const described = [...description.matchAll(DESCRIBED_SET)].map(([, reps, name, load]) => ({ reps, name, load }));
  const titled = titledReps(title, loads.length);
  const isDescribed = loads.length === 0 || loads.length === described.length;
  const sets = isDescribed
    ? described.map(({ reps, load }, index) => ({ reps, ...loadIn(loads[index] ?? load) }))
    : loads.map((load, index) => ({ reps: titled[index], ...loadIn(load) }));
  const isOneLift = described.every(({ name }) => isSameName(name, described[0].name));
  return { figures: { scoreType: 'load', sets }, otherName: isOneLift ? described[0]?.name : undefined };
};

const scoreIn = (row) => {
  const [head, listed = ''] = row.shown.toLowerCase().split(/ ?\| ?/);
  if (/^[\d., ]+(kgs?|lbs?)$/.test(head)) return liftOf(row, listed);
  return { figures: timeOf(head, row.result) || roundsOf(head) || countOf(head) };
};

const draftOf = (row) => {
  const { line, date, title, shown, result, note } = row;
  return { lines: [line], date, title, ...scoreIn(row), scoreText: shown || result, rx: isRx(row.rx), note };
};

export const btwb = {
  app: 'btwb',
  columns: {
    date: ['date'],
    title: ['workout'],
    result: ['result'],
    shown: ['formattedresult'],
    rx: ['prescribed', 'performed'],
    note: ['notes'],
    description: ['description'],
  },
  needs: ['date', 'title', 'shown'],
  read: (rows) => rows.map(draftOf),
};
