import BoxDetailsScreen from '../../screens/admin/box/BoxDetailsScreen';
import ClassesScreen from '../../screens/admin/classes/ClassesScreen';
import EditClassScreen from '../../screens/admin/classes/EditClassScreen';
import NewClassesScreen from '../../screens/admin/classes/NewClassesScreen';
import AdminHomeScreen from '../../screens/admin/home/AdminHomeScreen';
import NoticesScreen from '../../screens/admin/notices/NoticesScreen';
import PeopleScreen from '../../screens/admin/people/PeopleScreen';
import PersonScreen from '../../screens/admin/people/PersonScreen';
import RemovedScreen from '../../screens/admin/people/RemovedScreen';

export const screens = {
  AdminHome: AdminHomeScreen,
  AdminClasses: ClassesScreen,
  AdminNewClasses: NewClassesScreen,
  AdminEditClass: EditClassScreen,
  AdminPeople: PeopleScreen,
  AdminPerson: PersonScreen,
  AdminRemoved: RemovedScreen,
  AdminNotices: NoticesScreen,
  AdminBox: BoxDetailsScreen,
};
