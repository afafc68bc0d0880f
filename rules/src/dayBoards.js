import { isInDivision } from './divisions.js';
import { boardFor, summaryFor, visibleTo } from './leaderboard.js';
import { compareScores, isScored } from './scores.js';

// A `day` has its `classes` in order of start, their `workouts`, and their `results` as a class's board takes them.
// A `filter` may name a `division` and a class, as `sessionId`.
// Hidden results are left out before anything is counted or offered, so that no card and no filter gives one away.

/** Each athlete's better result, or their earlier of two equal ones. The order of entry is kept. */
const bestOfEach = (results) => {
  const bests = new Map();
  for (const result of results) {
    const best = bests.get(result.userId);
    if (!best || compareScores(result, best) < 0) bests.set(result.userId, result);
  }
  return results.filter((result) => bests.get(result.userId) === result);
};

const rankedIn = (results, { division, sessionId }) =>
  bestOfEach(results.filter((row) => isInDivision(row, division) && (!sessionId || row.sessionId === sessionId)));

const inBrief = ({ id, type, start, durationMin }) => ({ id, type, start, durationMin });

const classesWith = (workout, classes, { sessionId }) =>
  classes.filter(({ id, workoutIds }) => workoutIds.includes(workout.id) && (!sessionId || id === sessionId));

const scoredAmong = (classes, results) => {
  const scoredIds = new Set(results.map(({ sessionId }) => sessionId));
  return classes.filter(({ id }) => scoredIds.has(id)).map(inBrief);
};

/** The scored ones: main workouts first, each in the order of its first class. */
const workoutsInOrder = ({ classes, workouts }) => {
  const ids = [...classes.map(({ workoutId }) => workoutId), ...classes.flatMap(({ workoutIds }) => workoutIds)];
  return workouts.filter(isScored).sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id));
};

/** The whole day's board of `filter.workoutId`, or else of its first workout, with the `scoredClasses` to filter by. */
export const dayBoardFor = (viewerId, day, filter) => {
  const workout = workoutsInOrder(day).find(({ id }) => id === (filter.workoutId ?? id));
  const results = visibleTo(viewerId, day.results).filter(({ workoutId }) => workoutId === workout?.id);
  return {
    ...boardFor(viewerId, rankedIn(results, filter), workout),
    workout: workout ?? null,
    scoredClasses: scoredAmong(day.classes, results),
  };
};

/** Each of the day's boards in brief, but for those that are empty to this viewer. */
export const dayBoardsFor = (viewerId, day, filter) => {
  const results = visibleTo(viewerId, day.results);
  const summarise = (workout) => {
    const own = results.filter(({ workoutId }) => workoutId === workout.id);
    const classes = classesWith(workout, day.classes, filter).map(inBrief);
    return { workout, classes, ...summaryFor(viewerId, rankedIn(own, filter), workout) };
  };
  return {
    items: workoutsInOrder(day)
      .map(summarise)
      .filter(({ resultCount }) => resultCount > 0),
    scoredClasses: scoredAmong(day.classes, results),
  };
};
