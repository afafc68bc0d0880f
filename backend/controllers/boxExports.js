import { Readable } from 'node:stream';
import { chunksOf } from '@kettlehour/rules/lists';
import { OWN_HEADINGS } from '@kettlehour/rules/memberImport/columns';
import { memberCells } from '@kettlehour/rules/memberImport/exported';
import {
  ATTENDANCE,
  cellsOf,
  headingsOf,
  MEMBERSHIPS,
  RESULTS,
  rowOfMembership,
  rowsOfClass,
} from '@kettlehour/rules/reports/columns';
import { dateIn } from '@kettlehour/rules/time';
import { listAttendancePage, listMembershipsPage, listResultsPage } from '../database/queries/boxExports.js';
import { listMemberRows } from '../database/queries/memberImports.js';
import { writeCsv } from '../files/writeCsv.js';
import { fileResponse } from '../middleware/replies.js';
import { inTurn } from '../services/exports.js';

const MEMBERS_PER_PAGE = 500;

/** `readPages(call)` yields lists of rows, and the first row has the headings. */
const csvExport = (name, readPages) => (call) =>
  fileResponse(
    'text/csv; charset=utf-8',
    Readable.from(writeCsv(readPages(call), call.query.separator), { objectMode: false }),
    { 'Content-Disposition': `attachment; filename="${name}.csv"` },
  );

/** `listPage(db, boxId, last)` gives the records that follow `last`. */
async function* pagesOf(listPage, { db, box }) {
  let page = await inTurn(listPage, db, box.id);
  while (page.length > 0) {
    yield page;
    page = await inTurn(listPage, db, box.id, page.at(-1));
  }
}

export const exportMembers = csvExport('members', async function* ({ db, box: { id, timeZone }, now }) {
  const today = dateIn(now, timeZone);
  yield [Object.values(OWN_HEADINGS)];
  for (const rows of chunksOf(await inTurn(listMemberRows, db, id, today), MEMBERS_PER_PAGE)) {
    yield rows.map((row) => memberCells(row, { timeZone, today }));
  }
});

export const exportMemberships = csvExport('memberships', async function* (call) {
  yield [headingsOf(MEMBERSHIPS)];
  for await (const memberships of pagesOf(listMembershipsPage, call)) {
    yield memberships.map((each) => cellsOf(MEMBERSHIPS, rowOfMembership(each, call.now, call.box.timeZone)));
  }
});

async function* readClasses(columns, listPage, call) {
  yield [headingsOf(columns)];
  for await (const classes of pagesOf(listPage, call)) {
    yield classes.flatMap((session) => rowsOfClass(session, call.box.timeZone)).map((row) => cellsOf(columns, row));
  }
}

export const exportAttendance = csvExport('attendance', (call) =>
  readClasses(ATTENDANCE, (db, boxId, last) => listAttendancePage(db, boxId, last, call.now), call),
);

export const exportResults = csvExport('results', (call) => readClasses(RESULTS, listResultsPage, call));
