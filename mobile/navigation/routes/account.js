import CloseBoxScreen from '../../screens/member/account/CloseBoxScreen';
import DeleteAccountScreen from '../../screens/member/account/DeleteAccountScreen';
import LeaveBoxScreen from '../../screens/member/account/LeaveBoxScreen';
import ProfileScreen from '../../screens/member/account/ProfileScreen';
import SettingsScreen from '../../screens/member/account/SettingsScreen';
import BoxInfoScreen from '../../screens/member/boxInfo/BoxInfoScreen';
import BlockedPeopleScreen from '../../screens/member/moderation/BlockedPeopleScreen';

export const screens = {
  Profile: ProfileScreen,
  Settings: SettingsScreen,
  BlockedPeople: BlockedPeopleScreen,
  BoxInfo: BoxInfoScreen,
  LeaveBox: LeaveBoxScreen,
  CloseBox: CloseBoxScreen,
  DeleteAccount: DeleteAccountScreen,
};
