import {
  cleanFieldText,
  truncateCodePoints,
  MAX_FIELD_LENGTHS,
  type LimitedTextField,
} from '../userData/fieldParsers';
import type { Field } from './columnNames';
import type { Columns } from './columns';
import { unescapeFormula } from './formulaEscape';
import type { CellReference, RowProblem } from './importProblem';
import type { TableRow } from './table';

/** Reads one row's cells by field, and collects the problems that it meets. */
export class RowReader {
  readonly problems: RowProblem[] = [];

  constructor(
    private readonly row: TableRow,
    private readonly columns: Columns,
  ) {}

  /** The cell with its spaces and line breaks, or '' with no such column. */
  getRawText(field: Field): string {
    const column = this.columns[field];
    const cell = column && this.row.cells[column.index];
    return cell ? unescapeFormula(cell) : '';
  }

  getText(field: Field): string {
    const text = this.getRawText(field);
    return text && cleanFieldText(text);
  }

  getReference(field: Field): CellReference {
    return {
      rowNumber: this.row.rowNumber,
      column: this.columns[field]?.header ?? '',
      field,
      value: this.getText(field),
    };
  }

  createMisalignedProblem(): RowProblem {
    const { rowNumber, cells } = this.row;
    const value = this.getText('name') || cleanFieldText(cells.join(' '));
    return { kind: 'misalignedRow', rowNumber, value };
  }

  /** Text over the field's limit is cut. */
  readText(field: LimitedTextField): string | null {
    const text = this.getText(field);
    const maxLength = MAX_FIELD_LENGTHS[field];
    const truncatedText = truncateCodePoints(text, maxLength);
    if (truncatedText !== text) {
      this.problems.push({
        kind: 'textCut',
        maxLength,
        ...this.getReference(field),
      });
    }
    return truncatedText || null;
  }

  /** Text that matches `blankPattern` stands for a blank cell. */
  readValue<Value>(
    field: Field,
    parseText: (text: string) => Value | null,
    blankPattern?: RegExp,
  ): Value | null {
    const text = this.getText(field);
    if (text === '' || blankPattern?.test(text)) return null;
    const value = parseText(text);
    if (value === null) {
      this.problems.push({ kind: 'invalidValue', ...this.getReference(field) });
    }
    return value;
  }
}
