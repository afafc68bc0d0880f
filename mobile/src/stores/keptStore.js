import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { listKeys, readKeys, removeKeys, removeUnder } from '../utils/storageKeys';
import { upgrade, versionOf } from '../utils/versions';

const PREFIX = 'store/';

// Metro loads modules on first use, so a store can be born after launch. With every key read ahead,
// it still has its state at once.
let kept = {};
let disk = null;
let personId = null;
const stores = [];

/** By key, the error of each store that this version cannot read. Nothing is written over those. */
export const useUnreadable = create(() => ({}));

const keptStore =
  (ownerOf) =>
  (name, initial, migrations = []) => {
    const key = () => `${PREFIX}${ownerOf()}/${name}`;
    const version = versionOf(migrations);
    const storage = {
      getItem: () => {
        if (!kept[key()]) return null;
        try {
          const saved = JSON.parse(kept[key()]);
          return { state: upgrade(saved.state, saved.version, migrations), version };
        } catch (error) {
          useUnreadable.setState({ [key()]: error });
          return null;
        }
      },
      setItem: (_name, value) => {
        if (!ownerOf() || key() in useUnreadable.getState()) return undefined;
        kept[key()] = JSON.stringify(value);
        return disk.setItem(key(), kept[key()]);
      },
    };
    const store = create(
      persist(() => initial, { name, version, storage, merge: (saved) => ({ ...initial, ...saved }) }),
    );
    stores.push(store);
    return store;
  };

/**
 * A zustand store of plain data that outlives the app, whoever is signed in. Each change to its shape adds a function
 * from the old state to the new to the end of `migrations`.
 */
export const deviceStore = keptStore(() => 'device');

/** The same, with a separate state for each person. It is empty while they are signed out. */
export const personStore = keptStore(() => personId);

export const showStoresOf = (id) => {
  personId = id;
  useUnreadable.setState({}, true);
  for (const store of stores) store.persist.rehydrate();
};

export const eraseStoresOf = (id) => removeUnder(disk, `${PREFIX}${id}/`);

export const discardUnreadable = async () => {
  const keys = Object.keys(useUnreadable.getState());
  await removeKeys(disk, keys);
  for (const key of keys) delete kept[key];
  showStoresOf(personId);
};

export const openStores = async (storage) => {
  kept = await readKeys(storage, await listKeys(storage, PREFIX));
  disk = storage;
  showStoresOf(null);
};
