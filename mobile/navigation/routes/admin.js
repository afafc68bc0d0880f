import BoxDetailsScreen from '../../screens/admin/box/BoxDetailsScreen';
import ClassesScreen from '../../screens/admin/classes/ClassesScreen';
import EditClassScreen from '../../screens/admin/classes/EditClassScreen';
import NewClassesScreen from '../../screens/admin/classes/NewClassesScreen';
import ClosuresScreen from '../../screens/admin/closures/ClosuresScreen';
import FlagsScreen from '../../screens/admin/flags/FlagsScreen';
import AdminHomeScreen from '../../screens/admin/home/AdminHomeScreen';
import MergeScreen from '../../screens/admin/people/MergeScreen';
import PeopleScreen from '../../screens/admin/people/PeopleScreen';
import PersonScreen from '../../screens/admin/people/PersonScreen';
import RemovedScreen from '../../screens/admin/people/RemovedScreen';
import ExportScreen from '../../screens/admin/reports/ExportScreen';
import ReportsScreen from '../../screens/admin/reports/ReportsScreen';

export const screens = {
  AdminHome: AdminHomeScreen,
  AdminClasses: ClassesScreen,
  AdminNewClasses: NewClassesScreen,
  AdminEditClass: EditClassScreen,
  AdminPeople: PeopleScreen,
  AdminPerson: PersonScreen,
  AdminMerge: MergeScreen,
  AdminRemoved: RemovedScreen,
  AdminClosures: ClosuresScreen,
  AdminFlags: FlagsScreen,
  AdminBox: BoxDetailsScreen,
  AdminReports: ReportsScreen,
  AdminExport: ExportScreen,
};
