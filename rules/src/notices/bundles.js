import { epochMs } from '../time.js';

const addTo = (groups, key, empty) => groups.get(key) ?? groups.set(key, empty).get(key);

/**
 * The class notices of one change, with one notice of each kind per person. Its `data` is the earliest class's,
 * and `data.others` holds the rest. People who hear of the same classes share a notice.
 */
export const bundleNotices = (notices) => {
  const inOrder = [...notices].sort((one, other) => epochMs(one.data.start) - epochMs(other.data.start));
  const shares = new Map();
  inOrder.forEach(({ userIds, kind, data }, index) => {
    for (const userId of userIds) {
      addTo(shares, `${userId} ${kind} ${data.reason}`, { userId, indexes: [] }).indexes.push(index);
    }
  });

  const bundles = new Map();
  for (const { userId, indexes } of shares.values()) {
    const [first, ...rest] = indexes.map((index) => inOrder[index]);
    const data = rest.length > 0 ? { ...first.data, others: rest.map((notice) => notice.data) } : first.data;
    addTo(bundles, String(indexes), { ...first, data, userIds: [] }).userIds.push(userId);
  }
  return [...bundles.values()];
};
