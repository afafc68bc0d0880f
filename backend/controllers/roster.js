import { withWaitPositions } from '@kettlehour/rules/booking/views';
import { replaceRefusal } from '@kettlehour/rules/coaching/roster';
import { notFound } from '@kettlehour/rules/refusal';
import { findLoggedResult, findRoster } from '../database/queries/roster.js';
import { saveResult } from '../services/results.js';

export const showRoster = async ({ db, params, now }) => {
  const roster = await findRoster(db, params.id);
  if (!roster) throw notFound('class');
  return { items: withWaitPositions(roster, roster.bookings, now) };
};

export const postFromRoster = async ({ tx, user, params: { id: sessionId, userId }, body }) => {
  const refusal = replaceRefusal({ ...body, ...(await findLoggedResult(tx, sessionId, userId)) });
  if (refusal) throw refusal;
  return saveResult(tx, { ...body, sessionId, userId, actorId: user.id });
};
