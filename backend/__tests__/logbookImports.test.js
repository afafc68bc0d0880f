import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { formatScore } from '@kettlehour/rules/scores';
import { formatSets } from '@kettlehour/rules/sets';
import Papa from 'papaparse';
import { addRivals, feedLines, readMonth } from '../../test/support/community.js';
import { fileForm, workbook } from '../../test/support/files.js';
import {
  exportOf,
  importLogbook,
  latestImport,
  longExport,
  undoLatestImport,
} from '../../test/support/logbookImports.js';
import { logEntry } from '../../test/support/progress.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

let gym, ann;
beforeEach(async () => {
  gym = await server.createGym();
  [ann] = await addRivals(server, gym, 'Ann');
});

const inKg = { unit: 'kg' };

/** Oldest first. A movement's name is in brackets. */
const logLines = async () => {
  const [{ items: entries }, { items: movements }] = await Promise.all([ann.get('/logbook'), ann.get('/movements')]);
  return entries.reverse().map((entry) => {
    const movement = movements.find(({ id }) => id === entry.movementId);
    const score = entry.scoreType ? (entry.sets ? formatSets(entry.sets) : formatScore(entry)) : `"${entry.scoreText}"`;
    return [entry.date, movement ? `[${movement.name}]` : entry.title, score, !entry.rx && 'scaled', entry.note]
      .filter(Boolean)
      .join(' | ');
  });
};

const squats = (...singles) =>
  ['start_time,exercise_title,weight_kg,reps', ...singles.map(([date, kg]) => `${date},Squat (Barbell),${kg},1`)].join(
    '\n',
  );

const LOGS = {
  sugarwod: [
    '2026-01-05 | [Back Squat] | 100 kg, 110 kg, 120 kg missed | New belt',
    '2026-01-07 | [Fran] | 6:12',
    '2026-01-14 | [Strict Press] | 52.5 kg',
    '2026-01-20 | [Cindy] | 12 + 7 | scaled | Ring rows',
    '2026-02-02 | [Deadlift] | 140 kg',
    '2026-02-03 | Clean + Front Squat | 70 kg',
    '2026-02-09 | BOX JUMP | "38 inches" | Zoë spotted, twice',
    '2026-02-10 | Mobility | "Yes"',
    '2026-02-10 | Mobility | "Yes"',
    '2026-02-17 | [2,000 m Row] | 7:45.6',
    '2026-02-24 | [Plank] | 1:35',
    '2026-03-16 | [Back Squat] | 117.5 kg',
  ],
  btwb: [
    '2026-04-06 | AMRAP 15 mins: Rows and Ring Dips | "5 rounds + 200 m + 6 Ring Dips"',
    '2026-04-08 | Tempo Ring Rows : 3x8 | "Completed" | scaled',
    '2026-04-09 | Tabata Sit-ups | 140 reps',
    '2026-04-13 | AMRAP 12 mins: Runs and Burpees | "7.25 rounds"',
    '2026-04-14 | [Cindy] | 14 + 9',
    '2026-04-15 | [Helen] | 11:03 | scaled',
    '2026-04-17 | [Deadlift] | 5 at 225 lb, 3 at 275 lb, 1 at 315 lb | Hook grip\nNo straps',
    '2026-04-20 | [Clean] | 2 × 2 at 60 kg',
  ],
  strong: [
    '2026-05-04 | [Back Squat] | 8 at 60 kg, 2 × 5 at 102.5 kg | Low bar\nSlept well',
    '2026-05-04 | [Plank] | 1:15',
    '2026-05-18 | Bench Press (Dumbbell) | 10 at 30 kg',
    '2026-05-18 | [Pull-ups] | 12 reps',
  ],
  hevy: [
    '2026-06-03 | Running | "4.2 km in 25:00"',
    '2026-06-16 | [Deadlift] | 5 at 100 kg, 3 at 152.5 kg, 170 kg missed | Chalk\nWith João',
    '2026-06-16 | Farmers Walk | "0.1 km at 32 kg"',
  ],
};

for (const [app, lines] of Object.entries(LOGS)) {
  test(`an export from ${app} gives its log, and adds nothing once a spreadsheet has saved it`, async () => {
    assert.equal((await importLogbook(ann, exportOf(app), inKg)).added, lines.length);
    assert.deepEqual(await logLines(), lines);

    const rows = [['My workouts'], [], ...Papa.parse(exportOf(app)).data, ['Total', '12']];
    const withCommas = rows.map((cells) => cells.map((cell) => cell.replace(/^(\d+)\.(\d+)$/, '$1,$2')));
    for (const file of [Buffer.from(Papa.unparse(withCommas, { delimiter: ';' }), 'latin1'), workbook(rows)]) {
      const { added, alreadyThere } = await importLogbook(ann, file, inKg);
      assert.deepEqual([added, alreadyThere], [0, lines.length]);
    }
  });
}

test('a file keeps its name, also as a phone sends it', async () => {
  for (const [sent, name] of [
    ['Zo%C3%AB%20log.csv', 'Zoë log.csv'],
    ['100% log.csv', '100% log.csv'],
  ]) {
    await ann.post('/me/logbook-imports', fileForm(exportOf('hevy'), {}, sent));
    assert.equal((await latestImport(ann)).fileName, name);
    await undoLatestImport(ann);
  }
});

test('one file that is sent twice at once is added once', async () => {
  const answers = await Promise.all([importLogbook(ann), importLogbook(ann)]);
  assert.deepEqual(answers.map(({ added }) => added).sort(), [0, 3]);
});

test('an import that fails part of the way leaves nothing', async (t) => {
  await server.db.run`ALTER TABLE logbook_entries ADD CONSTRAINT refused CHECK (title <> 'WORKOUT 901')`;
  t.after(() => server.db.run`ALTER TABLE logbook_entries DROP CONSTRAINT refused`);
  await assert.rejects(importLogbook(ann, Papa.unparse(longExport(1000)), inKg), { status: 500 });
  assert.deepEqual([await logLines(), await ann.get('/me/logbook-imports')], [[], { items: [] }]);
});

test('this week’s imported PR earns nothing, and is the mark to beat', async () => {
  const month = await readMonth(gym, ann);
  await importLogbook(ann, squats(['2027-02-27', 100], ['2027-03-01', 120]));
  assert.deepEqual([await feedLines(gym), await readMonth(gym, ann)], [[], month]);
  await logEntry(ann, { value: 115 });
  assert.deepEqual(await feedLines(gym), []);
  await logEntry(ann, { value: 125 });
  assert.deepEqual(await feedLines(gym), ['pr Ann 125']);
});

test('a lift of unknown reps is only a max weight, so a lighter single that beats the last one is a PR', async () => {
  await importLogbook(ann, exportOf('sugarwod'), inKg);
  await logEntry(ann, { value: 90, date: '2027-02-01' });
  await logEntry(ann, { value: 100 });
  await logEntry(ann, { value: 110, kind: 'max_weight' });
  assert.deepEqual(await feedLines(gym), ['pr Ann 100']);
});

test('a first entry gets no card from a lighter history that comes in after it', async () => {
  await logEntry(ann, { value: 125 });
  await importLogbook(ann, squats(['2026-01-05', 100]));
  assert.deepEqual(await feedLines(gym), []);
});

test('a PR keeps its card unless the history beats it, and gets it back with the undo', async () => {
  await logEntry(ann, { value: 90, date: '2027-02-01' });
  await logEntry(ann, { value: 125 });
  await importLogbook(ann, squats(['2026-01-05', 100]));
  assert.deepEqual(await feedLines(gym), ['pr Ann 125']);
  await importLogbook(ann, squats(['2026-02-05', 140]));
  assert.deepEqual(await feedLines(gym), []);
  await undoLatestImport(ann);
  assert.deepEqual(await feedLines(gym), ['pr Ann 125']);
});

test('a best early in a long history still has to be beaten', async () => {
  const later = Array.from({ length: 1200 }, (_, n) => [
    `2026-01-05 ${Math.floor(n / 60)}:${String(n % 60).padStart(2, '0')}`,
    60 + (n % 70),
  ]);
  assert.equal((await importLogbook(ann, squats(['2020-01-05', 150], ...later))).added, 1201);
  await logEntry(ann, { value: 145 });
  assert.deepEqual(await feedLines(gym), []);
  await logEntry(ann, { value: 152.5 });
  assert.deepEqual(await feedLines(gym), ['pr Ann 152.5']);
});

test('one imported entry can be deleted, and the next best then stands', async () => {
  await importLogbook(ann, squats(['2026-01-05', 400], ['2026-02-05', 100]));
  await ann.delete(`/pr-entries/${(await ann.get('/logbook')).items[1].id}`);
  await logEntry(ann, { value: 105 });
  assert.deepEqual(await feedLines(gym), ['pr Ann 105']);
});

test('a file that would overfill the log is refused, already in its preview', async () => {
  await server.db.run`
    INSERT INTO logbook_entries (user_id, version, source, date)
    SELECT ${ann.id}, n, 'solo', '2020-01-01' FROM generate_series(1, 49998) n`;
  await assert.rejects(importLogbook(ann, exportOf('hevy'), { preview: true }), {
    code: 'log_full',
    message: /50,000/,
  });
  assert.equal((await importLogbook(ann, squats(['2026-01-05', 90], ['2026-02-05', 100]))).added, 2);
});

test('a file that is too large, of another kind or missing is refused with its cause', async () => {
  await assert.rejects(importLogbook(ann, Buffer.alloc(21 * 2 ** 20, 'a')), { status: 413, message: /20 MB/ });
  await assert.rejects(importLogbook(ann, 'Name,E-mail\nAnn,ann@example.com'), {
    status: 400,
    message: /SugarWOD, btwb/,
  });
  await assert.rejects(ann.post('/me/logbook-imports', {}), {
    status: 400,
    fields: { file: 'Choose a CSV or Excel file' },
  });
});
