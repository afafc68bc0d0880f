import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { draftEntriesOf } from '../src/coaching/drafts.js';
import { arrangeParts, changeToParts, NO_PARTS, partOf, planParts, removalOf, showsWith } from '../src/parts.js';

const SEEDED = { seed: 20270301, numRuns: 300 };

const TYPES = { warmUp: 'none', squat: 'load', fran: 'time', grace: 'time', stretch: 'none' };
const IDS = Object.keys(TYPES);
const WORKOUTS = IDS.map((id) => ({ id, title: id, scoreType: TYPES[id] }));

const anyId = fc.constantFrom(...IDS);
const anyParts = fc
  .tuple(fc.shuffledSubarray(IDS), fc.nat())
  .map(([workoutIds, place]) => ({ workoutIds, workoutId: workoutIds[place % workoutIds.length] ?? null }));
const anyChange = fc.oneof(
  anyParts,
  anyParts.map(({ workoutIds }) => ({ workoutIds })),
  fc.option(anyId).map((workoutId) => ({ workoutId })),
);

const arranged = (session, change) => arrangeParts(session, change, WORKOUTS);

test('the main part is by default the last scored one, or else the last', () => {
  const mainOf = (...workoutIds) => arranged(NO_PARTS, { workoutIds }).workoutId;
  assert.deepEqual(
    [mainOf('warmUp', 'squat', 'fran', 'stretch'), mainOf('warmUp', 'stretch'), mainOf()],
    ['fran', 'stretch', null],
  );
});

test('after any change, each part is there once and one of them is main', () => {
  const holds = (session, change) => {
    const { workoutIds, workoutId } = arranged(session, change);
    assert.equal(new Set(workoutIds).size, workoutIds.length);
    assert.ok(workoutId === null ? workoutIds.length === 0 : workoutIds.includes(workoutId));
  };
  fc.assert(fc.property(anyParts, anyChange, holds), SEEDED);
});

test('a main workout sent alone, or a removal, leaves the other parts in their order', () => {
  const holds = (session, id) => {
    const without = ({ workoutIds }, ...ids) => workoutIds.filter((other) => !ids.includes(other));
    const replaced = arranged(session, { workoutId: id });
    assert.equal(replaced.workoutId, id);
    assert.deepEqual(without(replaced, id, session.workoutId), without(session, id, session.workoutId));

    const shortened = arranged(session, removalOf(session, id));
    assert.deepEqual(shortened.workoutIds, without(session, id));
    if (id !== session.workoutId) assert.equal(shortened.workoutId, session.workoutId);
  };
  fc.assert(fc.property(anyParts, anyId, holds), SEEDED);
});

test("the app's change gives a class exactly the parts that were chosen", () => {
  const holds = (session, chosen) => assert.deepEqual(arranged(session, changeToParts(session, chosen)), chosen);
  fc.assert(fc.property(anyParts, anyParts, holds), SEEDED);
});

test("a day's change keeps a class only where it would lose a scored part", () => {
  const holds = (parts, change, workoutId) => {
    const scores = [{ sessionId: 'early', workoutId }];
    const classes = ['early', 'late'].map((id) => ({ id, ...parts }));
    const { edits, kept } = planParts(classes, () => change, { workouts: WORKOUTS, scores });
    const loses = parts.workoutIds.includes(workoutId) && !edits.at(-1).workoutIds.includes(workoutId);
    assert.deepEqual([edits.map(({ id }) => id), kept], loses ? [['late'], 1] : [['early', 'late'], 0]);
  };
  fc.assert(fc.property(anyParts, anyChange, anyId, holds), SEEDED);
});

test('whatever a score was entered for, exactly one part shows it', () => {
  const holds = (parts, workoutId) => {
    fc.pre(parts.workoutId !== null);
    const shownBy = parts.workoutIds.filter((id) => showsWith(partOf({ ...parts, parts: WORKOUTS }, id), workoutId));
    assert.deepEqual(shownBy, [parts.workoutIds.includes(workoutId) ? workoutId : parts.workoutId]);
  };
  fc.assert(fc.property(anyParts, fc.option(anyId, { nil: undefined }), holds), SEEDED);
});

test('draft entries for any parts end the same, in whichever order and however often they arrive', () => {
  const anyEdit = fc.record({ userId: fc.constantFrom('Ann', 'Bo'), workoutId: anyId, delay: fc.nat() });
  const holds = (session, edits) => {
    const entries = edits.map((edit, index) => ({ ...edit, editedAt: new Date(index).toISOString() }));
    const stored = (arrivals) =>
      arrivals
        .reduce((draft, entry) => draftEntriesOf(session, draft, [entry]), [])
        .map(({ editedAt }) => editedAt)
        .sort();
    const shuffled = entries.toSorted((one, other) => one.delay - other.delay);
    assert.deepEqual(stored([...shuffled, ...shuffled]), stored(entries));
  };
  fc.assert(fc.property(anyParts, fc.array(anyEdit), holds), SEEDED);
});
