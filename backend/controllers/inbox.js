import { noticeText } from '@kettlehour/rules/notices/wording';
import { notFound } from '@kettlehour/rules/refusal';
import { countUnread, listNotifications, markInboxRead, markRead } from '../database/queries/notifications.js';
import { pageOf } from '../paging.js';

const PAGE_SIZE = 30;

export const inboxItem = (notice) => {
  const { id, boxId, kind, createdAt, read } = notice;
  const { others = [], ...data } = notice.data;
  return { id, boxId, kind, ...noticeText(notice), data, count: others.length + 1, createdAt, read };
};

export const showInbox = async ({ db, user, query }) => {
  const rows = await listNotifications(db, user.id, query.cursor, PAGE_SIZE);
  const page = pageOf(rows, PAGE_SIZE, (row) => [row.createdAt, row.arrival]);
  return { ...page, items: page.items.map(inboxItem) };
};

export const showUnreadCount = ({ db, user }) => countUnread(db, user.id);

export const readNotification = async ({ tx, user, params, now }) => {
  if (!(await markRead(tx, user.id, params.id, now))) throw notFound('notification');
  tx.changed({ user: user.id }, 'inbox');
};

export const readInbox = async ({ tx, user, now }) => {
  if (await markInboxRead(tx, user.id, now)) tx.changed({ user: user.id }, 'inbox');
};
