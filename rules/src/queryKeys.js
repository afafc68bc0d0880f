import { SUBJECTS } from './events.js';

/**
 * The key of every read that the app caches. A subject alone, or a shorter key, stands for all the keys that it starts.
 * Phones store these values with their cached reads and their outbox, so changing one needs a migration.
 */
export const queryKeys = {
  me: () => [SUBJECTS.me],
  boxInfo: (boxId) => [SUBJECTS.boxInfo, boxId],
  overview: (boxId) => [SUBJECTS.admin, boxId, 'overview'],
  renewalsDue: (boxId) => [SUBJECTS.admin, boxId, 'renewals'],
  paidRenewals: (boxId) => [SUBJECTS.admin, boxId, 'paidRenewals'],
  monthReport: (boxId, month) => [SUBJECTS.admin, boxId, 'month', month],
  slipping: (boxId) => [SUBJECTS.admin, boxId, 'slipping'],
  flags: (boxId) => [SUBJECTS.admin, boxId, 'flags'],
  programming: (boxId, monday) => [SUBJECTS.admin, boxId, 'programming', monday],
  copyImpact: (boxId, copy) => [SUBJECTS.admin, boxId, 'copy', copy],

  schedule: (boxId) => [SUBJECTS.schedule, boxId],
  scheduleWeek: (boxId, monday) => [SUBJECTS.schedule, boxId, monday],
  closures: (boxId) => [SUBJECTS.closures, boxId],
  class: (sessionId) => [SUBJECTS.class, sessionId],
  workout: (workoutId) => [SUBJECTS.workouts, workoutId],
  workouts: (boxId, search) => [SUBJECTS.workouts, boxId, search],

  calendarMonth: (month) => [SUBJECTS.calendar, month],
  upcoming: () => [SUBJECTS.calendar, 'upcoming'],
  weeklyBookings: () => [SUBJECTS.weekly],
  calendarLink: () => [SUBJECTS.calendarLink],
  streak: (timeZone) => [SUBJECTS.streak, timeZone],

  leaderboard: (sessionId) => [SUBJECTS.leaderboard, sessionId],
  partBoard: (sessionId, workoutId) => [SUBJECTS.leaderboard, sessionId, workoutId],
  dayBoards: (boxId, date) => [SUBJECTS.leaderboard, 'day', boxId, date],
  dayBoard: (boxId, date, workoutId) => [SUBJECTS.leaderboard, 'day', boxId, date, workoutId],
  records: (boxId) => [SUBJECTS.leaderboard, 'records', boxId],
  feed: (boxId) => [SUBJECTS.feed, boxId],
  monthRanking: (boxId) => [SUBJECTS.month, boxId],
  hallOfFame: (boxId) => [SUBJECTS.month, boxId, 'hall'],
  myReview: (sessionId) => [SUBJECTS.reviews, sessionId],
  reviewPrompt: (boxId) => [SUBJECTS.reviews, 'prompt', boxId],

  progressLog: (name) => [SUBJECTS.progress, name],
  savedTimers: () => [SUBJECTS.savedTimers],
  latestTimerSessions: () => [SUBJECTS.timerSessions, 'latest'],
  olderTimerSessions: (mode) => [SUBJECTS.timerSessions, 'pages', mode],
  timerAttempts: (workoutKey) => [SUBJECTS.timerSessions, 'attempts', workoutKey],

  plans: (boxId) => [SUBJECTS.plans, boxId],
  allPlans: (boxId) => [SUBJECTS.plans, boxId, 'all'],
  memberships: (boxId, userId) => [SUBJECTS.memberships, boxId, userId],
  membershipRequests: (boxId) => [SUBJECTS.memberships, boxId, 'requests'],
  ledgers: () => [SUBJECTS.memberships, 'ledger'],
  ledger: (membershipId) => [SUBJECTS.memberships, 'ledger', membershipId],

  /** Of a box or of a class. */
  announcements: (audienceId) => [SUBJECTS.announcements, audienceId],
  announcementReach: (audienceId) => [SUBJECTS.announcements, audienceId, 'reach'],
  inbox: () => [SUBJECTS.inbox, 'list'],
  unreadCount: () => [SUBJECTS.inbox, 'unread'],
  notificationPrefs: () => [SUBJECTS.notificationPrefs],
  pushPermission: () => [SUBJECTS.pushPermission],

  people: (boxId) => [SUBJECTS.people, boxId],
  person: (boxId, userId) => [SUBJECTS.people, boxId, 'person', userId],
  lapsedPeople: (boxId, search) => [SUBJECTS.people, boxId, 'lapsed', search],
  removedPeople: (boxId) => [SUBJECTS.people, boxId, 'removed'],
  mergeImpact: (boxId, fromId, intoId) => [SUBJECTS.people, boxId, 'merge', fromId, intoId],
  invitation: (id) => [SUBJECTS.people, 'invitation', id],
  blockedPeople: () => [SUBJECTS.people, 'blocked'],
  handOvers: () => [SUBJECTS.people, 'handOvers'],

  roster: (sessionId) => [SUBJECTS.roster, sessionId],
  notes: (boxId, userId) => [SUBJECTS.notes, boxId, userId],
  draft: (sessionId) => [SUBJECTS.drafts, sessionId],
  openDrafts: (boxId) => [SUBJECTS.drafts, 'open', boxId],
  analytics: (boxId, whose, weeks) => [SUBJECTS.analytics, boxId, whose, weeks],
  visitors: (boxId) => [SUBJECTS.analytics, 'visitors', boxId],
  athlete: (boxId, userId) => [SUBJECTS.analytics, 'athlete', boxId, userId],
  writtenReviews: (boxId, whose) => [SUBJECTS.analytics, 'reviews', boxId, whose],
  classReviews: (sessionId) => [SUBJECTS.analytics, 'reviews', sessionId],
};
