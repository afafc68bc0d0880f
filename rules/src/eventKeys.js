import { EVENTS, SUBJECTS } from './events.js';
import { queryKeys } from './queryKeys.js';
import { mondayOf, monthOf } from './time.js';

// The keys that a `changed` event narrows its subject to. Where it says too little for that, the whole subject is stale.
const NARROWED = {
  [SUBJECTS.schedule]: ({ boxId, dates }) => dates?.map((date) => queryKeys.scheduleWeek(boxId, mondayOf(date))),
  [SUBJECTS.class]: ({ sessionIds }) => sessionIds?.map(queryKeys.class),
  [SUBJECTS.roster]: ({ sessionIds }) => sessionIds?.map(queryKeys.roster),
  [SUBJECTS.calendar]: ({ dates }) => [
    ...(dates ? [queryKeys.upcoming(), ...dates.map(monthOf).map(queryKeys.calendarMonth)] : [[SUBJECTS.calendar]]),
    queryKeys.weeklyBookings(),
  ],
  [SUBJECTS.leaderboard]: ({ boxId, sessionIds, dates }) =>
    sessionIds && [
      ...sessionIds.map(queryKeys.leaderboard),
      ...dates.map((date) => queryKeys.dayBoards(boxId, date)),
      queryKeys.records(boxId),
    ],
  [SUBJECTS.feed]: ({ boxId }) => boxId && [queryKeys.feed(boxId)],
  [SUBJECTS.month]: ({ boxId }) => boxId && [queryKeys.monthRanking(boxId)],
  [SUBJECTS.plans]: ({ boxId }) => boxId && [queryKeys.plans(boxId)],
  [SUBJECTS.boxInfo]: ({ boxId }) => boxId && [queryKeys.boxInfo(boxId)],
  [SUBJECTS.notes]: ({ boxId, userIds }) => userIds?.map((userId) => queryKeys.notes(boxId, userId)),
  [SUBJECTS.memberships]: ({ boxId, userIds }) =>
    userIds && [
      ...userIds.map((userId) => queryKeys.memberships(boxId, userId)),
      queryKeys.membershipRequests(boxId),
      queryKeys.ledgers(),
    ],
};

/** For each event, the query keys that its payload makes stale. */
export const STALE_KEYS = {
  // The lists that hold the class take its counts from the event, and read nothing.
  [EVENTS.availability]: ({ sessionId }) => [
    queryKeys.class(sessionId),
    queryKeys.roster(sessionId),
    queryKeys.announcementReach(sessionId),
  ],
  [EVENTS.promoted]: ({ boxId, date }) => [queryKeys.scheduleWeek(boxId, mondayOf(date)), [SUBJECTS.calendar]],
  [EVENTS.leaderboard]: ({ boxId, sessionId, date }) => [
    queryKeys.leaderboard(sessionId),
    queryKeys.dayBoards(boxId, date),
    queryKeys.records(boxId),
    queryKeys.roster(sessionId),
  ],
  [EVENTS.feed]: ({ boxId }) => [queryKeys.feed(boxId)],
  [EVENTS.withdrawn]: ({ boxId }) => [[SUBJECTS.leaderboard], queryKeys.feed(boxId), queryKeys.monthRanking(boxId)],
  [EVENTS.notification]: () => [[SUBJECTS.inbox]],
  [EVENTS.changed]: (change) => NARROWED[change.subject]?.(change) ?? [[change.subject]],
};
