import Papa from 'papaparse';

import type { CalendarDate } from '../calendarDate';
import type { UserBeer } from '../userData/userBeer';
import { type Field, FIELDS } from './columnNames';
import { FORMULA_PATTERN } from './formulaEscape';
import {
  getSpreadsheetLocale,
  type SpreadsheetLocale,
} from './spreadsheetLocales';
import { forEachInChunks, type TaskOptions } from './task';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';

type Cells = Record<Field, string | null | undefined>;

export function getSpreadsheetFileName(date: CalendarDate): string {
  return `hopshelf-${date}.csv`;
}

function createCells(
  { beer, entry, note }: UserBeer,
  { decimalMark, statuses, favoriteMark }: SpreadsheetLocale,
): Cells {
  const formatNumber = (value: number | null | undefined): string | undefined =>
    value?.toString().replace('.', decimalMark);
  return {
    name: beer.name,
    breweryName: beer.breweryName,
    style: beer.style,
    abv: beer.abv === null ? null : `${formatNumber(beer.abv)}%`,
    // The IBU parser refuses three decimals, which may be thousands.
    ibu: formatNumber(
      beer.ibu === null ? null : Math.round(beer.ibu * 100) / 100,
    ),
    vintage: formatNumber(beer.vintage),
    quantity: formatNumber(entry?.quantity),
    status: statuses[entry?.status ?? 'not_in_stock'],
    location: entry?.location,
    drinkByDate: entry?.drinkByDate,
    lastConsumedDate: entry?.lastConsumedDate,
    rating: formatNumber(note?.rating),
    tastedDate: note?.tastedDate,
    isFavorite: note?.isFavorite ? favoriteMark : null,
    comment: note?.text,
  };
}

/** One CSV row per beer, for the language of `locale`, such as "fr-CA". */
export async function serializeSpreadsheet(
  userBeers: readonly UserBeer[],
  locale: string,
  task: TaskOptions = {},
): Promise<string> {
  const spreadsheetLocale = getSpreadsheetLocale(locale);
  const serializeLine = (cells: Cells): string =>
    Papa.unparse([FIELDS.map(field => cells[field])], {
      delimiter: spreadsheetLocale.delimiter,
      escapeFormulae: FORMULA_PATTERN,
    }) + LINE_END;

  const lines = [serializeLine(spreadsheetLocale.headers)];
  await forEachInChunks(userBeers, task, userBeer =>
    lines.push(serializeLine(createCells(userBeer, spreadsheetLocale))),
  );
  return BYTE_ORDER_MARK + lines.join('');
}
