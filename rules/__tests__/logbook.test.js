import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { entrySearch } from '../src/logbook/entries.js';
import { marksOf } from '../src/logbook/marks.js';
import { fieldsFromWorkout, movementOf } from '../src/logbook/matching.js';
import { historyFor } from '../src/logbook/retest.js';
import { REP_KINDS } from '../src/progress/kinds.js';
import { withMarks } from '../src/progress/movements.js';
import { bestOf, leadingMarks, markPrs, scoringPrs } from '../src/progress/prs.js';
import { addDays } from '../src/time.js';

const day = (number) => addDays('2027-03-01', number);

/** Entries of one movement, a day apart unless they have a `date`, each logged on its day. */
const logOf = (...entries) =>
  entries.map(({ date, ...entry }, index) => {
    const dated = date ?? day(index);
    return { id: `entry ${index}`, movementId: 'movement', date: dated, loggedAt: `${dated}T12:00:00Z`, ...entry };
  });

const set = (reps, load, more) => ({ reps, load, unit: 'kg', failed: false, ...more });
const lift = (...sets) => ({ scoreType: 'load', rx: true, sets });
const fiveByFive = (load) => lift(...Array(5).fill(set(5, load)));
const time = (scoreSec, rx = true) => ({ scoreType: 'time', rx, scoreSec });
const typed = (kind, value, unit = 'kg') => ({ kind, value, unit });
const on = (number, entry) => ({ ...entry, date: day(number) });

const prs = (...entries) => scoringPrs(logOf(...entries), 'UTC').map((pr) => `${pr.kind} ${pr.value} +${pr.margin}`);
const standing = (marks) => withMarks({ kinds: [] }, marks);
const logsOf = (...entries) => standing(logOf(...entries).flatMap(marksOf)).logs;
const repBests = (...entries) => REP_KINDS.map((kind) => bestOf(logsOf(...entries)[kind] ?? [])?.value);

test('Fran in 6:12 and 5:41 is one PR, and 4:50 scaled shows without being the best', () => {
  const attempts = [time(372), time(341), time(290, false)];
  assert.deepEqual(prs(...attempts), ['time 341 +31']);
  const { time: marks } = logsOf(...attempts);
  assert.deepEqual(
    marks.map(({ value, scaled }) => [value, Boolean(scaled)]),
    [
      [372, false],
      [341, false],
      [290, true],
    ],
  );
  assert.equal(bestOf(marks).value, 341);
});

test('the first Rx finish is the baseline, whatever was scaled or capped before it', () => {
  const capped = { scoreType: 'time', rx: true, capped: true, reps: 81 };
  assert.deepEqual(prs(time(500, false), time(450, false), capped, time(400), capped, time(390)), ['time 390 +10']);
});

test('a row is a PR by tenths, and a hold by being longer', () => {
  assert.deepEqual(prs(time(98.4), typed('time', 98.1, 's')), ['time 98.1 +0.3']);
  const planks = [120, 180, 30].map((scoreSec) => ({ scoreType: 'hold', rx: true, scoreSec }));
  assert.deepEqual(prs(...planks), ['hold 180 +60']);
  assert.deepEqual(prs(typed('distance', 4800, 'm'), { scoreType: 'distance', rx: true, meters: 4950 }), [
    'distance 4950 +150',
  ]);
});

test('5 × 5 at 105 kg after a best five of 100 kg is one PR', () => {
  assert.deepEqual(prs(lift(set(5, 100)), fiveByFive(105)), ['5rm 105 +5']);
  assert.deepEqual(prs(typed('1rm', 140), typed('5rm', 100), fiveByFive(105)), ['5rm 105 +5']);
});

test('a set counts for its reps and for fewer, a miss for nothing, and unknown reps for max weight only', () => {
  const press = lift(set(5, 40), set(5, 45), set(3, 50), set(3, 52.5), set(1, 60, { failed: true }));
  assert.deepEqual(repBests(press), [52.5, 52.5, 52.5, 45, undefined]);
  assert.deepEqual(repBests(press, lift(set(8, 47.5)), lift(set(null, 70))), [52.5, 52.5, 52.5, 47.5, undefined]);
  assert.equal(bestOf(logsOf(press, lift(set(null, 70))).max_weight).value, 70);
  assert.deepEqual(logsOf(lift(set(1, 60, { failed: true })), { scoreText: 'Completed' }), {});
});

test('a class lift is judged by its rep count, and by max weight only where no reps are known', () => {
  assert.deepEqual(prs(typed('1rm', 140), fiveByFive(100), lift(set(1, 120))), []);
  assert.deepEqual(prs(typed('max_weight', 100), fiveByFive(105)), ['max_weight 105 +5']);
  assert.deepEqual(prs(typed('1rm', 140), typed('max_weight', 100), typed('max_weight', 110)), ['max_weight 110 +10']);
});

test('one lift earns one PR, also when it is typed again in any kind, before or after', () => {
  const before = [typed('1rm', 100), typed('max_weight', 90), lift(set(3, 90))];
  const inClass = on(5, lift(set(3, 95), set(1, 105)));
  for (const again of [typed('1rm', 105), typed('max_weight', 105), typed('3rm', 95), typed('1rm', 231.5, 'lb')]) {
    assert.deepEqual(prs(...before, inClass, on(5, again)), ['1rm 105 +5']);
    assert.equal(prs(...before, on(5, again), inClass).length, 1);
  }
});

test('an entry with no time of logging sets the mark and earns nothing', () => {
  assert.deepEqual(prs(time(400), { ...time(350), loggedAt: null }, time(360), time(340)), ['time 340 +10']);
});

const MOVEMENTS = [
  ['Fran', 'time'],
  ['2,000 m Row', 'time'],
  ['Cindy', 'max_reps'],
  ['Push-ups', 'max_reps'],
  ['Back Squat', '1rm'],
  ['Clean and Jerk', '1rm'],
  ['Plank', 'hold', true],
].map(([name, kind, own]) => ({ id: name, name, kinds: [kind], own, aliases: name === 'Back Squat' ? ['BS'] : [] }));

test('a workout is the movement that it names, or the one with its whole title and its score type', () => {
  const matched = (title, scoreType, movementId) => movementOf({ title, scoreType, movementId }, MOVEMENTS)?.id;
  assert.deepEqual(
    [
      matched(' FRAN ', 'time'),
      matched('2000m row', 'time'),
      matched('plank', 'hold'),
      matched('A', 'load', 'Back Squat'),
    ],
    ['Fran', '2,000 m Row', 'Plank', 'Back Squat'],
  );
  for (const other of [
    ['Heavy Fran', 'time'],
    ['Fran 2', 'time'],
    ['Fran (scaled)', 'time'],
    ['3 × 2k row', 'time'],
    ['200 m row', 'time'],
    ['2 mile row', 'time'],
    ['Back squat hold', 'load'],
    ['Side plank', 'hold'],
    ['Fran', 'reps'],
    ['Push-ups', 'reps'],
    ['Plank', 'time'],
    [null, 'time'],
  ]) {
    assert.equal(matched(...other), undefined);
  }
});

test('a title matches as coaches write it', () => {
  for (const [name, scoreType, ...titles] of [
    ['2,000 m Row', 'time', '2K Row', 'Row 2000 meters', '2.000m row', '2-km row time trial', '2k row, for time'],
    ['Fran', 'time', '"Fran"', '“FRAN”', 'Benchmark: Fran', 'Fran retest'],
    ['Plank', 'hold', 'Max plank hold', 'Planks'],
    ['Back Squat', 'load', 'Backsquat', 'Back squats 5 × 5 at 75%', 'Back Squat: 5-3-1', 'Back squat 1RM'],
    ['Clean and Jerk', 'load', 'Clean & jerk'],
  ]) {
    for (const title of titles) assert.equal(movementOf({ title, scoreType }, MOVEMENTS)?.name, name, title);
  }
});

test('the catalogue’s movement comes before an own one of its name, in any order', () => {
  const planks = [true, false].map((own) => ({ name: 'Plank', kinds: ['hold'], own }));
  for (const movements of [planks, planks.toReversed()]) {
    assert.equal(movementOf({ title: 'Plank', scoreType: 'hold' }, movements).own, false);
  }
});

test('Cindy’s rounds and reps compare with typed totals', () => {
  const { repsPerRound } = fieldsFromWorkout({ title: 'cindy', scoreType: 'rounds_reps' }, MOVEMENTS);
  const cindy = (rounds, reps) => ({ scoreType: 'rounds_reps', rx: true, rounds, reps, repsPerRound });
  const attempts = [typed('max_reps', 545, 'reps'), cindy(18, 12), typed('max_reps', 550, 'reps')];
  assert.deepEqual(prs(...attempts), ['max_reps 552 +7']);
  assert.equal(historyFor({ scoreType: 'rounds_reps' }, logOf(...attempts), {}).best.rounds, 18);
});

test('80% of a best single of 102.5 kg shows as 82 kg, or in pounds, and today’s result does not move it', () => {
  const workout = { id: 'part', scoreType: 'load', sets: Array(4).fill({ reps: 3, percent: 80 }) };
  const log = logOf(typed('1rm', 102.5), { ...lift(set(3, 110)), sessionId: 'today', workoutId: 'part' });
  const loads = (entries, weightUnit) =>
    historyFor(workout, entries, { sessionId: 'today', weightUnit }).sets.map(({ load }) => load);
  assert.deepEqual(loads(log, 'kg'), [82, 82, 82, 82]);
  assert.deepEqual([loads(log, 'lb')[0], loads([], 'kg')[0]], [181, null]);
  assert.deepEqual(
    [fiveByFive(75), lift(set(null, 100))].map((only) => loads(logOf(only), 'kg')[0]),
    [null, 80],
  );
});

test('light singles do not lower the weight that percentages are of', () => {
  const workout = { scoreType: 'load', sets: [{ reps: 5, percent: 75 }] };
  const { sets } = historyFor(workout, logOf(typed('max_weight', 140), lift(set(1, 98))), { weightUnit: 'kg' });
  assert.equal(sets[0].load, 105);
});

test('a scaled lift is no rep max, and a missed one no best', () => {
  const bestIn = (...entries) => historyFor({ scoreType: 'load', sets: [{ reps: 5 }] }, logOf(...entries), {}).best;
  const scaled = { ...fiveByFive(120), rx: false };
  assert.equal(bestIn(typed('1rm', 110), scaled).mark.value, 110);
  assert.deepEqual([bestIn(scaled).rx, bestIn(scaled).mark], [false, undefined]);
  assert.equal(bestIn(lift(set(5, 120, { failed: true }))), undefined);
});

test('a retest brings back the last attempt with its note, and the Rx best', () => {
  const today = { ...time(360), sessionId: 'today', workoutId: 'part' };
  const log = logOf(time(341), { ...time(290, false), note: '65 lb, banded' }, today);
  const { last, best } = historyFor({ id: 'part', scoreType: 'time' }, log, { sessionId: 'today' });
  assert.deepEqual([last.note, best.scoreSec], ['65 lb, banded', 341]);
});

test('the log is searched by movement, short name, title and note', () => {
  const entries = [
    { id: 1, kind: '1rm', movementId: 'Back Squat', note: 'With a belt' },
    { id: 2, title: 'Crème brûlée', scoreText: 'Completed' },
    { id: 3, kind: '1rm', movementId: 'deleted' },
  ];
  const found = (query) => entries.filter(entrySearch(query, MOVEMENTS)).map(({ id }) => id);
  assert.deepEqual(['', 'bs', 'BELT squats', 'creme', 'completed', 'fran'].map(found), [
    [1, 2],
    [1],
    [1],
    [2],
    [2],
    [],
  ]);
});

const anyLoad = { load: fc.integer({ min: 40, max: 130 }), unit: fc.constantFrom('kg', 'kg', 'lb') };
const anySet = fc.record({ ...anyLoad, reps: fc.constantFrom(null, 1, 2, 4, 5, 12), failed: fc.boolean() });
const anyEntry = fc.oneof(
  fc.record({
    scoreType: fc.constant('load'),
    rx: fc.boolean(),
    sets: fc.array(anySet, { minLength: 1, maxLength: 3 }),
  }),
  fc.record({ kind: fc.constantFrom('1rm', '5rm', 'max_weight'), value: anyLoad.load, unit: anyLoad.unit }),
);
const anyLog = fc
  .array(anyEntry, { minLength: 2, maxLength: 24, size: 'max' })
  .map((entries) => logOf(...entries.map((entry, index) => on(Math.floor(index / 2), entry))));

test('the leading marks give the same bests and latest PR as all, wherever the log was cut to them', () => {
  const summaryOf = (marks) => {
    const { logs, prs: all } = standing(marks);
    return [
      all.pop(),
      ...Object.keys(logs)
        .sort()
        .map((kind) => bestOf(logs[kind])),
    ];
  };
  const isEnough = fc.property(anyLog, fc.nat(24), (log, cut) => {
    const [earlier, later] = [log.slice(0, cut), log.slice(cut)].map((part) => part.flatMap(marksOf));
    assert.deepEqual(summaryOf(leadingMarks([...leadingMarks(earlier), ...later])), summaryOf([...earlier, ...later]));
  });
  fc.assert(isEnough, { seed: 281, numRuns: 1000 });
});

test('a lift has at most one PR a day, and entries that never led have no say in which', () => {
  const isSound = fc.property(anyLog, (log) => {
    const scoring = scoringPrs(log, 'UTC');
    const leaders = markPrs(log.flatMap(marksOf)).flatMap(({ id, leads }) => (leads ? id : []));
    assert.equal(new Set(scoring.map(({ date }) => date)).size, scoring.length);
    assert.ok(scoring.every(({ margin, scaled }) => margin > 0 && !scaled));
    assert.deepEqual(
      scoringPrs(
        log.filter(({ id }) => leaders.includes(id)),
        'UTC',
      ),
      scoring,
    );
  });
  fc.assert(isSound, { seed: 282, numRuns: 300 });
});
