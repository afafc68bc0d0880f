import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { readKeys, removeKeys } from '../utils/storageKeys';

const PREFIX = 'store/';

// Metro loads modules on first use, so a store can be born after launch. With every key read ahead,
// it still has its state at once.
let kept = {};
let disk = null;
let personId = null;
const stores = [];

const keptStore = (ownerOf) => (name, initial) => {
  const key = () => `${PREFIX}${ownerOf()}/${name}`;
  const shelf = {
    getItem: () => kept[key()] ?? null,
    setItem: (_name, text) => {
      if (!ownerOf()) return undefined;
      kept[key()] = text;
      return disk.setItem(key(), text);
    },
  };
  const store = create(
    persist(() => initial, {
      name,
      version: 1,
      storage: createJSONStorage(() => shelf),
      merge: (saved) => ({ ...initial, ...saved }),
    }),
  );
  stores.push(store);
  return store;
};

/** A zustand store of plain data that outlives the app, whoever is signed in. */
export const deviceStore = keptStore(() => 'device');

/** The same, with a separate state for each person. It is empty while they are signed out. */
export const personStore = keptStore(() => personId);

export const showStoresOf = (id) => {
  personId = id;
  for (const store of stores) store.persist.rehydrate();
};

export const eraseStoresOf = (id) => removeKeys(disk, `${PREFIX}${id}/`);

export const openStores = async (storage) => {
  kept = await readKeys(storage, PREFIX);
  disk = storage;
  showStoresOf(null);
};
