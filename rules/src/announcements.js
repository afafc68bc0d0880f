import { badInput, forbidden, Refusal } from './refusal.js';
import { addDays, DAY_MS, epochMs, MINUTE_MS } from './time.js';

// An announcement is a message from staff: to the people of its `sessionId`, or to the whole box where that is null.

export const MAX_SHOWN_DAYS = 90;
export const LISTED_DAYS = 7;
const REPEAT_WINDOW_MS = 10 * MINUTE_MS;
const DAILY_TO_BOX = 10;
const DAILY_TO_CLASSES = 30;

export const requireShownInTime = ({ until }, today) => {
  if (until && (until < today || until > addDays(today, MAX_SHOWN_DAYS))) {
    throw badInput({ until: `Choose a day from today to ${MAX_SHOWN_DAYS} days ahead` });
  }
};

const SAME_WHEN_REPEATED = ['sessionId', 'userId', 'text', 'until', 'email'];

/** The one of `recent` that a `draft` only repeats. */
export const repeatedIn = (recent, draft) =>
  recent.find(
    (sent) =>
      epochMs(draft.createdAt) - epochMs(sent.createdAt) < REPEAT_WINDOW_MS &&
      SAME_WHEN_REPEATED.every((field) => sent[field] === draft[field]),
  );

/** `recent` are the box's of the last 24 hours, those that were taken down included. */
export const requireWithinLimit = (recent, { sessionId, userId, createdAt }) => {
  const alike = recent.filter((sent) => (sessionId ? sent.sessionId && sent.userId === userId : !sent.sessionId));
  if (alike.length < (sessionId ? DAILY_TO_CLASSES : DAILY_TO_BOX)) return;
  const limit = sessionId
    ? `You can send ${DAILY_TO_CLASSES} messages to classes`
    : `A box can send ${DAILY_TO_BOX} messages to everyone`;
  const freeAt = Math.min(...alike.map((sent) => epochMs(sent.createdAt))) + DAY_MS;
  const refusal = new Refusal(429, 'too_many_messages', `${limit} in 24 hours. Send this one later`);
  throw Object.assign(refusal, { retryAfterSec: Math.ceil((freeAt - epochMs(createdAt)) / 1000) });
};

export const mayTakeDown = ({ userId }, asker) => asker.role === 'admin' || userId === asker.id;

export const requireMayTakeDown = (announcement, asker) => {
  if (!mayTakeDown(announcement, asker)) throw forbidden('Only its sender or an admin can take a message down');
};

export const isOnSchedule = ({ until }, today) => Boolean(until) && until >= today;
