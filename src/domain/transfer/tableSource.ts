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
import type { ImportProblem } from './importProblem';
import type { Table } from './table';
import { CHUNK_ROW_COUNT, finishChunk, type TaskOptions } from './task';

/** A table, with everything that depends on a whole column decided. */
export type TableSource = DateOrders & {
  format: TableFormat;
  table: Table;
  columns: Columns;
  ignoredColumns: string[];
  columnProblems: ImportProblem[];
  hasOtherRatingScale: boolean;
  hasAbvFractions: boolean;
};

function findRatingScaleProblem(
  table: Table,
  { rating }: Columns,
): ImportProblem | undefined {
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
): ImportProblem | undefined {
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
  table: Table,
  task: TaskOptions,
): Promise<TableSource> {
  const format = detectTableFormat(table.headers);
  const columns = matchColumns(table);
  if (table.rows.length === 0) throw new ImportError({ kind: 'emptyFile' });
  const ignoredColumns = listIgnoredColumns(table, columns);

  const ratingProblem = findRatingScaleProblem(table, columns);
  if (table.rows.length > CHUNK_ROW_COUNT) await finishChunk(task, 0.5);

  const abvProblem =
    format === 'spreadsheet'
      ? findAbvFractionsProblem(table, columns)
      : undefined;
  return {
    format,
    table,
    columns,
    ignoredColumns,
    columnProblems: [ratingProblem, abvProblem].filter(problem => !!problem),
    hasOtherRatingScale: ratingProblem !== undefined,
    hasAbvFractions: abvProblem !== undefined,
    ...findDateOrders(table, columns),
  };
}
