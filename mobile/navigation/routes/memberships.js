import PlanFormScreen from '../../screens/admin/memberships/PlanFormScreen';
import PlansScreen from '../../screens/admin/memberships/PlansScreen';
import RequestsScreen from '../../screens/admin/memberships/RequestsScreen';
import MembershipDetailScreen from '../../screens/common/memberships/MembershipDetailScreen';
import CloseBoxScreen from '../../screens/member/account/CloseBoxScreen';
import DeleteAccountScreen from '../../screens/member/account/DeleteAccountScreen';
import LeaveBoxScreen from '../../screens/member/account/LeaveBoxScreen';
import ProfileScreen from '../../screens/member/account/ProfileScreen';
import SettingsScreen from '../../screens/member/account/SettingsScreen';
import BoxInfoScreen from '../../screens/member/boxInfo/BoxInfoScreen';
import MembershipsScreen from '../../screens/member/memberships/MembershipsScreen';
import TermsScreen from '../../screens/member/memberships/TermsScreen';

export const screens = {
  Memberships: MembershipsScreen,
  MembershipDetail: MembershipDetailScreen,
  Terms: TermsScreen,
  BoxInfo: BoxInfoScreen,
  Profile: ProfileScreen,
  Settings: SettingsScreen,
  LeaveBox: LeaveBoxScreen,
  CloseBox: CloseBoxScreen,
  DeleteAccount: DeleteAccountScreen,
  AdminPlans: PlansScreen,
  AdminPlanForm: PlanFormScreen,
  AdminRequests: RequestsScreen,
};
