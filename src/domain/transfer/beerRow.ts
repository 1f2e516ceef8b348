import type { CalendarDate } from '../calendarDate';
import { parseAbv, parseIbu, parseRating } from '../userData/fieldParsers';
import {
  isRatingOnAnyScale,
  parseAbvFraction,
  parseBooleanCell,
  parseQuantityCell,
  parseStatusCell,
  parseVintageCell,
} from './cellParsers';
import { type DateOrder, parseDateCell } from './dateCells';
import type { DateField } from './dateOrder';
import type { RowProblem } from './importProblem';
import { RowReader } from './RowReader';
import type { TableRow } from './table';
import type { TableSource } from './tableSource';

const ZERO_PATTERN = /^0([.,]0+)?$/;
const ZERO_DATE_PATTERN = /^0000-00-00/;
const STOCK_FIELDS = ['location', 'drinkByDate', 'lastConsumedDate'] as const;

/** The values of one row, or of all of a beer's rows after merging. */
export type BeerRow = {
  rowNumber: number;
  name: string;
  breweryName: string | null;
  style: string | null;
  abv: number | null;
  ibu: number | null;
  vintage: number | null;
  /** Null when the row makes no stock entry. */
  quantity: number | null;
  location: string | null;
  drinkByDate: CalendarDate | null;
  lastConsumedDate: CalendarDate | null;
  rating: number | null;
  tastedDate: CalendarDate | null;
  /** Orders the check-ins of one day: "HH:MM:SS", or '' when unknown. */
  tastedTime: string;
  isFavorite: boolean;
  comment: string;
};

/** `beerRow` is null for a skipped row, whose one problem gives the reason. */
type RowResult = { beerRow: BeerRow | null; problems: RowProblem[] };

function selectAbvParser({
  format,
  hasAbvFractions,
}: TableSource): (text: string) => number | null {
  if (format !== 'spreadsheet') return parseAbv;
  if (hasAbvFractions) return text => parseAbvFraction(text) ?? parseAbv(text);
  // Among percentages, 0.065 may be 6.5% or an alcohol-free beer.
  return text => (parseAbvFraction(text) === null ? parseAbv(text) : null);
}

function readValues(
  reader: RowReader,
  source: TableSource,
  dateOrder: DateOrder | null,
): Omit<BeerRow, 'rowNumber'> {
  const readDate = (field: DateField): CalendarDate | null =>
    reader.readValue(
      field,
      text => parseDateCell(text, source.inferredOrders[field] ?? dateOrder),
      ZERO_DATE_PATTERN,
    );
  // Untappd writes an unknown IBU as 0.
  const blankIbuPattern =
    source.format === 'spreadsheet' ? undefined : ZERO_PATTERN;
  return {
    name: reader.readText('name') ?? '',
    breweryName: reader.readText('breweryName'),
    style: reader.readText('style'),
    abv: reader.readValue('abv', selectAbvParser(source)),
    ibu: reader.readValue('ibu', parseIbu, blankIbuPattern),
    vintage: reader.readValue('vintage', parseVintageCell),
    quantity: reader.readValue('quantity', parseQuantityCell),
    location: reader.getText('location') || null,
    drinkByDate: readDate('drinkByDate'),
    lastConsumedDate: readDate('lastConsumedDate'),
    rating: source.hasOtherRatingScale
      ? null
      : reader.readValue('rating', parseRating, ZERO_PATTERN),
    tastedDate: readDate('tastedDate'),
    tastedTime:
      /\d\d:\d\d:\d\d/.exec(reader.getRawText('tastedDate'))?.[0] ?? '',
    isFavorite: reader.readValue('isFavorite', parseBooleanCell) ?? false,
    comment: reader.getRawText('comment').trim(),
  };
}

function getDefaultQuantity(reader: RowReader, row: BeerRow): number | null {
  const status = reader.readValue('status', parseStatusCell);
  if (status) return { on_tap: 1, empty: 0, not_in_stock: null }[status];
  const isRated = isRatingOnAnyScale(reader.getText('rating'));
  return isRated || row.tastedDate || row.isFavorite ? null : 1;
}

function skipRow(problem: RowProblem): RowResult {
  return { beerRow: null, problems: [problem] };
}

export function readBeerRow(
  tableRow: TableRow,
  source: TableSource,
  dateOrder: DateOrder | null,
): RowResult {
  const { rowNumber, cells } = tableRow;
  const reader = new RowReader(tableRow, source.columns);
  const row = { rowNumber, ...readValues(reader, source, dateOrder) };

  // Extra cells that are blank are harmless, unless the values show a shift.
  if (
    cells.length > source.table.headers.length &&
    reader.problems.some(problem => problem.kind === 'invalidValue')
  ) {
    return skipRow(reader.createMisalignedProblem());
  }
  if (row.quantity === null && reader.getText('quantity') !== '') {
    return skipRow({
      kind: 'invalidQuantity',
      ...reader.getReference('quantity'),
    });
  }

  if (source.format !== 'untappdCheckins') {
    row.quantity ??= getDefaultQuantity(reader, row);
  }
  if (row.quantity === null) {
    for (const field of STOCK_FIELDS.filter(field => row[field] !== null)) {
      reader.problems.push({
        kind: 'valueWithoutStock',
        ...reader.getReference(field),
      });
      row[field] = null;
    }
  }
  return { beerRow: row, problems: reader.problems };
}
