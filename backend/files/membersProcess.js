import { MEMBER_HEADINGS } from '@kettlehour/rules/memberImport/columns';
import { readMembers } from '@kettlehour/rules/memberImport/file';
import { answerWith } from './answerWith.js';
import { readTable } from './readTable.js';

await answerWith(async (bytes, choices) => {
  const { people, ...file } = readMembers(await readTable(bytes, { headings: MEMBER_HEADINGS }), choices);
  return { ...file, rows: people };
});
