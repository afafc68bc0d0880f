import { seatsInUse, tallyOf, usesSeat } from '../booking/seats.js';
import { compareNames } from '../lists.js';
import { ruleRefusal } from '../refusal.js';
import { SCORE_FIELDS } from '../scores.js';

// A row is a booking with its `athlete`, `classesLeft` and posted `results`, by workout id.

/** Where a tap moves a row. */
export const NEXT_STATUS = { booked: 'checked_in', checked_in: 'absent', absent: 'booked', waitlisted: 'booked' };

/** A walk-in has no booking until it syncs, and a former member has nothing else. */
export const rowKey = (row) => row.userId ?? row.id;

/** Whether a move needs a seat that the class does not have. A walk-in has no `from`. */
export const needsSpot = (rows, capacity, { from, status }) =>
  usesSeat(status) && !usesSeat(from) && seatsInUse({ tally: tallyOf(rows) }) >= capacity;

// A coach's score leaves the athlete's note as it is.
const withResult = (results, { workoutId, result }) => ({
  ...results,
  [workoutId]: result && { note: results[workoutId]?.note, ...result },
});

const changed = (row, { status = row.status, ...change }) => {
  const results = change.result === undefined ? row.results : withResult(row.results, change);
  const used = (status === 'checked_in') - (row.status === 'checked_in');
  return { ...row, status, results, classesLeft: row.classesLeft == null ? null : Math.max(0, row.classesLeft - used) };
};

/** The roster as it will be once `changes` ({athlete, status?, workoutId?, result?, isWalkIn?}) are through. */
export const withChanges = (rows, changes) => {
  const byKey = new Map(rows.map((row) => [rowKey(row), row]));
  for (const change of changes) {
    const { athlete, isWalkIn } = change;
    const listed = byKey.get(athlete.id);
    const isNew = isWalkIn && (!listed || listed.status === 'cancelled');
    const row = isNew ? { id: null, userId: athlete.id, athlete, isWalkIn, results: {} } : listed;
    if (row) byKey.set(athlete.id, changed(row, change));
  }
  let waiting = 0;
  return [...byKey.values()].map((row) => ({ ...row, waitPos: row.status === 'waitlisted' ? (waiting += 1) : null }));
};

/** A row's results as { workout, result }, in the order of its class's `parts`. */
export const resultsOf = (row, { parts }) =>
  parts.flatMap((workout) => (row.results?.[workout.id] ? { workout, result: row.results[workout.id] } : []));

const inReadingOrder = (one, other) =>
  (one.waitPos ?? 0) - (other.waitPos ?? 0) ||
  !one.athlete - !other.athlete ||
  compareNames(one.athlete?.name ?? '', other.athlete?.name ?? '');

/**
 * `rows` in the places that they have among those already `shown`, so that none moves under a finger: someone who has
 * gone stays as cancelled, and newcomers go last. With nothing shown, that is by name and then the waitlist.
 */
export const keepPlaces = (shown, rows) => {
  const unplaced = new Map(rows.map((row) => [rowKey(row), row]));
  const placed = shown.map((before) => {
    const row = unplaced.get(rowKey(before));
    unplaced.delete(rowKey(before));
    return row ?? { ...before, status: 'cancelled', waitPos: null };
  });
  return [...placed, ...[...unplaced.values()].sort(inReadingOrder)];
};

const PLAIN_FIGURES = SCORE_FIELDS.filter((field) => field !== 'scoreType' && field !== 'sets');

const figuresKey = (score) =>
  JSON.stringify([
    PLAIN_FIGURES.map((field) => score[field]),
    score.sets?.map(({ reps, load, unit, failed }) => [reps, load, unit, failed]),
  ]);

/** Whether two scores for one workout have the same figures, in every set. Their notes do not count. */
export const isSameScore = (one, other) => Boolean(one && other) && figuresKey(one) === figuresKey(other);

/** A coach replaces only the result that they have seen, which is `from`. */
export const replaceRefusal = ({ logged, from, score, athleteName }) =>
  logged && !isSameScore(logged, from) && !isSameScore(logged, score)
    ? ruleRefusal('result_conflict', `${athleteName} has a different result by now. Check it, then post again`)
    : undefined;

/** The same goes for deleting one, if the caller says what they saw. `athleteName` is absent for their own. */
export const removalRefusal = ({ logged, from, athleteName }) => {
  if (!logged || !from || isSameScore(logged, from)) return undefined;
  const holder = athleteName ? `${athleteName} has` : 'You have';
  return ruleRefusal('result_conflict', `${holder} a different result by now, so it was kept`);
};
