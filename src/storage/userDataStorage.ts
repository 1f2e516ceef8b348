import { forEachChunk } from '../domain/chunks';
import {
  getFormatVersion,
  parseRecord,
} from '../domain/userData/recordFormats';
import type { KeyValueStorage } from './KeyValueStorage';
import { writeRecoveryCopy } from './recoveryStorage';
import { decodeValue, NewerFormatError } from './storedValue';
import type { Collection, EntryMap } from './userDataCollections';

export type UserEntry = { beerId: string; updatedAt: string };

export type OpenCollection<Entry> = {
  entries: EntryMap<Entry>;
  /** By key, the values that were not read in full and have no copy yet. */
  unreadableValues: ReadonlyMap<string, string>;
  /**
   * Writes the keys that hold `beerIds`, in at most one call that sets and one
   * that removes. An invalid entry rejects before anything is written.
   */
  writeEntries: (
    entries: EntryMap<Entry>,
    beerIds: readonly string[],
    storedEntries: EntryMap<Entry>,
  ) => Promise<void>;
};

/** Older versions are migrated in memory, so a read never writes. */
async function readCollection<Entry extends UserEntry>(
  storage: KeyValueStorage,
  { format, listKeys, getKey }: Collection<Entry>,
): Promise<[Map<string, Entry>, Map<string, string>]> {
  const entries = new Map<string, Entry>();
  const unreadableValues = new Map<string, string>();
  const currentVersion = getFormatVersion(format);

  function parseValue(key: string, value: string): void {
    const { isNewerVersion, version, data } = decodeValue(
      value,
      currentVersion,
    );
    if (isNewerVersion) throw new NewerFormatError(key);
    for (const record of Array.isArray(data) ? data : [data]) {
      const entry = parseRecord(format, record, version);
      if (entry && getKey(entry.beerId) === key && !entries.has(entry.beerId)) {
        entries.set(entry.beerId, entry);
      } else {
        unreadableValues.set(key, value);
      }
    }
  }

  await forEachChunk(await listKeys(storage), async keys => {
    for (const [key, value] of await storage.multiGet(keys)) {
      if (typeof value === 'string') parseValue(key, value);
    }
  });
  return [entries, unreadableValues];
}

/**
 * Rejects after a failed read or on a newer format. Only a successful read
 * returns `writeEntries`, so unread data cannot be overwritten.
 */
export async function openCollection<Entry extends UserEntry>(
  storage: KeyValueStorage,
  collection: Collection<Entry>,
): Promise<OpenCollection<Entry>> {
  const { format, getKey, encodeKey } = collection;
  const [initialEntries, unreadableValues] = await readCollection(
    storage,
    collection,
  );

  async function copyUnreadableValues(keys: Set<string>): Promise<void> {
    for (const [key, value] of unreadableValues) {
      if (!keys.has(key)) continue;
      await writeRecoveryCopy(storage, key, value);
      unreadableValues.delete(key);
    }
  }

  async function writeEntries(
    entries: EntryMap<Entry>,
    beerIds: readonly string[],
    storedEntries: EntryMap<Entry>,
  ): Promise<void> {
    const keys = new Set<string>();
    const values = new Map<string, string>();
    await forEachChunk(beerIds, chunk => {
      for (const beerId of chunk) {
        // An invalid entry would be confirmed now and dropped by the next read.
        if (entries.has(beerId) && !parseRecord(format, entries.get(beerId))) {
          throw new TypeError(`The entry with beerId ${beerId} is invalid`);
        }
        const key = getKey(beerId);
        const value = keys.has(key)
          ? null
          : encodeKey(key, entries, storedEntries);
        if (value !== null) values.set(key, value);
        keys.add(key);
      }
    });
    await copyUnreadableValues(keys);
    await setItems(storage, [...values]);
    await removeItems(
      storage,
      [...keys].filter(key => !values.has(key)),
    );
  }

  return { entries: initialEntries, unreadableValues, writeEntries };
}

async function setItems(
  storage: KeyValueStorage,
  items: [key: string, value: string][],
): Promise<void> {
  if (items.length > 1) await storage.multiSet(items);
  else if (items[0]) await storage.setItem(...items[0]);
}

async function removeItems(
  storage: KeyValueStorage,
  keys: string[],
): Promise<void> {
  if (keys.length > 1) await storage.multiRemove(keys);
  else if (keys[0]) await storage.removeItem(keys[0]);
}
