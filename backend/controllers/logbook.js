import { scoreOf } from '@kettlehour/rules/logbook/marks';
import { scoreFrom } from '@kettlehour/rules/scores';
import { findVersion, listChangedEntries, listEntries, listRemovals } from '../database/queries/logbook.js';
import { pageOf } from '../paging.js';

const PAGE_SIZE = 50;
const CHANGES_PER_PAGE = 1000;

const noScore = ({ rx }) => scoreFrom({ scoreType: null, rx });

export const showLogbook = async ({ db, user, query }) => {
  const entries = (await listEntries(db, user.id, query, PAGE_SIZE)).map(({ name, ...entry }) =>
    Object.assign(entry, scoreOf(entry) ?? noScore(entry), { title: entry.title ?? name }),
  );
  return pageOf(entries, PAGE_SIZE, ({ date, arrival }) => [date, arrival]);
};

// What is written between these reads has a version past `latest`, and so comes with the next call.
export const showLogbookChanges = async ({ db, user, query: { after } }) => {
  const latest = await findVersion(db, user.id);
  if (latest <= after) return { items: [], version: latest, hasMore: false };
  const lists = [listChangedEntries, listRemovals].map((list) =>
    list(db, user.id, { after, until: latest }, CHANGES_PER_PAGE),
  );
  const changes = (await Promise.all(lists)).flat().sort((one, other) => one.version - other.version);
  const version = changes[CHANGES_PER_PAGE - 1]?.version ?? latest;
  return { items: changes.slice(0, CHANGES_PER_PAGE), version, hasMore: version < latest };
};
