import { Readable } from 'node:stream';
import {
  ATTENDANCE,
  cellsOf,
  headingsOf,
  MEMBERSHIPS,
  RESULTS,
  rowOfMembership,
  rowsOfClass,
} from '@kettlehour/rules/reports/columns';
import { listAttendancePage, listMembershipsPage, listResultsPage } from '../database/queries/boxExports.js';
import { writeCsv } from '../files/writeCsv.js';
import { fileResponse } from '../middleware/replies.js';
import { inTurn } from '../services/exports.js';

/** `readPages(call)` yields lists of rows, and the first row has the headings. */
export const csvExport = (name, readPages) => (call) =>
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
