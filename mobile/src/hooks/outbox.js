import { useShallow } from 'zustand/react/shallow';
import { useOutbox } from '../stores/outbox';

/** The outbox entries of one kind that a query's data does not hold yet, in order: lay them over it. */
export const useUnsynced = (kind, { dataUpdatedAt }) =>
  useOutbox(
    useShallow(({ entries }) =>
      entries.filter((entry) => entry.kind === kind && (entry.state !== 'sent' || entry.sentAt > dataUpdatedAt)),
    ),
  );

export const useRefusedWrites = () =>
  useOutbox(useShallow(({ entries }) => entries.filter(({ state }) => state === 'refused')));
