import { startsWithin } from '@kettlehour/rules/classTimes';
import { monthFor, monthsToClose, rankMonth } from '@kettlehour/rules/monthlyRanking';
import { addMonths, dateIn, monthOf, monthRange } from '@kettlehour/rules/time';
import { listMemberIds } from '../database/queries/belonging.js';
import { insertCard } from '../database/queries/feedCards.js';
import { findMonthStatus, insertClosedMonth, listChampions, listTallies } from '../database/queries/months.js';
import { pageOf } from '../paging.js';
import { announceFeed } from './feed.js';

const PAGE_SIZE = 24;

const talliesOf = (db, box, month, viewerId = null) => {
  const { from, to } = monthRange(month);
  return listTallies(db, { boxId: box.id, viewerId, month, ...startsWithin(from, to, box.timeZone) });
};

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

const closeMonth = async (tx, box, month) => {
  const boxId = box.id;
  const [{ userId, points, checkIns, podiums, prs } = {}] = rankMonth(await talliesOf(tx, box, month));
  await insertClosedMonth(tx, { boxId, month, userId, points, checkIns, podiums, prs });
  if (!userId) return;
  await insertCard(tx, { boxId, kind: 'champion', userId, month, at: tx.now });
  const tell = (userIds, won) => tx.raise('notice', { userIds, boxId, kind: 'champion', data: { month, won } });
  const others = (await listMemberIds(tx, boxId)).filter((id) => id !== userId);
  await tell([userId], true);
  await tell(others, false);
  announceFeed(tx, boxId);
};

/** Closes every month that is over. The caller holds the box's lock, so a second process finds nothing left. */
export const closeMonthsOf = async (tx, boxId) => {
  const box = await findMonthStatus(tx, boxId);
  for (const month of box ? monthsToClose(box, tx.now) : []) await closeMonth(tx, box, month);
};
