import { usesSeat } from './booking/seats.js';
import { checkInOpensAt, hasEnded } from './classTimes.js';
import { ruleRefusal } from './refusal.js';
import { epochMs } from './time.js';

export const MAX_STARS = 5;

// Who may log a result or write a review. `status` is that of their booking; each gives the refusal, or nothing.

export const partRefusal = (session, workoutId) =>
  workoutId && !session.workoutIds.includes(workoutId)
    ? ruleRefusal('workout_changed', 'This class has a different workout by now. Check the score, then save again')
    : undefined;

/** `athleteName` is given when staff enter it for someone else, and `workoutId` is the one that was scored. */
export const resultRefusal = ({ session, status, now, athleteName, workoutId }) => {
  if (!session.workoutId) return ruleRefusal('no_workout', 'This class has no workout to score yet');
  const stale = partRefusal(session, workoutId);
  if (stale) return stale;
  if (session.workout?.scoreType === 'none')
    return ruleRefusal('not_scored', `${session.workout.title} takes no score`);
  if (!usesSeat(status)) {
    const who = athleteName ? `${athleteName} is` : 'You are';
    return ruleRefusal('no_seat', `${who} ${status === 'absent' ? 'marked absent from' : 'not booked in'} this class`);
  }
  if (epochMs(now) < checkInOpensAt(session)) {
    return ruleRefusal('results_not_open', 'Results can be logged once check-in opens');
  }
  return undefined;
};

export const reviewRefusal = ({ session, status, now, isCoach }) => {
  if (isCoach) return ruleRefusal('own_class', 'You cannot review a class that you coached');
  if (!usesSeat(status)) return ruleRefusal('no_seat', 'Only those who were in this class can review it');
  if (!hasEnded(session, now)) return ruleRefusal('class_not_over', 'You can review this class once it has ended');
  return undefined;
};
