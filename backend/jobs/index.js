import accounts from './accounts.js';
import bookings from './bookings.js';
import cleanUp from './cleanUp.js';
import closedBoxes from './closedBoxes.js';
import community from './community.js';
import logbook from './logbook.js';
import notifications from './notifications.js';
import renewals from './renewals.js';
import series from './series.js';
import weeklyBookings from './weeklyBookings.js';

export const jobs = {
  ...accounts,
  ...bookings,
  ...cleanUp,
  ...closedBoxes,
  ...community,
  ...logbook,
  ...notifications,
  ...renewals,
  ...series,
  ...weeklyBookings,
};
