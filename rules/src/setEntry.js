import { liftedSet } from './inputs/figures.js';
import { rounded } from './progress/units.js';
import { topSetOf } from './sets.js';

// A lift that is being typed is { rows, top }: a row for each set, and the one that counts in their place, or null.
// A row is a set with its figures as text. One that `follows` takes the weight of the row before it.

const rowOf = ({ reps, load, unit, failed = false }, before) => ({
  reps: String(reps ?? ''),
  load: String(load ?? ''),
  unit,
  failed,
  follows: Boolean(before) && (load == null || (load === before.load && unit === before.unit)),
});

const hasLoad = ({ load }) => load.trim() !== '';

/** From the sets that were `logged`, or else the `planned` ones, each with its `unit` and perhaps a `load`. */
export const liftValues = (logged, planned) => {
  const isTopOnly = logged?.length === 1 && planned.length > 1;
  const sets = logged && !isTopOnly ? logged : planned;
  return { rows: sets.map((set, index) => rowOf(set, sets[index - 1])), top: isTopOnly ? rowOf(logged[0]) : null };
};

export const shownRows = ({ rows, top }) => (top ? [top] : rows);

/** A set with no weight was not done. */
export const typedSets = (lift) => shownRows(lift).filter(hasLoad);

/** A row's first mistake, as `{ path, message }`. */
export const problemIn = (row) => (hasLoad(row) ? liftedSet.safeParse(row).error?.issues[0] : undefined);

export const withChange = (lift, index, change) => {
  if (lift.top) return { ...lift, top: { ...lift.top, ...change } };
  const isLoad = 'load' in change;
  const rows = [...lift.rows];
  rows[index] = { ...rows[index], ...change, ...(isLoad && { follows: false }) };
  for (let next = index + 1; isLoad && rows[next]?.follows; next += 1)
    rows[next] = { ...rows[next], load: change.load };
  return { ...lift, rows };
};

export const withAddedSet = (lift) => ({
  ...lift,
  rows: [...lift.rows, { ...lift.rows[lift.rows.length - 1], failed: false, follows: true }],
});

/** The figures stay: whoever changes the unit is saying what they typed. */
export const withUnit = ({ rows, top }, unit) => ({
  rows: rows.map((row) => ({ ...row, unit })),
  top: top && { ...top, unit },
});

/** Starts from the best set typed so far, or else the last. */
export const withTopOnly = ({ rows, top }) => {
  const best = topSetOf(rows.flatMap((row) => liftedSet.safeParse(row).data ?? []));
  return { rows, top: top ?? (best ? rowOf(best) : rows[rows.length - 1]) };
};

/** A top set that is none of the rows takes the place of the last one with its reps. */
export const withEachSet = ({ rows, top }) => {
  const isTop = (row) => ['reps', 'load', 'failed'].every((field) => row[field] === top[field]);
  if (!top || !hasLoad(top) || rows.some(isTop)) return { rows, top: null };
  const replaced = rows.filter(({ reps }) => reps === top.reps).pop() ?? rows[rows.length - 1];
  return { rows: rows.map((row) => (row === replaced ? { ...top, follows: false } : row)), top: null };
};

const PLATE_STEPS = { kg: 2.5, lb: 5 };

/** For straight sets with no percentage: the weight of such a set in the `last` attempt, and the next two up. */
export const likelyLoads = (planned, last) => {
  const [{ reps }] = planned;
  const before =
    planned.every((set) => set.reps === reps && !set.percent) && topSetOf(last.filter((set) => set.reps === reps));
  if (!before) return [];
  const { load, unit } = before;
  return [0, 1, 2].map((steps) => ({ load: rounded(load + steps * PLATE_STEPS[unit], 2), unit }));
};
