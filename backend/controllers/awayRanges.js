import { requireNotOver } from '@kettlehour/rules/closures';
import { SUBJECTS } from '@kettlehour/rules/events';
import { groupBy } from '@kettlehour/rules/lists';
import { bookedWithin } from '@kettlehour/rules/weekly/views';
import { deleteAwayRange, saveAwayRange } from '../database/queries/awayRanges.js';
import { findHomeZone, listMyBoxes } from '../database/queries/boxes.js';
import { listWeeklyOf } from '../database/queries/weeklyBookings.js';
import { announceToStaff } from '../services/events.js';
import { requireRoom } from '../services/quotas.js';
import { bookNow, cancelWeeks, readMyWeekly } from '../services/weeklyBookings.js';

/** Someone who is away is away from all their boxes. */
export const lockMyBoxes = async ({ db, user }) => ({ boxIds: (await listMyBoxes(db, user.id)).map(({ id }) => id) });

const announceAway = async (tx, userId, boxIds) => {
  tx.changed({ user: userId }, SUBJECTS.weekly);
  // Someone who is away is not slipping.
  for (const boxId of boxIds) await announceToStaff(tx, { boxId }, SUBJECTS.admin);
};

export const addAwayRange = async ({ tx, user: { id: userId }, body, now, boxIds }) => {
  requireNotOver(body, { now, timeZone: await findHomeZone(tx, userId) });
  const range = await saveAwayRange(tx, { ...body, userId });
  await requireRoom(tx, 'awayRanges', { userId, now }, 0);
  const { items } = await readMyWeekly(tx, userId, now);
  for (const [boxId, inBox] of groupBy(items, (weekly) => weekly.boxId)) {
    await cancelWeeks(tx, { boxId, userId }, bookedWithin(inBox, range));
  }
  await announceAway(tx, userId, boxIds);
  return { ...range, cancelled: bookedWithin(items, range).length };
};

export const removeAwayRange = async ({ tx, user: { id: userId }, params, boxIds }) => {
  if (!(await deleteAwayRange(tx, userId, params.id))) return;
  for (const boxId of boxIds) {
    const weeklies = await listWeeklyOf(tx, { boxId, userId });
    if (weeklies.length > 0) await bookNow(tx, { boxId, actorId: userId }, weeklies);
  }
  await announceAway(tx, userId, boxIds);
};
