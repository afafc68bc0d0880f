import { sortRecords } from '@kettlehour/rules/records';
import { dateIn } from '@kettlehour/rules/time';
import { listRecords } from '../database/queries/records.js';

export const showRecords = async ({ db, box, query }) => {
  const records = await listRecords(db, box.id, query.division);
  return {
    items: sortRecords(records).map(({ start, ...record }) => ({ ...record, date: dateIn(start, box.timeZone) })),
  };
};
