import { hasStarted } from '@kettlehour/rules/classTimes';
import { EVENTS } from '@kettlehour/rules/events';
import { NOTICE_KINDS } from '@kettlehour/rules/notices/kinds';
import { mailText, noticeText } from '@kettlehour/rules/notices/wording';
import { PRIORITY } from '../database/jobPriorities.js';
import { findNotification, hasMoved, insertNotifications } from '../database/queries/notifications.js';
import { sendMail } from '../mail/send.js';

export const inboxItem = (notice) => {
  const { id, boxId, kind, createdAt, read } = notice;
  const { others = [], ...data } = notice.data;
  return { id, boxId, kind, ...noticeText(notice), data, count: others.length + 1, createdAt, read };
};

/** Makes the inbox rows, socket events and mail jobs of a notice, which all stand or fall with the transaction. */
export const sendNotice = async (tx, { userIds, boxId, kind, data, key, isMailAsked }) => {
  if (userIds.length === 0) return;
  const { toggle, mail, urgent } = NOTICE_KINDS[kind];
  const personId = data.coachId ?? data.userId;
  const rows = await insertNotifications(tx, { userIds, boxId, personId, kind, data, key, toggle, now: tx.now });
  if (rows.length === 0) return;
  // The words are the same for everyone.
  const item = inboxItem(rows[0]);
  for (const { id, userId } of rows) tx.announce({ user: userId }, EVENTS.notification, { ...item, id });

  const isMailed = ({ hasDevice }) => ({ always: true, noDevice: !hasDevice, ifAsked: isMailAsked })[mail];
  const payloads = rows.filter(isMailed).map(({ id }) => ({ id }));
  const priority = urgent ? PRIORITY.urgent : PRIORITY.usual;
  if (payloads.length > 0) tx.sendAhead(tx.enqueueEach('mailNotification', payloads, { priority }));
};

// A reminder can wait until it is of no use, or be overtaken by the mail that moves its class.
const isOutdated = async (db, { kind, data }, now) =>
  kind === 'class_reminder' && (hasStarted(data, now) || hasMoved(db, data));

export const mailNotification = async ({ payload, now, ...context }) => {
  const notice = await findNotification(context.db, payload.id);
  if (!notice || (await isOutdated(context.db, notice, now))) return;
  await sendMail(context, notice.userId, {
    ...mailText(notice),
    id: notice.id,
    toggle: NOTICE_KINDS[notice.kind].toggle,
    allowance: notice.kind === 'waitlist_promoted' ? 'promotions' : undefined,
    footer: notice.boxName ? `Sent by Kettlehour for ${notice.boxName}.` : undefined,
  });
};
