import { compareText } from '@kettlehour/rules/lists';
import { entrySearch, newestFirst } from '@kettlehour/rules/logbook/entries';
import { useMemo, useState } from 'react';
import { withUnsynced } from '../utils/unsyncedEntries';
import { useLogbook, usePages } from './logbook';
import { useAsQuery } from './personalLogs';

const FIRST_PAGES = 12;
const ROWS_AT_A_TIME = 12;

const inDays = (entries, movements) => {
  const byId = new Map(movements.map((movement) => [movement.id, movement]));
  return entries.map((entry, index) => ({
    id: entry.id,
    entry,
    movement: byId.get(entry.movementId),
    first: entries[index - 1]?.date !== entry.date,
    last: entries[index + 1]?.date !== entry.date,
  }));
};

/**
 * Reads as a paged query of the entries that match `search`, newest first. The logbook's pages are read by their
 * latest date, and only until there are enough rows.
 */
export const useLogRows = (search) => {
  const { movements, sections, unsynced, queries } = useLogbook();
  const start = { search, pageCount: FIRST_PAGES, rowCount: ROWS_AT_A_TIME };
  const [asked, setAsked] = useState(start);
  const reach = asked.search === search ? asked : start;

  const all = useMemo(
    () =>
      Object.values(sections ?? {})
        .flatMap(({ pages }) => pages)
        .sort((one, other) => compareText(other.latest, one.latest)),
    [sections],
  );
  const pages = usePages(all.slice(0, reach.pageCount).map(({ key }) => key));
  // A page that has not been read may hold more of its latest day, and of any before.
  const unread = all.find((_page, index) => !pages[index]);

  const rows = useMemo(() => {
    if (!movements) return [];
    const isFound = entrySearch(search, movements);
    const entries = withUnsynced(pages.filter(Boolean).flat(), unsynced);
    const shown = entries.filter((entry) => (!unread || entry.date > unread.latest) && isFound(entry));
    return inDays(shown.sort(newestFirst), movements);
  }, [pages, unsynced, unread, search, movements]);

  if (unread && rows.length < reach.rowCount && pages.every(Boolean)) {
    setAsked({ ...reach, pageCount: reach.pageCount * 2 });
  }

  return {
    ...useAsQuery(sections && (rows.length > 0 || !unread) ? rows : undefined, queries),
    hasNextPage: Boolean(unread),
    fetchNextPage: () => setAsked({ ...reach, rowCount: rows.length + ROWS_AT_A_TIME }),
  };
};
