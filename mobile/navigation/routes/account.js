import { onDemand } from '../../src/utils/onDemand';

export const screens = {
  Profile: onDemand(() => import('../../screens/member/account/ProfileScreen')),
  Settings: onDemand(() => import('../../screens/member/account/SettingsScreen')),
  BlockedPeople: onDemand(() => import('../../screens/member/moderation/BlockedPeopleScreen')),
  BoxInfo: onDemand(() => import('../../screens/member/boxInfo/BoxInfoScreen')),
  LeaveBox: onDemand(() => import('../../screens/member/account/LeaveBoxScreen')),
  CloseBox: onDemand(() => import('../../screens/member/account/CloseBoxScreen')),
  DeleteAccount: onDemand(() => import('../../screens/member/account/DeleteAccountScreen')),
};
