import { type BeerNote, beerNoteSchema } from '../domain/userData/beerNote';
import { parseValidItems, type Schema } from '../domain/schemas';
import { type StockEntry, stockEntrySchema } from '../domain/userData/stock';
import { getCurrentTimestamp } from '../domain/timestamp';
import { NOTE_KEY_PREFIX, RECOVERY_KEY_PREFIX, STOCK_KEY } from './keys';
import { type KeyValueStorage, readItems } from './KeyValueStorage';
import { decodeValue, encodeValue, NewerFormatError } from './storedValue';

export type UserEntry = { beerId: string };
export type EntryMap<Entry> = ReadonlyMap<string, Entry>;

/** Each key holds an array of the entries that `getKey` assigns to it. */
export type Collection<Entry> = {
  keyPrefix: string;
  getKey: (beerId: string) => string;
  entrySchema: Schema<Entry>;
};

export const STOCK_COLLECTION: Collection<StockEntry> = {
  keyPrefix: STOCK_KEY,
  getKey: () => STOCK_KEY,
  entrySchema: stockEntrySchema,
};

export const NOTE_COLLECTION: Collection<BeerNote> = {
  keyPrefix: NOTE_KEY_PREFIX,
  getKey: beerId => NOTE_KEY_PREFIX + beerId,
  entrySchema: beerNoteSchema,
};

export type OpenCollection<Entry> = {
  entries: EntryMap<Entry>;
  hasUnreadableData: boolean;
  /** Writes the one key that holds `beerId`. Rejects an invalid entry. */
  writeEntry: (entries: EntryMap<Entry>, beerId: string) => Promise<void>;
};

/**
 * Rejects after a failed read or on a newer format. Only a successful read
 * returns `writeEntry`, so unread data cannot be overwritten.
 */
export async function openCollection<Entry extends UserEntry>(
  storage: KeyValueStorage,
  { keyPrefix, getKey, entrySchema }: Collection<Entry>,
): Promise<OpenCollection<Entry>> {
  const storedEntries = new Map<string, Entry>();
  const unreadableValues = new Map<string, string>();

  for (const [key, value] of await readItems(storage, keyPrefix)) {
    const { isNewerVersion, data } = decodeValue(value);
    if (isNewerVersion) throw new NewerFormatError(key);
    const records = Array.isArray(data) ? data : [data];
    const previousSize = storedEntries.size;
    for (const entry of parseValidItems(entrySchema, records)) {
      storedEntries.set(entry.beerId, entry);
    }
    if (storedEntries.size - previousSize < records.length) {
      unreadableValues.set(key, value);
    }
  }

  async function copyToRecoveryKey(key: string): Promise<void> {
    const value = unreadableValues.get(key);
    if (value === undefined) return;
    const recoveryKey = `${RECOVERY_KEY_PREFIX}${getCurrentTimestamp()}:${key}`;
    await storage.setItem(recoveryKey, value);
    unreadableValues.delete(key);
  }

  async function writeEntry(
    entries: EntryMap<Entry>,
    beerId: string,
  ): Promise<void> {
    // An invalid entry would be confirmed now and dropped by the next read.
    if (entries.has(beerId)) entrySchema.parse(entries.get(beerId));
    const key = getKey(beerId);
    await copyToRecoveryKey(key);
    const keyEntries = [...entries.values()].filter(
      entry => getKey(entry.beerId) === key,
    );
    await (keyEntries.length > 0
      ? storage.setItem(key, encodeValue(keyEntries))
      : storage.removeItem(key));
  }

  return {
    entries: storedEntries,
    hasUnreadableData: unreadableValues.size > 0,
    writeEntry,
  };
}
