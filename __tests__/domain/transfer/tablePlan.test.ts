import { createBeerNote } from '../../../src/domain/userData/beerNote';
import { createStockEntry } from '../../../src/domain/userData/stock';
import { buildBeer, TIMESTAMP } from '../../support/builders';
import {
  applyPlan,
  getPlannedRecords,
  importValues,
  joinRecords,
  planContent,
} from '../../support/transfer';

describe('rows of one beer', () => {
  test('merge whatever their case, accents, apostrophes and spaces', async () => {
    const lines = [
      'Beer,Brewery,Qty',
      'Blanche d’été,Vallon,2',
      "BLANCHE  D'ETE,vallon,3",
    ];

    expect(await importValues(lines)).toMatchObject([
      { name: 'Blanche d’été', quantity: 5 },
    ]);
  });

  test.each(['No 1,Vallon,2021', 'No. 1,Iron Gate,2021', 'No. 1,Vallon,2022'])(
    'do not include %j',
    async row => {
      expect(
        await importValues(['Beer,Brewery,Year', 'No. 1,Vallon,2021', row]),
      ).toHaveLength(2);
    },
  );

  test('add up to at most 99, which is listed', async () => {
    expect(await planContent(['Beer,Qty', 'Faro,60', 'Faro,60'])).toMatchObject(
      {
        stockChanges: [{ entry: { quantity: 99 } }],
        problems: [{ kind: 'quantityCapped', rowNumber: 2, value: '120' }],
      },
    );
  });

  test('keep the latest rating that is not blank, in any row order', async () => {
    const lines = [
      'Beer,Rating,created_at',
      'Faro,,2026-05-02 12:00:00',
      'Faro,4,2026-05-01 21:00:00',
      'Faro,3,2026-05-01 18:00:00',
    ];

    expect(await importValues(lines)).toMatchObject([
      { rating: 4, tastedDate: '2026-05-02' },
    ]);
  });

  test('keep a repeated location or comment once', async () => {
    const lines = ['Beer,Where,Notes', 'Faro,Cave,Sweet', 'Faro,cave,Sweet'];

    expect(await importValues(lines)).toMatchObject([
      { location: 'Cave', text: 'Sweet' },
    ]);
  });

  test('have their joined comments cut at the limit', async () => {
    const lines = [
      'Beer,Notes',
      `Faro,${'a'.repeat(600)}`,
      `Faro,${'b'.repeat(600)}`,
    ];

    expect(await planContent(lines)).toMatchObject({
      noteChanges: [
        { entry: { text: `${'a'.repeat(600)}\n${'b'.repeat(398)}…` } },
      ],
      problems: [{ kind: 'textCut', field: 'comment' }],
    });
  });
});

describe('a beer that is already here', () => {
  const LINES = ['Beer,Qty,Rating', 'harbor stout,6,4'];
  const entry = createStockEntry(buildBeer(), TIMESTAMP);
  const note = createBeerNote(buildBeer(), TIMESTAMP, { rating: 2 });

  test('keeps its entry and its note', async () => {
    const userBeers = joinRecords({ entries: [entry], notes: [note] });

    expect(await planContent(LINES, userBeers)).toMatchObject({
      unchangedCount: 1,
      stockChanges: [],
      noteChanges: [],
    });
  });

  test('gains the note that it lacks, under its own id', async () => {
    expect(
      await planContent(LINES, joinRecords({ entries: [entry] })),
    ).toMatchObject({
      updatedCount: 1,
      stockChanges: [],
      noteChanges: [
        { beerId: 'b1', entry: { rating: 4, beer: { name: 'Harbor Stout' } } },
      ],
    });
  });

  test('gains the entry that it lacks, under its own id', async () => {
    expect(
      await planContent(LINES, joinRecords({ notes: [note] })),
    ).toMatchObject({
      updatedCount: 1,
      stockChanges: [{ beerId: 'b1', entry: { quantity: 6 } }],
      noteChanges: [],
    });
  });

  test('gains no note when a second copy of it has one', async () => {
    const otherNote = createBeerNote(buildBeer({ id: 'b2' }), TIMESTAMP, {
      rating: 2,
    });
    const userBeers = joinRecords({ entries: [entry], notes: [otherNote] });

    expect((await planContent(LINES, userBeers)).noteChanges).toEqual([]);
  });
});

describe('an interrupted import', () => {
  test.each(['entries', 'notes'])(
    'that wrote only its %s is completed with no duplicate',
    async writtenKind => {
      const lines = ['Beer,Qty,Rating', 'Faro,6,4', 'Kriek,2,3'];
      const records = getPlannedRecords(await planContent(lines));
      const userBeers = joinRecords({ [writtenKind]: records[writtenKind] });

      const plan = await planContent(lines, userBeers);

      expect(applyPlan(plan, userBeers)).toMatchObject([
        { entry: { quantity: 6 }, note: { rating: 4 } },
        { entry: { quantity: 2 }, note: { rating: 3 } },
      ]);
    },
  );
});
