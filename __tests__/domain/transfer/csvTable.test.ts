import {
  getRefusal,
  importValues,
  planContent,
  readContent,
} from '../../support/transfer';

describe('the structure of a CSV file', () => {
  test.each([
    ['tabs', 'Beer\tQty\nKriek, Oude\t2\nFaro\t3'],
    ['a title with no delimiter', 'Beers\nBeer;Qty\nKriek, Oude;2\nFaro;3'],
    ['a title in brackets', '[Cellar]\nBeer;Qty\nKriek, Oude;2\nFaro;3'],
    ['a sep line', 'sep=;\nBeer;Qty\nKriek, Oude;2\nFaro;3'],
    ['mixed line ends', 'Beer;Qty\r\nKriek, Oude;2\rFaro;3\n'],
    ['spaces before quotes', '"Qty", "Beer"\n2, "Kriek, Oude"\n3, "Faro" '],
    ['a repeated header', 'Beer;Qty\nKriek, Oude;2\n\ufeffBeer;Qty\nFaro;3'],
    ['trailing delimiters', 'Beer;Qty\nKriek, Oude;2;\nFaro;3;;'],
    ['missing last cells', 'Beer;Qty;Style\nKriek, Oude;2\nFaro;3'],
    ['an empty first column', ';Beer;Qty\n;Kriek, Oude;2\n;Faro;3'],
    [
      'headers in another spelling',
      ' BEER_NAME ;quantite\nKriek, Oude;2\nFaro;3',
    ],
  ])('is read with %s', async (_, text) => {
    expect(await importValues(text)).toMatchObject([
      { name: 'Kriek, Oude', quantity: 2 },
      { name: 'Faro', quantity: 3 },
    ]);
  });

  test('keeps the commas of a file with one column', async () => {
    expect(await importValues(['Bière', 'Kriek, Oude'])).toMatchObject([
      { name: 'Kriek, Oude' },
    ]);
  });

  test('keeps a space before a quote inside a quoted cell', async () => {
    expect(
      await importValues(['Beer,Notes', 'Faro,"Sweet, ""sticky"", flat"']),
    ).toMatchObject([{ text: 'Sweet, "sticky", flat' }]);
  });

  test('skips a second table, whose columns are in another order', async () => {
    const lines = [
      'Beer,Brewery',
      'Faro,Vallon',
      '',
      'Brewery,Beer',
      'Vallon,Kriek',
    ];

    expect(await planContent(lines)).toMatchObject({
      beers: [{ beer: { name: 'Faro' } }],
      problems: [{ kind: 'foreignRow', rowNumber: 5 }],
    });
  });

  test('lists the rows above the headers, except a title', async () => {
    const lines = ['My cellar,', 'Faro,2', 'Beer,Qty', 'Kriek,3'];

    expect(await planContent(lines)).toMatchObject({
      skippedCount: 1,
      problems: [{ kind: 'foreignRow', rowNumber: 2 }],
    });
  });

  test('does no work for the blank rows that end a file', async () => {
    const lines = ['Beer;Qty', 'Faro;', ...Array(10_000).fill(';')];
    const [onProgress, onReferenceProgress] = [jest.fn(), jest.fn()];

    await readContent(lines, { onProgress });
    await readContent(lines.slice(0, 2), { onProgress: onReferenceProgress });

    expect(onProgress.mock.calls).toEqual(onReferenceProgress.mock.calls);
  });

  test('skips a footer line', async () => {
    const lines = ['Beer,Brewery,Qty', 'Faro,,', 'Exported on Monday'];

    expect(await planContent(lines)).toMatchObject({
      newCount: 1,
      problems: [{ kind: 'misalignedRow', value: 'Exported on Monday' }],
    });
  });

  test('numbers rows as a spreadsheet shows them', async () => {
    const { problems } = await planContent([
      'sep=,',
      'Beer,Notes',
      'Faro,"Two\nlines"',
      '',
      ',No name',
    ]);

    expect(problems).toMatchObject([{ kind: 'missingName', rowNumber: 4 }]);
  });

  test('numbers rows across chunks', async () => {
    const rows = Array(1200).fill('Faro,"Two\nlines",0');

    const { problems } = await planContent([
      'Beer,Notes,Qty',
      ...rows,
      ',No name,1',
    ]);

    expect(problems).toMatchObject([{ kind: 'missingName', rowNumber: 1202 }]);
  });

  test.each(['Faro,6,5,2,2027-11-30', 'Faro,6,5,2,'])(
    'skips %j, whose cells are shifted by a comma',
    async row => {
      const plan = await planContent(['Beer,ABV,Qty,Drink by', row]);

      expect(plan).toMatchObject({
        beers: [],
        problems: [{ kind: 'misalignedRow', rowNumber: 2, value: 'Faro' }],
      });
    },
  );
});

describe('columns', () => {
  test.each([
    ['a duplicate column', 'Beer,Qty,Qty\nFaro,2,3', ['Qty']],
    [
      'a hint that changes the meaning',
      'Beer,Qty (drunk)\nFaro,2',
      ['Qty (drunk)'],
    ],
    ['a column with no header', 'Beer,,\nFaro,,Gift', ['C']],
    ['a status of other values', 'Beer,Status\nFaro,Aging', ['Status']],
    [
      'created_at beside a quantity',
      'Beer,Qty,created_at\nFaro,1,2026',
      ['created_at'],
    ],
  ])('lists %s as ignored', async (_, text, expectedColumns) => {
    expect((await planContent(text)).ignoredColumns).toEqual(expectedColumns);
  });

  test('matches headers that carry a hint', async () => {
    const lines = [
      'Beer,Qty,ABV (%),Rating (1-5),Drink by (dd/mm/yyyy)',
      'Faro,1,4.5,3,30/11/2027',
    ];

    expect(await importValues(lines)).toMatchObject([
      { abv: 4.5, rating: 3, drinkByDate: '2027-11-30' },
    ]);
  });

  test.each([
    '# of bottles',
    'No. Bottles',
    'Qty (bottles)',
    'Nbre bouteilles',
    'Nº de botellas',
  ])('reads the quantity under %j', async header => {
    expect(await importValues([`Beer;${header}`, 'Faro;6'])).toMatchObject([
      { quantity: 6 },
    ]);
  });

  test('lists a status that it cannot read, and uses the others', async () => {
    const lines = ['Beer,Status', 'Faro,Not in stock', 'Kriek,Aging'];

    expect(await planContent(lines)).toMatchObject({
      stockChanges: [{ entry: { beerName: 'Kriek' } }],
      problems: [{ kind: 'invalidValue', value: 'Aging' }],
    });
  });

  test('never takes the quantities under "Nombre" as names', async () => {
    expect(await getRefusal(['Étiquette;Nombre', 'Faro;6'])).toEqual({
      kind: 'noNameColumn',
      headers: ['Étiquette', 'Nombre'],
    });
  });

  test('reads a "Note" column of text as comments', async () => {
    expect(await importValues(['Beer,Note', 'Faro,A gift'])).toMatchObject([
      { text: 'A gift', rating: null },
    ]);
  });

  test.each([
    ['Nombre;Cantidad', 'Spanish, as the name'],
    ['Désignation;Nombre', 'French, beside a rarer name header'],
    ['Nom;Nombre', 'French, as the quantity'],
  ])('reads "Nombre" of %j in %s', async headers => {
    expect(await importValues([headers, 'Faro;6'])).toMatchObject([
      { name: 'Faro', quantity: 6 },
    ]);
  });
});
