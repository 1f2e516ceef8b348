import { serializeBackup } from '../../../src/domain/transfer/backup';
import { createStockEntry } from '../../../src/domain/userData/stock';
import { buildBeer, buildBeers, TIMESTAMP } from '../../support/builders';
import {
  applyPlan,
  getBeerValues,
  getPlannedRecords,
  getRefusal,
  joinRecords,
  planContent,
  readImportFixture,
} from '../../support/transfer';

const FIXTURE_TEXT = readImportFixture('backupVersion1.json').toString();

function editFixture(editBackup) {
  const backup = JSON.parse(FIXTURE_TEXT);
  editBackup(backup);
  return JSON.stringify(backup);
}

function serializeEntries(entries) {
  return serializeBackup({ entries, notes: [], recoveryCopies: [] });
}

describe('a version 1 backup', () => {
  test('restores every beer', async () => {
    const { beers } = await planContent(FIXTURE_TEXT);

    expect(beers.map(getBeerValues)).toMatchObject([
      {
        name: 'Harbor Stout',
        breweryName: 'North Quay',
        quantity: 0,
        lastConsumedDate: '2027-01-02',
      },
      {
        name: 'Oude Geuze',
        vintage: 2021,
        quantity: 3,
        location: 'Cave',
        drinkByDate: '2041-10-31',
        rating: 4.25,
        isFavorite: true,
        text: 'Très sèche\n🍺',
      },
      { name: 'Pub Mild', quantity: null, tastedDate: '2026-09-30' },
    ]);
  });

  test('restores its recovery copies', async () => {
    expect((await planContent(FIXTURE_TEXT)).recoveryCopies).toEqual([
      {
        name: '2026-12-01T08:00:00.000Z:hopshelf:stock',
        value: '{"version":1,"da',
      },
    ]);
  });

  test('changes nothing the second time', async () => {
    const userBeers = applyPlan(await planContent(FIXTURE_TEXT));

    expect(await planContent(FIXTURE_TEXT, userBeers)).toMatchObject({
      unchangedCount: 3,
      stockChanges: [],
      noteChanges: [],
    });
  });

  test('completes a restore that wrote only the stock', async () => {
    const { entries, notes } = getPlannedRecords(
      await planContent(FIXTURE_TEXT),
    );

    const plan = await planContent(FIXTURE_TEXT, joinRecords({ entries }));

    expect(getPlannedRecords(plan)).toEqual({ entries: [], notes });
  });

  test('skips an invalid record, and lists it', async () => {
    const text = editFixture(backup => {
      backup.notes.records[1].rating = 9;
    });

    expect(await planContent(text)).toMatchObject({
      newCount: 2,
      skippedCount: 1,
      problems: [{ kind: 'invalidRecord', rowNumber: 4 }],
    });
  });

  test.each([
    ['https://images.example/1.png', 'https://images.example/1.png'],
    ['http://images.example/1.png', null],
    ['file:///photo.png', null],
  ])('restores the image URL %s as %s', async (imageUrl, expectedUrl) => {
    const text = editFixture(backup => {
      backup.stock.records[0].imageUrl = imageUrl;
      backup.notes.records[0].beer.imageUrl = imageUrl;
    });

    const { entries, notes } = getPlannedRecords(await planContent(text));

    expect([entries[0].imageUrl, notes[0].beer.imageUrl]).toEqual([
      expectedUrl,
      expectedUrl,
    ]);
  });
});

describe('a record that is already here', () => {
  const currentEntry = createStockEntry(buildBeer(), TIMESTAMP);
  const userBeers = joinRecords({ entries: [currentEntry] });

  test('is replaced by a later one, and kept for Undo', async () => {
    const entry = {
      ...currentEntry,
      quantity: 6,
      updatedAt: '2027-01-09T12:00:00.000Z',
    };

    expect(
      await planContent(await serializeEntries([entry]), userBeers),
    ).toMatchObject({
      updatedCount: 1,
      stockChanges: [{ beerId: 'b1', previousEntry: currentEntry, entry }],
    });
  });

  test.each([TIMESTAMP, '2027-01-07T12:00:00.000Z'])(
    'is not replaced by one from %s',
    async updatedAt => {
      const text = await serializeEntries([
        { ...currentEntry, quantity: 6, updatedAt },
      ]);

      expect((await planContent(text, userBeers)).stockChanges).toEqual([]);
    },
  );

  test('is listed if it has changed since the backup', async () => {
    const text = await serializeEntries([
      { ...currentEntry, updatedAt: '2027-01-07T12:00:00.000Z' },
    ]);

    expect(await planContent(text, userBeers)).toMatchObject({
      skippedCount: 0,
      problems: [{ kind: 'laterRecord', value: currentEntry.beerName }],
    });
  });

  test('is listed if the backup has the same beer under another id', async () => {
    const text = await serializeEntries([
      { ...currentEntry, beerId: 'custom:other' },
    ]);

    expect(await planContent(text, userBeers)).toMatchObject({
      newCount: 1,
      problems: [{ kind: 'duplicateBeer', value: currentEntry.beerName }],
    });
  });

  test('is not a duplicate of another vintage', async () => {
    const details = { ...currentEntry.details, vintage: 2019 };
    const text = await serializeEntries([
      { ...currentEntry, beerId: 'custom:other', details },
    ]);

    expect((await planContent(text, userBeers)).problems).toEqual([]);
  });
});

describe('a refused backup', () => {
  test.each([
    ['is truncated', FIXTURE_TEXT.slice(0, 500), 'damagedBackup'],
    [
      'lacks its notes',
      editFixture(backup => delete backup.notes),
      'damagedBackup',
    ],
    [
      'has a newer version',
      '{"format":"hopshelf-backup","version":2}',
      'newerBackup',
    ],
    [
      'has newer records',
      editFixture(backup => (backup.stock.version = 99)),
      'newerBackup',
    ],
  ])('%s', async (_, text, kind) => {
    expect(await getRefusal(text)).toEqual({ kind });
  });

  test('has a stock too large for its storage key', async () => {
    const text = '麦'.repeat(200);
    const beers = buildBeers(1000, () => ({
      name: text,
      breweryName: text,
      style: text,
    }));
    const entries = beers.map(beer => createStockEntry(beer, TIMESTAMP));

    expect(await getRefusal(await serializeEntries(entries))).toEqual({
      kind: 'stockSizeLimit',
    });
  });
});
