// Their code is made ready in this order, the most used first.
import * as schedule from './schedule';
import * as calendar from './calendar';
import * as timer from './timer';
import * as progress from './progress';
import * as community from './community';
import * as coach from './coach';
import * as account from './account';
import * as memberships from './memberships';
import * as share from './share';
import * as admin from './admin';

const SUBJECTS = [schedule, calendar, timer, progress, community, coach, account, memberships, share, admin];

/** In every tab's stack, so that any screen opens any other and the tab bar stays. */
export const screens = Object.assign({}, ...SUBJECTS.map((subject) => subject.screens));

/** Over the tabs. */
export const fullScreens = Object.assign({}, ...SUBJECTS.map((subject) => subject.fullScreens));
