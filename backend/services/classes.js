import { classDetailView } from '@kettlehour/rules/booking/views';
import { notFound } from '@kettlehour/rules/refusal';
import { findClassDetail } from '../database/queries/schedule.js';

export const readClass = async (db, id, { box, user, now }) => {
  const session = await findClassDetail(db, id, user.id);
  if (!session) throw notFound('class');
  return { ...classDetailView(session, now), timeZone: box.timeZone };
};
