import * as account from './account';
import * as admin from './admin';
import * as calendar from './calendar';
import * as coach from './coach';
import * as community from './community';
import * as memberships from './memberships';
import * as progress from './progress';
import * as schedule from './schedule';
import * as share from './share';
import * as timer from './timer';

const SUBJECTS = [account, admin, calendar, coach, community, memberships, progress, schedule, share, timer];

/** In every tab's stack, so that any screen opens any other and the tab bar stays. */
export const screens = Object.assign({}, ...SUBJECTS.map((subject) => subject.screens));

/** Over the tabs. */
export const fullScreens = Object.assign({}, ...SUBJECTS.map((subject) => subject.fullScreens));
