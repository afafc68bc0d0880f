import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { timerSessionInput } from '../src/inputs/timer.js';
import { cuesOf, dueCue } from '../src/timer/cues.js';
import {
  finish,
  msToNextSecond,
  pause,
  reopen,
  resume,
  runState,
  splitsOf,
  startRun,
  tapRound,
  undoRound,
} from '../src/timer/engine.js';
import { configFor, LONGEST_RUN_SEC, TIMER_MODES } from '../src/timer/modes.js';
import { phasesOf, plannedSec } from '../src/timer/plan.js';
import { sessionOf } from '../src/timer/sessions.js';
import { anyPlan } from './support/plans.js';

const START = Date.parse('2027-03-01T06:00:00.123Z');
const at = (seconds) => START + seconds * 1000;
const begin = (mode, values) => startRun({ mode, config: configFor(mode, values) }, START);
const tapAt = (run, ...seconds) => seconds.reduce((tapped, second) => tapRound(tapped, at(second)), run);
const glance = (run, seconds) => {
  const { phase, round, clockSec } = runState(run, at(seconds));
  return `${phase} ${round} ${clockSec}`;
};
const cueSheet = (run) =>
  cuesOf(run)
    .map((cue) => `${cue.at / 1000} ${cue.name}`)
    .join(', ');

test('a Tabata has eight work and eight rest phases, and ends at 4:00 plus the lead-in', () => {
  const run = begin('tabata');
  assert.deepEqual(
    phasesOf(run).map(({ kind }) => kind),
    ['lead_in', ...Array(8).fill(['work', 'rest']).flat()],
  );
  assert.deepEqual(
    [0, 9.999, 10, 30, 249.999, 250, 9000].map((second) => glance(run, second)),
    ['lead_in 1 10', 'lead_in 1 1', 'work 1 20', 'rest 1 10', 'rest 8 1', 'done 8 240', 'done 8 240'],
  );
});

test('each mode counts its own way', () => {
  const after75 = Object.fromEntries(TIMER_MODES.map((mode) => [mode, glance(begin(mode, { leadIn: 0 }), 75.5)]));
  assert.deepEqual(after75, {
    for_time: 'work 1 75',
    amrap: 'work 1 645',
    emom: 'work 2 45',
    tabata: 'work 3 5',
    rft: 'work 1 75',
    stopwatch: 'work 1 75',
    countdown: 'work 1 225',
    intervals: 'work 1 45',
  });
  assert.equal(glance(begin('stopwatch'), 100_000), `done 0 ${LONGEST_RUN_SEC}`);
});

test('away from 15 s to 105 s, a Tabata is in round 4 with 15 s of work left, and plays no old cue', () => {
  const run = begin('tabata');
  assert.equal(glance(run, 105), 'work 4 15');
  assert.equal(dueCue(run, at(105), dueCue(run, at(15), 0).passed).cue, null);
});

test('a pause of 60 s with 4 s of rest left resumes at 4 s', () => {
  const paused = pause(begin('tabata'), at(36));
  assert.equal(glance(paused, 95), 'rest 1 4');
  assert.deepEqual(
    [96, 100].map((second) => glance(resume(paused, at(96)), second)),
    ['rest 1 4', 'work 2 20'],
  );
});

test('40/20 × 3 changed to 30/20 × 3 lasts 150 s', () => {
  const { config } = begin('tabata', { leadIn: 0, work: 40, rest: 20, rounds: 3 });
  assert.equal(plannedSec(begin('tabata', { ...config, work: 30 })), 150);
});

test('rounds count only during work, and undo takes back the last', () => {
  const run = tapAt(begin('amrap', { cap: 300 }), 5, 70.9, 131.8, 200, 311);
  assert.deepEqual(splitsOf(run), [60, 61, 69]);
  assert.deepEqual(splitsOf(undoRound(run, at(201))), [60, 61]);
});

test('the last round of an RFT stops the clock, and reopening takes that tap back', () => {
  const run = tapAt(begin('rft', { rounds: 2 }), 100, 190, 195);
  assert.equal(glance(run, 500), 'done 2 180');
  assert.equal(glance(reopen(finish(run, at(190))), 200), 'work 2 190');
});

test('a score leaves out the lead-in and pauses, and no later change of the phone’s clock alters it', () => {
  const run = finish(pause(resume(pause(begin('for_time'), at(50)), at(80)), at(347)), at(400));
  assert.deepEqual(
    [400, -3600].map((second) => glance(run, second)),
    ['done 0 307', 'done 0 307'],
  );
});

test('3-2-1 leads into every phase and the horn', () => {
  assert.equal(
    cueSheet(begin('tabata', { leadIn: 2, rounds: 1 })),
    '0 count, 1 count, 2 work, 19 count, 20 count, 21 count, 22 rest, 29 count, 30 count, 31 count, 32 horn',
  );
  assert.equal(cueSheet(finish(begin('stopwatch'), at(42.5))), '0 work, 42.5 horn');
});

const anyPlainRun = fc
  .record({
    mode: fc.constantFrom(...TIMER_MODES),
    leadIn: fc.nat(12),
    work: fc.integer({ min: 5, max: 40 }),
    rest: fc.integer({ min: 5, max: 20 }),
    rounds: fc.integer({ min: 1, max: 6 }),
    cap: fc.option(fc.integer({ min: 5, max: 200 })),
  })
  .map(({ mode, ...values }) => begin(mode, values));

const anyRun = fc.oneof(
  anyPlainRun,
  anyPlan.map((values) => begin('intervals', values)),
);

// The run goes on unseen for `gapMs`. Then there may be a tap, a pause and a restart of the app.
const anySteps = fc.array(
  fc.record({
    gapMs: fc.oneof(fc.nat(600), fc.constant(1000), fc.nat(30_000)),
    taps: fc.boolean(),
    pauseMs: fc.option(fc.nat(600_000), { freq: 2 }),
    restarts: fc.boolean(),
  }),
  { minLength: 10, maxLength: 80, size: 'max' },
);

/** Calls `look(run, now, step)` at each moment when the app is awake. */
const live = (fresh, steps, look) => {
  let run = fresh;
  let now = START;
  for (const step of steps) {
    now += step.gapMs;
    if (step.taps) run = tapRound(run, now);
    look(run, now, step);
    if (step.pauseMs !== null) run = pause(run, now);
    if (step.restarts) run = JSON.parse(JSON.stringify(run));
    now += step.pauseMs;
    look(run, now);
    run = resume(run, now);
    look(run, now);
  }
};

test('no round is counted during a pause', () => {
  const paused = pause(tapAt(begin('amrap'), 60), at(70));
  assert.equal(tapAt(paused, 75).taps.length, 1);
  assert.equal(tapAt(resume(paused, at(80)), 85).taps.length, 2);
});

test('any pattern of pauses, gaps and restarts gives the state of an unbroken run', () => {
  const agrees = fc.property(anyRun, anySteps, (fresh, steps) => {
    let unbroken = fresh;
    let unbrokenNow = START;
    live(fresh, steps, (run, now, step) => {
      unbrokenNow += step?.gapMs ?? 0;
      if (step?.taps) unbroken = tapRound(unbroken, unbrokenNow);
      assert.deepEqual([runState(run, now), splitsOf(run)], [runState(unbroken, unbrokenNow), splitsOf(unbroken)]);
    });
  });
  fc.assert(agrees, { seed: 31, numRuns: 500 });
});

test('no cue plays twice or more than half a second late', () => {
  const playsOnce = fc.property(anyRun, anySteps, (fresh, steps) => {
    const played = [];
    let passed = 0;
    let position = 0;
    live(fresh, steps, (run, now, step) => {
      position += step?.gapMs ?? 0;
      const due = dueCue(run, now, passed);
      passed = due.passed;
      if (!due.cue) return;
      const cue = cuesOf(run).findLast((planned) => planned.name === due.cue && planned.at <= position);
      assert.ok(position - cue.at <= 500);
      played.push(`${cue.at} ${cue.name}`);
    });
    assert.equal(new Set(played).size, played.length);
  });
  fc.assert(playsOnce, { seed: 32, numRuns: 300 });
});

test('an app that wakes late on every second still plays every cue, in order', () => {
  const playsAll = fc.property(anyRun, fc.infiniteStream(fc.nat(400)), (run, delays) => {
    const played = [];
    let passed = 0;
    for (let now = START; now < at(420); now += msToNextSecond(run, now) + delays.next().value) {
      const due = dueCue(run, now, passed);
      passed = due.passed;
      if (due.cue) played.push(due.cue);
    }
    assert.deepEqual(
      played,
      cuesOf(run).flatMap((cue) => (cue.at < 420_000 ? cue.name : [])),
    );
  });
  fc.assert(playsAll, { seed: 33 });
});

test('the server takes every session that a run can give, even on a phone whose clock jumps', () => {
  const longest = fc.constant(begin('tabata', { work: 3600, rest: 3600, rounds: 99 }));
  const deeds = fc.array(
    fc.tuple(fc.constantFrom(pause, resume, tapRound, undoRound), fc.integer({ min: -60, max: 200 })),
    { size: 'medium' },
  );
  const isTaken = fc.property(
    fc.oneof(anyRun, longest),
    deeds,
    fc.integer({ min: -60, max: 1e6 }),
    (fresh, done, end) => {
      const run = done.reduce((before, [action, second]) => action(before, at(second)), fresh);
      assert.equal(timerSessionInput.safeParse(sessionOf(finish(run, at(end)), '2027-03-01')).error, undefined);
    },
  );
  fc.assert(isTaken, { seed: 36, numRuns: 300 });
});
