const BATCH_MS = 40;

/** Calls `send(userIds, payload)` once for all the people who are given the same payload within a moment. */
export const batchRecipients = (send) => {
  const waiting = new Map();

  return (userIds, payload) => {
    const key = JSON.stringify(payload);
    if (!waiting.has(key)) {
      waiting.set(key, new Set());
      setTimeout(() => {
        send([...waiting.get(key)], payload);
        waiting.delete(key);
      }, BATCH_MS);
    }
    for (const userId of [userIds].flat()) waiting.get(key).add(userId);
  };
};
