import { onDemand } from '../../src/utils/onDemand';

export const screens = {
  Memberships: onDemand(() => import('../../screens/member/memberships/MembershipsScreen')),
  MembershipDetail: onDemand(() => import('../../screens/common/memberships/MembershipDetailScreen')),
  Terms: onDemand(() => import('../../screens/member/memberships/TermsScreen')),
  AdminPlans: onDemand(() => import('../../screens/admin/memberships/PlansScreen')),
  AdminPlanForm: onDemand(() => import('../../screens/admin/memberships/PlanFormScreen')),
  AdminRequests: onDemand(() => import('../../screens/admin/memberships/RequestsScreen')),
  AdminRenewals: onDemand(() => import('../../screens/admin/renewals/RenewalsScreen')),
  AdminImportMembers: onDemand(() => import('../../screens/admin/imports/ImportMembersScreen')),
};
