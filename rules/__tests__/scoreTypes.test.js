import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { lifted, missed, scoreOf, timeScore } from '../../test/support/scores.js';
import { averageScore } from '../src/coaching/analytics.js';
import { isSameScore } from '../src/coaching/roster.js';
import { anyScoreInput, scoreInput } from '../src/inputs/results.js';
import { podiumOf } from '../src/leaderboard.js';
import { parseInput } from '../src/refusal.js';
import { readEntry, typedValues } from '../src/scoreEntry.js';
import { bandAbove, bandOf, compareScores, formatScore, gapOf, scoreValue } from '../src/scores.js';
import { SCORE_TYPES, SCORED_TYPES } from '../src/scoreTypes.js';
import { formatSets } from '../src/sets.js';

const SEEDED = { seed: 20270315, numRuns: 500 };

const lift = (...sets) => scoreOf('load', { sets });
const hold = (scoreSec) => scoreOf('hold', { scoreSec });
const calories = (count) => scoreOf('calories', { calories: count });
const distance = (meters) => scoreOf('distance', { meters });

const PRESS = lift(lifted(5, 40), lifted(5, 40), lifted(3, 50), lifted(3, 52.5), missed(1, 60));

const tenths = fc.integer({ min: 10, max: 6000 }).map((count) => count / 10);
const anySet = fc
  .tuple(fc.constantFrom(lifted, missed), fc.integer({ min: 1, max: 5 }), tenths, fc.constantFrom('kg', 'lb'))
  .map(([make, ...set]) => make(...set));

const FIGURES = {
  time: fc.oneof(fc.record({ scoreSec: tenths }), fc.record({ capped: fc.constant(true), reps: fc.nat(90) })),
  rounds_reps: fc.record({ rounds: fc.nat(9), reps: fc.nat(29) }),
  reps: fc.record({ reps: fc.nat(300) }),
  load: fc.record({ sets: fc.array(anySet, { minLength: 1, maxLength: 5 }) }),
  calories: fc.record({ calories: fc.nat(300) }),
  distance: fc.record({ meters: fc.nat(9000) }),
  hold: fc.record({ scoreSec: tenths }),
};

const pairs = fc.constantFrom(...SCORED_TYPES).chain((scoreType) => {
  const score = FIGURES[scoreType].map((figures) => scoreOf(scoreType, figures));
  return fc.tuple(score, score, fc.constant({ scoreType, capSec: 600, repsPerRound: 30 }));
});

test('each type has its order and its wording', () => {
  for (const [scores, bestFirst] of [
    [[lift(lifted(5, 220, 'lb')), lift(lifted(1, 100)), lift(missed(1, 140)), PRESS], '100 kg|220 lb|52.5 kg|No lift'],
    [[120, 180, 30].map(hold), '3:00|2:00|0:30'],
    [[timeScore(98.4), timeScore(98.1), timeScore(98)], '1:38|1:38.1|1:38.4'],
    [[61, 84].map(calories), '84 cal|61 cal'],
    [[950, 4850].map(distance), '4,850 m|950 m'],
  ]) {
    const texts = scores.sort(compareScores).map((score) => formatScore(score));
    assert.equal(texts.join('|'), bestFirst);
  }
  assert.equal(formatScore(lift(lifted(5, 220, 'lb')), 'kg'), '99.8 kg');
  assert.equal(formatSets(PRESS.sets), '2 × 5 at 40 kg, 3 at 50 kg, 3 at 52.5 kg, 1 at 60 kg missed');
});

test('a lift with no good set ranks below a scaled one, and reaches no podium', () => {
  const results = [lift(missed(1, 140)), { ...PRESS, rx: false }].map((score) => ({ ...score, isPublic: true }));
  assert.ok(compareScores(...results) > 0);
  assert.deepEqual(podiumOf(results), [results[1]]);
});

test('the order of any two scores is that of the numbers that bands compare', () => {
  const agrees = ([one, other, workout]) => {
    const [first, second] = [one, other].map((score) => scoreValue(score, workout));
    fc.pre(first !== null && second !== null && first !== second);
    assert.equal(
      compareScores(one, other) < 0,
      SCORE_TYPES[workout.scoreType].lowerWins ? first < second : first > second,
    );
  };
  fc.assert(fc.property(pairs, agrees), SEEDED);
});

test("any score is unchanged by being sent again, or by being opened in the coach's column", () => {
  const survives = ([score, , workout]) => {
    assert.deepEqual(parseInput(anyScoreInput, score), score);
    fc.pre(formatScore(score) !== 'No lift');
    assert.deepEqual(readEntry(typedValues(score), workout, score), { score });
  };
  fc.assert(fc.property(pairs, survives), SEEDED);
});

test('bands and gaps count tenths, loads in the unit of the bands, and more as better', () => {
  const inPounds = { scoreType: 'load', bandUnit: 'lb', bands: { elite: 315, advanced: 225 } };
  const banded = (scoreType, elite, advanced) => ({ scoreType, bands: { elite, advanced } });
  for (const [workout, score, band, gap] of [
    [banded('time', 98.1, 110), timeScore(98.4), 'advanced', 0.3],
    [banded('time', 98.1, 110), timeScore(98.1), 'elite', null],
    [banded('hold', 180, 90), hold(120), 'advanced', 60],
    [banded('calories', 90, 60), calories(59), 'in_development', 1],
    [banded('distance', 5000, 4000), distance(4850), 'advanced', 150],
    [banded('load', 60, 50), PRESS, 'advanced', 7.5],
    [inPounds, lift(lifted(1, 225, 'lb')), 'advanced', 90],
    [inPounds, lift(lifted(1, 102)), 'in_development', 0.13],
    [inPounds, lift(missed(1, 200)), 'in_development', null],
  ]) {
    assert.deepEqual([bandOf(score, workout), gapOf(score, workout)], [band, gap], formatScore(score));
  }
});

test('adding its gap to any load reaches the next band', () => {
  const reaches = (load, unit) => {
    const workout = { scoreType: 'load', bandUnit: unit, bands: { elite: 601, advanced: 227.5 } };
    const score = lift(lifted(1, load, unit));
    const better = lift(lifted(1, load + gapOf(score, workout), unit));
    assert.equal(bandOf(better, workout), bandAbove(bandOf(score, workout)));
  };
  fc.assert(fc.property(tenths, fc.constantFrom('kg', 'lb'), reaches), SEEDED);
});

test('an average converts loads, leaves out a lift with no good set, and has tenths only if its times do', () => {
  const averageOf = (...scores) => formatScore(averageScore(scores, { scoreType: scores[0].scoreType }));
  assert.equal(averageOf(lift(lifted(5, 100)), lift(lifted(5, 135, 'lb')), lift(missed(1, 140))), '80.6 kg');
  assert.deepEqual([averageOf(timeScore(98.4), timeScore(101)), averageOf(hold(60), hold(91))], ['1:39.7', '1:16']);
  assert.equal(averageOf(distance(4850), distance(4001)), '4,426 m');
});

test('figures are read as typed, and a wrong one gets a message at its field', () => {
  const read = (scoreType, typed) => parseInput(scoreInput({ scoreType }), { rx: true, ...typed });
  assert.deepEqual(
    ['4,850', '4.850', '4 850'].map((meters) => read('distance', { meters }).meters),
    [4850, 4850, 4850],
  );
  const sets = [
    { reps: '5', load: '102,5', unit: 'kg' },
    { load: 225, unit: 'lb' },
    { reps: 0, load: 110, unit: 'kg' },
  ];
  assert.deepEqual(read('load', { sets }), lift(lifted(5, 102.5), lifted(null, 225, 'lb'), missed(null, 110)));
  for (const [scoreType, typed, fields] of [
    ['load', { scoreSec: 135 }, { sets: 'Enter a set' }],
    ['load', { sets: [lifted(5, 1000)] }, { 'sets.0.load': 'Enter 0.25 to 600' }],
    ['load', { sets: [{ reps: 5, load: 100 }] }, { 'sets.0.unit': 'Choose kg or lb' }],
    ['load', { sets: Array(31).fill(lifted(1, 100)) }, { sets: 'Use at most 30 sets' }],
    ['distance', { meters: '4,85' }, { meters: 'Enter a whole number' }],
    ['calories', { calories: 60, note: 'x'.repeat(501) }, { note: 'Use at most 500 characters' }],
    ['hold', timeScore(120), { scoreType: 'This workout is scored by hold. Enter the score again' }],
  ]) {
    assert.throws(() => read(scoreType, typed), { fields });
  }
});

test('two lifts that tie are not the same score', () => {
  const [five, three] = [lift(lifted(5, 100)), lift(lifted(3, 100))];
  assert.deepEqual([compareScores(five, three), isSameScore(five, three)], [0, false]);
});

test("a coach's weight counts for the fewest planned reps, or corrects the athlete's own sets", () => {
  const workout = { scoreType: 'load', sets: [{ reps: 5 }, { reps: 3 }] };
  const setsOf = (load, logged) => readEntry({ ...typedValues(null, 'kg'), load }, workout, logged).score.sets;
  assert.deepEqual(setsOf('62,5'), [lifted(3, 62.5)]);
  assert.deepEqual(setsOf('55', PRESS), PRESS.sets.with(3, lifted(3, 55)));
  assert.deepEqual(setsOf('45', PRESS), [lifted(5, 40), lifted(5, 40), lifted(3, 45), missed(1, 60)]);
  assert.deepEqual(setsOf('55', lift(missed(1, 60))), [missed(1, 60), lifted(3, 55)]);
});

test("a coach's heavier single does not take the reps of the athlete's triple", () => {
  const workout = { scoreType: 'load', sets: [{ reps: 3 }, { reps: 1 }] };
  const { score } = readEntry({ ...typedValues(null, 'kg'), load: '60' }, workout, PRESS);
  assert.deepEqual(score.sets, [...PRESS.sets, lifted(1, 60)]);
});
