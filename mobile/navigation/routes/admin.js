import { onDemand } from '../../src/utils/onDemand';

export const screens = {
  AdminHome: onDemand(() => import('../../screens/admin/home/AdminHomeScreen')),
  AdminClasses: onDemand(() => import('../../screens/admin/classes/ClassesScreen')),
  AdminNewClasses: onDemand(() => import('../../screens/admin/classes/NewClassesScreen')),
  AdminEditClass: onDemand(() => import('../../screens/admin/classes/EditClassScreen')),
  AdminPeople: onDemand(() => import('../../screens/admin/people/PeopleScreen')),
  AdminPerson: onDemand(() => import('../../screens/admin/people/PersonScreen')),
  AdminMerge: onDemand(() => import('../../screens/admin/people/MergeScreen')),
  AdminRemoved: onDemand(() => import('../../screens/admin/people/RemovedScreen')),
  AdminClosures: onDemand(() => import('../../screens/admin/closures/ClosuresScreen')),
  AdminFlags: onDemand(() => import('../../screens/admin/flags/FlagsScreen')),
  AdminBox: onDemand(() => import('../../screens/admin/box/BoxDetailsScreen')),
  AdminReports: onDemand(() => import('../../screens/admin/reports/ReportsScreen')),
  AdminExport: onDemand(() => import('../../screens/admin/reports/ExportScreen')),
};
