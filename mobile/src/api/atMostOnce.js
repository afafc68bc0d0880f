import { MINUTE_MS } from '@kettlehour/rules/time';
import { v4 as newId } from 'uuid';
import { isRetryable, unlessGone } from './failures';

// After this long with no repeat, the same words are a new action: tomorrow's drop-in is not today's.
const REPEAT_WINDOW_MS = 60 * MINUTE_MS;

/** What a write is about: the record that it answers with, or else the one that its path starts from. */
const targetOf = ({ path }, answer) => answer?.body?.id ?? path.split('/')[2];

/** A replayed answer as it stands now, or nothing if the action must be made anew. */
const upToDate = async (call, answer, changedHere) => {
  // Book, cancel, book: the first answer names a record that the person has since changed, so they want another.
  if (changedHere.includes(targetOf(call, answer))) return undefined;
  if (!call.reread) return answer;
  const body = await call.reread(answer.body).catch(unlessGone);
  return body && { body };
};

/**
 * Gives each POST an Idempotency-Key. One that got no answer may have landed, so its repeats carry the same key,
 * whatever else is written meanwhile. `send` gives `{body, isReplay}`. A replayed answer may be out of date, so a
 * call's `reread(answer)` gives that record as it is now, or nothing if someone has since undone the write.
 */
export const atMostOnce = (send) => {
  const unanswered = new Map();

  const sendUnder = async (key, call) => {
    const answer = await send({ ...call, key });
    for (const action of unanswered.values()) {
      if (action.key !== key) action.changedSince.push(targetOf(call), targetOf(call, answer));
    }
    return answer;
  };

  const post = async (call) => {
    const words = JSON.stringify(call);
    const isRepeat = unanswered.get(words)?.triedAt > Date.now() - REPEAT_WINDOW_MS;
    const action = isRepeat ? unanswered.get(words) : { key: newId(), changedSince: [] };
    const changedBefore = [...action.changedSince];
    unanswered.set(words, { ...action, triedAt: Date.now() });
    try {
      const answer = await sendUnder(action.key, call);
      const current = answer.isReplay ? await upToDate(call, answer, changedBefore) : answer;
      unanswered.delete(words);
      if (current) return current;
    } catch (error) {
      if (!isRetryable(error)) unanswered.delete(words);
      // The server repeats a refusal too, though its reason may be gone.
      if (!isRepeat || error.status !== 409) throw error;
    }
    return post(call);
  };

  return (call) => (call.method === 'POST' ? post(call) : sendUnder(undefined, call));
};
