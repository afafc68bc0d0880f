import { reviewRefusal } from '@kettlehour/rules/afterClass';
import { SUBJECTS } from '@kettlehour/rules/events';
import { withChanges } from '@kettlehour/rules/inputs/changes';
import { reviewInput } from '@kettlehour/rules/inputs/community';
import { notFound, ruleRefusal } from '@kettlehour/rules/refusal';
import { DAY_MS, epochMs } from '@kettlehour/rules/time';
import { listStaffIds } from '../database/queries/boxPeople.js';
import { findSeat } from '../database/queries/results.js';
import {
  deleteBoxReview,
  deleteReview,
  findClassToReview,
  findReview,
  upsertReview,
} from '../database/queries/reviews.js';
import { sendNotice } from '../services/notices.js';

const PROMPTED_FOR_MS = 2 * DAY_MS;

const announceReview = async (tx, box, user) => {
  tx.changed({ user: user.id }, SUBJECTS.reviews);
  tx.changed({ user: await listStaffIds(tx, box.id) }, SUBJECTS.analytics);
};

export const showMyReview = async ({ db, user, params }) => ({
  review: (await findReview(db, params.id, user.id)) ?? null,
});

export const saveReview = async ({ tx, box, user, params, body, now }) => {
  const session = await findSeat(tx, { sessionId: params.id, userId: user.id });
  if (!session) throw notFound('class');
  const refusal = reviewRefusal({ session, status: session.status, now, isCoach: session.coachId === user.id });
  if (refusal) throw refusal;
  await announceReview(tx, box, user);
  const subject = { boxId: box.id, sessionId: session.id, coachId: session.coachId };
  return upsertReview(tx, { ...subject, userId: user.id, ...body, createdAt: now });
};

export const changeReview = async (call) => {
  const current = await findReview(call.tx, call.params.id, call.user.id);
  return saveReview({ ...call, body: withChanges(reviewInput, current, call.body, 'review') });
};

export const removeReview = async ({ tx, box, user, params }) => {
  await deleteReview(tx, params.id, user.id);
  await announceReview(tx, box, user);
};

export const takeReviewDown = async ({ tx, box, user, params, body }) => {
  const review = await deleteBoxReview(tx, box.id, params.reviewId);
  if (!review) return;
  const { userId, text, ...data } = review;
  if ((body.seen ?? text) !== text) throw ruleRefusal('changed_since', 'That review has been changed. Read it again');
  if (userId !== user.id) await sendNotice(tx, { userIds: [userId], boxId: box.id, kind: 'review_removed', data });
  await announceReview(tx, box, { id: userId });
};

export const showReviewPrompt = async ({ db, box, user, now }) => {
  const since = new Date(epochMs(now) - PROMPTED_FOR_MS).toISOString();
  return { session: (await findClassToReview(db, { boxId: box.id, userId: user.id, since, now })) ?? null };
};
