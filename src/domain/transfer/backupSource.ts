import { z } from 'zod/v3';

import { imageUrlSchema, timestampSchema, withNullFallback } from '../schemas';
import type { BeerNote } from '../userData/beerNote';
import {
  getFormatVersion,
  NOTE_FORMAT,
  parseRecord,
  type RecordFormat,
  STOCK_FORMAT,
} from '../userData/recordFormats';
import type { StockEntry } from '../userData/stock';
import { type Backup, BACKUP_VERSION } from './backup';
import { ImportError } from './ImportError';
import type { RowProblem } from './importProblem';
import { checkRowCount } from './table';
import { createSubtask, forEachInChunks, type TaskOptions } from './task';

const versionSchema = z.object({ version: z.number().int().min(1) });

// `z.array` would visit every record in one uninterrupted task.
const sectionSchema = versionSchema.extend({
  records: z.custom<unknown[]>(Array.isArray),
});

const backupFileSchema = versionSchema.extend({
  createdAt: withNullFallback(timestampSchema),
  stock: sectionSchema,
  notes: sectionSchema,
  recoveryCopies: z.array(z.object({ name: z.string(), value: z.string() })),
});

type BackupFile = z.infer<typeof backupFileSchema>;

/** The valid records of a backup, and a problem for each of the others. */
export type BackupSource = Backup & {
  format: 'backup';
  createdAt: string | null;
  dateQuestion: null;
  problems: RowProblem[];
};

function parseBackupFile(json: unknown): BackupFile {
  // A newer version may have another shape, so it is checked first.
  const version = versionSchema.safeParse(json).data?.version ?? 0;
  if (version > BACKUP_VERSION) throw new ImportError({ kind: 'newerBackup' });
  const file = backupFileSchema.safeParse(json).data;
  if (!file) throw new ImportError({ kind: 'damagedBackup' });
  if (
    file.stock.version > getFormatVersion(STOCK_FORMAT) ||
    file.notes.version > getFormatVersion(NOTE_FORMAT)
  ) {
    throw new ImportError({ kind: 'newerBackup' });
  }
  return file;
}

function checkImageUrl<Item extends { imageUrl: string | null }>(
  item: Item,
): Item {
  return item.imageUrl === null ||
    imageUrlSchema.safeParse(item.imageUrl).success
    ? item
    : { ...item, imageUrl: null };
}

export async function createBackupSource(
  json: unknown,
  task: TaskOptions,
): Promise<BackupSource> {
  const { createdAt, stock, notes, recoveryCopies } = parseBackupFile(json);
  const recordCount = stock.records.length + notes.records.length;
  checkRowCount(recordCount);
  const problems: RowProblem[] = [];
  let rowNumber = 0;

  async function parseSection<Entry>(
    { version, records }: BackupFile['stock'],
    format: RecordFormat<Entry>,
    sectionTask: TaskOptions,
  ): Promise<Entry[]> {
    const validRecords: Entry[] = [];
    await forEachInChunks(records, sectionTask, record => {
      rowNumber += 1;
      const validRecord = parseRecord(format, record, version);
      if (validRecord) validRecords.push(validRecord);
      else problems.push({ kind: 'invalidRecord', rowNumber });
    });
    return validRecords;
  }

  const validEntries = await parseSection<StockEntry>(
    stock,
    STOCK_FORMAT,
    createSubtask(task, 0, 0.1),
  );
  const validNotes = await parseSection<BeerNote>(
    notes,
    NOTE_FORMAT,
    createSubtask(task, 0.1, 1),
  );
  if (problems.length === recordCount && recoveryCopies.length === 0) {
    throw new ImportError({
      kind: recordCount > 0 ? 'damagedBackup' : 'emptyFile',
    });
  }
  return {
    format: 'backup',
    createdAt,
    dateQuestion: null,
    entries: validEntries.map(checkImageUrl),
    notes: validNotes.map(note => ({
      ...note,
      beer: checkImageUrl(note.beer),
    })),
    recoveryCopies,
    problems,
  };
}
