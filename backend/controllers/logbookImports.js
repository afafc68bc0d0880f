import querystring from 'node:querystring';
import { chunksOf } from '@kettlehour/rules/lists';
import { planImport } from '@kettlehour/rules/logbook/imports/plan';
import { notFound } from '@kettlehour/rules/refusal';
import {
  deleteImport,
  insertImport,
  insertImportedEntries,
  insertImportRemovals,
  listImportedMovements,
  listImportKeys,
  listImports,
} from '../database/queries/logbookImports.js';
import { listMovements } from '../database/queries/movements.js';
import { lockLogs } from '../database/queries/personalLogs.js';
import { readApart } from '../files/readApart.js';
import { latestToday } from '../services/personalLogs.js';
import { rescore } from '../services/prs.js';
import { requireRoom } from '../services/quotas.js';

const READER = new URL('../files/logbookReader.js', import.meta.url);
const ENTRIES_PER_STATEMENT = 500;
const LONGEST_NAME = 100;

export const showImports = async ({ db, user }) => ({ items: await listImports(db, user.id) });

export const readImport = async ({ db, user, file, body: { unit, dateOrder }, now }) => {
  const movements = await listMovements(db, user.id);
  const { rows, ...logbook } = await readApart(READER, file, { movements, today: latestToday(now), unit, dateOrder });
  return { movements, logbook: { ...logbook, entries: rows } };
};

export const importLogbook = async ({ tx, user: { id: userId }, file, body, logbook, movements }) => {
  tx.sendAhead(lockLogs(tx, userId));
  const { fresh, answer } = planImport(logbook, await listImportKeys(tx, userId), movements);
  const { app, added } = answer;
  if (added === 0) return answer;
  await requireRoom(tx, 'logbookEntries', { userId }, added);
  await requireRoom(tx, 'logbookImports', { userId });
  if (body.preview) return answer;

  // React Native sends a file's name percent-encoded.
  const fileName = querystring
    .unescape(file.originalname)
    .replace(/\p{Cc}/gu, '')
    .slice(0, LONGEST_NAME);
  const { id: importId } = await insertImport(tx, { userId, app, fileName, added, createdAt: tx.now });
  for (const entries of chunksOf(fresh, ENTRIES_PER_STATEMENT)) {
    await insertImportedEntries(tx, { userId, importId }, entries);
  }
  await rescore(tx, userId, fresh);
  return answer;
};

export const undoImport = async ({ tx, user, params: { id } }) => {
  tx.sendAhead(lockLogs(tx, user.id));
  const changed = await listImportedMovements(tx, user.id, id);
  await insertImportRemovals(tx, user.id, id);
  if (!(await deleteImport(tx, user.id, id))) throw notFound('import');
  await rescore(tx, user.id, changed);
};
