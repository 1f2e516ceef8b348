import { importValues, planContent, readContent } from '../../support/transfer';

const createCellFile = (header, value) => [`Beer;${header}`, `Faro;${value}`];

describe('a cell', () => {
  test.each([
    ['ABV', '6,5 %', { abv: 6.5 }],
    ['ABV', '0.5', { abv: 0.5 }],
    ['ABV', '0.05%', { abv: 0.05 }],
    ['IBU', '0', { ibu: 0 }],
    ['Qty', '6.0', { quantity: 6 }],
    ['Qty', 'x6', { quantity: 6 }],
    ['Qty', '6 bouteilles', { quantity: 6 }],
    ['Vintage', '2,021', { vintage: 2021 }],
    ['Vintage', '03/04/2019', { vintage: 2019 }],
    ['Bottle date', '44500', { vintage: 2021 }],
    ['Rating', '0', { rating: null }],
    ['Favori', 'VRAI', { isFavorite: true }],
    ['Favori', 'non', { isFavorite: false }],
    ['Notes', "'=best", { text: '=best' }],
    ['Notes', "'t IJ", { text: "'t IJ" }],
  ])('under %s reads %j as %j', async (header, value, expectedValues) => {
    expect(await importValues(createCellFile(header, value))).toMatchObject([
      expectedValues,
    ]);
  });

  test.each([
    ['ABV', '6-7'],
    ['IBU', '1.234'],
    ['Vintage', '21'],
    ['Drink by', '2027-02-30'],
    ['Rating', 'good'],
    ['Favorite', 'maybe'],
  ])('under %s is left out and listed when it is %j', async (column, value) => {
    expect(await planContent(createCellFile(column, value))).toMatchObject({
      newCount: 1,
      problems: [{ kind: 'invalidValue', rowNumber: 2, column, value }],
    });
  });

  test.each(['1.234', '1,000', '1.5', '-2', 'six'])(
    'with the quantity %j skips its row',
    async value => {
      expect(await planContent(createCellFile('Qty', value))).toMatchObject({
        newCount: 0,
        problems: [{ kind: 'invalidQuantity', value }],
      });
    },
  );

  test('over its limit is cut between code points, and listed', async () => {
    expect(await planContent(['Beer', '🍺'.repeat(121)])).toMatchObject({
      beers: [{ beer: { name: `${'🍺'.repeat(119)}…` } }],
      problems: [{ kind: 'textCut', field: 'name', maxLength: 120 }],
    });
  });
});

describe('the stock entry of a row', () => {
  test.each([
    ['Qty', '0', 0],
    ['Qty', '', 1],
    ['Notes', 'A gift', 1],
    ['Rating', '4', null],
    ['Rating', '8', null],
    ['Tasted on', '2026-05-01', null],
    ['Favorite', 'yes', null],
    ['Status', 'Empty', 0],
    ['Status', 'Not in stock', null],
  ])('with %s %j has the quantity %j', async (header, value, quantity) => {
    expect(await importValues(createCellFile(header, value))).toMatchObject([
      { quantity },
    ]);
  });

  test('is not made for a check-in whose date cannot be read', async () => {
    const lines = ['beer_name,rating_score,created_at', 'Faro,,########'];

    expect(await importValues(lines)).toMatchObject([{ quantity: null }]);
  });

  test('is not made for a location alone, which is listed', async () => {
    const { problems } = await planContent(['Beer,Rating,Where', 'Faro,4,Pub']);

    expect(problems).toMatchObject([
      { kind: 'valueWithoutStock', column: 'Where', value: 'Pub' },
    ]);
  });
});

describe('a totals row', () => {
  test.each([
    'TOTAL:',
    'Total général',
    'Sous-total',
    'Total (12)',
    'Total stock',
    'Nombre total',
    'Total en bodega',
  ])('named %j is skipped', async name => {
    const { problems } = await planContent(['Beer,Brewery', `${name},`]);

    expect(problems).toMatchObject([{ kind: 'totalRow', value: name }]);
  });

  test('does not decide the scale of the ratings', async () => {
    const lines = ['Beer,Rating', 'Faro,4', 'Kriek,3', 'Total,7'];

    expect(await importValues(lines)).toMatchObject([
      { rating: 4 },
      { rating: 3 },
    ]);
  });

  test.each(['Total,Vallon', 'Total Eclipse,'])('is not %j', async row => {
    expect(await importValues(['Beer,Brewery', row])).toHaveLength(1);
  });
});

describe('a whole column', () => {
  test.each(['8', '4/10'])(
    'of ratings is left out for the value %j',
    async value => {
      expect(
        await planContent(['Beer,Qty,Rating', 'Faro,1,4', `Kriek,1,${value}`]),
      ).toMatchObject({
        noteChanges: [],
        problems: [
          { kind: 'ratingScale', rowNumber: 3, column: 'Rating', value },
        ],
      });
    },
  );

  test('of fractions is read as percentages, and says so', async () => {
    expect(
      await planContent(['Beer,ABV', 'Faro,0.065', 'Kriek,0.07']),
    ).toMatchObject({
      beers: [{ beer: { abv: 6.5 } }, { beer: { abv: 7 } }],
      problems: [{ kind: 'abvFractions', column: 'ABV', value: '0.065' }],
    });
  });

  test('of percentages leaves out a fraction', async () => {
    const { problems } = await planContent([
      'Beer,ABV',
      'Faro,0.065',
      'Kriek,7',
    ]);

    expect(problems).toMatchObject([{ kind: 'invalidValue', value: '0.065' }]);
  });

  test('of dates takes its order from a later row', async () => {
    const [firstBeer] = await importValues([
      'Beer,Drink by',
      'Faro,03/04/2028',
      'Kriek,11/30/2027',
    ]);

    expect(firstBeer.drinkByDate).toBe('2028-03-04');
  });

  test('of dates in both orders is asked about', async () => {
    const source = await readContent([
      'Beer,Drink by',
      'A,30/11/2027',
      'B,11/30/2027',
      'C,03/04/2028',
    ]);

    expect(source.dateQuestion).toMatchObject({ value: '03/04/2028' });
  });

  test('of dates that are equal in both orders is not asked about', async () => {
    const source = await readContent(['Beer,Drink by', 'Faro,04/04/2028']);

    expect(source.dateQuestion).toBeNull();
  });

  test('of dates keeps its own order whatever the answer is', async () => {
    const lines = [
      'Beer,Qty,Drink by,Tasted on',
      'Faro,1,30/11/2027,03/04/2025',
    ];

    expect(
      await importValues(lines, { dateOrder: 'monthFirst' }),
    ).toMatchObject([{ drinkByDate: '2027-11-30', tastedDate: '2025-03-04' }]);
  });
});
