import { MAX_IMPORT_ROW_COUNT } from '../../constants/transfer';
import { ImportError } from './ImportError';

export type TableRow = { rowNumber: number; cells: string[] };

/** What CSV, TSV and JSON files have in common. It has no blank row. */
export type Table = { headers: string[]; rows: TableRow[] };

/** `foreignRows` are above the headers, or under those of another table. */
export type FileTable = Table & { foreignRows?: TableRow[] };

export function isBlank(cell: string): boolean {
  return cell.trim() === '';
}

export function checkRowCount(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    throw new ImportError({
      kind: 'tooManyRows',
      maxRowCount: MAX_IMPORT_ROW_COUNT,
    });
  }
}
