import accounts from './accounts.js';
import addedPeople from './addedPeople.js';
import announcements from './announcements.js';
import boards from './boards.js';
import bookings from './bookings.js';
import boxExports from './boxExports.js';
import boxPeople from './boxPeople.js';
import boxes from './boxes.js';
import calendar from './calendar.js';
import classes from './classes.js';
import closures from './closures.js';
import coaching from './coaching.js';
import community from './community.js';
import emails from './emails.js';
import health from './health.js';
import leaving from './leaving.js';
import memberImports from './memberImports.js';
import memberships from './memberships.js';
import moderation from './moderation.js';
import notifications from './notifications.js';
import overview from './overview.js';
import plans from './plans.js';
import profiles from './profiles.js';
import programming from './programming.js';
import progress from './progress.js';
import renewals from './renewals.js';
import reports from './reports.js';
import results from './results.js';
import savedTimers from './savedTimers.js';
import timerSessions from './timerSessions.js';
import weeklyBookings from './weeklyBookings.js';
import workouts from './workouts.js';

export const routes = {
  ...accounts,
  ...addedPeople,
  ...announcements,
  ...boards,
  ...bookings,
  ...boxExports,
  ...boxPeople,
  ...boxes,
  ...calendar,
  ...classes,
  ...closures,
  ...coaching,
  ...community,
  ...emails,
  ...health,
  ...leaving,
  ...memberImports,
  ...memberships,
  ...moderation,
  ...notifications,
  ...overview,
  ...plans,
  ...profiles,
  ...programming,
  ...progress,
  ...renewals,
  ...reports,
  ...results,
  ...savedTimers,
  ...timerSessions,
  ...weeklyBookings,
  ...workouts,
};
