import account from './account';
import addedPeople from './addedPeople';
import admin from './admin';
import announcements from './announcements';
import auth from './auth';
import boards from './boards';
import bookings from './bookings';
import boxes from './boxes';
import calendar from './calendar';
import classes from './classes';
import closures from './closures';
import coaching from './coaching';
import community from './community';
import memberships from './memberships';
import moderation from './moderation';
import notifications from './notifications';
import programming from './programming';
import progress from './progress';
import renewals from './renewals';
import reports from './reports';
import results from './results';
import savedTimers from './savedTimers';
import timerSessions from './timerSessions';
import weekly from './weekly';

const RESOURCES = {
  account,
  addedPeople,
  admin,
  announcements,
  auth,
  boards,
  bookings,
  boxes,
  calendar,
  classes,
  closures,
  coaching,
  community,
  memberships,
  moderation,
  notifications,
  programming,
  progress,
  renewals,
  reports,
  results,
  savedTimers,
  timerSessions,
  weekly,
};

/** The server's calls by resource. `request({method, path, body, params})` gives the body or throws a Refusal. */
export const createApi = (request) => {
  const write = (method) => (path, body, params) => request({ method, path, body, params });
  const get = (path, params) => request({ method: 'GET', path, params });
  const http = {
    get,
    getCsv: (path, params) => request({ method: 'GET', path, params, isCsv: true }),
    list: async (path, params) => (await get(path, params)).items,
    post: (path, body, { reread } = {}) => request({ method: 'POST', path, body, reread }),
    upload: (path, { file, onProgress, ...body }) => request({ method: 'POST', path, body, file, onProgress }),
    put: write('PUT'),
    patch: write('PATCH'),
    delete: write('DELETE'),
  };
  const resources = Object.entries(RESOURCES).map(([name, calls]) => [name, calls(http)]);
  return { ...Object.fromEntries(resources), health: () => get('/health'), send: request };
};
