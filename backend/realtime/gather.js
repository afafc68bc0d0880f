const GATHER_MS = 40;

/** Calls `send` once for all the people who are named within a moment of each other. */
export const batchRecipients = (send) => {
  const people = new Set();

  const flush = () => {
    send([...people]);
    people.clear();
  };

  return (userIds) => {
    for (const userId of [userIds].flat()) {
      if (people.size === 0) setTimeout(flush, GATHER_MS);
      people.add(userId);
    }
  };
};
