import { pointsOf } from '@kettlehour/rules/monthlyRanking';
import { addDays, addMonths, dateIn, instantAt, monthOf } from '@kettlehour/rules/time';
import { syncCheckInCards } from '../../backend/database/queries/feedCards.js';
import { insertClosedMonth } from '../../backend/database/queries/months.js';
import { recordFinishedMonths } from '../../backend/services/months.js';
import { syncPodiums } from '../../backend/services/podiums.js';
import { BOXES, HISTORY_DAYS } from './gym/boxes.js';
import { chance } from './gym/chance.js';
import { ALEX, DANA, JON, MAYA, NOOR } from './gym/people.js';

const LOGINS = [ALEX, DANA, JON, MAYA, NOOR];
const EARLIER_CHAMPIONS = 7;

const firstMonthOf = (box, now) => monthOf(addDays(dateIn(now, box.timeZone), -HISTORY_DAYS));

/** Champions of the months before the seeded classes begin. */
export const seed = async ({ tx, now }) => {
  for (const box of BOXES) {
    const veterans = box.people.filter(({ optedIn, joinedDaysAgo }) => optedIn && joinedDaysAgo > 300);
    for (let back = 1; back <= EARLIER_CHAMPIONS; back += 1) {
      const upTo = (limit, name) => Math.floor(chance(name, box.id, back) * limit);
      const tally = { checkIns: 21 + upTo(6, 'check-ins'), podiums: 13 + upTo(8, 'podiums'), prs: 1 + upTo(3, 'prs') };
      const closed = { boxId: box.id, month: addMonths(firstMonthOf(box, now), -back) };
      const userId = veterans[upTo(veterans.length, 'champion')].id;
      await insertClosedMonth(tx, { ...closed, userId, ...tally, points: pointsOf(tally) });
    }
  }
};

// Each card has its own appeal, and each person cheers those that pass their bar. The logins' cheers are their own.
const cheerCards = (tx, box, since) => tx.run`
  INSERT INTO cheers (item_id, user_id)
  SELECT f.id, m.user_id FROM feed_items f JOIN box_members m ON m.box_id = f.box_id AND m.user_id <> f.user_id
  WHERE f.box_id = ${box.id} AND f.at <= ${tx.now} AND f.at > greatest(${since}, ${tx.now}::timestamptz - interval '32 days')
    AND m.user_id = ANY(${box.people.map(({ id }) => id)}) AND m.user_id <> ALL(${LOGINS.map(({ id }) => id)})
    AND abs(hashtext(f.id::text || m.user_id) % 100) < (4 + abs(hashtext(f.id::text) % 20)) / coalesce(f.place, 1)
  ON CONFLICT DO NOTHING`;

export const topUp = async ({ tx, now, since }) => {
  // History notifies nobody.
  const quietly = (at) => ({ ...tx, now: at, enqueue: () => {}, enqueueEach: async () => {} });
  for (const box of BOXES) {
    const classes = await tx.all`SELECT id FROM classes WHERE box_id = ${box.id} AND ends_at > ${since ?? '-infinity'}`;
    const sessionIds = classes.map(({ id }) => id);
    await syncCheckInCards(tx, sessionIds, now);
    await syncPodiums(quietly(now), { boxId: box.id, sessionIds });

    const current = monthOf(dateIn(now, box.timeZone));
    for (let month = firstMonthOf(box, now); month <= current; month = addMonths(month, 1)) {
      await recordFinishedMonths(quietly(instantAt(`${month}-01`, '00:00', box.timeZone)), box.id);
    }
    await cheerCards(tx, box, since);
  }
};
