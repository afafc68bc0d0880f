import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { block, rest, TIMED_ROUNDS, TWO_AMRAPS, work } from '../../test/support/plans.js';
import { scoreOf } from '../../test/support/scores.js';
import { timerSession } from '../../test/support/timerSessions.js';
import { changeFrom, lastAttemptBefore } from '../src/timer/attempts.js';
import { finish, runState, setReps, startRun, tapRound } from '../src/timer/engine.js';
import { historyOf } from '../src/timer/history.js';
import { timerForWorkout } from '../src/timer/modes.js';
import { blocksOf, counterOf, plannedSec, settingsOfPlan } from '../src/timer/plan.js';
import { prefillOf, sessionOf, soloWorkoutOf, workoutKeyOf } from '../src/timer/sessions.js';
import { blocksIn, withoutSplit } from '../src/timer/splits.js';

const tap = tapRound;
const count = (reps) => (run, now) => setReps(run, runState(run, now).step.planRound, reps);

/** The session of a workout in which each of `deeds` was done at its second. */
const perform = (workout, deeds = {}, endSec = 9000) => {
  const fresh = startRun(timerForWorkout({ title: 'Today', format: 'intervals', ...workout }, 0), 0);
  const run = Object.entries(deeds).reduce((before, [second, deed]) => deed(before, second * 1000), fresh);
  return sessionOf(finish(run, endSec * 1000), '1970-01-01');
};
const prefillAfter = (workout, ...run) => prefillOf(perform(workout, ...run), workout);

test('rounds of 2:10, 2:15 and 2:31 with 3:00 between them score 6:56', () => {
  const workout = { scoreType: 'time', blocks: TIMED_ROUNDS };
  const session = perform(workout, { 130: tap, 445: tap, 776: tap });
  assert.deepEqual([session.splits, prefillOf(session, workout)], [[130, 135, 151], { scoreSec: 416 }]);
  assert.deepEqual(prefillAfter(workout, { 130: tap }, 200), {});
});

test('an open rest is a split but no part of the score, and a round can be timed inside its interval', () => {
  const restAtWill = { scoreType: 'time', blocks: [block(2, work(null), rest(null))] };
  const session = perform(restAtWill, { 60: tap, 100: tap, 170: tap });
  assert.deepEqual([session.splits, prefillOf(session, restAtWill)], [[60, 40, 70], { scoreSec: 130 }]);
  assert.deepEqual(prefillAfter({ scoreType: 'time', workSec: 240, rounds: 2 }, { 90: tap, 335: tap }), {
    scoreSec: 185,
  });
});

test('a 1:00 plank after each run is part of the time, and a warm-up block before them is not', () => {
  const blocks = [block(1, work(100)), block(2, work(null), work(60), rest(30))];
  assert.deepEqual(prefillAfter({ scoreType: 'time', blocks }, { 190: tap, 375: tap }), { scoreSec: 305 });
});

test('the reps or calories of each round add up', () => {
  const deeds = { 130: count(31), 340: count(28), 550: count(27), 760: count(25), 1060: count(30) };
  const blocks = [block(5, work(120), rest(90))];
  assert.deepEqual(prefillAfter({ scoreType: 'reps', blocks }, deeds), { reps: 141 });
  assert.deepEqual(prefillAfter({ scoreType: 'calories', blocks }, deeds), { calories: 141 });
});

test('3 + 8 and 2 + 7 over two AMRAPs are 5 + 15, or 6 + 3 where 12 reps make a round', () => {
  const deeds = { 80: tap, 170: tap, 260: tap, 320: count(8), 520: tap, 640: tap, 730: count(7) };
  const workout = { scoreType: 'rounds_reps', blocks: TWO_AMRAPS };
  assert.deepEqual(prefillAfter(workout, deeds), { rounds: 5, reps: 15 });
  assert.deepEqual(prefillAfter({ ...workout, repsPerRound: 12 }, deeds), { rounds: 6, reps: 3 });
});

test('a bike, a row and a lift get their clock, and a solo result of their own type with no time in it', () => {
  for (const [workout, seconds, prefill] of [
    [{ format: 'amrap', scoreType: 'calories', capSec: 300 }, 300, { calories: null }],
    [{ format: 'amrap', scoreType: 'distance', capSec: 1200 }, 1200, {}],
    [{ format: 'amrap', scoreType: 'rounds_reps', capSec: 720 }, 720, { rounds: 0 }],
    [{ format: 'strength', scoreType: 'load', blocks: [block(5, work(90))] }, 450, {}],
  ]) {
    const session = perform(workout);
    assert.deepEqual([plannedSec(session), session.elapsedSec], [seconds, seconds]);
    assert.deepEqual([soloWorkoutOf(session).scoreType, prefillOf(session, workout)], [workout.scoreType, prefill]);
  }
});

test('minutes on a machine have no rounds, however they are written', () => {
  const counter = (workout) => counterOf(timerForWorkout({ scoreType: 'calories', ...workout }));
  assert.equal(counter({ format: 'amrap', capSec: 300 }), undefined);
  assert.equal(counter({ blocks: [block(1, work(300))] }), undefined);
  assert.equal(counter({ blocks: [block(2, work(300))] }), 'intervals');
  assert.equal(counter({ blocks: [block(1, work(null))] }), 'intervals');
});

test('a hold in rounds opens with the longest one that was tapped, and never with the whole clock', () => {
  const tapped = { scoreType: 'hold', blocks: [block(2, work(null), rest(60))] };
  assert.deepEqual(prefillAfter(tapped, { 50: tap, 175: tap }), { scoreSec: 65 });
  assert.deepEqual(prefillAfter({ scoreType: 'hold', blocks: [block(3, work(60), rest(60))] }), {});
  assert.deepEqual(prefillAfter({ format: 'emom', scoreType: 'hold', rounds: 10 }), {});
});

test('a plank counts up, and of 2:00, 3:00 and 0:30 the best is 3:00', () => {
  const plank = { format: 'untimed', scoreType: 'hold' };
  const stored = [120, 180, 30].map((seconds, day) => {
    const session = { ...perform(plank, {}, seconds), id: String(seconds), at: `2027-01-0${day + 1}` };
    return { ...session, workoutKey: workoutKeyOf(session), result: scoreOf('hold', prefillOf(session, plank)) };
  });
  assert.equal(runState(startRun(timerForWorkout(plank), 0), 75_000).clockSec, 75);
  const { bestIds } = historyOf({ stored, summary: { totals: [], leaders: [] }, changes: [], classScores: [] });
  assert.deepEqual([...bestIds], ['180']);
  assert.deepEqual(
    stored.map((session) => lastAttemptBefore(session, stored)?.id),
    [undefined, '120', '180'],
  );
});

test('a result that waits to sync shows only on the session of its part', () => {
  const stored = ['a', 'b'].map((id) => timerSession({ id, sessionId: 'class', workoutId: id }));
  const classScores = [{ sessionId: 'class', workoutId: 'a', score: scoreOf('reps', { reps: 9 }) }];
  const { sessions } = historyOf({ stored, summary: { totals: [], leaders: [] }, changes: [], classScores });
  assert.deepEqual(
    sessions.filter(({ classResult }) => classResult).map(({ id }) => id),
    ['a'],
  );
});

test('a score is compared with the last in its own terms', () => {
  const change = (type, last, score) => Object.values(changeFrom(scoreOf(type, last), scoreOf(type, score)) ?? {});
  const lift = (load, unit) => ({ sets: [{ reps: 1, load, unit, failed: false }] });
  assert.deepEqual(change('time', { scoreSec: 98.4 }, { scoreSec: 98.1 }), ['better', '0:00.3']);
  assert.deepEqual(change('time', { capped: true, reps: 80 }, { scoreSec: 590 }), ['better', null]);
  assert.deepEqual(change('hold', { scoreSec: 180 }, { scoreSec: 30 }), ['worse', '2:30']);
  assert.deepEqual(change('rounds_reps', { rounds: 5, reps: 3 }, { rounds: 5, reps: 9 }), ['better', '6 reps']);
  assert.deepEqual(change('rounds_reps', { rounds: 5, reps: 9 }, { rounds: 6, reps: 0 }), ['better', null]);
  assert.deepEqual(change('load', lift(185, 'lb'), lift(195, 'lb')), ['better', '10 lb']);
  assert.deepEqual(change('reps', { reps: 90 }, { reps: 90 }), ['level', null]);
  assert.deepEqual(change('reps', { reps: 90 }, { reps: 120, rx: false }), []);
});

test('splits and reps fall under their blocks', () => {
  const blocks = [block(1, work(null)), block(1, rest(60)), block(2, work(20), rest(10))];
  const session = perform({ scoreType: 'reps', blocks }, { 40: tap, 125: count(12), 155: count(9) });
  assert.deepEqual(
    blocksIn(session).map(({ splits, roundReps }) => [splits.map(({ sec }) => sec), roundReps]),
    [
      [[40], [0]],
      [[], []],
      [[], [12, 9]],
    ],
  );
});

test('removing a split leaves the session that no such tap would have given', () => {
  const workouts = fc.constantFrom({ scoreType: 'rounds_reps', blocks: TWO_AMRAPS }, { format: 'amrap' });
  const inWork = fc.oneof(fc.nat(299), fc.integer({ min: 420, max: 719 }));
  const agrees = fc.property(workouts, fc.uniqueArray(inWork, { minLength: 1 }), fc.nat(), (workout, drawn, pick) => {
    const seconds = drawn.toSorted((one, other) => one - other);
    const stray = pick % seconds.length;
    const tappedAt = (taps) => perform(workout, Object.fromEntries(taps.map((second) => [second, tap])));
    assert.deepEqual(withoutSplit(tappedAt(seconds), stray), tappedAt(seconds.toSpliced(stray, 1)));
  });
  fc.assert(agrees, { seed: 38 });
});

test('three settings open into blocks and back, and a plan that says more does not', () => {
  const settings = { work: 120, rest: 90, rounds: 5 };
  assert.deepEqual(settingsOfPlan(blocksOf({ mode: 'intervals', config: settings })), settings);
  for (const blocks of [TIMED_ROUNDS, TWO_AMRAPS, [block(5, work(60, 'Row'))]])
    assert.equal(settingsOfPlan(blocks), null);
});
