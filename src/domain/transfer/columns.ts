import { cleanFieldText } from '../userData/fieldParsers';
import { isRatingOnAnyScale, parseStatusCell } from './cellParsers';
import { type Field, FIELDS, getHeaderKeys, toHeaderKey } from './columnNames';
import { ImportError } from './ImportError';
import { isBlank, type Table } from './table';

export type Column = { index: number; header: string };
export type Columns = Partial<Record<Field, Column>>;

export type ColumnCell = { rowNumber: number; value: string };

/** The column's cells that are not blank. */
export function getColumnCells(table: Table, index: number): ColumnCell[] {
  return table.rows
    .map(({ rowNumber, cells }) => ({
      rowNumber,
      value: cleanFieldText(cells[index] ?? ''),
    }))
    .filter(cell => cell.value !== '');
}

export function matchColumns(table: Table): Columns {
  const headerKeys = table.headers.map(toHeaderKey);
  const columns: Columns = {};
  const usedIndexes = new Set<number>();

  function isMatchedByHalfOfCells(
    index: number,
    isMatch: (value: string) => boolean,
  ): boolean {
    const cells = getColumnCells(table, index);
    return 2 * cells.filter(cell => isMatch(cell.value)).length >= cells.length;
  }

  /** A few headers mean their field only in some files. */
  function holdsField(index: number, field: Field): boolean {
    const headerKey = headerKeys[index];
    // "Nombre" is a name in Spanish, and a quantity in French.
    if (field === 'name' && headerKey === 'nombre') {
      return isMatchedByHalfOfCells(index, value => !/^\d\d?$/.test(value));
    }
    if (field === 'rating' && (headerKey === 'note' || headerKey === 'nota')) {
      return isMatchedByHalfOfCells(
        index,
        value => value === '0' || isRatingOnAnyScale(value),
      );
    }
    if (field === 'status') {
      return isMatchedByHalfOfCells(
        index,
        value => parseStatusCell(value) !== null,
      );
    }
    // In a list, it is when the beer was added.
    return headerKey !== 'createdat' || !columns.quantity;
  }

  for (const field of FIELDS) {
    const index = getHeaderKeys(field)
      .flatMap(key =>
        headerKeys.flatMap((other, i) => (other === key ? i : [])),
      )
      .find(index => !usedIndexes.has(index) && holdsField(index, field));
    if (index === undefined) continue;
    usedIndexes.add(index);
    columns[field] = { index, header: table.headers[index] ?? '' };
  }

  if (!columns.name) {
    const headers = table.headers.filter(header => !isBlank(header));
    throw new ImportError({ kind: 'noNameColumn', headers });
  }
  return columns;
}

/** 0 is "A" and 26 is "AA", as in a spreadsheet. */
function getColumnLetters(index: number): string {
  const prefix = index < 26 ? '' : getColumnLetters(Math.floor(index / 26) - 1);
  return prefix + String.fromCharCode(65 + (index % 26));
}

/** A column with values but no header is named by its letters. */
export function listIgnoredColumns(table: Table, columns: Columns): string[] {
  const usedIndexes = Object.values(columns).map(column => column.index);
  return table.headers.flatMap((header, index) => {
    if (usedIndexes.includes(index)) return [];
    if (!isBlank(header)) return header;
    const hasValues = table.rows.some(row => !isBlank(row.cells[index] ?? ''));
    return hasValues ? getColumnLetters(index) : [];
  });
}
