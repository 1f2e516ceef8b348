import { isTotalLabel } from './cellParsers';
import type { Columns } from './columns';
import type { RowProblem } from './importProblem';
import { RowReader } from './RowReader';
import { type FileTable, isBlank, type Table, type TableRow } from './table';
import { forEachInChunks, type TaskOptions } from './task';

function isMisaligned({ cells }: TableRow, headerCount: number): boolean {
  // A line with no delimiter is a footer or a heading, not a row of the table.
  if (cells.length === 1) return headerCount > 2;
  // An unquoted delimiter inside a value moves every later cell to the right.
  return !cells.slice(headerCount).every(isBlank);
}

function findSkipProblem(
  row: TableRow,
  headerCount: number,
  columns: Columns,
): RowProblem | undefined {
  const reader = new RowReader(row, columns);
  if (isMisaligned(row, headerCount)) return reader.createMisalignedProblem();
  const name = reader.getText('name');
  if (name === '')
    return { kind: 'missingName', ...reader.getReference('name') };
  // Hopshelf's export has no totals, and gives every beer a status.
  const isTotal =
    !reader.getText('breweryName') &&
    !reader.getText('status') &&
    isTotalLabel(name);
  return isTotal
    ? { kind: 'totalRow', ...reader.getReference('name') }
    : undefined;
}

/** Removes the rows that hold no beer, so that a sum decides no column's scale. */
export async function filterBeerRows(
  { headers, rows, foreignRows = [] }: FileTable,
  columns: Columns,
  task: TaskOptions,
): Promise<{ table: Table; skipProblems: RowProblem[] }> {
  const beerRows: TableRow[] = [];
  const skipProblems = foreignRows.map(({ rowNumber }): RowProblem => ({
    kind: 'foreignRow',
    rowNumber,
  }));
  await forEachInChunks(rows, task, row => {
    const problem = findSkipProblem(row, headers.length, columns);
    if (problem) skipProblems.push(problem);
    else beerRows.push(row);
  });
  return { table: { headers, rows: beerRows }, skipProblems };
}
