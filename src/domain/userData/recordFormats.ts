import type { Schema } from '../schemas';
import { UNKNOWN_DETAILS } from './beerCopy';
import { type BeerNote, beerNoteSchema, isConsistentNote } from './beerNote';
import { isConsistentEntry, type StockEntry, stockEntrySchema } from './stock';

type RawRecord = Record<string, unknown>;

export type RecordFormat<Entry> = {
  /** Validates a record of the current version. */
  schema: Schema<Entry>;
  /** The other rules. As a `refine`, they would slow a load by a sixth. */
  isConsistent: (entry: Entry) => boolean;
  /** The first converts version 1 to 2, and so on. Each is a pure function. */
  migrations: readonly ((record: RawRecord) => RawRecord)[];
};

/** Anything but an object becomes `{}`, which then fails validation. */
function toRawRecord(value: unknown): RawRecord {
  return typeof value === 'object' ? { ...value } : {};
}

function migrateEntryToVersion2(entry: RawRecord): RawRecord {
  return {
    details: { ...UNKNOWN_DETAILS, ...toRawRecord(entry.customDetails) },
    location: null,
    drinkByDate: null,
    lastConsumedDate: null,
    ...entry,
  };
}

function migrateNoteToVersion2(note: RawRecord): RawRecord {
  // Version 1 counted text alone as tasted. The UTC day is the same in every
  // launch and time zone.
  const isTextOnly = note.rating === null && note.text !== '';
  return {
    tastedDate: isTextOnly ? String(note.updatedAt).split('T')[0] : null,
    ...note,
    beer: { vintage: null, ...toRawRecord(note.beer) },
  };
}

export const STOCK_FORMAT: RecordFormat<StockEntry> = {
  schema: stockEntrySchema,
  isConsistent: isConsistentEntry,
  migrations: [migrateEntryToVersion2],
};

export const NOTE_FORMAT: RecordFormat<BeerNote> = {
  schema: beerNoteSchema,
  isConsistent: isConsistentNote,
  migrations: [migrateNoteToVersion2],
};

export function getFormatVersion<Entry>(format: RecordFormat<Entry>): number {
  return format.migrations.length + 1;
}

/** Migrates `record` from `version`. Returns undefined if it is invalid. */
export function parseRecord<Entry>(
  { schema, isConsistent, migrations }: RecordFormat<Entry>,
  record: unknown,
  version = migrations.length + 1,
): Entry | undefined {
  const migratedRecord = migrations
    .slice(version - 1)
    .reduce((value, migrate) => migrate(toRawRecord(value)), record);
  const entry = schema.safeParse(migratedRecord).data;
  return entry && isConsistent(entry) ? entry : undefined;
}
