import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { timedSession, timerSession } from '../../test/support/timerSessions.js';
import { addDays } from '../src/time.js';
import { requireResultFits } from '../src/inputs/timer.js';
import { historyOf, leadersOf, newestFirst, recentTimers } from '../src/timer/history.js';
import { prefillOf, soloWorkoutOf, workoutKeyOf } from '../src/timer/sessions.js';

const attempt = (day, title, scoreSec, more) => {
  const session = { ...timedSession(title, scoreSec, addDays('2027-01-01', day)), id: `day ${day}`, ...more };
  return { ...session, workoutKey: workoutKeyOf(session) };
};
const bestsOf = (sessions) => leadersOf(sessions).map(([best]) => best.id);
const summaryOf = (sessions) => ({
  totals: sessions.map(({ mode, elapsedSec }) => ({ mode, sessions: 1, seconds: elapsedSec })),
  leaders: leadersOf(sessions).flat(),
});

test('the result is prefilled with what the timer knows', () => {
  const prefill = (fields) => prefillOf(timerSession(fields), soloWorkoutOf(timerSession(fields)));
  assert.deepEqual(prefill({}), { rounds: 3 });
  assert.deepEqual(prefill({ mode: 'for_time', elapsedSec: 719 }), { scoreSec: 719 });
  assert.deepEqual(prefill({ mode: 'for_time' }), { capped: true, reps: null });
  assert.deepEqual(prefill({ mode: 'rft', title: 'DT' }), { capped: true, reps: 81 });
  assert.deepEqual(prefill({ mode: 'tabata', repsDone: 96 }), { reps: 96 });
});

test('an RFT that was stopped with rounds to go is no finish, unless no round was tapped', () => {
  const prefill = (roundsDone, cap) => {
    const session = timerSession({
      mode: 'rft',
      title: 'Helen',
      config: { rounds: 3, cap },
      elapsedSec: 95,
      roundsDone,
    });
    return prefillOf(session, soloWorkoutOf(session));
  };
  assert.deepEqual([prefill(1, 960), prefill(1, null)], [{ capped: true, reps: 33 }, {}]);
  assert.deepEqual([prefill(0, 960), prefill(3, 960)], [{ scoreSec: 95 }, { scoreSec: 95 }]);
});

test('a score that a session already has is let through, whatever its cap', () => {
  const session = timerSession({ mode: 'for_time', config: { cap: 60 }, result: attempt(0, 'Fran', 300).result });
  assert.throws(() => requireResultFits(session, undefined), /past the 1:00 cap/);
  assert.doesNotThrow(() => requireResultFits({ ...session, title: 'Fran' }, session));
});

test('a waiting class result leaves a false start bare, and moves to the session that it was saved from', () => {
  const score = attempt(0, 'Fran', 280).result;
  const run = (day, elapsedSec) => attempt(day, 'Fran', 0, { sessionId: 'class', result: null, elapsedSec });
  const stored = [run(3, 280), run(2, 200), run(1, 8)];
  const scored = (changes) =>
    historyOf({
      stored,
      summary: summaryOf(stored),
      changes,
      classScores: [{ sessionId: 'class', score }],
    }).sessions.flatMap(({ classResult, elapsedSec }) => (classResult ? elapsedSec : []));
  assert.deepEqual(scored([]), [280]);
  assert.deepEqual(scored([{ action: 'edit', session: { ...stored[1], result: score } }]), [200]);
});

test('a best needs a second attempt, Rx beats scaled, and a tie stays with the first', () => {
  const scaled = attempt(2, 'Grace', 100);
  scaled.result.rx = false;
  assert.deepEqual(
    bestsOf([attempt(1, 'Grace', 240), attempt(2, 'Fran', 200), attempt(3, null, 9), attempt(4, null, 8)]),
    [],
  );
  assert.deepEqual(bestsOf([attempt(3, 'GRACE', 240), scaled, attempt(1, 'Grace', 240)]), ['day 1']);
});

test('two timers in one class are one attempt', () => {
  const inClass = { sessionId: 'class', result: null, classResult: attempt(0, 'Fran', 300).result };
  assert.deepEqual(bestsOf([attempt(1, 'Fran', 20, inClass), attempt(2, 'Fran', 300, inClass)]), []);
});

test('a class result that is waiting to sync shows on its session', () => {
  const stored = [attempt(2, 'Fran', 280, { sessionId: 'class', result: null }), attempt(1, 'Fran', 300)];
  const classScores = [{ sessionId: 'class', score: attempt(0, 'Fran', 280).result }];
  assert.deepEqual([...historyOf({ stored, summary: summaryOf(stored), changes: [], classScores }).bestIds], ['day 2']);
});

test('a removed session leaves the list and the totals, and its best passes on', () => {
  const stored = [attempt(3, 'Fran', 280), attempt(2, 'Fran', 290), attempt(1, 'Fran', 300)];
  const changes = [{ action: 'remove', session: stored[0] }];
  assert.deepEqual(historyOf({ stored, summary: summaryOf(stored), changes, classScores: [] }), {
    sessions: stored.slice(1),
    bestIds: new Set(['day 2']),
    count: 2,
    seconds: 590,
  });
});

test('totals and bests are those of the whole history, however little is loaded or synced', () => {
  const attempts = fc.array(fc.tuple(fc.constantFrom('Fran', 'Grace', null), fc.integer({ min: 200, max: 210 })), {
    maxLength: 30,
    size: 'max',
  });
  const agrees = fc.property(
    attempts,
    fc.nat(30),
    fc.nat(2),
    fc.integer({ min: 2, max: 8 }),
    (drawn, synced, lostReplies, loaded) => {
      const all = drawn.map(([title, scoreSec], day) => attempt(day, title, scoreSec));
      const onServer = all.slice(0, synced + lostReplies);
      const history = historyOf({
        stored: [...onServer].sort(newestFirst).slice(0, loaded),
        summary: summaryOf(onServer),
        changes: all.slice(synced).map((session) => ({ action: 'add', session })),
        classScores: [],
      });
      assert.equal(history.count, all.length);
      assert.equal(
        history.seconds,
        all.reduce((sum, { elapsedSec }) => sum + elapsedSec, 0),
      );
      // The summary leaves out workouts that were done once, so a second attempt may get its mark only when it syncs.
      const isRepeated = ({ title }) => onServer.filter((session) => session.title === title).length !== 1;
      const isBest = ({ id }) => bestsOf(all).includes(id);
      const marked = all.filter(({ id }) => history.bestIds.has(id));
      assert.ok(marked.every(isBest));
      assert.deepEqual(marked.filter(isRepeated), all.filter(isBest).filter(isRepeated));
    },
  );
  fc.assert(agrees, { seed: 35, numRuns: 500 });
});

test('recent timers are the latest different ones', () => {
  const sessions = [
    timerSession(),
    timerSession({ config: { leadIn: 0, cap: 720 } }),
    attempt(1, 'Fran', 1),
    attempt(0, 'DT', 1),
  ];
  assert.deepEqual(
    recentTimers(sessions, 2).map(({ mode, title }) => title ?? mode),
    ['amrap', 'Fran'],
  );
});
