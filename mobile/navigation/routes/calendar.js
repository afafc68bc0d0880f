import { onDemand } from '../../src/utils/onDemand';

export const screens = {
  Calendar: onDemand(() => import('../../screens/member/calendar/CalendarScreen')),
  Upcoming: onDemand(() => import('../../screens/member/calendar/UpcomingScreen')),
  Inbox: onDemand(() => import('../../screens/common/notifications/InboxScreen')),
};
