import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { scoreOf } from '../../test/support/scores.js';
import { averageScore, classFigures, isAway, ratingOf, weeksUpTo } from '../src/coaching/analytics.js';
import { editOf, mergeEntries, openEntries } from '../src/coaching/drafts.js';
import { keepPlaces, needsSpot, NEXT_STATUS, withChanges } from '../src/coaching/roster.js';
import { readEntry, typedValues } from '../src/scoreEntry.js';

const SEEDED = { seed: 20270301, numRuns: 300 };
const FRAN = { scoreType: 'time', capSec: 600, bands: { elite: 180, advanced: 420 } };
const CINDY = { scoreType: 'rounds_reps', repsPerRound: 30 };

const score = (fields, { scoreType } = FRAN) => scoreOf(scoreType, fields);
const typed = (fields) => ({ scoreSec: '', rounds: '', reps: '', capped: false, rx: true, ...fields });
const rowOf = (name, status = 'booked', more = {}) => ({
  userId: name,
  athlete: { id: name, name },
  status,
  waitPos: null,
  classesLeft: 3,
  result: null,
  ...more,
});
const namesOf = (rows) => rows.map(({ userId }) => userId);

test('three taps take a row round, and only Checked in costs a class', () => {
  let row = rowOf('Ann');
  const seen = [1, 2, 3].map(() => {
    [row] = withChanges([row], [{ athlete: row.athlete, status: NEXT_STATUS[row.status] }]);
    return `${row.status} ${row.classesLeft}`;
  });
  assert.deepEqual(seen, ['checked_in 2', 'absent 3', 'booked 3']);
});

test("a queued score changes one part's result, and keeps its note", () => {
  const row = rowOf('Ann', 'checked_in', {
    results: { a: { reps: 1, note: 'Banded' }, b: { reps: 2 }, c: { reps: 3 } },
  });
  const changes = Object.entries({ a: { reps: 9 }, b: null }).map(([workoutId, result]) => ({
    athlete: row.athlete,
    workoutId,
    result,
  }));
  assert.deepEqual(withChanges([row], changes)[0].results, { a: { reps: 9, note: 'Banded' }, b: null, c: { reps: 3 } });
});

test('queued changes renumber the waitlist and add a walk-in, but do not bring back someone who cancelled', () => {
  const rows = [rowOf('Ann', 'waitlisted'), rowOf('Bo', 'waitlisted')];
  const changes = [rowOf('Ann'), rowOf('Cy', 'checked_in'), rowOf('Di', 'checked_in', { isWalkIn: true })];
  const places = withChanges(rows, changes).map(({ userId, waitPos }) => `${userId} ${waitPos}`);
  assert.deepEqual(places, ['Ann null', 'Bo 1', 'Di null']);
});

test("an absent athlete's seat can be given away, and then they need a new spot", () => {
  const rows = [rowOf('Ann', 'absent'), rowOf('Bo')];
  assert.equal(needsSpot(rows, 2, { from: 'waitlisted', status: 'booked' }), false);
  assert.equal(needsSpot(rows, 1, { from: 'absent', status: 'booked' }), true);
  assert.equal(needsSpot(rows, 1, { status: 'checked_in' }), true);
  assert.equal(needsSpot(rows, 1, { from: 'booked', status: 'checked_in' }), false);
});

test('a roster opens by name, whatever the case or accent, with the waitlist last', () => {
  const rows = [
    rowOf('Abe', 'waitlisted', { waitPos: 2 }),
    rowOf('Bo', 'waitlisted', { waitPos: 1 }),
    rowOf('Zed'),
    rowOf('Émile'),
    rowOf('dee'),
  ];
  assert.deepEqual(namesOf(keepPlaces([], rows)), ['dee', 'Émile', 'Zed', 'Bo', 'Abe']);
});

test('no row ever changes place, whoever comes, goes or changes status', () => {
  const anyRow = fc
    .tuple(fc.constantFrom(...'ABCDEFG'), fc.constantFrom(...Object.keys(NEXT_STATUS)))
    .map(([name, status]) => rowOf(name, status));
  const rosters = fc.array(fc.uniqueArray(anyRow, { selector: ({ userId }) => userId }));
  const holds = (history) => {
    history.reduce((before, rows) => {
      const shown = keepPlaces(before, rows);
      assert.deepEqual(namesOf(shown).slice(0, before.length), namesOf(before));
      assert.deepEqual(new Set(shown.filter(({ status }) => status !== 'cancelled')), new Set(rows));
      return shown;
    }, []);
  };
  fc.assert(fc.property(rosters, holds), SEEDED);
});

test("each athlete's last edit wins, whatever the phones' clocks and the order or repeats of delivery", () => {
  const edits = fc.array(fc.record({ userId: fc.constantFrom('Ann', 'Bo'), clock: fc.nat(20), delay: fc.nat() }));
  const holds = (typings) => {
    let draft = [];
    const sent = typings.map(({ userId, clock, delay }, values) => {
      const entry = editOf(draft, { userId, values }, clock);
      draft = mergeEntries(draft, [entry]);
      return { ...entry, delay };
    });
    const arrived = sent.toSorted((one, other) => one.delay - other.delay);
    const lastOf = (entries) => Object.fromEntries(entries.map(({ userId, values }) => [userId, values]));
    assert.deepEqual(lastOf(mergeEntries(arrived, arrived)), lastOf(sent));
  };
  fc.assert(fc.property(edits, holds), SEEDED);
});

test('a typed entry is blank, a score or a problem, and hidden figures do not count', () => {
  assert.deepEqual(readEntry(typed({ scoreSec: ' ', reps: '81', rx: false }), FRAN), {});
  assert.deepEqual(readEntry(typed({ scoreSec: ' 05:07' }), FRAN), { score: score({ scoreSec: 307 }) });
  assert.deepEqual(readEntry(typed({ scoreSec: '5:', reps: '81', capped: true }), FRAN), {
    score: score({ reps: 81, capped: true }),
  });
  assert.deepEqual(readEntry(typed({ rounds: '18' }), CINDY), { score: score({ rounds: 18, reps: 0 }, CINDY) });
  assert.match(readEntry(typed({ scoreSec: '5:75' }), FRAN).problem, /like 5:07/);
  assert.match(readEntry(typed({ scoreSec: '10:01' }), FRAN).problem, /past the 10:00 cap/);
  assert.equal(openEntries([{ values: null }, { values: typed() }, { values: typed({ reps: '0' }) }]).length, 1);
});

test('an entry that was typed for another type of workout is never read as a score', () => {
  const inReps = { scoreType: 'reps' };
  for (const [values, workout, text] of [
    [{ rounds: '18', reps: '12' }, inReps, '18 + 12'],
    [{ rounds: '18', reps: '12' }, FRAN, '18 + 12'],
    [{ rounds: '18', reps: '12', capped: true }, FRAN, '18 + 12'],
    [{ reps: '81', capped: true }, inReps, 'Capped + 81'],
    [{ scoreSec: '5:07' }, CINDY, '5:07'],
    [{ scoreSec: '2:15' }, { scoreType: 'load' }, '2:15'],
    [{ load: '135' }, FRAN, '135'],
    [{ reps: '80' }, { scoreType: 'calories' }, '80'],
  ]) {
    const problem = `${text} was typed for another workout. Enter it again`;
    assert.deepEqual(readEntry(typed(values), workout), { values: typedValues(), problem });
  }
  assert.deepEqual(readEntry(typed({ rounds: '18', scoreSec: '5:07' }), FRAN), { score: score({ scoreSec: 307 }) });
  assert.deepEqual(readEntry(typed({ scoreSec: '5:07', reps: '120' }), inReps), {
    score: score({ reps: 120 }, inReps),
  });
});

test('a fixed class gives the figures worked out on paper', () => {
  const scored = (fields) => rowOf('Ann', 'checked_in', { result: score(fields) });
  const rows = [
    ...[180, 300, 421].map((scoreSec) => scored({ scoreSec })),
    ...[420, 500].map((scoreSec) => scored({ scoreSec, rx: false })),
    scored({ capped: true, reps: 81 }),
    rowOf('Bo', 'checked_in'),
    rowOf('Cy', 'absent', { result: score({ scoreSec: 100 }) }),
    rowOf('Di'),
    rowOf('Ed', 'waitlisted'),
    rowOf('Flo', 'cancelled'),
  ];
  const { attendance, averages, bands, resultCount, cappedCount } = classFigures(rows, FRAN);
  // 7 of 9 is 77.8%; 901 s over 3 is 300.3; 920 s over 2 is 460.
  assert.deepEqual(
    [attendance, averages.rx, averages.scaled],
    [78, { scoreType: 'time', scoreSec: 300 }, { scoreType: 'time', scoreSec: 460 }],
  );
  assert.deepEqual([bands.map(({ count }) => count), resultCount, cappedCount], [[1, 2, 3], 6, 1]);

  const women = rows.map((row) => ({ ...row, division: 'women' }));
  const spread = classFigures(women, { ...FRAN, divisionBands: { women: { elite: 590, advanced: 595 } } }).bands;
  assert.deepEqual(
    spread.map(({ count }) => count),
    [5, 0, 1],
  );
});

test('an empty class has no percentage, averages or bands', () => {
  const { attendance, averages, bands } = classFigures([], null);
  assert.deepEqual([attendance, averages, bands], [null, { rx: null, scaled: null }, null]);
});

test('rounds average as total reps, or apart from the reps where a round has no known size', () => {
  const scores = [score({ rounds: 18, reps: 12 }, CINDY), score({ rounds: 15, reps: 28 }, CINDY)];
  assert.deepEqual(averageScore(scores, CINDY), { scoreType: 'rounds_reps', rounds: 17, reps: 5 });
  assert.deepEqual(averageScore(scores, { ...CINDY, repsPerRound: null }), {
    scoreType: 'rounds_reps',
    rounds: 16.5,
    reps: 20,
  });
});

test('weeks are whole and end today', () => {
  assert.deepEqual(weeksUpTo('2027-03-03', 2), [
    { from: '2027-02-18', to: '2027-02-24' },
    { from: '2027-02-25', to: '2027-03-03' },
  ]);
});

test('ratings average to one decimal', () => {
  assert.deepEqual(ratingOf([{ stars: 5, count: 2 }, { stars: 3 }]), {
    count: 3,
    average: 4.3,
    spread: [0, 0, 1, 0, 2],
  });
  assert.equal(ratingOf([]).average, null);
});

test('a member is away from the fourteenth day, a newcomer and staff are not', () => {
  const away = (person) => isAway({ role: 'member', joinedAt: '2026-01-01T00:00:00Z', ...person }, '2027-03-15', 'UTC');
  assert.equal(away({ lastVisit: '2027-02-01', pausedUntil: '2027-03-31' }), false);
  const people = [
    { lastVisit: '2027-03-02' },
    { lastVisit: '2027-03-01' },
    {},
    { joinedAt: '2027-03-10T00:00:00Z' },
    { role: 'coach' },
  ];
  assert.deepEqual(people.map(away), [false, true, true, false, false]);
});
