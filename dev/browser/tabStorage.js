const RELOAD_MS = 2000;

const holdForLife = (phone, options) =>
  new Promise((resolve) => {
    const keep = (lock) => {
      resolve(Boolean(lock));
      return lock && new Promise(() => {});
    };
    navigator.locks.request(`phone-${phone}`, options, keep).catch(() => resolve(false));
  });

// A reload waits for the phone it had. A new tab takes the first one that no other tab holds.
const claimPhone = async () => {
  const before = sessionStorage.getItem('phone');
  if (before && (await holdForLife(before, { signal: AbortSignal.timeout(RELOAD_MS) }))) return before;
  let phone = 1;
  while (!(await holdForLife(phone, { ifAvailable: true }))) phone += 1;
  sessionStorage.setItem('phone', phone);
  return phone;
};

const answerTo = (request) =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

// A long logbook is more than localStorage takes.
const isLarge = (key) => key.startsWith('logbook/');

const openLargeStore = async (name) => {
  const opening = indexedDB.open(name);
  opening.onupgradeneeded = () => opening.result.createObjectStore('values');
  const database = await answerTo(opening);
  return (ask, mode) => answerTo(ask(database.transaction('values', mode).objectStore('values')));
};

/** An AsyncStorage for this tab alone, so that two tabs are two phones. */
export const openTabStorage = async () => {
  const prefix = `phone-${await claimPhone()}/`;
  const large = await openLargeStore(prefix);
  const read = (key) => (isLarge(key) ? large((values) => values.get(key)) : localStorage.getItem(prefix + key));
  const removeItem = async (key) =>
    isLarge(key) ? large((values) => values.delete(key), 'readwrite') : localStorage.removeItem(prefix + key);
  return {
    getAllKeys: async () => [
      ...Object.keys(localStorage).flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : [])),
      ...(await large((values) => values.getAllKeys())),
    ],
    getMany: async (keys) => Object.fromEntries(await Promise.all(keys.map(async (key) => [key, await read(key)]))),
    setItem: async (key, value) =>
      isLarge(key) ? large((values) => values.put(value, key), 'readwrite') : localStorage.setItem(prefix + key, value),
    removeItem,
    removeMany: (keys) => Promise.all(keys.map(removeItem)),
  };
};
