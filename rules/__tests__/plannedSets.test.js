import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { workoutInput } from '../src/inputs/workouts.js';
import { formatPlannedSets, readPlannedSets } from '../src/plannedSets.js';
import { parseInput } from '../src/refusal.js';

const SEEDED = { seed: 531, numRuns: 1000 };

const setsOf = (sets) => parseInput(workoutInput, { title: 'Squat', format: 'strength', scoreType: 'load', sets }).sets;

test('sets are read as people write them', () => {
  assert.deepEqual(setsOf('2x3 @ 80%'), Array(2).fill({ reps: 3, percent: 80 }));
  assert.deepEqual(setsOf('5-3-1'), [{ reps: 5 }, { reps: 3 }, { reps: 1 }]);
  assert.equal(setsOf(' '), null);
  for (const [clean, ...typed] of [
    ['5 × 5', '5x5', ' 5 X 5 ', '5*5', '5 sets of 5', '5 sets x 5 reps', '5-5-5-5-5', '５ｘ５'],
    ['5 × 5 at 75%', '5x5@75', '5x5 75%', '5x5, 75%', '5x5, at 75%', '5x5 (75 %)', '5x5 AT 75% of 1RM'],
    ['5 × 5 at 72.5%', '5x5 at 72,5%', '5x5 72,5 %'],
    ['5-3-1', '5/3/1', '5, 3, 1', '5 3 1', '5 – 3 – 1'],
    ['5-5-3-3-1', '2x5, 2x3, 1', '2x5 then 3-3-1'],
    ['5-3-1 at 80%', '5,3,1 @80%'],
    [
      '5-3-1 at 75-85-95%',
      '5/3/1 75/85/95%',
      '5-3-1 at 75%, 85%, 95%',
      '5 at 75%, 3 at 85%, 1 at 95%',
      '5@75,3@85,1@95',
    ],
    ['3 × 5 at 70%, 2 × 3 at 80%', '3x5 70%, 2x3 80%', '3x5@70; 2x3@80'],
    ['1 × 1', '1RM'],
    ['1 × 3', '3rm', '3'],
  ]) {
    for (const text of [clean, ...typed]) assert.equal(formatPlannedSets(setsOf(text)), clean, text);
  }
});

test('what could mean something else is refused at the field', () => {
  const weights = ['5x5 at 100 kg', '5x5 @ 135', '5x5 100', '5 x 5 60'];
  for (const text of [...weights, 'heavy', '5x', '5x5x5', '5x5 at 70-80%', '0x5', '5x0', '100x5', '2.5', '75%']) {
    assert.throws(
      () => setsOf(text),
      ({ fields }) => Object.keys(fields).join() === 'sets',
      text,
    );
  }
});

test('any sets survive being written out and read again', () => {
  const set = fc.record(
    { reps: fc.constantFrom(1, 3, 5, 10), percent: fc.constantFrom(5, 72.5, 75, 102.25) },
    { requiredKeys: ['reps'], noNullPrototype: true },
  );
  const survives = (sets) => assert.deepEqual(readPlannedSets(formatPlannedSets(sets)), sets);
  fc.assert(fc.property(fc.array(set, { minLength: 1, maxLength: 6 }), survives), SEEDED);
});
