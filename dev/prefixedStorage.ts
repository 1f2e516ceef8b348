import type { KeyValueStorage } from '../src/storage/KeyValueStorage';

export function getStoragePrefix(catalogUrl = 'fake'): string {
  return `${catalogUrl}|`;
}

/** Namespaces every key with `prefix`, to isolate each catalog's data. */
export function createPrefixedStorage(
  storage: KeyValueStorage,
  prefix: string,
): KeyValueStorage {
  const addPrefix = (key: string) => prefix + key;
  const removePrefix = (key: string) => key.slice(prefix.length);
  return {
    getItem: key => storage.getItem(addPrefix(key)),
    setItem: (key, value) => storage.setItem(addPrefix(key), value),
    removeItem: key => storage.removeItem(addPrefix(key)),
    getAllKeys: async () =>
      (await storage.getAllKeys())
        .filter(key => key.startsWith(prefix))
        .map(removePrefix),
    multiGet: async keys =>
      (await storage.multiGet(keys.map(addPrefix))).map(([key, value]) => [
        removePrefix(key),
        value,
      ]),
    multiSet: items =>
      storage.multiSet(items.map(([key, value]) => [addPrefix(key), value])),
    multiRemove: keys => storage.multiRemove(keys.map(addPrefix)),
  };
}
