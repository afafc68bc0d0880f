/** The fields of `after` that differ from `before`. Sending only these undoes nobody else's edit. */
export const changedFields = (before, after) =>
  Object.fromEntries(
    Object.entries(after).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name])),
  );
