import { generateCheckins } from '../../../dev/generateCheckins';
import {
  getRefusal,
  importValues,
  planContent,
  readContent,
  readImportFixture,
} from '../../support/transfer';

const importSample = (fileName, options) =>
  importValues(readImportFixture(fileName), options);
const planSample = fileName => planContent(readImportFixture(fileName));

describe('formats', () => {
  test.each([
    ['untappd-checkins.csv', 'untappdCheckins'],
    ['untappd-checkins-2026.csv', 'untappdCheckins'],
    ['untappd-checkins.json', 'untappdCheckins'],
    ['untappd-list.csv', 'untappdList'],
    ['cellarhq.csv', 'cellarHq'],
    ['spreadsheet-fr.csv', 'spreadsheet'],
  ])('reads %s as %s with no problem', async (fileName, format) => {
    expect(await planSample(fileName)).toMatchObject({ format, problems: [] });
  });
});

describe('Untappd check-ins', () => {
  test('give tasted beers and no stock', async () => {
    expect(await importSample('untappd-checkins.csv')).toMatchObject([
      {
        name: 'Low Cloud',
        breweryName: 'Ferry Lane',
        style: 'IPA - New England',
        abv: 6.5,
        ibu: 40,
        quantity: null,
        rating: 4.25,
        tastedDate: '2024-06-01',
        text: 'Mango, a little thin\nFresh can, much better',
      },
      {
        name: 'Tripel',
        quantity: null,
        rating: 3.9,
        ibu: null,
        text: 'Too sweet, "honeyed"\nBetter with cheese',
      },
      {
        name: 'Pub Mild',
        quantity: null,
        rating: null,
        tastedDate: '2023-09-30',
      },
      { name: 'Tëmnaya Noch (Тёмная ночь)', quantity: null, text: '🍺' },
      {
        name: expect.stringMatching(/Vanilla Beans \(2019\)$/),
        quantity: null,
        text: '=best of the year',
      },
    ]);
  });

  test('give the same beers from JSON as from CSV', async () => {
    expect(await importSample('untappd-checkins.json')).toEqual(
      await importSample('untappd-checkins.csv'),
    );
  });

  test('keep the day as written, whatever its offset', async () => {
    expect(await importSample('untappd-checkins-2026.csv')).toMatchObject([
      { name: 'Night Shift', tastedDate: '2026-09-28' },
      { name: 'Zero Hour', tastedDate: '2026-09-29', abv: 0.5 },
    ]);
  });

  test('keep no venue, coordinates or URL', async () => {
    const { beers } = await planContent(generateCheckins(20).csv);

    expect(JSON.stringify(beers)).not.toMatch(/Lille|50\.6292|https:/);
  });

  test('give each beer of a long history once', async () => {
    const { csv, beers } = generateCheckins(3000);

    const values = await importValues(csv);

    expect(values.map(({ name }) => name)).toEqual(
      beers.map(({ name }) => name),
    );
  });
});

describe('an Untappd list', () => {
  test('gives stock entries with no location, and nothing tasted', async () => {
    const common = { location: null, tastedDate: null, ibu: null };

    expect(await importSample('untappd-list.csv')).toMatchObject([
      {
        ...common,
        name: 'Oude Geuze (2021)',
        quantity: 3,
        drinkByDate: '2041-10-31',
        text: 'Top shelf',
      },
      { ...common, name: 'Oude Geuze (2023)', quantity: 1, drinkByDate: null },
      { ...common, name: 'Low Cloud', quantity: 6, drinkByDate: '2027-02-14' },
    ]);
  });

  test('is read from JSON records that lack some keys', async () => {
    const records = [
      { beer_name: 'Kriek', quantity: 2 },
      { beer_name: 'Faro', notes: 'Sweet', quantity: 3, brewery_name: null },
    ];

    expect(await importValues(JSON.stringify(records))).toMatchObject([
      { name: 'Kriek', quantity: 2, text: '' },
      { name: 'Faro', quantity: 3, text: 'Sweet', breweryName: null },
    ]);
  });
});

describe('a CellarHQ export', () => {
  test('gives the bin as location and the bottling year as vintage', async () => {
    expect(await importSample('cellarhq.csv')).toMatchObject([
      {
        name: 'Cellar Door Stout',
        breweryName: 'Iron Gate',
        quantity: 2,
        location: 'B3',
        vintage: 2019,
        drinkByDate: '2029-11-20',
        text: 'Wax top',
      },
      { name: 'Oude Kriek', quantity: 3, location: null, vintage: null },
    ]);
  });
});

describe('spreadsheets', () => {
  test('the English sheet merges its two Low Cloud rows', async () => {
    expect(await importSample('spreadsheet-en.csv')).toMatchObject([
      { name: 'Oude Geuze', vintage: 2021, quantity: 3, abv: 7 },
      {
        name: 'Oude Geuze',
        vintage: 2023,
        quantity: 2,
        drinkByDate: '2043-12-31',
      },
      {
        name: 'Low Cloud',
        quantity: 6,
        location: 'Fridge / Garage',
        drinkByDate: '2027-02-14',
      },
      { name: 'Garage Saison', quantity: 4, abv: null },
    ]);
  });

  test('the English sheet lists what is not imported', async () => {
    expect(await planSample('spreadsheet-en.csv')).toMatchObject({
      rowCount: 8,
      newCount: 4,
      skippedCount: 3,
      ignoredColumns: ['Price'],
      problems: [
        { kind: 'missingName', rowNumber: 8, column: 'Beer' },
        {
          kind: 'invalidQuantity',
          rowNumber: 9,
          column: 'Qty',
          value: '6 or 7',
        },
        { kind: 'invalidValue', rowNumber: 10, column: 'ABV', value: 'n/a' },
        { kind: 'totalRow', rowNumber: 11, value: 'Total' },
      ],
    });
  });

  test('the French sheet has decimal commas and day-first dates', async () => {
    expect(await importSample('spreadsheet-fr.csv')).toMatchObject([
      {
        name: 'Bière de Noël',
        quantity: 12,
        abv: 7.5,
        drinkByDate: '2027-11-30',
        rating: 4.5,
        text: 'Pour les fêtes',
      },
      {
        name: 'Blanche d’été',
        quantity: 6,
        abv: 4.8,
        drinkByDate: '2027-06-05',
      },
      {
        name: 'Saison du garage',
        quantity: 12,
        rating: 3,
        text: 'Sèche; poivrée',
      },
    ]);
  });

  test('the Spanish sheet asks for its date order', async () => {
    const source = await readContent(
      readImportFixture('spreadsheet-es-ambiguous-dates.csv'),
    );

    expect(source.dateQuestion).toEqual({
      column: 'Consumir antes de',
      value: '03/04/2028',
      dates: { dayFirst: '2028-04-03', monthFirst: '2028-03-04' },
    });
  });

  test.each([
    ['dayFirst', ['2028-04-03', '2030-12-01']],
    ['monthFirst', ['2028-03-04', '2030-01-12']],
    [undefined, [null, null]],
  ])(
    'the answer %s gives the Spanish sheet the dates %j',
    async (dateOrder, expectedDates) => {
      const values = await importSample('spreadsheet-es-ambiguous-dates.csv', {
        dateOrder,
      });

      expect(values.map(({ drinkByDate }) => drinkByDate)).toEqual(
        expectedDates,
      );
    },
  );

  test('the Windows-1252 sheet is refused', async () => {
    const bytes = readImportFixture('spreadsheet-windows-1252.csv');

    expect(await getRefusal(bytes)).toEqual({ kind: 'notUtf8' });
  });
});
