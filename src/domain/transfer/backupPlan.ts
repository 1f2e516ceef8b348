import { getBeerIdentityKey } from '../userData/beerIdentity';
import type { UserBeer } from '../userData/userBeer';
import type { BackupSource } from './backupSource';
import {
  addBeerChange,
  createImportChanges,
  type ImportPlan,
} from './importPlan';
import type { BackupConflict } from './importProblem';
import { createSubtask, forEachInChunks, type TaskOptions } from './task';

type DatedRecord = { beerId: string; updatedAt: string };

function isLater(record: DatedRecord, other: DatedRecord | undefined): boolean {
  return !other || Date.parse(record.updatedAt) > Date.parse(other.updatedAt);
}

/** Of two records of one beer, it keeps the later one. */
function indexByBeerId<Entry extends DatedRecord>(
  records: readonly Entry[],
): Map<string, Entry> {
  const recordsById = new Map<string, Entry>();
  for (const record of records) {
    if (isLater(record, recordsById.get(record.beerId))) {
      recordsById.set(record.beerId, record);
    }
  }
  return recordsById;
}

/** True if both records exist, and the app's is the later one. */
function isSuperseded(
  fileRecord: DatedRecord | undefined,
  knownRecord: DatedRecord | undefined,
): boolean {
  return !!fileRecord && !!knownRecord && isLater(knownRecord, fileRecord);
}

/** Lists each of `newBeers` that has the identity of one of `knownBeers`. */
async function findDuplicates(
  newBeers: readonly UserBeer[],
  knownBeers: readonly UserBeer[],
  task: TaskOptions,
): Promise<BackupConflict[]> {
  if (newBeers.length === 0 || knownBeers.length === 0) return [];
  const keys = new Set<string>();
  await forEachInChunks(knownBeers, createSubtask(task, 0, 0.5), ({ beer }) =>
    keys.add(getBeerIdentityKey(beer)),
  );
  const conflicts: BackupConflict[] = [];
  await forEachInChunks(newBeers, createSubtask(task, 0.5, 1), ({ beer }) => {
    if (keys.has(getBeerIdentityKey(beer))) {
      conflicts.push({ kind: 'duplicateBeer', value: beer.name });
    }
  });
  return conflicts;
}

export async function planBackupImport(
  source: BackupSource,
  userBeers: readonly UserBeer[],
  task: TaskOptions,
): Promise<ImportPlan> {
  const knownBeersById = new Map(userBeers.map(item => [item.beer.id, item]));
  const entriesById = indexByBeerId(source.entries);
  const notesById = indexByBeerId(source.notes);
  const beerIds = [...new Set([...entriesById.keys(), ...notesById.keys()])];
  const { createdAt } = source;

  const changes = createImportChanges();
  const conflicts: BackupConflict[] = [];
  await forEachInChunks(beerIds, createSubtask(task, 0, 0.8), beerId => {
    const knownBeer = knownBeersById.get(beerId);
    const entry = entriesById.get(beerId);
    const note = notesById.get(beerId);
    addBeerChange(changes, knownBeer, {
      entry: entry && isLater(entry, knownBeer?.entry) ? entry : undefined,
      note: note && isLater(note, knownBeer?.note) ? note : undefined,
    });
    if (
      knownBeer &&
      (isSuperseded(entry, knownBeer.entry) ||
        isSuperseded(note, knownBeer.note))
    ) {
      conflicts.push({ kind: 'laterRecord', value: knownBeer.beer.name });
    }
  });
  const duplicates = await findDuplicates(
    changes.beers.filter(({ beer }) => !knownBeersById.has(beer.id)),
    userBeers.filter(
      ({ beer }) => !entriesById.has(beer.id) && !notesById.has(beer.id),
    ),
    createSubtask(task, 0.8, 1),
  );

  return {
    ...changes,
    format: 'backup',
    rowCount: beerIds.length,
    skippedCount: source.problems.length,
    problems: [...source.problems, ...duplicates, ...conflicts],
    ignoredColumns: [],
    lacksQuantityColumn: false,
    recoveryCopies: [...source.recoveryCopies],
    restoredBackup:
      createdAt !== null && userBeers.length === 0
        ? { createdAt, recordCount: entriesById.size + notesById.size }
        : null,
  };
}
