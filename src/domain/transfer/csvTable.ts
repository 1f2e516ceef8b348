import escapeStringRegexp from 'escape-string-regexp';
import Papa, { type ParseResult } from 'papaparse';

import { countKnownHeaders, hasNameHeader, toHeaderKey } from './columnNames';
import { ImportError } from './ImportError';
import { splitTables } from './splitTables';
import { checkRowCount, type FileTable, isBlank, type TableRow } from './table';
import { CHUNK_ROW_COUNT, finishChunk, type TaskOptions } from './task';

// The tab comes first, so that a file of one column keeps its commas.
const DELIMITERS = ['\t', ',', ';', '|'];
const HEADER_SEARCH_LENGTH = 10_000;
const HEADER_SEARCH_ROW_COUNT = 30;

// Excel reads this first line as a setting, and does not show it as a row.
const SEPARATOR_LINE_PATTERN = /^"?sep=.{1,2}\n/i;

type Header = TableRow & { delimiter: string };

function parseRows(
  text: string,
  delimiter: string,
  maxRowCount: number,
): ParseResult<string[]> {
  // The fast mode splits the whole text, whatever `preview` is.
  return Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
    fastMode: false,
  });
}

/** Known headers count most, then a name column, then the number of cells. */
function scoreHeaderRow(cells: readonly string[]): number {
  // A cell that still holds a delimiter was split with the wrong one.
  const keys = cells
    .filter(cell => !isBlank(cell))
    .map(cell =>
      DELIMITERS.some(mark => cell.includes(mark)) ? '' : toHeaderKey(cell),
    );
  const knownCount = countKnownHeaders(keys);
  const hasName = hasNameHeader(keys);
  return knownCount + (hasName ? 0.5 : 0) + Math.min(keys.length, 100) / 1000;
}

/** Papa's own guess of the delimiter fails below a title line. */
function findHeader(text: string): Header | undefined {
  const textStart = text.slice(0, HEADER_SEARCH_LENGTH);
  let bestHeader: Header | undefined;
  let bestScore = 0;
  for (const delimiter of DELIMITERS) {
    const { data } = parseRows(textStart, delimiter, HEADER_SEARCH_ROW_COUNT);
    data.forEach((cells, index) => {
      const score = scoreHeaderRow(cells);
      if (score <= bestScore) return;
      bestScore = score;
      bestHeader = { delimiter, rowNumber: index + 1, cells };
    });
  }
  return bestHeader;
}

/** Papa takes a quote after a space as text, and then splits the cell. */
function removeSpacesAroundQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "') && !text.endsWith(' ')) return text;
  const boundary = escapeStringRegexp(delimiter);
  const quotedCell = '"[^"]*(?:""[^"]*)*"';
  return text.replace(
    new RegExp(`(^|${boundary}) *(${quotedCell}) *(?=${boundary}|$)`, 'gm'),
    '$1$2',
  );
}

/** Excel saves each formatted row, so a million blank ones can end a file. */
function removeTrailingBlankRows(text: string, delimiter: string): string {
  let index = text.length - 1;
  while (text[index] === delimiter || text[index] === '\n') index -= 1;
  const lineEndIndex = text.indexOf('\n', index);
  return lineEndIndex < 0 ? text : text.slice(0, lineEndIndex);
}

/** Returns the rows that are not blank. */
async function readRows(
  text: string,
  header: Header,
  task: TaskOptions,
): Promise<TableRow[]> {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  let offset = 0;
  while (offset < text.length) {
    const { data, errors, meta } = parseRows(
      text.slice(offset),
      header.delimiter,
      CHUNK_ROW_COUNT,
    );
    if (errors[0]) {
      throw new ImportError({
        kind: 'unbalancedQuote',
        rowNumber: rowNumber + (errors[0].row ?? 0) + 1,
      });
    }
    for (const cells of data) {
      rowNumber += 1;
      if (!cells.every(isBlank)) rows.push({ rowNumber, cells });
    }
    checkRowCount(rows.length - header.rowNumber);
    offset += meta.cursor;
    await finishChunk(task, offset / text.length);
  }
  return rows;
}

export async function readCsvTable(
  fileText: string,
  task: TaskOptions,
): Promise<FileTable> {
  // Papa takes one kind of line end. Joined files have a BOM in the middle.
  const text = fileText
    .replace(/\r\n?/g, '\n')
    .replaceAll('\ufeff', '')
    .replace(SEPARATOR_LINE_PATTERN, '');
  const header = findHeader(text);
  if (!header) throw new ImportError({ kind: 'emptyFile' });

  const { delimiter } = header;
  const rows = await readRows(
    removeSpacesAroundQuotes(
      removeTrailingBlankRows(text, delimiter),
      delimiter,
    ),
    header,
    task,
  );
  const table = splitTables(rows, header);
  checkRowCount(table.rows.length);
  return table;
}
