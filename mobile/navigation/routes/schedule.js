import AddBoxScreen from '../../screens/member/boxes/AddBoxScreen';
import ClassDetailScreen from '../../screens/member/schedule/ClassDetailScreen';
import ScheduleScreen from '../../screens/member/schedule/ScheduleScreen';

export const screens = { Schedule: ScheduleScreen, ClassDetail: ClassDetailScreen, AddBox: AddBoxScreen };
