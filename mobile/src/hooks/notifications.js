import { SUBJECTS } from '@kettlehour/rules/events';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useServices } from '../services/ServicesContext';
import { usePagedRead, useRead, useWrite } from './server';

const LIST = queryKeys.inbox();
const UNREAD = queryKeys.unreadCount();
const PREFS = queryKeys.notificationPrefs();
const PERMISSION = queryKeys.pushPermission();

export const useInbox = () => usePagedRead(LIST, (api, cursor) => api.notifications.list(cursor));

export const useUnreadCount = () => useRead(UNREAD, (api) => api.notifications.unread()).data?.count ?? 0;

/** Marks show at once. One that did not reach the server is undone by the next read of the inbox. */
export const useMarkRead = () => {
  const queryClient = useQueryClient();
  const { send, run } = useWrite(
    (api, id) => {
      const mark = (item) => (!id || item.id === id ? { ...item, read: true } : item);
      const markPage = (page) => ({ ...page, items: page.items.map(mark) });
      queryClient.setQueryData(LIST, (list) => list && { ...list, pages: list.pages.map(markPage) });
      queryClient.setQueryData(UNREAD, (unread) => unread && { count: id ? Math.max(0, unread.count - 1) : 0 });
      return id ? api.notifications.read(id) : api.notifications.readAll();
    },
    { refreshes: [SUBJECTS.inbox] },
  );
  // Opening a notification offline is no failure worth a message.
  return { readOne: (id) => send(id).catch(() => {}), readAll: () => run() };
};

/** `prefs` holds a change from the moment it is made, until the server has answered. */
export const useNotificationPrefs = () => {
  const queryClient = useQueryClient();
  const query = useRead(PREFS, (api) => api.notifications.prefs(), { meta: { keep: true } });
  const [unanswered, setUnanswered] = useState([]);
  const { run } = useWrite((api, changes) => api.notifications.setPrefs(changes), {
    refreshes: [PREFS],
    onDone: (_answer, changes) => queryClient.setQueryData(PREFS, (saved) => ({ ...saved, ...changes })),
  });
  const change = async (changes) => {
    setUnanswered((all) => [...all, changes]);
    await run(changes);
    setUnanswered((all) => all.filter((other) => other !== changes));
  };
  return { query, prefs: query.data && Object.assign({}, query.data, ...unanswered), change };
};

/** The system's `permission`, undefined where there is no PushGateway. It is read again on return to the app. */
export const usePushPermission = () => {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION,
    queryFn: () => push.permission(),
    enabled: Boolean(push),
    networkMode: 'always',
    meta: { keep: false },
  });
  const ask = useCallback(
    async () => queryClient.setQueryData(PERMISSION, (await push.register()).permission),
    [push, queryClient],
  );
  return { permission, ask };
};
