import { randomUUID } from 'node:crypto';
import { addDays, dateIn, mondayOf } from '@kettlehour/rules/time';
import { sendAnnouncement } from '../../backend/services/announcements.js';
import { closeDays, planClosing } from '../../backend/services/closures.js';
import { NORTHSIDE } from './gym/boxes.js';
import { ALEX, DANA, JON, MAYA } from './gym/people.js';

const NEWS = 'A new floor is coming! We close for one weekend, so check the schedule before you plan your month.';

export const topUp = async ({ tx, now, since }) => {
  if (since) return;
  const boxId = NORTHSIDE.id;
  const from = addDays(mondayOf(dateIn(now, NORTHSIDE.timeZone)), 26);
  const closure = { id: randomUUID(), boxId, from, to: addDays(from, 1), reason: 'New floor going in' };
  const plan = await planClosing(tx, { ...closure, box: NORTHSIDE, actorId: ALEX.id });
  // With nobody affected, no e-mail goes out.
  await closeDays(tx, closure, { ...plan, affected: [] });
  const draft = { boxId, userId: ALEX.id, text: NEWS, until: closure.to, email: false, createdAt: now };
  await sendAnnouncement(tx, draft, [MAYA.id, JON.id, DANA.id]);
};
