const keysUnder = async (storage, prefix) => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

export const readKeys = async (storage, prefix) => storage.getMany(await keysUnder(storage, prefix));

export const removeKeys = async (storage, prefix) => storage.removeMany(await keysUnder(storage, prefix));
