import { dateIn } from './time.js';

/** What the server sends over the socket. No room hears a score or an athlete's name. Dates are the box's. */
export const EVENTS = {
  /** Box and class rooms: { boxId, sessionId, date, capacity, spotsLeft, waitlistCount, attendedCount, version } */
  availability: 'availability',
  /** The promoted member: { boxId, sessionId, date, bookingId } */
  promoted: 'waitlist:promoted',
  /** Box and class rooms: { boxId, sessionId, date } */
  leaderboard: 'leaderboard:update',
  /** Box room: { boxId } */
  feed: 'feed:new',
  /** Box room, when someone opts out or leaves or a card is removed; and both people of a block: { boxId } */
  withdrawn: 'athlete:withdrawn',
  /** Its addressee: the inbox row */
  notification: 'notification:new',
  /** Any room: { subject, boxId?, sessionIds?, dates?, userIds?, versions?, listings? }. A missing list stands for all. */
  changed: 'changed',
};

/** The kinds of data that the app reads. A `changed` event names one, and each key in queryKeys.js starts with one. */
export const SUBJECTS = {
  admin: 'admin',
  analytics: 'analytics',
  announcements: 'announcements',
  boxInfo: 'boxInfo',
  calendar: 'calendar',
  calendarLink: 'calendarLink',
  class: 'class',
  closures: 'closures',
  drafts: 'drafts',
  feed: 'feed',
  inbox: 'inbox',
  leaderboard: 'leaderboard',
  me: 'me',
  memberships: 'memberships',
  month: 'month',
  notes: 'notes',
  notificationPrefs: 'notificationPrefs',
  people: 'people',
  plans: 'plans',
  progress: 'progress',
  pushPermission: 'pushPermission',
  reviews: 'reviews',
  roster: 'roster',
  savedTimers: 'savedTimers',
  schedule: 'schedule',
  streak: 'streak',
  timerSessions: 'timerSessions',
  weekly: 'weekly',
  workouts: 'workouts',
};

/** The staff's reads that follow someone's memberships and what is left of them. */
export const SHOWING_BALANCES = [
  SUBJECTS.memberships,
  SUBJECTS.roster,
  SUBJECTS.people,
  SUBJECTS.plans,
  SUBJECTS.admin,
];

export const requireSubject = (subject) => {
  if (!Object.values(SUBJECTS).includes(subject)) throw new Error(`"${subject}" is not one of SUBJECTS`);
  return subject;
};

// A change to a whole series names only its dates, which keeps the event small.
export const MOST_CLASSES_NAMED = 50;

const distinct = (values) => [...new Set(values)];

/** The fields by which a `changed` event names these classes, each with its `id` and `start`. */
export const aboutClasses = (classes, timeZone) => {
  const sessionIds = distinct(classes.map(({ id }) => id));
  const dates = distinct(classes.map(({ start }) => dateIn(start, timeZone)));
  return sessionIds.length > MOST_CLASSES_NAMED ? { dates } : { sessionIds, dates };
};

/** One announcement, [audience, event, payload], for each subject. An audience is { box, class, user }, any of them. */
export const changedEvents = (audience, subjects, about) => {
  if (about?.userIds && (audience.box || audience.class)) throw new Error('An event for a room names no person');
  return subjects.map((subject) => [
    audience,
    EVENTS.changed,
    { subject: requireSubject(subject), boxId: audience.box, ...about },
  ]);
};
