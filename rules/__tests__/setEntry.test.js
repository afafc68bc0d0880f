import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { lifted, missed } from '../../test/support/scores.js';
import { scoreFormInput } from '../src/inputs/results.js';
import { readPlannedSets } from '../src/plannedSets.js';
import {
  liftValues,
  likelyLoads,
  withAddedSet,
  withChange,
  withEachSet,
  withTopOnly,
  withUnit,
} from '../src/setEntry.js';
import { formatSets, topSetOf } from '../src/sets.js';

const SEEDED = { seed: 55, numRuns: 300 };

const plan = (text) => readPlannedSets(text).map((set) => ({ ...set, unit: 'kg' }));
const setsOf = (sets) => scoreFormInput({ scoreType: 'load' }).parse({ sets, rx: true }).sets;
const read = (lift) => formatSets(setsOf(lift));
const typed = (text, loads) =>
  Object.entries(loads).reduce(
    (lift, [index, load]) => withChange(lift, Number(index), { load }),
    liftValues(null, plan(text)),
  );

test('a set starts from the one before, until it has a weight of its own', () => {
  assert.equal(read(typed('5x5', { 0: '100' })), '5 × 5 at 100 kg');
  const climbing = typed('5x5', { 0: '100', 3: '105' });
  assert.equal(read(withChange(climbing, 0, { load: '95' })), '3 × 5 at 95 kg, 2 × 5 at 105 kg');
  assert.equal(
    read(withAddedSet(withChange(typed('1', { 0: '60' }), 0, { failed: true }))),
    '1 at 60 kg missed, 1 at 60 kg',
  );
});

test('a set with no weight is left out, and a change of unit keeps the figures', () => {
  assert.equal(read(withUnit(typed('5x5', { 0: '225', 3: '' }), 'lb')), '3 × 5 at 225 lb');
  assert.equal(read(typed('5-3-1', { 2: '120' })), '1 at 120 kg');
});

test('sets at other percentages keep their own weights', () => {
  const planned = [75, 75, 85].map((load) => ({ reps: 5, load, unit: 'kg' }));
  assert.equal(read(withChange(liftValues(null, planned), 0, { load: '70' })), '2 × 5 at 70 kg, 5 at 85 kg');
});

test('the top set is the heaviest good one, and changing to it and back loses nothing', () => {
  const press = withChange(typed('5-5-3-3-1', { 0: '40', 2: '50', 4: '60' }), 4, { failed: true });
  assert.equal(read(withTopOnly(press)), '3 at 50 kg');
  assert.deepEqual(withEachSet(withTopOnly(press)), press);
  const topOnly = withChange(withTopOnly(typed('5-3-1', {})), 0, { reps: '3', load: '90' });
  assert.deepEqual(
    withEachSet(topOnly).rows.map(({ load }) => load),
    ['', '90', ''],
  );
});

test('any logged sets open and save unchanged, whatever was planned', () => {
  const set = fc
    .tuple(
      fc.constantFrom(lifted, missed),
      fc.constantFrom(null, 1, 5),
      fc.constantFrom(60, 62.5),
      fc.constantFrom('kg', 'lb'),
    )
    .map(([make, ...figures]) => make(...figures));
  const survives = (sets, text) => {
    const lift = liftValues(sets, plan(text));
    assert.deepEqual(setsOf(lift), sets);
    assert.deepEqual(topSetOf(setsOf(withTopOnly(lift))), topSetOf(sets));
  };
  fc.assert(fc.property(fc.array(set, { minLength: 1 }), fc.constantFrom('1', '5x5'), survives), SEEDED);
});

test('straight sets offer the last weight at those reps, and two steps up', () => {
  const last = [lifted(5, 225, 'lb'), lifted(1, 275, 'lb'), missed(5, 245, 'lb')];
  const loadsFor = (text) => likelyLoads(plan(text), last).map(({ load, unit }) => load + unit);
  assert.deepEqual(['5x5', '5x3', '5-3-1', '5x5 at 75%'].map(loadsFor), [['225lb', '230lb', '235lb'], [], [], []]);
});
