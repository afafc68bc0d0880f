import InboxScreen from '../../screens/common/notifications/InboxScreen';
import CalendarScreen from '../../screens/member/calendar/CalendarScreen';
import UpcomingScreen from '../../screens/member/calendar/UpcomingScreen';

export const screens = { Calendar: CalendarScreen, Upcoming: UpcomingScreen, Inbox: InboxScreen };
