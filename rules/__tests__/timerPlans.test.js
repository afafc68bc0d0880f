import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { block, FIVE_STATIONS, rest, STATIONS, TIMED_ROUNDS, TWO_AMRAPS, work } from '../../test/support/plans.js';
import { timerInput } from '../src/inputs/timer.js';
import { parseInput } from '../src/refusal.js';
import { cuesOf, dueCue } from '../src/timer/cues.js';
import {
  finish,
  msToNextSecond,
  pause,
  reopen,
  resume,
  runState,
  setReps,
  splitsOf,
  startRun,
  tapRound,
  undoRound,
} from '../src/timer/engine.js';
import { configFor, LONGEST_RUN_SEC } from '../src/timer/modes.js';
import { phasesOf, plannedSec, stepsOf } from '../src/timer/plan.js';
import { formatDuration } from '../src/typed.js';
import { anyPlan } from './support/plans.js';

const START = Date.parse('2027-03-01T06:00:00.123Z');
const at = (seconds) => START + Math.round(seconds * 1000);
const read = (values) => parseInput(timerInput(), { mode: 'intervals', config: { leadIn: 0, ...values } });
const begin = (values) => startRun(read(values), START);
const tapAt = (run, ...seconds) => seconds.reduce((tapped, second) => tapRound(tapped, at(second)), run);
const glance = (run, seconds) => {
  const { phase, round, clockSec } = runState(run, at(seconds));
  return `${phase} ${round} ${clockSec}`;
};

const TABATA = block(8, work(20), rest(10));

for (const [name, total, values] of [
  ['every 90 s, 5 times', '7:30', { work: 90, rest: 0, rounds: 5 }],
  ['every 2:00 for 6 rounds', '12:00', { work: '2:00', rest: '0', rounds: '6' }],
  ['5 rounds of 2:00 work and 1:30 rest', '17:30', { work: 120, rest: 90, rounds: 5 }],
  ['3 rounds of five stations and a rest', '18:00', { blocks: FIVE_STATIONS }],
  ['EMOM 40', '40:00', { blocks: [block(10, work(60, 'Row'), work(60, 'Burpees'), work(60, 'Ski'), rest(60))] }],
  ['three Tabatas', '14:00', { blocks: [TABATA, block(1, rest(60)), TABATA, block(1, rest(60)), TABATA] }],
  ['AMRAP 5, rest 2:00, AMRAP 5', '12:00', { blocks: TWO_AMRAPS }],
]) {
  test(`${name} takes ${total}`, () => {
    const run = begin(values);
    assert.equal(formatDuration(plannedSec(run)), total);
    assert.notEqual(runState(run, at(plannedSec(run)) - 1).phase, 'done');
    assert.equal(formatDuration(runState(run, at(9000)).elapsedSec), total);
  });
}

test('no rest means no rest phase, and stations come by name', () => {
  assert.ok(phasesOf(read({ work: 120, rest: 0, rounds: 6 })).every(({ kind }) => kind === 'work'));
  const { step, next, round } = runState(begin({ blocks: FIVE_STATIONS }), at(425));
  assert.deepEqual([round, step.name, next.name], [2, STATIONS[1], STATIONS[2]]);
});

test('an open step counts up until its tap, the rest after it is whole, and the last tap ends the run', () => {
  const run = tapAt(begin({ blocks: TIMED_ROUNDS }), 130.6);
  assert.deepEqual(
    [130.6, 310.5, 310.6, 400].map((second) => glance(run, second)),
    ['rest 1 180', 'rest 1 1', 'work 2 0', 'work 2 89'],
  );
  assert.equal(msToNextSecond(run, at(131)), 600);
  const done = tapAt(run, 200, 446.3, 777.9);
  assert.deepEqual(splitsOf(done), [130, 135, 151]);
  assert.equal(glance(done, 778), 'done 3 777');
});

test('a tap can be taken back in the next step, and no later', () => {
  const run = tapAt(begin({ blocks: TIMED_ROUNDS }), 100);
  assert.equal(glance(undoRound(run, at(105)), 105), 'work 1 105');
  assert.equal(undoRound(run, at(290)), run);
});

test('Finish in the last open step is its tap, and Keep going takes that back', () => {
  const run = finish(tapAt(begin({ blocks: TIMED_ROUNDS }), 130, 445), at(776));
  assert.deepEqual(splitsOf(run), [130, 135, 151]);
  assert.equal(glance(reopen(run), 780), 'work 3 155');
});

test('a forgotten open step ends', () => {
  assert.equal(glance(begin({ blocks: [block(1, work(null))] }), 1e6), `done 0 ${LONGEST_RUN_SEC}`);
});

test('a rest, also in a block of its own, belongs to the round before it', () => {
  const blocks = [block(2, work(20), rest(10)), block(1, rest(60)), block(1, rest(10), work(20), work(20))];
  assert.deepEqual(
    stepsOf(read({ blocks })).map(({ planRound }) => planRound),
    [0, 0, 1, 1, 1, 1, 2, 2],
  );
});

test('reps are kept by round, and stay within what a session takes', () => {
  const run = setReps(begin({ blocks: FIVE_STATIONS }), 2, 90);
  assert.deepEqual(run.roundReps, [0, 0, 90]);
  assert.deepEqual(setReps(setReps(run, 1, -1), 0, 99_999).roundReps, [9909, 0, 90]);
});

test('halfway and ten seconds sound only when asked for, and only in steps with room for them', () => {
  const run = begin({ blocks: [block(1, work(45), rest(30), work(15))] });
  const optional = (options) =>
    cuesOf(run, options).flatMap(({ name, at: ms }) =>
      ['halfway', 'ten'].includes(name) ? `${ms / 1000} ${name}` : [],
    );
  assert.deepEqual(optional(), []);
  assert.deepEqual(optional({ halfway: true, ten: true }), ['22 halfway', '35 ten', '65 ten']);

  const tabata = begin({ blocks: [TABATA] });
  const midway = (options) => dueCue(tabata, at(10), 1, options).cue;
  assert.deepEqual([{}, { halfway: true }, { halfway: true, ten: true }].map(midway), [null, 'halfway', 'ten']);
});

test('a plan past a limit is refused with that limit', () => {
  const refusalOf = (blocks) => timerInput().safeParse({ mode: 'intervals', config: { leadIn: 0, blocks } }).error;
  const messageOf = (blocks) => refusalOf(blocks).issues[0].message;
  assert.equal(refusalOf(Array(5).fill(block(50, work(20), rest(10)))), undefined);
  assert.deepEqual(
    [
      Array(100_000).fill(TABATA),
      [block(1, ...Array(21).fill(work(5)))],
      Array(3).fill(block(99, work(5), rest(5))),
      [block(7, work(3600))],
      [block(1, rest(60))],
      [block(1)],
      [],
      [block(1, work(4))],
    ].map(messageOf),
    [
      'Use at most 20 blocks',
      'Use at most 20 steps in a block',
      'Use at most 500 steps, counting every round',
      'Keep the plan within 6 hours',
      'Add a work step',
      'Add a step',
      'Add a block',
      'Enter 0:05 to 1:00:00',
    ],
  );
  assert.throws(() => read({ work: 60, rest: 3, rounds: 2 }), {
    fields: { 'config.rest': 'Enter 0, or at least 0:05' },
  });
});

test('on any plan, with pauses and restarts, each step comes in turn, lasts its time and sounds once', () => {
  const anyMoment = fc.record({ ms: fc.nat(90_000), pauseMs: fc.nat(600_000), restarts: fc.boolean() });
  const followsPlan = fc.property(anyPlan, fc.infiniteStream(anyMoment), (values, moments) => {
    let run = startRun({ mode: 'intervals', config: configFor('intervals', values) }, START);
    let now = START;
    let passed = 0;
    let carriedMs = null;
    const splits = [];

    for (const { index, kind, sec } of phasesOf(run)) {
      const { ms, pauseMs, restarts } = moments.next().value;
      const state = runState(run, now);
      assert.deepEqual([state.step.index, state.phase, state.clockSec], [index, kind, sec ?? 0]);
      const due = dueCue(run, now, passed);
      if (kind !== 'lead_in') assert.equal(due.cue, sec === null && carriedMs !== null ? null : kind);
      passed = due.passed;
      assert.equal(dueCue(run, now, passed).cue, null);

      const lengthMs = sec === null ? ms + 1 : sec * 1000;
      const pausedAt = now + (ms % lengthMs);
      run = pause(run, pausedAt);
      if (restarts) run = JSON.parse(JSON.stringify(run));
      run = resume(run, pausedAt + pauseMs);
      now += lengthMs + pauseMs;
      assert.equal(runState(run, now - 1).step.index, index);
      if (sec === null) {
        run = tapRound(run, now);
        splits.push(Math.floor((carriedMs + lengthMs) / 1000));
      }
      carriedMs = sec === null ? (carriedMs + lengthMs) % 1000 : null;
    }
    assert.deepEqual([runState(run, now).phase, dueCue(run, now, passed).cue], ['done', 'horn']);
    assert.deepEqual(splitsOf(run), splits);
  });
  fc.assert(followsPlan, { seed: 37, numRuns: 300 });
});
