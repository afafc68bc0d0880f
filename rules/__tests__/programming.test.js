import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { copyInput } from '../src/inputs/programming.js';
import { compareText } from '../src/lists.js';
import { planCopy, planDaySwap, programmingOf, requireDayAsSeen } from '../src/programming.js';
import { parseInput } from '../src/refusal.js';
import { addDays, instantAt } from '../src/time.js';

const SEEDED = { seed: 29, numRuns: 200 };
const ZONE = 'America/New_York';
const [MONDAY, NEXT_MONDAY] = ['2027-03-08', '2027-03-15'];
const WORKOUTS = ['Squat', 'Fran', 'Cindy'].map((title) => ({ id: title, title, scoreType: 'reps' }));

const held = (date, time, workoutIds = [], type = 'WOD', timeZone = ZONE) => ({
  id: `${date} ${time} ${type}`,
  type,
  start: instantAt(date, time, timeZone),
  workoutIds,
  workoutId: workoutIds.at(-1) ?? null,
});

const copy = (sources, targets, { scored = [], deletedIds = [], from = MONDAY, timeZone = ZONE } = {}) =>
  planCopy(
    {
      source: { classes: sources, workouts: WORKOUTS, deletedIds },
      target: { classes: targets, workouts: WORKOUTS },
      scores: scored.map(({ id }) => ({ sessionId: id })),
    },
    { from, to: addDays(from, 7) },
    timeZone,
  );

const MIXED_DAY = [
  held(MONDAY, '06:00', ['Cindy']),
  held(MONDAY, '07:00', ['Squat', 'Fran'], 'wod'),
  held(MONDAY, '12:00', [], 'Open Gym'),
  held(MONDAY, '18:00'),
  held(MONDAY, '23:30', ['Squat', 'Fran']),
];

test('a day has a line for each type however it is spelt, with its most usual parts first', () => {
  assert.deepEqual(programmingOf(MIXED_DAY, ZONE), [
    {
      date: MONDAY,
      type: 'WOD',
      classes: 4,
      versions: [
        { workoutIds: ['Squat', 'Fran'], workoutId: 'Fran', times: ['07:00', '23:30'] },
        { workoutIds: ['Cindy'], workoutId: 'Cindy', times: ['06:00'] },
      ],
    },
    { date: MONDAY, type: 'Open Gym', classes: 1, versions: [] },
  ]);
});

test("a class gets the parts of its own hour, or else its type's usual ones, and an empty day clears nothing", () => {
  const targets = [
    held(NEXT_MONDAY, '06:00'),
    held(NEXT_MONDAY, '09:00'),
    held(NEXT_MONDAY, '12:00', ['Fran'], 'Open Gym'),
  ];
  assert.deepEqual(
    copy(MIXED_DAY, targets).edits.map(({ workoutIds }) => workoutIds),
    [['Cindy'], ['Squat', 'Fran']],
  );
});

test('the impact says what is replaced, what has results and what has no class', () => {
  const sources = [
    held(MONDAY, '06:00', ['Squat', 'Fran']),
    held(MONDAY, '21:00', ['Cindy']),
    held(addDays(MONDAY, 1), '06:00', ['Cindy']),
  ];
  const targets = [
    held(NEXT_MONDAY, '06:00', ['Squat']),
    held(NEXT_MONDAY, '07:00', ['Squat', 'Cindy']),
    held(NEXT_MONDAY, '08:00', ['Squat', 'Fran']),
  ];
  assert.deepEqual(copy(sources, targets, { scored: [targets[0]] }).impact.lines, [
    { date: NEXT_MONDAY, type: 'WOD', titles: ['Squat', 'Fran'], replaced: ['Cindy'], changed: 1, same: 1, kept: 1 },
    { date: '2027-03-16', type: 'WOD', titles: ['Cindy'], replaced: [], changed: 0, same: 0, kept: 0 },
  ]);
});

test('a deleted workout is left out, and another becomes the main one', () => {
  const target = held(NEXT_MONDAY, '06:00');
  const { edits, impact } = copy([held(MONDAY, '06:00', ['Squat', 'Fran'])], [target], { deletedIds: ['Fran'] });
  assert.deepEqual(edits, [{ id: target.id, workoutIds: ['Squat'], workoutId: 'Squat' }]);
  assert.deepEqual(impact.deleted, ['Fran']);
});

test('a copy may go back in time, but not onto its own days', () => {
  assert.equal(parseInput(copyInput, { from: NEXT_MONDAY, to: MONDAY, days: '7' }).days, 7);
  assert.throws(() => parseInput(copyInput, { from: MONDAY, to: '2027-03-14', days: 7 }), { status: 400 });
  assert.throws(() => parseInput(copyInput, { from: MONDAY, to: MONDAY, days: 1 }), { status: 400 });
});

test('an edit of a day that someone else has changed is refused, but not its own repeat', () => {
  const edit = (seenIds, workoutIds) => () => requireDayAsSeen(MIXED_DAY, { seenIds, workoutIds }, ZONE);
  assert.doesNotThrow(edit(['Squat', 'Fran'], ['Fran']));
  assert.doesNotThrow(edit(['Fran'], ['Squat', 'Fran']));
  assert.doesNotThrow(edit(undefined, ['Cindy']));
  assert.throws(edit(['Fran'], ['Fran', 'Cindy']), { code: 'day_changed' });
  assert.throws(edit([], ['Cindy']), { code: 'day_changed' });
});

const anyParts = fc.shuffledSubarray(WORKOUTS.map(({ id }) => id));
const anyWeeks = fc
  .record({
    timeZone: fc.constantFrom(ZONE, 'Europe/London', 'Australia/Lord_Howe'),
    // Weeks before and of each of those zones' clock changes.
    from: fc.constantFrom('2027-03-01', MONDAY, NEXT_MONDAY, '2027-03-22', '2027-03-29', '2027-10-25', '2027-11-01'),
    slots: fc.uniqueArray(
      fc.record({
        day: fc.nat(6),
        time: fc.constantFrom('00:15', '06:00', '07:00', '23:45'),
        type: fc.constantFrom('WOD', 'Strength'),
        copied: anyParts,
        before: anyParts,
        isScored: fc.boolean(),
      }),
      { selector: ({ day, time, type }) => `${day} ${time} ${type}`, maxLength: 30, size: 'max' },
    ),
  })
  .map(({ timeZone, from, slots }) => {
    const pairs = slots
      .map(({ day, time, type, copied, before, isScored }) => ({
        source: held(addDays(from, day), time, copied, type, timeZone),
        target: held(addDays(from, day + 7), time, before, type, timeZone),
        isScored: isScored && before.length > 0,
      }))
      .sort((one, other) => compareText(one.source.start, other.source.start));
    const sources = pairs.map(({ source }) => source);
    const targets = pairs.map(({ target }) => target);
    const scored = targets.filter((_, index) => pairs[index].isScored);
    const editsOf = (classes) => copy(sources, classes, { scored, from, timeZone }).edits;
    const edits = editsOf(targets);
    const after = targets.map((target) => ({ ...target, ...edits.find(({ id }) => id === target.id) }));
    return { pairs, after, editsOf };
  });

test('across a clock change, each class gets the parts of its weekday and hour unless it has results', () => {
  fc.assert(
    fc.property(anyWeeks, ({ pairs, after }) => {
      for (const [index, { source, target, isScored }] of pairs.entries()) {
        if (isScored) assert.deepEqual(after[index], target);
        else if (source.workoutId) assert.deepEqual(after[index].workoutIds, source.workoutIds);
      }
    }),
    SEEDED,
  );
});

test('a repeated copy changes nothing', () => {
  fc.assert(
    fc.property(anyWeeks, ({ after, editsOf }) => assert.deepEqual(editsOf(after), [])),
    SEEDED,
  );
});

test("a day's swap changes one part of the classes that have it, and nothing else", () => {
  const swap = { from: 'Fran', to: 'Heavy Fran' };
  const anyDay = fc.array(fc.shuffledSubarray(WORKOUTS.map(({ id }) => id)), { maxLength: 6 });
  fc.assert(
    fc.property(anyDay, (lists) => {
      const classes = [['Fran'], ...lists].map((ids, hour) => held(MONDAY, `1${hour}:00`, ids));
      const holders = classes.filter(({ workoutIds }) => workoutIds.includes('Fran'));
      const before = JSON.stringify(holders, ['id', 'workoutIds', 'workoutId']);
      const edits = planDaySwap(classes, [{ workoutId: 'Squat' }], swap);
      assert.deepEqual(edits, JSON.parse(before.replaceAll('Fran', 'Heavy Fran')));
      assert.throws(() => planDaySwap(classes, [{ workoutId: 'Fran' }], swap), { code: 'part_has_results' });
    }),
    SEEDED,
  );
  assert.throws(() => planDaySwap([held(MONDAY, '07:00', ['Cindy'])], [], swap), { code: 'day_changed' });
});
