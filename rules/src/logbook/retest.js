import { repKindOf } from '../progress/kinds.js';
import { bestOf, highestOf, loadAtPercent, markPrs } from '../progress/prs.js';
import { inPreferredUnit } from '../progress/units.js';
import { compareScores, isScoredBySets, isVoid } from '../scores.js';
import { marksOf, scoreOf } from './marks.js';

const bestsOf = (marked, kinds) =>
  kinds.flatMap((wanted) => bestOf(marked.filter(({ kind }) => kind === wanted)) ?? []);

// Sets of five alone say little about a single, and percentages of them would come out far too light.
const maxOf = (marked) => {
  const hasSetOf = (count) => marked.some(({ reps }) => reps === count);
  return highestOf(bestsOf(marked, [hasSetOf(1) && '1rm', hasSetOf(null) && 'max_weight']));
};

/**
 * What someone brings to a workout, from the `entries` of its movement or else of itself, oldest first.
 *
 * last   the latest entry from anywhere but this class
 * best   the best entry. An Rx lift's has its `mark`, at the reps of the workout's shortest set if there is one.
 * max    the mark that percentages are of, which this class's own result does not move
 * sets   the workout's, each with its `load` in `weightUnit`, or null
 */
export const historyFor = (workout, entries, { sessionId, weightUnit }) => {
  const others = entries.filter(
    (entry) => !sessionId || entry.sessionId !== sessionId || entry.workoutId !== workout.id,
  );
  const planned = workout.sets ?? [];
  const fewestReps = planned.length > 0 ? Math.min(...planned.map(({ reps }) => reps)) : 1;
  const kinds = { load: [repKindOf(fewestReps), '1rm', 'max_weight'], rounds_reps: ['max_reps'], reps: ['max_reps'] };

  const rxMarks = entries.flatMap(marksOf).filter(({ scaled }) => !scaled);
  const [mark] = bestsOf(markPrs(rxMarks), kinds[workout.scoreType] ?? []);
  const alike = entries.filter((entry) => scoreOf(entry)?.scoreType === workout.scoreType && !isVoid(scoreOf(entry)));
  const best = mark
    ? { ...entries.find(({ id }) => id === mark.id), ...(isScoredBySets(workout) && { mark }) }
    : alike.reduce((top, entry) => (compareScores(scoreOf(entry), scoreOf(top)) < 0 ? entry : top), alike[0]);

  const otherIds = new Set(others.map(({ id }) => id));
  const otherMarks = rxMarks.filter(({ id }) => otherIds.has(id));
  const max = planned.some(({ percent }) => percent) ? maxOf(markPrs(otherMarks)) : undefined;
  const loadAt = (percent) => (max && percent ? loadAtPercent(inPreferredUnit(max, weightUnit), percent) : null);
  const sets = planned.map((set) => ({ ...set, load: loadAt(set.percent), unit: weightUnit }));

  const last = others
    .filter((entry) => scoreOf(entry) && isScoredBySets(scoreOf(entry)) === isScoredBySets(workout))
    .pop();
  return { last, best, max, sets };
};
