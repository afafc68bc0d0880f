import { z } from 'zod';
import { memoised } from '../../files/memoised.js';
import { headingKey } from '../../files/table.js';
import { readDuration } from '../../typed.js';
import { countIn, decimalIn, isRx, loadIn, secondsIn, unitIn } from './cells.js';

const setDetails = z.array(z.object({ load: z.unknown().optional(), success: z.unknown().optional() }));

const detailsIn = (text) => {
  try {
    return setDetails.parse(JSON.parse(text.toLowerCase()));
  } catch {
    return [];
  }
};

/** A title such as "5x3" holds the reps that were planned, which need not be those that were done. */
const setsOf = ({ details, raw, shown }, askUnit) => {
  const listed = detailsIn(details)
    .map(({ load, success }) => ({ load: decimalIn(String(load)), failed: success === false }))
    .filter(({ load }) => load > 0);
  const { load } = loadIn(raw || shown);
  const sets = listed.length === 0 && load > 0 ? [{ load }] : listed;
  return sets.map((set) => ({ ...set, unit: unitIn(shown) ?? askUnit() }));
};

/** The raw value has the reps in its thousandths. */
const roundsOf = ({ raw, shown }) => {
  const [, rounds, reps] = /^(\d+) ?\+ ?(\d+)$/.exec(shown) ?? [];
  const value = decimalIn(raw);
  return rounds ? { rounds, reps } : { rounds: Math.floor(value), reps: Math.round((value % 1) * 1000) };
};

const timeOf = ({ raw, shown }) => {
  const shownSec = readDuration(shown);
  return { scoreType: 'time', scoreSec: raw && countIn(raw) !== shownSec ? secondsIn(raw) : shownSec };
};

const SCORES = new Map([
  ['', timeOf],
  ['time', timeOf],
  ['load', (row, askUnit) => ({ scoreType: 'load', sets: setsOf(row, askUnit) })],
  ['reps', ({ raw }) => ({ scoreType: 'reps', reps: countIn(raw) })],
  ['roundsreps', (row) => ({ scoreType: 'rounds_reps', ...roundsOf(row) })],
  ['calories', ({ raw }) => ({ scoreType: 'calories', calories: countIn(raw) })],
  ['meters', ({ raw }) => ({ scoreType: 'distance', meters: countIn(raw) })],
]);

const MEASURES = ['meters', 'feet', 'inches', 'points'];

const typeKey = memoised(headingKey);

const draftOf = (row, askUnit) => {
  const { line, date, title, lift, note } = row;
  const type = typeKey(row.type);
  const shown = row.shown || (SCORES.has(type) || MEASURES.includes(type) ? row.raw : '');
  return {
    lines: [line],
    date,
    title: title || lift,
    name: lift || title,
    figures: SCORES.get(type)?.(row, askUnit),
    scoreText: MEASURES.includes(type) && /\d$/.test(shown) ? `${shown} ${type}` : shown,
    rx: isRx(row.rx),
    note,
  };
};

export const sugarwod = {
  app: 'SugarWOD',
  columns: {
    date: ['date'],
    title: ['title'],
    raw: ['bestresultraw'],
    shown: ['bestresultdisplay'],
    type: ['scoretype'],
    lift: ['barbelllift'],
    details: ['setdetails'],
    note: ['notes'],
    rx: ['rxorscaled'],
  },
  needs: ['date', 'title', 'raw', 'type'],
  dateOrder: 'mdy',
  read: (rows, { askUnit }) => rows.map((row) => draftOf(row, askUnit)),
};
