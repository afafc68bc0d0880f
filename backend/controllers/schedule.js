import { classView } from '@kettlehour/rules/booking/views';
import { startsWithin } from '@kettlehour/rules/classTimes';
import { badInput } from '@kettlehour/rules/refusal';
import { listClosures } from '../database/queries/closures.js';
import { listSchedule } from '../database/queries/schedule.js';
import { readClass } from '../services/classes.js';

const MOST_CLASSES = 5000;

export const showSchedule = async ({ db, box, user, query, now }) => {
  const range = startsWithin(query.from, query.to, box.timeZone);
  const [sessions, closures] = await Promise.all([
    listSchedule(db, { boxId: box.id, viewerId: user.id, ...range, limit: MOST_CLASSES + 1 }),
    listClosures(db, box.id, query),
  ]);
  if (sessions.length > MOST_CLASSES) throw badInput({ to: 'These days hold too many classes. Choose fewer days' });
  return { items: sessions.map((session) => classView(session, now)), closures };
};

export const showClass = (call) => readClass(call.db, call.params.id, call);
