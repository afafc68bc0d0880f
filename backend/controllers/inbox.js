import { SUBJECTS } from '@kettlehour/rules/events';
import { notFound } from '@kettlehour/rules/refusal';
import { countUnread, listNotifications, markInboxRead, markRead } from '../database/queries/notifications.js';
import { pageOf } from '../paging.js';
import { inboxItem } from '../services/notices.js';

const PAGE_SIZE = 30;

export const showInbox = async ({ db, user, query }) => {
  const rows = await listNotifications(db, user.id, query.cursor, PAGE_SIZE);
  const page = pageOf(rows, PAGE_SIZE, (row) => [row.createdAt, row.arrival]);
  return { ...page, items: page.items.map(inboxItem) };
};

export const showUnreadCount = ({ db, user }) => countUnread(db, user.id);

export const readNotification = async ({ tx, user, params, now }) => {
  if (!(await markRead(tx, user.id, params.id, now))) throw notFound('notification');
  tx.changed({ user: user.id }, SUBJECTS.inbox);
};

export const readInbox = async ({ tx, user, now }) => {
  if (await markInboxRead(tx, user.id, now)) tx.changed({ user: user.id }, SUBJECTS.inbox);
};
