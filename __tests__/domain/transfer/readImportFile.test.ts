import { generateCheckins } from '../../../dev/generateCheckins';
import { readImportFile } from '../../../src/domain/transfer/readImportFile';
import {
  applyPlan,
  getRefusal,
  importValues,
  planContent,
  readContent,
} from '../../support/transfer';

const createRows = (count, createRow) =>
  Array.from({ length: count }, (_, index) => createRow(index));

describe('a refused file', () => {
  test.each([
    ['no bytes', '', 'emptyFile'],
    ['blank rows', '\ufeff\n \n', 'emptyFile'],
    ['only a header', 'Beer,Qty\n', 'emptyFile'],
    ['an empty JSON array', '[]', 'emptyFile'],
    ['a workbook', Buffer.from('504b03041400060008000000', 'hex'), 'notUtf8'],
    ['UTF-16', Buffer.from('\ufeffBeer\nFaro', 'utf16le'), 'notUtf8'],
    ['UTF-16 with no BOM', Buffer.from('Beer\nFaro', 'utf16le'), 'notUtf8'],
    ['truncated JSON', '[{"beer_name":"Fa', 'unreadableJson'],
    ['JSON of another app', '{"beers":[]}', 'unreadableJson'],
  ])('with %s gives its own reason', async (_, content, kind) => {
    expect(await getRefusal(content)).toEqual({ kind });
  });

  test('with no name column lists the headers', async () => {
    expect(
      await getRefusal(['Cellar 2027', 'Label;Qty;Type', 'Faro;2;Beer']),
    ).toEqual({
      kind: 'noNameColumn',
      headers: ['Label', 'Qty', 'Type'],
    });
  });

  test.each(['"Kriek,2', '"Oude" Kriek,2'])(
    'with the row %j names that row',
    async row => {
      expect(await getRefusal(['Beer,Qty', 'Faro,1', row, 'Gueuze,3'])).toEqual(
        {
          kind: 'unbalancedQuote',
          rowNumber: 3,
        },
      );
    },
  );

  test('over 30 MB is not read', async () => {
    const readBytes = jest.fn();

    await expect(
      readImportFile({ byteCount: 30_000_001, readBytes }),
    ).rejects.toMatchObject({
      refusal: { kind: 'fileTooLarge', maxMegabytes: 30 },
    });
    expect(readBytes).not.toHaveBeenCalled();
  });

  test.each([
    [30_000, undefined],
    [30_001, { kind: 'tooManyRows', maxRowCount: 30_000 }],
  ])('of %i rows gives %j', async (rowCount, expectedRefusal) => {
    expect(await getRefusal(['Beer', ...Array(rowCount).fill('Faro')])).toEqual(
      expectedRefusal,
    );
  });

  test('would pass the stock limit together with the current stock', async () => {
    const fullPlan = await planContent([
      'Beer',
      ...createRows(1000, index => `Beer ${index}`),
    ]);

    expect(await getRefusal(['Beer', 'Faro'], applyPlan(fullPlan))).toEqual({
      kind: 'stockLimit',
      count: 1001,
      maxCount: 1000,
    });
  });

  test('would pass the note limit', async () => {
    const rows = createRows(10_001, index => `Beer ${index},4`);

    expect(await getRefusal(['Beer,Rating', ...rows])).toEqual({
      kind: 'noteLimit',
      count: 10_001,
      maxCount: 10_000,
    });
  });
});

describe('a long file', () => {
  const { csv } = generateCheckins(2000);

  test('keeps a character that spans two chunks of bytes', async () => {
    const lines = ['Price,Beer', `${'0'.repeat(256 * 1024 - 13)},🍺`];

    expect(await importValues(lines)).toMatchObject([{ name: '🍺' }]);
  });

  test('reports increasing progress', async () => {
    const fractions = [];

    await readContent(csv, {
      onProgress: fraction => fractions.push(fraction),
    });

    expect(fractions.length).toBeGreaterThan(4);
    expect(fractions).toEqual(
      [...fractions].sort((left, right) => left - right),
    );
  });

  test('lets a timer abort it', async () => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);

    await expect(
      readContent(csv, { signal: controller.signal }),
    ).rejects.toThrow('aborted');
  });
});
