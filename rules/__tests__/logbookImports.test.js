import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addKeys, planImport } from '../src/logbook/imports/plan.js';
import { readLogbook } from '../src/logbook/imports/readLogbook.js';
import { formatSets } from '../src/sets.js';

const lift = (name, aliases = [], own = false) => ({
  id: name,
  name,
  aliases,
  own,
  category: 'barbell',
  kinds: ['1rm'],
});

const movements = [
  ...['Back Squat', 'Deadlift', 'Clean and Jerk'].map((name) => lift(name)),
  lift('Strict Press', ['Shoulder Press']),
  lift('Push Press', ['S2OH']),
  lift('Push Jerk', ['S2OH']),
  lift('Zercher Squat', [], true),
  { id: 'row', name: '500 m Row', aliases: ['Rowing'], category: 'conditioning', kinds: ['time'] },
];

const SUGARWOD = ['date', 'title', 'best_result_raw', 'score_type', 'set_details', 'notes'];
const BTWB = ['Date', 'Workout', 'Formatted Result', 'Performed'];
const HEVY = ['start_time', 'exercise_title', 'weight_lbs', 'reps'];
const DAY = '2026-02-03';

const read = (header, lines, choices = { unit: 'kg' }) => {
  const rows = lines.map((cells, index) => ({ line: index + 2, cells }));
  const table = { header: { line: 1, cells: header }, top: rows, eachRow: (take) => rows.forEach(take) };
  return readLogbook(table, { movements, today: '2027-03-01', ...choices });
};

const entryIn = (header, ...cells) => read(header, [[DAY, ...cells]]).entries[0];

test('a name lands on a movement only where it can be no other', () => {
  const names = {
    'Back Squat': ['Squat (Barbell)', 'HEAVY BACK SQUATS', '5x3 Back Squat', 'Back Squat : 1 Rep Max'],
    'Strict Press': ['Shoulder Presses'],
    'Clean and Jerk': ['Clean & Jerk 1-1-1'],
    'Zercher Squat': ['Zercher Squat (Barbell)'],
    null: [
      'Squat (Dumbbell)',
      'Deadlift (Smith Machine)',
      'Tempo Back Squat',
      'Deadlift + Shrug',
      'S2OH',
      'constructor',
    ],
  };
  for (const [name, titles] of Object.entries(names)) {
    for (const title of titles) assert.equal(String(entryIn(SUGARWOD, title, '50', 'Load').movementId), name, title);
  }
  assert.equal(entryIn(BTWB, 'Row 500 m TT', '1 min 34 secs').movementId, 'row');
  assert.equal(entryIn(BTWB, 'Rowing', '1 min 34 secs').movementId, null);
});

test('reps come from a btwb title only where it accounts for every set', () => {
  const setsIn = (title) => formatSets(entryIn(BTWB, title, '800 kg | 100 kg and 102.5 kg').score.sets);
  assert.equal(setsIn('Deadlift 5-3'), '5 at 100 kg, 3 at 102.5 kg');
  assert.equal(setsIn('Deadlift : 2x4, rest 2 mins'), '4 at 100 kg, 4 at 102.5 kg');
  for (const title of ['Deadlift', 'Deadlift 5-3-1', 'Deadlift 100-102', 'Deadlift : 3 Rep Max']) {
    assert.equal(setsIn(title), '100 kg, 102.5 kg', title);
  }
});

test('a volume, and a figure that is out of range, stay as words', () => {
  for (const [entry, words] of [
    [entryIn(BTWB, 'Deadlift 5', '500 kg', 'modified'), '500 kg'],
    [entryIn(SUGARWOD, 'Deadlift', '1400', 'Load', '[{"load":'), '1400'],
  ]) {
    assert.deepEqual([entry.score, entry.movementId, entry.scoreText], [null, null, words]);
  }
});

test('rounds keep their reps when a spreadsheet has rewritten the raw value', () => {
  const { rounds, reps } = entryIn(SUGARWOD, 'Nate', '12,01', 'ROUNDS + REPS').score;
  assert.deepEqual([rounds, reps], [12, 10]);
});

test('seconds with three decimals are not taken for thousands', () => {
  const header = ['date', 'title', 'best_result_raw', 'best_result_display', 'score_type'];
  for (const [raw, shown, seconds] of [
    ['83.250', '1:23', 83.3],
    ['1,250', '', 1250],
    ['14,400', '240:00', 14_400],
  ]) {
    assert.equal(entryIn(header, 'Run', raw, shown).score.scoreSec, seconds);
  }
  assert.equal(entryIn([...HEVY, 'duration_seconds'], 'Plank', '', '', '60.000').score.scoreSec, 60);
});

test('Strong is known in another language, and with a workout number and long decimals', () => {
  const german = 'Datum,Workout-Name,Dauer,Übung,Satz,Gewicht,Wiederh.,Entfernung,Sekunden,Notizen,Workout-Notizen,RPE';
  const numbered = 'Nr;Fecha;Nombre;Duración;Ejercicio;Serie;Peso (kg);Rep.;RPE;Distancia;Segundos;Notas;Otras notas';
  const files = [
    [
      ',',
      german,
      `${DAY} 18:05:00,A,1h,Squat (Barbell),1,102.058,5.0,0,0`,
      `${DAY} 18:05:00,A,1h,Squat (Barbell),Ruhezeit,0,0,0,90`,
    ],
    [
      ';',
      numbered,
      `1;${DAY} 18:05;A;60;Squat (Barbell);1;102,05828325;5`,
      `1;${DAY} 18:05;A;60;Squat (Barbell);Rest Timer;;;;;90`,
    ],
  ];
  for (const [separator, ...lines] of files) {
    const [header, ...rows] = lines.map((line) => line.split(separator));
    const { app, entries, skipped, restTimers } = read(header, rows);
    assert.deepEqual(
      [app, entries[0].movementId, formatSets(entries[0].score.sets)],
      ['Strong', 'Back Squat', '5 at 102.06 kg'],
    );
    assert.deepEqual([skipped, restTimers], [[], 1]);
  }
});

test('the unit and the order of dates are asked for together, and only when the file needs them', () => {
  const strong = ['Date', 'Exercise Name', 'Weight', 'Reps'];
  assert.throws(
    () => read(strong, [['03/04/2026', 'Squat', '100', '5']], {}),
    ({ fields }) => Object.keys(fields).join() === 'dateOrder,unit',
  );
  assert.equal(read(strong, [[DAY, 'Pull Up', '0', '5']], {}).entries.length, 1);
  assert.equal(read(SUGARWOD, [['03/04/2026', 'Fran', '300', '']], {}).entries[0].date, '2026-03-04');
  assert.equal(entryIn(HEVY, 'Squat', '225', '5').score.sets[0].unit, 'lb');
});

test('a row that cannot be taken is named with its line and reason', () => {
  const rows = [
    ['soon', 'Squat', '100', '5'],
    ['', 'Squat', '100', '5'],
    ['2027-03-02', 'Squat', '100', '5'],
    [DAY, 'Squat', 'heavy', '5'],
    [DAY, 'Squat', '100', '2.5'],
    [DAY, 'Squat', '0', '0'],
    [DAY, 'S'.repeat(301), '100', '5'],
  ];
  assert.deepEqual(
    read(HEVY, rows).skipped.map(({ line, reason }) => `${line} ${reason}`),
    [
      '2 "soon" is not a date',
      '3 It has no date',
      '4 Its date is in the future',
      '5 "heavy" is not a weight',
      '6 "2.5" is not a rep count',
      '7 This set is empty',
      '8 Its title is longer than 300 characters',
    ],
  );
});

const cellOf = (...usual) => fc.oneof({ weight: 5, arbitrary: fc.constantFrom(...usual) }, fc.string());

test('every result is an entry or a skipped row, and a longer export adds only its new rows', () => {
  const row = fc.tuple(
    cellOf(DAY, '2026-02-04'),
    cellOf('Deadlift', 'Fran'),
    cellOf('100', '12.007', ''),
    cellOf('', 'Load', 'Reps', 'Rounds + Reps', 'Meters', 'Checkbox'),
    cellOf('', '[{"load":50}]', '[null]', '{}'),
  );
  const keyed = (rows, unit) => {
    const logbook = read(SUGARWOD, rows, { unit });
    return { ...logbook, entries: addKeys(logbook.entries, String) };
  };
  const property = fc.property(fc.array(row), fc.array(row), (old, added) => {
    const [first, second] = [keyed(old, 'kg'), keyed([...added, ...old], 'lb')];
    assert.equal(first.entries.length + first.skipped.length, old.length);
    const knownKeys = first.entries.map(({ key }) => key);
    const { answer } = planImport(second, knownKeys, movements);
    assert.deepEqual([answer.alreadyThere, answer.added], [first.entries.length, keyed(added, 'kg').entries.length]);
  });
  fc.assert(property, { seed: 18, numRuns: 500 });
});

test('every set of a file is in one entry, with the reps that it had', () => {
  const set = fc.tuple(fc.constantFrom('Squat', 'Curl'), fc.integer({ min: 1, max: 3 }), fc.option(fc.nat(3)));
  const property = fc.property(fc.array(set, { maxLength: 90, size: 'max' }), (sets) => {
    const { entries } = read(
      HEVY,
      sets.map(([name, load, reps]) => [DAY, name, String(load), String(reps ?? '')]),
    );
    const found = entries.flatMap(({ title, score }) =>
      score.sets.map(({ load, reps, failed }) => [title, load, failed ? 0 : reps]),
    );
    assert.deepEqual(found.sort(), [...sets].sort());
  });
  fc.assert(property, { seed: 18 });
});
