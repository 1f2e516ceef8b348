/** The subset of AsyncStorage that the app uses. */
export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly StoredItem[]>;
  multiSet: (items: [key: string, value: string][]) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
};

type StoredItem = readonly [key: string, value: string | null];

export async function listKeys(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(keyPrefix));
}

export async function readItems(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<Map<string, string>> {
  const keys = await listKeys(storage, keyPrefix);
  const values = new Map<string, string>();
  for (const [key, value] of await storage.multiGet(keys)) {
    if (typeof value === 'string') values.set(key, value);
  }
  return values;
}
