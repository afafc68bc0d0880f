import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { lifted, missed, scoreOf } from '../../test/support/scores.js';
import { podiumOf } from '../src/leaderboard.js';
import { groupBy } from '../src/lists.js';
import { classBestsOf, recordWorkouts } from '../src/records.js';

const CATALOGUE = [
  ['Back Squat', 'barbell', '1rm', 'max_weight', 'max_reps'],
  ['Pull-ups', 'gymnastics', 'max_reps', 'max_weight'],
  ['Fran', 'conditioning', 'time'],
  ['Cindy', 'conditioning', 'max_reps'],
].map(([name, category, ...kinds]) => ({ id: name, name, category, kinds }));

const bestsOf = (workout, results) => classBestsOf(results, recordWorkouts([{ id: 'workout', ...workout }], CATALOGUE));

const standingOf = (workout, figures) =>
  bestsOf(workout, [{ workoutId: 'workout', isPublic: true, ...scoreOf(workout.scoreType, figures) }])[0]?.standing;

const FRAN = { title: 'fran', scoreType: 'time' };
const SQUAT = { title: 'Heavy day', movementId: 'Back Squat', scoreType: 'load' };

test('a benchmark counts by its time or its reps, and a lift by its heaviest good set', () => {
  assert.equal(standingOf(FRAN, { scoreSec: 181.5 }), 181.5);
  assert.equal(standingOf({ title: 'Cindy', scoreType: 'rounds_reps' }, { rounds: 18, reps: 12 }), -552);
  assert.equal(standingOf({ title: 'Cindy', scoreType: 'reps' }, { reps: 552 }), -552);
  assert.equal(standingOf(SQUAT, { sets: [lifted(5, 100), lifted(null, 110), missed(1, 120)] }), -110);
});

test('what is scaled, capped, missed, hidden or no benchmark or lift sets no record', () => {
  for (const [workout, figures] of [
    [FRAN, { scoreSec: 120, rx: false }],
    [FRAN, { capped: true, reps: 80 }],
    [FRAN, { scoreSec: 120, isPublic: false }],
    [{ ...FRAN, title: 'Half Fran' }, { scoreSec: 120 }],
    [SQUAT, { sets: [missed(1, 120)] }],
    [{ ...SQUAT, scoreType: 'reps' }, { reps: 20 }],
    [{ movementId: 'Pull-ups', scoreType: 'reps' }, { reps: 20 }],
  ]) {
    assert.equal(standingOf(workout, figures), undefined);
  }
});

test("a class's best in a division is whoever leads that division's public board with an Rx lift", () => {
  const anySet = fc.tuple(fc.nat(4), fc.constantFrom(100, 102.5, 220, 225), fc.constantFrom('kg', 'lb'));
  const anyResult = fc
    .record({
      sessionId: fc.nat(1),
      division: fc.constantFrom('women', 'men', null),
      isPublic: fc.boolean(),
      rx: fc.boolean(),
      sets: fc.array(
        anySet.map(([reps, ...load]) => lifted(reps + 1, ...load)),
        { minLength: 1, maxLength: 3 },
      ),
    })
    .map((result) => ({ workoutId: 'workout', ...scoreOf('load', result) }));
  fc.assert(
    fc.property(fc.array(anyResult, { maxLength: 30, size: 'max' }), (results) => {
      const boards = groupBy(results, ({ sessionId, division }) => `${sessionId} ${division}`).values();
      const leaders = [...boards].map((board) => podiumOf(board)[0]).filter((leader) => leader?.rx);
      const placesOf = (some) => some.map((result) => results.indexOf(result)).sort();
      assert.deepEqual(placesOf(bestsOf(SQUAT, results).map(({ result }) => result)), placesOf(leaders));
    }),
    { seed: 29, numRuns: 300 },
  );
});
