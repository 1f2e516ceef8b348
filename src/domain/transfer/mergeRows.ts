import { MAX_NOTE_LENGTH, MAX_QUANTITY } from '../../constants/userData';
import { normalizeText } from '../text';
import { compareTimestamps } from '../timestamp';
import {
  truncateCodePoints,
  MAX_FIELD_LENGTHS,
} from '../userData/fieldParsers';
import type { BeerRow } from './beerRow';
import type { Field } from './columnNames';
import type { Columns } from './columns';
import type { CellReference, RowProblem } from './importProblem';

export type RowGroup = [BeerRow, ...BeerRow[]];

function collectValues<Key extends keyof BeerRow>(
  rows: readonly BeerRow[],
  key: Key,
): NonNullable<BeerRow[Key]>[] {
  return rows
    .map(row => row[key])
    .filter(value => value !== null && value !== undefined);
}

/** Rows with no date come first, and equal ones keep the file's order. */
function sortByTasting(rows: readonly BeerRow[]): BeerRow[] {
  const getTastingKey = (row: BeerRow): string =>
    (row.tastedDate ?? '') + row.tastedTime;
  return [...rows].sort((left, right) =>
    compareTimestamps(getTastingKey(left), getTastingKey(right)),
  );
}

function joinLocations(locations: readonly string[]): string | null {
  const locationsByKey = new Map<string, string>();
  for (const location of locations) {
    const key = normalizeText(location);
    if (!locationsByKey.has(key)) locationsByKey.set(key, location);
  }
  return [...locationsByKey.values()].join(' / ') || null;
}

function mergeValues(rows: RowGroup): BeerRow {
  const tastings = sortByTasting(rows);
  const quantities = collectValues(rows, 'quantity');
  const comments = new Set(collectValues(tastings, 'comment').filter(Boolean));
  return {
    ...rows[0],
    style: collectValues(rows, 'style')[0] ?? null,
    abv: collectValues(rows, 'abv')[0] ?? null,
    ibu: collectValues(rows, 'ibu')[0] ?? null,
    quantity:
      quantities.length > 0
        ? quantities.reduce((total, quantity) => total + quantity)
        : null,
    location: joinLocations(collectValues(rows, 'location')),
    drinkByDate: collectValues(rows, 'drinkByDate').sort()[0] ?? null,
    lastConsumedDate:
      collectValues(rows, 'lastConsumedDate').sort().pop() ?? null,
    rating: collectValues(tastings, 'rating').pop() ?? null,
    tastedDate: collectValues(tastings, 'tastedDate').pop() ?? null,
    isFavorite: rows.some(row => row.isFavorite),
    comment: [...comments].join('\n'),
  };
}

/** Merges the rows of one beer, then applies the limits to the result. */
export function mergeRows(
  rows: RowGroup,
  columns: Columns,
): { beerRow: BeerRow; problems: RowProblem[] } {
  const row = rows.length > 1 ? mergeValues(rows) : rows[0];
  const problems: RowProblem[] = [];

  function getReference(field: Field, value: string): CellReference {
    const column = columns[field]?.header ?? '';
    return { rowNumber: row.rowNumber, column, field, value };
  }

  function limitText(field: Field, text: string, maxLength: number): string {
    const truncatedText = truncateCodePoints(text, maxLength);
    if (truncatedText !== text) {
      problems.push({
        kind: 'textCut',
        maxLength,
        ...getReference(field, text),
      });
    }
    return truncatedText;
  }

  function limitQuantity(quantity: number): number {
    if (quantity <= MAX_QUANTITY) return quantity;
    problems.push({
      kind: 'quantityCapped',
      maxQuantity: MAX_QUANTITY,
      ...getReference('quantity', String(quantity)),
    });
    return MAX_QUANTITY;
  }

  const beerRow = {
    ...row,
    quantity: row.quantity && limitQuantity(row.quantity),
    location:
      row.location &&
      limitText('location', row.location, MAX_FIELD_LENGTHS.location),
    comment: limitText('comment', row.comment, MAX_NOTE_LENGTH),
  };
  return { beerRow, problems };
}
