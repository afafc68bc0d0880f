import { SUBJECTS } from '@kettlehour/rules/events';
import { chunksOf } from '@kettlehour/rules/lists';
import {
  eraseAnnouncement,
  findAnnouncement,
  insertAnnouncement,
  listStillMembers,
} from '../database/queries/announcements.js';
import { findClass } from '../database/queries/classes.js';
import { deleteAllByKey } from '../database/queries/notifications.js';
import { sendNotice } from './notices.js';

const PEOPLE_PER_STEP = 250;

const keyOf = (id) => `announcement:${id}`;

/** A later step may find the announcement taken down, or some of its people gone. */
export const deliverAnnouncement = async (tx, { id, boxId, userIds }) => {
  const [announcement, members] = await Promise.all([findAnnouncement(tx, id), listStillMembers(tx, boxId, userIds)]);
  if (!announcement?.text) return;
  const { sessionId, userId, text, email } = announcement;
  const session = sessionId && (await findClass(tx, sessionId));
  await sendNotice(tx, {
    userIds: members.map((member) => member.id),
    boxId,
    kind: 'announcement',
    key: keyOf(id),
    data: { userId, text, ...(session && { sessionId, type: session.type, start: session.start }) },
    isMailAsked: email,
  });
};

/** A large box is told in steps, so that its bookings do not wait. */
export const sendAnnouncement = async (tx, draft, userIds) => {
  const announcement = await insertAnnouncement(tx, draft);
  const { id, boxId } = announcement;
  const [first = [], ...later] = chunksOf(userIds, PEOPLE_PER_STEP);
  await deliverAnnouncement(tx, { id, boxId, userIds: first });
  for (const some of later) tx.sendAhead(tx.enqueue('deliverAnnouncement', { id, boxId, userIds: some }));
  return announcement;
};

/** Mail that has not left yet goes with its inbox row. */
export const takeDownAnnouncement = async (tx, id) => {
  const [told] = await Promise.all([deleteAllByKey(tx, keyOf(id)), eraseAnnouncement(tx, id)]);
  if (told.length > 0) tx.changed({ user: told.map(({ userId }) => userId) }, SUBJECTS.inbox);
};
