import { BENCHMARKS } from '@kettlehour/rules/benchmarks';
import { scoreFrom } from '@kettlehour/rules/scores';
import { addDays, dateIn, datesFrom, epochMs, instantAt, MINUTE_MS } from '@kettlehour/rules/time';
import { finish, startRun, tapRound } from '@kettlehour/rules/timer/engine';
import { configFor, MODES, timerForWorkout } from '@kettlehour/rules/timer/modes';
import { plannedSec } from '@kettlehour/rules/timer/plan';
import { sessionOf, timedSecOf } from '@kettlehour/rules/timer/sessions';
import { upsertSavedTimer } from '../../backend/database/queries/savedTimers.js';
import { WORKOUT } from '../../backend/database/queries/workouts.js';
import { storeTimerSession } from '../../backend/services/timerSessions.js';
import { NORTHSIDE } from './gym/boxes.js';
import { chance, demoId } from './gym/chance.js';
import { ALEX, DANA, JON, MAYA } from './gym/people.js';

const { timeZone } = NORTHSIDE;
const DAYS = 70;
const REPEAT_REST_SEC = 120;
const SHARE_OF_DAYS = new Map([
  [MAYA, 0.4],
  [DANA, 0.3],
  [ALEX, 0.15],
  [JON, 0.08],
]);

const solo = (mode, values, title = null) => ({ mode, config: configFor(mode, values), title });
const benchmark = (name) => timerForWorkout(BENCHMARKS.find(({ title }) => title === name));
const rx = (scoreType, figures) => scoreFrom({ scoreType, rx: true, ...figures });

// Each takes `between(low, high)`, which is how that day went.
const SOLO_WORK = [
  (between) => ({ ...solo('amrap'), result: rx('rounds_reps', { rounds: between(6, 9), reps: between(2, 20) }) }),
  (between) => ({ ...benchmark('Grace'), result: rx('time', { scoreSec: between(215, 290) }) }),
  (between) => ({ ...benchmark('Helen'), result: rx('time', { scoreSec: between(640, 760) }) }),
  (between) => ({ ...solo('tabata', {}, 'Tabata squats'), result: rx('reps', { reps: between(112, 140) }) }),
  () => solo('emom', { rounds: 12 }),
  () => solo('tabata'),
];

/** Rounds that slow a little as the athlete tires, and add up to `seconds`. */
const splitsOver = (seconds, count, id) => {
  const weights = Array.from({ length: count }, (_, round) => 1 + (0.3 * round) / count + 0.14 * chance(id, round));
  const sumTo = (end) => weights.slice(0, end).reduce((sum, weight) => sum + weight, 0);
  const clockAt = (round) => Math.round((seconds * sumTo(round)) / sumTo(count));
  return weights.map((_, round) => clockAt(round + 1) - clockAt(round));
};

const keep = (tx, session, score) => {
  const { id, mode, config, at } = session;
  const elapsedSec = score?.scoreSec ?? plannedSec(session);
  const isTapped = MODES[mode].counter === 'taps';
  const roundsDone = mode === 'amrap' ? (score.rounds ?? 0) : config.rounds;
  const splits = isTapped ? splitsOver(elapsedSec - (mode === 'amrap' ? 25 : 0), roundsDone, id) : [];
  return storeTimerSession(tx, { ...session, date: dateIn(at, timeZone), elapsedSec, roundsDone, splits });
};

const timeClasses = async (tx, since) => {
  const results = await tx.all`
    SELECT r.session_id, r.score_sec, r.rounds, c.starts_at, ${WORKOUT} AS workout
    FROM results r JOIN classes c ON c.id = r.session_id JOIN workouts w ON w.id = r.workout_id
    WHERE r.user_id = ${MAYA.id} AND NOT r.capped AND c.ends_at > ${since ?? '-infinity'} AND c.ends_at <= ${tx.now}
      AND r.workout_id = c.workout_id AND w.title = ANY(${BENCHMARKS.map(({ title }) => title)})
      AND NOT EXISTS (SELECT FROM timer_sessions t WHERE t.session_id = c.id AND t.user_id = r.user_id)`;
  for (const { sessionId, startsAt, workout, ...score } of results.filter(
    (row) => chance('timed', row.sessionId) < 0.5,
  )) {
    const id = demoId('timed', sessionId);
    const at = new Date(epochMs(startsAt) + 24 * MINUTE_MS).toISOString();
    await keep(tx, { ...timerForWorkout(workout), id, userId: MAYA.id, sessionId, at }, score);
  }
};

/** The days whose early afternoon has passed `since` the last run. */
const pastDates = (tx, since) =>
  datesFrom(addDays(dateIn(tx.now, timeZone), 1 - DAYS), DAYS).filter((date) => {
    const overBy = instantAt(date, '15:30', timeZone);
    return overBy <= tx.now && !(since && epochMs(overBy) <= epochMs(since));
  });

const trainAlone = async (tx, since) => {
  for (const [{ id: userId }, share] of SHARE_OF_DAYS) {
    for (const date of pastDates(tx, since)) {
      const id = demoId('timer', userId, date);
      const between = (low, high) => low + Math.floor(chance(id, low, high) * (high - low));
      if (chance(id) > share) continue;
      const work = SOLO_WORK[between(0, SOLO_WORK.length)](between);
      await keep(tx, { ...work, id, userId, at: instantAt(date, `14:${between(10, 60)}`, timeZone) }, work.result);
    }
  }
};

/** Every Thursday: three separately timed runs, tapped through the engine. */
const runRepeats = async (tx, since) => {
  const steps = [
    { kind: 'work', sec: null, name: 'Run 400 m' },
    { kind: 'rest', sec: REPEAT_REST_SEC },
  ];
  const timer = solo('intervals', { leadIn: 0, blocks: [{ rounds: 3, steps }] }, '400 m repeats');
  for (const date of pastDates(tx, since).filter((day) => new Date(day).getUTCDay() === 4)) {
    const id = demoId('repeats', date);
    let now = epochMs(instantAt(date, '13:10', timeZone));
    let run = startRun({ ...timer, id }, now);
    for (const seconds of splitsOver(285 + Math.floor(chance(id) * 30), 3, id)) {
      run = tapRound(run, now + seconds * 1000);
      now += (seconds + REPEAT_REST_SEC) * 1000;
    }
    const session = sessionOf(finish(run, now), date);
    await storeTimerSession(tx, { ...session, userId: MAYA.id, result: rx('time', { scoreSec: timedSecOf(session) }) });
  }
};

export const topUp = async ({ tx, since }) => {
  await timeClasses(tx, since);
  await runRepeats(tx, since);
  await trainAlone(tx, since);
};

export const seed = async ({ tx }) => {
  const timers = [
    { ...solo('intervals', { work: 30, rest: 90, rounds: 6 }, 'Bike sprints'), description: 'All out, then spin easy' },
    { ...solo('emom', { rounds: 12 }, 'Skill EMOM'), description: 'Odd: 30 double-unders\nEven: 5 strict pull-ups' },
  ];
  for (const timer of timers)
    await upsertSavedTimer(tx, { ...timer, id: demoId('saved', timer.title), userId: MAYA.id });
};
