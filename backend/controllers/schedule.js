import { classDetailView, classView } from '@kettlehour/rules/booking/views';
import { startsWithin } from '@kettlehour/rules/classTimes';
import { notFound } from '@kettlehour/rules/refusal';
import { findClassDetail, listSchedule } from '../database/queries/schedule.js';

export const showSchedule = async ({ db, box, user, query, now }) => {
  const range = startsWithin(query.from, query.to, box.timeZone);
  const sessions = await listSchedule(db, { boxId: box.id, viewerId: user.id, ...range });
  return { items: sessions.map((session) => classView(session, now)) };
};

export const readClass = async (db, id, { box, user, now }) => {
  const session = await findClassDetail(db, id, user.id);
  if (!session) throw notFound('class');
  return { ...classDetailView(session, now), timeZone: box.timeZone };
};

export const showClass = (call) => readClass(call.db, call.params.id, call);
