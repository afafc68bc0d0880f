import { createHash } from 'node:crypto';
import { LOGBOOK_HEADINGS } from '@kettlehour/rules/logbook/imports/layouts';
import { addKeys } from '@kettlehour/rules/logbook/imports/plan';
import { readLogbook } from '@kettlehour/rules/logbook/imports/readLogbook';
import { answerWith } from './answerWith.js';
import { readTable } from './readTable.js';

const digest = (text) => createHash('sha256').update(text).digest().toString('base64url', 0, 16);

await answerWith(async (bytes, options) => {
  const { entries, ...rest } = readLogbook(await readTable(bytes, { headings: LOGBOOK_HEADINGS }), options);
  return { ...rest, rows: addKeys(entries, digest) };
});
