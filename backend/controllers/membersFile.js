import { chunksOf } from '@kettlehour/rules/lists';
import { OWN_HEADINGS } from '@kettlehour/rules/memberImport/columns';
import { memberCells } from '@kettlehour/rules/memberImport/exported';
import { dateIn } from '@kettlehour/rules/time';
import { listMemberRows } from '../database/queries/memberImports.js';
import { inTurn } from '../services/exports.js';
import { csvExport } from './boxExports.js';

const PAGE_SIZE = 500;

export const exportMembers = csvExport('members', async function* ({ db, box: { id, timeZone }, now }) {
  const today = dateIn(now, timeZone);
  yield [Object.values(OWN_HEADINGS)];
  for (const rows of chunksOf(await inTurn(listMemberRows, db, id, today), PAGE_SIZE)) {
    yield rows.map((row) => memberCells(row, { timeZone, today }));
  }
});
