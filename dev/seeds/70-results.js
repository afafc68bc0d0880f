import { isScored } from '@kettlehour/rules/scores';
import { upsertResult } from '../../backend/database/queries/results.js';
import { upsertReview } from '../../backend/database/queries/reviews.js';
import { BOXES } from './gym/boxes.js';
import { chance } from './gym/chance.js';
import { yearsAt } from './gym/logbooks.js';
import { JON, MAYA } from './gym/people.js';
import { demoScore } from './gym/scores.js';
import { workoutIdOf, WORKOUTS } from './gym/workouts.js';

const SCORED = new Map(
  BOXES.flatMap((box) => WORKOUTS.filter(isScored).map((workout) => [workoutIdOf(box, workout), workout])),
);

const FEEDBACK = [
  [5, 'The warm-up was spot on, and one cue fixed my whole front rack.'],
  [5, 'Good scaling options for my shoulder. I never felt left out.'],
  [5, 'Brutal, in the best way. The pacing advice saved my last round.'],
  [5, 'Great energy and a great playlist.'],
  [5, 'Everyone got a minute of one-to-one coaching, even with a full floor.'],
  [5, ''],
  [5, ''],
  [4, 'Clear briefing. I would have liked a few more minutes to build to my weight.'],
  [4, 'Solid class. We ran five minutes over.'],
  [4, ''],
  [3, 'Good coaching, but we were queueing for the pull-up bars.'],
];

// The latest classes of the two member logins are "fresh": left for whoever tries the app to score and review.
const listVisits = (tx, box, since) => tx.all`
  SELECT b.session_id, b.user_id, c.workout_ids, c.coach_id, least(c.ends_at, ${tx.now}) AS at,
    c.ends_at <= ${tx.now} AS is_over,
    c.starts_at::date - (SELECT coalesce(min(at), ${tx.now})::date FROM demo_runs) AS day,
    b.user_id = ANY(${[MAYA.id, JON.id]}) AND c.ends_at > ${tx.now}::timestamptz - interval '2 days' AS is_fresh,
    EXISTS (SELECT FROM results r WHERE r.session_id = c.id AND r.user_id = b.user_id) AS has_result,
    EXISTS (SELECT FROM reviews r WHERE r.session_id = c.id AND r.user_id = b.user_id) AS has_review
  FROM bookings b JOIN classes c ON c.id = b.session_id
  WHERE b.box_id = ${box.id} AND b.status = 'checked_in' AND b.user_id = ANY(${box.people.map(({ id }) => id)})
    AND c.starts_at + interval '15 minutes' <= ${tx.now} AND c.ends_at > ${since ?? '-infinity'}
  ORDER BY c.starts_at, b.arrival`;

const logResults = (tx, box, { sessionId, userId, workoutIds, day, at }, tried) =>
  workoutIds.map((workoutId) => {
    const workout = SCORED.get(workoutId);
    if (!workout || chance('logs', userId, sessionId, workoutId) > 0.92) return undefined;
    const result = { boxId: box.id, sessionId, userId, workoutId, scoreType: workout.scoreType, enteredBy: userId };
    const { division } = box.people.find(({ id }) => id === userId);
    const isFirst = !tried.has(userId + workoutId);
    tried.add(userId + workoutId);
    const score = demoScore({ userId, division, sessionId, workout, years: yearsAt(day), isFirst });
    return upsertResult(tx, { ...result, ...score, createdAt: at });
  });

const writeReview = (tx, box, { sessionId, userId, coachId, at }) => {
  if (chance('reviews', userId, sessionId) > 0.1) return undefined;
  const [stars, text] = FEEDBACK[Math.floor(chance('feedback', userId, sessionId) * FEEDBACK.length)];
  return upsertReview(tx, { boxId: box.id, sessionId, userId, coachId, stars, text, createdAt: at });
};

export const topUp = async ({ tx, since }) => {
  const attempts = await tx.all`SELECT DISTINCT user_id, workout_id FROM results`;
  const tried = new Set(attempts.map(({ userId, workoutId }) => userId + workoutId));
  for (const box of BOXES) {
    const visits = await listVisits(tx, box, since);
    const unscored = visits.filter(({ hasResult, isFresh, isOver }) => !hasResult && (!isFresh || (isOver && !since)));
    const unreviewed = visits.filter(({ hasReview, isFresh, isOver }) => !hasReview && !isFresh && isOver);
    await Promise.all(unscored.flatMap((visit) => logResults(tx, box, visit, tried)));
    await Promise.all(unreviewed.map((visit) => writeReview(tx, box, visit)));
  }
};
