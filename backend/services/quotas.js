import { startsWithin } from '@kettlehour/rules/classTimes';
import { groupBy } from '@kettlehour/rules/lists';
import { checkQuota } from '@kettlehour/rules/quotas';
import { dateIn } from '@kettlehour/rules/time';
import { countWeeklyClasses, findUsage, listDailyCounts } from '../database/queries/quotas.js';

/** Before rows are added. `owner` has a `boxId`, a `userId` or both, and the `id` of a row that may be only an edit. */
export const requireRoom = async (tx, name, owner, adding = 1) => {
  const { count, isStored } = await findUsage(tx, name, { ...owner, now: tx.now });
  if (!isStored) checkQuota(name, count + adding);
};

/** Before classes are `added`, alone or by a new or changed `series`. */
export const requireClassRoom = async (tx, box, { series, added = [] }) => {
  if (added.length === 0) return;
  if (series) {
    const others = await countWeeklyClasses(tx, series, dateIn(tx.now, box.timeZone));
    checkQuota('weeklyClasses', others + series.weekdays.length * series.times.length);
  }
  await requireRoom(tx, 'upcomingClasses', { boxId: box.id }, added.length);
  const byDate = groupBy(added, ({ start }) => dateIn(start, box.timeZone));
  const dates = [...byDate.keys()].sort();
  for (const { date, count } of await listDailyCounts(tx, box, startsWithin(dates[0], dates.at(-1), box.timeZone))) {
    if (byDate.has(date)) checkQuota('dailyClasses', count + byDate.get(date).length);
  }
};
