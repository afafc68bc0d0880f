import { hasStarted } from '@kettlehour/rules/classTimes';
import { EVENTS } from '@kettlehour/rules/events';
import { formatsFor } from '@kettlehour/rules/formats';
import { NOTICE_KINDS } from '@kettlehour/rules/notices/kinds';
import { mailText, noticeText } from '@kettlehour/rules/notices/wording';
import { PRIORITY } from '../database/jobPriorities.js';
import { findNotification, hasMoved, insertNotifications } from '../database/queries/notifications.js';
import { sendMail } from '../mail/send.js';

/** Worded only from what it carries, since each phone words it again. */
export const inboxItem = (notice) => {
  const { id, boxId, kind, boxName, timeZone, personName, createdAt, read } = notice;
  const item = { id, boxId, kind, boxName, timeZone, personName, createdAt, read };
  const { others = [], ...data } = notice.data;
  const words = noticeText({ ...item, data: notice.data }, formatsFor(notice.reader));
  return { ...item, ...words, data, count: others.length + 1 };
};

/** Makes the inbox rows, socket events and mail jobs of a notice, which all stand or fall with the transaction. */
export const sendNotice = async (tx, { userIds, boxId, kind, data, key, isMailAsked }) => {
  if (userIds.length === 0) return;
  const { toggle, mail, urgent } = NOTICE_KINDS[kind];
  const personId = data.coachId ?? data.userId;
  const rows = await insertNotifications(tx, { userIds, boxId, personId, kind, data, key, toggle, now: tx.now });
  if (rows.length === 0) return;
  for (const row of rows) tx.announce({ user: row.userId }, EVENTS.notification, inboxItem(row));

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
    ...mailText(notice, formatsFor(notice.reader)),
    id: notice.id,
    toggle: NOTICE_KINDS[notice.kind].toggle,
    allowance: notice.kind === 'waitlist_promoted' ? 'promotions' : undefined,
    footer: notice.boxName ? `Sent by Kettlehour for ${notice.boxName}.` : undefined,
  });
};
