import { onDemand } from '../../src/utils/onDemand';

export const screens = {
  CoachClasses: onDemand(() => import('../../screens/coach/classes/CoachClassesScreen')),
  Roster: onDemand(() => import('../../screens/coach/roster/RosterScreen')),
  Programming: onDemand(() => import('../../screens/coach/programming/ProgrammingScreen')),
  CopyProgramming: onDemand(() => import('../../screens/coach/programming/CopyScreen')),
  WorkoutForm: onDemand(() => import('../../screens/coach/workouts/WorkoutFormScreen')),
  Athletes: onDemand(() => import('../../screens/coach/athletes/AthletesScreen')),
  Athlete: onDemand(() => import('../../screens/coach/athletes/AthleteScreen')),
  Analytics: onDemand(() => import('../../screens/coach/analytics/AnalyticsScreen')),
  Reviews: onDemand(() => import('../../screens/coach/analytics/ReviewsScreen')),
};
