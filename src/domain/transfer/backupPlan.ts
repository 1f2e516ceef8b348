import type { UserBeer } from '../userData/userBeer';
import type { BackupSource } from './backupSource';
import {
  addBeerChange,
  createImportChanges,
  type ImportPlan,
} from './importPlan';
import { forEachInChunks, type TaskOptions } from './task';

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
  await forEachInChunks(beerIds, task, beerId => {
    const knownBeer = knownBeersById.get(beerId);
    const entry = entriesById.get(beerId);
    const note = notesById.get(beerId);
    addBeerChange(changes, knownBeer, {
      entry: entry && isLater(entry, knownBeer?.entry) ? entry : undefined,
      note: note && isLater(note, knownBeer?.note) ? note : undefined,
    });
  });

  return {
    ...changes,
    format: 'backup',
    rowCount: beerIds.length,
    skippedCount: source.problems.length,
    problems: source.problems,
    ignoredColumns: [],
    recoveryCopies: [...source.recoveryCopies],
    restoredBackup:
      createdAt !== null && userBeers.length === 0
        ? { createdAt, recordCount: entriesById.size + notesById.size }
        : null,
  };
}
