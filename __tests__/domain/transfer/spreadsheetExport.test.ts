import { serializeSpreadsheet } from '../../../src/domain/transfer/spreadsheetExport';
import { createBeerNote } from '../../../src/domain/userData/beerNote';
import { createStockEntry } from '../../../src/domain/userData/stock';
import { buildBeer, TIMESTAMP } from '../../support/builders';
import { importValues, joinRecords } from '../../support/transfer';

function exportNote(beerFields, noteFields) {
  const note = createBeerNote(buildBeer(beerFields), TIMESTAMP, noteFields);
  return serializeSpreadsheet(joinRecords({ notes: [note] }), 'en');
}

describe('serializeSpreadsheet', () => {
  test.each([
    [
      'en-GB',
      'Beer,Brewery,',
      'Harbor Stout,,,6.5%,,,3,On tap,Cave,2027-11-30,,4.25,,Yes,',
    ],
    [
      'fr-CA',
      'Bière;Brasserie;',
      'Harbor Stout;;;6,5%;;;3;En stock;Cave;2027-11-30;;4,25;;Oui;',
    ],
    [
      'es',
      'Cerveza;Cervecería;',
      'Harbor Stout;;;6,5%;;;3;Disponible;Cave;2027-11-30;;4,25;;Sí;',
    ],
  ])(
    'writes the language of %s after a BOM',
    async (locale, headerStart, expectedRow) => {
      const beer = buildBeer({ abv: 6.5 });
      const userBeers = joinRecords({
        entries: [
          createStockEntry(beer, TIMESTAMP, {
            quantity: 3,
            location: 'Cave',
            drinkByDate: '2027-11-30',
          }),
        ],
        notes: [
          createBeerNote(beer, TIMESTAMP, { rating: 4.25, isFavorite: true }),
        ],
      });

      const text = await serializeSpreadsheet(userBeers, locale);

      expect(text.split('\r\n')).toEqual([
        expect.stringMatching(`^\ufeff${headerStart}`),
        expectedRow,
        '',
      ]);
    },
  );

  test.each(['=1+1', '+1', '-1', '@home', '=two\nlines'])(
    'keeps %j as text',
    async text => {
      expect(await exportNote({}, { text })).toContain(`,"'${text}"\r\n`);
    },
  );

  test('keeps a beer with only a comment out of stock on import', async () => {
    const text = await exportNote({}, { text: 'To try' });

    expect(await importValues(text)).toMatchObject([
      { quantity: null, text: 'To try' },
    ]);
  });

  test('keeps a beer named "Total" on import', async () => {
    const text = await exportNote({ name: 'Total' }, { rating: 3 });

    expect(await importValues(text)).toMatchObject([{ name: 'Total' }]);
  });
});
