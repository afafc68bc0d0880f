export const differs = (one, other) => one !== other && JSON.stringify(one) !== JSON.stringify(other);

const isGroup = (value) => value?.constructor === Object;

/** The fields of `after` that differ from `before`. Sending only these undoes nobody else's edit. */
export const changedFields = (before, after) =>
  Object.fromEntries(Object.entries(after).filter(([name, value]) => differs(value, before[name])));

/** `current` with what was changed from `before` to `after`. Each field of a group, such as the bands, counts alone. */
export const withEdits = (current, before, after) => {
  if (![current, before, after].every(isGroup)) return differs(before, after) ? after : current;
  const names = Object.keys({ ...current, ...after });
  return Object.fromEntries(names.map((name) => [name, withEdits(current[name], before[name], after[name])]));
};
