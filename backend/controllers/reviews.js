import { reviewRefusal } from '@kettlehour/rules/afterClass';
import { notFound } from '@kettlehour/rules/refusal';
import { DAY_MS, epochMs } from '@kettlehour/rules/time';
import { findSeat } from '../database/queries/results.js';
import { deleteReview, findClassToReview, findReview, upsertReview } from '../database/queries/reviews.js';

const PROMPTED_FOR_MS = 2 * DAY_MS;

export const showMyReview = async ({ db, user, params }) => ({
  review: (await findReview(db, params.id, user.id)) ?? null,
});

export const saveReview = async ({ tx, box, user, params, body, now }) => {
  const session = await findSeat(tx, params.id, user.id);
  const refusal = session ? reviewRefusal({ session, status: session.status, now }) : notFound('class');
  if (refusal) throw refusal;
  tx.changed({ user: user.id }, 'reviews');
  const subject = { boxId: box.id, sessionId: session.id, coachId: session.coachId };
  return upsertReview(tx, { ...subject, userId: user.id, ...body, createdAt: now });
};

export const removeReview = async ({ tx, user, params }) => {
  await deleteReview(tx, params.id, user.id);
  tx.changed({ user: user.id }, 'reviews');
};

export const showReviewPrompt = async ({ db, box, user, now }) => {
  const since = new Date(epochMs(now) - PROMPTED_FOR_MS).toISOString();
  return { session: (await findClassToReview(db, { boxId: box.id, userId: user.id, since, now })) ?? null };
};
