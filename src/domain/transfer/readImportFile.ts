import { MAX_IMPORT_MEGABYTES } from '../../constants/transfer';
import { BACKUP_FORMAT } from './backup';
import { type BackupSource, createBackupSource } from './backupSource';
import { readCsvTable } from './csvTable';
import { decodeText } from './decodeText';
import { ImportError } from './ImportError';
import { readJsonTable } from './jsonTable';
import { createTableSource, type TableSource } from './tableSource';
import { createSubtask, type TaskOptions } from './task';

const BYTES_PER_MEGABYTE = 1_000_000;

// A title such as "[Cellar]" above a CSV header does not match.
const JSON_START_PATTERN = /^\s*(\{\s*("|\}|$)|\[\s*([[{\]]|$))/;

type ImportFile = { byteCount: number; readBytes: () => Promise<Uint8Array> };

/** A file's content, which does not depend on the user's data. */
export type ImportSource = TableSource | BackupSource;

function checkByteCount(byteCount: number): void {
  if (byteCount > MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new ImportError({
      kind: 'fileTooLarge',
      maxMegabytes: MAX_IMPORT_MEGABYTES,
    });
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    const isBackup = text.includes(`"${BACKUP_FORMAT}"`);
    throw new ImportError({
      kind: isBackup ? 'damagedBackup' : 'unreadableJson',
    });
  }
}

function isBackupJson(json: unknown): boolean {
  return (
    typeof json === 'object' &&
    json !== null &&
    'format' in json &&
    json.format === BACKUP_FORMAT
  );
}

async function readText(
  text: string,
  task: TaskOptions,
): Promise<ImportSource> {
  const tableTask = createSubtask(task, 0, 0.6);
  const columnTask = createSubtask(task, 0.6, 1);
  if (!JSON_START_PATTERN.test(text)) {
    return createTableSource(await readCsvTable(text, tableTask), columnTask);
  }
  const json = parseJson(text);
  if (isBackupJson(json)) return createBackupSource(json, task);
  if (!Array.isArray(json)) throw new ImportError({ kind: 'unreadableJson' });
  return createTableSource(await readJsonTable(json, tableTask), columnTask);
}

/**
 * Recognizes a file by its content. Rejects with an `ImportError` for a file
 * that is refused, and passes on a rejection of `readBytes`.
 */
export async function readImportFile(
  file: ImportFile,
  task: TaskOptions = {},
): Promise<ImportSource> {
  checkByteCount(file.byteCount);
  const bytes = await file.readBytes();
  // An Android document provider may not report the size.
  checkByteCount(bytes.length);
  const text = await decodeText(bytes, createSubtask(task, 0, 0.3));
  return readText(text, createSubtask(task, 0.3, 1));
}
