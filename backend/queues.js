import pLimit from 'p-limit';

/** A queue for each key, which runs `atOnce` tasks at a time and is kept only while it has any. */
export const createQueues = (atOnce) => {
  const queues = new Map();
  return {
    lengthOf: (key) => queues.get(key)?.length ?? 0,
    run: async (key, task) => {
      if (!queues.has(key)) queues.set(key, { limit: pLimit(atOnce), length: 0 });
      const queue = queues.get(key);
      queue.length += 1;
      try {
        return await queue.limit(task);
      } finally {
        queue.length -= 1;
        if (queue.length === 0) queues.delete(key);
      }
    },
  };
};
