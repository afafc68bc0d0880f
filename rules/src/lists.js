/** By code unit, so the same on every phone and server. */
export const compareText = (one, other) => Number(one > other) - Number(one < other);

/** In the order of a dictionary: Álvaro, ben, Zoe. On a phone, `localeCompare` can build a collator for each call. */
export const compareNames = new Intl.Collator('en').compare;

export const byName = (one, other) => compareNames(one.name, other.name) || compareText(one.id, other.id);

export const sumOf = (list, valueOf = (item) => item) => list.reduce((sum, item) => sum + valueOf(item), 0);

export const idsOf = (list) => list.map(({ id }) => id);

/** Each once. A former member's rows have none. */
export const userIdsOf = (list) => [...new Set(list.flatMap(({ userId }) => userId ?? []))];

/** A Map from each key to its part of the list. */
export const groupBy = (list, keyOf) => {
  const parts = new Map();
  for (const item of list) {
    const key = keyOf(item);
    if (parts.has(key)) parts.get(key).push(item);
    else parts.set(key, [item]);
  }
  return parts;
};

export const chunksOf = (list, size) =>
  Array.from({ length: Math.ceil(list.length / size) }, (_, index) => list.slice(index * size, (index + 1) * size));

/** Neighbours with the same key, as lists. */
export const runsOf = (items, keyOf) => {
  const starts = items.flatMap((item, index) => (index > 0 && keyOf(item) === keyOf(items[index - 1]) ? [] : index));
  return starts.map((start, index) => items.slice(start, starts[index + 1]));
};
