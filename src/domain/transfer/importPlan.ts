import type { Settings } from '../settings';
import type { BeerNote } from '../userData/beerNote';
import type { StockEntry } from '../userData/stock';
import { createUserBeer, type UserBeer } from '../userData/userBeer';
import type { RecoveryCopy } from './backup';
import type { TableFormat } from './columnNames';
import type { ImportProblem } from './importProblem';

type ImportFormat = TableFormat | 'backup';

/** Import writes `entry`. Undo writes `previousEntry`, or deletes the record. */
export type RecordChange<Entry> = {
  beerId: string;
  previousEntry: Entry | undefined;
  entry: Entry;
};

/** What an import does to the beers of the file. */
export type ImportChanges = {
  /** Beers that have neither a stock entry nor a note yet. */
  newCount: number;
  /** Known beers that gain a record, or get a later one from a backup. */
  updatedCount: number;
  /** Beers that are already here. */
  unchangedCount: number;
  /** The new and updated beers as they will be, in the file's order. */
  beers: UserBeer[];
  stockChanges: RecordChange<StockEntry>[];
  noteChanges: RecordChange<BeerNote>[];
};

export type ImportPlan = ImportChanges & {
  format: ImportFormat;
  /** A table's rows without its header and blank rows, or a backup's beers. */
  rowCount: number;
  /** The rows, or a backup's records, that are not imported. */
  skippedCount: number;
  /** Problems of whole columns first, then the others by row. */
  problems: ImportProblem[];
  ignoredColumns: string[];
  /** True if stock entries are made from a table with no quantity column. */
  lacksQuantityColumn: boolean;
  /** From a backup, to be stored as they are. */
  recoveryCopies: RecoveryCopy[];
  /** Set if the file is a backup and will hold all of the user's data. */
  restoredBackup: Settings['lastBackup'];
};

/** The records to write for one beer. An undefined one stays as it is. */
export type RecordsToWrite = { entry?: StockEntry; note?: BeerNote };

export function createImportChanges(): ImportChanges {
  return {
    newCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    beers: [],
    stockChanges: [],
    noteChanges: [],
  };
}

export function addBeerChange(
  changes: ImportChanges,
  knownBeer: UserBeer | undefined,
  { entry, note }: RecordsToWrite,
): void {
  if (!entry && !note) {
    changes.unchangedCount += 1;
    return;
  }
  changes[knownBeer ? 'updatedCount' : 'newCount'] += 1;
  if (entry) {
    const previousEntry = knownBeer?.entry;
    changes.stockChanges.push({ beerId: entry.beerId, previousEntry, entry });
  }
  if (note) {
    const previousEntry = knownBeer?.note;
    changes.noteChanges.push({
      beerId: note.beerId,
      previousEntry,
      entry: note,
    });
  }
  const userBeer = createUserBeer(
    {
      entry: entry ?? knownBeer?.entry,
      note: note ?? knownBeer?.note,
      cachedBeer: undefined,
    },
    knownBeer?.isDelisted ?? false,
  );
  if (userBeer) changes.beers.push(userBeer);
}
