import { awayInput, stopWeeklyInput, weeklyInput } from '@kettlehour/rules/inputs/weekly';
import { addAwayRange, lockMyBoxes, removeAwayRange } from '../controllers/awayRanges.js';
import { showWeeklyBookings, startWeeklyBooking, stopWeeklyBooking } from '../controllers/weeklyBookings.js';
import { member, signedIn } from '../middleware/access.js';

export default {
  'GET /weekly-bookings': { access: signedIn, handle: showWeeklyBookings },
  'POST /classes/:id/weekly-booking': {
    access: member('classes', 'class'),
    body: weeklyInput,
    handle: startWeeklyBooking,
  },
  'DELETE /weekly-bookings/:id': {
    access: member('weekly_bookings', 'weekly booking'),
    query: stopWeeklyInput,
    handle: stopWeeklyBooking,
  },
  'POST /me/away': { access: signedIn, body: awayInput, prepare: lockMyBoxes, handle: addAwayRange },
  'DELETE /me/away/:id': { access: signedIn, prepare: lockMyBoxes, handle: removeAwayRange },
};
