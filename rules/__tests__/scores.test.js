import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { anyScoreInput, scoreInput } from '../src/inputs/results.js';
import { boardFor, podiumOf } from '../src/leaderboard.js';
import { parseInput } from '../src/refusal.js';
import { bandAbove, bandOf, bandProgress, BANDS, compareScores, gapOf, scoreFrom } from '../src/scores.js';

const SEEDED = { seed: 20270301, numRuns: 300 };

const TIMED = { scoreType: 'time', capSec: 600, bands: { elite: 300, advanced: 420 } };
const ROUNDS = { scoreType: 'rounds_reps', repsPerRound: 30, bands: { elite: 600, advanced: 450 } };
const REPS = { scoreType: 'reps', repsPerRound: 8, bands: { elite: 100, advanced: 80 } };

const time = (scoreSec, rx = true) => scoreFrom({ scoreType: 'time', scoreSec, rx });
const capped = (reps, rx = true) => scoreFrom({ scoreType: 'time', capped: true, reps, rx });
const rounds = (count, reps, rx = true) => scoreFrom({ scoreType: 'rounds_reps', rounds: count, reps, rx });
const reps = (count, rx = true) => scoreFrom({ scoreType: 'reps', reps: count, rx });

test('bands and gaps hold on both sides of every threshold', () => {
  for (const [workout, result, band, gap] of [
    [TIMED, time(299), 'elite', null],
    [TIMED, time(300), 'elite', null],
    [TIMED, time(301), 'advanced', 1],
    [TIMED, time(350), 'advanced', 50],
    [TIMED, time(350, false), 'advanced', 50],
    [TIMED, time(420), 'advanced', 120],
    [TIMED, time(421), 'in_development', 1],
    [TIMED, capped(0), 'in_development', null],
    [TIMED, capped(89), 'in_development', null],
    [ROUNDS, rounds(20, 0), 'elite', null],
    [ROUNDS, rounds(19, 29), 'advanced', 1],
    [ROUNDS, rounds(18, 12), 'advanced', 48],
    [ROUNDS, rounds(15, 0), 'advanced', 150],
    [ROUNDS, rounds(14, 29), 'in_development', 1],
    [ROUNDS, rounds(0, 0), 'in_development', 450],
    [REPS, reps(100), 'elite', null],
    [REPS, reps(99), 'advanced', 1],
    [REPS, reps(80), 'advanced', 20],
    [REPS, reps(79), 'in_development', 1],
    [{ ...TIMED, bands: null }, time(100), null, null],
  ]) {
    assert.deepEqual([bandOf(result, workout), gapOf(result, workout)], [band, gap], JSON.stringify(result));
  }
});

test('Rx ranks above scaled, finishers above capped, and then the score decides', () => {
  for (const bestFirst of [
    [time(161), time(600), capped(89), capped(0), time(100, false), time(101, false), capped(90, false)],
    [rounds(6, 0), rounds(5, 29), rounds(5, 0), rounds(0, 3), rounds(30, 0, false)],
    [reps(101), reps(100), reps(0), reps(200, false)],
  ]) {
    const shuffled = fc.shuffledSubarray(bestFirst, { minLength: bestFirst.length });
    fc.assert(
      fc.property(shuffled, (scores) => assert.deepEqual([...scores].sort(compareScores), bestFirst)),
      SEEDED,
    );
  }
});

test('closing the gap reaches the next band, and one short of it does not', () => {
  const cases = fc.oneof(
    fc.tuple(fc.constant(TIMED), fc.integer({ min: 301, max: 600 })),
    fc.tuple(fc.constant(ROUNDS), fc.integer({ min: 0, max: 599 })),
  );
  const improved = (workout, value, by) =>
    workout === TIMED ? time(value - by) : rounds(Math.floor((value + by) / 30), (value + by) % 30);
  const holds = ([workout, value]) => {
    const start = improved(workout, value, 0);
    const [band, gap, progress] = [bandOf, gapOf, bandProgress].map((rule) => rule(start, workout));
    assert.equal(bandOf(improved(workout, value, gap), workout), bandAbove(band));
    assert.equal(bandOf(improved(workout, value, gap - 1), workout), band);
    assert.ok(progress >= 0 && progress < 1);
  };
  fc.assert(fc.property(cases, holds), SEEDED);
});

// Few distinct scores, so that ties are common. A result's userId is its order of entry.
const classes = fc
  .array(fc.tuple(fc.constantFrom(time, capped), fc.integer({ min: 1, max: 3 }), fc.boolean(), fc.boolean()))
  .map((rows) => rows.map(([make, value, rx, isPublic], userId) => ({ ...make(value, rx), userId, isPublic })));

test('ranks run from 1 with no gap, and a tie goes to the earlier entry', () => {
  const holds = (results) =>
    boardFor(0, results, TIMED).items.forEach((row, index, rows) => {
      const above = rows[index - 1];
      assert.equal(row.rank, index + 1);
      if (above) assert.ok((compareScores(above, row) || above.userId - row.userId) < 0);
    });
  fc.assert(fc.property(classes, holds), SEEDED);
});

test("others' hidden results change nothing that a viewer sees, and everyone sees the same podium", () => {
  const idsOf = (rows) => rows.map(({ userId }) => userId);
  const holds = (results, viewerId) => {
    const board = boardFor(viewerId, results, TIMED);
    const known = results.filter(({ isPublic, userId }) => isPublic || userId === viewerId);
    assert.deepEqual(board, boardFor(viewerId, known, TIMED));
    assert.equal(board.mine?.userId, results[viewerId]?.userId);
    assert.deepEqual(idsOf(board.items.filter(({ place }) => place)), idsOf(podiumOf(results)));
  };
  fc.assert(fc.property(classes, fc.nat(5), holds), SEEDED);
});

test('a better score in rounds is never in a lower band, however long a round has become', () => {
  const scores = fc.tuple(fc.integer({ min: 14, max: 21 }), fc.nat(60)).map((figures) => rounds(...figures));
  const holds = (pair, repsPerRound) => {
    const [better, worse] = pair
      .sort(compareScores)
      .map((each) => BANDS.indexOf(bandOf(each, { ...ROUNDS, repsPerRound })));
    assert.ok(better <= worse);
  };
  fc.assert(fc.property(fc.tuple(scores, scores), fc.integer({ min: 20, max: 30 }), holds), {
    ...SEEDED,
    examples: [[[rounds(21, 29), rounds(20, 55)], 20]],
  });
});

test('a typed score becomes a clean one, whatever the hidden fields hold', () => {
  const open = { scoreType: 'time' };
  for (const [workout, typed, clean] of [
    [TIMED, { scoreSec: ' 05:07 ', reps: 'junk', capped: false }, time(307)],
    [TIMED, { scoreSec: '10:00' }, time(600)],
    [open, { scoreSec: '1:02:03' }, time(3723)],
    [TIMED, { scoreSec: '5:75', reps: '81', capped: true }, capped(81)],
    [ROUNDS, { rounds: '5', reps: '' }, rounds(5, 0)],
    [REPS, { reps: '1 200', capped: true }, reps(1200)],
  ]) {
    assert.deepEqual(parseInput(scoreInput(workout), { ...typed, rx: true }), clean);
    assert.deepEqual(parseInput(anyScoreInput, clean), clean);
  }
});

test('a wrong score gets a message at its field', () => {
  for (const [workout, typed, fields] of [
    [TIMED, { scoreSec: '5:75' }, { scoreSec: 'Enter minutes and seconds, like 5:07' }],
    [TIMED, { scoreSec: '10:01' }, { scoreSec: 'That is past the 10:00 cap. Choose Capped and enter your reps' }],
    [TIMED, { capped: true, reps: '' }, { reps: 'Enter a number' }],
    [
      { scoreType: 'time' },
      { capped: true, reps: 81 },
      { capped: 'This workout has no time cap, so enter a finish time' },
    ],
    [ROUNDS, { rounds: '5', reps: '30' }, { reps: '30 reps make a full round' }],
    [ROUNDS, { rounds: '5,5' }, { rounds: 'Enter a whole number' }],
    [REPS, { reps: 10, rx: undefined }, { rx: 'Choose Rx or scaled' }],
  ]) {
    assert.throws(() => parseInput(scoreInput(workout), { rx: true, ...typed }), { fields });
  }
});
