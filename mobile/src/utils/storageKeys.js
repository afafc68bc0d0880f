import { chunksOf } from '@kettlehour/rules/lists';
import { create } from 'zustand';

// Android binds each key in one statement, and up to version 11 its SQLite takes 999.
const KEYS_AT_ONCE = 500;

/** The reads that wait for the person, each with its `error`, `retry()` and, if some keys are to blame, `discard()`. */
export const useFailedReads = create(() => []);

const untilAnswered = (error, canDiscard) =>
  new Promise((resolve) => {
    const answer = (choice) => () => {
      useFailedReads.setState((reads) => reads.filter((other) => other !== read), true);
      resolve(choice);
    };
    const read = { error, retry: answer('retry'), discard: canDiscard && answer('discard') };
    useFailedReads.setState((reads) => [...reads, read], true);
  });

const keysUnder = async (storage, prefix) => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

export const removeKeys = (storage, keys) =>
  Promise.all(chunksOf(keys, KEYS_AT_ONCE).map((some) => storage.removeMany(some)));

export const removeUnder = async (storage, prefix) => removeKeys(storage, await keysUnder(storage, prefix));

const readInBatches = async (storage, keys, atOnce) => {
  const outcomes = await Promise.allSettled(chunksOf(keys, atOnce).map((some) => storage.getMany(some)));
  return {
    texts: Object.assign({}, ...outcomes.map(({ value }) => value)),
    failure: outcomes.find(({ status }) => status === 'rejected'),
  };
};

// One bad value fails its whole batch, so keys are tried alone before any is blamed, and again before any is discarded.
const readAfterFailure = async (storage, keys, error, choice) => {
  const { texts } = await readInBatches(storage, keys, 1);
  // An iPhone fails only once, and then gives null for that key until the app restarts.
  const unread = keys.filter((key) => !texts[key]);
  if (unread.length === 0) return texts;
  if (choice === 'discard') {
    await removeKeys(storage, unread).catch(() => {});
    return texts;
  }
  return { ...texts, ...(await readAfterFailure(storage, unread, error, await untilAnswered(error, true))) };
};

/**
 * The texts by key. A failure never reaches the caller, who might take it for an empty phone and write over it:
 * the read waits in `useFailedReads` instead.
 */
export const readKeys = async (storage, keys) => {
  const { texts, failure } = await readInBatches(storage, keys, KEYS_AT_ONCE);
  if (!failure) return texts;
  const unread = keys.filter((key) => !(key in texts));
  return { ...texts, ...(await readAfterFailure(storage, unread, failure.reason)) };
};

/** The keys that start with `prefix`. A failure waits in the same way. */
export const listKeys = (storage, prefix) =>
  keysUnder(storage, prefix).catch((error) => untilAnswered(error).then(() => listKeys(storage, prefix)));
