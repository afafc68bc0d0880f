import { Readable } from 'node:stream';
import { currentSince } from '@kettlehour/rules/boxPeople';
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
import { dateIn, startOfDay } from '@kettlehour/rules/time';
import {
  listAttendancePage,
  listMemberIdsByName,
  listMembershipsPage,
  listMembersPage,
  listResultsPage,
} from '../database/queries/boxExports.js';
import { listCurrentIds } from '../database/queries/boxPeople.js';
import { writeCsv } from '../files/writeCsv.js';
import { fileResponse } from '../middleware/replies.js';
import { inTurn } from '../services/exports.js';

const MEMBERS_A_PAGE = 100;

/** `readPages(call)` yields lists of rows, and the first row has the headings. */
const csvExport = (name, readPages) => (call) =>
  fileResponse(
    'text/csv; charset=utf-8',
    Readable.from(writeCsv(readPages(call), call.query.separator), { objectMode: false }),
    { 'Content-Disposition': `attachment; filename="${name}.csv"` },
  );

/** `listPage(db, scope, last)` gives the records that follow `last`. */
async function* pagesOf(listPage, db, scope) {
  let page = await inTurn(listPage, db, scope);
  while (page.length > 0) {
    yield page;
    page = await inTurn(listPage, db, scope, page.at(-1));
  }
}

export const exportMembers = csvExport('members', async function* ({ db, box, now }) {
  const { id, timeZone } = box;
  const today = dateIn(now, timeZone);
  yield [Object.values(OWN_HEADINGS)];
  const currentIds = new Set(await inTurn(listCurrentIds, db, box, currentSince(today)));
  for (const userIds of chunksOf(await inTurn(listMemberIdsByName, db, id), MEMBERS_A_PAGE)) {
    const rows = await inTurn(listMembersPage, db, id, userIds, today);
    yield rows.map((row) => memberCells(row, { timeZone, today, currentIds }));
  }
});

export const exportMemberships = csvExport('memberships', async function* ({ db, box, now }) {
  yield [headingsOf(MEMBERSHIPS)];
  for await (const memberships of pagesOf(listMembershipsPage, db, { boxId: box.id })) {
    yield memberships.map((each) => cellsOf(MEMBERSHIPS, rowOfMembership(each, now, box.timeZone)));
  }
});

const instantsOf = (year, timeZone) => ({
  starts: startOfDay(`${year}-01-01`, timeZone),
  ends: startOfDay(`${year + 1}-01-01`, timeZone),
});

async function* readClasses(columns, listPage, { db, box, query: { year }, now }) {
  const scope = { boxId: box.id, now, ...(year && instantsOf(year, box.timeZone)) };
  yield [headingsOf(columns)];
  for await (const classes of pagesOf(listPage, db, scope)) {
    yield classes.flatMap((session) => rowsOfClass(session, box.timeZone)).map((row) => cellsOf(columns, row));
  }
}

export const exportAttendance = csvExport('attendance', (call) => readClasses(ATTENDANCE, listAttendancePage, call));

export const exportResults = csvExport('results', (call) => readClasses(RESULTS, listResultsPage, call));
