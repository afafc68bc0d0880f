import { classView } from '@kettlehour/rules/booking/views';
import { startsWithin } from '@kettlehour/rules/classTimes';
import { listSchedule } from '../database/queries/schedule.js';
import { readClass } from '../services/classes.js';

export const showSchedule = async ({ db, box, user, query, now }) => {
  const range = startsWithin(query.from, query.to, box.timeZone);
  const sessions = await listSchedule(db, { boxId: box.id, viewerId: user.id, ...range });
  return { items: sessions.map((session) => classView(session, now)) };
};

export const showClass = (call) => readClass(call.db, call.params.id, call);
