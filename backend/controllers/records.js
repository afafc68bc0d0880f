import { sortRecords } from '@kettlehour/rules/records';
import { dateIn } from '@kettlehour/rules/time';
import { listRecords } from '../database/queries/records.js';

export const showRecords = async ({ db, box, user, query }) => {
  const records = await listRecords(db, { boxId: box.id, viewerId: user.id, division: query.division });
  return {
    items: sortRecords(records).map(({ start, ...record }) => ({ ...record, date: dateIn(start, box.timeZone) })),
  };
};
