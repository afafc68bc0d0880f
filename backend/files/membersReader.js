import { readMembers } from '@kettlehour/rules/memberImport/file';

export const read = (sources, choices) => {
  const { people, ...file } = readMembers(sources, choices);
  return { ...file, rows: people };
};
