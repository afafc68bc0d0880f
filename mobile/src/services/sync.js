import { onlineManager } from '@tanstack/react-query';
import { isRetryable } from '../api/failures';
import { useAccount } from '../stores/account';
import { settleWrite, useOutbox } from '../stores/outbox';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 15_000;
const EVERY_GROUP = Symbol('every group');

const isAlreadyGone = ({ request }, { status }) => status === 404 && request.method === 'DELETE';

/** Sends the signed-in person's outbox whenever the server can be reached. Returns the stop. */
export const syncOutbox = (api, onSettled) => {
  const owner = useAccount.getState().userId;
  const failures = new Map();
  const paused = new Map();
  let sending = false;
  let stopped = false;
  const isRunning = () => !stopped && useAccount.getState().userId === owner;

  const nextEntry = () => {
    if (!isRunning() || !onlineManager.isOnline() || paused.has(EVERY_GROUP)) return undefined;
    const unsent = useOutbox.getState().entries.filter(({ state }) => state !== 'sent');
    const records = new Set(unsent.map(({ record }) => record));
    const blocked = new Set(unsent.filter(({ after }) => records.has(after)).map(({ group }) => group));
    return unsent.find(({ state, group }) => state === 'waiting' && !paused.has(group) && !blocked.has(group));
  };

  // Coming back online does not cut the wait short: reads may well get through while writes do not.
  const backOff = (entry, error) => {
    const count = failures.get(entry.id) ?? 0;
    failures.set(entry.id, count + 1);
    // A server fault may be this entry's own. Silence or a rate limit would meet the next one too.
    const group = error.status >= 500 ? entry.group : EVERY_GROUP;
    const resume = () => {
      paused.delete(group);
      drain();
    };
    paused.set(group, setTimeout(resume, Math.min(FIRST_WAIT_MS * 2 ** count, LONGEST_WAIT_MS)));
  };

  const settle = (entry, error) => {
    const outcome =
      error && !isAlreadyGone(entry, error)
        ? { state: 'refused', reason: error.message, code: error.code }
        : { state: 'sent', sentAt: Date.now() };
    settleWrite(entry.id, outcome);
    onSettled(entry);
  };

  const send = async (entry) => {
    const error = await api.send({ ...entry.request, key: entry.id }).then(
      () => null,
      (failure) => failure,
    );
    if (!isRunning()) return;
    if (error && (isRetryable(error) || error.status === 401)) backOff(entry, error);
    else settle(entry, error);
  };

  const drain = async () => {
    if (sending) return;
    sending = true;
    for (let entry = nextEntry(); entry; entry = nextEntry()) await send(entry);
    sending = false;
  };

  const stops = [useOutbox.subscribe(drain), onlineManager.subscribe(drain)];
  drain();
  return () => {
    stopped = true;
    stops.forEach((stop) => stop());
    paused.forEach((timeout) => clearTimeout(timeout));
  };
};
