import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './en/account.json';
import admin from './en/admin.json';
import announcements from './en/announcements.json';
import auth from './en/auth.json';
import boards from './en/boards.json';
import boxInfo from './en/boxInfo.json';
import calendar from './en/calendar.json';
import closures from './en/closures.json';
import coach from './en/coach.json';
import common from './en/common.json';
import community from './en/community.json';
import files from './en/files.json';
import legal from './en/legal.json';
import memberImport from './en/memberImport.json';
import memberships from './en/memberships.json';
import moderation from './en/moderation.json';
import notifications from './en/notifications.json';
import people from './en/people.json';
import programming from './en/programming.json';
import progress from './en/progress.json';
import renewals from './en/renewals.json';
import reports from './en/reports.json';
import results from './en/results.json';
import savedTimers from './en/savedTimers.json';
import schedule from './en/schedule.json';
import share from './en/share.json';
import timer from './en/timer.json';
import weekly from './en/weekly.json';

const translation = {
  account,
  admin,
  announcements,
  auth,
  boards,
  boxInfo,
  calendar,
  closures,
  coach,
  common,
  community,
  files,
  legal,
  memberImport,
  memberships,
  moderation,
  notifications,
  people,
  programming,
  progress,
  renewals,
  reports,
  results,
  savedTimers,
  schedule,
  share,
  timer,
  weekly,
};

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React renders text as text, so escaping would show entities.
  interpolation: { escapeValue: false },
  saveMissing: true,
  missingKeyHandler: (_languages, _namespace, key) => console.error(`No text for "${key}"`),
});

export default i18next;
