/**
 * A `KeyValueStorage` over the `values` map. Each method is a `jest.fn`, so a
 * test can count its calls or make it fail.
 */
export function createMemoryStorage(initialValues = {}) {
  const values = new Map<string, string>(Object.entries(initialValues));
  return {
    values,
    getItem: jest.fn(async key => values.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void values.set(key, value)),
    removeItem: jest.fn(async key => void values.delete(key)),
    getAllKeys: jest.fn(async () => [...values.keys()]),
    multiGet: jest.fn(async keys =>
      keys.map(key => [key, values.get(key) ?? null]),
    ),
    multiSet: jest.fn(async items =>
      items.forEach(([key, value]) => values.set(key, value)),
    ),
    multiRemove: jest.fn(async keys => keys.forEach(key => values.delete(key))),
  };
}
