import { randomUUID } from 'node:crypto';
import { SUBJECTS } from '@kettlehour/rules/events';
import { slotTime } from '@kettlehour/rules/series/slots';
import { requireOwnWeekly, requireRecurring, startWeekly } from '@kettlehour/rules/weekly/start';
import { bookedBy } from '@kettlehour/rules/weekly/views';
import { findClass } from '../database/queries/classes.js';
import { listSeriesEdits } from '../database/queries/series.js';
import { deleteWeekly, findMyWeekly, listRecurringClasses, listWeeklyOf } from '../database/queries/weeklyBookings.js';
import { bookNow, cancelWeeks, readMyWeekly } from '../services/weeklyBookings.js';

export const showWeeklyBookings = ({ db, user, now }) => readMyWeekly(db, user.id, now);

export const startWeeklyBooking = async ({ tx, box, user, params, body, now }) => {
  const member = { boxId: box.id, userId: user.id };
  const session = await findClass(tx, params.id);
  requireRecurring(session);
  const [upcoming, edits, mine] = await Promise.all([
    listRecurringClasses(tx, box.id, { times: [slotTime(session.slot)] }),
    listSeriesEdits(tx, box.id),
    listWeeklyOf(tx, member),
  ]);
  const wish = { ...member, ...body, session };
  const { started, replaced } = startWeekly(wish, { upcoming, edits, mine }, { now, newId: randomUUID });
  if (replaced.length > 0) await deleteWeekly(tx, replaced);
  await bookNow(tx, { boxId: box.id, actorId: user.id }, started);
  tx.changed({ user: user.id }, SUBJECTS.weekly);
  return { id: started[0].id, ...(await readMyWeekly(tx, user.id, now)) };
};

export const stopWeeklyBooking = async ({ tx, box, user, params, query, now }) => {
  const member = { boxId: box.id, userId: user.id };
  const [mine, { open }] = await Promise.all([listWeeklyOf(tx, member), findMyWeekly(tx, user.id, now)]);
  const weekly = requireOwnWeekly(mine, params.id);
  await deleteWeekly(tx, [weekly]);
  if (query.booked === 'cancel') await cancelWeeks(tx, member, bookedBy(weekly, open));
  tx.changed({ user: user.id }, SUBJECTS.weekly);
};
