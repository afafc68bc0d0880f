import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { addDays } from '@kettlehour/rules/time';
import { fileForm } from './files.js';

export const exportPath = (app) => fileURLToPath(new URL(`../fixtures/logbooks/${app}.csv`, import.meta.url));

export const exportOf = (app) => readFileSync(exportPath(app), 'utf8');

export const importLogbook = (person, content = exportOf('hevy'), fields) =>
  person.post('/me/logbook-imports', fileForm(content, fields));

export const latestImport = async (person) => (await person.get('/me/logbook-imports')).items[0];

export const undoLatestImport = async (person) =>
  person.delete(`/me/logbook-imports/${(await latestImport(person)).id}`);

const LIFTS = ['Back Squat', 'Back Squat', 'Deadlift', 'Shoulder Press', 'Snatch'];

/** A SugarWOD export as rows of cells: `count` results in ten years, of which every other one is a lift. */
export const longExport = (count, description = '') => [
  exportOf('sugarwod').split('\n')[0].split(','),
  ...Array.from({ length: count }, (_, n) => {
    const [year, month, day] = addDays('2016-01-01', Math.floor((n * 3650) / count)).split('-');
    const [lift, load] = [LIFTS[n % LIFTS.length], 60 + 2.5 * (Math.floor((16 * n) / count) + ((n * 7) % 11))];
    const sets = JSON.stringify([load - 10, load - 5, load].map((each) => ({ success: true, load: each })));
    const [title, ...score] =
      n % 2 ? [`WORKOUT ${n}`, n % 400, n % 400, 'Reps', '', ''] : [lift, load, load, 'Load', lift, sets];
    return [`${month}/${day}/${year}`, title, description, ...score, n % 5 ? '' : 'Felt heavy today', 'RX', ''];
  }),
];
