import * as fc from 'fast-check';
import Papa from 'papaparse';

import { getBeerIdentityKey } from '../../../src/domain/userData/beerIdentity';
import { createBeerNote } from '../../../src/domain/userData/beerNote';
import { createCustomSummary } from '../../../src/domain/userData/customBeer';
import { cleanFieldText } from '../../../src/domain/userData/fieldParsers';
import { createStockEntry } from '../../../src/domain/userData/stock';
import { TIMESTAMP } from '../../support/builders';

// Characters and words that mean something to CSV, to Excel or to import.
const specialText = fc.constantFrom(
  ...`",;|'=+-@\t\n é🍺`,
  ', "',
  'Total',
  'Beer',
  'sep=',
  '0',
  '4',
  '2021',
  '03/04/2028',
);

function createText(maxUnitCount) {
  const unit = fc.oneof(
    specialText,
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );
  return fc.string({ unit, maxLength: maxUnitCount });
}

function createFieldText(maxLength) {
  return createText(12)
    .map(cleanFieldText)
    .filter(text => text !== '' && Array.from(text).length <= maxLength);
}

const createOptional = arbitrary => fc.option(arbitrary, { freq: 3 });
const createDecimal = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map(value => value / 100);

const calendarDate = fc
  .date({
    min: new Date('1900-01-01'),
    max: new Date('2100-12-31'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString().slice(0, 10));

const customBeer = fc.record({
  name: fc.oneof(createFieldText(120), fc.constant('🍺'.repeat(120))),
  breweryName: createOptional(createFieldText(60)),
  style: createOptional(createFieldText(60)),
  abv: createOptional(createDecimal(0, 100)),
  ibu: createOptional(createDecimal(0, 1000)),
  srm: createOptional(fc.integer({ min: 0, max: 80 })),
  vintage: createOptional(fc.integer({ min: 1800, max: 2100 })),
});

const stockFields = fc.record({
  quantity: fc.integer({ min: 0, max: 99 }),
  location: createOptional(createFieldText(60)),
  drinkByDate: createOptional(calendarDate),
  lastConsumedDate: createOptional(calendarDate),
});

const noteFields = fc.record({
  isFavorite: fc.boolean(),
  rating: createOptional(createDecimal(0.25, 5)),
  tastedDate: createOptional(calendarDate),
  text: createText(40).map(text => text.trim()),
});

function createRecords(items) {
  const records = { entries: [], notes: [] };
  items.forEach(([fields, stock, note], index) => {
    const beer = createCustomSummary(`custom:${index}`, fields);
    if (stock) {
      const { lastConsumedDate } = stock;
      records.entries.push({
        ...createStockEntry(beer, TIMESTAMP, stock),
        lastConsumedDate,
      });
    }
    if (note || !stock)
      records.notes.push(createBeerNote(beer, TIMESTAMP, note ?? {}));
  });
  return records;
}

/** The entries and notes of distinct beers within the form's limits. */
export const userRecords = fc
  .uniqueArray(
    fc.tuple(
      customBeer,
      createOptional(stockFields),
      createOptional(noteFields),
    ),
    {
      minLength: 1,
      maxLength: 8,
      selector: ([beer]) => getBeerIdentityKey(beer),
    },
  )
  .map(createRecords);

const HEADERS = [
  'Beer',
  'Brewery',
  'ABV',
  'Year',
  'Qty',
  'Where',
  'Drink by',
  'Note',
  'Tasted on',
  'Favorite',
  'Notes',
];

const cell = fc.oneof(
  { arbitrary: fc.constant(''), weight: 3 },
  {
    arbitrary: fc.constantFrom(
      '0',
      '3',
      '70',
      '2021',
      'yes',
      'Faro',
      'FARO',
      'a '.repeat(600),
    ),
    weight: 3,
  },
  calendarDate,
  createText(4),
);

/** Well-formed CSV with repeated beers, invalid values and overlong text. */
export const untidyCsv = fc
  .array(
    fc.array(cell, { minLength: HEADERS.length, maxLength: HEADERS.length }),
    { maxLength: 10 },
  )
  .map(rows => Papa.unparse([HEADERS, ['Faro', ''], ...rows]));

const jsonRecord = fc.dictionary(
  fc.constantFrom(...HEADERS, '__proto__'),
  fc.oneof(cell, fc.jsonValue()),
);
const backupSection = fc.record({
  version: fc.integer({ min: 0, max: 3 }),
  records: fc.array(fc.jsonValue()),
});

/** Any text or JSON, weighted towards what passes the first checks. */
export const anyContent = fc.oneof(
  fc.uint8Array(),
  fc.string({ unit: 'binary' }),
  createText(60).map(text => `${HEADERS.join(';')}\n${text}`),
  untidyCsv,
  fc.json(),
  fc.array(jsonRecord).map(records => JSON.stringify(records)),
  fc
    .record({
      stock: backupSection,
      notes: backupSection,
      recoveryCopies: fc.oneof(fc.constant([]), fc.jsonValue()),
    })
    .map(fields =>
      JSON.stringify({ format: 'hopshelf-backup', version: 1, ...fields }),
    ),
);
