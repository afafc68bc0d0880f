// A log is a list of dated entries in the order they were first saved.

/** Oldest first. Entries of one day keep the log's order. */
export const inDateOrder = (log) =>
  log
    .map((entry, index) => ({ entry, index }))
    .sort((one, other) => {
      if (one.entry.date === other.entry.date) return one.index - other.index;
      return one.entry.date < other.entry.date ? -1 : 1;
    })
    .map(({ entry }) => entry);
