import { startsWithin } from '@kettlehour/rules/classTimes';
import { monthsToClose, rankMonth } from '@kettlehour/rules/monthlyRanking';
import { monthRange } from '@kettlehour/rules/time';
import { listMemberIds } from '../database/queries/boxMembers.js';
import { insertCard } from '../database/queries/feedCards.js';
import { findMonthStatus, insertClosedMonth, listTallies } from '../database/queries/months.js';
import { announceFeed } from './events.js';
import { sendNotice } from './notices.js';

export const talliesOf = (db, box, month, viewerId = null) => {
  const { from, to } = monthRange(month);
  return listTallies(db, { boxId: box.id, viewerId, month, ...startsWithin(from, to, box.timeZone) });
};

/** Stores each month that is over, and gives their champions. Under the box's lock, a second process finds none left. */
export const recordFinishedMonths = async (tx, boxId) => {
  const box = await findMonthStatus(tx, boxId);
  const champions = [];
  for (const month of box ? monthsToClose(box, tx.now) : []) {
    const [{ userId, points, checkIns, podiums, prs } = {}] = rankMonth(await talliesOf(tx, box, month));
    await insertClosedMonth(tx, { boxId, month, userId, points, checkIns, podiums, prs });
    if (!userId) continue;
    await insertCard(tx, { boxId, kind: 'champion', userId, month, at: tx.now });
    champions.push({ month, userId });
  }
  return champions;
};

export const closeMonthsOf = async (tx, boxId) => {
  for (const { month, userId } of await recordFinishedMonths(tx, boxId)) {
    const tell = (userIds, won) => sendNotice(tx, { userIds, boxId, kind: 'champion', data: { month, won } });
    const others = (await listMemberIds(tx, boxId)).filter((id) => id !== userId);
    await tell([userId], true);
    await tell(others, false);
    announceFeed(tx, boxId);
  }
};
