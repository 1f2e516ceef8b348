import type { KeyValueStorage } from '../src/storage/KeyValueStorage';

export function createMapStorage(
  values = new Map<string, string>(),
): KeyValueStorage {
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async keys => keys.map(key => [key, values.get(key) ?? null]),
    multiSet: async items =>
      items.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async keys => keys.forEach(key => values.delete(key)),
  };
}
