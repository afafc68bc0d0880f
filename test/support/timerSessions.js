import { randomUUID } from 'node:crypto';
import { timeScore } from './scores.js';

/** The body of a saved AMRAP 12, with any fields replaced. */
export const timerSession = (fields) => ({
  mode: 'amrap',
  config: { leadIn: 10, work: 0, rest: 0, rounds: 0, cap: 720 },
  at: '2027-03-01T04:00:00.000Z',
  date: '2027-03-01',
  elapsedSec: 720,
  roundsDone: 3,
  repsDone: 0,
  roundReps: [],
  splits: [200, 230, 250],
  splitSteps: [],
  title: null,
  sessionId: null,
  workoutId: null,
  result: null,
  ...fields,
});

/** A For Time workout that was finished Rx in `scoreSec` on `date`. */
export const timedSession = (title, scoreSec, date) =>
  timerSession({
    mode: 'for_time',
    config: { leadIn: 10, work: 0, rest: 0, rounds: 0, cap: null },
    at: `${date}T04:00:00.000Z`,
    date,
    elapsedSec: scoreSec,
    roundsDone: 0,
    splits: [],
    title,
    result: timeScore(scoreSec),
  });

export const saveSession = (person, session) => person.put(`/timer-sessions/${randomUUID()}`, session);
