import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { bodyMetricInput, movementInput, prEntryInput } from '../src/inputs/progress.js';
import { measuresOf } from '../src/progress/body.js';
import { isSameName, matchesMovement, sortMovements, withMarks } from '../src/progress/movements.js';
import { bestOf, loadAtPercent, markPrs, scoringPrs, sortValueOf } from '../src/progress/prs.js';
import { inPreferredUnit, valueIn } from '../src/progress/units.js';
import { parseInput } from '../src/refusal.js';
import { addDays } from '../src/time.js';

const SQUAT = '00000000-0000-4000-8000-000000000001';
const day = (number) => addDays('2027-03-01', number - 1);

let lifts = 0;
const lift = (value, dayNumber, more) => ({
  id: `lift ${(lifts += 1)}`,
  movementId: SQUAT,
  kind: '1rm',
  unit: 'kg',
  value,
  date: day(dayNumber),
  loggedAt: `${day(dayNumber)}T12:00:00Z`,
  ...more,
});
const TIMED = { kind: 'time', unit: 's' };
const COUNTED = { kind: 'max_reps', unit: 'reps' };
const POUNDS = { unit: 'lb' };

const prValues = (log) => markPrs(log).flatMap(({ beaten, value }) => (beaten ? [value] : []));
const scores = (log) => scoringPrs(log, 'UTC').map(({ value, margin }) => [value, margin]);

/** The clean value, or the message at its field. */
const readValue = (schema, input) => {
  try {
    return parseInput(schema, input).value;
  } catch ({ fields }) {
    return fields.value;
  }
};

const anyLift = (unit) =>
  fc
    .tuple(fc.integer({ min: 80, max: 500 }), fc.integer({ min: 1, max: 12 }), unit, fc.uuid())
    .map(([halves, dayNumber, chosen, id]) => lift(halves / 2, dayNumber, { id, unit: chosen }));
const anyLog = fc.array(anyLift(fc.constantFrom('kg', 'lb')), { minLength: 1, maxLength: 30 });

test('the first entry is a baseline, a tie is no PR, and a time must be lower', () => {
  assert.deepEqual(prValues([lift(100, 1), lift(100, 2), lift(95, 3), lift(102.5, 4)]), [102.5]);
  assert.deepEqual(prValues([lift(307, 1, TIMED), lift(320, 2, TIMED), lift(296, 3, TIMED)]), [296]);
});

test('after 100 kg, 220 lb is no PR and 225 lb is', () => {
  assert.deepEqual(scores([lift(100, 1), lift(220, 2, POUNDS), lift(225, 3, POUNDS)]), [[225, 4.5]]);
});

test('a weight shows as typed in its own unit and to one decimal in the other', () => {
  const seen = (entry, unit) => inPreferredUnit(entry, unit).value;
  assert.deepEqual([seen(lift(225, 1, POUNDS), 'lb'), seen(lift(100, 1), 'lb')], [225, 220.5]);
  assert.deepEqual([seen(lift(61.25, 1), 'kg'), seen(lift(0.1, 1, POUNDS), 'kg')], [61.25, 0.05]);
  assert.deepEqual(inPreferredUnit(lift(12, 1, COUNTED), 'lb'), { value: 12, unit: 'reps' });
});

test('typing back a converted best is never a PR', () => {
  const isTie = fc.property(anyLift(fc.constantFrom('kg', 'lb')), (best) => {
    const unit = best.unit === 'kg' ? 'lb' : 'kg';
    assert.deepEqual(prValues([best, lift(valueIn(best, unit), 20, { unit })]), []);
  });
  fc.assert(isTie, { seed: 71 });
});

test('dates order the marks, and the order of saving does within a day', () => {
  assert.deepEqual(prValues([lift(100, 5), lift(105, 6), lift(110, 1)]), []);
  assert.deepEqual(prValues([lift(100, 5), lift(90, 1)]), [100]);
  assert.deepEqual(prValues([lift(90, 1), lift(105, 2), lift(100, 2)]), [105]);
});

test('an entry is a PR exactly when it beats all before it, and the best is the first of the highest', () => {
  const isExact = fc.property(fc.array(anyLift(fc.constant('kg')), { minLength: 1 }), (log) => {
    const marked = markPrs(log);
    marked.forEach((entry, index) => {
      const beatsAll = index > 0 && marked.slice(0, index).every(({ value }) => entry.value > value);
      assert.equal(Boolean(entry.beaten), beatsAll);
    });
    const highest = Math.max(...log.map(({ value }) => value));
    assert.equal(
      bestOf(marked),
      marked.find(({ value }) => value === highest),
    );
  });
  fc.assert(isExact, { seed: 72 });
});

test('one PR scores for each movement, kind and day, with the whole day’s gain', () => {
  const reps = [lift(10, 1, COUNTED), lift(13, 2, COUNTED)];
  assert.deepEqual(scores([lift(100, 1), lift(102.5, 2), lift(105, 2), ...reps]), [
    [105, 5],
    [13, 3],
  ]);
});

test('a PR logged more than 7 days from its date scores nothing', () => {
  const loggedOn = (number) => scores([lift(100, 1), lift(105, 20, { loggedAt: `${day(number)}T23:00:00Z` })]);
  assert.deepEqual([loggedOn(27), loggedOn(28), loggedOn(2)], [[[105, 5]], [], []]);
});

test('in any mix of units, a scoring PR beats every earlier day by a margin above zero', () => {
  const isSound = fc.property(anyLog, (log) => {
    const prs = scoringPrs(log, 'UTC');
    assert.equal(new Set(prs.map(({ date }) => date)).size, prs.length);
    for (const pr of prs) {
      assert.ok(pr.margin > 0);
      assert.ok(log.every((entry) => entry.date >= pr.date || sortValueOf(entry) < sortValueOf(pr)));
    }
  });
  fc.assert(isSound, { seed: 73, numRuns: 500 });
});

test('a day of gains too small to show across units keeps a margin above zero', () => {
  assert.deepEqual(scores([lift(100, 1), lift(100.01, 2), lift(220.49, 2, POUNDS), lift(220.5, 2, POUNDS)]), [
    [220.5, 0.01],
  ]);
});

test('percentages round to half a kilogram or a pound', () => {
  assert.deepEqual(
    [60, 70, 85].map((percent) => loadAtPercent(lift(105, 1), percent)),
    [63, 73.5, 89.5],
  );
  assert.equal(loadAtPercent(lift(225, 1, POUNDS), 65), 146);
});

test('values are read as people type them', () => {
  const read = (more) => (value) => readValue(prEntryInput, lift(value, 1, more));
  const shape = 'Enter minutes and seconds, like 5:07';
  assert.deepEqual(['62,5', ' 62.5 ', '6,2,5', ''].map(read()), [62.5, 62.5, 'Enter a number', 'Enter a number']);
  assert.deepEqual(['5:07', '05:07', '1:02:03', 307, '5:75', '7'].map(read(TIMED)), [
    307,
    307,
    3723,
    307,
    shape,
    shape,
  ]);
  assert.deepEqual(['12', '12,5'].map(read(COUNTED)), [12, 'Enter a whole number']);
});

test('zero, negative and absurd values are refused in every unit', () => {
  const reading = (kind, unit) => [bodyMetricInput, { kind, unit, label: 'Waist', date: day(1) }];
  const inputs = [
    ...[{}, POUNDS, COUNTED, TIMED].map((more) => [prEntryInput, lift(1, 1, more)]),
    ...[reading('weight', 'kg'), reading('weight', 'lb'), reading('body_fat', '%'), reading('other', 'cm')],
  ];
  for (const [schema, input] of inputs) {
    for (const value of [0, -5, 100_000]) assert.match(readValue(schema, { ...input, value }), /^Enter \S+ to \S+$/);
  }
});

test('a unit must fit its kind, a named measure needs its name, and a movement something to track', () => {
  const refuses = (schema, input, fields) => assert.throws(() => parseInput(schema, input), { fields });
  refuses(prEntryInput, lift(5, 1, { unit: 'reps' }), { unit: 'Choose a unit: kg, lb' });
  refuses(bodyMetricInput, lift(80, 1, { kind: 'other', label: ' ' }), { label: 'Enter a name' });
  refuses(movementInput, { name: 'Yoke', category: 'barbell', kinds: [] }, { kinds: 'Choose what to track' });
});

test('search ignores case, accents, hyphens, plurals and word order', () => {
  const finds = (name, aliases, queries) => queries.filter((query) => matchesMovement({ name, aliases }, query));
  const pullUps = ['pullup', 'PULL UPS', ' púll–up ', 'ups pull', 'c2b', 'C2Bs', ''];
  assert.deepEqual(finds('Chest-to-bar Pull-ups', ['C2B'], [...pullUps, 'push']), pullUps);
  const jerks = ['clean & jerk', 'clean+jerk', 'c&j', 'C & J', 'cleans'];
  assert.deepEqual(finds('Clean and Jerk', ['C&J'], [...jerks, 'ohs']), jerks);
  assert.deepEqual([isSameName('pull up', 'Pull-ups'), isSameName('Clean', 'Clean Pull')], [true, false]);
});

test('movements sort within their category by name, date or best', () => {
  const movement = (name, category, ...kinds) => ({ id: name, name, category, kinds });
  const withLogs = (all, log) =>
    all.map((one) =>
      withMarks(
        one,
        log.filter(({ movementId }) => movementId === one.id),
      ),
    );
  const movements = withLogs(
    [
      movement('2,000 m Row', 'conditioning', 'time'),
      movement('500 m Row', 'conditioning', 'time'),
      ...['Snatch', 'Bench', 'Deadlift', 'Thruster'].map((name) => movement(name, 'barbell', '1rm', 'max_reps')),
    ],
    [
      lift(150, 3, { movementId: 'Snatch', ...POUNDS }),
      lift(140, 1, { movementId: 'Deadlift' }),
      lift(300, 2, { movementId: 'Thruster', ...COUNTED }),
      lift(450, 2, { movementId: '2,000 m Row', ...TIMED }),
      lift(95, 1, { movementId: '500 m Row', ...TIMED }),
    ],
  );
  const names = (order) => sortMovements(movements, order).map(({ name }) => name);
  assert.deepEqual(names('name'), ['Bench', 'Deadlift', 'Snatch', 'Thruster', '500 m Row', '2,000 m Row']);
  assert.deepEqual(names('date'), ['Snatch', 'Thruster', 'Deadlift', 'Bench', '2,000 m Row', '500 m Row']);
  assert.deepEqual(names('best'), ['Deadlift', 'Snatch', 'Thruster', 'Bench', '500 m Row', '2,000 m Row']);
});

test('a named measure gathers its spellings and units', () => {
  const named = (label, unit, dayNumber) => lift(30, dayNumber, { kind: 'other', label, unit });
  const log = [named('waist', 'in', 2), named('Waist ', 'cm', 1), lift(70, 1, { kind: 'weight', label: null })];
  assert.deepEqual(
    measuresOf(log, 'lb').map(({ kind, label, unit, readings }) => [label ?? kind, unit, readings.length]),
    [
      ['weight', 'kg', 1],
      ['body_fat', '%', 0],
      ['waist', 'in', 2],
    ],
  );
});
