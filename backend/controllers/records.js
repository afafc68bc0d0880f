import { divisionsAmong } from '@kettlehour/rules/divisions';
import { sortRecords } from '@kettlehour/rules/records';
import { dateIn } from '@kettlehour/rules/time';
import { findRecords } from '../database/queries/records.js';

export const showRecords = async ({ db, box, query }) => {
  const { records, divisions } = await findRecords(db, box.id, query.division);
  return {
    items: sortRecords(records).map(({ start, ...record }) => ({ ...record, date: dateIn(start, box.timeZone) })),
    choices: { divisions: divisionsAmong(divisions) },
  };
};
