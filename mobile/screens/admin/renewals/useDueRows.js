import { byEndDate } from '@kettlehour/rules/renewalsDue';
import { matchesSearch } from '@kettlehour/rules/search';
import { useState } from 'react';
import { useRenew } from '../../../src/hooks/renewals';

const NONE = [];

/**
 * The rows that are due and match the `search`. One that was marked as paid keeps its place for this visit, with its
 * `renewal`: a second tap must not reach the next, unpaid one.
 */
const useDueRows = (items = NONE) => {
  const [search, setSearch] = useState('');
  const [marked, setMarked] = useState({});
  const keep = (row) => setMarked((rows) => ({ ...rows, [row.id]: row }));
  const forget = ({ id }) => setMarked(({ [id]: _forgotten, ...rows }) => rows);
  const write = useRenew((renewal, row) => keep({ ...row, renewal }));

  // A row that comes back was undone, perhaps by another admin.
  const [seen, setSeen] = useState(items);
  if (items !== seen) {
    setSeen(items);
    items.filter(({ id }) => marked[id] && !seen.some((row) => row.id === id)).forEach(forget);
  }

  const renew = (row) => {
    keep({ ...row, isBusy: true });
    return write.send(row).catch((error) => {
      forget(row);
      throw error;
    });
  };

  const all = [...items.filter(({ id }) => !marked[id]), ...Object.values(marked)];
  const rows = all.filter(({ member }) => matchesSearch(member.name, search)).sort(byEndDate);
  const payable = all.filter(({ isRenewable, renewal }) => isRenewable && !renewal);
  return { count: all.length, rows, payable, search, setSearch, renew, forget, clearRenewed: () => setMarked({}) };
};

export default useDueRows;
