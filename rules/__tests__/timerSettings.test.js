import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { BENCHMARKS } from '../src/benchmarks.js';
import { timerSettingsInput } from '../src/inputs/timer.js';
import { parseInput } from '../src/refusal.js';
import { MODES, stepSetting, timerForWorkout } from '../src/timer/modes.js';

const read = (mode, typed) => parseInput(timerSettingsInput(mode), { leadIn: '10', ...typed });

test('a length is read as people type it, and a bare one is minutes', () => {
  const lengths = ['5:07', ' 05:07 ', '1:02:03', '12', '５：０７', '7.30', '7,30'].map(
    (cap) => read('amrap', { cap }).cap,
  );
  assert.deepEqual(lengths, [307, 307, 3723, 720, 307, 450, 450]);
  assert.equal(read('tabata', { work: '90', rest: '10', rounds: '8' }).work, 90);
  assert.throws(() => read('amrap', { cap: '5:75' }), { fields: { cap: 'Enter minutes and seconds, like 5.07' } });
});

test('a mode keeps only its own settings, and a blank cap is none', () => {
  assert.deepEqual(read('emom', { rounds: '12', work: '45', rest: 'x' }), {
    leadIn: 10,
    work: 60,
    rest: 0,
    rounds: 12,
    cap: null,
  });
  assert.equal(read('for_time', { cap: ' ' }).cap, null);
});

test('each setting out of range gets its own message', () => {
  assert.throws(() => read('tabata', { work: '4', rest: '60:01', rounds: '100', leadIn: '61' }), {
    fields: {
      work: 'Enter 0:05 to 1:00:00',
      rest: 'Enter 0:05 to 1:00:00',
      rounds: 'Enter 1 to 99',
      leadIn: 'Enter 0:00 to 1:00',
    },
  });
});

test('a workout sets up its timer', () => {
  const helen = BENCHMARKS.find(({ title }) => title === 'Helen');
  assert.deepEqual(timerForWorkout(helen, 5), {
    mode: 'rft',
    title: 'Helen',
    config: { leadIn: 5, work: 0, rest: 0, rounds: 3, cap: 960 },
  });
});

test('a stepper moves to round values, and a cap steps down to none', () => {
  const [[work], [cap]] = [MODES.tabata.settings, MODES.for_time.settings];
  assert.deepEqual(
    [22, 55, 60].map((value) => stepSetting(work, value, 1)),
    [25, 60, 75],
  );
  assert.deepEqual(
    [22, 60, 5].map((value) => stepSetting(work, value, -1)),
    [20, 55, 5],
  );
  assert.deepEqual([stepSetting(cap, null, 1), stepSetting(cap, 60, -1)], [60, null]);
});

test('a step from any value lands in range, and never goes the wrong way', () => {
  const settings = fc.constantFrom(...Object.values(MODES).flatMap((mode) => mode.settings));
  const staysInRange = fc.property(
    settings,
    fc.oneof(fc.nat(120), fc.nat(30_000)),
    fc.constantFrom(1, -1),
    (setting, value, direction) => {
      const next = stepSetting(setting, value, direction);
      if (next === null) return setting.isOptional;
      const wasInRange = value >= setting.min && value <= setting.max;
      return next >= setting.min && next <= setting.max && (!wasInRange || (next - value) * direction >= 0);
    },
  );
  fc.assert(staysInRange, { seed: 34, numRuns: 1000 });
});
