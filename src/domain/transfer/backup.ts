import type { CalendarDate } from '../calendarDate';
import { getCurrentTimestamp } from '../timestamp';
import type { BeerNote } from '../userData/beerNote';
import {
  getFormatVersion,
  NOTE_FORMAT,
  type RecordFormat,
  STOCK_FORMAT,
} from '../userData/recordFormats';
import type { StockEntry } from '../userData/stock';
import { createSubtask, forEachInChunks, type TaskOptions } from './task';

export const BACKUP_FORMAT = 'hopshelf-backup';
export const BACKUP_VERSION = 1;

/**
 * A stored value that the app could not read. `name` is its storage key
 * without the recovery prefix, so that a file can address no other key.
 */
export type RecoveryCopy = { name: string; value: string };

export type Backup = {
  entries: readonly StockEntry[];
  notes: readonly BeerNote[];
  recoveryCopies: readonly RecoveryCopy[];
};

export function getBackupFileName(date: CalendarDate): string {
  return `hopshelf-backup-${date}.json`;
}

/** One record a line. One `JSON.stringify` of them all would block the UI. */
async function serializeRecords<Entry>(
  records: readonly Entry[],
  format: RecordFormat<Entry>,
  task: TaskOptions,
): Promise<string> {
  const lines: string[] = [];
  await forEachInChunks(records, task, record =>
    lines.push(JSON.stringify(record)),
  );
  return `{"version":${getFormatVersion(format)},"records":[\n${lines.join(',\n')}\n]}`;
}

export async function serializeBackup(
  { entries, notes, recoveryCopies }: Backup,
  task: TaskOptions = {},
): Promise<string> {
  const members = {
    format: JSON.stringify(BACKUP_FORMAT),
    version: JSON.stringify(BACKUP_VERSION),
    createdAt: JSON.stringify(getCurrentTimestamp()),
    stock: await serializeRecords(
      entries,
      STOCK_FORMAT,
      createSubtask(task, 0, 0.1),
    ),
    notes: await serializeRecords(
      notes,
      NOTE_FORMAT,
      createSubtask(task, 0.1, 1),
    ),
    recoveryCopies: JSON.stringify(recoveryCopies),
  };
  const lines = Object.entries(members).map(
    ([key, json]) => `"${key}":${json}`,
  );
  return `{\n${lines.join(',\n')}\n}\n`;
}
