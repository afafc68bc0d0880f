import { SUBJECTS } from '@kettlehour/rules/events';
import { withScoreTypes } from '../utils/untypedScores';

/**
 * By subject, one `(data, queryKey) => data` for each change to the shape of its reads that a screen relies on, oldest
 * first. A read whose migration gives undefined is dropped, and is then missing offline. A paged read is `{pages}`.
 */
export const CACHE_MIGRATIONS = {
  [SUBJECTS.analytics]: [withScoreTypes],
  [SUBJECTS.calendar]: [withScoreTypes],
  [SUBJECTS.feed]: [withScoreTypes],
  [SUBJECTS.leaderboard]: [withScoreTypes],
  [SUBJECTS.roster]: [withScoreTypes],
  [SUBJECTS.timerSessions]: [withScoreTypes],
};
