import { hash } from 'node:crypto';
import { openTable } from '@kettlehour/rules/files/table';
import { LOGBOOK_HEADINGS } from '@kettlehour/rules/logbook/imports/layouts';
import { addKeys } from '@kettlehour/rules/logbook/imports/plan';
import { readLogbook } from '@kettlehour/rules/logbook/imports/readLogbook';

const digest = (text) => hash('sha256', text, 'buffer').toString('base64url', 0, 16);

export const read = (sources, options) => {
  const table = openTable(sources, { headings: LOGBOOK_HEADINGS });
  const { entries, ...rest } = readLogbook(table, options);
  return { ...rest, rows: addKeys(entries, digest) };
};
