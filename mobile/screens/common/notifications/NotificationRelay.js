import { useEffect, useEffectEvent } from 'react';
import { toast } from '../../../components';
import { useNewNotifications } from '../../../src/hooks/arrivals';
import { useMe } from '../../../src/hooks/me';
import { usePhoneNotifications } from '../../../src/hooks/phoneNotifications';
import { useWords } from '../../../src/i18n/words';
import { useServices } from '../../../src/services/ServicesContext';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { subjectOf, useOpenNotification } from './subjects';

/** Hands each new notification to the PushGateway, or to a toast where the phone may show none. */
const NotificationRelay = () => {
  const t = useWords();
  const { push } = useServices();
  const { box, boxes } = useMe();
  const showOnPhone = usePhoneNotifications();
  const open = useOpenNotification();

  useNewNotifications((notice) => {
    const action = subjectOf(notice).opens && { title: t('notifications.open'), onPress: () => open(notice) };
    const otherBox = boxes.find(({ id }) => id === notice.boxId && id !== box.id);
    if (showOnPhone) showOnPhone(notice);
    else toast.info(joinWithDots(notice.title, otherBox?.name), action, notice.body);
  });

  const handleTap = useEffectEvent((notice) => open(notice));
  useEffect(() => push?.onMessage((notice) => handleTap(notice)), [push]);

  return null;
};

export default NotificationRelay;
