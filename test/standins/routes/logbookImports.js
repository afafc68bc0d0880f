import { SUBJECTS } from '@kettlehour/rules/events';
import { openTable } from '@kettlehour/rules/files/table';
import { logbookImportInput } from '@kettlehour/rules/inputs/progress';
import { LOGBOOK_HEADINGS } from '@kettlehour/rules/logbook/imports/layouts';
import { addKeys, planImport } from '@kettlehour/rules/logbook/imports/plan';
import { readLogbook } from '@kettlehour/rules/logbook/imports/readLogbook';
import { notFound } from '@kettlehour/rules/refusal';
import { csvSources } from '../../../backend/files/csvSources.js';
import { movementsOf, ownRows } from './progress.js';

export const importedEntries = (call) => ownRows(call, 'logbookImports').flatMap(({ entries }) => entries);

const importLogbook = (call) => {
  const { world, user, file, body, now } = call;
  const movements = movementsOf(call);
  const table = openTable(csvSources(file.upload), { headings: LOGBOOK_HEADINGS });
  const logbook = readLogbook(table, { ...body, movements, today: now.slice(0, 10) });
  addKeys(logbook.entries, String);
  const knownKeys = importedEntries(call).map(({ key }) => key);
  const { fresh, answer } = planImport(logbook, knownKeys, movements);
  if (body.preview || fresh.length === 0) return answer;
  world.logbookImports.push({
    id: world.newId(),
    userId: user.id,
    app: answer.app,
    fileName: file.name,
    added: answer.added,
    createdAt: now,
    entries: fresh.map(({ score, ...entry }) => ({ ...entry, ...score, id: world.newId(), source: 'import' })),
  });
  world.changed({ user: user.id }, SUBJECTS.progress);
  return answer;
};

const undoImport = (call) => {
  const { world, user, params } = call;
  if (!ownRows(call, 'logbookImports').some(({ id }) => id === params.id)) throw notFound('import');
  world.logbookImports = world.logbookImports.filter(({ id }) => id !== params.id);
  world.changed({ user: user.id }, SUBJECTS.progress);
};

const showImports = (call) => ({
  items: ownRows(call, 'logbookImports')
    .map(({ userId, entries, ...shown }) => shown)
    .reverse(),
});

export default {
  'GET /me/logbook-imports': { handle: showImports },
  'POST /me/logbook-imports': { body: logbookImportInput, handle: importLogbook },
  'DELETE /me/logbook-imports/:id': { handle: undoImport },
};
