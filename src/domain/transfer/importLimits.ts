import {
  MAX_NOTE_COUNT,
  MAX_STOCK_ENTRY_COUNT,
} from '../../constants/userData';
import type { StockEntry } from '../userData/stock';
import { isTooLargeToStore } from '../userData/storedSize';
import { type UserBeer } from '../userData/userBeer';
import { ImportError } from './ImportError';
import type { ImportChanges, RecordChange } from './importPlan';

function checkRecordCount(
  kind: 'stockLimit' | 'noteLimit',
  currentCount: number,
  changes: readonly RecordChange<unknown>[],
  maxCount: number,
): void {
  const addedCount = changes.filter(change => !change.previousEntry).length;
  const count = currentCount + addedCount;
  if (addedCount > 0 && count > maxCount) {
    throw new ImportError({ kind, count, maxCount });
  }
}

/** Throws an `ImportError` if the stores would refuse `changes`. */
export function checkImportLimits(
  { stockChanges, noteChanges }: ImportChanges,
  userBeers: readonly UserBeer[],
): void {
  const entriesById = new Map<string, StockEntry>();
  for (const { entry } of userBeers) {
    if (entry) entriesById.set(entry.beerId, entry);
  }
  const noteCount = userBeers.filter(({ note }) => note).length;
  checkRecordCount(
    'stockLimit',
    entriesById.size,
    stockChanges,
    MAX_STOCK_ENTRY_COUNT,
  );
  checkRecordCount('noteLimit', noteCount, noteChanges, MAX_NOTE_COUNT);

  if (stockChanges.length === 0) return;
  for (const { beerId, entry } of stockChanges) entriesById.set(beerId, entry);
  const stockJson = JSON.stringify([...entriesById.values()]);
  if (isTooLargeToStore(stockJson)) {
    throw new ImportError({ kind: 'stockSizeLimit' });
  }
}
