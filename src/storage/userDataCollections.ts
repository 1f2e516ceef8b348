import { MAX_READABLE_VALUE_BYTES } from '../constants/userData';
import type { BeerNote } from '../domain/userData/beerNote';
import {
  getFormatVersion,
  NOTE_FORMAT,
  type RecordFormat,
  STOCK_FORMAT,
} from '../domain/userData/recordFormats';
import type { StockEntry } from '../domain/userData/stock';
import {
  countUtf8Bytes,
  isTooLargeToStore,
} from '../domain/userData/storedSize';
import { NOTE_KEY_PREFIX, STOCK_KEY } from './keys';
import { type KeyValueStorage, listKeys } from './KeyValueStorage';
import { encodeValue } from './storedValue';
import { ValueTooLargeError } from './writeErrors';

export type EntryMap<Entry> = ReadonlyMap<string, Entry>;

/** How one kind of record is distributed over keys. Each key holds an array. */
export type Collection<Entry> = {
  format: RecordFormat<Entry>;
  listKeys: (storage: KeyValueStorage) => Promise<string[]>;
  getKey: (beerId: string) => string;
  /** The value of `key` for `entries`, or null if it holds none of them. */
  encodeKey: (
    key: string,
    entries: EntryMap<Entry>,
    storedEntries: EntryMap<Entry>,
  ) => string | null;
};

export function encodeStock(entries: readonly StockEntry[]): string {
  return encodeValue(entries, getFormatVersion(STOCK_FORMAT));
}

export function encodeNote(note: BeerNote): string {
  return encodeValue([note], getFormatVersion(NOTE_FORMAT));
}

/** A migration can take a stock over the limit, and it must be able to shrink. */
function canReplaceStock(
  value: string,
  storedEntries: EntryMap<StockEntry>,
): boolean {
  if (!isTooLargeToStore(value)) return true;
  const storedBytes = countUtf8Bytes(encodeStock([...storedEntries.values()]));
  return (
    countUtf8Bytes(value) <= Math.min(storedBytes, MAX_READABLE_VALUE_BYTES)
  );
}

export const STOCK_COLLECTION: Collection<StockEntry> = {
  format: STOCK_FORMAT,
  listKeys: async () => [STOCK_KEY],
  getKey: () => STOCK_KEY,
  encodeKey: (key, entries, storedEntries) => {
    if (entries.size === 0) return null;
    const value = encodeStock([...entries.values()]);
    if (!canReplaceStock(value, storedEntries))
      throw new ValueTooLargeError(key);
    return value;
  },
};

export const NOTE_COLLECTION: Collection<BeerNote> = {
  format: NOTE_FORMAT,
  listKeys: storage => listKeys(storage, NOTE_KEY_PREFIX),
  getKey: beerId => NOTE_KEY_PREFIX + beerId,
  encodeKey: (key, notes) => {
    const note = notes.get(key.slice(NOTE_KEY_PREFIX.length));
    return note ? encodeNote(note) : null;
  },
};
