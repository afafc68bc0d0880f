import { startsWithin } from '@kettlehour/rules/classTimes';
import {
  ATHLETE_WEEKS,
  athleteFigures,
  periodFigures,
  ratingOf,
  RECENT_WEEKS,
  weeksUpTo,
} from '@kettlehour/rules/coaching/analytics';
import { withBandsOf } from '@kettlehour/rules/divisions';
import { notFound } from '@kettlehour/rules/refusal';
import { bandOf } from '@kettlehour/rules/scores';
import { dateIn } from '@kettlehour/rules/time';
import { countStars, listClassReviews, listWrittenReviews, sumFinishedClasses } from '../database/queries/analytics.js';
import { findAthlete, listVisitors } from '../database/queries/athletes.js';
import { pageOf } from '../paging.js';

const PAGE_SIZE = 20;

const periodOf = ({ box, now }, count) => {
  const today = dateIn(now, box.timeZone);
  const weeks = weeksUpTo(today, count);
  const firstDay = weeks[0].from;
  return { box, now, weeks, firstDay, ...startsWithin(firstDay, today, box.timeZone) };
};

const chosenCoach = ({ user, query }) => (query?.whose === 'mine' ? user.id : undefined);

// An admin reads every review, and a coach only their own.
const reviewedCoach = (call) => (call.box.role === 'admin' ? chosenCoach(call) : call.user.id);

export const showAnalytics = async (call) => {
  const { db, box, query } = call;
  const period = periodOf(call, query.weeks);
  const [groups, ratings] = await Promise.all([
    sumFinishedClasses(db, { ...period, coachId: chosenCoach(call) }),
    countStars(db, { boxId: box.id, coachId: reviewedCoach(call), from: period.from }),
  ]);
  return { ...periodFigures(period.weeks, groups), rating: ratingOf(ratings) };
};

export const showReviews = async (call) => {
  const { db, box, query } = call;
  const wanted = { boxId: box.id, coachId: reviewedCoach(call), cursor: query.cursor, size: PAGE_SIZE };
  return pageOf(await listWrittenReviews(db, wanted), PAGE_SIZE, ({ createdAt, id }) => [createdAt, id]);
};

export const showClassReviews = async (call) => ({
  items: await listClassReviews(call.db, { sessionId: call.params.id, coachId: reviewedCoach(call) }),
});

export const showVisitors = async (call) => ({
  items: await listVisitors(call.db, {
    ...periodOf(call, ATHLETE_WEEKS),
    recentFrom: periodOf(call, RECENT_WEEKS).from,
  }),
});

export const showAthlete = async (call) => {
  const period = periodOf(call, ATHLETE_WEEKS);
  const found = await findAthlete(call.db, { ...period, userId: call.params.userId });
  if (!found) throw notFound('athlete');
  const { lastVisitAt, visits, results, ...profile } = found;
  return {
    ...profile,
    lastVisit: lastVisitAt && dateIn(lastVisitAt, call.box.timeZone),
    ...athleteFigures(period.weeks, visits),
    results: results.map(({ workout, ...result }) => ({
      ...result,
      workoutId: workout.id,
      workoutTitle: workout.title,
      band: bandOf(result.score, withBandsOf(workout, profile.division)),
    })),
  };
};
