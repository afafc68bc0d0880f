import { SUBJECTS } from '@kettlehour/rules/events';
import { withScoreTypes } from '../utils/untypedScores';

const withParts = (session) => {
  const parts = session.workout ? [session.workout] : [];
  return { ...session, parts, workoutIds: parts.map(({ id }) => id) };
};

// The typed entries were one list. They show until the logbook has been read.
const asLogbookIndex = (data, [, log]) => (log === 'entries' ? { version: 0, sections: {}, carried: data } : data);

// Boards had a card for each class. Those with results show until the day has been read.
const asDayBoards = (data, [, kind]) => {
  if (kind !== 'day') return data;
  const cards = data.map(({ id, type, start, durationMin, ...card }) => ({
    ...card,
    classes: [{ id, type, start, durationMin }],
  }));
  return { items: cards.filter(({ resultCount }) => resultCount > 0) };
};

/**
 * By subject, one `(data, queryKey) => data` for each change to the shape of its reads that a screen relies on, oldest
 * first. A read whose migration gives undefined is dropped, and is then missing offline. A paged read is `{pages}`.
 */
export const CACHE_MIGRATIONS = {
  [SUBJECTS.analytics]: [withScoreTypes],
  [SUBJECTS.calendar]: [withScoreTypes],
  [SUBJECTS.class]: [withParts],
  [SUBJECTS.feed]: [withScoreTypes],
  [SUBJECTS.leaderboard]: [withScoreTypes, asDayBoards],
  [SUBJECTS.notificationPrefs]: [(prefs) => ({ ...prefs, announcements: true })],
  [SUBJECTS.progress]: [asLogbookIndex],
  [SUBJECTS.roster]: [withScoreTypes],
  [SUBJECTS.timerSessions]: [withScoreTypes],
};
