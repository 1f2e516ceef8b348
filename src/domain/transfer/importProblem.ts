import type { Field } from './columnNames';

export type CellReference = {
  /** As a spreadsheet shows it. In JSON, the position in the array from 1. */
  rowNumber: number;
  /** The header as the file spells it. */
  column: string;
  field: Field;
  value: string;
};

/** The row or record is not imported. */
type SkippedRowProblem =
  | ({ kind: 'missingName' | 'totalRow' | 'invalidQuantity' } & CellReference)
  /** The row's cells do not line up with the headers. `value` is its name. */
  | { kind: 'misalignedRow'; rowNumber: number; value: string }
  /** The row is above the headers, or under another table's. */
  | { kind: 'foreignRow'; rowNumber: number }
  /** `rowNumber` counts a backup's stock entries, then its notes. */
  | { kind: 'invalidRecord'; rowNumber: number };

/** The row is imported, without this value or with part of it. */
type ValueProblem =
  | ({ kind: 'invalidValue' } & CellReference)
  /** A location or a stock date on a row that makes no stock entry. */
  | ({ kind: 'valueWithoutStock' } & CellReference)
  | ({ kind: 'textCut'; maxLength: number } & CellReference)
  /** `value` is the beer's total over all of its rows. */
  | ({ kind: 'quantityCapped'; maxQuantity: number } & CellReference);

/** These concern a whole column. The reference is a cell that shows it. */
type ColumnProblem =
  /** A rating above 5: the column is left out. */
  | ({ kind: 'ratingScale' } & CellReference)
  /** Every ABV is a fraction: 0.065 is imported as 6.5%. */
  | ({ kind: 'abvFractions' } & CellReference);

export type RowProblem = SkippedRowProblem | ValueProblem | ColumnProblem;

/** A beer that is both in a backup and in the app. `value` is its name. */
export type BackupConflict =
  /** The app's record is later than the file's, and stays. */
  | { kind: 'laterRecord'; value: string }
  /** The app has it under another id, so it will be there twice. */
  | { kind: 'duplicateBeer'; value: string };

export type ImportProblem = RowProblem | BackupConflict;

const SKIPPED_KINDS: readonly ImportProblem['kind'][] = [
  'missingName',
  'totalRow',
  'invalidQuantity',
  'misalignedRow',
  'foreignRow',
  'invalidRecord',
] satisfies SkippedRowProblem['kind'][];

export function isRowSkipped(problem: ImportProblem): boolean {
  return SKIPPED_KINDS.includes(problem.kind);
}
