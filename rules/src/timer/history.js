import { BENCHMARKS } from '../benchmarks.js';
import { compareText, sumOf } from '../lists.js';
import { compareScores } from '../scores.js';
import { configFor } from './modes.js';
import { scoreTypeOfSession, workKey, workoutKeyOf } from './sessions.js';

export const scoreOfSession = (session) => session.classResult ?? session.result;

export const newestFirst = (one, other) => compareText(other.at, one.at) || compareText(other.id, one.id);

/** Whether both are of one part of one class. What names no part is from a class that had only one. */
export const isSamePart = (one, other) =>
  Boolean(one.sessionId) &&
  one.sessionId === other.sessionId &&
  (!one.workoutId || !other.workoutId || one.workoutId === other.workoutId);

/** Beside a score that is no time, a run shorter than this was a false start. Beside a time, one of less than half. */
export const FALSE_START_SEC = 60;

/**
 * Which of one person's sessions in a class's part has its `score`: the one that it was saved from, or else the one nearest
 * to its time, or the longest. It may be none.
 */
export const sessionThatTimed = (sessions, { scoreSec }) => {
  const distanceOf = ({ elapsedSec }) => (scoreSec ? Math.abs(elapsedSec - scoreSec) : -elapsedSec);
  const isFalseStart = ({ result, elapsedSec }) => !result && elapsedSec < (scoreSec / 2 || FALSE_START_SEC);
  return sessions
    .filter((session) => !isFalseStart(session))
    .sort(
      (one, other) => !one.result - !other.result || distanceOf(one) - distanceOf(other) || newestFirst(one, other),
    )[0];
};

const betterFirst = (one, other) =>
  compareScores(scoreOfSession(one), scoreOfSession(other)) || newestFirst(other, one);

/** The best attempt and the runner-up at each workout that was scored more than once. A tie goes to the earlier. */
export const leadersOf = (sessions) => {
  const workouts = new Map();
  for (const session of sessions) {
    const score = scoreOfSession(session);
    if (!score || !session.workoutKey) continue;
    const key = `${score.scoreType}/${session.workoutKey}`;
    const [best, ...rest] = [...(workouts.get(key) ?? []), session].sort(betterFirst);
    // Two timers in one class share its result, and are one attempt.
    const second = rest.find(({ sessionId }) => !sessionId || sessionId !== best.sessionId);
    workouts.set(key, second ? [best, second] : [best]);
  }
  return [...workouts.values()].filter((leaders) => leaders.length > 1);
};

const NO_SCORES = { result: null, classResult: null };

/** A session's share of the totals, or its removal from them when `sign` is -1. */
const tallyOf = ({ mode, elapsedSec }, sign = 1) => ({ mode, sessions: sign, seconds: sign * elapsedSec });

/**
 * The history as it will be once the outbox is through, for one `mode` or all. `stored` is what the phone has loaded,
 * and `summary` covers the rest. `changes` are { session, action: add | edit | remove }, and `classScores` are
 * { sessionId, workoutId, score }, both in order.
 */
export const historyOf = ({ stored, summary, changes, classScores, mode }) => {
  const known = new Map([...summary.leaders, ...stored].map((session) => [session.id, session]));
  const listed = new Set(stored.map(({ id }) => id));
  const tallies = [...summary.totals];

  const sessionsIn = (part) => [...known.values()].filter((session) => isSamePart(session, part));
  const change = (sessions, fields) => sessions.forEach((session) => known.set(session.id, { ...session, ...fields }));

  for (const { session, action } of changes) {
    const before = known.get(session.id);
    if (action === 'remove') {
      if (known.delete(session.id)) tallies.push(tallyOf(session, -1));
      continue;
    }
    // A session whose reply was lost is both stored and waiting.
    if (action === 'add' && !before) tallies.push(tallyOf(session));
    const classResult = before && isSamePart(before, session) ? before.classResult : null;
    if (session.sessionId && session.result) change(sessionsIn(session), NO_SCORES);
    known.set(session.id, { ...session, classResult, workoutKey: workoutKeyOf(session) });
    listed.add(session.id);
  }

  const latestScores = new Map(classScores.map((each) => [`${each.sessionId}/${each.workoutId}`, each]));
  for (const { score, ...part } of latestScores.values()) {
    change(sessionsIn(part), score ? { classResult: null } : NO_SCORES);
    const timed = score && sessionThatTimed(sessionsIn(part), score);
    if (timed) change([timed], { classResult: score });
  }

  const isShown = (item) => !mode || item.mode === mode;
  const sessions = [...known.values()].filter(isShown);
  const sum = (key) => sumOf(tallies.filter(isShown), (tally) => tally[key]);

  return {
    sessions: sessions.filter(({ id }) => listed.has(id)).sort(newestFirst),
    bestIds: new Set(leadersOf(sessions).map(([best]) => best.id)),
    count: sum('sessions'),
    seconds: sum('seconds'),
  };
};

/** A session's timer, to run again with no class. */
export const timerOf = (session) => {
  const { mode, config, title } = session;
  return { mode, config: configFor(mode, { ...config, scoreType: scoreTypeOfSession(session) }), title };
};

/** A session keeps no text, so its timer takes that of the `saved` timer or the benchmark that it is named after. */
export const withText = (timer, saved) => {
  const isSource = ({ title, mode, format }) => title === timer.title && (mode ?? format) === timer.mode;
  return { ...timer, description: [...saved, ...BENCHMARKS].find(isSource)?.description };
};

/** The latest `count` different timers, whatever their lead-in. */
export const recentTimers = (sessions, count) => {
  const timers = new Map();
  for (const session of sessions) {
    if (timers.size === count) break;
    const timer = timerOf(session);
    const key = JSON.stringify([timer.mode, timer.title ?? [...workKey(timer), timer.config.cap]]);
    if (!timers.has(key)) timers.set(key, timer);
  }
  return [...timers.values()];
};
