import { compareText } from '../lists.js';
import { matchesMovement } from '../progress/movements.js';
import { notedScoreFrom } from '../scores.js';
import { hasWords, searchable, searchStems } from '../search.js';
import { fieldsFromWorkout } from './matching.js';

/** By date, and within a day by the order of saving. */
export const oldestFirst = (one, other) => compareText(one.date, other.date) || one.arrival - other.arrival;

export const newestFirst = (one, other) => oldestFirst(other, one);

/** The entry of a `score` in a class. `date` is the box's. */
export const classEntry = ({ boxId, sessionId, date, workout, score }, movements) => ({
  source: 'class',
  boxId,
  sessionId,
  workoutId: workout.id,
  date,
  ...fieldsFromWorkout(workout, movements),
  ...notedScoreFrom(score),
});

/** Null for a timer session with no result, and for one of a class, whose result has the entry. */
export const soloEntry = ({ id, sessionId, date, title, result }, movements) =>
  result && !sessionId
    ? {
        source: 'solo',
        originId: id,
        date,
        ...fieldsFromWorkout({ title, scoreType: result.scoreType }, movements),
        ...notedScoreFrom(result),
      }
    : null;

// Spelling a text for search is slow, and each letter typed searches the same entries again.
const spelt = new WeakMap();

const wordsOf = (entry) => {
  if (!spelt.has(entry)) spelt.set(entry, searchable([entry.title, entry.scoreText, entry.note].join('/')));
  return spelt.get(entry);
};

/**
 * Gives a test of whether an entry has the words of `query` in its movement, title or note. It fails for a typed entry
 * whose movement is gone.
 */
export const entrySearch = (query, movements) => {
  const words = searchStems(query);
  const spell = (movement) =>
    words.length > 0 && (matchesMovement(movement, query) ? words.join('/') : searchable(movement.name));
  const names = new Map(movements.map((movement) => [movement.id, spell(movement)]));
  return (entry) =>
    (!entry.kind || names.has(entry.movementId)) &&
    (words.length === 0 || hasWords(`${names.get(entry.movementId) ?? ''}/${wordsOf(entry)}`, words));
};
