import { LOADS } from '../../inputs/figures.js';
import { chunksOf, groupBy, runsOf } from '../../lists.js';
import { rounded } from '../../progress/units.js';
import { SCORE_UNITS } from '../../scoreTypes.js';
import { MAX_SET_REPS, MAX_SETS } from '../../sets.js';
import { formatTime } from '../../typed.js';
import { decimalIn, loadIn, secondsIn, unitIn } from './cells.js';

// Strong and Hevy have a row for each set. The sets of one exercise in one workout make an entry.

export const REST_TIMER = 'A rest timer is no set';

const FIGURES = { load: 'weight', reps: 'rep count', distance: 'distance', seconds: 'time' };

const figuresIn = (row) => ({
  load: loadIn(row.load).load,
  reps: decimalIn(row.reps),
  distance: decimalIn(row.distance),
  seconds: secondsIn(row.seconds),
});

const isRepCount = (reps = 0) => Number.isInteger(reps) && reps >= 0 && reps <= MAX_SET_REPS;

/** The row with its `set`, or with the `reason` why it has none. One that is only a note has neither. */
const readRow = (row, { headings, askUnit }) => {
  const set = figuresIn(row);
  const unread = isRepCount(set.reps) ? Object.keys(set).find((name) => row[name] && set[name] === undefined) : 'reps';
  if (unread) return { row, reason: `"${row[unread].slice(0, 40)}" is not a ${FIGURES[unread]}` };
  // Strong names rows that are no set in the phone's language, and sets by a figure or a letter.
  const isRest = !set.load && !set.reps && /\p{L}{2}/u.test(row.order ?? '');
  if (isRest || !Object.values(set).some(Boolean)) {
    return { row, reason: !row.note && (isRest ? REST_TIMER : 'This set is empty') };
  }
  if (set.load) set.unit = unitIn(row.load) ?? unitIn(row.unit ?? '') ?? unitIn(headings.load) ?? askUnit();
  set.length = row.distanceUnit || /(km|miles|meters)\W*$/i.exec(headings.distance)?.[1].toLowerCase();
  return { row, set };
};

// A carry or a weighted hold has a weight and no reps, and is not a missed lift.
const isLifted = ({ load, unit, reps, distance, seconds }) =>
  load > 0 && LOADS[unit].safeParse(load).success && (reps > 0 || !(distance || seconds));

const setText = ({ load, unit, reps, distance, length, seconds }) =>
  [
    reps && SCORE_UNITS.reps.text(reps),
    distance && (length ? `${rounded(distance, 2)} ${length}` : `distance ${rounded(distance, 2)}`),
    seconds && (reps || distance ? 'in ' : '') + formatTime(seconds),
    load && `at ${rounded(load, 2)} ${unit}`,
  ]
    .filter(Boolean)
    .join(' ');

const setsText = (sets) =>
  runsOf(sets.map(setText), (text) => text)
    .map((run) => (run.length > 1 ? `${run.length} × ${run[0]}` : run[0]))
    .join(', ');

/** With no weight, the best set is the score. */
const bestOf = (sets) => {
  const most = (figure) => Math.max(...sets.map((set) => set[figure] ?? 0));
  if (sets.some(({ load, distance }) => load || distance)) return undefined;
  return most('reps') > 0
    ? { scoreType: 'reps', reps: most('reps') }
    : { scoreType: 'hold', scoreSec: most('seconds') };
};

const draftOf = (read, workoutNotes) => {
  const rows = read.map(({ row }) => row);
  const sets = read.flatMap(({ set }) => set ?? []);
  const lifted = sets.filter(isLifted);
  return {
    lines: rows.map(({ line }) => line),
    date: rows[0].date,
    title: rows[0].exercise,
    figures: lifted.length > 0 ? { scoreType: 'load', sets: lifted } : bestOf(sets),
    isOneSet: true,
    scoreText: setsText(sets.filter((set) => !lifted.includes(set))),
    rx: true,
    note: [...new Set([...rows.map(({ note }) => note), ...workoutNotes])].filter(Boolean).join('\n'),
  };
};

/** A workout's own note goes with its first exercise. */
const draftsOf = (workout) => {
  const notes = workout.map(({ row }) => row.workoutNote);
  return [...groupBy(workout, ({ row }) => row.exercise.toLowerCase()).values()]
    .flatMap((exercise) => chunksOf(exercise, MAX_SETS))
    .map((exercise, index) => draftOf(exercise, index === 0 ? notes : []));
};

const readSetRows = (rows, file) => {
  const read = rows.map((row) => readRow(row, file));
  const kept = read.filter(({ reason }) => !reason);
  const workouts = groupBy(kept, ({ row }) => `${row.date} ${row.workout}`.toLowerCase());
  return [
    ...[...workouts.values()].flatMap(draftsOf),
    ...read.flatMap(({ row, reason }) => (reason ? { lines: [row.line], reason } : [])),
  ];
};

export const SET_ROWS = { rowsAtATime: 1000, read: readSetRows };
