import { chunksOf, groupBy } from '@kettlehour/rules/lists';
import { createContext } from 'react';
import { createStore } from 'zustand';
import { useAccount } from '../stores/account';
import { createPacer } from '../utils/createPacer';
import { readKeys } from '../utils/storageKeys';
import { logbookPrefix } from './deviceCache';
import { changeSection, sectionOf } from './logbookPages';

const PAGES_AT_ONCE = 20;
const EMPTY = { version: 0, sections: {} };

/** Holds the signed-in person's `createDeviceLogbook`. */
export const LogbookContext = createContext(null);

const readChanges = async (api, after) => {
  const pages = [];
  let page = { version: after };
  do pages.push((page = await api.progress.logbookChanges(page.version)));
  while (page.hasMore);
  return { changes: pages.flatMap(({ items }) => items), version: page.version };
};

/**
 * The phone's copy of one person's logbook. Its index, `{ version, sections }`, is a cached read like any other. Its
 * pages stay on the disk until `load(keys)` puts them into the store `pages`.
 */
export const createDeviceLogbook = (storage, userId) => {
  const prefix = logbookPrefix(userId);
  const pages = createStore(() => ({}));
  let index;
  let isDamaged = false;
  let syncing = Promise.resolve();

  const load = async (keys) => {
    const missing = keys.filter((key) => !pages.getState()[key]);
    if (missing.length > 0) {
      const texts = await readKeys(
        storage,
        missing.map((key) => prefix + key),
      );
      isDamaged ||= missing.some((key) => !texts[prefix + key]);
      const read = Object.fromEntries(missing.map((key) => [key, JSON.parse(texts[prefix + key] ?? '[]')]));
      pages.setState((loaded) => ({ ...read, ...loaded }));
    }
    return keys.map((key) => pages.getState()[key]);
  };

  // Pages are written before the index moves on, and a change that is applied twice does no harm.
  const catchUp = async (api) => {
    if (isDamaged) [index, isDamaged] = [EMPTY, false];
    const { changes, version } = await readChanges(api, index.version);
    // The server was restored from a backup.
    isDamaged ||= version < index.version;
    if (isDamaged) return catchUp(api);

    const sections = { ...index.sections };
    const written = [];
    const pace = createPacer();
    for (const [name, own] of groupBy(changes, sectionOf)) {
      const { section, edited } = await changeSection(name, sections[name], own, { read: load, pace });
      sections[name] = section;
      written.push(...edited);
    }
    for (const some of chunksOf(written, PAGES_AT_ONCE)) {
      if (useAccount.getState().userId !== userId) return index;
      await Promise.all(some.map(([key, entries]) => storage.setItem(prefix + key, JSON.stringify(entries))));
    }
    if (written.length > 0) pages.setState(Object.fromEntries(written));
    index = { version, sections };
    return index;
  };

  /** Gives the index with what has changed since the `cached` one. Calls take turns. */
  const sync = (api, cached = EMPTY) => {
    index ??= cached;
    const next = () => catchUp(api);
    syncing = syncing.then(next, next);
    return syncing;
  };

  return { pages, load, sync };
};
