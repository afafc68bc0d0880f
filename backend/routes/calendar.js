import { calendarInput, streakInput } from '@kettlehour/rules/inputs/calendar';
import { showCalendar, showStreak, showUpcoming } from '../controllers/calendar.js';
import { removeLink, replaceLink, showLink, showSubscription } from '../controllers/calendarLinks.js';
import { anyone, signedIn } from '../middleware/access.js';

export default {
  'GET /calendar': { access: signedIn, query: calendarInput, handle: showCalendar },
  'GET /calendar/upcoming': { access: signedIn, handle: showUpcoming },
  'GET /streak': { access: signedIn, query: streakInput, handle: showStreak },
  'GET /me/calendar-link': { access: signedIn, handle: showLink },
  'PUT /me/calendar-link': { access: signedIn, handle: replaceLink },
  'DELETE /me/calendar-link': { access: signedIn, handle: removeLink },
  // A calendar app cannot sign in, so the address is the secret.
  'GET /calendars/:token/classes.ics': { access: anyone, handle: showSubscription },
};
