import { EVENTS } from '@kettlehour/rules/events';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../components';
import { usePhoneNotifications } from '../../../src/hooks/phoneNotifications';
import { useServices } from '../../../src/services/ServicesContext';
import { subjectOf, useOpenNotification } from './subjects';

/** Hands each live notification to the PushGateway, or to a toast where the phone may show none. */
const NotificationRelay = () => {
  const { t } = useTranslation();
  const { realtime, push } = useServices();
  const showOnPhone = usePhoneNotifications();
  const open = useOpenNotification();

  const handleTap = useEffectEvent((notice) => open(notice));
  const handleArrival = useEffectEvent((notice) => {
    const action = subjectOf(notice).opens && { title: t('notifications.open'), onPress: () => open(notice) };
    if (showOnPhone) showOnPhone(notice);
    else toast.info(t('notifications.toast', { title: notice.title, body: notice.body }), action);
  });

  useEffect(() => realtime.on(EVENTS.notification, (notice) => handleArrival(notice)), [realtime]);
  useEffect(() => push?.onMessage((notice) => handleTap(notice)), [push]);

  return null;
};

export default NotificationRelay;
