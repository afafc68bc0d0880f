import { monthFor } from '@kettlehour/rules/monthlyRanking';
import { addMonths, dateIn, monthOf } from '@kettlehour/rules/time';
import { listChampions } from '../database/queries/months.js';
import { pageOf } from '../paging.js';
import { talliesOf } from '../services/months.js';

const PAGE_SIZE = 24;

export const showMonth = async ({ db, box, user, now }) => {
  const month = monthOf(dateIn(now, box.timeZone));
  const [tallies, [champion = null]] = await Promise.all([
    talliesOf(db, box, month, user.id),
    listChampions(db, { boxId: box.id, viewerId: user.id, month: addMonths(month, -1) }),
  ]);
  return { month, ...monthFor(user.id, tallies), champion };
};

export const showHallOfFame = async ({ db, box, user, query: { cursor } }) => {
  const rows = await listChampions(db, { boxId: box.id, viewerId: user.id, cursor, limit: PAGE_SIZE + 1 });
  return pageOf(rows, PAGE_SIZE, ({ month }) => [month]);
};
