import { chunksOf } from '@kettlehour/rules/lists';
import { create } from 'zustand';

// Android binds each key in one statement, and up to version 11 its SQLite takes 999.
const KEYS_AT_ONCE = 500;

/** The reads that wait for the person, each with its `error`, `retry()` and, if some keys are to blame, `discard()`. */
export const useFailedReads = create(() => []);

const untilAnswered = (error, discard) =>
  new Promise((resolve) => {
    const retry = () => {
      useFailedReads.setState((reads) => reads.filter((read) => read.retry !== retry), true);
      resolve();
    };
    const read = { error, retry, discard: discard && (() => discard().then(retry, retry)) };
    useFailedReads.setState((reads) => [...reads, read], true);
  });

const keysUnder = async (storage, prefix) => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

export const removeKeys = (storage, keys) =>
  Promise.all(chunksOf(keys, KEYS_AT_ONCE).map((some) => storage.removeMany(some)));

export const removeUnder = async (storage, prefix) => removeKeys(storage, await keysUnder(storage, prefix));

/**
 * The texts by key. A failure never reaches the caller, who might take it for an empty phone and write over it:
 * the read waits in `useFailedReads` instead.
 */
export const readKeys = async (storage, keys, atOnce = KEYS_AT_ONCE) => {
  const batches = chunksOf(keys, atOnce);
  const outcomes = await Promise.allSettled(batches.map((some) => storage.getMany(some)));
  const texts = Object.assign({}, ...outcomes.map(({ value }) => value));
  const unread = batches.filter((_some, index) => !outcomes[index].value).flat();
  if (unread.length === 0) return texts;
  // One bad value fails its whole batch, so keys are tried alone before any is blamed.
  if (atOnce === 1) await untilAnswered(outcomes.find(({ value }) => !value).reason, () => removeKeys(storage, unread));
  return { ...texts, ...(await readKeys(storage, unread, 1)) };
};

/** The keys that start with `prefix`. A failure waits in the same way. */
export const listKeys = (storage, prefix) =>
  keysUnder(storage, prefix).catch((error) => untilAnswered(error).then(() => listKeys(storage, prefix)));
