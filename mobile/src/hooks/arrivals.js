import { EVENTS } from '@kettlehour/rules/events';
import { rewordItem } from '@kettlehour/rules/notices/wording';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useFormats } from '../i18n/formats';
import { useServices } from '../services/ServicesContext';
import { useInbox } from './notifications';

/** Calls `onArrival` once for each notification that comes while the app is open, also if the socket missed it. */
export const useNewNotifications = (onArrival) => {
  const { realtime } = useServices();
  const formats = useFormats();
  const { data: inbox, isFetchedAfterMount } = useInbox();
  const known = useRef(new Set());
  const newestAtLaunch = useRef(null);

  const handleNotice = useEffectEvent((notice) => {
    if (known.current.has(notice.id)) return;
    known.current.add(notice.id);
    onArrival(rewordItem(notice, formats));
  });

  useEffect(() => realtime.on(EVENTS.notification, (notice) => handleNotice(notice)), [realtime]);

  useEffect(() => {
    if (!inbox || !isFetchedAfterMount) return;
    // What came before the launch is left to the bell.
    if (newestAtLaunch.current === null) for (const { id } of inbox) known.current.add(id);
    newestAtLaunch.current ??= inbox[0]?.createdAt ?? '';
    const recent = inbox.filter(({ read, createdAt }) => !read && createdAt >= newestAtLaunch.current);
    for (const notice of recent.reverse()) handleNotice(notice);
  }, [inbox, isFetchedAfterMount]);
};
