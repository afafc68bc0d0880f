import AnalyticsScreen from '../../screens/coach/analytics/AnalyticsScreen';
import ReviewsScreen from '../../screens/coach/analytics/ReviewsScreen';
import AthleteScreen from '../../screens/coach/athletes/AthleteScreen';
import AthletesScreen from '../../screens/coach/athletes/AthletesScreen';
import CoachClassesScreen from '../../screens/coach/classes/CoachClassesScreen';
import CopyScreen from '../../screens/coach/programming/CopyScreen';
import ProgrammingScreen from '../../screens/coach/programming/ProgrammingScreen';
import RosterScreen from '../../screens/coach/roster/RosterScreen';
import WorkoutFormScreen from '../../screens/coach/workouts/WorkoutFormScreen';

export const screens = {
  CoachClasses: CoachClassesScreen,
  Roster: RosterScreen,
  Programming: ProgrammingScreen,
  CopyProgramming: CopyScreen,
  WorkoutForm: WorkoutFormScreen,
  Athletes: AthletesScreen,
  Athlete: AthleteScreen,
  Analytics: AnalyticsScreen,
  Reviews: ReviewsScreen,
};
