import { v4 as newId } from 'uuid';
import { createApi } from '../api';
import { personStore } from './keptStore';

// Sent entries linger, so that a read made before they arrived can still be brought up to date.
const SENT_KEPT = 100;

/** Entries in order, each `waiting`, `refused` (with `reason` and `code`) or `sent` (with `sentAt`). */
export const useOutbox = personStore('outbox', { entries: [] });

const requests = createApi((request) => request);

const changeEntries = (change) => useOutbox.setState(({ entries }) => ({ entries: change(entries) }));

/**
 * Queues the one write that `call(api)` makes. Writes to one `record` are sent in order, and a new one
 * replaces a refused one of its `kind`. `title` names it to the person, `data` is for the screens that
 * show it meanwhile, and `refreshes` lists the subjects to read again once it is through.
 * It waits while the record that `after` names has writes that are not through.
 */
export const queueWrite = ({ call, ...entry }) => {
  const isMended = ({ state, kind, record }) => state === 'refused' && kind === entry.kind && record === entry.record;
  changeEntries((entries) => [
    ...entries.filter((earlier) => !isMended(earlier)),
    { ...entry, id: newId(), request: call(requests), state: 'waiting' },
  ]);
};

export const discardWrite = (id) => changeEntries((entries) => entries.filter((entry) => entry.id !== id));

export const settleWrite = (id, outcome) =>
  changeEntries((entries) => {
    const oldest = entries.filter(({ state }) => state === 'sent').slice(0, -SENT_KEPT);
    return entries
      .filter((entry) => !oldest.includes(entry))
      .map((entry) => (entry.id === id ? { ...entry, ...outcome } : entry));
  });
