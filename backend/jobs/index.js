import cleanUp from './cleanUp.js';
import community from './community.js';
import notifications from './notifications.js';
import renewals from './renewals.js';
import series from './series.js';
import signInCodes from './signInCodes.js';

export const jobs = {
  ...cleanUp,
  ...community,
  ...notifications,
  ...renewals,
  ...series,
  ...signInCodes,
};
