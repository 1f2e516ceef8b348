import { ImportError } from './ImportError';
import { checkRowCount, isBlank, type Table, type TableRow } from './table';
import { forEachInChunks, type TaskOptions } from './task';

// Bounds the table's size when every record has keys of its own.
const MAX_COLUMN_COUNT = 200;

function toCell(value: unknown): string {
  return typeof value === 'object' ? '' : String(value);
}

/** Each key is a column. A record may lack some of the keys. */
export async function readJsonTable(
  records: readonly unknown[],
  task: TaskOptions,
): Promise<Table> {
  checkRowCount(records.length);
  const columnIndexes = new Map<string, number>();
  const rows: TableRow[] = [];

  await forEachInChunks(records, task, (record, recordIndex) => {
    if (typeof record !== 'object' || !record || Array.isArray(record)) {
      throw new ImportError({ kind: 'unreadableJson' });
    }
    const cells = new Array<string>(columnIndexes.size).fill('');
    for (const [key, value] of Object.entries(record)) {
      const index = columnIndexes.get(key) ?? columnIndexes.size;
      if (index >= MAX_COLUMN_COUNT) {
        throw new ImportError({ kind: 'unreadableJson' });
      }
      columnIndexes.set(key, index);
      cells[index] = toCell(value);
    }
    if (!cells.every(isBlank)) rows.push({ rowNumber: recordIndex + 1, cells });
  });

  if (rows.length === 0) throw new ImportError({ kind: 'emptyFile' });
  const headers = [...columnIndexes.keys()];
  for (const { cells } of rows) {
    while (cells.length < headers.length) cells.push('');
  }
  return { headers, rows };
}
