import { countKnownHeaders, hasNameHeader, toHeaderKey } from './columnNames';
import { type FileTable, isBlank, type TableRow } from './table';

function cleanHeader(cell: string): string {
  return cell.trim().replace(/^"(.*)"$/, '$1');
}

function getFilledCells({ cells }: TableRow): string[] {
  return cells.filter(cell => !isBlank(cell));
}

/** True if the name and most of the other cells are known headers. */
function isHeaderRow(row: TableRow): boolean {
  // Nearly every data row has a number, and so needs no `toHeaderKey`.
  if (row.cells.some(cell => /^\d/.test(cell))) return false;
  const keys = getFilledCells(row).map(toHeaderKey);
  const knownCount = countKnownHeaders(keys);
  return knownCount >= 2 && 2 * knownCount > keys.length && hasNameHeader(keys);
}

/**
 * Separates the rows under `header`, which may be repeated, from those of the
 * file's other tables. A title, which is one cell above them all, is dropped.
 */
export function splitTables(
  fileRows: readonly TableRow[],
  header: TableRow,
): FileTable {
  const headers = header.cells.map(cleanHeader);
  const isSameHeader = ({ rowNumber, cells }: TableRow): boolean =>
    rowNumber === header.rowNumber ||
    headers.every((text, index) => text === cleanHeader(cells[index] ?? ''));

  const rows: TableRow[] = [];
  const foreignRows: TableRow[] = [];
  let currentRows: TableRow[] | undefined;
  for (const row of fileRows) {
    if (isSameHeader(row)) currentRows = rows;
    else if (isHeaderRow(row)) currentRows = foreignRows;
    else if (currentRows) currentRows.push(row);
    else if (getFilledCells(row).length > 1) foreignRows.push(row);
  }
  return { headers, rows, foreignRows };
}
