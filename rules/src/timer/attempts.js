import { rounded } from '../progress/units.js';
import { bandUnitOf, scoreValue } from '../scores.js';
import { SCORE_TYPES, SCORE_UNITS } from '../scoreTypes.js';
import { topSetOf } from '../sets.js';
import { newestFirst, scoreOfSession } from './history.js';

/** The latest scored attempt at the session's workout before it. Two timers in one class are one attempt. */
export const lastAttemptBefore = (session, sessions) => {
  const scoreType = scoreOfSession(session)?.scoreType;
  const isAttempt = (other) =>
    other.workoutKey === session.workoutKey &&
    newestFirst(session, other) < 0 &&
    (!other.sessionId || other.sessionId !== session.sessionId) &&
    scoreOfSession(other) &&
    (!scoreType || scoreOfSession(other).scoreType === scoreType);
  return session.workoutKey ? sessions.filter(isAttempt).sort(newestFirst)[0] : undefined;
};

const gapBetween = (score, last) => {
  const { scoreType, sets } = score;
  if (scoreType === 'rounds_reps' || score.capped || last.capped) {
    const isInReps = score.rounds === last.rounds && score.capped === last.capped;
    return isInReps ? SCORE_UNITS.reps.text(Math.abs(score.reps - last.reps)) : null;
  }
  const workout = { scoreType, bandUnit: sets && topSetOf(sets)?.unit };
  const [value, before] = [score, last].map((each) => scoreValue(each, workout));
  const { text, decimals } = SCORE_UNITS[bandUnitOf(workout)];
  return value === null || before === null ? null : text(rounded(Math.abs(value - before), decimals));
};

/**
 * How a score stands to the `last` of its type: better, worse or level, with the `gap` in words where one figure tells
 * it. Null if only one of them was Rx.
 */
export const changeFrom = (last, score) => {
  if (score.rx !== last.rx) return null;
  const order = SCORE_TYPES[score.scoreType].compare(score, last);
  if (order === 0) return { outcome: 'level', gap: null };
  return { outcome: order < 0 ? 'better' : 'worse', gap: gapBetween(score, last) };
};
