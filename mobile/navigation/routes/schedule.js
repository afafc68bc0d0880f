import ScheduleScreen from '../../screens/member/schedule/ScheduleScreen';
import { onDemand } from '../../src/utils/onDemand';

export const screens = {
  Schedule: ScheduleScreen,
  ClassDetail: onDemand(() => import('../../screens/member/schedule/ClassDetailScreen')),
  AddBox: onDemand(() => import('../../screens/member/boxes/AddBoxScreen')),
};
