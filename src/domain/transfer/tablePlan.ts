import type { BeerSummary } from '../catalog/beer';
import { addToGroup, type Groups } from '../groups';
import { getCurrentTimestamp } from '../timestamp';
import { getBeerIdentityKey } from '../userData/beerIdentity';
import { createBeerNote, isBlankNote } from '../userData/beerNote';
import {
  createCustomBeerId,
  createCustomSummary,
} from '../userData/customBeer';
import { createStockEntry } from '../userData/stock';
import type { UserBeer } from '../userData/userBeer';
import { type BeerRow, readBeerRow } from './beerRow';
import type { DateOrder } from './dateCells';
import {
  addBeerChange,
  type RecordsToWrite,
  createImportChanges,
  type ImportPlan,
} from './importPlan';
import { isRowSkipped } from './importProblem';
import { mergeRows } from './mergeRows';
import type { TableSource } from './tableSource';
import { createSubtask, forEachInChunks, type TaskOptions } from './task';

function createSummary(row: BeerRow): BeerSummary {
  const { name, breweryName, style, abv, ibu, vintage } = row;
  const customBeer = { name, breweryName, style, abv, ibu, vintage, srm: null };
  return createCustomSummary(createCustomBeerId(), customBeer);
}

/** `knownBeers` has several items if the user saved the same beer twice. */
function createMissingRecords(
  row: BeerRow,
  knownBeers: readonly UserBeer[],
  timestamp: string,
): RecordsToWrite {
  const beer = knownBeers[0]?.beer ?? createSummary(row);
  const records: RecordsToWrite = {};

  const { quantity, location, drinkByDate, lastConsumedDate } = row;
  if (quantity !== null && !knownBeers.some(({ entry }) => entry)) {
    records.entry = {
      ...createStockEntry(beer, timestamp, { quantity, location, drinkByDate }),
      lastConsumedDate,
    };
  }

  if (!knownBeers.some(({ note }) => note)) {
    const { rating, tastedDate, isFavorite, comment } = row;
    const fields = { rating, tastedDate, isFavorite, text: comment };
    const note = createBeerNote(beer, timestamp, fields);
    const isOnlyRecord = !records.entry && knownBeers.length === 0;
    if (isOnlyRecord || !isBlankNote(note)) records.note = note;
  }
  return records;
}

export async function planTableImport(
  source: TableSource,
  userBeers: readonly UserBeer[],
  dateOrder: DateOrder | null,
  task: TaskOptions,
): Promise<ImportPlan> {
  const knownBeersByKey: Groups<string, UserBeer> = new Map();
  await forEachInChunks(userBeers, createSubtask(task, 0, 0.1), userBeer =>
    addToGroup(knownBeersByKey, getBeerIdentityKey(userBeer.beer), userBeer),
  );

  const rowProblems = [...source.skipProblems];
  const rowsByKey: Groups<string, BeerRow> = new Map();
  await forEachInChunks(
    source.table.rows,
    createSubtask(task, 0.1, 0.8),
    row => {
      const { beerRow, problems } = readBeerRow(row, source, dateOrder);
      rowProblems.push(...problems);
      if (beerRow) addToGroup(rowsByKey, getBeerIdentityKey(beerRow), beerRow);
    },
  );

  const changes = createImportChanges();
  const timestamp = getCurrentTimestamp();
  await forEachInChunks(
    [...rowsByKey],
    createSubtask(task, 0.8, 1),
    ([key, rows]) => {
      const { beerRow, problems } = mergeRows(rows, source.columns);
      rowProblems.push(...problems);
      const knownBeers = knownBeersByKey.get(key) ?? [];
      const records = createMissingRecords(beerRow, knownBeers, timestamp);
      addBeerChange(changes, knownBeers[0], records);
    },
  );

  rowProblems.sort((left, right) => left.rowNumber - right.rowNumber);
  return {
    ...changes,
    format: source.format,
    rowCount: source.table.rows.length + source.skipProblems.length,
    skippedCount: rowProblems.filter(isRowSkipped).length,
    problems: [...source.columnProblems, ...rowProblems],
    ignoredColumns: source.ignoredColumns,
    lacksQuantityColumn:
      !source.columns.quantity && changes.stockChanges.length > 0,
    recoveryCopies: [],
    restoredBackup: null,
  };
}
