import { onlineManager } from '@tanstack/react-query';
import { isRetryable } from '../api/failures';
import { useAccount } from '../stores/account';
import { settleWrite, useOutbox } from '../stores/outbox';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;

/** Sends the signed-in person's outbox whenever the server can be reached. Returns the stop. */
export const syncOutbox = (api, onSettled) => {
  const owner = useAccount.getState().userId;
  const failures = new Map();
  const resting = new Map();
  let sending = false;
  let stopped = false;
  const isRunning = () => !stopped && useAccount.getState().userId === owner;

  const nextEntry = () => {
    const unsent = useOutbox.getState().entries.filter(({ state }) => state !== 'sent');
    const records = new Set(unsent.map(({ record }) => record));
    const held = new Set(unsent.filter(({ after }) => records.has(after)).map(({ record }) => record));
    return unsent.find(({ state, record }) => state === 'waiting' && !resting.has(record) && !held.has(record));
  };

  const rest = ({ id, record }) => {
    const count = failures.get(id) ?? 0;
    failures.set(id, count + 1);
    const wake = () => {
      resting.delete(record);
      drain();
    };
    resting.set(record, setTimeout(wake, Math.min(FIRST_WAIT_MS * 2 ** count, LONGEST_WAIT_MS)));
  };

  const wakeAll = () => {
    resting.forEach((timeout) => clearTimeout(timeout));
    resting.clear();
  };

  const outcomeOf = async ({ id, request }) => {
    try {
      await api.send({ ...request, key: id });
    } catch (error) {
      if (isRetryable(error) || error.status === 401) return null;
      const isAlreadyGone = error.status === 404 && request.method === 'DELETE';
      if (!isAlreadyGone) return { state: 'refused', reason: error.message, code: error.code };
    }
    return { state: 'sent', sentAt: Date.now() };
  };

  const drain = async () => {
    if (sending) return;
    sending = true;
    while (isRunning() && onlineManager.isOnline() && nextEntry()) {
      const entry = nextEntry();
      const outcome = await outcomeOf(entry);
      if (!isRunning()) break;
      if (outcome) {
        settleWrite(entry.id, outcome);
        onSettled(entry);
      } else {
        rest(entry);
      }
    }
    sending = false;
  };

  const stops = [
    useOutbox.subscribe(drain),
    onlineManager.subscribe(() => {
      wakeAll();
      drain();
    }),
    wakeAll,
  ];
  drain();
  return () => {
    stopped = true;
    stops.forEach((stop) => stop());
  };
};
