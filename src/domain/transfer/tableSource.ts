import { parseAbv } from '../userData/fieldParsers';
import { exceedsRatingScale, parseAbvFraction } from './cellParsers';
import { detectTableFormat, type TableFormat } from './columnNames';
import {
  type Columns,
  getColumnCells,
  listIgnoredColumns,
  matchColumns,
} from './columns';
import { type DateOrders, findDateOrders } from './dateOrder';
import { ImportError } from './ImportError';
import type { RowProblem } from './importProblem';
import { filterBeerRows } from './rowFilter';
import type { FileTable, Table } from './table';
import {
  CHUNK_ROW_COUNT,
  createSubtask,
  finishChunk,
  type TaskOptions,
} from './task';

/** A table, with everything that depends on a whole column decided. */
export type TableSource = DateOrders & {
  format: TableFormat;
  /** The rows that may hold a beer. Each other row is in `skipProblems`. */
  table: Table;
  skipProblems: RowProblem[];
  columns: Columns;
  ignoredColumns: string[];
  columnProblems: RowProblem[];
  hasOtherRatingScale: boolean;
  hasAbvFractions: boolean;
};

function findRatingScaleProblem(
  table: Table,
  { rating }: Columns,
): RowProblem | undefined {
  if (!rating) return undefined;
  const cell = getColumnCells(table, rating.index).find(({ value }) =>
    exceedsRatingScale(value),
  );
  return (
    cell && {
      kind: 'ratingScale',
      field: 'rating',
      column: rating.header,
      ...cell,
    }
  );
}

function findAbvFractionsProblem(
  table: Table,
  { abv }: Columns,
): RowProblem | undefined {
  if (!abv) return undefined;
  const cells = getColumnCells(table, abv.index).filter(({ value }) =>
    Boolean(parseAbv(value)),
  );
  const [cell] = cells;
  return cell && cells.every(({ value }) => parseAbvFraction(value) !== null)
    ? { kind: 'abvFractions', field: 'abv', column: abv.header, ...cell }
    : undefined;
}

export async function createTableSource(
  fileTable: FileTable,
  task: TaskOptions,
): Promise<TableSource> {
  const format = detectTableFormat(fileTable.headers);
  const columns = matchColumns(fileTable);
  if (fileTable.rows.length === 0 && !fileTable.foreignRows?.length)
    throw new ImportError({ kind: 'emptyFile' });
  const { table, skipProblems } = await filterBeerRows(
    fileTable,
    columns,
    createSubtask(task, 0, 0.5),
  );

  const isLong = table.rows.length > CHUNK_ROW_COUNT;
  const ratingProblem = findRatingScaleProblem(table, columns);
  if (isLong) await finishChunk(task, 0.7);
  const abvProblem =
    format === 'spreadsheet'
      ? findAbvFractionsProblem(table, columns)
      : undefined;
  if (isLong) await finishChunk(task, 0.8);
  const dateOrders = findDateOrders(table, columns);
  if (isLong) await finishChunk(task, 0.9);

  return {
    ...dateOrders,
    format,
    table,
    skipProblems,
    columns,
    ignoredColumns: listIgnoredColumns(table, columns),
    columnProblems: [ratingProblem, abvProblem].filter(problem => !!problem),
    hasOtherRatingScale: ratingProblem !== undefined,
    hasAbvFractions: abvProblem !== undefined,
  };
}
