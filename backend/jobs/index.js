import accounts from './accounts.js';
import cleanUp from './cleanUp.js';
import closedBoxes from './closedBoxes.js';
import community from './community.js';
import notifications from './notifications.js';
import renewals from './renewals.js';
import series from './series.js';

export const jobs = {
  ...accounts,
  ...cleanUp,
  ...closedBoxes,
  ...community,
  ...notifications,
  ...renewals,
  ...series,
};
