/** What the server sends over the socket. No event holds a score or a name: listeners refetch. */
export const EVENTS = {
  /** Box and class rooms: { boxId, sessionId, spotsLeft, waitlistCount, version } */
  availability: 'availability',
  /** The promoted member: { boxId, sessionId, bookingId } */
  promoted: 'waitlist:promoted',
  /** Box and class rooms: { boxId, sessionId } */
  leaderboard: 'leaderboard:update',
  /** Box room: { boxId } */
  feed: 'feed:new',
  /** Its addressee: the inbox row */
  notification: 'notification:new',
  /** Any room: { subject, boxId? } */
  changed: 'changed',
};

/** The kinds of data that the app reads. A `changed` event names one, and each key in queryKeys.js starts with one. */
export const SUBJECTS = {
  admin: 'admin',
  analytics: 'analytics',
  boxInfo: 'boxInfo',
  calendar: 'calendar',
  calendarLink: 'calendarLink',
  class: 'class',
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
  schedule: 'schedule',
  streak: 'streak',
  timerSessions: 'timerSessions',
  workouts: 'workouts',
};

export const requireSubject = (subject) => {
  if (!Object.values(SUBJECTS).includes(subject)) throw new Error(`"${subject}" is not one of SUBJECTS`);
  return subject;
};

/** One announcement, [audience, event, payload], for each subject. An audience is { box, class, user }, any of them. */
export const changedEvents = (audience, subjects, about) =>
  subjects.map((subject) => [
    audience,
    EVENTS.changed,
    { subject: requireSubject(subject), boxId: audience.box, ...about },
  ]);
