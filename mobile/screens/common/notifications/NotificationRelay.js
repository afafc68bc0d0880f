import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../components';
import { useNewNotifications } from '../../../src/hooks/arrivals';
import { usePhoneNotifications } from '../../../src/hooks/phoneNotifications';
import { useServices } from '../../../src/services/ServicesContext';
import { subjectOf, useOpenNotification } from './subjects';

/** Hands each new notification to the PushGateway, or to a toast where the phone may show none. */
const NotificationRelay = () => {
  const { t } = useTranslation();
  const { push } = useServices();
  const showOnPhone = usePhoneNotifications();
  const open = useOpenNotification();

  useNewNotifications((notice) => {
    const action = subjectOf(notice).opens && { title: t('notifications.open'), onPress: () => open(notice) };
    if (showOnPhone) showOnPhone(notice);
    else toast.info(notice.title, action);
  });

  const handleTap = useEffectEvent((notice) => open(notice));
  useEffect(() => push?.onMessage((notice) => handleTap(notice)), [push]);

  return null;
};

export default NotificationRelay;
