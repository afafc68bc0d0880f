import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dayBoardFor, dayBoardsFor } from '../src/dayBoards.js';
import { withBandsOf } from '../src/divisions.js';
import { workoutInput } from '../src/inputs/workouts.js';
import { boardFor } from '../src/leaderboard.js';
import { parseInput } from '../src/refusal.js';
import { compareScores, scoreFrom } from '../src/scores.js';

const SEEDED = { seed: 29, numRuns: 300 };

const FRAN = {
  id: 'fran',
  scoreType: 'time',
  bands: { elite: 180, advanced: 420 },
  divisionBands: { women: { elite: 240, advanced: 480 }, men: null },
};
const ROW = { id: 'row', scoreType: 'time', bands: null };
const WARM_UP = { id: 'warm-up', scoreType: 'none' };
const CLASSES = ['early', 'late'].map((id) => ({ id, workoutId: 'fran', workoutIds: ['warm-up', 'row', 'fran'] }));
const PEOPLE = {
  ann: { division: 'women', isPublic: true },
  bo: { division: 'men', isPublic: true },
  cy: { division: null, isPublic: true },
  di: { division: 'women', isPublic: false },
  ed: { division: 'men', isPublic: false },
};

const result = (userId, sessionId, scoreSec, rx = true, workoutId = 'fran') => ({
  userId,
  sessionId,
  workoutId,
  ...PEOPLE[userId],
  ...scoreFrom({ scoreType: 'time', scoreSec, rx }),
});
const dayOf = (results) => ({ classes: CLASSES, workouts: [WARM_UP, ROW, FRAN], results });
const linesOf = ({ items }) => items.map(({ rank, userId, sessionId }) => `${rank} ${userId} ${sessionId}`);

test('two attempts rank once: Rx before a faster scaled one, and the earlier of two equal ones', () => {
  const day = dayOf([
    result('ann', 'early', 200, false),
    result('bo', 'early', 300),
    result('ann', 'late', 300),
    result('bo', 'late', 300),
  ]);
  assert.deepEqual(linesOf(dayBoardFor('cy', day, {})), ['1 bo early', '2 ann late']);
  assert.deepEqual(linesOf(dayBoardFor('cy', day, { sessionId: 'late' })), ['1 ann late', '2 bo late']);
});

test("each athlete is measured by their division's bands, or else by the workout's", () => {
  const day = dayOf(['ann', 'bo', 'cy'].map((userId) => result(userId, 'early', 450)));
  const { items, mine } = dayBoardFor('ann', day, {});
  assert.deepEqual(
    items.map(({ band }) => band),
    ['advanced', 'in_development', 'in_development'],
  );
  assert.equal(mine.gap, 210);
  assert.equal(withBandsOf({ ...FRAN, bands: null }, 'men').bands, null);
});

test("a division's bands are read and checked like the workout's own", () => {
  const read = (divisionBands) =>
    parseInput(workoutInput, { title: 'Fran', format: 'for_time', scoreType: 'time', divisionBands }).divisionBands;
  const blank = { elite: '', advanced: '' };
  assert.deepEqual(read({ women: { elite: '4:00', advanced: '8:00' }, men: blank }), FRAN.divisionBands);
  assert.deepEqual(read({ women: FRAN.divisionBands.women }), FRAN.divisionBands);
  assert.equal(read({ women: blank, men: blank }), null);
  assert.throws(() => read({ men: { elite: 300, advanced: 200 } }), {
    fields: { 'divisionBands.men.elite': 'Elite must be faster than Advanced' },
  });
});

test('the main workout leads, and one with no results has no card', () => {
  const titles = (results) => dayBoardsFor('cy', dayOf(results), {}).items.map(({ workout }) => workout.id);
  const rowed = result('ann', 'early', 100, true, 'row');
  assert.deepEqual(titles([rowed]), ['row']);
  assert.deepEqual(titles([rowed, result('bo', 'late', 300)]), ['fran', 'row']);
});

const anyone = fc.constantFrom(...Object.keys(PEOPLE));
const anyClass = fc.constantFrom('early', 'late');
const anyResults = fc
  .uniqueArray(
    fc.tuple(anyone, anyClass, fc.integer({ min: 200, max: 204 }), fc.boolean(), fc.constantFrom('fran', 'row')),
    { selector: ([userId, sessionId, , , workoutId]) => `${userId} ${sessionId} ${workoutId}` },
  )
  .map((rows) => rows.map((row) => result(...row)));
const anyFilter = fc.record({ division: fc.constantFrom('women', 'men'), sessionId: anyClass }, { requiredKeys: [] });

test("a block takes a person's row off a class's board, and nobody else's place", () => {
  fc.assert(
    fc.property(anyone, anyone, anyResults, (viewerId, blockedId, results) => {
      fc.pre(viewerId !== blockedId);
      const withBlock = results.map((row) => (row.userId === blockedId ? { ...row, athlete: null } : row));
      const others = boardFor(viewerId, results, FRAN).items.filter(({ userId }) => userId !== blockedId);
      assert.deepEqual(
        boardFor(viewerId, withBlock, FRAN).items,
        others.map((row, index) => ({ ...row, rank: index + 1 })),
      );
    }),
    SEEDED,
  );
});

test("someone else's hidden result changes nothing that a viewer is given", () => {
  fc.assert(
    fc.property(anyone, anyResults, anyFilter, (viewerId, results, filter) => {
      const visible = results.filter(({ isPublic, userId }) => isPublic || userId === viewerId);
      for (const read of [dayBoardFor, dayBoardsFor]) {
        assert.deepEqual(read(viewerId, dayOf(results), filter), read(viewerId, dayOf(visible), filter));
      }
    }),
    SEEDED,
  );
});

test('everyone in a division is on its board once, by their best score', () => {
  fc.assert(
    fc.property(anyResults, anyFilter, (results, { division }) => {
      const { items } = dayBoardFor('cy', dayOf(results), { division });
      const due = results.filter(
        (row) => row.isPublic && row.workoutId === 'fran' && (!division || row.division === division),
      );
      assert.equal(items.length, new Set(due.map(({ userId }) => userId)).size);
      const rowOf = (userId) => items.find((row) => row.userId === userId);
      for (const attempt of due) assert.ok(compareScores(rowOf(attempt.userId), attempt) <= 0);
    }),
    SEEDED,
  );
});

test("the day filtered to one class is that class's board", () => {
  fc.assert(
    fc.property(anyone, anyResults, anyClass, (viewerId, results, sessionId) => {
      const own = results.filter((row) => row.sessionId === sessionId && row.workoutId === 'fran');
      const { items, mine } = dayBoardFor(viewerId, dayOf(results), { sessionId });
      assert.deepEqual({ items, mine }, boardFor(viewerId, own, FRAN));
    }),
    SEEDED,
  );
});
