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

/** An AsyncStorage for this tab alone, so that two tabs are two phones. */
export const openTabStorage = async () => {
  const prefix = `phone-${await claimPhone()}/`;
  const read = (key) => localStorage.getItem(prefix + key);
  const remove = (key) => localStorage.removeItem(prefix + key);
  return {
    getAllKeys: async () =>
      Object.keys(localStorage).flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : [])),
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, read(key)])),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => remove(key),
    removeMany: async (keys) => keys.forEach(remove),
  };
};
