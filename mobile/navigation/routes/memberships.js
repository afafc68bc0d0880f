import ImportMembersScreen from '../../screens/admin/imports/ImportMembersScreen';
import PlanFormScreen from '../../screens/admin/memberships/PlanFormScreen';
import PlansScreen from '../../screens/admin/memberships/PlansScreen';
import RequestsScreen from '../../screens/admin/memberships/RequestsScreen';
import RenewalsScreen from '../../screens/admin/renewals/RenewalsScreen';
import MembershipDetailScreen from '../../screens/common/memberships/MembershipDetailScreen';
import MembershipsScreen from '../../screens/member/memberships/MembershipsScreen';
import TermsScreen from '../../screens/member/memberships/TermsScreen';

export const screens = {
  Memberships: MembershipsScreen,
  MembershipDetail: MembershipDetailScreen,
  Terms: TermsScreen,
  AdminPlans: PlansScreen,
  AdminPlanForm: PlanFormScreen,
  AdminRequests: RequestsScreen,
  AdminRenewals: RenewalsScreen,
  AdminImportMembers: ImportMembersScreen,
};
