import { tableOf } from '@kettlehour/rules/files/table';
import { MEMBER_HEADINGS } from '@kettlehour/rules/memberImport/columns';
import { readMembers } from '@kettlehour/rules/memberImport/file';

export const read = (sources, choices) => {
  const { people, ...file } = readMembers(tableOf(sources, { headings: MEMBER_HEADINGS }), choices);
  return { ...file, rows: people };
};
