import { useShallow } from 'zustand/react/shallow';
import { useOutbox } from '../stores/outbox';

/** The outbox entries of one or more kinds that a query's data does not hold yet, in order: lay them over it. */
export const useUnsynced = (kinds, query) =>
  useOutbox(
    useShallow(({ entries }) =>
      entries.filter(
        // Once `dataUpdatedAt` has been looked at, every read redraws, also one that changes nothing.
        (entry) =>
          [kinds].flat().includes(entry.kind) && (entry.state !== 'sent' || entry.sentAt > query.dataUpdatedAt),
      ),
    ),
  );

/** The first write to `record` that the server has not taken. */
export const useUnsentWrite = (record) =>
  useOutbox(({ entries }) => entries.find((entry) => entry.record === record && entry.state !== 'sent'));

export const useRefusedWrites = () =>
  useOutbox(useShallow(({ entries }) => entries.filter(({ state }) => state === 'refused')));
